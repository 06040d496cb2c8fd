ego-coniungo-vos:
  from: tf:ritual/matrimonio:1
  checksum: dgueopiw
  rows:
    ego-coniungo:
      en: I join you in marriage, in the name of the Father, ✠ and of the Son, and of the Holy Ghost.
      es: Yo os uno en matrimonio, en el nombre del Padre, ✠ y del Hijo, y del Espíritu Santo.
      pt: Eu vos uno em matrimônio, em nome do Pai, ✠ e do Filho, e do Espírito Santo.

benedic-domine-anulum:
  from: tf:ritual/matrimonio:2
  checksum: auphmxue
  rows:
    benedic-domine:
      en: Bless, ✠ O Lord, this ring, which we bless ✠ in Thy name, that she who shall wear it,
      es: Bendice, ✠ Señor, este anillo, que nosotros bendecimos ✠ en tu nombre, para que la que lo lleve,
      pt: Abençoai, ✠ Senhor, esta aliança, que nós abençoamos ✠ em vosso nome, para que aquela que a usar,
    fidelitatem-integram:
      ends: vivat
      en: keeping unbroken faith with her husband, may abide in Thy peace and in Thy will, and ever live in mutual love.
      es: guardando entera fidelidad a su esposo, permanezca en tu paz y en tu voluntad, y viva siempre en mutuo amor.
      pt: guardando inteira fidelidade ao seu esposo, permaneça na vossa paz e na vossa vontade, e viva sempre em mútuo amor.

confirma-hoc-deus-sancto:
  from: tf:ritual/matrimonio:3
  checksum: oxfjvhse
  rows:
    confirma-hoc:
      en: Confirm, O God, this which Thou hast wrought in us.
      es: Confirma, oh Dios, lo que has obrado en nosotros.
      pt: Confirmai, ó Deus, o que operastes em nós.
    a-templo:
      mark: response
      en: From Thy holy temple, which is in Jerusalem.
      es: Desde tu santo templo, que está en Jerusalén.
      pt: Do vosso santo templo, que está em Jerusalém.

esto-eis-domine-turris:
  from: tf:ritual/matrimonio:3
  checksum: qrivnulk
  rows:
    esto-eis:
      en: Be to them, O Lord, a tower of strength.
      es: Sé para ellos, Señor, torre de fortaleza.
      pt: Sede para eles, Senhor, uma torre de fortaleza.
    a-facie:
      mark: response
      en: In the face of the enemy.
      es: Frente al enemigo.
      pt: Diante do inimigo.

respice-quaesumus-domine-institutis:
  from: tf:ritual/matrimonio:3
  checksum: vicnpxkj
  rows:
    respice-quaesumus:
      en: Look, we beseech Thee, O Lord, upon these Thy servants,
      es: Mira, te rogamos, Señor, a estos siervos tuyos,
      pt: Olhai, nós Vos pedimos, Senhor, para estes vossos servos,
    et-institutis:
      en: and in Thy kindness uphold Thine own institution, by which Thou hast ordained the increase of mankind,
      es: y ampara benigno tu institución, con la que ordenaste la propagación del género humano,
      pt: e amparai benigno a vossa instituição, pela qual ordenastes a propagação do gênero humano,
    ut-qui:
      ends: serventur
      en: that those who are joined by Thine authority may be preserved by Thy help.
      es: para que quienes se unen por tu autoridad sean guardados con tu auxilio.
      pt: para que os que se unem pela vossa autoridade sejam guardados com o vosso auxílio.

propitiare-domine-supplicationibus-institutis:
  from: tf:ritual/matrimonio:13
  checksum: tqigrffl
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to our supplications,
      es: Sé propicio, Señor, a nuestras súplicas,
      pt: Sede propício, Senhor, às nossas súplicas,
    et-institutis:
      en: and in Thy kindness uphold Thine own institution, by which Thou hast ordained the increase of mankind,
      es: y ampara benigno tu institución, con la que ordenaste la propagación del género humano,
      pt: e amparai benigno a vossa instituição, pela qual ordenastes a propagação do gênero humano,
    ut-quod:
      ends: servetur
      en: that what is joined by Thine authority may be preserved by Thy help.
      es: para que lo que se une por tu autoridad sea guardado con tu auxilio.
      pt: para que o que se une pela vossa autoridade seja guardado com o vosso auxílio.

