sursum-corda-habemus:
  from: do:missa/Ordo/Ordo:27
  checksum: vghdujwa
  rows:
    sursum-corda:
      en: Lift up your hearts.
      es: Arriba los corazones.
      pt: Corações ao alto.
    habemus-ad:
      mark: response
      en: We have them lifted up to the Lord.
      es: Los tenemos levantados al Señor.
      pt: Nós os temos voltados para o Senhor.

gratias-agamus-domino:
  from: do:missa/Ordo/Ordo:27
  checksum: nihiatos
  rows:
    gratias-agamus:
      en: Let us give thanks to the Lord our God.
      es: Demos gracias al Señor, nuestro Dios.
      pt: Demos graças ao Senhor, nosso Deus.
    dignum-et:
      mark: response
      en: It is fitting and just.
      es: Es digno y justo.
      pt: É digno e justo.

vere-dignum-et-iustum:
  from: do:missa/Ordo/Prefationes:Quad
  checksum: zzwlxbcv
  rows:
    vere-dignum:
      en: It is truly fitting and just, right and salutary,
      es: Verdaderamente es digno y justo, recto y saludable,
      pt: É verdadeiramente digno e justo, reto e salutar,
    nos-tibi:
      en: that we should always and everywhere give thanks to Thee,
      es: que te demos gracias siempre y en todo lugar,
      pt: que sempre e em toda parte Vos demos graças,
    domine-sancte:
      ends: deus
      en: O Lord, holy Father, almighty and eternal God,
      es: Señor, Padre santo, Dios todopoderoso y eterno,
      pt: Senhor, Pai santo, Deus onipotente e eterno,

per-quem-maiestatem:
  from: do:missa/Ordo/Prefationes:Quad
  checksum: texzkdua
  rows:
    per-quem:
      en: Through Him the Angels praise Thy majesty, the Dominations adore it, the Powers tremble before it.
      es: Por Él alaban tu majestad los ángeles, la adoran las dominaciones, tiemblan ante ella las potestades.
      pt: Por Ele os anjos louvam a vossa majestade, as dominações a adoram, as potestades tremem diante dela.
    caeli-caelorumque:
      en: The heavens, the Virtues of the heavens and the blessed Seraphim celebrate it together with one rejoicing.
      es: Los cielos, las virtudes de los cielos y los bienaventurados serafines la celebran unidos en un mismo júbilo.
      pt: Os céus, as virtudes dos céus e os bem-aventurados serafins a celebram unidos no mesmo júbilo.
    cum-quibus:
      en: 'With theirs, we entreat Thee, bid our voices also be admitted, as we say in humble praise:'
      es: 'Manda, te suplicamos, que con las suyas sean admitidas también nuestras voces, mientras decimos con humilde alabanza:'
      pt: 'Mandai, nós Vos suplicamos, que com as deles sejam admitidas também as nossas vozes, enquanto dizemos com humilde louvor:'

et-ideo-cum-angelis:
  from: do:missa/Ordo/Prefationes:Nat
  checksum: istkmspy
  rows:
    et-ideo:
      en: And therefore with the Angels and Archangels, with the Thrones and Dominations,
      es: Y por eso, con los ángeles y los arcángeles, con los tronos y las dominaciones,
      pt: E por isso, com os anjos e os arcanjos, com os tronos e as dominações,
    cumque-omni:
      en: and with all the ranks of the heavenly host,
      es: y con toda la milicia del ejército celestial,
      pt: e com toda a milícia do exército celeste,
    hymnum-gloriae:
      en: 'we sing the hymn of Thy glory, saying without end:'
      es: 'cantamos el himno de tu gloria, diciendo sin fin:'
      pt: 'cantamos o hino da vossa glória, dizendo sem fim:'

per-christum-dominum:
  from: do:missa/Ordo/Prefationes:Communis
  checksum: mnpmjcuq
  rows:
    per-christum:
      ends: nostrum
      en: through Christ our Lord.
      es: por Cristo, nuestro Señor.
      pt: por Cristo, nosso Senhor.

