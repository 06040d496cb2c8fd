# Misprints of the English sources.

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
‘Yes, Lord, I: Yes, Lord, I
