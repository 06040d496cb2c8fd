deus-qui-tribus:
  from: do:missa/Tempora/093-6:OratioL5
  checksum: ntcnolok
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-nos:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-firmitate:
  from: do:missa/Tempora/Pent01-0r:Oratio
  checksum: vcyhxeqk
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-eiusdem:
      en: TODO
      es: TODO
      pt: TODO

sanctifica-quaesumus-domine-oblationis:
  from: do:missa/Tempora/Pent01-0r:Secreta
  checksum: pphzroea
  conclusion: per-dominum
  rows:
    sanctifica-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO

proficiat-nobis-ad-salutem:
  from: do:missa/Tempora/Pent01-0r:Postcommunio
  checksum: fnoufuxc
  conclusion: per-dominum
  rows:
    proficiat-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-sempiternae:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nobis-reliquisti:
  from: do:missa/Tempora/Pent01-4:Oratio
  checksum: jtrcdcoe
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who under a wonderful Sacrament hast left us a memorial of Thy Passion:'
      es: 'Oh Dios, que bajo un admirable Sacramento nos dejaste el memorial de tu pasión:'
      pt: 'Ó Deus, que sob um admirável Sacramento nos deixastes o memorial da vossa paixão:'
    tribue-quaesumus:
      en: grant us, we beseech Thee, so to venerate the sacred mysteries of Thy Body and Blood
      es: concédenos, te rogamos, venerar de tal modo los sagrados misterios de tu Cuerpo y de tu Sangre,
      pt: concedei, nós Vos pedimos, que veneremos de tal modo os sagrados mistérios do vosso Corpo e do vosso Sangue,
    ut-redemptionis:
      en: that we may ever feel within us the fruit of Thy redemption.
      es: que sintamos sin cesar en nosotros el fruto de tu redención.
      pt: que sintamos sem cessar em nós o fruto da vossa redenção.

ecclesiae-tuae-quaesumus-designantur:
  from: do:missa/Tempora/Pent01-4:Secreta
  checksum: lsjgsckf
  conclusion: per-dominum
  rows:
    ecclesiae-tuae:
      en: TODO
      es: TODO
      pt: TODO
    quae-sub:
      en: TODO
      es: TODO
      pt: TODO

fac-nos-quaesumus-fruitione:
  from: do:missa/Tempora/Pent01-4:Postcommunio
  checksum: goiiwqlz
  conclusion: qui-vivis
  rows:
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO
    quam-pretiosi:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nobis-vulnerato:
  from: do:missa/Tempora/Pent02-5:Oratio
  checksum: tlokxepy
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-illi:
      en: TODO
      es: TODO
      pt: TODO

respice-quaesumus-domine-ineffabilem:
  from: do:missa/Tempora/Pent02-5:Secreta
  checksum: dwzqfgei
  conclusion: per-eundem
  rows:
    respice-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

praebeant-nobis-domine-dulcissimi:
  from: do:missa/Tempora/Pent02-5:Postcommunio
  checksum: jcewkdxh
  conclusion: qui-vivis
  rows:
    praebeant-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quo-dulcissimi:
      en: TODO
      es: TODO
      pt: TODO
    discamus-terrena:
      en: TODO
      es: TODO
      pt: TODO

misericordiae-tuae-remediis:
  from: do:missa/Tempora/093-3:Oratio
  checksum: kngemoup
  conclusion: per-dominum
  rows:
    misericordiae-tuae:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine-ieiunet:
  from: do:missa/Tempora/093-3:OratioL1
  checksum: dutjoman
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-dum:
      en: TODO
      es: TODO
      pt: TODO

sumentes-domine-dona:
  from: do:missa/Tempora/093-3:Postcommunio
  checksum: lcblvvvb
  conclusion: per-dominum
  rows:
    sumentes-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

