# Where the rows that bookmarks of storage format 1 name have gone: each old id, and the rows that now hold its Latin.
# An old row "x" that is not listed is now "x" and the rows "x:..." after it.

- passages:
    - benediction/reposition
  rows:
    psalm: psalm
    psalm-2: psalm:quoniam-confirmata

- passages:
    - benediction/tantum-ergo
  rows:
    collect: collect
    collect-2: collect:tribue-quaesumus collect:ut-redemptionis
    collect-3: conclusion

- passages:
    - confession/after
  rows:
    benedic: benedic
    benedic-2: benedic:benedic-anima-mea
    benedic-3: benedic:qui-propitiatur
    benedic-4: benedic:qui-redimit
    benedic-5: benedic:qui-replet
    benedic-6: benedic:faciens-misericordias
    benedic-7: benedic:notas-fecit
    benedic-8: benedic:miserator-et
    benedic-9: benedic:non-in
    benedic-10: benedic:non-secundum
    benedic-11: benedic:quoniam-secundum
    benedic-12: benedic:quantum-distat
    benedic-13: benedic:quomodo-miseretur
    benedic-14: benedic:recordatus-est
    benedic-15: benedic:quoniam-spiritus
    misericordia: benedic:misericordia-autem benedic:et-iustitia benedic:et-memores
    dominus-in-caelo: benedic:dominus-in
    dominus-in-caelo-2: benedic:benedicite-domino
    dominus-in-caelo-3: benedic:benedicite-domino-omnes
    dominus-in-caelo-4: benedic:benedicite-domino-omnia

- passages:
    - confession/before
  rows:
    verse: verse
    verse-2: verse:et-secundum
    verse-3: verse:amplius-lava
    verse-4: verse:quoniam-iniquitatem
    verse-5: verse:tibi-soli
    verse-6: verse:ecce-enim
    verse-7: verse:ecce-enim-veritatem
    verse-8: verse:asperges-me
    verse-9: verse:auditui-meo
    verse-10: verse:averte-faciem
    verse-11: verse:cor-mundum
    verse-12: verse:ne-proicias
    verse-13: verse:redde-mihi
    verse-14: verse:docebo-iniquos
    verse-15: verse:libera-me
    verse-16: verse:domine-labia
    verse-17: verse:quoniam-si
    verse-18: verse:sacrificium-deo
    verse-19: verse:benigne-fac
    verse-20: verse:tunc-acceptabis
    confiteor-prayer: confiteor-prayer confiteor-prayer:beato-ioanni confiteor-prayer:quia-peccavi confiteor-prayer:mea-culpa
    confiteor-prayer-2: confiteor-prayer:ideo-precor confiteor-prayer:sanctos-apostolos confiteor-prayer:orare-pro

- passages:
    - hours/all-saints/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:vos-angelorum
    stanza-3: stanza-1:baptista-christi
    stanza-4: stanza-1:cohors-triumphans
    stanza-5: stanza-1:quicumque-in
    stanza-6: stanza-1:virtus-honor

- passages:
    - hours/all-saints/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:et-vos
    stanza-3: stanza-1:apostoli-cum
    stanza-4: stanza-1:vos-purpurati
    stanza-5: stanza-1:chorea-casta
    stanza-6: stanza-1:auferte-gentem
    stanza-7: stanza-1:deo-patri

- passages:
    - hours/assumption/first-vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:tu-perpes
    stanza-3: stanza-1:tu-ventre
    stanza-4: stanza-1:merces-piaclo
    stanza-5: stanza-1:tanta-coruscans
    stanza-6: stanza-1:ad-nos
    stanza-7: stanza-1:iesu-tibi

- passages:
    - hours/assumption/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:mortis-inferni
    stanza-3: stanza-1:damna-sed
    stanza-4: stanza-1:asseclas-diae
    stanza-5: stanza-1:sontibus-mitis
    stanza-6: stanza-1:laus-sit

- passages:
    - hours/assumption/vespers/hymn
    - hours/immaculate-conception/vespers/hymn
    - hours/little-office-advent/vespers/hymn
    - hours/little-office-annunciation/vespers/hymn
    - hours/little-office-christmas/vespers/hymn
    - hours/little-office-paschaltide/vespers/hymn
    - hours/little-office-year/vespers/hymn
    - hours/purification/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:sumens-illud
    stanza-3: stanza-1:solve-vincla
    stanza-4: stanza-1:monstra-te
    stanza-5: stanza-1:virgo-singularis
    stanza-6: stanza-1:vitam-praesta
    stanza-7: stanza-1:sit-laus

- passages:
    - hours/christ-the-king/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:non-ille
    stanza-3: stanza-1:o-ter
    stanza-4: stanza-1:non-arma
    stanza-5: stanza-1:servat-fides
    stanza-6: stanza-1:optata-nobis
    stanza-7: stanza-1:iesu-tibi

- passages:
    - hours/christ-the-king/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:scelesta-turba
    stanza-3: stanza-1:o-christe
    stanza-4: stanza-1:ad-hoc
    stanza-5: stanza-1:ad-hoc-in
    stanza-6: stanza-1:te-nationum
    stanza-7: stanza-1:submissa-regum
    stanza-8: stanza-1:iesu-tibi

- passages:
    - hours/christmas-eve/lauds/hymn
    - hours/sunday-in-advent/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:mens-iam
    stanza-3: stanza-1:en-agnus
    stanza-4: stanza-1:ut-cum
    stanza-5: stanza-1:virtus-honor

- passages:
    - hours/christmas/first-vespers/hymn
    - hours/christmas/vespers/hymn
    - hours/octave-day-of-christmas/first-vespers/hymn
    - hours/octave-day-of-christmas/vespers/hymn
    - hours/sunday-after-christmas/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:tu-lumen
    stanza-3: stanza-1:memento-rerum
    stanza-4: stanza-1:testatur-hoc
    stanza-5: stanza-1:hunc-astra
    stanza-6: stanza-1:et-nos
    stanza-7: stanza-1:iesu-tibi

- passages:
    - hours/christmas/lauds/hymn
    - hours/octave-day-of-christmas/lauds/hymn
    - hours/sunday-after-christmas/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:beatus-auctor
    stanza-3: stanza-1:castae-parentis
    stanza-4: stanza-1:domus-pudici
    stanza-5: stanza-1:enititur-puerpera
    stanza-6: stanza-1:faeno-iacere
    stanza-7: stanza-1:gaudet-chorus
    stanza-8: stanza-1:iesu-tibi

- passages:
    - hours/converte-nos
  rows:
    converte-nos: converte-nos
    converte-nos-2: converte-nos:et-averte

- passages:
    - hours/dedication-of-the-lateran/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:sed-illa
    stanza-3: stanza-1:haec-templa
    stanza-4: stanza-1:hic-impetrent
    stanza-5: stanza-1:decus-parenti

- passages:
    - hours/dedication-of-the-lateran/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:o-sorte
    stanza-3: stanza-1:hic-margaritis
    stanza-4: stanza-1:scalpri-salubris
    stanza-5: stanza-1:decus-parenti

- passages:
    - hours/deus-in-adiutorium
  rows:
    versicle: versicle
    versicle-2: versicle:domine-ad

- passages:
    - hours/domine-labia
  rows:
    domine-labia: domine-labia
    domine-labia-2: domine-labia:et-os

- passages:
    - hours/epiphany/first-vespers/hymn
    - hours/epiphany/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:ibant-magi
    stanza-3: stanza-1:lavacra-puri
    stanza-4: stanza-1:novum-genus
    stanza-5: stanza-1:iesu-tibi

- passages:
    - hours/epiphany/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:quem-stella
    stanza-3: stanza-1:videre-postquam
    stanza-4: stanza-1:regem-deumque
    stanza-5: stanza-1:iesu-tibi

- passages:
    - hours/gloria-patri
    - mass/lavabo-doxology
  rows:
    gloria-patri: gloria-patri
    gloria-patri-2: gloria-patri:sicut-erat

- passages:
    - hours/holy-cross/lauds/hymn
    - hours/sunday-in-passiontide/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:felle-potus
    stanza-3: stanza-1:crux-fidelis
    stanza-4: stanza-1:flecte-ramos
    stanza-5: stanza-1:sola-digna
    stanza-6: stanza-1:sempiterna-sit

- passages:
    - hours/holy-cross/vespers/hymn
    - hours/sunday-in-passiontide/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:quae-vulnerata
    stanza-3: stanza-1:impleta-sunt
    stanza-4: stanza-1:arbor-decora
    stanza-5: stanza-1:beata-cuius
    stanza-6: stanza-1:o-crux
    stanza-7: stanza-1:te-fons

- passages:
    - hours/holy-family/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:sol-qui
    stanza-3: stanza-1:ad-hanc
    stanza-4: stanza-1:qua-mente
    stanza-5: stanza-1:adest-amoris
    stanza-6: stanza-1:hi-diligentes
    stanza-7: stanza-1:sic-fiat
    stanza-8: stanza-1:iesu-tuis

- passages:
    - hours/holy-family/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:maria-dives
    stanza-3: stanza-1:tuque-ex
    stanza-4: stanza-1:de-stirpe
    stanza-5: stanza-1:dum-sol
    stanza-6: stanza-1:qua-vestra
    stanza-7: stanza-1:iesu-tuis

- passages:
    - hours/holy-name/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:qui-te
    stanza-3: stanza-1:o-iesu
    stanza-4: stanza-1:mane-nobiscum
    stanza-5: stanza-1:iesu-flos

- passages:
    - hours/holy-name/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:nil-canitur
    stanza-3: stanza-1:iesu-spes
    stanza-4: stanza-1:nec-lingua
    stanza-5: stanza-1:sis-iesu

- passages:
    - hours/immaculate-conception/lauds/hymn
    - hours/little-office-advent/lauds/hymn
    - hours/little-office-annunciation/lauds/hymn
    - hours/little-office-christmas/lauds/hymn
    - hours/little-office-paschaltide/lauds/hymn
    - hours/little-office-year/lauds/hymn
    - hours/purification/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:quod-heva
    stanza-3: stanza-1:tu-regis
    stanza-4: stanza-1:iesu-tibi

- passages:
    - hours/john-the-baptist/first-vespers/hymn
    - hours/john-the-baptist/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:nuntius-celso
    stanza-3: stanza-1:ille-promissi
    stanza-4: stanza-1:ventris-obstruso
    stanza-5: stanza-1:sit-decus

- passages:
    - hours/john-the-baptist/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:serta-ter
    stanza-3: stanza-1:nunc-potens
    stanza-4: stanza-1:ut-pius
    stanza-5: stanza-1:laudibus-cives

- passages:
    - hours/joseph-the-worker/first-vespers/hymn
    - hours/joseph-the-worker/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:almo-cum
    stanza-3: stanza-1:tu-natum
    stanza-4: stanza-1:post-mortem
    stanza-5: stanza-1:nobis-summa

- passages:
    - hours/joseph-the-worker/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:salve-caput
    stanza-3: stanza-1:altis-locatus
    stanza-4: stanza-1:absintque-vis
    stanza-5: stanza-1:o-trinitatis

- passages:
    - hours/little-office-advent/compline/collect
    - hours/little-office-advent/lauds/collect
    - hours/little-office-advent/matins/collect
    - hours/little-office-advent/none/collect
    - hours/little-office-advent/prime/collect
    - hours/little-office-advent/sext/collect
    - hours/little-office-advent/terce/collect
    - hours/little-office-advent/vespers/collect
    - hours/little-office-annunciation/compline/collect
    - hours/little-office-annunciation/lauds/collect
    - hours/little-office-annunciation/matins/collect
    - hours/little-office-annunciation/none/collect
    - hours/little-office-annunciation/prime/collect
    - hours/little-office-annunciation/sext/collect
    - hours/little-office-annunciation/terce/collect
    - hours/little-office-annunciation/vespers/collect
    - hours/little-office-paschaltide/compline/collect
    - hours/little-office-paschaltide/lauds/collect
    - hours/little-office-paschaltide/matins/collect
    - hours/little-office-paschaltide/sext/collect
    - hours/little-office-paschaltide/vespers/collect
    - hours/little-office-year/compline/collect
    - hours/little-office-year/lauds/collect
    - hours/little-office-year/matins/collect
    - hours/little-office-year/sext/collect
    - hours/little-office-year/vespers/collect
  rows:
    prayer-2: conclusion conclusion:qui-tecum conclusion:per-omnia
    prayer-3: amen

- passages:
    - hours/little-office-advent/compline/hymn
    - hours/little-office-advent/none/hymn
    - hours/little-office-advent/prime/hymn
    - hours/little-office-advent/sext/hymn
    - hours/little-office-advent/terce/hymn
    - hours/little-office-annunciation/compline/hymn
    - hours/little-office-annunciation/none/hymn
    - hours/little-office-annunciation/prime/hymn
    - hours/little-office-annunciation/sext/hymn
    - hours/little-office-annunciation/terce/hymn
    - hours/little-office-christmas/compline/hymn
    - hours/little-office-christmas/none/hymn
    - hours/little-office-christmas/prime/hymn
    - hours/little-office-christmas/sext/hymn
    - hours/little-office-christmas/terce/hymn
    - hours/little-office-paschaltide/compline/hymn
    - hours/little-office-paschaltide/none/hymn
    - hours/little-office-paschaltide/prime/hymn
    - hours/little-office-paschaltide/sext/hymn
    - hours/little-office-paschaltide/terce/hymn
    - hours/little-office-year/compline/hymn
    - hours/little-office-year/none/hymn
    - hours/little-office-year/prime/hymn
    - hours/little-office-year/sext/hymn
    - hours/little-office-year/terce/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:maria-mater
    stanza-3: stanza-1:iesu-tibi

- passages:
    - hours/little-office-advent/matins/hymn
    - hours/little-office-annunciation/matins/hymn
    - hours/little-office-christmas/matins/hymn
    - hours/little-office-paschaltide/matins/hymn
    - hours/little-office-year/matins/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:cui-luna
    stanza-3: stanza-1:beata-mater
    stanza-4: stanza-1:beata-caeli
    stanza-5: stanza-1:iesu-tibi

- passages:
    - hours/little-office-advent/matins/lesson-2
    - hours/little-office-annunciation/matins/lesson-2
  rows:
    reading: reading reading:et-ait reading:ecce-concipies
    reading.2: reading:hic-erit reading:et-regni

- passages:
    - hours/little-office-advent/matins/lesson-3
    - hours/little-office-annunciation/matins/lesson-3
  rows:
    reading: reading reading:et-respondens
    reading.2: reading:et-ecce reading:quia-non reading:dixit-autem-maria

- passages:
    - hours/little-office-christmas/compline/collect
    - hours/little-office-christmas/lauds/collect
    - hours/little-office-christmas/matins/collect
    - hours/little-office-christmas/none/collect
    - hours/little-office-christmas/prime/collect
    - hours/little-office-christmas/sext/collect
    - hours/little-office-christmas/terce/collect
    - hours/little-office-christmas/vespers/collect
    - hours/little-office-paschaltide/none/collect
    - hours/little-office-paschaltide/prime/collect
    - hours/little-office-paschaltide/terce/collect
    - hours/little-office-year/none/collect
    - hours/little-office-year/prime/collect
    - hours/little-office-year/terce/collect
  rows:
    prayer-2: conclusion conclusion:per-omnia
    prayer-3: amen

- passages:
    - hours/little-office-christmas/matins/lesson-3
    - hours/little-office-paschaltide/matins/lesson-3
    - hours/little-office-year/matins/lesson-3
  rows:
    reading: reading reading:quasi-palma
    reading.2: reading:quasi-oliva reading:sicut-cinnamomum

- passages:
    - hours/michael/first-vespers/hymn
    - hours/michael/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:tibi-mille
    stanza-3: stanza-1:draconis-hic
    stanza-4: stanza-1:contra-ducem
    stanza-5: stanza-1:deo-patri

- passages:
    - hours/michael/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:angelus-pacis
    stanza-3: stanza-1:angelus-fortis
    stanza-4: stanza-1:angelus-nostrae
    stanza-5: stanza-1:virgo-dux
    stanza-6: stanza-1:praestet-hoc

- passages:
    - hours/pentecost/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:ignis-vibrante
    stanza-3: stanza-1:linguis-loquuntur
    stanza-4: stanza-1:patrata-sunt
    stanza-5: stanza-1:te-nunc
    stanza-6: stanza-1:dudum-sacrata
    stanza-7: stanza-1:deo-patri

- passages:
    - hours/pentecost/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:qui-diceris
    stanza-3: stanza-1:tu-septiformis
    stanza-4: stanza-1:accende-lumen
    stanza-5: stanza-1:hostem-repellas
    stanza-6: stanza-1:per-te
    stanza-7: stanza-1:deo-patri

- passages:
    - hours/peter-and-paul/first-vespers/hymn
    - hours/peter-and-paul/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:mundi-magister
    stanza-3: stanza-1:o-roma
    stanza-4: stanza-1:sit-trinitati

- passages:
    - hours/peter-and-paul/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:egregie-doctor
    stanza-3: stanza-1:sit-trinitati

- passages:
    - hours/precious-blood/first-vespers/hymn
    - hours/precious-blood/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:quem-dura
    stanza-3: stanza-1:humano-generi
    stanza-4: stanza-1:clamorem-validum
    stanza-5: stanza-1:hoc-quicumque
    stanza-6: stanza-1:a-recto
    stanza-7: stanza-1:nobis-propitius

- passages:
    - hours/precious-blood/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:nitore-stellas
    stanza-3: stanza-1:per-vos
    stanza-4: stanza-1:quot-iesus
    stanza-5: stanza-1:frontem-venustam
    stanza-6: stanza-1:postquam-sed
    stanza-7: stanza-1:ut-plena
    stanza-8: stanza-1:venite-quotquot
    stanza-9: stanza-1:summi-ad

- passages:
    - hours/psalm/109
  rows:
    verse-1: verse-1
    verse-2: verse-1:donec-ponam
    verse-3: verse-1:virgam-virtutis
    verse-4: verse-1:tecum-principium
    verse-5: verse-1:iuravit-dominus
    verse-6: verse-1:dominus-a
    verse-7: verse-1:iudicabit-in
    verse-8: verse-1:de-torrente

- passages:
    - hours/psalm/110
  rows:
    verse-1: verse-1
    verse-2: verse-1:magna-opera
    verse-3: verse-1:confessio-et
    verse-4: verse-1:memoriam-fecit
    verse-5: verse-1:memor-erit
    verse-6: verse-1:ut-det
    verse-7: verse-1:fidelia-omnia
    verse-8: verse-1:redemptionem-misit
    verse-9: verse-1:sanctum-et
    verse-10: verse-1:intellectus-bonus

- passages:
    - hours/psalm/111
  rows:
    verse-1: verse-1
    verse-2: verse-1:potens-in
    verse-3: verse-1:gloria-et
    verse-4: verse-1:exortum-est
    verse-5: verse-1:iucundus-homo
    verse-6: verse-1:in-memoria
    verse-7: verse-1:paratum-cor
    verse-8: verse-1:dispersit-dedit
    verse-9: verse-1:peccator-videbit

- passages:
    - hours/psalm/112
  rows:
    verse-1: verse-1
    verse-2: verse-1:sit-nomen
    verse-3: verse-1:a-solis
    verse-4: verse-1:excelsus-super
    verse-5: verse-1:quis-sicut
    verse-6: verse-1:suscitans-a
    verse-7: verse-1:ut-collocet
    verse-8: verse-1:qui-habitare

- passages:
    - hours/psalm/113
  rows:
    verse-1: verse-1
    verse-2: verse-1:facta-est
    verse-3: verse-1:mare-vidit
    verse-4: verse-1:montes-exsultaverunt
    verse-5: verse-1:quid-est
    verse-6: verse-1:montes-exsultastis
    verse-7: verse-1:a-facie
    verse-8: verse-1:qui-convertit
    verse-9: verse-1:non-nobis
    verse-10: verse-1:super-misericordia
    verse-11: verse-1:deus-autem
    verse-12: verse-1:simulacra-gentium
    verse-13: verse-1:os-habent
    verse-14: verse-1:aures-habent
    verse-15: verse-1:manus-habent
    verse-16: verse-1:similes-illis
    verse-17: verse-1:domus-israel
    verse-18: verse-1:domus-aaron
    verse-19: verse-1:qui-timent
    verse-20: verse-1:dominus-memor
    verse-21: verse-1:benedixit-domui
    verse-22: verse-1:benedixit-omnibus
    verse-23: verse-1:adiciat-dominus
    verse-24: verse-1:benedicti-vos
    verse-25: verse-1:caelum-caeli
    verse-26: verse-1:non-mortui
    verse-27: verse-1:sed-nos

- passages:
    - hours/psalm/115
  rows:
    verse-1: verse-1
    verse-2: verse-1:ego-dixi
    verse-3: verse-1:quid-retribuam
    verse-4: verse-1:calicem-salutaris
    verse-5: verse-1:vota-mea
    verse-6: verse-1:o-domine
    verse-7: verse-1:dirupisti-vincula
    verse-8: verse-1:vota-mea-domino

- passages:
    - hours/psalm/116
  rows:
    verse-1: verse-1
    verse-2: verse-1:quoniam-confirmata

- passages:
    - hours/psalm/117
  rows:
    verse-1: verse-1
    verse-2: verse-1:dicat-nunc
    verse-3: verse-1:dicat-nunc-domus
    verse-4: verse-1:dicant-nunc
    verse-5: verse-1:de-tribulatione
    verse-6: verse-1:dominus-mihi
    verse-7: verse-1:dominus-mihi-adiutor
    verse-8: verse-1:bonum-est
    verse-9: verse-1:bonum-est-sperare
    verse-10: verse-1:omnes-gentes
    verse-11: verse-1:circumdantes-circumdederunt
    verse-12: verse-1:circumdederunt-me-sicut
    verse-13: verse-1:impulsus-eversus
    verse-14: verse-1:fortitudo-mea
    verse-15: verse-1:vox-exsultationis
    verse-16: verse-1:dextera-domini
    verse-17: verse-1:non-moriar
    verse-18: verse-1:castigans-castigavit
    verse-19: verse-1:aperite-mihi
    verse-20: verse-1:confitebor-tibi
    verse-21: verse-1:lapidem-quem
    verse-22: verse-1:a-domino
    verse-23: verse-1:haec-est
    verse-24: verse-1:o-domine
    verse-25: verse-1:benediximus-vobis
    verse-26: verse-1:constituite-diem
    verse-27: verse-1:deus-meus
    verse-28: verse-1:confitebor-tibi-quoniam
    verse-29: verse-1:confitemini-domino-quoniam

- passages:
    - hours/psalm/119
  rows:
    verse-1: verse-1
    verse-2: verse-1:domine-libera
    verse-3: verse-1:quid-detur
    verse-4: verse-1:sagittae-potentis
    verse-5: verse-1:heu-mihi
    verse-6: verse-1:cum-his

- passages:
    - hours/psalm/120
  rows:
    verse-1: verse-1
    verse-2: verse-1:auxilium-meum
    verse-3: verse-1:non-det
    verse-4: verse-1:ecce-non
    verse-5: verse-1:dominus-custodit
    verse-6: verse-1:per-diem
    verse-7: verse-1:dominus-custodit-te
    verse-8: verse-1:dominus-custodiat

- passages:
    - hours/psalm/121
  rows:
    verse-1: verse-1
    verse-2: verse-1:stantes-erant
    verse-3: verse-1:ierusalem-quae
    verse-4: verse-1:illuc-enim
    verse-5: verse-1:quia-illic
    verse-6: verse-1:rogate-quae
    verse-7: verse-1:fiat-pax
    verse-8: verse-1:propter-fratres
    verse-9: verse-1:propter-domum

- passages:
    - hours/psalm/122
  rows:
    verse-1: verse-1
    verse-2: verse-1:ecce-sicut
    verse-3: verse-1:sicut-oculi-ancillae
    verse-4: verse-1:miserere-nostri
    verse-5: verse-1:quia-multum-repleta

- passages:
    - hours/psalm/123
  rows:
    verse-1: verse-1
    verse-2: verse-1:cum-exsurgerent
    verse-3: verse-1:cum-irasceretur
    verse-4: verse-1:torrentem-pertransivit
    verse-5: verse-1:benedictus-dominus
    verse-6: verse-1:anima-nostra
    verse-7: verse-1:laqueus-contritus
    verse-8: verse-1:adiutorium-nostrum

- passages:
    - hours/psalm/124
  rows:
    verse-1: verse-1
    verse-2: verse-1:montes-in
    verse-3: verse-1:quia-non
    verse-4: verse-1:benefac-domine
    verse-5: verse-1:declinantes-autem

- passages:
    - hours/psalm/125
  rows:
    verse-1: verse-1
    verse-2: verse-1:tunc-repletum
    verse-3: verse-1:tunc-dicent
    verse-4: verse-1:magnificavit-dominus-facere-nobiscum
    verse-5: verse-1:converte-domine
    verse-6: verse-1:qui-seminant
    verse-7: verse-1:euntes-ibant
    verse-8: verse-1:venientes-autem

- passages:
    - hours/psalm/126
  rows:
    verse-1: verse-1
    verse-2: verse-1:nisi-dominus-custodierit
    verse-3: verse-1:vanum-est
    verse-4: verse-1:cum-dederit
    verse-5: verse-1:sicut-sagittae
    verse-6: verse-1:beatus-vir

- passages:
    - hours/psalm/127
  rows:
    verse-1: verse-1
    verse-2: verse-1:labores-manuum
    verse-3: verse-1:uxor-tua
    verse-4: verse-1:filii-tui
    verse-5: verse-1:ecce-sic
    verse-6: verse-1:benedicat-tibi
    verse-7: verse-1:et-videas-filios

- passages:
    - hours/psalm/128
  rows:
    verse-1: verse-1
    verse-2: verse-1:saepe-expugnaverunt-me
    verse-3: verse-1:supra-dorsum
    verse-4: verse-1:dominus-iustus
    verse-5: verse-1:fiant-sicut
    verse-6: verse-1:de-quo
    verse-7: verse-1:et-non

- passages:
    - hours/psalm/129
  rows:
    verse-1: verse-1
    verse-2: verse-1:fiant-aures
    verse-3: verse-1:si-iniquitates
    verse-4: verse-1:quia-apud
    verse-5: verse-1:sustinuit-anima
    verse-6: verse-1:a-custodia
    verse-7: verse-1:quia-apud-dominum
    verse-8: verse-1:et-ipse

- passages:
    - hours/psalm/130
  rows:
    verse-1: verse-1
    verse-2: verse-1:neque-ambulavi
    verse-3: verse-1:si-non
    verse-4: verse-1:sicut-ablactatus
    verse-5: verse-1:speret-israel

- passages:
    - hours/psalm/131
  rows:
    verse-1: verse-1
    verse-2: verse-1:sicut-iuravit
    verse-3: verse-1:si-introiero
    verse-4: verse-1:si-dedero
    verse-5: verse-1:et-requiem
    verse-6: verse-1:ecce-audivimus
    verse-7: verse-1:introibimus-in
    verse-8: verse-1:surge-domine
    verse-9: verse-1:sacerdotes-tui
    verse-10: verse-1:propter-david
    verse-11: verse-1:iuravit-dominus
    verse-12: verse-1:si-custodierint
    verse-13: verse-1:et-filii
    verse-14: verse-1:quoniam-elegit
    verse-15: verse-1:haec-requies
    verse-16: verse-1:viduam-eius
    verse-17: verse-1:sacerdotes-eius
    verse-18: verse-1:illuc-producam
    verse-19: verse-1:inimicos-eius

- passages:
    - hours/psalm/133
  rows:
    verse-1: verse-1
    verse-2: verse-1:qui-statis
    verse-3: verse-1:in-noctibus
    verse-4: verse-1:benedicat-te

- passages:
    - hours/psalm/137
  rows:
    verse-1: verse-1
    verse-2: verse-1:in-conspectu
    verse-3: verse-1:super-misericordia
    verse-4: verse-1:in-quacumque
    verse-5: verse-1:confiteantur-tibi
    verse-6: verse-1:et-cantent
    verse-7: verse-1:quoniam-excelsus
    verse-8: verse-1:si-ambulavero
    verse-9: verse-1:dominus-retribuet

- passages:
    - hours/psalm/138
  rows:
    verse-1: verse-1
    verse-2: verse-1:intellexisti-cogitationes
    verse-3: verse-1:et-omnes
    verse-4: verse-1:ecce-domine
    verse-5: verse-1:mirabilis-facta
    verse-6: verse-1:quo-ibo
    verse-7: verse-1:si-ascendero
    verse-8: verse-1:si-sumpsero
    verse-9: verse-1:etenim-illuc
    verse-10: verse-1:et-dixi
    verse-11: verse-1:quia-tenebrae
    verse-12: verse-1:quia-tu
    verse-13: verse-1:confitebor-tibi
    verse-14: verse-1:non-est
    verse-15: verse-1:imperfectum-meum
    verse-16: verse-1:mihi-autem
    verse-17: verse-1:dinumerabo-eos
    verse-18: verse-1:si-occideris
    verse-19: verse-1:quia-dicitis
    verse-20: verse-1:nonne-qui
    verse-21: verse-1:perfecto-odio
    verse-22: verse-1:proba-me
    verse-23: verse-1:et-vide

- passages:
    - hours/psalm/147
  rows:
    verse-1: verse-1
    verse-2: verse-1:quoniam-confortavit
    verse-3: verse-1:qui-posuit
    verse-4: verse-1:qui-emittit
    verse-5: verse-1:qui-dat
    verse-6: verse-1:mittit-crystallum
    verse-7: verse-1:emittet-verbum
    verse-8: verse-1:qui-annuntiat
    verse-9: verse-1:non-fecit

- passages:
    - hours/psalm/148
  rows:
    verse-1: verse-1
    verse-2: verse-1:laudate-eum-omnes
    verse-3: verse-1:laudate-eum-sol
    verse-4: verse-1:laudate-eum-caeli
    verse-5: verse-1:quia-ipse
    verse-6: verse-1:statuit-ea
    verse-7: verse-1:laudate-dominum-de
    verse-8: verse-1:ignis-grando
    verse-9: verse-1:montes-et
    verse-10: verse-1:bestiae-et
    verse-11: verse-1:reges-terrae
    verse-12: verse-1:iuvenes-et
    verse-13: verse-1:confessio-eius
    verse-14: verse-1:hymnus-omnibus

- passages:
    - hours/psalm/18
  rows:
    verse-1: verse-1
    verse-2: verse-1:dies-diei
    verse-3: verse-1:non-sunt
    verse-4: verse-1:in-omnem
    verse-5: verse-1:in-sole
    verse-6: verse-1:exsultavit-ut
    verse-7: verse-1:et-occursus
    verse-8: verse-1:lex-domini
    verse-9: verse-1:iustitiae-domini
    verse-10: verse-1:timor-domini
    verse-11: verse-1:desiderabilia-super
    verse-12: verse-1:etenim-servus
    verse-13: verse-1:delicta-quis
    verse-14: verse-1:si-mei
    verse-15: verse-1:et-erunt
    verse-16: verse-1:domine-adiutor

- passages:
    - hours/psalm/23
  rows:
    verse-1: verse-1
    verse-2: verse-1:quia-ipse
    verse-3: verse-1:quis-ascendet
    verse-4: verse-1:innocens-manibus
    verse-5: verse-1:hic-accipiet
    verse-6: verse-1:haec-est
    verse-7: verse-1:attollite-portas
    verse-8: verse-1:quis-est
    verse-9: verse-1:attollite-portas-principes
    verse-10: verse-1:quis-est-iste

- passages:
    - hours/psalm/4
  rows:
    verse-1: verse-1
    verse-2: verse-1:miserere-mei
    verse-3: verse-1:filii-hominum
    verse-4: verse-1:et-scitote
    verse-5: verse-1:irascimini-et
    verse-6: verse-1:sacrificate-sacrificium
    verse-7: verse-1:signatum-est
    verse-8: verse-1:a-fructu
    verse-9: verse-1:in-pace
    verse-10: verse-1:quoniam-tu

- passages:
    - hours/psalm/44
  rows:
    verse-1: verse-1
    verse-2: verse-1:lingua-mea
    verse-3: verse-1:speciosus-forma
    verse-4: verse-1:accingere-gladio
    verse-5: verse-1:specie-tua
    verse-6: verse-1:propter-veritatem
    verse-7: verse-1:sagittae-tuae
    verse-8: verse-1:sedes-tua
    verse-9: verse-1:dilexisti-iustitiam
    verse-10: verse-1:myrrha-et
    verse-11: verse-1:astitit-regina
    verse-12: verse-1:audi-filia
    verse-13: verse-1:et-concupiscet
    verse-14: verse-1:et-filiae
    verse-15: verse-1:omnis-gloria
    verse-16: verse-1:adducentur-regi
    verse-17: verse-1:afferentur-in
    verse-18: verse-1:pro-patribus
    verse-19: verse-1:memores-erunt
    verse-20: verse-1:propterea-populi

- passages:
    - hours/psalm/45
  rows:
    verse-1: verse-1
    verse-2: verse-1:propterea-non
    verse-3: verse-1:sonuerunt-et
    verse-4: verse-1:fluminis-impetus
    verse-5: verse-1:deus-in
    verse-6: verse-1:conturbatae-sunt
    verse-7: verse-1:dominus-virtutum
    verse-8: verse-1:venite-et
    verse-9: verse-1:arcum-conteret
    verse-10: verse-1:vacate-et
    verse-11: verse-1:dominus-virtutum-nobiscum

