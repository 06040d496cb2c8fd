ordinary-form/prayer/roman-canon:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - { id: preface, use: ordinary-form/shared/common-preface }
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - { id: heading, style: heading, la: Canon Románus, en: Roman Canon, es: Canon romano, pt: Cânon Romano }
  - id: te-igitur
    from: 'of:plegaria_euc_1:3-9'
    lines: 1
    la: { splitAt: [uti accépta, in primis, una cum] }
    en: { splitAt: [that you accept, which we offer, together with] }
    es: { splitAt: [que aceptes, que te ofrecemos, con tu servidor] }
    pt: { splitAt: [que aceiteis, que oferecemos, em comunhão] }
    checksum: omwrxrxy
  - { id: te-igitur-acclamation, only: pt, from: 'of:plegaria_euc_1:3-9', lines: 2, checksum: rlyzdthg }
  - id: living
    style: subheading
    la: Commemorátio pro vivis
    en: For the living
    es: Por los vivos
    pt: Pelos vivos
  - id: memento
    from: 'of:plegaria_euc_1:11-13'
    lines: 1
    la: { splitAt: [pro quibus] }
    en: { splitAt: [For them] }
    es: { splitAt: [por ellos] }
    pt: { splitAt: [Por eles] }
    checksum: lbtzuxkw
  - { id: memento-acclamation, only: pt, from: 'of:plegaria_euc_1:11-13', lines: 2, checksum: ivppyftd }
  - { id: saints, style: subheading, la: Memória Sanctórum, en: With the saints, es: Con los santos, pt: Com os santos }
  - id: proper-forms
    style: rubric
    la: Quibúsdam diébus, duæ oratiónes sequéntes verba própria habent.
    en: On some days, the next two prayers have added words about the celebration.
    es: Algunos días, las dos oraciones siguientes añaden palabras propias de la celebración.
    pt: Em certos dias, as duas orações seguintes têm palavras próprias da celebração.
  - { id: communicantes, from: 'of:plegaria_euc_1:15', checksum: nspesdwt }
  - id: sed-et-beati
    from: 'of:plegaria_euc_1:26'
    lines: 1
    la: { splitAt: ['(Iacóbi', Lini, et ómnium] }
    en: { splitAt: ['(James', Linus, and all your] }
    es: { splitAt: ['(Santiago', Lino, y la de todos] }
    pt: { splitAt: ['(Tiago', Lino, e a de todos] }
    checksum: sauoovea
  - { id: sed-et-beati-acclamation, only: pt, from: 'of:plegaria_euc_1:26', lines: 2, checksum: qgtrcune }
  - id: hanc-igitur
    from: 'of:plegaria_euc_1:28'
    la: { splitAt: [diésque] }
    en: { splitAt: [order our days] }
    es: { splitAt: [ordena] }
    pt: { splitAt: [dai-nos] }
    checksum: hziazihc
  - { id: hanc-igitur-ending, from: 'of:plegaria_euc_1:31', checksum: mgevqfja }
  - { id: consecration, use: ordinary-form/shared/consecration }
  - id: quam-oblationem
    from: 'of:plegaria_euc_1:33-34'
    lines: 1
    la: { splitAt: [ut nobis] }
    en: { splitAt: [so that] }
    es: { splitAt: [que se convierta] }
    pt: { splitAt: [a fim de] }
    checksum: ynjbcjbh
  - { id: quam-oblationem-acclamation, only: pt, from: 'of:plegaria_euc_1:33-34', lines: 2, checksum: plihdmjv }
  - id: qui-pridie
    from: 'of:plegaria_euc_1:36-40'
    la: { splitAt: [et elevátis] }
    en: { splitAt: [and with eyes] }
    es: { splitAt: ['y, elevando'] }
    pt: { splitAt: [elevou] }
    checksum: xrdswczj
  - { id: body, use: ordinary-form/shared/body }
  - id: simili-modo
    from: 'of:plegaria_euc_1:45-47'
    la: { splitAt: [item tibi] }
    en: { splitAt: [and once more] }
    es: { splitAt: [dando gracias] }
    pt: { splitAt: [pronunciou] }
    checksum: ahtpzylm
  - { id: blood, use: ordinary-form/shared/blood }
  - { id: mystery, use: ordinary-form/shared/mystery-of-faith }
  - { id: offering, use: ordinary-form/shared/offering }
  - id: unde-et-memores
    from: 'of:plegaria_euc_1:59'
    la: { splitAt: [offérimus] }
    en: { splitAt: [offer to your] }
    es: { splitAt: [te ofrecemos] }
    pt: { splitAt: [vos oferecemos] }
    checksum: aijthcps
  - id: supra-quae
    from: 'of:plegaria_euc_1:60'
    lines: 1
    la: { splitAt: [sícuti] }
    en: { splitAt: [as once] }
    es: { splitAt: [como aceptaste] }
    pt: { splitAt: [como recebestes] }
    checksum: kgqlyjvq
  - { id: supra-quae-acclamation, only: pt, from: 'of:plegaria_euc_1:60', lines: 2, checksum: otxxgshg }
  - id: supplices
    from: 'of:plegaria_euc_1:62-66'
    lines: 1
    la: { splitAt: ['ut, quotquot'] }
    en: { splitAt: [so that] }
    es: { splitAt: [para que cuantos] }
    pt: { splitAt: [para que todos] }
    checksum: nputtplk
  - { id: supplices-acclamation, only: pt, from: 'of:plegaria_euc_1:62-66', lines: 2, checksum: pwxshojt }
  - id: dead
    style: subheading
    la: Commemorátio pro defúnctis
    en: For the dead
    es: Por los difuntos
    pt: Pelos falecidos
  - id: memento-etiam
    from: 'of:plegaria_euc_1:69-74'
    lines: 1
    la: { splitAt: [Ipsis] }
    en: { splitAt: [Grant them] }
    es: { splitAt: [A ellos] }
    pt: { splitAt: [A eles] }
    checksum: uyiwsodp
  - { id: memento-etiam-acclamation, only: pt, from: 'of:plegaria_euc_1:69-74', lines: 2, checksum: qcmawzdw }
  - id: nobis-quoque
    from: 'of:plegaria_euc_1:76-80'
    la: { splitAt: [partem áliquam, cum Ioánne, et ómnibus] }
    en: { splitAt: [graciously, with John, and all your] }
    es: { splitAt: [admítenos, Juan el, y de todos] }
    pt: { splitAt: [concedei, João Batista, e de todos] }
    checksum: cepbswqm
  - { id: per-quem, from: 'of:plegaria_euc_1:82', checksum: rktrjdrr }
  - { id: doxology, use: ordinary-form/shared/doxology }
