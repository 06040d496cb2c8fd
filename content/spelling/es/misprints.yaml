# Misprints and old spellings of the Spanish sources.

-áreis: -areis
-uída: -uida
-uído: -uido
á: a
Abdon: Abdón
aflijida: afligida
Agustin: Agustín
aimas: almas
altisimo: altísimo
alzanse: álzanse
amparennos: ampárennos
aqui: aquí
arredes: arredres
Azarias: Azarías
Basílides: Basilides
Belen: Belén
Betsalda: Betsaida
biens: bienes
buscábais: buscabais
cabellos. y: cabellos, y
Cafarnaúm: Cafarnaún
cantico: cántico
carisimos: carísimos
ciudad. y: ciudad. Y
clementísimo,’: clementísimo,
con ti gracia: con tu gracia
concebísteis: concebisteis
concuspiscencia: concupiscencia
congragación: congregación
conscupicencias: concupiscencias
conscupiscencias: concupiscencias
contínua: continua
convier: conviene
corazon: corazón
cordé: corrió
creacion: creación
cria: cría
crímen: crimen
cuatroscientos: cuatrocientos
decia: decía
demas: demás
despues: después
dia: día
dias: días
dicele: dícele
dijoles: díjoles
dió: dio
discipulos: discípulos
díscipulos: discípulos
dulcisima: dulcísima
é: e
e1: el
Edón: Edom
Efeso: Éfeso
ensenarlo: enseñarlo
entravas: entrañas
esparcióndose: esparciéndose
espiritu: espíritu
espítiru: espíritu
Eúfrates: Éufrates
famllia: familia
fué: fue
gehenna: gehena
gozáos: gozaos
guia: guía
habeis: habéis
habia: había
hizole: hízole
huerfano: huérfano
Jericío: Jericó
Joaquim: Joaquín
la impiedad el impío: la impiedad del impío
ladron: ladrón
lido: sido
limpianos: límpianos
ls: la
manifestas: manifiestas
martir: mártir
martires: mártires
Matias: Matías
misterior: misterios
mostráos: mostraos
muéstrare: muéstrate
muette: muerte
nuéstras: nuestras
oid: oíd
oiganse: óiganse
oracion: oración
orígen: origen
Pedro y pablo: Pedro y Pablo
pontifice: pontífice
porqu: porque
principes: príncipes
quemandura: quemadura
quinees: quienes
quisisite: quisiste
Raaab: Rahab
Recibe. Señor. los: Recibe, Señor, los
remisiión: remisión
rocio: rocío
saber cuánto oí: saber cuanto oí
sádado: sábado
sédo: solo
Senen: Senén
sénos: senos
sereis: seréis
sigueme: sígueme
sín: sin
síno: sino
sometéos: someteos
tambien: también
tendrén: tendrán
teniamos: teníamos
tepidió: te pidió
terremotods: terremotos
tí: ti
tien: tiene
tiens: tienes
transplantado: trasplantado
tuvire: tuviere
varon: varón
véis: veis
vergüeza: vergüenza
vió: vio
vírgen: virgen
viva s: vivas
vivia: vivía
¡qué más me: ¿qué más me
¡Quién eres tú: ¿Quién eres tú
