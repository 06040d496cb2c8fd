eccli-36-1-10:
  from: do:missa/Tempora/Quad1-6:LectioL4
  checksum: dfqquemw
  title: sapient
  citation: Eccli 36:1-10
  rows:
    miserere-nostri:
      verse: Eccli 36:1
      es: Ten piedad de nosotros, Dios de todas las cosas, y míranos, y muéstranos la luz de tus misericordias;
    et-immitte:
      verse: Eccli 36:2
      es: e infunde tu temor en las naciones que no te han buscado, para que conozcan que no hay más Dios que Tú, y pregonen tus grandezas.
      pt: { reword: { as grandezas das tuas maravilhas: as tuas grandezas } }
    alleva-manum:
      verse: Eccli 36:3
      es: Alza tu mano sobre las naciones extranjeras, para que vean tu poder.
    sicut-enim:
      verse: Eccli 36:4
      es: Porque, así como a la vista de ellas has sido santificado en nosotros, así a nuestra vista serás engrandecido en ellas,
    ut-cognoscant:
      verse: Eccli 36:5
      es: para que te conozcan, como también nosotros hemos conocido que no hay Dios fuera de Ti, Señor.
    innova-signa:
      verse: Eccli 36:6
      es: Renueva los prodigios y haz nuevas maravillas.
    glorifica-manum:
      verse: Eccli 36:7
      es: Glorifica tu mano y tu brazo derecho.
    excita-furorem:
      verse: Eccli 36:8
      es: Despierta tu furor y derrama tu ira.
    tolle-adversarium:
      verse: Eccli 36:9
      es: Quita de en medio al adversario y abate al enemigo.
    festina-tempus:
      verse: Eccli 36:10
      en: { reword: { works.: 'works, O Lord our God.' } }
      es: Apresura el tiempo y acuérdate del fin, para que pregonen tus maravillas, Señor, Dios nuestro.
      pt: { reword: { maravilhas.: 'maravilhas, Senhor nosso Deus.' } }

eccli-24-14-16:
  from: do:missa/Commune/C11:Lectio
  checksum: ffuusadx
  title: sapient
  citation: Eccli 24:14-16
  rows:
    ab-initio:
      verse: Eccli 24:14
      es: Desde el principio y antes de los siglos fui creada, y hasta el siglo venidero no dejaré de existir, y en la morada santa serví delante de Él.
    et-sic:
      verse: Eccli 24:15
      es: Y así fui establecida en Sion, y asimismo reposé en la ciudad santificada, y en Jerusalén está mi poder.
    et-radicavi:
      verse: Eccli 24:16
      es: Y eché raíces en un pueblo glorioso, y en la porción de mi Dios, que es su heredad, y en la plenitud de los santos está mi morada.
      pt: { reword: { assistência: morada } }

eccli-36-1-10-saeculorum:
  from: do:missa/Commune/Propaganda:Lectio
  checksum: ovlavevw
  title: sapient
  citation: Eccli 36:1-10, 17-19
  rows:
    miserere-nostri:
      verse: Eccli 36:1
      es: Ten piedad de nosotros, Dios de todas las cosas, y míranos, y muéstranos la luz de tus misericordias;
    et-immitte:
      verse: Eccli 36:2
      es: e infunde tu temor en las naciones que no te han buscado, para que conozcan que no hay más Dios que Tú, y pregonen tus grandezas.
      pt: { reword: { as grandezas das tuas maravilhas: as tuas grandezas } }
    alleva-manum:
      verse: Eccli 36:3
      es: Alza tu mano sobre las naciones extranjeras, para que vean tu poder.
    sicut-enim:
      verse: Eccli 36:4
      es: Porque, así como a la vista de ellas has sido santificado en nosotros, así a nuestra vista serás engrandecido en ellas,
    ut-cognoscant:
      verse: Eccli 36:5
      es: para que te conozcan, como también nosotros hemos conocido que no hay Dios fuera de Ti, Señor.
    innova-signa:
      verse: Eccli 36:6
      es: Renueva los prodigios y haz nuevas maravillas.
    glorifica-manum:
      verse: Eccli 36:7
      es: Glorifica tu mano y tu brazo derecho.
    excita-furorem:
      verse: Eccli 36:8
      es: Despierta tu furor y derrama tu ira.
    tolle-adversarium:
      verse: Eccli 36:9
      es: Quita de en medio al adversario y abate al enemigo.
    festina-tempus:
      verse: Eccli 36:10
      es: Apresura el tiempo y acuérdate del fin, para que pregonen tus maravillas.
    da-testimonium:
      verse: Eccli 36:17
      es: Da testimonio a los que desde el principio son criaturas tuyas, y haz revivir las profecías que pronunciaron en tu nombre los antiguos profetas.
      pt: { reword: { verifica as: cumpre as } }
    da-mercedem:
      verse: Eccli 36:18
      es: Da la recompensa a los que esperan en Ti, para que tus profetas sean hallados fieles; y escucha las oraciones de tus siervos,
    secundum-benedictionem:
      verse: Eccli 36:19
      es: según la bendición de Aarón sobre tu pueblo, y guíanos por el camino de la justicia, y sepan todos los que habitan la tierra que Tú eres el Dios que contempla los siglos.
      pt: { reword: { inspetor dos séculos: que contempla os séculos } }

sap-10-10-14:
  from: do:missa/Commune/C2a:Lectio
  checksum: zamqrbcw
  title: sapient
  citation: Sap 10:10-14
  rows:
    iustum-deduxit:
      verse: Sap 10:10
      en:
        reword:
          She conducted: The Lord conducted
          just, when he fled from his brother’s wrath,: just
      es: El Señor condujo al justo por caminos rectos, y le mostró el reino de Dios, y le dio la ciencia de los santos; lo enriqueció en sus trabajos y colmó de fruto sus fatigas.
      pt:
        reword:
          Esta é a que: O Senhor
          quando fugia da ira de seu irmão e: e
          a que o enriqueceu: enriqueceu-o
    in-fraude:
      verse: Sap 10:11
      en: { reword: { she stood: he stood } }
      es: Lo asistió ante el fraude de los que lo asediaban, y lo hizo rico.
    custodivit-illum:
      verse: Sap 10:12
      en: { reword: { She kept: He kept, she defended: he defended } }
      es: Lo guardó de sus enemigos y lo defendió de los seductores, y le deparó un duro combate, para que venciera y supiera que la sabiduría es más poderosa que todo.
    haec-venditum:
      verse: Sap 10:13
      es: Ella no abandonó al justo cuando fue vendido, sino que lo libró de los pecadores; y bajó con él al foso,
    et-in:
      verse: Sap 10:14
      en: { reword: { and gave him: and the Lord our God gave him } }
      es: y no lo abandonó en las cadenas, hasta traerle el cetro del reino y el poder contra los que lo oprimían; y mostró que eran mentirosos los que lo habían difamado; y le dio gloria eterna el Señor, nuestro Dios.
      pt:
        reword: { e lhe deu uma nomeada: e o Senhor nosso Deus lhe deu uma glória, deprimiam: oprimiam }