accepta-tibi-sint-ieiunii:
  from: do:missa/Tempora/093-5:Secreta
  checksum: tctknbpo
  conclusion: per-dominum
  rows:
    accepta-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-exhibentes:
  from: do:missa/Tempora/093-5:Postcommunio
  checksum: quccmtfk
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-continentiam:
  from: do:missa/Tempora/093-6:Oratio
  checksum: hufcswem
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    maiestatem-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-pia:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-ieiunando:
  from: do:missa/Tempora/093-6:OratioL1
  checksum: swghztzt
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-ieiunando:
      en: TODO
      es: TODO
      pt: TODO
    et-abstinendo:
      en: TODO
      es: TODO
      pt: TODO

tuere-quaesumus-domine:
  from: do:missa/Tempora/093-6:OratioL2
  checksum: lehdwzbg
  conclusion: per-dominum
  rows:
    tuere-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-salutis:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine-epulis:
  from: do:missa/Tempora/093-6:OratioL3
  checksum: jmyllpsx
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

ut-nobis-domine-deferre:
  from: do:missa/Tempora/093-6:OratioL4
  checksum: uckifrty
  conclusion: per-dominum
  rows:
    ut-nobis:
      en: TODO
      es: TODO
      pt: TODO
    sic-nobis:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-acquirat:
  from: do:missa/Tempora/093-6:Secreta
  checksum: qrargzav
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-oculis:
      en: TODO
      es: TODO
      pt: TODO

perficiant-in-nobis:
  from: do:missa/Tempora/093-6:Postcommunio
  checksum: gkopvkjo
  conclusion: per-dominum
  rows:
    perficiant-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

deus-in-te-sperantium:
  from: do:missa/Tempora/Pent01-0a:Oratio
  checksum: hwtwpqyi
  conclusion: per-dominum
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO
    et-quia:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

hostias-nostras-quaesumus:
  from: do:missa/Tempora/Pent01-0a:Secreta
  checksum: akfmmrdn
  conclusion: per-dominum
  rows:
    hostias-nostras:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

tantis-domine-repleti:
  from: do:missa/Tempora/Pent01-0a:Postcommunio
  checksum: mgbnjdqq
  conclusion: per-dominum
  rows:
    tantis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

sancti-nominis-tui-domine:
  from: do:missa/Tempora/Pent02-0:Oratio
  checksum: gqlpiwbq
  conclusion: per-dominum
  rows:
    sancti-nominis:
      en: TODO
      es: TODO
      pt: TODO
    quia-numquam:
      en: TODO
      es: TODO
      pt: TODO

oblatio-nos-domine:
  from: do:missa/Tempora/Pent02-0:Secreta
  checksum: afmkpuxw
  conclusion: per-dominum
  rows:
    oblatio-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-de:
      en: TODO
      es: TODO
      pt: TODO

sumptis-muneribus-sacris:
  from: do:missa/Tempora/Pent02-0:Postcommunio
  checksum: wkosoqcf
  conclusion: per-dominum
  rows:
    sumptis-muneribus:
      en: TODO
      es: TODO
      pt: TODO
    ut-cum:
      en: TODO
      es: TODO
      pt: TODO

protector-in-te-sperantium:
  from: do:missa/Tempora/Pent03-0r:Oratio
  checksum: nckqqmca
  conclusion: per-dominum
  rows:
    protector-in:
      en: TODO
      es: TODO
      pt: TODO
    multiplica-super:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      en: TODO
      es: TODO
      pt: TODO

respice-domine-munera:
  from: do:missa/Tempora/Pent03-0r:Secreta
  checksum: gdsocmhb
  conclusion: per-dominum
  rows:
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-saluti:
      en: TODO
      es: TODO
      pt: TODO

sancta-tua-nos-domine:
  from: do:missa/Tempora/Pent03-0r:Postcommunio
  checksum: kqczybmi
  conclusion: per-dominum
  rows:
    sancta-tua:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-cursus:
  from: do:missa/Tempora/Pent04-0:Oratio
  checksum: zucopgtw
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO
    et-ecclesia:
      en: TODO
      es: TODO
      pt: TODO

mysteria-nos-domine:
  from: do:missa/Tempora/Pent04-0:Postcommunio
  checksum: lxrmfaow
  conclusion: per-dominum
  rows:
    mysteria-nos:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-diligentibus:
  from: do:missa/Tempora/Pent05-0:Oratio
  checksum: vjnshwpi
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    infunde-cordibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus-singuli:
  from: do:missa/Tempora/Pent05-0:Secreta
  checksum: ytwvhtom
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-has:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

