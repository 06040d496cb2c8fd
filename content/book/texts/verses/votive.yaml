te-deum-patrem-ingenitum:
  from: tf:missal/votivas/santissimatrindade:3
  checksum: tkrdqqyd
  rows:
    te-deum:
      en: TODO
      es: TODO
      pt: TODO

quoniam-magnus-es-tu-et:
  from: tf:missal/votivas/santissimatrindade:3
  checksum: hhpxznyd
  rows:
    quoniam-magnus:
      en: TODO
      es: TODO
      pt: TODO

tibi-laus-tibi:
  from: tf:missal/votivas/santissimatrindade:3
  checksum: lfjhotcf
  rows:
    tibi-laus:
      en: TODO
      es: TODO
      pt: TODO

laudate-dominum-de-caelis-excelsis:
  from: mm:Angels:Graduale
  checksum: swnqmzkt
  rows:
    laudate-dominum:
      en: TODO
      es: TODO
      pt: TODO

laudate-eum-omnes:
  from: mm:Angels:Graduale
  checksum: jhcpfomy
  rows:
    laudate-eum-omnes:
      ends: virtutes eius
      en: TODO
      es: TODO
      pt: TODO

angeli-archangeli-throni-seraphim:
  from: tf:missal/votivas/anjos:6
  checksum: wiuyrxec
  rows:
    angeli-archangeli:
      ends: aeternum
      en: TODO
      es: TODO
      pt: TODO

adiutor-et-protector:
  from: do:missa/Tempora/Pasc2-3:Introitus
  checksum: cazutnjf
  rows:
    adiutor-et:
      ends: speravimus
      en: TODO
      es: TODO
      pt: TODO

lauda-ierusalem-dominum:
  from: do:missa/Tempora/Pasc2-3:Offertorium
  checksum: gvbklvct
  rows:
    lauda-ierusalem:
      ends: te
      en: TODO
      es: TODO
      pt: TODO

iacob-autem-genuit:
  from: do:missa/Tempora/Pasc2-3:Communio
  checksum: dhfbyjpb
  rows:
    iacob-autem:
      ends: christus
      en: TODO
      es: TODO
      pt: TODO

ab-ortu-solis:
  from: tf:missal/votivas/santissimosacramento:1
  checksum: gypjdhjx
  rows:
    ab-ortu:
      en: TODO
      es: TODO
      pt: TODO

et-in-omni:
  from: tf:missal/votivas/santissimosacramento:1
  checksum: fighfhfs
  rows:
    et-in:
      en: TODO
      es: TODO
      pt: TODO

spiritus-domini-super-unxit:
  from: mm:JesusEternalPriest:Graduale
  checksum: dvdkyrdm
  rows:
    spiritus-domini:
      en: TODO
      es: TODO
      pt: TODO

evangelizare-pauperibus-misit:
  from: mm:JesusEternalPriest:Graduale
  checksum: mnqsxwrq
  rows:
    evangelizare-pauperibus:
      ends: corde
      en: TODO
      es: TODO
      pt: TODO

iesus-autem-eo-quod:
  from: mm:JesusEternalPriest:Graduale
  checksum: admazimc
  rows:
    iesus-autem:
      ends: sacerdotium
      en: TODO
      es: TODO
      pt: TODO

exsurge-domine-deus:
  from: mm:JesusEternalPriest:Tractus
  checksum: fdwxipjk
  rows:
    exsurge-domine:
      en: TODO
      es: TODO
      pt: TODO

vide-quoniam-tu-laborem:
  from: mm:JesusEternalPriest:Tractus
  checksum: anwhtqxx
  rows:
    vide-quoniam:
      en: TODO
      es: TODO
      pt: TODO

tibi-derelictus-est-pauper:
  from: mm:JesusEternalPriest:Tractus
  checksum: lzcvvrty
  rows:
    tibi-derelictus:
      en: TODO
      es: TODO
      pt: TODO

christus-unam-pro-peccatis:
  from: mm:JesusEternalPriest:Offertorium
  checksum: zvjcitfu
  rows:
    christus-unam:
      en: TODO
      es: TODO
      pt: TODO

