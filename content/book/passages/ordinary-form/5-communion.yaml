# The Communion Rite.

ordinary-form/our-father:
  - { id: heading, style: heading, la: Orátio domínica, en: The Lord’s Prayer, es: Padrenuestro, pt: Pai-Nosso }
  - { id: stand, posture: stand }
  - { id: invitation, from: 'of:ordinario:219', lines: 1, checksum: vdjkegps }
  - id: pater-noster
    style: people
    from: 'of:ordinario:221'
    la: { splitAt: [Panem] }
    en: { splitAt: [Give us] }
    es: { splitAt: [Danos] }
    pt: { splitAt: [O pão] }
    checksum: jhtndxrq
  - id: libera-nos
    from: 'of:ordinario:223'
    la: { splitAt: ['ut, ope', exspectántes] }
    en: { splitAt: ['that, by', as we await] }
    es: { splitAt: [para que, mientras] }
    pt: { splitAt: [Ajudados, enquanto] }
    checksum: nwofnngk
  - { id: quia-tuum, from: 'of:ordinario:226', checksum: izksomun }

ordinary-form/peace:
  - { id: heading, style: heading, la: Ritus pacis, en: Sign of Peace, es: Rito de la paz, pt: Rito da paz }
  - id: domine-iesu
    from: 'of:ordinario:228-232'
    la: { splitAt: [ne respícias, Qui vivis] }
    en: { splitAt: [look not, Who live] }
    es: { splitAt: [no tengas, Tú que vives] }
    pt: { splitAt: [Não olheis, Vós que sois] }
    checksum: soyuuiev
  - { id: pax-domini, from: 'of:ordinario:234-236', checksum: fstooyhb }
  - id: invitation
    style: rubric
    la: 'Diáconus vel sacérdos áddere potest:'
    en: 'The deacon or priest may add:'
    es: 'El diácono o el sacerdote puede añadir:'
    pt: 'O diácono ou o sacerdote pode acrescentar:'
  - { id: offerte, from: 'of:ordinario:238', lines: 1, checksum: nicrzqpy }

ordinary-form/agnus-dei:
  - { id: heading, style: heading, la: Agnus Dei, en: Lamb of God, es: Cordero de Dios, pt: Cordeiro de Deus }
  - id: fraction
    style: rubric
    la: Sacérdos Hóstiam frangit et partículam in cálicem mittit.
    en: The priest breaks the Host and puts a small piece into the chalice.
    es: El sacerdote parte la Hostia y deja caer un fragmento en el cáliz.
    pt: O sacerdote parte a Hóstia e põe um fragmento no cálice.
  - { id: haec-commixtio, from: 'of:ordinario:241', silent: true, checksum: faquvchw }
  - id: agnus-dei
    style: people
    from: 'of:ordinario:243'
    la: { splitAt: [Agnus, Agnus] }
    en: { splitAt: [Lamb, Lamb] }
    es: { splitAt: [Cordero, Cordero] }
    pt: { splitAt: [Cordeiro, Cordeiro] }
    checksum: vkxolpwx
  - id: kneeling
    style: rubric
    la: 'Ubi mos est, omnes genufléctunt. Sacérdos se ad Communiónem parat:'
    en: 'Where it is the custom, all kneel. The priest prepares for Communion:'
    es: 'Donde es costumbre, todos se arrodillan. El sacerdote se prepara para comulgar:'
    pt: 'Onde é costume, todos se ajoelham. O sacerdote prepara-se para comungar:'
  - id: domine-iesu
    from: 'of:ordinario:246'
    silent: true
    la: { splitAt: [líbera me, et fac] }
    en: { splitAt: [free me, keep me] }
    es: { splitAt: [líbrame, Concédeme] }
    pt: { splitAt: [livrai-me, dai-me] }
    checksum: bevaqfci
  - { id: or, use: ordinary-form/shared/or }
  - id: perceptio
    from: 'of:ordinario:248'
    silent: true
    la: { splitAt: [sed pro] }
    en: { splitAt: [but through] }
    es: { splitAt: [sino que] }
    pt: { splitAt: ['mas, por'] }
    checksum: fmwgwufo

ordinary-form/communion:
  - { id: heading, style: heading, la: Commúnio, en: Communion, es: Comunión, pt: Comunhão }
  - { id: ecce-agnus-dei, from: 'of:ordinario:250', pt: { lines: '1, 6', join: true }, checksum: lqknxuxm }
  - { id: non-sum-dignus, style: people, from: 'of:ordinario:252', checksum: dphwmwgm }
  - id: priest-receives
    style: rubric
    la: Dum sacérdos commúnicat, cantus diéi ad Communiónem íncipit.
    en: As the priest receives, the day’s Communion chant begins.
    es: Mientras comulga el sacerdote, comienza el canto de comunión.
    pt: Enquanto o sacerdote comunga, começa o canto da Comunhão.
  - { id: corpus-custodiat, from: 'of:ordinario:254', silent: true, checksum: pqdrtpip }
  - { id: sanguis-custodiat, from: 'of:ordinario:257', silent: true, checksum: pkvythkk }
  - id: people-receive
    style: rubric
    la: 'Unicuíque communicánti dícitur:'
    en: 'To each person who receives:'
    es: 'A cada uno de los que comulgan:'
    pt: 'A cada um que comunga:'
  - { id: corpus-christi, from: 'of:ordinario:260-262', checksum: ognekgkl }
  - { id: sit, posture: sit }
  - id: purification
    style: rubric
    la: Omnes in siléntio orant, sedéntes vel genufléxi. Vasa sacra purificántur.
    en: All pray in silence, sitting or kneeling. The sacred vessels are purified.
    es: Todos oran en silencio, sentados o de rodillas. Se purifican los vasos sagrados.
    pt: Todos rezam em silêncio, sentados ou de joelhos. Purificam-se os vasos sagrados.
  - { id: quod-ore, from: 'of:ordinario:268', silent: true, checksum: ooyebxbr }

ordinary-form/prayer-after-communion:
  - id: heading
    style: heading
    la: Orátio post Communiónem
    en: Prayer after Communion
    es: Oración después de la comunión
    pt: Oração depois da Comunhão
  - { id: stand, posture: stand }
  - { id: oremus, from: 'of:ordinario:271', checksum: nexcxwkg }
  - id: of-the-day
    style: rubric
    la: Sacérdos oratiónem diéi post Communiónem dicit.
    en: The priest says the day’s prayer after Communion.
    es: El sacerdote dice la oración del día para después de la comunión.
    pt: O sacerdote reza a oração do dia para depois da Comunhão.
  - { id: amen, from: 'of:ordinario:274', checksum: bnxwohtd }
