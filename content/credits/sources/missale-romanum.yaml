title: Missale Romanum (DrVarella)
pin: missale-romanum
licence:
  en: No licence
  es: Sin licencia
  pt: Sem licença
rights:
  en: The modern Missal and rites are in copyright. The Latin belongs to the Holy See, the English to the International Commission on English in the Liturgy (ICEL), the Spanish to the Conferencia Episcopal Española, and the Portuguese to the Conferência Nacional dos Bispos do Brasil (CNBB). No permission has been obtained from them. The status of the source’s other prayers is unverified.
  es: El Misal y los ritos modernos tienen derechos de autor. El latín pertenece a la Santa Sede; el inglés, a la International Commission on English in the Liturgy (ICEL); el español, a la Conferencia Episcopal Española; y el portugués, a la Conferência Nacional dos Bispos do Brasil (CNBB). No se ha obtenido su permiso. La situación de las demás oraciones de la fuente no está verificada.
  pt: O Missal e os ritos modernos têm direitos autorais. O latim pertence à Santa Sé; o inglês, à International Commission on English in the Liturgy (ICEL); o espanhol, à Conferencia Episcopal Española; e o português, à Conferência Nacional dos Bispos do Brasil (CNBB). Não foi obtida a permissão dos titulares. A situação das demais orações da fonte não foi verificada.