- passages:
    - hours/psalm/50
  rows:
    verse-1: verse-1
    verse-2: verse-1:et-secundum
    verse-3: verse-1:amplius-lava
    verse-4: verse-1:quoniam-iniquitatem
    verse-5: verse-1:tibi-soli
    verse-6: verse-1:ecce-enim
    verse-7: verse-1:ecce-enim-veritatem
    verse-8: verse-1:asperges-me
    verse-9: verse-1:auditui-meo
    verse-10: verse-1:averte-faciem
    verse-11: verse-1:cor-mundum
    verse-12: verse-1:ne-proicias
    verse-13: verse-1:redde-mihi
    verse-14: verse-1:docebo-iniquos
    verse-15: verse-1:libera-me
    verse-16: verse-1:domine-labia
    verse-17: verse-1:quoniam-si
    verse-18: verse-1:sacrificium-deo
    verse-19: verse-1:benigne-fac
    verse-20: verse-1:tunc-acceptabis

- passages:
    - hours/psalm/53
  rows:
    verse-1: verse-1
    verse-2: verse-1:deus-exaudi
    verse-3: verse-1:quoniam-alieni
    verse-4: verse-1:ecce-enim
    verse-5: verse-1:averte-mala
    verse-6: verse-1:voluntarie-sacrificabo
    verse-7: verse-1:quoniam-ex

- passages:
    - hours/psalm/62
  rows:
    verse-1: verse-1
    verse-2: verse-1:sitivit-in
    verse-3: verse-1:in-terra
    verse-4: verse-1:quoniam-melior
    verse-5: verse-1:sic-benedicam
    verse-6: verse-1:sicut-adipe
    verse-7: verse-1:si-memor
    verse-8: verse-1:et-in
    verse-9: verse-1:ipsi-vero
    verse-10: verse-1:rex-vero

- passages:
    - hours/psalm/8
  rows:
    verse-1: verse-1
    verse-2: verse-1:quoniam-elevata
    verse-3: verse-1:ex-ore
    verse-4: verse-1:quoniam-videbo
    verse-5: verse-1:quid-est
    verse-6: verse-1:minuisti-eum
    verse-7: verse-1:omnia-subiecisti
    verse-8: verse-1:volucres-caeli
    verse-9: verse-1:domine-dominus-noster

- passages:
    - hours/psalm/84
  rows:
    verse-1: verse-1
    verse-2: verse-1:remisisti-iniquitatem
    verse-3: verse-1:mitigasti-omnem
    verse-4: verse-1:converte-nos
    verse-5: verse-1:numquid-in
    verse-6: verse-1:deus-tu
    verse-7: verse-1:ostende-nobis
    verse-8: verse-1:audiam-quid
    verse-9: verse-1:et-super
    verse-10: verse-1:verumtamen-prope
    verse-11: verse-1:misericordia-et
    verse-12: verse-1:veritas-de
    verse-13: verse-1:etenim-dominus
    verse-14: verse-1:iustitia-ante

- passages:
    - hours/psalm/86
  rows:
    verse-1: verse-1
    verse-2: verse-1:gloriosa-dicta
    verse-3: verse-1:memor-ero
    verse-4: verse-1:ecce-alienigenae
    verse-5: verse-1:numquid-sion
    verse-6: verse-1:dominus-narrabit
    verse-7: verse-1:sicut-laetantium

- passages:
    - hours/psalm/90
  rows:
    verse-1: verse-1
    verse-2: verse-1:dicet-domino
    verse-3: verse-1:quoniam-ipse
    verse-4: verse-1:scapulis-suis
    verse-5: verse-1:scuto-circumdabit
    verse-6: verse-1:a-sagitta
    verse-7: verse-1:cadent-a
    verse-8: verse-1:verumtamen-oculis
    verse-9: verse-1:quoniam-tu
    verse-10: verse-1:non-accedet
    verse-11: verse-1:quoniam-angelis
    verse-12: verse-1:in-manibus
    verse-13: verse-1:super-aspidem
    verse-14: verse-1:quoniam-in
    verse-15: verse-1:clamabit-ad
    verse-16: verse-1:longitudine-dierum

- passages:
    - hours/psalm/92
  rows:
    verse-1: verse-1
    verse-2: verse-1:etenim-firmavit
    verse-3: verse-1:parata-sedes
    verse-4: verse-1:elevaverunt-flumina
    verse-5: verse-1:elevaverunt-flumina-fluctus
    verse-6: verse-1:mirabiles-elationes
    verse-7: verse-1:testimonia-tua

- passages:
    - hours/psalm/95
  rows:
    verse-1: verse-1
    verse-2: verse-1:cantate-domino-et
    verse-3: verse-1:annuntiate-inter
    verse-4: verse-1:quoniam-magnus
    verse-5: verse-1:quoniam-omnes
    verse-6: verse-1:confessio-et
    verse-7: verse-1:afferte-domino
    verse-8: verse-1:tollite-hostias
    verse-9: verse-1:commoveatur-a
    verse-10: verse-1:etenim-correxit
    verse-11: verse-1:laetentur-caeli
    verse-12: verse-1:tunc-exsultabunt
    verse-13: verse-1:iudicabit-orbem

- passages:
    - hours/psalm/96
  rows:
    verse-1: verse-1
    verse-2: verse-1:nubes-et
    verse-3: verse-1:ignis-ante
    verse-4: verse-1:illuxerunt-fulgura
    verse-5: verse-1:montes-sicut
    verse-6: verse-1:annuntiaverunt-caeli
    verse-7: verse-1:confundantur-omnes
    verse-8: verse-1:adorate-eum
    verse-9: verse-1:et-exsultaverunt
    verse-10: verse-1:quoniam-tu
    verse-11: verse-1:qui-diligitis
    verse-12: verse-1:lux-orta
    verse-13: verse-1:laetamini-iusti

- passages:
    - hours/psalm/97
  rows:
    verse-1: verse-1
    verse-2: verse-1:salvavit-sibi
    verse-3: verse-1:notum-fecit
    verse-4: verse-1:recordatus-est
    verse-5: verse-1:viderunt-omnes
    verse-6: verse-1:iubilate-deo
    verse-7: verse-1:psallite-domino
    verse-8: verse-1:iubilate-in
    verse-9: verse-1:flumina-plaudent
    verse-10: verse-1:iudicabit-orbem

- passages:
    - hours/psalm/99
  rows:
    verse-1: verse-1
    verse-2: verse-1:introite-in
    verse-3: verse-1:scitote-quoniam
    verse-4: verse-1:populus-eius
    verse-5: verse-1:laudate-nomen

- passages:
    - hours/psalm/benedicite
  rows:
    verse-1: verse-1
    verse-2: verse-1:benedicite-angeli
    verse-3: verse-1:benedicite-aquae
    verse-4: verse-1:benedicite-sol
    verse-5: verse-1:benedicite-omnis
    verse-6: verse-1:benedicite-ignis
    verse-7: verse-1:benedicite-rores
    verse-8: verse-1:benedicite-glacies
    verse-9: verse-1:benedicite-lux
    verse-10: verse-1:benedicat-terra
    verse-11: verse-1:benedicite-montes
    verse-12: verse-1:benedicite-fontes
    verse-13: verse-1:benedicite-cete
    verse-14: verse-1:benedicite-omnes-bestiae
    verse-15: verse-1:benedicat-israel
    verse-16: verse-1:benedicite-sacerdotes
    verse-17: verse-1:benedicite-spiritus
    verse-18: verse-1:benedicite-anania
    verse-19: verse-1:benedicamus-patrem
    verse-20: verse-1:benedictus-es

- passages:
    - hours/psalm/benedictus
  rows:
    verse-1: verse-1
    verse-2: verse-1:et-erexit
    verse-3: verse-1:sicut-locutus
    verse-4: verse-1:salutem-ex
    verse-5: verse-1:ad-faciendam
    verse-6: verse-1:iusiurandum-quod
    verse-7: verse-1:ut-sine
    verse-8: verse-1:in-sanctitate
    verse-9: verse-1:et-tu
    verse-10: verse-1:ad-dandam
    verse-11: verse-1:per-viscera
    verse-12: verse-1:illuminare-his

- passages:
    - hours/psalm/benedictus-es
  rows:
    verse-1: verse-1
    verse-2: verse-1:et-benedictum
    verse-3: verse-1:benedictus-es-in
    verse-4: verse-1:benedictus-es-in-throno
    verse-5: verse-1:benedictus-es-qui
    verse-6: verse-1:benedictus-es-in-firmamento
    verse-7: verse-1:benedicite-omnia

- passages:
    - hours/psalm/magnificat
  rows:
    verse-1: verse-1
    verse-2: verse-1:et-exsultavit
    verse-3: verse-1:quia-respexit
    verse-4: verse-1:quia-fecit
    verse-5: verse-1:et-misericordia
    verse-6: verse-1:fecit-potentiam
    verse-7: verse-1:deposuit-potentes
    verse-8: verse-1:esurientes-implevit
    verse-9: verse-1:suscepit-israel
    verse-10: verse-1:sicut-locutus

- passages:
    - hours/psalm/nunc-dimittis
  rows:
    verse-1: verse-1
    verse-2: verse-1:quia-viderunt
    verse-3: verse-1:quod-parasti
    verse-4: verse-1:lumen-ad

- passages:
    - hours/sunday-in-advent/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:qui-daemonis
    stanza-3: stanza-1:commune-qui
    stanza-4: stanza-1:cuius-potestas
    stanza-5: stanza-1:te-deprecamur
    stanza-6: stanza-1:virtus-honor

- passages:
    - hours/sunday-in-ascension/lauds/hymn
    - hours/sunday-in-ascension/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:qua-victus
    stanza-3: stanza-1:perrumpis-infernum
    stanza-4: stanza-1:te-cogat
    stanza-5: stanza-1:tu-dux

- passages:
    - hours/sunday-in-easter/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:rex-ille
    stanza-3: stanza-1:cuius-sepulcrum
    stanza-4: stanza-1:sat-funeri
    stanza-5: stanza-1:ut-sis
    stanza-6: stanza-1:deo-patri

- passages:
    - hours/sunday-in-easter/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:divina-cuius
    stanza-3: stanza-1:sparsum-cruorem
    stanza-4: stanza-1:iam-pascha
    stanza-5: stanza-1:o-vera
    stanza-6: stanza-1:victor-subactis
    stanza-7: stanza-1:ut-sis
    stanza-8: stanza-1:deo-patri

- passages:
    - hours/sunday-in-lent/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:dans-tempus
    stanza-3: stanza-1:quo-fonte
    stanza-4: stanza-1:dies-venit
    stanza-5: stanza-1:te-prona

- passages:
    - hours/sunday-in-lent/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:scrutator-alme
    stanza-3: stanza-1:multum-quidem
    stanza-4: stanza-1:concede-nostrum
    stanza-5: stanza-1:praesta-beata

- passages:
    - hours/sunday-in-septuagesima/lauds/hymn
    - hours/sunday-in-winter/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:nocturna-lux
    stanza-3: stanza-1:hoc-excitatus
    stanza-4: stanza-1:hoc-nauta
    stanza-5: stanza-1:surgamus-ergo
    stanza-6: stanza-1:gallo-canente
    stanza-7: stanza-1:iesu-labantes
    stanza-8: stanza-1:tu-lux
    stanza-9: stanza-1:deo-patri

- passages:
    - hours/sunday-in-septuagesima/vespers/hymn
    - hours/sunday-in-winter/vespers/hymn
    - hours/sunday/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:qui-mane
    stanza-3: stanza-1:ne-mens
    stanza-4: stanza-1:caeleste-pulset
    stanza-5: stanza-1:praesta-pater

- passages:
    - hours/sunday/compline/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:procul-recedant
    stanza-3: stanza-1:praesta-pater

- passages:
    - hours/sunday/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:ut-reos
    stanza-3: stanza-1:praestet-hoc

- passages:
    - hours/te-deum
  rows:
    praise: praise
    praise-2: praise:te-aeternum
    praise-3: praise:tibi-omnes
    praise-4: praise:tibi-cherubim
    praise-6: praise-6
    praise-7: praise-6:te-gloriosus
    praise-8: praise-6:te-prophetarum
    praise-9: praise-6:te-martyrum
    praise-10: praise-6:te-per
    praise-11: praise-6:patrem-immensae
    praise-12: praise-6:venerandum-tuum
    praise-13: praise-6:sanctum-quoque
    praise-14: praise-6:tu-rex
    praise-15: praise-6:tu-patris
    praise-16: praise-6:tu-ad
    praise-17: praise-6:tu-devicto
    praise-18: praise-6:tu-ad-dexteram
    praise-19: praise-6:iudex-crederis
    petition: petition
    petition-2: petition:aeterna-fac
    petition-4: petition-4
    petition-5: petition-4:per-singulos
    petition-6: petition-4:et-laudamus
    petition-7: petition-4:dignare-domine
    petition-8: petition-4:miserere-nostri
    petition-9: petition-4:fiat-misericordia
    petition-10: petition-4:in-te-domine

- passages:
    - hours/transfiguration/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:quam-laetus
    stanza-3: stanza-1:splendor-paternae
    stanza-4: stanza-1:iesu-tibi

- passages:
    - hours/transfiguration/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:illustre-quiddam
    stanza-3: stanza-1:hic-ille
    stanza-4: stanza-1:hunc-et
    stanza-5: stanza-1:iesu-tibi

- passages:
    - hours/trinity/lauds/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:ortus-refulget
    stanza-3: stanza-1:deo-patri

- passages:
    - hours/trinity/vespers/hymn
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:te-mane
    stanza-3: stanza-1:patri-simulque

- passages:
    - marian/regina-caeli
  rows:
    antiphon: antiphon
    antiphon-2: antiphon:quia-quem
    antiphon-3: antiphon:resurrexit-sicut
    antiphon-4: antiphon:ora-pro

- passages:
    - marian/regina-caeli/collect
  rows:
    prayer: prayer
    prayer-2: prayer:quia-surrexit

- passages:
    - mass/ablutions
  rows:
    corpus-tuum: corpus-tuum
    corpus-tuum-2: corpus-tuum:et-praesta corpus-tuum:qui-vivis

- passages:
    - mass/after-consecration
  rows:
    unde-et-memores: unde-et-memores unde-et-memores:eiusdem-christi
    unde-et-memores-2: unde-et-memores:nec-non
    unde-et-memores-3: unde-et-memores:offerimus-praeclarae
    unde-et-memores-4: unde-et-memores:hostiam-puram unde-et-memores:panem-sanctum
    supra-quae: supra-quae
    supra-quae-2: supra-quae:sicuti-accepta supra-quae:et-sacrificium
    supra-quae-3: supra-quae:et-quod
    supplices: supplices supplices:iube-haec supplices:in-sublime
    supplices-2: supplices:ut-quotquot
    supplices-3: supplices:omni-benedictione supplices:per-eundem
    memento: memento memento:qui-nos
    memento-2: memento:ipsis-domine memento:locum-refrigerii memento:per-eundem
    famulis-tuis: famulis-tuis famulis-tuis:partem-aliquam
    famulis-tuis-2: famulis-tuis:cum-ioanne famulis-tuis:felicitate-perpetua
    famulis-tuis-3: famulis-tuis:intra-quorum famulis-tuis:per-christum

- passages:
    - mass/ascent
  rows:
    aufer-a-nobis: aufer-a-nobis
    aufer-a-nobis-2: aufer-a-nobis:ut-ad aufer-a-nobis:per-christum

- passages:
    - mass/canon
  rows:
    te-igitur: te-igitur
    te-igitur-2: te-igitur:uti-accepta
    te-igitur-3: te-igitur:in-primis te-igitur:quam-pacificare
    te-igitur-4: te-igitur:una-cum te-igitur:et-omnibus
    memento: memento memento:quorum-tibi
    memento-2: memento:pro-quibus memento:pro-se
    memento-3: memento:pro-se memento:pro-spe memento:tibique-reddunt

- passages:
    - mass/communicantes-saints
  rows:
    apostles-and-martyrs: apostles-and-martyrs apostles-and-martyrs:petri-et
    apostles-and-martyrs-2: apostles-and-martyrs:lini-cleti apostles-and-martyrs:et-omnium
    apostles-and-martyrs-3: apostles-and-martyrs:quorum-meritis apostles-and-martyrs:per-eundem

- passages:
    - mass/communicantes/christmas
    - rite/holy-thursday/communicantes
  rows:
    communicantes: communicantes
    communicantes-2: communicantes:sed-et communicantes:genetricis-eiusdem

- passages:
    - mass/communicantes/christmas-night
  rows:
    night-communicantes: night-communicantes
    night-communicantes-2: night-communicantes:sed-et night-communicantes:genetricis-eiusdem

- passages:
    - mass/communicantes/pentecost
  rows:
    communicantes: communicantes
    communicantes-2: communicantes:sed-et communicantes:genetricis-dei

- passages:
    - mass/confiteor
  rows:
    deus-tu-conversus: deus-tu-conversus
    deus-tu-conversus-2: deus-tu-conversus:et-plebs

- passages:
    - mass/consecration
  rows:
    simili-modo: simili-modo simili-modo:accipiens-et
    simili-modo-2: simili-modo:item-tibi simili-modo:accipite-et

- passages:
    - mass/creed
  rows:
    credo: credo credo:patrem-omnipotentem credo:factorem-caeli
    credo-2: credo:et-in-unum credo:et-ex
    credo-3: credo:deum-de
    credo-4: credo:genitum-non
    credo-5: credo:qui-propter

- passages:
    - mass/crucifixus
  rows:
    crucifixus: crucifixus
    crucifixus-2: crucifixus:et-resurrexit crucifixus:et-ascendit
    crucifixus-3: crucifixus:et-iterum crucifixus:cuius-regni
    crucifixus-4: crucifixus:et-in-spiritum crucifixus:qui-ex
    crucifixus-5: crucifixus:qui-cum crucifixus:qui-locutus
    crucifixus-6: crucifixus:et-unam crucifixus:confiteor-unum
    crucifixus-7: crucifixus:et-exspecto crucifixus:et-vitam

- passages:
    - mass/et-ideo
  rows:
    et-ideo: et-ideo et-ideo:cumque-omni
    et-ideo-2: et-ideo:hymnum-gloriae

- passages:
    - mass/gloria
  rows:
    gloria: gloria gloria:et-in
    gloria-2: gloria:laudamus-te gloria:adoramus-te
    gloria-3: gloria:gratias-agimus
    gloria-4: gloria:domine-deus
    gloria-5: gloria:domine-fili gloria:domine-deus-agnus
    gloria-6: gloria:qui-tollis
    gloria-7: gloria:qui-tollis-peccata
    gloria-8: gloria:qui-sedes
    gloria-9: gloria:quoniam-tu
    gloria-10: gloria:cum-sancto

- passages:
    - mass/host-offering
  rows:
    suscipe: suscipe suscipe:quam-ego
    suscipe-2: suscipe:pro-innumerabilibus suscipe:sed-et
    suscipe-3: suscipe:ut-mihi

- passages:
    - mass/in-principio
  rows:
    in-principio: in-principio in-principio:hoc-erat
    in-principio-2: in-principio:omnia-per
    in-principio-3: in-principio:in-ipso in-principio:et-lux
    in-principio-4: in-principio:fuit-homo in-principio:hic-venit
    in-principio-5: in-principio:non-erat
    in-principio-6: in-principio:erat-lux
    in-principio-7: in-principio:in-mundo in-principio:in-propria
    in-principio-8: in-principio:quotquot-autem
    in-principio-9: in-principio:qui-non

- passages:
    - mass/iudica-me
  rows:
    psalm: psalm psalm:ab-homine
    psalm-2: psalm:quia-tu psalm:quare-me
    psalm-4: psalm-4
    psalm-5: psalm-4:confitebor-tibi psalm-4:quare-tristis
    psalm-6: psalm-4:spera-in psalm-4:salutare-vultus

- passages:
    - mass/lavabo
  rows:
    psalm: psalm
    psalm-2: psalm:ut-audiam
    psalm-3: psalm:domine-dilexi
    psalm-4: psalm:ne-perdas
    psalm-5: psalm:in-quorum
    psalm-6: psalm:ego-autem
    psalm-7: psalm:pes-meus

- passages:
    - mass/leonine-prayers
  rows:
    salve-regina: salve-regina
    salve-regina-2: salve-regina:ad-te salve-regina:ad-te-suspiramus
    salve-regina-3: salve-regina:eia-ergo
    salve-regina-4: salve-regina:et-iesum salve-regina:o-clemens
    deus-refugium: deus-refugium
    deus-refugium-2: deus-refugium:et-intercedente deus-refugium:ac-beatis
    deus-refugium-3: deus-refugium:quas-pro deus-refugium:per-eundem
    sancte-michael: sancte-michael sancte-michael:contra-nequitiam
    sancte-michael-2: sancte-michael:imperet-illi
    sancte-michael-3: sancte-michael:tuque-princeps sancte-michael:satanam-aliosque

- passages:
    - mass/munda-cor
  rows:
    munda-cor: munda-cor munda-cor:qui-labia
    munda-cor-2: munda-cor:ita-me munda-cor:ut-sanctum munda-cor:per-christum

- passages:
    - mass/offering-incense
  rows:
    per-intercessionem: per-intercessionem
    per-intercessionem-2: per-intercessionem:incensum-istud per-intercessionem:per-christum
    dirigatur: dirigatur dirigatur:elevatio-manuum
    dirigatur-2: dirigatur:pone-domine dirigatur:ut-non

- passages:
    - mass/pater-noster
  rows:
    pater-noster: pater-noster
    pater-noster-2: pater-noster:adveniat-regnum
    pater-noster-3: pater-noster:panem-nostrum pater-noster:et-dimitte
    pater-noster-4: pater-noster:et-ne
    libera-nos: libera-nos
    libera-nos-2: libera-nos:et-intercedente libera-nos:cum-beatis
    libera-nos-3: libera-nos:da-propitius libera-nos:ut-ope libera-nos:et-a-peccato

- passages:
    - mass/peace
  rows:
    qui-dixisti: qui-dixisti qui-dixisti:pacem-relinquo
    qui-dixisti-2: qui-dixisti:ne-respicias qui-dixisti:eamque-secundum
    qui-dixisti-3: qui-dixisti:qui-vivis

- passages:
    - mass/per-quem-maiestatem
  rows:
    per-quem: per-quem
    per-quem-2: per-quem:caeli-caelorumque
    per-quem-3: per-quem:cum-quibus

- passages:
    - mass/perceptio
  rows:
    perceptio: perceptio perceptio:non-mihi
    perceptio-2: perceptio:sed-pro
    perceptio-3: perceptio:qui-vivis perceptio:per-omnia

- passages:
    - mass/placeat
  rows:
    placeat: placeat
    placeat-2: placeat:et-praesta
    placeat-3: placeat:mihique-et placeat:per-christum

- passages:
    - mass/preface-dialogue
  rows:
    sursum-corda: sursum-corda
    sursum-corda-2: sursum-corda:habemus-ad
    gratias-agamus: gratias-agamus
    gratias-agamus-2: gratias-agamus:dignum-et

- passages:
    - mass/preface/apostles
  rows:
    thanks: thanks thanks:te-domine
    thanks-2: thanks:sed-per
    thanks-3: thanks:ut-iisdem
    ending-et-ideo: ending-et-ideo ending-et-ideo:cumque-omni
    ending-et-ideo-2: ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/ascension
    - mass/preface/epiphany
  rows:
    ending-et-ideo: ending-et-ideo ending-et-ideo:cumque-omni
    ending-et-ideo-2: ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/christ-the-king
  rows:
    thanks: thanks thanks:sacerdotem-aeternum
    thanks-2: thanks:ut-seipsum
    thanks-3: thanks:et-suo
    thanks-4: thanks:regnum-veritatis thanks:regnum-sanctitatis thanks:regnum-iustitiae
    ending-et-ideo: ending-et-ideo ending-et-ideo:cumque-omni
    ending-et-ideo-2: ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/common
    - mass/preface/lent
  rows:
    ending-per-quem: ending-per-quem
    ending-per-quem-2: ending-per-quem:caeli-caelorumque
    ending-per-quem-3: ending-per-quem:cum-quibus

- passages:
    - mass/preface/cross
  rows:
    thanks: thanks thanks:ut-unde
    thanks-2: thanks:et-qui thanks:per-christum
    ending-per-quem: ending-per-quem
    ending-per-quem-2: ending-per-quem:caeli-caelorumque
    ending-per-quem-3: ending-per-quem:cum-quibus

- passages:
    - mass/preface/dead
  rows:
    thanks: thanks thanks:in-quo
    thanks-2: thanks:ut-quos
    thanks-3: thanks:tuis-enim thanks:et-dissoluta
    ending-et-ideo: ending-et-ideo ending-et-ideo:cumque-omni
    ending-et-ideo-2: ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/easter-day
  rows:
    day-thanks: day-thanks day-thanks:te-quidem day-thanks:cum-pascha
    day-thanks-2: day-thanks:ipse-enim
    day-thanks-3: day-thanks:qui-mortem
    day-ending-et-ideo: day-ending-et-ideo day-ending-et-ideo:cumque-omni
    day-ending-et-ideo-2: day-ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/easter-night
  rows:
    night-thanks: night-thanks night-thanks:te-quidem night-thanks:cum-pascha
    night-thanks-2: night-thanks:ipse-enim
    night-thanks-3: night-thanks:qui-mortem
    night-ending-et-ideo: night-ending-et-ideo night-ending-et-ideo:cumque-omni
    night-ending-et-ideo-2: night-ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/easter-season
  rows:
    thanks: thanks thanks:te-quidem thanks:cum-pascha
    thanks-2: thanks:ipse-enim
    thanks-3: thanks:qui-mortem
    ending-et-ideo: ending-et-ideo ending-et-ideo:cumque-omni
    ending-et-ideo-2: ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/holy-spirit
  rows:
    thanks-2: thanks-2 thanks-2:promissum-spiritum
    thanks-3: thanks-2:quapropter-profusis
    thanks-4: thanks-2:sed-et

- passages:
    - mass/preface/joseph-feast
  rows:
    thanks: thanks
    thanks-2: thanks:qui-et thanks:et-fidelis
    thanks-3: thanks:ut-unigenitum
    ending-per-quem: ending-per-quem
    ending-per-quem-2: ending-per-quem:caeli-caelorumque
    ending-per-quem-3: ending-per-quem:cum-quibus

- passages:
    - mass/preface/joseph-solemnity
  rows:
    solemnity-thanks: solemnity-thanks
    solemnity-thanks-2: solemnity-thanks:qui-et solemnity-thanks:et-fidelis
    solemnity-thanks-3: solemnity-thanks:ut-unigenitum
    solemnity-ending-per-quem: solemnity-ending-per-quem
    solemnity-ending-per-quem-2: solemnity-ending-per-quem:caeli-caelorumque
    solemnity-ending-per-quem-3: solemnity-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-annunciation
  rows:
    annunciation-thanks: annunciation-thanks
    annunciation-thanks-2: annunciation-thanks:quae-et
    annunciation-thanks-3: annunciation-thanks:et-virginitatis
    annunciation-ending-per-quem: annunciation-ending-per-quem
    annunciation-ending-per-quem-2: annunciation-ending-per-quem:caeli-caelorumque
    annunciation-ending-per-quem-3: annunciation-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-assumption
  rows:
    assumption-thanks: assumption-thanks
    assumption-thanks-2: assumption-thanks:quae-et
    assumption-thanks-3: assumption-thanks:et-virginitatis
    assumption-ending-per-quem: assumption-ending-per-quem
    assumption-ending-per-quem-2: assumption-ending-per-quem:caeli-caelorumque
    assumption-ending-per-quem-3: assumption-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-commemoration
  rows:
    commemoration-thanks: commemoration-thanks
    commemoration-thanks-2: commemoration-thanks:quae-et
    commemoration-thanks-3: commemoration-thanks:et-virginitatis
    commemoration-ending-per-quem: commemoration-ending-per-quem
    commemoration-ending-per-quem-2: commemoration-ending-per-quem:caeli-caelorumque
    commemoration-ending-per-quem-3: commemoration-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-feast
  rows:
    thanks: thanks
    thanks-2: thanks:quae-et
    thanks-3: thanks:et-virginitatis
    ending-per-quem: ending-per-quem
    ending-per-quem-2: ending-per-quem:caeli-caelorumque
    ending-per-quem-3: ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-immaculate-conception
  rows:
    immaculate-conception-thanks: immaculate-conception-thanks
    immaculate-conception-thanks-2: immaculate-conception-thanks:quae-et
    immaculate-conception-thanks-3: immaculate-conception-thanks:et-virginitatis
    immaculate-conception-ending-per-quem: immaculate-conception-ending-per-quem
    immaculate-conception-ending-per-quem-2: immaculate-conception-ending-per-quem:caeli-caelorumque
    immaculate-conception-ending-per-quem-3: immaculate-conception-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-nativity
  rows:
    nativity-thanks: nativity-thanks
    nativity-thanks-2: nativity-thanks:quae-et
    nativity-thanks-3: nativity-thanks:et-virginitatis
    nativity-ending-per-quem: nativity-ending-per-quem
    nativity-ending-per-quem-2: nativity-ending-per-quem:caeli-caelorumque
    nativity-ending-per-quem-3: nativity-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-presentation
  rows:
    presentation-thanks: presentation-thanks
    presentation-thanks-2: presentation-thanks:quae-et
    presentation-thanks-3: presentation-thanks:et-virginitatis
    presentation-ending-per-quem: presentation-ending-per-quem
    presentation-ending-per-quem-2: presentation-ending-per-quem:caeli-caelorumque
    presentation-ending-per-quem-3: presentation-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-transfixion
  rows:
    transfixion-thanks: transfixion-thanks
    transfixion-thanks-2: transfixion-thanks:quae-et
    transfixion-thanks-3: transfixion-thanks:et-virginitatis
    transfixion-ending-per-quem: transfixion-ending-per-quem
    transfixion-ending-per-quem-2: transfixion-ending-per-quem:caeli-caelorumque
    transfixion-ending-per-quem-3: transfixion-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-veneration
  rows:
    veneration-thanks: veneration-thanks
    veneration-thanks-2: veneration-thanks:quae-et
    veneration-thanks-3: veneration-thanks:et-virginitatis
    veneration-ending-per-quem: veneration-ending-per-quem
    veneration-ending-per-quem-2: veneration-ending-per-quem:caeli-caelorumque
    veneration-ending-per-quem-3: veneration-ending-per-quem:cum-quibus

- passages:
    - mass/preface/mary-visitation
  rows:
    visitation-thanks: visitation-thanks
    visitation-thanks-2: visitation-thanks:quae-et
    visitation-thanks-3: visitation-thanks:et-virginitatis
    visitation-ending-per-quem: visitation-ending-per-quem
    visitation-ending-per-quem-2: visitation-ending-per-quem:caeli-caelorumque
    visitation-ending-per-quem-3: visitation-ending-per-quem:cum-quibus

- passages:
    - mass/preface/nativity
  rows:
    thanks: thanks
    thanks-2: thanks:ut-dum
    ending-et-ideo: ending-et-ideo ending-et-ideo:cumque-omni
    ending-et-ideo-2: ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/sacred-heart
  rows:
    thanks: thanks
    thanks-2: thanks:ut-apertum
    thanks-3: thanks:et-quod thanks:piis-esset
    ending-et-ideo: ending-et-ideo ending-et-ideo:cumque-omni
    ending-et-ideo-2: ending-et-ideo:hymnum-gloriae

- passages:
    - mass/preface/trinity
  rows:
    thanks: thanks thanks:non-in
    thanks-2: thanks:quod-enim thanks:hoc-de
    thanks-3: thanks:ut-in thanks:et-in-personis
    thanks-4: thanks:quam-laudant thanks:qui-non

- passages:
    - mass/priest-communion
  rows:
    fili-dei-vivi: fili-dei-vivi fili-dei-vivi:qui-ex
    fili-dei-vivi-2: fili-dei-vivi:libera-me fili-dei-vivi:ab-omnibus
    fili-dei-vivi-3: fili-dei-vivi:et-fac
    fili-dei-vivi-4: fili-dei-vivi:qui-cum fili-dei-vivi:in-saecula
    second-perceptio: second-perceptio second-perceptio:non-mihi
    second-perceptio-2: second-perceptio:sed-pro
    second-perceptio-3: second-perceptio:qui-vivis second-perceptio:per-omnia
    quid-retribuam: quid-retribuam
    quid-retribuam-2: quid-retribuam:calicem-salutaris quid-retribuam:laudans-invocabo

- passages:
    - mass/quam-oblationem
  rows:
    quam-oblationem: quam-oblationem quam-oblationem:bene-dictam
    quam-oblationem-2: quam-oblationem:ut-nobis

- passages:
    - mass/qui-pridie
  rows:
    qui-pridie: qui-pridie
    qui-pridie-2: qui-pridie:et-elevatis
    qui-pridie-3: qui-pridie:tibi-gratias qui-pridie:accipite-et

- passages:
    - mass/sanctus
  rows:
    sanctus-2: sanctus-2
    sanctus-3: sanctus-2:benedictus-qui

- passages:
    - mass/sprinkling-antiphon/vidi-aquam
  rows:
    antiphon: antiphon
    antiphon-2: antiphon:et-omnes

- passages:
    - mass/sprinkling-prayer
  rows:
    exaudi-nos: exaudi-nos exaudi-nos:et-mittere
    exaudi-nos-2: exaudi-nos:qui-custodiat exaudi-nos:per-christum