sap-5-1-5:
  from: do:missa/Commune/C2p:Lectio
  checksum: utjivzds
  title: sapient
  citation: Sap 5:1-5
  rows:
    stabunt-iusti:
      verse: Sap 5:1
      en: { reword: { Then shall the just: The just shall } }
      es: Los justos se alzarán con gran firmeza frente a los que los afligieron y les arrebataron el fruto de sus trabajos.
      pt: { reword: { Então se levantarão: Levantar-se-ão } }
    videntes-turbabuntur:
      verse: Sap 5:2
      es: Estos, al verlos, se turbarán con horrible temor, y se asombrarán de lo repentino de aquella salvación inesperada,
    dicentes-intra:
      verse: Sap 5:3
      es: 'diciendo para sí, arrepentidos y gimiendo por la angustia de su espíritu: Estos son los que en otro tiempo tuvimos por objeto de burla y por ejemplo de oprobio.'
    nos-insensati:
      verse: Sap 5:4
      es: Nosotros, insensatos, teníamos su vida por locura y su fin por deshonroso;
    ecce-quomodo:
      verse: Sap 5:5
      es: mirad cómo han sido contados entre los hijos de Dios, y entre los santos está su suerte.

eccli-45-1-6:
  from: do:missa/Commune/C5b:Lectio
  checksum: udmjhhmk
  title: sapient
  citation: Eccli 45:1-6
  rows:
    dilectus-deo:
      verse: Eccli 45:1
      en: { reword: { Moses was: He was } }
      es: Fue amado de Dios y de los hombres, y su memoria es bendita.
      pt: { starts: foi amado, reword: { cuja: a sua } }
    similem-illum:
      verse: Eccli 45:2
      es: Dios lo hizo semejante a los santos en la gloria, y lo engrandeció para temor de los enemigos, y con sus palabras hizo cesar los portentos.
    glorificavit-illum:
      verse: Eccli 45:3
      es: Lo glorificó en presencia de los reyes, y le dio mandatos delante de su pueblo, y le mostró su gloria.
    in-fide:
      verse: Eccli 45:4
      es: Por su fe y su mansedumbre lo hizo santo, y lo eligió de entre toda carne.
    audivit-enim:
      verse: Eccli 45:5
      es: Porque lo escuchó a él y oyó su voz, y lo hizo entrar en la nube.
    et-dedit:
      verse: Eccli 45:6
      en: { before: that he might }
      es: Y le dio cara a cara los preceptos, y la ley de vida y de enseñanza.
      pt: { before: para ensinar }

eccli-51-13-17:
  from: do:missa/Commune/C6-1:Lectio
  checksum: yafqumdm
  title: sapient
  citation: Eccli 51:13-17
  rows:
    domine-deus:
      verse: Eccli 51:13
      en: { reword: { Thou hast: 'O Lord my God, thou hast' } }
      es: Señor, Dios mío, ensalzaste mi morada sobre la tierra, y yo te supliqué ante la muerte que se precipitaba.
      pt:
        reword:
          Tu me: Senhor meu Deus, tu me
          arrebatado: arrebatada
          que me livrasses de ser arrebatada na: por causa da
    invocavi-dominum:
      verse: Eccli 51:14
      es: Invoqué al Señor, Padre de mi Señor, para que no me dejara sin auxilio en el día de mi tribulación y en el tiempo de los soberbios.
    laudabo-nomen:
      verse: Eccli 51:15
      es: Alabaré tu nombre sin cesar y lo celebraré con acción de gracias, pues fue escuchada mi oración.
    et-liberasti:
      verse: Eccli 51:16
      es: Y me libraste de la perdición, y me sacaste del tiempo malo.
    propterea-confitebor:
      verse: Eccli 51:17
      en: { reword: { and bless the name of the Lord: O Lord our God } }
      es: Por eso te daré gracias y te cantaré alabanzas, Señor, Dios nuestro.
      pt: { reword: { e bendirei o Nome do Senhor: Senhor nosso Deus } }

eccli-51-1-8:
  from: do:missa/Commune/C6:Lectio
  checksum: flxurrcu
  title: sapient
  citation: Eccli 51:1-8, 12
  rows:
    confitebor-tibi:
      verse: Eccli 51:1
      en: { starts: I will give }
      es: Te daré gracias, Señor y Rey, y te alabaré, oh Dios, Salvador mío.
      pt: { starts: glorificar, reword: { soberano rei: Senhor e Rei } }
    confitebor-nomini:
      verse: Eccli 51:2
      es: Daré gracias a tu nombre, porque te has hecho mi auxilio y mi protector,
    et-liberasti:
      verse: Eccli 51:3
      es: y has librado mi cuerpo de la perdición, del lazo de la lengua inicua y de los labios de los que forjan mentiras, y delante de los que me acosaban te has hecho mi auxilio.
    et-liberasti-me:
      verse: Eccli 51:4
      es: Y, según la gran misericordia de tu nombre, me has librado de los que rugían, dispuestos a devorarme,
    de-manibus:
      verse: Eccli 51:5
      es: de las manos de los que buscaban mi vida, y de las puertas de las tribulaciones que me cercaron;
    a-pressura:
      verse: Eccli 51:6
      es: del ahogo de la llama que me rodeó, y en medio del fuego no fui abrasada;
    de-altitudine:
      verse: Eccli 51:7
      es: de la profundidad del seno del infierno, y de la lengua impura, y de la palabra mentirosa, del rey inicuo y de la lengua injusta.
    laudabit-usque:
      verse: Eccli 51:8
      en: { reword: { death.: 'death:' } }
      es: Mi alma alabará al Señor hasta la muerte,
    quoniam-eruis:
      verse: Eccli 51:12
      en: { reword: { How thou: For thou, 'thee, O Lord,': 'thee,', nations.: 'nations, O Lord our God.' } }
      es: porque salvas a los que esperan en Ti, y los libras de las manos de las naciones, Señor, Dios nuestro.
      pt: { reword: { Porque: porque, 'ti, Senhor,': 'ti,', nações.: 'nações, Senhor nosso Deus.' } }

