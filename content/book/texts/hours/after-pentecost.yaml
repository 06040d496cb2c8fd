cum-videritis-abominationem:
  from: do:horas/Tempora/Pent24-0:Ant 2
  checksum: ocexuppt
  rows:
    cum-videritis:
      en: TODO
      es: TODO
      pt: TODO

amen-dico-vobis-transibunt:
  from: do:horas/Tempora/Pent24-0:Ant 3
  checksum: rrbvisfs
  rows:
    amen-dico:
      en: TODO
      es: TODO
      pt: TODO

homo-quidam-fecit:
  from: do:horas/Tempora/Pent02-0:Ant 2
  checksum: uiyueqlq
  rows:
    homo-quidam:
      ends: sunt
      en: TODO
      es: TODO
      pt: TODO

exi-cito-in-plateas:
  from: do:horas/Tempora/Pent02-0:Ant 3
  checksum: bnmrfbps
  rows:
    exi-cito:
      ends: mea
      en: TODO
      es: TODO
      pt: TODO

quis-ex-vobis:
  from: do:horas/Tempora/Pent03-0:Ant 2
  checksum: ugbzgahj
  rows:
    quis-ex:
      ends: eam
      en: TODO
      es: TODO
      pt: TODO

quae-mulier-habens:
  from: do:horas/Tempora/Pent03-0:Ant 3
  checksum: xbvomlko
  rows:
    quae-mulier:
      en: TODO
      es: TODO
      pt: TODO

ascendens-iesus-in-navim:
  from: do:horas/Tempora/Pent04-0:Ant 2
  checksum: bjhdmigv
  rows:
    ascendens-iesus:
      ends: turbas
      en: TODO
      es: TODO
      pt: TODO

praeceptor-per-totam:
  from: do:horas/Tempora/Pent04-0:Ant 3
  checksum: tiszcfvv
  rows:
    praeceptor-per:
      en: TODO
      es: TODO
      pt: TODO

audistis-quia-dictum:
  from: do:horas/Tempora/Pent05-0:Ant 2
  checksum: iukjwcgq
  rows:
    audistis-quia:
      en: TODO
      es: TODO
      pt: TODO

si-offers-munus:
  from: do:horas/Tempora/Pent05-0:Ant 3
  checksum: gfbmdymv
  rows:
    si-offers:
      en: TODO
      es: TODO
      pt: TODO
    relinque-ibi:
      ends: offeres munus tuum
      en: TODO
      es: TODO
      pt: TODO

cum-turba-multa:
  from: do:horas/Tempora/Pent06-0:Ant 2
  checksum: ddxekkia
  rows:
    cum-turba:
      ends: manducent
      en: TODO
      es: TODO
      pt: TODO

misereor-super-turbam:
  from: do:horas/Tempora/Pent06-0:Ant 3
  checksum: ynedzteg
  rows:
    misereor-super:
      ends: via
      en: TODO
      es: TODO
      pt: TODO

attendite-a-falsis:
  from: do:horas/Tempora/Pent07-0:Ant 2
  checksum: kxsfhuti
  rows:
    attendite-a:
      ends: eos
      en: TODO
      es: TODO
      pt: TODO

non-potest-arbor:
  from: do:horas/Tempora/Pent07-0:Ant 3_
  checksum: uombdmcx
  rows:
    non-potest:
      ends: mittetur
      en: TODO
      es: TODO
      pt: TODO

ait-dominus-villico:
  from: do:horas/Tempora/Pent08-0:Ant 2
  checksum: doeqjmyn
  rows:
    ait-dominus:
      ends: tuae
      en: TODO
      es: TODO
      pt: TODO

quid-faciam-quia:
  from: do:horas/Tempora/Pent08-0:Ant 3
  checksum: jqwmrzzk
  rows:
    quid-faciam:
      en: TODO
      es: TODO
      pt: TODO

cum-appropinquaret-dominus:
  from: do:horas/Tempora/Pent09-0:Ant 2
  checksum: rrlqwtdb
  rows:
    cum-appropinquaret:
      en: TODO
      es: TODO
      pt: TODO
    quia-si:
      en: TODO
      es: TODO
      pt: TODO
    et-circumdabunt:
      ends: tuae
      en: TODO
      es: TODO
      pt: TODO

