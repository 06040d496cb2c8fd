little-office-advent:
  compline/canticle-antiphon: { text: spiritus-sanctus-in-te-descendet, alleluias: 1 }
  compline/chapter: isai-7-14-15
  compline/collect: deus-qui-de-beatae
  compline/hymn: memento-rerum-conditor
  compline/versicle: [angelus-domini-nuntiavit, et-concepit-de-spiritu]
  lauds/antiphon-1: missus-est-gabriel
  lauds/antiphon-2: ave-maria-gratia-plena
  lauds/antiphon-3: ne-timeas-maria-invenisti
  lauds/antiphon-4: dabit-ei-dominus
  lauds/antiphon-5: ecce-ancilla-domini
  lauds/canticle-antiphon: { text: spiritus-sanctus-in-te-descendet, alleluias: 1 }
  lauds/chapter: isai-11-1-2
  lauds/collect: deus-qui-de-beatae
  lauds/hymn: o-gloriosa-virginum
  lauds/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  matins/antiphon-1: benedicta-tu-in-mulieribus
  matins/antiphon-2: sicut-myrrha-electa
  matins/antiphon-3: ante-torum-huius
  matins/antiphon-4: specie-tua-et-pulchritudine
  matins/antiphon-5: adiuvabit-eam-deus
  matins/antiphon-6: sicut-laetantium-omnium
  matins/antiphon-7: gaude-maria-virgo-cunctas
  matins/antiphon-8: dignare-me-laudare
  matins/antiphon-9: angelus-domini-nuntiavit-concepit
  matins/collect: deus-qui-de-beatae
  matins/hymn: quem-terra-pontus
  matins/invitatory: ave-maria-invitatory
  matins/lesson-1: luc-1-26-28-mulieribus
  matins/lesson-2: luc-1-29-33
  matins/lesson-3: luc-1-34-38
  matins/refrain-2: spiritus-sanctus-superveniet-nascetur
  matins/refrain-3: ut-benedicta-dicaris
  matins/responsory-1:
    - missus-est-gabriel-nuntians
    - dabit-ei-dominus-regnabit
    - ecce-concipies-et-paries-altissimi
  matins/responsory-2:
    - ave-maria-gratia-superveniet
    - quomodo-fiet-istud
    - spiritus-sanctus-superveniet-nascetur
  matins/responsory-3: [suscipe-verbum-virgo, paries-quidem-filium, ut-benedicta-dicaris]
  matins/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  none/chapter: isai-7-14-15
  none/collect: deus-qui-de-beatae
  none/hymn: memento-rerum-conditor
  none/versicle: [angelus-domini-nuntiavit, et-concepit-de-spiritu]
  prime/chapter: isai-7-14-15
  prime/collect: deus-qui-de-beatae
  prime/hymn: memento-rerum-conditor
  prime/versicle: [dignare-me-laudare-sacrata, da-mihi-virtutem]
  sext/chapter: luc-1-32-33
  sext/collect: deus-qui-de-beatae
  sext/hymn: memento-rerum-conditor
  sext/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  terce/chapter: isai-11-1-2
  terce/collect: deus-qui-de-beatae
  terce/hymn: memento-rerum-conditor
  terce/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  vespers/antiphon-1: missus-est-gabriel
  vespers/antiphon-2: ave-maria-gratia-plena
  vespers/antiphon-3: ne-timeas-maria-invenisti
  vespers/antiphon-4: dabit-ei-dominus
  vespers/antiphon-5: ecce-ancilla-domini
  vespers/canticle-antiphon: { text: spiritus-sanctus-in-te-descendet, alleluias: 1 }
  vespers/chapter: isai-11-1-2
  vespers/collect: deus-qui-de-beatae
  vespers/hymn: ave-maris-stella
  vespers/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]

