apoc-14-13:
  from: do:missa/Commune/C9:Lectio
  checksum: aefmcrwo
  title: apocal
  citation: Apoc 14:13
  opening: in-diebus-illis
  rows:
    audivi-vocem:
      verse: Apoc 14:13
      es: TODO

apoc-21-2-5:
  from: do:missa/Commune/C8:Lectio
  checksum: iuxivpcz
  title: apocal
  citation: Apoc 21:2-5
  opening: in-diebus-illis
  rows:
    vidi-sanctam:
      verse: Apoc 21:2
      es: TODO
    et-audivi:
      verse: Apoc 21:3
      es: TODO
    et-absterget:
      verse: Apoc 21:4
      es: TODO
    et-dixit:
      verse: Apoc 21:5
      es: TODO

apoc-11-19:
  from: do:missa/Sancti/02-11:Lectio
  checksum: fmcpdqwu
  title: apocal
  citation: Apoc 11:19; 12:1, 10
  rows:
    apertum-est:
      verse: Apoc 11:19
      es: TODO
    et-signum:
      verse: Apoc 12:1
      es: TODO
    et-audivi:
      verse: Apoc 12:10
      es: TODO

apoc-19-1-9:
  from: do:missa/Sancti/05-10o:Lectio
  checksum: yimkvrlp
  title: apocal
  citation: Apoc 19:1-9
  opening: in-diebus-illis
  rows:
    post-haec:
      verse: Apoc 19:1
      es: TODO
    quia-vera:
      verse: Apoc 19:2
      es: TODO
    et-iterum:
      verse: Apoc 19:3
      es: TODO
    et-ceciderunt:
      verse: Apoc 19:4
      es: TODO
    et-vox:
      verse: Apoc 19:5
      es: TODO
    et-audivi:
      verse: Apoc 19:6
      es: TODO
    gaudeamus-et:
      verse: Apoc 19:7
      es: TODO
    et-datum:
      verse: Apoc 19:8
      es: TODO
    et-dixit:
      verse: Apoc 19:9
      es: TODO

apoc-7-13-17:
  from: do:missa/Sancti/09-22o:Lectio
  checksum: nxeieuug
  title: apocal
  citation: Apoc 7:13-17
  opening: in-diebus-illis
  rows:
    respondit-unus:
      verse: Apoc 7:13
      es: TODO
    et-dixi:
      verse: Apoc 7:14
      es: TODO
    ideo-sunt:
      verse: Apoc 7:15
      es: TODO
    non-esurient:
      verse: Apoc 7:16
      es: TODO
    quoniam-agnus:
      verse: Apoc 7:17
      es: TODO

apoc-1-1-5:
  from: do:missa/Sancti/05-08:Lectio
  checksum: fdgqjikb
  title: apocal
  citation: Apoc 1:1-5
  opening: in-diebus-illis
  rows:
    significavit-deus:
      verse: Apoc 1:1
      es: TODO
    qui-testimonium:
      verse: Apoc 1:2
      es: TODO
    beatus-qui:
      verse: Apoc 1:3
      es: TODO
    ioannes-septem:
      verse: Apoc 1:4
      es: TODO
    et-a-iesu:
      verse: Apoc 1:5
      es: TODO

apoc-7-2-12:
  from: do:missa/Sancti/11-01:Lectio
  checksum: gdsfvtuf
  title: apocal
  citation: Apoc 7:2-12
  opening: in-diebus-illis
  rows:
    ecce-ego:
      verse: Apoc 7:2
      es: TODO
    dicens-nolite:
      verse: Apoc 7:3
      es: TODO
    et-audivi:
      verse: Apoc 7:4
      es: TODO
    ex-tribu:
      verse: Apoc 7:5
      es: TODO
    ex-tribu-aser:
      verse: Apoc 7:6
      es: TODO
    ex-tribu-simeon:
      verse: Apoc 7:7
      es: TODO
    ex-tribu-zabulon:
      verse: Apoc 7:8
      es: TODO
    post-haec:
      verse: Apoc 7:9
      es: TODO
    et-clamabant:
      verse: Apoc 7:10
      es: TODO
    et-omnes:
      verse: Apoc 7:11
      es: TODO
    dicentes-amen:
      verse: Apoc 7:12
      es: TODO

apoc-14-1-5:
  from: do:missa/Sancti/12-28:Lectio
  checksum: dhjbzawy
  title: apocal
  citation: Apoc 14:1-5
  opening: in-diebus-illis
  rows:
    vidi-supra:
      verse: Apoc 14:1
      es: TODO
    et-audivi:
      verse: Apoc 14:2
      es: TODO
    et-cantabant:
      verse: Apoc 14:3
      es: TODO
    hi-sunt:
      verse: Apoc 14:4
      es: TODO
    et-in:
      verse: Apoc 14:5
      es: TODO

apoc-7-2-3:
  from: do:horas/Sancti/11-01:Capitulum Laudes
  checksum: fdodbjll
  citation: Apoc 7:2-3
  rows:
    ecce-ego:
      verse: Apoc 7:2
      es: TODO
    dicens-nolite:
      verse: Apoc 7:3
      es: TODO

apoc-21-2:
  from: do:horas/Commune/C8:Capitulum Laudes
  checksum: ecwjxrsf
  citation: Apoc 21:2
  rows:
    vidi-civitatem:
      verse: Apoc 21:2
      es: TODO

apoc-1-1-2:
  from: do:horas/Sancti/05-08:Capitulum Laudes
  checksum: bbenqgli
  citation: Apoc 1:1-2
  rows:
    significavit-deus:
      verse: Apoc 1:1
      es: TODO
    qui-testimonium:
      verse: Apoc 1:2
      es: TODO

apoc-7-12:
  from: do:horas/Psalterium/Special/Major Special:Dominica Laudes
  checksum: qpsexyxj
  citation: Apoc 7:12
  rows:
    benedictio-et:
      verse: Apoc 7:12
      es: TODO
