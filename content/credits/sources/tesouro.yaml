title: Tesouro dos Fiéis
pin: tesouro
licence:
  en: No licence
  es: Sin licencia
  pt: Sem licença
rights:
  en: Only the Latin of the liturgy is taken, and none of the source’s own words. No permission has been obtained from its authors. The printing from which it was copied is unverified.
  es: Solo se toma el latín de la liturgia, y ningún texto propio de la fuente. No se ha obtenido el permiso de sus autores. No está verificado de qué edición impresa se copió.
  pt: Usa-se apenas o latim da liturgia, e nenhum texto próprio da fonte. Não foi obtida a permissão de seus autores. Não foi verificado de que edição impressa ele foi copiado.
