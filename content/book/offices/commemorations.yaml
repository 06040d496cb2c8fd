# Feasts that are only ever commemorated on a Sunday (n. 251). Their collects are those of their Masses.

annunciation:
  first-vespers/canticle-antiphon: spiritus-sanctus-in-te-obumbrabit
  first-vespers/versicle: [ave-maria-gratia-plena-versicle, dominus-tecum]

joseph:
  first-vespers/canticle-antiphon: exsurgens-ioseph-a-somno
  first-vespers/versicle: [constituit-eum-dominum, et-principem-omnis]

matthias: &apostle
  lauds/canticle-antiphon: vos-qui-reliquistis-possidebitis
  lauds/versicle: [annuntiaverunt-opera-dei, et-facta-eius]
james: *apostle
bartholomew: *apostle
matthew: *apostle
luke: *apostle

chair-of-peter:
  lauds/canticle-antiphon: quodcumque-ligaveris-super-solveris
  lauds/versicle: [exaltent-eum-in-ecclesia-plebis, et-in-cathedra-seniorum]

mark:
  lauds/canticle-antiphon: { text: filiae-ierusalem-venite, alleluias: 2 }
  lauds/versicle: [pretiosa-in-conspectu-domini, mors-sanctorum-eius]

philip-and-james:
  lauds/canticle-antiphon: ego-sum-via-nemo
  lauds/versicle: [pretiosa-in-conspectu-domini, mors-sanctorum-eius]

queenship-of-mary:
  lauds/canticle-antiphon: regina-mundi-dignissima
  lauds/versicle: [maria-virgo-caelos, cum-christo-regnat]

visitation:
  lauds/canticle-antiphon: { text: cum-audisset-salutationem, alleluias: 1 }
  lauds/versicle: [benedicta-tu-in-mulieribus-2, et-benedictus-fructus]

anne:
  lauds/canticle-antiphon: date-ei-de-fructu
  lauds/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]

lawrence:
  lauds/canticle-antiphon: in-craticula-te-deum
  lauds/versicle: [dispersit-dedit-pauperibus-versicle, iustitia-eius-manet]

joachim:
  lauds/canticle-antiphon: laudemus-virum-gloriosum
  lauds/versicle: [potens-in-terra-semen, generatio-rectorum-benedicetur]

immaculate-heart:
  lauds/canticle-antiphon: o-beata-virgo-maria
  lauds/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]

birth-of-mary:
  lauds/canticle-antiphon: { text: nativitatem-hodiernam-perpetuae, alleluias: 1 }
  lauds/versicle: [nativitas-est-hodie, cuius-vita-inclita]

seven-sorrows:
  lauds/canticle-antiphon: venite-ascendamus-ad-montem
  lauds/versicle: [maria-virgo-per-virtutem, fac-nos-gaudere]

our-lady-of-the-rosary:
  lauds/canticle-antiphon: sollemnitatem-hodiernam-sacratissimi
  lauds/versicle: [elegit-eam-deus, et-habitare-eam-fecit]

motherhood-of-mary:
  lauds/canticle-antiphon: sancta-maria-succurre-maternitatem
  lauds/versicle: [germinavit-radix-iesse-versicle, virgo-peperit-salvatorem]

stephen:
  lauds/canticle-antiphon: stephanus-autem-plenus
  lauds/versicle: [sepelierunt-stephanum-viri, et-fecerunt-planctum]

john:
  lauds/canticle-antiphon: iste-est-ioannes
  lauds/versicle: [hic-est-discipulus-perhibet, et-scimus-quia-verum]

holy-innocents:
  lauds/canticle-antiphon: hi-sunt-qui-cum-mulieribus
  lauds/versicle: [herodes-iratus-occidit, in-bethlehem-iudae]
