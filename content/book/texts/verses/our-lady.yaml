ecce-virgo-concipiet:
  from: do:missa/Commune/C10a:Communio
  checksum: jmqddkme
  rows:
    ecce-virgo:
      en: 'Behold, a Virgin shall conceive and bear a Son: and His name shall be called Emmanuel.'
      es: He aquí que una Virgen concebirá y dará a luz un Hijo, y su nombre será Emmanuel.
      pt: Eis que uma Virgem conceberá e dará à luz um Filho, e o seu nome será Emanuel.

vultum-tuum-deprecabuntur:
  from: do:missa/Commune/C10b:Introitus
  checksum: uinmpcnb
  rows:
    vultum-tuum:
      en: 'All the rich of the people shall plead before thy face: virgins shall be led to the King after her: her companions shall be led to Thee with gladness and exultation.'
      es: Todos los ricos del pueblo suplicarán ante tu rostro; tras ella serán conducidas vírgenes al Rey; sus compañeras serán conducidas a Ti con alegría y regocijo.
      pt: Todos os ricos do povo suplicarão diante do teu rosto; após ela serão conduzidas virgens ao Rei; as suas companheiras serão conduzidas a Vós com alegria e exultação.

eructavit-cor-meum-regi:
  from: do:missa/Commune/C10b:Introitus
  checksum: cnvfanos
  rows:
    eructavit-cor:
      en: 'My heart hath poured forth a good word: I tell my works to the King.'
      es: De mi corazón ha brotado una palabra buena; yo digo mis obras al Rey.
      pt: Do meu coração brotou uma boa palavra; eu digo ao Rei as minhas obras.

post-partum-virgo:
  from: do:missa/Commune/C10b:Graduale
  checksum: hryearnf
  rows:
    post-partum:
      ends: nobis
      en: 'After childbirth, O Virgin, thou didst remain inviolate: Mother of God, intercede for us.'
      es: 'Después del parto, oh Virgen, permaneciste intacta: Madre de Dios, intercede por nosotros.'
      pt: 'Depois do parto, ó Virgem, permanecestes intacta: Mãe de Deus, intercedei por nós.'

felix-namque-es-sacra:
  from: do:missa/Commune/C10b:Offertorium
  checksum: kqovystz
  rows:
    felix-namque:
      en: 'For thou art happy, O holy Virgin Mary, and most worthy of all praise: because from thee hath risen the Sun of justice, Christ our God.'
      es: Pues eres dichosa, sagrada Virgen María, y dignísima de toda alabanza, porque de ti nació el Sol de justicia, Cristo, nuestro Dios.
      pt: Pois sois feliz, sagrada Virgem Maria, e digníssima de todo louvor, porque de vós nasceu o Sol da justiça, Cristo, nosso Deus.

beata-viscera-mariae:
  from: do:missa/Commune/C11:Communio
  checksum: xbunkbtd
  rows:
    beata-viscera:
      en: Blessed is the womb of the Virgin Mary, which bore the Son of the eternal Father.
      es: Bienaventuradas las entrañas de la Virgen María, que llevaron al Hijo del eterno Padre.
      pt: Bem-aventuradas as entranhas da Virgem Maria, que trouxeram o Filho do eterno Pai.

salve-sancta-parens:
  from: do:missa/Commune/C11:Introitus
  checksum: xpxdhkuc
  rows:
    salve-sancta:
      en: Hail, holy Mother, who in childbirth didst bring forth the King who ruleth heaven and earth for ever and ever.
      es: Salve, Madre santa, que en tu parto diste a luz al Rey que gobierna el cielo y la tierra por los siglos de los siglos.
      pt: Salve, santa Mãe, que no vosso parto destes à luz o Rei que governa o céu e a terra pelos séculos dos séculos.

benedicta-et-venerabilis:
  from: do:missa/Commune/C10c:Graduale
  checksum: kcnpawgk
  rows:
    benedicta-et:
      en: Blessed and venerable art thou, O Virgin Mary, who, with thy purity untouched, wast found to be the Mother of the Saviour.
      es: Bendita y venerable eres, Virgen María, que, sin menoscabo de tu pureza, llegaste a ser Madre del Salvador.
      pt: Bendita e venerável sois, Virgem Maria, que, sem dano da vossa pureza, viestes a ser Mãe do Salvador.

