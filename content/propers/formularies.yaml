# Every formulary that the ordo of a Mass can name, and the Divinum Officium file that holds it.
#   prayersOnly  only its Collect, Secret and Postcommunion are ever said
#   sections     what the file calls those three, with % for Oratio, Secreta and Postcommunio
#   rite         the file has no Propers apart from the day's rite, which supplies them

# Advent to the Sundays after Epiphany
advent-1: Tempora/Adv1-0
advent-2: Tempora/Adv2-0
advent-3: Tempora/Adv3-0
advent-ember-wednesday: Tempora/Adv3-3
advent-ember-friday: Tempora/Adv3-5
advent-ember-saturday: Tempora/Adv3-6
advent-4: Tempora/Adv4-0
christmas-eve: Sancti/12-24
christmas-midnight: Sancti/12-25m1
christmas-dawn: Sancti/12-25m2
christmas: Sancti/12-25m3
sunday-after-christmas: Tempora/Nat1-0
christmas-octave: Tempora/Nat30
octave-day-of-christmas: Sancti/01-01
holy-name: Tempora/Nat2-0
epiphany: Sancti/01-06
holy-family: Tempora/Epi1-0
epiphany-1: Tempora/Epi1-0a
epiphany-2: Tempora/Epi2-0
epiphany-3: Tempora/Epi3-0
epiphany-4: Tempora/Epi4-0
epiphany-5: Tempora/Epi5-0
epiphany-6: Tempora/Epi6-0

# Septuagesima to Holy Week
septuagesima: Tempora/Quadp1-0
sexagesima: Tempora/Quadp2-0
quinquagesima: Tempora/Quadp3-0
ash-wednesday: Tempora/Quadp3-3
after-ashes-thursday: Tempora/Quadp3-4
after-ashes-friday: Tempora/Quadp3-5
after-ashes-saturday: Tempora/Quadp3-6
lent-1: Tempora/Quad1-0
lent-1-monday: Tempora/Quad1-1
lent-1-tuesday: Tempora/Quad1-2
lent-ember-wednesday: Tempora/Quad1-3
lent-1-thursday: Tempora/Quad1-4
lent-ember-friday: Tempora/Quad1-5
lent-ember-saturday: Tempora/Quad1-6
lent-2: Tempora/Quad2-0
lent-2-monday: Tempora/Quad2-1
lent-2-tuesday: Tempora/Quad2-2
lent-2-wednesday: Tempora/Quad2-3
lent-2-thursday: Tempora/Quad2-4
lent-2-friday: Tempora/Quad2-5
lent-2-saturday: Tempora/Quad2-6
lent-3: Tempora/Quad3-0
lent-3-monday: Tempora/Quad3-1
lent-3-tuesday: Tempora/Quad3-2
lent-3-wednesday: Tempora/Quad3-3
lent-3-thursday: Tempora/Quad3-4
lent-3-friday: Tempora/Quad3-5
lent-3-saturday: Tempora/Quad3-6
lent-4: Tempora/Quad4-0
lent-4-monday: Tempora/Quad4-1
lent-4-tuesday: Tempora/Quad4-2
lent-4-wednesday: Tempora/Quad4-3
lent-4-thursday: Tempora/Quad4-4
lent-4-friday: Tempora/Quad4-5
lent-4-saturday: Tempora/Quad4-6
passion-sunday: Tempora/Quad5-0
passion-week-monday: Tempora/Quad5-1
passion-week-tuesday: Tempora/Quad5-2
passion-week-wednesday: Tempora/Quad5-3
passion-week-thursday: Tempora/Quad5-4
passion-week-friday: Tempora/Quad5-5Feria
passion-week-saturday: Tempora/Quad5-6
palm-sunday: Tempora/Quad6-0r
holy-week-monday: Tempora/Quad6-1
holy-week-tuesday: Tempora/Quad6-2
holy-week-wednesday: Tempora/Quad6-3
holy-thursday: Tempora/Quad6-4rm2
good-friday: { file: Tempora/Quad6-5r, rite: true }
holy-saturday: { file: Tempora/Quad6-6r, rite: true }

