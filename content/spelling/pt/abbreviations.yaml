# Abbreviations written out. Each stands with the word that gives it its gender and number.

a B.: a bem-aventurada
à B.: à bem-aventurada
ao B.: ao bem-aventurado
Ap.: Apóstolo
Ap.º: Apóstolo
da B.: da bem-aventurada
de B. Gabriel: do bem-aventurado Gabriel
do B.: do bem-aventurado
Ep.ª: Epístola
Ep.º: Epístola
J. Cristo: Jesus Cristo
mandar B. Patrício: mandar o bem-aventurado Patrício
N. S.: Nosso Senhor
o B.: o bem-aventurado
os B. B.: os bem-aventurados
pela B.: pela bem-aventurada
pelo B.: pelo bem-aventurado
S. Atanásio: Santo Atanásio
S. Bonifácio: São Bonifácio
S. Camilo: São Camilo
S. Casimiro: São Casimiro
S. Gabriel: São Gabriel
S. Henrique: Santo Henrique
S. Hermenegildo: Santo Hermenegildo
S. João: São João
S. Joaquim: São Joaquim
S. José: São José
S. Lucas: São Lucas
S. Marcos: São Marcos
S. Mateus: São Mateus
S. Miguel: São Miguel
S. Paulo: São Paulo
S. Pedro: São Pedro
S. S. Mãe: Santíssima Mãe
S. S. Mártires: santos Mártires
S. S. Virgem: Santíssima Virgem
S. Simeão: São Simeão
S. Tiago: São Tiago
santo B.: santo bem-aventurado
SS. Rosário: Santíssimo Rosário
SS. Virgem: Santíssima Virgem
sua B.: sua bem-aventurada
V. Maria: Virgem Maria
vossa B.: vossa bem-aventurada
vosso B.: vosso bem-aventurado
vosso S. Mártir: vosso santo Mártir
vossos B. B.: vossos bem-aventurados