sap-3-1-8:
  from: do:missa/Commune/C3:Lectio
  checksum: xpyawied
  title: sapient
  citation: Sap 3:1-8
  rows:
    iustorum-animae:
      verse: Sap 3:1
      en: { starts: the souls }
      es: Las almas de los justos están en la mano de Dios, y no los tocará el tormento de la muerte.
      pt: { starts: as almas }
    visi-sunt:
      verse: Sap 3:2
      es: A los ojos de los insensatos pareció que morían, y su salida fue tenida por desgracia,
    et-quod:
      verse: Sap 3:3
      es: y su partida de entre nosotros, por exterminio; pero ellos están en paz.
    et-si:
      verse: Sap 3:4
      es: Y aunque delante de los hombres padecieron tormentos, su esperanza está llena de inmortalidad.
    in-paucis:
      verse: Sap 3:5
      es: Afligidos en poco, serán recompensados en mucho, porque Dios los puso a prueba y los halló dignos de sí.
    tamquam-aurum:
      verse: Sap 3:6
      es: Los probó como oro en el crisol, y los aceptó como víctima de holocausto, y a su tiempo mirará por ellos.
    fulgebunt-iusti:
      verse: Sap 3:7
      es: Brillarán los justos, y correrán como chispas por un cañaveral.
      pt: { reword: { discorrerão: correrão } }
    iudicabunt-nationes:
      verse: Sap 3:8
      es: Juzgarán a las naciones y dominarán a los pueblos, y su Señor reinará para siempre.

eccli-31-8-11:
  from: do:missa/Commune/C5:Lectio
  checksum: fzkvhhjl
  title: sapient
  citation: Eccli 31:8-11
  rows:
    beatus-vir:
      verse: Eccli 31:8
      en: { reword: { rich man: man } }
      es: Bienaventurado el varón que fue hallado sin mancha, y que no se fue tras el oro, ni puso su esperanza en el dinero y en los tesoros.
      pt: { reword: { 'o rico,': o homem } }
    quis-est:
      verse: Eccli 31:9
      es: ¿Quién es este, y lo alabaremos? Porque hizo maravillas en su vida.
    qui-probatus:
      verse: Eccli 31:10
      es: El que fue probado en ello y resultó perfecto tendrá gloria eterna; el que pudo transgredir y no transgredió, hacer el mal y no lo hizo.
    ideo-stabilita:
      verse: Eccli 31:11
      es: Por eso sus bienes están asegurados en el Señor, y toda la asamblea de los santos pregonará sus limosnas.

eccli-44-16-27:
  from: do:missa/Commune/C4:Lectio
  checksum: hoxfdaca
  title: sapient
  citation: Eccli 44:16-27; 45:3-20
  rows:
    ecce-sacerdos:
      en: 'Behold a great priest, who in his days pleased God, and was found just: and in the time of wrath he was made a reconciliation.'
      es: He aquí el gran sacerdote, que en sus días agradó a Dios y fue hallado justo, y en el tiempo de la ira vino a ser reconciliación.
      pt: Eis o grande sacerdote, que nos seus dias agradou a Deus e foi achado justo, e no tempo da ira se tornou reconciliação.
    non-est:
      en: There was not found the like to him, who kept the law of the Most High.
      es: No se halló otro semejante a él, que guardó la ley del Altísimo.
      pt: Não se achou outro semelhante a ele, que guardou a lei do Altíssimo.
    ideo-iureiurando:
      en: Therefore by an oath the Lord made him to increase among his people.
      es: Por eso, con juramento, el Señor lo hizo crecer en su pueblo.
      pt: Por isso, com juramento, o Senhor o fez crescer no seu povo.
    benedictionem-omnium:
      en: He gave him the blessing of all nations, and confirmed His covenant upon his head.
      es: Le dio la bendición de todas las naciones, y confirmó su alianza sobre su cabeza.
      pt: Deu-lhe a bênção de todas as nações, e confirmou a sua aliança sobre a cabeça dele.
    agnovit-eum:
      en: 'He acknowledged him in His blessings: He kept for him His mercy: and he found grace before the eyes of the Lord.'
      es: Lo reconoció con sus bendiciones, le conservó su misericordia; y él halló gracia ante los ojos del Señor.
      pt: Reconheceu-o com as suas bênçãos, conservou-lhe a sua misericórdia; e ele achou graça diante dos olhos do Senhor.
    magnificavit-eum:
      en: 'He made him great in the sight of kings: and gave him a crown of glory.'
      es: Lo engrandeció en presencia de los reyes, y le dio una corona de gloria.
      pt: Engrandeceu-o na presença dos reis, e deu-lhe uma coroa de glória.
    statuit-illi:
      en: 'He established an everlasting covenant with him, and gave him a great priesthood: and made him blessed in glory,'
      es: Estableció con él una alianza eterna, y le dio el gran sacerdocio, y lo hizo dichoso en la gloria,
      pt: Estabeleceu com ele uma aliança eterna, e deu-lhe o grande sacerdócio, e o tornou feliz na glória,
    fungi-sacerdotio:
      en: to fulfil the priestly office, and to have praise in His name, and to offer Him worthy incense for an odour of sweetness.
      es: para ejercer el sacerdocio, y tener alabanza en su nombre, y ofrecerle incienso digno en olor de suavidad.
      pt: para exercer o sacerdócio, e ter louvor em seu nome, e oferecer-lhe incenso digno em odor de suavidade.

