# Differences in which the witness is at fault, under the reason. The judgments are model-labelled.
# Each is named as `npm run collate` prints it.

A slip in transcribing, which is not Latin in its place:
  - triptych lent-4-saturday/collect has tune
  - triptych easter-friday/collect has fcedere
  - triptych pentecost-thursday/collect has aeus
  - triptych september-ember-wednesday/collect has dementia
  - triptych baptism-of-the-lord/postcommunion has praiveni
  - triptych marius-and-companions/secret has tuas
  - triptych vincent-and-anastasius/collect has xi
  - triptych faustinus-and-jovita/secret has ilil
  - triptych faustinus-and-jovita/secret has mentis
  - triptych matthias/secret has matthias
  - triptych gregory-the-great/secret has ii intercession e
  - triptych catherine-of-siena/secret has xil
  - triptych gorgonius/postcommunion has quas
  - triptych catherine-of-alexandria/collect has quiesumus
  - scrutabor advent-1/epistle has aemultatione
  - scrutabor holy-name/introit has iesu
  - scrutabor lent-1/postcommunion has tuis
  - scrutabor palm-sunday/gospel has faciem
  - scrutabor ascension/epistle has ad
  - scrutabor pentecost-17/collect has deus
  - scrutabor pentecost-17/collect has sectaria
  - scrutabor pentecost-17/postcommunion has omnipopotens
  - scrutabor pentecost-21/epistle has omnis
  - scrutabor transfiguration/postcommunion has purificata
  - scrutabor michael/introit has sermonem
  - scrutabor thomas/gospel has eis

It follows Divinum Officium, against both older missals:
  - scrutabor john-the-baptist/introit has in
  - scrutabor andrew/postcommunion has apostoli

It runs on into the commemoration of St Paul:
  - scrutabor chair-of-peter/collect has deus qui multitudinem gentium
  - scrutabor chair-of-peter/secret has apostoli tui pauli precibus
  - scrutabor chair-of-peter/postcommunion has sanctificati domine salutari mysterio

It reuses the Offertory of Advent Sunday, and cites that page:
  - scrutabor pentecost-10/offertory lacks domine

It cites only the first part of the reading:
  - triptych agnes-second-feast/epistle has 2 Cor 10:17-18
  - triptych george/epistle has 2 Tim 2:8
  - triptych barnabas/epistle has Act 11:21-26
  - triptych irenaeus/epistle has 2 Tim 3:14-17
  - triptych mary-magdalene/epistle has Cant 3:2-5
  - triptych martha/epistle has 2 Cor 10:17-18
  - triptych ignatius-of-loyola/epistle has 2 Tim 2:8-10
  - triptych assumption/epistle has Iudith 13:22-25
  - triptych martin-of-tours/epistle has Eccli 44:16-27
  - triptych gregory-the-wonderworker/epistle has Eccli 44:16
  - triptych clement/epistle has Philipp 3:17-21
  - triptych lucy/epistle has 2 Cor 10:17-18

It cites the Introit's psalm:
  - triptych john-of-capistrano/alleluia has Ps 80:2
  - triptych gregory-nazianzen/alleluia has Ps 91:2
  - triptych philip-and-james/alleluia has Ps 32:1
  - triptych francis-caracciolo/alleluia has Ps 72:1
  - triptych boniface/alleluia has Ps 43:2

It has a piece of the Mass printed beside this one:
  - triptych antoninus/introit has Ps 144:10-11; Ps 144:1
  - triptych antoninus/epistle has Apoc 19:1-9
  - triptych antoninus/gospel has Ioann 15:5-11
  - triptych antoninus/offertory has Ps 31:11
  - triptych antoninus/communion has Ps 32:1
  - triptych simon-and-jude/offertory has Sap 3:1-3
  - triptych andrew-avellino/introit has Ps 33:18; Ps 33:2
  - triptych andrew-avellino/epistle has Rom 8:18-23
  - triptych andrew-avellino/gradual has Ps 78:10, 2
  - triptych andrew-avellino/alleluia has Ps 115:15
  - triptych andrew-avellino/communion has Matth 12:50

It adds the word that a votive Mass says:
  - triptych gabriel/collect has commemorationem

The Missal numbers the verse otherwise than the Vulgate:
  - triptych epiphany-1/introit has Ps 99:1
  - triptych epiphany-1/alleluia has Ps 99:1
  - triptych joseph-calasanz/offertory has Ps 9:17

The sung wording. Both older missals have sperábo:
  - triptych lent-3-wednesday/introit has speravi
  - jgabc lent-3-wednesday/introit has speravi