# Paschaltide
easter: Tempora/Pasc0-0
easter-monday: Tempora/Pasc0-1
easter-tuesday: Tempora/Pasc0-2
easter-wednesday: Tempora/Pasc0-3
easter-thursday: Tempora/Pasc0-4
easter-friday: Tempora/Pasc0-5
easter-saturday: Tempora/Pasc0-6
low-sunday: Tempora/Pasc1-0
easter-2: Tempora/Pasc2-0
easter-3: Tempora/Pasc3-0r
easter-4: Tempora/Pasc4-0
easter-5: Tempora/Pasc5-0
vigil-of-ascension: Tempora/Pasc5-3
ascension: Tempora/Pasc5-4
sunday-after-ascension: Tempora/Pasc6-0
vigil-of-pentecost: Tempora/Pasc6-6r
pentecost: Tempora/Pasc7-0
pentecost-monday: Tempora/Pasc7-1
pentecost-tuesday: Tempora/Pasc7-2
pentecost-ember-wednesday: Tempora/Pasc7-3
pentecost-thursday: Tempora/Pasc7-4
pentecost-ember-friday: Tempora/Pasc7-5
pentecost-ember-saturday: Tempora/Pasc7-6

# After Pentecost
trinity: Tempora/Pent01-0r
corpus-christi: Tempora/Pent01-4
sacred-heart: Tempora/Pent02-5
christ-the-king: Sancti/10-DUr
september-ember-wednesday: Tempora/093-3
september-ember-friday: Tempora/093-5
september-ember-saturday: Tempora/093-6
pentecost-1: Tempora/Pent01-0a
pentecost-2: Tempora/Pent02-0r
pentecost-3: Tempora/Pent03-0r
pentecost-4: Tempora/Pent04-0
pentecost-5: Tempora/Pent05-0
pentecost-6: Tempora/Pent06-0
pentecost-7: Tempora/Pent07-0
pentecost-8: Tempora/Pent08-0
pentecost-9: Tempora/Pent09-0
pentecost-10: Tempora/Pent10-0
pentecost-11: Tempora/Pent11-0
pentecost-12: Tempora/Pent12-0
pentecost-13: Tempora/Pent13-0
pentecost-14: Tempora/Pent14-0
pentecost-15: Tempora/Pent15-0
pentecost-16: Tempora/Pent16-0
pentecost-17: Tempora/Pent17-0
pentecost-18: Tempora/Pent18-0
pentecost-19: Tempora/Pent19-0
pentecost-20: Tempora/Pent20-0
pentecost-21: Tempora/Pent21-0
pentecost-22: Tempora/Pent22-0
pentecost-23: Tempora/Pent23-0
epiphany-3-resumed: Tempora/PentEpi3-0
epiphany-4-resumed: Tempora/PentEpi4-0
epiphany-5-resumed: Tempora/PentEpi5-0
epiphany-6-resumed: Tempora/PentEpi6-0
last-sunday-after-pentecost: Tempora/Pent24-0

# Our Lady on Saturday, and the daily Mass for the Dead
our-lady-after-christmas: Commune/C10b
our-lady-after-candlemas: Commune/C10c
our-lady-in-paschaltide: Commune/C10Pasc
our-lady-after-trinity: Commune/C10
requiem: Commune/C9

# Prayers with no date of their own
anastasia: { file: Sancti/12-25m2, prayersOnly: true, sections: 'Commemoratio %' }
seven-sorrows-in-passiontide: { file: Tempora/Quad5-5Feria, prayersOnly: true, sections: 'Commemoratio %' }
greater-litanies: { file: Sancti/04-25, prayersOnly: true, sections: 'Commemoratio %' }
peter-with-paul: { file: Sancti/02-22, prayersOnly: true, sections: '% Petri' }
paul-with-peter: { file: Sancti/02-22, prayersOnly: true, sections: '% Pauli' }
propagation-of-the-faith: { file: Commune/Propaganda, prayersOnly: true }

