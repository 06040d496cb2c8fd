# Misprints of the Latin sources.

((Erat: (Erat
accés sit: accéssit
bo; num: bonum
Deo. electiónem: Deo, electiónem
efFéctus: efféctus
tu iet: tui et
tuum. vultum: tuum, vultum
