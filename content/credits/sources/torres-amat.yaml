title:
  en: Torres Amat’s Bible
  es: Biblia de Torres Amat
  pt: Bíblia de Torres Amat
pin: euangelia
year: 1836
licence:
  en: The text is in the public domain; its repository is under the MIT licence (Juan D. Bravo)
  es: El texto es de dominio público; su repositorio tiene licencia MIT (Juan D. Bravo)
  pt: O texto está em domínio público; seu repositório tem licença MIT (Juan D. Bravo)
rights:
  en: Translated from the Vulgate. Only the Gospels are used. Hodie modernises their spelling, leaves out the translator’s glosses, mends misprints and fits the verses to the Missal’s readings. An AI language model has changed many phrases that depart from the Latin or would now mislead.
  es: Traducida de la Vulgata. Solo se usan los Evangelios. Hodie moderniza su ortografía, omite las glosas del traductor, corrige las erratas y ajusta los versículos a las lecturas del Misal. Un modelo de lenguaje de IA ha cambiado muchas expresiones que se apartan del latín o que hoy confundirían.
  pt: Traduzida da Vulgata. Usam-se apenas os Evangelhos. O Hodie atualiza sua ortografia, omite as glosas do tradutor, corrige os erros de impressão e ajusta os versículos às leituras do Missal. Um modelo de linguagem de IA alterou muitas expressões que se afastam do latim ou que hoje confundiriam.
