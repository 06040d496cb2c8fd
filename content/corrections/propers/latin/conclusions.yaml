# Conclusions of prayers.

- in: do:horas/Commune/C12:Oratio Prima
  language: la
  reason: The prayer runs on into its conclusion.
  find: commemoratióni.
  replace: 'commemoratióni:'
- in: do:missa/Commune/Propaganda:Oratio
  language: la
  reason: The prayer runs on into its conclusion.
  find: Dóminum nostrum.
  replace: 'Dóminum nostrum:'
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
- in: do:missa/Sancti/10-03:Oratio
  language: la
  reason: The prayer runs on into its conclusion.
  find: ætérna.
  replace: 'ætérna:'
- in: do:missa/Sancti/11-25:Oratio
  language: la
  reason: The prayer runs on into its conclusion.
  find: valeámus.
  replace: 'valeámus:'
- in: do:horas/Sancti/11-13n:Oratio
  language: la
  reason: The prayer runs on into its conclusion.
  find: mereámur.
  replace: 'mereámur:'
- in: do:horas/Sancti/Brasilia/02-04-JoannisdeBritto:Secreta
  language: la
  reason: The prayer runs on into its conclusion.
  find: mereámur.
  replace: 'mereámur:'
