# From the Our Father to the Postcommunion.

mass/pater-noster-heading:
  - { id: heading, style: heading, la: Pater noster, en: Our Father, es: Padrenuestro, pt: Pai-Nosso }

mass/pater-noster:
  - { id: praeceptis, from: 'do:missa/Ordo/Ordo:43', lines: 1 }
  - id: pater-noster
    from: 'do:missa/Ordo/Ordo:43'
    lines: 2
    la: { splitAt: [Advéniat, Panem, Et ne nos] }
    en: { splitAt: [Thy kingdom, Give us, And lead] }
    es: { splitAt: [venga a, El pan, y no nos] }
    pt: { splitAt: [venha a, O pão, e não nos] }
  - { id: sed-libera, from: 'do:missa/Ordo/Ordo:43', lines: 3 }
  - { id: amen, from: 'do:missa/Ordo/Ordo:43', lines: 4, silent: true }
  - id: libera-rubric
    style: rubric
    la: Sacérdos paténam áccipit eáque se signat.
    en: The priest takes the paten and signs himself with it.
    es: El sacerdote toma la patena y se santigua con ella.
    pt: O sacerdote toma a patena e benze-se com ela.
  - id: libera-nos
    from: 'do:missa/Ordo/Ordo:44'
    lines: 1
    silent: true
    la: { splitAt: [et intercedénte, da propítius] }
    en: { splitAt: [and by the intercession, mercifully] }
    es: { splitAt: [y por la intercesión, concedednos] }
    pt: { splitAt: ['e, pela intercessão', dai-nos] }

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
  - { id: per-eundem, from: 'do:missa/Ordo/Ordo:44', lines: 2-3, silent: true, join: true }
  - { id: end, use: common/per-omnia-saecula }
  - { id: pax-domini, from: 'do:missa/Ordo/Ordo:44', lines: 6, mark: versicle }
  - { id: et-cum-spiritu, from: 'do:missa/Ordo/Prayers:Dominus vobiscum', lines: 2 }
  - id: commingling-rubric
    style: rubric
    la: Partículam in Cálicem immíttit.
    en: He puts a particle of the Host into the Chalice.
    es: Deja caer una partícula de la Hostia en el Cáliz.
    pt: Põe uma partícula da Hóstia no Cálice.
  - { id: haec-commixtio, from: 'do:missa/Ordo/Ordo:45', silent: true }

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
  - { id: agnus-dei, from: 'do:missa/Ordo/Ordo:46' }

mass/agnus-dei/requiem:
  - { id: agnus-dei, from: 'do:missa/Ordo/Ordo:47' }

mass/peace:
  - id: rubric
    style: rubric
    la: Sacérdos inclinátus pro pace Ecclésiæ orat.
    en: Bowing, the priest prays for the peace of the Church.
    es: Inclinado, el sacerdote ora por la paz de la Iglesia.
    pt: Inclinado, o sacerdote reza pela paz da Igreja.
  - id: qui-dixisti
    from: 'do:missa/Ordo/Ordo:48'
    silent: true
    la: { splitAt: [ne respícias, Qui vivis] }
    en: { splitAt: [regard not, Who livest] }
    es: { splitAt: [no miréis, Vos que] }
    pt: { splitAt: [não olheis, 'Vós, que'] }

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
  - id: fili-dei-vivi
    from: 'do:missa/Ordo/Ordo:51'
    silent: true
    la: { splitAt: [líbera me, et fac me, Qui cum eódem] }
    en: { splitAt: [deliver me, and make me, Who livest] }
    es: { splitAt: [libradme, y haced, que siendo Dios] }
    pt: { splitAt: [livrai-me, Permiti, que sendo Deus] }
  - { id: second, use: mass/perceptio }
  - id: host-rubric
    style: rubric
    la: Genufléctit et Hóstiam áccipit.
    en: He genuflects and takes the Host.
    es: Hace genuflexión y toma la Hostia.
    pt: Faz genuflexão e toma a Hóstia.
  - { id: panem-caelestem, from: 'do:missa/Ordo/Ordo:53', lines: 1, silent: true }
  - id: non-sum-dignus-rubric
    style: rubric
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
  - { id: corpus-domini, from: 'do:missa/Ordo/Ordo:54', silent: true }
  - id: blood-rubric
    style: rubric
    la: Cálicem discoóperit et Sánguinem Dómini sumit.
    en: He uncovers the Chalice and receives the Precious Blood.
    es: Descubre el Cáliz y recibe la Preciosa Sangre.
    pt: Descobre o Cálice e recebe o Precioso Sangue.
  - id: quid-retribuam
    from: 'do:missa/Ordo/Ordo:55'
    lines: 1
    silent: true
    la: { splitAt: [Cálicem] }
    en: { splitAt: [I will take] }
    es: { splitAt: [Tomaré] }
    pt: { splitAt: [Tomarei] }
  - { id: sanguis-domini, from: 'do:missa/Ordo/Ordo:55', lines: 2, silent: true }

