# Chants whose verses are divided or labelled otherwise than they are sung.

- in: do:missa/Commune/C6:Introitus
  language: es
  reason: One verse is broken over two lines.
  find: "avergonzarme;\n"
  replace: 'avergonzarme; '
- in: do:missa/Commune/C9:Graduale
  language: es
  reason: Two verses share a line.
  find: ' V. Ayúdales'
  replace: "\nAyúdeles"
- in: do:missa/Commune/Coronatio:Graduale
  language: es
  reason: Two verses share a line.
  find: ' Alaben a'
  replace: "\nAlaben a"
- in: do:missa/Sancti/01-20:Lectio
  language: es
  reason: The citation's line is faulty.
  find: 39 Hermanos
  replace: "39\nHermanos"
- in: do:missa/Sancti/04-14:GradualeP
  language: es
  reason: The two Paschal verses are filed after the Gradual.
  modelTranslation: '@:Graduale:6-8'
- in: do:missa/Sancti/07-10:Graduale
  language: es
  reason: A sign has run into the verse.
  find: V. Ha seguido
  replace: Ha seguido
- in: do:missa/Sancti/07-16:Introitus
  language: es
  reason: It is broken over two lines, and was copied from the Queenship.
  find: "de la\nbienaventurada Virgen María Reina"
  replace: de la bienaventurada Virgen María
- in: do:missa/Sancti/11-22:Graduale
  language: es
  reason: Two verses share a line.
  find: belleza, camina, se feliz, reina
  replace: "belleza.\nCon tu gracia y tu hermosura camina, avanza prósperamente y reina"
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: Two verses share a line.
  find: ': bendito sea tu'
  replace: ".\nBendito sea tu"
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: Two verses share a line.
  find: . Bendito e
  replace: ".\nBendito e"
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: Two verses share a line.
  find: . Ángeles y
  replace: ".\nÁngeles y"
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: Two verses share a line.
  find: . Que los
  replace: ".\nQue los"
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: Two verses share a line.
  find: . Gloria al
  replace: ".\nGloria al"
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: Two verses share a line.
  find: Santo. Como era
  replace: "Santo, digno de alabanza y de gloria por los siglos.\nComo era"
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: It leaves out the refrain.
  find: Amén.
  replace: Amén. Digno de alabanza y de gloria por los siglos.
- in: do:missa/Tempora/Pasc0-6:Graduale
  language: es
  reason: A rubric runs over two lines.
  find: "omnibus\nMissis"
  replace: omnibus Missis
- in: do:missa/Tempora/Pent01-0a:Graduale
  language: es
  reason: Two verses share a line.
  find: ' Bienaventurado'
  replace: "\nBienaventurado"
- in: do:missa/Tempora/Pent03-0r:Graduale
  language: es
  reason: The citation's line is faulty.
  find: 7:12. ~
  replace: 7:12
- in: do:missa/Tempora/Pent23-0:Graduale
  language: es
  reason: Two verses share a line.
  find: ' Todos los'
  replace: "\nTodos los"
- in: do:missa/Tempora/Quad5-0:Graduale
  language: es
  reason: Half a verse stands with its neighbour.
  find: ' prolongando sus surcos'
  replace: ''
- in: do:missa/Tempora/Quad5-0:Graduale
  language: es
  reason: Half a verse stands with its neighbour.
  find: Pero el Señor es justo
  replace: Prolongaron sus iniquidades, pero el Señor es justo
