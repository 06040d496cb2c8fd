fratres:
  from: do:missa/Tempora/Adv1-0:Lectio
  checksum: zaihhwrb
  rows:
    fratres:
      ends: fratres
      en: 'Brethren:'
      es: 'Hermanos:'
      pt: 'Irmãos:'

dixit-iesus-discipulis-suis:
  from: do:missa/Tempora/Adv1-0:Evangelium
  checksum: azqtcxhp
  rows:
    in-illo:
      ends: suis
      en: 'At that time: Jesus said to His disciples:'
      es: 'En aquel tiempo: Dijo Jesús a sus discípulos:'
      pt: 'Naquele tempo: Disse Jesus aos seus discípulos:'

dixit-isaias-propheta:
  from: do:missa/Tempora/Adv3-3:LectioL1
  checksum: ppsyaqdi
  rows:
    in-diebus:
      ends: propheta
      en: 'In those days: The Prophet Isaias said:'
      es: 'En aquellos días: Dijo el profeta Isaías:'
      pt: 'Naqueles dias: Disse o profeta Isaías:'

in-diebus-illis:
  from: do:missa/Tempora/Adv3-3:Lectio
  checksum: mqvzhwjj
  rows:
    in-diebus:
      ends: illis
      en: 'In those days:'
      es: 'En aquellos días:'
      pt: 'Naqueles dias:'

in-illo-tempore:
  from: do:missa/Tempora/Adv3-3:Evangelium
  checksum: srgcgzoy
  rows:
    in-illo:
      ends: tempore
      en: 'At that time:'
      es: 'En aquel tiempo:'
      pt: 'Naquele tempo:'

haec-dicit-dominus-deus:
  from: do:missa/Tempora/Adv3-5:Lectio
  checksum: npwqqcmm
  rows:
    haec-dicit:
      ends: deus
      en: 'Thus saith the Lord God:'
      es: 'Esto dice el Señor Dios:'
      pt: 'Assim diz o Senhor Deus:'

haec-dicit-dominus:
  from: do:missa/Tempora/Adv3-6:LectioL2
  checksum: klinvddy
  rows:
    haec-dicit:
      ends: dominus
      en: 'Thus saith the Lord:'
      es: 'Esto dice el Señor:'
      pt: 'Assim diz o Senhor:'

ait-dominus-omnipotens:
  from: do:missa/Tempora/Adv3-6:LectioL2
  checksum: uoubzmnn
  rows:
    ait-dominus:
      en: saith the Lord almighty.
      es: dice el Señor todopoderoso.
      pt: diz o Senhor onipotente.

in-christo-iesu-domino-nostro:
  from: do:missa/Tempora/Epi1-0a:Lectio
  checksum: ihkszhum
  rows:
    in-christo-iesu:
      en: in Christ Jesus our Lord.
      es: en Cristo Jesús, nuestro Señor.
      pt: em Cristo Jesus, nosso Senhor.

dixit-iesus-turbis-parabolam-hanc:
  from: do:missa/Tempora/Epi5-0:Evangelium
  checksum: kgjeeibg
  rows:
    in-illo:
      ends: hanc
      en: 'At that time: Jesus spoke this parable to the multitudes:'
      es: 'En aquel tiempo: Dijo Jesús a las multitudes esta parábola:'
      pt: 'Naquele tempo: Disse Jesus às multidões esta parábola:'

dixit-iesus-discipulis-suis-parabolam-hanc:
  from: do:missa/Tempora/Quadp1-0:Evangelium
  checksum: ndqhgcpo
  rows:
    in-illo:
      ends: hanc
      en: 'At that time: Jesus spoke this parable to His disciples:'
      es: 'En aquel tiempo: Dijo Jesús a sus discípulos esta parábola:'
      pt: 'Naquele tempo: Disse Jesus aos seus discípulos esta parábola:'

dicit-dominus-omnipotens:
  from: do:missa/Tempora/Quadp3-3:Lectio
  checksum: ytuvopit
  rows:
    dicit-dominus-omnipotens:
      en: saith the Lord almighty.
      es: dice el Señor todopoderoso.
      pt: diz o Senhor onipotente.

locutus-est-isaias-propheta-dicens:
  from: do:missa/Tempora/Quad1-2:Lectio
  checksum: ymuulysr
  rows:
    in-diebus:
      ends: dicens
      en: 'In those days: The Prophet Isaias spoke, saying:'
      es: 'En aquellos días: Habló el profeta Isaías, diciendo:'
      pt: 'Naqueles dias: Falou o profeta Isaías, dizendo:'

locutus-est-moyses-ad-populum-dicens:
  from: do:missa/Tempora/Quad1-6:LectioL1
  checksum: lfaracom
  rows:
    in-diebus:
      ends: dicens
      en: 'In those days: Moses spoke to the people, saying:'
      es: 'En aquellos días: Habló Moisés al pueblo, diciendo:'
      pt: 'Naqueles dias: Falou Moisés ao povo, dizendo:'

