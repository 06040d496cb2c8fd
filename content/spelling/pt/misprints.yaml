# Misprints of the Portuguese sources.

a substancia: a substância
a «Eu baptizo: «Eu batizo
afim de: a fim de
afujentarei: afugentarei
alegreia: alegria
allleuia: aleluia
angélicamente: angelicamente
aoseu: ao seu
auria: hauria
aventuradourado: aventurado
celebando: celebrando
chavam-se: Achavam-se
consite: consiste
corções: corações
Cornércio: Cornélio
da. língua: da língua
de mode: de modo
demoónios: demônios
despresastes: desprezastes
di íntimo: do íntimo
dignas-tes: dignastes
e e: e
e ele Jesus Cristo: e de Jesus Cristo
eles2: eles,
enfiardes na: entrardes na
espiríto: espírito
eus é juiz: Deus é juiz
extendendo: estendendo
favorávelmente: favoravelmente
geuflecte: genuflete
gloória: glória
gória: glória
grangeie: granjeie
humildement: humildemente
Inorada: morada
interrugando: interrogando
Jerusálem: Jerusalém
júblio: júbilo
láteo: lácteo
lE da: e da
Lição Lição: Lição
l’O-ci: Lo-ei
manhão: manhã
Naquele empo: Naquele tempo
Naquele Naquele: Naquele
n’Elc: Nele
Ő Deus: Ó Deus
o – Senhor: o Senhor
o, que é justo: o que é justo
opróbio: opróbrio
ouco depois: Pouco depois
oves lhas: ovelhas
paraseu: para seu
pecado cie, Adão: pecado de Adão
perfeiçãi: perfeição
permitirm: permitir
piedosíssimamente: piedosissimamente
pis está: pois está
principe: príncipe
prodência: prudência
prostam: prostram
prostemo: prostremo
qu e: que
reconhceram: reconheceram
remomende: recomende
rmãos: irmãos
sacríficio: sacrifício
safram: saíram
saiste: saíste
sen Pai: seu Pai
solícitamente: solicitamente
tambe’m: também
unisonamente: unissonamente
uo Senhor: o Senhor
voluntariemente: voluntariamente
xervor: fervor
’Quem: Quem
