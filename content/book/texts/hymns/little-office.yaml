memento-rerum-conditor:
  from: do:horas/Commune/C12:Hymnus minor_
  keep: lines
  checksum: jlevrukg
  rows:
    memento-rerum:
      en: { from: do:horas/Commune/C12:Hymnus minor_, lines: 1-4 }
      es: TODO
      pt: TODO
    maria-mater:
      en: { from: do:horas/Commune/C12:Hymnus minor_, lines: 5-8 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Commune/C12:Hymnus minor_, lines: 9-13 }
      es: TODO
      pt: TODO

quem-terra-pontus:
  from: do:horas/Commune/C11:Hymnus Matutinum
  keep: lines
  checksum: qmwxmflg
  rows:
    quem-terra:
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 1-4 }
      es: TODO
      pt: TODO
    cui-luna:
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 5-8 }
      es: TODO
      pt: TODO
    beata-mater:
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 9-12 }
      es: TODO
      pt: TODO
    beata-caeli:
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 13-16 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 17-21 }
      es: TODO
      pt: TODO
