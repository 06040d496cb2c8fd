# One Latin spelling. Entries for parts of words act in the order in which they stand.

-j-: -i-

# Ligatures
-ae-: -æ-
-aé-: -ǽ-
-ǿ-: -œ́-
coel-: cœl-
coet-: cœt-
foe-: fœ-
-poen-: -pœn-

# Vowels that are sounded apart
gabriel: gábriel
gábriël: gábriel
intrœ-: introë-
introe-: introë-
israel: ísraël
israël: ísraël
isrǽl-: israél-
isræl-: israël-
michǽl-: michaél-
nicoláe: nicoláë
raphaël: ráphaël
raphǽl-: raphaél-

# Words that the sources spell in two ways
adici-: adiici-
adst-: ast-
brácch-: brách-
cœc-: cæc-
cœl-: cæl-
cœna-: cena-
cœnæ: cenæ
cœnávit: cenávit
-úmdem: -úndem
evæ: hevæ
extin-: exstin-
exúlt-: exsúlt-
fœcund-: fecund-
fœcúnd-: fecúnd-
fœn-: fæn-
fœt-: fet-
génitri-: génetri-
genitr-: genetr-
hœd-: hæd-
intellig-: intelleg-
intéllig-: intélleg-
lácrym-: lácrim-
líttor-: lítor-
míllia: mília
míllibus: mílibus
natalíti-: natalíci-
obéd-: obœ́d-
obedí-: obœdí-
pœnit-: pænit-
prǽli-: prœ́li-
quotid-: cotid-
soláti-: soláci-
solemn-: sollemn-
solémn-: sollémn-
-unquam: -umquam