tuam-crucem-adoramus:
  from: tf:missal/votivas/santacruz:4
  checksum: eynhahaq
  rows:
    tuam-crucem:
      en: TODO
      es: TODO
      pt: TODO

humiliavit-semetipsum-dominus:
  from: tf:missal/votivas/paixao:1
  checksum: ixddedjo
  rows:
    humiliavit-semetipsum:
      ends: omne nomen
      en: TODO
      es: TODO
      pt: TODO

misericordias-domini-in-aeternum-cantabo:
  from: tf:missal/votivas/paixao:1
  checksum: aquomsnv
  rows:
    misericordias-domini:
      en: TODO
      es: TODO
      pt: TODO

dederunt-in-escam:
  from: do:horas/Commune/Votiva/V6:Graduale
  checksum: kxwqzfrn
  rows:
    dederunt-in:
      en: TODO
      es: TODO
      pt: TODO

ave-rex-noster-errores:
  from: do:horas/Commune/Votiva/V6:GradualeP
  checksum: fepezydz
  rows:
    ave-rex:
      ends: occisionem
      en: TODO
      es: TODO
      pt: TODO

tibi-gloria-hosanna:
  from: do:horas/Commune/Votiva/V6:GradualeP
  checksum: hhrhvicd
  rows:
    tibi-gloria:
      ends: corona
      en: TODO
      es: TODO
      pt: TODO

vere-languores-nostros:
  from: do:horas/Commune/Votiva/V6:Tractus
  checksum: ejbwjavq
  rows:
    vere-languores:
      en: TODO
      es: TODO
      pt: TODO

et-nos-putavimus:
  from: do:horas/Commune/Votiva/V6:Tractus
  checksum: zzhogexo
  rows:
    et-nos:
      en: TODO
      es: TODO
      pt: TODO

ipse-autem-vulneratus:
  from: do:horas/Commune/Votiva/V6:Tractus
  checksum: tujzxtwl
  rows:
    ipse-autem:
      en: TODO
      es: TODO
      pt: TODO

disciplina-pacis-nostrae:
  from: do:horas/Commune/Votiva/V6:Tractus
  checksum: ttdnhltz
  rows:
    disciplina-pacis:
      en: TODO
      es: TODO
      pt: TODO

insurrexerunt-in-me-viri:
  from: do:horas/Commune/Votiva/V6:Offertorium
  checksum: gqmanykx
  rows:
    insurrexerunt-in:
      en: TODO
      es: TODO
      pt: TODO

foderunt-manus-meas:
  from: do:horas/Commune/Votiva/V6:Communio
  checksum: razwxkvb
  rows:
    foderunt-manus:
      en: TODO
      es: TODO
      pt: TODO

petite-et-accipietis-pulsate:
  from: do:missa/Tempora/Pasc5-1:Communio
  checksum: qgaqytnh
  rows:
    petite-et:
      ends: pulsanti aperietur
      en: TODO
      es: TODO
      pt: TODO

suscitabo-mihi-sacerdotem:
  from: tf:missal/votivas/eleicaopapa:1
  checksum: nmdrdlhi
  rows:
    suscitabo-mihi:
      ends: diebus
      en: TODO
      es: TODO
      pt: TODO

pontifex-sacerdos-magnus:
  from: tf:missal/votivas/eleicaopapa:4
  checksum: xdpljstj
  rows:
    pontifex-sacerdos:
      en: TODO
      es: TODO
      pt: TODO

ut-misericors-fieret:
  from: tf:missal/votivas/eleicaopapa:4
  checksum: isgfftkb
  rows:
    ut-misericors:
      en: TODO
      es: TODO
      pt: TODO

sacerdos-sit-sanctus:
  from: tf:missal/votivas/eleicaopapa:4
  checksum: kjktidjz
  rows:
    sacerdos-sit:
      ends: vos
      en: TODO
      es: TODO
      pt: TODO

