psalm-4:
  from: do:horas/Psalterium/Psalmorum/Psalm4
  keep: pauses
  checksum: vbewslip
  rows:
    cum-invocarem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 1 }
      es: Cuando lo invoqué, me escuchó el Dios de mi justicia; * en la tribulación me diste holgura.
      pt: Quando o invoquei, ouviu-me o Deus da minha justiça; * na tribulação me destes alívio.
    miserere-mei:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 2 }
      es: Ten piedad de mí * y escucha mi oración.
      pt: Tende piedade de mim * e ouvi a minha oração.
    filii-hominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 3 }
      es: Hijos de los hombres, ¿hasta cuándo seréis duros de corazón? * ¿Por qué amáis la vanidad y buscáis la mentira?
      pt: Filhos dos homens, até quando sereis duros de coração? * Por que amais a vaidade e buscais a mentira?
    et-scitote:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 4 }
      es: Sabed, pues, que el Señor ha hecho admirable a su santo; * el Señor me escuchará cuando clame a Él.
      pt: Sabei, pois, que o Senhor tornou admirável o seu santo; * o Senhor me ouvirá quando eu clamar a Ele.
    irascimini-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 5 }
      es: Airaos, y no pequéis; * de lo que decís en vuestros corazones, arrepentíos en vuestros lechos.
      pt: Irai-vos, e não pequeis; * do que dizeis nos vossos corações, arrependei-vos nos vossos leitos.
    sacrificate-sacrificium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 6 }
      es: 'Ofreced un sacrificio de justicia y esperad en el Señor. * Muchos dicen: ¿Quién nos muestra los bienes?'
      pt: 'Oferecei um sacrifício de justiça e esperai no Senhor. * Muitos dizem: Quem nos mostra os bens?'
    signatum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 7 }
      es: Impresa está sobre nosotros la luz de tu rostro, Señor; * has puesto alegría en mi corazón.
      pt: Gravada está sobre nós a luz do vosso rosto, Senhor; * pusestes alegria no meu coração.
    a-fructu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 8 }
      es: Con el fruto de su trigo, de su vino y de su aceite * se han multiplicado.
      pt: Com o fruto do seu trigo, do seu vinho e do seu azeite * eles se multiplicaram.
    in-pace:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 9 }
      es: En paz, a un mismo tiempo, * dormiré y descansaré,
      pt: Em paz, a um só tempo, * dormirei e descansarei,
    quoniam-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 10 }
      es: porque Tú, Señor, de modo singular * me has afirmado en la esperanza.
      pt: porque Vós, Senhor, de modo singular * me firmastes na esperança.

psalm-8:
  from: do:horas/Psalterium/Psalmorum/Psalm8
  keep: pauses
  checksum: igmkehoz
  rows:
    domine-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 1 }
      es: Señor, Señor nuestro, * ¡qué admirable es tu nombre en toda la tierra!
      pt: Senhor, Senhor nosso, * como é admirável o vosso nome em toda a terra!
    quoniam-elevata:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 2 }
      es: Porque tu magnificencia se ha elevado * sobre los cielos.
      pt: Porque a vossa magnificência se elevou * acima dos céus.
    ex-ore:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 3 }
      es: De la boca de los pequeños y de los niños de pecho sacaste perfecta alabanza a causa de tus enemigos, * para destruir al enemigo y al vengador.
      pt: Da boca dos pequeninos e das crianças de peito tirastes um louvor perfeito por causa dos vossos inimigos, * para destruirdes o inimigo e o vingador.
    quoniam-videbo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 4 }
      es: Porque contemplaré tus cielos, obra de tus dedos, * la luna y las estrellas que Tú estableciste.
      pt: Porque contemplarei os vossos céus, obra dos vossos dedos, * a lua e as estrelas que Vós firmastes.
    quid-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 5 }
      es: ¿Qué es el hombre, para que te acuerdes de él, * o el hijo del hombre, para que lo visites?
      pt: Que é o homem, para que Vos lembreis dele, * ou o filho do homem, para que o visiteis?
    minuisti-eum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 6 }
      es: Lo hiciste poco menor que los ángeles, de gloria y de honor lo coronaste, * y lo pusiste sobre las obras de tus manos.
      pt: Vós o fizestes pouco menor que os anjos, de glória e de honra o coroastes, * e o pusestes sobre as obras das vossas mãos.
    omnia-subiecisti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 7 }
      es: 'Todo lo sujetaste bajo sus pies: * todas las ovejas y los bueyes, y también las bestias del campo,'
      pt: 'Tudo sujeitastes debaixo dos seus pés: * todas as ovelhas e os bois, e também os animais do campo,'
    volucres-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 8 }
      es: las aves del cielo y los peces del mar, * que recorren los senderos del mar.
      pt: as aves do céu e os peixes do mar, * que percorrem as veredas do mar.
    domine-dominus-noster:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 9 }
      es: Señor, Señor nuestro, * ¡qué admirable es tu nombre en toda la tierra!
      pt: Senhor, Senhor nosso, * como é admirável o vosso nome em toda a terra!

psalm-18:
  from: do:horas/Psalterium/Psalmorum/Psalm18
  keep: pauses
  checksum: bjofbfku
  rows:
    caeli-enarrant:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 1 }
      es: Los cielos narran la gloria de Dios, * y el firmamento anuncia las obras de sus manos.
      pt: Os céus narram a glória de Deus, * e o firmamento anuncia as obras das suas mãos.
    dies-diei:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 2 }
      es: El día al día le transmite la palabra, * y la noche a la noche le comunica el saber.
      pt: O dia transmite ao dia a palavra, * e a noite comunica à noite o saber.
    non-sunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 3 }
      es: No hay lenguas ni idiomas * en que no se oigan sus voces.
      pt: Não há línguas nem idiomas * em que não se ouçam as suas vozes.
    in-omnem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 4 }
      es: Por toda la tierra se ha extendido su voz, * y sus palabras hasta los confines del orbe.
      pt: Por toda a terra se espalhou a sua voz, * e as suas palavras até os confins do mundo.
    in-sole:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 5 }
      es: En el sol puso su tabernáculo, * y él, como esposo que sale de su tálamo,
      pt: No sol pôs o seu tabernáculo, * e ele, como esposo que sai do seu tálamo,
    exsultavit-ut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 6 }
      es: saltó de gozo como un gigante para correr su camino. * Desde un extremo del cielo es su salida,
      pt: exultou como um gigante para percorrer o seu caminho. * De um extremo do céu é a sua saída,
    et-occursus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 7 }
      es: y su carrera llega hasta el otro extremo, * y no hay quien se esconda de su calor.
      pt: e o seu curso vai até o outro extremo, * e não há quem se esconda do seu calor.
    lex-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 8 }
      es: La ley del Señor es inmaculada, convierte las almas; * el testimonio del Señor es fiel, da sabiduría a los pequeños.
      pt: A lei do Senhor é imaculada, converte as almas; * o testemunho do Senhor é fiel, dá sabedoria aos pequeninos.
    iustitiae-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 9 }
      es: Los mandatos del Señor son rectos, alegran los corazones; * el precepto del Señor es luminoso, alumbra los ojos.
      pt: Os mandamentos do Senhor são retos, alegram os corações; * o preceito do Senhor é claro, ilumina os olhos.
    timor-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 10 }
      es: El temor del Señor es santo, permanece por los siglos de los siglos; * los juicios del Señor son verdaderos, justos en sí mismos,
      pt: O temor do Senhor é santo, permanece pelos séculos dos séculos; * os juízos do Senhor são verdadeiros, justos em si mesmos,
    desiderabilia-super:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 11 }
      es: más deseables que el oro y que muchas piedras preciosas, * y más dulces que la miel y el panal.
      pt: mais desejáveis que o ouro e que muitas pedras preciosas, * e mais doces que o mel e o favo.
    etenim-servus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 12 }
      es: Pues tu siervo los guarda; * en guardarlos hay gran recompensa.
      pt: Pois o vosso servo os guarda; * em guardá-los há grande recompensa.
    delicta-quis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 13 }
      es: ¿Quién conoce sus faltas? Límpiame de las que me son ocultas, * y de las ajenas preserva a tu siervo.
      pt: Quem conhece as suas faltas? Purificai-me das que me são ocultas, * e das alheias preservai o vosso servo.
    si-mei:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 14 }
      es: Si no me dominan, entonces estaré sin mancha, * y quedaré limpio del mayor delito.
      pt: Se elas não me dominarem, então estarei sem mancha, * e ficarei purificado do maior delito.
    et-erunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 15 }
      es: Y serán gratas las palabras de mi boca, * y la meditación de mi corazón estará siempre en tu presencia,
      pt: E serão agradáveis as palavras da minha boca, * e a meditação do meu coração estará sempre na vossa presença,
    domine-adiutor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 16 }
      es: Señor, auxilio mío * y redentor mío.
      pt: Senhor, meu auxílio * e meu redentor.

