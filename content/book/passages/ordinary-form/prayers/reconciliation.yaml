ordinary-form/prayer/reconciliation-1:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - { id: other-preface, use: ordinary-form/shared/other-preface }
  - id: preface
    from: 'of:plegaria_euc_rec_i:4'
    la: { splitAt: [Qui ad, A nobis, Nunc quidem, eíque, Et ídeo] }
    en: { splitAt: [For you do, Never did, Even now, 'and, as they', And so] }
    es: { splitAt: [Porque no, Nunca, Y ahora, alientas, Por eso] }
    pt: { splitAt: [Constantemente, E a nós, Também hoje, e um novo, Por isso] }
    checksum: iuspuuwg
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: De reconciliatióne I
    en: Reconciliation I
    es: Reconciliación I
    pt: Reconciliação I
  - { id: vere-sanctus, from: 'of:plegaria_euc_rec_i:7', checksum: rhukxair }
  - { id: consecration, use: ordinary-form/shared/consecration }
  - id: respice-munera
    from: 'of:plegaria_euc_rec_i:9-13'
    lines: 1
    la: { before: Quamvis, splitAt: [ut Corpus] }
    en: { before: Indeed, splitAt: [that they may] }
    es: { before: Aunque, splitAt: [para que] }
    pt: { splitAt: [para que] }
    checksum: tfaxkewv
  - { id: respice-munera-acclamation, only: pt, from: 'of:plegaria_euc_rec_i:9-13', lines: 2, checksum: plihdmjv }
  - id: quamvis
    from: 'of:plegaria_euc_rec_i:13'
    la: { starts: Quamvis, splitAt: [Fílius enim] }
    en: { starts: Indeed, splitAt: [for your Son] }
    es: { starts: Aunque, splitAt: [tu Hijo] }
    pt: { starts: Quando outrora, splitAt: [pois vosso] }
    checksum: pejmfiom
  - { id: sed-antequam, from: 'of:plegaria_euc_rec_i:14', checksum: gjusdoth }
  - { id: convescens, from: 'of:plegaria_euc_rec_i:16-18', checksum: animxmoj }
  - { id: body, use: ordinary-form/shared/body }
  - id: similiter
    from: 'of:plegaria_euc_rec_i:23-25'
    la: { splitAt: [accépit] }
    en: { splitAt: [he took] }
    es: { splitAt: [tomó] }
    pt: { splitAt: [tomou] }
    checksum: rfoljxsf
  - { id: blood, use: ordinary-form/shared/blood }
  - { id: mystery, use: ordinary-form/shared/mystery-of-faith }
  - { id: offering, use: ordinary-form/shared/offering }
  - id: memores
    from: 'of:plegaria_euc_rec_i:37'
    lines: 1
    la: { splitAt: [atque] }
    en: { splitAt: [and looking] }
    es: { splitAt: ['y, mientras'] }
    pt: { splitAt: ['e, aguardando'] }
    checksum: avimvjru
  - { id: memores-acclamation, only: pt, from: 'of:plegaria_euc_rec_i:37', lines: 2, checksum: otxxgshg }
  - id: respice-benignus
    from: 'of:plegaria_euc_rec_i:38'
    lines: 1
    la: { splitAt: [ac præsta] }
    en: { splitAt: [and grant] }
    es: { splitAt: [y concédeles] }
    pt: { splitAt: [e concedei] }
    checksum: gnpcbwag
  - { id: respice-benignus-acclamation, only: pt, from: 'of:plegaria_euc_rec_i:38', lines: 2, checksum: pwxshojt }
  - id: in-communione
    from: 'of:plegaria_euc_rec_i:39'
    la: { splitAt: [Adiuva, cum beáta] }
    en: { splitAt: [Help us, with the Blessed] }
    es: { splitAt: [Ayúdanos, con santa María] }
    pt: { splitAt: [Ajudai-nos, ao lado] }
    checksum: lnqqvcvk
  - { id: tum-vero, from: 'of:plegaria_euc_rec_i:40-41', checksum: pscavgzc }
  - { id: doxology, use: ordinary-form/shared/doxology }