# January
telesphorus: Sancti/01-05cc
hyginus: Sancti/01-11cc
baptism-of-the-lord: Sancti/01-13
hilary: Sancti/01-14
felix-of-nola: { file: Sancti/01-14cc, prayersOnly: true }
paul-the-hermit: Sancti/01-15
maurus: { file: Sancti/01-15cc, prayersOnly: true }
marcellus: Sancti/01-16
antony-the-abbot: Sancti/01-17
prisca: Sancti/01-18r
marius-and-companions: Sancti/01-19
canute: Sancti/01-19o
fabian-and-sebastian: Sancti/01-20
agnes: Sancti/01-21
vincent-and-anastasius: Sancti/01-22
raymond-of-penafort: Sancti/01-23
emerentiana: { file: Sancti/01-23o, prayersOnly: true }
timothy: Sancti/01-24
conversion-of-paul: Sancti/01-25r
polycarp: Sancti/01-26
john-chrysostom: Sancti/01-27
peter-nolasco: Sancti/01-28
agnes-second-feast: { file: Sancti/01-28t, prayersOnly: true }
francis-de-sales: Sancti/01-29
martina: Sancti/01-30
john-bosco: Sancti/01-31

# February
ignatius-of-antioch: Sancti/02-01
purification: Sancti/02-02
blaise: Sancti/02-03
andrew-corsini: Sancti/02-04
agatha: Sancti/02-05
titus: Sancti/02-06
dorothy: { file: Sancti/02-06o, prayersOnly: true }
romuald: Sancti/02-07
john-of-matha: Sancti/02-08
cyril-of-alexandria: Sancti/02-09
apollonia: { file: Sancti/02-09o, prayersOnly: true }
scholastica: Sancti/02-10
our-lady-of-lourdes: Sancti/02-11
seven-servite-founders: Sancti/02-12
valentine: Sancti/02-14
faustinus-and-jovita: Sancti/02-15
simeon: Sancti/02-18
chair-of-peter: Sancti/02-22
peter-damian: Sancti/02-23r
matthias: Sancti/02-24
gabriel-of-our-lady-of-sorrows: Sancti/02-27

# March
casimir: Sancti/03-04
lucius: { file: Sancti/03-04cc, prayersOnly: true }
perpetua-and-felicity: Sancti/03-06
thomas-aquinas: Sancti/03-07
john-of-god: Sancti/03-08
frances-of-rome: Sancti/03-09
forty-martyrs: { file: Sancti/03-10, prayersOnly: true }
gregory-the-great: { file: Sancti/03-12, prayersOnly: true }
patrick: { file: Sancti/03-17, prayersOnly: true }
cyril-of-jerusalem: { file: Sancti/03-18, prayersOnly: true }
joseph: Sancti/03-19
benedict: { file: Sancti/03-21, prayersOnly: true }
gabriel: { file: Sancti/03-24, prayersOnly: true }
annunciation: Sancti/03-25
john-damascene: { file: Sancti/03-27, prayersOnly: true }
john-of-capistrano: { file: Sancti/03-28, prayersOnly: true }

# April
francis-of-paola: Sancti/04-02
isidore: Sancti/04-04
vincent-ferrer: Sancti/04-05
leo-the-great: Sancti/04-11
hermenegild: Sancti/04-13
justin: Sancti/04-14
tiburtius-and-companions: { file: Sancti/04-14t, prayersOnly: true }
anicetus: Sancti/04-17
anselm: Sancti/04-21
soter-and-caius: Sancti/04-22
george: Sancti/04-23
fidelis: Sancti/04-24
mark: Sancti/04-25
cletus-and-marcellinus: Sancti/04-26
peter-canisius: Sancti/04-27
paul-of-the-cross: Sancti/04-28
peter-of-verona: Sancti/04-29
catherine-of-siena: Sancti/04-30