qui-cum-unigenito:
  from: do:missa/Ordo/Prefationes:Trinitate
  checksum: qafklrpf
  rows:
    qui-cum:
      en: 'who with Thine only-begotten Son and the Holy Ghost art one God, art one Lord:'
      es: 'que con tu Hijo unigénito y el Espíritu Santo eres un solo Dios, eres un solo Señor:'
      pt: 'que com o vosso Filho unigênito e o Espírito Santo sois um só Deus, sois um só Senhor:'
    non-in:
      en: not in the singleness of one Person, but in the Trinity of one substance.
      es: no en la singularidad de una sola persona, sino en la Trinidad de una sola sustancia.
      pt: não na singularidade de uma só pessoa, mas na Trindade de uma só substância.
    quod-enim:
      en: For what we believe of Thy glory, because Thou hast revealed it,
      es: Pues lo que creemos de tu gloria, porque Tú lo has revelado,
      pt: Pois o que cremos da vossa glória, porque Vós o revelastes,
    hoc-de:
      en: the same we hold of Thy Son, the same of the Holy Ghost, with no difference to divide Them;
      es: eso mismo sostenemos de tu Hijo, eso mismo del Espíritu Santo, sin diferencia que los separe;
      pt: isso mesmo afirmamos do vosso Filho, isso mesmo do Espírito Santo, sem diferença que os separe;
    ut-in:
      en: so that, in confessing the true and everlasting Godhead,
      es: de modo que, al confesar la verdadera y eterna Divinidad,
      pt: de modo que, ao confessarmos a verdadeira e eterna Divindade,
    et-in-personis:
      en: we adore distinction in the Persons, unity in essence, and equality in majesty.
      es: se adore la distinción en las personas, la unidad en la esencia y la igualdad en la majestad.
      pt: adoremos a distinção nas pessoas, a unidade na essência e a igualdade na majestade.
    quam-laudant:
      en: This Godhead the Angels and Archangels praise, the Cherubim also and the Seraphim,
      es: A esta Divinidad la alaban los ángeles y los arcángeles, y también los querubines y los serafines,
      pt: Esta Divindade é louvada pelos anjos e arcanjos, e também pelos querubins e serafins,
    qui-non:
      en: 'who cease not to cry out day by day, saying with one voice:'
      es: 'que no cesan de clamar cada día, diciendo a una voz:'
      pt: 'que não cessam de clamar todos os dias, dizendo a uma só voz:'

quia-per-incarnati:
  from: do:missa/Ordo/Prefationes:Nat
  checksum: afjifete
  rows:
    quia-per:
      en: for through the mystery of the Word made flesh a new light of Thy glory hath shone upon the eyes of our mind,
      es: porque, por el misterio del Verbo encarnado, una nueva luz de tu gloria ha brillado ante los ojos de nuestra alma,
      pt: porque, pelo mistério do Verbo encarnado, uma nova luz da vossa glória brilhou aos olhos da nossa alma,
    ut-dum:
      ends: rapiamur
      en: so that, as we come to know God visibly, we may be caught up through Him into the love of things invisible.
      es: para que, al conocer a Dios visiblemente, seamos por Él arrebatados al amor de las cosas invisibles.
      pt: para que, conhecendo a Deus visivelmente, sejamos por Ele arrebatados ao amor das coisas invisíveis.

quia-cum-unigenitus:
  from: do:missa/Ordo/Prefationes:Epi
  checksum: yqokbpwt
  rows:
    quia-cum:
      en: for when Thine Only-begotten appeared in the substance of our mortality,
      es: porque, cuando tu Unigénito apareció en nuestra naturaleza mortal,
      pt: porque, quando o vosso Unigênito apareceu na nossa natureza mortal,
    nova-nos:
      ends: reparavit
      en: He restored us by the new light of His immortality.
      es: nos restauró con la nueva luz de su inmortalidad.
      pt: Ele nos restaurou com a nova luz da sua imortalidade.

