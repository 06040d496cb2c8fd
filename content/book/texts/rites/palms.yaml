occurrunt-turbae-cum-floribus:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: zepxfvpq
  rows:
    occurrunt-turbae:
      en: 'The crowds go out with flowers and palms to meet the Redeemer, and pay fitting homage to the triumphant Conqueror: the nations with their lips proclaim the Son of God, and in praise of Christ their voices thunder through the clouds: Hosanna in the highest.'
      es: 'Salen las multitudes con flores y palmas al encuentro del Redentor, y rinden digno homenaje al Vencedor triunfante; las naciones proclaman con su boca al Hijo de Dios, y en alabanza de Cristo truenan las voces por las nubes: Hosanna en las alturas.'
      pt: 'Saem as multidões com flores e palmas ao encontro do Redentor, e prestam digna homenagem ao Vencedor triunfante; as nações proclamam com a sua boca o Filho de Deus, e em louvor de Cristo as vozes retumbam pelas nuvens: Hosana nas alturas.'

coeperunt-omnes-turbae:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: zccqhlfe
  rows:
    coeperunt-omnes:
      en: 'All the crowds of those who were coming down began with joy to praise God with a loud voice, for all the mighty works they had seen, saying: Blessed be the King who cometh in the name of the Lord; peace on earth, and glory in the highest.'
      es: 'Todas las multitudes de los que bajaban comenzaron, gozosas, a alabar a Dios en alta voz por todos los prodigios que habían visto, diciendo: Bendito el Rey que viene en nombre del Señor; paz en la tierra y gloria en las alturas.'
      pt: 'Todas as multidões dos que desciam começaram, alegres, a louvar a Deus em alta voz por todos os prodígios que tinham visto, dizendo: Bendito o Rei que vem em nome do Senhor; paz na terra e glória nas alturas.'

gloria-laus-et-honor:
  from: do:missa/Tempora/Quad6-0r:Prelude
  reword: { Cui: cui }
  checksum: oieihpxv
  rows:
    gloria-laus:
      en: Glory, praise and honour be to Thee, O Christ, King and Redeemer, to whom the flower of childhood raised a loving Hosanna.
      es: Gloria, alabanza y honor a Ti, Cristo Rey, Redentor, a quien la flor de la niñez entonó un piadoso Hosanna.
      pt: Glória, louvor e honra a Vós, Cristo Rei, Redentor, a quem a flor da infância entoou um piedoso Hosana.

israel-es-tu-rex-davidis:
  from: do:missa/Tempora/Quad6-0r:Prelude
  reword: { Nómine: nómine }
  checksum: fisjbqyf
  rows:
    israel-es:
      en: Thou art the King of Israel, and David’s glorious offspring, who comest, O blessed King, in the name of the Lord.
      es: Tú eres el Rey de Israel y el ilustre descendiente de David, que vienes, oh Rey bendito, en nombre del Señor.
      pt: Vós sois o Rei de Israel e o ilustre descendente de Davi, que vindes, ó Rei bendito, em nome do Senhor.

coetus-in-excelsis:
  from: do:missa/Tempora/Quad6-0r:Prelude
  reword: { Et mortális: et mortális }
  checksum: enocdguj
  rows:
    coetus-in:
      en: All the company of heaven praiseth Thee on high, and so do mortal man and all created things together.
      es: Te alaba en las alturas toda la corte celestial, y el hombre mortal, y a una todo lo creado.
      pt: Louva-Vos nas alturas toda a corte celeste, e o homem mortal, e juntamente todas as criaturas.

plebs-hebraea-tibi:
  from: do:missa/Tempora/Quad6-0r:Prelude
  reword: { Cum prece: cum prece }
  checksum: ezghkxkv
  rows:
    plebs-hebraea:
      en: 'The Hebrew people came with palms to meet Thee: with prayer, with vows, with hymns, behold, we stand before Thee.'
      es: 'El pueblo hebreo salió con palmas a tu encuentro: con preces, votos e himnos, aquí estamos ante Ti.'
      pt: 'O povo hebreu saiu com palmas ao vosso encontro: com preces, votos e hinos, eis-nos diante de Vós.'

