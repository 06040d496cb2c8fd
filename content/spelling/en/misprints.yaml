# Misprints of the English sources.

a levite: a Levite
allelúja: alleluia
anymore: any more
Aphonsus: Alphonsus
Apostles- Simon: Apostles – Simon
Cretens: Cretans
feastday: feast day
irchins: urchins
Pamphilia: Pamphylia
‘Master, all: Master, all
‘My Lord and my God!: My Lord and my God!
‘neath: ’neath
‘Tis: ’Tis
‘tis: ’tis
‘Whelmed: ’Whelmed
‘Yes, Lord, I: Yes, Lord, I