qui-corporali-ieiunio:
  from: do:missa/Ordo/Prefationes:Quad
  checksum: bnangpkn
  rows:
    qui-corporali:
      en: who by bodily fasting dost curb our vices, lift up the mind, and bestow virtue and its rewards,
      es: que con el ayuno corporal refrenas los vicios, elevas el alma y otorgas la virtud y sus premios,
      pt: que pelo jejum corporal refreais os vícios, elevais a alma e concedeis a virtude e os seus prêmios,
    per-christum:
      ends: nostrum
      en: through Christ our Lord.
      es: por Cristo, nuestro Señor.
      pt: por Cristo, nosso Senhor.

qui-salutem-humani:
  from: do:missa/Ordo/Prefationes:Quad5
  checksum: qdkuhsti
  rows:
    qui-salutem:
      en: who didst set the salvation of mankind upon the tree of the Cross,
      es: que pusiste la salvación del género humano en el árbol de la cruz,
      pt: que pusestes a salvação do gênero humano na árvore da cruz,
    ut-unde:
      en: that whence death arose, thence life might rise again,
      es: para que de donde nacía la muerte, de allí resurgiera la vida,
      pt: para que, de onde nascia a morte, dali ressurgisse a vida,
    et-qui:
      en: and that he who conquered by a tree might by a tree also be conquered,
      es: y el que en un árbol vencía, en un árbol fuera también vencido,
      pt: e aquele que numa árvore vencia fosse também numa árvore vencido,
    per-christum:
      ends: nostrum
      en: through Christ our Lord.
      es: por Cristo, nuestro Señor.
      pt: por Cristo, nosso Senhor.

vere-dignum-et-iustum-resurgendo:
  from: do:missa/Ordo/Prefationes:Pasch
  checksum: lustsfad
  rows:
    vere-dignum:
      en: It is truly fitting and just, right and salutary,
      es: Verdaderamente es digno y justo, recto y saludable,
      pt: É verdadeiramente digno e justo, reto e salutar,
    te-quidem:
      en: to extol Thee, O Lord, at all times, but above all, and more gloriously, in this season,
      es: ensalzarte, Señor, en todo momento, pero sobre todo, y con mayor gloria, en este tiempo,
      pt: exaltar-Vos, Senhor, em todo momento, mas sobretudo, e com maior glória, neste tempo,
    cum-pascha:
      en: when Christ our Pasch was sacrificed.
      es: en que fue inmolado Cristo, nuestra Pascua.
      pt: em que foi imolado Cristo, nossa Páscoa.
    ipse-enim:
      en: For He is the true Lamb, who hath taken away the sins of the world;
      es: Pues Él es el verdadero Cordero, que quitó los pecados del mundo;
      pt: Pois Ele é o verdadeiro Cordeiro, que tirou os pecados do mundo;
    qui-mortem:
      ends: reparavit
      en: who by dying destroyed our death, and by rising again restored our life.
      es: que muriendo destruyó nuestra muerte, y resucitando restauró la vida.
      pt: que, morrendo, destruiu a nossa morte e, ressuscitando, restaurou a vida.

qui-post-resurrectionem:
  from: do:missa/Ordo/Prefationes:Asc
  checksum: udlsuavu
  rows:
    qui-post:
      en: After His Resurrection He appeared openly to all His disciples,
      es: Él, después de su resurrección, se apareció manifiestamente a todos sus discípulos
      pt: Ele, depois da sua ressurreição, apareceu manifestamente a todos os seus discípulos
    et-ipsis:
      en: and, while they looked on, was lifted up into heaven,
      es: y, a la vista de ellos, fue elevado al cielo,
      pt: e, à vista deles, foi elevado ao céu,
    ut-nos:
      ends: participes
      en: that He might grant us to be partakers of His divinity.
      es: para concedernos ser partícipes de su divinidad.
      pt: para nos conceder participar da sua divindade.

qui-ascendens-super:
  from: do:missa/Ordo/Prefationes:Spiritu
  checksum: yabsoopp
  rows:
    qui-ascendens:
      en: Ascending above all the heavens, and sitting at Thy right hand,
      es: Él, subiendo por encima de todos los cielos y sentándose a tu diestra,
      pt: Ele, subindo acima de todos os céus e sentando-se à vossa direita,
    promissum-spiritum:
      en: He poured out this day the promised Holy Ghost upon the children of adoption.
      es: derramó en este día sobre los hijos de adopción el Espíritu Santo prometido.
      pt: derramou neste dia sobre os filhos de adoção o Espírito Santo prometido.
    quapropter-profusis:
      en: Wherefore with overflowing joy the whole world exulteth throughout the earth.
      es: Por eso, con gozo desbordante, el mundo entero exulta por toda la tierra.
      pt: Por isso, com transbordante alegria, o mundo inteiro exulta por toda a terra.
    sed-et:
      en: 'The Virtues on high also, and the angelic Powers, sing together the hymn of Thy glory, saying without end:'
      es: 'Y también las virtudes de lo alto y las potestades angélicas cantan juntas el himno de tu gloria, diciendo sin fin:'
      pt: 'E também as virtudes do alto e as potestades angélicas cantam juntas o hino da vossa glória, dizendo sem fim:'

qui-unigenitum-tuum:
  from: do:missa/Ordo/Prefationes:Cord
  checksum: rnqwmebo
  rows:
    qui-unigenitum:
      en: who didst will that Thine Only-begotten, hanging on the Cross, should be pierced by the soldier’s lance,
      es: que quisiste que tu Unigénito, colgado en la cruz, fuera traspasado por la lanza del soldado,
      pt: que quisestes que o vosso Unigênito, suspenso na cruz, fosse transpassado pela lança do soldado,
    ut-apertum:
      en: that His opened Heart, the sanctuary of divine bounty, might pour out on us torrents of mercy and grace,
      es: para que su Corazón abierto, santuario de la generosidad divina, derramara sobre nosotros torrentes de misericordia y de gracia,
      pt: para que o seu Coração aberto, santuário da generosidade divina, derramasse sobre nós torrentes de misericórdia e de graça,
    et-quod:
      en: and, having never ceased to burn with love for us,
      es: y, pues nunca dejó de arder de amor por nosotros,
      pt: e, sem nunca ter deixado de arder de amor por nós,
    piis-esset:
      ends: refugium
      en: might be rest for the devout, and lie open to the penitent as a refuge of salvation.
      es: fuera descanso para los piadosos y refugio de salvación abierto a los penitentes.
      pt: fosse repouso para os piedosos e refúgio de salvação aberto aos penitentes.

