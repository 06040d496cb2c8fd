ash-wednesday:
  pieces:
    introit: introit-misereris-omnium-domine
    collect: praesta-domine-fidelibus
    epistle: ioel-2-12-19
    gradual: gradual-miserere-mei-deus
    tract: tract-domine-non-secundum
    gospel: matth-6-16-21
    offertory: offertory-exaltabo-te-domine
    secret: fac-nos-quaesumus-offerendis
    communion: communion-qui-meditabitur-in-lege
    postcommunion: percepta-nobis-domine
    prayer-over-people: inclinantes-se-domine

after-ashes-thursday:
  pieces:
    introit: introit-dum-clamarem-ad-dominum
    collect: deus-qui-culpa
    epistle: isai-38-1-6
    gradual: gradual-iacta-cogitatum-tuum
    gospel: matth-8-5-13
    offertory: offertory-ad-te-domine
    secret: sacrificiis-praesentibus-domine
    communion: communion-acceptabis-sacrificium-iustitiae
    postcommunion: caelestis-doni-benedictione
    prayer-over-people: parce-domine-parce

after-ashes-friday:
  pieces:
    introit: introit-audivit-dominus-et-misertus
    collect: inchoata-ieiunia-quaesumus
    epistle: isai-58-1-9
    gradual: gradual-unam-petii-a-domino-inhabitem
    tract: tract-domine-non-secundum
    gospel: matth-5-43-48
    offertory: offertory-domine-vivifica-me-secundum
    secret: sacrificium-domine-observantiae
    communion: communion-servite-domino-in-timore
    postcommunion: spiritum-nobis-domine-concordes
    prayer-over-people: tuere-domine-populum

after-ashes-saturday:
  pieces:
    introit: introit-audivit-dominus-et-misertus
    collect: adesto-domine-supplicationibus-corporibusque
    epistle: isai-58-9-14
    gradual: gradual-unam-petii-a-domino-inhabitem
    gospel: marc-6-47-56
    offertory: offertory-domine-vivifica-me-secundum
    secret: suscipe-domine-sacrificium
    communion: communion-servite-domino-in-timore
    postcommunion: caelestis-vitae-munere
    prayer-over-people: fideles-tui-deus

lent-1:
  pieces:
    introit: introit-invocabit-me-et-ego-exaudiam
    collect: deus-qui-ecclesiam-observatione
    epistle: 2-cor-6-1-10
    gradual: gradual-angelis-suis-deus
    tract: tract-qui-habitat-in-adiutorio
    gospel: matth-4-1-11
    offertory: offertory-scapulis-suis-obumbrabit-pennis
    secret: sacrificium-quadragesimalis-initii
    communion: communion-scapulis-suis-obumbrabit-pennis
    postcommunion: tui-nos-domine

lent-1-monday:
  pieces:
    introit: introit-sicut-oculi-servorum
    collect: converte-nos-deus-quadragesimale
    epistle: ezech-34-11-16
    gradual: gradual-protector-noster-aspice
    tract: tract-domine-non-secundum
    gospel: matth-25-31-46
    offertory: offertory-levabo-oculos-meos
    secret: munera-tibi-domine-nosque
    communion: communion-amen-dico-vobis
    postcommunion: salutaris-tui-domine-renovemur
    prayer-over-people: absolve-quaesumus-domine

lent-1-tuesday:
  pieces:
    introit: introit-domine-refugium-factus
    collect: respice-domine-familiam
    epistle: isai-55-6-11
    gradual: gradual-dirigatur-oratio-mea-sicut
    gospel: matth-21-10-17
    offertory: offertory-in-te-speravi
    secret: oblatis-quaesumus-domine-placare
    communion: communion-cum-invocarem-te-exaudisti
    postcommunion: quaesumus-omnipotens-deus-accepimus
    prayer-over-people: ascendant-ad-te-domine

lent-ember-wednesday:
  pieces:
    introit: introit-reminiscere-miserationum-tuarum
    collect: preces-nostras-quaesumus-adversantia
    lesson-1: exod-24-12-18
    lesson-1-chant: gradual-tribulationes-cordis-mei-dilatatae
    lesson-1-prayer: devotionem-populi-tui-quaesumus
    epistle: 3-reg-19-3-8
    tract: tract-de-necessitatibus-meis
    gospel: matth-12-38-50
    offertory: offertory-meditabor-in-mandatis
    secret: hostias-tibi-domine-absolvas
    communion: communion-intellege-clamorem-meum
    postcommunion: tui-domine-perceptione
    prayer-over-people: mentes-nostras-quaesumus-agenda

