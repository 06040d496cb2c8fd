# Misprints of the Portuguese sources.

a «Eu baptizo: «Eu batizo
afim de: a fim de
afujentarei: afugentarei
alegreia: alegria
angélicamente: angelicamente
aoseu: ao seu
auria: hauria
aventuradourado: aventurado
chavam-se: Achavam-se
consite: consiste
da. língua: da língua
de mode: de modo
demoónios: demônios
di íntimo: do íntimo
dignas-tes: dignastes
e e: e
e ele Jesus Cristo: e de Jesus Cristo
enfiardes na: entrardes na
espiríto: espírito
eus é juiz: Deus é juiz
humildement: humildemente
interrugando: interrogando
Jerusálem: Jerusalém
júblio: júbilo
lE da: e da
manhão: manhã
n’Elc: Nele
Ő Deus: Ó Deus
o – Senhor: o Senhor
o, que é justo: o que é justo
ouco depois: Pouco depois
oves lhas: ovelhas
paraseu: para seu
perfeiçãi: perfeição
permitirm: permitir
piedosíssimamente: piedosissimamente
pis está: pois está
principe: príncipe
prostam: prostram
prostemo: prostremo
qu e: que
reconhceram: reconheceram
remomende: recomende
rmãos: irmãos
sacríficio: sacrifício
saiste: saíste
sen Pai: seu Pai
solícitamente: solicitamente
unisonamente: unissonamente
uo Senhor: o Senhor
voluntariemente: voluntariamente
’Quem: Quem
