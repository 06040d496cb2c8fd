principes-persecuti-sunt-formidavit:
  from: do:missa/Sancti/12-13:Communio
  checksum: wevfyyiu
  rows:
    principes-persecuti:
      en: 'Princes have persecuted me without cause, and my heart hath stood in awe of Thy words: I will be glad over Thy sayings, like one who hath found great spoils.'
      es: Los príncipes me persiguieron sin motivo, y mi corazón temió tus palabras; yo me alegraré por lo que has dicho, como quien ha hallado un gran botín.
      pt: Os príncipes me perseguiram sem motivo, e o meu coração temeu as vossas palavras; eu me alegrarei com o que dissestes, como quem encontrou muitos despojos.

gaudens-gaudebo-in-domino:
  from: do:missa/Sancti/12-08:Introitus
  checksum: ufbsqfmw
  rows:
    gaudens-gaudebo:
      en: 'I will greatly rejoice in the Lord, and my soul shall exult in my God: for He hath clothed me in the garments of salvation, and wrapped me in the robe of justice, like a bride adorned with her jewels.'
      es: Con gran gozo me gozaré en el Señor, y mi alma se regocijará en mi Dios; porque me ha vestido con vestiduras de salvación, y me ha envuelto en un manto de justicia, como a esposa adornada con sus joyas.
      pt: Com grande alegria me alegrarei no Senhor, e a minha alma exultará no meu Deus; porque me revestiu com vestes de salvação, e me envolveu num manto de justiça, como esposa adornada com as suas joias.

benedicta-es-tu-virgo:
  from: do:missa/Sancti/12-08:Graduale
  checksum: yenulgdk
  rows:
    benedicta-es:
      en: Blessed art thou, O Virgin Mary, by the Lord, the most high God, above all women upon the earth.
      es: Bendita eres tú, Virgen María, por el Señor, Dios excelso, más que todas las mujeres sobre la tierra.
      pt: Bendita sois vós, Virgem Maria, pelo Senhor, Deus excelso, mais que todas as mulheres sobre a terra.

fundamenta-eius-in-montibus:
  from: do:missa/Sancti/12-08:Tractus
  checksum: jdpcvawy
  rows:
    fundamenta-eius:
      en: 'Her foundations are on the holy mountains: the Lord loveth the gates of Sion above all the tents of Jacob.'
      es: Sus cimientos están en los montes santos; el Señor ama las puertas de Sion más que todas las tiendas de Jacob.
      pt: Os seus alicerces estão nos montes santos; o Senhor ama as portas de Sião mais que todas as tendas de Jacó.

gloriosa-dicta-sunt:
  from: do:missa/Sancti/12-08:Tractus
  checksum: vuoqvmdv
  rows:
    gloriosa-dicta:
      en: Glorious things have been spoken of thee, O city of God.
      es: Cosas gloriosas se han dicho de ti, ciudad de Dios.
      pt: Coisas gloriosas foram ditas de ti, ó cidade de Deus.

homo-natus-est-in-ea:
  from: do:missa/Sancti/12-08:Tractus
  checksum: prgnxdsa
  rows:
    homo-natus:
      en: A Man is born in her, and the Most High Himself hath founded her.
      es: Un Hombre ha nacido en ella, y el mismo Altísimo la ha fundado.
      pt: Um Homem nasceu nela, e o próprio Altíssimo a fundou.

gloriosa-dicta-sunt-potens:
  from: do:missa/Sancti/12-08:Communio
  checksum: phqzvnlm
  rows:
    gloriosa-dicta:
      en: 'Glorious things have been spoken of thee, O Mary: for He who is mighty hath done great things for thee.'
      es: Cosas gloriosas se han dicho de ti, María, porque ha hecho en ti cosas grandes el que es poderoso.
      pt: Coisas gloriosas foram ditas de vós, ó Maria, porque fez em vós grandes coisas Aquele que é poderoso.

gaudete-iusti-in-domino-rectos:
  from: do:missa/Sancti/12-21:Graduale
  checksum: fjvmpgnm
  rows:
    gaudete-iusti:
      ends: collaudatio
      en: 'Rejoice in the Lord, ye just: praise befitteth the upright.'
      es: 'Alegraos, justos, en el Señor: a los rectos conviene la alabanza.'
      pt: 'Alegrai-vos, justos, no Senhor: aos retos convém o louvor.'

sederunt-principes-et-adversum-iniqui:
  from: do:missa/Sancti/12-26:Graduale
  checksum: kzslxbfd
  rows:
    sederunt-principes:
      en: Princes sat, and spoke against me, and the wicked persecuted me.
      es: Se sentaron los príncipes y hablaban contra mí, y los inicuos me persiguieron.
      pt: Sentaram-se os príncipes e falavam contra mim, e os iníquos me perseguiram.

adiuva-me-domine:
  from: do:missa/Sancti/12-26:Graduale
  checksum: wfkmgume
  rows:
    adiuva-me:
      en: 'Help me, O Lord my God: save me for Thy mercy’s sake.'
      es: Ayúdame, Señor, Dios mío; sálvame por tu misericordia.
      pt: Ajudai-me, Senhor, meu Deus; salvai-me pela vossa misericórdia.

