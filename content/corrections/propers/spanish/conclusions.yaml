# Conclusions of prayers.

- in: do:missa/Ordo/Prayers:Per eundem
  language: es
  reason: It leaves out "tecum".
  find: reina en la
  replace: reina contigo en la
- in: do:missa/Ordo/Prayers:Qui tecum
  language: es
  reason: It leaves out "tecum".
  find: Que vive
  replace: Que contigo vive
- in: do:missa/Ordo/Prayers:Qui tecum eiusdem
  language: es
  reason: It leaves out "tecum".
  find: Que vive
  replace: Que contigo vive
- in: do:missa/Sancti/07-01:Postcommunio
  language: es
  reason: The conclusion is begun inside the prayer.
  find: ' El cual vive y reina contigo.'
  replace: ''
- in: do:missa/Sancti/10-09:Postcommunio
  language: es
  reason: The conclusion is begun inside the prayer.
  find: . Tú que vives y reinas con Dios Padre.
  replace: '.'
- in: do:missa/Tempora/Quad6-4:Oratio
  language: es
  reason: The conclusion is begun inside the prayer.
  find: ' Que contigo vive'
  replace: "\n$Qui tecum\nQue contigo vive"