little-office-annunciation:
  compline/canticle-antiphon: { text: spiritus-sanctus-in-te-descendet, alleluias: 1 }
  compline/chapter: isai-7-14-15
  compline/collect: deus-qui-de-beatae
  compline/hymn: memento-rerum-conditor
  compline/versicle: [angelus-domini-nuntiavit, et-concepit-de-spiritu]
  lauds/antiphon-1: missus-est-gabriel
  lauds/antiphon-2: ave-maria-gratia-plena
  lauds/antiphon-3: ne-timeas-maria-invenisti
  lauds/antiphon-4: dabit-ei-dominus
  lauds/antiphon-5: ecce-ancilla-domini
  lauds/canticle-antiphon: { text: spiritus-sanctus-in-te-descendet, alleluias: 1 }
  lauds/chapter: isai-11-1-2
  lauds/collect: deus-qui-de-beatae
  lauds/hymn: o-gloriosa-virginum
  lauds/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  matins/antiphon-1: benedicta-tu-in-mulieribus
  matins/antiphon-2: sicut-myrrha-electa
  matins/antiphon-3: ante-torum-huius
  matins/antiphon-4: specie-tua-et-pulchritudine
  matins/antiphon-5: adiuvabit-eam-deus
  matins/antiphon-6: sicut-laetantium-omnium
  matins/antiphon-7: gaude-maria-virgo-cunctas
  matins/antiphon-8: dignare-me-laudare
  matins/antiphon-9: angelus-domini-nuntiavit-concepit
  matins/collect: deus-qui-de-beatae
  matins/hymn: quem-terra-pontus
  matins/invitatory: ave-maria-invitatory
  matins/lesson-1: luc-1-26-28-mulieribus
  matins/lesson-2: luc-1-29-33
  matins/lesson-3: luc-1-34-38
  matins/refrain-2: spiritus-sanctus-superveniet-nascetur
  matins/responsory-1:
    - missus-est-gabriel-nuntians
    - dabit-ei-dominus-regnabit
    - ecce-concipies-et-paries-altissimi
  matins/responsory-2:
    - ave-maria-gratia-superveniet
    - quomodo-fiet-istud
    - spiritus-sanctus-superveniet-nascetur
  matins/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  none/chapter: isai-7-14-15
  none/collect: deus-qui-de-beatae
  none/hymn: memento-rerum-conditor
  none/versicle: [angelus-domini-nuntiavit, et-concepit-de-spiritu]
  prime/chapter: isai-7-14-15
  prime/collect: deus-qui-de-beatae
  prime/hymn: memento-rerum-conditor
  prime/versicle: [dignare-me-laudare-sacrata, da-mihi-virtutem]
  sext/chapter: luc-1-32-33
  sext/collect: deus-qui-de-beatae
  sext/hymn: memento-rerum-conditor
  sext/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  terce/chapter: isai-11-1-2
  terce/collect: deus-qui-de-beatae
  terce/hymn: memento-rerum-conditor
  terce/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  vespers/antiphon-1: missus-est-gabriel
  vespers/antiphon-2: ave-maria-gratia-plena
  vespers/antiphon-3: ne-timeas-maria-invenisti
  vespers/antiphon-4: dabit-ei-dominus
  vespers/antiphon-5: ecce-ancilla-domini
  vespers/canticle-antiphon: { text: spiritus-sanctus-in-te-descendet, alleluias: 1 }
  vespers/chapter: isai-11-1-2
  vespers/collect: deus-qui-de-beatae
  vespers/hymn: ave-maris-stella
  vespers/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]

