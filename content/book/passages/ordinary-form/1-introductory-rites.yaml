# Postures follow the General Instruction of the Roman Missal, n. 43.

ordinary-form/greeting:
  - id: heading
    style: heading
    la: Ritus initiáles
    en: Introductory Rites
    es: Ritos iniciales
    pt: Ritos iniciais
  - { id: stand, posture: stand }
  - id: entrance
    style: rubric
    la: Dum cantus ad intróitum cánitur, sacérdos ad altáre accédit.
    en: The priest goes to the altar during the day’s entrance chant.
    es: El sacerdote va al altar durante el canto de entrada.
    pt: O sacerdote dirige-se ao altar durante o canto de entrada.
  - { id: sign-of-the-cross, from: 'of:ordinario:6-8', checksum: huvxelld }
  - id: greets
    style: rubric
    la: 'Sacérdos pópulum salútat:'
    en: 'The priest greets the people:'
    es: 'El sacerdote saluda al pueblo:'
    pt: 'O sacerdote saúda o povo:'
  - { id: gratia-domini, from: 'of:ordinario:10', checksum: maprsskq }
  - { id: or-gratia-vobis, use: ordinary-form/shared/or }
  - { id: gratia-vobis, from: 'of:ordinario:12', lines: 1, checksum: zqisfeqo }
  - { id: or-dominus, use: ordinary-form/shared/or }
  - { id: dominus-vobiscum, from: 'of:ordinario:14', checksum: ecvofswy }
  - id: bishop
    style: rubric
    la: 'Epíscopus dicit:'
    en: 'A bishop says:'
    es: 'El obispo dice:'
    pt: 'O bispo diz:'
  - { id: pax-vobis, from: 'of:ordinario:18', checksum: mrpvcqsy }
  - id: answer
    style: rubric
    la: 'Omnes respóndent:'
    en: 'To each of these, all answer:'
    es: 'A cualquiera de los saludos, todos responden:'
    pt: 'A qualquer das saudações, todos respondem:'
  - { id: bendito-seja, only: pt, from: 'of:ordinario:16', lines: 1, checksum: dezthoad }
  - { id: or-response, style: rubric, only: pt, pt: 'Ou:' }
  - { id: response, from: 'of:ordinario:16', pt: { lines: 2 }, checksum: vpgggpky }

ordinary-form/penitential-act:
  - id: heading
    style: heading
    la: Actus pænitentiális
    en: Penitential Act
    es: Acto penitencial
    pt: Ato penitencial
  - id: forms
    style: rubric
    la: Una e tribus fórmulis adhibétur. Die domínica, eius loco aqua benedícta aspérgi potest.
    en: One of three forms is used. On Sundays, a sprinkling with holy water may take its place.
    es: Se usa una de las tres fórmulas. Los domingos puede hacerse en su lugar la aspersión con agua bendita.
    pt: Usa-se uma das três fórmulas. Aos domingos, a aspersão com água benta pode substituí-la.
  - { id: invitation, from: 'of:ordinario:56', lines: 1, checksum: byynplqf }
  - { id: first-form, use: ordinary-form/shared/first-form }
  - { id: confessemos, only: pt, from: 'of:ordinario:57', checksum: jwnktmdl }
  - id: confiteor
    style: people
    from: 'of:ordinario:58'
    la: { before: mea culpa }
    en: { before: through my fault }
    es: { before: Por mi culpa }
    pt: { before: por minha culpa }
    checksum: zpafjhfk
  - id: strike
    style: rubric
    la: 'Omnes pectus sibi percútiunt:'
    en: 'All strike their breast:'
    es: 'Todos se golpean el pecho:'
    pt: 'Todos batem no peito:'
  - id: mea-culpa
    style: people
    from: 'of:ordinario:58'
    la: { starts: mea culpa, splitAt: [Ideo] }
    en: { starts: through my fault, splitAt: [therefore] }
    es: { starts: Por mi culpa, splitAt: [Por eso] }
    pt: { starts: por minha culpa, splitAt: [E peço] }
    checksum: ktrjffax
  - { id: second-form, use: ordinary-form/shared/second-form }
  - { id: miserere, from: 'of:ordinario:66-72', checksum: iooobxjw }
  - { id: third-form, use: ordinary-form/shared/third-form }
  - { id: qui-missus-es, from: 'of:ordinario:81-83', dropAsides: true, en: { lines: '1, 3' }, checksum: zzsxuawf }
  - { id: qui-peccatores, from: 'of:ordinario:85-87', dropAsides: true, en: { lines: '1, 3' }, checksum: qjkkpsag }
  - { id: qui-ad-dexteram, from: 'of:ordinario:89-91', dropAsides: true, en: { lines: '1, 3' }, checksum: smgevsik }
  - id: absolution
    style: subheading
    la: Post quámlibet fórmulam
    en: After each form
    es: Después de cada fórmula
    pt: Depois de cada fórmula
  - { id: misereatur, from: 'of:ordinario:60-62', checksum: rnjeyjsb }

ordinary-form/kyrie:
  - { id: heading, style: heading, la: Kýrie, en: Kyrie, es: 'Señor, ten piedad', pt: 'Senhor, tende piedade' }
  - id: when
    style: rubric
    la: Omíttitur post fórmulam tértiam.
    en: Left out after the third form.
    es: Se omite después de la tercera fórmula.
    pt: Omite-se depois da terceira fórmula.
  - { id: kyrie, from: 'of:ordinario:97', dropAsides: true, checksum: vmshchte }

ordinary-form/gloria:
  - { id: heading, style: heading, la: Glória, en: Gloria, es: Gloria, pt: Glória }
  - id: when
    style: rubric
    la: In sollemnitátibus et festis, et in domínicis extra Advéntum et Quadragésimam.
    en: On solemnities and feasts, and on Sundays outside Advent and Lent.
    es: En las solemnidades y fiestas, y los domingos fuera de Adviento y Cuaresma.
    pt: Nas solenidades e festas, e aos domingos fora do Advento e da Quaresma.
  - id: gloria
    style: people
    from: 'of:ordinario:99-100'
    la: { splitAt: [Laudámus, Dómine Fili, qui tollis, Qui sedes, Quóniam] }
    en: { splitAt: [We praise, Lord Jesus, you take away, you are seated, For you alone] }
    es: { splitAt: [Por tu inmensa, 'Señor, Hijo', tú que quitas, tú que estás, porque solo] }
    pt: { splitAt: [Senhor Deus, Senhor Jesus, Vós que tirais, Vós que estais, Só vós sois] }
    checksum: axyikjyl

ordinary-form/collect:
  - { id: heading, style: heading, la: Collécta, en: Collect, es: Oración colecta, pt: Coleta }
  - { id: oremus, from: 'of:ordinario:102', checksum: nexcxwkg }
  - id: of-the-day
    style: rubric
    la: Post breve siléntium, sacérdos colléctam diéi dicit.
    en: After a short silence, the priest says the day’s collect.
    es: Tras un breve silencio, el sacerdote dice la colecta del día.
    pt: Após um breve silêncio, o sacerdote reza a coleta do dia.
  - { id: amen, from: 'of:ordinario:106', checksum: bnxwohtd }
