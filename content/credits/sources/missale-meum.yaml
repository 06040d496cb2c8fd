title: Missale Meum (Marcin Molenda)
pin: missale-meum
licence: MIT
rights:
  en: Only the Latin of the liturgy is taken. The printing from which it was copied is unverified.
  es: Solo se toma el latín de la liturgia. No está verificado de qué edición impresa se copió.
  pt: Usa-se apenas o latim da liturgia. Não foi verificado de que edição impressa ele foi copiado.
