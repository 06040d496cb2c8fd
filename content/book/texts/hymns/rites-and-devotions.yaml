pange-lingua-gloriosi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: vhgfibas
  rows:
    pange-lingua:
      ends: vicerit
      en: |-
        Sing, O tongue, the laurel
        Of the glorious combat,
        And over the trophy of the Cross
        Tell of the noble triumph:
        How the Redeemer of the world,
        Being sacrificed, hath conquered.
      es: |-
        Canta, lengua, el laurel
        del glorioso combate,
        y sobre el trofeo de la Cruz
        proclama el noble triunfo:
        cómo el Redentor del mundo,
        inmolado, venció.
      pt: |-
        Canta, ó língua, os louros
        do glorioso combate,
        e sobre o troféu da Cruz
        proclama o nobre triunfo:
        como o Redentor do mundo,
        imolado, venceu.

de-parentis-protoplasti:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: edhbhkwl
  rows:
    de-parentis:
      ends: solveret
      en: |-
        The Maker, grieving over the beguiling
        Of our first-formed father,
        When by a bite of the harmful fruit
        He fell headlong into death,
        Himself then marked out the tree
        To undo the harm of the tree.
      es: |-
        El Creador, compadecido
        del engaño que sufrió el primer padre,
        cuando, al morder el fruto dañino,
        se precipitó en la muerte,
        señaló entonces Él mismo el madero
        para reparar los daños del madero.
      pt: |-
        O Criador, compadecido
        do engano que sofreu o primeiro pai,
        quando, ao morder o fruto nocivo,
        se precipitou na morte,
        assinalou então Ele mesmo o lenho
        para reparar os danos do lenho.

hoc-opus-nostrae:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: jcpibvvg
  rows:
    hoc-opus:
      ends: laeserat
      en: |-
        The order of our salvation
        Had demanded this work:
        That art should outwit the art
        Of the betrayer of many shapes,
        And bring healing from the very thing
        With which the foe had wounded.
      es: |-
        Esta obra la había exigido
        el orden de nuestra salvación:
        que el arte burlase el arte
        del traidor de muchas formas,
        y sacase el remedio de aquello
        con que el enemigo había herido.
      pt: |-
        A ordem da nossa salvação
        havia exigido esta obra:
        que a arte frustrasse a arte
        do traidor de muitas formas,
        e tirasse o remédio daquilo
        com que o inimigo havia ferido.

quando-venit-ergo:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: lrtnrnjq
  rows:
    quando-venit:
      ends: prodiit
      en: |-
        When, therefore, there came
        The fullness of the sacred time,
        From the Father’s citadel was sent
        The Son, the Creator of the world,
        And from a virgin womb
        He came forth, clothed in flesh.
      es: |-
        Así, cuando llegó
        la plenitud del tiempo sagrado,
        fue enviado desde el alcázar del Padre
        el Hijo, Creador del mundo,
        y de un vientre virginal
        salió revestido de carne.
      pt: |-
        Assim, quando chegou
        a plenitude do tempo sagrado,
        foi enviado da cidadela do Pai
        o Filho, Criador do mundo,
        e de um ventre virginal
        saiu revestido de carne.

vagit-infans-inter:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: fiynqqyc
  rows:
    vagit-infans:
      ends: fascia
      en: |-
        The Infant crieth, laid
        Within a narrow manger;
        His limbs, wrapped in swaddling clothes,
        The Virgin Mother bindeth,
        And a tight band encircleth
        The hands and feet of God.
      es: |-
        Llora el Niño, puesto
        en un estrecho pesebre;
        sus miembros, envueltos en pañales,
        los ata la Virgen Madre,
        y las manos y los pies de Dios
        los ciñe una apretada faja.
      pt: |-
        Chora o Menino, posto
        num estreito presépio;
        a Virgem Mãe lhe ata
        os membros envoltos em panos,
        e uma apertada faixa cinge
        as mãos e os pés de Deus.

pange-lingua-gloriosi-sanguinisque:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: dsvvjkya
  rows:
    pange-lingua:
      ends: gentium
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 1-6 }
      es: |-
        Canta, lengua, el misterio
        del Cuerpo glorioso
        y de la Sangre preciosa
        que, como precio del mundo,
        derramó el Rey de las naciones,
        fruto de un noble vientre.
      pt: |-
        Canta, ó língua, o mistério
        do Corpo glorioso
        e do Sangue precioso
        que, como preço do mundo,
        derramou o Rei das nações,
        fruto de um nobre ventre.

nobis-datus-nobis:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: kvcleysu
  rows:
    nobis-datus:
      ends: ordine
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 7-12 }
      es: |-
        Dado a nosotros, nacido para nosotros
        de una Virgen intacta,
        y habiendo vivido en el mundo,
        esparcida la semilla de la palabra,
        concluyó con orden admirable
        el tiempo de su estancia.
      pt: |-
        Dado a nós, nascido para nós
        de uma Virgem intacta,
        e tendo vivido no mundo,
        espalhada a semente da palavra,
        encerrou com ordem admirável
        o tempo da sua permanência.

in-supremae-nocte:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: uhearvup
  rows:
    in-supremae:
      ends: manibus
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 13-18 }
      es: |-
        En la noche de la última cena,
        sentado a la mesa con sus hermanos,
        observada plenamente la ley
        en los manjares prescritos,
        como alimento al grupo de los doce
        se da con sus propias manos.
      pt: |-
        Na noite da última ceia,
        sentado à mesa com os irmãos,
        observada plenamente a lei
        nos alimentos prescritos,
        como alimento ao grupo dos doce
        Ele se dá com as próprias mãos.

