sapientia-reddidit-iustis:
  from: do:missa/Sancti/05-01r:Introitus
  checksum: ukuuswhk
  rows:
    sapientia-reddidit:
      ends: noctem
      en: Wisdom paid the just the wages of their labours, and guided them along a wondrous way, and was to them a covering by day, and the light of stars through the night.
      es: La sabiduría dio a los justos el salario de sus trabajos, y los guio por un camino admirable, y fue para ellos sombra de día y luz de estrellas durante la noche.
      pt: A sabedoria deu aos justos o salário dos seus trabalhos, e os guiou por um caminho admirável, e foi para eles abrigo de dia e luz de estrelas durante a noite.

nisi-dominus-aedificaverit:
  from: do:missa/Sancti/05-01r:Introitus
  checksum: snxgokaq
  rows:
    nisi-dominus:
      en: Unless the Lord build the house, those who build it toil in vain.
      es: Si el Señor no edifica la casa, en vano trabajan los que la edifican.
      pt: Se o Senhor não edificar a casa, em vão trabalham os que a edificam.

de-quacumque-tribulatione:
  from: do:missa/Sancti/05-01r:Graduale
  checksum: djtuvshf
  rows:
    de-quacumque:
      ends: semper
      en: From whatever tribulation they shall cry to me, I will hear them, and will be their protector always.
      es: En cualquier tribulación en que clamen a mí, los escucharé, y seré siempre su protector.
      pt: Em qualquer tribulação em que clamarem a mim, eu os ouvirei, e serei sempre o seu protetor.

fac-nos-innocuam:
  from: do:missa/Sancti/05-01r:Graduale
  checksum: nwekjafu
  rows:
    fac-nos:
      ends: patrocinio
      en: Make us, O Joseph, to lead a blameless life, and may it be ever safe under thy patronage.
      es: Haz, oh José, que llevemos una vida inocente, y que esté siempre segura bajo tu patrocinio.
      pt: Fazei, ó José, que levemos uma vida inocente, e que ela esteja sempre segura sob o vosso patrocínio.

bonitas-domini-dei-nostri:
  from: do:missa/Sancti/05-01r:Offertorium
  checksum: huuuqvfw
  rows:
    bonitas-domini:
      ends: nobis et opus manuum nostrarum secunda
      en: 'May the goodness of the Lord our God be upon us: and prosper Thou for us the work of our hands; yea, prosper the work of our hands.'
      es: La bondad del Señor, nuestro Dios, esté sobre nosotros; y haz prosperar para nosotros la obra de nuestras manos; sí, haz prosperar la obra de nuestras manos.
      pt: A bondade do Senhor, nosso Deus, esteja sobre nós; e fazei prosperar para nós a obra das nossas mãos; sim, fazei prosperar a obra das nossas mãos.

unde-huic-sapientia:
  from: do:missa/Sancti/05-01r:Communio
  checksum: mvcwntwb
  rows:
    unde-huic:
      ends: maria
      en: Whence hath this man this wisdom, and these mighty works? Is not this the carpenter’s son? Is not His mother called Mary?
      es: ¿De dónde le vienen a este hombre esta sabiduría y estos milagros? ¿No es este el hijo del carpintero? ¿No se llama su madre María?
      pt: De onde vêm a este homem esta sabedoria e estes milagres? Não é este o filho do carpinteiro? Sua mãe não se chama Maria?

clamaverunt-ad-te-domine:
  from: do:missa/Sancti/05-01:Introitus
  checksum: zmcsbazo
  rows:
    clamaverunt-ad:
      ends: eos
      en: They cried to Thee, O Lord, in the time of their affliction, and Thou didst hear them from heaven.
      es: Clamaron a Ti, Señor, en el tiempo de su aflicción, y Tú los escuchaste desde el cielo.
      pt: Clamaram a Vós, Senhor, no tempo da sua aflição, e Vós do céu os ouvistes.

