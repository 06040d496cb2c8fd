deus-firmavit-orbem:
  from: do:missa/Tempora/Nat1-0:Offertorium
  checksum: ghjkglon
  rows:
    deus-firmavit:
      en: TODO
      es: TODO
      pt: TODO

puer-natus-est-nobis:
  from: do:missa/Tempora/Nat30:Introitus
  checksum: lgygywzv
  rows:
    puer-natus:
      en: TODO
      es: TODO
      pt: TODO

cantate-domino-canticum:
  from: do:missa/Tempora/Nat30:Introitus
  checksum: tvqsttfq
  rows:
    cantate-domino:
      en: TODO
      es: TODO
      pt: TODO

tui-sunt-caeli:
  from: do:missa/Tempora/Nat30:Offertorium
  checksum: hhycwste
  rows:
    tui-sunt:
      en: TODO
      es: TODO
      pt: TODO

viderunt-omnes-fines:
  from: do:missa/Tempora/Nat30:Communio
  checksum: kpaizvpv
  rows:
    viderunt-omnes:
      en: TODO
      es: TODO
      pt: TODO

dum-medium-silentium:
  from: do:missa/Tempora/Nat1-0:Introitus
  checksum: mqodhvpe
  rows:
    dum-medium:
      en: TODO
      es: TODO
      pt: TODO

dominus-regnavit-decorem:
  from: do:missa/Tempora/Nat1-0:Introitus
  checksum: npwgdare
  rows:
    dominus-regnavit:
      en: TODO
      es: TODO
      pt: TODO

speciosus-forma-prae:
  from: do:missa/Tempora/Nat1-0:Graduale
  checksum: hodonwme
  rows:
    speciosus-forma:
      en: TODO
      es: TODO
      pt: TODO

eructavit-cor-meum:
  from: do:missa/Tempora/Nat1-0:Graduale
  checksum: pkjeyeho
  rows:
    eructavit-cor:
      ends: scribentis
      en: TODO
      es: TODO
      pt: TODO

dominus-regnavit-decorem-praecinxit:
  from: do:missa/Tempora/Nat1-0:Graduale
  checksum: oooeyfll
  rows:
    dominus-regnavit:
      ends: virtute
      en: TODO
      es: TODO
      pt: TODO

tolle-puerum-et-matrem:
  from: do:missa/Tempora/Nat1-0:Communio
  checksum: lwahqnul
  rows:
    tolle-puerum:
      en: TODO
      es: TODO
      pt: TODO

in-nomine-iesu:
  from: do:missa/Tempora/Nat2-0:Introitus
  checksum: zddwbctf
  rows:
    in-nomine:
      en: TODO
      es: TODO
      pt: TODO

domine-dominus-noster:
  from: do:missa/Tempora/Nat2-0:Introitus
  checksum: gdpgsylq
  rows:
    domine-dominus:
      en: TODO
      es: TODO
      pt: TODO

salvos-fac-nos-domine:
  from: do:missa/Tempora/Nat2-0:Graduale
  checksum: kbkvadtv
  rows:
    salvos-fac:
      en: TODO
      es: TODO
      pt: TODO

tu-domine-pater:
  from: do:missa/Tempora/Nat2-0:Graduale
  checksum: mmjbretn
  rows:
    tu-domine:
      ends: tuum
      en: TODO
      es: TODO
      pt: TODO

exaltabo-te-deus:
  from: do:missa/Tempora/Nat2-0:GradualeP
  checksum: kwtniaxp
  rows:
    exaltabo-te:
      ends: saeculi
      en: TODO
      es: TODO
      pt: TODO

domine-deus-virtutum-sonet:
  from: do:missa/Tempora/Nat2-0:Tractus
  checksum: himkfobv
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO

oleum-effusum-nomen:
  from: do:missa/Tempora/Nat2-0:Tractus
  checksum: virohgxx
  rows:
    oleum-effusum:
      en: TODO
      es: TODO
      pt: TODO

confitebor-tibi-domine:
  from: do:missa/Tempora/Nat2-0:Offertorium
  checksum: xkwvivop
  rows:
    confitebor-tibi:
      ends: te
      en: TODO
      es: TODO
      pt: TODO