quos-caelesti-domine-occultis:
  from: do:missa/Tempora/Pent05-0:Postcommunio
  checksum: qrodnprp
  conclusion: per-dominum
  rows:
    quos-caelesti:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

deus-virtutum-cuius:
  from: do:missa/Tempora/Pent06-0:Oratio
  checksum: opndbxec
  conclusion: per-dominum
  rows:
    deus-virtutum:
      en: TODO
      es: TODO
      pt: TODO
    insere-pectoribus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus-postulatio:
  from: do:missa/Tempora/Pent06-0:Secreta
  checksum: fhcdxekz
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-ut:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

repleti-sumus-domine:
  from: do:missa/Tempora/Pent06-0:Postcommunio
  checksum: tbtwolxl
  conclusion: per-dominum
  rows:
    repleti-sumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-eorum:
      en: TODO
      es: TODO
      pt: TODO

deus-cuius-providentia:
  from: do:missa/Tempora/Pent07-0:Oratio
  checksum: znhcmpay
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    ut-noxia:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-legalium:
  from: do:missa/Tempora/Pent07-0:Secreta
  checksum: bgwjtukw
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    accipe-sacrificium:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

tua-nos-domine-perversitatibus:
  from: do:missa/Tempora/Pent07-0:Postcommunio
  checksum: lurutwtn
  conclusion: per-dominum
  rows:
    tua-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

largire-nobis-quaesumus:
  from: do:missa/Tempora/Pent08-0:Oratio
  checksum: ysmnfmwi
  conclusion: per-dominum
  rows:
    largire-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine-conversatione:
  from: do:missa/Tempora/Pent08-0:Secreta
  checksum: yrbmiklw
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-haec:
      en: TODO
      es: TODO
      pt: TODO
    et-praesentis:
      en: TODO
      es: TODO
      pt: TODO

sit-nobis-domine-reparatio:
  from: do:missa/Tempora/Pent08-0:Postcommunio
  checksum: szgdgjsd
  conclusion: per-dominum
  rows:
    sit-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

concede-nobis-quaesumus-exercetur:
  from: do:missa/Tempora/Pent09-0:Secreta
  checksum: nevteijm
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quia-quoties:
      en: TODO
      es: TODO
      pt: TODO

tui-nobis-quaesumus:
  from: do:missa/Tempora/Pent09-0:Postcommunio
  checksum: oxugcddv
  conclusion: per-dominum
  rows:
    tui-nobis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-omnipotentiam:
  from: do:missa/Tempora/Pent10-0:Oratio
  checksum: vqzkeoqf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    multiplica-super:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO

tibi-domine-sacrificia:
  from: do:missa/Tempora/Pent10-0:Secreta
  checksum: bnkfmunb
  conclusion: per-dominum
  rows:
    tibi-domine:
      en: TODO
      es: TODO
      pt: TODO
    quae-sic:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-deus-reparare:
  from: do:missa/Tempora/Pent10-0:Postcommunio
  checksum: ppxaikqx
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-excedis:
  from: do:missa/Tempora/Pent11-0:Oratio
  checksum: alnxyzdy
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    effunde-super:
      en: TODO
      es: TODO
      pt: TODO
    ut-dimittas:
      en: TODO
      es: TODO
      pt: TODO

respice-domine-quaesumus:
  from: do:missa/Tempora/Pent11-0:Secreta
  checksum: tehcyskm
  conclusion: per-dominum
  rows:
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

sentiamus-quaesumus-domine:
  from: do:missa/Tempora/Pent11-0:Postcommunio
  checksum: svcwdwfm
  conclusion: per-dominum
  rows:
    sentiamus-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-et-misericors-laudabiliter:
  from: do:missa/Tempora/Pent12-0:Oratio
  checksum: amfexppr
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO

