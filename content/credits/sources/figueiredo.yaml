title:
  en: Pereira de Figueiredo’s Bible
  es: Biblia de Pereira de Figueiredo
  pt: Bíblia de Pereira de Figueiredo
pin: biblia-traduzida
year: 1950
licence:
  en: His translation is in the public domain; its repository has no licence
  es: Su traducción es de dominio público; el repositorio no tiene licencia
  pt: Sua tradução está em domínio público; o repositório não tem licença
rights:
  en: Translated from the Vulgate by Pereira de Figueiredo, who died in 1797. This copy follows a reprint of 1950, whose editors changed some words; the status of their changes is unverified, and their notes are not used. Hodie gives it Brazil’s present spelling, mends its misprints and fits its verses to the Missal’s readings. An AI language model has changed many phrases that depart from the Latin or would now mislead.
  es: Traducida de la Vulgata por Pereira de Figueiredo, fallecido en 1797. Esta copia sigue una reimpresión de 1950, cuyos editores cambiaron algunas palabras; la situación de esos cambios no está verificada, y sus notas no se usan. Hodie le da la ortografía actual de Brasil, corrige sus erratas y ajusta sus versículos a las lecturas del Misal. Un modelo de lenguaje de IA ha cambiado muchas expresiones que se apartan del latín o que hoy confundirían.
  pt: Traduzida da Vulgata por Pereira de Figueiredo, falecido em 1797. Esta cópia segue uma reimpressão de 1950, cujos editores alteraram algumas palavras; a situação dessas alterações não foi verificada, e suas notas não são usadas. O Hodie lhe dá a ortografia atual do Brasil, corrige seus erros de impressão e ajusta seus versículos às leituras do Missal. Um modelo de linguagem de IA alterou muitas expressões que se afastam do latim ou que hoje confundiriam.
