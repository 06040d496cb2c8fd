# Wrong citations.

- in: do:missa/Sancti/01-19:Offertorium
  language: la
  reason: The wrong book, chapter or verse.
  find: 128:7
  replace: 123:7
- in: do:missa/Sancti/06-04:Introitus
  language: la
  reason: The wrong book, chapter or verse.
  find: 68:10
  replace: 21:15; 68:10
- in: do:missa/Sancti/06-28r:Evangelium
  language: la
  reason: The wrong book, chapter or verse.
  find: 15-10
  replace: 15-19
- in: do:missa/Sancti/10-03:Graduale
  language: la
  reason: The wrong book, chapter or verse.
  find: Ps 39:17
  replace: Eccli 39:17
- in: do:missa/Sancti/10-20:Graduale
  language: la
  reason: The wrong book, chapter or verse.
  find: Ps 31:20
  replace: Prov 31:20
- in: do:missa/Sancti/10-DU:Graduale
  language: la
  reason: The wrong book, chapter or verse.
  find: 78:11
  replace: 71:11
- in: do:missa/Tempora/093-6:LectioL5
  language: la
  reason: The wrong book, chapter or verse.
  find: 52-59
  replace: 52-56
- in: do:missa/Tempora/Pasc0-6:Offertorium
  language: la
  reason: The wrong book, chapter or verse.
  find: 'Ps 7:'
  replace: 'Ps 117:'
- in: do:missa/Tempora/Pasc7-2:Graduale
  language: la
  reason: The wrong book, chapter or verse.
  find: Ps 14:26
  replace: Joann 14:26
- in: do:missa/Tempora/Pasc7-2:Introitus
  language: la
  reason: The wrong book, chapter or verse.
  find: '!Esdr'
  replace: '!4 Esdr'
- in: do:missa/Tempora/Pasc7-5:Graduale
  language: la
  reason: The wrong book, chapter or verse.
  find: Ps 12:1
  replace: Sap 12:1
- in: do:missa/Tempora/Quad4-3:GradualeL1
  language: la
  reason: The wrong book, chapter or verse.
  find: 38:12
  replace: 33:12
- in: do:missa/Tempora/Quad5-0:Offertorium
  language: la
  reason: The wrong book, chapter or verse.
  find: 9:1, 118
  replace: '118'