hostias-quaesumus-domine-largiendo:
  from: do:missa/Tempora/Pent12-0:Secreta
  checksum: czhlwwze
  conclusion: per-dominum
  rows:
    hostias-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-nobis:
      en: TODO
      es: TODO
      pt: TODO

vivificet-nos-quaesumus:
  from: do:missa/Tempora/Pent12-0:Postcommunio
  checksum: nythiiaz
  conclusion: per-dominum
  rows:
    vivificet-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-pariter:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-assequi:
  from: do:missa/Tempora/Pent13-0:Oratio
  checksum: bdllfoab
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    et-ut:
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-populo:
  from: do:missa/Tempora/Pent13-0:Secreta
  checksum: cznrtmnz
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-hac:
      en: TODO
      es: TODO
      pt: TODO

sumptis-domine-caelestibus:
  from: do:missa/Tempora/Pent13-0:Postcommunio
  checksum: hxdsdloc
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: TODO
      es: TODO
      pt: TODO

custodi-domine-quaesumus:
  from: do:missa/Tempora/Pent14-0:Oratio
  checksum: zzpmnlqc
  conclusion: per-dominum
  rows:
    custodi-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-quia:
      en: TODO
      es: TODO
      pt: TODO
    tuis-semper:
      en: TODO
      es: TODO
      pt: TODO

concede-nobis-domine-potestatis:
  from: do:missa/Tempora/Pent14-0:Secreta
  checksum: agbatojf
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO

purificent-semper-et-muniant:
  from: do:missa/Tempora/Pent14-0:Postcommunio
  checksum: hylruurw
  conclusion: per-dominum
  rows:
    purificent-semper:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

ecclesiam-tuam-domine-consistere:
  from: do:missa/Tempora/Pent15-0:Oratio
  checksum: rsdnnmmi
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    et-quia:
      en: TODO
      es: TODO
      pt: TODO
    tuo-semper:
      en: TODO
      es: TODO
      pt: TODO

tua-nos-domine-diabolicos:
  from: do:missa/Tempora/Pent15-0:Secreta
  checksum: dcgwptof
  conclusion: per-dominum
  rows:
    tua-nos:
      en: TODO
      es: TODO
      pt: TODO

mentes-nostras-et-corpora:
  from: do:missa/Tempora/Pent15-0:Postcommunio
  checksum: tyztxaoa
  conclusion: per-dominum
  rows:
    mentes-nostras:
      en: TODO
      es: TODO
      pt: TODO
    ut-non:
      en: TODO
      es: TODO
      pt: TODO

tua-nos-quaesumus-praeveniat:
  from: do:missa/Tempora/Pent16-0:Oratio
  checksum: tdtnboge
  conclusion: per-dominum
  rows:
    tua-nos:
      en: TODO
      es: TODO
      pt: TODO
    ac-bonis:
      en: TODO
      es: TODO
      pt: TODO

munda-nos-quaesumus:
  from: do:missa/Tempora/Pent16-0:Secreta
  checksum: oindmanf
  conclusion: per-dominum
  rows:
    munda-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-perfice:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

purifica-quaesumus-domine:
  from: do:missa/Tempora/Pent16-0:Postcommunio
  checksum: wuolxhkh
  conclusion: per-dominum
  rows:
    purifica-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-consequenter:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-domine-contagia:
  from: do:missa/Tempora/Pent17-0:Oratio
  checksum: phojzsiw
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-te:
      en: TODO
      es: TODO
      pt: TODO

maiestatem-tuam-domine-exuant:
  from: do:missa/Tempora/Pent17-0:Secreta
  checksum: knpbohze
  conclusion: per-dominum
  rows:
    maiestatem-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-haec:
      en: TODO
      es: TODO
      pt: TODO

dirigat-corda-nostra:
  from: do:missa/Tempora/Pent18-0:Oratio
  checksum: kfacozoy
  conclusion: per-dominum
  rows:
    dirigat-corda:
      en: TODO
      es: TODO
      pt: TODO
    quia-tibi:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-per-huius-summae:
  from: do:missa/Tempora/Pent18-0:Secreta
  checksum: klzquinx
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO

