# Misprints of the Latin sources.

((Erat: (Erat
accés sit: accéssit
acépta: accépta
æstimála: æstimáta
auditium: audítum
bapísta: baptísta
bo; num: bonum
calos: cælos
cántimus: cánimus
celos: cælos
conctis: cunctis
condore: candóre
congnovi: cognóvi
cubilórum: cubitórum
deI córem: decórem
Deo. electiónem: Deo, electiónem
dimittibus: dimíttimus
efFéctus: efféctus
elóqui tua: elóquia tua
estDóminus: est Dóminus
etevertérunt: et evertérunt
exprobréverint: exprobráverint
ilustrári: illustrári
invénia: invénta
its: iis
laDor: labor
magnitúdo revelatiónem: magnitúdo revelatiónum
matthéum: matthǽum
nihilminus: nihilóminus
paterfamólias: paterfamílias
pellicáno: pelicáno
præscibus: précibus
pronite: pónite
quóies: quóties
sæcolorum: sæculórum
santæ: sanctæ
santificávi: sanctificávi
sapientæ: sapiéntiæ
sistinui: sustínui
tradídere: tradídero
tu iet: tui et
tumántem: fumántem
tuum. vultum: tuum, vultum
usquequáqu: usquequáque
vobisfacio: vobis fácio