tanto-tempore-vobiscum:
  from: do:missa/Sancti/05-01:Graduale
  checksum: lkjeigod
  rows:
    tanto-tempore:
      ends: meum
      en: Have I been so long with you, and you have not known Me? Philip, he who seeth Me seeth My Father also.
      es: Tanto tiempo hace que estoy con vosotros, ¿y no me habéis conocido? Felipe, el que me ve a mí ve también a mi Padre.
      pt: Há tanto tempo estou convosco, e não me conhecestes? Filipe, quem me vê, vê também o meu Pai.

tanto-tempore-vobiscum-philippe:
  from: do:missa/Sancti/05-01:Communio
  checksum: dunjovob
  rows:
    tanto-tempore:
      ends: est
      en: 'Have I been so long with you, and you have not known Me? Philip, he who seeth Me seeth My Father also, alleluia: dost thou not believe that I am in the Father, and the Father is in Me?'
      es: Tanto tiempo hace que estoy con vosotros, ¿y no me habéis conocido? Felipe, el que me ve a mí ve también a mi Padre, aleluya; ¿no crees que yo estoy en el Padre, y el Padre está en mí?
      pt: Há tanto tempo estou convosco, e não me conhecestes? Filipe, quem me vê, vê também o meu Pai, aleluia; não crês que eu estou no Pai, e o Pai está em mim?

ecce-oculi-domini:
  from: do:missa/Sancti/05-12:Introitus
  checksum: klpmrqwk
  rows:
    ecce-oculi:
      ends: est
      en: 'Behold, the eyes of the Lord are upon those who fear Him, who hope in His mercy, alleluia, to rescue their souls from death: for He is our helper and protector.'
      es: He aquí que los ojos del Señor están sobre los que lo temen, los que esperan en su misericordia, aleluya, para librar de la muerte sus almas; porque Él es nuestro auxilio y protector.
      pt: Eis que os olhos do Senhor estão sobre os que o temem, os que esperam na sua misericórdia, aleluia, para livrar da morte as suas almas; porque Ele é o nosso auxílio e protetor.

haec-est-vera:
  from: do:missa/Sancti/05-12:Graduale
  checksum: ubizqthz
  rows:
    haec-est:
      ends: caelestia
      en: 'This is the true brotherhood, which overcame the crimes of the world: it followed Christ, and holdeth the glorious kingdom of heaven.'
      es: Esta es la verdadera fraternidad, que venció los crímenes del mundo; siguió a Cristo, y posee el glorioso reino celestial.
      pt: Esta é a verdadeira fraternidade, que venceu os crimes do mundo; seguiu a Cristo, e possui o glorioso reino celeste.

qui-ad-iustitiam:
  from: do:missa/Sancti/05-13:Graduale
  checksum: eaqjujnq
  rows:
    qui-ad:
      ends: aeternitates
      en: They who instruct many in justice shall be like stars for endless eternities.
      es: Los que instruyen a muchos en la justicia serán como estrellas por perpetuas eternidades.
      pt: Os que instruem muitos na justiça serão como estrelas por perpétuas eternidades.

qui-docti-fuerint:
  from: do:missa/Sancti/05-13:GradualeP
  checksum: jlzricvk
  rows:
    qui-docti:
      ends: firmamenti
      en: They who are learned shall shine like the splendour of the firmament.
      es: Los que hayan sido doctos brillarán como el resplandor del firmamento.
      pt: Os que tiverem sido doutos brilharão como o esplendor do firmamento.

quia-delectasti-me-domine:
  from: do:missa/Sancti/05-13:Tractus
  checksum: qbsyubcl
  rows:
    quia-delectasti:
      en: For Thou hast delighted me, O Lord, with what Thou hast made, and in the works of Thy hands I will exult.
      es: Porque me has deleitado, Señor, con lo que has hecho, y en las obras de tus manos me regocijaré.
      pt: Porque me deleitastes, Senhor, com o que fizestes, e nas obras das vossas mãos exultarei.