# May
joseph-the-worker: Sancti/05-01r
athanasius: Sancti/05-02
alexander-and-companions: Sancti/05-03r
monica: Sancti/05-04
pius-v: Sancti/05-05
stanislaus: Sancti/05-07
gregory-nazianzen: Sancti/05-09
antoninus: Sancti/05-10
gordian-and-epimachus: { file: Sancti/05-10o, prayersOnly: true }
philip-and-james: Sancti/05-11r
nereus-and-companions: Sancti/05-12
robert-bellarmine: Sancti/05-13
boniface-of-tarsus: Sancti/05-14
john-baptist-de-la-salle: Sancti/05-15
ubald: Sancti/05-16
paschal-baylon: Sancti/05-17
venantius: Sancti/05-18
peter-celestine: Sancti/05-19
pudentiana: { file: Sancti/05-19o, prayersOnly: true }
bernardine-of-siena: Sancti/05-20
gregory-vii: Sancti/05-25
urban: { file: Sancti/05-25o, prayersOnly: true }
philip-neri: Sancti/05-26
eleutherius: { file: Sancti/05-26o, prayersOnly: true }
bede: Sancti/05-27
john-i: { file: Sancti/05-27o, prayersOnly: true }
augustine-of-canterbury: Sancti/05-28
mary-magdalene-de-pazzi: Sancti/05-29
felix-i: Sancti/05-30
queenship-of-mary: Sancti/05-31
petronilla: { file: Sancti/05-31o, prayersOnly: true }

# June
angela-merici: Sancti/06-01
marcellinus-and-companions: Sancti/06-02
francis-caracciolo: Sancti/06-04
boniface: Sancti/06-05
norbert: Sancti/06-06
primus-and-felician: Sancti/06-09
margaret-of-scotland: Sancti/06-10
barnabas: Sancti/06-11
john-of-sahagun: Sancti/06-12
basilides-and-companions: { file: Sancti/06-12o, prayersOnly: true }
anthony-of-padua: Sancti/06-13
basil: Sancti/06-14
vitus-and-companions: Sancti/06-15
gregory-barbarigo: Sancti/06-17r
ephrem: Sancti/06-18
mark-and-marcellian: { file: Sancti/06-18t, prayersOnly: true }
juliana-falconieri: Sancti/06-19
gervase-and-protase: { file: Sancti/06-19o, prayersOnly: true }
silverius: Sancti/06-20
aloysius-gonzaga: Sancti/06-21
paulinus: Sancti/06-22
vigil-of-john-the-baptist: Sancti/06-23
john-the-baptist: Sancti/06-24
william: Sancti/06-25
john-and-paul: Sancti/06-26
vigil-of-peter-and-paul: Sancti/06-28r
peter-and-paul: Sancti/06-29
commemoration-of-paul: Sancti/06-30

# July
precious-blood: Sancti/07-01
visitation: Sancti/07-02
processus-and-martinian: { file: Sancti/07-02cc, prayersOnly: true }
irenaeus: Sancti/07-03r
anthony-mary-zaccaria: Sancti/07-05
cyril-and-methodius: Sancti/07-07
elizabeth-of-portugal: Sancti/07-08
seven-brothers: Sancti/07-10
pius-i: Sancti/07-11
john-gualbert: Sancti/07-12
nabor-and-felix: { file: Sancti/07-12o, prayersOnly: true }
bonaventure: Sancti/07-14
henry: Sancti/07-15
our-lady-of-mount-carmel: Sancti/07-16
alexius: Sancti/07-17
camillus: Sancti/07-18
symphorosa-and-sons: { file: Sancti/07-18o, prayersOnly: true }
vincent-de-paul: Sancti/07-19
jerome-emiliani: Sancti/07-20
margaret-of-antioch: { file: Sancti/07-20o, prayersOnly: true }
lawrence-of-brindisi: Sancti/07-21r
praxedes: { file: Sancti/07-21, prayersOnly: true }
mary-magdalene: Sancti/07-22
apollinaris: Sancti/07-23
liborius: { file: Sancti/07-23cc, prayersOnly: true }
christina: Sancti/07-24r
james: Sancti/07-25
christopher: { file: Sancti/07-25cc, prayersOnly: true }
anne: Sancti/07-26
pantaleon: Sancti/07-27
nazarius-and-companions: Sancti/07-28
martha: Sancti/07-29
felix-and-companions: { file: Sancti/07-29cc, prayersOnly: true }
abdon-and-sennen: Sancti/07-30
ignatius-of-loyola: Sancti/07-31

