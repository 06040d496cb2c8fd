# Old and European spellings, with those of Brazil today.

-ámo: -amo
-ámos: -amos
-cómod-: -cômod-
-êem: -eem
-éia: -eia
-génita-: -gênita-
-génito-: -gênito-
-ónia: -ônia
-ónic-: -ônic-
-ónim-: -ônim-
-ónio: -ônio
-ónios: -ônios
abjecç-: abjeç-
abrogar: ab-rogar
abysm-: abism-
acç-: aç-
activ-: ativ-
acto: ato
actos: atos
actua-: atua-
adopç-: adoç-
adopt-: adot-
afect-: afet-
amen: amém
atónit-: atônit-
atractiv-: atrativ-
bapti-: bati-
blasfémi-: blasfêmi-
carácter: caráter
ceptro-: cetro-
co-eterno: coeterno
co-herdeiros: coerdeiros
connosco: conosco
corôa: coroa
cousa-: coisa-
Cristo-Rei: Cristo Rei
dEle: Dele
dêmos: demos
dextra: destra
dilect-: dilet-
direcç-: direç-
direct-: diret-
d’Aquele: Daquele
d’Ele: Dele
egipto: egito
émul-: êmul-
espectácul-: espetácul-
estupefact-: estupefat-
exact-: exat-
excepto: exceto
facto: fato
femur: fêmur
fracç-: fraç-
género-: gênero-
há-de: há de
hão-de: hão de
hás-de: hás de
hei-de: hei de
heróic-: heroic-
hissope: hissopo
humid-: umid-
idóne-: idône-
incarn-: encarn-
jóia-: joia-
lh’O: lho
l’O: Lo
meio dia: meio-dia
mystéri-: mistéri-
nEle: Nele
nocturno-: noturno-
n’Ele: Nele
n’O: No
object-: objet-
omnipot-: onipot-
ónus: ônus
pêlo: pelo
predilect-: predilet-
prémio-: prêmio-
project-: projet-
protecç-: proteç-
protector-: protetor-
quotidian-: cotidian-
recta-: reta-
rectid-: retid-
recto-: reto-
registo: registro
sicómor-: sicômor-
Simão-Pedro: Simão Pedro
súbdit-: súdit-
tão-pouco: tampouco
tecto-: teto-
terramoto-: terremoto-
trasbord-: transbord-
trasladação: transladação
trémul-: trêmul-
