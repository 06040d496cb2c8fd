misereris-omnium-domine:
  from: do:missa/Tempora/Quadp3-3:Introitus
  checksum: afmgrxna
  rows:
    misereris-omnium:
      en: 'Thou hast mercy on all, O Lord, and hatest nothing that Thou hast made, overlooking the sins of men for the sake of repentance, and sparing them: for Thou art the Lord our God.'
      es: Te compadeces de todos, Señor, y nada aborreces de lo que hiciste, pasando por alto los pecados de los hombres en atención a la penitencia, y perdonándolos; porque Tú eres el Señor, nuestro Dios.
      pt: Tendes piedade de todos, Senhor, e nada odiais do que fizestes, relevando os pecados dos homens em vista da penitência, e perdoando-lhes; porque Vós sois o Senhor, nosso Deus.

miserere-mei-deus:
  from: do:missa/Tempora/Quadp3-3:Introitus
  checksum: gqhbicot
  rows:
    miserere-mei:
      en: 'Have mercy on me, O God, have mercy on me: for in Thee my soul trusteth.'
      es: Ten piedad de mí, oh Dios, ten piedad de mí, porque en Ti confía mi alma.
      pt: Tende piedade de mim, ó Deus, tende piedade de mim, porque em Vós confia a minha alma.

misit-de-caelo:
  from: do:missa/Tempora/Quadp3-3:Graduale
  checksum: xqrqbhxf
  rows:
    misit-de:
      en: He sent from heaven and delivered me; He gave over to reproach those who trampled on me.
      es: Envió su auxilio desde el cielo y me libró; entregó al oprobio a los que me pisoteaban.
      pt: Enviou do céu o seu auxílio e me livrou; entregou ao opróbrio os que me pisavam.

domine-non-secundum:
  from: do:missa/Tempora/Quadp3-3:Graduale
  checksum: oyzitjsd
  rows:
    domine-non:
      en: O Lord, repay us not according to our sins, which we have committed, nor according to our iniquities.
      es: Señor, no nos pagues según los pecados que hemos cometido, ni según nuestras iniquidades.
      pt: Senhor, não nos retribuais segundo os pecados que cometemos, nem segundo as nossas iniquidades.

domine-ne-memineris:
  from: do:missa/Tempora/Quadp3-3:Graduale
  checksum: hrefkvjz
  rows:
    domine-ne:
      en: 'O Lord, remember not our iniquities of old: let Thy mercies come swiftly to meet us, for we have become very poor.'
      es: Señor, no te acuerdes de nuestras antiguas iniquidades; salgan pronto a nuestro encuentro tus misericordias, porque hemos caído en extrema pobreza.
      pt: Senhor, não Vos lembreis das nossas antigas iniquidades; venham depressa ao nosso encontro as vossas misericórdias, porque caímos em extrema pobreza.

adiuva-nos-deus:
  from: do:missa/Tempora/Quadp3-3:Graduale
  checksum: dhmiwlxf
  rows:
    adiuva-nos:
      en: 'Help us, O God our Saviour, and for the glory of Thy name, O Lord, deliver us: and be merciful to our sins, for Thy name’s sake.'
      es: Ayúdanos, oh Dios, Salvador nuestro, y por la gloria de tu nombre, Señor, líbranos; y perdona nuestros pecados, por amor de tu nombre.
      pt: Ajudai-nos, ó Deus, nosso Salvador, e pela glória do vosso nome, Senhor, livrai-nos; e perdoai os nossos pecados, por amor do vosso nome.

exaltabo-te-domine:
  from: do:missa/Tempora/Quadp3-3:Offertorium
  checksum: pcferzgv
  rows:
    exaltabo-te:
      en: 'I will exalt Thee, O Lord, for Thou hast upheld me, and hast not let my enemies delight over me: O Lord, I cried to Thee, and Thou didst heal me.'
      es: Te ensalzaré, Señor, porque me has amparado, y no has dejado que mis enemigos se gocen a costa mía; Señor, clamé a Ti, y me sanaste.
      pt: Eu Vos exaltarei, Senhor, porque me amparastes, e não deixastes que os meus inimigos se alegrassem à minha custa; Senhor, clamei a Vós, e me curastes.

qui-meditabitur-in-lege:
  from: do:missa/Tempora/Quadp3-3:Communio
  checksum: evctyaag
  rows:
    qui-meditabitur:
      en: He who shall meditate on the law of the Lord day and night shall yield his fruit in his season.
      es: El que medite en la ley del Señor día y noche dará su fruto a su tiempo.
      pt: Quem meditar na lei do Senhor dia e noite dará o seu fruto a seu tempo.

dum-clamarem-ad-dominum:
  from: do:missa/Tempora/Quadp3-4:Introitus
  checksum: rlmhojvy
  rows:
    dum-clamarem:
      en: 'When I cried to the Lord, He heard my voice against those who draw near to me, and He humbled them, He who is before the ages and abideth for ever:'
      es: Cuando clamé al Señor, escuchó mi voz frente a los que se me acercan, y los humilló Él, que existe antes de los siglos y permanece para siempre;
      pt: Quando clamei ao Senhor, Ele ouviu a minha voz contra os que se aproximam de mim, e os humilhou, Ele que existe antes dos séculos e permanece para sempre;
    iacta-cogitatum:
      en: cast thy care upon the Lord, and He Himself will nourish thee.
      es: descarga en el Señor tus cuidados, y Él mismo te sustentará.
      pt: lança sobre o Senhor os teus cuidados, e Ele mesmo te sustentará.

exaudi-deus-orationem:
  from: do:missa/Tempora/Quadp3-4:Introitus
  checksum: ulntpawv
  rows:
    exaudi-deus:
      en: 'Hear my prayer, O God, and despise not my entreaty: give heed to me, and hear me.'
      es: Escucha, oh Dios, mi oración, y no desprecies mi súplica; atiéndeme y escúchame.
      pt: Ouvi, ó Deus, a minha oração, e não desprezeis a minha súplica; atendei-me e ouvi-me.

iacta-cogitatum-tuum:
  from: do:missa/Tempora/Quadp3-4:Graduale
  checksum: bqxuwzjh
  rows:
    iacta-cogitatum:
      en: Cast thy care upon the Lord, and He Himself will nourish thee.
      es: Descarga en el Señor tus cuidados, y Él mismo te sustentará.
      pt: Lança sobre o Senhor os teus cuidados, e Ele mesmo te sustentará.

dum-clamarem-ad-dominum-appropinquant:
  from: do:missa/Tempora/Quadp3-4:Graduale
  checksum: ufjbasqs
  rows:
    dum-clamarem:
      en: When I cried to the Lord, He heard my voice against those who draw near to me.
      es: Cuando clamé al Señor, escuchó mi voz frente a los que se me acercan.
      pt: Quando clamei ao Senhor, Ele ouviu a minha voz contra os que se aproximam de mim.

ad-te-domine:
  from: do:missa/Tempora/Quadp3-4:Offertorium
  checksum: akopukbz
  rows:
    ad-te:
      en: 'To Thee, O Lord, I have lifted up my soul: my God, in Thee I trust; let me not be ashamed, nor let my enemies mock me: for none who wait for Thee shall be put to shame.'
      es: 'A Ti, Señor, he levantado mi alma; Dios mío, en Ti confío: no quede yo avergonzado, ni se burlen de mí mis enemigos; pues ninguno de los que esperan en Ti será confundido.'
      pt: 'A Vós, Senhor, elevei a minha alma; meu Deus, em Vós confio: não seja eu envergonhado, nem zombem de mim os meus inimigos; pois nenhum dos que esperam em Vós será confundido.'

acceptabis-sacrificium-iustitiae:
  from: do:missa/Tempora/Quadp3-4:Communio
  checksum: ovdkrhda
  rows:
    acceptabis-sacrificium:
      en: Thou wilt accept the sacrifice of justice, oblations and holocausts, upon Thine altar, O Lord.
      es: Aceptarás el sacrificio de justicia, las oblaciones y los holocaustos, sobre tu altar, Señor.
      pt: Aceitareis o sacrifício de justiça, as oblações e os holocaustos, sobre o vosso altar, Senhor.

audivit-dominus-et-misertus:
  from: do:missa/Tempora/Quadp3-5:Introitus
  checksum: noxoymcz
  rows:
    audivit-dominus:
      en: 'The Lord hath heard, and hath had mercy on me: the Lord hath become my helper.'
      es: El Señor me oyó y tuvo piedad de mí; el Señor se hizo mi auxilio.
      pt: O Senhor ouviu e teve piedade de mim; o Senhor se fez o meu auxílio.

exaltabo-te-domine-delectasti:
  from: do:missa/Tempora/Quadp3-5:Introitus
  checksum: hscoszae
  rows:
    exaltabo-te:
      en: I will exalt Thee, O Lord, for Thou hast upheld me, and hast not let my enemies delight over me.
      es: Te ensalzaré, Señor, porque me has amparado, y no has dejado que mis enemigos se gocen a costa mía.
      pt: Eu Vos exaltarei, Senhor, porque me amparastes, e não deixastes que os meus inimigos se alegrassem à minha custa.

unam-petii-a-domino-inhabitem:
  from: do:missa/Tempora/Quadp3-5:Graduale
  checksum: ivjbkmnk
  rows:
    unam-petii:
      en: 'One thing I have asked of the Lord, this will I seek: that I may dwell in the house of the Lord.'
      es: 'Una sola cosa he pedido al Señor, y esta buscaré: habitar en la casa del Señor.'
      pt: 'Uma só coisa pedi ao Senhor, e esta buscarei: habitar na casa do Senhor.'

ut-videam-voluptatem:
  from: do:missa/Tempora/Quadp3-5:Graduale
  checksum: dtkpqobv
  rows:
    ut-videam:
      en: That I may see the delight of the Lord, and be sheltered by His holy temple.
      es: Para contemplar las delicias del Señor y ser protegido por su santo templo.
      pt: Para contemplar as delícias do Senhor e ser protegido pelo seu santo templo.

domine-vivifica-me-secundum:
  from: do:missa/Tempora/Quadp3-5:Offertorium
  checksum: cvzxwrct
  rows:
    domine-vivifica:
      en: O Lord, give me life according to Thy word, that I may know Thy testimonies.
      es: Señor, dame vida según tu palabra, para que conozca tus testimonios.
      pt: Senhor, dai-me a vida segundo a vossa palavra, para que eu conheça os vossos testemunhos.

servite-domino-in-timore:
  from: do:missa/Tempora/Quadp3-5:Communio
  checksum: zjveabjy
  rows:
    servite-domino:
      en: 'Serve the Lord in fear, and exult before Him with trembling: take hold of discipline, lest you perish from the right way.'
      es: Servid al Señor con temor, y regocijaos ante Él con temblor; abrazad la disciplina, no sea que perezcáis fuera del camino justo.
      pt: Servi ao Senhor com temor, e exultai diante dele com tremor; abraçai a disciplina, para que não pereçais fora do caminho justo.

invocabit-me-et-ego-exaudiam:
  from: do:missa/Tempora/Quad1-0:Introitus
  checksum: taapfqnx
  rows:
    invocabit-me:
      en: 'He shall call upon Me, and I will hear him: I will rescue him, and will glorify him: with length of days I will fill him.'
      es: Me invocará, y yo lo escucharé; lo libraré y lo glorificaré; lo colmaré de largos días.
      pt: Ele me invocará, e eu o ouvirei; eu o livrarei e o glorificarei; de longos dias o cumularei.

qui-habitat-in-adiutorio:
  from: do:missa/Tempora/Quad1-0:Introitus
  checksum: fzufkpaq
  rows:
    qui-habitat:
      en: He who dwelleth in the help of the Most High shall abide in the protection of the God of heaven.
      es: El que habita al amparo del Altísimo morará bajo la protección del Dios del cielo.
      pt: Quem habita ao amparo do Altíssimo morará sob a proteção do Deus do céu.