- passages:
    - mass/sprinkling-versicle/vidi-aquam
  rows:
    ostende: ostende
    ostende-2: ostende:et-salutare

- passages:
    - mass/suscipe-sancta-trinitas
  rows:
    suscipe: suscipe suscipe:ob-memoriam
    suscipe-2: suscipe:et-in-honorem suscipe:et-sanctorum
    suscipe-3: suscipe:ut-illis suscipe:et-illi suscipe:per-eundem

- passages:
    - mass/water/blessed
  rows:
    deus-qui-humanae: deus-qui-humanae
    deus-qui-humanae-2: deus-qui-humanae:da-nobis deus-qui-humanae:qui-humanitatis
    deus-qui-humanae-3: deus-qui-humanae:qui-tecum deus-qui-humanae:per-omnia

- passages:
    - mass/water/unblessed
  rows:
    requiem-deus-qui-humanae: requiem-deus-qui-humanae
    requiem-deus-qui-humanae-2: requiem-deus-qui-humanae:da-nobis requiem-deus-qui-humanae:qui-humanitatis
    requiem-deus-qui-humanae-3: requiem-deus-qui-humanae:qui-tecum requiem-deus-qui-humanae:per-omnia

- passages:
    - proper/abdon-and-sennen/epistle
    - proper/chrysanthus-and-daria/epistle
  rows:
    reading: reading reading:in-plagis reading:in-castitate reading:in-verbo
    reading.2: reading:per-gloriam reading:quasi-morientes reading:quasi-tristes

- passages:
    - proper/abdon-and-sennen/gospel
    - proper/all-saints/gospel
    - proper/boniface/gospel
    - proper/boniface/gospel/paschal
    - proper/four-crowned-martyrs/gospel
  rows:
    reading: reading reading:et-aperiens reading:beati-pauperes reading:beati-mites
    reading.2: reading:beati-qui reading:beati-qui-esuriunt reading:beati-misericordes reading:beati-mundo reading:beati-pacifici
    reading.3: reading:beati-qui-persecutionem reading:beati-estis reading:gaudete-et

- passages:
    - proper/advent-1/epistle
  rows:
    reading: reading reading:nox-praecessit
    reading.2: reading:sicut-in reading:sed-induimini

- passages:
    - proper/advent-1/gospel
  rows:
    reading: reading reading:arescentibus-hominibus
    reading.2: reading:et-tunc reading:his-autem reading:et-dixit reading:cum-producunt
    reading.3: reading:ita-et reading:amen-dico reading:caelum-et

- passages:
    - proper/advent-2/epistle
  rows:
    reading: reading reading:deus-autem reading:ut-unanimes
    reading.2: reading:propter-quod reading:dico-enim reading:gentes-autem
    reading.3: reading:et-iterum reading:et-iterum-laudate
    reading.4: reading:et-rursus reading:deus-autem-spei

- passages:
    - proper/advent-2/gospel
  rows:
    reading: reading reading:ait-illi
    reading.2: reading:et-respondens reading:caeci-vident reading:et-beatus
    reading.3: reading:illis-autem reading:sed-quid
    reading.4: reading:sed-quid-existis reading:hic-est

- passages:
    - proper/advent-3/epistle
  rows:
    reading: reading reading:modestia-vestra reading:nihil-solliciti
    reading.2: reading:et-pax

- passages:
    - proper/advent-3/gospel
  rows:
    reading: reading reading:et-confessus
    reading.2: reading:et-interrogaverunt reading:dixerunt-ergo
    reading.3: reading:ait-ego reading:et-qui reading:et-interrogaverunt-eum
    reading.4: reading:respondit-eis reading:ipse-est reading:haec-in

- passages:
    - proper/advent-4/epistle
  rows:
    reading: reading reading:hic-iam reading:mihi-autem
    reading.2: reading:nihil-enim reading:itaque-nolite

- passages:
    - proper/advent-4/gospel
    - proper/advent-ember-saturday/gospel
  rows:
    reading: reading reading:sub-principibus reading:et-venit reading:sicut-scriptum
    reading.2: reading:sicut-scriptum reading:omnis-vallis reading:et-videbit

- passages:
    - proper/advent-ember-friday/epistle
  rows:
    reading: reading reading:et-requiescet reading:et-replebit
    reading.2: reading:et-replebit reading:sed-iudicabit reading:et-erit

- passages:
    - proper/advent-ember-friday/gospel
    - proper/visitation/gospel
  rows:
    reading: reading reading:et-intravit
    reading.2: reading:et-factum reading:et-exclamavit
    reading.3: reading:et-unde reading:ecce-enim
    reading.4: reading:et-beata reading:et-ait reading:et-exsultavit

- passages:
    - proper/advent-ember-saturday/epistle
  rows:
    reading: reading reading:ut-non
    reading.2: reading:ne-quis reading:qui-adversatur
    reading.3: reading:non-retinetis reading:et-nunc
    reading.4: reading:nam-mysterium reading:et-tunc

- passages:
    - proper/advent-ember-saturday/lesson-1
  rows:
    reading: reading reading:et-cognoscetur
    reading.2: reading:et-percutiet

- passages:
    - proper/advent-ember-saturday/lesson-2
  rows:
    reading: reading reading:germinans-germinabit
    reading.2: reading:confortate-manus reading:dicite-pusillanimis reading:tunc-aperientur
    reading.3: reading:tunc-saliet reading:et-quae

- passages:
    - proper/advent-ember-saturday/lesson-3
  rows:
    reading: reading
    reading.2: reading reading:ecce-dominus reading:sicut-pastor

- passages:
    - proper/advent-ember-saturday/lesson-4
  rows:
    reading: reading reading:ego-ante
    reading.2: reading:et-dabo reading:propter-servum
    reading.3: reading:ego-dominus reading:ut-sciant
    reading.4: reading:ut-sciant reading:formans-lucem reading:rorate-caeli

- passages:
    - proper/advent-ember-saturday/lesson-5
    - proper/lent-ember-saturday/lesson-5
    - proper/pentecost-ember-saturday/lesson-5/paschal
    - proper/september-ember-saturday/lesson-5
  rows:
    reading: reading reading:et-fecit
    reading.2: reading:flamma-autem reading:et-erupit reading:et-non
    reading.3: reading:tunc-hi

- passages:
    - proper/advent-ember-saturday/lesson-5-chant
    - proper/lent-ember-saturday/lesson-5-chant
    - proper/september-ember-saturday/lesson-5-chant
  rows:
    citation: verse-1

- passages:
    - proper/advent-ember-wednesday/epistle
    - proper/annunciation/epistle
    - proper/annunciation/epistle/paschal
  rows:
    reading: reading reading:pete-tibi
    reading.2: reading:et-dixit reading:et-dixit-audite
    reading.3: reading:propter-hoc reading:butyrum-et

- passages:
    - proper/advent-ember-wednesday/gospel
    - proper/annunciation/gospel
    - proper/annunciation/gospel/paschal
    - proper/holy-name-of-mary/gospel
    - proper/our-lady-of-the-rosary/gospel
  rows:
    reading: reading reading:ad-virginem reading:et-ingressus
    reading.2: reading:quae-cum reading:et-ait reading:ecce-concipies
    reading.3: reading:hic-erit reading:et-regni
    reading.4: reading:dixit-autem reading:et-respondens
    reading.5: reading:et-ecce reading:quia-non reading:dixit-autem-maria

- passages:
    - proper/advent-ember-wednesday/lesson-1
  rows:
    reading: reading reading:et-ibunt
    reading.2: reading:et-ibunt
    reading.3: reading:et-iudicabit reading:domus-iacob

- passages:
    - proper/after-ashes-friday/epistle
  rows:
    reading: reading
    reading.2: reading:me-etenim
    reading.3: reading:quare-ieiunavimus reading:ecce-ad
    reading.4: reading:ecce-ad reading:numquid-tale
    reading.5: reading:numquid-tale reading:nonne-hoc reading:frange-esurienti
    reading.6: reading:tunc-erumpet reading:tunc-invocabis

- passages:
    - proper/after-ashes-friday/gospel
  rows:
    reading: reading
    reading.2: reading:ego-autem reading:ut-sitis
    reading.3: reading:si-enim reading:et-si reading:estote-ergo
    reading.4: reading:attendite-ne reading:cum-ergo
    reading.5: reading:cum-ergo reading:te-autem reading:ut-sit

- passages:
    - proper/after-ashes-saturday/epistle
  rows:
    reading: reading reading:cum-effuderis
    reading.2: reading:et-requiem reading:et-aedificabuntur
    reading.3: reading:si-averteris reading:tunc-delectaberis

- passages:
    - proper/after-ashes-saturday/gospel
  rows:
    reading: reading reading:et-videns
    reading.2: reading:at-illi reading:omnes-enim
    reading.3: reading:et-ascendit reading:non-enim reading:et-cum
    reading.4: reading:cumque-egressi reading:et-percurrentes
    reading.5: reading:et-quocumque

- passages:
    - proper/after-ashes-thursday/epistle
  rows:
    reading: reading
    reading.2: reading:et-convertit reading:et-dixit
    reading.3: reading:et-factum reading:vade-et reading:et-de

- passages:
    - proper/after-ashes-thursday/gospel
  rows:
    reading: reading reading:et-dicens
    reading.2: reading:et-ait reading:et-respondens
    reading.3: reading:nam-et reading:audiens-autem
    reading.4: reading:dico-autem reading:filii-autem
    reading.5: reading:et-dixit

- passages:
    - proper/agapitus/epistle
    - proper/george/epistle/paschal
    - proper/gorgonius/epistle
    - proper/ignatius-of-loyola/epistle
    - proper/pantaleon/epistle
    - proper/peter-of-verona/epistle/paschal
    - proper/romanus/epistle
    - proper/saturninus/epistle
  rows:
    reading: reading reading:in-quo reading:ideo-omnia
    reading.2: reading:tu-autem reading:persecutiones-passiones reading:et-omnes

- passages:
    - proper/agapitus/gospel
    - proper/ignatius-of-antioch/gospel
    - proper/lawrence/gospel
  rows:
    reading: reading reading:ipsum-solum
    reading.2: reading:ipsum-solum reading:si-quis

- passages:
    - proper/agatha/epistle
  rows:
    reading: reading reading:sed-quae reading:et-ignobilia reading:ut-non
    reading.2: reading:ex-ipso reading:ut-quemadmodum

- passages:
    - proper/agatha/gospel
  rows:
    reading: reading
    reading.2: reading:qui-respondens reading:propter-hoc
    reading.3: reading:itaque-iam reading:dicunt-illi
    reading.4: reading:ait-illis reading:dico-autem
    reading.5: reading:dicunt-ei reading:qui-dixit
    reading.6: reading:sunt-enim

- passages:
    - proper/agnes/epistle
    - proper/catherine-of-alexandria/epistle
    - proper/martina/epistle
    - proper/perpetua-and-felicity/epistle
    - proper/vigil-of-lawrence/epistle
  rows:
    reading: reading reading:confitebor-nomini reading:et-liberasti
    reading.2: reading:et-liberasti-me reading:de-manibus reading:a-pressura reading:de-altitudine
    reading.3: reading:laudabit-usque reading:quoniam-eruis

- passages:
    - proper/agnes/gospel
    - proper/angela-merici/gospel
    - proper/angela-merici/gospel/paschal
    - proper/catherine-of-alexandria/gospel
    - proper/catherine-of-siena/gospel/paschal
    - proper/cecilia/gospel
    - proper/clare/gospel
    - proper/gertrude/gospel
    - proper/juliana-falconieri/gospel
    - proper/martina/gospel
    - proper/mary-magdalene-de-pazzi/gospel
    - proper/mary-magdalene-de-pazzi/gospel/paschal
    - proper/rose-of-lima/gospel
    - proper/scholastica/gospel
    - proper/teresa-of-avila/gospel
  rows:
    reading: reading
    reading.2: reading:quinque-autem reading:sed-quinque reading:prudentes-vero
    reading.3: reading:moram-autem reading:media-autem reading:tunc-surrexerunt
    reading.4: reading:fatuae-autem reading:responderunt-prudentes
    reading.5: reading:dum-autem reading:novissime-vero reading:at-ille reading:vigilate-itaque

- passages:
    - proper/agnes/gradual
    - proper/twelve-brothers/gradual
  rows:
    verse-2-citation: verse-2

- passages:
    - proper/albert-the-great/epistle
    - proper/ambrose/epistle
    - proper/anselm/epistle/paschal
    - proper/anthony-of-padua/epistle
    - proper/augustine/epistle
    - proper/basil/epistle
    - proper/bede/epistle
    - proper/bede/epistle/paschal
    - proper/bonaventure/epistle
    - proper/cyril-of-alexandria/epistle
    - proper/dominic/epistle
    - proper/ephrem/epistle
    - proper/francis-de-sales/epistle
    - proper/hilary/epistle
    - proper/isidore/epistle/paschal
    - proper/jerome/epistle
    - proper/john-chrysostom/epistle
    - proper/john-of-the-cross/epistle
    - proper/lawrence-of-brindisi/epistle
    - proper/peter-canisius/epistle/paschal
    - proper/peter-chrysologus/epistle
    - proper/peter-damian/epistle
  rows:
    reading: reading reading:praedica-verbum
    reading.2: reading:erit-enim reading:et-a
    reading.3: reading:tu-vero reading:ego-enim
    reading.4: reading:bonum-certamen reading:in-reliquo

- passages:
    - proper/albert-the-great/gospel
    - proper/ambrose/gospel
    - proper/anselm/gospel/paschal
    - proper/anthony-of-padua/gospel
    - proper/augustine/gospel
    - proper/bede/gospel
    - proper/bede/gospel/paschal
    - proper/bernard/gospel
    - proper/bonaventure/gospel
    - proper/cyril-of-alexandria/gospel
    - proper/ephrem/gospel
    - proper/francis-de-sales/gospel
    - proper/gregory-nazianzen/gospel/paschal
    - proper/hilary/gospel
    - proper/isidore/gospel/paschal
    - proper/jerome/gospel
    - proper/john-chrysostom/gospel
    - proper/john-of-the-cross/gospel
    - proper/lawrence-of-brindisi/gospel
    - proper/peter-canisius/gospel/paschal
    - proper/peter-chrysologus/gospel
    - proper/peter-damian/gospel
    - proper/robert-bellarmine/gospel/paschal
    - proper/thomas-aquinas/gospel
  rows:
    reading: reading reading:vos-estis-lux
    reading.2: reading:neque-accendunt reading:sic-luceat
    reading.3: reading:nolite-putare reading:amen-quippe
    reading.4: reading:qui-ergo

- passages:
    - proper/alexander-and-companions/epistle/paschal
  rows:
    reading: reading reading:in-hereditatem reading:qui-in
    reading.2: reading:in-quo reading:ut-probatio

- passages:
    - proper/alexander-and-companions/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:si-quis
    reading.3: reading:si-manseritis reading:in-hoc reading:sicut-dilexit
    reading.4: reading:sicut-dilexit reading:si-praecepta reading:haec-locutus

- passages:
    - proper/alexius/epistle
  rows:
    reading: reading reading:nihil-enim
    reading.2: reading:habentes-autem reading:nam-qui
    reading.3: reading:radix-enim reading:tu-autem reading:certa-bonum

- passages:
    - proper/alexius/gospel
    - proper/bernardine-of-siena/gospel
    - proper/bernardine-of-siena/gospel/paschal
    - proper/conversion-of-paul/gospel
    - proper/francis-borgia/gospel
    - proper/giles/gospel
    - proper/hilarion/gospel
    - proper/romuald/gospel
    - proper/seven-servite-founders/gospel
    - proper/sylvester-the-abbot/gospel
    - proper/william/gospel
  rows:
    reading: reading
    reading.2: reading:iesus-autem
    reading.3: reading:et-omnis

- passages:
    - proper/all-saints/epistle
  rows:
    reading: reading reading:dicens-nolite
    reading.2: reading:et-audivi
    reading.3: reading:ex-tribu reading:ex-tribu-aser reading:ex-tribu-simeon reading:ex-tribu-zabulon
    reading.4: reading:post-haec reading:et-clamabant
    reading.5: reading:et-omnes reading:dicentes-amen

- passages:
    - proper/all-souls-second/epistle
  rows:
    reading: reading reading:nisi-enim
    reading.2: reading:et-quia reading:sancta-ergo

- passages:
    - proper/all-souls-second/gospel
  rows:
    reading: reading reading:quia-descendi
    reading.2: reading:haec-est
    reading.3: reading:haec-est-autem

- passages:
    - proper/all-souls-second/sequence
    - proper/all-souls-third/sequence
    - proper/all-souls/sequence
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:quantus-tremor
    stanza-3: stanza-1:tuba-mirum
    stanza-4: stanza-1:mors-stupebit
    stanza-5: stanza-1:liber-scriptus
    stanza-6: stanza-1:iudex-ergo
    stanza-7: stanza-1:quid-sum
    stanza-8: stanza-1:rex-tremendae
    stanza-9: stanza-1:recordare-iesu
    stanza-10: stanza-1:quaerens-me
    stanza-11: stanza-1:iuste-iudex
    stanza-12: stanza-1:ingemisco-tamquam
    stanza-13: stanza-1:qui-mariam
    stanza-14: stanza-1:preces-meae
    stanza-15: stanza-1:inter-oves
    stanza-16: stanza-1:confutatis-maledictis
    stanza-17: stanza-1:oro-supplex
    stanza-18: stanza-1:lacrimosa-dies
    stanza-19: stanza-1:huic-ergo

- passages:
    - proper/all-souls-third/gospel
    - proper/requiem/gospel
  rows:
    reading: reading reading:si-quis
    reading.2: reading:litigabant-ergo reading:dixit-ergo
    reading.3: reading:qui-manducat

- passages:
    - proper/all-souls/epistle
  rows:
    reading: reading reading:in-momento
    reading.2: reading:oportet-enim reading:cum-autem reading:ubi-est
    reading.3: reading:ubi-est reading:stimulus-autem reading:deo-autem

- passages:
    - proper/all-souls/gospel
  rows:
    reading: reading
    reading.2: reading:sicut-enim reading:et-potestatem
    reading.3: reading:nolite-mirari reading:et-procedent

- passages:
    - proper/aloysius-gonzaga/epistle
    - proper/andrew-avellino/epistle
    - proper/bernardine-of-siena/epistle
    - proper/bernardine-of-siena/epistle/paschal
    - proper/bruno/epistle
    - proper/cajetan/epistle
    - proper/casimir/epistle
    - proper/edward/epistle
    - proper/henry/epistle
    - proper/hyacinth/epistle
    - proper/joachim/epistle
    - proper/john-baptist-de-la-salle/epistle/paschal
    - proper/john-eudes/epistle
    - proper/john-of-god/epistle
    - proper/john-of-matha/epistle
    - proper/john-of-sahagun/epistle
    - proper/john-vianney/epistle
    - proper/paschal-baylon/epistle/paschal
    - proper/raymond-nonnatus/epistle
    - proper/raymond-of-penafort/epistle
    - proper/stephen-of-hungary/epistle
    - proper/vincent-ferrer/epistle/paschal
  rows:
    reading: reading reading:quis-est
    reading.2: reading:qui-probatus reading:ideo-stabilita

- passages:
    - proper/aloysius-gonzaga/gospel
  rows:
    reading: reading reading:in-resurrectione
    reading.2: reading:de-resurrectione reading:ego-sum
    reading.3: reading:et-audientes reading:pharisaei-autem reading:et-interrogavit reading:magister-quod
    reading.4: reading:ait-illi reading:hoc-est reading:secundum-autem reading:in-his

- passages:
    - proper/alphonsus-liguori/epistle
  rows:
    reading: reading reading:et-quae reading:labora-sicut
    reading.2: reading:nemo-militans reading:nam-et reading:laborantem-agricolam reading:intellege-quae

- passages:
    - proper/alphonsus-liguori/gospel
    - proper/augustine-of-canterbury/gospel
    - proper/augustine-of-canterbury/gospel/paschal
    - proper/cyril-and-methodius/gospel
    - proper/ignatius-of-loyola/gospel
    - proper/john-leonardi/gospel
    - proper/luke/gospel
    - proper/mark/gospel/paschal
    - proper/paul-of-the-cross/gospel/paschal
    - proper/titus/gospel
    - proper/vincent-de-paul/gospel
  rows:
    reading: reading reading:et-dicebat
    reading.2: reading:et-dicebat reading:ite-ecce reading:nolite-portare
    reading.3: reading:in-quamcumque reading:et-si reading:in-eadem
    reading.4: reading:in-eadem reading:et-in reading:et-curate

- passages:
    - proper/andrew-avellino/gospel
    - proper/antony-the-abbot/gospel
    - proper/bruno/gospel
    - proper/casimir/gospel
    - proper/dominic/gospel
    - proper/edward/gospel
    - proper/francis-caracciolo/gospel
    - proper/francis-caracciolo/gospel/paschal
    - proper/henry/gospel
    - proper/hyacinth/gospel
    - proper/john-cantius/gospel
    - proper/john-eudes/gospel
    - proper/john-of-matha/gospel
    - proper/john-of-sahagun/gospel
    - proper/john-vianney/gospel
    - proper/paschal-baylon/gospel/paschal
    - proper/philip-neri/gospel
    - proper/philip-neri/gospel/paschal
    - proper/raymond-nonnatus/gospel
    - proper/raymond-of-penafort/gospel
    - proper/vincent-ferrer/gospel/paschal
  rows:
    reading: reading reading:et-vos
    reading.2: reading:beati-servi reading:et-si
    reading.3: reading:hoc-autem reading:et-vos-estote

- passages:
    - proper/andrew-corsini/epistle
    - proper/antoninus/epistle/paschal
    - proper/charles-borromeo/epistle
    - proper/gregory-barbarigo/epistle
    - proper/gregory-the-wonderworker/epistle
    - proper/lawrence-justinian/epistle
    - proper/martin-of-tours/epistle
    - proper/norbert/epistle
    - proper/norbert/epistle/paschal
    - proper/remigius/epistle
    - proper/thomas-of-villanova/epistle
    - proper/titus/epistle
    - proper/ubald/epistle/paschal
  rows:
    reading: reading reading:non-est reading:ideo-iureiurando
    reading.2: reading:benedictionem-omnium reading:agnovit-eum reading:magnificavit-eum
    reading.3: reading:statuit-illi reading:fungi-sacerdotio

- passages:
    - proper/andrew-corsini/gospel
    - proper/antoninus/gospel/paschal
    - proper/charles-borromeo/gospel
    - proper/gregory-barbarigo/gospel
    - proper/lawrence-justinian/gospel
    - proper/nicholas/gospel
    - proper/norbert/gospel
    - proper/norbert/gospel/paschal
    - proper/remigius/gospel
    - proper/thomas-of-villanova/gospel
    - proper/ubald/gospel/paschal
  rows:
    reading: reading reading:et-uni
    reading.2: reading:abiit-autem reading:similiter-et reading:qui-autem
    reading.3: reading:post-multum reading:et-accedens
    reading.4: reading:ait-illi
    reading.5: reading:accessit-autem reading:ait-illi-dominus

- passages:
    - proper/andrew/epistle
    - proper/francis-xavier/epistle
  rows:
    reading: reading reading:dicit-enim reading:non-enim
    reading.2: reading:omnis-enim reading:quomodo-ergo
    reading.3: reading:quomodo-vero reading:sed-non
    reading.4: reading:ergo-fides reading:sed-dico

- passages:
    - proper/andrew/gospel
  rows:
    reading: reading reading:et-ait
    reading.2: reading:at-illi reading:et-procedens reading:illi-autem

- passages:
    - proper/anicetus/epistle/paschal
    - proper/callistus/epistle
    - proper/cletus-and-marcellinus/epistle/paschal
    - proper/damasus/epistle
    - proper/evaristus/epistle
    - proper/felix-i/epistle
    - proper/felix-i/epistle/paschal
    - proper/gregory-vii/epistle
    - proper/gregory-vii/epistle/paschal
    - proper/hyginus/epistle
    - proper/leo-the-great/epistle/paschal
    - proper/linus/epistle
    - proper/marcellus/epistle
    - proper/martin-i/epistle
    - proper/peter-celestine/epistle
    - proper/peter-celestine/epistle/paschal
    - proper/pius-i/epistle
    - proper/pius-v/epistle/paschal
    - proper/soter-and-caius/epistle/paschal
    - proper/telesphorus/epistle
    - proper/zephyrinus/epistle
  rows:
    reading: reading reading:pascite-qui reading:neque-ut
    reading.2: reading:et-cum reading:deus-autem reading:ipsi-gloria

- passages:
    - proper/anicetus/gospel/paschal
    - proper/callistus/gospel
    - proper/chair-of-peter/gospel
    - proper/clement/gospel
    - proper/cletus-and-marcellinus/gospel/paschal
    - proper/damasus/gospel
    - proper/evaristus/gospel
    - proper/felix-i/gospel
    - proper/felix-i/gospel/paschal
    - proper/gregory-vii/gospel
    - proper/gregory-vii/gospel/paschal
    - proper/hyginus/gospel
    - proper/leo-the-great/gospel/paschal
    - proper/linus/gospel
    - proper/marcellus/gospel
    - proper/martin-i/gospel
    - proper/peter-and-paul/gospel
    - proper/peter-celestine/gospel
    - proper/peter-celestine/gospel/paschal
    - proper/pius-i/gospel
    - proper/pius-v/gospel/paschal
    - proper/silverius/gospel
    - proper/soter-and-caius/gospel/paschal
    - proper/telesphorus/gospel
    - proper/zephyrinus/gospel
  rows:
    reading: reading reading:at-illi
    reading.2: reading:dicit-illis reading:respondens-simon reading:respondens-autem
    reading.3: reading:et-ego
    reading.4: reading:et-tibi

- passages:
    - proper/anne/epistle
    - proper/elizabeth-of-hungary/epistle
    - proper/elizabeth-of-portugal/epistle
    - proper/frances-of-rome/epistle
    - proper/hedwig/epistle
    - proper/jane-frances-de-chantal/epistle
    - proper/margaret-of-scotland/epistle
    - proper/margaret-of-scotland/epistle/paschal
    - proper/seven-brothers/epistle
  rows:
    reading: reading reading:confidit-in reading:reddet-ei
    reading.2: reading:quaesivit-lanam reading:facta-est reading:et-de
    reading.3: reading:consideravit-agrum reading:accinxit-fortitudine reading:gustavit-et
    reading.4: reading:manum-suam reading:manum-suam-aperuit reading:non-timebit
    reading.5: reading:stragulatam-vestem reading:nobilis-in reading:sindonem-fecit reading:fortitudo-et
    reading.6: reading:os-suum reading:consideravit-semitas reading:surrexerunt-filii
    reading.7: reading:multae-filiae reading:fallax-gratia reading:date-ei

- passages:
    - proper/anne/gospel
    - proper/bibiana/gospel
    - proper/bridget/gospel
    - proper/christina/gospel
    - proper/elizabeth-of-hungary/gospel
    - proper/elizabeth-of-portugal/gospel
    - proper/frances-of-rome/gospel
    - proper/hedwig/gospel
    - proper/jane-frances-de-chantal/gospel
    - proper/lucy/gospel
    - proper/margaret-of-scotland/gospel
    - proper/margaret-of-scotland/gospel/paschal
    - proper/perpetua-and-felicity/gospel
    - proper/prisca/gospel
  rows:
    reading: reading
    reading.2: reading:iterum-simile reading:inventa-autem
    reading.3: reading:iterum-simile-est reading:quam-cum
    reading.4: reading:sic-erit reading:et-mittent
    reading.5: reading:intellexistis-haec reading:ait-illis

- passages:
    - proper/anthony-mary-claret/epistle
    - proper/cyril-and-methodius/epistle
  rows:
    reading: reading reading:iesus-autem reading:unde-et
    reading.2: reading:talis-enim reading:qui-non

- passages:
    - proper/anthony-mary-claret/gospel
  rows:
    reading: reading reading:illud-autem
    reading.2: reading:ideo-et reading:quis-putas
    reading.3: reading:beatus-ille reading:amen-dico

- passages:
    - proper/anthony-mary-zaccaria/epistle
  rows:
    reading: reading reading:fidelis-sermo reading:in-hoc reading:praecipe-haec
    reading.2: reading:nemo-adolescentiam reading:dum-venio reading:noli-neglegere
    reading.3: reading:haec-meditare reading:attende-tibi

- passages:
    - proper/anthony-mary-zaccaria/gospel
  rows:
    reading: reading reading:et-complexans
    reading.2: reading:et-cum reading:iesus-autem
    reading.3: reading:praecepta-nosti reading:at-ille
    reading.4: reading:iesus-autem-intuitus

- passages:
    - proper/antony-the-abbot/epistle
    - proper/francis-borgia/epistle
    - proper/giles/epistle
    - proper/hilarion/epistle
    - proper/john-gualbert/epistle
    - proper/joseph/epistle
    - proper/joseph/epistle/paschal
    - proper/romuald/epistle
    - proper/sylvester-the-abbot/epistle
    - proper/william/epistle
  rows:
    reading: reading reading:similem-illum reading:glorificavit-illum
    reading.2: reading:in-fide reading:audivit-enim reading:et-dedit

- passages:
    - proper/apollinaris/epistle
  rows:
    reading: reading reading:pascite-qui
    reading.2: reading:neque-ut reading:et-cum reading:similiter-adolescentes reading:omnes-autem
    reading.3: reading:omnes-autem reading:omnem-sollicitudinem reading:sobrii-estote
    reading.4: reading:cui-resistite reading:deus-autem reading:ipsi-gloria

- passages:
    - proper/apollinaris/gospel
  rows:
    reading: reading reading:dixit-autem
    reading.2: reading:vos-autem reading:nam-quis
    reading.3: reading:vos-autem-estis reading:et-ego reading:ut-edatis

- passages:
    - proper/ascension/epistle/paschal
  rows:
    reading: reading reading:usque-in reading:quibus-et
    reading.2: reading:et-convescens reading:quia-ioannes
    reading.3: reading:igitur-qui reading:dixit-autem
    reading.4: reading:sed-accipietis
    reading.5: reading:et-cum reading:cumque-intuerentur reading:qui-et
    reading.6: reading:qui-et

- passages:
    - proper/ascension/gospel/paschal
  rows:
    reading: reading reading:et-dixit
    reading.2: reading:qui-crediderit reading:signa-autem reading:serpentes-tollent
    reading.3: reading:et-dominus reading:illi-autem

- passages:
    - proper/ash-wednesday/epistle
  rows:
    reading: reading reading:et-scindite
    reading.2: reading:quis-scit reading:canite-tuba reading:congregate-populum
    reading.3: reading:inter-vestibulum
    reading.4: reading:zelatus-est reading:et-respondit

- passages:
    - proper/ash-wednesday/gospel
  rows:
    reading: reading
    reading.2: reading:tu-autem reading:ne-videaris
    reading.3: reading:nolite-thesaurizare reading:thesaurizate-autem reading:ubi-enim

- passages:
    - proper/assumption/epistle
  rows:
    reading: reading
    reading.2: reading:benedicta-es reading:benedictus-dominus reading:quia-hodie
    reading.3: reading:tu-gloria

- passages:
    - proper/assumption/gospel
  rows:
    reading: reading reading:et-exclamavit reading:et-unde
    reading.2: reading:ecce-enim reading:et-beata
    reading.3: reading:et-ait reading:et-exsultavit reading:quia-respexit reading:quia-fecit reading:et-misericordia

- passages:
    - proper/athanasius/epistle/paschal
  rows:
    reading: reading reading:quoniam-deus
    reading.2: reading:habemus-autem reading:in-omnibus reading:persecutionem-patimur
    reading.3: reading:semper-mortificationem reading:semper-enim
    reading.4: reading:ergo-mors reading:habentes-autem reading:scientes-quoniam

- passages:
    - proper/athanasius/gospel/paschal
  rows:
    reading: reading reading:non-est
    reading.2: reading:sufficit-discipulo reading:ne-ergo
    reading.3: reading:quod-dico reading:et-nolite

- passages:
    - proper/augustine-of-canterbury/epistle
    - proper/augustine-of-canterbury/epistle/paschal
  rows:
    reading: reading reading:exhortatio-enim reading:sed-sicut
    reading.2: reading:neque-enim reading:nec-quaerentes reading:cum-possemus reading:ita-desiderantes
    reading.3: reading:memores-enim

- passages:
    - proper/baptism-of-the-lord/epistle
    - proper/epiphany/epistle
  rows:
    reading: reading reading:quia-ecce
    reading.2: reading:et-ambulabunt reading:leva-in
    reading.3: reading:tunc-videbis reading:inundatio-camelorum

- passages:
    - proper/baptism-of-the-lord/gospel
  rows:
    reading: reading reading:hic-est
    reading.2: reading:et-ego reading:et-testimonium
    reading.3: reading:et-ego-nesciebam reading:et-ego-vidi

- passages:
    - proper/barnabas/epistle
    - proper/barnabas/epistle/paschal
  rows:
    reading: reading reading:pervenit-autem reading:qui-cum reading:quia-erat
    reading.2: reading:quia-erat reading:profectus-est reading:et-annum
    reading.3: reading:erant-autem
    reading.4: reading:ministrantibus-autem reading:tunc-ieiunantes

- passages:
    - proper/barnabas/gospel
    - proper/barnabas/gospel/paschal
    - proper/commemoration-of-paul/gospel
  rows:
    reading: reading
    reading.2: reading:cavete-autem reading:et-ad
    reading.3: reading:cum-autem reading:non-enim
    reading.4: reading:tradet-autem reading:et-eritis

