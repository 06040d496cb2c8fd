# One prayer in four forms, which differ only in the preface and in the intercession for the Church.
# The rest is read once, from the first form.

ordinary-form/prayer/various-needs-1:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - id: preface
    from: 'of:plegaria_euc_5_i:5'
    la: { splitAt: [Quia verbo, per quam, Ipsa tuæ, Et ídeo] }
    en: { splitAt: [For by, 'and, having', Manifesting, And so] }
    es: { splitAt: [Porque has, y por ella, Ella manifiesta, Por eso] }
    pt: { splitAt: [Pela palavra, Por ela, Manifestando, Por isso] }
    checksum: piailmms
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: Pro váriis necessitátibus I
    en: Various Needs I
    es: Diversas circunstancias I
    pt: Diversas circunstâncias I
  - { id: sacrifice, use: ordinary-form/shared/various-needs-sacrifice }
  - id: ecclesiam-tuam
    from: 'of:plegaria_euc_5_i:38'
    lines: 1
    la: { splitAt: [Vínculum, ut pópulus] }
    en: { splitAt: [Strengthen, that in a world] }
    es: { splitAt: [Consolida, para que] }
    pt: { splitAt: [Fortalecei, Assim] }
    checksum: spvnzqhf
  - { id: ecclesiam-tuam-acclamation, only: pt, from: 'of:plegaria_euc_5_i:38', lines: 2, checksum: jmjiznlj }
  - { id: ending, use: ordinary-form/shared/various-needs-ending }

ordinary-form/prayer/various-needs-2:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - id: preface
    from: 'of:plegaria_euc_5_ii:5'
    la: { splitAt: [Qui ópera, nunc autem, Unde et nos] }
    en: { splitAt: [For you never, 'Now, as', And so] }
    es: { splitAt: [Porque no, ahora acompañas, Por eso] }
    pt: { splitAt: [Nunca, Agora, Por isso] }
    checksum: lsutounb
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: Pro váriis necessitátibus II
    en: Various Needs II
    es: Diversas circunstancias II
    pt: Diversas circunstâncias II
  - { id: sacrifice, use: ordinary-form/shared/various-needs-sacrifice }
  - id: ad-mensam
    from: 'of:plegaria_euc_5_ii:38'
    lines: 1
    la: { splitAt: ['ut, una'] }
    en: { splitAt: [so that] }
    es: { splitAt: [para que] }
    pt: { splitAt: [para que] }
    checksum: eeotctvt
  - { id: ad-mensam-acclamation, only: pt, from: 'of:plegaria_euc_5_ii:38', lines: 2, checksum: jmjiznlj }
  - { id: ending, use: ordinary-form/shared/various-needs-ending }

ordinary-form/prayer/various-needs-3:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - id: preface
    from: 'of:plegaria_euc_5_iii:5'
    la: { splitAt: [Quia per, ille via, Per Fílium, Quaprópter] }
    en: { splitAt: [For by, He is the way, Through your Son, Therefore] }
    es: { splitAt: [Porque creaste, él es el camino, Por medio, Por eso] }
    pt: { splitAt: [De fato, Ele é o caminho, Por vosso Filho, Por isso] }
    checksum: kwclcnon
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: Pro váriis necessitátibus III
    en: Various Needs III
    es: Diversas circunstancias III
    pt: Diversas circunstâncias III
  - { id: sacrifice, use: ordinary-form/shared/various-needs-sacrifice }
  - id: huius-participatione
    from: 'of:plegaria_euc_5_iii:38'
    lines: 1
    la: { splitAt: [atque in] }
    en: { splitAt: [and confirm] }
    es: { splitAt: [consolídanos] }
    pt: { splitAt: [e confirmai-nos] }
    checksum: hqqeqrei
  - { id: huius-participatione-acclamation, only: pt, from: 'of:plegaria_euc_5_iii:38', lines: 2, checksum: jmjiznlj }
  - { id: fac-ut-omnes, from: 'of:plegaria_euc_5_iii:39', checksum: ovdeczhh }
  - { id: ad-cunctorum, from: 'of:plegaria_euc_5_iii:40', lines: 1, checksum: xzxbplmu }
  - { id: ad-cunctorum-acclamation, only: pt, from: 'of:plegaria_euc_5_iii:40', lines: 2, checksum: dgsnwuud }
  - { id: ending, use: ordinary-form/shared/various-needs-ending }