omnes-gentes-quascumque:
  from: do:missa/Tempora/Nat2-0:Communio
  checksum: gjsykmsp
  rows:
    omnes-gentes:
      ends: solus
      en: TODO
      es: TODO
      pt: TODO

exsultat-gaudio-pater:
  from: do:missa/Tempora/Epi1-0:Introitus
  checksum: ttbdghsq
  rows:
    exsultat-gaudio:
      en: TODO
      es: TODO
      pt: TODO

quam-dilecta-tabernacula:
  from: do:missa/Tempora/Epi1-0:Introitus
  checksum: knaxcdkr
  rows:
    quam-dilecta:
      en: TODO
      es: TODO
      pt: TODO

unam-petii-a-domino:
  from: do:missa/Tempora/Epi1-0:Graduale
  checksum: devsltfr
  rows:
    unam-petii:
      en: TODO
      es: TODO
      pt: TODO

beati-qui-habitant:
  from: do:missa/Tempora/Epi1-0:Graduale
  checksum: gqlzuytd
  rows:
    beati-qui:
      ends: te
      en: TODO
      es: TODO
      pt: TODO

vere-tu-es-rex-absconditus:
  from: do:missa/Tempora/Epi1-0:Graduale
  checksum: ovdewhma
  rows:
    vere-tu:
      ends: salvator
      en: TODO
      es: TODO
      pt: TODO

beatus-homo-qui-audit:
  from: do:missa/Tempora/Epi1-0:GradualeP
  checksum: cisilwxe
  rows:
    beatus-homo:
      ends: mei
      en: TODO
      es: TODO
      pt: TODO

vita-nostra-est-abscondita:
  from: do:missa/Tempora/Epi1-0:GradualeP
  checksum: mzpigffb
  rows:
    vita-nostra:
      ends: deo
      en: TODO
      es: TODO
      pt: TODO

hostiam-et-oblationem:
  from: do:missa/Tempora/Epi1-0:Tractus
  checksum: rfmuazyi
  rows:
    hostiam-et:
      en: TODO
      es: TODO
      pt: TODO

holocaustum-et-pro-peccato:
  from: do:missa/Tempora/Epi1-0:Tractus
  checksum: wdboauhx
  rows:
    holocaustum-et:
      en: TODO
      es: TODO
      pt: TODO

in-capite-libri:
  from: do:missa/Tempora/Epi1-0:Tractus
  checksum: wkryefrs
  rows:
    in-capite:
      en: TODO
      es: TODO
      pt: TODO

tulerunt-iesum-parentes:
  from: do:missa/Tempora/Epi1-0:Offertorium
  checksum: lsvlvgty
  rows:
    tulerunt-iesum:
      en: TODO
      es: TODO
      pt: TODO

descendit-iesus-cum-eis-et:
  from: do:missa/Tempora/Epi1-0:Communio
  checksum: dzghoyca
  rows:
    descendit-iesus:
      en: TODO
      es: TODO
      pt: TODO

in-excelso-throno:
  from: do:missa/Tempora/Epi1-0a:Introitus
  checksum: penqjdeq
  rows:
    in-excelso:
      en: TODO
      es: TODO
      pt: TODO

iubilate-deo-omnis:
  from: do:missa/Tempora/Epi1-0a:Introitus
  checksum: vzzhjvjm
  rows:
    iubilate-deo:
      en: TODO
      es: TODO
      pt: TODO

benedictus-dominus-deus:
  from: do:missa/Tempora/Epi1-0a:Graduale
  checksum: daecdyam
  rows:
    benedictus-dominus:
      en: TODO
      es: TODO
      pt: TODO

suscipiant-montes-pacem:
  from: do:missa/Tempora/Epi1-0a:Graduale
  checksum: qgdhfjgt
  rows:
    suscipiant-montes:
      ends: iustitiam
      en: TODO
      es: TODO
      pt: TODO

iubilate-deo-omnis-intrate:
  from: do:missa/Tempora/Epi1-0a:Offertorium
  checksum: jecubqwg
  rows:
    iubilate-deo:
      en: TODO
      es: TODO
      pt: TODO

