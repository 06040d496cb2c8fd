# Abbreviations written out. Each stands with the word that gives it its gender and number.

S. Agustín: San Agustín
S. Esteban: San Esteban
S. Francisco: San Francisco
S. Hermes: San Hermes
S. Jerónimo: San Jerónimo
S. Juan: San Juan
S. Lorenzo: San Lorenzo
S. Luis: San Luis
S. Mateo: San Mateo
S. Nicomedes: San Nicomedes
S. Ramón: San Ramón
S. Wenceslao: San Wenceslao
Sma.: Santísima
SS. Escrituras: Sagradas Escrituras
SS. Misterios: Santos Misterios