virgo-dei-genetrix:
  from: do:missa/Commune/C10c:Graduale
  checksum: fncvefoy
  rows:
    virgo-dei:
      ends: homo
      en: O Virgin, Mother of God, He whom the whole world cannot hold enclosed Himself in thy womb, being made man.
      es: Oh Virgen, Madre de Dios, Aquel a quien el orbe entero no puede contener se encerró en tus entrañas, hecho hombre.
      pt: Ó Virgem, Mãe de Deus, Aquele que o mundo inteiro não pode conter encerrou-se nas vossas entranhas, feito homem.

virga-iesse-floruit:
  from: do:missa/Commune/C10c:Graduale
  checksum: mtmqhmwa
  rows:
    virga-iesse:
      ends: summis
      en: 'The rod of Jesse hath flowered: a Virgin hath borne Him who is God and man: God hath restored peace, reconciling in Himself the lowest things with the highest.'
      es: La vara de Jesé ha florecido; la Virgen ha dado a luz al que es Dios y hombre; Dios ha devuelto la paz, reconciliando en sí lo más bajo con lo más alto.
      pt: A vara de Jessé floresceu; a Virgem deu à luz Aquele que é Deus e homem; Deus restituiu a paz, reconciliando em si o mais baixo com o mais alto.

gaude-maria-virgo:
  from: do:missa/Commune/C11:Tractus
  checksum: dxrzvcup
  rows:
    gaude-maria:
      en: 'Rejoice, O Virgin Mary: thou alone hast destroyed all heresies.'
      es: 'Alégrate, Virgen María: tú sola has destruido todas las herejías.'
      pt: 'Alegrai-vos, Virgem Maria: só vós destruístes todas as heresias.'

quae-gabrielis-archangeli:
  from: do:missa/Commune/C11:Tractus
  checksum: tqvbmyyi
  rows:
    quae-gabrielis:
      en: Thou who didst believe the words of the Archangel Gabriel.
      es: Tú que creíste las palabras del arcángel Gabriel.
      pt: Vós que acreditastes nas palavras do arcanjo Gabriel.

dum-virgo-deum:
  from: do:missa/Commune/C11:Tractus
  checksum: ppkawfsj
  rows:
    dum-virgo:
      en: 'While yet a Virgin thou didst bear Him who is God and man: and after childbirth, O Virgin, thou didst remain inviolate.'
      es: Siendo Virgen, diste a luz al que es Dios y hombre; y después del parto, oh Virgen, permaneciste intacta.
      pt: Sendo Virgem, destes à luz Aquele que é Deus e homem; e depois do parto, ó Virgem, permanecestes intacta.

dei-genetrix-intercede:
  from: do:missa/Commune/C11:Tractus
  checksum: fihymelo
  rows:
    dei-genetrix-intercede:
      en: Mother of God, intercede for us.
      es: Madre de Dios, intercede por nosotros.
      pt: Mãe de Deus, intercedei por nós.

ave-maria-gratia-plena:
  from: do:missa/Commune/C11:GradualeP
  checksum: qcuicoyf
  rows:
    ave-maria:
      ends: mulieribus
      en: 'Hail, Mary, full of grace; the Lord is with thee: blessed art thou among women.'
      es: Dios te salve, María, llena de gracia; el Señor es contigo; bendita tú entre las mujeres.
      pt: Ave, Maria, cheia de graça; o Senhor é convosco; bendita sois vós entre as mulheres.

beata-es-virgo:
  from: do:missa/Commune/C10Pasc:Offertorium
  checksum: gbyfqyga
  rows:
    beata-es:
      en: 'Blessed art thou, O Virgin Mary, who didst carry the Creator of all: thou didst bear Him who made thee, and thou remainest a Virgin for ever.'
      es: Bienaventurada eres, Virgen María, que llevaste al Creador de todas las cosas; diste a luz al que te hizo, y permaneces Virgen para siempre.
      pt: Bem-aventurada sois, Virgem Maria, que trouxestes o Criador de todas as coisas; destes à luz Aquele que vos fez, e permaneceis Virgem para sempre.
