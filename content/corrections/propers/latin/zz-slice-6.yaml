# Faults in the Masses from mid-November to the Christmas octave, and in some feasts of other seasons.

- in: do:missa/Sancti/01-28:Secreta
  language: la
  reason: Misprint in the punctuation.
  find: Sanctórum quibus
  replace: 'Sanctórum: quibus'
- in: do:missa/Tempora/Quad2-1:Lectio
  language: la
  reason: Misprint in the punctuation.
  find: patrum nostrórum.
  replace: patrum nostrórum,
- in: do:missa/Sancti/10-28:Evangelium
  language: la
  reason: Misprint.
  find: vos persequántur
  replace: vos persequéntur
- in: do:missa/Sancti/04-14:Lectio
  language: la
  reason: Misprint in the punctuation.
  find: Græcis. Christum
  replace: Græcis, Christum
- in: do:missa/Sancti/06-02:Communio
  language: la
  reason: Misprint in the punctuation.
  find: malítiæ visi
  replace: 'malítiæ: visi'
- in: do:missa/Commune/C2:Lectio
  language: la
  reason: Misprint.
  find: Deinde Concupiscéntia
  replace: Deinde concupiscéntia
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: suam et huic erat soror nomine Maria quae
  replace: 'suam: et huic erat soror nomine Maria, quae'
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: ministerium quae
  replace: 'ministerium: quae'
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: Domine non est tibi curae quod
  replace: Domine, non est tibi curae, quod
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: ministrare dic
  replace: ministrare? Dic
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: illi ut me adiuvet et respondens
  replace: illi, ut me adiuvet. Et respondens,
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: “Martha, Martha
  replace: Martha, Martha
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: ab ea.”
  replace: ab ea.
