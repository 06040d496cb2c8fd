# The examination of conscience, by the commandments and the precepts of the Church. It is our own, and model-written.

confession/examination/first:
  - { id: heading, style: heading, la: null, en: First Commandment, es: Primer mandamiento, pt: Primeiro mandamento }
  - id: commandment
    style: subheading
    la: null
    en: You shall have no other gods before me
    es: Amarás a Dios sobre todas las cosas
    pt: Amar a Deus sobre todas as coisas
  - id: prayer
    la: null
    en: Have I let prayer slip out of my days?
    es: ¿He dejado que la oración desaparezca de mis días?
    pt: Deixei a oração desaparecer dos meus dias?
  - id: faith
    la: null
    en: Have I denied my faith, hidden it out of shame, or chosen to doubt it?
    es: ¿He negado mi fe, la he ocultado por vergüenza o he dudado de ella voluntariamente?
    pt: Neguei a minha fé, escondi-a por vergonha ou duvidei dela voluntariamente?
  - id: idols
    la: null
    en: Have I put money, work, pleasure or anything else in God’s place?
    es: ¿He puesto el dinero, el trabajo, el placer u otra cosa en el lugar de Dios?
    pt: Coloquei o dinheiro, o trabalho, o prazer ou outra coisa no lugar de Deus?
  - id: superstition
    la: null
    en: Have I turned to superstition, fortune-telling or the occult?
    es: ¿He recurrido a la superstición, la adivinación o el ocultismo?
    pt: Recorri à superstição, à adivinhação ou ao ocultismo?
  - id: hope
    la: null
    en: Have I despaired of God’s mercy, or counted on it so as to go on sinning?
    es: ¿He desesperado de la misericordia de Dios, o he contado con ella para seguir pecando?
    pt: Desesperei da misericórdia de Deus, ou contei com ela para continuar pecando?
  - id: sacraments
    la: null
    en: Have I received Communion in mortal sin, or knowingly kept back a grave sin in confession?
    es: ¿He comulgado en pecado mortal, o he callado a sabiendas un pecado grave en la confesión?
    pt: Comunguei em pecado mortal, ou escondi de propósito um pecado grave na confissão?

confession/examination/second:
  - { id: heading, style: heading, la: null, en: Second Commandment, es: Segundo mandamiento, pt: Segundo mandamento }
  - id: commandment
    style: subheading
    la: null
    en: You shall not take the name of the Lord in vain
    es: No tomarás el nombre de Dios en vano
    pt: Não tomar seu santo nome em vão
  - id: name
    la: null
    en: Have I used the name of God carelessly or in anger?
    es: ¿He usado el nombre de Dios a la ligera o con ira?
    pt: Usei o nome de Deus sem respeito ou com raiva?
  - id: contempt
    la: null
    en: Have I spoken with contempt of God, Our Lady, the saints or holy things?
    es: ¿He hablado con desprecio de Dios, de la Virgen, de los santos o de las cosas sagradas?
    pt: Falei com desprezo de Deus, de Nossa Senhora, dos santos ou das coisas sagradas?
  - id: oaths
    la: null
    en: Have I sworn falsely, or broken a promise made to God?
    es: ¿He jurado en falso o he faltado a una promesa hecha a Dios?
    pt: Jurei falso ou deixei de cumprir uma promessa feita a Deus?

confession/examination/third:
  - { id: heading, style: heading, la: null, en: Third Commandment, es: Tercer mandamiento, pt: Terceiro mandamento }
  - id: commandment
    style: subheading
    la: null
    en: Remember to keep holy the Lord’s day
    es: Santificarás las fiestas
    pt: Guardar domingos e festas de guarda
  - id: mass
    la: null
    en: Have I missed Sunday Mass without a serious reason, such as illness or the care of another?
    es: ¿He faltado a la Misa dominical sin un motivo serio, como la enfermedad o el cuidado de alguien?
    pt: Faltei à Missa de domingo sem motivo sério, como doença ou o cuidado de alguém?
  - id: attention
    la: null
    en: Have I come late, left early or been inattentive through my own fault?
    es: ¿He llegado tarde, he salido antes o me he distraído por mi culpa?
    pt: Cheguei tarde, saí antes do fim ou me distraí por minha culpa?
  - id: rest
    la: null
    en: Have I let needless work crowd out Sunday’s worship, rest and family?
    es: ¿He dejado que un trabajo innecesario quite el domingo a Dios, al descanso y a la familia?
    pt: Deixei que um trabalho desnecessário tomasse o lugar de Deus, do descanso e da família no domingo?