mihi-autem-adhaerere:
  from: do:missa/Sancti/05-13:Offertorium
  checksum: dtentlpc
  rows:
    mihi-autem:
      ends: sion
      en: 'But for me it is good to cleave to God, to place my hope in the Lord God: that I may proclaim all Thy praises at the gates of the daughter of Sion.'
      es: Pero para mí lo bueno es unirme a Dios, poner en el Señor Dios mi esperanza, para anunciar todas tus alabanzas a las puertas de la hija de Sion.
      pt: Mas para mim é bom unir-me a Deus, pôr no Senhor Deus a minha esperança, para anunciar todos os vossos louvores às portas da filha de Sião.

vos-estis-lux-mundi:
  from: do:missa/Sancti/05-13:Communio
  checksum: kjwirdhr
  rows:
    vos-estis:
      ends: est
      en: 'You are the light of the world: let your light so shine before men that they may see your good works, and glorify your Father who is in heaven.'
      es: Vosotros sois la luz del mundo; brille así vuestra luz ante los hombres, para que vean vuestras buenas obras y glorifiquen a vuestro Padre, que está en los cielos.
      pt: Vós sois a luz do mundo; assim brilhe a vossa luz diante dos homens, para que vejam as vossas boas obras e glorifiquem o vosso Pai, que está nos céus.

caritas-dei-diffusa-inhabitantem:
  from: do:missa/Sancti/05-26:Introitus
  checksum: nwqtbkub
  rows:
    caritas-dei:
      en: The charity of God hath been poured out in our hearts by His Spirit dwelling within us.
      es: La caridad de Dios ha sido derramada en nuestros corazones por su Espíritu, que habita en nosotros.
      pt: A caridade de Deus foi derramada nos nossos corações pelo seu Espírito, que habita em nós.

de-excelso-misit:
  from: do:missa/Sancti/05-26:Graduale
  checksum: hywofsxn
  rows:
    de-excelso:
      ends: me
      en: From on high He hath sent fire into my bones, and hath instructed me.
      es: Desde lo alto envió fuego a mis huesos, y me instruyó.
      pt: Do alto Ele enviou fogo aos meus ossos, e me instruiu.

concaluit-cor-meum:
  from: do:missa/Sancti/05-26:GradualeP
  checksum: ztedrkth
  rows:
    concaluit-cor:
      ends: ignis
      en: My heart grew hot within me, and in my meditation a fire shall blaze forth.
      es: Mi corazón se enardeció dentro de mí, y en mi meditación se encenderá el fuego.
      pt: O meu coração se abrasou dentro de mim, e na minha meditação se acenderá o fogo.

viam-mandatorum-tuorum:
  from: do:missa/Sancti/05-26:Offertorium
  checksum: qtxyyjdv
  rows:
    viam-mandatorum:
      en: I ran the way of Thy commandments, when Thou didst enlarge my heart.
      es: Corrí por el camino de tus mandamientos, cuando ensanchaste mi corazón.
      pt: Corri pelo caminho dos vossos mandamentos, quando dilatastes o meu coração.

cor-meum-et-caro:
  from: do:missa/Sancti/05-26:Communio
  checksum: hldyuidf
  rows:
    cor-meum:
      en: My heart and my flesh have exulted in the living God.
      es: Mi corazón y mi carne se han regocijado en el Dios vivo.
      pt: O meu coração e a minha carne exultaram no Deus vivo.

gaudeamus-omnes-in-domino-reginae:
  from: do:missa/Sancti/05-31:Introitus
  checksum: ilyttpsa
  rows:
    gaudeamus-omnes:
      en: Let us all rejoice in the Lord, keeping a feast day in honour of the blessed Virgin Mary, the Queen, at whose solemnity the Angels rejoice, and together praise the Son of God.
      es: Alegrémonos todos en el Señor, celebrando un día de fiesta en honor de la bienaventurada Virgen María, Reina, de cuya solemnidad se alegran los ángeles, y alaban a una al Hijo de Dios.
      pt: Alegremo-nos todos no Senhor, celebrando um dia de festa em honra da bem-aventurada Virgem Maria, Rainha, por cuja solenidade os anjos se alegram e juntos louvam o Filho de Deus.

