circumdederunt-me-gemitus:
  from: do:missa/Tempora/Quadp1-0:Introitus
  checksum: nvvjecjl
  rows:
    circumdederunt-me:
      en: 'The groans of death surrounded me, the pains of hell surrounded me: and in my tribulation I called upon the Lord, and from His holy temple He heard my voice.'
      es: Me cercaron gemidos de muerte, dolores de infierno me cercaron; y en mi tribulación invoqué al Señor, y Él escuchó mi voz desde su santo templo.
      pt: Cercaram-me gemidos de morte, dores de inferno me cercaram; e na minha tribulação invoquei o Senhor, e do seu santo templo Ele ouviu a minha voz.

diligam-te-domine:
  from: do:missa/Tempora/Quadp1-0:Introitus
  checksum: aynbslqf
  rows:
    diligam-te:
      en: 'I will love Thee, O Lord, my strength: the Lord is my support, and my refuge, and my deliverer.'
      es: Te amaré, Señor, fortaleza mía; el Señor es mi apoyo, mi refugio y mi libertador.
      pt: Eu Vos amarei, Senhor, minha fortaleza; o Senhor é o meu apoio, o meu refúgio e o meu libertador.

adiutor-in-opportunitatibus:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: dpxjsfbm
  rows:
    adiutor-in:
      en: 'Thou art a helper in due season, in tribulation: let those who know Thee hope in Thee: for Thou dost not forsake those who seek Thee, O Lord.'
      es: Eres auxilio en el momento oportuno, en la tribulación; esperen en Ti los que te conocen, porque no abandonas a los que te buscan, Señor.
      pt: Sois auxílio no momento oportuno, na tribulação; esperem em Vós os que Vos conhecem, porque não abandonais os que Vos procuram, Senhor.

quoniam-non-in-finem:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: uvshbmwe
  rows:
    quoniam-non-in:
      en: 'For the poor man shall not be forgotten to the end: the patience of the poor shall not perish for ever: arise, O Lord, let not man prevail.'
      es: Porque el pobre no será olvidado hasta el fin; la paciencia de los pobres no se perderá para siempre; levántate, Señor, que no prevalezca el hombre.
      pt: Porque o pobre não será esquecido até o fim; a paciência dos pobres não se perderá para sempre; levantai-Vos, Senhor, que o homem não prevaleça.

de-profundis-clamavi:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: hisphvqk
  rows:
    de-profundis:
      en: 'From the depths I have cried to Thee, O Lord: O Lord, hear my voice.'
      es: Desde lo profundo clamé a Ti, Señor; Señor, escucha mi voz.
      pt: Das profundezas clamei a Vós, Senhor; Senhor, ouvi a minha voz.

fiant-aures-tuae:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: bcjokbts
  rows:
    fiant-aures:
      en: Let Thine ears be attentive to the prayer of Thy servant.
      es: Estén atentos tus oídos a la oración de tu siervo.
      pt: Estejam atentos os vossos ouvidos à oração do vosso servo.

si-iniquitates-observaveris:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: rstdpzxn
  rows:
    si-iniquitates:
      en: If Thou take account of iniquities, O Lord, who, O Lord, shall endure?
      es: Si tienes en cuenta las iniquidades, Señor, ¿quién, Señor, resistirá?
      pt: Se levardes em conta as iniquidades, Senhor, quem, Senhor, resistirá?

quia-apud-te-propitiatio:
  from: do:missa/Tempora/Quadp1-0:Graduale
  checksum: swjripam
  rows:
    quia-apud:
      en: For with Thee is forgiveness, and because of Thy law I have waited for Thee, O Lord.
      es: Porque en Ti está el perdón, y a causa de tu ley he esperado en Ti, Señor.
      pt: Porque em Vós está o perdão, e por causa da vossa lei esperei em Vós, Senhor.

bonum-est-confiteri:
  from: do:missa/Tempora/Quadp1-0:Offertorium
  checksum: pqbtrtbd
  rows:
    bonum-est:
      en: It is good to give praise to the Lord, and to sing psalms to Thy name, O Most High.
      es: Bueno es alabar al Señor, y cantar salmos a tu nombre, oh Altísimo.
      pt: É bom louvar o Senhor, e cantar salmos ao vosso nome, ó Altíssimo.

