title: Divinum Officium
pin: divinum-officium
licence: MIT
rights:
  en: The project believes its texts to be free of copyright. Its history points to twentieth-century hand missals for some of the English, Spanish and Portuguese, and some of its Spanish Scripture reads like modern versions, so the status of those translations is unverified.
  es: El proyecto considera que sus textos están libres de derechos de autor. Su historial remite a misales de fieles del siglo XX para parte del inglés, el español y el portugués, y parte de la Escritura en español parece proceder de versiones modernas, por lo que la situación de esas traducciones no está verificada.
  pt: O projeto considera seus textos livres de direitos autorais. Seu histórico aponta para missais de fiéis do século XX como origem de parte do inglês, do espanhol e do português, e parte da Escritura em espanhol parece vir de versões modernas; por isso, a situação dessas traduções não foi verificada.
