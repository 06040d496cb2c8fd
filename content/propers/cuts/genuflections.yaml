# Where all genuflect during a reading, and the posture that follows. Each line gives the next words in Latin,
# English, Spanish and Portuguese; a line with no words means the end of the reading.

do:missa/Sancti/12-25m3:Evangelium:
  - [genuflect, Et Verbum caro, And the Word was made, Y el Verbo se hizo, E o Verbo fez-se]
  - [stand, et habitávit, and dwelt, y habitó, e habitou]

do:missa/Sancti/01-06:Evangelium:
  - [genuflect, et procidéntes, and falling down, y cayendo, 'e, de joelhos']
  - [stand, 'Et, apértis', And opening, 'después, abriendo', 'E, tendo aberto']

do:missa/Tempora/Quad4-3:Evangelium:
  - [genuflect, Et prócidens, And falling down, Y postrándose, E de joelhos]
  - [stand]

do:missa/Tempora/Quad6-0r:Lectio:
  - [genuflect, ut in nómine, so that at, para que al, para que ao]
  - [sit, et omnis lingua, and every tongue, y toda lengua, e todas as línguas]

do:missa/Sancti/05-03:Lectio:
  - [genuflect, ut in nómine, That in the name, para que al, para que ao]
  - [sit, et omnis lingua, And that every, y toda lengua, e todas as línguas]