psalm-23:
  from: do:horas/Psalterium/Psalmorum/Psalm23
  keep: pauses
  checksum: zbygscxd
  rows:
    domini-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 1 }
      es: Del Señor es la tierra y cuanto la llena, * el orbe y todos los que en él habitan.
      pt: Do Senhor é a terra e tudo o que ela contém, * o mundo e todos os que nele habitam.
    quia-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 2 }
      es: Porque Él lo fundó sobre los mares * y lo asentó sobre los ríos.
      pt: Porque Ele o fundou sobre os mares * e o assentou sobre os rios.
    quis-ascendet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 3 }
      es: ¿Quién subirá al monte del Señor, * o quién estará en su lugar santo?
      pt: Quem subirá ao monte do Senhor, * ou quem estará no seu lugar santo?
    innocens-manibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 4 }
      es: El inocente de manos y limpio de corazón, * que no recibió en vano su alma ni juró con engaño a su prójimo.
      pt: O inocente de mãos e puro de coração, * que não recebeu em vão a sua alma nem jurou com engano ao seu próximo.
    hic-accipiet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 5 }
      es: Este recibirá la bendición del Señor * y la misericordia de Dios, su Salvador.
      pt: Este receberá a bênção do Senhor * e a misericórdia de Deus, seu Salvador.
    haec-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 6 }
      es: Esta es la generación de los que lo buscan, * de los que buscan el rostro del Dios de Jacob.
      pt: Esta é a geração dos que o buscam, * dos que buscam a face do Deus de Jacó.
    attollite-portas:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 7 }
      es: Alzad, príncipes, vuestras puertas, y elevaos, puertas eternas, * y entrará el Rey de la gloria.
      pt: Levantai, príncipes, as vossas portas, e elevai-vos, portas eternas, * e entrará o Rei da glória.
    quis-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 8 }
      es: ¿Quién es este Rey de la gloria? * El Señor fuerte y poderoso, el Señor poderoso en la batalla.
      pt: Quem é este Rei da glória? * O Senhor forte e poderoso, o Senhor poderoso na batalha.
    attollite-portas-principes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 9 }
      es: Alzad, príncipes, vuestras puertas, y elevaos, puertas eternas, * y entrará el Rey de la gloria.
      pt: Levantai, príncipes, as vossas portas, e elevai-vos, portas eternas, * e entrará o Rei da glória.
    quis-est-iste:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 10 }
      es: ¿Quién es este Rey de la gloria? * El Señor de los ejércitos, Él es el Rey de la gloria.
      pt: Quem é este Rei da glória? * O Senhor dos exércitos, Ele é o Rei da glória.

psalm-44:
  from: do:horas/Psalterium/Psalmorum/Psalm44
  keep: pauses
  checksum: ffuoxxqb
  rows:
    eructavit-cor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 1 }
      es: De mi corazón ha brotado una palabra buena; * yo digo mis obras al Rey.
      pt: Do meu coração brotou uma boa palavra; * eu digo ao Rei as minhas obras.
    lingua-mea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 2 }
      es: Mi lengua es pluma de escriba * que escribe velozmente.
      pt: A minha língua é pena de escriba * que escreve velozmente.
    speciosus-forma:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 3 }
      es: Eres más hermoso que los hijos de los hombres, la gracia se ha derramado en tus labios; * por eso te bendijo Dios para siempre.
      pt: Sois mais belo que os filhos dos homens, a graça se derramou nos vossos lábios; * por isso Deus Vos abençoou para sempre.
    accingere-gladio:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 4 }
      es: Cíñete tu espada sobre el muslo, * oh poderosísimo.
      pt: Cingi a vossa espada sobre a coxa, * ó poderosíssimo.
    specie-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 5 }
      es: Con tu hermosura y tu belleza * ponte en marcha, avanza prósperamente y reina,
      pt: Com o vosso esplendor e a vossa beleza, * preparai-Vos, avançai prosperamente e reinai,
    propter-veritatem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 6 }
      es: por la verdad, la mansedumbre y la justicia; * y tu diestra te conducirá admirablemente.
      pt: pela verdade, pela mansidão e pela justiça; * e a vossa destra Vos guiará admiravelmente.
    sagittae-tuae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 7 }
      es: Agudas son tus saetas, los pueblos caerán debajo de Ti; * van al corazón de los enemigos del Rey.
      pt: Agudas são as vossas setas, os povos cairão debaixo de Vós; * elas vão ao coração dos inimigos do Rei.
    sedes-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 8 }
      es: Tu trono, oh Dios, es por los siglos de los siglos; * cetro de rectitud es el cetro de tu reino.
      pt: O vosso trono, ó Deus, é pelos séculos dos séculos; * cetro de retidão é o cetro do vosso reino.
    dilexisti-iustitiam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 9 }
      es: Amaste la justicia y aborreciste la iniquidad; * por eso te ungió Dios, tu Dios, con óleo de alegría más que a tus compañeros.
      pt: Amastes a justiça e odiastes a iniquidade; * por isso Deus, o vosso Deus, Vos ungiu com óleo de alegria mais que aos vossos companheiros.
    myrrha-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 10 }
      es: Mirra, áloe y casia se exhalan de tus vestidos, de los palacios de marfil, * desde los cuales te deleitaron las hijas de los reyes en tu gloria.
      pt: Mirra, aloés e cássia se exalam das vossas vestes, dos palácios de marfim, * de onde Vos deleitaram as filhas dos reis na vossa glória.
    astitit-regina:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 11 }
      es: A tu derecha se puso la reina con vestido dorado, * rodeada de variados adornos.
      pt: À vossa direita se pôs a rainha com veste dourada, * cercada de variados adornos.
    audi-filia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 12 }
      es: Escucha, hija, y mira, e inclina tu oído, * y olvida tu pueblo y la casa de tu padre.
      pt: Ouve, filha, e vê, e inclina o teu ouvido, * e esquece o teu povo e a casa de teu pai.
    et-concupiscet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 13 }
      es: Y el Rey deseará tu belleza, * porque Él es el Señor, tu Dios, y lo adorarán.
      pt: E o Rei desejará a tua beleza, * porque Ele é o Senhor, teu Deus, e hão de adorá-lo.
    et-filiae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 14 }
      es: Y las hijas de Tiro, con dones, * y todos los ricos del pueblo implorarán tu favor.
      pt: E as filhas de Tiro, com dons, * e todos os ricos do povo implorarão o teu favor.
    omnis-gloria:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 15 }
      es: Toda la gloria de la hija del Rey está en su interior; * con orlas de oro, va vestida de variados adornos.
      pt: Toda a glória da filha do Rei está no seu interior; * com franjas de ouro, ela se veste de variados adornos.
    adducentur-regi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 16 }
      es: Tras ella serán conducidas vírgenes al Rey; * sus compañeras serán llevadas a Ti.
      pt: Após ela serão conduzidas virgens ao Rei; * as suas companheiras serão levadas a Vós.
    afferentur-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 17 }
      es: Serán llevadas con alegría y regocijo; * serán conducidas al templo del Rey.
      pt: Serão levadas com alegria e exultação; * serão conduzidas ao templo do Rei.
    pro-patribus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 18 }
      es: En lugar de tus padres te han nacido hijos; * los constituirás príncipes sobre toda la tierra.
      pt: Em lugar dos vossos pais, nasceram-Vos filhos; * Vós os constituireis príncipes sobre toda a terra.
    memores-erunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 19 }
      es: Se acordarán de tu nombre * por todas las generaciones.
      pt: Eles se lembrarão do vosso nome * por todas as gerações.
    propterea-populi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 20 }
      es: Por eso los pueblos te alabarán eternamente * y por los siglos de los siglos.
      pt: Por isso os povos Vos louvarão eternamente * e pelos séculos dos séculos.