qui-unigenitum-filium:
  from: do:missa/Ordo/Prefationes:Regis
  checksum: zcmmiyhl
  rows:
    qui-unigenitum:
      en: who didst anoint Thine only-begotten Son, our Lord Jesus Christ,
      es: que a tu Hijo unigénito, nuestro Señor Jesucristo,
      pt: que ungistes o vosso Filho unigênito, nosso Senhor Jesus Cristo,
    sacerdotem-aeternum:
      en: with the oil of gladness, as eternal Priest and King of all,
      es: lo ungiste con óleo de alegría como Sacerdote eterno y Rey del universo,
      pt: com o óleo da alegria, como Sacerdote eterno e Rei do universo,
    ut-seipsum:
      en: that, offering Himself on the altar of the Cross as a spotless victim of peace, He might accomplish the mysteries of man’s redemption,
      es: para que, ofreciéndose a sí mismo en el altar de la cruz como víctima inmaculada y de paz, consumara los misterios de la redención humana,
      pt: para que, oferecendo-se a si mesmo no altar da cruz como vítima imaculada e de paz, consumasse os mistérios da redenção humana,
    et-suo:
      en: 'and, with all creatures made subject to His rule, might deliver to Thy boundless majesty an eternal and universal kingdom:'
      es: 'y, sometidas a su imperio todas las criaturas, entregara a tu inmensa majestad un reino eterno y universal:'
      pt: 'e, submetidas ao seu império todas as criaturas, entregasse à vossa imensa majestade um reino eterno e universal:'
    regnum-veritatis:
      en: a kingdom of truth and life,
      es: reino de verdad y de vida,
      pt: reino de verdade e de vida,
    regnum-sanctitatis:
      en: a kingdom of holiness and grace,
      es: reino de santidad y de gracia,
      pt: reino de santidade e de graça,
    regnum-iustitiae:
      ends: pacis
      en: a kingdom of justice, love and peace.
      es: reino de justicia, de amor y de paz.
      pt: reino de justiça, de amor e de paz.

et-te-in-festivitate:
  from: do:missa/Ordo/Prefationes:Maria
  checksum: gwmhidbx
  rows:
    et-te:
      en: and that on the feast of blessed Mary ever Virgin we should praise, bless and extol Thee.
      es: y que en la festividad de la bienaventurada siempre Virgen María te alabemos, bendigamos y ensalcemos.
      pt: e que na festa da bem-aventurada sempre Virgem Maria Vos louvemos, bendigamos e exaltemos.
    quae-et:
      en: She conceived Thine Only-begotten by the overshadowing of the Holy Ghost,
      es: Ella concibió a tu Unigénito, al cubrirla con su sombra el Espíritu Santo,
      pt: Ela, coberta pela sombra do Espírito Santo, concebeu o vosso Unigênito
    et-virginitatis:
      ends: nostrum
      en: and, keeping the glory of her virginity, poured forth upon the world the eternal light, Jesus Christ our Lord.
      es: y, conservando la gloria de la virginidad, derramó sobre el mundo la luz eterna, Jesucristo, nuestro Señor.
      pt: e, conservando a glória da virgindade, derramou sobre o mundo a luz eterna, Jesus Cristo, nosso Senhor.

et-te-in-festivitate-paterna:
  from: do:missa/Ordo/Prefationes:Joseph
  checksum: wdfnmbpx
  rows:
    et-te:
      en: and that on the feast of blessed Joseph we should magnify Thee with due praises, and bless and extol Thee.
      es: y que en la festividad del bienaventurado José te engrandezcamos con las debidas alabanzas, te bendigamos y te ensalcemos.
      pt: e que na festa do bem-aventurado José Vos engrandeçamos com os devidos louvores, Vos bendigamos e Vos exaltemos.
    qui-et:
      en: A just man, he was given by Thee as Spouse to the Virgin Mother of God;
      es: Él, varón justo, fue dado por Ti como esposo a la Virgen Madre de Dios;
      pt: Ele, homem justo, foi dado por Vós como esposo à Virgem Mãe de Deus;
    et-fidelis:
      en: and, a faithful and prudent servant, he was set over Thy Household,
      es: y, siervo fiel y prudente, fue puesto al frente de tu Familia,
      pt: e, servo fiel e prudente, foi posto à frente da vossa Família,
    ut-unigenitum:
      ends: nostrum
      en: 'to guard in a father’s place Thine Only-begotten, conceived by the overshadowing of the Holy Ghost: Jesus Christ our Lord.'
      es: 'para custodiar, haciendo las veces de padre, a tu Unigénito, concebido bajo la sombra del Espíritu Santo: Jesucristo, nuestro Señor.'
      pt: 'para guardar, fazendo as vezes de pai, o vosso Unigênito, concebido sob a sombra do Espírito Santo: Jesus Cristo, nosso Senhor.'

