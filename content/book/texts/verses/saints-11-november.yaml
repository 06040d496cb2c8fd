gaudeamus-omnes-in-domino-gaudent:
  from: do:missa/Sancti/11-01:Introitus
  checksum: eqzfdbzz
  rows:
    gaudeamus-omnes:
      en: Let us all rejoice in the Lord, keeping a feast day in honour of all the Saints, at whose solemnity the Angels rejoice, and together praise the Son of God.
      es: Alegrémonos todos en el Señor, celebrando un día de fiesta en honor de todos los santos, de cuya solemnidad se alegran los ángeles, y alaban a una al Hijo de Dios.
      pt: Alegremo-nos todos no Senhor, celebrando um dia de festa em honra de todos os santos, por cuja solenidade os anjos se alegram e juntos louvam o Filho de Deus.

timete-dominum-omnes-deest:
  from: do:missa/Sancti/11-01:Graduale
  checksum: dfzbgvrr
  rows:
    timete-dominum:
      en: 'Fear the Lord, all ye His Saints: for nothing is lacking to those who fear Him.'
      es: Temed al Señor, todos sus santos, porque nada falta a los que lo temen.
      pt: Temei o Senhor, todos os seus santos, porque nada falta aos que o temem.

inquirentes-autem-dominum:
  from: do:missa/Sancti/11-01:Graduale
  checksum: khhtjscx
  rows:
    inquirentes-autem:
      ends: bono
      en: But they who seek the Lord shall not want for any good.
      es: Pero los que buscan al Señor no carecerán de bien alguno.
      pt: Mas os que buscam o Senhor não carecerão de bem algum.

venite-ad-me-omnes:
  from: do:missa/Sancti/11-01:Graduale
  checksum: pbdlxafn
  rows:
    venite-ad:
      ends: vos
      en: Come to Me, all you who toil and are burdened, and I will refresh you.
      es: Venid a mí, todos los que estáis fatigados y cargados, y yo os aliviaré.
      pt: Vinde a mim, todos vós que estais fatigados e sobrecarregados, e eu vos aliviarei.

beati-mundo-corde:
  from: do:missa/Sancti/11-01:Communio
  checksum: jchagnww
  rows:
    beati-mundo:
      en: Blessed are the clean of heart, for they shall see God; blessed are the peacemakers, for they shall be called sons of God; blessed are they who suffer persecution for the sake of justice, for theirs is the kingdom of heaven.
      es: Bienaventurados los limpios de corazón, porque ellos verán a Dios; bienaventurados los pacíficos, porque serán llamados hijos de Dios; bienaventurados los que padecen persecución por causa de la justicia, porque de ellos es el reino de los cielos.
      pt: Bem-aventurados os limpos de coração, porque eles verão a Deus; bem-aventurados os pacíficos, porque serão chamados filhos de Deus; bem-aventurados os que sofrem perseguição por causa da justiça, porque deles é o reino dos céus.

beatus-vir-sanctus:
  from: do:missa/Sancti/11-11:Graduale
  checksum: hjomabng
  rows:
    beatus-vir:
      ends: virtutes
      en: 'That blessed man, Saint Martin, Bishop of the city of Tours, hath gone to his rest: the Angels and Archangels, the Thrones, Dominations and Virtues have received him.'
      es: El bienaventurado varón san Martín, obispo de la ciudad de Tours, entró en el descanso; lo recibieron los ángeles y los arcángeles, los tronos, las dominaciones y las virtudes.
      pt: O bem-aventurado varão São Martinho, bispo da cidade de Tours, entrou no descanso; receberam-no os anjos e os arcanjos, os tronos, as dominações e as virtudes.

gaudeamus-omnes-in-domino-iosaphat:
  from: do:missa/Sancti/11-14:Introitus
  checksum: bjgxisby
  rows:
    gaudeamus-omnes:
      en: Let us all rejoice in the Lord, keeping a feast day in honour of blessed Josaphat the Martyr, at whose passion the Angels rejoice, and together praise the Son of God.
      es: Alegrémonos todos en el Señor, celebrando un día de fiesta en honor del bienaventurado Josafat, mártir, de cuya pasión se alegran los ángeles, y alaban a una al Hijo de Dios.
      pt: Alegremo-nos todos no Senhor, celebrando um dia de festa em honra do bem-aventurado Josafá, mártir, por cuja paixão os anjos se alegram e juntos louvam o Filho de Deus.

maiorem-caritatem-nemo:
  from: do:missa/Sancti/11-14:Offertorium
  checksum: siewplaq
  rows:
    maiorem-caritatem:
      en: No one hath greater charity than that a man lay down his life for his friends.
      es: Nadie tiene mayor caridad que el que da su vida por sus amigos.
      pt: Ninguém tem maior caridade do que aquele que dá a sua vida pelos seus amigos.

dicit-dominus-sermones:
  from: do:missa/Sancti/11-23:Introitus
  checksum: genzccyh
  rows:
    dicit-dominus:
      en: 'The Lord saith: My words, which I have put in thy mouth, shall not fail from thy mouth: and thy gifts shall be accepted upon My altar.'
      es: 'Dice el Señor: Mis palabras, que he puesto en tu boca, no faltarán de tu boca; y tus dones serán aceptados sobre mi altar.'
      pt: 'Diz o Senhor: As minhas palavras, que pus na tua boca, não se afastarão da tua boca; e os teus dons serão aceitos sobre o meu altar.'

dilexit-andream-dominus:
  from: do:missa/Sancti/11-30:Graduale
  checksum: viobhmpn
  rows:
    dilexit-andream:
      ends: suavitatis
      en: The Lord loved Andrew as a sweet fragrance.
      es: El Señor amó a Andrés como suave fragancia.
      pt: O Senhor amou André como suave perfume.

venite-post-me-faciam:
  from: do:missa/Sancti/11-30:Communio
  checksum: qbfvyesw
  rows:
    venite-post:
      en: 'Come after Me: I will make you become fishers of men. And at once they left their nets, and followed the Lord.'
      es: 'Venid en pos de mí: haré que seáis pescadores de hombres. Y ellos al instante, dejando las redes, siguieron al Señor.'
      pt: 'Vinde após mim: farei que vos torneis pescadores de homens. E eles imediatamente, deixando as redes, seguiram o Senhor.'
