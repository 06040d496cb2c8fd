title: Divinum Officium
pin: divinum-officium
licence: MIT
rights:
  en: The project believes its texts to be free of copyright. Hodie takes only its Latin, its English psalms and canticles, which follow the Douay-Rheims, and its English hymns in verse, whose translators and status are unverified.
  es: El proyecto considera que sus textos están libres de derechos de autor. Hodie solo toma su latín, sus salmos y cánticos en inglés, que siguen la Biblia de Douay-Rheims, y sus himnos en verso inglés, cuyos traductores y derechos no están verificados.
  pt: O projeto considera seus textos livres de direitos autorais. O Hodie usa apenas seu latim, seus salmos e cânticos em inglês, que seguem a Bíblia de Douay-Rheims, e seus hinos em versos ingleses, cujos tradutores e direitos não foram verificados.
