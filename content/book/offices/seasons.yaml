december-17:
  vespers/canticle-antiphon: o-sapientia-quae

december-18:
  vespers/canticle-antiphon: o-adonai-et-dux-domus

december-19:
  vespers/canticle-antiphon: o-radix-iesse

december-20:
  vespers/canticle-antiphon: o-clavis-david

december-21:
  lauds/canticle-antiphon: nolite-timere-quinta
  vespers/canticle-antiphon: o-oriens-splendor

december-22:
  vespers/canticle-antiphon: o-rex-gentium

december-23:
  lauds/canticle-antiphon: ecce-completa-sunt
  vespers/canticle-antiphon: o-emmanuel-rex-et-legifer

sunday-in-advent:
  lauds/hymn: en-clara-vox-redarguit
  lauds/versicle: [vox-clamantis-in-deserto, rectas-facite-semitas]
  vespers/hymn: creator-alme-siderum
  vespers/versicle: [rorate-caeli-desuper-pluant, aperiatur-terra-et-germinet]

sunday-in-ascension:
  lauds/hymn: salutis-humanae-sator
  lauds/versicle:
    - { text: ascendit-deus-in-iubilatione-2, alleluias: 1 }
    - { text: et-dominus-in-voce, alleluias: 1 }
  vespers/hymn: salutis-humanae-sator
  vespers/versicle: [{ text: dominus-in-caelo, alleluias: 1 }, { text: paravit-sedem-suam, alleluias: 1 }]

sunday-in-easter:
  lauds/hymn: aurora-caelum-purpurat
  lauds/versicle:
    - { text: in-resurrectione-tua-christe, alleluias: 1 }
    - { text: caeli-et-terra, alleluias: 1 }
  vespers/hymn: ad-regias-agni
  vespers/versicle:
    - { text: mane-nobiscum-domine, alleluias: 1 }
    - { text: quoniam-advesperascit, alleluias: 1 }

sunday-in-lent:
  lauds/hymn: o-sol-salutis
  lauds/versicle: [angelis-suis-deus-mandavit, ut-custodiant-te-in-omnibus]
  vespers/antiphon-1: dixit-dominus-domino-sede
  vespers/antiphon-2: magna-opera-domini
  vespers/antiphon-3: qui-timet-dominum
  vespers/antiphon-4: sit-nomen-domini-saecula
  vespers/antiphon-5: deus-autem-noster
  vespers/hymn: audi-benigne-conditor
  vespers/versicle: [angelis-suis-deus-mandavit, ut-custodiant-te-in-omnibus]

sunday-in-passiontide:
  lauds/hymn: lustra-sex-qui-iam-peregit
  lauds/versicle: [eripe-me-de-inimicis-meis, et-ab-insurgentibus]
  vespers/antiphon-1: dixit-dominus-domino-sede
  vespers/antiphon-2: magna-opera-domini
  vespers/antiphon-3: qui-timet-dominum
  vespers/antiphon-4: sit-nomen-domini-saecula
  vespers/antiphon-5: deus-autem-noster
  vespers/hymn: vexilla-regis-in-passiontide
  vespers/versicle: [eripe-me-domine-homine, a-viro-iniquo]

sunday-in-septuagesima:
  lauds/hymn: aeterne-rerum-conditor
  lauds/versicle: [domine-refugium-factus-nobis, a-generatione-et-progenie]
  vespers/antiphon-1: dixit-dominus-domino-sede
  vespers/antiphon-2: magna-opera-domini
  vespers/antiphon-3: qui-timet-dominum
  vespers/antiphon-4: sit-nomen-domini-saecula
  vespers/antiphon-5: deus-autem-noster
  vespers/hymn: lucis-creator-optime
  vespers/versicle: [dirigatur-domine-oratio, sicut-incensum-in-conspectu]

sunday-in-winter:
  lauds/antiphon-1: { text: alleluia-dominus-regnavit, alleluias: 2 }
  lauds/antiphon-2: { text: iubilate-deo-omnis-terra, alleluias: 1 }
  lauds/antiphon-3: { text: benedicam-te-in-vita, alleluias: 1 }
  lauds/antiphon-4: { text: tres-pueri-iussu, alleluias: 1 }
  lauds/antiphon-5: { text: alleluia-laudate-dominum, alleluias: 2 }
  lauds/chapter: apoc-7-12
  lauds/hymn: aeterne-rerum-conditor
  lauds/versicle: [dominus-regnavit-decorem-induit, induit-dominus-fortitudinem]
  vespers/antiphon-1: dixit-dominus-domino-sede
  vespers/antiphon-2: magna-opera-domini
  vespers/antiphon-3: qui-timet-dominum
  vespers/antiphon-4: sit-nomen-domini-saecula
  vespers/antiphon-5: deus-autem-noster
  vespers/chapter: 2-cor-1-3-4
  vespers/hymn: lucis-creator-optime
  vespers/versicle: [dirigatur-domine-oratio, sicut-incensum-in-conspectu]

sunday:
  compline/canticle-antiphon: salva-nos-domine
  compline/chapter: ier-14-9
  compline/hymn: te-lucis-ante
  compline/versicle: [custodi-nos-domine, sub-umbra-alarum]
  lauds/antiphon-1: { text: alleluia-dominus-regnavit, alleluias: 2 }
  lauds/antiphon-2: { text: iubilate-deo-omnis-terra, alleluias: 1 }
  lauds/antiphon-3: { text: benedicam-te-in-vita, alleluias: 1 }
  lauds/antiphon-4: { text: tres-pueri-iussu, alleluias: 1 }
  lauds/antiphon-5: { text: alleluia-laudate-dominum, alleluias: 2 }
  lauds/chapter: apoc-7-12
  lauds/hymn: ecce-iam-noctis
  lauds/versicle: [dominus-regnavit-decorem-induit, induit-dominus-fortitudinem]
  vespers/antiphon-1: dixit-dominus-domino-sede
  vespers/antiphon-2: magna-opera-domini
  vespers/antiphon-3: qui-timet-dominum
  vespers/antiphon-4: sit-nomen-domini-saecula
  vespers/antiphon-5: deus-autem-noster
  vespers/chapter: 2-cor-1-3-4
  vespers/hymn: lucis-creator-optime
  vespers/versicle: [dirigatur-domine-oratio, sicut-incensum-in-conspectu]
