# The Prefaces that the priest may take in place of the Missal's.

mass/preface/advent:
  - { id: name, style: subheading, la: De Advéntu, en: Of Advent, es: De Adviento, pt: Do Advento }
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: per-christum-dominum }
  - { id: thanks-2, text: quem-perdito-hominum }
  - { id: ending, use: mass/et-ideo }

mass/preface/blessed-sacrament:
  - id: name
    style: subheading
    la: De Sanctíssimo Sacraménto
    en: Of the Blessed Sacrament
    es: Del Santísimo Sacramento
    pt: Do Santíssimo Sacramento
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: per-christum-dominum }
  - { id: thanks-2, text: qui-remotis-carnalium }
  - { id: ending, use: mass/et-ideo }

mass/preface/all-saints:
  - id: name
    style: subheading
    la: De ómnibus Sanctis et sanctis Patrónis
    en: Of All Saints and Patron Saints
    es: De todos los Santos y de los santos Patronos
    pt: De Todos os Santos e dos santos Padroeiros
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: qui-glorificaris-in-concilio }
  - { id: ending, text: per-quem-maiestatem, row: cum-quibus }

mass/preface/dedication:
  - id: name
    style: subheading
    la: De Dedicatióne ecclésiæ
    en: Of the Dedication of a Church
    es: De la Dedicación de una iglesia
    pt: Da Dedicação de uma igreja
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: qui-hanc-orationis-domum }
  - { id: ending, use: mass/et-ideo }