psalm-45:
  from: do:horas/Psalterium/Psalmorum/Psalm45
  keep: pauses
  checksum: krwefobt
  rows:
    deus-noster:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 1 }
      es: Nuestro Dios es refugio y fortaleza, * auxilio en las tribulaciones que tanto nos han alcanzado.
      pt: O nosso Deus é refúgio e força, * auxílio nas tribulações que tanto nos atingiram.
    propterea-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 2 }
      es: Por eso no temeremos cuando se turbe la tierra * y los montes sean trasladados al corazón del mar.
      pt: Por isso não temeremos quando a terra se perturbar * e os montes forem transportados para o coração do mar.
    sonuerunt-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 3 }
      es: Bramaron y se agitaron sus aguas; * los montes se estremecieron ante su fuerza.
      pt: Bramiram e agitaram-se as suas águas; * os montes estremeceram diante da sua força.
    fluminis-impetus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 4 }
      es: El ímpetu del río alegra la ciudad de Dios; * el Altísimo ha santificado su tabernáculo.
      pt: O ímpeto do rio alegra a cidade de Deus; * o Altíssimo santificou o seu tabernáculo.
    deus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 5 }
      es: Dios está en medio de ella, no vacilará; * Dios la ayudará al despuntar la mañana.
      pt: Deus está no meio dela, não será abalada; * Deus a ajudará ao romper da manhã.
    conturbatae-sunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 6 }
      es: Se turbaron las naciones y se inclinaron los reinos; * Él hizo oír su voz, y tembló la tierra.
      pt: Perturbaram-se as nações e inclinaram-se os reinos; * Ele fez ouvir a sua voz, e a terra tremeu.
    dominus-virtutum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 7 }
      es: El Señor de los ejércitos está con nosotros; * nuestro amparo es el Dios de Jacob.
      pt: O Senhor dos exércitos está conosco; * o nosso amparo é o Deus de Jacó.
    venite-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 8 }
      es: Venid y ved las obras del Señor, los prodigios que ha hecho sobre la tierra, * poniendo fin a las guerras hasta el confín de la tierra.
      pt: Vinde e vede as obras do Senhor, os prodígios que fez sobre a terra, * pondo fim às guerras até os confins da terra.
    arcum-conteret:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 9 }
      es: Romperá el arco y quebrará las armas, * y quemará en el fuego los escudos.
      pt: Ele partirá o arco e quebrará as armas, * e queimará no fogo os escudos.
    vacate-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 10 }
      es: Aquietaos y ved que yo soy Dios; * seré ensalzado entre las naciones y seré ensalzado en la tierra.
      pt: Aquietai-vos e vede que eu sou Deus; * serei exaltado entre as nações e serei exaltado na terra.
    dominus-virtutum-nobiscum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 11 }
      es: El Señor de los ejércitos está con nosotros; * nuestro amparo es el Dios de Jacob.
      pt: O Senhor dos exércitos está conosco; * o nosso amparo é o Deus de Jacó.

psalm-50:
  from: do:horas/Psalterium/Psalmorum/Psalm50
  keep: pauses
  checksum: camrhfib
  rows:
    miserere-mei:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 1 }
      es: Ten piedad de mí, oh Dios, * según tu gran misericordia.
      pt: Tende piedade de mim, ó Deus, * segundo a vossa grande misericórdia.
    et-secundum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 2 }
      es: Y según la multitud de tus piedades, * borra mi iniquidad.
      pt: E segundo a multidão das vossas compaixões, * apagai a minha iniquidade.
    amplius-lava:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 3 }
      es: Lávame más y más de mi iniquidad * y límpiame de mi pecado.
      pt: Lavai-me mais e mais da minha iniquidade * e purificai-me do meu pecado.
    quoniam-iniquitatem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 4 }
      es: Porque yo reconozco mi iniquidad, * y mi pecado está siempre delante de mí.
      pt: Porque eu reconheço a minha iniquidade, * e o meu pecado está sempre diante de mim.
    tibi-soli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 5 }
      es: Contra Ti solo he pecado, y he hecho el mal delante de Ti, * para que seas reconocido justo en tus palabras y venzas cuando seas juzgado.
      pt: Só contra Vós pequei, e fiz o mal diante de Vós, * para que sejais reconhecido justo nas vossas palavras e vençais quando fordes julgado.
    ecce-enim:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 6 }
      es: Pues he aquí que en iniquidades fui concebido, * y en pecados me concibió mi madre.
      pt: Pois eis que em iniquidades fui concebido, * e em pecados me concebeu minha mãe.
    ecce-enim-veritatem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 7 }
      es: Pues he aquí que has amado la verdad; * me has manifestado los secretos y misterios de tu sabiduría.
      pt: Pois eis que amastes a verdade; * Vós me manifestastes os segredos e mistérios da vossa sabedoria.
    asperges-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 8 }
      es: Me rociarás con hisopo, y quedaré limpio; * me lavarás, y quedaré más blanco que la nieve.
      pt: Vós me aspergireis com o hissopo, e ficarei limpo; * Vós me lavareis, e ficarei mais branco que a neve.
    auditui-meo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 9 }
      es: Darás a mi oído gozo y alegría, * y se regocijarán los huesos humillados.
      pt: Dareis ao meu ouvido júbilo e alegria, * e exultarão os ossos humilhados.
    averte-faciem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 10 }
      es: Aparta tu rostro de mis pecados * y borra todas mis iniquidades.
      pt: Desviai a vossa face dos meus pecados * e apagai todas as minhas iniquidades.
    cor-mundum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 11 }
      es: Crea en mí, oh Dios, un corazón limpio, * y renueva en mis entrañas un espíritu recto.
      pt: Criai em mim, ó Deus, um coração puro, * e renovai nas minhas entranhas um espírito reto.
    ne-proicias:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 12 }
      es: No me arrojes de tu presencia, * y no retires de mí tu santo espíritu.
      pt: Não me lanceis fora da vossa presença, * e não retireis de mim o vosso santo espírito.
    redde-mihi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 13 }
      es: Devuélveme la alegría de tu salvación * y fortaléceme con un espíritu noble.
      pt: Devolvei-me a alegria da vossa salvação * e fortalecei-me com um espírito nobre.
    docebo-iniquos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 14 }
      es: Enseñaré a los inicuos tus caminos, * y los impíos se convertirán a Ti.
      pt: Ensinarei aos iníquos os vossos caminhos, * e os ímpios se converterão a Vós.
    libera-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 15 }
      es: Líbrame de la sangre, oh Dios, Dios de mi salvación, * y mi lengua celebrará tu justicia.
      pt: Livrai-me do sangue, ó Deus, Deus da minha salvação, * e a minha língua celebrará a vossa justiça.
    domine-labia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 16 }
      es: Señor, Tú abrirás mis labios, * y mi boca anunciará tu alabanza.
      pt: Senhor, Vós abrireis os meus lábios, * e a minha boca anunciará o vosso louvor.
    quoniam-si:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 17 }
      es: Porque si hubieras querido un sacrificio, ciertamente lo habría ofrecido; * no te deleitarás con holocaustos.
      pt: Porque, se tivésseis querido um sacrifício, eu certamente o teria oferecido; * não Vos deleitareis com holocaustos.
    sacrificium-deo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 18 }
      es: Sacrificio para Dios es un espíritu afligido; * un corazón contrito y humillado, oh Dios, no lo despreciarás.
      pt: Sacrifício para Deus é um espírito aflito; * um coração contrito e humilhado, ó Deus, não o desprezareis.
    benigne-fac:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 19 }
      es: Trata benignamente a Sion, Señor, en tu buena voluntad, * para que se edifiquen los muros de Jerusalén.
      pt: Tratai Sião benignamente, Senhor, na vossa boa vontade, * para que se edifiquem os muros de Jerusalém.
    tunc-acceptabis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 20 }
      es: Entonces aceptarás el sacrificio de justicia, las oblaciones y los holocaustos; * entonces pondrán becerros sobre tu altar.
      pt: Então aceitareis o sacrifício de justiça, as oblações e os holocaustos; * então porão novilhos sobre o vosso altar.

psalm-53:
  from: do:horas/Psalterium/Psalmorum/Psalm53
  keep: pauses
  checksum: jqniosqn
  rows:
    deus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 1 }
      es: Oh Dios, sálvame por tu nombre, * y júzgame con tu poder.
      pt: Ó Deus, salvai-me pelo vosso nome, * e julgai-me com o vosso poder.
    deus-exaudi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 2 }
      es: Oh Dios, escucha mi oración; * presta oído a las palabras de mi boca.
      pt: Ó Deus, escutai a minha oração; * dai ouvidos às palavras da minha boca.
    quoniam-alieni:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 3 }
      es: Porque extraños se han levantado contra mí, y poderosos han buscado mi alma, * y no han puesto a Dios ante sus ojos.
      pt: Porque estranhos se levantaram contra mim, e poderosos buscaram a minha alma, * e não puseram Deus diante dos seus olhos.
    ecce-enim:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 4 }
      es: Pues he aquí que Dios me ayuda, * y el Señor es el amparo de mi alma.
      pt: Pois eis que Deus me ajuda, * e o Senhor é o amparo da minha alma.
    averte-mala:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 5 }
      es: Vuelve los males contra mis enemigos, * y en tu verdad destrúyelos.
      pt: Voltai os males contra os meus inimigos, * e na vossa verdade destruí-os.
    voluntarie-sacrificabo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 6 }
      es: De buen grado te ofreceré sacrificios, * y alabaré tu nombre, Señor, porque es bueno;
      pt: De bom grado Vos oferecerei sacrifícios, * e louvarei o vosso nome, Senhor, porque é bom;
    quoniam-ex:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 7 }
      es: porque me has librado de toda tribulación, * y mis ojos han mirado desde lo alto a mis enemigos.
      pt: porque me livrastes de toda tribulação, * e os meus olhos viram do alto os meus inimigos.

