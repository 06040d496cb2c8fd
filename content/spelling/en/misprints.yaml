# Misprints of the English sources.

‘neath: ’neath
‘tis: ’tis
‘Tis: ’Tis
irchins: urchins
