title: Prosary (David Kaluta)
pin: prosary
licence:
  en: BSD 2-Clause; its author’s own text is CC0
  es: BSD de 2 cláusulas; los textos propios de su autor son CC0
  pt: BSD de 2 cláusulas; os textos do próprio autor são CC0
rights:
  en: The prayers that it quotes keep their own terms. It takes them from the websites of the Holy See, the Shrine of Fatima and others, and the status of those translations is unverified.
  es: Las oraciones que cita conservan sus propias condiciones. Las toma de los sitios web de la Santa Sede, del Santuario de Fátima y de otros, y la situación de esas traducciones no está verificada.
  pt: As orações que cita mantêm seus próprios termos. Vêm dos sites da Santa Sé, do Santuário de Fátima e de outros, e a situação dessas traduções não foi verificada.