illumina-faciem-tuam:
  from: do:missa/Tempora/Quadp1-0:Communio
  checksum: ttpgfijz
  rows:
    illumina-faciem:
      en: 'Make Thy face shine upon Thy servant, and save me in Thy mercy: O Lord, let me not be put to shame, for I have called upon Thee.'
      es: Haz brillar tu rostro sobre tu siervo, y sálvame por tu misericordia; Señor, no quede yo confundido, porque te he invocado.
      pt: Fazei brilhar a vossa face sobre o vosso servo, e salvai-me pela vossa misericórdia; Senhor, não seja eu confundido, porque Vos invoquei.

exsurge-quare-obdormis:
  from: do:missa/Tempora/Quadp2-0:Introitus
  checksum: dondwksb
  rows:
    exsurge-quare:
      en: Arise; why sleepest Thou, O Lord? Arise, and cast us not off for ever.
      es: Levántate, ¿por qué duermes, Señor? Levántate, y no nos rechaces para siempre.
      pt: Levantai-Vos; por que dormis, Senhor? Levantai-Vos, e não nos rejeiteis para sempre.
    quare-faciem:
      en: Why dost Thou turn away Thy face, and forget our tribulation?
      es: ¿Por qué apartas tu rostro y te olvidas de nuestra tribulación?
      pt: Por que desviais a vossa face e Vos esqueceis da nossa tribulação?
    adhaesit-in:
      en: 'Our belly hath cleaved to the earth: arise, O Lord, help us, and deliver us.'
      es: Nuestro vientre está pegado a la tierra; levántate, Señor, ayúdanos y líbranos.
      pt: O nosso ventre está colado à terra; levantai-Vos, Senhor, ajudai-nos e livrai-nos.

deus-auribus-nostris:
  from: do:missa/Tempora/Quadp2-0:Introitus
  checksum: czbnjwpv
  rows:
    deus-auribus:
      en: 'O God, with our own ears we have heard: our fathers have told us.'
      es: Oh Dios, con nuestros oídos lo hemos oído; nuestros padres nos lo han contado.
      pt: Ó Deus, com os nossos ouvidos ouvimos; os nossos pais nos contaram.

sciant-gentes-quoniam:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: ssizhvqe
  rows:
    sciant-gentes:
      en: 'Let the nations know that Thy name is God: Thou alone art the Most High over all the earth.'
      es: 'Sepan las naciones que tu nombre es Dios: solo Tú eres el Altísimo sobre toda la tierra.'
      pt: 'Saibam as nações que o vosso nome é Deus: só Vós sois o Altíssimo sobre toda a terra.'

deus-meus-pone:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: cfnjwxmb
  rows:
    deus-meus:
      en: O my God, make them like a wheel, and like stubble before the wind.
      es: Dios mío, hazlos como una rueda, y como paja ante el viento.
      pt: Meu Deus, tornai-os como uma roda, e como palha diante do vento.

commovisti-domine-terram:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: pczscwyn
  rows:
    commovisti-domine:
      en: Thou hast shaken the earth, O Lord, and hast troubled it.
      es: Has sacudido, Señor, la tierra, y la has trastornado.
      pt: Abalastes, Senhor, a terra, e a transtornastes.

sana-contritiones-eius:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: ktexwtmy
  rows:
    sana-contritiones:
      en: Heal its breaches, for it hath been shaken.
      es: Sana sus grietas, porque ha sido sacudida.
      pt: Sarai as suas fendas, porque ela foi abalada.

ut-fugiant-a-facie:
  from: do:missa/Tempora/Quadp2-0:Graduale
  checksum: yszijbhx
  rows:
    ut-fugiant:
      en: 'That they may flee from before the bow: that Thine elect may be delivered.'
      es: Para que huyan ante el arco; para que sean librados tus elegidos.
      pt: Para que fujam diante do arco; para que sejam libertados os vossos eleitos.

introibo-ad-altare:
  from: do:missa/Tempora/Quadp2-0:Communio
  checksum: osgdydlh
  rows:
    introibo-ad:
      en: I will go in to the altar of God, to God, who giveth joy to my youth.
      es: Me acercaré al altar de Dios, al Dios que alegra mi juventud.
      pt: Irei ao altar de Deus, ao Deus que alegra a minha juventude.

