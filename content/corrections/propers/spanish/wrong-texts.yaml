# Passages where the source has another text than the Missal.

- in: do:missa/Commune/C2-1:Secreta
  language: es
  reason: It is another prayer.
  find: que gozosos
  modelTranslation: |
    Santifica, Señor, los dones que te dedicamos, y, por intercesión del bienaventurado N., tu mártir y pontífice, míranos aplacado por ellos.
- in: do:missa/Commune/C2:Graduale
  language: es
  reason: The verse of this Common begins at "Tu es sacerdos".
  find: 'El Señor lo ha jurado y no le pesará: Tu'
  replace: Tú
- in: do:missa/Commune/C2a:Oratio
  language: es
  reason: It is another prayer.
  find: gloria de tus sacerdotes
  modelTranslation: |
    Concédenos, te rogamos, Dios todopoderoso, que quienes celebramos el nacimiento al cielo del bienaventurado N., tu mártir, seamos fortalecidos por su intercesión en el amor de tu nombre.
- in: do:missa/Sancti/06-26:Postcommunio
  language: es
  reason: It is another prayer.
  find: Purifíquenos
  modelTranslation: |
    Hemos recibido, Señor, los sacramentos celestiales al celebrar la solemnidad de tus santos mártires Juan y Pablo; te rogamos nos concedas alcanzar en los gozos eternos lo que celebramos en el tiempo.
- in: do:missa/Tempora/093-6:OratioL1
  language: es
  reason: It is another prayer.
  find: tres jóvenes
  modelTranslation: |
    Concédenos, te rogamos, Dios todopoderoso, que ayunando nos saciemos de tu gracia, y que por la abstinencia nos hagamos más fuertes que todos nuestros enemigos.
- in: do:missa/Tempora/Quad1-6:OratioL3
  language: es
  reason: It is another prayer.
  find: Señor del universo
  use: do:missa/Tempora/Quadp1-0:Oratio