hi-tibi-passuro:
  from: do:missa/Tempora/Quad6-0r:Prelude
  reword: { Nos: nos }
  checksum: tpuqkgek
  rows:
    hi-tibi:
      en: 'They paid their tribute of praise to Thee who wast about to suffer: we, behold, raise our song to Thee who reignest.'
      es: 'Ellos te rendían tributo de alabanza cuando ibas a padecer: he aquí que nosotros te entonamos un canto ahora que reinas.'
      pt: 'Eles Vos rendiam tributo de louvor quando íeis padecer: eis que nós Vos entoamos um canto agora que reinais.'

hi-placuere-tibi:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: bisyjpjn
  rows:
    hi-placuere:
      en: They pleased Thee; may our devotion please Thee, O good King, O merciful King, whom all good things please.
      es: Ellos te agradaron; que te agrade nuestra devoción, Rey bueno, Rey clemente, a quien agrada todo lo bueno.
      pt: Eles Vos agradaram; que Vos agrade a nossa devoção, Rei bom, Rei clemente, a quem agrada tudo o que é bom.

fulgentibus-palmis-prosternimur:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: cbcgkrfw
  rows:
    fulgentibus-palmis:
      en: 'With shining palms we fall down before the Lord as He cometh: let us all go to meet Him with hymns and canticles, glorifying Him and saying: Blessed be the Lord.'
      es: 'Con palmas resplandecientes nos postramos ante el Señor que llega: salgamos todos a su encuentro con himnos y cánticos, glorificándolo y diciendo: Bendito sea el Señor.'
      pt: 'Com palmas resplandecentes nos prostramos diante do Senhor que chega: saiamos todos ao seu encontro com hinos e cânticos, glorificando-o e dizendo: Bendito seja o Senhor.'

ave-rex-noster:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: gynphacb
  rows:
    ave-rex:
      ends: venturum
      en: Hail, our King, Son of David, Redeemer of the world, whose coming as Saviour to the house of Israel the prophets foretold.
      es: Salve, Rey nuestro, Hijo de David, Redentor del mundo, cuya venida como Salvador a la casa de Israel predijeron los profetas.
      pt: Salve, nosso Rei, Filho de Davi, Redentor do mundo, cuja vinda como Salvador à casa de Israel os profetas predisseram.

te-enim-ad-salutarem:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: ldlipgvd
  rows:
    te-enim:
      en: 'For the Father sent Thee into the world to be the saving Victim, whom all the saints awaited from the beginning of the world; and now: Hosanna to the Son of David. Blessed is He who cometh in the name of the Lord. Hosanna in the highest.'
      es: 'Porque el Padre te envió al mundo como víctima de salvación, a Ti, a quien esperaban todos los santos desde el origen del mundo; y ahora: Hosanna al Hijo de David. Bendito el que viene en nombre del Señor. Hosanna en las alturas.'
      pt: 'Porque o Pai Vos enviou ao mundo como vítima de salvação, a Vós, a quem todos os santos esperavam desde a origem do mundo; e agora: Hosana ao Filho de Davi. Bendito o que vem em nome do Senhor. Hosana nas alturas.'

ingrediente-domino-in-sanctam:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: unfxuddx
  rows:
    ingrediente-domino:
      en: 'As the Lord entered the holy city, the children of the Hebrews proclaimed the resurrection of life:'
      es: Al entrar el Señor en la ciudad santa, los niños de los hebreos, anunciando la resurrección de la vida,
      pt: Ao entrar o Senhor na cidade santa, os meninos dos hebreus, anunciando a ressurreição da vida,

cum-audisset-populus:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: vufceiju
  rows:
    cum-audisset:
      en: When the people had heard that Jesus was coming to Jerusalem, they went out to meet Him.
      es: Al oír el pueblo que Jesús venía a Jerusalén, salió a su encuentro.
      pt: Quando o povo ouviu que Jesus vinha a Jerusalém, saiu ao seu encontro.

domine-iesu-christe-decantavimus:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: koheszdx
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, our King and Redeemer, in whose honour we have carried these branches and sung solemn praises,
      es: 'Señor Jesucristo, Rey y Redentor nuestro, en cuyo honor hemos cantado solemnes alabanzas llevando estos ramos:'
      pt: 'Senhor Jesus Cristo, nosso Rei e Redentor, em cuja honra cantamos solenes louvores levando estes ramos:'
    concede-propitius:
      en: graciously grant that, wherever these branches are taken, there the grace of Thy blessing may descend,
      es: concede propicio que, adondequiera que estos ramos sean llevados, descienda allí la gracia de tu bendición,
      pt: concedei propício que, aonde quer que estes ramos sejam levados, ali desça a graça da vossa bênção,
    et-quavis:
      en: 'and that, with every wickedness and deceit of the demons overthrown, Thy right hand may protect those whom it hath redeemed:'
      es: 'y que, desbaratada toda maldad o engaño de los demonios, tu diestra proteja a los que ha redimido:'
      pt: 'e que, derrotada toda maldade ou ilusão dos demônios, a vossa destra proteja os que ela remiu:'
    qui-vivis:
      en: Who livest and reignest, world without end.
      es: Tú que vives y reinas por los siglos de los siglos.
      pt: Vós que viveis e reinais pelos séculos dos séculos.

