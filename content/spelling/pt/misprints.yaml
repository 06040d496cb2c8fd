# Misprints of the Portuguese sources.

a «Eu baptizo: «Eu batizo
afim de: a fim de
afujentarei: afugentarei
alegreia: alegria
angélicamente: angelicamente
aoseu: ao seu
auria: hauria
aventuradourado: aventurado
de mode: de modo
demoónios: demônios
di íntimo: do íntimo
e e: e
e ele Jesus Cristo: e de Jesus Cristo
enfiardes na: entrardes na
espiríto: espírito
humildement: humildemente
interrugando: interrogando
Jerusálem: Jerusalém
júblio: júbilo
manhão: manhã
n’Elc: Nele
Ő Deus: Ó Deus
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
rmãos: irmãos
sacríficio: sacrifício
saiste: saíste
sen Pai: seu Pai
solícitamente: solicitamente
unisonamente: unissonamente
voluntariemente: voluntariamente
’Quem: Quem