- passages:
    - proper/bartholomew/epistle
  rows:
    reading: reading reading:et-quosdam
    reading.2: reading:numquid-omnes reading:numquid-omnes-virtutes reading:aemulamini-autem

- passages:
    - proper/bartholomew/gospel
  rows:
    reading: reading
    reading.2: reading:et-cum reading:simonem-quem reading:matthaeum-et reading:et-iudam
    reading.3: reading:et-descendens reading:qui-venerant
    reading.4: reading:qui-venerant reading:et-omnis

- passages:
    - proper/basil/gospel
  rows:
    reading: reading reading:et-qui
    reading.2: reading:quis-enim reading:ne-posteaquam reading:dicentes-quia
    reading.3: reading:aut-quis
    reading.4: reading:alioquin-adhuc reading:sic-ergo
    reading.5: reading:bonum-est reading:neque-in

- passages:
    - proper/basilicas-of-peter-and-paul/epistle
    - proper/dedication-of-the-lateran/epistle
  rows:
    reading: reading
    reading.2: reading:et-audivi reading:et-absterget reading:et-dixit

- passages:
    - proper/basilicas-of-peter-and-paul/gospel
    - proper/dedication-of-the-lateran/gospel
  rows:
    reading: reading reading:et-ecce reading:et-quaerebat reading:et-praecurrens
    reading.2: reading:et-cum reading:et-festinans
    reading.3: reading:et-cum-viderent reading:stans-autem
    reading.4: reading:ait-iesus reading:venit-enim

- passages:
    - proper/beheading-of-john-the-baptist/epistle
  rows:
    reading: reading
    reading.2: reading:ego-quippe reading:et-bellabunt

- passages:
    - proper/beheading-of-john-the-baptist/gospel
  rows:
    reading: reading reading:dicebat-enim reading:herodias-autem
    reading.2: reading:herodes-enim reading:et-cum
    reading.3: reading:cumque-introisset reading:et-iuravit
    reading.4: reading:quae-cum reading:cumque-introisset-statim
    reading.5: reading:et-contristatus reading:sed-misso reading:et-attulit
    reading.6: reading:quo-audito

- passages:
    - proper/bernard/epistle
    - proper/gregory-nazianzen/epistle/paschal
  rows:
    reading: reading reading:aperiet-os
    reading.2: reading:si-enim reading:et-ipse reading:et-ipse-diriget
    reading.3: reading:ipse-palam reading:collaudabunt-multi reading:non-recedet reading:sapientiam-eius

- passages:
    - proper/bibiana/epistle
    - proper/cecilia/epistle
    - proper/christina/epistle
    - proper/prisca/epistle
  rows:
    reading: reading
    reading.2: reading:invocavi-dominum reading:laudabo-nomen reading:et-liberasti reading:propterea-confitebor

- passages:
    - proper/birth-of-mary/epistle
    - proper/immaculate-conception/epistle
  rows:
    reading: reading reading:ab-aeterno reading:nondum-erant
    reading.2: reading:necdum-montes reading:adhuc-terram
    reading.3: reading:quando-praeparabat reading:quando-aethera reading:quando-circumdabat
    reading.4: reading:quando-circumdabat reading:cum-eo reading:ludens-in reading:nunc-ergo
    reading.5: reading:audite-disciplinam reading:beatus-homo reading:qui-me

- passages:
    - proper/birth-of-mary/gospel
    - proper/joachim/gospel
  rows:
    reading: reading reading:abraham-genuit
    reading.2: reading:iudas-autem reading:aram-autem reading:salmon-autem
    reading.3: reading:salmon-autem reading:david-autem reading:salomon-autem
    reading.4: reading:asa-autem reading:ozias-autem reading:ezechias-autem
    reading.5: reading:iosias-autem reading:et-post reading:zorobabel-autem
    reading.6: reading:azor-autem reading:eliud-autem reading:iacob-autem

- passages:
    - proper/blaise/epistle
    - proper/eusebius-of-vercelli/epistle
  rows:
    reading: reading reading:qui-consolatur
    reading.2: reading:quoniam-sicut reading:sive-autem reading:ut-spes

- passages:
    - proper/blaise/gospel
    - proper/canute/gospel
    - proper/eusebius-of-vercelli/gospel
    - proper/stigmata-of-francis/gospel
    - proper/vigil-of-lawrence/gospel
  rows:
    reading: reading reading:qui-enim
    reading.2: reading:quid-enim reading:filius-enim

- passages:
    - proper/boniface-of-tarsus/epistle/paschal
    - proper/fidelis/epistle/paschal
    - proper/hermenegild/epistle/paschal
    - proper/nereus-and-companions/epistle/paschal
    - proper/philip-and-james/epistle/paschal
    - proper/stanislaus/epistle/paschal
    - proper/venantius/epistle/paschal
  rows:
    reading: reading reading:videntes-turbabuntur reading:dicentes-intra
    reading.2: reading:dicentes-intra reading:nos-insensati reading:ecce-quomodo

- passages:
    - proper/boniface-of-tarsus/gospel/paschal
    - proper/fidelis/gospel/paschal
    - proper/george/gospel/paschal
    - proper/peter-of-verona/gospel/paschal
    - proper/stanislaus/gospel/paschal
    - proper/venantius/gospel/paschal
  rows:
    reading: reading reading:omnem-palmitem
    reading.2: reading:iam-vos reading:manete-in
    reading.3: reading:ego-sum-vitis
    reading.4: reading:si-quis reading:si-manseritis

- passages:
    - proper/boniface/epistle
    - proper/boniface/epistle/paschal
    - proper/seven-servite-founders/epistle
  rows:
    reading: reading reading:multam-gloriam
    reading.2: reading:dominantes-in reading:et-imperantes reading:in-peritia reading:homines-divites reading:omnes-isti
    reading.3: reading:qui-de reading:et-sunt
    reading.4: reading:sed-illi reading:cum-semine reading:hereditas-sancta reading:et-filii
    reading.5: reading:corpora-ipsorum reading:sapientiam-ipsorum

- passages:
    - proper/bridget/epistle
    - proper/monica/epistle/paschal
  rows:
    reading: reading reading:si-qua
    reading.2: reading:quae-autem reading:nam-quae
    reading.3: reading:et-hoc reading:si-quis
    reading.4: reading:vidua-eligatur reading:in-operibus

- passages:
    - proper/cajetan/gospel
    - proper/pentecost-14/gospel
  rows:
    reading: reading
    reading.2: reading reading:ideo-dico
    reading.3: reading:respicite-volatilia reading:quis-autem
    reading.4: reading:et-de reading:dico-autem
    reading.5: reading:si-autem
    reading.6: reading:nolite-ergo reading:haec-enim reading:quaerite-ergo

- passages:
    - proper/camillus/epistle
    - proper/pentecost-2/epistle
  rows:
    reading: reading reading:nos-scimus reading:omnis-qui
    reading.2: reading:in-hoc reading:qui-habuerit reading:filioli-mei

- passages:
    - proper/camillus/gospel
  rows:
    reading: reading reading:maiorem-hac
    reading.2: reading:vos-amici reading:iam-non
    reading.3: reading:non-vos

- passages:
    - proper/canute/epistle
    - proper/joseph-calasanz/epistle
    - proper/louis/epistle
    - proper/valentine/epistle
    - proper/wenceslaus/epistle
  rows:
    reading: reading
    reading.2: reading:in-fraude reading:custodivit-illum
    reading.3: reading:haec-venditum reading:et-in

- passages:
    - proper/chair-of-peter/epistle
  rows:
    reading: reading reading:secundum-praescientiam
    reading.2: reading:benedictus-deus reading:in-hereditatem reading:qui-in
    reading.3: reading:in-quo reading:ut-probatio

- passages:
    - proper/christ-the-king/epistle
  rows:
    reading: reading reading:qui-eripuit reading:in-quo
    reading.2: reading:qui-est reading:quoniam-in reading:et-ipse
    reading.3: reading:et-ipse-est reading:quia-in reading:et-per

- passages:
    - proper/christ-the-king/gospel
  rows:
    reading: reading reading:respondit-iesus reading:respondit-pilatus
    reading.2: reading:respondit-iesus-regnum
    reading.3: reading:dixit-itaque

- passages:
    - proper/christmas-dawn/gospel
    - proper/christmas-octave/gospel
    - proper/our-lady-after-christmas/gospel
  rows:
    reading: reading reading:et-venerunt
    reading.2: reading:videntes-autem reading:et-omnes
    reading.3: reading:maria-autem reading:et-reversi

- passages:
    - proper/christmas-eve/gospel
    - proper/joseph/gospel
    - proper/joseph/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:ioseph-autem reading:haec-autem
    reading.3: reading:pariet-autem

- passages:
    - proper/christmas-midnight/gospel
  rows:
    reading: reading
    reading.2: reading:haec-descriptio reading:et-ibant reading:ascendit-autem reading:ut-profiteretur
    reading.3: reading:factum-est reading:et-peperit
    reading.4: reading:et-pastores reading:et-ecce reading:et-dixit
    reading.5: reading:quia-natus reading:et-hoc
    reading.6: reading:et-subito reading:gloria-in

- passages:
    - proper/christmas/epistle
  rows:
    reading: reading reading:novissime-diebus reading:qui-cum reading:tanto-melior
    reading.2: reading:cui-enim reading:et-cum
    reading.3: reading:et-ad reading:ad-filium
    reading.4: reading:dilexisti-iustitiam reading:et-tu
    reading.5: reading:ipsi-peribunt reading:et-velut

- passages:
    - proper/christmas/gospel
  rows:
    reading: reading reading:hoc-erat
    reading.2: reading:omnia-per reading:in-ipso reading:et-lux
    reading.3: reading:fuit-homo reading:hic-venit reading:non-erat
    reading.4: reading:erat-lux reading:in-mundo reading:in-propria
    reading.5: reading:quotquot-autem reading:qui-non
    reading-2: reading:et-verbum
    reading-3: reading:et-habitavit

- passages:
    - proper/chrysanthus-and-daria/gospel
  rows:
    reading: reading reading:profecto-testificamini
    reading.2: reading:propterea-et reading:ut-inquiratur reading:a-sanguine

- passages:
    - proper/clement/epistle
    - proper/pentecost-23/epistle
  rows:
    reading: reading reading:multi-enim
    reading.2: reading:quorum-finis reading:nostra-autem reading:qui-reformabit
    reading.3: reading:itaque-fratres reading:evodiam-rogo
    reading.4: reading:etiam-rogo

- passages:
    - proper/commemoration-of-paul/epistle
  rows:
    reading: reading reading:neque-enim
    reading.2: reading:audistis-enim reading:et-proficiebam
    reading.3: reading:cum-autem reading:ut-revelaret reading:neque-veni reading:deinde-post
    reading.4: reading:alium-autem reading:quae-autem

- passages:
    - proper/conversion-of-paul/epistle
  rows:
    reading: reading reading:et-petiit
    reading.2: reading:et-cum reading:et-cadens
    reading.3: reading:qui-dixit reading:et-tremens
    reading.4: reading:et-dominus
    reading.5: reading:surrexit-autem reading:et-erat reading:erat-autem
    reading.6: reading:erat-autem reading:et-dominus-ad reading:et-vidit
    reading.7: reading:respondit-autem reading:et-hic
    reading.8: reading:dixit-autem reading:ego-enim
    reading.9: reading:et-abiit
    reading.10: reading:et-confestim reading:et-cum-accepisset reading:et-continuo
    reading.11: reading:stupebant-autem reading:saulus-autem

- passages:
    - proper/cornelius-and-cyprian/epistle
    - proper/vincent-and-anastasius/epistle
    - proper/vitus-and-companions/epistle
  rows:
    reading: reading reading:visi-sunt reading:et-quod reading:et-si
    reading.2: reading:in-paucis
    reading.3: reading:tamquam-aurum reading:fulgebunt-iusti reading:iudicabunt-nationes

- passages:
    - proper/cornelius-and-cyprian/gospel
    - proper/marcellinus-and-companions/gospel
    - proper/nazarius-and-companions/gospel
    - proper/vincent-and-anastasius/gospel
  rows:
    reading: reading
    reading.2: reading:tunc-dicebat reading:et-terraemotus
    reading.3: reading:sed-ante reading:continget-autem
    reading.4: reading:ponite-ergo reading:ego-enim reading:trademini-autem reading:et-eritis reading:et-capillus reading:in-patientia

- passages:
    - proper/corpus-christi/epistle
  rows:
    reading: reading reading:et-gratias
    reading.2: reading:similiter-et reading:quotiescumque-enim
    reading.3: reading:itaque-quicumque reading:probet-autem reading:qui-enim

- passages:
    - proper/corpus-christi/gospel
  rows:
    reading: reading reading:qui-manducat
    reading.2: reading:sicut-misit reading:hic-est

- passages:
    - proper/corpus-christi/sequence
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:quantum-potes
    stanza-3: stanza-1:laudis-thema
    stanza-4: stanza-1:quem-in
    stanza-5: stanza-1:sit-laus
    stanza-6: stanza-1:dies-enim
    stanza-7: stanza-1:in-hac
    stanza-8: stanza-1:vetustatem-novitas
    stanza-9: stanza-1:quod-in
    stanza-10: stanza-1:docti-sacris
    stanza-11: stanza-1:dogma-datur
    stanza-12: stanza-1:quod-non
    stanza-13: stanza-1:sub-diversis
    stanza-14: stanza-1:caro-cibus
    stanza-15: stanza-1:a-sumente
    stanza-16: stanza-1:sumit-unus
    stanza-17: stanza-1:sumunt-boni
    stanza-18: stanza-1:mors-est
    stanza-19: stanza-1:fracto-demum
    stanza-20: stanza-1:nulla-rei
    stanza-21: stanza-1:ecce-panis
    stanza-22: stanza-1:in-figuris
    stanza-23: stanza-1:bone-pastor
    stanza-24: stanza-1:tu-qui

- passages:
    - proper/cosmas-and-damian/epistle
    - proper/eustace-and-companions/epistle
    - proper/primus-and-felician/epistle
  rows:
    reading: reading reading:ideo-accipient
    reading.2: reading:accipiet-armaturam reading:induet-pro reading:sumet-scutum

- passages:
    - proper/cosmas-and-damian/gospel
    - proper/eustace-and-companions/gospel
    - proper/fabian-and-sebastian/gospel
  rows:
    reading: reading reading:qui-venerant
    reading.2: reading:qui-venerant reading:et-omnis reading:et-ipse reading:beati-qui
    reading.3: reading:beati-qui reading:beati-eritis reading:gaudete-in

- passages:
    - proper/cyprian-and-justina/epistle
    - proper/faustinus-and-jovita/epistle
    - proper/hippolytus-and-cassian/epistle
    - proper/januarius-and-companions/epistle
    - proper/marius-and-companions/epistle
    - proper/placid-and-companions/epistle
    - proper/protus-and-hyacinth/epistle
  rows:
    reading: reading reading:et-in
    reading.2: reading:nam-et reading:nolite-itaque
    reading.3: reading:patientia-enim reading:adhuc-enim reading:iustus-autem

- passages:
    - proper/cyprian-and-justina/gospel
    - proper/faustinus-and-jovita/gospel
    - proper/hippolytus-and-cassian/gospel
    - proper/john-and-paul/gospel
    - proper/maccabees/gospel
    - proper/placid-and-companions/gospel
    - proper/protus-and-hyacinth/gospel
    - proper/tiburtius-and-susanna/gospel
  rows:
    reading: reading reading:nihil-autem reading:quoniam-quae
    reading.2: reading:dico-autem reading:ostendam-autem
    reading.3: reading:nonne-quinque reading:sed-et
    reading.4: reading:sed-et reading:dico-autem-vobis

- passages:
    - proper/didacus/epistle
    - proper/felix-of-valois/epistle
    - proper/nicholas-of-tolentino/epistle
    - proper/peter-nolasco/epistle
    - proper/philip-benizi/epistle
    - proper/vincent-de-paul/epistle
  rows:
    reading: reading reading:nos-stulti
    reading.2: reading:usque-in reading:et-laboramus reading:blasphemamur-et reading:non-ut

- passages:
    - proper/didacus/gospel
    - proper/felix-of-valois/gospel
    - proper/francis-of-paola/gospel/paschal
    - proper/nicholas-of-tolentino/gospel
    - proper/paulinus/gospel
    - proper/peter-nolasco/gospel
    - proper/peter-of-alcantara/gospel
    - proper/philip-benizi/gospel
  rows:
    reading: reading reading:vendite-quae
    reading.2: reading:vendite-quae reading:ubi-enim

- passages:
    - proper/easter-2/epistle/paschal
  rows:
    reading: reading reading:qui-peccatum reading:qui-cum reading:qui-peccata
    reading.2: reading:eratis-enim

- passages:
    - proper/easter-2/gospel/paschal
    - proper/josaphat/gospel
  rows:
    reading: reading reading:mercenarius-autem
    reading.2: reading:mercenarius-autem-fugit reading:ego-sum-pastor reading:sicut-novit
    reading.3: reading:et-alias

- passages:
    - proper/easter-3/epistle/paschal
  rows:
    reading: reading reading:conversationem-vestram
    reading.2: reading:subiecti-igitur reading:sive-ducibus reading:quia-sic reading:quasi-liberi
    reading.3: reading:omnes-honorate reading:servi-subditi reading:haec-est

- passages:
    - proper/easter-3/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:dixerunt-ergo reading:dicebant-ergo
    reading.3: reading:dicebant-ergo reading:cognovit-autem
    reading.4: reading:amen-amen reading:mulier-cum
    reading.5: reading:et-vos

- passages:
    - proper/easter-4/epistle/paschal
  rows:
    reading: reading reading:voluntarie-enim reading:scitis-fratres
    reading.2: reading:scitis-fratres reading:ira-enim reading:propter-quod

- passages:
    - proper/easter-4/gospel/paschal
  rows:
    reading: reading reading:sed-quia
    reading.2: reading:sed-ego reading:et-cum
    reading.3: reading:de-peccato-quidem reading:de-iustitia reading:de-iudicio reading:adhuc-multa
    reading.4: reading:cum-autem reading:ille-me

- passages:
    - proper/easter-5/epistle/paschal
  rows:
    reading: reading reading:quia-si reading:consideravit-enim reading:qui-autem
    reading.2: reading:si-quis reading:religio-munda

- passages:
    - proper/easter-5/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:usque-modo reading:haec-in
    reading.3: reading:in-illo reading:ipse-enim
    reading.4: reading:exivi-a reading:dicunt-ei
    reading.5: reading:nunc-scimus

- passages:
    - proper/easter-friday/epistle/paschal
  rows:
    reading: reading
    reading.2: reading:in-quo reading:qui-increduli
    reading.3: reading:quod-et reading:domini-nostri

- passages:
    - proper/easter-friday/gospel/paschal
  rows:
    reading: reading reading:et-videntes
    reading.2: reading:et-accedens reading:euntes-ergo reading:docentes-eos

- passages:
    - proper/easter-friday/sequence/paschal
    - proper/easter-monday/sequence/paschal
    - proper/easter-saturday/sequence/paschal
    - proper/easter-thursday/sequence/paschal
    - proper/easter-tuesday/sequence/paschal
    - proper/easter-wednesday/sequence/paschal
    - proper/easter/sequence/paschal
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:agnus-redemit
    stanza-3: stanza-1:mors-et
    stanza-4: stanza-1:dic-nobis
    stanza-5: stanza-1:sepulcrum-christi
    stanza-6: stanza-1:angelicos-testes
    stanza-7: stanza-1:surrexit-christus
    stanza-8: stanza-1:scimus-christum

- passages:
    - proper/easter-monday/epistle/paschal
  rows:
    reading: reading reading:iesum-a
    reading.2: reading:et-nos reading:hunc-deus reading:non-omni
    reading.3: reading:et-praecepit reading:huic-omnes

- passages:
    - proper/easter-monday/gospel/paschal
  rows:
    reading: reading reading:et-ipsi
    reading.2: reading:et-factum reading:oculi-autem reading:et-ait
    reading.3: reading:et-respondens
    reading.4: reading:quibus-ille reading:et-quomodo
    reading.5: reading:nos-autem
    reading.6: reading:sed-et reading:et-non
    reading.7: reading:et-abierunt reading:et-ipse
    reading.8: reading:nonne-haec reading:et-incipiens reading:et-appropinquaverunt
    reading.9: reading:et-coegerunt reading:et-factum-est
    reading.10: reading:et-aperti reading:et-dixerunt
    reading.11: reading:et-surgentes reading:dicentes-quod reading:et-ipsi-narrabant

- passages:
    - proper/easter-saturday/epistle/paschal
  rows:
    reading: reading reading:sicut-modo reading:si-tamen
    reading.2: reading:ad-quem reading:et-ipsi
    reading.3: reading:propter-quod
    reading.4: reading:vobis-igitur reading:et-lapis
    reading.5: reading:vos-autem reading:qui-aliquando

- passages:
    - proper/easter-saturday/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:cucurrit-ergo
    reading.3: reading:exiit-ergo reading:currebant-autem reading:et-cum
    reading.4: reading:venit-ergo reading:et-sudarium
    reading.5: reading:tunc-ergo reading:nondum-enim

- passages:
    - proper/easter-thursday/epistle/paschal
  rows:
    reading: reading reading:et-surgens
    reading.2: reading:et-surgens reading:et-revertebatur
    reading.3: reading:dixit-autem reading:accurrens-autem reading:qui-ait
    reading.4: reading:qui-ait reading:locus-autem
    reading.5: reading:in-humilitate reading:respondens-autem
    reading.6: reading:aperiens-autem reading:et-dum
    reading.7: reading:dixit-autem-philippus reading:et-iussit
    reading.8: reading:cum-autem reading:philippus-autem

- passages:
    - proper/easter-thursday/gospel/paschal
  rows:
    reading: reading reading:et-vidit reading:dicunt-ei
    reading.2: reading:dicunt-ei reading:haec-cum reading:dicit-ei
    reading.3: reading:dicit-ei
    reading.4: reading:dicit-ei-iesus reading:dicit-ei-iesus-noli
    reading.5: reading:dicit-ei-iesus-noli reading:venit-maria

- passages:
    - proper/easter-tuesday/epistle/paschal
  rows:
    reading: reading reading:viri-fratres
    reading.2: reading:qui-enim reading:et-nullam
    reading.3: reading:cumque-consummassent reading:deus-vero reading:qui-simul
    reading.4: reading:et-nos reading:quoniam-hanc

- passages:
    - proper/easter-tuesday/gospel/paschal
  rows:
    reading: reading reading:conturbati-vero reading:et-dixit
    reading.2: reading:videte-manus reading:et-cum
    reading.3: reading:adhuc-autem reading:at-illi reading:et-cum-manducasset
    reading.4: reading:et-dixit-ad
    reading.5: reading:tunc-aperuit reading:et-dixit-eis reading:et-praedicari

- passages:
    - proper/easter-wednesday/epistle/paschal
  rows:
    reading: reading reading:deus-abraham
    reading.2: reading:vos-autem reading:auctorem-vero
    reading.3: reading:et-nunc reading:deus-autem reading:paenitemini-igitur

- passages:
    - proper/easter-wednesday/gospel/paschal
  rows:
    reading: reading reading:erant-simul
    reading.2: reading:dicit-eis
    reading.3: reading:mane-autem reading:dixit-ergo reading:dicit-eis-mittite
    reading.4: reading:dicit-eis-mittite reading:dixit-ergo-discipulus
    reading.5: reading:alii-autem reading:ut-ergo
    reading.6: reading:dicit-eis-iesus reading:ascendit-simon reading:dicit-eis-iesus-venite
    reading.7: reading:dicit-eis-iesus-venite reading:et-venit reading:hoc-iam

- passages:
    - proper/easter/gospel/paschal
  rows:
    reading: reading reading:et-valde reading:et-dicebant reading:et-respicientes
    reading.2: reading:et-introeuntes reading:qui-dicit reading:sed-ite

- passages:
    - proper/epiphany-1/epistle
  rows:
    reading: reading reading:et-nolite
    reading.2: reading:dico-enim
    reading.3: reading:sicut-enim reading:ita-multi

- passages:
    - proper/epiphany-1/gospel
    - proper/holy-family/gospel
  rows:
    reading: reading reading:consummatisque-diebus
    reading.2: reading:existimantes-autem reading:et-non reading:et-factum
    reading.3: reading:stupebant-autem reading:et-videntes
    reading.4: reading:et-ait reading:et-ipsi
    reading.5: reading:et-descendit reading:et-iesus

- passages:
    - proper/epiphany-2/epistle
  rows:
    reading: reading reading:sive-ministerium reading:qui-exhortatur reading:dilectio-sine
    reading.2: reading:dilectio-sine reading:caritate-fraternitatis reading:sollicitudine-non reading:spe-gaudentes reading:necessitatibus-sanctorum
    reading.3: reading:benedicite-persequentibus reading:gaudere-cum reading:idipsum-invicem

- passages:
    - proper/epiphany-2/gospel
  rows:
    reading: reading reading:vocatus-est
    reading.2: reading:et-deficiente reading:et-dicit reading:dicit-mater
    reading.3: reading:erant-autem reading:dicit-eis reading:et-dicit-eis
    reading.4: reading:ut-autem reading:et-dicit-ei
    reading.5: reading:hoc-fecit

- passages:
    - proper/epiphany-3-resumed/epistle
    - proper/epiphany-3/epistle
  rows:
    reading: reading reading:nulli-malum reading:si-fieri reading:non-vosmetipsos
    reading.2: reading:sed-si reading:noli-vinci

- passages:
    - proper/epiphany-3-resumed/gospel
    - proper/epiphany-3/gospel
  rows:
    reading: reading reading:et-ecce reading:et-extendens
    reading.2: reading:et-ait reading:cum-autem reading:et-dicens
    reading.3: reading:et-ait-illi reading:et-respondens
    reading.4: reading:nam-et reading:audiens-autem
    reading.5: reading:dico-autem reading:filii-autem
    reading.6: reading:et-dixit

- passages:
    - proper/epiphany-4-resumed/gospel
    - proper/epiphany-4/gospel
  rows:
    reading: reading reading:et-ecce reading:et-accesserunt
    reading.2: reading:et-dicit reading:porro-homines

- passages:
    - proper/epiphany-5-resumed/epistle
    - proper/epiphany-5/epistle
    - proper/holy-family/epistle
  rows:
    reading: reading reading:supportantes-invicem reading:super-omnia
    reading.2: reading:et-pax reading:verbum-christi
    reading.3: reading:omne-quodcumque

- passages:
    - proper/epiphany-5-resumed/gospel
    - proper/epiphany-5/gospel
  rows:
    reading: reading reading:cum-autem
    reading.2: reading:cum-autem-crevisset reading:accedentes-autem
    reading.3: reading:et-ait reading:et-ait-non
    reading.4: reading:sinite-utraque

- passages:
    - proper/epiphany-6-resumed/epistle
    - proper/epiphany-6/epistle
  rows:
    reading: reading reading:memores-operis reading:scientes-fratres reading:quia-evangelium
    reading.2: reading:et-vos reading:ita-ut
    reading.3: reading:a-vobis reading:ipsi-enim reading:et-exspectare

- passages:
    - proper/epiphany-6-resumed/gospel
    - proper/epiphany-6/gospel
  rows:
    reading: reading reading:quod-minimum
    reading.2: reading:aliam-parabolam
    reading.3: reading:haec-omnia reading:ut-impleretur

- passages:
    - proper/epiphany/gospel
  rows:
    reading: reading reading:dicentes-ubi
    reading.2: reading:audiens-autem reading:et-congregans
    reading.3: reading:at-illi reading:et-tu
    reading.4: reading:tunc-herodes reading:et-mittens reading:qui-cum
    reading.5: reading:videntes-autem reading:et-intrantes
    reading-2: reading:et-procidentes
    reading-3: reading:et-apertis reading:et-responso

- passages:
    - proper/fabian-and-sebastian/epistle
    - proper/four-crowned-martyrs/epistle
    - proper/maccabees/epistle
    - proper/tiburtius-and-susanna/epistle
  rows:
    reading: reading reading:exstinxerunt-impetum reading:acceperunt-mulieres
    reading.2: reading:alii-vero reading:lapidati-sunt reading:quibus-dignus
    reading.3: reading:et-hi

- passages:
    - proper/francis-caracciolo/epistle
    - proper/francis-caracciolo/epistle/paschal
  rows:
    reading: reading reading:senectus-enim reading:et-aetas
    reading.2: reading:placens-deo reading:raptus-est
    reading.3: reading:fascinatio-enim reading:consummatus-in reading:placita-enim

- passages:
    - proper/francis-of-assisi/epistle
    - proper/stigmata-of-francis/epistle
  rows:
    reading: reading
    reading.2: reading:in-christo reading:et-quicumque
    reading.3: reading:de-cetero reading:gratia-domini

- passages:
    - proper/francis-of-assisi/gospel
    - proper/margaret-mary/gospel
    - proper/matthias/gospel
    - proper/paul-the-hermit/gospel
    - proper/primus-and-felician/gospel
    - proper/primus-and-felician/gospel/paschal
  rows:
    reading: reading reading:ita-pater
    reading.2: reading:omnia-mihi reading:venite-ad
    reading.3: reading:tollite-iugum reading:iugum-enim

- passages:
    - proper/francis-of-paola/epistle/paschal
    - proper/paul-the-hermit/epistle
    - proper/peter-of-alcantara/epistle
  rows:
    reading: reading
    reading.2: reading:verumtamen-existimo reading:et-inveniar reading:ad-cognoscendum reading:si-quo
    reading.3: reading:non-quod

- passages:
    - proper/francis-xavier/gospel
  rows:
    reading: reading reading:qui-crediderit
    reading.2: reading:signa-autem reading:serpentes-tollent

- passages:
    - proper/gabriel-of-our-lady-of-sorrows/epistle
  rows:
    reading: reading reading:nolite-diligere
    reading.2: reading:nolite-diligere reading:quoniam-omne reading:et-mundus

- passages:
    - proper/gabriel-of-our-lady-of-sorrows/gospel
  rows:
    reading: reading reading:quos-cum
    reading.2: reading:amen-dico reading:et-complexans
    reading.3: reading:et-cum reading:iesus-autem
    reading.4: reading:praecepta-nosti reading:at-ille
    reading.5: reading:iesus-autem-intuitus

- passages:
    - proper/gorgonius/gospel
    - proper/pantaleon/gospel
    - proper/polycarp/gospel
    - proper/romanus/gospel
    - proper/saturninus/gospel
  rows:
    reading: reading reading:quod-dico
    reading.2: reading:et-nolite
    reading.3: reading:nonne-duo reading:vestri-autem
    reading.4: reading:nolite-ergo reading:omnis-ergo

- passages:
    - proper/gospel-of-the-palms
  rows:
    reading: reading reading:dicens-eis
    reading.2: reading:et-si reading:hoc-autem reading:dicite-filiae
    reading.3: reading:euntes-autem reading:et-adduxerunt
    reading.4: reading:plurima-autem reading:turbae-autem

- passages:
    - proper/guardian-angels/epistle
  rows:
    reading: reading
    reading.2: reading:observa-eum reading:quod-si reading:praecedetque-te

- passages:
    - proper/guardian-angels/gospel
    - proper/michael/gospel
  rows:
    reading: reading reading:et-advocans reading:et-dixit
    reading.2: reading:quicumque-ergo reading:et-qui
    reading.3: reading:qui-autem reading:vae-mundo
    reading.4: reading:si-autem
    reading.5: reading:et-si
    reading.6: reading:videte-ne

- passages:
    - proper/hermenegild/gospel/paschal
    - proper/simeon/gospel
    - proper/timothy/gospel
  rows:
    reading: reading reading:et-qui
    reading.2: reading:quis-enim reading:ne-posteaquam reading:dicentes-quia
    reading.3: reading:aut-quis
    reading.4: reading:alioquin-adhuc reading:sic-ergo

- passages:
    - proper/holy-cross/epistle
  rows:
    reading: reading reading:qui-cum reading:sed-semetipsum
    reading.2: reading:humiliavit-semetipsum reading:propter-quod
    reading-2: reading:ut-in
    reading-3: reading:et-omnis

- passages:
    - proper/holy-cross/gospel
  rows:
    reading: reading reading:et-ego
    reading.2: reading:hoc-autem reading:respondit-ei
    reading.3: reading:dixit-ergo reading:dum-lucem-habetis-credite

- passages:
    - proper/holy-innocents/epistle
  rows:
    reading: reading reading:et-audivi
    reading.2: reading:et-cantabant
    reading.3: reading:hi-sunt reading:et-in

- passages:
    - proper/holy-innocents/gospel
  rows:
    reading: reading
    reading.2: reading:qui-consurgens reading:et-erat
    reading.3: reading:tunc-herodes
    reading.4: reading:tunc-adimpletum reading:vox-in

- passages:
    - proper/holy-name-of-mary/epistle
    - proper/immaculate-heart/epistle
    - proper/motherhood-of-mary/epistle
    - proper/our-lady-of-mount-carmel/epistle
    - proper/vigil-of-assumption/epistle
  rows:
    reading: reading reading:ego-mater reading:in-me
    reading.2: reading:transite-ad reading:spiritus-enim reading:memoria-mea
    reading.3: reading:qui-edunt reading:qui-audit reading:qui-elucidant