psalm-62:
  from: do:horas/Psalterium/Psalmorum/Psalm62
  keep: pauses
  checksum: uxbvdoqg
  rows:
    deus-deus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 1 }
      es: Oh Dios, Dios mío, * por Ti velo desde el alba.
      pt: Ó Deus, meu Deus, * por Vós vigio desde a aurora.
    sitivit-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 2 }
      es: De Ti ha tenido sed mi alma, * ¡y de cuántas maneras la ha tenido de Ti mi carne!
      pt: De Vós teve sede a minha alma, * e de quantas maneiras a teve de Vós a minha carne!
    in-terra:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 3 }
      es: En tierra desierta, sin camino y sin agua, * así me presenté ante Ti en el santuario, para ver tu poder y tu gloria.
      pt: Em terra deserta, sem caminho e sem água, * assim me apresentei a Vós no santuário, para ver o vosso poder e a vossa glória.
    quoniam-melior:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 4 }
      es: Porque tu misericordia es mejor que la vida, * mis labios te alabarán.
      pt: Porque a vossa misericórdia é melhor que a vida, * os meus lábios Vos louvarão.
    sic-benedicam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 5 }
      es: Así te bendeciré durante mi vida, * y en tu nombre levantaré mis manos.
      pt: Assim Vos bendirei durante a minha vida, * e em vosso nome levantarei as minhas mãos.
    sicut-adipe:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 6 }
      es: Llénese mi alma como de manjares pingües y sustanciosos, * y con labios de júbilo te alabará mi boca.
      pt: Sacie-se a minha alma como de ricos e fartos manjares, * e com lábios de júbilo Vos louvará a minha boca.
    si-memor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 7 }
      es: Si me he acordado de Ti sobre mi lecho, de madrugada meditaré en Ti, * porque has sido mi auxilio.
      pt: Se me lembrei de Vós no meu leito, de madrugada meditarei em Vós, * porque fostes o meu auxílio.
    et-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 8 }
      es: Y al abrigo de tus alas me regocijaré; mi alma se ha apegado a Ti; * tu diestra me ha sostenido.
      pt: E ao abrigo das vossas asas exultarei; a minha alma se apegou a Vós; * a vossa destra me amparou.
    ipsi-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 9 }
      es: Mas ellos en vano buscaron mi alma; entrarán en las profundidades de la tierra, * serán entregados al poder de la espada, serán presa de los zorros.
      pt: Mas eles em vão buscaram a minha alma; entrarão nas profundezas da terra, * serão entregues ao poder da espada, serão presa das raposas.
    rex-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 10 }
      es: Pero el rey se alegrará en Dios; serán alabados todos los que juran por Él, * porque ha sido tapada la boca de los que hablan iniquidades.
      pt: O rei, porém, se alegrará em Deus; serão louvados todos os que juram por Ele, * porque foi fechada a boca dos que falam iniquidades.

psalm-84:
  from: do:horas/Psalterium/Psalmorum/Psalm84
  keep: pauses
  checksum: puhvrbab
  rows:
    benedixisti-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 1 }
      es: Has bendecido, Señor, tu tierra; * has puesto fin al cautiverio de Jacob.
      pt: Abençoastes, Senhor, a vossa terra; * pusestes fim ao cativeiro de Jacó.
    remisisti-iniquitatem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 2 }
      es: Has perdonado la iniquidad de tu pueblo; * has cubierto todos sus pecados.
      pt: Perdoastes a iniquidade do vosso povo; * cobristes todos os seus pecados.
    mitigasti-omnem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 3 }
      es: Has mitigado toda tu ira; * te has apartado del furor de tu indignación.
      pt: Abrandastes toda a vossa ira; * Vós Vos afastastes do furor da vossa indignação.
    converte-nos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 4 }
      es: Conviértenos, oh Dios, Salvador nuestro, * y aparta de nosotros tu ira.
      pt: Convertei-nos, ó Deus, nosso Salvador, * e afastai de nós a vossa ira.
    numquid-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 5 }
      es: ¿Acaso estarás airado con nosotros para siempre, * o extenderás tu ira de generación en generación?
      pt: Acaso estareis irado conosco para sempre, * ou estendereis a vossa ira de geração em geração?
    deus-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 6 }
      es: Oh Dios, Tú te volverás a nosotros y nos darás vida, * y tu pueblo se alegrará en Ti.
      pt: Ó Deus, voltando-Vos para nós, Vós nos dareis a vida, * e o vosso povo se alegrará em Vós.
    ostende-nobis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 7 }
      es: Muéstranos, Señor, tu misericordia * y danos tu salvación.
      pt: Mostrai-nos, Senhor, a vossa misericórdia * e dai-nos a vossa salvação.
    audiam-quid:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 8 }
      es: Escucharé lo que hable en mí el Señor Dios, * porque hablará de paz a su pueblo,
      pt: Ouvirei o que falar em mim o Senhor Deus, * porque falará de paz ao seu povo,
    et-super:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 9 }
      es: y a sus santos, * y a los que vuelven a su corazón.
      pt: e aos seus santos, * e aos que retornam ao coração.
    verumtamen-prope:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 10 }
      es: En verdad, su salvación está cerca de los que lo temen, * para que habite la gloria en nuestra tierra.
      pt: Em verdade, a sua salvação está perto dos que o temem, * para que a glória habite na nossa terra.
    misericordia-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 11 }
      es: La misericordia y la verdad se han encontrado; * la justicia y la paz se han besado.
      pt: A misericórdia e a verdade se encontraram; * a justiça e a paz se beijaram.
    veritas-de:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 12 }
      es: La verdad ha brotado de la tierra, * y la justicia ha mirado desde el cielo.
      pt: A verdade brotou da terra, * e a justiça olhou do céu.
    etenim-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 13 }
      es: Pues el Señor dará su bondad, * y nuestra tierra dará su fruto.
      pt: Pois o Senhor dará a sua bondade, * e a nossa terra dará o seu fruto.
    iustitia-ante:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 14 }
      es: La justicia caminará delante de Él, * y pondrá sus pasos en el camino.
      pt: A justiça caminhará diante dele, * e porá no caminho os seus passos.

psalm-86:
  from: do:horas/Psalterium/Psalmorum/Psalm86
  keep: pauses
  checksum: jpfsmvkn
  rows:
    fundamenta-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 1 }
      es: Sus cimientos están en los montes santos; * el Señor ama las puertas de Sion más que todas las tiendas de Jacob.
      pt: Os seus alicerces estão nos montes santos; * o Senhor ama as portas de Sião mais que todas as tendas de Jacó.
    gloriosa-dicta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 2 }
      es: Cosas gloriosas se han dicho de ti, * ciudad de Dios.
      pt: Coisas gloriosas foram ditas de ti, * ó cidade de Deus.
    memor-ero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 3 }
      es: Me acordaré de Rahab y de Babilonia, * que me conocen.
      pt: Eu me lembrarei de Raab e de Babilônia, * que me conhecem.
    ecce-alienigenae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 4 }
      es: He aquí que los extranjeros, y Tiro, y el pueblo de los etíopes, * estos estuvieron allí.
      pt: Eis que os estrangeiros, e Tiro, e o povo dos etíopes, * estes estiveram ali.
    numquid-sion:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 5 }
      es: '¿Acaso no dirá Sion: Un hombre y otro hombre han nacido en ella, * y el mismo Altísimo la ha fundado?'
      pt: 'Acaso não dirá Sião: Um homem e outro homem nasceram nela, * e o próprio Altíssimo a fundou?'
    dominus-narrabit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 6 }
      es: El Señor lo contará en los registros de los pueblos y de los príncipes, * de aquellos que estuvieron en ella.
      pt: O Senhor o contará nos registros dos povos e dos príncipes, * daqueles que nela estiveram.
    sicut-laetantium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 7 }
      es: Como gente llena de alegría * son todos los que habitan en ti.
      pt: Como gente cheia de alegria * são todos os que habitam em ti.