verbum-caro-panem:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: fpxobdax
  rows:
    verbum-caro:
      ends: sufficit
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 19-24 }
      es: |-
        El Verbo hecho carne, con su palabra,
        convierte en carne el verdadero pan,
        y el vino se hace sangre de Cristo;
        y si los sentidos no alcanzan,
        para afianzar un corazón sincero
        la sola fe basta.
      pt: |-
        O Verbo feito carne, com a sua palavra,
        converte em carne o verdadeiro pão,
        e o vinho se torna sangue de Cristo;
        e, se os sentidos falham,
        para firmar um coração sincero
        basta somente a fé.

tantum-ergo-sacramentum:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: wppdwfde
  rows:
    tantum-ergo:
      ends: defectui
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 25-30 }
      es: { from: mr:sacerdotale/sacerdotale_cast_new.html:#exp_cast .lengua2, lines: 8-15 }
      pt: { from: mr:sacerdotale/sacerdotale_port.html:#exp_ptbr .lengua2, lines: 7-12 }

genitori-genitoque-laus:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: ziarfcmv
  rows:
    genitori-genitoque:
      ends: amen
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 31-37 }
      es: { from: mr:sacerdotale/sacerdotale_cast_new.html:#exp_cast .lengua2, lines: 16-22 }
      pt: { from: mr:sacerdotale/sacerdotale_port.html:#exp_ptbr .lengua2, lines: 13-19 }

o-salutaris-hostia:
  from: do:horas/Tempora/Pent01-4:Hymnus Laudes
  keep: lines
  checksum: spbnlukx
  rows:
    o-salutaris:
      ends: auxilium
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Laudes, lines: 17-20 }
      es: |-
        Oh Hostia de salvación,
        que abres la puerta del cielo,
        nos acosan las guerras del enemigo:
        danos fuerza, tráenos auxilio.
      pt: |-
        Ó Hóstia de salvação,
        que abris a porta do céu,
        as guerras do inimigo nos acossam:
        dai-nos força, trazei-nos auxílio.

uni-trinoque-domino:
  from: do:horas/Tempora/Pent01-4:Hymnus Laudes
  keep: lines
  checksum: hkuagrfy
  rows:
    uni-trinoque:
      ends: amen
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Laudes, lines: 21-25 }
      es: |-
        Al Señor uno y trino
        sea la gloria sempiterna;
        que Él nos dé la vida sin término
        en la patria.
        Amén.
      pt: |-
        Ao Senhor uno e trino
        seja a glória sempiterna;
        que Ele nos dê a vida sem fim
        na pátria.
        Amém.

alma-redemptoris-mater:
  from: do:horas/Psalterium/Mariaant:Advent
  keep: lines
  checksum: eaqzxija
  rows:
    alma-redemptoris:
      ends: miserere
      en: { from: do:horas/Psalterium/Mariaant:Advent, lines: 1-6 }
      es: { from: pr:rosary:prayers.almaRedemptorisMater }
      pt: |-
        Santa Mãe do Redentor, que permaneceis porta aberta do céu
        e estrela do mar, socorrei o povo que cai
        e procura levantar-se; vós que gerastes,
        ante a admiração da natureza, o vosso santo Criador,
        Virgem antes e depois, que da boca de Gabriel
        recebestes aquele Ave, tende misericórdia dos pecadores.

ave-regina-caelorum:
  from: do:horas/Psalterium/Mariaant:Quadragesimae
  keep: lines
  checksum: ywxbjmib
  rows:
    ave-regina:
      ends: orta
      en: { from: do:horas/Psalterium/Mariaant:Quadragesimae, lines: 1-4 }
      es: |-
        Salve, Reina de los cielos;
        salve, Señora de los ángeles;
        salve, raíz; salve, puerta,
        de la que nació la luz para el mundo.
      pt: |-
        Ave, Rainha dos céus;
        ave, Senhora dos anjos;
        salve, raiz; salve, porta,
        da qual nasceu a luz para o mundo.

gaude-virgo-gloriosa:
  from: do:horas/Psalterium/Mariaant:Quadragesimae
  keep: lines
  checksum: lkgsftlz
  rows:
    gaude-virgo:
      ends: exora
      en: { from: do:horas/Psalterium/Mariaant:Quadragesimae, lines: 5-8 }
      es: |-
        Alégrate, Virgen gloriosa,
        hermosa sobre todas;
        salve, oh bellísima,
        y ruega a Cristo por nosotros.
      pt: |-
        Alegrai-vos, Virgem gloriosa,
        formosa acima de todas;
        salve, ó belíssima,
        e rogai a Cristo por nós.

quando-corpus-morietur:
  from: do:missa/Sancti/09-15:Sequentia
  keep: lines
  checksum: rmolapzh
  rows:
    quando-corpus:
      ends: gloria
      en: |-
        When my body shall die,
        Grant that to my soul be given
        The glory of paradise.
      es: |-
        Cuando el cuerpo muera,
        haz que al alma le sea dada
        la gloria del paraíso.
      pt: |-
        Quando o corpo morrer,
        fazei que à alma seja dada
        a glória do paraíso.
