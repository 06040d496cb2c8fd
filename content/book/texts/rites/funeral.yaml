subvenite-sancti-dei:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: wgdxmxyz
  rows:
    subvenite-sancti:
      ends: domini
      en: 'Come to help, ye Saints of God; come forth, ye Angels of the Lord:'
      es: 'Acudid en su ayuda, santos de Dios; salid a su encuentro, ángeles del Señor:'
      pt: 'Vinde em seu auxílio, santos de Deus; vinde ao seu encontro, anjos do Senhor:'

suscipientes-animam-eius:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: mywxwrao
  rows:
    suscipientes-animam:
      en: 'Receiving this soul:'
      es: 'Recibiendo su alma:'
      pt: 'Recebendo a sua alma:'

offerentes-eam-in-conspectu:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: busvrasi
  rows:
    offerentes-eam:
      en: Offering it in the sight of the Most High.
      es: Ofreciéndola en presencia del Altísimo.
      pt: Oferecendo-a na presença do Altíssimo.

suscipiat-te-christus:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: guquiywx
  rows:
    suscipiat-te:
      en: May Christ, who hath called thee, receive thee, and may the Angels lead thee into the bosom of Abraham.
      es: Que te reciba Cristo, que te ha llamado, y que los ángeles te conduzcan al seno de Abrahán.
      pt: Que te receba Cristo, que te chamou, e que os anjos te conduzam ao seio de Abraão.

requiem-aeternam-dona-ei:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: vrwqlqum
  rows:
    requiem-aeternam:
      en: Give this soul eternal rest, O Lord, and let perpetual light shine upon it.
      es: Da, Señor, a esta alma el descanso eterno, y que la luz perpetua brille para ella.
      pt: Dai, Senhor, a esta alma o descanso eterno, e que a luz perpétua brilhe para ela.

libera-me-domine-de-morte:
  from: do:horas/Commune/C9:Responsory9
  checksum: afkqwspq
  rows:
    libera-me:
      ends: ignem
      en: Deliver me, O Lord, from eternal death on that dreadful day, when the heavens and the earth are to be shaken, when Thou shalt come to judge the world by fire.
      es: Líbrame, Señor, de la muerte eterna en aquel día tremendo, cuando han de estremecerse los cielos y la tierra, cuando vengas a juzgar al mundo por el fuego.
      pt: Livrai-me, Senhor, da morte eterna naquele dia tremendo, quando hão de ser abalados os céus e a terra, quando vierdes julgar o mundo pelo fogo.

quando-caeli-movendi:
  from: do:horas/Commune/C9:Responsory9
  line: 4
  checksum: fxoetifm
  rows:
    quando-caeli:
      en: When the heavens and the earth are to be shaken.
      es: Cuando han de estremecerse los cielos y la tierra.
      pt: Quando hão de ser abalados os céus e a terra.

dum-veneris-iudicare:
  from: do:horas/Commune/C9:Responsory9
  line: 6
  checksum: ocdkauvu
  rows:
    dum-veneris:
      en: When Thou shalt come to judge the world by fire.
      es: Cuando vengas a juzgar al mundo por el fuego.
      pt: Quando vierdes julgar o mundo pelo fogo.

tremens-factus-sum:
  from: do:horas/Commune/C9:Responsory9
  checksum: xlqebuxz
  rows:
    tremens-factus:
      en: I am seized with trembling, and I fear the hour when the trial shall come, and the wrath that is to be.
      es: Temblando estoy, y temo la hora en que lleguen el juicio y la ira venidera.
      pt: Estou tomado de tremor, e temo a hora em que chegarem o juízo e a ira vindoura.

dies-illa-dies-irae:
  from: do:horas/Commune/C9:Responsory9
  checksum: ynplgfwq
  rows:
    dies-illa:
      en: That day is a day of wrath, of calamity and misery, a great and very bitter day.
      es: Aquel día será día de ira, de calamidad y de miseria, día grande y muy amargo.
      pt: Aquele dia será dia de ira, de calamidade e de miséria, dia grande e muito amargo.