psalm-90:
  from: do:horas/Psalterium/Psalmorum/Psalm90
  keep: pauses
  checksum: cadebubh
  rows:
    qui-habitat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 1 }
      es: El que habita al amparo del Altísimo * morará bajo la protección del Dios del cielo.
      pt: Quem habita ao amparo do Altíssimo * morará sob a proteção do Deus do céu.
    dicet-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 2 }
      es: 'Dirá al Señor: Tú eres mi amparo y mi refugio; * es mi Dios, en Él esperaré.'
      pt: 'Dirá ao Senhor: Vós sois o meu amparo e o meu refúgio; * é o meu Deus, nele esperarei.'
    quoniam-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 3 }
      es: Porque Él me ha librado del lazo de los cazadores * y de la palabra áspera.
      pt: Porque Ele me livrou do laço dos caçadores * e da palavra áspera.
    scapulis-suis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 4 }
      es: Con sus espaldas te hará sombra, * y bajo sus alas esperarás.
      pt: Com os seus ombros Ele te fará sombra, * e debaixo das suas asas esperarás.
    scuto-circumdabit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 5 }
      es: Su verdad te rodeará con un escudo; * no temerás el terror de la noche,
      pt: A sua verdade te cercará com um escudo; * não temerás o terror da noite,
    a-sagitta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 6 }
      es: ni la saeta que vuela de día, ni lo que ronda en las tinieblas, * ni el asalto, ni al demonio del mediodía.
      pt: nem a seta que voa de dia, nem o que ronda nas trevas, * nem o ataque, nem o demônio do meio-dia.
    cadent-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 7 }
      es: Caerán mil a tu lado, y diez mil a tu derecha, * mas a ti nada se acercará.
      pt: Cairão mil ao teu lado, e dez mil à tua direita, * mas de ti nada se aproximará.
    verumtamen-oculis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 8 }
      es: Antes bien, lo contemplarás con tus ojos, * y verás el pago de los pecadores.
      pt: Antes, com os teus olhos contemplarás, * e verás a paga dos pecadores.
    quoniam-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 9 }
      es: Porque Tú, Señor, eres mi esperanza. * Has puesto al Altísimo por refugio tuyo.
      pt: Porque Vós, Senhor, sois a minha esperança. * Fizeste do Altíssimo o teu refúgio.
    non-accedet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 10 }
      es: No llegará a ti el mal, * ni el azote se acercará a tu tienda.
      pt: O mal não chegará a ti, * nem o flagelo se aproximará da tua tenda.
    quoniam-angelis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 11 }
      es: Porque ha dado a sus ángeles orden acerca de ti, * para que te guarden en todos tus caminos.
      pt: Porque Ele deu aos seus anjos ordem a teu respeito, * para que te guardem em todos os teus caminhos.
    in-manibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 12 }
      es: En sus manos te llevarán, * no sea que tropiece tu pie en la piedra.
      pt: Eles te levarão nas mãos, * para que o teu pé não tropece na pedra.
    super-aspidem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 13 }
      es: Caminarás sobre el áspid y el basilisco, * y pisotearás al león y al dragón.
      pt: Caminharás sobre a áspide e o basilisco, * e calcarás aos pés o leão e o dragão.
    quoniam-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 14 }
      es: Porque ha esperado en mí, lo libraré; * lo protegeré, porque ha conocido mi nombre.
      pt: Porque esperou em mim, eu o livrarei; * eu o protegerei, porque conheceu o meu nome.
    clamabit-ad:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 15 }
      es: Clamará a mí, y yo lo escucharé; * con él estoy en la tribulación; lo libraré y lo glorificaré.
      pt: Clamará a mim, e eu o ouvirei; * com ele estou na tribulação; eu o livrarei e o glorificarei.
    longitudine-dierum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 16 }
      es: Lo colmaré de largos días * y le mostraré mi salvación.
      pt: Eu o cumularei de longos dias * e lhe mostrarei a minha salvação.

psalm-92:
  from: do:horas/Psalterium/Psalmorum/Psalm92
  keep: pauses
  checksum: eiqucavm
  rows:
    dominus-regnavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 1 }
      es: El Señor ha reinado, se ha vestido de belleza; * el Señor se ha vestido de fortaleza y se ha ceñido.
      pt: O Senhor reinou, revestiu-se de beleza; * o Senhor revestiu-se de fortaleza e cingiu-se.
    etenim-firmavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 2 }
      es: Pues afirmó el orbe de la tierra, * que no vacilará.
      pt: Pois firmou o orbe da terra, * que não será abalado.
    parata-sedes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 3 }
      es: Preparado está tu trono desde entonces; * Tú eres desde la eternidad.
      pt: Preparado está o vosso trono desde então; * Vós sois desde a eternidade.
    elevaverunt-flumina:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 4 }
      es: Alzaron los ríos, Señor, * alzaron los ríos su voz.
      pt: Os rios levantaram, Senhor, * os rios levantaram a sua voz.
    elevaverunt-flumina-fluctus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 5 }
      es: Alzaron los ríos sus olas, * con el estruendo de muchas aguas.
      pt: Os rios levantaram as suas ondas, * com o estrondo de muitas águas.
    mirabiles-elationes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 6 }
      es: Admirables son las olas encrespadas del mar; * admirable es el Señor en las alturas.
      pt: Admiráveis são as altas vagas do mar; * admirável é o Senhor nas alturas.
    testimonia-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 7 }
      es: Tus testimonios se han hecho sumamente dignos de fe; * a tu casa conviene la santidad, Señor, por largos días.
      pt: Os vossos testemunhos tornaram-se sumamente dignos de fé; * à vossa casa convém a santidade, Senhor, por longos dias.

psalm-95:
  from: do:horas/Psalterium/Psalmorum/Psalm95
  keep: pauses
  checksum: atehvrfs
  rows:
    cantate-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 1 }
      es: Cantad al Señor un cántico nuevo; * cantad al Señor, tierra entera.
      pt: Cantai ao Senhor um cântico novo; * cantai ao Senhor, terra inteira.
    cantate-domino-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 2 }
      es: Cantad al Señor y bendecid su nombre; * anunciad de día en día su salvación.
      pt: Cantai ao Senhor e bendizei o seu nome; * anunciai dia após dia a sua salvação.
    annuntiate-inter:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 3 }
      es: Anunciad entre las naciones su gloria, * en todos los pueblos sus maravillas.
      pt: Anunciai entre as nações a sua glória, * em todos os povos as suas maravilhas.
    quoniam-magnus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 4 }
      es: Porque grande es el Señor y muy digno de alabanza; * es temible sobre todos los dioses.
      pt: Porque grande é o Senhor e muito digno de louvor; * é temível acima de todos os deuses.
    quoniam-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 5 }
      es: Porque todos los dioses de las naciones son demonios; * pero el Señor hizo los cielos.
      pt: Porque todos os deuses das nações são demônios, * mas o Senhor fez os céus.
    confessio-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 6 }
      es: Alabanza y hermosura hay en su presencia, * santidad y magnificencia en su santuario.
      pt: Louvor e beleza há na sua presença, * santidade e magnificência no seu santuário.
    afferte-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 7 }
      es: Traed al Señor, familias de las naciones, traed al Señor gloria y honor; * traed al Señor gloria para su nombre.
      pt: Trazei ao Senhor, famílias das nações, trazei ao Senhor glória e honra; * trazei ao Senhor glória para o seu nome.
    tollite-hostias:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 8 }
      es: Tomad ofrendas y entrad en sus atrios; * adorad al Señor en su atrio santo.
      pt: Tomai oferendas e entrai nos seus átrios; * adorai o Senhor no seu átrio santo.
    commoveatur-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 9 }
      es: Estremézcase ante su rostro toda la tierra; * decid entre las naciones que el Señor ha reinado.
      pt: Estremeça diante da sua face toda a terra; * dizei entre as nações que o Senhor reinou.
    etenim-correxit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 10 }
      es: Pues enderezó el orbe de la tierra, que no vacilará; * juzgará a los pueblos con equidad.
      pt: Pois aprumou o orbe da terra, que não será abalado; * julgará os povos com equidade.
    laetentur-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 11 }
      es: Alégrense los cielos y regocíjese la tierra; conmuévase el mar y todo lo que lo llena; * se gozarán los campos y todo lo que hay en ellos.
      pt: Alegrem-se os céus e exulte a terra; agite-se o mar e tudo o que o enche; * rejubilarão os campos e tudo o que neles há.
    tunc-exsultabunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 12 }
      es: Entonces se regocijarán todos los árboles de los bosques ante el Señor, porque viene, * porque viene a juzgar la tierra.
      pt: Então exultarão todas as árvores das florestas diante do Senhor, porque Ele vem, * porque vem julgar a terra.
    iudicabit-orbem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 13 }
      es: Juzgará el orbe de la tierra con equidad, * y a los pueblos con su verdad.
      pt: Julgará o orbe da terra com equidade, * e os povos com a sua verdade.

