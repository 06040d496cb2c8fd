# The entrance, and the sprinkling with holy water before the Sung Mass of a Sunday.

mass/entrance-rubric:
  - id: rubric
    style: rubric
    bell: once
    la: Dato campánæ signo, sacérdos cum minístris ad altáre accédit.
    en: A bell rings, and the priest comes to the altar with the servers.
    es: Suena una campana, y el sacerdote se dirige al altar con los acólitos.
    pt: Toca uma sineta, e o sacerdote dirige-se ao altar com os acólitos.

mass/sprinkling-heading/asperges:
  - { id: heading, style: heading, la: Aspérges, en: Asperges, es: Asperges, pt: Asperges }

mass/sprinkling-heading/vidi-aquam:
  - { id: heading, style: heading, la: Vidi aquam, en: Vidi aquam, es: Vidi aquam, pt: Vidi aquam }

mass/sprinkling-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos altáre et pópulum aqua benedícta aspérgit.
    en: The priest sprinkles the altar and the people with holy water.
    es: El sacerdote rocía el altar y al pueblo con agua bendita.
    pt: O sacerdote asperge o altar e o povo com água benta.

mass/sprinkling-antiphon/asperges:
  - { id: antiphon, text: asperges-me-domine, mark: antiphon }

mass/sprinkling-verse/asperges:
  - { id: citation, style: citation, la: 'Ps 50:3' }
  - { id: verse, text: miserere-mei-deus-magnam, mark: versicle }

mass/sprinkling-versicle/asperges:
  - { id: ostende, text: ostende-nobis-domine-misericordiam, mark: versicle }
  - { id: ostende-2, text: et-salutare-tuum, mark: response }

mass/sprinkling-antiphon/vidi-aquam:
  - { id: antiphon, text: vidi-aquam-egredientem, mark: antiphon }

mass/sprinkling-verse/vidi-aquam:
  - { id: citation, style: citation, la: 'Ps 117:1' }
  - { id: verse, text: confitemini-domino-quoniam, mark: versicle }

mass/sprinkling-versicle/vidi-aquam:
  - { id: ostende, text: ostende-nobis-domine-salutare, mark: versicle }

mass/sprinkling-prayer:
  - { id: domine-exaudi, text: domine-exaudi-orationem-meam, mark: versicle }
  - { id: domine-exaudi-2, text: et-clamor-meus, mark: response }
  - { id: dominus, use: common/dominus-vobiscum }
  - { id: prayer, use: common/oremus }
  - { id: exaudi-nos, text: exaudi-nos-domine }
  - { id: response, use: common/amen }

mass/vesting-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos cásulam índuit.
    en: The priest puts on the chasuble for Mass.
    es: El sacerdote se pone la casulla para la Misa.
    pt: O sacerdote veste a casula para a Missa.