non-intres-in-iudicium:
  from: ao:requiem-absolution:nonIntres.latin
  checksum: jsitgwdu
  rows:
    non-intres:
      en: Enter not into judgement with Thy servant, O Lord,
      es: No entres en juicio con tu siervo (tu sierva), Señor,
      pt: Não entreis em juízo com o vosso servo (a vossa serva), Senhor,
    quia-nullus:
      en: for no one shall be justified before Thee, unless granted by Thee the remission of all sins.
      es: porque nadie será justificado ante Ti, si Tú no le concedes la remisión de todos los pecados.
      pt: porque ninguém será justificado diante de Vós, se não lhe concederdes a remissão de todos os pecados.
    non-ergo:
      en: Let not Thy sentence of judgement, therefore, we beseech Thee, weigh upon one whom the true supplication of Christian faith commendeth to Thee;
      es: Te rogamos, pues, que tu sentencia de juez no oprima a quien la verdadera súplica de la fe cristiana te encomienda;
      pt: Nós Vos pedimos, pois, que a vossa sentença de juiz não oprima a quem a verdadeira súplica da fé cristã Vos recomenda;
    sed-gratia:
      en: but, by the help of Thy grace, may Thy servant be worthy to escape the judgement of vengeance,
      es: antes bien, con el socorro de tu gracia, merezca escapar de la sentencia de castigo
      pt: mas, com o socorro da vossa graça, mereça escapar da sentença de castigo
    qui-dum:
      ends: trinitatis
      en: 'having in life been marked with the seal of the Holy Trinity:'
      es: 'quien, mientras vivía, recibió la marca del sello de la santa Trinidad:'
      pt: 'quem, enquanto vivia, recebeu a marca do selo da santa Trindade:'

a-porta-inferi:
  from: ao:requiem-absolution:kyriePaterVersicles.versicles[2].latin
  checksum: gqnoljkj
  rows:
    a-porta:
      en: From the gate of hell.
      es: De la puerta del infierno.
      pt: Da porta do inferno.

erue-domine-animam:
  from: ao:requiem-absolution:kyriePaterVersicles.versicles[3].latin
  checksum: kyoyrnnc
  rows:
    erue-domine:
      en: Rescue this soul, O Lord.
      es: Libra, Señor, su alma.
      pt: Livrai, Senhor, a sua alma.

requiescat-in-pace:
  from: ao:requiem-absolution:kyriePaterVersicles.versicles[4].latin
  checksum: qikqicte
  rows:
    requiescat-in:
      en: May this soul rest in peace.
      es: Descanse en paz.
      pt: Descanse em paz.

in-paradisum-deducant:
  from: ao:requiem-absolution:departure.inParadisum
  checksum: gwejaoao
  rows:
    in-paradisum:
      en: 'May the Angels lead thee into paradise: at thy coming may the Martyrs receive thee, and bring thee into the holy city, Jerusalem.'
      es: Que los ángeles te conduzcan al paraíso; que a tu llegada te reciban los mártires y te lleven a la ciudad santa, Jerusalén.
      pt: Que os anjos te conduzam ao paraíso; que à tua chegada te recebam os mártires e te levem à cidade santa, Jerusalém.

chorus-angelorum-te-suscipiat:
  from: ao:requiem-absolution:departure.chorusAngelorum
  checksum: yepfynki
  rows:
    chorus-angelorum:
      en: May the choir of Angels receive thee, and with Lazarus, who once was poor, mayest thou have eternal rest.
      es: Que el coro de los ángeles te reciba, y que con Lázaro, en otro tiempo pobre, tengas el descanso eterno.
      pt: Que o coro dos anjos te receba, e que com Lázaro, outrora pobre, tenhas o descanso eterno.
