# Conclusions of prayers.

- in: do:missa/Ordo/Prayers:Qui cum Patre
  language: la
  reason: Only the Secret of St Anthony has it, and the Missal words it so.
  find: cum Pátre
  replace: cum eódem Deo Patre
- in: do:missa/Sancti/06-13:Secreta
  language: la
  reason: The conclusion is typed out, not named.
  find: v. Qui cum
  replace: "$Qui cum Patre\nQui cum"