little-office-christmas:
  compline/canticle-antiphon: magnum-hereditatis-mysterium
  compline/chapter: eccli-24-24
  compline/collect: deus-qui-salutis
  compline/hymn: memento-rerum-conditor
  compline/versicle: [ora-pro-nobis-genetrix, ut-digni-efficiamur]
  lauds/antiphon-1: o-admirabile-commercium
  lauds/antiphon-2: quando-natus-es-ineffabiliter
  lauds/antiphon-3: rubum-quem-viderat
  lauds/antiphon-4: germinavit-radix-iesse
  lauds/antiphon-5: { text: ecce-maria-genuit, alleluias: 1 }
  lauds/canticle-antiphon: mirabile-mysterium-declaratur
  lauds/chapter: cant-6-8
  lauds/collect: deus-qui-salutis
  lauds/hymn: o-gloriosa-virginum
  lauds/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  matins/antiphon-1: benedicta-tu-in-mulieribus
  matins/antiphon-2: sicut-myrrha-electa
  matins/antiphon-3: ante-torum-huius
  matins/antiphon-4: specie-tua-et-pulchritudine
  matins/antiphon-5: adiuvabit-eam-deus
  matins/antiphon-6: sicut-laetantium-omnium
  matins/antiphon-7: gaude-maria-virgo-cunctas
  matins/antiphon-8: dignare-me-laudare
  matins/antiphon-9: post-partum-virgo
  matins/collect: deus-qui-salutis
  matins/hymn: quem-terra-pontus
  matins/invitatory: ave-maria-invitatory
  matins/lesson-1: eccli-24-11-13
  matins/lesson-2: eccli-24-15-16
  matins/lesson-3: eccli-24-17-20
  matins/refrain-2: genuisti-qui-te-fecit
  matins/refrain-3: christus-deus-noster
  matins/responsory-1: [sancta-et-immaculata, benedicta-tu-in-mulieribus, quia-quem-caeli]
  matins/responsory-2: [beata-es-virgo-portasti, ave-maria-gratia-tecum, genuisti-qui-te-fecit]
  matins/responsory-3: [felix-namque-es-sacra-dignissima, ora-pro-populo, quia-ex-te-ortus]
  matins/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  none/chapter: eccli-24-19-20
  none/collect: deus-qui-salutis
  none/hymn: memento-rerum-conditor
  none/versicle: [post-partum-virgo-permansisti, dei-genetrix-intercede]
  prime/chapter: cant-6-9
  prime/collect: deus-qui-salutis
  prime/hymn: memento-rerum-conditor
  prime/versicle: [dignare-me-laudare-sacrata, da-mihi-virtutem]
  sext/chapter: eccli-24-16
  sext/collect: deus-qui-salutis
  sext/hymn: memento-rerum-conditor
  sext/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  terce/chapter: eccli-24-15
  terce/collect: deus-qui-salutis
  terce/hymn: memento-rerum-conditor
  terce/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  vespers/antiphon-1: o-admirabile-commercium
  vespers/antiphon-2: quando-natus-es-ineffabiliter
  vespers/antiphon-3: rubum-quem-viderat
  vespers/antiphon-4: germinavit-radix-iesse
  vespers/antiphon-5: { text: ecce-maria-genuit, alleluias: 1 }
  vespers/canticle-antiphon: magnum-hereditatis-mysterium
  vespers/chapter: eccli-24-14
  vespers/collect: deus-qui-salutis
  vespers/hymn: ave-maris-stella
  vespers/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]

little-office-paschaltide:
  compline/canticle-antiphon: { text: regina-caeli-laetare-meruisti, alleluias: 0 }
  compline/chapter: eccli-24-24
  compline/collect: beatae-et-gloriosae
  compline/hymn: memento-rerum-conditor
  compline/versicle: [ora-pro-nobis-genetrix, ut-digni-efficiamur]
  lauds/antiphon-1: assumpta-est-maria-benedicunt
  lauds/antiphon-2: maria-virgo-assumpta
  lauds/antiphon-3: in-odorem-unguentorum
  lauds/antiphon-4: benedicta-filia-tu-a-domino
  lauds/antiphon-5: pulchra-es-et-decora
  lauds/canticle-antiphon: { text: regina-caeli-laetare-meruisti, alleluias: 0 }
  lauds/chapter: cant-6-8
  lauds/collect: deus-qui-de-beatae
  lauds/hymn: o-gloriosa-virginum
  lauds/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  matins/antiphon-1: benedicta-tu-in-mulieribus
  matins/antiphon-2: sicut-myrrha-electa
  matins/antiphon-3: ante-torum-huius
  matins/antiphon-4: specie-tua-et-pulchritudine
  matins/antiphon-5: adiuvabit-eam-deus
  matins/antiphon-6: sicut-laetantium-omnium
  matins/antiphon-7: gaude-maria-virgo-cunctas
  matins/antiphon-8: dignare-me-laudare
  matins/antiphon-9: post-partum-virgo
  matins/collect: deus-qui-de-beatae
  matins/hymn: quem-terra-pontus
  matins/invitatory: ave-maria-invitatory
  matins/lesson-1: eccli-24-11-13
  matins/lesson-2: eccli-24-15-16
  matins/lesson-3: eccli-24-17-20
  matins/refrain-2: genuisti-qui-te-fecit
  matins/responsory-1: [sancta-et-immaculata, benedicta-tu-in-mulieribus, quia-quem-caeli]
  matins/responsory-2: [beata-es-virgo-portasti, ave-maria-gratia-tecum, genuisti-qui-te-fecit]
  matins/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  none/chapter: eccli-24-19-20
  none/collect: famulorum-tuorum-quaesumus
  none/hymn: memento-rerum-conditor
  none/versicle: [post-partum-virgo-permansisti, dei-genetrix-intercede]
  prime/chapter: cant-6-9
  prime/collect: deus-qui-virginalem-commemorationi
  prime/hymn: memento-rerum-conditor
  prime/versicle: [dignare-me-laudare-sacrata, da-mihi-virtutem]
  sext/chapter: eccli-24-16
  sext/collect: concede-misericors-deus-resurgamus
  sext/hymn: memento-rerum-conditor
  sext/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  terce/chapter: eccli-24-15
  terce/collect: deus-qui-salutis
  terce/hymn: memento-rerum-conditor
  terce/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  vespers/antiphon-1: dum-esset-rex-in-accubitu
  vespers/antiphon-2: laeva-eius-sub-capite
  vespers/antiphon-3: nigra-sum-sed-formosa
  vespers/antiphon-4: iam-hiems-transiit-recessit
  vespers/antiphon-5: speciosa-facta-es-et-suavis
  vespers/canticle-antiphon: { text: regina-caeli-laetare-meruisti, alleluias: 0 }
  vespers/chapter: eccli-24-14
  vespers/collect: concede-nos-famulos
  vespers/hymn: ave-maris-stella
  vespers/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]