- passages:
    - proper/holy-name/epistle
  rows:
    reading: reading reading:si-nos reading:notum-sit
    reading.2: reading:hic-est reading:et-non

- passages:
    - proper/holy-thursday/epistle
  rows:
    reading: reading reading:unusquisque-enim reading:numquid-domos
    reading.2: reading:numquid-domos
    reading.3: reading:ego-enim reading:et-gratias
    reading.4: reading:similiter-et reading:quotiescumque-enim
    reading.5: reading:itaque-quicumque reading:probet-autem
    reading.6: reading:qui-enim reading:ideo-inter reading:quod-si reading:dum-iudicamur

- passages:
    - proper/holy-thursday/gospel
  rows:
    reading: reading
    reading.2: reading:et-cena reading:sciens-quia reading:surgit-a
    reading.3: reading:deinde-mittit reading:venit-ergo
    reading.4: reading:respondit-iesus reading:dicit-ei
    reading.5: reading:dicit-ei-simon reading:dicit-ei-iesus
    reading.6: reading:sciebat-enim reading:postquam-ergo
    reading.7: reading:vos-vocatis reading:si-ergo reading:exemplum-enim

- passages:
    - proper/holy-week-monday/epistle
  rows:
    reading: reading reading:corpus-meum
    reading.2: reading:dominus-deus-auxiliator reading:iuxta-est
    reading.3: reading:iuxta-est reading:ecce-dominus
    reading.4: reading:quis-ex

- passages:
    - proper/holy-week-monday/gospel
  rows:
    reading: reading reading:fecerunt-autem
    reading.2: reading:maria-ergo
    reading.3: reading:dixit-ergo reading:quare-hoc
    reading.4: reading:dixit-autem reading:dixit-ergo-iesus
    reading.5: reading:pauperes-enim reading:cognovit-ergo

- passages:
    - proper/holy-week-tuesday/epistle
  rows:
    reading: reading reading:et-ego
    reading.2: reading:tu-autem

- passages:
    - proper/holy-week-tuesday/gospel
  rows:
    reading: reading
    reading-2: reading:sedete-hic
    reading-3: reading:et-assumit reading:et-ait
    reading-4: reading:tristis-est
    reading-5: reading:et-cum reading:et-dixit
    reading-6: reading:abba-pater
    reading-7: reading:et-venit
    reading-8: reading:simon-dormis reading:vigilate-et
    reading-9: reading:et-iterum reading:et-reversus reading:et-venit-tertio
    reading-10: reading:dormite-iam reading:surgite-eamus
    reading-11: reading:et-adhuc reading:dederat-autem
    reading-12: reading:quemcumque-osculatus
    reading-13: reading:et-cum-venisset
    reading-14: reading:ave-rabbi
    reading-15: reading:et-osculatus reading:at-illi reading:unus-autem reading:et-respondens
    reading-16: reading:tamquam-ad reading:cotidie-eram
    reading-17: reading:tunc-discipuli reading:adolescens-autem reading:at-ille
    reading-17.2: reading:et-adduxerunt reading:petrus-autem
    reading-17.3: reading:summi-vero reading:multi-enim reading:et-quidam
    reading-18: reading:quoniam-nos
    reading-19: reading:et-non reading:et-exsurgens
    reading-20: reading:non-respondes
    reading-21: reading:ille-autem
    reading-22: reading:tu-es
    reading-23: reading:iesus-autem
    reading-24: reading:ego-sum
    reading-25: reading:summus-autem
    reading-26: reading:quid-adhuc reading:audistis-blasphemiam
    reading-27: reading:qui-omnes reading:et-coeperunt
    reading-28: reading:prophetiza
    reading-29: reading:et-ministri reading:et-cum-esset reading:et-cum-vidisset
    reading-30: reading:et-tu
    reading-31: reading:at-ille-negavit
    reading-32: reading:neque-scio
    reading-33: reading:et-exiit reading:rursus-autem reading:at-ille-iterum
    reading-34: reading:vere-ex
    reading-35: reading:ille-autem-coepit reading:et-statim
    reading-35.2: reading:et-statim reading:et-confestim reading:et-interrogavit
    reading-36: reading:tu-es-rex
    reading-37: reading:at-ille-respondens
    reading-38: reading:tu-dicis
    reading-39: reading:et-accusabant reading:pilatus-autem
    reading-40: reading:non-respondes-quidquam
    reading-41: reading:iesus-autem-amplius reading:per-diem
    reading-41.2: reading:erat-autem reading:et-cum-ascendisset reading:pilatus-autem-respondit
    reading-42: reading:vultis-dimittam
    reading-43: reading:sciebat-enim reading:pontifices-autem reading:pilatus-autem-iterum
    reading-44: reading:quid-ergo
    reading-45: reading:at-illi-iterum
    reading-46: reading:crucifige-eum
    reading-47: reading:pilatus-vero
    reading-48: reading:quid-enim
    reading-49: reading:at-illi-magis
    reading-50: reading:crucifige-eum-2
    reading-51: reading:pilatus-autem-volens reading:milites-autem reading:et-induunt reading:et-coeperunt-salutare
    reading-52: reading:ave-rex
    reading-53: reading:et-percutiebant reading:et-postquam
    reading-53.2: reading:et-angariaverunt reading:et-perducunt reading:et-dabant reading:et-crucifigentes reading:erat-autem-hora reading:et-erat
    reading-53.3: reading:et-cum-eo reading:et-impleta reading:et-praetereuntes
    reading-54: reading:vah-qui reading:salvum-fac
    reading-55: reading:similiter-et
    reading-56: reading:alios-salvos reading:christus-rex
    reading-57: reading:et-qui reading:et-facta reading:et-hora
    reading-58: reading:eloi-eloi
    reading-59: reading:quod-est
    reading-60: reading:deus-meus
    reading-61: reading:et-quidam-de
    reading-62: reading:ecce-eliam
    reading-63: reading:currens-autem
    reading-64: reading:sinite-videamus
    reading-65: reading:iesus-autem-emissa
    reading-66: reading:et-velum reading:videns-autem
    reading-67: reading:vere-hic
    reading-68: reading:erant-autem reading:et-cum-esset-in
    reading-68.2: reading:et-cum-iam reading:venit-ioseph
    reading-68.3: reading:pilatus-autem-mirabatur reading:et-cum-cognovisset
    reading-68.4: reading:ioseph-autem

- passages:
    - proper/holy-week-wednesday/epistle
  rows:
    reading: reading
    reading.2: reading:et-ascendet reading:despectum-et
    reading.3: reading:vere-languores reading:ipse-autem
    reading.4: reading:omnes-nos
    reading.5: reading:oblatus-est reading:de-angustia
    reading.6: reading:de-angustia reading:et-dabit
    reading.7: reading:et-dominus reading:pro-eo
    reading.8: reading:ideo-dispertiam

- passages:
    - proper/holy-week-wednesday/gospel
  rows:
    reading: reading reading:et-cum
    reading-2: reading:orate-ne
    reading-3: reading:et-ipse reading:dicens
    reading-4: reading:pater-si
    reading-5: reading:apparuit-autem reading:et-factus-est reading:et-cum-surrexisset reading:et-ait
    reading-6: reading:quid-dormitis
    reading-7: reading:adhuc-eo reading:iesus-autem
    reading-8: reading:iuda-osculo
    reading-9: reading:videntes-autem
    reading-10: reading:domine-si
    reading-11: reading:et-percussit reading:respondens-autem
    reading-12: reading:sinite-usque
    reading-13: reading:et-cum-tetigisset reading:dixit-autem
    reading-14: reading:quasi-ad reading:cum-cotidie
    reading-15: reading:comprehendentes-autem reading:accenso-autem reading:quem-cum
    reading-16: reading:et-hic
    reading-17: reading:at-ille
    reading-18: reading:mulier-non
    reading-19: reading:et-post
    reading-20: reading:et-tu
    reading-21: reading:petrus-vero
    reading-22: reading:o-homo
    reading-23: reading:et-intervallo
    reading-24: reading:vere-et
    reading-25: reading:et-ait-petrus
    reading-26: reading:homo-nescio
    reading-27: reading:et-continuo reading:et-conversus
    reading-27.2: reading:et-egressus reading:et-viri reading:et-velaverunt
    reading-28: reading:prophetiza-quis
    reading-29: reading:et-alia reading:et-ut
    reading-30: reading:si-tu
    reading-31: reading:et-ait-illis
    reading-32: reading:si-vobis reading:si-autem reading:ex-hoc
    reading-33: reading:dixerunt-autem
    reading-34: reading:tu-ergo
    reading-35: reading:qui-ait
    reading-36: reading:vos-dicitis
    reading-37: reading:at-illi
    reading-38: reading:quid-adhuc
    reading-39: reading:et-surgens reading:coeperunt-autem
    reading-40: reading:hunc-invenimus
    reading-41: reading:pilatus-autem
    reading-42: reading:tu-es
    reading-43: reading:at-ille-respondens
    reading-44: reading:tu-dicis
    reading-45: reading:ait-autem
    reading-46: reading:nihil-invenio
    reading-47: reading:at-illi-invalescebant
    reading-48: reading:commovet-populum
    reading-49: reading:pilatus-autem-audiens reading:et-ut-cognovit
    reading-49.2: reading:herodes-autem reading:interrogabat-autem
    reading-49.3: reading:interrogabat-autem reading:stabant-autem reading:sprevit-autem
    reading-49.4: reading:et-facti reading:pilatus-autem-convocatis reading:dixit-ad
    reading-50: reading:obtulistis-mihi reading:sed-neque reading:emendatum-ergo
    reading-51: reading:necesse-autem reading:exclamavit-autem
    reading-52: reading:tolle-hunc
    reading-53: reading:qui-erat reading:iterum-autem reading:at-illi-succlamabant
    reading-54: reading:crucifige-crucifige
    reading-55: reading:ille-autem
    reading-56: reading:quid-enim
    reading-57: reading:at-illi-instabant reading:et-pilatus reading:dimisit-autem
    reading-57.2: reading:et-cum-ducerent reading:sequebatur-autem reading:conversus-autem
    reading-58: reading:filiae-ierusalem reading:quoniam-ecce
    reading-58.2: reading:tunc-incipient reading:quia-si
    reading-59: reading:ducebantur-autem reading:et-postquam reading:iesus-autem-dicebat
    reading-60: reading:pater-dimitte
    reading-61: reading:dividentes-vero reading:et-stabat
    reading-62: reading:alios-salvos
    reading-63: reading:illudebant-autem reading:et-dicentes
    reading-64: reading:si-tu-es
    reading-65: reading:erat-autem reading:unus-autem
    reading-66: reading:si-tu-es-christus
    reading-67: reading:respondens-autem-alter
    reading-68: reading:neque-tu reading:et-nos
    reading-69: reading:et-dicebat
    reading-70: reading:domine-memento
    reading-71: reading:et-dixit
    reading-72: reading:amen-dico
    reading-73: reading:erat-autem-fere reading:et-obscuratus reading:et-clamans
    reading-74: reading:pater-in
    reading-75: reading:et-haec
    reading-76: reading:videns-autem
    reading-77: reading:vere-hic
    reading-78: reading:et-omnis
    reading-78.2: reading:stabant-autem-omnes reading:et-ecce reading:hic-non reading:hic-accessit reading:et-depositum

- passages:
    - proper/holy-week-wednesday/lesson-1
  rows:
    reading: reading reading:quis-est
    reading.2: reading:quis-est reading:quare-ergo
    reading.3: reading:torcular-calcavi
    reading.4: reading:dies-enim reading:circumspexi-et
    reading.5: reading:et-conculcavi reading:miserationum-domini

- passages:
    - proper/ignatius-of-antioch/epistle
  rows:
    reading: reading reading:sicut-scriptum reading:sed-in
    reading.2: reading:certus-sum reading:neque-altitudo

- passages:
    - proper/irenaeus/epistle
  rows:
    reading: reading reading:et-quia
    reading.2: reading:omnis-scriptura reading:ut-perfectus
    reading.3: reading:testificor-coram reading:praedica-verbum
    reading.4: reading:erit-enim reading:et-a reading:tu-vero

- passages:
    - proper/irenaeus/gospel
  rows:
    reading: reading
    reading.2: reading:nonne-duo reading:vestri-autem reading:nolite-ergo
    reading.3: reading:omnis-ergo reading:qui-autem

- passages:
    - proper/james/epistle
  rows:
    reading: reading reading:nos-stulti
    reading.2: reading:usque-in reading:et-laboramus reading:blasphemamur-et
    reading.3: reading:non-ut reading:nam-si

- passages:
    - proper/james/gospel
  rows:
    reading: reading reading:qui-dixit
    reading.2: reading:qui-dixit reading:respondens-autem
    reading.3: reading:respondens-autem reading:ait-illis

- passages:
    - proper/januarius-and-companions/gospel
    - proper/marius-and-companions/gospel
  rows:
    reading: reading reading:et-respondens
    reading.2: reading:multi-enim reading:audituri-enim
    reading.3: reading:consurget-enim reading:haec-autem reading:tunc-tradent
    reading.4: reading:et-tunc reading:et-multi reading:et-quoniam reading:qui-autem

- passages:
    - proper/jerome-emiliani/epistle
  rows:
    reading: reading reading:tunc-erumpet
    reading.2: reading:tunc-invocabis reading:cum-effuderis
    reading.3: reading:et-requiem

- passages:
    - proper/jerome-emiliani/gospel
  rows:
    reading: reading reading:iesus-vero
    reading.2: reading:et-cum reading:et-ecce reading:qui-dixit
    reading.3: reading:qui-dixit reading:dicit-illi reading:honora-patrem
    reading.4: reading:dicit-illi-adolescens reading:ait-illi

- passages:
    - proper/john-and-paul/epistle
  rows:
    reading: reading reading:cum-semine reading:hereditas-sancta reading:et-filii
    reading.2: reading:corpora-ipsorum reading:sapientiam-ipsorum

- passages:
    - proper/john-baptist-de-la-salle/gospel/paschal
    - proper/john-bosco/gospel
    - proper/joseph-calasanz/gospel
  rows:
    reading: reading reading:et-advocans reading:et-dixit
    reading.2: reading:quicumque-ergo reading:et-qui

- passages:
    - proper/john-bosco/epistle
  rows:
    reading: reading reading:modestia-vestra
    reading.2: reading:nihil-solliciti reading:et-pax
    reading.3: reading:de-cetero reading:quae-et

- passages:
    - proper/john-cantius/epistle
  rows:
    reading: reading reading:iudicium-enim reading:quid-proderit
    reading.2: reading:si-autem reading:dicat-autem reading:sic-et

- passages:
    - proper/john-gualbert/gospel
  rows:
    reading: reading
    reading.2: reading:ego-autem reading:ut-sitis
    reading.3: reading:si-enim reading:et-si reading:estote-ergo

- passages:
    - proper/john-leonardi/epistle
  rows:
    reading: reading reading:sed-abdicamus reading:quod-si reading:in-quibus
    reading.2: reading:non-enim reading:quoniam-deus
    reading.3: reading:omnia-enim reading:propter-quod
    reading.4: reading:id-enim reading:non-contemplantibus

- passages:
    - proper/john-of-god/gospel
    - proper/pentecost-17/gospel
  rows:
    reading: reading reading:magister-quod
    reading.2: reading:ait-illi reading:hoc-est
    reading.3: reading:secundum-autem reading:in-his reading:congregatis-autem reading:dicens-quid
    reading.4: reading:dicens-quid reading:ait-illis reading:dixit-dominus
    reading.5: reading:si-ergo reading:et-nemo

- passages:
    - proper/john-the-baptist/epistle
  rows:
    reading: reading
    reading.2: reading:et-posuit reading:et-dixit
    reading.3: reading:et-nunc reading:ecce-dedi reading:reges-videbunt

- passages:
    - proper/john-the-baptist/gospel
  rows:
    reading: reading reading:et-audierunt reading:et-factum
    reading.2: reading:et-respondens reading:et-dixerunt reading:innuebant-autem
    reading.3: reading:et-postulans reading:apertum-est
    reading.4: reading:et-factus reading:et-posuerunt
    reading.5: reading:et-zacharias reading:benedictus-dominus

- passages:
    - proper/john/epistle
  rows:
    reading: reading reading:et-obviabit reading:cibabit-illum reading:et-continebit
    reading.2: reading:et-continebit reading:et-in reading:iucunditatem-et

- passages:
    - proper/john/gospel
  rows:
    reading: reading reading:conversus-petrus
    reading.2: reading:hunc-ergo reading:dicit-ei reading:exiit-ergo
    reading.3: reading:exiit-ergo reading:hic-est

- passages:
    - proper/josaphat/epistle
  rows:
    reading: reading reading:qui-condolere reading:et-propterea
    reading.2: reading:nec-quisquam reading:sic-et reading:quemadmodum-et

- passages:
    - proper/joseph-of-cupertino/epistle
  rows:
    reading: reading reading:et-si
    reading.2: reading:et-si-distribuero reading:caritas-patiens
    reading.3: reading:caritas-patiens reading:non-est reading:non-gaudet reading:omnia-suffert reading:caritas-numquam

- passages:
    - proper/joseph-of-cupertino/gospel
    - proper/pentecost-19/gospel
  rows:
    reading: reading reading:et-misit
    reading.2: reading:iterum-misit reading:illi-autem reading:reliqui-vero
    reading.3: reading:rex-autem reading:tunc-ait
    reading.4: reading:ite-ergo reading:et-egressi
    reading.5: reading:intravit-autem reading:et-ait
    reading.6: reading:tunc-dixit reading:multi-enim

- passages:
    - proper/joseph-the-worker/epistle/paschal
  rows:
    reading: reading reading:et-pax reading:omne-quodcumque
    reading.2: reading:quodcumque-facitis-ex reading:scientes-quod

- passages:
    - proper/joseph-the-worker/gospel/paschal
  rows:
    reading: reading reading:nonne-hic
    reading.2: reading:nonne-hic reading:et-sorores
    reading.3: reading:et-scandalizabantur reading:et-non

- passages:
    - proper/justin/epistle/paschal
  rows:
    reading: reading reading:scriptum-est reading:ubi-sapiens
    reading.2: reading:ubi-sapiens reading:nam-quia
    reading.3: reading:quoniam-et reading:nos-autem reading:ipsis-autem reading:quia-quod
    reading.4: reading:ex-ipso

- passages:
    - proper/justin/gospel/paschal
  rows:
    reading: reading reading:quoniam-quae
    reading.2: reading:dico-autem reading:ostendam-autem
    reading.3: reading:nonne-quinque reading:sed-et
    reading.4: reading:sed-et reading:dico-autem-vobis

- passages:
    - proper/last-sunday-after-pentecost/gospel
  rows:
    reading: reading reading:tunc-qui reading:et-qui reading:et-qui-in
    reading.2: reading:vae-autem reading:orate-autem
    reading.3: reading:erit-enim reading:et-nisi
    reading.4: reading:tunc-si reading:surgent-enim
    reading.5: reading:ecce-praedixi reading:si-ergo reading:sicut-enim
    reading.6: reading:ubicumque-fuerit reading:statim-autem
    reading.7: reading:et-tunc
    reading.8: reading:et-mittet
    reading.9: reading:ab-arbore reading:ita-et
    reading.10: reading:amen-dico reading:caelum-et

- passages:
    - proper/lawrence/epistle
  rows:
    reading: reading reading:unusquisque-prout
    reading.2: reading:potens-est reading:sicut-scriptum
    reading.3: reading:qui-autem

- passages:
    - proper/lent-1-monday/epistle
  rows:
    reading: reading reading:sicut-visitat
    reading.2: reading:et-educam
    reading.3: reading:in-pascuis reading:ego-pascam
    reading.4: reading:quod-perierat

- passages:
    - proper/lent-1-monday/gospel
  rows:
    reading: reading reading:et-congregabuntur reading:et-statuet
    reading.2: reading:tunc-dicet
    reading.3: reading:esurivi-enim reading:nudus-et
    reading.4: reading:tunc-respondebunt reading:quando-autem reading:aut-quando
    reading.5: reading:et-respondens reading:tunc-dicet-et
    reading.6: reading:esurivi-enim-et reading:hospes-eram
    reading.7: reading:tunc-respondebunt-ei
    reading.8: reading:tunc-respondebit reading:et-ibunt

- passages:
    - proper/lent-1-thursday/epistle
  rows:
    reading: reading reading:quid-est
    reading.2: reading:vivo-ego reading:ecce-omnes
    reading.3: reading:et-vir reading:in-montibus reading:et-hominem reading:ad-usuram
    reading.4: reading:in-praeceptis

- passages:
    - proper/lent-1-thursday/gospel
  rows:
    reading: reading reading:et-ecce
    reading.2: reading:qui-non reading:ipse-autem
    reading.3: reading:at-illa reading:qui-respondens reading:at-illa-dixit
    reading.4: reading:tunc-respondens

- passages:
    - proper/lent-1-tuesday/epistle
  rows:
    reading: reading reading:derelinquat-impius
    reading.2: reading:non-enim reading:quia-sicut
    reading.3: reading:et-quomodo reading:sic-erit

- passages:
    - proper/lent-1-tuesday/gospel
  rows:
    reading: reading reading:populi-autem
    reading.2: reading:et-intravit reading:et-dicit
    reading.3: reading:et-accesserunt reading:videntes-autem reading:et-dixerunt
    reading.4: reading:et-dixerunt reading:et-relictis

- passages:
    - proper/lent-1/epistle
  rows:
    reading: reading reading:ait-enim
    reading.2: reading:nemini-dantes reading:sed-in reading:in-plagis reading:in-castitate reading:in-verbo reading:per-gloriam reading:quasi-morientes reading:quasi-tristes

- passages:
    - proper/lent-1/gospel
  rows:
    reading: reading reading:et-cum
    reading.2: reading:et-accedens reading:qui-respondens
    reading.3: reading:tunc-assumpsit reading:et-dixit
    reading.4: reading:ait-illi reading:iterum-assumpsit reading:et-dixit-ei
    reading.5: reading:tunc-dicit reading:tunc-reliquit

- passages:
    - proper/lent-2-friday/epistle
  rows:
    reading: reading reading:putabam-nos
    reading.2: reading:responderunt-fratres reading:aliud-quoque
    reading.3: reading:quod-cum
    reading.4: reading:invidebant-ei reading:cumque-fratres reading:dixit-ad
    reading.5: reading:dixit-ad reading:praesto-sum
    reading.6: reading:praesto-sum reading:invenitque-eum reading:at-ille
    reading.7: reading:dixitque-ei
    reading.8: reading:qui-cum reading:et-mutuo reading:venite-occidamus
    reading.9: reading:audiens-autem reading:non-interficiatis

- passages:
    - proper/lent-2-friday/gospel
  rows:
    reading: reading
    reading.2: reading:cum-autem reading:et-agricolae reading:iterum-misit
    reading.3: reading:novissime-autem reading:agricolae-autem
    reading.4: reading:et-apprehensum reading:cum-ergo reading:aiunt-illi
    reading.5: reading:dicit-illis
    reading.6: reading:ideo-dico reading:et-qui
    reading.7: reading:et-cum reading:et-quaerentes

- passages:
    - proper/lent-2-monday/epistle
  rows:
    reading: reading reading:domine-in reading:nunc-ergo
    reading.2: reading:nunc-ergo reading:inclina-deus
    reading.3: reading:inclina-deus reading:exaudi-domine

- passages:
    - proper/lent-2-monday/gospel
  rows:
    reading: reading reading:dicebant-ergo
    reading.2: reading:et-dicebat reading:dixi-ergo
    reading.3: reading:dicebant-ergo-ei reading:multa-habeo
    reading.4: reading:et-non reading:dixit-ergo reading:et-qui

- passages:
    - proper/lent-2-saturday/epistle
  rows:
    reading: reading reading:affer-mihi
    reading.2: reading:nunc-ergo reading:et-pergens reading:quas-cum
    reading.3: reading:cui-ille reading:si-attrectaverit
    reading.4: reading:ad-quem reading:abiit-et
    reading.5: reading:et-vestibus reading:pelliculasque-haedorum reading:deditque-pulmentum reading:quibus-illatis
    reading.6: reading:quibus-illatis reading:dixitque-iacob reading:rursumque-isaac
    reading.7: reading:rursumque-isaac reading:dixitque-isaac
    reading.8: reading:accessit-ille reading:et-non reading:ait-tu reading:at-ille reading:dixit-ad
    reading.9: reading:accessit-et
    reading.10: reading:det-tibi reading:et-serviant
    reading.11: reading:vix-isaac reading:coctosque-de reading:dixitque-illi
    reading.12: reading:dixitque-illi reading:expavit-isaac
    reading.13: reading:auditis-esau reading:qui-ait
    reading.14: reading:at-ille-subiunxit
    reading.15: reading:respondit-isaac
    reading.16: reading:cui-esau reading:motus-isaac

- passages:
    - proper/lent-2-saturday/gospel
  rows:
    reading: reading reading:et-dixit
    reading.2: reading:et-non reading:et-postquam
    reading.3: reading:et-abiit reading:et-cupiebat reading:in-se reading:surgam-et
    reading.4: reading:iam-non reading:et-surgens
    reading.5: reading:et-surgens reading:dixitque-ei
    reading.6: reading:dixit-autem reading:et-adducite reading:quia-hic
    reading.7: reading:quia-hic reading:erat-autem reading:et-vocavit
    reading.8: reading:isque-dixit reading:indignatus-est
    reading.9: reading:at-ille reading:sed-postquam
    reading.10: reading:at-ipse reading:epulari-autem

- passages:
    - proper/lent-2-thursday/epistle
  rows:
    reading: reading
    reading.2: reading:erit-enim reading:benedictus-vir
    reading.3: reading:et-erit-quasi reading:pravum-est
    reading.4: reading:ego-dominus

- passages:
    - proper/lent-2-thursday/gospel
  rows:
    reading: reading
    reading.2: reading:et-erat reading:cupiens-saturari
    reading.3: reading:factum-est
    reading.4: reading:elevans-autem reading:et-ipse
    reading.5: reading:et-dixit reading:et-in
    reading.6: reading:et-ait reading:habeo-enim
    reading.7: reading:et-ait-illi reading:at-ille reading:ait-autem

- passages:
    - proper/lent-2-tuesday/epistle
  rows:
    reading: reading reading:surge-et reading:surrexit-et
    reading.2: reading:cumque-illa reading:quae-respondit
    reading.3: reading:ad-quam
    reading.4: reading:haec-autem
    reading.5: reading:quae-abiit reading:hydria-farinae

- passages:
    - proper/lent-2-tuesday/gospel
  rows:
    reading: reading reading:dicens-super reading:omnia-ergo reading:alligant-enim
    reading.2: reading:omnia-vero reading:amant-autem reading:et-salutationes
    reading.3: reading:vos-autem reading:et-patrem
    reading.4: reading:nec-vocemini reading:qui-maior reading:qui-autem

- passages:
    - proper/lent-2-wednesday/epistle
  rows:
    reading: reading
    reading.2: reading:tu-fecisti reading:dominus-omnium reading:et-nunc
    reading.3: reading:ne-despicias reading:exaudi-deprecationem

- passages:
    - proper/lent-2-wednesday/gospel
  rows:
    reading: reading reading:ecce-ascendimus reading:et-tradent
    reading.2: reading:tunc-accessit reading:qui-dixit reading:respondens-autem
    reading.3: reading:respondens-autem reading:ait-illis reading:et-audientes
    reading.4: reading:iesus-autem reading:non-ita reading:et-qui
    reading.5: reading:sicut-filius

- passages:
    - proper/lent-2/epistle
  rows:
    reading: reading reading:scitis-enim
    reading.2: reading:haec-est reading:ut-sciat reading:non-in
    reading.3: reading:et-ne reading:non-enim

- passages:
    - proper/lent-2/gospel
    - proper/lent-ember-saturday/gospel
    - proper/transfiguration/gospel
  rows:
    reading: reading reading:et-transfiguratus reading:et-ecce reading:respondens-autem
    reading.2: reading:respondens-autem reading:adhuc-eo
    reading.3: reading:et-audientes reading:et-accessit
    reading.4: reading:levantes-autem reading:et-descendentibus

- passages:
    - proper/lent-3-friday/epistle
  rows:
    reading: reading
    reading.2: reading:ingressusque-moyses
    reading.3: reading:ingressusque-moyses reading:locutusque-est reading:tolle-virgam
    reading.4: reading:tulit-igitur reading:congregata-multitudine reading:cumque-elevasset
    reading.5: reading:dixitque-dominus reading:haec-est

- passages:
    - proper/lent-3-friday/gospel
  rows:
    reading: reading reading:erat-autem
    reading.2: reading:venit-mulier reading:discipuli-enim reading:dicit-ergo
    reading.3: reading:dicit-ergo reading:respondit-iesus
    reading.4: reading:dicit-ei reading:numquid-tu
    reading.5: reading:respondit-iesus-et reading:sed-aqua
    reading.6: reading:dicit-ad reading:dicit-ei-iesus
    reading.7: reading:respondit-mulier reading:quinque-enim
    reading.8: reading:dicit-ei-mulier reading:patres-nostri
    reading.9: reading:dicit-ei-iesus-mulier reading:vos-adoratis
    reading.10: reading:sed-venit reading:spiritus-est
    reading.11: reading:dicit-ei-mulier-scio reading:dicit-ei-iesus-ego reading:et-continuo
    reading.12: reading:et-continuo reading:reliquit-ergo reading:venite-et
    reading.13: reading:exierunt-ergo reading:interea-rogabant reading:ille-autem reading:dicebant-ergo
    reading.14: reading:dicit-eis reading:nonne-vos
    reading.15: reading:et-qui reading:in-hoc
    reading.16: reading:ego-misi reading:ex-civitate
    reading.17: reading:cum-venissent reading:et-multo reading:et-mulieri

- passages:
    - proper/lent-3-monday/epistle
  rows:
    reading: reading
    reading.2: reading:porro-de reading:quae-ait reading:ingressus-est
    reading.3: reading:dixitque-ei reading:detulit-litteras
    reading.4: reading:cumque-legisset
    reading.5: reading:cumque-legisset reading:quod-cum
    reading.6: reading:venit-ergo reading:misitque-ad
    reading.7: reading:iratus-naaman
    reading.8: reading:numquid-non reading:accesserunt-ad reading:descendit-et reading:reversusque-ad

- passages:
    - proper/lent-3-monday/gospel
  rows:
    reading: reading reading:ait-autem
    reading.2: reading:in-veritate reading:et-ad
    reading.3: reading:et-multi
    reading.4: reading:et-repleti reading:et-surrexerunt reading:ipse-autem

- passages:
    - proper/lent-3-saturday/epistle
  rows:
    reading: reading reading:et-accepit reading:parentes-enim
    reading.2: reading:erat-autem
    reading.3: reading:et-constituti
    reading.4: reading:isti-frequentabant reading:cum-autem
    reading.5: reading:et-videbant reading:et-everterunt reading:factum-est reading:et-non reading:dixit-ergo
    reading.6: reading:cum-autem-egressae reading:ecce-ostia
    reading.7: reading:quod-si reading:ingemuit-susanna
    reading.8: reading:sed-melius reading:et-exclamavit reading:et-cucurrit reading:cum-ergo
    reading.9: reading:postquam-autem reading:cumque-venisset
    reading.10: reading:et-dixerunt reading:et-venit reading:flebant-igitur
    reading.11: reading:consurgentes-autem reading:quae-flens
    reading.12: reading:et-dixerunt-seniores reading:venitque-ad
    reading.13: reading:porro-nos reading:et-illum reading:hanc-autem
    reading.14: reading:credidit-eis reading:exclamavit-autem reading:tu-scis
    reading.15: reading:exaudivit-autem reading:cumque-duceretur reading:et-exclamavit-voce
    reading.16: reading:et-conversus reading:qui-cum
    reading.17: reading:revertimini-ad reading:reversus-est reading:et-dixit reading:cum-ergo-divisi
    reading.18: reading:cum-ergo-divisi reading:iudicans-iudicia reading:nunc-ergo reading:dixit-autem
    reading.19: reading:dixit-autem reading:et-amoto reading:sic-faciebatis
    reading.20: reading:nunc-ergo-dic reading:dixit-autem-ei
    reading.21: reading:exclamavit-itaque reading:et-consurrexerunt reading:et-interfecerunt

- passages:
    - proper/lent-3-saturday/gospel
  rows:
    reading: reading reading:et-diluculo reading:adducunt-autem reading:et-dixerunt
    reading.2: reading:in-lege reading:hoc-autem
    reading.3: reading:cum-ergo reading:et-iterum reading:audientes-autem
    reading.4: reading:erigens-autem reading:quae-dixit

- passages:
    - proper/lent-3-thursday/epistle
  rows:
    reading: reading
    reading.2: reading:haec-dicit reading:nolite-confidere
    reading.3: reading:quoniam-si reading:advenae-et reading:habitabo-vobiscum

- passages:
    - proper/lent-3-thursday/gospel
    - proper/pentecost-ember-saturday/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:et-stans reading:cum-autem
    reading.3: reading:cum-autem reading:exibant-autem
    reading.4: reading:facta-autem reading:quibus-ille reading:et-erat

- passages:
    - proper/lent-3-tuesday/epistle
  rows:
    reading: reading
    reading.2: reading:cui-dixit
    reading.3: reading:cui-ait reading:et-ingredere
    reading.4: reading:ivit-itaque reading:cumque-plena
    reading.5: reading:cumque-plena reading:venit-autem