gratias-tibi-referimus:
  from: do:missa/Tempora/Pent18-0:Postcommunio
  checksum: ghzpvgwv
  conclusion: per-dominum
  rows:
    gratias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-dignos:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-et-misericors-exclude:
  from: do:missa/Tempora/Pent19-0:Oratio
  checksum: ysbvyydh
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-mente:
      en: TODO
      es: TODO
      pt: TODO

haec-munera-quaesumus-salutaria:
  from: do:missa/Tempora/Pent19-0:Secreta
  checksum: hozfqwqu
  conclusion: per-dominum
  rows:
    haec-munera:
      en: TODO
      es: TODO
      pt: TODO

tua-nos-domine-medicinalis:
  from: do:missa/Tempora/Pent19-0:Postcommunio
  checksum: rxkmnrex
  conclusion: per-dominum
  rows:
    tua-nos:
      en: TODO
      es: TODO
      pt: TODO

largire-quaesumus-domine:
  from: do:missa/Tempora/Pent20-0:Oratio
  checksum: xfayyjpv
  conclusion: per-dominum
  rows:
    largire-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-pariter:
      en: TODO
      es: TODO
      pt: TODO

caelestem-nobis-praebeant:
  from: do:missa/Tempora/Pent20-0:Secreta
  checksum: opddfgln
  conclusion: per-dominum
  rows:
    caelestem-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-vitia:
      en: TODO
      es: TODO
      pt: TODO

ut-sacris-domine-reddamur:
  from: do:missa/Tempora/Pent20-0:Postcommunio
  checksum: bmxyvhlo
  conclusion: per-dominum
  rows:
    ut-sacris:
      en: TODO
      es: TODO
      pt: TODO
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO

familiam-tuam-quaesumus-actibus:
  from: do:missa/Tempora/Pent21-0:Oratio
  checksum: omgxnkjt
  conclusion: per-dominum
  rows:
    familiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-propitius:
  from: do:missa/Tempora/Pent21-0:Secreta
  checksum: msjghvwb
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    quibus-et:
      en: TODO
      es: TODO
      pt: TODO

immortalitatis-alimoniam-consecuti:
  from: do:missa/Tempora/Pent21-0:Postcommunio
  checksum: sryeacjq
  conclusion: per-dominum
  rows:
    immortalitatis-alimoniam:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

deus-refugium-nostrum:
  from: do:missa/Tempora/Pent22-0:Oratio
  checksum: cltevbyk
  conclusion: per-dominum
  rows:
    deus-refugium:
      en: TODO
      es: TODO
      pt: TODO
    adesto-piis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

da-misericors-deus:
  from: do:missa/Tempora/Pent22-0:Secreta
  checksum: amusfbwd
  conclusion: per-dominum
  rows:
    da-misericors:
      en: TODO
      es: TODO
      pt: TODO

absolve-quaesumus-domine-contraximus:
  from: do:missa/Tempora/Pent23-0:Oratio
  checksum: rzlofmwv
  conclusion: per-dominum
  rows:
    absolve-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

pro-nostrae-servitutis:
  from: do:missa/Tempora/Pent23-0:Secreta
  checksum: arqjjmvr
  conclusion: per-dominum
  rows:
    pro-nostrae:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-sinas:
  from: do:missa/Tempora/Pent23-0:Postcommunio
  checksum: exlyahmy
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO

excita-quaesumus-domine-maiora:
  from: do:missa/Tempora/Pent24-0:Oratio
  checksum: zhqkixkk
  conclusion: per-dominum
  rows:
    excita-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-divini:
      en: TODO
      es: TODO
      pt: TODO
    pietatis-tuae:
      en: TODO
      es: TODO
      pt: TODO

propitius-esto-domine-cupiditatibus:
  from: do:missa/Tempora/Pent24-0:Secreta
  checksum: xtiejldw
  conclusion: per-dominum
  rows:
    propitius-esto:
      en: TODO
      es: TODO
      pt: TODO
    et-populi:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

concede-nobis-quaesumus-vitiosum:
  from: do:missa/Tempora/Pent24-0:Postcommunio
  checksum: gqefedkk
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO
