apoc-14-13:
  from: do:missa/Commune/C9:Lectio
  checksum: aefmcrwo
  title: apocal
  citation: Apoc 14:13
  opening: in-diebus-illis
  rows:
    audivi-vocem:
      verse: Apoc 14:13
      en: { starts: I heard }
      es: 'Oí una voz del cielo que me decía: Escribe: Bienaventurados los muertos que mueren en el Señor. Desde ahora, dice el Espíritu, que descansen de sus trabajos, porque sus obras los siguen.'
      pt: { starts: ouvi }

apoc-21-2-5:
  from: do:missa/Commune/C8:Lectio
  checksum: iuxivpcz
  title: apocal
  citation: Apoc 21:2-5
  opening: in-diebus-illis
  rows:
    vidi-sanctam:
      verse: Apoc 21:2
      en: { starts: I John, reword: { I John: I } }
      es: Vi la ciudad santa, la nueva Jerusalén, que bajaba del cielo, de junto a Dios, dispuesta como una esposa adornada para su esposo.
      pt: { starts: vi a }
    et-audivi:
      verse: Apoc 21:3
      es: 'Y oí una gran voz que decía desde el trono: He aquí el tabernáculo de Dios con los hombres, y habitará con ellos. Y ellos serán su pueblo, y Dios mismo, con ellos, será su Dios;'
    et-absterget:
      verse: Apoc 21:4
      es: y enjugará Dios toda lágrima de sus ojos; y ya no habrá muerte, ni habrá más llanto, ni clamor, ni dolor, porque las primeras cosas han pasado.
    et-dixit:
      verse: Apoc 21:5
      en: { before: And he said to me }
      es: 'Y dijo el que estaba sentado en el trono: He aquí que hago nuevas todas las cosas.'
      pt: { before: E ele me disse }

apoc-11-19:
  from: do:missa/Sancti/02-11:Lectio
  checksum: fmcpdqwu
  title: apocal
  citation: Apoc 11:19; 12:1, 10
  rows:
    apertum-est:
      verse: Apoc 11:19
      en: { starts: the temple }
      es: Se abrió el templo de Dios en el cielo, y se vio el arca de su alianza en su templo, y hubo relámpagos y voces y un terremoto y gran granizo.
      pt: { starts: foi aberto }
    et-signum:
      verse: Apoc 12:1
      es: 'Y apareció en el cielo una gran señal: una mujer vestida del sol, con la luna bajo sus pies, y en su cabeza una corona de doce estrellas.'
    et-audivi:
      verse: Apoc 12:10
      en: { before: because }
      es: 'Y oí una gran voz en el cielo, que decía: Ahora ha llegado la salvación y el poder, y el reino de nuestro Dios y la potestad de su Cristo.'
      pt: { before: porque foi }

apoc-19-1-9:
  from: do:missa/Sancti/05-10o:Lectio
  checksum: yimkvrlp
  title: apocal
  citation: Apoc 19:1-9
  opening: in-diebus-illis
  rows:
    post-haec:
      verse: Apoc 19:1
      en: { reword: { I heard: I John heard } }
      es: 'Después de esto, yo, Juan, oí como la voz de grandes multitudes en el cielo, que decían: Aleluya. La salvación y la gloria y el poder son de nuestro Dios,'
      pt: { reword: { disto ouvi: 'disto eu, João, ouvi' } }
    quia-vera:
      verse: Apoc 19:2
      es: 'porque verdaderos y justos son sus juicios: Él ha juzgado a la gran ramera, que corrompió la tierra con su prostitución, y ha vengado de manos de ella la sangre de sus siervos.'
    et-iterum:
      verse: Apoc 19:3
      es: 'Y de nuevo dijeron: Aleluya. Y el humo de ella sube por los siglos de los siglos.'
    et-ceciderunt:
      verse: Apoc 19:4
      es: 'Y se postraron los veinticuatro ancianos y los cuatro vivientes, y adoraron a Dios, sentado en el trono, diciendo: Amén. Aleluya.'
    et-vox:
      verse: Apoc 19:5
      es: 'Y salió del trono una voz que decía: Alabad a nuestro Dios, todos sus siervos, y los que le teméis, pequeños y grandes.'
    et-audivi:
      verse: Apoc 19:6
      es: 'Y oí como la voz de una gran multitud, y como la voz de muchas aguas, y como la voz de grandes truenos, que decían: Aleluya, porque ha reinado el Señor, nuestro Dios todopoderoso.'
    gaudeamus-et:
      verse: Apoc 19:7
      es: Alegrémonos y exultemos y démosle gloria, porque han llegado las bodas del Cordero, y su esposa se ha preparado.
    et-datum:
      verse: Apoc 19:8
      es: Y se le ha concedido vestirse de lino fino, resplandeciente y blanco. Porque el lino fino son las obras justas de los santos.
    et-dixit:
      verse: Apoc 19:9
      en: { before: And he saith }
      es: 'Y me dijo: Escribe: Bienaventurados los que han sido llamados a la cena de las bodas del Cordero.'
      pt: { before: 'e me disse: Estas' }