effundit-cor-meum:
  from: do:missa/Sancti/05-31:Introitus
  checksum: hpixostk
  rows:
    effundit-cor:
      en: 'My heart poureth out a good word: I tell my song to the King.'
      es: Mi corazón derrama una palabra buena; yo digo mi canto al Rey.
      pt: O meu coração derrama uma boa palavra; eu digo ao Rei o meu canto.

ipse-habet-in-vestimento:
  from: do:missa/Sancti/05-31:Graduale
  checksum: ghscvypo
  rows:
    ipse-habet:
      en: 'On His garment and on His thigh He beareth written: King of kings and Lord of lords.'
      es: 'Él lleva escrito en su vestidura y en su muslo: Rey de reyes y Señor de los señores.'
      pt: 'Ele traz escrito na sua veste e na sua coxa: Rei dos reis e Senhor dos senhores.'

regina-astat-ad-dexteram:
  from: do:missa/Sancti/05-31:Graduale
  checksum: lrlozrhb
  rows:
    regina-astat:
      ends: ophir
      en: The Queen standeth at His right hand, adorned with gold from Ophir.
      es: La Reina está de pie a su derecha, adornada con oro de Ofir.
      pt: A Rainha está de pé à sua direita, adornada com ouro de Ofir.

salve-regina-misericordiae:
  from: do:missa/Sancti/05-31:Graduale
  checksum: kqajbmwc
  rows:
    salve-regina:
      ends: suscipe
      en: 'Hail, Queen of mercy: do thou protect us from the enemy, and receive us at the hour of death.'
      es: 'Salve, Reina de misericordia: protégenos tú del enemigo, y acógenos en la hora de la muerte.'
      pt: 'Salve, Rainha de misericórdia: protegei-nos vós do inimigo, e acolhei-nos na hora da morte.'

beata-es-virgo-sustinuisti:
  from: do:missa/Sancti/05-31:GradualeP
  checksum: uwbabdat
  rows:
    beata-es:
      ends: sustinuisti
      en: Blessed art thou, O Virgin Mary, who didst endure beneath the Cross of the Lord.
      es: Bienaventurada eres, Virgen María, que te mantuviste firme al pie de la Cruz del Señor.
      pt: Bem-aventurada sois, Virgem Maria, que permanecestes firme ao pé da Cruz do Senhor.

nunc-cum-eo-regnas:
  from: do:missa/Sancti/05-31:GradualeP
  checksum: wyklxgcm
  rows:
    nunc-cum:
      ends: aeternum
      en: Now thou reignest with Him for ever.
      es: Ahora reinas con Él para siempre.
      pt: Agora reinais com Ele para sempre.

regali-ex-progenie:
  from: do:missa/Sancti/05-31:Offertorium
  checksum: nuxeuivu
  rows:
    regali-ex:
      en: Sprung from a royal line, Mary shineth forth; with mind and spirit we most devoutly ask to be helped by her prayers.
      es: Nacida de estirpe real, María resplandece; con el alma y el espíritu pedimos devotísimamente ser ayudados por sus ruegos.
      pt: Nascida de estirpe real, Maria resplandece; com a alma e o espírito pedimos devotissimamente ser ajudados pelas suas preces.

concussum-est-mare:
  from: do:missa/Sancti/05-08:Graduale
  checksum: qwfuqtcb
  rows:
    concussum-est:
      ends: caelo
      en: The sea was shaken, and the earth trembled, when the Archangel Michael came down from heaven.
      es: Se estremeció el mar y tembló la tierra, cuando el arcángel Miguel bajó del cielo.
      pt: Abalou-se o mar e tremeu a terra, quando o arcanjo Miguel desceu do céu.
