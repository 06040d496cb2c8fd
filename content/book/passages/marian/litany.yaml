# The Litany of Loreto, with the three invocations added in 2020.

marian/litany:
  - id: repeat
    style: rubric
    la: Quinque primas invocatiónes omnes répetunt.
    en: All repeat each of the first five invocations.
    es: Todos repiten cada una de las cinco primeras invocaciones.
    pt: Todos repetem cada uma das cinco primeiras invocações.
  - id: kyrie
    from: 'pr:litanyOfLoreto:prayers.step01Body'
    pt: { from: 'em:practices/litany-loreto/flow.json:sections[2].verses', lines: '1, 3, 5, 7-8' }
    checksum: gwgonutg
  # Each response goes on a line of its own, under its invocation.
  - id: invocation
    use: marian/litany-invocations
    reword:
      la:
        ', Miserere': ",\n℟ miserere"
        ', Ora pro': ",\n℟ ora pro"
        ', Parce': ",\n℟ parce"
        ', Exaudi': ",\n℟ exaudi"
      en:
        ', have mercy': ",\n℟ have mercy"
        ', pray for': ",\n℟ pray for"
        ', spare': ",\n℟ spare"
        ', graciously': ",\n℟ graciously"
      es:
        ', ten': ",\n℟ ten"
        ', ruega': ",\n℟ ruega"
        ', perdónanos': ",\n℟ perdónanos"
        ', escúchanos': ",\n℟ escúchanos"
      pt:
        ', Tende': ",\n℟ tende"
        ', Rogai': ",\n℟ rogai"
        ', Perdoai': ",\n℟ perdoai"
        ', Ouvi': ",\n℟ ouvi"
  - { id: ora, use: prayers/ora-pro-nobis }
  - { id: collect, use: common/oremus }
  - id: collect
    from: 'pr:litanyOfLoreto:prayers.collectStandard'
    la: { starts: Concede }
    en: { starts: Grant }
    es: { starts: Te rogamos }
    pt: { from: 'em:practices/litany-loreto/flow.json:sections[12].inline' }
    checksum: chpinojj