fili-quid-fecisti:
  from: do:missa/Tempora/Epi1-0a:Communio
  checksum: apmrrtqj
  rows:
    fili-quid:
      en: TODO
      es: TODO
      pt: TODO

omnis-terra-adoret:
  from: do:missa/Tempora/Epi2-0:Introitus
  checksum: zohuexox
  rows:
    omnis-terra:
      en: TODO
      es: TODO
      pt: TODO

iubilate-deo-omnis-laudi:
  from: do:missa/Tempora/Epi2-0:Introitus
  checksum: kzzykjnq
  rows:
    iubilate-deo:
      en: TODO
      es: TODO
      pt: TODO

misit-dominus-verbum:
  from: do:missa/Tempora/Epi2-0:Graduale
  checksum: zlrekvef
  rows:
    misit-dominus:
      en: TODO
      es: TODO
      pt: TODO

confiteantur-domino-misericordiae:
  from: do:missa/Tempora/Epi2-0:Graduale
  checksum: zkdhinez
  rows:
    confiteantur-domino:
      ends: hominum
      en: TODO
      es: TODO
      pt: TODO

laudate-dominum-omnes:
  from: do:missa/Tempora/Epi2-0:Graduale
  checksum: nghbthar
  rows:
    laudate-dominum:
      ends: virtutes eius
      en: TODO
      es: TODO
      pt: TODO

iubilate-deo-universa:
  from: do:missa/Tempora/Epi2-0:Offertorium
  checksum: qsngzefh
  rows:
    iubilate-deo:
      ends: meae
      en: TODO
      es: TODO
      pt: TODO

dicit-dominus-implete:
  from: do:missa/Tempora/Epi2-0:Communio
  checksum: zedkukck
  rows:
    dicit-dominus:
      en: TODO
      es: TODO
      pt: TODO

adorate-deum-omnes:
  from: do:missa/Tempora/Epi3-0:Introitus
  checksum: dnyydztf
  rows:
    adorate-deum:
      en: TODO
      es: TODO
      pt: TODO

dominus-regnavit-exsultet:
  from: do:missa/Tempora/Epi3-0:Introitus
  checksum: tjtbmjnw
  rows:
    dominus-regnavit:
      en: TODO
      es: TODO
      pt: TODO

timebunt-gentes-nomen:
  from: do:missa/Tempora/Epi3-0:Graduale
  checksum: bfkwkuma
  rows:
    timebunt-gentes:
      en: TODO
      es: TODO
      pt: TODO

quoniam-aedificavit-dominus:
  from: do:missa/Tempora/Epi3-0:Graduale
  checksum: vsotanac
  rows:
    quoniam-aedificavit:
      ends: sua
      en: TODO
      es: TODO
      pt: TODO

dextera-domini-fecit:
  from: do:missa/Tempora/Epi3-0:Offertorium
  checksum: dfvcnzqp
  rows:
    dextera-domini:
      en: TODO
      es: TODO
      pt: TODO

mirabantur-omnes-de-his-quae:
  from: do:missa/Tempora/Epi3-0:Communio
  checksum: noqwtgyv
  rows:
    mirabantur-omnes:
      en: TODO
      es: TODO
      pt: TODO

hodie-scietis-quia:
  from: do:missa/Sancti/12-24:Introitus
  checksum: plbitpsz
  rows:
    hodie-scietis:
      en: TODO
      es: TODO
      pt: TODO

domini-est-terra:
  from: do:missa/Sancti/12-24:Introitus
  checksum: vmfyzivw
  rows:
    domini-est:
      en: TODO
      es: TODO
      pt: TODO

crastina-die-delebitur:
  from: do:missa/Sancti/12-24s:Graduale
  checksum: mcthuffz
  rows:
    crastina-die:
      ends: mundi
      en: TODO
      es: TODO
      pt: TODO

revelabitur-gloria-domini:
  from: do:missa/Sancti/12-24:Communio
  checksum: uyemvvti
  rows:
    revelabitur-gloria:
      en: TODO
      es: TODO
      pt: TODO

