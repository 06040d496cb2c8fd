ordinary-form/prayer/second:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - { id: other-preface, use: ordinary-form/shared/other-preface }
  - id: preface
    from: 'of:plegaria_euc_2:4'
    la: { splitAt: [Verbum tuum, Qui voluntátem, Et ídeo] }
    en: { splitAt: [your Word, Fulfilling, And so] }
    es: { splitAt: [Por él, 'Él, en', Por eso] }
    pt: { splitAt: [Ele é a vossa, 'Ele, para', Por isso] }
    checksum: nrfmjkpr
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: Prex eucharística II
    en: Eucharistic Prayer II
    es: Plegaria eucarística II
    pt: Oração Eucarística II
  - { id: vere-sanctus, from: 'of:plegaria_euc_2:7', checksum: yccilefz }
  - { id: consecration, use: ordinary-form/shared/consecration }
  - { id: haec-ergo, from: 'of:plegaria_euc_2:9-12', lines: 1, checksum: nfqokqot }
  - { id: haec-ergo-acclamation, only: pt, from: 'of:plegaria_euc_2:9-12', lines: 2, checksum: plihdmjv }
  - { id: qui-cum-passioni, from: 'of:plegaria_euc_2:14-16', checksum: yfuuujlb }
  - { id: body, use: ordinary-form/shared/body }
  - { id: simili-modo, from: 'of:plegaria_euc_2:21-23', checksum: kaownkpx }
  - { id: blood, use: ordinary-form/shared/blood }
  - { id: mystery, use: ordinary-form/shared/mystery-of-faith }
  - { id: offering, use: ordinary-form/shared/offering }
  - id: memores
    from: 'of:plegaria_euc_2:35'
    lines: 1
    la: { splitAt: [grátias agéntes] }
    en: { splitAt: [giving thanks] }
    es: { splitAt: [y te damos] }
    pt: { splitAt: [e vos agradecemos] }
    checksum: cfxljwfv
  - { id: memores-acclamation, only: pt, from: 'of:plegaria_euc_2:35', lines: 2, checksum: otxxgshg }
  - { id: et-supplices, from: 'of:plegaria_euc_2:36', lines: 1, checksum: ozxungeh }
  - { id: et-supplices-acclamation, only: pt, from: 'of:plegaria_euc_2:36', lines: 2, checksum: pwxshojt }
  - id: recordare
    from: 'of:plegaria_euc_2:37'
    lines: 1
    la: { splitAt: [ut eam] }
    en: { splitAt: [and bring her] }
    es: { dropAsides: true, splitAt: [y con el Papa] }
    pt: { splitAt: [que ela cresça] }
    checksum: sonmbqns
  - { id: recordare-acclamation, only: pt, from: 'of:plegaria_euc_2:37', lines: 2, checksum: ivppyftd }
  - { id: for-the-dead, use: ordinary-form/shared/for-the-dead }
  - { id: memento, from: 'of:plegaria_euc_2:39', lines: 1, checksum: nlogarsc }
  - { id: memento-acclamation, only: pt, from: 'of:plegaria_euc_2:39', lines: 2, checksum: qcmawzdw }
  - id: omnium-nostrum
    from: 'of:plegaria_euc_2:40'
    la: { splitAt: [ut cum] }
    en: { splitAt: [that with] }
    es: { splitAt: [y así] }
    pt: { splitAt: [e dai-nos] }
    checksum: ezxjbijw
  - { id: doxology, use: ordinary-form/shared/doxology }
