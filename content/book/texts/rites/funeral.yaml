subvenite-sancti-dei:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: wgdxmxyz
  rows:
    subvenite-sancti:
      ends: domini
      en: TODO
      es: TODO
      pt: TODO

suscipientes-animam-eius:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: mywxwrao
  rows:
    suscipientes-animam:
      en: TODO
      es: TODO
      pt: TODO

offerentes-eam-in-conspectu:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: busvrasi
  rows:
    offerentes-eam:
      en: TODO
      es: TODO
      pt: TODO

suscipiat-te-christus:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: guquiywx
  rows:
    suscipiat-te:
      en: TODO
      es: TODO
      pt: TODO

requiem-aeternam-dona-ei:
  from: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  checksum: vrwqlqum
  rows:
    requiem-aeternam:
      en: TODO
      es: TODO
      pt: TODO

libera-me-domine-de-morte:
  from: do:horas/Commune/C9:Responsory9
  checksum: afkqwspq
  rows:
    libera-me:
      ends: ignem
      en: TODO
      es: TODO
      pt: TODO

quando-caeli-movendi:
  from: do:horas/Commune/C9:Responsory9
  line: 4
  checksum: fxoetifm
  rows:
    quando-caeli:
      en: TODO
      es: TODO
      pt: TODO

dum-veneris-iudicare:
  from: do:horas/Commune/C9:Responsory9
  line: 6
  checksum: ocdkauvu
  rows:
    dum-veneris:
      en: TODO
      es: TODO
      pt: TODO

tremens-factus-sum:
  from: do:horas/Commune/C9:Responsory9
  checksum: xlqebuxz
  rows:
    tremens-factus:
      en: TODO
      es: TODO
      pt: TODO

dies-illa-dies-irae:
  from: do:horas/Commune/C9:Responsory9
  checksum: ynplgfwq
  rows:
    dies-illa:
      en: TODO
      es: TODO
      pt: TODO

non-intres-in-iudicium:
  from: ao:requiem-absolution:nonIntres.latin
  checksum: jsitgwdu
  rows:
    non-intres:
      en: TODO
      es: TODO
      pt: TODO
    quia-nullus:
      en: TODO
      es: TODO
      pt: TODO
    non-ergo:
      en: TODO
      es: TODO
      pt: TODO
    sed-gratia:
      en: TODO
      es: TODO
      pt: TODO
    qui-dum:
      ends: trinitatis
      en: TODO
      es: TODO
      pt: TODO

a-porta-inferi:
  from: ao:requiem-absolution:kyriePaterVersicles.versicles[2].latin
  checksum: gqnoljkj
  rows:
    a-porta:
      en: TODO
      es: TODO
      pt: TODO

erue-domine-animam:
  from: ao:requiem-absolution:kyriePaterVersicles.versicles[3].latin
  checksum: kyoyrnnc
  rows:
    erue-domine:
      en: TODO
      es: TODO
      pt: TODO

requiescat-in-pace:
  from: ao:requiem-absolution:kyriePaterVersicles.versicles[4].latin
  checksum: qikqicte
  rows:
    requiescat-in:
      en: TODO
      es: TODO
      pt: TODO

in-paradisum-deducant:
  from: ao:requiem-absolution:departure.inParadisum
  checksum: gwejaoao
  rows:
    in-paradisum:
      en: TODO
      es: TODO
      pt: TODO

chorus-angelorum-te-suscipiat:
  from: ao:requiem-absolution:departure.chorusAngelorum
  checksum: yepfynki
  rows:
    chorus-angelorum:
      en: TODO
      es: TODO
      pt: TODO