prov-31-10-31:
  from: do:missa/Commune/C7a:Lectio
  checksum: dlsmxkha
  title: sapient
  citation: Prov 31:10-31
  rows:
    mulierem-fortem:
      verse: Prov 31:10
      es: ¿Quién hallará una mujer fuerte? Su valor es como el de lo traído de lejos y de los últimos confines.
    confidit-in:
      verse: Prov 31:11
      es: En ella confía el corazón de su marido, y no tendrá necesidad de botín.
    reddet-ei:
      verse: Prov 31:12
      es: Ella le devolverá bien, y no mal, todos los días de su vida.
    quaesivit-lanam:
      verse: Prov 31:13
      es: Buscó lana y lino, y trabajó con la destreza de sus manos.
    facta-est:
      verse: Prov 31:14
      es: Se hizo como nave de mercader, que trae de lejos su pan.
    et-de:
      verse: Prov 31:15
      es: Y se levantó de noche, y repartió la ración a los de su casa, y el alimento a sus criadas.
    consideravit-agrum:
      verse: Prov 31:16
      es: Examinó un campo y lo compró; con el fruto de sus manos plantó una viña.
    accinxit-fortitudine:
      verse: Prov 31:17
      es: Ciñó de fortaleza su cintura y robusteció su brazo.
    gustavit-et:
      verse: Prov 31:18
      es: Gustó y vio que su negocio es bueno; no se apagará de noche su lámpara.
    manum-suam:
      verse: Prov 31:19
      es: Puso su mano en cosas fuertes, y sus dedos tomaron el huso.
    manum-suam-aperuit:
      verse: Prov 31:20
      es: Abrió su mano al necesitado, y extendió sus palmas al pobre.
    non-timebit:
      verse: Prov 31:21
      es: No temerá para su casa los fríos de la nieve, porque todos los de su casa llevan vestido doble.
    stragulatam-vestem:
      verse: Prov 31:22
      es: Se hizo un manto de tapicería; de lino fino y de púrpura es su vestido.
      pt: { reword: { móveis: vestes } }
    nobilis-in:
      verse: Prov 31:23
      es: Ilustre es su marido en las puertas, cuando se sienta con los ancianos del país.
    sindonem-fecit:
      verse: Prov 31:24
      es: Tejió un lienzo fino y lo vendió, y entregó un ceñidor al cananeo.
      pt: { reword: { lenços: tecidos } }
    fortitudo-et:
      verse: Prov 31:25
      es: Fortaleza y decoro son su vestido, y reirá en el último día.
    os-suum:
      verse: Prov 31:26
      es: Abrió su boca a la sabiduría, y la ley de la clemencia está en su lengua.
    consideravit-semitas:
      verse: Prov 31:27
      es: Vigiló las sendas de su casa, y no comió ociosa el pan.
    surrexerunt-filii:
      verse: Prov 31:28
      es: Se levantaron sus hijos y la proclamaron dichosísima; también su marido, y la alabó.
    multae-filiae:
      verse: Prov 31:29
      es: Muchas hijas reunieron riquezas; tú las has superado a todas.
    fallax-gratia:
      verse: Prov 31:30
      es: Engañosa es la gracia y vana la hermosura; la mujer que teme al Señor, esa será alabada.
    date-ei:
      verse: Prov 31:31
      es: Dadle del fruto de sus manos, y que sus obras la alaben en las puertas.

eccli-39-6-14:
  from: do:missa/Commune/C4a:Lectio in 2 loco
  checksum: dabljxln
  title: sapient
  citation: Eccli 39:6-14
  rows:
    iustus-cor:
      verse: Eccli 39:6
      en: { reword: { He will give: The just man will give } }
      es: El justo aplicará su corazón a velar de madrugada ante el Señor, que lo hizo, y suplicará en presencia del Altísimo.
      pt: { reword: { Aplicará: O justo aplicará } }
    aperiet-os:
      verse: Eccli 39:7
      es: Abrirá su boca en oración, y pedirá perdón por sus pecados.
    si-enim:
      verse: Eccli 39:8
      es: Porque, si el gran Señor lo quiere, lo llenará del espíritu de inteligencia;
    et-ipse:
      verse: Eccli 39:9
      es: y él derramará como lluvia las palabras de su sabiduría, y en la oración alabará al Señor;
      pt: { reword: { chuveiros: chuvas } }
    et-ipse-diriget:
      verse: Eccli 39:10
      es: y él dirigirá su consejo y su saber, y meditará en sus secretos.
      pt: { reword: { consultará nas suas dúvidas: meditará nos seus segredos } }
    ipse-palam:
      verse: Eccli 39:11
      es: Él dará a conocer la enseñanza de su doctrina, y se gloriará en la ley de la alianza del Señor.
    collaudabunt-multi:
      verse: Eccli 39:12
      es: Muchos alabarán su sabiduría, y jamás será borrada.
    non-recedet:
      verse: Eccli 39:13
      es: No se perderá su memoria, y su nombre será buscado de generación en generación.
    sapientiam-eius:
      verse: Eccli 39:14
      es: Las naciones pregonarán su sabiduría, y la Iglesia proclamará su alabanza.

sap-5-16-20:
  from: do:missa/Commune/C3a:Lectio
  checksum: gzuntaoq
  title: sapient
  citation: Sap 5:16-20
  rows:
    iusti-autem:
      verse: Sap 5:16
      es: Mas los justos vivirán para siempre, y en el Señor está su recompensa, y el cuidado de ellos, en el Altísimo.
    ideo-accipient:
      verse: Sap 5:17
      es: Por eso recibirán de la mano del Señor un reino de gloria y una diadema de hermosura, porque los cubrirá con su diestra y los defenderá con su santo brazo.
    accipiet-armaturam:
      verse: Sap 5:18
      es: Su celo tomará la armadura, y armará a la creación para vengarse de los enemigos.
    induet-pro:
      verse: Sap 5:19
      es: Vestirá por coraza la justicia, y tomará por yelmo el juicio certero.
    sumet-scutum:
      verse: Sap 5:20
      es: Tomará por escudo invencible la equidad.

eccli-44-1-15:
  from: do:missa/Sancti/02-12:Lectio
  checksum: vnlprwkv
  title: sapient
  citation: Eccli 44:1-15
  rows:
    laudemus-viros:
      verse: Eccli 44:1
      es: Alabemos a los varones gloriosos, y a nuestros padres en su generación.
    multam-gloriam:
      verse: Eccli 44:2
      es: Mucha gloria obró el Señor con su magnificencia desde antiguo.
    dominantes-in:
      verse: Eccli 44:3
      es: Gobernaron en sus dominios, hombres grandes por su fortaleza y dotados de prudencia, que mostraban entre los profetas la dignidad de los profetas,
    et-imperantes:
      verse: Eccli 44:4
      es: y mandaban en el pueblo de su tiempo, y con la fuerza de su prudencia daban a los pueblos palabras santísimas.
    in-peritia:
      verse: Eccli 44:5
      es: Con su pericia buscaron melodías musicales, y recitaron los cánticos de las Escrituras.
    homines-divites:
      verse: Eccli 44:6
      es: Fueron hombres ricos en virtud, amantes de la belleza, que vivían en paz en sus casas.
    omnes-isti:
      verse: Eccli 44:7
      es: Todos ellos alcanzaron gloria en las generaciones de su pueblo, y en sus días fueron alabados.
    qui-de:
      verse: Eccli 44:8
      es: Los que de ellos nacieron dejaron un nombre que hace contar sus alabanzas.
    et-sunt:
      verse: Eccli 44:9
      es: 'Y hay otros de quienes no queda memoria: perecieron como si no hubieran existido, y nacieron como si no hubieran nacido, y sus hijos con ellos.'
    sed-illi:
      verse: Eccli 44:10
      es: Pero aquellos son varones de misericordia, cuyas obras de piedad no faltaron;
    cum-semine:
      verse: Eccli 44:11
      es: con su descendencia permanecen los bienes;
    hereditas-sancta:
      verse: Eccli 44:12
      es: sus nietos son una herencia santa, y su descendencia se mantuvo en las alianzas;
    et-filii:
      verse: Eccli 44:13
      es: y por ellos sus hijos permanecen para siempre; su descendencia y su gloria no serán abandonadas.
    corpora-ipsorum:
      verse: Eccli 44:14
      es: Sus cuerpos fueron sepultados en paz, y su nombre vive de generación en generación.
    sapientiam-ipsorum:
      verse: Eccli 44:15
      es: Cuenten los pueblos su sabiduría, y anuncie la Iglesia su alabanza.

