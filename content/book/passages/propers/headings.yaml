# The headings of the chants, and of the lessons and prayers that come before the Epistle.

proper/gradual-heading:
  - { id: heading, style: heading, la: Graduále, en: Gradual, es: Gradual, pt: Gradual }
proper/alleluia-heading:
  - { id: heading, style: heading, la: Allelúia, en: Alleluia, es: Aleluya, pt: Aleluia }
proper/tract-heading:
  - { id: heading, style: heading, la: Tractus, en: Tract, es: Tracto, pt: Trato }
proper/sequence-heading:
  - { id: heading, style: heading, la: Sequéntia, en: Sequence, es: Secuencia, pt: Sequência }

proper/first-prayer-heading:
  - { id: heading, style: heading, la: Orátio prima, en: First Collect, es: Primera colecta, pt: Primeira coleta }
proper/prayer-heading:
  - { id: heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }

proper/lesson-heading:
  - { id: heading, style: heading, la: Léctio, en: Lesson, es: Lectura, pt: Leitura }
proper/lesson-1-heading:
  - { id: heading, style: heading, la: Léctio prima, en: First Lesson, es: Primera lectura, pt: Primeira leitura }
proper/lesson-2-heading:
  - { id: heading, style: heading, la: Léctio secúnda, en: Second Lesson, es: Segunda lectura, pt: Segunda leitura }
proper/lesson-3-heading:
  - { id: heading, style: heading, la: Léctio tértia, en: Third Lesson, es: Tercera lectura, pt: Terceira leitura }
proper/lesson-4-heading:
  - { id: heading, style: heading, la: Léctio quarta, en: Fourth Lesson, es: Cuarta lectura, pt: Quarta leitura }
proper/lesson-5-heading:
  - { id: heading, style: heading, la: Léctio quinta, en: Fifth Lesson, es: Quinta lectura, pt: Quinta leitura }

proper/lesson-gradual-heading:
  - { id: heading, style: subheading, la: Graduále, en: Gradual, es: Gradual, pt: Gradual }
proper/lesson-alleluia-heading:
  - { id: heading, style: subheading, la: Allelúia, en: Alleluia, es: Aleluya, pt: Aleluia }
proper/lesson-hymn-heading:
  - { id: heading, style: subheading, la: Hymnus, en: Hymn, es: Himno, pt: Hino }
