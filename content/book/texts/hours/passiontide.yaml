dominus-deus-auxiliator:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: dtjbnpww
  rows:
    dominus-deus:
      en: TODO
      es: TODO
      pt: TODO

circumdantes-circumdederunt-me-et-in:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: pegxpzsr
  rows:
    circumdantes-circumdederunt:
      en: TODO
      es: TODO
      pt: TODO

iudica-causam-meam:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: fezeulnk
  rows:
    iudica-causam:
      en: TODO
      es: TODO
      pt: TODO

cum-angelis-et-pueris:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: hxfbzwwf
  rows:
    cum-angelis:
      en: TODO
      es: TODO
      pt: TODO

confundantur-qui-me-persequuntur:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: tdtdrpfu
  rows:
    confundantur-qui:
      en: TODO
      es: TODO
      pt: TODO

turba-multa-quae:
  from: do:horas/Tempora/Quad6-0:Ant 2
  checksum: jtqvalcy
  rows:
    turba-multa:
      en: TODO
      es: TODO
      pt: TODO

scriptum-est-enim:
  from: do:horas/Tempora/Quad6-0:Ant 3
  checksum: posanicx
  rows:
    scriptum-est:
      en: TODO
      es: TODO
      pt: TODO

vide-domine-afflictionem:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: ipptvsog
  rows:
    vide-domine:
      en: TODO
      es: TODO
      pt: TODO

in-tribulatione-invocavi:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: vmzlsgtr
  rows:
    in-tribulatione:
      en: TODO
      es: TODO
      pt: TODO

iudicasti-domine-causam:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: wjwbhrqr
  rows:
    iudicasti-domine:
      en: TODO
      es: TODO
      pt: TODO

popule-meus-quid:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: vhnuwzge
  rows:
    popule-meus:
      en: TODO
      es: TODO
      pt: TODO

numquid-redditur-pro-bono:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: soudrxxg
  rows:
    numquid-redditur:
      en: TODO
      es: TODO
      pt: TODO

dicebat-iesus-turbis:
  from: do:horas/Tempora/Quad5-0:Ant 2
  checksum: caqvacfm
  rows:
    dicebat-iesus:
      en: TODO
      es: TODO
      pt: TODO

abraham-pater-vester:
  from: do:horas/Tempora/Quad5-0:Ant 3
  checksum: mjgshspc
  rows:
    abraham-pater:
      en: TODO
      es: TODO
      pt: TODO
