mihi-autem-absit:
  from: do:missa/Sancti/02-01:Introitus
  checksum: hxtypaye
  rows:
    mihi-autem:
      en: TODO
      es: TODO
      pt: TODO

christo-confixus-sum-cruci:
  from: do:missa/Sancti/02-01:Graduale
  checksum: vpxqdpkr
  rows:
    christo-confixus:
      ends: christus
      en: TODO
      es: TODO
      pt: TODO

frumentum-christi-sum-dentibus:
  from: do:missa/Sancti/02-01:Communio
  checksum: snxjveho
  rows:
    frumentum-christi:
      en: TODO
      es: TODO
      pt: TODO

suscepimus-deus-misericordiam-templi:
  from: do:missa/Sancti/02-02:Graduale
  checksum: ilhsmpah
  rows:
    suscepimus-deus:
      en: TODO
      es: TODO
      pt: TODO

sicut-audivimus-ita-et-vidimus:
  from: do:missa/Sancti/02-02:Graduale
  checksum: giekpluj
  rows:
    sicut-audivimus:
      en: TODO
      es: TODO
      pt: TODO

senex-puerum-portabat:
  from: do:missa/Sancti/02-02:Graduale
  checksum: qytggbhm
  rows:
    senex-puerum:
      ends: regebat
      en: TODO
      es: TODO
      pt: TODO

nunc-dimittis-servum:
  from: do:missa/Sancti/02-02:Tractus
  checksum: dbrqfrlk
  rows:
    nunc-dimittis:
      en: TODO
      es: TODO
      pt: TODO

quia-viderunt-oculi:
  from: do:missa/Sancti/02-02:Tractus
  checksum: xpvhjsow
  rows:
    quia-viderunt:
      en: TODO
      es: TODO
      pt: TODO

quod-parasti-ante:
  from: do:missa/Sancti/02-02:Tractus
  checksum: jjcasfkm
  rows:
    quod-parasti:
      en: TODO
      es: TODO
      pt: TODO

lumen-ad-revelationem:
  from: do:missa/Sancti/02-02:Tractus
  checksum: kcxizfod
  rows:
    lumen-ad:
      en: TODO
      es: TODO
      pt: TODO

responsum-accepit-simeon:
  from: do:missa/Sancti/02-02:Communio
  checksum: sstsuynk
  rows:
    responsum-accepit:
      en: TODO
      es: TODO
      pt: TODO

gaudeamus-omnes-in-domino:
  from: do:missa/Sancti/02-05:Introitus
  checksum: kenzudcm
  rows:
    gaudeamus-omnes:
      en: TODO
      es: TODO
      pt: TODO

loquebar-de-testimoniis-confundebar:
  from: do:missa/Sancti/02-05:Graduale
  checksum: yjwwqnwu
  rows:
    loquebar-de:
      ends: confundebar
      en: TODO
      es: TODO
      pt: TODO

afferentur-regi-virgines-proximae:
  from: do:missa/Sancti/02-05:Offertorium
  checksum: ckmcnwkh
  rows:
    afferentur-regi:
      en: TODO
      es: TODO
      pt: TODO

qui-me-dignatus:
  from: do:missa/Sancti/02-05:Communio
  checksum: jkcfizju
  rows:
    qui-me:
      en: TODO
      es: TODO
      pt: TODO

vidi-civitatem-sanctam:
  from: do:missa/Sancti/02-11:Introitus
  checksum: ecwjxrsf
  rows:
    vidi-civitatem:
      en: TODO
      es: TODO
      pt: TODO

flores-apparuerunt-in-terra:
  from: do:missa/Sancti/02-11:Graduale
  checksum: tvrlytkv
  rows:
    flores-apparuerunt:
      en: TODO
      es: TODO
      pt: TODO

surge-amica-mea-speciosa:
  from: do:missa/Sancti/02-11:Graduale
  checksum: brnlcphp
  rows:
    surge-amica:
      en: TODO
      es: TODO
      pt: TODO

ostende-mihi-faciem:
  from: do:missa/Sancti/02-11:Graduale
  checksum: jhpjegjn
  rows:
    ostende-mihi:
      ends: decora
      en: TODO
      es: TODO
      pt: TODO

tu-gloria-ierusalem:
  from: do:missa/Sancti/02-11:Tractus
  checksum: erdfcect
  rows:
    tu-gloria:
      en: TODO
      es: TODO
      pt: TODO

tota-pulchra-es-maria:
  from: do:missa/Sancti/02-11:Tractus
  checksum: ojisltom
  rows:
    tota-pulchra:
      en: TODO
      es: TODO
      pt: TODO

felix-es-sacra:
  from: do:missa/Sancti/02-11:Tractus
  checksum: ogisljnz
  rows:
    felix-es:
      en: TODO
      es: TODO
      pt: TODO

ave-gratia-plena:
  from: do:missa/Sancti/02-11:Offertorium
  checksum: lobfirxg
  rows:
    ave-gratia:
      en: TODO
      es: TODO
      pt: TODO

visitasti-terram-et-inebriasti:
  from: do:missa/Sancti/02-11:Communio
  checksum: vpuuosyu
  rows:
    visitasti-terram:
      en: TODO
      es: TODO
      pt: TODO

iusti-decantaverunt-domine:
  from: do:missa/Sancti/02-12:Introitus
  checksum: bwadjsyl
  rows:
    iusti-decantaverunt:
      en: TODO
      es: TODO
      pt: TODO

electi-mei-non-laborabunt:
  from: do:missa/Sancti/02-12:Graduale
  checksum: vynoxkhp
  rows:
    electi-mei:
      en: TODO
      es: TODO
      pt: TODO