- passages:
    - proper/lent-3-tuesday/gospel
  rows:
    reading: reading
    reading.2: reading:si-autem reading:quod-si
    reading.3: reading:amen-dico
    reading.4: reading:iterum-dico reading:ubi-enim
    reading.5: reading:tunc-accedens reading:dicit-illi

- passages:
    - proper/lent-3-wednesday/epistle
  rows:
    reading: reading reading:non-occides reading:non-moechaberis reading:non-furtum
    reading.2: reading:non-loqueris reading:non-concupisces
    reading.3: reading:cunctus-autem reading:dicentes-moysi
    reading.4: reading:et-ait reading:stetitque-populus
    reading.5: reading:dixit-praeterea reading:non-facietis
    reading.6: reading:altare-de

- passages:
    - proper/lent-3-wednesday/gospel
  rows:
    reading: reading reading:quare-discipuli reading:ipse-autem
    reading.2: reading:ipse-autem reading:honora-patrem reading:vos-autem reading:et-non
    reading.3: reading:et-non reading:hypocritae-bene reading:populus-hic reading:sine-causa
    reading.4: reading:et-convocatis reading:non-quod reading:tunc-accedentes
    reading.5: reading:at-ille reading:sinite-illos
    reading.6: reading:respondens-autem reading:at-ille-dixit reading:non-intellegitis
    reading.7: reading:quae-autem reading:de-corde-enim reading:haec-sunt

- passages:
    - proper/lent-3/epistle
  rows:
    reading: reading reading:et-ambulate
    reading.2: reading:fornicatio-autem reading:aut-turpitudo reading:hoc-enim
    reading.3: reading:nemo-vos reading:nolite-ergo reading:eratis-enim reading:fructus-enim

- passages:
    - proper/lent-3/gospel
  rows:
    reading: reading reading:quidam-autem
    reading.2: reading:et-alii reading:ipse-autem reading:si-autem
    reading.3: reading:si-autem reading:si-autem-ego reading:porro-si
    reading.4: reading:cum-fortis reading:si-autem-fortior
    reading.5: reading:qui-non reading:cum-immundus
    reading.6: reading:et-cum reading:tunc-vadit
    reading.7: reading:factum-est reading:at-ille

- passages:
    - proper/lent-4-friday/epistle
  rows:
    reading: reading reading:dixit-ergo
    reading.2: reading:dixit-ergo reading:et-ait
    reading.3: reading:et-ait reading:et-clamavit
    reading.4: reading:et-expandit reading:et-exaudivit
    reading.5: reading:tulitque-elias reading:dixitque-mulier

- passages:
    - proper/lent-4-friday/gospel
  rows:
    reading: reading reading:maria-autem
    reading.2: reading:miserunt-ergo reading:audiens-autem
    reading.3: reading:diligebat-autem reading:ut-ergo
    reading.4: reading:deinde-post reading:dicunt-ei reading:respondit-iesus
    reading.5: reading:respondit-iesus reading:si-autem reading:haec-ait
    reading.6: reading:dixerunt-ergo reading:dixerat-autem reading:tunc-ergo reading:et-gaudeo
    reading.7: reading:dixit-ergo reading:venit-itaque
    reading.8: reading:erat-autem reading:multi-autem reading:martha-ergo
    reading.9: reading:dixit-ergo-martha reading:sed-et reading:dicit-illi
    reading.10: reading:dicit-ei reading:dixit-ei reading:et-omnis
    reading.11: reading:et-omnis reading:ait-illi reading:et-cum
    reading.12: reading:illa-ut reading:nondum-enim
    reading.13: reading:iudaei-ergo
    reading.14: reading:maria-ergo
    reading.15: reading:iesus-ergo reading:et-dixit reading:et-lacrimatus reading:dixerunt-ergo-iudaei
    reading.16: reading:quidam-autem reading:iesus-ergo-rursum
    reading.17: reading:ait-iesus reading:dicit-ei-iesus
    reading.18: reading:tulerunt-ergo reading:ego-autem
    reading.19: reading:haec-cum reading:et-statim
    reading.20: reading:et-statim reading:multi-ergo

- passages:
    - proper/lent-4-monday/epistle
  rows:
    reading: reading reading:quarum-una
    reading.2: reading:tertia-autem reading:mortuus-est
    reading.3: reading:et-consurgens reading:cumque-surrexissem reading:responditque-altera
    reading.4: reading:responditque-altera reading:tunc-rex reading:dixit-ergo
    reading.5: reading:dixit-ergo reading:dividite-inquit reading:dixit-autem
    reading.6: reading:dixit-autem reading:respondit-rex reading:audivit-itaque

- passages:
    - proper/lent-4-monday/gospel
  rows:
    reading: reading reading:et-invenit reading:et-cum reading:et-his
    reading.2: reading:recordati-sunt reading:responderunt-ergo
    reading.3: reading:respondit-iesus reading:dixerunt-ergo reading:ille-autem
    reading.4: reading:cum-ergo reading:cum-autem reading:ipse-autem reading:et-quia

- passages:
    - proper/lent-4-saturday/epistle
  rows:
    reading: reading reading:ut-diceres
    reading.2: reading:ut-diceres reading:non-esurient reading:et-ponam
    reading.3: reading:ecce-isti reading:laudate-caeli
    reading.4: reading:et-dixit reading:numquid-oblivisci

- passages:
    - proper/lent-4-saturday/gospel
  rows:
    reading: reading reading:dixerunt-ergo
    reading.2: reading:respondit-iesus
    reading.3: reading:vos-secundum reading:et-si
    reading.4: reading:et-in reading:ego-sum reading:dicebant-ergo
    reading.5: reading:dicebant-ergo reading:haec-verba

- passages:
    - proper/lent-4-thursday/epistle
  rows:
    reading: reading
    reading.2: reading:vade-ergo
    reading.3: reading:cumque-venisset
    reading.4: reading:quae-dixit reading:et-ille
    reading.5: reading:et-ille reading:porro-mater
    reading.6: reading:porro-mater reading:giezi-autem
    reading.7: reading:ingressus-est reading:ingressusque-clausit
    reading.8: reading:et-ascendit
    reading.9: reading:at-ille reading:at-ille-vocavit
    reading.10: reading:at-ille-vocavit reading:venit-illa reading:et-eliseus

- passages:
    - proper/lent-4-thursday/gospel
    - proper/monica/gospel/paschal
    - proper/pentecost-15/gospel
  rows:
    reading: reading reading:cum-autem
    reading.2: reading:quam-cum reading:et-accessit
    reading.3: reading:et-resedit reading:accepit-autem

- passages:
    - proper/lent-4-tuesday/epistle
  rows:
    reading: reading
    reading.2: reading:recesserunt-cito
    reading.3: reading:rursumque-ait reading:dimitte-me
    reading.4: reading:moyses-autem reading:ne-quaeso
    reading.5: reading:recordare-abraham reading:placatusque-est

- passages:
    - proper/lent-4-tuesday/gospel
  rows:
    reading: reading reading:et-mirabantur reading:respondit-eis
    reading.2: reading:si-quis reading:qui-a
    reading.3: reading:qui-a reading:nonne-moyses reading:quid-me
    reading.4: reading:quid-me reading:respondit-iesus reading:propterea-moyses
    reading.5: reading:si-circumcisionem reading:nolite-iudicare reading:dicebant-ergo
    reading.6: reading:et-ecce reading:sed-hunc
    reading.7: reading:clamabat-ergo
    reading.8: reading:ego-scio reading:quaerebant-ergo reading:de-turba

- passages:
    - proper/lent-4-wednesday/epistle
  rows:
    reading: reading reading:discite-benefacere
    reading.2: reading:et-venite reading:si-volueritis

- passages:
    - proper/lent-4-wednesday/gospel
  rows:
    reading: reading reading:et-interrogaverunt reading:respondit-iesus
    reading.2: reading:me-oportet reading:quamdiu-sum
    reading.3: reading:haec-cum reading:et-dixit
    reading.4: reading:itaque-vicini reading:alii-autem
    reading.5: reading:alii-autem reading:dicebant-ergo reading:respondit-ille
    reading.6: reading:respondit-ille reading:et-dixerunt reading:adducunt-eum reading:erat-autem
    reading.7: reading:iterum-ergo reading:dicebant-ergo-ex
    reading.8: reading:dicebant-ergo-ex reading:dicunt-ergo
    reading.9: reading:non-crediderunt reading:et-interrogaverunt-eos
    reading.10: reading:responderunt-eis reading:quomodo-autem
    reading.11: reading:haec-dixerunt reading:propterea-parentes reading:vocaverunt-ergo
    reading.12: reading:vocaverunt-ergo reading:dixit-ergo reading:dixerunt-ergo
    reading.13: reading:respondit-eis reading:maledixerunt-ergo
    reading.14: reading:nos-scimus reading:respondit-ille-homo reading:scimus-autem
    reading.15: reading:scimus-autem reading:a-saeculo reading:nisi-esset
    reading.16: reading:responderunt-et reading:audivit-iesus
    reading.17: reading:respondit-ille-et reading:et-dixit-ei reading:at-ille
    reading-2: reading:et-procidens

- passages:
    - proper/lent-4-wednesday/lesson-1
  rows:
    reading: reading reading:tollam-quippe
    reading.2: reading:et-effundam reading:et-dabo
    reading.3: reading:et-spiritum-meum reading:et-habitabitis

- passages:
    - proper/lent-4/epistle
  rows:
    reading: reading reading:sed-qui reading:quae-sunt
    reading.2: reading:quae-sunt reading:sina-enim
    reading.3: reading:illa-autem reading:scriptum-est-enim
    reading.4: reading:nos-autem reading:sed-quomodo reading:sed-quid
    reading.5: reading:sed-quid reading:itaque-fratres

- passages:
    - proper/lent-4/gospel
  rows:
    reading: reading reading:et-sequebatur reading:subiit-ergo
    reading.2: reading:erat-autem reading:cum-sublevasset
    reading.3: reading:hoc-autem reading:respondit-ei
    reading.4: reading:dicit-ei reading:est-puer reading:dixit-ergo
    reading.5: reading:dixit-ergo reading:accepit-ergo
    reading.6: reading:ut-autem reading:collegerunt-ergo reading:illi-ergo
    reading.7: reading:iesus-ergo

- passages:
    - proper/lent-ember-friday/epistle
  rows:
    reading: reading
    reading.2: reading:si-autem reading:omnium-iniquitatum
    reading.3: reading:numquid-voluntatis reading:si-autem-averterit
    reading.4: reading:si-autem-averterit reading:et-dixistis
    reading.5: reading:et-dixistis reading:cum-enim
    reading.6: reading:et-cum reading:considerans-enim

- passages:
    - proper/lent-ember-friday/gospel
  rows:
    reading: reading reading:est-autem reading:in-his
    reading.2: reading:angelus-autem reading:erat-autem
    reading.3: reading:hunc-cum reading:respondit-ei
    reading.4: reading:dicit-ei reading:et-statim
    reading.5: reading:dicebant-ergo reading:respondit-eis
    reading.6: reading:interrogaverunt-ergo reading:is-autem
    reading.7: reading:postea-invenit reading:abiit-ille

- passages:
    - proper/lent-ember-saturday/epistle
  rows:
    reading: reading reading:videte-ne
    reading.2: reading:semper-gaudete reading:sine-intermissione reading:in-omnibus reading:spiritum-nolite reading:prophetias-nolite reading:omnia-autem
    reading.3: reading:ab-omni reading:ipse-autem

- passages:
    - proper/lent-ember-saturday/lesson-1
  rows:
    reading: reading reading:loqueris-in
    reading.2: reading:oboedivi-voci reading:respice-de reading:hodie-dominus
    reading.3: reading:dominum-elegisti
    reading.4: reading:et-dominus reading:et-faciat

- passages:
    - proper/lent-ember-saturday/lesson-2
  rows:
    reading: reading reading:disperdet-dominus
    reading.2: reading:omnis-locus
    reading.3: reading:nullus-stabit

- passages:
    - proper/lent-ember-saturday/lesson-3
  rows:
    reading: reading
    reading.2: reading:et-nehemiae reading:solus-praestans reading:accipe-sacrificium reading:ut-sciant

- passages:
    - proper/lent-ember-saturday/lesson-4
  rows:
    reading: reading reading:et-immitte
    reading.2: reading:alleva-manum reading:sicut-enim reading:ut-cognoscant
    reading.3: reading:innova-signa reading:glorifica-manum reading:excita-furorem reading:tolle-adversarium reading:festina-tempus

- passages:
    - proper/lent-ember-wednesday/epistle
  rows:
    reading: reading reading:et-perrexit
    reading.2: reading:proiecitque-se reading:respexit-et
    reading.3: reading:reversusque-est reading:qui-cum

- passages:
    - proper/lent-ember-wednesday/gospel
  rows:
    reading: reading reading:qui-respondens
    reading.2: reading:sicut-enim
    reading.3: reading:viri-ninivitae
    reading.4: reading:regina-austri
    reading.5: reading:cum-autem reading:tunc-dicit
    reading.6: reading:tunc-vadit reading:adhuc-eo
    reading.7: reading:dixit-autem reading:at-ipse
    reading.8: reading:et-extendens reading:quicumque-enim

- passages:
    - proper/lent-ember-wednesday/lesson-1
  rows:
    reading: reading reading:surrexerunt-moyses reading:senioribus-ait
    reading.2: reading:senioribus-ait reading:cumque-ascendisset reading:et-habitavit
    reading.3: reading:erat-autem reading:ingressusque-moyses

- passages:
    - proper/louis/gospel
    - proper/stephen-of-hungary/gospel
  rows:
    reading: reading
    reading.2: reading:vocatis-autem reading:cives-autem
    reading.3: reading:et-factum reading:venit-autem
    reading.4: reading:et-ait reading:et-alter reading:et-huic
    reading.5: reading:et-alter-venit reading:timui-enim reading:dicit-ei
    reading.6: reading:dicit-ei reading:et-quare reading:et-astantibus
    reading.7: reading:et-dixerunt reading:dico-autem

- passages:
    - proper/low-sunday/epistle/paschal
  rows:
    reading: reading reading:quis-est
    reading.2: reading:hic-est
    reading.3: reading:quoniam-tres reading:et-tres
    reading.4: reading:si-testimonium reading:qui-credit

- passages:
    - proper/low-sunday/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:et-cum reading:dixit-ergo
    reading.3: reading:haec-cum reading:quorum-remiseritis reading:thomas-autem
    reading.4: reading:dixerunt-ergo
    reading.5: reading:et-post
    reading.6: reading:deinde-dicit
    reading.7: reading:respondit-thomas reading:dixit-ei-iesus
    reading.8: reading:multa-quidem reading:haec-autem

- passages:
    - proper/luke/epistle
  rows:
    reading: reading reading:quoniam-exhortationem
    reading.2: reading:misimus-etiam reading:non-solum reading:devitantes-hoc reading:providemus-enim
    reading.3: reading:misimus-autem reading:sive-pro
    reading.4: reading:ostensionem-ergo

- passages:
    - proper/marcellinus-and-companions/epistle
    - proper/marcellinus-and-companions/epistle/paschal
    - proper/pentecost-4/epistle
  rows:
    reading: reading
    reading.2: reading:nam-exspectatio reading:vanitati-enim reading:quia-et
    reading.3: reading:scimus-enim reading:non-solum

- passages:
    - proper/marcellinus-and-companions/gospel/paschal
  rows:
    reading.2: reading:si-manseritis
    reading.3: title
    reading.4: title

- passages:
    - proper/margaret-mary/epistle
  rows:
    reading: reading reading:et-illuminare
    reading.2: reading:huius-rei reading:ex-quo reading:ut-det
    reading.3: reading:christum-habitare reading:ut-possitis reading:scire-etiam

- passages:
    - proper/mark/epistle/paschal
    - proper/matthew/epistle
  rows:
    reading: reading
    reading.2: reading:facies-eorum reading:et-unumquodque
    reading.3: reading:et-similitudo reading:et-animalia

- passages:
    - proper/martha/gospel
  rows:
    reading: reading reading:et-huic reading:martha-autem
    reading.2: reading:martha-autem reading:et-respondens reading:porro-unum

- passages:
    - proper/martin-of-tours/gospel
  rows:
    reading: reading
    reading.2: reading:lucerna-corporis
    reading.3: reading:vide-ergo reading:si-ergo

- passages:
    - proper/mary-magdalene/epistle
  rows:
    reading: reading reading:invenerunt-me
    reading.2: reading:paululum-cum reading:adiuro-vos
    reading.3: reading:pone-me
    reading.4: reading:aquae-multae

- passages:
    - proper/mary-magdalene/gospel
    - proper/passion-week-thursday/gospel
    - proper/september-ember-friday/gospel
  rows:
    reading: reading
    reading.2: reading:et-ecce reading:et-stans
    reading.3: reading:videns-autem
    reading.4: reading:et-respondens reading:duo-debitores
    reading.5: reading:non-habentibus reading:respondens-simon reading:et-conversus
    reading.6: reading:et-conversus reading:osculum-mihi
    reading.7: reading:oleo-caput reading:propter-quod
    reading.8: reading:dixit-autem reading:et-coeperunt reading:dixit-autem-ad

- passages:
    - proper/matthew/gospel
  rows:
    reading: reading reading:et-factum
    reading.2: reading:et-videntes reading:at-iesus reading:euntes-autem

- passages:
    - proper/matthias/epistle
  rows:
    reading: reading reading:viri-fratres reading:qui-connumeratus reading:et-hic
    reading.2: reading:et-notum reading:scriptum-est
    reading.3: reading:oportet-ergo reading:incipiens-a
    reading.4: reading:et-statuerunt reading:et-orantes reading:accipere-locum
    reading.5: reading:et-dederunt

- passages:
    - proper/michael/epistle
  rows:
    reading: reading reading:qui-testimonium reading:beatus-qui reading:ioannes-septem
    reading.2: reading:ioannes-septem reading:et-a-iesu

- passages:
    - proper/motherhood-of-mary/gospel
  rows:
    reading: reading reading:existimantes-autem
    reading.2: reading:et-non reading:et-factum
    reading.3: reading:stupebant-autem reading:et-videntes
    reading.4: reading:et-ait reading:et-ipsi reading:et-descendit

- passages:
    - proper/nazarius-and-companions/epistle
  rows:
    reading: reading
    reading.2: reading:transtulit-illos reading:inimicos-autem reading:et-decantaverunt

- passages:
    - proper/nereus-and-companions/gospel/paschal
    - proper/pentecost-20/gospel
  rows:
    reading: reading reading:hic-cum
    reading.2: reading:dixit-ergo reading:dicit-ad reading:dicit-ei
    reading.3: reading:dicit-ei reading:iam-autem reading:interrogabat-ergo
    reading.4: reading:interrogabat-ergo reading:cognovit-ergo

- passages:
    - proper/nicholas/epistle
  rows:
    reading: reading reading:iesus-christus reading:doctrinis-variis
    reading.2: reading:habemus-altare reading:quorum-enim
    reading.3: reading:propter-quod reading:exeamus-igitur reading:non-enim
    reading.4: reading:per-ipsum reading:beneficentiae-autem reading:oboedite-praepositis

- passages:
    - proper/our-lady-of-lourdes/epistle
  rows:
    reading: reading
    reading.2: reading:et-signum reading:et-audivi

- passages:
    - proper/our-lady-of-lourdes/gospel
  rows:
    reading: reading reading:ad-virginem reading:et-ingressus
    reading.2: reading:quae-cum reading:et-ait reading:ecce-concipies

- passages:
    - proper/our-lady-of-the-rosary/epistle
  rows:
    reading: reading reading:ab-aeterno reading:nondum-erant reading:nunc-ergo
    reading.2: reading:audite-disciplinam reading:beatus-homo reading:qui-me

- passages:
    - proper/palm-sunday/epistle
  rows:
    reading: reading reading:qui-cum reading:sed-semetipsum reading:humiliavit-semetipsum
    reading.2: reading:propter-quod
    reading-2: reading:ut-in
    reading-3: reading:et-omnis

- passages:
    - proper/palm-sunday/gospel
  rows:
    reading: reading
    reading-2: reading:sedete-hic
    reading-3: reading:et-assumpto reading:tunc-ait
    reading-4: reading:tristis-est
    reading-5: reading:et-progressus
    reading-6: reading:pater-mi
    reading-7: reading:et-venit
    reading-8: reading:sic-non reading:vigilate-et
    reading-9: reading:iterum-secundo
    reading-10: reading:pater-mi-si
    reading-11: reading:et-venit-iterum reading:et-relictis reading:tunc-venit-ad
    reading-12: reading:dormite-iam reading:surgite-eamus
    reading-13: reading:adhuc-eo reading:qui-autem
    reading-14: reading:quemcumque-osculatus
    reading-15: reading:et-confestim
    reading-16: reading:ave-rabbi
    reading-17: reading:et-osculatus reading:dixitque-illi
    reading-18: reading:amice-ad
    reading-19: reading:tunc-accesserunt reading:et-ecce reading:tunc-ait-illi
    reading-20: reading:converte-gladium reading:an-putas reading:quomodo-ergo
    reading-21: reading:in-illa
    reading-22: reading:tamquam-ad
    reading-23: reading:hoc-autem reading:at-illi
    reading-23.2: reading:petrus-autem
    reading-23.3: reading:principes-autem reading:et-non reading:et-dixerunt
    reading-24: reading:hic-dixit
    reading-25: reading:et-surgens
    reading-26: reading:nihil-respondes
    reading-27: reading:iesus-autem
    reading-28: reading:adiuro-te
    reading-29: reading:dicit-illi
    reading-30: reading:tu-dixisti
    reading-31: reading:tunc-princeps
    reading-32: reading:blasphemavit-quid reading:quid-vobis
    reading-33: reading:at-illi-respondentes
    reading-34: reading:reus-est
    reading-35: reading:tunc-exspuerunt reading:dicentes
    reading-36: reading:prophetiza-nobis
    reading-37: reading:petrus-vero
    reading-38: reading:et-tu
    reading-39: reading:at-ille
    reading-40: reading:nescio-quid
    reading-41: reading:exeunte-autem
    reading-42: reading:et-hic
    reading-43: reading:et-iterum
    reading-44: reading:quia-non
    reading-45: reading:et-post
    reading-46: reading:vere-et
    reading-47: reading:tunc-coepit reading:et-recordatus
    reading-47.2: reading:mane-autem reading:et-vinctum reading:tunc-videns reading:dicens
    reading-48: reading:peccavi-tradens
    reading-49: reading:at-illi-dixerunt
    reading-50: reading:quid-ad
    reading-51: reading:et-proiectis reading:principes-autem-sacerdotum
    reading-52: reading:non-licet
    reading-53: reading:consilio-autem reading:propter-hoc reading:tunc-impletum
    reading-53.2: reading:tunc-impletum reading:et-dederunt reading:iesus-autem-stetit
    reading-54: reading:tu-es
    reading-55: reading:dicit-illi-iesus
    reading-56: reading:tu-dicis
    reading-57: reading:et-cum reading:tunc-dicit
    reading-58: reading:non-audis
    reading-59: reading:et-non-respondit reading:per-diem reading:habebat-autem reading:congregatis-ergo
    reading-60: reading:quem-vultis
    reading-61: reading:sciebat-enim reading:sedente-autem
    reading-62: reading:nihil-tibi
    reading-63: reading:principes-autem-sacerdotum-et reading:respondens-autem
    reading-64: reading:quem-vultis-vobis
    reading-65: reading:at-illi-dixerunt-2
    reading-66: reading:barabbam
    reading-67: reading:dicit-illis
    reading-68: reading:quid-igitur
    reading-69: reading:dicunt-omnes
    reading-70: reading:crucifigatur
    reading-71: reading:ait-illis
    reading-72: reading:quid-enim
    reading-73: reading:at-illi-magis
    reading-74: reading:crucifigatur-2
    reading-75: reading:videns-autem
    reading-76: reading:innocens-ego
    reading-77: reading:et-respondens
    reading-78: reading:sanguis-eius
    reading-79: reading:tunc-dimisit reading:tunc-milites reading:et-exuentes reading:et-plectentes
    reading-80: reading:ave-rex
    reading-81: reading:et-exspuentes reading:et-postquam
    reading-81.2: reading:exeuntes-autem reading:et-venerunt reading:et-dederunt-ei
    reading-81.3: reading:postquam-autem
    reading-81.4: reading:et-sedentes reading:et-imposuerunt reading:tunc-crucifixi reading:praetereuntes-autem reading:et-dicentes
    reading-82: reading:vah-qui
    reading-83: reading:similiter-et
    reading-84: reading:alios-salvos reading:confidit-in
    reading-85: reading:idipsum-autem reading:a-sexta reading:et-circa
    reading-86: reading:eli-eli
    reading-87: reading:hoc-est
    reading-88: reading:deus-meus
    reading-89: reading:quidam-autem
    reading-90: reading:eliam-vocat
    reading-91: reading:et-continuo reading:ceteri-vero
    reading-92: reading:sine-videamus
    reading-93: reading:iesus-autem-iterum
    reading-94: reading:et-ecce-velum reading:et-monumenta reading:et-exeuntes
    reading-94.2: reading:centurio-autem
    reading-95: reading:vere-filius
    reading-96: reading:erant-autem reading:inter-quas
    reading-96.2: reading:cum-autem reading:hic-accessit
    reading-96.3: reading:hic-accessit reading:et-accepto reading:et-posuit

- passages:
    - proper/passion-sunday/epistle
    - proper/precious-blood/epistle
  rows:
    reading: reading reading:neque-per reading:si-enim reading:quanto-magis
    reading.2: reading:et-ideo

- passages:
    - proper/passion-sunday/gospel
  rows:
    reading: reading reading:qui-ex
    reading.2: reading:responderunt-ergo reading:respondit-iesus
    reading.3: reading:ego-autem reading:amen-amen reading:dixerunt-ergo
    reading.4: reading:dixerunt-ergo reading:numquid-tu
    reading.5: reading:respondit-iesus-si reading:et-non
    reading.6: reading:abraham-pater reading:dixerunt-ergo-iudaei
    reading.7: reading:dixit-eis reading:tulerunt-ergo

- passages:
    - proper/passion-week-friday/epistle
  rows:
    reading: reading reading:sana-me
    reading.2: reading:ecce-ipsi reading:et-ego
    reading.3: reading:non-sis reading:confundantur-qui

- passages:
    - proper/passion-week-friday/gospel
  rows:
    reading: reading reading:si-dimittimus
    reading.2: reading:unus-autem reading:nec-cogitatis
    reading.3: reading:hoc-autem reading:et-non
    reading.4: reading:ab-illo reading:iesus-ergo

- passages:
    - proper/passion-week-monday/epistle
  rows:
    reading: reading reading:surge-et reading:et-surrexit
    reading.2: reading:et-surrexit reading:et-coepit reading:et-crediderunt
    reading.3: reading:et-pervenit
    reading.4: reading:et-clamavit reading:et-operiantur
    reading.5: reading:quis-scit reading:et-vidit

- passages:
    - proper/passion-week-monday/gospel
  rows:
    reading: reading reading:dixit-ergo
    reading.2: reading:quaeretis-me reading:dixerunt-ergo
    reading.3: reading:quis-est reading:in-novissimo
    reading.4: reading:qui-credit reading:hoc-autem

- passages:
    - proper/passion-week-saturday/epistle
  rows:
    reading: reading
    reading.2: reading:attende-domine reading:numquid-redditur
    reading.3: reading:numquid-redditur reading:propterea-da
    reading.4: reading:audiatur-clamor reading:tu-autem

- passages:
    - proper/passion-week-saturday/gospel
  rows:
    reading: reading reading:quia-multi reading:in-crastinum reading:acceperunt-ramos
    reading.2: reading:et-invenit reading:noli-timere reading:haec-non
    reading.3: reading:haec-non reading:testimonium-ergo reading:propterea-et
    reading.4: reading:pharisaei-ergo reading:erant-autem reading:hi-ergo
    reading.5: reading:venit-philippus reading:iesus-autem reading:amen-amen reading:ipsum-solum
    reading.6: reading:ipsum-solum reading:si-quis
    reading.7: reading:si-quis reading:nunc-anima reading:pater-clarifica
    reading.8: reading:turba-ergo reading:respondit-iesus reading:nunc-iudicium
    reading.9: reading:et-ego reading:hoc-autem reading:respondit-ei
    reading.10: reading:respondit-ei reading:dixit-ergo
    reading.11: reading:dum-lucem-habetis-credite

- passages:
    - proper/passion-week-thursday/epistle
  rows:
    reading: reading reading:neque-auferas reading:quibus-locutus
    reading.2: reading:quia-domine reading:et-non reading:ut-possimus reading:sicut-in
    reading.3: reading:et-nunc reading:ne-confundas
    reading.4: reading:et-erue reading:et-confundantur reading:et-sciant

- passages:
    - proper/passion-week-tuesday/epistle
  rows:
    reading: reading
    reading.2: reading:vidit-ergo reading:qui-miserunt
    reading.3: reading:porro-in
    reading.4: reading:erat-autem reading:dixitque-angelus reading:et-dixit
    reading.5: reading:et-apprehendit reading:et-clamavit reading:et-ait
    reading.6: reading:surgensque-daniel reading:venit-ergo
    reading.7: reading:et-exclamavit reading:porro-illos
    reading.8: reading:tunc-rex

- passages:
    - proper/passion-week-tuesday/gospel
  rows:
    reading: reading
    reading.2: reading:erat-autem reading:dixerunt-autem reading:nemo-quippe
    reading.3: reading:neque-enim reading:dicit-ergo reading:non-potest
    reading.4: reading:vos-ascendite reading:haec-cum
    reading.5: reading:ut-autem reading:iudaei-ergo
    reading.6: reading:et-murmur reading:nemo-tamen

- passages:
    - proper/passion-week-wednesday/epistle
  rows:
    reading: reading reading:loquere-ad reading:ego-dominus reading:non-facietis
    reading.2: reading:non-periurabis reading:non-facies
    reading.3: reading:non-maledices reading:non-facies-quod
    reading.4: reading:non-eris reading:non-oderis
    reading.5: reading:non-quaeras reading:leges-meas reading:ego-enim

- passages:
    - proper/passion-week-wednesday/gospel
  rows:
    reading: reading reading:et-ambulabat reading:circumdederunt-ergo
    reading.2: reading:respondit-eis reading:sed-vos reading:oves-meae
    reading.3: reading:et-ego-vitam reading:pater-meus
    reading.4: reading:ego-et reading:sustulerunt-ergo reading:respondit-eis-iesus
    reading.5: reading:responderunt-ei reading:respondit-eis-iesus-nonne
    reading.6: reading:si-illos reading:quem-pater
    reading.7: reading:si-non reading:si-autem

- passages:
    - proper/paul-of-the-cross/epistle/paschal
  rows:
    reading: reading reading:verbum-enim
    reading.2: reading:scriptum-est reading:ubi-sapiens reading:nam-quia
    reading.3: reading:quoniam-et reading:nos-autem reading:ipsis-autem reading:quia-quod

- passages:
    - proper/paulinus/epistle
  rows:
    reading: reading reading:et-consilium reading:nunc-vero reading:si-enim
    reading.2: reading:non-enim reading:in-praesenti reading:qui-multum

- passages:
    - proper/pentecost-1/epistle
  rows:
    reading: reading reading:in-hoc
    reading.2: reading:in-hoc-est reading:carissimi-si
    reading.3: reading:deum-nemo reading:in-hoc-cognoscimus
    reading.4: reading:et-nos reading:quisquis-confessus
    reading.5: reading:et-nos-cognovimus
    reading.6: reading:in-hoc-perfecta
    reading.7: reading:timor-non reading:nos-ergo
    reading.8: reading:si-quis reading:et-hoc

- passages:
    - proper/pentecost-1/gospel
  rows:
    reading: reading reading:nolite-iudicare
    reading.2: reading:date-et reading:dicebat-autem
    reading.3: reading:dicebat-autem reading:non-est reading:quid-autem
    reading.4: reading:aut-quomodo

- passages:
    - proper/pentecost-10/epistle
  rows:
    reading: reading reading:ideo-notum reading:divisiones-vero
    reading.2: reading:et-divisiones reading:et-divisiones-operationum reading:unicuique-autem reading:alii-quidem
    reading.3: reading:alteri-fides reading:alii-operatio reading:haec-autem

- passages:
    - proper/pentecost-10/gospel
  rows:
    reading: reading reading:duo-homines
    reading.2: reading:pharisaeus-stans reading:ieiuno-bis
    reading.3: reading:et-publicanus reading:dico-vobis

- passages:
    - proper/pentecost-11/epistle
  rows:
    reading: reading reading:per-quod
    reading.2: reading:tradidi-enim reading:et-quia reading:et-quia-visus reading:deinde-visus reading:deinde-visus-est reading:novissime-autem reading:ego-enim
    reading.3: reading:gratia-autem

- passages:
    - proper/pentecost-11/gospel
  rows:
    reading: reading reading:et-adducunt
    reading.2: reading:et-apprehendens reading:et-suspiciens
    reading.3: reading:et-statim reading:et-praecepit reading:et-eo

- passages:
    - proper/pentecost-12/epistle
  rows:
    reading: reading reading:non-quod reading:qui-et
    reading.2: reading:quod-si reading:quomodo-non reading:nam-si