little-office-year:
  compline/canticle-antiphon: sub-tuum-praesidium
  compline/chapter: eccli-24-24
  compline/collect: beatae-et-gloriosae
  compline/hymn: memento-rerum-conditor
  compline/versicle: [ora-pro-nobis-genetrix, ut-digni-efficiamur]
  lauds/antiphon-1: assumpta-est-maria-benedicunt
  lauds/antiphon-2: maria-virgo-assumpta
  lauds/antiphon-3: in-odorem-unguentorum
  lauds/antiphon-4: benedicta-filia-tu-a-domino
  lauds/antiphon-5: pulchra-es-et-decora
  lauds/canticle-antiphon: beata-dei-genetrix
  lauds/chapter: cant-6-8
  lauds/collect: deus-qui-de-beatae
  lauds/hymn: o-gloriosa-virginum
  lauds/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  matins/antiphon-1: benedicta-tu-in-mulieribus
  matins/antiphon-2: sicut-myrrha-electa
  matins/antiphon-3: ante-torum-huius
  matins/antiphon-4: specie-tua-et-pulchritudine
  matins/antiphon-5: adiuvabit-eam-deus
  matins/antiphon-6: sicut-laetantium-omnium
  matins/antiphon-7: gaude-maria-virgo-cunctas
  matins/antiphon-8: dignare-me-laudare
  matins/antiphon-9: post-partum-virgo
  matins/collect: deus-qui-de-beatae
  matins/hymn: quem-terra-pontus
  matins/invitatory: ave-maria-invitatory
  matins/lesson-1: eccli-24-11-13
  matins/lesson-2: eccli-24-15-16
  matins/lesson-3: eccli-24-17-20
  matins/refrain-2: genuisti-qui-te-fecit
  matins/refrain-3: christus-deus-noster
  matins/responsory-1: [sancta-et-immaculata, benedicta-tu-in-mulieribus, quia-quem-caeli]
  matins/responsory-2: [beata-es-virgo-portasti, ave-maria-gratia-tecum, genuisti-qui-te-fecit]
  matins/responsory-3: [felix-namque-es-sacra-dignissima, ora-pro-populo, quia-ex-te-ortus]
  matins/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  none/chapter: eccli-24-19-20
  none/collect: famulorum-tuorum-quaesumus
  none/hymn: memento-rerum-conditor
  none/versicle: [post-partum-virgo-permansisti, dei-genetrix-intercede]
  prime/chapter: cant-6-9
  prime/collect: deus-qui-virginalem-commemorationi
  prime/hymn: memento-rerum-conditor
  prime/versicle: [dignare-me-laudare-sacrata, da-mihi-virtutem]
  sext/chapter: eccli-24-16
  sext/collect: concede-misericors-deus-resurgamus
  sext/hymn: memento-rerum-conditor
  sext/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]
  terce/chapter: eccli-24-15
  terce/collect: deus-qui-salutis
  terce/hymn: memento-rerum-conditor
  terce/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  vespers/antiphon-1: dum-esset-rex-in-accubitu
  vespers/antiphon-2: laeva-eius-sub-capite
  vespers/antiphon-3: nigra-sum-sed-formosa
  vespers/antiphon-4: iam-hiems-transiit-recessit
  vespers/antiphon-5: speciosa-facta-es-et-suavis
  vespers/canticle-antiphon: beata-mater-et-intacta
  vespers/chapter: eccli-24-14
  vespers/collect: concede-nos-famulos
  vespers/hymn: ave-maris-stella
  vespers/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