dixit-moyses-filiis-israel:
  from: do:missa/Tempora/Quad1-6:LectioL2
  checksum: oadimgqz
  rows:
    in-diebus:
      ends: israel
      en: 'In those days: Moses said to the children of Israel:'
      es: 'En aquellos días: Dijo Moisés a los hijos de Israel:'
      pt: 'Naqueles dias: Disse Moisés aos filhos de Israel:'

oravit-daniel-dominum-dicens:
  from: do:missa/Tempora/Quad2-1:Lectio
  checksum: jeuldwoh
  rows:
    in-diebus:
      ends: dicens
      en: 'In those days: Daniel prayed to the Lord, saying:'
      es: 'En aquellos días: Oró Daniel al Señor, diciendo:'
      pt: 'Naqueles dias: Daniel orou ao Senhor, dizendo:'

dixit-iesus-turbis-iudaeorum:
  from: do:missa/Tempora/Quad2-1:Evangelium
  checksum: qjkiiaax
  rows:
    in-illo:
      ends: iudaeorum
      en: 'At that time: Jesus said to the multitudes of the Jews:'
      es: 'En aquel tiempo: Dijo Jesús a las multitudes de los judíos:'
      pt: 'Naquele tempo: Disse Jesus às multidões dos judeus:'

oravit-mardochaeus-ad-dominum-dicens:
  from: do:missa/Tempora/Quad2-3:Lectio
  checksum: jkxklidu
  rows:
    in-diebus:
      ends: dicens
      en: 'In those days: Mardochai prayed to the Lord, saying:'
      es: 'En aquellos días: Oró Mardoqueo al Señor, diciendo:'
      pt: 'Naqueles dias: Mardoqueu orou ao Senhor, dizendo:'

dixit-iesus-pharisaeis:
  from: do:missa/Tempora/Quad2-4:Evangelium
  checksum: vstscywa
  rows:
    in-illo:
      ends: pharisaeis
      en: 'At that time: Jesus said to the Pharisees:'
      es: 'En aquel tiempo: Dijo Jesús a los fariseos:'
      pt: 'Naquele tempo: Disse Jesus aos fariseus:'

dixit-iesus-turbis-iudaeorum-et-principibus-sacerdotum-parabolam-hanc:
  from: do:missa/Tempora/Quad2-5:Evangelium
  checksum: qndxuewz
  rows:
    in-illo:
      ends: hanc
      en: 'At that time: Jesus spoke this parable to the multitudes of the Jews and to the chief priests:'
      es: 'En aquel tiempo: Dijo Jesús a las multitudes de los judíos y a los príncipes de los sacerdotes esta parábola:'
      pt: 'Naquele tempo: Disse Jesus às multidões dos judeus e aos príncipes dos sacerdotes esta parábola:'

dixit-iesus-pharisaeis-et-scribis-parabolam-istam:
  from: do:missa/Tempora/Quad2-6:Evangelium
  checksum: orcycouy
  rows:
    in-illo:
      ends: istam
      en: 'At that time: Jesus spoke this parable to the Pharisees and scribes:'
      es: 'En aquel tiempo: Dijo Jesús a los fariseos y a los escribas esta parábola:'
      pt: 'Naquele tempo: Disse Jesus aos fariseus e aos escribas esta parábola:'

factum-est-verbum-domini-ad-me-dicens:
  from: do:missa/Tempora/Quad3-4:Lectio
  checksum: ceqsevhv
  rows:
    in-diebus:
      ends: dicens
      en: 'In those days: The word of the Lord came to me, saying:'
      es: 'En aquellos días: Vino a mí la palabra del Señor, diciendo:'
      pt: 'Naqueles dias: Veio a mim a palavra do Senhor, dizendo:'

dicebat-iesus-turbis-iudaeorum:
  from: do:missa/Tempora/Quad5-0:Evangelium
  checksum: ymcnmgqe
  rows:
    in-illo:
      ends: iudaeorum
      en: 'At that time: Jesus said to the multitudes of the Jews:'
      es: 'En aquel tiempo: Decía Jesús a las multitudes de los judíos:'
      pt: 'Naquele tempo: Dizia Jesus às multidões dos judeus:'

oravit-azarias-dominum-dicens:
  from: do:missa/Tempora/Quad5-4:Lectio
  checksum: vehefsag
  rows:
    in-diebus:
      ends: dicens
      en: 'In those days: Azarias prayed to the Lord, saying:'
      es: 'En aquellos días: Oró Azarías al Señor, diciendo:'
      pt: 'Naqueles dias: Azarias orou ao Senhor, dizendo:'

dixit-ieremias:
  from: do:missa/Tempora/Quad5-5Feria:Lectio
  checksum: ejxrhkac
  rows:
    in-diebus:
      ends: ieremias
      en: 'In those days: Jeremias said:'
      es: 'En aquellos días: Dijo Jeremías:'
      pt: 'Naqueles dias: Disse Jeremias:'

