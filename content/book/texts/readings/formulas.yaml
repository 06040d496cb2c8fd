fratres:
  from: do:missa/Tempora/Adv1-0:Lectio
  checksum: zaihhwrb
  rows:
    fratres:
      ends: fratres
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-discipulis-suis:
  from: do:missa/Tempora/Adv1-0:Evangelium
  checksum: azqtcxhp
  rows:
    in-illo:
      ends: suis
      en: TODO
      es: TODO
      pt: TODO

dixit-isaias-propheta:
  from: do:missa/Tempora/Adv3-3:LectioL1
  checksum: ppsyaqdi
  rows:
    in-diebus:
      ends: propheta
      en: TODO
      es: TODO
      pt: TODO

in-diebus-illis:
  from: do:missa/Tempora/Adv3-3:Lectio
  checksum: mqvzhwjj
  rows:
    in-diebus:
      ends: illis
      en: TODO
      es: TODO
      pt: TODO

in-illo-tempore:
  from: do:missa/Tempora/Adv3-3:Evangelium
  checksum: srgcgzoy
  rows:
    in-illo:
      ends: tempore
      en: TODO
      es: TODO
      pt: TODO

haec-dicit-dominus-deus:
  from: do:missa/Tempora/Adv3-5:Lectio
  checksum: npwqqcmm
  rows:
    haec-dicit:
      ends: deus
      en: TODO
      es: TODO
      pt: TODO

haec-dicit-dominus:
  from: do:missa/Tempora/Adv3-6:LectioL2
  checksum: klinvddy
  rows:
    haec-dicit:
      ends: dominus
      en: TODO
      es: TODO
      pt: TODO

ait-dominus-omnipotens:
  from: do:missa/Tempora/Adv3-6:LectioL2
  checksum: uoubzmnn
  rows:
    ait-dominus:
      en: TODO
      es: TODO
      pt: TODO

in-christo-iesu-domino-nostro:
  from: do:missa/Tempora/Epi1-0a:Lectio
  checksum: ihkszhum
  rows:
    in-christo-iesu:
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-turbis-parabolam-hanc:
  from: do:missa/Tempora/Epi5-0:Evangelium
  checksum: kgjeeibg
  rows:
    in-illo:
      ends: hanc
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-discipulis-suis-parabolam-hanc:
  from: do:missa/Tempora/Quadp1-0:Evangelium
  checksum: ndqhgcpo
  rows:
    in-illo:
      ends: hanc
      en: TODO
      es: TODO
      pt: TODO

dicit-dominus-omnipotens:
  from: do:missa/Tempora/Quadp3-3:Lectio
  checksum: ytuvopit
  rows:
    dicit-dominus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO

locutus-est-isaias-propheta-dicens:
  from: do:missa/Tempora/Quad1-2:Lectio
  checksum: ymuulysr
  rows:
    in-diebus:
      ends: dicens
      en: TODO
      es: TODO
      pt: TODO

locutus-est-moyses-ad-populum-dicens:
  from: do:missa/Tempora/Quad1-6:LectioL1
  checksum: lfaracom
  rows:
    in-diebus:
      ends: dicens
      en: TODO
      es: TODO
      pt: TODO

dixit-moyses-filiis-israel:
  from: do:missa/Tempora/Quad1-6:LectioL2
  checksum: oadimgqz
  rows:
    in-diebus:
      ends: israel
      en: TODO
      es: TODO
      pt: TODO

oravit-daniel-dominum-dicens:
  from: do:missa/Tempora/Quad2-1:Lectio
  checksum: jeuldwoh
  rows:
    in-diebus:
      ends: dicens
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-turbis-iudaeorum:
  from: do:missa/Tempora/Quad2-1:Evangelium
  checksum: qjkiiaax
  rows:
    in-illo:
      ends: iudaeorum
      en: TODO
      es: TODO
      pt: TODO

oravit-mardochaeus-ad-dominum-dicens:
  from: do:missa/Tempora/Quad2-3:Lectio
  checksum: jkxklidu
  rows:
    in-diebus:
      ends: dicens
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-pharisaeis:
  from: do:missa/Tempora/Quad2-4:Evangelium
  checksum: vstscywa
  rows:
    in-illo:
      ends: pharisaeis
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-turbis-iudaeorum-et-principibus-sacerdotum-parabolam-hanc:
  from: do:missa/Tempora/Quad2-5:Evangelium
  checksum: qndxuewz
  rows:
    in-illo:
      ends: hanc
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-pharisaeis-et-scribis-parabolam-istam:
  from: do:missa/Tempora/Quad2-6:Evangelium
  checksum: orcycouy
  rows:
    in-illo:
      ends: istam
      en: TODO
      es: TODO
      pt: TODO

