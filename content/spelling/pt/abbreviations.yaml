# Abbreviations written out. Each stands with the word that gives it its gender and number.

a B.: a bem-aventurada
à B.: à bem-aventurada
ao B.: ao bem-aventurado
Ap.º: Apóstolo
da B.: da bem-aventurada
do B.: do bem-aventurado
J. Cristo: Jesus Cristo
mandar B. Patrício: mandar o bem-aventurado Patrício
o B.: o bem-aventurado
os B. B.: os bem-aventurados
pela B.: pela bem-aventurada
pelo B.: pelo bem-aventurado
S. Bonifácio: São Bonifácio
S. Camilo: São Camilo
S. Casimiro: São Casimiro
S. Gabriel: São Gabriel
S. Henrique: Santo Henrique
S. João: São João
S. Joaquim: São Joaquim
S. José: São José
S. Mateus: São Mateus
S. Miguel: São Miguel
S. Paulo: São Paulo
S. Pedro: São Pedro
S. S. Mãe: Santíssima Mãe
S. S. Mártires: santos Mártires
S. S. Virgem: Santíssima Virgem
S. Simeão: São Simeão
SS. Rosário: Santíssimo Rosário
SS. Virgem: Santíssima Virgem
sua B.: sua bem-aventurada
V. Maria: Virgem Maria
vossa B.: vossa bem-aventurada
vosso B.: vosso bem-aventurado
vosso S. Mártir: vosso santo Mártir
vossos B. B.: vossos bem-aventurados
