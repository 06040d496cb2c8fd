spiritus-domini-super:
  from: do:missa/Sancti/08-02:Introitus
  checksum: ajnfdbar
  rows:
    spiritus-domini:
      en: TODO
      es: TODO
      pt: TODO

memor-fui-iudiciorum:
  from: do:missa/Sancti/08-02:Graduale
  checksum: cqotkfdp
  rows:
    memor-fui:
      en: TODO
      es: TODO
      pt: TODO

ipse-est-directus:
  from: do:missa/Sancti/08-02:Graduale
  checksum: jnvkfooy
  rows:
    ipse-est:
      ends: pietatem
      en: TODO
      es: TODO
      pt: TODO

ecce-quam-bonum-unguentum:
  from: do:missa/Sancti/08-02:GradualeP
  checksum: aqfdlooi
  rows:
    ecce-quam:
      ends: aaron
      en: TODO
      es: TODO
      pt: TODO

posui-vos-ut-eatis:
  from: do:missa/Sancti/08-02:GradualeP
  checksum: yaknyjxm
  rows:
    posui-vos:
      ends: maneat
      en: TODO
      es: TODO
      pt: TODO

parasti-in-conspectu:
  from: do:missa/Sancti/08-02:Tractus
  checksum: ahdbpgxs
  rows:
    parasti-in:
      en: TODO
      es: TODO
      pt: TODO

factus-sum-infirmis:
  from: do:missa/Sancti/08-02:Tractus
  checksum: wpteegax
  rows:
    factus-sum:
      en: TODO
      es: TODO
      pt: TODO

honora-dominum-de-tua-substantia-primitiis:
  from: do:missa/Sancti/08-02:Offertorium
  checksum: iyfpgwbl
  rows:
    honora-dominum:
      en: TODO
      es: TODO
      pt: TODO

sacerdos-magnus-qui-in-vita:
  from: do:missa/Sancti/08-02:Communio
  checksum: xyzklgma
  rows:
    sacerdos-magnus:
      en: TODO
      es: TODO
      pt: TODO

illuxerunt-coruscationes-tuae:
  from: do:missa/Sancti/08-06:Introitus
  checksum: qsklbfig
  rows:
    illuxerunt-coruscationes:
      en: TODO
      es: TODO
      pt: TODO

candor-est-lucis:
  from: do:missa/Sancti/08-06:Graduale
  checksum: stzislae
  rows:
    candor-est:
      ends: illius
      en: TODO
      es: TODO
      pt: TODO

visionem-quam-vidistis:
  from: do:missa/Sancti/08-06:Communio
  checksum: kjlemdio
  rows:
    visionem-quam:
      en: TODO
      es: TODO
      pt: TODO

iustus-non-conturbabitur:
  from: do:missa/Sancti/08-07o:Graduale
  checksum: eizzpdit
  rows:
    iustus-non:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

timete-dominum-omnes:
  from: do:missa/Sancti/08-08:Introitus
  checksum: ocxhodig
  rows:
    timete-dominum:
      en: TODO
      es: TODO
      pt: TODO

fulgebunt-iusti-et-tamquam-scintillae:
  from: do:missa/Sancti/08-08:GradualeP
  checksum: znbbfepj
  rows:
    fulgebunt-iusti:
      en: TODO
      es: TODO
      pt: TODO

signa-autem-eos-qui-in:
  from: do:missa/Sancti/08-08:Communio
  checksum: ygdrpuub
  rows:
    signa-autem:
      en: TODO
      es: TODO
      pt: TODO

dispersit-dedit-pauperibus-exaltabitur:
  from: do:missa/Sancti/08-09t:Introitus
  checksum: npzpocpf
  rows:
    dispersit-dedit:
      en: TODO
      es: TODO
      pt: TODO

oratio-mea-munda:
  from: do:missa/Sancti/08-09t:Offertorium
  checksum: fwehkwse
  rows:
    oratio-mea:
      en: TODO
      es: TODO
      pt: TODO

probasti-domine-cor-meum:
  from: do:missa/Sancti/08-10:Graduale
  checksum: peypdxxc
  rows:
    probasti-domine:
      en: TODO
      es: TODO
      pt: TODO

igne-me-examinasti:
  from: do:missa/Sancti/08-10:Graduale
  checksum: nexwnojm
  rows:
    igne-me:
      en: TODO
      es: TODO
      pt: TODO

levita-laurentius-bonum:
  from: do:missa/Sancti/08-10:Graduale
  checksum: viyzvgma
  rows:
    levita-laurentius:
      ends: illuminavit
      en: TODO
      es: TODO
      pt: TODO

qui-mihi-ministrat-sequatur:
  from: do:missa/Sancti/08-10:Communio
  checksum: vhqzrurl
  rows:
    qui-mihi:
      en: TODO
      es: TODO
      pt: TODO