surge-domine-in-requiem:
  from: tf:missal/votivas/eleicaopapa:5
  checksum: hadwfrrt
  rows:
    surge-domine:
      en: TODO
      es: TODO
      pt: TODO

sacerdotes-tui-induantur:
  from: tf:missal/votivas/eleicaopapa:5
  checksum: esbwldkq
  rows:
    sacerdotes-tui:
      en: TODO
      es: TODO
      pt: TODO

propter-david-servum:
  from: tf:missal/votivas/eleicaopapa:5
  checksum: hepxoldl
  rows:
    propter-david:
      en: TODO
      es: TODO
      pt: TODO

non-participentur-sancta:
  from: tf:missal/votivas/eleicaopapa:7
  checksum: mhvyjopd
  rows:
    non-participentur:
      ends: veritatem
      en: TODO
      es: TODO
      pt: TODO

veste-sancta-utetur:
  from: tf:missal/votivas/eleicaopapa:9
  checksum: ciwjrddb
  rows:
    veste-sancta:
      ends: sanctuario
      en: TODO
      es: TODO
      pt: TODO

dominus-secus-mare:
  from: mm:AdVocationes:Introitus
  checksum: dlehlwgm
  rows:
    dominus-secus:
      en: TODO
      es: TODO
      pt: TODO

ut-videam-voluptatem-visitem:
  from: mm:AdVocationes:Graduale
  checksum: kfigjszv
  rows:
    ut-videam:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

etenim-passer-invenit-turtur:
  from: mm:AdVocationes:Tractus
  checksum: wwqbhrqs
  rows:
    etenim-passer:
      en: TODO
      es: TODO
      pt: TODO

dominus-pars-hereditatis:
  from: mm:AdVocationes:Offertorium
  checksum: hucdxehp
  rows:
    dominus-pars:
      en: TODO
      es: TODO
      pt: TODO

venite-audite-et-narrabo:
  from: mm:AdVocationes:Communio
  checksum: hvodrwth
  rows:
    venite-audite:
      en: TODO
      es: TODO
      pt: TODO

adiuva-nos-deus-esto:
  from: tf:missal/votivas/contrapagaos:5
  checksum: fjndmeos
  rows:
    adiuva-nos:
      en: TODO
      es: TODO
      pt: TODO

ne-quando-dicant:
  from: tf:missal/votivas/contrapagaos:5
  checksum: okggnkuh
  rows:
    ne-quando:
      en: TODO
      es: TODO
      pt: TODO

vindica-sanguinem-servorum:
  from: tf:missal/votivas/contrapagaos:5
  checksum: yawmblui
  rows:
    vindica-sanguinem:
      en: TODO
      es: TODO
      pt: TODO

deus-virtutum-convertere:
  from: tf:missal/votivas/contrapagaos:6
  checksum: iqupirgv
  rows:
    deus-virtutum:
      ends: tua
      en: TODO
      es: TODO
      pt: TODO

lauda-ierusalem-dominum-lauda:
  from: tf:missal/votivas/pelapaz:6
  checksum: jqzfwnmq
  rows:
    lauda-ierusalem:
      ends: sion
      en: TODO
      es: TODO
      pt: TODO

qui-posuit-fines:
  from: tf:missal/votivas/pelapaz:6
  checksum: cpbjxxpw
  rows:
    qui-posuit:
      ends: te
      en: TODO
      es: TODO
      pt: TODO

salvos-nos-fac-domine:
  from: tf:missal/votivas/unidadecrista:1
  checksum: hkcrlxeg
  rows:
    salvos-nos:
      ends: tua
      en: TODO
      es: TODO
      pt: TODO

rogate-quae-ad-pacem:
  from: tf:missal/votivas/unidadecrista:4
  checksum: ibdnwhcx
  rows:
    rogate-quae:
      en: TODO
      es: TODO
      pt: TODO

notus-in-iudaea:
  from: tf:missal/votivas/unidadecrista:5
  checksum: koyaxctq
  rows:
    notus-in:
      en: TODO
      es: TODO
      pt: TODO