ordinary-form/prayer/reconciliation-2:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - { id: other-preface, use: ordinary-form/shared/other-preface }
  - id: preface
    from: 'of:plegaria_euc_rec_ii:4'
    la: { splitAt: [Cum enim, Per Spíritum, Tua operánte, Quaprópter] }
    en: { splitAt: [For though, Even more, By the working, Therefore] }
    es: { splitAt: [Pues en, Por tu Espíritu, Con tu acción, Por eso] }
    pt: { splitAt: [No meio, Pelo vosso, É também, Por isso] }
    checksum: mgcykarb
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: De reconciliatióne II
    en: Reconciliation II
    es: Reconciliación II
    pt: Reconciliação II
  # The English of this slot runs on into the next prayer.
  - id: te-igitur
    from: 'of:plegaria_euc_rec_ii:7'
    la: { splitAt: [Ipse est, Cum nosmetípsos] }
    en: { before: And now, splitAt: [He himself, When we] }
    es: { splitAt: [Él es, Cuando] }
    pt: { splitAt: [Ele é, Quando] }
    checksum: xvlnibop
  - { id: consecration, use: ordinary-form/shared/consecration }
  - id: et-nunc
    from: 'of:plegaria_euc_rec_ii:9-11'
    lines: 1
    la: { splitAt: [ut fiant] }
    en: { from: 'of:plegaria_euc_rec_ii:7-11', starts: And now, splitAt: [that they may] }
    es: { splitAt: [para que] }
    pt: { splitAt: [a fim de] }
    checksum: srrnvsla
  - { id: et-nunc-acclamation, only: pt, from: 'of:plegaria_euc_rec_ii:9-11', lines: 2, checksum: plihdmjv }
  - id: ipse-enim
    from: 'of:plegaria_euc_rec_ii:14-16'
    la: { splitAt: [accépit] }
    en: { splitAt: [he himself] }
    es: { splitAt: [tomó] }
    pt: { splitAt: [Jesus tomou] }
    checksum: mbjzqcda
  - { id: body, use: ordinary-form/shared/body }
  - { id: simili-modo, from: 'of:plegaria_euc_rec_ii:21-23', checksum: psewtzlb }
  - { id: blood, use: ordinary-form/shared/blood }
  - { id: mystery, use: ordinary-form/shared/mystery-of-faith }
  - { id: offering, use: ordinary-form/shared/offering }
  - id: memoriam
    from: 'of:plegaria_euc_rec_ii:35'
    lines: 1
    la: { splitAt: [tibi quod] }
    en: { splitAt: [we offer] }
    es: { splitAt: [te ofrecemos] }
    pt: { splitAt: [nós vos oferecemos] }
    checksum: bhnyhbws
  - { id: memoriam-acclamation, only: pt, from: 'of:plegaria_euc_rec_ii:35', lines: 2, checksum: otxxgshg }
  - { id: pater-sancte, from: 'of:plegaria_euc_rec_ii:36', lines: 1, checksum: ybnnyunn }
  - { id: pater-sancte-acclamation, only: pt, from: 'of:plegaria_euc_rec_ii:36', lines: 2, checksum: pwxshojt }
  - id: ipse-ecclesiam
    from: 'of:plegaria_euc_rec_ii:37'
    lines: 1
    la: { splitAt: [et nos in] }
    en: { splitAt: [and may he] }
    es: { splitAt: [y nos guarde] }
    pt: { splitAt: [e nos conserve] }
    checksum: pcbqidso
  - { id: ipse-ecclesiam-acclamation, only: pt, from: 'of:plegaria_euc_rec_ii:37', lines: 2, checksum: ivppyftd }
  # The Portuguese names the banquet before the saints, so this sentence has no other place to part.
  - id: quemadmodum
    from: 'of:plegaria_euc_rec_ii:38-40'
    la: { splitAt: [ita nos, in Christo] }
    en: { splitAt: [so also, in Christ] }
    es: { splitAt: [reúnenos, en Jesucristo] }
    pt: { splitAt: [congregai-nos, em Cristo] }
    checksum: esknfqzz
  - { id: doxology, use: ordinary-form/shared/doxology }
