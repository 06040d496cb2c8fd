christmas-eve:
  pieces:
    introit: introit-hodie-scietis-quia
    collect: deus-qui-nos-redemptionis
    epistle: rom-1-1-6
    gradual: gradual-hodie-scietis-quia
    alleluia: alleluia-crastina-die-delebitur
    gospel: matth-1-18-21
    offertory: offertory-tollite-portas-principes
    secret: da-nobis-quaesumus-adoranda
    communion: communion-revelabitur-gloria-domini
    postcommunion: da-nobis-quaesumus-recensita

christmas-midnight:
  pieces:
    introit: introit-dominus-dixit-ad-me-filius
    collect: deus-qui-hanc
    epistle: tit-2-11-15
    gradual: gradual-tecum-principium-in-die-virtutis
    alleluia: alleluia-dominus-dixit-ad-me-filius
    gospel: luc-2-1-14
    offertory: offertory-laetentur-caeli-et-exsultet
    secret: accepta-tibi-sit-domine-hodiernae
    communion: communion-in-splendoribus-sanctorum
    postcommunion: da-nobis-quaesumus-conversationibus

christmas-dawn:
  pieces:
    introit: introit-lux-fulgebit-hodie
    collect: da-nobis-quaesumus-perfundimur
    epistle: tit-3-4-7
    gradual: gradual-benedictus-qui-venit
    alleluia: alleluia-dominus-regnavit-decorem-praecinxit
    gospel: luc-2-15-20
    offertory: offertory-deus-firmavit-orbem
    secret: munera-nostra-quaesumus
    communion: communion-exsulta-filia-sion
    postcommunion: huius-nos-domine-instauret

christmas:
  pieces:
    introit: introit-puer-natus-est-nobis
    collect: concede-quaesumus-omnipotens-iugo
    epistle: hebr-1-1-12
    gradual: gradual-viderunt-omnes-fines-iubilate
    alleluia: alleluia-dies-sanctificatus-illuxit
    gospel: ioann-1-1-14
    offertory: offertory-tui-sunt-caeli
    secret: oblata-domine-munera-nosque
    communion: communion-viderunt-omnes-fines
    postcommunion: praesta-quaesumus-omnipotens-generationis

sunday-after-christmas:
  pieces:
    introit: introit-dum-medium-silentium
    collect: omnipotens-sempiterne-deus-beneplacito
    epistle: gal-4-1-7
    gradual: gradual-speciosus-forma-prae
    alleluia: alleluia-dominus-regnavit-decorem-praecinxit
    gospel: luc-2-33-40
    offertory: offertory-deus-firmavit-orbem
    secret: concede-quaesumus-omnipotens-perennitatis
    communion: communion-tolle-puerum-et-matrem
    postcommunion: per-huius-domine

christmas-octave:
  pieces:
    introit: introit-puer-natus-est-nobis
    collect: concede-quaesumus-omnipotens-iugo
    epistle: tit-3-4-7
    gradual: gradual-viderunt-omnes-fines-iubilate
    alleluia: alleluia-dies-sanctificatus-illuxit
    gospel: luc-2-15-20
    offertory: offertory-tui-sunt-caeli
    secret: oblata-domine-munera-nosque
    communion: communion-viderunt-omnes-fines
    postcommunion: praesta-quaesumus-omnipotens-generationis

octave-day-of-christmas:
  pieces:
    introit: introit-puer-natus-est-nobis
    collect: deus-qui-salutis
    epistle: tit-2-11-15
    gradual: gradual-viderunt-omnes-fines-iubilate
    alleluia: alleluia-multifarie-olim-deus
    gospel: luc-2-21
    offertory: offertory-tui-sunt-caeli
    secret: muneribus-nostris-quaesumus
    communion: communion-viderunt-omnes-fines
    postcommunion: haec-nos-communio-genetrice

holy-name:
  pieces:
    introit: introit-in-nomine-iesu
    collect: deus-qui-unigenitum
    epistle: act-4-8-12
    gradual: gradual-salvos-fac-nos-domine
    alleluia: alleluia-laudem-domini-loquetur
    paschal-alleluia: alleluia-laudem-domini-loquetur-exaltabo-te
    tract: tract-domine-deus-virtutum-sonet
    gospel: luc-2-21
    offertory: offertory-confitebor-tibi-domine
    secret: benedictio-tua-clementissime
    communion: communion-omnes-gentes-quascumque
    postcommunion: omnipotens-aeterne-deus