esto-mihi-in-deum:
  from: do:missa/Tempora/Quadp3-0:Introitus
  checksum: smpysyzl
  rows:
    esto-mihi:
      en: 'Be to me a protecting God, and a place of refuge, to save me:'
      es: Sé para mí un Dios protector y un lugar de refugio, para salvarme;
      pt: Sede para mim um Deus protetor e um lugar de refúgio, para me salvar;
    quoniam-firmamentum:
      en: 'for Thou art my support and my refuge:'
      es: porque Tú eres mi apoyo y mi refugio,
      pt: porque Vós sois o meu apoio e o meu refúgio,
    et-propter:
      en: and for Thy name’s sake Thou wilt be my guide, and wilt nourish me.
      es: y por tu nombre serás mi guía y me sustentarás.
      pt: e pelo vosso nome sereis o meu guia e me sustentareis.

in-te-domine:
  from: do:missa/Tempora/Quadp3-0:Introitus
  checksum: bbetbzjl
  rows:
    in-te:
      en: 'In Thee, O Lord, I have hoped; let me never be put to shame: in Thy justice deliver me and rescue me.'
      es: 'En Ti, Señor, he esperado: no quede yo confundido para siempre; por tu justicia líbrame y rescátame.'
      pt: 'Em Vós, Senhor, esperei: não seja eu confundido para sempre; pela vossa justiça livrai-me e resgatai-me.'

tu-es-deus:
  from: do:missa/Tempora/Quadp3-0:Graduale
  checksum: iqevueke
  rows:
    tu-es:
      en: 'Thou art the God who alone workest wonders: Thou hast made known Thy might among the nations.'
      es: Tú eres Dios, el único que hace maravillas; has dado a conocer tu poder entre las naciones.
      pt: Vós sois Deus, o único que faz maravilhas; destes a conhecer o vosso poder entre as nações.

liberasti-in-brachio:
  from: do:missa/Tempora/Quadp3-0:Graduale
  checksum: xyoqqegs
  rows:
    liberasti-in:
      en: With Thine arm Thou hast delivered Thy people, the sons of Israel and of Joseph.
      es: Con tu brazo libraste a tu pueblo, a los hijos de Israel y de José.
      pt: Com o vosso braço libertastes o vosso povo, os filhos de Israel e de José.

intrate-in-conspectu:
  from: do:missa/Tempora/Quadp3-0:Graduale
  checksum: gxesclxv
  rows:
    intrate-in:
      en: 'Enter into His presence with exultation: know that the Lord Himself is God.'
      es: Entrad en su presencia con regocijo; sabed que el Señor mismo es Dios.
      pt: Entrai na sua presença com exultação; sabei que o Senhor mesmo é Deus.

ipse-fecit-nos-et-non:
  from: do:missa/Tempora/Quadp3-0:Graduale
  checksum: gtmpimag
  rows:
    ipse-fecit:
      en: 'It is He who made us, and not we ourselves: and we are His people, and the sheep of His pasture.'
      es: Él nos hizo, y no nosotros a nosotros mismos; y nosotros somos su pueblo y las ovejas de sus pastos.
      pt: Ele nos fez, e não nós a nós mesmos; e nós somos o seu povo e as ovelhas da sua pastagem.

benedictus-es-domine-pronuntiavi:
  from: do:missa/Tempora/Quadp3-0:Offertorium
  checksum: sbivmwxj
  rows:
    benedictus-es:
      en: 'Blessed art Thou, O Lord; teach me Thine ordinances: with my lips I have declared all the judgements of Thy mouth.'
      es: Bendito eres, Señor; enséñame tus preceptos; con mis labios he proclamado todos los juicios de tu boca.
      pt: Bendito sois, Senhor; ensinai-me os vossos preceitos; com os meus lábios proclamei todos os juízos da vossa boca.

manducaverunt-et-saturati:
  from: do:missa/Tempora/Quadp3-0:Communio
  checksum: btdujphe
  rows:
    manducaverunt-et:
      en: 'They ate, and were abundantly filled, and the Lord brought them what they desired: they were not denied their desire.'
      es: Comieron y se saciaron por completo, y el Señor les trajo lo que deseaban; no quedaron defraudados en su deseo.
      pt: Comeram e ficaram plenamente saciados, e o Senhor lhes trouxe o que desejavam; não foram frustrados no seu desejo.