psalm-96:
  from: do:horas/Psalterium/Psalmorum/Psalm96
  keep: pauses
  checksum: wyinzhau
  rows:
    dominus-regnavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 1 }
      es: El Señor ha reinado, regocíjese la tierra; * alégrense las muchas islas.
      pt: O Senhor reinou, exulte a terra; * alegrem-se as muitas ilhas.
    nubes-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 2 }
      es: Nubes y oscuridad hay a su alrededor; * la justicia y el juicio son el sostén de su trono.
      pt: Nuvens e escuridão há ao seu redor; * a justiça e o juízo são o apoio do seu trono.
    ignis-ante:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 3 }
      es: El fuego irá delante de Él * y abrasará en derredor a sus enemigos.
      pt: O fogo irá adiante dele * e abrasará ao redor os seus inimigos.
    illuxerunt-fulgura:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 4 }
      es: Sus relámpagos alumbraron el orbe; * lo vio la tierra y se estremeció.
      pt: Os seus relâmpagos iluminaram o mundo; * a terra viu e estremeceu.
    montes-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 5 }
      es: Los montes se derritieron como cera ante el rostro del Señor, * ante el rostro del Señor, toda la tierra.
      pt: Os montes se derreteram como cera diante da face do Senhor, * diante da face do Senhor, toda a terra.
    annuntiaverunt-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 6 }
      es: Los cielos anunciaron su justicia, * y todos los pueblos vieron su gloria.
      pt: Os céus anunciaram a sua justiça, * e todos os povos viram a sua glória.
    confundantur-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 7 }
      es: Queden confundidos todos los que adoran estatuas * y los que se glorían en sus ídolos.
      pt: Sejam confundidos todos os que adoram estátuas * e os que se gloriam nos seus ídolos.
    adorate-eum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 8 }
      es: Adoradlo, todos sus ángeles; * lo oyó Sion y se alegró.
      pt: Adorai-o, todos os seus anjos; * Sião ouviu e se alegrou.
    et-exsultaverunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 9 }
      es: Y se regocijaron las hijas de Judá * por tus juicios, Señor.
      pt: E exultaram as filhas de Judá * por causa dos vossos juízos, Senhor.
    quoniam-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 10 }
      es: Porque Tú eres el Señor Altísimo sobre toda la tierra; * has sido ensalzado muy por encima de todos los dioses.
      pt: Porque Vós sois o Senhor Altíssimo sobre toda a terra; * fostes exaltado muito acima de todos os deuses.
    qui-diligitis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 11 }
      es: Los que amáis al Señor, aborreced el mal; * el Señor guarda las almas de sus santos, los librará de la mano del pecador.
      pt: Vós que amais o Senhor, odiai o mal; * o Senhor guarda as almas dos seus santos, da mão do pecador os livrará.
    lux-orta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 12 }
      es: Ha nacido la luz para el justo, * y la alegría para los rectos de corazón.
      pt: Nasceu a luz para o justo, * e a alegria para os retos de coração.
    laetamini-iusti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 13 }
      es: Alegraos, justos, en el Señor, * y alabad la memoria de su santidad.
      pt: Alegrai-vos, justos, no Senhor, * e louvai a memória da sua santidade.

psalm-97:
  from: do:horas/Psalterium/Psalmorum/Psalm97
  keep: pauses
  checksum: bxccajnb
  rows:
    cantate-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 1 }
      es: Cantad al Señor un cántico nuevo, * porque ha hecho maravillas.
      pt: Cantai ao Senhor um cântico novo, * porque Ele fez maravilhas.
    salvavit-sibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 2 }
      es: Su diestra ha obrado para Él la salvación, * y también su santo brazo.
      pt: A sua destra operou para Ele a salvação, * e também o seu santo braço.
    notum-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 3 }
      es: El Señor ha dado a conocer su salvación; * a la vista de las naciones ha revelado su justicia.
      pt: O Senhor deu a conhecer a sua salvação; * à vista das nações revelou a sua justiça.
    recordatus-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 4 }
      es: Se ha acordado de su misericordia * y de su verdad para con la casa de Israel.
      pt: Lembrou-se da sua misericórdia * e da sua verdade para com a casa de Israel.
    viderunt-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 5 }
      es: Todos los confines de la tierra han visto * la salvación de nuestro Dios.
      pt: Todos os confins da terra viram * a salvação do nosso Deus.
    iubilate-deo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 6 }
      es: Aclamad a Dios, tierra entera; * cantad, regocijaos y entonad salmos.
      pt: Aclamai a Deus, terra inteira; * cantai, exultai e entoai salmos.
    psallite-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 7 }
      es: Entonad salmos al Señor con la cítara, con la cítara y con voz de salmo, * con trompetas de metal y al son del cuerno.
      pt: Entoai salmos ao Senhor com a cítara, com a cítara e com voz de salmo, * com trombetas de metal e ao som da trombeta de chifre.
    iubilate-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 8 }
      es: Aclamad en presencia del Rey, el Señor; * conmuévase el mar y todo lo que lo llena, el orbe y los que en él habitan.
      pt: Aclamai na presença do Rei, o Senhor; * agite-se o mar e tudo o que o enche, o mundo e os que nele habitam.
    flumina-plaudent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 9 }
      es: Los ríos batirán palmas, a una se regocijarán los montes en presencia del Señor, * porque viene a juzgar la tierra.
      pt: Os rios baterão palmas, juntos exultarão os montes na presença do Senhor, * porque vem julgar a terra.
    iudicabit-orbem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 10 }
      es: Juzgará el orbe con justicia, * y a los pueblos con equidad.
      pt: Julgará o mundo com justiça, * e os povos com equidade.

psalm-99:
  from: do:horas/Psalterium/Psalmorum/Psalm99
  keep: pauses
  checksum: tutxhxti
  rows:
    iubilate-deo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 1 }
      es: Aclamad a Dios, tierra entera; * servid al Señor con alegría.
      pt: Aclamai a Deus, terra inteira; * servi ao Senhor com alegria.
    introite-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 2 }
      es: Entrad en su presencia * con regocijo.
      pt: Entrai na sua presença * com exultação.
    scitote-quoniam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 3 }
      es: 'Sabed que el Señor mismo es Dios: * Él nos hizo, y no nosotros a nosotros mismos.'
      pt: 'Sabei que o Senhor mesmo é Deus: * Ele nos fez, e não nós a nós mesmos.'
    populus-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 4 }
      es: Pueblo suyo y ovejas de su prado, * entrad por sus puertas con alabanza, en sus atrios con himnos; alabadlo.
      pt: Povo seu e ovelhas da sua pastagem, * entrai pelas suas portas com louvor, nos seus átrios com hinos; louvai-o.
    laudate-nomen:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 5 }
      es: Alabad su nombre, porque el Señor es suave, eterna es su misericordia, * y de generación en generación su verdad.
      pt: Louvai o seu nome, porque o Senhor é suave, eterna é a sua misericórdia, * e de geração em geração a sua verdade.