et-factus-est-in-pace:
  from: tf:missal/votivas/unidadecrista:5
  checksum: ascgaejq
  rows:
    et-factus:
      en: TODO
      es: TODO
      pt: TODO

ibi-confregit-potentias:
  from: tf:missal/votivas/unidadecrista:5
  checksum: zafyrygv
  rows:
    ibi-confregit:
      en: TODO
      es: TODO
      pt: TODO

det-vobis-deus:
  from: tf:missal/votivas/unidadecrista:8
  checksum: zxlnkgxh
  rows:
    det-vobis:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO

unus-panis-et-unum:
  from: tf:missal/votivas/unidadecrista:10
  checksum: feithnfn
  rows:
    unus-panis:
      ends: participamus
      en: TODO
      es: TODO
      pt: TODO

inclina-aurem-tuam-accelera:
  from: tf:missal/votivas/duranteguerra:10
  checksum: pihfqnng
  rows:
    inclina-aurem:
      ends: nos
      en: TODO
      es: TODO
      pt: TODO

pacem-relinquo-vobis-pacem:
  from: tf:missal/votivas/pelapaz:10
  checksum: cbydlqwc
  rows:
    pacem-relinquo:
      ends: dominus
      en: TODO
      es: TODO
      pt: TODO

recordare-domine-testamenti:
  from: mm:TemporeMortalitatis:Introitus
  checksum: arksccnj
  rows:
    recordare-domine:
      en: TODO
      es: TODO
      pt: TODO

misit-dominus-verbum-sanavit:
  from: mm:TemporeMortalitatis:Graduale
  checksum: rvbygfaj
  rows:
    misit-dominus:
      en: TODO
      es: TODO
      pt: TODO

salvabo-populum-meum:
  from: mm:TemporeMortalitatis:GradualeP
  checksum: sracefrq
  rows:
    salvabo-populum:
      ends: iustitia
      en: TODO
      es: TODO
      pt: TODO

stetit-pontifex-inter:
  from: mm:TemporeMortalitatis:Offertorium
  checksum: ldoebegc
  rows:
    stetit-pontifex:
      en: TODO
      es: TODO
      pt: TODO

deus-iudex-iustus-irascetur:
  from: tf:missal/votivas/remissaopecados:6
  checksum: qqnfclnd
  rows:
    deus-iudex:
      ends: dies
      en: TODO
      es: TODO
      pt: TODO

auditui-meo-dabis:
  from: tf:missal/votivas/remissaopecados:6
  checksum: iqxzmhdi
  rows:
    auditui-meo:
      ends: humiliata
      en: TODO
      es: TODO
      pt: TODO

gressus-meos-dirige-dominetur:
  from: tf:missal/votivas/peregrinosviajantes:4
  checksum: nkfwdzri
  rows:
    gressus-meos:
      ends: iniustitia
      en: TODO
      es: TODO
      pt: TODO

perfice-gressus-meos-moveantur:
  from: tf:missal/votivas/peregrinosviajantes:8
  checksum: vdikanir
  rows:
    perfice-gressus:
      ends: domine
      en: TODO
      es: TODO
      pt: TODO

miserere-mihi-domine-infirmus:
  from: tf:missal/votivas/enfermos:4
  checksum: knjaogbl
  rows:
    miserere-mihi:
      en: TODO
      es: TODO
      pt: TODO

miserere-mei-domine-conturbatus:
  from: tf:missal/votivas/enfermos:5
  checksum: eozkoawi
  rows:
    miserere-mei:
      en: TODO
      es: TODO
      pt: TODO

quoniam-defecit-in-dolore:
  from: tf:missal/votivas/enfermos:5
  checksum: dhrbtqvq
  rows:
    quoniam-defecit:
      en: TODO
      es: TODO
      pt: TODO

infirmata-est-in-paupertate:
  from: tf:missal/votivas/enfermos:5
  checksum: atyvtazc
  rows:
    infirmata-est:
      en: TODO
      es: TODO
      pt: TODO

in-deo-speravit-adiutus:
  from: tf:missal/votivas/enfermos:6
  checksum: brgzhiuw
  rows:
    in-deo:
      ends: ei
      en: TODO
      es: TODO
      pt: TODO

