asperges-me-domine:
  from: do:missa/Ordo/Prayers:Asperges me
  checksum: vmaukavn
  rows:
    asperges-me:
      en: Thou shalt sprinkle me with hyssop, O Lord, and I shall be cleansed;
      es: Me rociarás, Señor, con el hisopo, y quedaré limpio;
      pt: Vós me aspergireis, Senhor, com o hissopo, e ficarei limpo;
    lavabis-me:
      en: Thou shalt wash me, and I shall be made whiter than snow.
      es: me lavarás, y quedaré más blanco que la nieve.
      pt: Vós me lavareis, e ficarei mais branco que a neve.

miserere-mei-deus-magnam:
  from: do:missa/Ordo/Prayers:Asperges me
  checksum: zqobtyou
  rows:
    miserere-mei:
      en: Have mercy on me, O God, according to Thy great mercy.
      es: Ten piedad de mí, oh Dios, según tu gran misericordia.
      pt: Tende piedade de mim, ó Deus, segundo a vossa grande misericórdia.

ostende-nobis-domine-misericordiam:
  from: do:missa/Ordo/Prayers:Asperges me
  checksum: jrdgtkqc
  rows:
    ostende-nobis:
      en: Show us, O Lord, Thy mercy.
      es: Muéstranos, Señor, tu misericordia.
      pt: Mostrai-nos, Senhor, a vossa misericórdia.

et-salutare-tuum:
  from: do:missa/Ordo/Prayers:Asperges me
  checksum: lehdmccv
  rows:
    et-salutare:
      en: And grant us Thy salvation.
      es: Y danos tu salvación.
      pt: E dai-nos a vossa salvação.

vidi-aquam-egredientem:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: ovaddtyh
  rows:
    vidi-aquam:
      en: I saw water flowing out of the temple, from the right side, alleluia;
      es: Vi agua que salía del templo, por el lado derecho, aleluya;
      pt: Vi a água que saía do templo, pelo lado direito, aleluia;
    et-omnes:
      en: 'and all to whom that water came were saved, and they shall say: Alleluia, alleluia.'
      es: 'y todos aquellos a quienes llegó esa agua se salvaron, y dirán: Aleluya, aleluya.'
      pt: 'e todos aqueles a quem chegou essa água foram salvos, e dirão: Aleluia, aleluia.'

ostende-nobis-domine-salutare:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: zfrdkkpp
  rows:
    ostende-nobis:
      en: Show us, O Lord, Thy mercy, alleluia.
      es: Muéstranos, Señor, tu misericordia, aleluya.
      pt: Mostrai-nos, Senhor, a vossa misericórdia, aleluia.
    et-salutare:
      mark: response
      en: And grant us Thy salvation, alleluia.
      es: Y danos tu salvación, aleluya.
      pt: E dai-nos a vossa salvação, aleluia.

domine-exaudi-orationem-meam:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: qyftrvzn
  rows:
    domine-exaudi:
      en: O Lord, hear my prayer.
      es: Señor, escucha mi oración.
      pt: Senhor, ouvi a minha oração.

et-clamor-meus:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: jyspaspp
  rows:
    et-clamor:
      en: And let my cry come to Thee.
      es: Y llegue a Ti mi clamor.
      pt: E chegue a Vós o meu clamor.

exaudi-nos-domine:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: nfnxefju
  rows:
    exaudi-nos:
      en: Hear us, O Lord, holy Father, almighty and eternal God,
      es: Escúchanos, Señor, Padre santo, Dios todopoderoso y eterno,
      pt: Ouvi-nos, Senhor, Pai santo, Deus onipotente e eterno,
    et-mittere:
      en: and vouchsafe to send Thy holy Angel from heaven,
      es: y dígnate enviar desde el cielo a tu santo ángel,
      pt: e dignai-Vos enviar do céu o vosso santo anjo,
    qui-custodiat:
      en: to guard, cherish, protect, visit and defend all who dwell in this house.
      es: para que guarde, sostenga, proteja, visite y defienda a todos los que habitan en esta morada.
      pt: para que guarde, ampare, proteja, visite e defenda todos os que habitam nesta morada.
    per-christum:
      ends: nostrum
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.
