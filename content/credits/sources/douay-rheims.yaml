title:
  en: Douay-Rheims Bible (Challoner’s revision)
  es: Biblia de Douay-Rheims (revisión de Challoner)
  pt: Bíblia de Douay-Rheims (revisão de Challoner)
pin: biblia-traduzida
licence:
  en: The text is in the public domain; its repository has no licence
  es: El texto es de dominio público; su repositorio no tiene licencia
  pt: O texto está em domínio público; seu repositório não tem licença
rights:
  en: Translated from the Vulgate, and revised by Richard Challoner in 1749-52. This copy comes from Wikisource, and does not name its printing. Hodie modernises its spelling, mends its misprints and fits its verses to the Missal’s readings.
  es: Traducida de la Vulgata y revisada por Richard Challoner en 1749-52. Esta copia procede de Wikisource y no indica de qué impresión. Hodie moderniza su ortografía, corrige sus erratas y ajusta sus versículos a las lecturas del Misal.
  pt: Traduzida da Vulgata e revista por Richard Challoner em 1749-52. Esta cópia vem do Wikisource e não indica de qual impressão. O Hodie atualiza sua ortografia, corrige seus erros de impressão e ajusta seus versículos às leituras do Missal.