sap-7-7-14:
  from: do:missa/Sancti/03-07:Lectio
  checksum: snzzfcwn
  title: sapient
  citation: Sap 7:7-14
  rows:
    optavi-et:
      verse: Sap 7:7
      en: { starts: I wished }
      es: Deseé, y me fue dada la inteligencia; e invoqué, y vino a mí el espíritu de sabiduría;
      pt: { starts: desejei, reword: { invoquei o Senhor: invoquei } }
    et-praeposui:
      verse: Sap 7:8
      es: y la preferí a los reinos y a los tronos, y tuve en nada las riquezas en comparación con ella;
    nec-comparavi:
      verse: Sap 7:9
      es: ni le comparé piedra preciosa, porque todo el oro, comparado con ella, es un poco de arena, y ante ella la plata será tenida por barro.
    super-salutem:
      verse: Sap 7:10
      es: La amé más que la salud y la hermosura, y me propuse tenerla por luz, porque su resplandor es inextinguible.
    venerunt-autem:
      verse: Sap 7:11
      es: Y junto con ella me vinieron todos los bienes, e incontables riquezas por sus manos;
    et-laetatus:
      verse: Sap 7:12
      es: y me alegré en todos ellos, porque esta sabiduría iba delante de mí, y yo ignoraba que es la madre de todos ellos.
    quam-sine:
      verse: Sap 7:13
      es: Sin doblez la aprendí y sin envidia la comunico, y no escondo sus riquezas.
    infinitus-enim:
      verse: Sap 7:14
      es: Porque es para los hombres un tesoro infinito; los que se valieron de él se hicieron partícipes de la amistad de Dios, recomendados por los dones de la instrucción.

eccli-24-5:
  from: do:missa/Sancti/05-31:Lectio
  checksum: etfngtmm
  title: sapient
  citation: Eccli 24:5, 7, 9-11, 30-31
  rows:
    ego-ex:
      verse: Eccli 24:5
      es: Yo salí de la boca del Altísimo, primogénita antes de toda criatura;
    ego-in:
      verse: Eccli 24:7
      es: yo habité en las alturas, y mi trono está en una columna de nube.
    in-omni:
      verse: Eccli 24:9
      en: { reword: { And have: I have } }
      es: Estuve en toda la tierra; y en todo pueblo
      pt: { reword: { e estive: Estive } }
    et-in-omni-gente:
      verse: Eccli 24:10
      es: y en toda nación tuve la primacía,
    et-omnium:
      verse: Eccli 24:11
      en: { before: and in all these, reword: { 'low:': low. } }
      es: y con mi poder puse bajo mis pies los corazones de todos, grandes y humildes.
      pt: { before: e em todos estes, reword: { 'pequenos:': pequenos. } }
    qui-audit:
      verse: Eccli 24:30
      es: El que me escucha no será confundido, y los que obran por mí no pecarán.
    qui-elucidant:
      verse: Eccli 24:31
      es: Los que me dan a conocer tendrán la vida eterna.

sap-4-7-14:
  from: do:missa/Sancti/06-04:Lectio
  checksum: dqunmmuy
  title: sapient
  citation: Sap 4:7-14
  rows:
    iustus-si:
      verse: Sap 4:7
      en: { starts: the just }
      es: El justo, aunque lo sorprenda antes de tiempo la muerte, estará en el descanso.
      pt:
        starts: o justo
        reword: { ainda que for colhido de uma apressada morte: se for colhido por uma morte prematura }
    senectus-enim:
      verse: Sap 4:8
      es: 'Porque la vejez venerable no es la de larga duración, ni se cuenta por el número de los años: las canas del hombre son su sensatez,'
      pt: { reword: { são os seus sentimentos: são a sua sensatez } }
    et-aetas:
      verse: Sap 4:9
      es: y la edad de la vejez es una vida sin mancha.
    placens-deo:
      verse: Sap 4:10
      es: Por agradar a Dios fue amado, y, viviendo entre pecadores, fue trasladado.
    raptus-est:
      verse: Sap 4:11
      es: Fue arrebatado para que la malicia no mudara su entendimiento, ni el engaño sedujera su alma.
    fascinatio-enim:
      verse: Sap 4:12
      es: Porque la fascinación de lo frívolo oscurece el bien, y la inconstancia de la concupiscencia trastorna la mente sin malicia.
    consummatus-in:
      verse: Sap 4:13
      es: Llegado en breve a la perfección, llenó largos tiempos,
    placita-enim:
      verse: Sap 4:14
      en: { before: but the people }
      es: porque su alma era agradable a Dios; por eso Él se apresuró a sacarlo de en medio de las iniquidades.
      pt: { before: mas os povos }

eccli-44-10-15:
  from: do:missa/Sancti/06-26:Lectio
  checksum: hpisliau
  title: sapient
  citation: Eccli 44:10-15
  rows:
    hi-viri:
      verse: Eccli 44:10
      en: { starts: these }
      es: Estos son varones de misericordia, cuyas obras de piedad no faltaron;
      pt: { reword: { Mas aqueles: Estes } }
    cum-semine:
      verse: Eccli 44:11
      es: con su descendencia permanecen los bienes;
    hereditas-sancta:
      verse: Eccli 44:12
      es: sus nietos son una herencia santa, y su descendencia se mantuvo en las alianzas;
    et-filii:
      verse: Eccli 44:13
      es: y por ellos sus hijos permanecen para siempre; su descendencia y su gloria no serán abandonadas.
    corpora-ipsorum:
      verse: Eccli 44:14
      es: Sus cuerpos fueron sepultados en paz, y su nombre vive de generación en generación.
    sapientiam-ipsorum:
      verse: Eccli 44:15
      es: Cuenten los pueblos su sabiduría, y anuncie la Iglesia su alabanza.

