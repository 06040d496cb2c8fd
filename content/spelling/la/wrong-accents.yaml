# Accents that the sources put on the wrong syllable. A word that has two right accents is mended by its phrase.

admínistrat: adminístrat
ádspirent: aspírent
agónia: agonía
alteríus: altérius
arbóre: árbore
arbórem: árborem
arbóris: árboris
aromátum: arómatum
asséqui: ássequi
attúlerunt: attulérunt
audiéris: audíeris
audiérit: audíerit
ávarus: avárus
bartolomǽe: bartholomǽe
bethsaída: bethsáida
caróli: cároli
carólo: cárolo
celébrat: célebrat
confidére: confídere
constítuti: constitúti
constítutum: constitútum
consúrgensque: consurgénsque
crastínum: crástinum
déinde: deínde
délibor: delíbor
desérunt: déserunt
égenos: egénos
eíusdem: eiúsdem
erúditur: erudítur
evangélista: evangelísta
expédit: éxpedit
fámilia: família
fámiliam: famíliam
félicis: felícis
féstinat: festínat
frigóre: frígore
háberent: habérent
háberet: habéret
hæc eádem: hæc éadem
hilárem: hílarem
hippolýti: hippólyti
hippolýto: hippólyto
hóminibus: homínibus
hónora: honóra
humilíter: humíliter
ígnorant: ignórant
ímploret: implóret
ímpones: impónes
índicens: indícens
indígent: índigent
ingrédi: íngredi
íntroduc: intróduc
intróducat: introdúcat
invénitur: invenítur
ínvitat: invítat
mánducat: mandúcat
mansúetos: mansuétos
mansúetus: mansuétus
mínistrat: minístrat
múnimen: munímen
mýsteriis: mystériis
néscitis: nescítis
obsécro: óbsecro
occurrérit: occúrrerit
palam loquéris: palam lóqueris
pavídi: pávidi
pérducat: perdúcat
petiéris: petíeris
phílippi: philíppi
pláteas: platéas
possídere: possidére
póssitis: possítis
potérunt: póterunt
potúerunt: potuérunt
prævénimus festivitátem: prævenímus festivitátem
prímitiis: primítiis
proiíce: próiice
prophétiæ: prophetíæ
protínus: prótinus
púdica: pudíca
quærit, invénit: quærit, ínvenit
quaténus: quátenus
quid loquéris: quid lóqueris
rádice: radíce
reddíta: réddita
rédemit: redémit
respóndere: respondére
robóre: róbore
sol non occídat: sol non óccidat
sǽculáribus: sæculáribus
sicúti: sícuti
Sínite utráque: Sínite útraque
spírituum: spirítuum
suavissímo: suavíssimo
suppétunt: súppetunt
suscéperunt: suscepérunt
tibi, lóqueris: tibi, loquéris
tótius: totíus
tránsibit: transíbit
tránsitis: transítis
úbique: ubíque
unicúique: unicuíque
