# How each reading is announced.

sequentia-matth:
  la: Sequéntia ✠ sancti Evangélii secúndum Matthǽum.
  en: The continuation ✠ of the holy Gospel according to Matthew.
  es: Continuación ✠ del santo Evangelio según san Mateo.
  pt: Continuação ✠ do santo Evangelho segundo São Mateus.
initium-matth:
  la: Inítium ✠ sancti Evangélii secúndum Matthǽum.
  en: The beginning ✠ of the holy Gospel according to Matthew.
  es: Comienzo ✠ del santo Evangelio según san Mateo.
  pt: Início ✠ do santo Evangelho segundo São Mateus.
passio-matth:
  la: Pássio Dómini nostri Iesu Christi secúndum Matthǽum.
  en: The Passion of our Lord Jesus Christ according to Matthew.
  es: Pasión de nuestro Señor Jesucristo según san Mateo.
  pt: Paixão de nosso Senhor Jesus Cristo segundo São Mateus.
sequentia-marcum:
  la: Sequéntia ✠ sancti Evangélii secúndum Marcum.
  en: The continuation ✠ of the holy Gospel according to Mark.
  es: Continuación ✠ del santo Evangelio según san Marcos.
  pt: Continuação ✠ do santo Evangelho segundo São Marcos.
passio-marcum:
  la: Pássio Dómini nostri Iesu Christi secúndum Marcum.
  en: The Passion of our Lord Jesus Christ according to Mark.
  es: Pasión de nuestro Señor Jesucristo según san Marcos.
  pt: Paixão de nosso Senhor Jesus Cristo segundo São Marcos.
sequentia-lucam:
  la: Sequéntia ✠ sancti Evangélii secúndum Lucam.
  en: The continuation ✠ of the holy Gospel according to Luke.
  es: Continuación ✠ del santo Evangelio según san Lucas.
  pt: Continuação ✠ do santo Evangelho segundo São Lucas.
initium-lucam:
  la: Inítium ✠ sancti Evangélii secúndum Lucam.
  en: The beginning ✠ of the holy Gospel according to Luke.
  es: Comienzo ✠ del santo Evangelio según san Lucas.
  pt: Início ✠ do santo Evangelho segundo São Lucas.
passio-lucam:
  la: Pássio Dómini nostri Iesu Christi secúndum Lucam.
  en: The Passion of our Lord Jesus Christ according to Luke.
  es: Pasión de nuestro Señor Jesucristo según san Lucas.
  pt: Paixão de nosso Senhor Jesus Cristo segundo São Lucas.
sequentia-ioannem:
  la: Sequéntia ✠ sancti Evangélii secúndum Ioánnem.
  en: The continuation ✠ of the holy Gospel according to John.
  es: Continuación ✠ del santo Evangelio según san Juan.
  pt: Continuação ✠ do santo Evangelho segundo São João.
initium-ioannem:
  la: Inítium ✠ sancti Evangélii secúndum Ioánnem.
  en: The beginning ✠ of the holy Gospel according to John.
  es: Comienzo ✠ del santo Evangelio según san Juan.
  pt: Início ✠ do santo Evangelho segundo São João.
actuum:
  la: Léctio Áctuum Apostolórum.
  en: A reading from the Acts of the Apostles.
  es: Lectura de los Hechos de los Apóstoles.
  pt: Leitura dos Atos dos Apóstolos.
romanos:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Romános.
  en: A reading from the Epistle of blessed Paul the Apostle to the Romans.
  es: Lectura de la Epístola del apóstol san Pablo a los Romanos.
  pt: Leitura da Epístola de São Paulo Apóstolo aos Romanos.
corinth:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Corínthios.
  en: A reading from the Epistle of blessed Paul the Apostle to the Corinthians.
  es: Lectura de la Epístola del apóstol san Pablo a los Corintios.
  pt: Leitura da Epístola de São Paulo Apóstolo aos Coríntios.
galatas:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Gálatas.
  en: A reading from the Epistle of blessed Paul the Apostle to the Galatians.
  es: Lectura de la Epístola del apóstol san Pablo a los Gálatas.
  pt: Leitura da Epístola de São Paulo Apóstolo aos Gálatas.
ephes:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Ephésios.
  en: A reading from the Epistle of blessed Paul the Apostle to the Ephesians.
  es: Lectura de la Epístola del apóstol san Pablo a los Efesios.
  pt: Leitura da Epístola de São Paulo Apóstolo aos Efésios.
philipp:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Philippénses.
  en: A reading from the Epistle of blessed Paul the Apostle to the Philippians.
  es: Lectura de la Epístola del apóstol san Pablo a los Filipenses.
  pt: Leitura da Epístola de São Paulo Apóstolo aos Filipenses.
coloss:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Colossénses.
  en: A reading from the Epistle of blessed Paul the Apostle to the Colossians.
  es: Lectura de la Epístola del apóstol san Pablo a los Colosenses.
  pt: Leitura da Epístola de São Paulo Apóstolo aos Colossenses.
thessal:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Thessalonicénses.
  en: A reading from the Epistle of blessed Paul the Apostle to the Thessalonians.
  es: Lectura de la Epístola del apóstol san Pablo a los Tesalonicenses.
  pt: Leitura da Epístola de São Paulo Apóstolo aos Tessalonicenses.
timoth:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Timótheum.
  en: A reading from the Epistle of blessed Paul the Apostle to Timothy.
  es: Lectura de la Epístola del apóstol san Pablo a Timoteo.
  pt: Leitura da Epístola de São Paulo Apóstolo a Timóteo.
titum:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Titum.
  en: A reading from the Epistle of blessed Paul the Apostle to Titus.
  es: Lectura de la Epístola del apóstol san Pablo a Tito.
  pt: Leitura da Epístola de São Paulo Apóstolo a Tito.
hebr:
  la: Léctio Epístolæ beáti Pauli Apóstoli ad Hebrǽos.
  en: A reading from the Epistle of blessed Paul the Apostle to the Hebrews.
  es: Lectura de la Epístola del apóstol san Pablo a los Hebreos.
  pt: Leitura da Epístola de São Paulo Apóstolo aos Hebreus.
apocal:
  la: Léctio libri Apocalýpsis beáti Ioánnis Apóstoli.
  en: A reading from the book of the Apocalypse of blessed John the Apostle.
  es: Lectura del libro del Apocalipsis del apóstol san Juan.
  pt: Leitura do livro do Apocalipse de São João Apóstolo.
epistol-iacobi:
  la: Léctio Epístolæ beáti Iacóbi Apóstoli.
  en: A reading from the Epistle of blessed James the Apostle.
  es: Lectura de la Epístola del apóstol Santiago.
  pt: Leitura da Epístola de São Tiago Apóstolo.
epistol-petri:
  la: Léctio Epístolæ beáti Petri Apóstoli.
  en: A reading from the Epistle of blessed Peter the Apostle.
  es: Lectura de la Epístola del apóstol san Pedro.
  pt: Leitura da Epístola de São Pedro Apóstolo.
epistol-ioanni:
  la: Léctio Epístolæ beáti Ioánnis Apóstoli.
  en: A reading from the Epistle of blessed John the Apostle.
  es: Lectura de la Epístola del apóstol san Juan.
  pt: Leitura da Epístola de São João Apóstolo.
epistol-iud:
  la: Léctio Epístolæ beáti Iudæ Apóstoli.
  en: A reading from the Epistle of blessed Jude the Apostle.
  es: Lectura de la Epístola del apóstol san Judas.
  pt: Leitura da Epístola de São Judas Apóstolo.
isai:
  la: Léctio Isaíæ Prophétæ.
  en: A reading from the prophet Isaiah.
  es: Lectura del profeta Isaías.
  pt: Leitura do profeta Isaías.
ieremi:
  la: Léctio Ieremíæ Prophétæ.
  en: A reading from the prophet Jeremiah.
  es: Lectura del profeta Jeremías.
  pt: Leitura do profeta Jeremias.
ezech:
  la: Léctio Ezechiélis Prophétæ.
  en: A reading from the prophet Ezekiel.
  es: Lectura del profeta Ezequiel.
  pt: Leitura do profeta Ezequiel.
daniel:
  la: Léctio Daniélis Prophétæ.
  en: A reading from the prophet Daniel.
  es: Lectura del profeta Daniel.
  pt: Leitura do profeta Daniel.
osee:
  la: Léctio Osée Prophétæ.
  en: A reading from the prophet Hosea.
  es: Lectura del profeta Oseas.
  pt: Leitura do profeta Oseias.
ioel:
  la: Léctio Ioélis Prophétæ.
  en: A reading from the prophet Joel.
  es: Lectura del profeta Joel.
  pt: Leitura do profeta Joel.
amos:
  la: Léctio Amos Prophétæ.
  en: A reading from the prophet Amos.
  es: Lectura del profeta Amós.
  pt: Leitura do profeta Amós.
iona:
  la: Léctio Ionæ Prophétæ.
  en: A reading from the prophet Jonah.
  es: Lectura del profeta Jonás.
  pt: Leitura do profeta Jonas.
mich:
  la: Léctio Michǽæ Prophétæ.
  en: A reading from the prophet Micah.
  es: Lectura del profeta Miqueas.
  pt: Leitura do profeta Miqueias.
zachar:
  la: Léctio Zacharíæ Prophétæ.
  en: A reading from the prophet Zechariah.
  es: Lectura del profeta Zacarías.
  pt: Leitura do profeta Zacarias.
malach:
  la: Léctio Malachíæ Prophétæ.
  en: A reading from the prophet Malachi.
  es: Lectura del profeta Malaquías.
  pt: Leitura do profeta Malaquias.
genesis:
  la: Léctio libri Génesis.
  en: A reading from the book of Genesis.
  es: Lectura del libro del Génesis.
  pt: Leitura do livro do Gênesis.
exodi:
  la: Léctio libri Éxodi.
  en: A reading from the book of Exodus.
  es: Lectura del libro del Éxodo.
  pt: Leitura do livro do Êxodo.
levit:
  la: Léctio libri Levítici.
  en: A reading from the book of Leviticus.
  es: Lectura del libro del Levítico.
  pt: Leitura do livro do Levítico.
numeri:
  la: Léctio libri Númeri.
  en: A reading from the book of Numbers.
  es: Lectura del libro de los Números.
  pt: Leitura do livro dos Números.
deuter:
  la: Léctio libri Deuteronómii.
  en: A reading from the book of Deuteronomy.
  es: Lectura del libro del Deuteronomio.
  pt: Leitura do livro do Deuteronômio.
regum:
  la: Léctio libri Regum.
  en: A reading from the book of Kings.
  es: Lectura del libro de los Reyes.
  pt: Leitura do livro dos Reis.
esdr:
  la: Léctio libri Esdræ.
  en: A reading from the book of Ezra.
  es: Lectura del libro de Esdras.
  pt: Leitura do livro de Esdras.
tobi:
  la: Léctio libri Tobíæ.
  en: A reading from the book of Tobit.
  es: Lectura del libro de Tobías.
  pt: Leitura do livro de Tobias.
iudith:
  la: Léctio libri Iudith.
  en: A reading from the book of Judith.
  es: Lectura del libro de Judit.
  pt: Leitura do livro de Judite.
esther:
  la: Léctio libri Esther.
  en: A reading from the book of Esther.
  es: Lectura del libro de Ester.
  pt: Leitura do livro de Ester.
sapient:
  la: Léctio libri Sapiéntiæ.
  en: A reading from the book of Wisdom.
  es: Lectura del libro de la Sabiduría.
  pt: Leitura do livro da Sabedoria.
machab:
  la: Léctio libri Machabæórum.
  en: A reading from the book of Maccabees.
  es: Lectura del libro de los Macabeos.
  pt: Leitura do livro dos Macabeus.
