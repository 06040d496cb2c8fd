ordinary-form/blessing:
  - { id: heading, style: heading, la: Benedíctio, en: Blessing, es: Bendición, pt: Bênção final }
  - { id: priest, use: ordinary-form/shared/dominus-vobiscum }
  - id: solemn
    style: rubric
    la: Quibúsdam diébus præcédit benedíctio sollémnis, cuius síngulis pártibus respondétur Amen.
    en: On some days a solemn blessing comes first, and all answer Amen to each part.
    es: Algunos días precede una bendición solemne, y todos responden Amén a cada parte.
    pt: Em certos dias vem antes uma bênção solene, e todos respondem Amém a cada parte.
  - { id: benedicat, from: 'of:ordinario:283-285', checksum: cbvisfxf }
  - id: bishop
    style: subheading
    la: Si epíscopus benedícit
    en: When a bishop gives the blessing
    es: Cuando bendice un obispo
    pt: Quando um bispo dá a bênção
  - { id: pontifical, from: 'of:ordinario:286', checksum: qfqtwrjk }

ordinary-form/dismissal:
  - { id: heading, style: heading, la: Dimíssio, en: Dismissal, es: Despedida, pt: Despedida }
  - { id: ite, from: 'of:ordinario:288', lines: 1, checksum: yuleppua }
  - { id: or-english, style: rubric, only: en, en: 'Or one of these:' }
  - { id: english, only: en, from: 'of:ordinario:288', lines: 2-4, checksum: kcwaizpj }
  - { id: or-spanish, style: rubric, only: es, es: 'O una de estas fórmulas:' }
  - { id: spanish, only: es, from: 'of:ordinario:288', lines: 2-4, checksum: eslmkqwu }
  - { id: or-portuguese, style: rubric, only: pt, pt: 'Ou uma destas fórmulas:' }
  - { id: portuguese, only: pt, from: 'of:ordinario:288', lines: 2-5, checksum: xajmdfvu }
  - { id: deo-gratias, from: 'of:ordinario:290', checksum: bdqjrjhn }
  - id: easter
    style: rubric
    la: Per octávam Paschæ et in Pentecóste, utríque bis ádditur Allelúia.
    en: In the Easter octave and at Pentecost, both lines end with a double Alleluia.
    es: En la octava de Pascua y en Pentecostés, ambas frases terminan con un doble Aleluya.
    pt: Na oitava da Páscoa e em Pentecostes, as duas frases terminam com um duplo Aleluia.