exsultabo-et-laetabor:
  from: tf:missal/votivas/qualquernecessidade:6
  checksum: yjjxvbwn
  rows:
    exsultabo-et:
      ends: animam meam
      en: TODO
      es: TODO
      pt: TODO

exaudivit-de-templo:
  from: do:missa/Tempora/Pasc5-1:Introitus
  checksum: unjnaxjb
  rows:
    exaudivit-de:
      ends: aures eius
      en: TODO
      es: TODO
      pt: TODO

confitebor-domino-nimis:
  from: do:missa/Tempora/Pasc5-1:Offertorium
  checksum: eqdfzecp
  rows:
    confitebor-domino:
      ends: meam
      en: TODO
      es: TODO
      pt: TODO

beatus-vir-qui-timet-delectatur:
  from: mm:Joseph:Tractus
  checksum: wuemfbxh
  rows:
    beatus-vir:
      en: TODO
      es: TODO
      pt: TODO

potens-in-terra-generationi:
  from: mm:Joseph:Tractus
  checksum: xfpkyshb
  rows:
    potens-in:
      en: TODO
      es: TODO
      pt: TODO

opes-et-divitiae:
  from: mm:Joseph:Tractus
  checksum: bmbpbera
  rows:
    opes-et:
      en: TODO
      es: TODO
      pt: TODO

beatus-quicumque-times:
  from: bible:Ps 127:1
  reword: { Beati omnes qui timent: Beátus quicúmque times, ambulant: ámbulas }
  checksum: sbinenxo
  rows:
    beati-omnes:
      en: TODO
      es: TODO
      pt: TODO

laborem-manuum-tuarum:
  from: bible:Ps 127:2
  reword: { Labores: Labórem, 'quia manducabis: beatus es,': manducábis }
  checksum: veawkuwo
  rows:
    labores-manuum:
      en: TODO
      es: TODO
      pt: TODO

deus-israel-coniungat:
  from: tf:ritual/matrimonio:4
  checksum: kqnohdam
  rows:
    deus-israel:
      ends: te
      en: TODO
      es: TODO
      pt: TODO

beati-omnes-qui-timent:
  from: tf:ritual/matrimonio:4
  checksum: vrcvewiv
  rows:
    beati-omnes:
      en: TODO
      es: TODO
      pt: TODO

uxor-tua-sicut:
  from: tf:ritual/matrimonio:7
  checksum: txbntlmd
  rows:
    uxor-tua:
      en: TODO
      es: TODO
      pt: TODO

filii-tui-sicut:
  from: tf:ritual/matrimonio:7
  checksum: vtulhoxi
  rows:
    filii-tui:
      en: TODO
      es: TODO
      pt: TODO

mittat-vobis-dominus:
  from: tf:ritual/matrimonio:9
  checksum: hmtclxvd
  rows:
    mittat-vobis:
      ends: vos
      en: TODO
      es: TODO
      pt: TODO

ecce-sic-benedicetur:
  from: tf:ritual/matrimonio:8
  checksum: ujejwdns
  rows:
    ecce-sic:
      en: TODO
      es: TODO
      pt: TODO

benedicat-tibi-dominus:
  from: tf:ritual/matrimonio:8
  checksum: fisjcfqt
  rows:
    benedicat-tibi:
      en: TODO
      es: TODO
      pt: TODO

et-videas-filios:
  from: tf:ritual/matrimonio:8
  checksum: bpyxryqf
  rows:
    et-videas-filios:
      en: TODO
      es: TODO
      pt: TODO

benedicat-vobis-dominus:
  from: tf:ritual/matrimonio:9
  checksum: eizidooa
  rows:
    benedicat-vobis:
      ends: terram
      en: TODO
      es: TODO
      pt: TODO

ecce-sic-benedicetur-videas:
  from: tf:ritual/matrimonio:15
  checksum: niweqvmj
  rows:
    ecce-sic:
      ends: israel
      en: TODO
      es: TODO
      pt: TODO