signum-magnum-apparuit:
  from: do:missa/Sancti/08-15:Introitus
  checksum: ocsplxmq
  rows:
    signum-magnum:
      en: TODO
      es: TODO
      pt: TODO

audi-filia-et-vide-pulchritudinem:
  from: do:missa/Sancti/08-15:Graduale
  checksum: swgkqxhv
  rows:
    audi-filia:
      en: TODO
      es: TODO
      pt: TODO

tota-decora-ingreditur:
  from: do:missa/Sancti/08-15:Graduale
  checksum: iuahceuq
  rows:
    tota-decora:
      en: TODO
      es: TODO
      pt: TODO

assumpta-est-maria:
  from: do:missa/Sancti/08-15:Graduale
  checksum: lxutjxul
  rows:
    assumpta-est:
      ends: angelorum
      en: TODO
      es: TODO
      pt: TODO

inimicitias-ponam-inter:
  from: do:missa/Sancti/08-15:Offertorium
  checksum: melqolxl
  rows:
    inimicitias-ponam:
      en: TODO
      es: TODO
      pt: TODO

beatam-me-dicent:
  from: do:missa/Sancti/08-15:Communio
  checksum: unlexcbv
  rows:
    beatam-me:
      en: TODO
      es: TODO
      pt: TODO

o-ioachim-sanctae:
  from: do:missa/Sancti/08-16:Graduale
  checksum: ljhkpmai
  rows:
    o-ioachim:
      ends: opem
      en: TODO
      es: TODO
      pt: TODO

adeamus-cum-fiducia:
  from: do:missa/Sancti/08-22:Introitus
  checksum: thjymsao
  rows:
    adeamus-cum:
      en: TODO
      es: TODO
      pt: TODO

exsultabit-cor-meum:
  from: do:missa/Sancti/08-22:Graduale
  checksum: gotszzip
  rows:
    exsultabit-cor:
      en: TODO
      es: TODO
      pt: TODO

memores-erunt-nominis:
  from: do:missa/Sancti/08-22:Graduale
  checksum: ccnfdkrh
  rows:
    memores-erunt:
      ends: aeternum
      en: TODO
      es: TODO
      pt: TODO

magnificat-anima-mea-dominum:
  from: do:missa/Sancti/08-22:Graduale
  checksum: ynjbokfx
  rows:
    magnificat-anima:
      ends: meo
      en: TODO
      es: TODO
      pt: TODO

beatam-me-dicent-ancillam:
  from: do:missa/Sancti/08-22:GradualeP
  checksum: pueqcess
  rows:
    beatam-me:
      ends: deus
      en: TODO
      es: TODO
      pt: TODO

nunc-ergo-filii:
  from: do:missa/Sancti/08-22:Tractus
  checksum: rbjboatb
  rows:
    nunc-ergo:
      en: TODO
      es: TODO
      pt: TODO

audite-disciplinam-et-estote:
  from: do:missa/Sancti/08-22:Tractus
  checksum: jieabsvo
  rows:
    audite-disciplinam:
      en: TODO
      es: TODO
      pt: TODO

qui-me-invenerit:
  from: do:missa/Sancti/08-22:Tractus
  checksum: hqkjuwce
  rows:
    qui-me:
      en: TODO
      es: TODO
      pt: TODO

exsultavit-spiritus-meus:
  from: do:missa/Sancti/08-22:Offertorium
  checksum: wmnqzjxs
  rows:
    exsultavit-spiritus:
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-matri:
  from: do:missa/Sancti/08-22:Communio
  checksum: pvcusjtu
  rows:
    dixit-iesus:
      en: TODO
      es: TODO
      pt: TODO

te-gloriosus-apostolorum:
  from: do:missa/Sancti/08-24:Graduale
  checksum: gdcwgolg
  rows:
    te-gloriosus:
      ends: domine
      en: TODO
      es: TODO
      pt: TODO

desiderium-pauperum-exaudivit:
  from: do:missa/Sancti/08-27:Offertorium
  checksum: ngadhhvl
  rows:
    desiderium-pauperum:
      en: TODO
      es: TODO
      pt: TODO

sinite-parvulos-venire:
  from: do:missa/Sancti/08-27:Communio
  checksum: vgwcrykw
  rows:
    sinite-parvulos:
      en: TODO
      es: TODO
      pt: TODO

sederunt-principes-et-adversum:
  from: do:missa/Sancti/08-03:Introitus
  checksum: oregrnwm
  rows:
    sederunt-principes:
      en: TODO
      es: TODO
      pt: TODO

elegerunt-apostoli-stephanum:
  from: do:missa/Sancti/08-03:Offertorium
  checksum: sxbmxkcp
  rows:
    elegerunt-apostoli:
      ends: meum
      en: TODO
      es: TODO
      pt: TODO

video-caelos-apertos-statuas:
  from: do:missa/Sancti/08-03:Communio
  checksum: wvpaggog
  rows:
    video-caelos:
      en: TODO
      es: TODO
      pt: TODO
