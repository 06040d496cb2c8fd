omnipotens-sempiterne-deus-accedo:
  from: em:practices/aquinas-before-communion/manifest.json:flow.sections[2].inline
  reword: { nuditátem.: nuditátem;, Maria: María, Ut panem: ut panem, 'contemplari,': 'contemplari:' }
  checksum: qmvslbri
  conclusion: qui-tecum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, behold, I draw near to the sacrament of Thine only-begotten Son, our Lord Jesus Christ;
      es: Dios todopoderoso y eterno, he aquí que me acerco al sacramento de tu Hijo unigénito, nuestro Señor Jesucristo;
      pt: Deus onipotente e eterno, eis que me aproximo do sacramento do vosso Filho unigênito, nosso Senhor Jesus Cristo;
    accedo-tamquam:
      en: I draw near as one sick to the physician of life, as one unclean to the fountain of mercy,
      es: me acerco como enfermo al médico de la vida, como impuro a la fuente de la misericordia,
      pt: aproximo-me, como enfermo, do médico da vida; como impuro, da fonte da misericórdia;
    caecus-ad:
      en: as one blind to the light of eternal brightness, as one poor and needy to the Lord of heaven and earth.
      es: como ciego a la luz de la claridad eterna, como pobre y necesitado al Señor del cielo y de la tierra.
      pt: como cego, da luz da claridade eterna; como pobre e necessitado, do Senhor do céu e da terra.
    rogo-ergo:
      en: I ask, therefore, of the abundance of Thy boundless generosity, that Thou wouldst vouchsafe to cure my sickness,
      es: Imploro, pues, la abundancia de tu inmensa generosidad, para que te dignes curar mi enfermedad,
      pt: Imploro, pois, a abundância da vossa imensa generosidade, para que Vos digneis curar a minha enfermidade,
    lavare-foeditatem:
      en: to wash away my foulness, to enlighten my blindness, to enrich my poverty, to clothe my nakedness;
      es: lavar mi inmundicia, iluminar mi ceguera, enriquecer mi pobreza, vestir mi desnudez;
      pt: lavar a minha imundície, iluminar a minha cegueira, enriquecer a minha pobreza, vestir a minha nudez;
    ut-panem:
      en: that I may receive the bread of Angels, the King of kings and Lord of lords, with such reverence and humility,
      es: a fin de que reciba el pan de los ángeles, al Rey de reyes y Señor de señores, con tanta reverencia y humildad,
      pt: a fim de que eu receba o pão dos anjos, o Rei dos reis e Senhor dos senhores, com tanta reverência e humildade,
    tanta-contritione:
      en: such contrition and devotion, such purity and faith, such purpose and intention, as is profitable for the salvation of my soul.
      es: con tanta contrición y devoción, con tanta pureza y fe, con tal propósito e intención, como conviene a la salvación de mi alma.
      pt: com tanta contrição e devoção, com tanta pureza e fé, com tal propósito e intenção, como convém à salvação da minha alma.
    da-mihi:
      en: Grant me, I beseech Thee, to receive not only the sacrament of the Lord’s Body and Blood, but also the reality and power of the sacrament.
      es: Concédeme, te ruego, recibir no solo el sacramento del Cuerpo y de la Sangre del Señor, sino también la realidad y la virtud del sacramento.
      pt: Dai-me, eu Vos peço, receber não só o sacramento do Corpo e do Sangue do Senhor, mas também a realidade e a virtude do sacramento.
    o-mitissime:
      en: O most gentle God, grant me so to receive the Body of Thine only-begotten Son, our Lord Jesus Christ, which He took from the Virgin Mary,
      es: Oh Dios benignísimo, concédeme recibir de tal modo el Cuerpo que tu Hijo unigénito, nuestro Señor Jesucristo, tomó de la Virgen María,
      pt: Ó Deus mansíssimo, dai-me receber de tal modo o Corpo que o vosso Filho unigênito, nosso Senhor Jesus Cristo, tomou da Virgem Maria,
    ut-corpori:
      en: that I may deserve to be incorporated into His mystical body and counted among His members.
      es: que merezca ser incorporado a su cuerpo místico y contado entre sus miembros.
      pt: que eu mereça ser incorporado ao seu corpo místico e contado entre os seus membros.
    o-amantissime:
      ends: contemplari
      en: 'O most loving Father, grant that I may at last gaze for ever, with face unveiled, upon Thy beloved Son, whom now, on my journey, I purpose to receive beneath a veil:'
      es: 'Oh Padre amantísimo, concédeme contemplar al fin para siempre, a rostro descubierto, a tu Hijo amado, a quien ahora, en el camino, me propongo recibir velado:'
      pt: 'Ó Pai amantíssimo, concedei-me contemplar enfim para sempre, de face descoberta, o vosso Filho amado, que agora, no caminho, me proponho receber velado:'

