# From the Our Father to the Postcommunion.

mass/pater-noster-heading:
  - { id: heading, style: heading, la: Pater noster, en: Our Father, es: Padrenuestro, pt: Pai-Nosso }

mass/pater-noster:
  - { id: praeceptis, text: oremus-praeceptis-salutaribus }
  - { id: pater-noster, text: pater-noster-qui-es-in }
  - { id: sed-libera, text: sed-libera-nos-a-malo, mark: response }
  - { id: amen, text: amen, silent: true, mark: versicle }
  - id: libera-rubric
    style: rubric
    la: Sacérdos paténam áccipit eáque se signat.
    en: The priest takes the paten and signs himself with it.
    es: El sacerdote toma la patena y se santigua con ella.
    pt: O sacerdote toma a patena e benze-se com ela.
  - { id: libera-nos, text: libera-nos-quaesumus, silent: true }

mass/fraction-heading:
  - id: heading
    style: subheading
    la: Fráctio Hóstiæ
    en: Breaking of the Host
    es: Fracción de la Hostia
    pt: Fração da Hóstia

mass/fraction:
  - id: rubric
    style: rubric
    la: Hóstiam super Cálicem frangit.
    en: He breaks the Host over the Chalice.
    es: Parte la Hostia sobre el Cáliz.
    pt: Parte a Hóstia sobre o Cálice.
  - { id: per-eundem, text: per-eundem-dominum, silent: true }
  - { id: end, use: common/per-omnia-saecula }
  - { id: pax-domini, text: pax-domini-sit-semper, mark: versicle }
  - { id: et-cum-spiritu, text: et-cum-spiritu, mark: response }
  - id: commingling-rubric
    style: rubric
    la: Partículam in Cálicem immíttit.
    en: He puts a particle of the Host into the Chalice.
    es: Deja caer una partícula de la Hostia en el Cáliz.
    pt: Põe uma partícula da Hóstia no Cálice.
  - { id: haec-commixtio, text: haec-commixtio-et-consecratio, silent: true }

mass/agnus-dei-heading:
  - { id: heading, style: heading, la: Agnus Dei, en: Agnus Dei, es: Agnus Dei, pt: Agnus Dei }

mass/agnus-dei-rubric:
  - id: rubric
    style: rubric
    la: Ad síngulas invocatiónes pectus percútitur.
    en: Strike your breast at each petition.
    es: A cada súplica se golpea el pecho.
    pt: A cada súplica, bate-se no peito.

mass/agnus-dei/common:
  - { id: agnus-dei, text: agnus-dei-qui-tollis }
  - { id: agnus-dei-2, text: agnus-dei-qui-tollis }
  - { id: agnus-dei-3, text: agnus-dei-qui-tollis-pacem }

mass/agnus-dei/requiem:
  - { id: agnus-dei, text: agnus-dei-qui-tollis-requiem }
  - { id: agnus-dei-2, text: agnus-dei-qui-tollis-requiem }
  - { id: agnus-dei-3, text: agnus-dei-qui-tollis-sempiternam }

mass/peace:
  - id: rubric
    style: rubric
    la: Sacérdos inclinátus pro pace Ecclésiæ orat.
    en: Bowing, the priest prays for the peace of the Church.
    es: Inclinado, el sacerdote ora por la paz de la Iglesia.
    pt: Inclinado, o sacerdote reza pela paz da Igreja.
  - { id: qui-dixisti, text: domine-iesu-christe-respicias, silent: true }

mass/priest-communion-heading:
  - id: heading
    style: heading
    la: Commúnio sacerdótis
    en: Communion of the Priest
    es: Comunión del sacerdote
    pt: Comunhão do sacerdote

mass/priest-communion:
  - id: rubric
    style: rubric
    la: Sacérdos ad Communiónem se prǽparat.
    en: The priest prepares himself to receive.
    es: El sacerdote se prepara para comulgar.
    pt: O sacerdote prepara-se para comungar.
  - { id: fili-dei-vivi, text: domine-iesu-christe-vivificasti, silent: true }
  - { id: second, use: mass/perceptio }
  - id: host-rubric
    style: rubric
    la: Genufléctit et Hóstiam áccipit.
    en: He genuflects and takes the Host.
    es: Hace genuflexión y toma la Hostia.
    pt: Faz genuflexão e toma a Hóstia.
  - { id: panem-caelestem, text: panem-caelestem-accipiam, silent: true }
  - id: non-sum-dignus-heading
    style: heading
    la: Dómine, non sum dignus
    en: Domine, non sum dignus
    es: Domine, non sum dignus
    pt: Domine, non sum dignus
  - id: non-sum-dignus-rubric
    style: rubric
    bell: thrice
    la: Ter pectus pércutit, et ter campánula pulsátur.
    en: He strikes his breast three times, and each time the bell is rung.
    es: Se golpea el pecho tres veces, y cada vez suena la campanilla.
    pt: Bate três vezes no peito, e a cada vez toca a campainha.
  - { id: once, use: mass/domine-non-sum-dignus }
  - { id: twice, use: mass/domine-non-sum-dignus }
  - { id: thrice, use: mass/domine-non-sum-dignus }
  - id: body-rubric
    style: rubric
    la: Corpus Dómini sumit.
    en: He receives the Body of the Lord.
    es: Recibe el Cuerpo del Señor.
    pt: Recebe o Corpo do Senhor.
  - { id: corpus-domini, text: corpus-domini-nostri, silent: true }
  - id: blood-rubric
    style: rubric
    la: Cálicem discoóperit et Sánguinem Dómini sumit.
    en: He uncovers the Chalice and receives the Precious Blood.
    es: Descubre el Cáliz y recibe la Preciosa Sangre.
    pt: Descobre o Cálice e recebe o Precioso Sangue.
  - { id: quid-retribuam, text: quid-retribuam-domino, silent: true }
  - { id: sanguis-domini, text: sanguis-domini-nostri, silent: true }