ordinary-form/prayer/various-needs-4:
  - { id: dialogue, use: ordinary-form/shared/preface-dialogue }
  - id: preface
    from: 'of:plegaria_euc_5_iv:5'
    la: { splitAt: [Quia Iesum, Verbo et, Et ídeo] }
    en: { splitAt: [For you have, By word, And so] }
    es: { splitAt: [Porque nos, Él anunció, Por eso] }
    pt: { splitAt: [pois nos, Por sua, Por isso] }
    checksum: etvxzfre
  - { id: sanctus, use: ordinary-form/shared/sanctus }
  - id: heading
    style: heading
    la: Pro váriis necessitátibus IV
    en: Various Needs IV
    es: Diversas circunstancias IV
    pt: Diversas circunstâncias IV
  - { id: sacrifice, use: ordinary-form/shared/various-needs-sacrifice }
  - { id: ecclesiam-tuam, from: 'of:plegaria_euc_5_iv:38', lines: 1, checksum: ojorzaqd }
  - { id: ecclesiam-tuam-acclamation, only: pt, from: 'of:plegaria_euc_5_iv:38', lines: 2, checksum: jmjiznlj }
  - id: aperi-oculos
    from: 'of:plegaria_euc_5_iv:39'
    lines: 1
    la: { splitAt: [fac nos, Ecclésia tua] }
    en: { splitAt: [Make us, And may] }
    es: { splitAt: [haz que, Que tu Iglesia] }
    pt: { splitAt: [fazei que, Vossa Igreja] }
    checksum: fayxplva
  - { id: aperi-oculos-acclamation, only: pt, from: 'of:plegaria_euc_5_iv:39', lines: 2, checksum: dgsnwuud }
  - { id: ending, use: ordinary-form/shared/various-needs-ending }

ordinary-form/shared/various-needs-sacrifice:
  - id: vere-sanctus
    from: 'of:plegaria_euc_5_i:8'
    lines: 1
    la: { splitAt: [Vere benedíctus] }
    en: { splitAt: [Blessed indeed] }
    es: { splitAt: [Bendito es] }
    pt: { splitAt: ['Na verdade, é bendito'] }
    checksum: jfgckmor
  - { id: vere-sanctus-acclamation, only: pt, from: 'of:plegaria_euc_5_i:8', lines: 2, checksum: gzmakewi }
  - { id: consecration, use: ordinary-form/shared/consecration }
  - id: rogamus
    from: 'of:plegaria_euc_5_i:10-13'
    lines: 1
    la: { splitAt: [ut nobis] }
    en: { splitAt: [that they may] }
    es: { splitAt: [de manera] }
    pt: { splitAt: [e se tornem] }
    checksum: vueyxopj
  - { id: rogamus-acclamation, only: pt, from: 'of:plegaria_euc_5_i:10-13', lines: 2, checksum: plihdmjv }
  - { id: qui-pridie, from: 'of:plegaria_euc_5_i:15-17', checksum: ovemklhd }
  - { id: body, use: ordinary-form/shared/body }
  - { id: simili-modo, from: 'of:plegaria_euc_5_i:22-24', checksum: vqdfxtsr }
  - { id: blood, use: ordinary-form/shared/blood }
  - { id: mystery, use: ordinary-form/shared/mystery-of-faith }
  - { id: offering, use: ordinary-form/shared/offering }
  - id: unde-et-nos
    from: 'of:plegaria_euc_5_i:36'
    lines: 1
    la: { splitAt: [quem per, tibíque] }
    en: { splitAt: [whom you led, and we offer] }
    es: { splitAt: [al que, y te ofrecemos] }
    pt: { splitAt: [anunciamos, nós vos oferecemos] }
    checksum: uhahfxss
  - { id: unde-et-nos-acclamation, only: pt, from: 'of:plegaria_euc_5_i:36', lines: 2, checksum: otxxgshg }
  - id: in-oblationem
    from: 'of:plegaria_euc_5_i:37'
    lines: 1
    la: { splitAt: [et concéde] }
    en: { splitAt: [and grant] }
    es: { splitAt: [y concédenos] }
    pt: { splitAt: [E concedei] }
    checksum: otmckbeq
  - { id: in-oblationem-acclamation, only: pt, from: 'of:plegaria_euc_5_i:37', lines: 2, checksum: pwxshojt }

ordinary-form/shared/various-needs-ending:
  - id: memento
    from: 'of:plegaria_euc_5_i:39'
    lines: 1
    la: { splitAt: [eos ad] }
    en: { splitAt: [Admit them] }
    es: { splitAt: [admítelos] }
    pt: { splitAt: [acolhei-os] }
    checksum: wpvyrwrx
  - { id: memento-acclamation, only: pt, from: 'of:plegaria_euc_5_i:39', lines: 2, checksum: qcmawzdw }
  - id: concede
    from: 'of:plegaria_euc_5_i:40-42'
    la: { splitAt: [et cum beáta, te laudábimus] }
    en: { splitAt: ['there, in', we shall praise] }
    es: { splitAt: [y con santa, te alabaremos] }
    pt: { splitAt: ['e, com a', vos louvaremos] }
    checksum: gmjefccq
  - { id: doxology, use: ordinary-form/shared/doxology }