psalm-21:
  from: do:horas/Psalterium/Psalmorum/Psalm21
  keep: pauses
  checksum: ktnqvmcj
  rows:
    deus-deus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 1 }
      es: 'Oh Dios, Dios mío, mírame: ¿por qué me has abandonado? * Lejos de mi salvación están las palabras de mis delitos.'
      pt: 'Ó Deus, meu Deus, olhai para mim: por que me abandonastes? * Longe da minha salvação estão as palavras dos meus delitos.'
    deus-meus-clamabo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 2 }
      es: Dios mío, clamaré de día, y no escucharás; * y de noche, y no se me tendrá por necedad.
      pt: Meu Deus, clamarei de dia, e não ouvireis; * e de noite, e não me será tido por insensatez.
    tu-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 3 }
      es: Pero Tú habitas en el santuario, * oh alabanza de Israel.
      pt: Mas Vós habitais no santuário, * ó louvor de Israel.
    in-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 4 }
      es: En Ti esperaron nuestros padres; * esperaron, y los libraste.
      pt: Em Vós esperaram os nossos pais; * esperaram, e Vós os livrastes.
    ad-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 5 }
      es: A Ti clamaron, y fueron salvados; * en Ti esperaron, y no quedaron confundidos.
      pt: A Vós clamaram, e foram salvos; * em Vós esperaram, e não foram confundidos.
    ego-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 6 }
      es: Pero yo soy un gusano, y no un hombre, * oprobio de los hombres y desecho del pueblo.
      pt: Mas eu sou um verme, e não um homem, * opróbrio dos homens e refugo do povo.
    omnes-videntes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 7 }
      es: 'Todos los que me veían se burlaron de mí; * hablaron con los labios y menearon la cabeza:'
      pt: 'Todos os que me viam zombaram de mim; * falaram com os lábios e menearam a cabeça:'
    speravit-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 8 }
      es: Esperó en el Señor, que Él lo libre; * que lo salve, ya que lo quiere.
      pt: Esperou no Senhor, que Ele o livre; * que o salve, já que lhe quer bem.
    quoniam-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 9 }
      es: Porque Tú eres quien me sacó del vientre, * mi esperanza desde los pechos de mi madre. A Ti fui entregado desde el seno;
      pt: Porque sois Vós quem me tirou do ventre, * minha esperança desde o peito de minha mãe. A Vós fui entregue desde o seio materno;
    de-ventre-matris:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 10 }
      es: desde el vientre de mi madre Tú eres mi Dios; * no te apartes de mí,
      pt: desde o ventre de minha mãe Vós sois o meu Deus; * não Vos afasteis de mim,
    quoniam-tribulatio:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 11 }
      es: porque la tribulación está cerca, * porque no hay quien ayude.
      pt: porque a tribulação está próxima, * porque não há quem ajude.
    circumdederunt-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 12 }
      es: Me han rodeado muchos novillos; * toros cebados me han cercado.
      pt: Muitos novilhos me rodearam; * touros cevados me cercaram.
    aperuerunt-super:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 13 }
      es: Abrieron contra mí su boca, * como león que arrebata y ruge.
      pt: Abriram contra mim a sua boca, * como leão que arrebata e ruge.
    sicut-aqua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 14 }
      es: Como agua he sido derramado, * y se han descoyuntado todos mis huesos.
      pt: Como água fui derramado, * e todos os meus ossos se desconjuntaram.
    factum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 15 }
      es: Mi corazón se ha vuelto como cera que se derrite * en medio de mis entrañas.
      pt: O meu coração tornou-se como cera que se derrete * no meio das minhas entranhas.
    aruit-tamquam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 16 }
      es: Se ha secado como barro cocido mi vigor, y mi lengua se ha pegado a mi paladar, * y me has llevado al polvo de la muerte.
      pt: Secou como barro cozido o meu vigor, e a minha língua se colou ao céu da boca, * e Vós me levastes ao pó da morte.
    quoniam-circumdederunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 17 }
      es: Porque me han rodeado muchos perros; * una turba de malvados me ha cercado.
      pt: Porque muitos cães me rodearam; * um bando de malvados me cercou.
    foderunt-manus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 18 }
      es: Han traspasado mis manos y mis pies; * han contado todos mis huesos.
      pt: Transpassaram as minhas mãos e os meus pés; * contaram todos os meus ossos.
    ipsi-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 19 }
      es: Y ellos me miraron y me observaron; * se repartieron mis vestiduras, y sobre mi túnica echaron suertes.
      pt: E eles me olharam e me observaram; * repartiram entre si as minhas vestes, e sobre a minha túnica lançaram sortes.
    tu-autem-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 20 }
      es: Mas Tú, Señor, no alejes de mí tu auxilio; * atiende a mi defensa.
      pt: Mas Vós, Senhor, não afasteis de mim o vosso auxílio; * atendei à minha defesa.
    erue-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 21 }
      es: Libra de la espada, oh Dios, mi alma, * y de la garra del perro mi única vida.
      pt: Livrai da espada, ó Deus, a minha alma, * e da garra do cão a minha única vida.
    salva-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 22 }
      es: Sálvame de la boca del león, * y salva mi pequeñez de los cuernos de los unicornios.
      pt: Salvai-me da boca do leão, * e salvai a minha pequenez dos chifres dos unicórnios.
    narrabo-nomen:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 23 }
      es: Anunciaré tu nombre a mis hermanos; * en medio de la asamblea te alabaré.
      pt: Anunciarei o vosso nome aos meus irmãos; * no meio da assembleia Vos louvarei.
    qui-timetis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 24 }
      es: Los que teméis al Señor, alabadlo; * descendencia toda de Jacob, glorificadlo.
      pt: Vós que temeis o Senhor, louvai-o; * toda a descendência de Jacó, glorificai-o.
    timeat-eum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 25 }
      es: Témalo toda la descendencia de Israel, * porque no desdeñó ni despreció la súplica del pobre,
      pt: Tema-o toda a descendência de Israel, * porque Ele não desdenhou nem desprezou a súplica do pobre,
    nec-avertit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 26 }
      es: ni apartó de mí su rostro, * y cuando clamé a Él, me escuchó.
      pt: nem desviou de mim a sua face, * e, quando clamei a Ele, me ouviu.
    apud-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 27 }
      es: Ante Ti mi alabanza en la gran asamblea; * cumpliré mis votos en presencia de los que lo temen.
      pt: Diante de Vós o meu louvor na grande assembleia; * cumprirei os meus votos na presença dos que o temem.
    edent-pauperes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 28 }
      es: Comerán los pobres y quedarán saciados, y alabarán al Señor los que lo buscan; * vivirán sus corazones por los siglos de los siglos.
      pt: Os pobres comerão e ficarão saciados, e louvarão o Senhor os que o buscam; * os seus corações viverão pelos séculos dos séculos.
    reminiscentur-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 29 }
      es: Se acordarán y se convertirán al Señor * todos los confines de la tierra,
      pt: Hão de lembrar-se e converter-se ao Senhor * todos os confins da terra,
    et-adorabunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 30 }
      es: y adorarán en su presencia * todas las familias de las naciones.
      pt: e adorarão na sua presença * todas as famílias das nações.
    quoniam-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 31 }
      es: Porque del Señor es el reino, * y Él dominará sobre las naciones.
      pt: Porque do Senhor é o reino, * e Ele dominará sobre as nações.
    manducaverunt-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 32 }
      es: Comieron y adoraron todos los opulentos de la tierra; * en su presencia se postrarán todos los que bajan a la tierra.
      pt: Comeram e adoraram todos os opulentos da terra; * na sua presença se prostrarão todos os que descem à terra.
    et-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 33 }
      es: Y mi alma vivirá para Él, * y mi descendencia le servirá.
      pt: E a minha alma viverá para Ele, * e a minha descendência o servirá.
    annuntiabitur-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 34 }
      es: Será anunciada al Señor la generación venidera, * y los cielos anunciarán su justicia al pueblo que ha de nacer, que el Señor ha hecho.
      pt: Será anunciada ao Senhor a geração vindoura, * e os céus anunciarão a sua justiça ao povo que há de nascer, que o Senhor fez.

psalm-22:
  from: do:horas/Psalterium/Psalmorum/Psalm22
  keep: pauses
  checksum: uicxkbeb
  rows:
    dominus-regit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 1 }
      es: El Señor me guía, y nada me faltará; * en lugar de pastos, allí me ha colocado.
      pt: O Senhor me guia, e nada me faltará; * em lugar de pastagens, ali me colocou.
    super-aquam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 2 }
      es: Junto a aguas que reconfortan me ha criado; * ha convertido mi alma.
      pt: Junto a águas que reconfortam me criou; * converteu a minha alma.
    deduxit-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 3 }
      es: Me ha conducido por sendas de justicia, * por amor de su nombre.
      pt: Conduziu-me por veredas de justiça, * por amor do seu nome.
    nam-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 4 }
      es: Pues aunque camine en medio de la sombra de la muerte, no temeré los males, * porque Tú estás conmigo.
      pt: Pois, ainda que eu ande no meio da sombra da morte, não temerei os males, * porque Vós estais comigo.
    virga-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 5 }
      es: Tu vara y tu cayado, * ellos me han consolado.
      pt: A vossa vara e o vosso cajado, * foram eles que me consolaram.
    parasti-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 6 }
      es: Has preparado ante mí una mesa, * frente a los que me afligen.
      pt: Preparastes diante de mim uma mesa, * em face dos que me afligem.
    impinguasti-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 7 }
      es: Has ungido con óleo mi cabeza, * y mi cáliz que embriaga, ¡cuán excelente es!
      pt: Ungistes com óleo a minha cabeça, * e o meu cálice que inebria, como é excelente!
    et-misericordia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 8 }
      es: Y tu misericordia me seguirá * todos los días de mi vida,
      pt: E a vossa misericórdia me seguirá * todos os dias da minha vida,
    et-ut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 9 }
      es: para que habite en la casa del Señor * por largos días.
      pt: para que eu habite na casa do Senhor * por longos dias.

