# Old and European spellings, with those of Brazil today.

-êem: -eem
-éia: -eia
-génito-: -gênito-
abrogar: ab-rogar
açout-: açoit-
afouteza: afoiteza
alforge: alforje
arrazado: arrasado
blazoneis: blasoneis
carmezim: carmesim
ceptro-: cetro-
co-herdeiros: coerdeiros
cousa-: coisa-
dágua: d’água
dalto: de alto
descanç-: descans-
ei-lo-aí: ei-lo aí
eis-aí: eis aí
eis-ali: eis ali
eis-aqui: eis aqui
eis-que: eis que
enguliu: engoliu
escárneo: escárnio
fereseus: ferezeus
grange-: granje-
hás-de: hás de
involveu: envolveu
mangedoura: manjedoura
nós-outros: nós outros
pêlo: pelo
quasi: quase
quotidian-: cotidian-
trasbord-: transbord-
visinh-: vizinh-
vós-outros: vós outros
