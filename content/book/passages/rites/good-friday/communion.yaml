# Communion from the Hosts consecrated on Holy Thursday, and the three prayers that end the service.

rite/good-friday/procession:
  - id: heading
    style: heading
    la: Reportátio Sacraménti
    en: The Blessed Sacrament Is Brought Back
    es: Traslado del Santísimo
    pt: Trasladação do Santíssimo
  - { id: kneel, posture: kneel }
  - id: brought
    style: rubric
    la: Sacérdos paraménta violácea sumit. Hóstiæ heri consecrátæ ad altáre reportántur.
    en: The priest changes to violet. The Hosts consecrated yesterday are carried to the altar.
    es: El sacerdote se reviste de morado. Traen al altar las Hostias consagradas ayer.
    pt: O sacerdote veste os paramentos roxos. As Hóstias consagradas ontem são levadas ao altar.
  - { id: adoramus-te, text: adoramus-te-christe-benedicimus, style: hymn, mark: antiphon }
  - { id: per-lignum, text: per-lignum-servi, style: hymn, mark: antiphon }
  - { id: salvator-mundi, text: salvator-mundi-salva, style: hymn, mark: antiphon }

rite/good-friday/our-father:
  - { id: heading, style: heading, la: Pater noster, en: Our Father, es: Padre nuestro, pt: Pai-nosso }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: praeceptis, text: praeceptis-salutaribus-moniti }
  - id: together
    style: rubric
    la: Hódie omnes cum sacerdóte totam oratiónem Latíne récitant.
    en: Today everyone says the whole prayer with the priest, in Latin.
    es: Hoy todos rezan con el sacerdote la oración entera, en latín.
    pt: Hoje todos rezam com o sacerdote a oração inteira, em latim.
  - { id: pater-noster, text: pater-noster-qui-es-in-inducas, style: people }
  - { id: libera-nos, text: libera-nos-quaesumus }
  - { id: conclusion, text: per-eundem }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/priest-communion:
  - id: heading
    style: heading
    la: Commúnio sacerdótis
    en: The Priest’s Communion
    es: Comunión del sacerdote
    pt: Comunhão do sacerdote
  - { id: kneel, posture: kneel }
  - { id: prayer, use: mass/perceptio }
  - id: breast
    style: rubric
    la: Ter pectus pércutit.
    en: He strikes his breast three times.
    es: Se golpea el pecho tres veces.
    pt: Bate três vezes no peito.
  - { id: first, use: mass/domine-non-sum-dignus }
  - { id: second, use: mass/domine-non-sum-dignus }
  - { id: third, use: mass/domine-non-sum-dignus }
  - { id: corpus-domini, text: corpus-domini-nostri, silent: true }

rite/good-friday/people-communion:
  - id: heading
    style: heading
    la: Commúnio fidélium
    en: Communion of the Faithful
    es: Comunión de los fieles
    pt: Comunhão dos fiéis
  # This rite keeps the confession before Communion, which the Mass of 1962 has dropped.
  - { id: confession, use: mass/servers-confiteor }
  - { id: absolution, text: misereatur-vestri-omnipotens, mark: versicle }
  - { id: absolution-2, text: amen, mark: response }
  - { id: absolution-3, text: indulgentiam-absolutionem-et-remissionem-vestrorum, mark: versicle }
  - { id: absolution-4, text: amen, mark: response }
  - { id: giving, use: mass/people-communion }

rite/good-friday/psalm:
  - { id: title, style: subheading, la: Psalmus 21, en: Psalm 21, es: Salmo 21, pt: Salmo 21 }
  - id: optional
    style: rubric
    la: Dum Commúnio distribúitur, hic psalmus cani potest.
    en: This psalm may be sung while Communion is given.
    es: Durante la Comunión puede cantarse este salmo.
    pt: Durante a Comunhão pode-se cantar este salmo.
  - { id: psalm, use: rite/holy-thursday/psalm-21 }

rite/good-friday/thanksgiving:
  - id: heading
    style: heading
    la: Gratiárum áctio
    en: Prayers of Thanksgiving
    es: Oraciones de acción de gracias
    pt: Orações de ação de graças
  - { id: stand, posture: stand }
  - { id: super-populum-bidding, use: common/oremus }
  - { id: super-populum, text: super-populum-tuum }
  - { id: after-super-populum, use: common/amen }
  - { id: omnipotens-bidding, use: common/oremus }
  - { id: omnipotens, text: omnipotens-et-misericors }
  - { id: after-omnipotens, use: common/amen }
  - { id: reminiscere-bidding, use: common/oremus }
  - { id: reminiscere, text: reminiscere-miserationum-tuarum-instituit }
  - { id: after-reminiscere, use: common/amen }
  - id: leaving
    style: rubric
    la: Sacérdos et minístri sub siléntio recédunt.
    en: The priest and ministers leave in silence.
    es: El sacerdote y los ministros se retiran en silencio.
    pt: O sacerdote e os ministros se retiram em silêncio.
