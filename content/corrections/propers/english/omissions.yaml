# Passages that leave out words of the Missal, or add to them.

- in: do:missa/Sancti/02-02:Postcommunio
  language: en
  reason: It leaves out words of the Latin.
  find: atonement may be
  replace: atonement may, by the intercession of blessed Mary ever Virgin, be
- in: do:missa/Sancti/07-23:Oratio
  language: en
  reason: It leaves out words of the Latin.
  find: souls, grant
  replace: souls, Who hallowed this day by the martyrdom of Your priest, grant
- in: do:missa/Tempora/Quad1-1:Oratio
  language: en
  reason: It leaves out words of the Latin.
  find: O God, our Saviour, direct
  replace: Convert us, O God, our Saviour, and direct