epiphany:
  pieces:
    introit: introit-ecce-advenit-dominator
    collect: deus-qui-hodierna-contemplandam
    epistle: isai-60-1-6
    gradual: gradual-omnes-de-saba
    alleluia: alleluia-vidimus-stellam-eius
    gospel: matth-2-1-12
    offertory: offertory-reges-tharsis-et-insulae
    secret: ecclesiae-tuae-quaesumus-intuere
    communion: communion-vidimus-stellam-eius
    postcommunion: praesta-quaesumus-omnipotens-purificatae

holy-family:
  pieces:
    introit: introit-exsultat-gaudio-pater
    collect: domine-iesu-christe-instrui
    epistle: col-3-12-17-ipsum
    gradual: gradual-unam-petii-a-domino
    alleluia: alleluia-vere-tu-es-rex-absconditus
    paschal-alleluia: alleluia-beatus-homo-qui-audit
    tract: tract-hostiam-et-oblationem
    gospel: luc-2-42-52
    offertory: offertory-tulerunt-iesum-parentes
    secret: placationis-hostiam-offerimus
    communion: communion-descendit-iesus-cum-eis-et
    postcommunion: quos-caelestibus-reficis

epiphany-1:
  pieces:
    introit: introit-in-excelso-throno
    collect: vota-quaesumus-domine
    epistle: rom-12-1-5
    gradual: gradual-benedictus-dominus-deus
    alleluia: alleluia-iubilate-deo-omnis
    gospel: luc-2-42-52
    offertory: offertory-iubilate-deo-omnis-intrate
    secret: oblatum-tibi-domine
    communion: communion-fili-quid-fecisti
    postcommunion: supplices-te-rogamus-placitis

epiphany-2:
  pieces:
    introit: introit-omnis-terra-adoret
    collect: omnipotens-sempiterne-deus-supplicationes
    epistle: rom-12-6-16
    gradual: gradual-misit-dominus-verbum
    alleluia: alleluia-laudate-dominum-omnes
    gospel: ioann-2-1-11
    offertory: offertory-iubilate-deo-universa
    secret: oblata-domine-munera
    communion: communion-dicit-dominus-implete
    postcommunion: augeatur-in-nobis

epiphany-3:
  pieces:
    introit: introit-adorate-deum-omnes
    collect: omnipotens-sempiterne-deus-protegendum
    epistle: rom-12-16-21
    gradual: gradual-timebunt-gentes-nomen
    alleluia: alleluia-dominus-regnavit-exsultet
    gospel: matth-8-1-13
    offertory: offertory-dextera-domini-fecit
    secret: haec-hostia-domine-emundet
    communion: communion-mirabantur-omnes-de-his-quae
    postcommunion: quos-tantis-domine

epiphany-4:
  pieces:
    introit: introit-adorate-deum-omnes
    collect: deus-qui-nos-in-tantis
    epistle: rom-13-8-10
    gradual: gradual-timebunt-gentes-nomen
    alleluia: alleluia-dominus-regnavit-exsultet
    gospel: matth-8-23-27
    offertory: offertory-dextera-domini-fecit
    secret: concede-quaesumus-omnipotens-fragilitatem
    communion: communion-mirabantur-omnes-de-his-quae
    postcommunion: munera-tua-nos-deus

epiphany-5:
  pieces:
    introit: introit-adorate-deum-omnes
    collect: familiam-tuam-quaesumus-innititur
    epistle: col-3-12-17
    gradual: gradual-timebunt-gentes-nomen
    alleluia: alleluia-dominus-regnavit-exsultet
    gospel: matth-13-24-30
    offertory: offertory-dextera-domini-fecit
    secret: hostias-tibi-domine-absolvas
    communion: communion-mirabantur-omnes-de-his-quae
    postcommunion: quaesumus-omnipotens-deus-accepimus

epiphany-6:
  pieces:
    introit: introit-adorate-deum-omnes
    collect: praesta-quaesumus-omnipotens-rationabilia
    epistle: 1-thess-1-2-10
    gradual: gradual-timebunt-gentes-nomen
    alleluia: alleluia-dominus-regnavit-exsultet
    gospel: matth-13-31-35
    offertory: offertory-dextera-domini-fecit
    secret: haec-nos-oblatio
    communion: communion-mirabantur-omnes-de-his-quae
    postcommunion: caelestibus-domine-pasti

anastasia:
  feminine: true
  pieces:
    collect: da-quaesumus-omnipotens-anastasiae
    secret: accipe-quaesumus-domine-anastasiae
    postcommunion: satiasti-domine-familiam
