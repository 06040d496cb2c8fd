exaudi-nos-domine-benigna:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: itucrsow
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO

salvum-me-fac-deus-intraverunt:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: apwkypyu
  rows:
    salvum-me:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: enrgzkcq
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    et-mittere:
      en: TODO
      es: TODO
      pt: TODO
    ut-sint:
      en: TODO
      es: TODO
      pt: TODO
    ante-conspectum:
      en: TODO
      es: TODO
      pt: TODO
    et-praesta:
      en: TODO
      es: TODO
      pt: TODO
    ut-quicumque:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-non-mortem:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: cdyranym
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    fragilitatem-condicionis:
      en: TODO
      es: TODO
      pt: TODO
    et-hos:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    peccatorum-omnium:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-humiliatione:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: oddwchkj
  rows:
    deus-qui-humiliatione:
      en: TODO
      es: TODO
      pt: TODO
    aurem-tuae:
      en: TODO
      es: TODO
      pt: TODO
    et-capitibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-eos:
      en: TODO
      es: TODO
      pt: TODO
    et-concessa:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-ninivitis:
  from: do:missa/Tempora/Quadp3-3:Prelude
  line: 16
  checksum: yajtuchu
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-sic:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

immutemur-habitu-in-cinere:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: hegexxzn
  rows:
    immutemur-habitu:
      en: TODO
      es: TODO
      pt: TODO

inter-vestibulum-et-altare:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: iauuusfi
  rows:
    inter-vestibulum:
      en: TODO
      es: TODO
      pt: TODO

emendemus-in-melius:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: vsvucveb
  rows:
    emendemus-in:
      ends: possimus
      en: TODO
      es: TODO
      pt: TODO

memento-homo-quia:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: juyhajyw
  rows:
    memento-homo:
      en: TODO
      es: TODO
      pt: TODO

concede-nobis-domine:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: jlsolboc
  rows:
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-contra:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

attende-domine-et-miserere:
  from: do:horas/Tempora/Quad1-0:Responsory4
  checksum: naxnrhan
  rows:
    attende-domine:
      en: TODO
      es: TODO
      pt: TODO
