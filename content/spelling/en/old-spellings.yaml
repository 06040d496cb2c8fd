# Spellings of the eighteenth century, with those of today.

any thing: anything
burthen-: burden-
can not: cannot
cockcrowing: cock-crowing
day to day: day to day
every thing: everything
fainthearted: faint-hearted
firstfruits: first fruits
gazingstock: gazing-stock
insnare: ensnare
longlived: long-lived
longsuffering: long-suffering
mean time: meantime
platting: plaiting
shew-: show-
some thing: something
stiffnecked: stiff-necked
stumblingblock: stumbling block
thrashingfloor: threshing floor
to day: today
to-day: today
turtledoves: turtle doves
waterpot-: water pot-