apoc-7-13-17:
  from: do:missa/Sancti/09-22o:Lectio
  checksum: nxeieuug
  title: apocal
  citation: Apoc 7:13-17
  opening: in-diebus-illis
  rows:
    respondit-unus:
      verse: Apoc 7:13
      en: { starts: one of }
      es: 'Tomó la palabra uno de los ancianos y me dijo: Estos que van vestidos de túnicas blancas, ¿quiénes son y de dónde han venido?'
      pt: { starts: respondeu }
    et-dixi:
      verse: Apoc 7:14
      es: 'Y le dije: Señor mío, tú lo sabes. Y me dijo: Estos son los que han venido de la gran tribulación, y han lavado sus túnicas y las han blanqueado en la sangre del Cordero.'
    ideo-sunt:
      verse: Apoc 7:15
      es: Por eso están ante el trono de Dios, y le sirven día y noche en su templo; y el que está sentado en el trono habitará sobre ellos.
    non-esurient:
      verse: Apoc 7:16
      es: Ya no tendrán hambre ni sed, ni caerá sobre ellos el sol ni ardor alguno;
    quoniam-agnus:
      verse: Apoc 7:17
      es: porque el Cordero, que está en medio del trono, los regirá y los conducirá a las fuentes de las aguas de la vida; y enjugará Dios toda lágrima de sus ojos.

apoc-1-1-5:
  from: do:missa/Sancti/05-08:Lectio
  checksum: fdgqjikb
  title: apocal
  citation: Apoc 1:1-5
  opening: in-diebus-illis
  rows:
    significavit-deus:
      verse: Apoc 1:1
      en: God signified the things which must shortly come to pass, sending by his angel to his servant John,
      es: Dios dio a conocer lo que ha de suceder pronto, enviándolo por medio de su ángel a su siervo Juan,
      pt: Deus manifestou as coisas que em breve devem acontecer, enviando-as pelo seu Anjo ao seu servo João,
    qui-testimonium:
      verse: Apoc 1:2
      es: el cual dio testimonio de la palabra de Dios, y testimonio de Jesucristo, de todo cuanto vio.
    beatus-qui:
      verse: Apoc 1:3
      es: Bienaventurado el que lee y oye las palabras de esta profecía, y guarda lo que en ella está escrito, porque el tiempo está cerca.
    ioannes-septem:
      verse: Apoc 1:4
      es: Juan, a las siete iglesias que están en Asia. Gracia a vosotros y paz de parte de Aquel que es y que era y que ha de venir, y de los siete espíritus que están delante de su trono,
    et-a-iesu:
      verse: Apoc 1:5
      es: y de Jesucristo, que es el testigo fiel, el primogénito de los muertos y el príncipe de los reyes de la tierra, que nos amó y nos lavó de nuestros pecados en su sangre.

apoc-7-2-12:
  from: do:missa/Sancti/11-01:Lectio
  checksum: gdsfvtuf
  title: apocal
  citation: Apoc 7:2-12
  opening: in-diebus-illis
  rows:
    ecce-ego:
      verse: Apoc 7:2
      en: { reword: { And I saw: 'Behold, I John saw' } }
      es: He aquí que yo, Juan, vi a otro ángel que subía de donde nace el sol y tenía el sello del Dios vivo; y clamó con gran voz a los cuatro ángeles a quienes se concedió dañar a la tierra y al mar,
      pt: { reword: { E vi: 'Eis que eu, João, vi' } }
    dicens-nolite:
      verse: Apoc 7:3
      es: 'diciendo: No dañéis a la tierra ni al mar ni a los árboles, hasta que sellemos en sus frentes a los siervos de nuestro Dios.'
    et-audivi:
      verse: Apoc 7:4
      es: 'Y oí el número de los sellados: ciento cuarenta y cuatro mil sellados, de todas las tribus de los hijos de Israel.'
    ex-tribu:
      verse: Apoc 7:5
      es: De la tribu de Judá, doce mil sellados. De la tribu de Rubén, doce mil sellados. De la tribu de Gad, doce mil sellados.
    ex-tribu-aser:
      verse: Apoc 7:6
      es: De la tribu de Aser, doce mil sellados. De la tribu de Neftalí, doce mil sellados. De la tribu de Manasés, doce mil sellados.
    ex-tribu-simeon:
      verse: Apoc 7:7
      es: De la tribu de Simeón, doce mil sellados. De la tribu de Leví, doce mil sellados. De la tribu de Isacar, doce mil sellados.
    ex-tribu-zabulon:
      verse: Apoc 7:8
      es: De la tribu de Zabulón, doce mil sellados. De la tribu de José, doce mil sellados. De la tribu de Benjamín, doce mil sellados.
    post-haec:
      verse: Apoc 7:9
      es: 'Después de esto vi una gran multitud, que nadie podía contar, de todas las naciones y tribus y pueblos y lenguas: estaban de pie ante el trono y en presencia del Cordero, vestidos de túnicas blancas y con palmas en sus manos;'
    et-clamabant:
      verse: Apoc 7:10
      es: 'y clamaban con gran voz, diciendo: Salvación a nuestro Dios, que está sentado en el trono, y al Cordero.'
    et-omnes:
      verse: Apoc 7:11
      es: Y todos los ángeles estaban de pie alrededor del trono y de los ancianos y de los cuatro vivientes; y se postraron ante el trono sobre sus rostros y adoraron a Dios,
    dicentes-amen:
      verse: Apoc 7:12
      es: 'diciendo: Amén. Bendición y gloria y sabiduría y acción de gracias, honor y poder y fortaleza a nuestro Dios por los siglos de los siglos. Amén.'