# August
maccabees: Sancti/08-01r
alphonsus-liguori: Sancti/08-02
stephen-i: { file: Sancti/08-02o, prayersOnly: true }
dominic: Sancti/08-04
our-lady-of-the-snows: Sancti/08-05
transfiguration: Sancti/08-06
sixtus-and-companions: { file: Sancti/08-06cc, prayersOnly: true }
cajetan: Sancti/08-07
donatus: { file: Sancti/08-07o, prayersOnly: true }
john-vianney: Sancti/08-09
cyriacus-and-companions: { file: Sancti/08-08, prayersOnly: true }
vigil-of-lawrence: Sancti/08-09t
romanus: Sancti/08-09cc
lawrence: Sancti/08-10
tiburtius-and-susanna: Sancti/08-11
clare: Sancti/08-12
hippolytus-and-cassian: Sancti/08-13
vigil-of-assumption: Sancti/08-14
eusebius-of-rome: { file: Sancti/08-14cc, prayersOnly: true }
assumption: Sancti/08-15
joachim: Sancti/08-16
hyacinth: Sancti/08-17
agapitus: Sancti/08-18r
john-eudes: Sancti/08-19
bernard: Sancti/08-20
jane-frances-de-chantal: Sancti/08-21
immaculate-heart: Sancti/08-22
timothy-and-companions: { file: Sancti/08-22cc, prayersOnly: true }
philip-benizi: Sancti/08-23
bartholomew: Sancti/08-24
louis: Sancti/08-25
zephyrinus: Sancti/08-26
joseph-calasanz: Sancti/08-27
augustine: Sancti/08-28
hermes: { file: Sancti/08-28cc, prayersOnly: true }
beheading-of-john-the-baptist: Sancti/08-29
sabina: { file: Sancti/08-29cc, prayersOnly: true }
rose-of-lima: Sancti/08-30
felix-and-adauctus: { file: Sancti/08-30o, prayersOnly: true }
raymond-nonnatus: Sancti/08-31

# September
giles: Sancti/09-01
twelve-brothers: Sancti/09-01cc
stephen-of-hungary: Sancti/09-02
pius-x: Sancti/09-03
lawrence-justinian: Sancti/09-05
birth-of-mary: Sancti/09-08
adrian: { file: Sancti/09-08cc, prayersOnly: true }
gorgonius: Sancti/09-09
nicholas-of-tolentino: Sancti/09-10
protus-and-hyacinth: Sancti/09-11
holy-name-of-mary: Sancti/09-12
holy-cross: Sancti/09-14
seven-sorrows: Sancti/09-15
nicomedes: { file: Sancti/09-15cc, prayersOnly: true }
cornelius-and-cyprian: Sancti/09-16
euphemia-and-companions: { file: Sancti/09-16cc, prayersOnly: true }
stigmata-of-francis: Sancti/09-17
joseph-of-cupertino: Sancti/09-18
januarius-and-companions: Sancti/09-19
eustace-and-companions: Sancti/09-20
matthew: Sancti/09-21
thomas-of-villanova: Sancti/09-22
maurice-and-companions: { file: Sancti/09-22o, prayersOnly: true }
linus: Sancti/09-23
thecla: { file: Sancti/09-23cc, prayersOnly: true }
our-lady-of-ransom: Sancti/09-24
cyprian-and-justina: Sancti/09-26
cosmas-and-damian: Sancti/09-27
wenceslaus: Sancti/09-28
michael: Sancti/09-29
jerome: Sancti/09-30