scriptum-est-enim-speluncam:
  from: do:horas/Tempora/Pent09-0:Ant 3
  checksum: tllebcku
  rows:
    scriptum-est:
      en: TODO
      es: TODO
      pt: TODO

stans-a-longe:
  from: do:horas/Tempora/Pent10-0:Ant 2
  checksum: vairpjkq
  rows:
    stans-a:
      en: TODO
      es: TODO
      pt: TODO

descendit-hic-iustificatus:
  from: do:horas/Tempora/Pent10-0:Ant 3
  checksum: htvvpsmj
  rows:
    descendit-hic:
      en: TODO
      es: TODO
      pt: TODO

cum-transisset-dominus:
  from: do:horas/Tempora/Pent11-0:Ant 2
  checksum: vtdpnvqo
  rows:
    cum-transisset:
      en: TODO
      es: TODO
      pt: TODO

bene-omnia-fecit:
  from: do:horas/Tempora/Pent11-0:Ant 3
  checksum: bdtddqga
  rows:
    bene-omnia:
      en: TODO
      es: TODO
      pt: TODO

magister-quid-faciendo:
  from: do:horas/Tempora/Pent12-0:Ant 2_
  checksum: qkvakdos
  rows:
    magister-quid:
      ends: tuo
      en: TODO
      es: TODO
      pt: TODO

homo-quidam-descendebat:
  from: do:horas/Tempora/Pent12-0:Ant 3_
  checksum: xllhvsie
  rows:
    homo-quidam:
      en: TODO
      es: TODO
      pt: TODO

cum-transiret-iesus:
  from: do:horas/Tempora/Pent13-0:Ant 2
  checksum: xsmsnlgt
  rows:
    cum-transiret:
      en: TODO
      es: TODO
      pt: TODO

unus-autem-ex-illis:
  from: do:horas/Tempora/Pent13-0:Ant 3_
  checksum: eswddaiw
  rows:
    unus-autem:
      ends: deum
      en: TODO
      es: TODO
      pt: TODO

nolite-solliciti-esse:
  from: do:horas/Tempora/Pent14-0:Ant 2
  checksum: ztnmmvba
  rows:
    nolite-solliciti:
      ends: sit
      en: TODO
      es: TODO
      pt: TODO

quaerite-primum-regnum:
  from: do:horas/Tempora/Pent14-0:Ant 3
  checksum: yttzaawc
  rows:
    quaerite-primum:
      ends: vobis
      en: TODO
      es: TODO
      pt: TODO

ibat-iesus-in-civitatem:
  from: do:horas/Tempora/Pent15-0:Ant 2
  checksum: pzdhcaka
  rows:
    ibat-iesus:
      en: TODO
      es: TODO
      pt: TODO

propheta-magnus-surrexit:
  from: do:horas/Tempora/Pent15-0:Ant 3
  checksum: gprrjavn
  rows:
    propheta-magnus:
      en: TODO
      es: TODO
      pt: TODO

cum-intraret-iesus:
  from: do:horas/Tempora/Pent16-0:Ant 2
  checksum: twynlxat
  rows:
    cum-intraret:
      en: TODO
      es: TODO
      pt: TODO

cum-vocatus-fueris:
  from: do:horas/Tempora/Pent16-0:Ant 3
  checksum: abjdplcf
  rows:
    cum-vocatus:
      ends: discumbentibus
      en: TODO
      es: TODO
      pt: TODO

magister-quod-est-mandatum:
  from: do:horas/Tempora/Pent17-0:Ant 2
  checksum: eiqplgfl
  rows:
    magister-quod:
      ends: tuo
      en: TODO
      es: TODO
      pt: TODO

quid-vobis-videtur:
  from: do:horas/Tempora/Pent17-0:Ant 3
  checksum: kzlxjoqm
  rows:
    quid-vobis:
      en: TODO
      es: TODO
      pt: TODO
    quomodo-david:
      en: TODO
      es: TODO
      pt: TODO

dixit-dominus-paralytico:
  from: do:horas/Tempora/Pent18-0:Ant 2
  checksum: nwodwuig
  rows:
    dixit-dominus:
      en: TODO
      es: TODO
      pt: TODO

tulit-ergo-paralyticus:
  from: do:horas/Tempora/Pent18-0:Ant 3
  checksum: ukuqqhxa
  rows:
    tulit-ergo:
      en: TODO
      es: TODO
      pt: TODO