factum-est-verbum-domini-ad-me-dicens:
  from: do:missa/Tempora/Quad3-4:Lectio
  checksum: ceqsevhv
  rows:
    in-diebus:
      ends: dicens
      en: TODO
      es: TODO
      pt: TODO

dicebat-iesus-turbis-iudaeorum:
  from: do:missa/Tempora/Quad5-0:Evangelium
  checksum: ymcnmgqe
  rows:
    in-illo:
      ends: iudaeorum
      en: TODO
      es: TODO
      pt: TODO

oravit-azarias-dominum-dicens:
  from: do:missa/Tempora/Quad5-4:Lectio
  checksum: vehefsag
  rows:
    in-diebus:
      ends: dicens
      en: TODO
      es: TODO
      pt: TODO

dixit-ieremias:
  from: do:missa/Tempora/Quad5-5Feria:Lectio
  checksum: ejxrhkac
  rows:
    in-diebus:
      ends: ieremias
      en: TODO
      es: TODO
      pt: TODO

dixit-isaias:
  from: do:missa/Tempora/Quad6-1:Lectio
  checksum: bjvjegnp
  rows:
    in-diebus:
      ends: isaias
      en: TODO
      es: TODO
      pt: TODO

carissimi:
  from: do:missa/Tempora/Pasc0-5:Lectio
  checksum: sbjrvmud
  rows:
    carissimi:
      ends: carissimi
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-nicodemo:
  from: do:missa/Tempora/Pasc7-1:Evangelium
  checksum: rrwbiiaj
  rows:
    in-illo:
      ends: nicodemo
      en: TODO
      es: TODO
      pt: TODO

dixit-dominus-ad-moysen:
  from: do:missa/Tempora/Pasc7-6:LectioL4
  checksum: hwilpvja
  rows:
    in-diebus:
      ends: moysen
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-pharisaeis-parabolam-hanc:
  from: do:missa/Tempora/Pent02-0:Evangelium
  checksum: qyaubcmb
  rows:
    in-illo:
      ends: hanc
      en: TODO
      es: TODO
      pt: TODO

loquebatur-iesus-principibus-sacerdotum-et-pharisaeis-in-parabolis-dicens:
  from: do:missa/Tempora/Pent19-0:Evangelium
  checksum: vvernhoz
  rows:
    in-illo:
      ends: dicens
      en: TODO
      es: TODO
      pt: TODO

carissime:
  from: do:missa/Commune/C4a:Lectio
  checksum: gqslppck
  rows:
    carissime:
      ends: carissime
      en: TODO
      es: TODO
      pt: TODO

dixit-petrus-ad-iesum:
  from: do:missa/Commune/C5b:Evangelium
  checksum: chymrwjo
  rows:
    in-illo:
      ends: iesum
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-turbis:
  from: do:missa/Commune/C2:Evangelium
  checksum: nbviqsat
  rows:
    in-illo:
      ends: turbis
      en: TODO
      es: TODO
      pt: TODO

dixit-pilatus-ad-iesum:
  from: do:missa/Sancti/10-DU:Evangelium
  checksum: mezgyvqm
  rows:
    in-illo:
      ends: iesum
      en: TODO
      es: TODO
      pt: TODO

dicebat-iesus-scribis-et-pharisaeis:
  from: do:missa/Sancti/10-25:Evangelium
  checksum: mpalvvzd
  rows:
    in-illo:
      ends: pharisaeis
      en: TODO
      es: TODO
      pt: TODO

dixit-angelus-raphael-ad-tobiam:
  from: do:missa/Sancti/10-24:Lectio
  checksum: jmbbijbm
  rows:
    in-diebus:
      ends: tobiam
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-petro:
  from: do:missa/Sancti/12-27:Evangelium
  checksum: dozeaaxh
  rows:
    in-illo:
      ends: petro
      en: TODO
      es: TODO
      pt: TODO