cant-2-8-14:
  from: do:missa/Sancti/07-02:Lectio
  checksum: cotstngb
  title: sapient
  citation: Cant 2:8-14
  rows:
    ecce-iste:
      verse: Cant 2:8
      en: { starts: behold }
      es: Mirad, él viene saltando por los montes, brincando por las colinas;
      pt: { starts: ei-lo }
    similis-est:
      verse: Cant 2:9
      es: mi amado es semejante a una gacela y a un cervatillo. Mirad, está detrás de nuestra pared, mirando por las ventanas, atisbando por las celosías.
      pt: { reword: { veadinho: filhote de cervo } }
    en-dilectus:
      verse: Cant 2:10
      es: 'He aquí que mi amado me habla: Levántate, date prisa, amiga mía, paloma mía, hermosa mía, y ven.'
    iam-enim:
      verse: Cant 2:11
      es: Porque ya pasó el invierno, la lluvia cesó y se fue.
    flores-apparuerunt:
      verse: Cant 2:12
      es: Han aparecido las flores en nuestra tierra, ha llegado el tiempo de la poda; se ha oído en nuestra tierra la voz de la tórtola;
      pt: { reword: { da rola: da rolinha } }
    ficus-protulit:
      verse: Cant 2:13
      es: la higuera ha echado sus brevas; las viñas en flor han dado su aroma. Levántate, amiga mía, hermosa mía, y ven;
    columba-mea:
      verse: Cant 2:14
      es: paloma mía, en las grietas de la roca, en el hueco del muro, muéstrame tu rostro, suene tu voz en mis oídos, porque tu voz es dulce y tu rostro es bello.

eccli-24-23-31:
  from: do:missa/Sancti/07-16:Lectio
  checksum: bcvkexpg
  title: sapient
  citation: Eccli 24:23-31
  rows:
    ego-quasi:
      verse: Eccli 24:23
      es: Yo, como la vid, di fruto de suave aroma, y mis flores son frutos de honor y de riqueza.
      pt: { reword: { lancei flores: dei frutos } }
    ego-mater:
      verse: Eccli 24:24
      es: Yo soy la madre del amor hermoso, y del temor, y del conocimiento, y de la santa esperanza.
    in-me:
      verse: Eccli 24:25
      es: En mí está toda la gracia del camino y de la verdad; en mí, toda esperanza de vida y de virtud.
    transite-ad:
      verse: Eccli 24:26
      es: Venid a mí todos los que me deseáis, y saciaos de mis frutos.
    spiritus-enim:
      verse: Eccli 24:27
      es: Porque mi espíritu es más dulce que la miel, y mi herencia, más que la miel y el panal.
    memoria-mea:
      verse: Eccli 24:28
      es: Mi memoria durará por las generaciones de los siglos.
    qui-edunt:
      verse: Eccli 24:29
      es: Los que me comen aún tendrán hambre, y los que me beben aún tendrán sed.
    qui-audit:
      verse: Eccli 24:30
      es: El que me escucha no será confundido, y los que obran por mí no pecarán.
    qui-elucidant:
      verse: Eccli 24:31
      es: Los que me dan a conocer tendrán la vida eterna.

cant-3-2-5:
  from: do:missa/Sancti/07-22:Lectio
  checksum: phyqfktw
  title: sapient
  citation: Cant 3:2-5; 8:6-7
  rows:
    surgam-et:
      verse: Cant 3:2
      es: Me levantaré y recorreré la ciudad; por las calles y las plazas buscaré a aquel a quien ama mi alma; lo busqué y no lo hallé.
    invenerunt-me:
      verse: Cant 3:3
      es: Me encontraron los centinelas que guardan la ciudad. ¿Habéis visto acaso a aquel a quien ama mi alma?
    paululum-cum:
      verse: Cant 3:4
      es: Apenas los había dejado atrás, hallé a aquel a quien ama mi alma; lo retuve, y no lo soltaré hasta hacerlo entrar en la casa de mi madre y en la alcoba de la que me dio a luz.
      pt: { reword: { o não introduzir: o introduzir, aferrei dele: segurei-o } }
    adiuro-vos:
      verse: Cant 3:5
      es: Os conjuro, hijas de Jerusalén, por las gacelas y los ciervos de los campos, que no despertéis ni desveléis a la amada, hasta que ella quiera.
      pt:
        starts: Eu vos
        reword: { veados: cervos, perturbeis à minha amada o seu descanso: acordeis a amada }
    pone-me:
      verse: Cant 8:6
      es: Ponme como un sello sobre tu corazón, como un sello sobre tu brazo, porque fuerte como la muerte es el amor, duros como el infierno son los celos; sus antorchas son antorchas de fuego y de llamas.
    aquae-multae:
      verse: Cant 8:7
      es: Las muchas aguas no pudieron apagar la caridad, ni los ríos la anegarán; aunque un hombre dé por el amor todos los bienes de su casa, los despreciará como si nada fueran.

sap-10-17-20:
  from: do:missa/Sancti/07-28:Lectio
  checksum: runsjrwu
  title: sapient
  citation: Sap 10:17-20
  rows:
    reddidit-deus:
      verse: Sap 10:17
      en: { reword: { And she rendered: God rendered, she was: he was } }
      es: Dios dio a los justos la recompensa de sus trabajos, y los condujo por un camino admirable; y fue para ellos sombra de día y luz de estrellas por la noche;
      pt: { reword: { E deu: Deus deu } }
    transtulit-illos:
      verse: Sap 10:18
      en: { reword: { And she: He } }
      es: los hizo pasar por el mar Rojo, y los llevó a través de aguas inmensas.
    inimicos-autem:
      verse: Sap 10:19
      en: { reword: { she drowned: he drowned, she brought: he brought } }
      es: Pero a sus enemigos los hundió en el mar, y a ellos los sacó de lo profundo de los abismos. Por eso los justos se llevaron los despojos de los impíos,
    et-decantaverunt:
      verse: Sap 10:20
      en: { reword: { hand.: 'hand, O Lord our God.' } }
      es: y cantaron, Señor, tu santo nombre, y alabaron a una tu mano victoriosa, Señor, Dios nuestro.
      pt: { reword: { 'vitoriosa:': 'vitoriosa, Senhor nosso Deus.' } }