marian/litany-invocations:
  - id: pater-de-caelis
    from: 'pr:litanyOfLoreto:prayers.step02Body'
    lines: 1-2
    join: true
    pt: { from: &trinity 'em:practices/litany-loreto/flow.json:sections[4].verses', lines: 1-2, join: true }
    checksum: gpypkwsc
  - id: fili-redemptor-mundi
    from: 'pr:litanyOfLoreto:prayers.step02Body'
    lines: 3-4
    join: true
    pt: { from: *trinity, lines: 3-4, join: true }
    checksum: tqpjtsuh
  - id: spiritus-sancte-deus
    from: 'pr:litanyOfLoreto:prayers.step02Body'
    lines: 5-6
    join: true
    pt: { from: *trinity, lines: 5-6, join: true }
    checksum: suqymgvu
  - id: sancta-trinitas-unus
    from: 'pr:litanyOfLoreto:prayers.step02Body'
    lines: 7-8
    join: true
    pt: { from: *trinity, lines: 7-8, join: true }
    checksum: jruupwhy
  - id: sancta-maria
    from: 'pr:litanyOfLoreto:prayers.step03Body'
    lines: 1-2
    join: true
    pt: { from: &our-lady 'em:practices/litany-loreto/flow.json:sections[6].verses', lines: 1-2, join: true }
    checksum: uyjvmocs
  - id: sancta-dei-genetrix
    from: 'pr:litanyOfLoreto:prayers.step03Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 3-4, join: true }
    checksum: xzsgpysi
  - id: sancta-virgo-virginum
    from: 'pr:litanyOfLoreto:prayers.step03Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 5-6, join: true }
    checksum: hwqsuude
  - id: mater-christi
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 7-8, join: true }
    checksum: mrfldksm
  - id: mater-ecclesiae
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 9-10, join: true }
    checksum: qbwreows
  - id: mater-misericordiae
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 11-12, join: true }
    checksum: mrgkgkpy
  - id: mater-divinae-gratiae
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 7-8
    join: true
    pt: { from: *our-lady, lines: 13-14, join: true }
    checksum: blcljryh
  - id: mater-spei
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 9-10
    join: true
    pt: { from: *our-lady, lines: 15-16, join: true }
    checksum: dibkcvbq
  - id: mater-purissima
    from: 'pr:litanyOfLoreto:prayers.step05Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 17-18, join: true }
    checksum: zkfpbklm
  - id: mater-castissima
    from: 'pr:litanyOfLoreto:prayers.step05Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 19-20, join: true }
    checksum: vplxcbmq
  - id: mater-inviolata
    from: 'pr:litanyOfLoreto:prayers.step05Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 21-22, join: true }
    checksum: sbvcaltf
  - id: mater-intemerata
    from: 'pr:litanyOfLoreto:prayers.step06Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 23-24, join: true }
    checksum: jqnmumrw
  - id: mater-amabilis
    from: 'pr:litanyOfLoreto:prayers.step06Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 25-26, join: true }
    checksum: thuisghw
  - id: mater-admirabilis
    from: 'pr:litanyOfLoreto:prayers.step06Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 27-28, join: true }
    checksum: wbqokrpq
  - id: mater-boni-consilii
    from: 'pr:litanyOfLoreto:prayers.step07Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 29-30, join: true }
    checksum: gvkbfyog
  - id: mater-creatoris
    from: 'pr:litanyOfLoreto:prayers.step07Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 31-32, join: true }
    checksum: tmcbokpl
  - id: mater-salvatoris
    from: 'pr:litanyOfLoreto:prayers.step07Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 33-34, join: true }
    checksum: ahesomlk
  - id: virgo-prudentissima
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 35-36, join: true }
    checksum: waanlrxa
  - id: virgo-veneranda
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 37-38, join: true }
    checksum: rayyvqjw
  - id: virgo-praedicanda
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 39-40, join: true }
    checksum: vwxiuoea
  - id: virgo-potens
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 7-8
    join: true
    pt: { from: *our-lady, lines: 41-42, join: true }
    checksum: kkazfshe
  - id: virgo-clemens
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 9-10
    join: true
    pt: { from: *our-lady, lines: 43-44, join: true }
    checksum: uwcftqyw
  - id: virgo-fidelis
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 11-12
    join: true
    pt: { from: *our-lady, lines: 45-46, join: true }
    checksum: ftpfmpur
  - id: speculum-iustitiae
    from: 'pr:litanyOfLoreto:prayers.step09Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 47-48, join: true }
    checksum: texnfttq
  - id: sedes-sapientiae
    from: 'pr:litanyOfLoreto:prayers.step09Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 49-50, join: true }
    checksum: cimtngjk
  - id: causa-nostrae-laetitiae
    from: 'pr:litanyOfLoreto:prayers.step09Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 51-52, join: true }
    checksum: xqfyhlsg
  - id: vas-spirituale
    from: 'pr:litanyOfLoreto:prayers.step10Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 53-54, join: true }
    checksum: xgmkaccf
  - id: vas-honorabile
    from: 'pr:litanyOfLoreto:prayers.step10Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 55-56, join: true }
    checksum: nmaunnrm
  - id: vas-insigne-devotionis
    from: 'pr:litanyOfLoreto:prayers.step10Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 57-58, join: true }
    checksum: vkaflkwq
  - id: rosa-mystica
    from: 'pr:litanyOfLoreto:prayers.step11Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 59-60, join: true }
    checksum: mxyzbpif
  - id: turris-davidica
    from: 'pr:litanyOfLoreto:prayers.step11Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 61-62, join: true }
    checksum: lixdoeyk
  - id: turris-eburnea
    from: 'pr:litanyOfLoreto:prayers.step11Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 63-64, join: true }
    checksum: cmddtfte
  - id: domus-aurea
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 65-66, join: true }
    checksum: byzcbijx
  - id: foederis-arca
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 67-68, join: true }
    checksum: hkholbkv
  - id: ianua-caeli
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 69-70, join: true }
    checksum: akrkdwsp
  - id: stella-matutina
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 7-8
    join: true
    pt: { from: *our-lady, lines: 71-72, join: true }
    checksum: vgbmlonz
  - id: salus-infirmorum
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 9-10
    join: true
    pt: { from: *our-lady, lines: 73-74, join: true }
    checksum: ydhszzdl
  - id: refugium-peccatorum
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 11-12
    join: true
    pt: { from: *our-lady, lines: 75-76, join: true }
    checksum: xasgcofi
  - id: solacium-migrantium
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 13-14
    join: true
    pt: { from: *our-lady, lines: 77-78, join: true }
    checksum: srvflrcq
  - id: consolatrix-afflictorum
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 15-16
    join: true
    pt: { from: *our-lady, lines: 79-80, join: true }
    checksum: bjkztuow
  - id: auxilium-christianorum
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 17-18
    join: true
    pt: { from: *our-lady, lines: 81-82, join: true }
    checksum: hkmudknu
  - id: regina-angelorum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 1-2
    join: true
    pt: { from: *our-lady, lines: 83-84, join: true }
    checksum: vzitfnpb
  - id: regina-patriarcharum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 3-4
    join: true
    pt: { from: *our-lady, lines: 85-86, join: true }
    checksum: frcrnslv
  - id: regina-prophetarum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 5-6
    join: true
    pt: { from: *our-lady, lines: 87-88, join: true }
    checksum: yaylthxi
  - id: regina-apostolorum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 7-8
    join: true
    pt: { from: *our-lady, lines: 89-90, join: true }
    checksum: sctibixx
  - id: regina-martyrum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 9-10
    join: true
    pt: { from: *our-lady, lines: 91-92, join: true }
    checksum: npppmeyu
  - id: regina-confessorum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 11-12
    join: true
    pt: { from: *our-lady, lines: 93-94, join: true }
    checksum: llamhcbe
  - id: regina-virginum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 13-14
    join: true
    pt: { from: *our-lady, lines: 95-96, join: true }
    checksum: qvtwmebz
  - id: regina-sanctorum-omnium
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 15-16
    join: true
    pt: { from: *our-lady, lines: 97-98, join: true }
    checksum: ekjvfkrr
  - id: regina-sine-labe
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 17-18
    join: true
    pt: { from: *our-lady, lines: 99-100, join: true }
    checksum: idkelwzd
  - id: regina-in-caelum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 19-20
    join: true
    pt: { from: *our-lady, lines: 101-102, join: true }
    checksum: ovbzbqct
  - id: regina-sacratissimi-rosarii
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 21-22
    join: true
    pt: { from: *our-lady, lines: 103-104, join: true }
    checksum: vmgoxzid
  - id: regina-familiae
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 23-24
    join: true
    pt: { from: *our-lady, lines: 105-106, join: true }
    checksum: xjwrnhzm
  - id: regina-pacis
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 25-26
    join: true
    pt: { from: *our-lady, lines: 107-108, join: true }
    checksum: bgowawmp
  - id: agnus-dei-parce
    from: 'pr:litanyOfLoreto:prayers.step14Body'
    lines: 1-2
    join: true
    pt: { from: &lamb 'em:practices/litany-loreto/flow.json:sections[8].verses', lines: 1-2, join: true }
    checksum: vgwxwbwb
  - id: agnus-dei-exaudi
    from: 'pr:litanyOfLoreto:prayers.step14Body'
    lines: 3-4
    join: true
    pt: { from: *lamb, lines: 3-4, join: true }
    checksum: vjxbvzch
  - id: agnus-dei-miserere
    from: 'pr:litanyOfLoreto:prayers.step14Body'
    lines: 5-6
    join: true
    pt: { from: *lamb, lines: 5-6, join: true }
    checksum: akefftek