angelis-suis-deus:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: hmmryhae
  rows:
    angelis-suis:
      en: God hath commanded His Angels concerning thee, to guard thee in all thy ways.
      es: Dios ha dado a sus ángeles orden acerca de ti, para que te guarden en todos tus caminos.
      pt: Deus deu aos seus anjos ordem a teu respeito, para que te guardem em todos os teus caminhos.

in-manibus-portabunt:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: prizsfrh
  rows:
    in-manibus:
      en: They shall carry thee in their hands, lest ever thou strike thy foot against a stone.
      es: Te llevarán en sus manos, para que nunca tropiece tu pie contra una piedra.
      pt: Eles te levarão nas mãos, para que o teu pé nunca tropece numa pedra.

dicet-domino-susceptor:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: xxxcucsu
  rows:
    dicet-domino:
      en: 'He shall say to the Lord: Thou art my upholder and my refuge: my God, in Him will I hope.'
      es: 'Dirá al Señor: Tú eres mi amparo y mi refugio; es mi Dios, en Él esperaré.'
      pt: 'Dirá ao Senhor: Vós sois o meu amparo e o meu refúgio; é o meu Deus, nele esperarei.'

quoniam-ipse-liberavit:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: llpkqpga
  rows:
    quoniam-ipse:
      en: For it is He who hath delivered me from the hunters’ snare, and from the harsh word.
      es: Porque Él me ha librado del lazo de los cazadores y de la palabra áspera.
      pt: Porque Ele me livrou do laço dos caçadores e da palavra áspera.

scapulis-suis-obumbrabit:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: tvyarqpl
  rows:
    scapulis-suis:
      en: With His shoulders He will overshadow thee, and beneath His wings thou shalt hope.
      es: Con sus espaldas te hará sombra, y bajo sus alas esperarás.
      pt: Com os seus ombros Ele te fará sombra, e debaixo das suas asas esperarás.

scuto-circumdabit-te-veritas:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: ckbnsusf
  rows:
    scuto-circumdabit:
      en: 'His truth shall surround thee with a shield: thou shalt not fear the terror of the night.'
      es: Su verdad te rodeará con un escudo; no temerás el terror de la noche.
      pt: A sua verdade te cercará com um escudo; não temerás o terror da noite.

a-sagitta-volante:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: nbjmrgmw
  rows:
    a-sagitta:
      en: Nor the arrow that flieth by day, nor the thing that prowleth in the dark, nor ruin and the noonday demon.
      es: Ni la flecha que vuela de día, ni lo que ronda en las tinieblas, ni la ruina ni el demonio del mediodía.
      pt: Nem a flecha que voa de dia, nem o que ronda nas trevas, nem a ruína nem o demônio do meio-dia.

cadent-a-latere:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: xnruuuud
  rows:
    cadent-a:
      en: 'A thousand shall fall at thy side, and ten thousand at thy right hand: but to thee it shall not draw near.'
      es: Caerán mil a tu lado, y diez mil a tu derecha; pero a ti no se acercará el mal.
      pt: Cairão mil ao teu lado, e dez mil à tua direita; mas de ti o mal não se aproximará.

quoniam-angelis-suis:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: mfbkrvhx
  rows:
    quoniam-angelis:
      en: For He hath commanded His Angels concerning thee, to guard thee in all thy ways.
      es: Porque ha dado a sus ángeles orden acerca de ti, para que te guarden en todos tus caminos.
      pt: Porque Ele deu aos seus anjos ordem a teu respeito, para que te guardem em todos os teus caminhos.

super-aspidem-et-basiliscum:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: lzgvkncv
  rows:
    super-aspidem:
      en: Upon the asp and the basilisk thou shalt walk, and thou shalt tread down the lion and the dragon.
      es: Caminarás sobre el áspid y el basilisco, y pisotearás al león y al dragón.
      pt: Caminharás sobre a áspide e o basilisco, e calcarás aos pés o leão e o dragão.

quoniam-in-me-speravit:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: hfzrdfpx
  rows:
    quoniam-in:
      en: 'Because he hath hoped in Me, I will deliver him: I will protect him, because he hath known My name.'
      es: Porque ha esperado en mí, lo libraré; lo protegeré, porque ha conocido mi nombre.
      pt: Porque esperou em mim, eu o livrarei; eu o protegerei, porque conheceu o meu nome.

invocabit-me-et-ego-exaudiam-tribulatione:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: uiyajubm
  rows:
    invocabit-me:
      en: 'He shall call upon Me, and I will hear him: I am with him in tribulation.'
      es: Me invocará, y yo lo escucharé; con él estoy en la tribulación.
      pt: Ele me invocará, e eu o ouvirei; com ele estou na tribulação.

eripiam-eum-et-glorificabo:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: asefvmrm
  rows:
    eripiam-eum:
      en: 'I will rescue him, and will glorify him: with length of days I will fill him, and will show him My salvation.'
      es: Lo libraré y lo glorificaré; lo colmaré de largos días, y le mostraré mi salvación.
      pt: Eu o livrarei e o glorificarei; de longos dias o cumularei, e lhe mostrarei a minha salvação.

scapulis-suis-obumbrabit-pennis:
  from: do:missa/Tempora/Quad1-0:Offertorium
  checksum: rrqxudsp
  rows:
    scapulis-suis:
      en: 'With His shoulders the Lord will overshadow thee, and beneath His wings thou shalt hope: His truth shall surround thee with a shield.'
      es: Con sus espaldas te hará sombra el Señor, y bajo sus alas esperarás; su verdad te rodeará como un escudo.
      pt: Com os seus ombros o Senhor te fará sombra, e debaixo das suas asas esperarás; a sua verdade te cercará como um escudo.

sicut-oculi-servorum:
  from: do:missa/Tempora/Quad1-1:Introitus
  checksum: dagtkdwm
  rows:
    sicut-oculi:
      en: 'As the eyes of servants are upon their masters’ hands, so are our eyes upon the Lord our God, until He have mercy on us: have mercy on us, O Lord, have mercy on us.'
      es: 'Como los ojos de los siervos están puestos en las manos de sus señores, así nuestros ojos en el Señor, nuestro Dios, hasta que tenga piedad de nosotros: ten piedad de nosotros, Señor, ten piedad de nosotros.'
      pt: 'Como os olhos dos servos estão postos nas mãos dos seus senhores, assim os nossos olhos no Senhor, nosso Deus, até que tenha piedade de nós: tende piedade de nós, Senhor, tende piedade de nós.'

ad-te-levavi-habitas:
  from: do:missa/Tempora/Quad1-1:Introitus
  checksum: wbnnhavy
  rows:
    ad-te:
      en: I have lifted up my eyes to Thee, who dwellest in the heavens.
      es: He levantado mis ojos a Ti, que habitas en los cielos.
      pt: Levantei os meus olhos para Vós, que habitais nos céus.

protector-noster-aspice:
  from: do:missa/Tempora/Quad1-1:Graduale
  checksum: oowsnzlu
  rows:
    protector-noster:
      en: Behold, O God our protector, and look upon Thy servants.
      es: Mira, oh Dios, protector nuestro, y vuelve los ojos a tus siervos.
      pt: Olhai, ó Deus, nosso protetor, e volvei os olhos para os vossos servos.

domine-deus-virtutum-servorum:
  from: do:missa/Tempora/Quad1-1:Graduale
  checksum: flnuzmze
  rows:
    domine-deus:
      en: O Lord, God of hosts, hear the prayers of Thy servants.
      es: Señor, Dios de los ejércitos, escucha las súplicas de tus siervos.
      pt: Senhor, Deus dos exércitos, ouvi as preces dos vossos servos.

levabo-oculos-meos:
  from: do:missa/Tempora/Quad1-1:Offertorium
  checksum: iabemvdp
  rows:
    levabo-oculos:
      en: 'I will lift up my eyes, and will consider Thy wonders, O Lord, that Thou mayest teach me Thy just decrees: give me understanding, and I shall learn Thy commandments.'
      es: Levantaré mis ojos y consideraré tus maravillas, Señor, para que me enseñes tus justos decretos; dame entendimiento, y aprenderé tus mandamientos.
      pt: Levantarei os meus olhos e considerarei as vossas maravilhas, Senhor, para que me ensineis os vossos justos decretos; dai-me entendimento, e aprenderei os vossos mandamentos.

amen-dico-vobis:
  from: do:missa/Tempora/Quad1-1:Communio
  checksum: kusvejwt
  rows:
    amen-dico:
      en: 'Amen, I say to you: What you did to one of My least ones, you did to Me: come, ye blessed of My Father, possess the kingdom prepared for you from the beginning of the world.'
      es: 'En verdad os digo: Lo que hicisteis a uno de los más pequeños de los míos, a mí me lo hicisteis; venid, benditos de mi Padre, poseed el reino preparado para vosotros desde el principio del mundo.'
      pt: 'Em verdade vos digo: O que fizestes a um dos menores dos meus, a mim o fizestes; vinde, benditos de meu Pai, possuí o reino preparado para vós desde o princípio do mundo.'

domine-refugium-factus:
  from: do:missa/Tempora/Quad1-2:Introitus
  checksum: fqevkyxx
  rows:
    domine-refugium:
      en: 'O Lord, Thou hast been a refuge to us from generation to generation: from everlasting to everlasting Thou art.'
      es: Señor, has sido nuestro refugio de generación en generación; desde siempre y para siempre Tú existes.
      pt: Senhor, fostes o nosso refúgio de geração em geração; desde sempre e para sempre Vós existis.

priusquam-montes-fierent:
  from: do:missa/Tempora/Quad1-2:Introitus
  checksum: rbxdjtyw
  rows:
    priusquam-montes:
      en: Before the mountains were made, or the earth and the world were formed, from everlasting and unto everlasting Thou art God.
      es: Antes de que fueran hechos los montes, o se formaran la tierra y el orbe, desde siempre y para siempre Tú eres Dios.
      pt: Antes que fossem feitos os montes, ou se formassem a terra e o mundo, desde sempre e para sempre Vós sois Deus.

dirigatur-oratio-mea-sicut:
  from: do:missa/Tempora/Quad1-2:Graduale
  checksum: bnrgpxmn
  rows:
    dirigatur-oratio:
      en: Let my prayer be directed as incense in Thy sight, O Lord.
      es: Suba mi oración como incienso en tu presencia, Señor.
      pt: Suba a minha oração como incenso à vossa presença, Senhor.

elevatio-manuum-mearum:
  from: do:missa/Tempora/Quad1-2:Graduale
  checksum: rntaanft
  rows:
    elevatio-manuum:
      en: Let the lifting up of my hands be an evening sacrifice.
      es: Sea la elevación de mis manos un sacrificio vespertino.
      pt: Seja a elevação das minhas mãos um sacrifício vespertino.

in-te-speravi:
  from: do:missa/Tempora/Quad1-2:Offertorium
  checksum: fefmeyuq
  rows:
    in-te:
      en: 'In Thee I have hoped, O Lord; I said: Thou art my God; my times are in Thy hands.'
      es: 'En Ti he esperado, Señor; dije: Tú eres mi Dios, en tus manos están mis días.'
      pt: 'Em Vós esperei, Senhor; eu disse: Vós sois o meu Deus, nas vossas mãos estão os meus dias.'

cum-invocarem-te-exaudisti:
  from: do:missa/Tempora/Quad1-2:Communio
  checksum: uxttyuie
  rows:
    cum-invocarem:
      en: 'When I called upon Thee, Thou didst hear me, O God of my justice: in tribulation Thou didst give me room: have mercy on me, O Lord, and hear my prayer.'
      es: Cuando te invoqué, me escuchaste, Dios de mi justicia; en la tribulación me diste holgura; ten piedad de mí, Señor, y escucha mi oración.
      pt: Quando Vos invoquei, Vós me ouvistes, Deus da minha justiça; na tribulação me destes alívio; tende piedade de mim, Senhor, e ouvi a minha oração.

