# Short lines that the Order of Mass repeats.

ordinary-form/shared/dominus-vobiscum:
  - { id: greeting, from: 'of:ordinario:134-136', checksum: hfzhutfx }

ordinary-form/shared/or:
  - { id: rubric, style: rubric, la: 'Vel:', en: 'Or:', es: 'O bien:', pt: 'Ou:' }

ordinary-form/shared/first-form:
  - { id: heading, style: subheading, la: Fórmula prima, en: First form, es: Primera fórmula, pt: Primeira fórmula }

ordinary-form/shared/second-form:
  - { id: heading, style: subheading, la: Fórmula secúnda, en: Second form, es: Segunda fórmula, pt: Segunda fórmula }

ordinary-form/shared/third-form:
  - { id: heading, style: subheading, la: Fórmula tértia, en: Third form, es: Tercera fórmula, pt: Terceira fórmula }