psalm-71:
  from: do:horas/Psalterium/Psalmorum/Psalm71
  keep: pauses
  checksum: czthmozy
  rows:
    deus-iudicium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 1 }
      es: Oh Dios, da tu juicio al rey, * y tu justicia al hijo del rey,
      pt: Ó Deus, dai o vosso juízo ao rei, * e a vossa justiça ao filho do rei,
    iudicare-populum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 2 }
      es: para que juzgue a tu pueblo con justicia, * y a tus pobres con rectitud.
      pt: para que julgue o vosso povo com justiça, * e os vossos pobres com retidão.
    suscipiant-montes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 3 }
      es: Reciban los montes la paz para el pueblo, * y los collados la justicia.
      pt: Recebam os montes a paz para o povo, * e as colinas a justiça.
    iudicabit-pauperes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 4 }
      es: Juzgará a los pobres del pueblo, y salvará a los hijos de los pobres, * y humillará al calumniador.
      pt: Ele julgará os pobres do povo, e salvará os filhos dos pobres, * e humilhará o caluniador.
    et-permanebit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 5 }
      es: Y permanecerá con el sol, y desde antes de la luna, * de generación en generación.
      pt: E permanecerá com o sol, e desde antes da lua, * de geração em geração.
    descendet-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 6 }
      es: Descenderá como la lluvia sobre el vellón, * y como la llovizna que gotea sobre la tierra.
      pt: Descerá como a chuva sobre o velo, * e como o chuvisco que goteja sobre a terra.
    orietur-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 7 }
      es: En sus días nacerá la justicia y la abundancia de la paz, * hasta que desaparezca la luna.
      pt: Nos seus dias nascerá a justiça e a abundância da paz, * até que desapareça a lua.
    et-dominabitur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 8 }
      es: Y dominará de mar a mar, * y desde el río hasta los confines del orbe.
      pt: E dominará de mar a mar, * e desde o rio até os confins do mundo.
    coram-illo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 9 }
      es: Ante Él se postrarán los etíopes, * y sus enemigos lamerán la tierra.
      pt: Diante dele se prostrarão os etíopes, * e os seus inimigos lamberão a terra.
    reges-tharsis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 10 }
      es: Los reyes de Tarsis y las islas ofrecerán presentes; * los reyes de Arabia y de Saba traerán dones.
      pt: Os reis de Társis e as ilhas oferecerão presentes; * os reis da Arábia e de Sabá trarão dons.
    et-adorabunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 11 }
      es: Y lo adorarán todos los reyes de la tierra; * todas las naciones le servirán.
      pt: E todos os reis da terra o adorarão; * todas as nações o servirão.
    quia-liberabit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 12 }
      es: Porque librará del poderoso al pobre, * y al pobre que no tenía quien lo ayudara.
      pt: Porque livrará do poderoso o pobre, * e o pobre que não tinha quem o ajudasse.
    parcet-pauperi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 13 }
      es: Se apiadará del pobre y del desvalido, * y salvará las almas de los pobres.
      pt: Terá piedade do pobre e do desvalido, * e salvará as almas dos pobres.
    ex-usuris:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 14 }
      es: De la usura y de la iniquidad rescatará sus almas, * y el nombre de ellos será honroso ante Él.
      pt: Da usura e da iniquidade resgatará as suas almas, * e o nome deles será honrado diante dele.
    et-vivet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 15 }
      es: Y vivirá, y se le dará del oro de Arabia, y por Él adorarán siempre; * todo el día lo bendecirán.
      pt: E viverá, e lhe será dado do ouro da Arábia, e por Ele adorarão sempre; * o dia todo o bendirão.
    et-erit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 16 }
      es: Y habrá sustento en la tierra, en las cumbres de los montes; su fruto se alzará por encima del Líbano, * y florecerán los de la ciudad como la hierba de la tierra.
      pt: E haverá sustento na terra, no cume dos montes; o seu fruto se erguerá acima do Líbano, * e os da cidade florescerão como a erva da terra.
    sit-nomen:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 17 }
      es: Sea su nombre bendito por los siglos; * desde antes del sol permanece su nombre.
      pt: Seja o seu nome bendito pelos séculos; * desde antes do sol permanece o seu nome.
    et-benedicentur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 18 }
      es: Y en Él serán bendecidas todas las tribus de la tierra; * todas las naciones lo engrandecerán.
      pt: E nele serão abençoadas todas as tribos da terra; * todas as nações o engrandecerão.
    benedictus-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 19 }
      es: Bendito sea el Señor, Dios de Israel, * el único que hace maravillas.
      pt: Bendito seja o Senhor, Deus de Israel, * o único que faz maravilhas.
    et-benedictum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 20 }
      es: Y bendito sea el nombre de su majestad para siempre, * y de su majestad se llenará toda la tierra. Así sea, así sea.
      pt: E bendito seja o nome da sua majestade para sempre, * e da sua majestade se encherá toda a terra. Assim seja, assim seja.

domini-est-terra-fundavit:
  from: do:horas/Psalterium/Psalmorum/Psalm23
  keep: pauses
  checksum: odqghdps
  rows:
    domini-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 1 }
      es: Del Señor es la tierra y cuanto la llena, * el orbe y todos los que en él habitan.
      pt: Do Senhor é a terra e tudo o que ela contém, * o mundo e todos os que nele habitam.
    quia-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 2 }
      es: Porque Él lo fundó sobre los mares * y lo asentó sobre los ríos.
      pt: Porque Ele o fundou sobre os mares * e o assentou sobre os rios.

attollite-portas-principes:
  from: do:horas/Psalterium/Psalmorum/Psalm23
  keep: pauses
  checksum: vmzoozln
  rows:
    attollite-portas:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 7 }
      es: Alzad, príncipes, vuestras puertas, y elevaos, puertas eternas, * y entrará el Rey de la gloria.
      pt: Levantai, príncipes, as vossas portas, e elevai-vos, portas eternas, * e entrará o Rei da glória.
    quis-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 8 }
      es: ¿Quién es este Rey de la gloria? * El Señor fuerte y poderoso, el Señor poderoso en la batalla.
      pt: Quem é este Rei da glória? * O Senhor forte e poderoso, o Senhor poderoso na batalha.

attollite-portas-principes-elevamini:
  from: do:horas/Psalterium/Psalmorum/Psalm23
  line: 9
  keep: pauses
  checksum: eqrwdbqs
  rows:
    attollite-portas:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 7 }
      es: Alzad, príncipes, vuestras puertas, y elevaos, puertas eternas, * y entrará el Rey de la gloria.
      pt: Levantai, príncipes, as vossas portas, e elevai-vos, portas eternas, * e entrará o Rei da glória.
    quis-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 10 }
      es: ¿Quién es este Rey de la gloria? * El Señor de los ejércitos, Él es el Rey de la gloria.
      pt: Quem é este Rei da glória? * O Senhor dos exércitos, Ele é o Rei da glória.

psalm-46:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: nutakdef
  rows:
    omnes-gentes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 1 }
      es: Naciones todas, batid palmas; * aclamad a Dios con voces de regocijo.
      pt: Nações todas, batei palmas; * aclamai a Deus com vozes de exultação.
    quoniam-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 2 }
      es: Porque el Señor es excelso y temible, * Rey grande sobre toda la tierra.
      pt: Porque o Senhor é excelso e temível, * grande Rei sobre toda a terra.

subiecit-populos-nobis:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: ijegpdqe
  rows:
    subiecit-populos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 3 }
      es: Nos sometió los pueblos, * y puso las naciones bajo nuestros pies.
      pt: Submeteu a nós os povos, * e pôs as nações debaixo dos nossos pés.
    elegit-nobis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 4 }
      es: Eligió para nosotros su heredad, * la hermosura de Jacob, que Él amó.
      pt: Escolheu para nós a sua herança, * a beleza de Jacó, que Ele amou.

ascendit-deus-in-iubilo:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: tlpsgwgr
  rows:
    ascendit-deus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 5 }
      es: Subió Dios entre voces de júbilo, * y el Señor al son de la trompeta.
      pt: Deus subiu entre vozes de júbilo, * e o Senhor ao som da trombeta.
    psallite-deo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 6 }
      es: Cantad salmos a nuestro Dios, cantad; * cantad salmos a nuestro Rey, cantad.
      pt: Cantai salmos ao nosso Deus, cantai; * cantai salmos ao nosso Rei, cantai.

quoniam-rex-omnis:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: bszcylow
  rows:
    quoniam-rex:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 7 }
      es: Porque Dios es el Rey de toda la tierra, * cantad salmos con sabiduría.
      pt: Porque Deus é o Rei de toda a terra, * cantai salmos com sabedoria.
    regnabit-deus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 8 }
      es: Dios reinará sobre las naciones; * Dios está sentado en su santo trono.
      pt: Deus reinará sobre as nações; * Deus está sentado no seu santo trono.

principes-populorum-congregati:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: idhnznkt
  rows:
    principes-populorum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 9 }
      es: Los príncipes de los pueblos se han reunido con el Dios de Abrahán, * porque los dioses fuertes de la tierra han sido grandemente ensalzados.
      pt: Os príncipes dos povos se reuniram com o Deus de Abraão, * porque os deuses fortes da terra foram grandemente exaltados.
