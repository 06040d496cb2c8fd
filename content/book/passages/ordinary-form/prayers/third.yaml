ordinary-form/prayer/third:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - { id: preface, use: ordinary-form/shared/common-preface }
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: Prex eucharística III
    en: Eucharistic Prayer III
    es: Plegaria eucarística III
    pt: Oração Eucarística III
  - id: vere-sanctus
    from: 'of:plegaria_euc_3:3'
    la: { splitAt: [quia per, et pópulum] }
    en: { splitAt: [for through, and you never] }
    es: { splitAt: [ya que, y congregas] }
    pt: { splitAt: [porque, e não cessais] }
    checksum: kraplpvf
  - { id: consecration, use: ordinary-form/shared/consecration }
  - id: supplices
    from: 'of:plegaria_euc_3:5-9'
    lines: 1
    la: { splitAt: [ut Corpus] }
    en: { splitAt: [that they may] }
    es: { splitAt: [de manera] }
    pt: { splitAt: [a fim de] }
    checksum: cjlwvbmv
  - { id: supplices-acclamation, only: pt, from: 'of:plegaria_euc_3:5-9', lines: 2, checksum: plihdmjv }
  - { id: ipse-enim, from: 'of:plegaria_euc_3:11-13', checksum: kdgcmchf }
  - { id: body, use: ordinary-form/shared/body }
  - { id: simili-modo, from: 'of:plegaria_euc_3:18-20', checksum: eafepbbu }
  - { id: blood, use: ordinary-form/shared/blood }
  - { id: mystery, use: ordinary-form/shared/mystery-of-faith }
  - { id: offering, use: ordinary-form/shared/offering }
  - id: memores
    from: 'of:plegaria_euc_3:32'
    lines: 1
    la: { splitAt: [sed et] }
    en: { splitAt: [and as we look] }
    es: { splitAt: [mientras] }
    pt: { splitAt: [e enquanto] }
    checksum: lltakeok
  - { id: memores-acclamation, only: pt, from: 'of:plegaria_euc_3:32', lines: 2, checksum: otxxgshg }
  - id: respice
    from: 'of:plegaria_euc_3:33'
    lines: 1
    la: { splitAt: [concéde] }
    en: { splitAt: [grant that] }
    es: { splitAt: [para que] }
    pt: { splitAt: [concedei] }
    checksum: sbbsmyfk
  - { id: respice-acclamation, only: pt, from: 'of:plegaria_euc_3:33', lines: 2, checksum: pwxshojt }
  - id: ipse-nos
    from: 'of:plegaria_euc_3:34'
    lines: 1
    la: { splitAt: [in primis, quorum] }
    en: { splitAt: [especially, on whose] }
    es: { splitAt: [con María, por cuya] }
    pt: { splitAt: [a santíssima, que não cessam] }
    checksum: tbqdczzs
  - { id: ipse-nos-acclamation, only: pt, from: 'of:plegaria_euc_3:34', lines: 2, checksum: wqdjznmj }
  - id: haec-hostia
    from: 'of:plegaria_euc_3:35'
    la: { splitAt: [Ecclésiam, cum fámulo] }
    en: { splitAt: [Be pleased, with your servant] }
    es: { splitAt: [Confirma, a tu servidor] }
    pt: { splitAt: [Confirmai, com o vosso servo] }
    checksum: hrvheall
  - id: votis
    from: 'of:plegaria_euc_3:36'
    lines: 1
    la: { splitAt: [Omnes] }
    en: { splitAt: [in your compassion] }
    es: { splitAt: [Reúne] }
    pt: { splitAt: [Reconduzi] }
    checksum: srmgrxgp
  - { id: votis-acclamation, only: pt, from: 'of:plegaria_euc_3:36', lines: 2, checksum: ivppyftd }
  - { id: for-the-dead, use: ordinary-form/shared/for-the-dead }
  - id: fratres-nostros
    from: 'of:plegaria_euc_3:37'
    la: { splitAt: [ubi fore] }
    en: { splitAt: [There we hope] }
    es: { splitAt: [donde] }
    pt: { splitAt: [Unidos] }
    checksum: xnmyapbl
  - { id: per-christum, from: 'of:plegaria_euc_3:41', checksum: qeoxoutm }
  - { id: doxology, use: ordinary-form/shared/doxology }