lent-1-thursday:
  pieces:
    introit: introit-confessio-et-pulchritudo
    collect: devotionem-populi-tui-quaesumus
    epistle: ezech-18-1-9
    gradual: gradual-custodi-me-domine
    gospel: matth-15-21-28
    offertory: offertory-immittet-angelus-domini
    secret: sacrificia-domine-quaesumus
    communion: communion-panis-quem-ego-dedero
    postcommunion: tuorum-nos-domine
    prayer-over-people: da-quaesumus-domine-profitentur

lent-ember-friday:
  pieces:
    introit: introit-de-necessitatibus-meis
    collect: esto-domine-propitius
    epistle: ezech-18-20-28
    gradual: gradual-salvum-fac-servum
    tract: tract-domine-non-secundum
    gospel: ioann-5-1-15
    offertory: offertory-benedic-anima-mea-domino
    secret: suscipe-quaesumus-domine-servitiis
    communion: communion-erubescant-et-conturbentur
    postcommunion: per-huius-domine
    prayer-over-people: exaudi-nos-misericors

lent-ember-saturday:
  pieces:
    introit: introit-intret-oratio-mea-in-conspectu
    collect: populum-tuum-quaesumus
    lesson-1: deut-26-12-19
    lesson-1-chant: gradual-propitius-esto-domine
    lesson-1-prayer: protector-noster-aspice-famulemur
    lesson-2: deut-11-22-25
    lesson-2-chant: gradual-protector-noster-aspice
    lesson-2-prayer: adesto-quaesumus-domine
    lesson-3: 2-mach-1-23-27
    lesson-3-chant: gradual-convertere-domine-aliquantulum
    lesson-3-prayer: preces-populi-tui-quaesumus-affligimur
    lesson-4: eccli-36-1-10
    lesson-4-chant: gradual-dirigatur-oratio-mea-sicut
    lesson-4-prayer: actiones-nostras-quaesumus
    lesson-5: dan-3-47-51
    lesson-5-chant: gradual-benedictus-es-domine
    lesson-5-prayer: deus-qui-tribus
    epistle: 1-thess-5-14-23
    tract: tract-laudate-dominum-omnes-collaudate
    gospel: matth-17-1-9
    offertory: offertory-domine-deus-salutis-intret
    secret: praesentibus-sacrificiis-quaesumus
    communion: communion-domine-deus-meus
    postcommunion: sanctificationibus-tuis-omnipotens
    prayer-over-people: fideles-tuos-deus

lent-2:
  pieces:
    introit: introit-reminiscere-miserationum-tuarum
    collect: deus-qui-conspicis-destitui
    epistle: 1-thess-4-1-7
    gradual: gradual-tribulationes-cordis-mei-dilatatae
    tract: tract-confitemini-domino-quoniam
    gospel: matth-17-1-9
    offertory: offertory-meditabor-in-mandatis
    secret: sacrificiis-praesentibus-domine
    communion: communion-intellege-clamorem-meum
    postcommunion: supplices-te-rogamus-placitis

lent-2-monday:
  pieces:
    introit: introit-redime-me-domine
    collect: praesta-quaesumus-omnipotens-affligendo
    epistle: dan-9-15-19
    gradual: gradual-adiutor-meus-et-liberator
    tract: tract-domine-non-secundum
    gospel: ioann-8-21-29
    offertory: offertory-benedicam-dominum-qui-tribuit
    secret: haec-hostia-domine-efficiat
    communion: communion-domine-dominus-noster
    postcommunion: haec-nos-communio-remedii
    prayer-over-people: adesto-supplicationibus-nostris

lent-2-tuesday:
  pieces:
    introit: introit-tibi-dixit-cor-meum
    collect: perfice-quaesumus-domine
    epistle: 3-reg-17-8-16
    gradual: gradual-iacta-cogitatum-tuum
    gospel: matth-23-1-12
    offertory: offertory-miserere-mei-domine
    secret: sanctificationem-tuam-nobis
    communion: communion-narrabo-omnia-mirabilia
    postcommunion: ut-sacris-domine
    prayer-over-people: propitiare-domine-supplicationibus-medere

lent-2-wednesday:
  pieces:
    introit: introit-ne-derelinquas-me-domine
    collect: populum-tuum-quaesumus-cessare
    epistle: esth-13-8-11
    gradual: gradual-salvum-fac-populum
    tract: tract-domine-non-secundum
    gospel: matth-20-17-28
    offertory: offertory-ad-te-domine
    secret: hostias-domine-quas-commercia
    communion: communion-iustus-dominus-et-iustitiam
    postcommunion: sumptis-domine-sacramentis
    prayer-over-people: deus-innocentiae-restitutor