- passages:
    - proper/pentecost-12/gospel
  rows:
    reading: reading reading:dico-enim
    reading.2: reading:et-ecce
    reading.3: reading:at-ille reading:ille-respondens
    reading.4: reading:dixitque-illi reading:ille-autem reading:suscipiens-autem
    reading.5: reading:accidit-autem reading:similiter-et
    reading.6: reading:samaritanus-autem reading:et-appropians
    reading.7: reading:et-altera
    reading.8: reading:quis-horum reading:at-ille-dixit

- passages:
    - proper/pentecost-13/epistle
  rows:
    reading: reading
    reading.2: reading:hoc-autem reading:nam-si reading:quid-igitur
    reading.3: reading:quid-igitur reading:mediator-autem reading:lex-ergo
    reading.4: reading:lex-ergo reading:sed-conclusit

- passages:
    - proper/pentecost-13/gospel
  rows:
    reading: reading reading:et-cum reading:et-levaverunt
    reading.2: reading:quos-ut reading:unus-autem reading:et-cecidit
    reading.3: reading:respondens-autem reading:non-est reading:et-ait

- passages:
    - proper/pentecost-14/epistle
  rows:
    reading: reading reading:caro-enim reading:quod-si
    reading.2: reading:manifesta-sunt reading:idolorum-servitus reading:invidiae-homicidia
    reading.3: reading:fructus-autem reading:mansuetudo-fides reading:qui-autem

- passages:
    - proper/pentecost-15/epistle
  rows:
    reading: reading reading:non-efficiamur reading:fratres-et
    reading.2: reading:alter-alterius reading:nam-si
    reading.3: reading:opus-autem reading:unusquisque-enim reading:communicet-autem
    reading.4: reading:nolite-errare reading:quae-enim
    reading.5: reading:bonum-autem reading:ergo-dum

- passages:
    - proper/pentecost-16/epistle
  rows:
    reading: reading
    reading.2: reading:huius-rei reading:ex-quo reading:ut-det reading:christum-habitare reading:ut-possitis reading:scire-etiam
    reading.3: reading:ei-autem reading:ipsi-gloria

- passages:
    - proper/pentecost-16/gospel
  rows:
    reading: reading reading:et-ecce reading:et-respondens
    reading.2: reading:at-illi reading:et-respondens-ad reading:et-non-poterant
    reading.3: reading:dicebat-autem reading:cum-invitatus reading:et-veniens
    reading.4: reading:sed-cum reading:quia-omnis

- passages:
    - proper/pentecost-17/epistle
  rows:
    reading: reading reading:cum-omni reading:solliciti-servare
    reading.2: reading:unum-corpus reading:unus-dominus reading:unus-deus

- passages:
    - proper/pentecost-18/gospel
  rows:
    reading: reading reading:et-ecce
    reading.2: reading:et-ecce-quidam reading:et-cum reading:quid-est
    reading.3: reading:ut-autem reading:et-surrexit reading:videntes-autem

- passages:
    - proper/pentecost-19/epistle
  rows:
    reading: reading reading:et-induite reading:propter-quod
    reading.2: reading:irascimini-et reading:nolite-locum reading:qui-furabatur

- passages:
    - proper/pentecost-2/gospel
  rows:
    reading: reading reading:et-misit
    reading.2: reading:et-coeperunt
    reading.3: reading:et-alter reading:et-alius reading:et-reversus
    reading.4: reading:et-reversus reading:et-ait
    reading.5: reading:et-ait-dominus reading:dico-autem

- passages:
    - proper/pentecost-20/epistle
  rows:
    reading: reading reading:sed-ut reading:propterea-nolite
    reading.2: reading:et-nolite reading:loquentes-vobismetipsis reading:gratias-agentes reading:subiecti-invicem

- passages:
    - proper/pentecost-21/epistle
  rows:
    reading: reading reading:induite-vos reading:quoniam-non
    reading.2: reading:propterea-accipite reading:state-ergo reading:et-calceati reading:in-omnibus reading:et-galeam

- passages:
    - proper/pentecost-21/gospel
  rows:
    reading: reading
    reading.2: reading:et-cum reading:cum-autem
    reading.3: reading:procidens-autem reading:misertus-autem
    reading.4: reading:egressus-autem reading:et-procidens reading:ille-autem
    reading.5: reading:videntes-autem reading:tunc-vocavit
    reading.6: reading:nonne-ergo reading:et-iratus reading:sic-et

- passages:
    - proper/pentecost-22/epistle
  rows:
    reading: reading
    reading.2: reading:sicut-est reading:testis-enim reading:et-hoc reading:ut-probetis reading:repleti-fructu

- passages:
    - proper/pentecost-22/gospel
  rows:
    reading: reading reading:et-mittunt reading:dic-ergo
    reading.2: reading:cognita-autem reading:ostendite-mihi reading:et-ait reading:dicunt-ei

- passages:
    - proper/pentecost-23/gospel
  rows:
    reading: reading
    reading.2: reading:et-surgens reading:et-ecce reading:dicebat-enim
    reading.3: reading:at-iesus
    reading.4: reading:et-cum reading:recedite-non reading:et-cum-eiecta reading:et-exiit

- passages:
    - proper/pentecost-3/epistle
  rows:
    reading: reading reading:omnem-sollicitudinem
    reading.2: reading:sobrii-estote reading:cui-resistite
    reading.3: reading:deus-autem reading:ipsi-gloria

- passages:
    - proper/pentecost-3/gospel
  rows:
    reading: reading reading:et-murmurabant
    reading.2: reading:et-ait reading:quis-ex
    reading.3: reading:et-cum reading:et-veniens reading:dico-vobis
    reading.4: reading:aut-quae
    reading.5: reading:et-cum-invenerit reading:ita-dico

- passages:
    - proper/pentecost-4/gospel
  rows:
    reading: reading reading:et-vidit
    reading.2: reading:ascendens-autem reading:ut-cessavit
    reading.3: reading:et-respondens reading:et-cum reading:et-annuerunt
    reading.4: reading:et-annuerunt reading:quod-cum reading:stupor-enim
    reading.5: reading:similiter-autem reading:et-subductis

- passages:
    - proper/pentecost-5/epistle
  rows:
    reading: reading reading:non-reddentes
    reading.2: reading:qui-enim
    reading.3: reading:declinet-a reading:quia-oculi
    reading.4: reading:et-quis reading:sed-et reading:dominum-autem

- passages:
    - proper/pentecost-5/gospel
  rows:
    reading: reading reading:audistis-quia
    reading.2: reading:ego-autem
    reading.3: reading:si-ergo reading:relinque-ibi

- passages:
    - proper/pentecost-6/epistle
  rows:
    reading: reading reading:consepulti-enim reading:si-enim reading:hoc-scientes
    reading.2: reading:qui-enim reading:si-autem reading:scientes-quod
    reading.3: reading:quod-enim reading:ita-et

- passages:
    - proper/pentecost-6/gospel
  rows:
    reading: reading reading:misereor-super reading:et-si
    reading.2: reading:et-responderunt reading:et-interrogavit
    reading.3: reading:et-praecepit reading:et-habebant
    reading.4: reading:et-manducaverunt reading:erant-autem

- passages:
    - proper/pentecost-7/epistle
  rows:
    reading: reading reading:cum-enim
    reading.2: reading:quem-ergo reading:nunc-vero reading:stipendia-enim

- passages:
    - proper/pentecost-7/gospel
  rows:
    reading: reading reading:a-fructibus
    reading.2: reading:a-fructibus reading:sic-omnis reading:non-potest
    reading.3: reading:omnis-arbor reading:igitur-ex reading:non-omnis

- passages:
    - proper/pentecost-8/epistle
  rows:
    reading: reading reading:si-enim reading:quicumque-enim
    reading.2: reading:non-enim reading:ipse-enim reading:si-autem

- passages:
    - proper/pentecost-8/gospel
  rows:
    reading: reading reading:et-vocavit
    reading.2: reading:et-vocavit reading:ait-autem
    reading.3: reading:scio-quid reading:convocatis-itaque reading:at-ille
    reading.4: reading:at-ille reading:deinde-alii
    reading.5: reading:et-laudavit reading:et-ego

- passages:
    - proper/pentecost-9/epistle
  rows:
    reading: reading reading:neque-idololatrae
    reading.2: reading:neque-fornicemur reading:neque-tentemus reading:neque-murmuraveritis
    reading.3: reading:haec-autem reading:itaque-qui reading:tentatio-vos
    reading.4: reading:tentatio-vos

- passages:
    - proper/pentecost-9/gospel
  rows:
    reading: reading reading:quia-si
    reading.2: reading:quia-venient reading:et-ad
    reading.3: reading:et-ingressus reading:dicens-illis reading:et-erat

- passages:
    - proper/pentecost-ember-friday/epistle/paschal
  rows:
    reading: reading
    reading.2: reading:et-implebuntur reading:et-comedetis
    reading.3: reading:et-scietis

- passages:
    - proper/pentecost-ember-friday/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:et-ecce reading:et-non
    reading.3: reading:quorum-fidem reading:et-coeperunt
    reading.4: reading:ut-cognovit reading:quid-est
    reading.5: reading:ut-autem
    reading.6: reading:et-confestim reading:et-stupor

- passages:
    - proper/pentecost-ember-friday/sequence/paschal
    - proper/pentecost-ember-saturday/sequence/paschal
    - proper/pentecost-ember-wednesday/sequence/paschal
    - proper/pentecost-monday/sequence/paschal
    - proper/pentecost-thursday/sequence/paschal
    - proper/pentecost-tuesday/sequence/paschal
    - proper/pentecost/sequence/paschal
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:veni-pater
    stanza-3: stanza-1:consolator-optime
    stanza-4: stanza-1:in-labore
    stanza-5: stanza-1:o-lux
    stanza-6: stanza-1:sine-tuo
    stanza-7: stanza-1:lava-quod
    stanza-8: stanza-1:flecte-quod
    stanza-9: stanza-1:da-tuis
    stanza-10: stanza-1:da-virtutis

- passages:
    - proper/pentecost-ember-saturday/epistle/paschal
  rows:
    reading: reading reading:per-quem
    reading.2: reading:non-solum reading:patientia-autem reading:spes-autem

- passages:
    - proper/pentecost-ember-saturday/lesson-1/paschal
  rows:
    reading: reading reading:sed-et
    reading.2: reading:et-dabo reading:sol-convertetur reading:et-erit

- passages:
    - proper/pentecost-ember-saturday/lesson-2/paschal
  rows:
    reading: reading reading:loquere-filiis
    reading.2: reading:loquere-filiis reading:qui-elevabit reading:numerabitis-ergo reading:usque-ad reading:ex-omnibus reading:et-vocabitis
    reading.3: reading:et-vocabitis

- passages:
    - proper/pentecost-ember-saturday/lesson-3/paschal
  rows:
    reading: reading
    reading.2: reading reading:tolles-de reading:accedesque-ad reading:qui-exaudivit reading:et-eduxit reading:et-introduxit
    reading.3: reading:et-idcirco reading:et-epulaberis

- passages:
    - proper/pentecost-ember-saturday/lesson-4/paschal
  rows:
    reading: reading reading:si-in reading:et-terra
    reading.2: reading:apprehendet-messium reading:dabo-pacem
    reading.3: reading:persequemini-inimicos reading:persequentur-quinque reading:respiciam-vos
    reading.4: reading:comedetis-vetustissima reading:ponam-tabernaculum reading:ambulabo-inter

- passages:
    - proper/pentecost-ember-wednesday/epistle/paschal
  rows:
    reading: reading reading:ceterorum-autem
    reading.2: reading:magis-autem reading:ita-ut
    reading.3: reading:concurrebat-autem

- passages:
    - proper/pentecost-ember-wednesday/gospel/paschal
  rows:
    reading: reading reading:est-scriptum
    reading.2: reading:est-scriptum reading:non-quia reading:amen-amen
    reading.3: reading:ego-sum reading:patres-vestri reading:hic-est
    reading.4: reading:ego-sum-panis reading:si-quis

- passages:
    - proper/pentecost-ember-wednesday/lesson-1/paschal
  rows:
    reading: reading
    reading.2: reading:non-enim reading:sed-hoc reading:et-erit
    reading.3: reading:et-quidem reading:et-dabo
    reading.4: reading:sol-convertetur reading:et-erit-omnis

- passages:
    - proper/pentecost-monday/epistle/paschal
  rows:
    reading: reading reading:viri-fratres
    reading.2: reading:huic-omnes reading:adhuc-loquente
    reading.3: reading:et-obstupuerunt reading:audiebant-enim
    reading.4: reading:tunc-respondit reading:et-iussit

- passages:
    - proper/pentecost-monday/gospel/paschal
  rows:
    reading: reading reading:non-enim
    reading.2: reading:qui-credit reading:hoc-est
    reading.3: reading:omnis-enim reading:qui-autem

- passages:
    - proper/pentecost-thursday/epistle/paschal
  rows:
    reading: reading reading:intendebant-autem
    reading.2: reading:multi-enim reading:factum-est

- passages:
    - proper/pentecost-thursday/gospel/paschal
  rows:
    reading: reading
    reading.2: reading:et-misit reading:et-ait
    reading.3: reading:et-in reading:et-quicumque reading:egressi-autem

- passages:
    - proper/pentecost-tuesday/gospel/paschal
  rows:
    reading: reading reading:qui-autem
    reading.2: reading:huic-ostiarius reading:et-cum reading:alienum-autem
    reading.3: reading:hoc-proverbium reading:dixit-ergo reading:omnes-quotquot
    reading.4: reading:ego-sum reading:fur-non

- passages:
    - proper/pentecost/epistle/paschal
  rows:
    reading: reading reading:et-factus
    reading.2: reading:et-apparuerunt reading:et-repleti
    reading.3: reading:erant-autem reading:facta-autem
    reading.4: reading:stupebant-autem reading:et-quomodo
    reading.5: reading:parthi-et reading:phrygiam-et reading:iudaei-quoque

- passages:
    - proper/pentecost/gospel/paschal
  rows:
    reading: reading reading:qui-non
    reading.2: reading:qui-non reading:haec-locutus
    reading.3: reading:paraclitus-autem reading:pacem-relinquo reading:audistis-quia
    reading.4: reading:audistis-quia reading:et-nunc
    reading.5: reading:iam-non reading:sed-ut

- passages:
    - proper/peter-and-paul/epistle
  rows:
    reading: reading reading:occidit-autem reading:videns-autem
    reading.2: reading:quem-cum reading:et-petrus
    reading.3: reading:cum-autem reading:et-ecce
    reading.4: reading:et-ecce reading:dixit-autem
    reading.5: reading:et-exiens reading:transeuntes-autem
    reading.6: reading:transeuntes-autem reading:et-petrus-ad

- passages:
    - proper/philip-and-james/gospel/paschal
  rows:
    reading: reading reading:in-domo
    reading.2: reading:et-si reading:et-quo
    reading.3: reading:dicit-ei reading:dicit-ei-iesus
    reading.4: reading:si-cognovissetis reading:dicit-ei-philippus
    reading.5: reading:dicit-ei-iesus-tanto reading:non-creditis
    reading.6: reading:non-creditis reading:non-creditis-quia reading:alioquin-propter
    reading.7: reading:alioquin-propter reading:et-quodcumque

- passages:
    - proper/philip-neri/epistle
    - proper/philip-neri/epistle/paschal
    - proper/robert-bellarmine/epistle/paschal
    - proper/thomas-aquinas/epistle
  rows:
    reading: reading reading:et-praeposui
    reading.2: reading:nec-comparavi reading:super-salutem
    reading.3: reading:venerunt-autem reading:et-laetatus
    reading.4: reading:quam-sine reading:infinitus-enim

- passages:
    - proper/pius-x/epistle
  rows:
    reading: reading reading:exhortatio-enim reading:sed-sicut
    reading.2: reading:neque-enim reading:nec-quaerentes
    reading.3: reading:cum-possemus reading:ita-desiderantes

- passages:
    - proper/pius-x/gospel
  rows:
    reading: reading
    reading.2: reading:dicit-ei-iterum reading:dicit-ei-tertio
    reading.3: reading:dicit-ei-tertio

- passages:
    - proper/polycarp/epistle
  rows:
    reading: reading reading:quoniam-haec reading:non-sicut
    reading.2: reading:non-sicut reading:nolite-mirari reading:nos-scimus
    reading.3: reading:nos-scimus reading:omnis-qui-odit reading:in-hoc

- passages:
    - proper/precious-blood/gospel
  rows:
    reading: reading
    reading.2: reading:iudaei-ergo reading:venerunt-ergo
    reading.3: reading:ad-iesum reading:sed-unus reading:et-qui

- passages:
    - proper/primus-and-felician/epistle/paschal
  rows:
    reading.2: title

- passages:
    - proper/purification/epistle
  rows:
    reading: reading
    reading.2: reading reading:et-quis
    reading.3: reading:et-sedebit reading:et-placebit

- passages:
    - proper/purification/gospel
  rows:
    reading: reading reading:sicut-scriptum reading:et-ut
    reading.2: reading:et-ecce reading:et-responsum
    reading.3: reading:et-venit reading:et-ipse reading:nunc-dimittis reading:quia-viderunt reading:quod-parasti reading:lumen-ad

- passages:
    - proper/queenship-of-mary/epistle
    - proper/queenship-of-mary/epistle/paschal
  rows:
    reading: reading reading:ego-in
    reading.2: reading:in-omni reading:et-in-omni-gente reading:et-omnium reading:qui-audit reading:qui-elucidant

- passages:
    - proper/queenship-of-mary/gospel
    - proper/queenship-of-mary/gospel/paschal
  rows:
    reading: reading reading:ad-virginem reading:et-ingressus
    reading.2: reading:quae-cum reading:et-ait reading:ecce-concipies
    reading.3: reading:hic-erit reading:et-regni

- passages:
    - proper/quinquagesima/epistle
  rows:
    reading: reading reading:et-si
    reading.2: reading:et-si-distribuero
    reading.3: reading:caritas-patiens reading:non-est reading:non-gaudet reading:omnia-suffert
    reading.4: reading:caritas-numquam reading:ex-parte reading:cum-autem
    reading.5: reading:cum-essem reading:videmus-nunc
    reading.6: reading:videmus-nunc reading:nunc-autem

- passages:
    - proper/quinquagesima/gospel
  rows:
    reading: reading reading:tradetur-enim reading:et-postquam
    reading.2: reading:et-ipsi reading:factum-est
    reading.3: reading:et-cum reading:dixerunt-autem reading:et-clamavit
    reading.4: reading:et-qui reading:stans-autem reading:dicens-quid
    reading.5: reading:dicens-quid reading:et-iesus reading:et-confestim

- passages:
    - proper/raphael/epistle
  rows:
    reading: reading
    reading.2: reading:bona-est reading:quoniam-eleemosyna reading:qui-autem
    reading.3: reading:manifesto-ergo reading:quando-orabas
    reading.4: reading:et-quia reading:et-nunc reading:ego-enim

- passages:
    - proper/raphael/gospel
  rows:
    reading: reading reading:est-autem reading:in-his
    reading.2: reading:angelus-autem

- passages:
    - proper/sacred-heart/epistle
  rows:
    reading: reading reading:et-illuminare reading:ut-innotescat reading:secundum-praefinitionem reading:in-quo
    reading.2: reading:huius-rei reading:ex-quo reading:ut-det reading:christum-habitare reading:ut-possitis reading:scire-etiam

- passages:
    - proper/sacred-heart/gospel
  rows:
    reading: reading reading:venerunt-ergo reading:ad-iesum reading:sed-unus
    reading.2: reading:et-qui reading:facta-sunt reading:et-iterum

- passages:
    - proper/september-ember-friday/epistle
  rows:
    reading: reading
    reading.2: reading:tollite-vobiscum reading:assur-non
    reading.3: reading:sanabo-contritiones reading:ero-quasi reading:ibunt-rami
    reading.4: reading:convertentur-sedentes reading:ephraim-quid
    reading.5: reading:quis-sapiens

- passages:
    - proper/september-ember-saturday/epistle
  rows:
    reading: reading
    reading.2: reading:post-velamentum reading:aureum-habens reading:superque-eam
    reading.3: reading:superque-eam reading:his-vero reading:in-secundo reading:hoc-significante
    reading.4: reading:quae-parabola reading:et-variis
    reading.5: reading:christus-autem reading:neque-per

- passages:
    - proper/september-ember-saturday/gospel
  rows:
    reading: reading
    reading.2: reading:dixit-autem
    reading.3: reading:at-ille reading:et-si
    reading.4: reading:erat-autem reading:et-ecce
    reading.5: reading:quam-cum reading:et-imposuit
    reading.6: reading:respondens-autem
    reading.7: reading:respondens-autem-ad reading:hanc-autem
    reading.8: reading:et-cum

- passages:
    - proper/september-ember-saturday/lesson-2
  rows:
    reading: reading reading:a-quintodecimo
    reading.2: reading:a-quintodecimo reading:sumetisque-vobis reading:celebrabitisque-sollemnitatem reading:et-habitabitis
    reading.3: reading:et-habitabitis reading:ut-discant

- passages:
    - proper/september-ember-saturday/lesson-3
  rows:
    reading: reading reading:videbunt-gentes reading:quis-deus
    reading.2: reading:quis-deus reading:revertetur-et reading:dabis-veritatem

- passages:
    - proper/september-ember-saturday/lesson-4
  rows:
    reading: reading reading:et-non
    reading.2: reading:et-non reading:haec-sunt reading:et-unusquisque
    reading.3: reading:et-factum reading:haec-dicit-dominus

- passages:
    - proper/september-ember-wednesday/epistle
  rows:
    reading: reading
    reading.2: reading:attulit-ergo
    reading.3: reading:et-legit
    reading.4: reading:stetit-autem reading:et-aperuit
    reading.5: reading:et-benedixit reading:porro-levitae
    reading.6: reading:et-legerunt reading:dixit-autem
    reading.7: reading:et-dixit

- passages:
    - proper/september-ember-wednesday/gospel
  rows:
    reading: reading reading:qui-ubicumque
    reading.2: reading:qui-respondens reading:et-attulerunt reading:et-interrogavit
    reading.3: reading:et-interrogavit reading:et-frequenter reading:iesus-autem
    reading.4: reading:et-continuo reading:et-cum reading:et-exclamans reading:iesus-autem-tenens
    reading.5: reading:et-cum-introisset reading:et-dixit

- passages:
    - proper/september-ember-wednesday/lesson-1
  rows:
    reading: reading reading:et-convertam
    reading.2: reading:et-convertam reading:et-plantabo

- passages:
    - proper/septuagesima/epistle
  rows:
    reading: reading reading:omnis-autem
    reading.2: reading:ego-igitur reading:sed-castigo
    reading.3: reading:nolo-enim reading:et-omnes-in
    reading.4: reading:et-omnes reading:et-omnes-eundem reading:sed-non

- passages:
    - proper/septuagesima/gospel
  rows:
    reading: reading reading:conventione-autem
    reading.2: reading:et-egressus reading:et-dixit reading:illi-autem
    reading.3: reading:circa-undecimam reading:dicunt-ei
    reading.4: reading:cum-sero reading:cum-venissent
    reading.5: reading:venientes-autem reading:et-accipientes reading:dicentes-hi reading:at-ille
    reading.6: reading:at-ille reading:tolle-quod
    reading.7: reading:aut-non reading:sic-erunt

- passages:
    - proper/seven-brothers/gospel
  rows:
    reading: reading reading:dixit-autem
    reading.2: reading:at-ipse reading:et-extendens reading:quicumque-enim

- passages:
    - proper/seven-sorrows/epistle
  rows:
    reading: reading reading:benedicta-es
    reading.2: reading:benedictus-dominus reading:quia-hodie

- passages:
    - proper/seven-sorrows/sequence
  rows:
    stanza-1: stanza-1
    stanza-2: stanza-1:cuius-animam
    stanza-3: stanza-1:o-quam
    stanza-4: stanza-1:quae-maerebat
    stanza-5: stanza-1:quis-est
    stanza-6: stanza-1:quis-non
    stanza-7: stanza-1:pro-peccatis
    stanza-8: stanza-1:vidit-suum
    stanza-9: stanza-1:eia-mater
    stanza-10: stanza-1:fac-ut-ardeat
    stanza-11: stanza-1:sancta-mater
    stanza-12: stanza-1:tui-nati
    stanza-13: stanza-1:fac-me
    stanza-14: stanza-1:iuxta-crucem
    stanza-15: stanza-1:virgo-virginum
    stanza-16: stanza-1:fac-ut
    stanza-17: stanza-1:fac-me-plagis
    stanza-18: stanza-1:flammis-ne
    stanza-19: stanza-1:christe-cum
    stanza-20: stanza-1:quando-corpus

- passages:
    - proper/sexagesima/epistle
  rows:
    reading: reading reading:sustinetis-enim reading:secundum-ignobilitatem
    reading.2: reading:hebraei-sunt reading:ministri-christi
    reading.3: reading:a-iudaeis reading:ter-virgis
    reading.4: reading:in-itineribus reading:in-labore reading:praeter-illa
    reading.5: reading:quis-infirmatur reading:si-gloriari reading:deus-et
    reading.6: reading:damasci-praepositus reading:et-per
    reading.7: reading:si-gloriari-oportet reading:scio-hominem
    reading.8: reading:et-scio reading:quoniam-raptus reading:pro-huiusmodi reading:nam-et
    reading.9: reading:et-ne
    reading.10: reading:propter-quod reading:et-dixit

- passages:
    - proper/sexagesima/gospel
  rows:
    reading: reading reading:exiit-qui
    reading.2: reading:et-aliud reading:et-aliud-cecidit reading:et-aliud-cecidit-in
    reading.3: reading:et-aliud-cecidit-in reading:interrogabant-autem reading:quibus-ipse
    reading.4: reading:est-autem reading:qui-autem
    reading.5: reading:nam-qui reading:quod-autem
    reading.6: reading:quod-autem-in

- passages:
    - proper/silverius/epistle
  rows:
    reading: reading reading:qui-dicebant
    reading.2: reading:hi-sunt reading:vos-autem reading:vosmetipsos-in

- passages:
    - proper/simeon/epistle
  rows:
    reading: reading
    reading.2: reading:nemo-cum reading:unusquisque-vero reading:deinde-concupiscentia
    reading.3: reading:nolite-itaque reading:omne-datum reading:voluntarie-enim

- passages:
    - proper/simon-and-jude/epistle
    - proper/vigil-of-ascension/epistle/paschal
  rows:
    reading: reading reading:propter-quod
    reading.2: reading:quod-autem reading:qui-descendit
    reading.3: reading:et-ipse reading:ad-consummationem reading:donec-occurramus

- passages:
    - proper/simon-and-jude/gospel
  rows:
    reading: reading reading:si-mundus
    reading.2: reading:si-de reading:mementote-sermonis
    reading.3: reading:mementote-sermonis reading:sed-haec
    reading.4: reading:si-non reading:qui-me
    reading.5: reading:si-opera reading:sed-ut

- passages:
    - proper/stephen/epistle
  rows:
    reading: reading reading:surrexerunt-autem reading:et-non
    reading.2: reading:audientes-autem reading:cum-autem
    reading.3: reading:cum-autem reading:exclamantes-autem reading:et-eiicientes
    reading.4: reading:et-eiicientes reading:et-lapidabant reading:positis-autem

- passages:
    - proper/stephen/gospel
  rows:
    reading: reading reading:ut-veniat
    reading.2: reading:amen-dico reading:ierusalem-ierusalem
    reading.3: reading:ecce-relinquetur reading:dico-enim

- passages:
    - proper/sunday-after-ascension/epistle/paschal
  rows:
    reading: reading reading:ante-omnia reading:hospitales-invicem reading:unusquisque-sicut
    reading.2: reading:si-quis

- passages:
    - proper/sunday-after-ascension/gospel/paschal
  rows:
    reading: reading reading:et-vos
    reading.2: reading:haec-locutus reading:absque-synagogis
    reading.3: reading:et-haec reading:sed-haec

- passages:
    - proper/sunday-after-christmas/epistle
  rows:
    reading: reading reading:sed-sub reading:ita-et reading:at-ubi reading:ut-eos
    reading.2: reading:quoniam-autem reading:itaque-iam

- passages:
    - proper/sunday-after-christmas/gospel
  rows:
    reading: reading
    reading.2: reading:et-benedixit reading:et-tuam
    reading.3: reading:et-erat reading:et-haec
    reading.4: reading:et-haec reading:et-haec-ipsa
    reading.5: reading:et-ut reading:puer-autem

- passages:
    - proper/therese-of-the-child-jesus/epistle
  rows:
    reading: reading reading:quomodo-si
    reading.2: reading:videbitis-et

- passages:
    - proper/therese-of-the-child-jesus/gospel
  rows:
    reading: reading
    reading.2: reading:et-advocans reading:et-dixit reading:quicumque-ergo

- passages:
    - proper/thomas/gospel
  rows:
    reading: reading reading:dixerunt-ergo
    reading.2: reading:dixerunt-ergo reading:et-post
    reading.3: reading:et-post reading:deinde-dicit
    reading.4: reading:respondit-thomas reading:dixit-ei-iesus

- passages:
    - proper/timothy/epistle
  rows:
    reading: reading reading:certa-bonum
    reading.2: reading:praecipio-tibi reading:ut-serves reading:quem-suis reading:qui-solus

- passages:
    - proper/transfiguration/epistle
  rows:
    reading: reading reading:accipiens-enim
    reading.2: reading:et-hanc reading:et-habemus

- passages:
    - proper/twelve-brothers/alleluia
  rows:
    verse-1-citation: verse-1

- passages:
    - proper/twelve-brothers/epistle
  rows:
    reading.2: reading:quibus-dignus
    reading.3: title

- passages:
    - proper/twelve-brothers/gospel
  rows:
    reading.2: reading:dico-autem
    reading.3: reading:dico-autem
    reading.4: title

- passages:
    - proper/ursula-and-companions/epistle
    - proper/ursula-and-companions/gospel
  rows:
    reading.2: title
    reading.3: title
    reading.4: title
    reading.5: title

- passages:
    - proper/valentine/gospel
    - proper/wenceslaus/gospel
  rows:
    reading: reading reading:veni-enim reading:et-inimici
    reading.2: reading:qui-amat reading:et-qui-non
    reading.3: reading:qui-invenit reading:qui-recipit
    reading.4: reading:qui-recipit-prophetam reading:et-quicumque

- passages:
    - proper/vigil-of-ascension/gospel/paschal
  rows:
    reading: reading reading:sicut-dedisti
    reading.2: reading:haec-est reading:ego-te
    reading.3: reading:et-nunc reading:manifestavi-nomen
    reading.4: reading:nunc-cognoverunt reading:quia-verba
    reading.5: reading:ego-pro reading:et-mea reading:et-iam

- passages:
    - proper/vigil-of-john-the-baptist/epistle
  rows:
    reading: reading reading:priusquam-te reading:et-dixi
    reading.2: reading:et-dixit reading:ne-timeas
    reading.3: reading:et-misit reading:ecce-constitui

- passages:
    - proper/vigil-of-john-the-baptist/gospel
  rows:
    reading: reading
    reading.2: reading:erant-autem reading:et-non
    reading.3: reading:factum-est reading:secundum-consuetudinem reading:et-omnis
    reading.4: reading:apparuit-autem reading:et-zacharias
    reading.5: reading:ait-autem reading:et-erit reading:erit-enim
    reading.6: reading:erit-enim reading:et-multos reading:et-ipse

- passages:
    - proper/vigil-of-pentecost/epistle/paschal
  rows:
    reading: reading reading:dixitque-ad
    reading.2: reading:dixitque-ad reading:ille-vero
    reading.3: reading:dixit-autem reading:his-auditis
    reading.4: reading:et-cum reading:erant-autem reading:introgressus-autem

- passages:
    - proper/vigil-of-pentecost/gospel/paschal
  rows:
    reading: reading reading:et-ego reading:spiritum-veritatis
    reading.2: reading:spiritum-veritatis reading:non-relinquam reading:adhuc-modicum
    reading.3: reading:adhuc-modicum reading:in-illo
    reading.4: reading:qui-habet

- passages:
    - proper/vigil-of-peter-and-paul/epistle
  rows:
    reading: reading reading:et-quidam
    reading.2: reading:is-cum reading:intuens-autem reading:at-ille reading:petrus-autem
    reading.3: reading:petrus-autem reading:et-apprehensa reading:et-exsiliens
    reading.4: reading:et-vidit reading:cognoscebant-autem

- passages:
    - proper/vigil-of-peter-and-paul/gospel
  rows:
    reading: reading
    reading.2: reading:dicit-ei-iterum reading:dicit-ei-tertio
    reading.3: reading:dicit-ei-tertio
    reading.4: reading:amen-amen reading:hoc-autem

- passages:
    - proper/visitation/epistle
  rows:
    reading: reading reading:similis-est
    reading.2: reading:en-dilectus reading:iam-enim reading:flores-apparuerunt reading:ficus-protulit
    reading.3: reading:ficus-protulit reading:columba-mea

- passages:
    - proper/vitus-and-companions/gospel
  rows:
    reading: reading reading:reversi-sunt
    reading.2: reading:et-ait reading:ecce-dedi reading:verumtamen-in

- passages:
    - rite/ashes/blessing
  rows:
    first-prayer: first-prayer first-prayer:et-mittere
    first-prayer-2: first-prayer:ut-sint first-prayer:ante-conspectum
    first-prayer-3: first-prayer:et-praesta first-prayer:ut-quicumque first-prayer:per-christum
    second-prayer: second-prayer second-prayer:fragilitatem-condicionis
    second-prayer-2: second-prayer:et-hos
    second-prayer-3: second-prayer:ut-qui second-prayer:peccatorum-omnium second-prayer:per-christum
    third-prayer: third-prayer third-prayer:aurem-tuae third-prayer:et-capitibus
    third-prayer-2: third-prayer:ut-eos third-prayer:et-concessa third-prayer:per-christum

