# Spellings of the nineteenth century, with those of today.

-age: -aje
ácia: hacia
al rededor: alrededor
chânanea: cananea
christo-: cristo-
comienzen: comiencen
décimoquinto: decimoquinto
donde quiera que: dondequiera que
el medio dia: el mediodía
embaücado: embaucado
en frente: enfrente
escandalizeis: escandalicéis
esclam-: exclam-
espirado: expirado
espiró: expiró
estrañ-: extrañ-
extranger-: extranjer-
fragrancia: fragancia
gefe-: jefe-
gozeis: gocéis
gozen: gocen
grange-: granje-
hydria-: hidria-
hysopo: hisopo
immediatamente: inmediatamente
lamma: lama
magestad: majestad
media noche: medianoche
muger-: mujer-
myrrha: mirra
pasagero: pasajero
priesa: prisa
prorump-: prorrump-
quien quiera que: quienquiera que
sabacthani: sabactani
sadduceo-: saduceo-
substancia: sustancia
synagoga-: sinagoga-
tetrarchà: tetrarca
tohalla: toalla
trasfigur-: transfigur-
trasport-: transport-
tropieze: tropiece
yerba: hierba
zizaña: cizaña