omnes-collaudant-nomen:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: snkxgosa
  rows:
    omnes-collaudant:
      en: 'All praise Thy name together, and say: Blessed is He who cometh in the name of the Lord. Hosanna in the highest.'
      es: 'Todos alaban a una tu nombre, y dicen: Bendito el que viene en nombre del Señor. Hosanna en las alturas.'
      pt: 'Todos louvam juntos o vosso nome, e dizem: Bendito o que vem em nome do Senhor. Hosana nas alturas.'

cum-ramis-palmarum:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: xuihjhes
  rows:
    cum-ramis:
      en: 'With branches of palm they cried: Hosanna in the highest.'
      es: 'Con ramos de palma clamaban: Hosanna en las alturas.'
      pt: 'Com ramos de palmeira clamavam: Hosana nas alturas.'

hosanna-filio-david:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: dtbugwno
  rows:
    hosanna-filio:
      en: 'Hosanna to the Son of David: blessed is He who cometh in the name of the Lord. O King of Israel: Hosanna in the highest.'
      es: 'Hosanna al Hijo de David: bendito el que viene en nombre del Señor. Oh Rey de Israel: Hosanna en las alturas.'
      pt: 'Hosana ao Filho de Davi: bendito o que vem em nome do Senhor. Ó Rei de Israel: Hosana nas alturas.'

bene-dic-quaesumus:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: nfmmafrv
  rows:
    bene-dic:
      en: Bless, ✠ we beseech Thee, O Lord, these branches of palm (or of olive or other trees);
      es: Bendice, ✠ te rogamos, Señor, estos ramos de palma (o de olivo o de otros árboles);
      pt: Abençoai, ✠ nós Vos pedimos, Senhor, estes ramos de palmeira (ou de oliveira ou de outras árvores);
    et-praesta:
      en: and grant that what Thy people do in body this day to honour Thee
      es: y concede que lo que tu pueblo hace hoy corporalmente para venerarte
      pt: e concedei que aquilo que o vosso povo faz hoje corporalmente para Vos venerar,
    hoc-spiritualiter:
      ends: diligendo
      en: they may accomplish in spirit with the utmost devotion, by winning the victory over the enemy and loving the work of mercy with all their might.
      es: lo cumpla espiritualmente con suma devoción, alcanzando la victoria sobre el enemigo y amando con todo empeño la obra de la misericordia.
      pt: ele o cumpra espiritualmente com suma devoção, alcançando a vitória sobre o inimigo e amando com todo o empenho a obra da misericórdia.

pueri-hebraeorum-portantes:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: yihhbcib
  rows:
    pueri-hebraeorum:
      en: 'The children of the Hebrews, carrying olive branches, went to meet the Lord, crying out and saying: Hosanna in the highest.'
      es: 'Los niños de los hebreos, llevando ramos de olivo, salieron al encuentro del Señor, clamando y diciendo: Hosanna en las alturas.'
      pt: 'Os meninos dos hebreus, levando ramos de oliveira, foram ao encontro do Senhor, clamando e dizendo: Hosana nas alturas.'

pueri-hebraeorum-vestimenta:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: cbobgzro
  rows:
    pueri-hebraeorum-vestimenta:
      en: 'The children of the Hebrews spread their garments in the way, and cried out, saying: Hosanna to the Son of David; blessed is He who cometh in the name of the Lord.'
      es: 'Los niños de los hebreos tendían sus vestidos en el camino, y clamaban diciendo: Hosanna al Hijo de David; bendito el que viene en nombre del Señor.'
      pt: 'Os meninos dos hebreus estendiam as suas vestes no caminho, e clamavam, dizendo: Hosana ao Filho de Davi; bendito o que vem em nome do Senhor.'