video-caelos-apertos:
  from: do:missa/Sancti/12-26:Graduale
  checksum: giynkwpn
  rows:
    video-caelos:
      ends: dei
      en: I see the heavens opened, and Jesus standing at the right hand of the power of God.
      es: Veo los cielos abiertos, y a Jesús de pie a la derecha del poder de Dios.
      pt: Vejo os céus abertos, e Jesus de pé à direita do poder de Deus.

exiit-sermo-inter:
  from: do:missa/Sancti/12-27:Graduale
  checksum: hnaouzgx
  rows:
    exiit-sermo:
      en: 'A saying went out among the brethren, that that disciple was not to die: yet Jesus did not say: He is not to die.'
      es: 'Corrió entre los hermanos la voz de que aquel discípulo no moriría; pero Jesús no dijo: No morirá.'
      pt: 'Correu entre os irmãos a voz de que aquele discípulo não morreria; mas Jesus não disse: Não morrerá.'

sed-sic-eum-volo:
  from: do:missa/Sancti/12-27:Graduale
  checksum: ttlmguyo
  rows:
    sed-sic:
      en: 'But: So I will that he remain until I come: do thou follow Me.'
      es: 'Sino: Así quiero que él permanezca hasta que yo venga; tú sígueme.'
      pt: 'E sim: Assim quero que ele permaneça até que eu venha; tu, segue-me.'

hic-est-discipulus:
  from: do:missa/Sancti/12-27:Graduale
  checksum: jwjyvfkh
  rows:
    hic-est:
      ends: eius
      en: 'This is that disciple who beareth witness of these things: and we know that his witness is true.'
      es: Este es aquel discípulo que da testimonio de estas cosas; y sabemos que su testimonio es verdadero.
      pt: Este é aquele discípulo que dá testemunho destas coisas; e sabemos que o seu testemunho é verdadeiro.

exiit-sermo-inter-manere:
  from: do:missa/Sancti/12-27:Communio
  checksum: baqvmacv
  rows:
    exiit-sermo:
      en: 'A saying went out among the brethren, that that disciple was not to die: yet Jesus did not say: He is not to die; but: So I will that he remain until I come.'
      es: 'Corrió entre los hermanos la voz de que aquel discípulo no moriría; pero Jesús no dijo: No morirá; sino: Así quiero que él permanezca hasta que yo venga.'
      pt: 'Correu entre os irmãos a voz de que aquele discípulo não morreria; mas Jesus não disse: Não morrerá; e sim: Assim quero que ele permaneça até que eu venha.'

ex-ore-infantium:
  from: do:missa/Sancti/12-28:Introitus
  checksum: wdayvgpg
  rows:
    ex-ore:
      en: From the mouth of infants, O God, and of sucklings Thou hast perfected praise, because of Thine enemies.
      es: De la boca de los niños, oh Dios, y de los lactantes sacaste una alabanza perfecta, a causa de tus enemigos.
      pt: Da boca dos pequeninos, ó Deus, e das crianças de peito tirastes um louvor perfeito, por causa dos vossos inimigos.

effuderunt-sanguinem-sanctorum:
  from: do:missa/Sancti/12-28:Tractus
  checksum: bchcjjgx
  rows:
    effuderunt-sanguinem:
      en: They have shed the blood of the Saints like water, round about Jerusalem.
      es: Derramaron como agua la sangre de los santos, alrededor de Jerusalén.
      pt: Derramaram como água o sangue dos santos, ao redor de Jerusalém.

et-non-erat:
  from: do:missa/Sancti/12-28:Tractus
  checksum: kcgfgbsq
  rows:
    et-non:
      en: And there was no one to bury them.
      es: Y no había quien los sepultara.
      pt: E não havia quem os sepultasse.

vindica-domine-sanguinem-terram:
  from: do:missa/Sancti/12-28:Tractus
  checksum: cupcwmwd
  rows:
    vindica-domine:
      ends: terram
      en: Avenge, O Lord, the blood of Thy Saints, which hath been shed upon the earth.
      es: Toma venganza, Señor, por la sangre de tus santos, que ha sido derramada sobre la tierra.
      pt: Vingai, Senhor, o sangue dos vossos santos, que foi derramado sobre a terra.

vox-in-rama:
  from: do:missa/Sancti/12-28:Communio
  checksum: yilxlpvk
  rows:
    vox-in:
      en: 'A voice was heard in Rama, weeping and wailing: Rachel weeping for her children, and she would not be comforted, because they are no more.'
      es: 'Una voz se oyó en Ramá, llanto y alaridos: Raquel, que llora a sus hijos, y no quiso ser consolada, porque ya no existen.'
      pt: 'Ouviu-se uma voz em Ramá, choro e lamento: Raquel, que chora os seus filhos, e não quis ser consolada, porque já não existem.'

gaudeamus-omnes-in-domino-thomae:
  from: do:missa/Sancti/12-29:Introitus
  checksum: mszyakgi
  rows:
    gaudeamus-omnes:
      en: Let us all rejoice in the Lord, keeping a feast day in honour of blessed Thomas the Martyr, at whose passion the Angels rejoice, and together praise the Son of God.
      es: Alegrémonos todos en el Señor, celebrando un día de fiesta en honor del bienaventurado Tomás, mártir, de cuya pasión se alegran los ángeles, y alaban a una al Hijo de Dios.
      pt: Alegremo-nos todos no Senhor, celebrando um dia de festa em honra do bem-aventurado Tomás, mártir, por cuja paixão os anjos se alegram e juntos louvam o Filho de Deus.