confession/examination/fourth:
  - { id: heading, style: heading, la: null, en: Fourth Commandment, es: Cuarto mandamiento, pt: Quarto mandamento }
  - id: commandment
    style: subheading
    la: null
    en: Honour your father and your mother
    es: Honrarás a tu padre y a tu madre
    pt: Honrar pai e mãe
  - id: parents
    la: null
    en: Have I failed in respect, gratitude or care for my parents?
    es: ¿He faltado al respeto, la gratitud o el cuidado que debo a mis padres?
    pt: Faltei com o respeito, a gratidão ou o cuidado que devo aos meus pais?
  - id: family
    la: null
    en: Have I been harsh with my family, or denied them my time and affection?
    es: ¿He tratado con dureza a mi familia, o le he negado mi tiempo y mi cariño?
    pt: Tratei minha família com dureza, ou lhe neguei meu tempo e meu carinho?
  - id: children
    la: null
    en: Have I neglected the needs or the faith of those in my care?
    es: ¿He descuidado las necesidades o la fe de quienes están a mi cargo?
    pt: Descuidei das necessidades ou da fé de quem está sob meus cuidados?
  - id: authority
    la: null
    en: Have I disregarded just laws or rightful authority?
    es: ¿He desobedecido las leyes justas o a la autoridad legítima?
    pt: Desrespeitei as leis justas ou a autoridade legítima?

confession/examination/fifth:
  - { id: heading, style: heading, la: null, en: Fifth Commandment, es: Quinto mandamiento, pt: Quinto mandamento }
  - { id: commandment, style: subheading, la: null, en: You shall not kill, es: No matarás, pt: Não matar }
  - id: harm
    la: null
    en: Have I hurt anyone by violence, insults or cruelty?
    es: ¿He herido a alguien con violencia, insultos o crueldad?
    pt: Feri alguém com violência, insultos ou crueldade?
  - id: anger
    la: null
    en: Have I nursed anger or hatred, or refused to forgive?
    es: ¿He alimentado la ira o el odio, o me he negado a perdonar?
    pt: Alimentei raiva ou ódio, ou me recusei a perdoar?
  - id: life
    la: null
    en: Have I had a part in ending an innocent life, as by abortion or euthanasia?
    es: ¿He tenido parte en poner fin a una vida inocente, por ejemplo con el aborto o la eutanasia?
    pt: Tive parte em pôr fim a uma vida inocente, por exemplo pelo aborto ou pela eutanásia?
  - id: health
    la: null
    en: Have I put life or health at risk through drink, drugs, gluttony or reckless driving?
    es: ¿He puesto en peligro la vida o la salud con el alcohol, las drogas, la gula o la imprudencia al volante?
    pt: Pus em risco a vida ou a saúde com bebida, drogas, gula ou imprudência no trânsito?
  - id: scandal
    la: null
    en: Have I led someone into sin by my words or example?
    es: ¿He llevado a alguien a pecar con mis palabras o mi ejemplo?
    pt: Levei alguém a pecar com minhas palavras ou meu exemplo?

confession/examination/sixth:
  - { id: heading, style: heading, la: null, en: Sixth Commandment, es: Sexto mandamiento, pt: Sexto mandamento }
  - id: commandment
    style: subheading
    la: null
    en: You shall not commit adultery
    es: No cometerás actos impuros
    pt: Não pecar contra a castidade
  - id: fidelity
    la: null
    en: Have I been unfaithful to my marriage or my vows?
    es: ¿He sido infiel a mi matrimonio o a mis votos?
    pt: Fui infiel ao meu matrimônio ou aos meus votos?
  - id: chastity
    la: null
    en: Have I sought sexual pleasure outside marriage, alone or with another?
    es: ¿He buscado el placer sexual fuera del matrimonio, a solas o con otra persona?
    pt: Procurei o prazer sexual fora do matrimônio, a sós ou com outra pessoa?
  - id: pornography
    la: null
    en: Have I looked at pornography, or passed it on?
    es: ¿He visto o compartido pornografía?
    pt: Vi ou compartilhei pornografia?
  - id: respect
    la: null
    en: Have I pressured or used another person for my own pleasure?
    es: ¿He presionado o utilizado a otra persona para mi propio placer?
    pt: Pressionei ou usei outra pessoa para o meu próprio prazer?
  - id: openness
    la: null
    en: Have I closed my marriage to new life by contraception or sterilisation?
    es: ¿He cerrado mi matrimonio a la vida con la anticoncepción o la esterilización?
    pt: Fechei meu matrimônio à vida pela contracepção ou pela esterilização?

confession/examination/seventh:
  - { id: heading, style: heading, la: null, en: Seventh Commandment, es: Séptimo mandamiento, pt: Sétimo mandamento }
  - { id: commandment, style: subheading, la: null, en: You shall not steal, es: No robarás, pt: Não furtar }
  - id: theft
    la: null
    en: Have I taken or damaged what is not mine, or failed to make it good?
    es: ¿He tomado o dañado lo ajeno, o he dejado de restituirlo?
    pt: Peguei ou danifiquei o que não é meu, ou deixei de restituí-lo?
  - id: cheating
    la: null
    en: Have I cheated in my work, studies, business or taxes?
    es: ¿He hecho trampa en el trabajo, los estudios, los negocios o los impuestos?
    pt: Agi com desonestidade no trabalho, nos estudos, nos negócios ou nos impostos?
  - id: debts
    la: null
    en: Have I withheld a fair wage, or a debt that I could pay?
    es: ¿He dejado de pagar un salario justo, o una deuda que podía pagar?
    pt: Deixei de pagar um salário justo, ou uma dívida que podia pagar?
  - id: poor
    la: null
    en: Have I wasted what I have, or turned away from someone in need?
    es: ¿He malgastado lo que tengo, o he dado la espalda a quien pasaba necesidad?
    pt: Desperdicei o que tenho, ou virei as costas a quem passava necessidade?