prov-8-22-35:
  from: do:missa/Sancti/09-08:Lectio
  checksum: veiwaslf
  title: sapient
  citation: Prov 8:22-35
  rows:
    dominus-possedit:
      verse: Prov 8:22
      es: El Señor me poseyó al comienzo de sus caminos, desde el principio, antes de hacer cosa alguna.
    ab-aeterno:
      verse: Prov 8:23
      es: Desde la eternidad fui establecida, y desde antiguo, antes de que fuera hecha la tierra.
    nondum-erant:
      verse: Prov 8:24
      es: Aún no existían los abismos, y yo ya había sido concebida; aún no habían brotado las fuentes de las aguas,
    necdum-montes:
      verse: Prov 8:25
      es: aún no se habían asentado los montes con su pesada mole; antes que las colinas, yo era dada a luz;
    adhuc-terram:
      verse: Prov 8:26
      es: todavía no había hecho Él la tierra, ni los ríos, ni los ejes del orbe de la tierra.
    quando-praeparabat:
      verse: Prov 8:27
      es: Cuando preparaba los cielos, yo estaba presente; cuando con ley fija y con un círculo cercaba los abismos;
    quando-aethera:
      verse: Prov 8:28
      es: cuando afirmaba en lo alto el firmamento y equilibraba las fuentes de las aguas;
    quando-circumdabat:
      verse: Prov 8:29
      es: cuando rodeaba el mar con su límite y ponía ley a las aguas, para que no pasaran sus confines; cuando asentaba los cimientos de la tierra,
    cum-eo:
      verse: Prov 8:30
      es: con Él estaba yo, ordenándolo todo; y me deleitaba cada día, jugando en su presencia en todo tiempo,
    ludens-in:
      verse: Prov 8:31
      es: jugando en el orbe de la tierra; y mis delicias son estar con los hijos de los hombres.
    nunc-ergo:
      verse: Prov 8:32
      es: 'Ahora, pues, hijos, escuchadme: Bienaventurados los que guardan mis caminos.'
    audite-disciplinam:
      verse: Prov 8:33
      es: Escuchad la instrucción y sed sabios, y no la rechacéis.
    beatus-homo:
      verse: Prov 8:34
      es: Bienaventurado el hombre que me escucha, y que vela a mis puertas cada día, y aguarda en los umbrales de mi entrada.
    qui-me:
      verse: Prov 8:35
      es: El que me halle hallará la vida, y alcanzará del Señor la salvación.

prov-8-22-24:
  from: do:missa/Sancti/10-07:Lectio
  checksum: hoiugpns
  title: sapient
  citation: Prov 8:22-24, 32-35
  rows:
    dominus-possedit:
      verse: Prov 8:22
      es: El Señor me poseyó al comienzo de sus caminos, desde el principio, antes de hacer cosa alguna.
    ab-aeterno:
      verse: Prov 8:23
      es: Desde la eternidad fui establecida, y desde antiguo, antes de que fuera hecha la tierra.
    nondum-erant:
      verse: Prov 8:24
      en: { before: neither, reword: { 'conceived,': conceived. } }
      es: Aún no existían los abismos, y yo ya había sido concebida.
      pt: { before: ainda as fontes, reword: { 'concebida:': concebida. } }
    nunc-ergo:
      verse: Prov 8:32
      es: 'Ahora, pues, hijos, escuchadme: Bienaventurados los que guardan mis caminos.'
    audite-disciplinam:
      verse: Prov 8:33
      es: Escuchad la instrucción y sed sabios, y no la rechacéis.
    beatus-homo:
      verse: Prov 8:34
      es: Bienaventurado el hombre que me escucha, y que vela a mis puertas cada día, y aguarda en los umbrales de mi entrada.
    qui-me:
      verse: Prov 8:35
      es: El que me halle hallará la vida, y alcanzará del Señor la salvación.

eccli-15-1-6:
  from: do:missa/Sancti/12-27:Lectio
  checksum: szubrwnm
  title: sapient
  citation: Eccli 15:1-6
  rows:
    qui-timet:
      verse: Eccli 15:1
      es: El que teme a Dios hará el bien, y el que se mantiene en la justicia la alcanzará,
    et-obviabit:
      verse: Eccli 15:2
      en: { before: and will receive, reword: { 'mother,': mother. } }
      es: y ella le saldrá al encuentro como madre llena de honor.
      pt: { before: e o receberá, reword: { 'honra,': honra. } }
    cibabit-illum:
      verse: Eccli 15:3
      es: Lo alimentará con pan de vida y de inteligencia, y le dará a beber agua de sabiduría saludable; y se afianzará en él, y él no se doblegará;
    et-continebit:
      verse: Eccli 15:4
      es: y lo sostendrá, y él no será confundido; y lo ensalzará entre sus prójimos,
    et-in:
      verse: Eccli 15:5
      es: y en medio de la Iglesia le abrirá la boca, y lo llenará del espíritu de sabiduría y de inteligencia, y lo vestirá con un manto de gloria.
    iucunditatem-et:
      verse: Eccli 15:6
      en: { reword: { and shall cause: and the Lord our God shall cause } }
      es: Atesorará sobre él gozo y alegría, y le dará en herencia un nombre eterno el Señor, nuestro Dios.
      pt: { reword: { e lhe dará: e o Senhor nosso Deus lhe dará } }

prov-8-22-24-eram:
  from: do:horas/Sancti/12-08:Capitulum Laudes
  checksum: flzhbmdc
  citation: Prov 8:22-24
  rows:
    dominus-possedit:
      verse: Prov 8:22
      es: El Señor me poseyó al comienzo de sus caminos, desde el principio, antes de hacer cosa alguna.
    ab-aeterno:
      verse: Prov 8:23
      es: Desde la eternidad fui establecida, y desde antiguo, antes de que fuera hecha la tierra.
    nondum-erant:
      verse: Prov 8:24
      en: { before: neither, reword: { 'conceived,': conceived. } }
      es: Aún no existían los abismos, y yo ya había sido concebida.
      pt: { before: ainda as fontes, reword: { 'concebida:': concebida. } }

eccli-24-24:
  from: do:horas/Commune/C12:Capitulum Completorium_
  checksum: euituqno
  citation: Eccli 24:24
  rows:
    ego-mater:
      verse: Eccli 24:24
      es: Yo soy la madre del amor hermoso, y del temor, y del conocimiento, y de la santa esperanza.