reminiscere-miserationum-tuarum:
  from: do:missa/Tempora/Quad1-3:Introitus
  checksum: zreokwqp
  rows:
    reminiscere-miserationum:
      en: 'Remember Thy compassions, O Lord, and Thy mercy, which are from everlasting, lest ever our enemies rule over us: deliver us, O God of Israel, from all our distresses.'
      es: Acuérdate, Señor, de tus piedades y de tu misericordia, que son desde siempre, para que nunca nos dominen nuestros enemigos; líbranos, Dios de Israel, de todas nuestras angustias.
      pt: Lembrai-Vos, Senhor, das vossas bondades e da vossa misericórdia, que existem desde sempre, para que nunca nos dominem os nossos inimigos; livrai-nos, Deus de Israel, de todas as nossas angústias.

ad-te-domine-confido:
  from: do:missa/Tempora/Quad1-3:Introitus
  checksum: jrmjusgi
  rows:
    ad-te:
      en: 'To Thee, O Lord, I have lifted up my soul: my God, in Thee I trust; let me not be ashamed.'
      es: 'A Ti, Señor, he levantado mi alma; Dios mío, en Ti confío: no quede yo avergonzado.'
      pt: 'A Vós, Senhor, elevei a minha alma; meu Deus, em Vós confio: não seja eu envergonhado.'

tribulationes-cordis-mei-dilatatae:
  from: do:missa/Tempora/Quad1-3:GradualeL1
  checksum: buhsiaaw
  rows:
    tribulationes-cordis:
      en: 'The tribulations of my heart have grown great: rescue me from my necessities, O Lord.'
      es: Han crecido las tribulaciones de mi corazón; líbrame, Señor, de mis aprietos.
      pt: Cresceram as tribulações do meu coração; livrai-me, Senhor, das minhas aflições.

vide-humilitatem-meam:
  from: do:missa/Tempora/Quad1-3:GradualeL1
  checksum: yumuqnbj
  rows:
    vide-humilitatem:
      en: See my lowliness and my toil, and forgive all my sins.
      es: Mira mi humillación y mi fatiga, y perdona todos mis pecados.
      pt: Vede a minha humilhação e a minha fadiga, e perdoai todos os meus pecados.

de-necessitatibus-meis:
  from: do:missa/Tempora/Quad1-3:Graduale
  checksum: zttjxvnr
  rows:
    de-necessitatibus:
      en: 'Rescue me from my necessities, O Lord: see my lowliness and my toil, and forgive all my sins.'
      es: Líbrame, Señor, de mis aprietos; mira mi humillación y mi fatiga, y perdona todos mis pecados.
      pt: Livrai-me, Senhor, das minhas aflições; vede a minha humilhação e a minha fadiga, e perdoai todos os meus pecados.

ad-te-domine-irrideant:
  from: do:missa/Tempora/Quad1-3:Graduale
  checksum: anzlywmu
  rows:
    ad-te:
      en: 'To Thee, O Lord, I have lifted up my soul: my God, in Thee I trust; let me not be ashamed, nor let my enemies mock me.'
      es: 'A Ti, Señor, he levantado mi alma; Dios mío, en Ti confío: no quede yo avergonzado, ni se burlen de mí mis enemigos.'
      pt: 'A Vós, Senhor, elevei a minha alma; meu Deus, em Vós confio: não seja eu envergonhado, nem zombem de mim os meus inimigos.'

etenim-universi-qui-te-exspectant:
  from: do:missa/Tempora/Quad1-3:Graduale
  checksum: clkiiagp
  rows:
    etenim-universi:
      en: 'For none who wait for Thee shall be put to shame: let all who do vain things be put to shame.'
      es: Pues ninguno de los que esperan en Ti será confundido; queden confundidos todos los que hacen cosas vanas.
      pt: Pois nenhum dos que esperam em Vós será confundido; sejam confundidos todos os que fazem coisas vãs.

meditabor-in-mandatis:
  from: do:missa/Tempora/Quad1-3:Offertorium
  checksum: gipjmozy
  rows:
    meditabor-in:
      en: 'I will meditate on Thy commandments, which I have dearly loved: and I will lift up my hands to Thy commandments, which I have loved.'
      es: Meditaré en tus mandamientos, que tanto he amado; y levantaré mis manos hacia tus mandamientos, que he amado.
      pt: Meditarei nos vossos mandamentos, que muito amei; e levantarei as minhas mãos para os vossos mandamentos, que amei.

intellege-clamorem-meum:
  from: do:missa/Tempora/Quad1-3:Communio
  checksum: lgdjksbp
  rows:
    intellege-clamorem:
      en: 'Understand my cry: give heed to the voice of my prayer, my King and my God: for to Thee will I pray, O Lord.'
      es: Comprende mi clamor; atiende a la voz de mi oración, Rey mío y Dios mío, porque a Ti oraré, Señor.
      pt: Compreendei o meu clamor; atendei à voz da minha oração, meu Rei e meu Deus, porque a Vós orarei, Senhor.

confessio-et-pulchritudo:
  from: do:missa/Tempora/Quad1-4:Introitus
  checksum: nnkkhplf
  rows:
    confessio-et:
      en: 'Praise and beauty are in His presence: holiness and magnificence in His sanctuary.'
      es: Alabanza y hermosura hay en su presencia; santidad y magnificencia en su santuario.
      pt: Há louvor e beleza na sua presença; santidade e magnificência no seu santuário.

cantate-domino-canticum-cantate:
  from: do:missa/Tempora/Quad1-4:Introitus
  checksum: owhfhdzs
  rows:
    cantate-domino:
      en: 'Sing to the Lord a new song: sing to the Lord, all the earth.'
      es: Cantad al Señor un cántico nuevo; cantad al Señor, tierra entera.
      pt: Cantai ao Senhor um cântico novo; cantai ao Senhor, terra inteira.

custodi-me-domine:
  from: do:missa/Tempora/Quad1-4:Graduale
  checksum: dtulqtbe
  rows:
    custodi-me:
      en: 'Guard me, O Lord, as the apple of the eye: under the shadow of Thy wings protect me.'
      es: Guárdame, Señor, como a la niña de los ojos; protégeme bajo la sombra de tus alas.
      pt: Guardai-me, Senhor, como a pupila dos olhos; protegei-me à sombra das vossas asas.

de-vultu-tuo-iudicium:
  from: do:missa/Tempora/Quad1-4:Graduale
  checksum: djkonlra
  rows:
    de-vultu:
      en: 'From Thy countenance let my judgement come forth: let Thine eyes see equity.'
      es: Salga de tu presencia mi sentencia; vean tus ojos la equidad.
      pt: Saia da vossa presença a minha sentença; vejam os vossos olhos a equidade.

immittet-angelus-domini:
  from: do:missa/Tempora/Quad1-4:Offertorium
  checksum: jfztjrfn
  rows:
    immittet-angelus:
      en: 'The Angel of the Lord shall encamp around those who fear Him, and shall rescue them: taste, and see that the Lord is sweet.'
      es: El ángel del Señor acampará en torno a los que lo temen, y los librará; gustad y ved que el Señor es suave.
      pt: O anjo do Senhor acampará ao redor dos que o temem, e os livrará; provai e vede que o Senhor é suave.

panis-quem-ego-dedero:
  from: do:missa/Tempora/Quad1-4:Communio
  checksum: ddsyhuxj
  rows:
    panis-quem:
      en: The bread that I shall give is My flesh, for the life of the world.
      es: El pan que yo daré es mi carne, por la vida del mundo.
      pt: O pão que eu darei é a minha carne, pela vida do mundo.

salvum-fac-servum:
  from: do:missa/Tempora/Quad1-5:Graduale
  checksum: yzddeulo
  rows:
    salvum-fac:
      en: O my God, save Thy servant, who hopeth in Thee.
      es: Salva, Dios mío, a tu siervo, que espera en Ti.
      pt: Salvai, meu Deus, o vosso servo, que espera em Vós.

auribus-percipe-domine:
  from: do:missa/Tempora/Quad1-5:Graduale
  checksum: bvxzbtwi
  rows:
    auribus-percipe:
      en: Give ear, O Lord, to my prayer.
      es: Presta oído, Señor, a mi oración.
      pt: Dai ouvidos, Senhor, à minha oração.

benedic-anima-mea-domino:
  from: do:missa/Tempora/Quad1-5:Offertorium
  checksum: rjaroerr
  rows:
    benedic-anima:
      en: 'Bless the Lord, O my soul, and forget none of His benefits: and thy youth shall be renewed like the eagle’s.'
      es: Bendice, alma mía, al Señor, y no olvides ninguno de sus beneficios; y tu juventud se renovará como la del águila.
      pt: Bendize, ó minha alma, o Senhor, e não esqueças nenhum dos seus benefícios; e a tua juventude se renovará como a da águia.

erubescant-et-conturbentur:
  from: do:missa/Tempora/Quad1-5:Communio
  checksum: lbdgnwqp
  rows:
    erubescant-et:
      en: 'Let all my enemies be ashamed and troubled: let them be turned back, and be ashamed very swiftly.'
      es: Avergüéncense y túrbense todos mis enemigos; retrocedan y avergüéncense muy pronto.
      pt: Envergonhem-se e perturbem-se todos os meus inimigos; recuem e envergonhem-se bem depressa.

intret-oratio-mea-in-conspectu:
  from: do:missa/Tempora/Quad1-6:Introitus
  checksum: mtqaeqaq
  rows:
    intret-oratio:
      en: 'Let my prayer come before Thee: incline Thine ear to my petition, O Lord.'
      es: Llegue mi oración a tu presencia; inclina tu oído a mi ruego, Señor.
      pt: Chegue a minha oração à vossa presença; inclinai o vosso ouvido à minha prece, Senhor.

domine-deus-salutis:
  from: do:missa/Tempora/Quad1-6:Introitus
  checksum: hqahkzgz
  rows:
    domine-deus:
      en: O Lord, God of my salvation, by day I have cried out, and by night before Thee.
      es: Señor, Dios de mi salvación, de día y de noche he clamado ante Ti.
      pt: Senhor, Deus da minha salvação, de dia e de noite clamei diante de Vós.

propitius-esto-domine:
  from: do:missa/Tempora/Quad1-6:GradualeL1
  checksum: isgasyaa
  rows:
    propitius-esto:
      en: 'Be merciful, O Lord, to our sins, lest ever the nations say: Where is their God?'
      es: 'Perdona, Señor, nuestros pecados, para que nunca digan las naciones: ¿Dónde está su Dios?'
      pt: 'Perdoai, Senhor, os nossos pecados, para que nunca digam as nações: Onde está o Deus deles?'

adiuva-nos-deus-honorem:
  from: do:missa/Tempora/Quad1-6:GradualeL1
  checksum: nxxqgzjr
  rows:
    adiuva-nos:
      en: Help us, O God our Saviour, and for the honour of Thy name, O Lord, deliver us.
      es: Ayúdanos, oh Dios, Salvador nuestro, y por el honor de tu nombre, Señor, líbranos.
      pt: Ajudai-nos, ó Deus, nosso Salvador, e pela honra do vosso nome, Senhor, livrai-nos.

convertere-domine-aliquantulum:
  from: do:missa/Tempora/Quad1-6:GradualeL3
  checksum: maovgbqk
  rows:
    convertere-domine:
      en: Turn back a little, O Lord, and be entreated for Thy servants.
      es: Vuélvete un poco, Señor, y déjate aplacar en favor de tus siervos.
      pt: Voltai-Vos um pouco, Senhor, e deixai-Vos aplacar em favor dos vossos servos.

domine-refugium-factus-progenie:
  from: do:missa/Tempora/Quad1-6:GradualeL3
  checksum: uppuzlit
  rows:
    domine-refugium:
      en: O Lord, Thou hast been a refuge to us from generation to generation.
      es: Señor, has sido nuestro refugio de generación en generación.
      pt: Senhor, fostes o nosso refúgio de geração em geração.