corpora-ipsorum-in-pace:
  from: do:missa/Sancti/02-12:Graduale
  checksum: rmguyila
  rows:
    corpora-ipsorum:
      ends: et generationem
      en: TODO
      es: TODO
      pt: TODO

sapientiam-ipsorum-narrent:
  from: do:missa/Sancti/02-12:Graduale
  checksum: tccknntb
  rows:
    sapientiam-ipsorum:
      ends: ecclesia
      en: TODO
      es: TODO
      pt: TODO

non-derelinquet-dominus:
  from: do:missa/Sancti/02-12:GradualeP
  checksum: csuldbck
  rows:
    non-derelinquet:
      ends: conservabuntur
      en: TODO
      es: TODO
      pt: TODO

qui-seminant-in-lacrimis-metent:
  from: do:missa/Sancti/02-12:Tractus
  checksum: sqnlomee
  rows:
    qui-seminant:
      en: TODO
      es: TODO
      pt: TODO

adducam-eos-in-montem:
  from: do:missa/Sancti/02-12:Offertorium
  checksum: bnvhqzkz
  rows:
    adducam-eos:
      en: TODO
      es: TODO
      pt: TODO

ego-vos-elegi:
  from: do:missa/Sancti/02-12:Communio
  checksum: lzzksqds
  rows:
    ego-vos:
      en: TODO
      es: TODO
      pt: TODO

et-portae-inferi:
  from: do:missa/Sancti/02-22:Tractus
  checksum: tcubrfcs
  rows:
    et-portae:
      en: TODO
      es: TODO
      pt: TODO

quodcumque-ligaveris-super:
  from: do:missa/Sancti/02-22:Tractus
  checksum: otjigxfh
  rows:
    quodcumque-ligaveris:
      en: TODO
      es: TODO
      pt: TODO

et-quodcumque-solveris:
  from: do:missa/Sancti/02-22:Tractus
  checksum: shpawijr
  rows:
    et-quodcumque:
      en: TODO
      es: TODO
      pt: TODO

nimis-honorati-sunt:
  from: do:missa/Sancti/02-24:Graduale
  checksum: rvgoecav
  rows:
    nimis-honorati:
      en: TODO
      es: TODO
      pt: TODO

dinumerabo-eos-et-super:
  from: do:missa/Sancti/02-24:Graduale
  checksum: ithampxk
  rows:
    dinumerabo-eos:
      en: TODO
      es: TODO
      pt: TODO

constitues-eos-principes-progenie:
  from: do:missa/Sancti/02-24:Offertorium
  checksum: ytoodqzl
  rows:
    constitues-eos:
      en: TODO
      es: TODO
      pt: TODO

vos-qui-secuti:
  from: do:missa/Sancti/02-24:Communio
  checksum: jllhfjsu
  rows:
    vos-qui:
      en: TODO
      es: TODO
      pt: TODO

oculus-dei-respexit:
  from: do:missa/Sancti/02-27:Introitus
  checksum: okwuoruz
  rows:
    oculus-dei:
      en: TODO
      es: TODO
      pt: TODO

quam-bonus-israel-recto:
  from: do:missa/Sancti/02-27:Introitus
  checksum: vemwmnxz
  rows:
    quam-bonus:
      en: TODO
      es: TODO
      pt: TODO

quam-magna-multitudo:
  from: do:missa/Sancti/02-27:Graduale
  checksum: gnzcpqvm
  rows:
    quam-magna:
      en: TODO
      es: TODO
      pt: TODO

perfecisti-eis-qui-sperant:
  from: do:missa/Sancti/02-27:Graduale
  checksum: womtkvzw
  rows:
    perfecisti-eis:
      ends: hominum
      en: TODO
      es: TODO
      pt: TODO

minuisti-eum-domine:
  from: do:missa/Sancti/02-27:Graduale
  checksum: hnrkqltn
  rows:
    minuisti-eum:
      ends: tuarum
      en: TODO
      es: TODO
      pt: TODO

benedictio-dei-in-mercedem:
  from: do:missa/Sancti/02-27:GradualeP
  checksum: dzaaayyv
  rows:
    benedictio-dei:
      ends: fructificat
      en: TODO
      es: TODO
      pt: TODO

beatus-vir-cuius:
  from: do:missa/Sancti/02-27:Tractus
  checksum: pngdgbln
  rows:
    beatus-vir:
      en: TODO
      es: TODO
      pt: TODO

elegi-abiectus-esse:
  from: do:missa/Sancti/02-27:Tractus
  checksum: hlsexejo
  rows:
    elegi-abiectus:
      en: TODO
      es: TODO
      pt: TODO

non-privabit-bonis:
  from: do:missa/Sancti/02-27:Tractus
  checksum: wksngdos
  rows:
    non-privabit:
      en: TODO
      es: TODO
      pt: TODO

o-domine-quia:
  from: do:missa/Sancti/02-27:Offertorium
  checksum: zyihsaut
  rows:
    o-domine:
      en: TODO
      es: TODO
      pt: TODO

ecce-sto-ad-ostium:
  from: do:missa/Sancti/02-27:Communio
  checksum: iebtwvwq
  rows:
    ecce-sto:
      en: TODO
      es: TODO
      pt: TODO

flores-apparuerunt:
  from: do:missa/Sancti/02-11:Graduale
  checksum: lfraxhdh
  rows:
    flores-apparuerunt:
      ends: nostra
      en: TODO
      es: TODO
      pt: TODO

vox-turturis-audita:
  from: do:missa/Sancti/02-11:Graduale
  checksum: dlpdtzen
  rows:
    vox-turturis:
      ends: est
      en: TODO
      es: TODO
      pt: TODO