deus-qui-potestate:
  from: tf:ritual/matrimonio:14
  checksum: dasvawsm
  rows:
    deus-qui:
      en: O God, who by the power of Thy might didst make all things out of nothing;
      es: Oh Dios, que con la fuerza de tu poder hiciste de la nada todas las cosas;
      pt: Ó Deus, que pela força do vosso poder fizestes do nada todas as coisas;
    qui-dispositis:
      en: who, having set in order the beginnings of the universe, didst create for man, made to the image of God, the help of woman, so inseparable from him
      es: que, dispuestos los comienzos del universo, creaste para el hombre, hecho a imagen de Dios, la ayuda de la mujer, tan inseparable de él
      pt: que, dispostos os começos do universo, criastes para o homem, feito à imagem de Deus, o auxílio da mulher, tão inseparável dele
    ut-femineo:
      en: that Thou gavest the woman’s body its origin from the man’s flesh, teaching that what it had pleased Thee to form out of one may never lawfully be parted;
      es: que de la carne del varón diste principio al cuerpo femenino, enseñando que nunca es lícito separar lo que quisiste formar de uno solo;
      pt: que da carne do homem destes princípio ao corpo feminino, ensinando que nunca é lícito separar o que quisestes formar de um só;
    deus-qui-tam:
      en: O God, who hast consecrated the marriage bond by so excellent a mystery as to foreshadow in the nuptial covenant the sacrament of Christ and the Church;
      es: oh Dios, que consagraste la unión conyugal con un misterio tan excelente que prefiguraste en la alianza nupcial el sacramento de Cristo y de la Iglesia;
      pt: ó Deus, que consagrastes a união conjugal com um mistério tão excelente que prefigurastes na aliança nupcial o sacramento de Cristo e da Igreja;
    deus-per:
      en: O God, through whom woman is joined to man, and the fellowship ordained in the beginning is endowed with that blessing
      es: oh Dios, por quien la mujer se une al varón, y la sociedad ordenada desde el principio recibe aquella bendición,
      pt: ó Deus, por quem a mulher se une ao homem, e a sociedade ordenada desde o princípio recebe aquela bênção,
    quae-sola:
      en: 'which alone was taken away neither by the penalty of original sin nor by the sentence of the flood:'
      es: 'la única que no fue quitada ni por la pena del pecado original ni por la sentencia del diluvio:'
      pt: 'a única que não foi tirada nem pela pena do pecado original nem pela sentença do dilúvio:'
    respice-propitius:
      en: look graciously upon this Thy handmaid, who, about to be joined in the partnership of marriage, earnestly asketh to be defended by Thy protection.
      es: mira propicio a esta sierva tuya, que, al ir a unirse en la vida matrimonial, pide con insistencia ser defendida por tu protección.
      pt: olhai propício para esta vossa serva, que, prestes a unir-se na vida matrimonial, pede com insistência ser defendida pela vossa proteção.
    sit-in:
      en: May hers be a yoke of love and peace; faithful and chaste may she wed in Christ, and remain an imitator of the holy women.
      es: Que su yugo sea de amor y de paz; que, fiel y casta, se despose en Cristo, y sea siempre imitadora de las santas mujeres.
      pt: Que o seu jugo seja de amor e de paz; que, fiel e casta, ela se case em Cristo, e seja sempre imitadora das santas mulheres.
    sit-amabilis:
      en: May she be dear to her husband, like Rachel; wise, like Rebecca; long-lived and faithful, like Sara.
      es: Que sea querida por su marido, como Raquel; sabia, como Rebeca; de larga vida y fiel, como Sara.
      pt: Que seja querida pelo seu marido, como Raquel; sábia, como Rebeca; de longa vida e fiel, como Sara.
    nihil-in:
      en: May that author of transgression lay claim to none of his works in her; may she remain bound to the faith and the commandments.
      es: Que aquel autor de la prevaricación no reclame en ella ninguna obra suya; que ella permanezca ligada a la fe y a los mandamientos.
      pt: Que aquele autor da prevaricação não reivindique nela nenhuma obra sua; que ela permaneça ligada à fé e aos mandamentos.
    uni-thoro:
      en: Joined to one marriage bed, may she flee unlawful embraces; may she fortify her weakness with the strength of discipline.
      es: Que, unida a un solo lecho, huya de los contactos ilícitos; que fortalezca su debilidad con el vigor de la disciplina.
      pt: Que, unida a um só leito, fuja dos contatos ilícitos; que fortaleça a sua fraqueza com o vigor da disciplina.
    sit-verecundia:
      en: May she be dignified in her reserve, honoured for her modesty, learned in heavenly teachings.
      es: Que sea digna por su recato, venerable por su pudor, instruida en las enseñanzas celestiales.
      pt: Que seja digna pelo recato, venerável pelo pudor, instruída nos ensinamentos celestes.
    sit-fecunda:
      en: May she be fruitful in offspring; may she be proved and innocent; and may she come to the rest of the Blessed and to the heavenly kingdom.
      es: Que sea fecunda en hijos, que sea probada e inocente, y llegue al descanso de los bienaventurados y al reino celestial.
      pt: Que seja fecunda em filhos, que seja provada e inocente, e chegue ao descanso dos bem-aventurados e ao reino celeste.
    et-videant:
      ends: senectutem
      en: And may they both see their children’s children, even to the third and fourth generation, and reach the old age that they desire.
      es: Y que ambos vean a los hijos de sus hijos hasta la tercera y la cuarta generación, y lleguen a la ancianidad deseada.
      pt: E que ambos vejam os filhos dos seus filhos até a terceira e a quarta geração, e cheguem à velhice desejada.

deus-abraham-deus-isaac:
  from: tf:ritual/matrimonio:17
  checksum: esjlyvag
  rows:
    deus-abraham:
      en: May the God of Abraham, the God of Isaac and the God of Jacob be with you, and may He Himself fulfil His blessing in you,
      es: Que el Dios de Abrahán, el Dios de Isaac y el Dios de Jacob esté con vosotros, y que Él mismo cumpla en vosotros su bendición,
      pt: Que o Deus de Abraão, o Deus de Isaac e o Deus de Jacó esteja convosco, e que Ele mesmo cumpra em vós a sua bênção,
    ut-videatis:
      en: that you may see your children’s children even to the third and fourth generation, and afterwards have eternal life without end,
      es: para que veáis a los hijos de vuestros hijos hasta la tercera y la cuarta generación, y después tengáis sin fin la vida eterna,
      pt: para que vejais os filhos dos vossos filhos até a terceira e a quarta geração, e depois tenhais sem fim a vida eterna,
    adiuvante-domino:
      en: by the help of our Lord Jesus Christ, who with the Father and the Holy Ghost liveth and reigneth, God, world without end.
      es: con la ayuda de nuestro Señor Jesucristo, que con el Padre y el Espíritu Santo vive y reina, y es Dios, por todos los siglos de los siglos.
      pt: com a ajuda de nosso Senhor Jesus Cristo, que com o Pai e o Espírito Santo vive e reina, e é Deus, por todos os séculos dos séculos.
