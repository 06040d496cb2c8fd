# Misprints of the English sources.

a levite: a Levite
alleluja: alleluia
allelúja: alleluia
allleuia: alleluia
anymore: any more
Aphonsus: Alphonsus
clease: cleanse
Cretens: Cretans
Esdra: Esdras
feastday: feast day
hast make: hast made
In illo termpore: At that time
irchins: urchins
lMy: my
Niniveh: Nineveh
Pamphilia: Pamphylia
partekers: partakers
putrified: putrefied
Stanisláo: Stanislaus
thyne: thine
ueven: even
whi trust is: who trust in
woulds: wouldst
