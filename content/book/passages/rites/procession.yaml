# The procession of the Blessed Sacrament that follows Mass at Corpus Christi or the Forty Hours.

rite/procession/hymn:
  - id: heading
    style: heading
    la: Procéssio Sanctíssimi Sacraménti
    en: Procession of the Blessed Sacrament
    es: Procesión del Santísimo
    pt: Procissão do Santíssimo
  - { id: kneel, posture: kneel }
  - id: rubric
    style: rubric
    la: 'Omíssis benedictióne et último Evangélio, sacérdos Sacraméntum incénsat et in processióne defert, dum cánitur:'
    en: 'There is no blessing or Last Gospel. The priest incenses the Blessed Sacrament and carries it in procession, while all sing:'
    es: 'No hay bendición ni último Evangelio. El sacerdote inciensa el Santísimo y lo lleva en procesión, mientras se canta:'
    pt: 'Não há bênção nem último Evangelho. O sacerdote incensa o Santíssimo e o leva em procissão, enquanto se canta:'
  - { id: pange-lingua, text: pange-lingua-gloriosi-sanguinisque, style: hymn }
  - { id: nobis-datus, text: nobis-datus-nobis, style: hymn }
  - { id: in-supremae, text: in-supremae-nocte, style: hymn }
  - { id: verbum-caro, text: verbum-caro-panem, style: hymn }
  - id: arrival
    style: rubric
    la: 'Álii hymni addi possunt. Sacraménto super altáre depósito, cánitur:'
    en: 'Other hymns may be added. When the Sacrament has been set on the altar, all sing:'
    es: 'Pueden añadirse otros himnos. Puesto el Santísimo sobre el altar, se canta:'
    pt: 'Podem-se acrescentar outros hinos. Posto o Santíssimo sobre o altar, canta-se:'
  - { id: tantum-ergo, text: tantum-ergo-sacramentum, style: hymn }
  - { id: genitori, text: genitori-genitoque-laus, style: hymn }