dixit-isaias:
  from: do:missa/Tempora/Quad6-1:Lectio
  checksum: bjvjegnp
  rows:
    in-diebus:
      ends: isaias
      en: 'In those days: Isaias said:'
      es: 'En aquellos días: Dijo Isaías:'
      pt: 'Naqueles dias: Disse Isaías:'

carissimi:
  from: do:missa/Tempora/Pasc0-5:Lectio
  checksum: sbjrvmud
  rows:
    carissimi:
      ends: carissimi
      en: 'Dearly beloved:'
      es: 'Amadísimos:'
      pt: 'Caríssimos:'

dixit-iesus-nicodemo:
  from: do:missa/Tempora/Pasc7-1:Evangelium
  checksum: rrwbiiaj
  rows:
    in-illo:
      ends: nicodemo
      en: 'At that time: Jesus said to Nicodemus:'
      es: 'En aquel tiempo: Dijo Jesús a Nicodemo:'
      pt: 'Naquele tempo: Disse Jesus a Nicodemos:'

dixit-dominus-ad-moysen:
  from: do:missa/Tempora/Pasc7-6:LectioL4
  checksum: hwilpvja
  rows:
    in-diebus:
      ends: moysen
      en: 'In those days: The Lord said to Moses:'
      es: 'En aquellos días: Dijo el Señor a Moisés:'
      pt: 'Naqueles dias: Disse o Senhor a Moisés:'

dixit-iesus-pharisaeis-parabolam-hanc:
  from: do:missa/Tempora/Pent02-0:Evangelium
  checksum: qyaubcmb
  rows:
    in-illo:
      ends: hanc
      en: 'At that time: Jesus spoke this parable to the Pharisees:'
      es: 'En aquel tiempo: Dijo Jesús a los fariseos esta parábola:'
      pt: 'Naquele tempo: Disse Jesus aos fariseus esta parábola:'

loquebatur-iesus-principibus-sacerdotum-et-pharisaeis-in-parabolis-dicens:
  from: do:missa/Tempora/Pent19-0:Evangelium
  checksum: vvernhoz
  rows:
    in-illo:
      ends: dicens
      en: 'At that time: Jesus spoke to the chief priests and the Pharisees in parables, saying:'
      es: 'En aquel tiempo: Hablaba Jesús en parábolas a los príncipes de los sacerdotes y a los fariseos, diciendo:'
      pt: 'Naquele tempo: Falava Jesus em parábolas aos príncipes dos sacerdotes e aos fariseus, dizendo:'

carissime:
  from: do:missa/Commune/C4a:Lectio
  checksum: gqslppck
  rows:
    carissime:
      ends: carissime
      en: 'Dearly beloved:'
      es: 'Amadísimo:'
      pt: 'Caríssimo:'

dixit-petrus-ad-iesum:
  from: do:missa/Commune/C5b:Evangelium
  checksum: chymrwjo
  rows:
    in-illo:
      ends: iesum
      en: 'At that time: Peter said to Jesus:'
      es: 'En aquel tiempo: Dijo Pedro a Jesús:'
      pt: 'Naquele tempo: Disse Pedro a Jesus:'

dixit-iesus-turbis:
  from: do:missa/Commune/C2:Evangelium
  checksum: nbviqsat
  rows:
    in-illo:
      ends: turbis
      en: 'At that time: Jesus said to the multitudes:'
      es: 'En aquel tiempo: Dijo Jesús a las multitudes:'
      pt: 'Naquele tempo: Disse Jesus às multidões:'

dixit-pilatus-ad-iesum:
  from: do:missa/Sancti/10-DU:Evangelium
  checksum: mezgyvqm
  rows:
    in-illo:
      ends: iesum
      en: 'At that time: Pilate said to Jesus:'
      es: 'En aquel tiempo: Dijo Pilato a Jesús:'
      pt: 'Naquele tempo: Disse Pilatos a Jesus:'

dicebat-iesus-scribis-et-pharisaeis:
  from: do:missa/Sancti/10-25:Evangelium
  checksum: mpalvvzd
  rows:
    in-illo:
      ends: pharisaeis
      en: 'At that time: Jesus said to the scribes and Pharisees:'
      es: 'En aquel tiempo: Decía Jesús a los escribas y a los fariseos:'
      pt: 'Naquele tempo: Dizia Jesus aos escribas e aos fariseus:'

dixit-angelus-raphael-ad-tobiam:
  from: do:missa/Sancti/10-24:Lectio
  checksum: jmbbijbm
  rows:
    in-diebus:
      ends: tobiam
      en: 'In those days: The Angel Raphael said to Tobias:'
      es: 'En aquellos días: Dijo el ángel Rafael a Tobías:'
      pt: 'Naqueles dias: Disse o anjo Rafael a Tobias:'

dixit-iesus-petro:
  from: do:missa/Sancti/12-27:Evangelium
  checksum: dozeaaxh
  rows:
    in-illo:
      ends: petro
      en: 'At that time: Jesus said to Peter:'
      es: 'En aquel tiempo: Dijo Jesús a Pedro:'
      pt: 'Naquele tempo: Disse Jesus a Pedro:'