- passages:
    - rite/candles/blessing
  rows:
    first-prayer-2: first-prayer-2 first-prayer-2:et-iussu first-prayer-2:et-qui
    first-prayer-3: first-prayer-2:te-humiliter first-prayer-2:per-invocationem first-prayer-2:et-per-preces
    first-prayer-4: first-prayer-2:et-huius first-prayer-2:exaudias-voces
    first-prayer-5: first-prayer-2:et-propitius
    second-prayer-2: second-prayer-2
    second-prayer-3: second-prayer-2:tuam-supplices second-prayer-2:ut-has second-prayer-2:gestare-cupimus
    second-prayer-4: second-prayer-2:quatenus-eas second-prayer-2:et-sancto
    second-prayer-5: second-prayer-2:per-eundem
    third-prayer-2: third-prayer-2 third-prayer-2:effunde-bene
    third-prayer-3: third-prayer-2:et-concede third-prayer-2:ita-corda
    third-prayer-4: third-prayer-2:ut-purgato third-prayer-2:quatenus-post
    third-prayer-5: third-prayer-2:per-te
    fourth-prayer-2: fourth-prayer-2
    fourth-prayer-3: fourth-prayer-2:bene-dictionis fourth-prayer-2:quatenus-sic
    fourth-prayer-4: fourth-per-christum
    fifth-prayer-2: fifth-prayer-2 fifth-prayer-2:in-nostrae fifth-prayer-2:quem-simeon
    fifth-prayer-3: fifth-prayer-2:praesta-propitius
    fifth-prayer-4: fifth-prayer-2:qui-cum

- passages:
    - rite/candles/procession
  rows:
    adorna: adorna
    adorna-2: adorna:subsistit-virgo
    responsum: responsum responsum:et-cum
    responsum-2: responsum:cum-inducerent-puerum-iesum

- passages:
    - rite/easter-vigil/baptismal-water
  rows:
    dialogue-sursum-corda: dialogue-sursum-corda
    dialogue-sursum-corda-2: dialogue-sursum-corda:habemus-ad
    dialogue-gratias-agamus: dialogue-gratias-agamus
    dialogue-gratias-agamus-2: dialogue-gratias-agamus:dignum-et
    vere-dignum: vere-dignum vere-dignum:qui-invisibili
    vere-dignum-2: vere-dignum:et-licet vere-dignum:tu-tamen
    vere-dignum-3: vere-dignum:deus-cuius vere-dignum:ut-iam
    vere-dignum-4: vere-dignum:deus-qui vere-dignum:ut-unius
    vere-dignum-5: vere-dignum:respice-domine vere-dignum:et-multiplica vere-dignum:fontemque-baptismatis vere-dignum:ut-tuae
    qui-hanc-aquam: qui-hanc-aquam qui-hanc-aquam:ut-sanctificatione
    qui-hanc-aquam-2: qui-hanc-aquam:et-quos
    qui-hanc-aquam-3: qui-hanc-aquam:procul-ergo qui-hanc-aquam:procul-tota qui-hanc-aquam:nihil-hic
    paradise: paradise paradise:qui-te
    paradise-2: paradise:bene-dico paradise:qui-te-in paradise:qui-pedibus paradise:et-a
    paradise-3: paradise:qui-te-una paradise:et-discipulis paradise:ite-docete
    hic-omnium: hic-omnium hic-omnium:hic-natura hic-omnium:ut-omnis
    hic-omnium-2: hic-omnium:per-dominum hic-omnium:qui-venturus

- passages:
    - rite/easter-vigil/benedictus
  rows:
    canticle: canticle
    canticle-2: canticle:et-erexit
    canticle-3: canticle:sicut-locutus
    canticle-4: canticle:salutem-ex
    canticle-5: canticle:ad-faciendam
    canticle-6: canticle:iusiurandum-quod
    canticle-7: canticle:ut-sine
    canticle-8: canticle:in-sanctitate
    canticle-9: canticle:et-tu
    canticle-10: canticle:ad-dandam
    canticle-11: canticle:per-viscera
    canticle-12: canticle:illuminare-his

- passages:
    - rite/easter-vigil/candle
  rows:
    prayer: prayer prayer:et-hunc
    prayer-2: prayer:ut-non prayer:sed-in prayer:per-christum

- passages:
    - rite/easter-vigil/exsultet
  rows:
    exsultet: exsultet exsultet:et-pro
    exsultet-2: exsultet:gaudeat-et exsultet:et-aeterni
    exsultet-3: exsultet:laetetur-et exsultet:et-magnis
    exsultet-4: exsultet:quapropter-astantes
    exsultet-5: exsultet:ut-qui exsultet:luminis-sui
    exsultet-6: exsultet:per-dominum exsultet:qui-cum
    dialogue-sursum-corda: dialogue-sursum-corda
    dialogue-sursum-corda-2: dialogue-sursum-corda:habemus-ad
    dialogue-gratias-agamus: dialogue-gratias-agamus
    dialogue-gratias-agamus-2: dialogue-gratias-agamus:dignum-et
    vere-dignum: vere-dignum
    vere-dignum-2: vere-dignum:qui-pro vere-dignum:et-veteris
    vere-dignum-3: vere-dignum:haec-sunt
    vere-dignum-4: vere-dignum:haec-nox
    this-night: this-night
    this-night-2: this-night:haec-nox
    o-mira: o-mira o-mira:o-inaestimabilis o-mira:ut-servum
    o-mira-2: o-mira:o-certe
    o-mira-3: o-mira:o-felix
    o-mira-4: o-mira:o-vere
    o-mira-5: o-mira:haec-nox o-mira:et-nox o-mira:et-nox-illuminatio
    o-mira-6: o-mira:huius-igitur o-mira:et-reddit o-mira:fugat-odia
    offering: offering offering:quod-tibi
    offering-2: offering:sed-iam
    offering-3: offering:qui-licet offering:alitur-enim
    oramus: oramus oramus:ut-cereus
    oramus-2: oramus:et-in
    oramus-3: oramus:flammas-eius oramus:ille-inquam oramus:ille-qui

- passages:
    - rite/easter-vigil/fire
  rows:
    prayer: prayer prayer:productum-e
    prayer-2: prayer:et-concede prayer:ut-ad prayer:per-eundem

- passages:
    - rite/easter-vigil/first-lesson
  rows:
    reading: reading reading:terra-autem
    reading-2: reading:dixitque-deus reading:et-vidit reading:appellavitque-lucem
    reading-3: reading:dixit-quoque reading:et-fecit reading:vocavitque-deus
    reading-4: reading:dixit-vero reading:et-vocavit
    reading-5: reading:et-ait
    reading-6: reading:et-protulit reading:et-factum
    reading-7: reading:dixit-autem reading:ut-luceant
    reading-8: reading:fecitque-deus reading:et-posuit reading:et-praeessent reading:et-factum-est
    reading-9: reading:dixit-etiam reading:creavitque-deus
    reading-10: reading:benedixitque-eis reading:et-factum-est-vespere
    reading-11: reading:dixit-quoque-deus reading:et-fecit-deus
    reading-12: reading:et-vidit-deus reading:et-ait-faciamus
    reading-13: reading:et-creavit reading:benedixitque-illis
    reading-14: reading:dixitque-deus-ecce reading:et-cunctis
    reading-15: reading:viditque-deus
    reading-16: reading:igitur-perfecti reading:complevitque-deus

- passages:
    - rite/easter-vigil/font
  rows:
    sicut-cervus: sicut-cervus
    sicut-cervus-2: sicut-cervus:sitivit-anima
    sicut-cervus-3: sicut-cervus:fuerunt-mihi

- passages:
    - rite/easter-vigil/fourth-lesson
  rows:
    reading: reading reading:praecepitque-dominus
    reading-2: reading:postquam-ergo reading:praecepit-levitis reading:tollite-librum
    reading-3: reading:ego-enim
    reading-4: reading:congregate-ad
    reading-5: reading:novi-enim
    reading-6: reading:locutus-est
    canticle: canticle
    canticle-2: canticle:exspectetur-sicut
    canticle-3: canticle:et-sicut
    canticle-4: canticle:date-magnitudinem
    canticle-5: canticle:deus-fidelis

- passages:
    - rite/easter-vigil/gospel
  rows:
    reading: reading
    reading-2: reading:et-ecce reading:erat-autem
    reading-3: reading:prae-timore
    reading-4: reading:respondens-autem reading:non-est
    reading-5: reading:et-cito

- passages:
    - rite/easter-vigil/lauds
  rows:
    psalm: psalm
    psalm-2: psalm:laudate-eum-in-virtutibus
    psalm-3: psalm:laudate-eum-in
    psalm-4: psalm:laudate-eum-in-tympano
    psalm-5: psalm:laudate-eum-in-cymbalis

- passages:
    - rite/easter-vigil/litany-first-part
  rows:
    trinity-3: trinity-3
    trinity-4: trinity-3:fili-redemptor
    trinity-5: trinity-3:spiritus-sancte
    trinity-6: trinity-3:sancta-trinitas
    our-lady: our-lady
    our-lady-2: our-lady:sancta-dei
    our-lady-3: our-lady:sancta-virgo
    angels: angels
    angels-2: angels:sancte-gabriel
    angels-3: angels:sancte-raphael
    angels-4: angels:omnes-sancti
    angels-5: angels:omnes-sancti-beatorum
    patriarchs: patriarchs
    patriarchs-2: patriarchs:sancte-ioseph
    patriarchs-3: patriarchs:omnes-sancti
    apostles: apostles
    apostles-2: apostles:sancte-paule
    apostles-3: apostles:sancte-andrea
    apostles-4: apostles:sancte-ioannes
    apostles-5: apostles:omnes-sancti
    apostles-6: apostles:omnes-sancti-discipuli
    martyrs: martyrs
    martyrs-2: martyrs:sancte-laurenti
    martyrs-3: martyrs:sancte-vincenti
    martyrs-4: martyrs:omnes-sancti
    bishops: bishops
    bishops-2: bishops:sancte-gregori
    bishops-3: bishops:sancte-augustine
    bishops-4: bishops:omnes-sancti
    bishops-5: bishops:omnes-sancti-doctores
    monks: monks
    monks-2: monks:sancte-benedicte
    monks-3: monks:sancte-dominice
    monks-4: monks:sancte-francisce
    monks-5: monks:omnes-sancti
    monks-6: monks:omnes-sancti-monachi
    virgins: virgins
    virgins-2: virgins:sancta-agnes
    virgins-3: virgins:sancta-caecilia
    virgins-4: virgins-4
    virgins-5: virgins-4:sancta-anastasia
    virgins-6: virgins-4:omnes-sanctae

- passages:
    - rite/easter-vigil/litany-second-part
  rows:
    propitius-esto: propitius-esto
    propitius-esto-2: propitius-esto:propitius-esto-exaudi
    libera-nos: libera-nos
    libera-nos-2: libera-nos:ab-omni-peccato
    libera-nos-3: libera-nos:a-morte
    libera-nos-4: libera-nos:per-mysterium
    libera-nos-5: libera-nos:per-adventum
    libera-nos-6: libera-nos:per-nativitatem
    libera-nos-7: libera-nos:per-baptismum
    libera-nos-8: libera-nos:per-crucem
    libera-nos-9: libera-nos:per-mortem
    libera-nos-10: libera-nos:per-sanctam
    libera-nos-11: libera-nos:per-admirabilem
    libera-nos-12: libera-nos:per-adventum-spiritus
    libera-nos-13: libera-nos:in-die
    te-rogamus: te-rogamus
    te-rogamus-2: te-rogamus:ut-nobis
    te-rogamus-3: te-rogamus:ut-ecclesiam
    te-rogamus-4: te-rogamus:ut-domnum
    te-rogamus-5: te-rogamus:ut-inimicos
    te-rogamus-6: te-rogamus:ut-regibus
    te-rogamus-7: te-rogamus:ut-nosmetipsos
    te-rogamus-8: te-rogamus:ut-omnibus
    te-rogamus-9: te-rogamus:ut-fructus
    te-rogamus-10: te-rogamus:ut-omnibus-fidelibus
    te-rogamus-11: te-rogamus:ut-nos
    lamb-of-god: lamb-of-god
    lamb-of-god-2: lamb-of-god:agnus-dei-qui

- passages:
    - rite/easter-vigil/promises
  rows:
    address: address address:et-celebrans
    address-2: address:quoniam-vero address:ita-et address:scientes-veterem
    address-3: address:existimemus-ergo
    address-4: address:quapropter-fratres address:sicut-et address:et-deo

- passages:
    - rite/easter-vigil/second-lesson
  rows:
    reading: reading reading:et-subvertit
    reading-2: reading:dixerunt-ergo reading:et-ait
    reading-3: reading:cumque-extendisset
    reading-4: reading:reversaeque-sunt
    reading-5: reading:filii-autem reading:liberavitque-dominus
    reading-6: reading:et-viderunt
    reading-7: reading:tunc-cecinit
    canticle: canticle
    canticle-2: canticle:hic-deus

- passages:
    - rite/easter-vigil/third-lesson
  rows:
    reading: reading
    reading-2: reading:et-erit reading:si-abluerit
    reading-3: reading:et-creabit
    reading-4: reading:et-tabernaculum
    canticle: canticle
    canticle-2: canticle:et-maceriam
    canticle-3: canticle:et-torcular

- passages:
    - rite/good-friday/ecce-lignum
  rows:
    ecce-lignum: ecce-lignum
    ecce-lignum-2: ecce-lignum:venite-adoremus

- passages:
    - rite/good-friday/first-lesson
  rows:
    reading: reading reading:quia-ipse
    reading-2: reading:vivificabit-nos
    reading-3: reading:sciemus-sequemurque
    reading-4: reading:quid-faciam
    reading-5: reading:propter-hoc reading:quia-misericordiam
    verse: verse
    verse-2: verse:in-eo
    verse-3: verse:deus-a
    verse-4: verse:operuit-caelos

- passages:
    - rite/good-friday/passion
  rows:
    garden: garden garden:sciebat-autem
    garden.2: garden:iudas-ergo garden:iesus-itaque
    voice: garden:quem-quaeritis
    voice-2: garden:responderunt-ei
    voice-3: garden:iesum-nazarenum
    voice-4: garden:dicit-eis
    voice-5: garden:ego-sum
    voice-6: garden:stabat-autem garden:ut-ergo garden:iterum-ergo
    voice-7: garden:quem-quaeritis-2
    voice-8: garden:illi-autem
    voice-9: garden:iesum-nazarenum-2
    voice-10: garden:respondit-iesus
    voice-11: garden:dixi-vobis
    voice-12: garden:ut-impleretur garden:simon-ergo garden:dixit-ergo
    voice-13: garden:mitte-gladium
    voice-14: garden:cohors-ergo garden:et-adduxerunt
    voice-14.2: garden:erat-autem garden:sequebatur-autem
    voice-14.3: garden:petrus-autem garden:dicit-ergo
    voice-15: garden:numquid-et
    voice-16: garden:dicit-ille
    voice-17: garden:non-sum
    voice-18: garden:stabant-autem garden:pontifex-ergo garden:respondit-ei
    voice-19: garden:ego-palam garden:quid-me
    voice-20: garden:haec-autem
    voice-21: garden:sic-respondes
    voice-22: garden:respondit-ei-iesus
    voice-23: garden:si-male
    voice-24: garden:et-misit garden:erat-autem-simon
    voice-25: garden:numquid-et-tu
    voice-26: garden:negavit-ille
    voice-27: garden:non-sum-2
    voice-28: garden:dicit-ei
    voice-29: garden:nonne-ego
    voice-30: garden:iterum-ergo-negavit garden:adducunt-ergo garden:exivit-ergo
    voice-31: garden:quam-accusationem
    voice-32: garden:responderunt-et
    voice-33: garden:si-non
    voice-34: garden:dixit-ergo-eis
    voice-35: garden:accipite-eum
    voice-36: garden:dixerunt-ergo
    voice-37: garden:nobis-non
    voice-38: garden:ut-sermo garden:introivit-ergo
    voice-39: garden:tu-es
    voice-40: garden:respondit-iesus-2
    voice-41: garden:a-temetipso
    voice-42: garden:respondit-pilatus
    voice-43: garden:numquid-ego
    voice-44: garden:respondit-iesus-3
    voice-45: garden:regnum-meum
    voice-46: garden:dixit-itaque
    voice-47: garden:ergo-rex
    voice-48: garden:respondit-iesus-4
    voice-49: garden:tu-dicis
    voice-50: garden:dicit-ei-pilatus
    voice-51: garden:quid-est
    voice-52: garden:et-cum
    voice-53: garden:ego-nullam garden:est-autem
    voice-54: garden:clamaverunt-ergo
    voice-55: garden:non-hunc
    voice-56: garden:erat-autem-barabbas garden:tunc-ergo garden:et-milites garden:et-veniebant
    voice-57: garden:ave-rex
    voice-58: garden:et-dabant garden:exivit-ergo-iterum
    voice-59: garden:ecce-adduco
    voice-60: garden:exivit-ergo-iesus
    voice-61: garden:ecce-homo
    voice-62: garden:cum-ergo
    voice-63: garden:crucifige-crucifige
    voice-64: garden:dicit-eis-pilatus
    voice-65: garden:accipite-eum-vos
    voice-66: garden:responderunt-ei-iudaei
    voice-67: garden:nos-legem
    voice-68: garden:cum-ergo-audisset garden:et-ingressus
    voice-69: garden:unde-es
    voice-70: garden:iesus-autem garden:dicit-ergo-ei
    voice-71: garden:mihi-non
    voice-72: garden:respondit-iesus-5
    voice-73: garden:non-haberes
    voice-74: garden:et-exinde
    voice-75: garden:si-hunc
    voice-76: garden:pilatus-autem garden:erat-autem-parasceve
    voice-77: garden:ecce-rex
    voice-78: garden:illi-autem-clamabant
    voice-79: garden:tolle-tolle
    voice-80: garden:dicit-eis-pilatus-2
    voice-81: garden:regem-vestrum
    voice-82: garden:responderunt-pontifices
    voice-83: garden:non-habemus
    voice-84: garden:tunc-ergo-tradidit garden:et-baiulans garden:ubi-crucifixerunt
    voice-84.2: garden:scripsit-autem garden:hunc-ergo garden:dicebant-ergo
    voice-85: garden:noli-scribere
    voice-86: garden:respondit-pilatus-2
    voice-87: garden:quod-scripsi
    voice-88: garden:milites-ergo garden:dixerunt-ergo-ad
    voice-89: garden:non-scindamus
    voice-90: garden:ut-scriptura garden:stabant-autem-iuxta garden:cum-vidisset
    voice-91: garden:mulier-ecce
    voice-92: garden:deinde-dicit
    voice-93: garden:ecce-mater
    voice-94: garden:et-ex garden:postea-sciens
    voice-95: garden:sitio
    voice-96: garden:vas-ergo garden:cum-ergo-accepisset
    voice-97: garden:consummatum-est
    voice-98: garden:et-inclinato
    burial: burial
    burial-2: burial:venerunt-ergo burial:ad-iesum burial:sed-unus
    burial-3: burial:et-qui burial:facta-sunt burial:et-iterum
    burial-4: burial:post-haec
    burial-5: burial:venit-autem burial:acceperunt-ergo
    burial-6: burial:erat-autem burial:ibi-ergo

- passages:
    - rite/good-friday/priest-communion
  rows:
    prayer-perceptio: prayer-perceptio prayer-perceptio:non-mihi
    prayer-perceptio-2: prayer-perceptio:sed-pro
    prayer-perceptio-3: prayer-perceptio:qui-vivis prayer-perceptio:per-omnia

- passages:
    - rite/good-friday/psalm
    - rite/holy-thursday/stripping
  rows:
    psalm-verse: psalm-verse
    psalm-verse-2: psalm-verse:deus-meus-clamabo
    psalm-verse-3: psalm-verse:tu-autem
    psalm-verse-4: psalm-verse:in-te
    psalm-verse-5: psalm-verse:ad-te
    psalm-verse-6: psalm-verse:ego-autem
    psalm-verse-7: psalm-verse:omnes-videntes
    psalm-verse-8: psalm-verse:speravit-in
    psalm-verse-9: psalm-verse:quoniam-tu
    psalm-verse-10: psalm-verse:de-ventre-matris
    psalm-verse-11: psalm-verse:quoniam-tribulatio
    psalm-verse-12: psalm-verse:circumdederunt-me
    psalm-verse-13: psalm-verse:aperuerunt-super
    psalm-verse-14: psalm-verse:sicut-aqua
    psalm-verse-15: psalm-verse:factum-est
    psalm-verse-16: psalm-verse:aruit-tamquam
    psalm-verse-17: psalm-verse:quoniam-circumdederunt
    psalm-verse-18: psalm-verse:foderunt-manus
    psalm-verse-19: psalm-verse:ipsi-vero
    psalm-verse-20: psalm-verse:tu-autem-domine
    psalm-verse-21: psalm-verse:erue-a
    psalm-verse-22: psalm-verse:salva-me
    psalm-verse-23: psalm-verse:narrabo-nomen
    psalm-verse-24: psalm-verse:qui-timetis
    psalm-verse-25: psalm-verse:timeat-eum
    psalm-verse-26: psalm-verse:nec-avertit
    psalm-verse-27: psalm-verse:apud-te
    psalm-verse-28: psalm-verse:edent-pauperes
    psalm-verse-29: psalm-verse:reminiscentur-et
    psalm-verse-30: psalm-verse:et-adorabunt
    psalm-verse-31: psalm-verse:quoniam-domini
    psalm-verse-32: psalm-verse:manducaverunt-et
    psalm-verse-33: psalm-verse:et-anima
    psalm-verse-34: psalm-verse:annuntiabitur-domino

- passages:
    - rite/good-friday/reproaches
  rows:
    first-trisagion-holy: first-trisagion-holy
    first-trisagion-holy-2: first-trisagion-holy:sanctus-deus
    first-trisagion-holy-3: first-trisagion-holy:agios-ischyros
    first-trisagion-holy-4: first-trisagion-holy:sanctus-fortis
    first-trisagion-holy-5: first-trisagion-holy:agios-athanatos
    first-trisagion-holy-6: first-trisagion-holy:sanctus-immortalis
    second-trisagion-holy: second-trisagion-holy
    second-trisagion-holy-2: second-trisagion-holy:sanctus-deus
    second-trisagion-holy-3: second-trisagion-holy:agios-ischyros
    second-trisagion-holy-4: second-trisagion-holy:sanctus-fortis
    second-trisagion-holy-5: second-trisagion-holy:agios-athanatos
    second-trisagion-holy-6: second-trisagion-holy:sanctus-immortalis
    third-trisagion-holy: third-trisagion-holy
    third-trisagion-holy-2: third-trisagion-holy:sanctus-deus
    third-trisagion-holy-3: third-trisagion-holy:agios-ischyros
    third-trisagion-holy-4: third-trisagion-holy:sanctus-fortis
    third-trisagion-holy-5: third-trisagion-holy:agios-athanatos
    third-trisagion-holy-6: third-trisagion-holy:sanctus-immortalis

- passages:
    - rite/good-friday/second-lesson
  rows:
    reading: reading reading:mensis-iste
    reading-2: reading:loquimini-ad
    reading-3: reading:sin-autem
    reading-4: reading:erit-autem reading:et-servabitis
    reading-5: reading:et-sument reading:et-edent
    reading-6: reading:non-comedetis reading:nec-remanebit
    reading-7: reading:sic-autem
    verse: verse
    verse-2: verse:acuerunt-linguas
    verse-3: verse:custodi-me
    verse-4: verse:qui-cogitaverunt-supplantare
    verse-5: verse:et-funes
    verse-6: verse:dixi-domino
    verse-7: verse:domine-domine
    verse-8: verse:ne-tradas
    verse-9: verse:caput-circuitus
    verse-10: verse:verumtamen-iusti

- passages:
    - rite/good-friday/trisagion
  rows:
    holy: holy
    holy-2: holy:sanctus-deus
    holy-3: holy:agios-ischyros
    holy-4: holy:sanctus-fortis
    holy-5: holy:agios-athanatos
    holy-6: holy:sanctus-immortalis

- passages:
    - rite/good-friday/unveiling
  rows:
    first-ecce-lignum: first-ecce-lignum
    first-ecce-lignum-2: first-ecce-lignum:venite-adoremus
    second-ecce-lignum: second-ecce-lignum
    second-ecce-lignum-2: second-ecce-lignum:venite-adoremus
    third-ecce-lignum: third-ecce-lignum
    third-ecce-lignum-2: third-ecce-lignum:venite-adoremus

- passages:
    - rite/holy-thursday/communion-psalms
  rows:
    psalm-22: psalm-22
    psalm-22-2: psalm-22:super-aquam
    psalm-22-3: psalm-22:deduxit-me
    psalm-22-4: psalm-22:nam-et
    psalm-22-5: psalm-22:virga-tua
    psalm-22-6: psalm-22:parasti-in
    psalm-22-7: psalm-22:impinguasti-in
    psalm-22-8: psalm-22:et-misericordia
    psalm-22-9: psalm-22:et-ut
    psalm-71: psalm-71
    psalm-71-2: psalm-71:iudicare-populum
    psalm-71-3: psalm-71:suscipiant-montes
    psalm-71-4: psalm-71:iudicabit-pauperes
    psalm-71-5: psalm-71:et-permanebit
    psalm-71-6: psalm-71:descendet-sicut
    psalm-71-7: psalm-71:orietur-in
    psalm-71-8: psalm-71:et-dominabitur
    psalm-71-9: psalm-71:coram-illo
    psalm-71-10: psalm-71:reges-tharsis
    psalm-71-11: psalm-71:et-adorabunt
    psalm-71-12: psalm-71:quia-liberabit
    psalm-71-13: psalm-71:parcet-pauperi
    psalm-71-14: psalm-71:ex-usuris
    psalm-71-15: psalm-71:et-vivet
    psalm-71-16: psalm-71:et-erit
    psalm-71-17: psalm-71:sit-nomen
    psalm-71-18: psalm-71:et-benedicentur
    psalm-71-19: psalm-71:benedictus-dominus
    psalm-71-20: psalm-71:et-benedictum
    psalm-103: psalm-103
    psalm-103-2: psalm-103:confessionem-et
    psalm-103-3: psalm-103:extendens-caelum
    psalm-103-4: psalm-103:qui-ponis
    psalm-103-5: psalm-103:qui-facis
    psalm-103-6: psalm-103:qui-fundasti
    psalm-103-7: psalm-103:abyssus-sicut
    psalm-103-8: psalm-103:ab-increpatione
    psalm-103-9: psalm-103:ascendunt-montes
    psalm-103-10: psalm-103:terminum-posuisti
    psalm-103-11: psalm-103:qui-emittis
    psalm-103-12: psalm-103:potabunt-omnes
    psalm-103-13: psalm-103:super-ea
    psalm-103-14: psalm-103:rigans-montes
    psalm-103-15: psalm-103:producens-faenum
    psalm-103-16: psalm-103:ut-educas
    psalm-103-17: psalm-103:ut-exhilaret
    psalm-103-18: psalm-103:saturabuntur-ligna
    psalm-103-19: psalm-103:herodii-domus
    psalm-103-20: psalm-103:fecit-lunam
    psalm-103-21: psalm-103:posuisti-tenebras
    psalm-103-22: psalm-103:catuli-leonum
    psalm-103-23: psalm-103:ortus-est
    psalm-103-24: psalm-103:exibit-homo
    psalm-103-25: psalm-103:quam-magnificata
    psalm-103-26: psalm-103:hoc-mare
    psalm-103-27: psalm-103:animalia-pusilla
    psalm-103-28: psalm-103:draco-iste
    psalm-103-29: psalm-103:dante-te
    psalm-103-30: psalm-103:avertente-autem
    psalm-103-31: psalm-103:emittes-spiritum
    psalm-103-32: psalm-103:sit-gloria
    psalm-103-33: psalm-103:qui-respicit
    psalm-103-34: psalm-103:cantabo-domino
    psalm-103-35: psalm-103:iucundum-sit
    psalm-103-36: psalm-103:deficiant-peccatores
    psalm-150: psalm-150
    psalm-150-2: psalm-150:laudate-eum-in-virtutibus
    psalm-150-3: psalm-150:laudate-eum-in
    psalm-150-4: psalm-150:laudate-eum-in-tympano
    psalm-150-5: psalm-150:laudate-eum-in-cymbalis

- passages:
    - rite/holy-thursday/psalm-21
  rows:
    verse: verse
    verse-2: verse:deus-meus-clamabo
    verse-3: verse:tu-autem
    verse-4: verse:in-te
    verse-5: verse:ad-te
    verse-6: verse:ego-autem
    verse-7: verse:omnes-videntes
    verse-8: verse:speravit-in
    verse-9: verse:quoniam-tu
    verse-10: verse:de-ventre-matris
    verse-11: verse:quoniam-tribulatio
    verse-12: verse:circumdederunt-me
    verse-13: verse:aperuerunt-super
    verse-14: verse:sicut-aqua
    verse-15: verse:factum-est
    verse-16: verse:aruit-tamquam
    verse-17: verse:quoniam-circumdederunt
    verse-18: verse:foderunt-manus
    verse-19: verse:ipsi-vero
    verse-20: verse:tu-autem-domine
    verse-21: verse:erue-a
    verse-22: verse:salva-me
    verse-23: verse:narrabo-nomen
    verse-24: verse:qui-timetis
    verse-25: verse:timeat-eum
    verse-26: verse:nec-avertit
    verse-27: verse:apud-te
    verse-28: verse:edent-pauperes
    verse-29: verse:reminiscentur-et
    verse-30: verse:et-adorabunt
    verse-31: verse:quoniam-domini
    verse-32: verse:manducaverunt-et
    verse-33: verse:et-anima
    verse-34: verse:annuntiabitur-domino

- passages:
    - rite/holy-thursday/qui-pridie
  rows:
    today-qui-pridie: today-qui-pridie
    today-qui-pridie-2: today-qui-pridie:et-elevatis
    today-qui-pridie-3: today-qui-pridie:tibi-gratias today-qui-pridie:accipite-et

- passages:
    - rite/holy-thursday/washing
  rows:
    congregavit: congregavit
    congregavit-2: congregavit:exsultemus-et
    congregavit-3: congregavit:timeamus-et
    congregavit-4: congregavit:et-ex
    simul-ergo: simul-ergo
    simul-ergo-2: simul-ergo:ne-nos
    simul-ergo-3: simul-ergo:cessent-iurgia
    simul-ergo-4: simul-ergo:et-in
    simul-quoque: simul-quoque
    simul-quoque-2: simul-quoque:glorianter-vultum
    simul-quoque-3: simul-quoque:gaudium-quod
    simul-quoque-4: simul-quoque:saecula-per
    versicles: versicles
    versicles-2: versicles:custodiri-nimis
    versicles-3: versicles:tu-lavasti
    versicles-4: versicles:opera-manuum
    closing-prayer: closing-prayer closing-prayer:et-quia closing-prayer:ne-despicias
    closing-prayer-2: closing-prayer:ut-sicut closing-prayer:sic-a
    closing-prayer-3: closing-prayer:quod-ipse closing-prayer:per-omnia

- passages:
    - rite/palms/blessing
  rows:
    prayer: prayer
    prayer-2: prayer:et-praesta prayer:hoc-spiritualiter
    prayer-3: prayer-per-christum

- passages:
    - rite/palms/giving
  rows:
    domini-est-terra: domini-est-terra
    domini-est-terra-2: domini-est-terra:quia-ipse
    attollite: attollite
    attollite-2: attollite:quis-est
    attollite-again: attollite-again
    attollite-again-2: attollite-again:quis-est
    omnes-gentes: omnes-gentes
    omnes-gentes-2: omnes-gentes:quoniam-dominus
    subiecit: subiecit
    subiecit-2: subiecit:elegit-nobis
    ascendit: ascendit
    ascendit-2: ascendit:psallite-deo
    quoniam-rex: quoniam-rex
    quoniam-rex-2: quoniam-rex:regnabit-deus

- passages:
    - rite/palms/gospel
  rows:
    preparation-munda-cor: preparation-munda-cor preparation-munda-cor:qui-labia
    preparation-munda-cor-2: preparation-munda-cor:ita-me preparation-munda-cor:ut-sanctum preparation-munda-cor:per-christum
    reading: reading reading:dicens-eis
    reading-2: reading:dicens-eis reading:et-si
    reading-3: reading:hoc-autem reading:dicite-filiae
    reading-4: reading:euntes-autem reading:et-adduxerunt
    reading-5: reading:plurima-autem
    reading-6: reading:turbae-autem

- passages:
    - rite/palms/procession
  rows:
    psalm: psalm
    psalm-2: psalm:quoniam-confortavit
    psalm-3: psalm:qui-posuit
    psalm-4: psalm:qui-emittit
    psalm-5: psalm:qui-dat
    psalm-6: psalm:mittit-crystallum
    psalm-7: psalm:emittet-verbum
    psalm-8: psalm:qui-annuntiat
    psalm-9: psalm:non-fecit
    closing-prayer: closing-prayer
    closing-prayer-2: closing-prayer:concede-propitius closing-prayer:et-quavis
    closing-prayer-3: closing-prayer:qui-vivis