laudate-dominum-omnes-collaudate:
  from: do:missa/Tempora/Quad1-6:Graduale
  checksum: uzuhrukv
  rows:
    laudate-dominum:
      en: Praise the Lord, all ye nations, and praise Him together, all ye peoples.
      es: Alabad al Señor, todas las naciones, y alabadlo a una, todos los pueblos.
      pt: Louvai o Senhor, todas as nações, e louvai-o juntos, todos os povos.

quoniam-confirmata-est-super:
  from: do:missa/Tempora/Quad1-6:Graduale
  checksum: jhqddsmq
  rows:
    quoniam-confirmata:
      en: For His mercy is made firm over us, and the truth of the Lord abideth for ever.
      es: Porque se ha confirmado sobre nosotros su misericordia, y la verdad del Señor permanece para siempre.
      pt: Porque se confirmou sobre nós a sua misericórdia, e a verdade do Senhor permanece para sempre.

domine-deus-salutis-intret:
  from: do:missa/Tempora/Quad1-6:Offertorium
  checksum: vpdnqmwf
  rows:
    domine-deus:
      en: 'O Lord, God of my salvation, by day I have cried out, and by night before Thee: let my prayer come into Thy presence, O Lord.'
      es: Señor, Dios de mi salvación, de día y de noche he clamado ante Ti; llegue mi oración a tu presencia, Señor.
      pt: Senhor, Deus da minha salvação, de dia e de noite clamei diante de Vós; chegue a minha oração à vossa presença, Senhor.

domine-deus-meus:
  from: do:missa/Tempora/Quad1-6:Communio
  checksum: wvljibyx
  rows:
    domine-deus:
      en: 'O Lord my God, in Thee I have hoped: deliver me from all who persecute me, and rescue me.'
      es: Señor, Dios mío, en Ti he esperado; líbrame de todos los que me persiguen, y rescátame.
      pt: Senhor, meu Deus, em Vós esperei; livrai-me de todos os que me perseguem, e resgatai-me.

confitemini-domino-quoniam:
  from: do:missa/Tempora/Quad2-0:Graduale
  checksum: krnmzyui
  rows:
    confitemini-domino:
      en: Give praise to the Lord, for He is good; for His mercy endureth for ever.
      es: Alabad al Señor, porque es bueno; porque su misericordia dura para siempre.
      pt: Louvai o Senhor, porque Ele é bom; porque a sua misericórdia dura para sempre.

quis-loquetur-potentias:
  from: do:missa/Tempora/Quad2-0:Graduale
  checksum: ezcekytt
  rows:
    quis-loquetur:
      en: Who shall tell the mighty deeds of the Lord, or make all His praises heard?
      es: ¿Quién contará las proezas del Señor, y hará oír todas sus alabanzas?
      pt: Quem contará os feitos poderosos do Senhor, e fará ouvir todos os seus louvores?

beati-qui-custodiunt:
  from: do:missa/Tempora/Quad2-0:Graduale
  checksum: djfsyynz
  rows:
    beati-qui:
      en: Blessed are they who keep what is right, and do justice at all times.
      es: Bienaventurados los que guardan el derecho y practican la justicia en todo tiempo.
      pt: Bem-aventurados os que guardam o direito e praticam a justiça em todo o tempo.

memento-nostri-domine:
  from: do:missa/Tempora/Quad2-0:Graduale
  checksum: xbaxqiye
  rows:
    memento-nostri:
      en: 'Be mindful of us, O Lord, in Thy favour towards Thy people: visit us with Thy salvation.'
      es: Acuérdate de nosotros, Señor, en tu benevolencia hacia tu pueblo; visítanos con tu salvación.
      pt: Lembrai-Vos de nós, Senhor, na benevolência para com o vosso povo; visitai-nos com a vossa salvação.

redime-me-domine:
  from: do:missa/Tempora/Quad2-1:Introitus
  checksum: lvagcwfz
  rows:
    redime-me:
      en: 'Redeem me, O Lord, and have mercy on me: for my foot hath stood in the straight way: in the assemblies I will bless the Lord.'
      es: Redímeme, Señor, y ten piedad de mí, pues mi pie se ha mantenido en el camino recto; en las asambleas bendeciré al Señor.
      pt: Resgatai-me, Senhor, e tende piedade de mim, pois o meu pé se manteve no caminho reto; nas assembleias bendirei o Senhor.

iudica-me-domine:
  from: do:missa/Tempora/Quad2-1:Introitus
  checksum: kmxbpcvj
  rows:
    iudica-me:
      en: 'Judge me, O Lord, for I have walked in my innocence: and, hoping in the Lord, I shall not grow weak.'
      es: Júzgame, Señor, porque he caminado en mi inocencia; y, esperando en el Señor, no flaquearé.
      pt: Julgai-me, Senhor, porque caminhei na minha inocência; e, esperando no Senhor, não fraquejarei.

adiutor-meus-et-liberator:
  from: do:missa/Tempora/Quad2-1:Graduale
  checksum: nzaumjbk
  rows:
    adiutor-meus:
      en: 'Be Thou my helper and my deliverer: O Lord, do not delay.'
      es: Sé mi auxilio y mi libertador; Señor, no tardes.
      pt: Sede o meu auxílio e o meu libertador; Senhor, não tardeis.

confundantur-et-revereantur:
  from: do:missa/Tempora/Quad2-1:Graduale
  checksum: uatnwskf
  rows:
    confundantur-et:
      en: Let my enemies, who seek my life, be put to shame and abashed.
      es: Queden confundidos y avergonzados mis enemigos, que atentan contra mi vida.
      pt: Sejam confundidos e envergonhados os meus inimigos, que atentam contra a minha vida.

benedicam-dominum-qui-tribuit:
  from: do:missa/Tempora/Quad2-1:Offertorium
  checksum: mbsghfqd
  rows:
    benedicam-dominum:
      en: 'I will bless the Lord, who hath granted me understanding: I kept the Lord always in my sight: for He is at my right hand, that I may not be shaken.'
      es: Bendeciré al Señor, que me ha dado entendimiento; tenía siempre al Señor ante mis ojos, porque está a mi derecha para que yo no vacile.
      pt: Bendirei o Senhor, que me deu entendimento; eu tinha sempre o Senhor diante dos meus olhos, porque Ele está à minha direita para que eu não seja abalado.

tibi-dixit-cor-meum:
  from: do:missa/Tempora/Quad2-2:Introitus
  checksum: bxhwccou
  rows:
    tibi-dixit:
      en: 'My heart hath said to Thee: I have sought Thy countenance; Thy countenance, O Lord, will I seek: turn not Thy face from me.'
      es: 'A Ti te dijo mi corazón: He buscado tu rostro; tu rostro buscaré, Señor; no apartes de mí tu faz.'
      pt: 'A Vós disse o meu coração: Busquei o vosso rosto; o vosso rosto buscarei, Senhor; não desvieis de mim a vossa face.'

dominus-illuminatio-mea-et-salus:
  from: do:missa/Tempora/Quad2-2:Introitus
  checksum: ookeqjsd
  rows:
    dominus-illuminatio:
      en: 'The Lord is my light and my salvation: whom shall I fear?'
      es: 'El Señor es mi luz y mi salvación: ¿a quién temeré?'
      pt: 'O Senhor é a minha luz e a minha salvação: a quem temerei?'

miserere-mei-domine:
  from: do:missa/Tempora/Quad2-2:Offertorium
  checksum: bfqvjfmb
  rows:
    miserere-mei:
      en: 'Have mercy on me, O Lord, according to Thy great mercy: blot out my iniquity, O Lord.'
      es: Ten piedad de mí, Señor, según tu gran misericordia; borra, Señor, mi iniquidad.
      pt: Tende piedade de mim, Senhor, segundo a vossa grande misericórdia; apagai, Senhor, a minha iniquidade.

narrabo-omnia-mirabilia:
  from: do:missa/Tempora/Quad2-2:Communio
  checksum: rkgibtkw
  rows:
    narrabo-omnia:
      en: 'I will tell of all Thy wonders: I will be glad and exult in Thee: I will sing psalms to Thy name, O Most High.'
      es: Contaré todas tus maravillas; me alegraré y me regocijaré en Ti; cantaré salmos a tu nombre, oh Altísimo.
      pt: Contarei todas as vossas maravilhas; eu me alegrarei e exultarei em Vós; cantarei salmos ao vosso nome, ó Altíssimo.

ne-derelinquas-me-domine:
  from: do:missa/Tempora/Quad2-3:Introitus
  checksum: tvigsfdz
  rows:
    ne-derelinquas:
      en: 'Forsake me not, O Lord my God; depart not from me: come to my aid, O Lord, the strength of my salvation.'
      es: No me abandones, Señor, Dios mío; no te alejes de mí; acude en mi auxilio, Señor, fuerza de mi salvación.
      pt: Não me abandoneis, Senhor, meu Deus; não Vos afasteis de mim; acudi em meu auxílio, Senhor, força da minha salvação.

domine-ne-in-furore:
  from: do:missa/Tempora/Quad2-3:Introitus
  checksum: hsjnmlgi
  rows:
    domine-ne:
      en: O Lord, reprove me not in Thy fury, nor chastise me in Thine anger.
      es: Señor, no me reprendas en tu furor, ni me castigues en tu ira.
      pt: Senhor, não me repreendais no vosso furor, nem me castigueis na vossa ira.

salvum-fac-populum:
  from: do:missa/Tempora/Quad2-3:Graduale
  checksum: yfebjmjk
  rows:
    salvum-fac:
      en: Save Thy people, O Lord, and bless Thine inheritance.
      es: Salva a tu pueblo, Señor, y bendice tu heredad.
      pt: Salvai o vosso povo, Senhor, e abençoai a vossa herança.

ad-te-domine-sileas:
  from: do:missa/Tempora/Quad2-3:Graduale
  checksum: iauerdrd
  rows:
    ad-te:
      en: 'To Thee, O Lord, I have cried: my God, be not silent towards me, or I shall be like those who go down into the pit.'
      es: A Ti, Señor, he clamado; Dios mío, no guardes silencio conmigo, o seré como los que bajan a la fosa.
      pt: A Vós, Senhor, clamei; meu Deus, não fiqueis em silêncio para comigo, ou serei como os que descem à cova.

iustus-dominus-et-iustitiam:
  from: do:missa/Tempora/Quad2-3:Communio
  checksum: ofskfeoi
  rows:
    iustus-dominus:
      en: 'Just is the Lord, and He hath loved justice: His countenance hath looked upon equity.'
      es: Justo es el Señor, y ha amado la justicia; su rostro ha mirado la equidad.
      pt: Justo é o Senhor, e amou a justiça; o seu rosto contemplou a equidade.

deus-in-adiutorium:
  from: do:missa/Tempora/Quad2-4:Introitus
  checksum: xlloonik
  rows:
    deus-in:
      en: 'O God, come to my aid: O Lord, hasten to help me: let my enemies, who seek my life, be put to shame and abashed.'
      es: Oh Dios, acude en mi auxilio; Señor, apresúrate a socorrerme; queden confundidos y avergonzados mis enemigos, que atentan contra mi vida.
      pt: Ó Deus, vinde em meu auxílio; Senhor, apressai-Vos em socorrer-me; sejam confundidos e envergonhados os meus inimigos, que atentam contra a minha vida.

avertantur-retrorsum-et-erubescant:
  from: do:missa/Tempora/Quad2-4:Introitus
  checksum: gvrmfexo
  rows:
    avertantur-retrorsum:
      en: Let those who plot evils against me be turned back and ashamed.
      es: Retrocedan y avergüéncense los que traman males contra mí.
      pt: Recuem e envergonhem-se os que tramam males contra mim.