confession/examination/eighth:
  - { id: heading, style: heading, la: null, en: Eighth Commandment, es: Octavo mandamiento, pt: Oitavo mandamento }
  - id: commandment
    style: subheading
    la: null
    en: You shall not bear false witness
    es: No darás falso testimonio ni mentirás
    pt: Não levantar falso testemunho
  - id: lies
    la: null
    en: Have I lied, and has anyone been harmed by it?
    es: ¿He mentido, y he perjudicado con ello a alguien?
    pt: Menti, e com isso prejudiquei alguém?
  - id: gossip
    la: null
    en: Have I harmed someone’s good name by gossip or slander?
    es: ¿He dañado la buena fama de alguien con murmuraciones o calumnias?
    pt: Prejudiquei o bom nome de alguém com fofocas ou calúnias?
  - id: judgement
    la: null
    en: Have I judged others rashly, or betrayed a confidence without good reason?
    es: ¿He juzgado a otros sin fundamento, o he revelado un secreto sin justa causa?
    pt: Julguei os outros sem fundamento, ou revelei um segredo sem justa causa?

confession/examination/ninth:
  - { id: heading, style: heading, la: null, en: Ninth Commandment, es: Noveno mandamiento, pt: Nono mandamento }
  - id: commandment
    style: subheading
    la: null
    en: You shall not covet your neighbour’s wife
    es: No consentirás pensamientos ni deseos impuros
    pt: Não desejar a mulher do próximo
  - id: thoughts
    la: null
    en: Have I chosen to dwell on impure thoughts or desires?
    es: ¿Me he detenido voluntariamente en pensamientos o deseos impuros?
    pt: Consenti em pensamentos ou desejos impuros?
  - id: occasions
    la: null
    en: Have I sought out what I know will tempt me, or fed an affection that threatens a marriage?
    es: ¿He buscado lo que sé que me tienta, o he alimentado un afecto que pone en peligro un matrimonio?
    pt: Procurei o que sei que me tenta, ou alimentei um afeto que põe em risco um matrimônio?

confession/examination/tenth:
  - { id: heading, style: heading, la: null, en: Tenth Commandment, es: Décimo mandamiento, pt: Décimo mandamento }
  - id: commandment
    style: subheading
    la: null
    en: You shall not covet your neighbour’s goods
    es: No codiciarás los bienes ajenos
    pt: Não cobiçar as coisas alheias
  - id: envy
    la: null
    en: Have I envied others, or been glad at their misfortune?
    es: ¿He envidiado a los demás, o me he alegrado de su desgracia?
    pt: Tive inveja dos outros, ou me alegrei com a sua desgraça?
  - id: greed
    la: null
    en: Have I set my heart on having more, and forgotten to be thankful?
    es: ¿He puesto el corazón en tener más, olvidándome de dar gracias?
    pt: Pus o coração em ter mais, esquecendo-me de agradecer?

confession/examination/precepts:
  - id: heading
    style: heading
    la: null
    en: Precepts of the Church
    es: Mandamientos de la Iglesia
    pt: Mandamentos da Igreja
  - id: holy-days
    la: null
    en: Have I missed Mass on a holy day of obligation through my own fault?
    es: ¿He faltado por mi culpa a Misa en una fiesta de precepto?
    pt: Faltei por minha culpa à Missa em dia santo de guarda?
  - id: confession
    la: null
    en: Have I let more than a year pass without confessing my grave sins?
    es: ¿He dejado pasar más de un año sin confesar mis pecados graves?
    pt: Deixei passar mais de um ano sem confessar meus pecados graves?
  - id: easter
    la: null
    en: Have I neglected to receive Communion in the Easter season?
    es: ¿He dejado de comulgar en el tiempo de Pascua?
    pt: Deixei de comungar no tempo da Páscoa?
  - id: fasting
    la: null
    en: Have I ignored the days of fasting and abstinence when I was bound to keep them?
    es: ¿He dejado de guardar el ayuno y la abstinencia cuando me obligaban?
    pt: Deixei de guardar o jejum e a abstinência quando tinha obrigação?
  - id: support
    la: null
    en: Have I failed to help with the Church’s needs as my means allow?
    es: ¿He dejado de ayudar a la Iglesia en sus necesidades, según mis posibilidades?
    pt: Deixei de ajudar a Igreja em suas necessidades, conforme as minhas possibilidades?