dicite-invitatis-ecce:
  from: do:horas/Tempora/Pent19-0:Ant 2
  checksum: bvhhxmsd
  rows:
    dicite-invitatis:
      ends: nuptias
      en: TODO
      es: TODO
      pt: TODO

intravit-autem-rex-ut-videret:
  from: do:horas/Tempora/Pent19-0:Ant 3
  checksum: vrxrukmx
  rows:
    intravit-autem:
      en: TODO
      es: TODO
      pt: TODO

erat-quidam-regulus:
  from: do:horas/Tempora/Pent20-0:Ant 2
  checksum: vuizjviz
  rows:
    erat-quidam:
      en: TODO
      es: TODO
      pt: TODO

cognovit-autem-pater:
  from: do:horas/Tempora/Pent20-0:Ant 3
  checksum: laklwray
  rows:
    cognovit-autem:
      en: TODO
      es: TODO
      pt: TODO

dixit-autem-dominus:
  from: do:horas/Tempora/Pent21-0:Ant 2
  checksum: pkpohkfr
  rows:
    dixit-autem:
      en: TODO
      es: TODO
      pt: TODO

serve-nequam-omne:
  from: do:horas/Tempora/Pent21-0:Ant 3
  checksum: arowzgqi
  rows:
    serve-nequam:
      ends: sum
      en: TODO
      es: TODO
      pt: TODO

magister-scimus-quia:
  from: do:horas/Tempora/Pent22-0:Ant 2
  checksum: tnkjqepd
  rows:
    magister-scimus:
      ends: doces
      en: TODO
      es: TODO
      pt: TODO

reddite-ergo-quae:
  from: do:horas/Tempora/Pent22-0:Ant 3
  checksum: nydehvye
  rows:
    reddite-ergo:
      ends: deo
      en: TODO
      es: TODO
      pt: TODO

dicebat-enim-intra:
  from: do:horas/Tempora/Pent23-0:Ant 2
  checksum: bopwwzuk
  rows:
    dicebat-enim:
      en: TODO
      es: TODO
      pt: TODO

at-iesus-conversus:
  from: do:horas/Tempora/Pent23-0:Ant 3
  checksum: eeeouspa
  rows:
    at-iesus:
      ends: fecit
      en: TODO
      es: TODO
      pt: TODO

gloria-tibi-trinitas:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: ypwjetjn
  rows:
    gloria-tibi:
      en: TODO
      es: TODO
      pt: TODO

laus-et-perennis:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: yesfdecf
  rows:
    laus-et:
      en: TODO
      es: TODO
      pt: TODO

gloria-laudis-resonet:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: vmqvkfve
  rows:
    gloria-laudis:
      en: TODO
      es: TODO
      pt: TODO

laus-deo-patri:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: syhxwwyy
  rows:
    laus-deo:
      en: TODO
      es: TODO
      pt: TODO

ex-quo-omnia:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: ukntabdi
  rows:
    ex-quo:
      en: TODO
      es: TODO
      pt: TODO

benedicta-sit-sancta-creatrix:
  from: do:horas/Tempora/Pent01-0:Ant 2
  checksum: auaebdcv
  rows:
    benedicta-sit:
      en: TODO
      es: TODO
      pt: TODO

benedicamus-patrem-et-filium:
  from: do:horas/Tempora/Pent01-0:Versum 1
  checksum: mdeplapi
  rows:
    benedicamus-patrem:
      en: TODO
      es: TODO
      pt: TODO

laudemus-et-superexaltemus:
  from: do:horas/Tempora/Pent01-0:Versum 1
  checksum: yujrtmev
  rows:
    laudemus-et:
      en: TODO
      es: TODO
      pt: TODO

te-deum-patrem:
  from: do:horas/Tempora/Pent01-0:Ant 3
  checksum: gazgsvbf
  rows:
    te-deum:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-domine-caeli:
  from: do:horas/Tempora/Pent01-0:Versum 3
  checksum: wxvziseh
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

et-laudabilis-et-gloriosus:
  from: do:horas/Tempora/Pent01-0:Versum 3
  checksum: scgqmgdc
  rows:
    et-laudabilis:
      en: TODO
      es: TODO
      pt: TODO
