title:
  en: Clementine Vulgate
  es: Vulgata Clementina
  pt: Vulgata Clementina
pin: biblia-traduzida
licence:
  en: The text is in the public domain; its repository has no licence
  es: El texto es de dominio público; su repositorio no tiene licencia
  pt: O texto está em domínio público; seu repositório não tem licença
rights:
  en: First published in 1592. This copy comes from Wikisource, and does not name its printing. Hodie adds the accents.
  es: Publicada por primera vez en 1592. Esta copia procede de Wikisource y no indica de qué impresión. Hodie añade los acentos.
  pt: Publicada pela primeira vez em 1592. Esta cópia vem do Wikisource e não indica de qual impressão. O Hodie acrescenta os acentos.