cant-6-8:
  from: do:horas/Commune/C12:Capitulum Laudes
  checksum: zdotlqqq
  citation: Cant 6:8
  rows:
    viderunt-eam:
      verse: Cant 6:8
      en:
        starts: The daughters
        reword: { daughters: daughters of Sion, 'the queens and concubines, and they': and the queens }
      es: La vieron las hijas de Sion y la proclamaron dichosísima, y las reinas la alabaron.
      pt:
        starts: As filhas
        reword: { filhas: filhas de Sião, 'viram-na as rainhas, e as concubinas, e': e as rainhas }

eccli-24-11-13:
  from: do:horas/Commune/C12:Lectio1
  checksum: pojtcqdq
  citation: Eccli 24:11-13
  rows:
    in-omnibus:
      verse: Eccli 24:11
      en: { starts: in all these, reword: { all these: all things } }
      es: En todas las cosas busqué descanso, y en la heredad del Señor moraré.
      pt: { starts: em todos estes, reword: { todos estes: todas as coisas } }
    tunc-praecepit:
      verse: Eccli 24:12
      es: Entonces me dio su mandato y me habló el Creador de todas las cosas, y el que me creó descansó en mi tabernáculo.
    et-dixit-mihi-in:
      verse: Eccli 24:13
      es: 'Y me dijo: Habita en Jacob, y ten tu heredad en Israel, y echa raíces entre mis elegidos.'

eccli-24-15-16:
  from: do:horas/Commune/C12:Lectio2
  checksum: qpaxegia
  citation: Eccli 24:15-16
  rows:
    et-sic:
      verse: Eccli 24:15
      es: Y así fui establecida en Sion, y asimismo reposé en la ciudad santificada, y en Jerusalén está mi poder.
    et-radicavi:
      verse: Eccli 24:16
      es: Y eché raíces en un pueblo glorioso, y en la porción de mi Dios, que es su heredad, y en la plenitud de los santos está mi morada.
      pt: { reword: { assistência: morada } }

eccli-24-17-20:
  from: do:horas/Commune/C12:Lectio3
  checksum: ewsskmav
  citation: Eccli 24:17-20
  rows:
    quasi-cedrus:
      verse: Eccli 24:17
      es: Me he elevado como cedro en el Líbano, y como ciprés en el monte Sion;
    quasi-palma:
      verse: Eccli 24:18
      es: me he elevado como palmera en Cadés, y como rosal plantado en Jericó;
    quasi-oliva:
      verse: Eccli 24:19
      es: me he elevado como hermoso olivo en los campos, y como plátano junto al agua en las plazas.
    sicut-cinnamomum:
      verse: Eccli 24:20
      es: Como la canela y el bálsamo aromático, di mi perfume; como mirra escogida, exhalé suave fragancia.

eccli-24-19-20:
  from: do:horas/Commune/C12:Capitulum Nona
  checksum: lfszgonz
  citation: Eccli 24:19-20
  rows:
    in-plateis:
      verse: Eccli 24:20
      en:
        - In the streets
        - {}
      es: En las plazas di mi perfume como la canela y el bálsamo aromático; como mirra escogida, exhalé suave fragancia.
      pt: { reword: { Difundi: Nas praças difundi } }

cant-6-9:
  from: do:horas/Commune/C12:Capitulum Prima
  checksum: utkpsdnk
  citation: Cant 6:9
  rows:
    quae-est:
      verse: Cant 6:9
      es: ¿Quién es esta que avanza como la aurora naciente, hermosa como la luna, escogida como el sol, terrible como un ejército en orden de batalla?

eccli-24-16:
  from: do:horas/Commune/C12:Capitulum Sexta
  checksum: tlunuzua
  citation: Eccli 24:16
  rows:
    et-radicavi:
      verse: Eccli 24:16
      es: Y eché raíces en un pueblo glorioso, y en la porción de mi Dios, que es su heredad, y en la plenitud de los santos está mi morada.
      pt: { reword: { assistência: morada } }

eccli-24-15:
  from: do:horas/Commune/C12:Capitulum Tertia
  checksum: tdyzarzw
  citation: Eccli 24:15
  rows:
    et-sic:
      verse: Eccli 24:15
      es: Y así fui establecida en Sion, y asimismo reposé en la ciudad santificada, y en Jerusalén está mi poder.

eccli-24-14:
  from: do:horas/Commune/C11:Capitulum Laudes
  checksum: gtktszoj
  citation: Eccli 24:14
  rows:
    ab-initio:
      verse: Eccli 24:14
      es: Desde el principio y antes de los siglos fui creada, y hasta el siglo venidero no dejaré de existir, y en la morada santa serví delante de Él.

sap-10-10-17:
  from: bible:Sap 10:10-17
  reword: { deduxit per: deduxit Dóminus per }
  checksum: jmnbavkm
  title: sapient
  citation: Sap 10:10-17
  rows:
    iustum-deduxit:
      verse: Sap 10:10
      en:
        reword:
          She conducted: The Lord conducted
          just, when he fled from his brother’s wrath,: just
      es: El Señor condujo al justo por caminos rectos, y le mostró el reino de Dios, y le dio la ciencia de los santos; lo enriqueció en sus trabajos y colmó de fruto sus fatigas.
      pt:
        reword:
          Esta é a que: O Senhor
          quando fugia da ira de seu irmão e: e
          a que o enriqueceu: enriqueceu-o
    in-fraude:
      verse: Sap 10:11
      en: { reword: { she stood: he stood } }
      es: Lo asistió ante el fraude de los que lo asediaban, y lo hizo rico.
    custodivit-illum:
      verse: Sap 10:12
      en: { reword: { She kept: He kept, she defended: he defended } }
      es: Lo guardó de sus enemigos y lo defendió de los seductores, y le deparó un duro combate, para que venciera y supiera que la sabiduría es más poderosa que todo.
    haec-venditum:
      verse: Sap 10:13
      es: Ella no abandonó al justo cuando fue vendido, sino que lo libró de los pecadores; y bajó con él al foso,
    et-in:
      verse: Sap 10:14
      es: y no lo abandonó en las cadenas, hasta traerle el cetro del reino y el poder contra los que lo oprimían; y mostró que eran mentirosos los que lo habían difamado, y le dio gloria eterna.
      pt: { reword: { deprimiam: oprimiam, nomeada: glória } }
    haec-populum:
      verse: Sap 10:15
      es: Ella libró al pueblo justo y al linaje sin tacha de las naciones que lo oprimían.
    intravit-in:
      verse: Sap 10:16
      es: Entró en el alma del siervo de Dios, e hizo frente a reyes temibles con portentos y señales.
    et-reddidit:
      ends: suorum
      verse: Sap 10:17
      en: { before: and conducted }
      es: Y dio a los justos la recompensa de sus trabajos.
      pt: { before: e os conduziu }