gratias-tibi-ago:
  from: do:missa/Ordo/Post
  checksum: ctmjhqbn
  rows:
    gratias-tibi:
      en: I give Thee thanks, O holy Lord, almighty Father, eternal God,
      es: Te doy gracias, Señor santo, Padre todopoderoso, Dios eterno,
      pt: Eu Vos dou graças, Senhor santo, Pai onipotente, Deus eterno,
    qui-me:
      en: who, though I am a sinner, Thine unworthy servant, through no merits of mine, but solely by the condescension of Thy mercy,
      es: que a mí, pecador, indigno siervo tuyo, sin mérito alguno mío, sino por la sola condescendencia de tu misericordia,
      pt: que a mim, pecador, vosso indigno servo, sem nenhum mérito meu, mas só pela condescendência da vossa misericórdia,
    satiare-dignatus:
      en: hast vouchsafed to fill me with the precious Body and Blood of Thy Son, our Lord Jesus Christ.
      es: te has dignado saciarme con el precioso Cuerpo y Sangre de tu Hijo, nuestro Señor Jesucristo.
      pt: Vos dignastes saciar com o precioso Corpo e Sangue do vosso Filho, nosso Senhor Jesus Cristo.
    et-precor:
      en: And I pray that this holy Communion may not be for me an offence deserving punishment, but a saving plea for pardon.
      es: Y ruego que esta santa comunión no sea para mí culpa que merezca castigo, sino intercesión saludable que alcance el perdón.
      pt: E peço que esta santa comunhão não seja para mim culpa que mereça castigo, mas intercessão salutar que alcance o perdão.
    sit-mihi-armatura:
      en: May it be for me the armour of faith and the shield of good will.
      es: Sea para mí armadura de fe y escudo de buena voluntad.
      pt: Seja para mim armadura de fé e escudo de boa vontade.
    sit-vitiorum:
      en: May it be the casting out of my vices, the banishing of concupiscence and lust,
      es: Sea expulsión de mis vicios, exterminio de la concupiscencia y de la lujuria,
      pt: Seja expulsão dos meus vícios, extermínio da concupiscência e da luxúria,
    caritatis-et:
      en: the increase of charity and patience, of humility and obedience, and of all the virtues;
      es: aumento de la caridad y la paciencia, de la humildad y la obediencia, y de todas las virtudes;
      pt: aumento da caridade e da paciência, da humildade e da obediência, e de todas as virtudes;
    contra-insidias:
      en: a firm defence against the snares of all enemies, both visible and invisible;
      es: firme defensa contra las asechanzas de todos los enemigos, tanto visibles como invisibles;
      pt: firme defesa contra as ciladas de todos os inimigos, tanto visíveis como invisíveis;
    motuum-meorum:
      en: the perfect stilling of my impulses, both of the flesh and of the spirit;
      es: perfecto sosiego de mis impulsos, tanto de la carne como del espíritu;
      pt: perfeito sossego dos meus impulsos, tanto da carne como do espírito;
    in-te:
      en: a firm cleaving to Thee, the one true God; and the happy fulfilment of my end.
      es: firme adhesión a Ti, único y verdadero Dios; y feliz consumación de mi fin.
      pt: firme adesão a Vós, único e verdadeiro Deus; e feliz consumação do meu fim.
    et-precor-te:
      en: And I pray Thee, vouchsafe to bring me, a sinner, to that ineffable banquet,
      es: Y te ruego que te dignes conducirme a mí, pecador, a aquel banquete inefable,
      pt: E peço-Vos que Vos digneis conduzir a mim, pecador, àquele banquete inefável,
    ubi-tu:
      en: where Thou, with Thy Son and the Holy Ghost, art for Thy Saints true light,
      es: donde Tú, con tu Hijo y el Espíritu Santo, eres para tus santos luz verdadera,
      pt: onde Vós, com o vosso Filho e o Espírito Santo, sois para os vossos santos luz verdadeira,
    satietas-plena:
      en: full contentment, everlasting joy, complete gladness and perfect happiness.
      es: saciedad plena, gozo eterno, alegría cumplida y felicidad perfecta.
      pt: saciedade plena, gozo eterno, alegria completa e felicidade perfeita.
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