precatus-est-moyses:
  from: do:missa/Tempora/Quad2-4:Offertorium
  checksum: ouafnroi
  rows:
    precatus-est:
      en: 'Moses prayed in the presence of the Lord his God, and said: Why, O Lord, art Thou angry with Thy people? Restrain the anger of Thy soul:'
      es: 'Oró Moisés en presencia del Señor, su Dios, y dijo: ¿Por qué, Señor, te enojas contra tu pueblo? Refrena la ira de tu alma;'
      pt: 'Moisés orou na presença do Senhor, seu Deus, e disse: Por que, Senhor, Vos irais contra o vosso povo? Refreai a ira da vossa alma;'
    memento-abraham:
      en: be mindful of Abraham, Isaac and Jacob, to whom Thou didst swear to give a land flowing with milk and honey.
      es: acuérdate de Abrahán, de Isaac y de Jacob, a quienes juraste dar una tierra que mana leche y miel.
      pt: lembrai-Vos de Abraão, de Isaac e de Jacó, a quem jurastes dar uma terra que mana leite e mel.
    et-placatus:
      en: And the Lord relented of the evil that He had said He would do to His people.
      es: Y el Señor, aplacado, desistió del mal que había dicho que haría a su pueblo.
      pt: E o Senhor, aplacado, desistiu do mal que dissera que faria ao seu povo.

ego-autem-cum-iustitia:
  from: do:missa/Tempora/Quad2-5:Introitus
  checksum: gagigqbg
  rows:
    ego-autem:
      en: 'But I shall appear with justice in Thy sight: I shall be satisfied when Thy glory is made manifest.'
      es: Pero yo compareceré con justicia en tu presencia; quedaré saciado cuando se manifieste tu gloria.
      pt: Mas eu comparecerei com justiça na vossa presença; ficarei saciado quando se manifestar a vossa glória.

exaudi-domine-iustitiam:
  from: do:missa/Tempora/Quad2-5:Introitus
  checksum: tsanmvft
  rows:
    exaudi-domine:
      en: 'Hear, O Lord, my just cause: give heed to my entreaty.'
      es: Escucha, Señor, mi justa causa; atiende a mi súplica.
      pt: Ouvi, Senhor, a minha justa causa; atendei à minha súplica.

ad-dominum-cum-tribularer:
  from: do:missa/Tempora/Quad2-5:Graduale
  checksum: htnokjzx
  rows:
    ad-dominum:
      en: When I was in tribulation I cried to the Lord, and He heard me.
      es: Cuando estaba atribulado, clamé al Señor, y Él me escuchó.
      pt: Quando estava atribulado, clamei ao Senhor, e Ele me ouviu.

domine-libera-animam:
  from: do:missa/Tempora/Quad2-5:Graduale
  checksum: nbjsuiro
  rows:
    domine-libera:
      en: O Lord, deliver my soul from wicked lips, and from a deceitful tongue.
      es: Señor, libra mi alma de los labios inicuos y de la lengua engañosa.
      pt: Senhor, livrai a minha alma dos lábios iníquos e da língua enganadora.

domine-in-auxilium:
  from: do:missa/Tempora/Quad2-5:Offertorium
  checksum: cjcyewkp
  rows:
    domine-in:
      en: 'O Lord, look upon me, to help me: let those who seek my life, to take it away, be put to shame and abashed: O Lord, look upon me, to help me.'
      es: Señor, vuelve los ojos para auxiliarme; queden confundidos y avergonzados los que buscan mi vida para quitármela; Señor, vuelve los ojos para auxiliarme.
      pt: Senhor, volvei os olhos em meu auxílio; sejam confundidos e envergonhados os que buscam a minha vida para tirá-la; Senhor, volvei os olhos em meu auxílio.

tu-domine-servabis:
  from: do:missa/Tempora/Quad2-5:Communio
  checksum: ebecffng
  rows:
    tu-domine:
      en: Thou, O Lord, wilt keep us, and wilt guard us from this generation for ever.
      es: Tú, Señor, nos protegerás, y nos guardarás de esta generación para siempre.
      pt: Vós, Senhor, nos protegereis, e nos guardareis desta geração para sempre.

lex-domini-irreprehensibilis:
  from: do:missa/Tempora/Quad2-6:Introitus
  checksum: ifgzuzix
  rows:
    lex-domini:
      en: 'The law of the Lord is without reproach, converting souls: the testimony of the Lord is faithful, bestowing wisdom on little ones.'
      es: La ley del Señor es irreprensible, y convierte las almas; el testimonio del Señor es fiel, y da sabiduría a los pequeños.
      pt: A lei do Senhor é irrepreensível, e converte as almas; o testemunho do Senhor é fiel, e dá sabedoria aos pequeninos.

ad-annuntiandum-mane:
  from: do:missa/Tempora/Quad2-6:Graduale
  checksum: qhklebve
  rows:
    ad-annuntiandum:
      en: To proclaim Thy mercy in the morning, and Thy truth through the night.
      es: Para anunciar por la mañana tu misericordia, y tu verdad durante la noche.
      pt: Para anunciar pela manhã a vossa misericórdia, e a vossa verdade durante a noite.

illumina-oculos-meos:
  from: do:missa/Tempora/Quad2-6:Offertorium
  checksum: awbiluho
  rows:
    illumina-oculos:
      en: 'Give light to my eyes, that I may never fall asleep in death, lest ever my enemy say: I have prevailed against him.'
      es: 'Ilumina mis ojos, para que nunca me duerma en la muerte; no sea que algún día diga mi enemigo: He prevalecido contra él.'
      pt: 'Iluminai os meus olhos, para que eu nunca adormeça na morte; para que o meu inimigo não diga um dia: Prevaleci contra ele.'

oportet-te-fili:
  from: do:missa/Tempora/Quad2-6:Communio
  checksum: sqpjzhvd
  rows:
    oportet-te:
      en: 'Thou oughtest to rejoice, my son, for thy brother was dead, and hath come back to life: he was lost, and hath been found.'
      es: Debes alegrarte, hijo, porque tu hermano había muerto y ha vuelto a la vida; se había perdido y ha sido hallado.
      pt: Deves alegrar-te, filho, porque o teu irmão estava morto e reviveu; estava perdido e foi encontrado.

oculi-mei-semper:
  from: do:missa/Tempora/Quad3-0:Introitus
  checksum: xxxfzukv
  rows:
    oculi-mei:
      en: 'My eyes are always upon the Lord, for it is He who will pluck my feet from the snare: look upon me, and have mercy on me, for I am alone and poor.'
      es: Mis ojos están siempre puestos en el Señor, porque Él sacará mis pies del lazo; mírame y ten piedad de mí, porque estoy solo y soy pobre.
      pt: Os meus olhos estão sempre postos no Senhor, porque Ele tirará do laço os meus pés; olhai para mim e tende piedade de mim, porque estou só e sou pobre.

exsurge-domine-non-praevaleat:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: wywqwdop
  rows:
    exsurge-domine:
      en: 'Arise, O Lord, let not man prevail: let the nations be judged in Thy sight.'
      es: Levántate, Señor, que no prevalezca el hombre; sean juzgadas las naciones en tu presencia.
      pt: Levantai-Vos, Senhor, que o homem não prevaleça; sejam julgadas as nações na vossa presença.

in-convertendo-inimicum:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: pmslnqvu
  rows:
    in-convertendo:
      en: When my enemy is turned back, they shall grow weak, and shall perish before Thy face.
      es: Cuando mi enemigo retroceda, flaquearán y perecerán ante tu rostro.
      pt: Quando o meu inimigo recuar, eles fraquejarão e perecerão diante da vossa face.

ecce-sicut-oculi:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: keezgjte
  rows:
    ecce-sicut:
      en: Behold, as the eyes of servants are upon their masters’ hands.
      es: He aquí que, como los ojos de los siervos están puestos en las manos de sus señores.
      pt: Eis que, como os olhos dos servos estão postos nas mãos dos seus senhores.

et-sicut-oculi:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: dtrmkrox
  rows:
    et-sicut:
      en: And as the eyes of a handmaid are upon her mistress’s hands, so are our eyes upon the Lord our God, until He have mercy on us.
      es: Y como los ojos de la sierva en las manos de su señora, así están nuestros ojos en el Señor, nuestro Dios, hasta que tenga piedad de nosotros.
      pt: E como os olhos da serva nas mãos da sua senhora, assim estão os nossos olhos no Senhor, nosso Deus, até que tenha piedade de nós.

miserere-nobis-domine:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: weslopet
  rows:
    miserere-nobis:
      en: Have mercy on us, O Lord, have mercy on us.
      es: Ten piedad de nosotros, Señor, ten piedad de nosotros.
      pt: Tende piedade de nós, Senhor, tende piedade de nós.

passer-invenit-sibi:
  from: do:missa/Tempora/Quad3-0:Communio
  checksum: tnbojqgl
  rows:
    passer-invenit:
      en: 'The sparrow hath found itself a home, and the turtledove a nest where she may lay her young:'
      es: 'El gorrión ha hallado para sí una casa, y la tórtola un nido donde poner sus polluelos:'
      pt: 'O pardal encontrou para si uma casa, e a rolinha um ninho onde pôr os seus filhotes:'
    altaria-tua:
      en: 'Thine altars, O Lord of hosts, my King and my God:'
      es: tus altares, Señor de los ejércitos, Rey mío y Dios mío;
      pt: os vossos altares, Senhor dos exércitos, meu Rei e meu Deus;
    beati-qui:
      en: blessed are they who dwell in Thy house; they shall praise Thee for ever and ever.
      es: 'bienaventurados los que habitan en tu casa: te alabarán por los siglos de los siglos.'
      pt: 'bem-aventurados os que habitam na vossa casa: eles Vos louvarão pelos séculos dos séculos.'

in-deo-laudabo:
  from: do:missa/Tempora/Quad3-1:Introitus
  checksum: dzsxpdyc
  rows:
    in-deo:
      en: 'In God I will praise the word, in the Lord I will praise what He hath spoken: in God will I hope; I will not fear what man may do to me.'
      es: En Dios alabaré la palabra, en el Señor alabaré lo que ha dicho; en Dios esperaré, no temeré lo que pueda hacerme el hombre.
      pt: Em Deus louvarei a palavra, no Senhor louvarei o que Ele disse; em Deus esperarei, não temerei o que o homem me possa fazer.

miserere-mei-deus-conculcavit:
  from: do:missa/Tempora/Quad3-1:Introitus
  checksum: vnfutxgj
  rows:
    miserere-mei:
      en: 'Have mercy on me, O God, for man hath trampled on me: making war all the day, he hath afflicted me.'
      es: Ten piedad de mí, oh Dios, porque el hombre me ha pisoteado; combatiendo todo el día, me ha atribulado.
      pt: Tende piedade de mim, ó Deus, porque o homem me pisou; combatendo o dia todo, ele me atribulou.

deus-vitam-meam:
  from: do:missa/Tempora/Quad3-1:Graduale
  checksum: aqwwrayt
  rows:
    deus-vitam:
      en: 'O God, I have told Thee of my life: Thou hast placed my tears in Thy sight.'
      es: Oh Dios, te he expuesto mi vida; Tú has puesto mis lágrimas ante tus ojos.
      pt: Ó Deus, eu Vos expus a minha vida; pusestes as minhas lágrimas diante dos vossos olhos.

miserere-mei-domine-conculcavit:
  from: do:missa/Tempora/Quad3-1:Graduale
  checksum: lzzdvphs
  rows:
    miserere-mei:
      en: 'Have mercy on me, O Lord, for man hath trampled on me: making war all the day, he hath afflicted me.'
      es: Ten piedad de mí, Señor, porque el hombre me ha pisoteado; combatiendo todo el día, me ha atribulado.
      pt: Tende piedade de mim, Senhor, porque o homem me pisou; combatendo o dia todo, ele me atribulou.