dominus-dixit-ad-me-filius:
  from: do:missa/Sancti/12-25m1:Introitus
  checksum: vmzgjagw
  rows:
    dominus-dixit:
      en: TODO
      es: TODO
      pt: TODO

quare-fremuerunt-gentes:
  from: do:missa/Sancti/12-25m1:Introitus
  checksum: doazejdz
  rows:
    quare-fremuerunt:
      en: TODO
      es: TODO
      pt: TODO

tecum-principium-in-die-virtutis:
  from: do:missa/Sancti/12-25m1:Graduale
  checksum: iypfhnig
  rows:
    tecum-principium:
      en: TODO
      es: TODO
      pt: TODO

dixit-dominus-domino:
  from: do:missa/Sancti/12-25m1:Graduale
  checksum: lvfacnlo
  rows:
    dixit-dominus:
      ends: tuorum
      en: TODO
      es: TODO
      pt: TODO

laetentur-caeli-et-exsultet:
  from: do:missa/Sancti/12-25m1:Offertorium
  checksum: mxmgigwc
  rows:
    laetentur-caeli:
      en: TODO
      es: TODO
      pt: TODO

in-splendoribus-sanctorum:
  from: do:missa/Sancti/12-25m1:Communio
  checksum: qwhhfcrv
  rows:
    in-splendoribus:
      en: TODO
      es: TODO
      pt: TODO

lux-fulgebit-hodie:
  from: do:missa/Sancti/12-25m2:Introitus
  checksum: soojutzb
  rows:
    lux-fulgebit:
      en: TODO
      es: TODO
      pt: TODO

a-domino-factum:
  from: do:missa/Sancti/12-25m2:Graduale
  checksum: uozmmisl
  rows:
    a-domino:
      en: TODO
      es: TODO
      pt: TODO

exsulta-filia-sion:
  from: do:missa/Sancti/12-25m2:Communio
  checksum: ktpjzwvw
  rows:
    exsulta-filia:
      en: TODO
      es: TODO
      pt: TODO

viderunt-omnes-fines-iubilate:
  from: do:missa/Sancti/12-25m3:Graduale
  checksum: vzlreifu
  rows:
    viderunt-omnes:
      en: TODO
      es: TODO
      pt: TODO

notum-fecit-dominus:
  from: do:missa/Sancti/12-25m3:Graduale
  checksum: hxgdfbhe
  rows:
    notum-fecit:
      ends: suam
      en: TODO
      es: TODO
      pt: TODO

dies-sanctificatus-illuxit:
  from: do:missa/Sancti/12-25m3:Graduale
  checksum: bqlzozyk
  rows:
    dies-sanctificatus:
      ends: terram
      en: TODO
      es: TODO
      pt: TODO

multifarie-olim-deus:
  from: do:missa/Sancti/01-01:Graduale
  checksum: jazwxzzs
  rows:
    multifarie-olim:
      ends: filio
      en: TODO
      es: TODO
      pt: TODO

ecce-advenit-dominator:
  from: do:missa/Sancti/01-06:Introitus
  checksum: zhjhqpgu
  rows:
    ecce-advenit:
      en: TODO
      es: TODO
      pt: TODO

deus-iudicium-tuum:
  from: do:missa/Sancti/01-06:Introitus
  checksum: noyiorzx
  rows:
    deus-iudicium:
      en: TODO
      es: TODO
      pt: TODO

omnes-de-saba:
  from: do:missa/Sancti/01-06:Graduale
  checksum: xwdzwfii
  rows:
    omnes-de:
      en: TODO
      es: TODO
      pt: TODO

surge-et-illuminare:
  from: do:missa/Sancti/01-06:Graduale
  checksum: fmzlfwjn
  rows:
    surge-et:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

vidimus-stellam-eius:
  from: do:missa/Sancti/01-06:Graduale
  checksum: hbaydang
  rows:
    vidimus-stellam:
      ends: dominum
      en: TODO
      es: TODO
      pt: TODO

reges-tharsis-et-insulae:
  from: do:missa/Sancti/01-06:Offertorium
  checksum: xenihofc
  rows:
    reges-tharsis:
      en: TODO
      es: TODO
      pt: TODO
