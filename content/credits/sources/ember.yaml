title: Ember (Gustavo de Paula)
pin: ember
licence:
  en: Public-domain dedication; CC BY 4.0 where that is not recognised
  es: Cesión al dominio público; CC BY 4.0 donde no se reconozca
  pt: Dedicação ao domínio público; CC BY 4.0 onde ela não for reconhecida
rights:
  en: Its authors dedicate their work, their own translations included, to the public domain. They declare their English of St Louis de Montfort to be AI-assisted. The origin of the customary wording of its prayers is unverified.
  es: Sus autores ceden su obra al dominio público, incluidas sus propias traducciones. Declaran que su versión inglesa de san Luis de Montfort se hizo con ayuda de IA. El origen de la redacción tradicional de sus oraciones no está verificado.
  pt: Seus autores dedicam a obra ao domínio público, inclusive suas próprias traduções. Declaram que sua versão inglesa de São Luís de Montfort foi feita com auxílio de IA. A origem da redação tradicional de suas orações não foi verificada.