exaudi-deus-orationem-despexeris:
  from: do:missa/Tempora/Quad3-1:Offertorium
  checksum: lqtzyrxf
  rows:
    exaudi-deus:
      en: 'Hear my prayer, O God, and despise not my entreaty: give heed to me, and hear me.'
      es: Escucha, oh Dios, mi oración, y no desprecies mi súplica; atiéndeme y escúchame.
      pt: Ouvi, ó Deus, a minha oração, e não desprezeis a minha súplica; atendei-me e ouvi-me.

quis-dabit-ex-sion:
  from: do:missa/Tempora/Quad3-1:Communio
  checksum: rjmathut
  rows:
    quis-dabit:
      en: Who will give from Sion the salvation of Israel? When the Lord hath turned away the captivity of His people, Jacob shall exult, and Israel shall be glad.
      es: ¿Quién dará desde Sion la salvación de Israel? Cuando el Señor ponga fin al cautiverio de su pueblo, se regocijará Jacob y se alegrará Israel.
      pt: Quem dará de Sião a salvação de Israel? Quando o Senhor puser fim ao cativeiro do seu povo, Jacó exultará e Israel se alegrará.

ego-clamavi-quoniam:
  from: do:missa/Tempora/Quad3-2:Introitus
  checksum: kmknftiq
  rows:
    ego-clamavi:
      en: 'I have cried out, for Thou hast heard me, O God: incline Thine ear, and hear my words: guard me, O Lord, as the apple of the eye: under the shadow of Thy wings protect me.'
      es: Yo he clamado, porque me has escuchado, oh Dios; inclina tu oído y escucha mis palabras; guárdame, Señor, como a la niña de los ojos; protégeme bajo la sombra de tus alas.
      pt: Eu clamei, porque me ouvistes, ó Deus; inclinai o vosso ouvido e escutai as minhas palavras; guardai-me, Senhor, como a pupila dos olhos; protegei-me à sombra das vossas asas.

exaudi-domine-iustitiam-deprecationem:
  from: do:missa/Tempora/Quad3-2:Introitus
  checksum: lxuxloyc
  rows:
    exaudi-domine:
      en: 'Hear, O Lord, my just cause: give heed to my entreaty.'
      es: Escucha, Señor, mi justa causa; atiende a mi súplica.
      pt: Ouvi, Senhor, a minha justa causa; atendei à minha súplica.

ab-occultis-meis:
  from: do:missa/Tempora/Quad3-2:Graduale
  checksum: gzibbhwd
  rows:
    ab-occultis:
      en: Cleanse me, O Lord, from my hidden faults, and from those of others spare Thy servant.
      es: Límpiame, Señor, de mis faltas ocultas, y de las ajenas preserva a tu siervo.
      pt: Purificai-me, Senhor, das minhas faltas ocultas, e das alheias poupai o vosso servo.

si-mei-non-fuerint:
  from: do:missa/Tempora/Quad3-2:Graduale
  checksum: wwnongoy
  rows:
    si-mei:
      en: If they gain no mastery over me, then shall I be spotless, and shall be cleansed of the greatest sin.
      es: Si no me dominan, entonces estaré sin mancha, y quedaré limpio del mayor delito.
      pt: Se elas não me dominarem, então estarei sem mancha, e ficarei purificado do maior delito.

domine-quis-habitabit:
  from: do:missa/Tempora/Quad3-2:Communio
  checksum: duzmtvlo
  rows:
    domine-quis:
      en: O Lord, who shall dwell in Thy tabernacle? Or who shall rest on Thy holy mountain? He who walketh without stain, and worketh justice.
      es: Señor, ¿quién habitará en tu tabernáculo? ¿O quién descansará en tu monte santo? El que camina sin mancha y practica la justicia.
      pt: Senhor, quem habitará no vosso tabernáculo? Ou quem descansará no vosso monte santo? Aquele que caminha sem mancha e pratica a justiça.

ego-autem-in-domino:
  from: do:missa/Tempora/Quad3-3:Introitus
  checksum: parqwqdt
  rows:
    ego-autem:
      en: 'But I will hope in the Lord: I will exult and be glad in Thy mercy, for Thou hast looked upon my lowliness.'
      es: Pero yo esperaré en el Señor; me regocijaré y me alegraré en tu misericordia, porque has mirado mi humillación.
      pt: Mas eu esperarei no Senhor; exultarei e me alegrarei na vossa misericórdia, porque olhastes para a minha humilhação.

miserere-mei-domine-infirmus:
  from: do:missa/Tempora/Quad3-3:Graduale
  checksum: reaotmjx
  rows:
    miserere-mei:
      en: 'Have mercy on me, O Lord, for I am weak: heal me, O Lord.'
      es: Ten piedad de mí, Señor, porque estoy enfermo; sáname, Señor.
      pt: Tende piedade de mim, Senhor, porque estou enfermo; curai-me, Senhor.

conturbata-sunt-omnia:
  from: do:missa/Tempora/Quad3-3:Graduale
  checksum: sjsxixkf
  rows:
    conturbata-sunt:
      en: All my bones are shaken, and my soul is greatly troubled.
      es: Se han estremecido todos mis huesos, y mi alma está muy turbada.
      pt: Estremeceram todos os meus ossos, e a minha alma está muito perturbada.

domine-fac-mecum:
  from: do:missa/Tempora/Quad3-3:Offertorium
  checksum: imqhewvu
  rows:
    domine-fac:
      en: 'O Lord, show me Thy mercy, for Thy name’s sake: for sweet is Thy mercy.'
      es: Señor, usa conmigo de tu misericordia, por amor de tu nombre, porque suave es tu misericordia.
      pt: Senhor, usai comigo da vossa misericórdia, por amor do vosso nome, porque suave é a vossa misericórdia.

notas-mihi-fecisti:
  from: do:missa/Tempora/Quad3-3:Communio
  checksum: azjvdzki
  rows:
    notas-mihi:
      en: 'Thou hast made known to me the ways of life: Thou wilt fill me with gladness by Thy countenance, O Lord.'
      es: Me has dado a conocer los caminos de la vida; me llenarás de alegría con tu rostro, Señor.
      pt: Vós me fizestes conhecer os caminhos da vida; Vós me enchereis de alegria com o vosso rosto, Senhor.

salus-populi-ego-sum-dicit:
  from: do:missa/Tempora/Quad3-4:Introitus
  checksum: qtnyrgfj
  rows:
    salus-populi:
      en: 'I am the salvation of the people, saith the Lord: from whatever tribulation they shall cry to Me, I will hear them: and I will be their Lord for ever.'
      es: Yo soy la salvación del pueblo, dice el Señor; en cualquier tribulación en que clamen a mí, los escucharé, y seré su Señor para siempre.
      pt: Eu sou a salvação do povo, diz o Senhor; em qualquer tribulação em que clamarem a mim, eu os ouvirei, e serei o seu Senhor para sempre.

attendite-popule-meus:
  from: do:missa/Tempora/Quad3-4:Introitus
  checksum: epmkrnra
  rows:
    attendite-popule:
      en: 'Give heed, O My people, to My law: incline your ear to the words of My mouth.'
      es: Atended, pueblo mío, a mi ley; inclinad vuestro oído a las palabras de mi boca.
      pt: Atendei, povo meu, à minha lei; inclinai o vosso ouvido às palavras da minha boca.

oculi-omnium-in-te-sperant:
  from: do:missa/Tempora/Quad3-4:Graduale
  checksum: bfscbuir
  rows:
    oculi-omnium:
      en: The eyes of all hope in Thee, O Lord, and Thou givest them food at the fitting time.
      es: Los ojos de todos esperan en Ti, Señor, y Tú les das el alimento en el tiempo oportuno.
      pt: Os olhos de todos esperam em Vós, Senhor, e Vós lhes dais o alimento no tempo oportuno.

aperis-tu-manum:
  from: do:missa/Tempora/Quad3-4:Graduale
  checksum: ketcjhrs
  rows:
    aperis-tu:
      en: Thou openest Thy hand, and fillest every living thing with blessing.
      es: Abres Tú tu mano, y colmas de bendición a todo viviente.
      pt: Vós abris a vossa mão, e encheis de bênção todo ser vivo.

si-ambulavero-in-medio:
  from: do:missa/Tempora/Quad3-4:Offertorium
  checksum: rwgysihg
  rows:
    si-ambulavero:
      en: 'If I walk in the midst of tribulation, Thou wilt give me life, O Lord: and against the anger of my enemies Thou wilt stretch out Thy hand, and Thy right hand shall save me.'
      es: Si camino en medio de la tribulación, me darás vida, Señor; y contra la ira de mis enemigos extenderás tu mano, y tu diestra me salvará.
      pt: Se eu andar no meio da tribulação, Vós me dareis a vida, Senhor; e contra a ira dos meus inimigos estendereis a vossa mão, e a vossa destra me salvará.

tu-mandasti-mandata:
  from: do:missa/Tempora/Quad3-4:Communio
  checksum: mmxyymsy
  rows:
    tu-mandasti:
      en: 'Thou hast commanded that Thy commandments be most carefully kept: would that my ways were directed to the keeping of Thine ordinances.'
      es: Tú mandaste que tus mandamientos se guarden con sumo cuidado; ojalá se enderecen mis caminos para guardar tus preceptos.
      pt: Vós ordenastes que os vossos mandamentos sejam guardados com todo o cuidado; oxalá os meus caminhos se dirijam à guarda dos vossos preceitos.

fac-mecum-domine:
  from: do:missa/Tempora/Quad3-5:Introitus
  checksum: ceqezzoj
  rows:
    fac-mecum:
      en: 'Work for me, O Lord, a sign for good, that those who hate me may see it and be put to shame: for Thou, O Lord, hast helped me and comforted me.'
      es: Obra conmigo, Señor, una señal favorable, para que la vean los que me odian y queden confundidos; porque Tú, Señor, me has ayudado y me has consolado.
      pt: Realizai comigo, Senhor, um sinal favorável, para que o vejam os que me odeiam e sejam confundidos; porque Vós, Senhor, me ajudastes e me consolastes.

inclina-domine-aurem:
  from: do:missa/Tempora/Quad3-5:Introitus
  checksum: rwfztxqe
  rows:
    inclina-domine:
      en: 'Incline Thine ear, O Lord, and hear me: for I am needy and poor.'
      es: Inclina, Señor, tu oído y escúchame, porque soy desvalido y pobre.
      pt: Inclinai, Senhor, o vosso ouvido e escutai-me, porque sou desvalido e pobre.

in-deo-speravit:
  from: do:missa/Tempora/Quad3-5:Graduale
  checksum: xxoiankt
  rows:
    in-deo:
      en: 'In God my heart hath hoped, and I have been helped: and my flesh hath flowered again, and willingly will I give praise to Him.'
      es: En Dios esperó mi corazón, y fui socorrido; y refloreció mi carne, y de buena voluntad lo alabaré.
      pt: Em Deus esperou o meu coração, e fui socorrido; e refloresceu a minha carne, e de boa vontade o louvarei.

ad-te-domine-discedas:
  from: do:missa/Tempora/Quad3-5:Graduale
  checksum: nqyvynix
  rows:
    ad-te:
      en: 'To Thee, O Lord, I have cried: my God, be not silent; depart not from me.'
      es: A Ti, Señor, he clamado; Dios mío, no guardes silencio, no te alejes de mí.
      pt: A Vós, Senhor, clamei; meu Deus, não fiqueis em silêncio, não Vos afasteis de mim.

intende-voci-orationis:
  from: do:missa/Tempora/Quad3-5:Offertorium
  checksum: stgnogns
  rows:
    intende-voci:
      en: 'Give heed to the voice of my prayer, my King and my God: for to Thee will I pray, O Lord.'
      es: Atiende a la voz de mi oración, Rey mío y Dios mío, porque a Ti oraré, Señor.
      pt: Atendei à voz da minha oração, meu Rei e meu Deus, porque a Vós orarei, Senhor.

