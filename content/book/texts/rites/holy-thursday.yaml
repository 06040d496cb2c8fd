diviserunt-sibi-vestimenta:
  from: do:missa/Tempora/Quad6-4rm2:Post Missam
  checksum: iawmlfjk
  rows:
    diviserunt-sibi:
      en: TODO
      es: TODO
      pt: TODO

mandatum-novum-do-vobis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: gwnxibvd
  rows:
    mandatum-novum:
      en: TODO
      es: TODO
      pt: TODO

postquam-surrexit-dominus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: nqfnbqek
  rows:
    postquam-surrexit:
      en: TODO
      es: TODO
      pt: TODO

domine-tu-mihi:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: yrkzrrwp
  rows:
    domine-tu:
      en: TODO
      es: TODO
      pt: TODO

venit-ergo-ad-simonem:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: ennksydh
  rows:
    venit-ergo:
      en: TODO
      es: TODO
      pt: TODO

quod-ego-facio:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: gwfypnin
  rows:
    quod-ego:
      en: TODO
      es: TODO
      pt: TODO

si-ego-dominus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: zvkbznzn
  rows:
    si-ego:
      en: TODO
      es: TODO
      pt: TODO

audite-haec-omnes:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: wdbclnam
  rows:
    audite-haec:
      en: TODO
      es: TODO
      pt: TODO

in-hoc-cognoscent:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: yofpoloa
  rows:
    in-hoc:
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-discipulis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: znezumgu
  rows:
    dixit-iesus:
      en: TODO
      es: TODO
      pt: TODO

maneant-in-vobis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: zvbejclm
  rows:
    maneant-in:
      en: TODO
      es: TODO
      pt: TODO

nunc-autem-manent:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: ynlirroh
  rows:
    nunc-autem:
      en: TODO
      es: TODO
      pt: TODO

congregavit-nos-in-unum:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: uhnhsqii
  rows:
    congregavit-nos:
      en: TODO
      es: TODO
      pt: TODO
    exsultemus-et:
      en: TODO
      es: TODO
      pt: TODO
    timeamus-et:
      en: TODO
      es: TODO
      pt: TODO
    et-ex:
      en: TODO
      es: TODO
      pt: TODO

simul-ergo-cum-in-unum:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: qwbeqdge
  rows:
    simul-ergo:
      en: TODO
      es: TODO
      pt: TODO
    ne-nos:
      en: TODO
      es: TODO
      pt: TODO
    cessent-iurgia:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO

simul-quoque-cum-beatis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: kbyxgmyj
  rows:
    simul-quoque:
      en: TODO
      es: TODO
      pt: TODO
    glorianter-vultum:
      en: TODO
      es: TODO
      pt: TODO
    gaudium-quod:
      en: TODO
      es: TODO
      pt: TODO
    saecula-per:
      en: TODO
      es: TODO
      pt: TODO

pater-noster-qui-es-in-cotidianum:
  from: do:horas/Psalterium/Common/Prayers:Pater noster Et
  checksum: hrcfzwgp
  rows:
    pater-noster:
      en: TODO
      es: TODO
      pt: TODO
    fiat-voluntas:
      en: TODO
      es: TODO
      pt: TODO
    panem-nostrum:
      en: TODO
      es: TODO
      pt: TODO
    et-dimitte:
      en: TODO
      es: TODO
      pt: TODO

et-ne-nos-inducas:
  from: do:horas/Psalterium/Common/Prayers:Pater noster Et
  checksum: lnqdkrqw
  rows:
    et-ne:
      en: TODO
      es: TODO
      pt: TODO

tu-mandasti-mandata-lavasti:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: auocsohf
  rows:
    tu-mandasti:
      en: TODO
      es: TODO
      pt: TODO
    custodiri-nimis:
      mark: response
      en: TODO
      es: TODO
      pt: TODO
    tu-lavasti:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    opera-manuum:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-quaesumus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: iupuvezj
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-quia:
      en: TODO
      es: TODO
      pt: TODO
    ne-despicias:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    sic-a:
      en: TODO
      es: TODO
      pt: TODO
    quod-ipse:
      en: TODO
      es: TODO
      pt: TODO
    per-omnia:
      en: TODO
      es: TODO
      pt: TODO

ubi-caritas-et-amor:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: jbrkrvzz
  rows:
    ubi-caritas:
      en: TODO
      es: TODO
      pt: TODO

communicantes-et-diem-traditus:
  from: do:missa/Tempora/Quad6-4rm2:Communicantes
  reword: { 'Christi: sed': 'Christi:' }
  checksum: omzlyoca
  rows:
    communicantes-et:
      en: TODO
      es: TODO
      pt: TODO
    sed-et:
      en: TODO
      es: TODO
      pt: TODO

quam-tibi-offerimus-celebranda:
  from: do:missa/Tempora/Quad6-4rm2:Communicantes
  checksum: joeluqet
  rows:
    quam-tibi:
      ends: celebranda
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-ut-placatus-diesque:
  from: do:missa/Ordo/Ordo:31
  reword: { Per Christum: Per eúndem Christum }
  checksum: ahivkruj
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    diesque-nostros:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO
