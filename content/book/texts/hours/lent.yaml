cor-mundum-crea:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: vrdzyxsg
  rows:
    cor-mundum:
      en: TODO
      es: TODO
      pt: TODO

o-domine-salvum:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: hddpbxuf
  rows:
    o-domine:
      en: TODO
      es: TODO
      pt: TODO

sic-benedicam-te-in-vita:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: ofgebcut
  rows:
    sic-benedicam:
      en: TODO
      es: TODO
      pt: TODO

in-spiritu-humilitatis:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: kllwfgiw
  rows:
    in-spiritu:
      en: TODO
      es: TODO
      pt: TODO

laudate-deum-caeli:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: ctimyoqq
  rows:
    laudate-deum:
      en: TODO
      es: TODO
      pt: TODO

ductus-est-iesus:
  from: do:horas/Tempora/Quad1-0:Ant 2
  checksum: fouxmqau
  rows:
    ductus-est:
      en: TODO
      es: TODO
      pt: TODO

ecce-nunc-tempus:
  from: do:horas/Tempora/Quad1-0:Ant 3_
  checksum: frppmevl
  rows:
    ecce-nunc:
      en: TODO
      es: TODO
      pt: TODO

domine-labia-mea-aperies:
  from: do:horas/Tempora/Quad2-0:Ant Laudes
  checksum: vdgaaaki
  rows:
    domine-labia:
      en: TODO
      es: TODO
      pt: TODO

factus-est-adiutor:
  from: do:horas/Tempora/Quad2-0:Ant Laudes
  checksum: vxhaxkfd
  rows:
    factus-est:
      en: TODO
      es: TODO
      pt: TODO

trium-puerorum-cantemus:
  from: do:horas/Tempora/Quad2-0:Ant Laudes
  checksum: mbqgrtlp
  rows:
    trium-puerorum:
      en: TODO
      es: TODO
      pt: TODO

statuit-ea-in-aeternum:
  from: do:horas/Tempora/Quad2-0:Ant Laudes
  checksum: bgxokuap
  rows:
    statuit-ea:
      en: TODO
      es: TODO
      pt: TODO

assumpsit-iesus-discipulos:
  from: do:horas/Tempora/Quad2-0:Ant 2
  checksum: vuvxvkdt
  rows:
    assumpsit-iesus:
      en: TODO
      es: TODO
      pt: TODO

fac-benigne-in-bona:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: hmmlyoac
  rows:
    fac-benigne:
      en: TODO
      es: TODO
      pt: TODO

dominus-mihi-adiutor:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: wbjfmpnq
  rows:
    dominus-mihi:
      en: TODO
      es: TODO
      pt: TODO

adhaesit-anima-mea-post:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: uxqfjfad
  rows:
    adhaesit-anima:
      en: TODO
      es: TODO
      pt: TODO

vim-virtutis-suae:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: xohzvglp
  rows:
    vim-virtutis:
      en: TODO
      es: TODO
      pt: TODO

sol-et-luna:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: cyiosttv
  rows:
    sol-et:
      en: TODO
      es: TODO
      pt: TODO

cum-fortis-armatus:
  from: do:horas/Tempora/Quad3-0:Ant 2
  checksum: jdefbhsv
  rows:
    cum-fortis:
      en: TODO
      es: TODO
      pt: TODO

extollens-vocem-quaedam:
  from: do:horas/Tempora/Quad3-0:Ant 3
  checksum: ycgkelgp
  rows:
    extollens-vocem:
      en: TODO
      es: TODO
      pt: TODO

tunc-acceptabis-sacrificium:
  from: do:horas/Tempora/Quad4-0:Ant Laudes
  checksum: biotlouh
  rows:
    tunc-acceptabis:
      en: TODO
      es: TODO
      pt: TODO

me-suscepit-dextera:
  from: do:horas/Tempora/Quad4-0:Ant Laudes
  checksum: pwsgoaag
  rows:
    me-suscepit:
      en: TODO
      es: TODO
      pt: TODO

potens-es-domine:
  from: do:horas/Tempora/Quad4-0:Ant Laudes
  checksum: zwajprdk
  rows:
    potens-es:
      en: TODO
      es: TODO
      pt: TODO

reges-terrae-et-omnes:
  from: do:horas/Tempora/Quad4-0:Ant Laudes
  checksum: ktxwyohf
  rows:
    reges-terrae:
      en: TODO
      es: TODO
      pt: TODO

cum-sublevasset-oculos:
  from: do:horas/Tempora/Quad4-0:Ant 2
  checksum: gmmdjorc
  rows:
    cum-sublevasset:
      en: TODO
      es: TODO
      pt: TODO
    ut-manducent:
      en: TODO
      es: TODO
      pt: TODO

subiit-ergo-in-montem:
  from: do:horas/Tempora/Quad4-0:Ant 3
  checksum: cnxsvnfc
  rows:
    subiit-ergo:
      en: TODO
      es: TODO
      pt: TODO
