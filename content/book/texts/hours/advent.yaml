in-illa-die-stillabunt:
  from: do:horas/Tempora/Adv1-0:Ant Laudes
  checksum: tdfjuilr
  rows:
    in-illa:
      ends: mel
      en: TODO
      es: TODO
      pt: TODO

iucundare-filia-sion:
  from: do:horas/Tempora/Adv1-0:Ant Laudes
  checksum: kxoadepm
  rows:
    iucundare-filia:
      ends: ierusalem
      en: TODO
      es: TODO
      pt: TODO

omnes-sitientes-venite:
  from: do:horas/Tempora/Adv1-0:Ant Laudes
  checksum: hqhrntpq
  rows:
    omnes-sitientes:
      ends: potest
      en: TODO
      es: TODO
      pt: TODO

ecce-veniet-propheta:
  from: do:horas/Tempora/Adv1-0:Ant Laudes
  checksum: ldajexgv
  rows:
    ecce-veniet:
      ends: ierusalem
      en: TODO
      es: TODO
      pt: TODO

spiritus-sanctus-in-te-descendet:
  from: do:horas/Tempora/Adv1-0:Ant 2
  checksum: saomckdu
  rows:
    spiritus-sanctus:
      ends: dei
      en: TODO
      es: TODO
      pt: TODO

ne-timeas-maria:
  from: do:horas/Tempora/Adv1-0:Ant 3
  checksum: ictelwdd
  rows:
    ne-timeas:
      ends: filium
      en: TODO
      es: TODO
      pt: TODO

ecce-in-nubibus:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: ikniwfhc
  rows:
    ecce-in:
      ends: magna
      en: TODO
      es: TODO
      pt: TODO

urbs-fortitudinis-nostrae:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: bzfeiljs
  rows:
    urbs-fortitudinis:
      ends: deus
      en: TODO
      es: TODO
      pt: TODO

ecce-apparebit-dominus:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: ktiusshf
  rows:
    ecce-apparebit:
      ends: tardabit
      en: TODO
      es: TODO
      pt: TODO

montes-et-colles:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: uvvreqfr
  rows:
    montes-et:
      ends: aeternum
      en: TODO
      es: TODO
      pt: TODO

ecce-dominus-noster:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: gzymzbpl
  rows:
    ecce-dominus:
      ends: suorum
      en: TODO
      es: TODO
      pt: TODO

ioannes-autem-cum-audisset:
  from: do:horas/Tempora/Adv2-0:Ant 2
  checksum: whdeiwpq
  rows:
    ioannes-autem:
      en: TODO
      es: TODO
      pt: TODO

tu-es-qui-venturus:
  from: do:horas/Tempora/Adv2-0:Ant 3
  checksum: cbtavycc
  rows:
    tu-es:
      ends: evangelizantur
      en: TODO
      es: TODO
      pt: TODO

veniet-dominus-et-non-tardabit:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: jmuywovg
  rows:
    veniet-dominus:
      ends: gentes
      en: TODO
      es: TODO
      pt: TODO

ierusalem-gaude-gaudio:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: hgwusciw
  rows:
    ierusalem-gaude:
      ends: salvator
      en: TODO
      es: TODO
      pt: TODO

dabo-in-sion:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: jzhhzvkx
  rows:
    dabo-in:
      ends: meam
      en: TODO
      es: TODO
      pt: TODO

montes-et-omnes:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: djajdjsp
  rows:
    montes-et:
      ends: tardare
      en: TODO
      es: TODO
      pt: TODO

iuste-et-pie-vivamus:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: zeswwnka
  rows:
    iuste-et:
      en: TODO
      es: TODO
      pt: TODO

super-solium-david:
  from: do:horas/Tempora/Adv3-0:Ant 2
  checksum: rlccifak
  rows:
    super-solium:
      ends: aeternum
      en: TODO
      es: TODO
      pt: TODO

beata-es-maria:
  from: do:horas/Tempora/Adv3-0:Ant 3
  checksum: btixczpu
  rows:
    beata-es:
      ends: a domino
      en: TODO
      es: TODO
      pt: TODO

canite-tuba-in-sion:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: jjlerrws
  rows:
    canite-tuba:
      ends: nos
      en: TODO
      es: TODO
      pt: TODO

ecce-veniet-desideratus:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: dpyawmgq
  rows:
    ecce-veniet-desideratus:
      ends: domini
      en: TODO
      es: TODO
      pt: TODO

erunt-prava-in-directa:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: tffnjrxm
  rows:
    erunt-prava:
      ends: tardare
      en: TODO
      es: TODO
      pt: TODO

dominus-veniet-occurrite:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: xivelppw
  rows:
    dominus-veniet:
      ends: pacis
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sermo-tuus:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: bjnaobej
  rows:
    omnipotens-sermo:
      ends: veniet
      en: TODO
      es: TODO
      pt: TODO
