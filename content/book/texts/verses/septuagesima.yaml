circumdederunt-me-gemitus:
  from: do:missa/Tempora/Quadp1-0:Introitus
  checksum: nvvjecjl
  rows:
    circumdederunt-me:
      en: TODO
      es: TODO
      pt: TODO

diligam-te-domine:
  from: do:missa/Tempora/Quadp1-0:Introitus
  checksum: aynbslqf
  rows:
    diligam-te:
      en: TODO
      es: TODO
      pt: TODO

adiutor-in-opportunitatibus:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: dpxjsfbm
  rows:
    adiutor-in:
      en: TODO
      es: TODO
      pt: TODO

quoniam-non-in-finem:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: uvshbmwe
  rows:
    quoniam-non-in:
      en: TODO
      es: TODO
      pt: TODO

de-profundis-clamavi:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: hisphvqk
  rows:
    de-profundis:
      en: TODO
      es: TODO
      pt: TODO

fiant-aures-tuae:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: bcjokbts
  rows:
    fiant-aures:
      en: TODO
      es: TODO
      pt: TODO

si-iniquitates-observaveris:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: rstdpzxn
  rows:
    si-iniquitates:
      en: TODO
      es: TODO
      pt: TODO

quia-apud-te-propitiatio:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: swjripam
  rows:
    quia-apud:
      en: TODO
      es: TODO
      pt: TODO

bonum-est-confiteri:
  from: do:missa/Tempora/Quadp1-0:Offertorium
  checksum: pqbtrtbd
  rows:
    bonum-est:
      en: TODO
      es: TODO
      pt: TODO

illumina-faciem-tuam:
  from: do:missa/Tempora/Quadp1-0:Communio
  checksum: ttpgfijz
  rows:
    illumina-faciem:
      en: TODO
      es: TODO
      pt: TODO

exsurge-quare-obdormis:
  from: do:missa/Tempora/Quadp2-0:Introitus
  checksum: phzpjdab
  rows:
    exsurge-quare:
      en: TODO
      es: TODO
      pt: TODO

deus-auribus-nostris:
  from: do:missa/Tempora/Quadp2-0:Introitus
  checksum: czbnjwpv
  rows:
    deus-auribus:
      en: TODO
      es: TODO
      pt: TODO

sciant-gentes-quoniam:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: ssizhvqe
  rows:
    sciant-gentes:
      en: TODO
      es: TODO
      pt: TODO

deus-meus-pone:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: cfnjwxmb
  rows:
    deus-meus:
      en: TODO
      es: TODO
      pt: TODO

commovisti-domine-terram:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: pczscwyn
  rows:
    commovisti-domine:
      en: TODO
      es: TODO
      pt: TODO

sana-contritiones-eius:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: ktexwtmy
  rows:
    sana-contritiones:
      en: TODO
      es: TODO
      pt: TODO

ut-fugiant-a-facie:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: yszijbhx
  rows:
    ut-fugiant:
      en: TODO
      es: TODO
      pt: TODO

introibo-ad-altare:
  from: do:missa/Tempora/Quadp2-0:Communio
  checksum: osgdydlh
  rows:
    introibo-ad:
      en: TODO
      es: TODO
      pt: TODO

esto-mihi-in-deum:
  from: do:missa/Tempora/Quadp3-0:Introitus
  checksum: smpysyzl
  rows:
    esto-mihi:
      en: TODO
      es: TODO
      pt: TODO
    quoniam-firmamentum:
      en: TODO
      es: TODO
      pt: TODO
    et-propter:
      en: TODO
      es: TODO
      pt: TODO

in-te-domine:
  from: do:missa/Tempora/Quadp3-0:Introitus
  checksum: bbetbzjl
  rows:
    in-te:
      en: TODO
      es: TODO
      pt: TODO

tu-es-deus:
  from: do:missa/Tempora/Quadp3-0:Graduale
  checksum: iqevueke
  rows:
    tu-es:
      en: TODO
      es: TODO
      pt: TODO

liberasti-in-brachio:
  from: do:missa/Tempora/Quadp3-0:Graduale
  checksum: xyoqqegs
  rows:
    liberasti-in:
      en: TODO
      es: TODO
      pt: TODO

intrate-in-conspectu:
  from: do:missa/Tempora/Quadp3-0:Graduale
  checksum: gxesclxv
  rows:
    intrate-in:
      en: TODO
      es: TODO
      pt: TODO

ipse-fecit-nos-et-non:
  from: do:missa/Tempora/Quadp3-0:Graduale
  checksum: gtmpimag
  rows:
    ipse-fecit:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-domine-pronuntiavi:
  from: do:missa/Tempora/Quadp3-0:Offertorium
  checksum: sbivmwxj
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

manducaverunt-et-saturati:
  from: do:missa/Tempora/Quadp3-0:Communio
  checksum: btdujphe
  rows:
    manducaverunt-et:
      en: TODO
      es: TODO
      pt: TODO