en-ego:
  from: em:practices/prayer-before-crucifix/manifest.json:flow.sections[0].inline
  checksum: kvisxmeo
  rows:
    en-ego:
      en: Behold, O good and most sweet Jesus, I fall on my knees in Thy sight,
      es: 'Heme aquí, oh bueno y dulcísimo Jesús: me postro de rodillas en tu presencia,'
      pt: Eis que eu, ó bom e dulcíssimo Jesus, me prostro de joelhos na vossa presença,
    ac-maximo:
      en: and with the utmost ardour of my soul I pray and implore Thee
      es: y con el mayor ardor del alma te ruego y te suplico
      pt: e com o maior ardor da alma Vos peço e suplico
    ut-meum:
      en: that Thou wouldst impress upon my heart lively sentiments of faith, hope and charity,
      es: que quieras imprimir en mi corazón vivos sentimientos de fe, esperanza y caridad,
      pt: que queirais imprimir no meu coração vivos sentimentos de fé, esperança e caridade,
    atque-veram:
      en: and true repentance for my sins, and a most firm will to amend them;
      es: y verdadero arrepentimiento de mis pecados, y firmísima voluntad de enmendarlos;
      pt: e verdadeiro arrependimento dos meus pecados, e firmíssima vontade de os emendar;
    dum-magno:
      en: while with great love and sorrow of soul I ponder within myself Thy five wounds and contemplate them in my mind,
      es: mientras con gran afecto y dolor del alma considero en mi interior tus cinco llagas y las contemplo con la mente,
      pt: enquanto com grande afeto e dor da alma considero no meu íntimo as vossas cinco chagas e as contemplo com a mente,
    illud-prae:
      ends: iesu
      en: 'having before my eyes what David the prophet long ago put in Thy mouth concerning Thee, O good Jesus:'
      es: 'teniendo ante los ojos lo que ya el profeta David ponía en tu boca acerca de Ti, oh buen Jesús:'
      pt: 'tendo diante dos olhos o que já o profeta Davi punha na vossa boca a respeito de Vós, ó bom Jesus:'
    foderunt-manus:
      ends: ossa mea
      en: “They have pierced My hands and My feet; they have numbered all My bones.”
      es: «Han traspasado mis manos y mis pies; han contado todos mis huesos».
      pt: “Transpassaram as minhas mãos e os meus pés; contaram todos os meus ossos.”

