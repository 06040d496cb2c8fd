ordinary-form/prayer/fourth:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - id: preface
    from: 'of:plegaria_euc_4:4'
    la: { splitAt: [quia unus, sed et qui, Et ídeo, Cum quibus] }
    en: { splitAt: [for you are, yet you, And so, With them] }
    es: { splitAt: [porque tú eres, Porque tú solo, Por eso, Y con ellos] }
    pt: { splitAt: [Só vós, 'Mas, porque', 'Eis, pois', Com eles] }
    checksum: fzhgwdsr
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: Prex eucharística IV
    en: Eucharistic Prayer IV
    es: Plegaria eucarística IV
    pt: Oração Eucarística IV
  - id: confitemur
    from: 'of:plegaria_euc_4:7'
    lines: 1
    la: { splitAt: [Hóminem, Et cum, Omnibus enim, Sed et] }
    en: { splitAt: [You formed, And when, For you came, Time and again] }
    es: { splitAt: [A imagen, Y cuando, sino que, Reiteraste] }
    pt: { splitAt: [Criastes, E quando, A todos, Muitas vezes] }
    checksum: qvpbjiuz
  - { id: confitemur-acclamation, only: pt, from: 'of:plegaria_euc_4:7', lines: 2, checksum: otflrvvv }
  - id: et-sic
    from: 'of:plegaria_euc_4:8'
    lines: 1
    la: { splitAt: ['Qui, incarnátus', salútem, Ut tuam] }
    en: { splitAt: [Made incarnate, To the poor, To accomplish] }
    es: { splitAt: [El cual, anunció, Para cumplir] }
    pt: { splitAt: [Encarnado, anunciou, Para cumprir] }
    checksum: auybajmy
  - { id: et-sic-acclamation, only: pt, from: 'of:plegaria_euc_4:8', lines: 2, checksum: wugvqwfm }
  - id: et-ut-non
    from: 'of:plegaria_euc_4:9'
    la: { splitAt: ['a te, Pater'] }
    en: { splitAt: [he sent] }
    es: { splitAt: [envió] }
    pt: { splitAt: [enviou] }
    checksum: kxceowna
  - { id: consecration, use: ordinary-form/shared/consecration }
  - id: quaesumus
    from: 'of:plegaria_euc_4:11-15'
    lines: 1
    la: { splitAt: [ut Corpus] }
    en: { splitAt: [that they may] }
    es: { splitAt: [para que] }
    pt: { splitAt: [a fim de] }
    checksum: mzytfgll
  - { id: quaesumus-acclamation, only: pt, from: 'of:plegaria_euc_4:11-15', lines: 2, checksum: plihdmjv }
  - id: ipse-enim
    from: 'of:plegaria_euc_4:17-19'
    la: { splitAt: [et cenántibus] }
    en: { splitAt: [and while] }
    es: { splitAt: ['Y, mientras'] }
    pt: { splitAt: [Enquanto] }
    checksum: eufoulme
  - { id: body, use: ordinary-form/shared/body }
  - { id: simili-modo, from: 'of:plegaria_euc_4:24-26', checksum: dzqpqqce }
  - { id: blood, use: ordinary-form/shared/blood }
  - { id: mystery, use: ordinary-form/shared/mystery-of-faith }
  - { id: offering, use: ordinary-form/shared/offering }
  - id: unde-et-nos
    from: 'of:plegaria_euc_4:38'
    lines: 1
    la: { splitAt: [mortem, 'et, exspectántes'] }
    en: { splitAt: [we remember, 'and, as we await'] }
    es: { splitAt: [recordamos, 'y, mientras'] }
    pt: { splitAt: [anunciamos, 'e, esperando'] }
    checksum: lmljjhvq
  - { id: unde-et-nos-acclamation, only: pt, from: 'of:plegaria_euc_4:38', lines: 2, checksum: otxxgshg }
  - id: respice
    from: 'of:plegaria_euc_4:39'
    lines: 1
    la: { splitAt: [et concéde, 'ut, in unum'] }
    en: { splitAt: [and grant, 'that, gathered'] }
    es: { splitAt: [y concede, 'que, congregados'] }
    pt: { splitAt: [e concedei, 'que, reunidos'] }
    checksum: mpfdglqf
  - { id: respice-acclamation, only: pt, from: 'of:plegaria_euc_4:39', lines: 2, checksum: pwxshojt }
  - id: nunc-ergo
    from: 'of:plegaria_euc_4:40'
    lines: 1
    la: { splitAt: [in primis, et offeréntium] }
    en: { splitAt: [especially, those who take] }
    es: { splitAt: [de tu servidor, de los oferentes] }
    pt: { splitAt: [o vosso servo, os fiéis] }
    checksum: odqdynkr
  - { id: nunc-ergo-acclamation, only: pt, from: 'of:plegaria_euc_4:40', lines: 2, checksum: ivppyftd }
  - { id: memento, from: 'of:plegaria_euc_4:41', lines: 1, checksum: adfosfbi }
  - { id: memento-acclamation, only: pt, from: 'of:plegaria_euc_4:41', lines: 2, checksum: qcmawzdw }
  - id: nobis-omnibus
    from: 'of:plegaria_euc_4:42-44'
    la: { splitAt: [cum beáta, ubi cum] }
    en: { splitAt: [with the Blessed, 'There, with'] }
    es: { splitAt: [con María, y allí] }
    pt: { splitAt: [com a Virgem, 'onde, com'] }
    checksum: ywolwoso
  - { id: doxology, use: ordinary-form/shared/doxology }
