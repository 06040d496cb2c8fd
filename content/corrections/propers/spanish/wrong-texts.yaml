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
- in: do:missa/Sancti/02-22:Oratio Pauli
  language: es
  reason: It ends with the words of another text.
  find: caminar hacia ti siguiendo sus ejemplos
  replace: sentir ante ti su patrocinio
- in: do:missa/Sancti/06-26:Postcommunio
  language: es
  reason: It is another prayer.
  find: Purifíquenos
  modelTranslation: |
    Hemos recibido, Señor, los sacramentos celestiales al celebrar la solemnidad de tus santos mártires Juan y Pablo; te rogamos nos concedas alcanzar en los gozos eternos lo que celebramos en el tiempo.
- in: do:missa/Sancti/06-26:Secreta
  language: es
  reason: It is another prayer.
  find: se aplaque tu justicia
  modelTranslation: |
    Acepta benigno, Señor, las ofrendas que te dedicamos por los méritos de tus santos mártires Juan y Pablo, y haz que nos sirvan de perpetuo auxilio.
- in: do:missa/Sancti/09-15:Oratio
  language: es
  reason: It is the longer form that belongs to Passiontide.
  find: venerando sus Dolores, recordamos su transfixión y Pasión
  replace: recordamos con veneración sus dolores
- in: do:missa/Sancti/09-15:Oratio
  language: es
  reason: It is the longer form that belongs to Passiontide.
  find: ' por los gloriosos méritos y oraciones de todos los Santos'
  replace: ''
- in: do:missa/Sancti/09-15:Oratio
  language: es
  reason: It is the longer form that belongs to Passiontide.
  find: ' que fielmente estuvieron junto a la Cruz'
  replace: ''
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