adoro-te-devote:
  from: do:missa/Ordo/Post
  keep: lines
  checksum: ckiixafq
  rows:
    adoro-te:
      en: { from: 'em:practices/adoro-te-devote/manifest.json:flow.sections[0].inline', lines: 1-4 }
      es: |-
        Te adoro con devoción, Divinidad oculta,
        que bajo estas figuras en verdad te escondes:
        a Ti se somete entero mi corazón,
        porque, al contemplarte, entero desfallece.
      pt: |-
        Adoro-Vos com devoção, Divindade oculta,
        que sob estas figuras verdadeiramente Vos escondeis:
        a Vós se submete inteiro o meu coração,
        porque, ao contemplar-Vos, inteiro desfalece.
    visus-tactus:
      en: { from: 'em:practices/adoro-te-devote/manifest.json:flow.sections[0].inline', lines: 5-8 }
      es: |-
        La vista, el tacto y el gusto en Ti se engañan,
        mas solo por el oído se cree con seguridad:
        creo cuanto dijo el Hijo de Dios,
        nada hay más verdadero que esta palabra de la Verdad.
      pt: |-
        A vista, o tato e o gosto em Vós se enganam,
        mas só pelo ouvido se crê com segurança:
        creio em tudo quanto disse o Filho de Deus,
        nada há mais verdadeiro que esta palavra da Verdade.
    in-cruce:
      en: { from: 'em:practices/adoro-te-devote/manifest.json:flow.sections[0].inline', lines: 9-12 }
      es: |-
        En la cruz se ocultaba solo la divinidad,
        pero aquí se oculta también la humanidad;
        con todo, creyendo y confesando ambas,
        pido lo que pidió el ladrón arrepentido.
      pt: |-
        Na cruz se escondia só a divindade,
        mas aqui se esconde também a humanidade;
        crendo, porém, em ambas e confessando-as,
        peço o que pediu o ladrão arrependido.
    plagas-sicut:
      en: { from: 'em:practices/adoro-te-devote/manifest.json:flow.sections[0].inline', lines: 13-16 }
      es: |-
        No veo las llagas, como las vio Tomás,
        y aun así te confieso por Dios mío:
        haz que crea en Ti cada vez más,
        que en Ti ponga mi esperanza, que te ame.
      pt: |-
        Não vejo as chagas, como as viu Tomé,
        e ainda assim Vos confesso por meu Deus:
        fazei que eu creia em Vós cada vez mais,
        que em Vós ponha a esperança, que Vos ame.
    o-memoriale:
      en: { from: 'em:practices/adoro-te-devote/manifest.json:flow.sections[0].inline', lines: 17-20 }
      es: |-
        Oh memorial de la muerte del Señor,
        pan vivo, que das la vida al hombre,
        concede a mi alma vivir de Ti,
        y que siempre le sea dulce tu sabor.
      pt: |-
        Ó memorial da morte do Senhor,
        pão vivo, que dais a vida ao homem,
        concedei à minha alma viver de Vós,
        e que sempre lhe seja doce o vosso sabor.
    pie-pellicane:
      en: { from: 'em:practices/adoro-te-devote/manifest.json:flow.sections[0].inline', lines: 21-24 }
      es: |-
        Piadoso pelícano, Señor Jesús,
        límpiame a mí, impuro, con tu Sangre,
        de la que una sola gota puede salvar
        al mundo entero de todo crimen.
      pt: |-
        Piedoso pelicano, Senhor Jesus,
        purificai-me, a mim, impuro, com o vosso Sangue,
        do qual uma só gota pode salvar
        o mundo inteiro de todo crime.
    iesu-quem:
      ends: amen
      en: { from: 'em:practices/adoro-te-devote/manifest.json:flow.sections[0].inline', lines: 25-28 }
      es: |-
        Jesús, a quien ahora miro velado,
        ruego que se cumpla aquello de que tengo tanta sed:
        que, viéndote a rostro descubierto,
        sea dichoso con la visión de tu gloria.
        Amén.
      pt: |-
        Jesus, a quem agora olho velado,
        peço que se cumpra aquilo de que tenho tanta sede:
        que, vendo-Vos de face descoberta,
        eu seja feliz com a visão da vossa glória.
        Amém.