mass/perceptio:
  - { id: perceptio, text: perceptio-corporis-tui-domine, silent: true }

mass/domine-non-sum-dignus:
  - { id: non-sum-dignus, text: domine-non-sum-dignus }
  - { id: ut-intres, text: ut-intres-sub-tectum, silent: true }

mass/people-communion-heading:
  - id: heading
    style: heading
    la: Commúnio fidélium
    en: Communion of the Faithful
    es: Comunión de los fieles
    pt: Comunhão dos fiéis

# The rubrics no longer have it (n. 503), so it is marked as a custom.
mass/communion-confiteor:
  - id: rubric
    style: rubric
    la: Ex consuetúdine multárum ecclesiárum minístri hic confessiónem íterant, quam Missále anni 1962 omíttit.
    en: By a custom of many churches, the servers repeat the Confiteor here. The Missal of 1962 leaves it out.
    es: Por costumbre de muchas iglesias, los acólitos repiten aquí el Confíteor. El Misal de 1962 lo omite.
    pt: Por costume de muitas igrejas, os acólitos repetem aqui o Confiteor. O Missal de 1962 o omite.
  - { id: servers, use: mass/servers-confiteor }
  - { id: misereatur-vestri, text: misereatur-vestri-omnipotens, mark: versicle }
  - { id: misereatur-vestri-2, text: amen, mark: response }
  - { id: indulgentiam, text: indulgentiam-absolutionem-et-remissionem-vestrorum, mark: versicle }
  - { id: indulgentiam-2, text: amen, mark: response }

mass/people-communion:
  - id: rubric
    style: rubric
    la: Sacérdos Hóstiam pópulo osténdit.
    en: The priest turns and shows the Host to the people.
    es: El sacerdote se vuelve y muestra la Hostia al pueblo.
    pt: O sacerdote volta-se e mostra a Hóstia ao povo.
  - { id: invitation, use: mass/ecce-agnus-dei }
  - id: receiving-rubric
    style: rubric
    la: Fidéles genufléxi Hóstiam lingua accípiunt. Sacérdos ipse dicit Amen.
    en: Communion is received kneeling and on the tongue. The priest himself says “Amen”.
    es: Se comulga de rodillas y en la boca. El sacerdote mismo dice «Amén».
    pt: Comunga-se de joelhos e na boca. O próprio sacerdote diz “Amém”.
  - { id: corpus-domini, text: corpus-domini-nostri-custodiat }

mass/ecce-agnus-dei:
  - { id: ecce, text: ecce-agnus-dei-ecce, mark: versicle }
  - { id: non-sum-dignus, text: domine-non-sum-dignus-intres, style: people }
  - { id: non-sum-dignus-2, text: domine-non-sum-dignus-intres, style: people }
  - { id: non-sum-dignus-3, text: domine-non-sum-dignus-intres, style: people }

mass/ablutions-heading:
  - { id: heading, style: heading, la: Ablutiónes, en: Ablutions, es: Abluciones, pt: Abluções }

mass/ablutions:
  - id: rubric
    style: rubric
    la: Sacérdos cálicem et dígitos puríficat.
    en: The priest cleanses the chalice and his fingers.
    es: El sacerdote purifica el cáliz y sus dedos.
    pt: O sacerdote purifica o cálice e os dedos.
  - { id: quod-ore, text: quod-ore-sumpsimus, silent: true }
  - { id: corpus-tuum, text: corpus-tuum-domine, silent: true }

mass/communion-heading:
  - id: heading
    style: heading
    la: Antíphona ad Communiónem
    en: Communion Antiphon
    es: Antífona de la Comunión
    pt: Antífona da Comunhão

mass/communion-rubric/low:
  - id: rubric
    style: rubric
    la: Sacérdos in látere Epístolæ antíphonam legit.
    en: The priest reads from the missal, which is again at the right of the altar.
    es: El sacerdote lee en el misal, de nuevo a la derecha del altar.
    pt: O sacerdote lê no missal, de novo à direita do altar.

mass/communion-rubric/sung:
  - id: rubric
    style: rubric
    la: Dum Commúnio distribúitur, schola cantat.
    en: The choir sings while Communion is given.
    es: El coro canta mientras se da la Comunión.
    pt: O coro canta enquanto se distribui a Comunhão.

mass/communion-read-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos antíphonam legit, quam schola inter Communiónem cantávit.
    en: The priest reads the antiphon that the choir has sung during Communion.
    es: El sacerdote lee la antífona que el coro ha cantado durante la Comunión.
    pt: O sacerdote lê a antífona que o coro cantou durante a Comunhão.

mass/postcommunion-heading:
  - { id: heading, style: heading, la: Postcommúnio, en: Postcommunion, es: Poscomunión, pt: Pós-comunhão }
