# Conclusions of prayers.

- in: do:missa/Ordo/Prayers:Qui cum Patre
  language: en
  reason: It speaks to the Son, not of him.
  find: liveth and reigneth
  replace: livest and reignest
- in: do:missa/Ordo/Prayers:Qui cum Patre
  language: en
  reason: Every other conclusion ends so.
  find: for ever and ever
  replace: world without end
- in: do:missa/Ordo/Prayers:Qui tecum
  language: en
  reason: It speaks of the Son, not to him.
  find: livest and reignest
  replace: liveth and reigneth
- in: do:missa/Ordo/Prayers:Qui tecum eiusdem
  language: en
  reason: It speaks of the Son, not to him.
  find: livest and reignest
  replace: liveth and reigneth
- in: do:missa/Sancti/06-13:Secreta
  language: en
  reason: The conclusion is typed out, not named.
  find: v. Who, with
  replace: "$Qui cum Patre\nWho, with"
- in: do:missa/Sancti/08-03:Secreta
  language: en
  reason: The conclusion is begun inside the prayer.
  find: ' Through our Lord.'
  replace: ''
- in: do:missa/Tempora/Quad6-4:Oratio
  language: en
  reason: The conclusion is begun inside the prayer.
  find: Who with Thee liveth
  replace: "\n$Qui tecum\nWho with Thee liveth"