vere-dignum-et-iustum-deseras:
  from: do:missa/Ordo/Prefationes:Apostolis
  checksum: enpxxhzg
  rows:
    vere-dignum:
      en: It is truly fitting and just, right and salutary,
      es: Verdaderamente es digno y justo, recto y saludable,
      pt: É verdadeiramente digno e justo, reto e salutar,
    te-domine:
      en: humbly to entreat Thee, O Lord, that Thou, the eternal Shepherd, wouldst not forsake Thy flock,
      es: suplicarte humildemente, Señor, que no abandones, Pastor eterno, a tu rebaño,
      pt: suplicar-Vos humildemente, Senhor, que não abandoneis, Pastor eterno, o vosso rebanho,
    sed-per:
      en: but through Thy blessed Apostles keep it under continual protection,
      es: sino que, por tus bienaventurados apóstoles, lo guardes con continua protección,
      pt: mas que, pelos vossos bem-aventurados apóstolos, o guardeis com contínua proteção,
    ut-iisdem:
      ends: pastores
      en: that it may be governed by those same rulers whom Thou didst set over it as shepherds, the vicars of Thy work.
      es: para que sea gobernado por los mismos guías que, como vicarios de tu obra, pusiste al frente de él por pastores.
      pt: para que seja governado pelos mesmos guias que pusestes à sua frente como pastores, vigários da vossa obra.

per-christum-dominum-effulsit:
  from: do:missa/Ordo/Prefationes:Defunctorum
  checksum: cjgsyzgp
  rows:
    per-christum:
      en: through Christ our Lord.
      es: por Cristo, nuestro Señor.
      pt: por Cristo, nosso Senhor.
    in-quo:
      en: In Him the hope of a blessed resurrection hath shone upon us,
      es: En Él brilló para nosotros la esperanza de una dichosa resurrección,
      pt: Nele brilhou para nós a esperança de uma ditosa ressurreição,
    ut-quos:
      en: that those who are saddened by the certain lot of dying may be consoled by the promise of immortality to come.
      es: para que, a quienes entristece el destino cierto de morir, los consuele la promesa de la inmortalidad futura.
      pt: para que os que se entristecem com o destino certo de morrer sejam consolados pela promessa da imortalidade futura.
    tuis-enim:
      en: For the life of Thy faithful, O Lord, is changed, not taken away;
      es: Pues para tus fieles, Señor, la vida se transforma, no se quita;
      pt: Pois para os vossos fiéis, Senhor, a vida é mudada, não tirada;
    et-dissoluta:
      ends: comparatur
      en: and when the house of this earthly sojourn is dissolved, an eternal dwelling is made ready in heaven.
      es: y, deshecha la casa de esta estancia terrena, se les prepara en el cielo una morada eterna.
      pt: e, desfeita a casa desta estada terrena, é preparada no céu uma morada eterna.

sanctus-sanctus-sanctus:
  from: do:missa/Ordo/Ordo:27
  checksum: thypdcij
  rows:
    sanctus-sanctus:
      ends: sabaoth
      en: Holy, Holy, Holy is the Lord, the God of hosts.
      es: Santo, Santo, Santo es el Señor, Dios de los ejércitos.
      pt: Santo, Santo, Santo é o Senhor, Deus dos exércitos.

pleni-sunt-caeli:
  from: do:missa/Ordo/Ordo:27
  checksum: czvqhdic
  rows:
    pleni-sunt:
      en: Heaven and earth are full of Thy glory. Hosanna in the highest.
      es: Llenos están los cielos y la tierra de tu gloria. Hosanna en las alturas.
      pt: Os céus e a terra estão cheios da vossa glória. Hosana nas alturas.
    benedictus-qui:
      en: Blessed is He who cometh in the name of the Lord. Hosanna in the highest.
      es: Bendito el que viene en el nombre del Señor. Hosanna en las alturas.
      pt: Bendito o que vem em nome do Senhor. Hosana nas alturas.