apoc-14-1-5:
  from: do:missa/Sancti/12-28:Lectio
  checksum: dhjbzawy
  title: apocal
  citation: Apoc 14:1-5
  opening: in-diebus-illis
  rows:
    vidi-supra:
      verse: Apoc 14:1
      en: { reword: { 'And I beheld, and lo a lamb stood': I beheld the Lamb standing } }
      es: Vi al Cordero de pie sobre el monte Sion, y con Él a ciento cuarenta y cuatro mil, que tenían su nombre y el nombre de su Padre escrito en sus frentes.
      pt: { reword: { 'E olhei: e eis que o Cordeiro estava': 'Vi o Cordeiro, que estava' } }
    et-audivi:
      verse: Apoc 14:2
      es: Y oí una voz del cielo, como la voz de muchas aguas y como la voz de un gran trueno; y la voz que oí era como de citaristas que tocaban sus cítaras.
    et-cantabant:
      verse: Apoc 14:3
      es: Y cantaban como un cántico nuevo ante el trono, y ante los cuatro vivientes y los ancianos; y nadie podía decir el cántico, sino aquellos ciento cuarenta y cuatro mil que fueron comprados de la tierra.
    hi-sunt:
      verse: Apoc 14:4
      es: Estos son los que no se mancharon con mujeres, porque son vírgenes. Estos siguen al Cordero adondequiera que vaya. Estos fueron comprados de entre los hombres como primicias para Dios y para el Cordero;
    et-in:
      verse: Apoc 14:5
      es: y en su boca no se halló mentira, porque están sin mancha ante el trono de Dios.

apoc-7-2-3:
  from: do:horas/Sancti/11-01:Capitulum Laudes
  checksum: fdodbjll
  citation: Apoc 7:2-3
  rows:
    ecce-ego:
      verse: Apoc 7:2
      en: { reword: { And I saw: 'Behold, I John saw' } }
      es: He aquí que yo, Juan, vi a otro ángel que subía de donde nace el sol y tenía el sello del Dios vivo; y clamó con gran voz a los cuatro ángeles a quienes se concedió dañar a la tierra y al mar,
      pt: { reword: { E vi: 'Eis que eu, João, vi' } }
    dicens-nolite:
      verse: Apoc 7:3
      es: 'diciendo: No dañéis a la tierra ni al mar ni a los árboles, hasta que sellemos en sus frentes a los siervos de nuestro Dios.'

apoc-21-2:
  from: do:horas/Commune/C8:Capitulum Laudes
  checksum: ecwjxrsf
  citation: Apoc 21:2
  rows:
    vidi-civitatem:
      verse: Apoc 21:2
      en: { starts: I John, reword: { I John: I } }
      es: Vi la ciudad santa, la nueva Jerusalén, que bajaba del cielo, de junto a Dios, dispuesta como una esposa adornada para su esposo.
      pt: { starts: vi a }

apoc-1-1-2:
  from: do:horas/Sancti/05-08:Capitulum Laudes
  checksum: bbenqgli
  citation: Apoc 1:1-2
  rows:
    significavit-deus:
      verse: Apoc 1:1
      en: God signified the things which must shortly come to pass, speaking by his angel to his servant John,
      es: Dios dio a conocer lo que ha de suceder pronto, hablando por medio de su ángel a su siervo Juan,
      pt: Deus manifestou as coisas que em breve devem acontecer, falando pelo seu Anjo ao seu servo João,
    qui-testimonium:
      verse: Apoc 1:2
      es: el cual dio testimonio de la palabra de Dios, y testimonio de Jesucristo, de todo cuanto vio.

apoc-7-12:
  from: do:horas/Psalterium/Special/Major Special:Dominica Laudes
  checksum: qpsexyxj
  citation: Apoc 7:12
  rows:
    benedictio-et:
      verse: Apoc 7:12
      en: { starts: Benediction }
      es: Bendición y gloria y sabiduría y acción de gracias, honor, poder y fortaleza a nuestro Dios por los siglos de los siglos. Amén.
      pt: { starts: Bênção }
