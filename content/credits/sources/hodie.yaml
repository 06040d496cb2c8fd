title:
  en: Hodie’s own texts (model-translated)
  es: Textos propios de Hodie (traducidos por un modelo)
  pt: Textos próprios do Hodie (traduzidos por um modelo)
year: 2027
licence:
  en: Part of this app
  es: Parte de esta aplicación
  pt: Parte deste aplicativo
rights:
  en: Written or translated for Hodie by an AI language model. No person has reviewed them, and they have no ecclesiastical approval.
  es: Escritos o traducidos para Hodie por un modelo de lenguaje de IA. Ninguna persona los ha revisado y no tienen aprobación eclesiástica.
  pt: Escritos ou traduzidos para o Hodie por um modelo de linguagem de IA. Nenhuma pessoa os revisou, e eles não têm aprovação eclesiástica.