lent-2-thursday:
  pieces:
    introit: introit-deus-in-adiutorium
    collect: praesta-nobis-quaesumus-intenti
    epistle: ier-17-5-10
    gradual: gradual-propitius-esto-domine
    gospel: luc-16-19-31
    offertory: offertory-precatus-est-moyses
    secret: praesenti-sacrificio-nomini
    communion: communion-qui-manducat-meam
    postcommunion: gratia-tua-nos-quaesumus
    prayer-over-people: adesto-domine-famulis

lent-2-friday:
  pieces:
    introit: introit-ego-autem-cum-iustitia
    collect: da-quaesumus-omnipotens-purificante
    epistle: gen-37-6-22
    gradual: gradual-ad-dominum-cum-tribularer
    tract: tract-domine-non-secundum
    gospel: matth-21-33-46
    offertory: offertory-domine-in-auxilium
    secret: haec-in-nobis
    communion: communion-tu-domine-servabis
    postcommunion: fac-nos-quaesumus-pignore
    prayer-over-people: da-quaesumus-domine-inhaerendo

lent-2-saturday:
  pieces:
    introit: introit-lex-domini-irreprehensibilis
    collect: da-quaesumus-domine-castigatio
    epistle: gen-27-6-40
    gradual: gradual-bonum-est-confiteri
    gospel: luc-15-11-32
    offertory: offertory-illumina-oculos-meos
    secret: his-sacrificiis-domine
    communion: communion-oportet-te-fili
    postcommunion: sacramenti-tui-domine
    prayer-over-people: familiam-tuam-quaesumus-muniatur

lent-3:
  pieces:
    introit: introit-oculi-mei-semper
    collect: quaesumus-omnipotens-deus-defensionem
    epistle: ephes-5-1-9
    gradual: gradual-exsurge-domine-non-praevaleat
    tract: tract-ad-te-levavi-habitas
    gospel: luc-11-14-28
    offertory: offertory-iustitiae-domini-rectae
    secret: haec-hostia-domine-emundet
    communion: communion-passer-invenit-sibi
    postcommunion: a-cunctis-nos-quaesumus

lent-3-monday:
  pieces:
    introit: introit-in-deo-laudabo
    collect: cordibus-nostris-quaesumus
    epistle: 4-reg-5-1-15
    gradual: gradual-deus-vitam-meam
    tract: tract-domine-non-secundum
    gospel: luc-4-23-30
    offertory: offertory-exaudi-deus-orationem-despexeris
    secret: munus-quod-tibi
    communion: communion-quis-dabit-ex-sion
    postcommunion: praesta-quaesumus-omnipotens-contingimus
    prayer-over-people: subveniat-nobis-domine

lent-3-tuesday:
  pieces:
    introit: introit-ego-clamavi-quoniam
    collect: exaudi-nos-omnipotens
    epistle: 4-reg-4-1-7
    gradual: gradual-ab-occultis-meis
    gospel: matth-18-15-22
    offertory: offertory-dextera-domini-fecit
    secret: per-haec-veniat
    communion: communion-domine-quis-habitabit
    postcommunion: sacris-domine-mysteriis
    prayer-over-people: tua-nos-domine-iniquitate

lent-3-wednesday:
  pieces:
    introit: introit-ego-autem-in-domino
    collect: praesta-nobis-quaesumus-eruditi
    epistle: exod-20-12-24
    gradual: gradual-miserere-mei-domine-infirmus
    tract: tract-domine-non-secundum
    gospel: matth-15-1-20
    offertory: offertory-domine-fac-mecum
    secret: suscipe-quaesumus-domine-hostiarum
    communion: communion-notas-mihi-fecisti
    postcommunion: sanctificet-nos-domine
    prayer-over-people: concede-quaesumus-omnipotens-quaerimus

lent-3-thursday:
  pieces:
    introit: introit-salus-populi-ego-sum-dicit
    collect: magnificet-te-domine
    epistle: ier-7-1-7
    gradual: gradual-oculi-omnium-in-te-sperant
    gospel: luc-4-38-44
    offertory: offertory-si-ambulavero-in-medio
    secret: in-tuorum-domine
    communion: communion-tu-mandasti-mandata
    postcommunion: sit-nobis-domine-salvatio
    prayer-over-people: subiectum-tibi-populum

lent-3-friday:
  pieces:
    introit: introit-fac-mecum-domine
    collect: ieiunia-nostra-quaesumus
    epistle: num-20-1
    gradual: gradual-in-deo-speravit
    tract: tract-domine-non-secundum
    gospel: ioann-4-5-42
    offertory: offertory-intende-voci-orationis
    secret: respice-quaesumus-domine-sacramus
    communion: communion-qui-biberit-aquam
    postcommunion: huius-nos-domine
    prayer-over-people: praesta-quaesumus-omnipotens-vincamus

