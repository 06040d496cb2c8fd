# What the source leaves in Latin.

- in: do:horas/Tempora/Pent01-0r:Versum 3
  language: es
  reason: It is not translated.
  modelTranslation: |
    V. Bendito eres, Señor, en el firmamento del cielo.
    R. Y digno de alabanza y glorioso por los siglos.
