# Pange, lingua, gloriósi láuream, with the two halves of its refrain in turn.

rite/good-friday/hymn:
  - id: heading
    style: heading
    la: Crux fidélis
    en: 'Hymn: Faithful Cross'
    es: 'Himno: Crux fidelis'
    pt: 'Hino: Crux fidelis'
  - { id: refrain, text: crux-fidelis-inter, style: hymn, mark: antiphon }
  - { id: pange-lingua, text: pange-lingua-gloriosi, style: hymn, mark: versicle }
  - { id: after-pange-lingua, use: rite/good-friday/crux-fidelis }
  - { id: de-parentis, text: de-parentis-protoplasti, style: hymn, mark: versicle }
  - { id: after-de-parentis, use: rite/good-friday/dulce-lignum }
  - { id: hoc-opus, text: hoc-opus-nostrae, style: hymn, mark: versicle }
  - { id: after-hoc-opus, use: rite/good-friday/crux-fidelis }
  - { id: quando-venit, text: quando-venit-ergo, style: hymn, mark: versicle }
  - { id: after-quando-venit, use: rite/good-friday/dulce-lignum }
  - { id: vagit-infans, text: vagit-infans-inter, style: hymn, mark: versicle }
  - { id: after-vagit-infans, use: rite/good-friday/crux-fidelis }
  - { id: lustra-sex, text: lustra-sex-qui-iam-peregit, row: lustra-sex, style: hymn, mark: versicle }
  - { id: after-lustra-sex, use: rite/good-friday/dulce-lignum }
  - { id: felle-potus, text: lustra-sex-qui-iam-peregit, row: felle-potus, style: hymn, mark: versicle }
  - { id: after-felle-potus, use: rite/good-friday/crux-fidelis }
  - { id: flecte-ramos, text: lustra-sex-qui-iam-peregit, row: flecte-ramos, style: hymn, mark: versicle }
  - { id: after-flecte-ramos, use: rite/good-friday/dulce-lignum }
  - { id: sola-digna, text: lustra-sex-qui-iam-peregit, row: sola-digna, style: hymn, mark: versicle }
  - { id: after-sola-digna, use: rite/good-friday/crux-fidelis }
  - id: doxology
    style: rubric
    la: Conclúsio numquam omíttitur.
    en: The last stanza is always sung.
    es: La última estrofa se canta siempre.
    pt: A última estrofe é sempre cantada.
  - { id: sempiterna, text: lustra-sex-qui-iam-peregit, row: sempiterna-sit, style: hymn, mark: versicle }
  - { id: after-sempiterna, use: rite/good-friday/dulce-lignum }

rite/good-friday/crux-fidelis:
  - { id: refrain, text: crux-fidelis-inter-silva, style: hymn, mark: antiphon }

rite/good-friday/dulce-lignum:
  - { id: refrain, text: dulce-lignum-dulces-clavos, style: hymn, mark: antiphon }
