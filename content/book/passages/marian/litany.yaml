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
    pt: { from: &portuguese 'mr:devocionario.html:#rosario_port', lines: 52-56 }
    checksum: bcdzcjna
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
        ', tende': ",\n℟ tende"
        ', rogai': ",\n℟ rogai"
        ', perdoai': ",\n℟ perdoai"
        ', ouvi': ",\n℟ ouvi"
  - { id: ora, use: prayers/ora-pro-nobis }
  - { id: collect, use: common/oremus }
  - id: collect
    from: 'pr:litanyOfLoreto:prayers.collectStandard'
    la: { starts: Concede }
    en: { starts: Grant }
    es: { starts: Te rogamos }
    pt: { from: *portuguese, starts: 'Concedei, Senhor', join: true }
    checksum: rjcxleac

# The Portuguese source has two pairs of invocations in another order.
marian/litany-invocations:
  - id: pater-de-caelis
    from: 'pr:litanyOfLoreto:prayers.step02Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 57 }
    checksum: ujxyfjsk
  - id: fili-redemptor-mundi
    from: 'pr:litanyOfLoreto:prayers.step02Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 58 }
    checksum: vcywfgce
  - id: spiritus-sancte-deus
    from: 'pr:litanyOfLoreto:prayers.step02Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 59 }
    checksum: xcybtpwa
  - id: sancta-trinitas-unus
    from: 'pr:litanyOfLoreto:prayers.step02Body'
    lines: 7-8
    join: true
    pt: { from: *portuguese, lines: 60 }
    checksum: pmdoecme
  - id: sancta-maria
    from: 'pr:litanyOfLoreto:prayers.step03Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 61 }
    checksum: uyjvmocs
  - id: sancta-dei-genetrix
    from: 'pr:litanyOfLoreto:prayers.step03Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 62 }
    checksum: xzsgpysi
  - id: sancta-virgo-virginum
    from: 'pr:litanyOfLoreto:prayers.step03Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 63 }
    checksum: hwqsuude
  - id: mater-christi
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 64 }
    checksum: mrfldksm
  - id: mater-ecclesiae
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 65 }
    checksum: qbwreows
  - id: mater-misericordiae
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 66 }
    checksum: mrgkgkpy
  - id: mater-divinae-gratiae
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 7-8
    join: true
    pt: { from: *portuguese, lines: 67 }
    checksum: blcljryh
  - id: mater-spei
    from: 'pr:litanyOfLoreto:prayers.step04Body'
    lines: 9-10
    join: true
    pt: { from: *portuguese, lines: 68 }
    checksum: dibkcvbq
  - id: mater-purissima
    from: 'pr:litanyOfLoreto:prayers.step05Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 69 }
    checksum: zkfpbklm
  - id: mater-castissima
    from: 'pr:litanyOfLoreto:prayers.step05Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 70 }
    checksum: vplxcbmq
  - id: mater-inviolata
    from: 'pr:litanyOfLoreto:prayers.step05Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 72 }
    checksum: sbvcaltf
  - id: mater-intemerata
    from: 'pr:litanyOfLoreto:prayers.step06Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 71 }
    checksum: jqnmumrw
  - id: mater-amabilis
    from: 'pr:litanyOfLoreto:prayers.step06Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 73 }
    checksum: thuisghw
  - id: mater-admirabilis
    from: 'pr:litanyOfLoreto:prayers.step06Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 74 }
    checksum: wbqokrpq
  - id: mater-boni-consilii
    from: 'pr:litanyOfLoreto:prayers.step07Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 75 }
    checksum: gvkbfyog
  - id: mater-creatoris
    from: 'pr:litanyOfLoreto:prayers.step07Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 76 }
    checksum: tmcbokpl
  - id: mater-salvatoris
    from: 'pr:litanyOfLoreto:prayers.step07Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 77 }
    checksum: ahesomlk
  - id: virgo-prudentissima
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 78 }
    checksum: waanlrxa
  - id: virgo-veneranda
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 79 }
    checksum: rayyvqjw
  - id: virgo-praedicanda
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 80 }
    checksum: vwxiuoea
  - id: virgo-potens
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 7-8
    join: true
    pt: { from: *portuguese, lines: 81 }
    checksum: kkazfshe
  - id: virgo-clemens
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 9-10
    join: true
    pt: { from: *portuguese, lines: 82 }
    checksum: uwcftqyw
  - id: virgo-fidelis
    from: 'pr:litanyOfLoreto:prayers.step08Body'
    lines: 11-12
    join: true
    pt: { from: *portuguese, lines: 83 }
    checksum: ftpfmpur
  - id: speculum-iustitiae
    from: 'pr:litanyOfLoreto:prayers.step09Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 84 }
    checksum: texnfttq
  - id: sedes-sapientiae
    from: 'pr:litanyOfLoreto:prayers.step09Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 86 }
    checksum: cimtngjk
  - id: causa-nostrae-laetitiae
    from: 'pr:litanyOfLoreto:prayers.step09Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 85 }
    checksum: xqfyhlsg
  - id: vas-spirituale
    from: 'pr:litanyOfLoreto:prayers.step10Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 87 }
    checksum: xgmkaccf
  - id: vas-honorabile
    from: 'pr:litanyOfLoreto:prayers.step10Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 88 }
    checksum: nmaunnrm
  - id: vas-insigne-devotionis
    from: 'pr:litanyOfLoreto:prayers.step10Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 89 }
    checksum: vkaflkwq
  - id: rosa-mystica
    from: 'pr:litanyOfLoreto:prayers.step11Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 90 }
    checksum: mxyzbpif
  - id: turris-davidica
    from: 'pr:litanyOfLoreto:prayers.step11Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 91 }
    checksum: lixdoeyk
  - id: turris-eburnea
    from: 'pr:litanyOfLoreto:prayers.step11Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 92 }
    checksum: cmddtfte
  - id: domus-aurea
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 93 }
    checksum: byzcbijx
  - id: foederis-arca
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 94 }
    checksum: hkholbkv
  - id: ianua-caeli
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 95 }
    checksum: akrkdwsp
  - id: stella-matutina
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 7-8
    join: true
    pt: { from: *portuguese, lines: 96 }
    checksum: vgbmlonz
  - id: salus-infirmorum
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 9-10
    join: true
    pt: { from: *portuguese, lines: 97 }
    checksum: ydhszzdl
  - id: refugium-peccatorum
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 11-12
    join: true
    pt: { from: *portuguese, lines: 98 }
    checksum: xasgcofi
  - id: solacium-migrantium
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 13-14
    join: true
    pt: { from: *portuguese, lines: 99 }
    checksum: srvflrcq
  - id: consolatrix-afflictorum
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 15-16
    join: true
    pt: { from: *portuguese, lines: 100 }
    checksum: bjkztuow
  - id: auxilium-christianorum
    from: 'pr:litanyOfLoreto:prayers.step12Body'
    lines: 17-18
    join: true
    pt: { from: *portuguese, lines: 101 }
    checksum: hkmudknu
  - id: regina-angelorum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 102 }
    checksum: vzitfnpb
  - id: regina-patriarcharum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 103 }
    checksum: frcrnslv
  - id: regina-prophetarum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 104 }
    checksum: yaylthxi
  - id: regina-apostolorum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 7-8
    join: true
    pt: { from: *portuguese, lines: 105 }
    checksum: sctibixx
  - id: regina-martyrum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 9-10
    join: true
    pt: { from: *portuguese, lines: 106 }
    checksum: npppmeyu
  - id: regina-confessorum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 11-12
    join: true
    pt: { from: *portuguese, lines: 107 }
    checksum: llamhcbe
  - id: regina-virginum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 13-14
    join: true
    pt: { from: *portuguese, lines: 108 }
    checksum: qvtwmebz
  - id: regina-sanctorum-omnium
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 15-16
    join: true
    pt: { from: *portuguese, lines: 109 }
    checksum: ekjvfkrr
  - id: regina-sine-labe
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 17-18
    join: true
    pt: { from: *portuguese, lines: 110 }
    checksum: idkelwzd
  - id: regina-in-caelum
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 19-20
    join: true
    pt: { from: *portuguese, lines: 111 }
    checksum: urfzcrcf
  - id: regina-sacratissimi-rosarii
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 21-22
    join: true
    pt: { from: *portuguese, lines: 112 }
    checksum: vmgoxzid
  - id: regina-familiae
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 23-24
    join: true
    pt: { from: *portuguese, lines: 113 }
    checksum: rirjeipx
  - id: regina-pacis
    from: 'pr:litanyOfLoreto:prayers.step13Body'
    lines: 25-26
    join: true
    pt: { from: *portuguese, lines: 114 }
    checksum: bgowawmp
  - id: agnus-dei-parce
    from: 'pr:litanyOfLoreto:prayers.step14Body'
    lines: 1-2
    join: true
    pt: { from: *portuguese, lines: 115 }
    checksum: vgwxwbwb
  - id: agnus-dei-exaudi
    from: 'pr:litanyOfLoreto:prayers.step14Body'
    lines: 3-4
    join: true
    pt: { from: *portuguese, lines: 116 }
    checksum: vjxbvzch
  - id: agnus-dei-miserere
    from: 'pr:litanyOfLoreto:prayers.step14Body'
    lines: 5-6
    join: true
    pt: { from: *portuguese, lines: 117 }
    checksum: akefftek