lent-3-saturday:
  pieces:
    introit: introit-verba-mea-auribus
    collect: praesta-quaesumus-omnipotens-abstinent
    epistle: dan-13-1-9
    gradual: gradual-si-ambulem-in-medio
    gospel: ioann-8-1-11
    offertory: offertory-gressus-meos-dirige
    secret: concede-quaesumus-omnipotens-fragilitatem
    communion: communion-nemo-te-condemnavit
    postcommunion: quaesumus-omnipotens-deus-numeremur
    prayer-over-people: praetende-domine-fidelibus

lent-4:
  pieces:
    introit: introit-laetare-ierusalem-et-conventum
    collect: concede-quaesumus-omnipotens-respiremus
    epistle: gal-4-22-31
    gradual: gradual-laetatus-sum-in-his-quae
    tract: tract-qui-confidunt-in-domino
    gospel: ioann-6-1-15
    offertory: offertory-laudate-dominum-quia
    secret: sacrificiis-praesentibus-domine
    communion: communion-ierusalem-quae-aedificatur
    postcommunion: da-nobis-quaesumus-explemur

lent-4-monday:
  pieces:
    introit: introit-deus-in-nomine
    collect: praesta-quaesumus-omnipotens-observationes
    epistle: 3-reg-3-16-28
    gradual: gradual-esto-mihi-in-deum-protectorem
    tract: tract-domine-non-secundum
    gospel: ioann-2-13-25
    offertory: offertory-iubilate-deo-omnis-intrate
    secret: oblatum-tibi-domine
    communion: communion-ab-occultis-meis
    postcommunion: sumptis-domine-salutaribus
    prayer-over-people: deprecationem-nostram-quaesumus

lent-4-tuesday:
  pieces:
    introit: introit-exaudi-deus-orationem-despexeris
    collect: sacrae-nobis-quaesumus
    epistle: exod-32-7-14
    gradual: gradual-exsurge-domine-fer-opem
    gospel: ioann-7-14-31
    offertory: offertory-exspectans-exspectavi-dominum
    secret: haec-hostia-domine-emundet
    communion: communion-laetabimur-in-salutari
    postcommunion: huius-nos-domine
    prayer-over-people: miserere-domine-populo

lent-4-wednesday:
  pieces:
    introit: introit-cum-sanctificatus-fuero
    collect: deus-qui-et-iustis
    lesson-1: ezech-36-23-28
    lesson-1-chant: gradual-venite-filii-audite
    lesson-1-prayer: praesta-quaesumus-omnipotens-castigant
    epistle: isai-1-16-19
    gradual: gradual-beata-gens-cuius
    tract: tract-domine-non-secundum
    gospel: ioann-9-1-38
    offertory: offertory-benedicite-gentes-dominum
    secret: supplices-te-rogamus-mundentur
    communion: communion-lutum-fecit-ex-sputo
    postcommunion: sacramenta-quae-sumpsimus-repleant
    prayer-over-people: pateant-aures-misericordiae

lent-4-thursday:
  pieces:
    introit: introit-laetetur-cor-quaerentium
    collect: praesta-quaesumus-omnipotens-castigant
    epistle: 4-reg-4-25-38
    gradual: gradual-respice-domine-in-testamentum
    gospel: luc-7-11-16
    offertory: offertory-domine-ad-adiuvandum
    secret: purifica-nos-misericors
    communion: communion-domine-memorabor-iustitiae
    postcommunion: caelestia-dona-capientibus
    prayer-over-people: populi-tui-deus

lent-4-friday:
  pieces:
    introit: introit-meditatio-cordis-mei-in-conspectu
    collect: deus-qui-ineffabilibus
    epistle: 3-reg-17-17-24
    gradual: gradual-bonum-est-confidere
    tract: tract-domine-non-secundum
    gospel: ioann-11-1-45
    offertory: offertory-populum-humilem-salvum
    secret: munera-nos-domine
    communion: communion-videns-dominus-flentes
    postcommunion: haec-nos-quaesumus
    prayer-over-people: da-nobis-quaesumus-conscii

lent-4-saturday:
  pieces:
    introit: introit-sitientes-venite-ad-aquas
    collect: fiat-domine-quaesumus
    epistle: isai-49-8-15
    gradual: gradual-tibi-domine-derelictus
    gospel: ioann-8-12-20
    offertory: offertory-factus-est-dominus
    secret: oblationibus-nostris-quaesumus
    communion: communion-dominus-regit-me-et-nihil
    postcommunion: tua-nos-quaesumus
    prayer-over-people: deus-qui-sperantibus