qui-biberit-aquam:
  from: do:missa/Tempora/Quad3-5:Communio
  checksum: gskwrjck
  rows:
    qui-biberit:
      en: If anyone drink the water that I will give him, saith the Lord, it shall become in him a fountain of water leaping up to eternal life.
      es: Si alguno bebe del agua que yo le daré, dice el Señor, se hará en él una fuente de agua que salta hasta la vida eterna.
      pt: Se alguém beber da água que eu lhe der, diz o Senhor, ela se tornará nele uma fonte de água que jorra para a vida eterna.

verba-mea-auribus:
  from: do:missa/Tempora/Quad3-6:Introitus
  checksum: puayvcbm
  rows:
    verba-mea:
      en: 'Give ear to my words, O Lord; understand my cry: give heed to the voice of my prayer, my King and my God.'
      es: Presta oído, Señor, a mis palabras; comprende mi clamor; atiende a la voz de mi oración, Rey mío y Dios mío.
      pt: Dai ouvidos, Senhor, às minhas palavras; compreendei o meu clamor; atendei à voz da minha oração, meu Rei e meu Deus.

quoniam-ad-te-orabo:
  from: do:missa/Tempora/Quad3-6:Introitus
  checksum: fcrbdczg
  rows:
    quoniam-ad:
      en: 'For to Thee will I pray, O Lord: in the morning Thou wilt hear my voice.'
      es: Porque a Ti oraré, Señor; por la mañana escucharás mi voz.
      pt: Porque a Vós orarei, Senhor; pela manhã ouvireis a minha voz.

si-ambulem-in-medio:
  from: do:missa/Tempora/Quad3-6:Graduale
  checksum: jaotwfew
  rows:
    si-ambulem:
      en: 'Though I walk in the midst of the shadow of death, I will fear no evils: for Thou art with me, O Lord.'
      es: Aunque camine en medio de la sombra de la muerte, no temeré mal alguno, porque Tú estás conmigo, Señor.
      pt: Ainda que eu ande no meio da sombra da morte, não temerei mal algum, porque Vós estais comigo, Senhor.

virga-tua-et-baculus:
  from: do:missa/Tempora/Quad3-6:Graduale
  checksum: hzfplbsj
  rows:
    virga-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 5, reword: { ' *': '', thy: Thy } }
      es: Tu vara y tu cayado, ellos me han consolado.
      pt: A vossa vara e o vosso cajado, foram eles que me consolaram.

gressus-meos-dirige:
  from: do:missa/Tempora/Quad3-6:Offertorium
  checksum: itzkorpp
  rows:
    gressus-meos:
      en: Direct my steps according to Thy word, that no injustice may have mastery over me, O Lord.
      es: Dirige mis pasos según tu palabra, para que no me domine injusticia alguna, Señor.
      pt: Dirigi os meus passos segundo a vossa palavra, para que nenhuma injustiça me domine, Senhor.

nemo-te-condemnavit:
  from: do:missa/Tempora/Quad3-6:Communio
  checksum: oboaskci
  rows:
    nemo-te:
      en: 'Hath no one condemned thee, woman? No one, Lord. Neither will I condemn thee: now sin no more.'
      es: '¿Nadie te ha condenado, mujer? Nadie, Señor. Tampoco yo te condenaré: ya no peques más.'
      pt: 'Ninguém te condenou, mulher? Ninguém, Senhor. Nem eu te condenarei: de agora em diante não peques mais.'

laetare-ierusalem-et-conventum:
  from: do:missa/Tempora/Quad4-0:Introitus
  checksum: obblomcb
  rows:
    laetare-ierusalem:
      en: 'Be glad, O Jerusalem, and gather together, all ye who love her: rejoice with gladness, you who have been in sorrow, that you may exult, and be filled from the breasts of your consolation.'
      es: Alégrate, Jerusalén, y reuníos, todos los que la amáis; gozaos con alegría, los que estuvisteis tristes, para que os regocijéis y os saciéis a los pechos de vuestro consuelo.
      pt: Alegra-te, Jerusalém, e reuni-vos, todos vós que a amais; regozijai-vos com alegria, vós que estivestes na tristeza, para que exulteis e vos sacieis nos seios da vossa consolação.

fiat-pax-in-virtute:
  from: do:missa/Tempora/Quad4-0:Graduale
  checksum: tvajfajz
  rows:
    fiat-pax:
      en: Let there be peace in thy strength, and abundance in thy towers.
      es: Haya paz en tu fortaleza, y abundancia en tus torres.
      pt: Haja paz na tua fortaleza, e abundância nas tuas torres.

qui-confidunt-in-domino:
  from: do:missa/Tempora/Quad4-0:Graduale
  checksum: lpwfgink
  rows:
    qui-confidunt:
      en: 'They who trust in the Lord are like Mount Sion: he who dwelleth in Jerusalem shall never be shaken.'
      es: 'Los que confían en el Señor son como el monte Sion: no vacilará jamás el que habita en Jerusalén.'
      pt: 'Os que confiam no Senhor são como o monte Sião: jamais será abalado quem habita em Jerusalém.'

montes-in-circuitu:
  from: do:missa/Tempora/Quad4-0:Graduale
  checksum: anlluuhs
  rows:
    montes-in:
      en: Mountains are round about her, and the Lord is round about His people, from this time forth and for ever.
      es: Los montes la rodean, y el Señor rodea a su pueblo, desde ahora y para siempre.
      pt: Os montes a rodeiam, e o Senhor rodeia o seu povo, desde agora e para sempre.

laudate-dominum-quia:
  from: do:missa/Tempora/Quad4-0:Offertorium
  checksum: dfsxkjzp
  rows:
    laudate-dominum:
      en: 'Praise the Lord, for He is kind: sing psalms to His name, for He is sweet: all things whatsoever He willed, He hath done in heaven and on earth.'
      es: Alabad al Señor, porque es benigno; cantad salmos a su nombre, porque Él es suave; todo cuanto quiso lo hizo en el cielo y en la tierra.
      pt: Louvai o Senhor, porque é benigno; cantai salmos ao seu nome, porque Ele é suave; tudo quanto quis, Ele o fez no céu e na terra.

ierusalem-quae-aedificatur:
  from: do:missa/Tempora/Quad4-0:Communio
  checksum: bpcxiccg
  rows:
    ierusalem-quae:
      en: 'Jerusalem, which is built as a city whose parts are joined in one: for thither the tribes went up, the tribes of the Lord, to give praise to Thy name, O Lord.'
      es: 'Jerusalén, edificada como ciudad cuyas partes están bien unidas entre sí: pues allá subieron las tribus, las tribus del Señor, para alabar tu nombre, Señor.'
      pt: 'Jerusalém, edificada como cidade cujas partes estão bem unidas entre si: pois para lá subiram as tribos, as tribos do Senhor, para louvar o vosso nome, Senhor.'

deus-in-nomine:
  from: do:missa/Tempora/Quad4-1:Introitus
  checksum: jwhmmmem
  rows:
    deus-in:
      en: 'O God, by Thy name save me, and by Thy might deliver me: O God, hear my prayer: give ear to the words of my mouth.'
      es: Oh Dios, sálvame por tu nombre, y líbrame por tu poder; oh Dios, escucha mi oración; presta oído a las palabras de mi boca.
      pt: Ó Deus, salvai-me pelo vosso nome, e livrai-me pelo vosso poder; ó Deus, escutai a minha oração; dai ouvidos às palavras da minha boca.

quoniam-alieni-insurrexerunt:
  from: do:missa/Tempora/Quad4-1:Introitus
  checksum: qqnmxnef
  rows:
    quoniam-alieni:
      en: For strangers have risen against me, and the mighty have sought my life.
      es: Porque unos extraños se han alzado contra mí, y los poderosos han atentado contra mi vida.
      pt: Porque estranhos se levantaram contra mim, e poderosos atentaram contra a minha vida.

esto-mihi-in-deum-protectorem:
  from: do:missa/Tempora/Quad4-1:Graduale
  checksum: vswformb
  rows:
    esto-mihi:
      en: Be to me a protecting God, and a place of refuge, to save me.
      es: Sé para mí un Dios protector y un lugar de refugio, para salvarme.
      pt: Sede para mim um Deus protetor e um lugar de refúgio, para me salvar.

deus-in-te-speravi:
  from: do:missa/Tempora/Quad4-1:Graduale
  checksum: zeappsei
  rows:
    deus-in:
      en: 'O God, in Thee I have hoped: O Lord, let me never be put to shame.'
      es: Oh Dios, en Ti he esperado; Señor, no quede yo confundido para siempre.
      pt: Ó Deus, em Vós esperei; Senhor, não seja eu confundido para sempre.

contristatus-sum-in-exercitatione:
  from: do:missa/Tempora/Quad4-2:Introitus
  checksum: lojlqsge
  rows:
    contristatus-sum:
      en: I am saddened in my trial, and troubled by the voice of the enemy and by the oppression of the sinner.
      es: Me he entristecido en mi prueba, y me he turbado ante la voz del enemigo y ante la opresión del pecador.
      pt: Entristeci-me na minha provação, e perturbei-me com a voz do inimigo e com a opressão do pecador.

exsurge-domine-fer-opem:
  from: do:missa/Tempora/Quad4-2:Graduale
  checksum: oltxztfw
  rows:
    exsurge-domine:
      en: Arise, O Lord, bring us help, and deliver us for Thy name’s sake.
      es: Levántate, Señor, socórrenos, y líbranos por amor de tu nombre.
      pt: Levantai-Vos, Senhor, socorrei-nos, e livrai-nos por amor do vosso nome.

deus-auribus-nostris-annuntiaverunt:
  from: do:missa/Tempora/Quad4-2:Graduale
  checksum: tyjzsvls
  rows:
    deus-auribus:
      en: O God, with our own ears we have heard, and our fathers have told us, the work that Thou didst in their days, and in the days of old.
      es: Oh Dios, con nuestros oídos hemos oído, y nuestros padres nos han contado, la obra que realizaste en sus días y en los días antiguos.
      pt: Ó Deus, com os nossos ouvidos ouvimos, e os nossos pais nos contaram, a obra que realizastes nos seus dias e nos dias antigos.

exspectans-exspectavi-dominum:
  from: do:missa/Tempora/Quad4-2:Offertorium
  checksum: fiylaeab
  rows:
    exspectans-exspectavi:
      en: 'With longing I waited for the Lord, and He looked upon me, and heard my entreaty: and He put in my mouth a new song, a hymn to our God.'
      es: Con ansia esperé al Señor, y Él me miró, y escuchó mi súplica; y puso en mi boca un cántico nuevo, un himno a nuestro Dios.
      pt: Ansiosamente esperei o Senhor, e Ele olhou para mim, e ouviu a minha súplica; e pôs na minha boca um cântico novo, um hino ao nosso Deus.

laetabimur-in-salutari:
  from: do:missa/Tempora/Quad4-2:Communio
  checksum: wrnzpcqy
  rows:
    laetabimur-in:
      en: We shall be glad in Thy salvation, and in the name of the Lord our God we shall be made great.
      es: Nos alegraremos en tu salvación, y en el nombre del Señor, nuestro Dios, seremos engrandecidos.
      pt: Nós nos alegraremos na vossa salvação, e no nome do Senhor, nosso Deus, seremos engrandecidos.

cum-sanctificatus-fuero:
  from: do:missa/Tempora/Quad4-3:Introitus
  checksum: virvnhbm
  rows:
    cum-sanctificatus:
      en: 'When I have been sanctified in you, I will gather you from all lands: and I will pour clean water upon you, and you shall be cleansed of all your defilements: and I will give you a new spirit.'
      es: Cuando yo sea santificado en vosotros, os reuniré de todas las tierras; y derramaré sobre vosotros agua limpia, y quedaréis limpios de todas vuestras inmundicias; y os daré un espíritu nuevo.
      pt: Quando eu for santificado em vós, eu vos reunirei de todas as terras; e derramarei sobre vós água pura, e sereis purificados de todas as vossas imundícies; e vos darei um espírito novo.

