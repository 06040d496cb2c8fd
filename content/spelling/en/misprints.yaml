# Misprints of the English sources.

a levite: a Levite
alleluja: alleluia
allelúja: alleluia
allleuia: alleluia
anymore: any more
Aphonsus: Alphonsus
Apostles- Simon: Apostles – Simon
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
'say: ‘Here I am!': 'say: Here I am!'
Stanisláo: Stanislaus
thyne: thine
ueven: even
whi trust is: who trust in
woulds: wouldst
‘Master, all: Master, all
‘My Lord and my God!: My Lord and my God!
‘neath: ’neath
‘Tis: ’Tis
‘tis: ’tis
‘Whelmed: ’Whelmed
‘Yes, Lord, I: Yes, Lord, I
