# Wrong citations.

- in: do:missa/Tempora/Pasc7-2:Introitus
  language: la
  reason: The wrong book, chapter or verse.
  find: '!Esdr'
  replace: '!4 Esdr'