mass/perceptio:
  - id: perceptio
    from: 'do:missa/Ordo/Ordo:52'
    silent: true
    la: { splitAt: [sed pro tua, Qui vivis] }
    en: { splitAt: [but let it, Who with God] }
    es: { splitAt: [sino que, Vos que] }
    pt: { splitAt: [mas que, Vós que] }

mass/domine-non-sum-dignus:
  - id: non-sum-dignus
    from: 'do:missa/Ordo/Ordo:53'
    lines: 2
    mark: none
    la: { before: ut intres }
    en: { before: that Thou }
    es: { before: de que }
    pt: { before: de que }
  - id: ut-intres
    from: 'do:missa/Ordo/Ordo:53'
    lines: 2
    silent: true
    la: { starts: ut intres }
    en: { starts: that Thou }
    es: { starts: de que }
    pt: { starts: de que }

mass/people-communion-heading:
  - id: heading
    style: heading
    la: Commúnio fidélium
    en: Communion of the Faithful
    es: Comunión de los fieles
    pt: Comunhão dos fiéis

# The Confiteor and absolution are no longer said here (n. 503).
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
  - { id: corpus-domini, from: 'do:missa/Ordo/Communio', lines: 10, mark: none }

mass/ecce-agnus-dei:
  - { id: ecce, from: 'do:missa/Ordo/Communio', lines: 6 }
  - { id: non-sum-dignus, from: 'do:missa/Ordo/Ordo:53', lines: 2-4, style: people, mark: none }

mass/ablutions-heading:
  - { id: heading, style: subheading, la: Ablutiónes, en: Ablutions, es: Abluciones, pt: Abluções }

mass/ablutions:
  - id: rubric
    style: rubric
    la: Sacérdos cálicem et dígitos puríficat.
    en: The priest cleanses the chalice and his fingers.
    es: El sacerdote purifica el cáliz y sus dedos.
    pt: O sacerdote purifica o cálice e os dedos.
  - { id: quod-ore, from: 'do:missa/Ordo/Ordo:57', lines: 1, silent: true }
  - id: corpus-tuum
    from: 'do:missa/Ordo/Ordo:57'
    lines: 2
    silent: true
    la: { splitAt: [et præsta] }
    en: { splitAt: [and grant] }
    es: { splitAt: [y haced] }
    pt: { splitAt: [dignai-Vos] }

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
    la: Sacérdos antíphonam legit, quam schola inter Communiónem cantávit.
    en: The priest reads the antiphon that the choir has sung during Communion.
    es: El sacerdote lee la antífona que el coro ha cantado durante la Comunión.
    pt: O sacerdote lê a antífona que o coro cantou durante a Comunhão.

mass/postcommunion-heading:
  - { id: heading, style: heading, la: Postcommúnio, en: Postcommunion, es: Poscomunión, pt: Pós-comunhão }