benedicam-dominum-in-omni:
  from: do:missa/Tempora/Quad4-3:Introitus
  checksum: meqgdffd
  rows:
    benedicam-dominum:
      en: 'I will bless the Lord at all times: His praise shall be ever in my mouth.'
      es: Bendeciré al Señor en todo tiempo; su alabanza estará siempre en mi boca.
      pt: Bendirei o Senhor em todo o tempo; o seu louvor estará sempre na minha boca.

venite-filii-audite:
  from: do:missa/Tempora/Quad4-3:GradualeL1
  checksum: silyqxkh
  rows:
    venite-filii:
      en: 'Come, children, listen to me: I will teach you the fear of the Lord.'
      es: 'Venid, hijos, escuchadme: os enseñaré el temor del Señor.'
      pt: 'Vinde, filhos, ouvi-me: eu vos ensinarei o temor do Senhor.'

accedite-ad-eum-et-illuminamini:
  from: do:missa/Tempora/Quad4-3:GradualeL1
  checksum: lgsewdke
  rows:
    accedite-ad:
      en: 'Draw near to Him, and be enlightened: and your faces shall not be put to shame.'
      es: Acercaos a Él y sed iluminados, y vuestros rostros no se avergonzarán.
      pt: Aproximai-vos dele e sede iluminados, e as vossas faces não se cobrirão de vergonha.

beata-gens-cuius:
  from: do:missa/Tempora/Quad4-3:Graduale
  checksum: nrqonjvq
  rows:
    beata-gens:
      en: Blessed is the nation that hath the Lord for its God, the people whom the Lord hath chosen for His inheritance.
      es: Bienaventurada la nación que tiene al Señor por su Dios, el pueblo que el Señor escogió como heredad suya.
      pt: Bem-aventurada a nação que tem o Senhor por seu Deus, o povo que o Senhor escolheu para sua herança.

verbo-domini-caeli:
  from: do:missa/Tempora/Quad4-3:Graduale
  checksum: jterzajj
  rows:
    verbo-domini:
      en: By the word of the Lord the heavens were made firm, and by the breath of His mouth all their might.
      es: Por la palabra del Señor fueron afianzados los cielos, y por el soplo de su boca toda su fuerza.
      pt: Pela palavra do Senhor foram firmados os céus, e pelo sopro da sua boca toda a força deles.

benedicite-gentes-dominum:
  from: do:missa/Tempora/Quad4-3:Offertorium
  checksum: ffotyfof
  rows:
    benedicite-gentes:
      en: 'Bless the Lord our God, O ye nations, and listen to the voice of His praise:'
      es: 'Bendecid, naciones, al Señor, nuestro Dios, y escuchad la voz de su alabanza:'
      pt: 'Bendizei, nações, o Senhor, nosso Deus, e escutai a voz do seu louvor:'
    qui-posuit:
      en: 'He hath set my soul in life, and hath not let my feet be shaken:'
      es: Él ha dado vida a mi alma, y no ha dejado que vacilen mis pies;
      pt: Ele deu vida à minha alma, e não deixou que os meus pés vacilassem;
    benedictus-dominus:
      en: blessed be the Lord, who hath not turned away my entreaty, nor His mercy from me.
      es: bendito sea el Señor, que no ha rechazado mi súplica ni apartado de mí su misericordia.
      pt: bendito seja o Senhor, que não rejeitou a minha súplica nem afastou de mim a sua misericórdia.

lutum-fecit-ex-sputo:
  from: do:missa/Tempora/Quad4-3:Communio
  checksum: zhetveki
  rows:
    lutum-fecit:
      en: 'The Lord made clay of spittle, and anointed my eyes: and I went, and I washed, and I saw, and I believed God.'
      es: El Señor hizo barro con saliva y untó mis ojos; y fui, y me lavé, y vi, y creí a Dios.
      pt: O Senhor fez lama com a saliva e ungiu os meus olhos; e eu fui, e me lavei, e vi, e acreditei em Deus.

laetetur-cor-quaerentium:
  from: do:missa/Tempora/Quad4-4:Introitus
  checksum: mzwjlgcy
  rows:
    laetetur-cor:
      en: 'Let the heart of those who seek the Lord be glad: seek the Lord, and be strengthened: seek His face always.'
      es: Alégrese el corazón de los que buscan al Señor; buscad al Señor y fortaleceos; buscad siempre su rostro.
      pt: Alegre-se o coração dos que buscam o Senhor; buscai o Senhor e fortalecei-vos; buscai sempre a sua face.

confitemini-domino-et-invocate:
  from: do:missa/Tempora/Quad4-4:Introitus
  checksum: kpjxuuyx
  rows:
    confitemini-domino:
      en: 'Give praise to the Lord, and call upon His name: proclaim His works among the nations.'
      es: Alabad al Señor e invocad su nombre; anunciad sus obras entre las naciones.
      pt: Louvai o Senhor e invocai o seu nome; anunciai as suas obras entre as nações.

respice-domine-in-testamentum:
  from: do:missa/Tempora/Quad4-4:Graduale
  checksum: xbqymgip
  rows:
    respice-domine:
      en: Look, O Lord, upon Thy covenant, and forget not for ever the souls of Thy poor.
      es: Mira, Señor, tu alianza, y no olvides para siempre las almas de tus pobres.
      pt: Olhai, Senhor, para a vossa aliança, e não esqueçais para sempre as almas dos vossos pobres.

exsurge-domine-iudica:
  from: do:missa/Tempora/Quad4-4:Graduale
  checksum: ctprexuh
  rows:
    exsurge-domine:
      en: 'Arise, O Lord, judge Thy cause: be mindful of the reproach borne by Thy servants.'
      es: Levántate, Señor, juzga tu causa; acuérdate del oprobio de tus siervos.
      pt: Levantai-Vos, Senhor, julgai a vossa causa; lembrai-Vos do opróbrio dos vossos servos.

domine-ad-adiuvandum:
  from: do:missa/Tempora/Quad4-4:Offertorium
  checksum: wdmyuajq
  rows:
    domine-ad:
      en: 'O Lord, hasten to help me: let all who plot evils against Thy servants be put to shame.'
      es: Señor, apresúrate a socorrerme; queden confundidos todos los que traman males contra tus siervos.
      pt: Senhor, apressai-Vos em socorrer-me; sejam confundidos todos os que tramam males contra os vossos servos.

domine-memorabor-iustitiae:
  from: do:missa/Tempora/Quad4-4:Communio
  checksum: qjrppnof
  rows:
    domine-memorabor:
      en: 'O Lord, I will remember Thy justice, Thine alone: O God, Thou hast taught me from my youth: and even to old age and failing years, O God, forsake me not.'
      es: Señor, me acordaré de tu justicia, solo de la tuya; oh Dios, me has enseñado desde mi juventud; y hasta la vejez y la ancianidad, oh Dios, no me abandones.
      pt: Senhor, eu me lembrarei da vossa justiça, só da vossa; ó Deus, Vós me ensinastes desde a minha juventude; e até a velhice e a idade avançada, ó Deus, não me abandoneis.

meditatio-cordis-mei-in-conspectu:
  from: do:missa/Tempora/Quad4-5:Introitus
  checksum: qgmzzlah
  rows:
    meditatio-cordis:
      en: The meditation of my heart is always in Thy sight, O Lord, my helper and my redeemer.
      es: La meditación de mi corazón está siempre en tu presencia, Señor, mi auxilio y mi redentor.
      pt: A meditação do meu coração está sempre na vossa presença, Senhor, meu auxílio e meu redentor.

bonum-est-confidere:
  from: do:missa/Tempora/Quad4-5:Graduale
  checksum: hngnnufa
  rows:
    bonum-est:
      en: It is better to trust in the Lord than to trust in man.
      es: Mejor es confiar en el Señor que confiar en el hombre.
      pt: É melhor confiar no Senhor do que confiar no homem.

bonum-est-sperare:
  from: do:missa/Tempora/Quad4-5:Graduale
  checksum: rtrfopot
  rows:
    bonum-est-sperare:
      en: It is better to hope in the Lord than to hope in princes.
      es: Mejor es esperar en el Señor que esperar en los príncipes.
      pt: É melhor esperar no Senhor do que esperar nos príncipes.

videns-dominus-flentes:
  from: do:missa/Tempora/Quad4-5:Communio
  checksum: klfxfdjb
  rows:
    videns-dominus:
      en: 'The Lord, seeing the sisters of Lazarus weeping at the tomb, wept before the Jews, and cried out: Lazarus, come forth. And he who had been four days dead came out, with his hands and feet bound.'
      es: 'Viendo el Señor a las hermanas de Lázaro llorar junto al sepulcro, derramó lágrimas delante de los judíos, y exclamó: Lázaro, ven fuera. Y salió, atado de manos y pies, el que llevaba cuatro días muerto.'
      pt: 'Vendo as irmãs de Lázaro chorando junto ao sepulcro, o Senhor derramou lágrimas diante dos judeus, e exclamou: Lázaro, vem para fora. E saiu, de mãos e pés atados, aquele que estava morto havia quatro dias.'

sitientes-venite-ad-aquas:
  from: do:missa/Tempora/Quad4-6:Introitus
  checksum: npblinnb
  rows:
    sitientes-venite:
      en: 'You who thirst, come to the waters, saith the Lord: and you who have not the price, come and drink with gladness.'
      es: Sedientos, venid a las aguas, dice el Señor; y los que no tenéis con qué pagar, venid y bebed con alegría.
      pt: Vós que tendes sede, vinde às águas, diz o Senhor; e vós que não tendes com que pagar, vinde e bebei com alegria.

tibi-domine-derelictus:
  from: do:missa/Tempora/Quad4-6:Graduale
  checksum: lgsynfkm
  rows:
    tibi-domine:
      en: 'To Thee, O Lord, is the poor man left: Thou wilt be the orphan’s helper.'
      es: A Ti, Señor, queda encomendado el pobre; Tú serás el auxilio del huérfano.
      pt: A Vós, Senhor, está entregue o pobre; Vós sereis o auxílio do órfão.

ut-quid-domine:
  from: do:missa/Tempora/Quad4-6:Graduale
  checksum: rbkgbdrs
  rows:
    ut-quid:
      en: Why, O Lord, hast Thou withdrawn afar, and why dost Thou look away in times of need, in tribulation? While the wicked man is proud, the poor man is set on fire.
      es: ¿Por qué, Señor, te has retirado lejos, y te desentiendes en la hora de la necesidad, en la tribulación? Mientras el impío se ensoberbece, el pobre se abrasa.
      pt: Por que, Senhor, Vos retirastes para longe, e desviais o olhar na hora da necessidade, na tribulação? Enquanto o ímpio se ensoberbece, o pobre se abrasa.

factus-est-dominus:
  from: do:missa/Tempora/Quad4-6:Offertorium
  checksum: glehqoum
  rows:
    factus-est:
      en: 'The Lord hath become my support, and my refuge, and my deliverer: and in Him will I hope.'
      es: El Señor se ha hecho mi apoyo, mi refugio y mi libertador, y en Él esperaré.
      pt: O Senhor se fez o meu apoio, o meu refúgio e o meu libertador, e nele esperarei.

dominus-regit-me-et-nihil:
  from: do:missa/Tempora/Quad4-6:Communio
  checksum: hunquaok
  rows:
    dominus-regit:
      en: 'The Lord guideth me, and I shall lack nothing: in a place of pasture, there hath He set me: beside the water of refreshment He hath nurtured me.'
      es: El Señor me guía, y nada me faltará; en un lugar de pastos, allí me ha colocado; junto al agua que reconforta me ha criado.
      pt: O Senhor me guia, e nada me faltará; num lugar de pastagens, ali me colocou; junto à água que restaura Ele me nutriu.