# October
remigius: Sancti/10-01
guardian-angels: Sancti/10-02
therese-of-the-child-jesus: Sancti/10-03
francis-of-assisi: Sancti/10-04
placid-and-companions: Sancti/10-05
bruno: Sancti/10-06
our-lady-of-the-rosary: Sancti/10-07
mark-the-pope: { file: Sancti/10-07t, prayersOnly: true }
bridget: Sancti/10-08
sergius-and-companions: { file: Sancti/10-07cc, prayersOnly: true }
john-leonardi: Sancti/10-09
denis-and-companions: { file: Sancti/10-09t, prayersOnly: true }
francis-borgia: Sancti/10-10
motherhood-of-mary: Sancti/10-11
edward: Sancti/10-13
callistus: Sancti/10-14
teresa-of-avila: Sancti/10-15
hedwig: Sancti/10-16
margaret-mary: Sancti/10-17
luke: Sancti/10-18
peter-of-alcantara: Sancti/10-19
john-cantius: Sancti/10-20
hilarion: Sancti/10-21
ursula-and-companions: Sancti/10-21cc
anthony-mary-claret: Sancti/10-23r
raphael: Sancti/10-24
chrysanthus-and-daria: Sancti/10-25
evaristus: Sancti/10-26
simon-and-jude: Sancti/10-28

# November
all-saints: Sancti/11-01
all-souls: Sancti/11-02m1
all-souls-second: Sancti/11-02m2
all-souls-third: Sancti/11-02m3
charles-borromeo: Sancti/11-04
vitalis-and-agricola: { file: Sancti/11-04cc, prayersOnly: true }
four-crowned-martyrs: Sancti/11-08r
dedication-of-the-lateran: Sancti/11-09
theodore: { file: Sancti/11-09cc, prayersOnly: true }
andrew-avellino: Sancti/11-10
tryphon-and-companions: { file: Sancti/11-10o, prayersOnly: true }
martin-of-tours: Sancti/11-11
mennas: { file: Sancti/11-11cc, prayersOnly: true }
martin-i: Sancti/11-12
didacus: Sancti/11-13
josaphat: Sancti/11-14
albert-the-great: Sancti/11-15
gertrude: Sancti/11-16
gregory-the-wonderworker: Sancti/11-17
basilicas-of-peter-and-paul: Sancti/11-18r
elizabeth-of-hungary: Sancti/11-19
pontian: { file: Sancti/11-19o, prayersOnly: true }
felix-of-valois: Sancti/11-20
presentation-of-mary: Sancti/11-21
cecilia: Sancti/11-22
clement: Sancti/11-23
felicity: { file: Sancti/11-23cc, prayersOnly: true }
john-of-the-cross: Sancti/11-24
chrysogonus: { file: Sancti/11-24o, prayersOnly: true }
catherine-of-alexandria: Sancti/11-25
sylvester-the-abbot: Sancti/11-26
peter-of-alexandria: { file: Sancti/11-26t, prayersOnly: true }
saturninus: Sancti/11-29r
andrew: Sancti/11-30

# December
bibiana: Sancti/12-02
francis-xavier: Sancti/12-03
peter-chrysologus: Sancti/12-04
barbara: { file: Sancti/12-04o, prayersOnly: true }
sabbas: { file: Sancti/12-05, prayersOnly: true }
nicholas: Sancti/12-06
ambrose: Sancti/12-07
immaculate-conception: Sancti/12-08
melchiades: { file: Sancti/12-10o, prayersOnly: true }
damasus: Sancti/12-11
lucy: Sancti/12-13r
eusebius-of-vercelli: Sancti/12-16
thomas: Sancti/12-21
stephen: Sancti/12-26
john: Sancti/12-27
holy-innocents: Sancti/12-28r
thomas-becket: { file: Sancti/12-29r, prayersOnly: true }
sylvester: { file: Sancti/12-31r, prayersOnly: true }
