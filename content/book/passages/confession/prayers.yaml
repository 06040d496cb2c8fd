# The two prayers that have no Latin are our own, and model-written.

confession/before:
  - id: holy-spirit
    style: heading
    la: Veni, Sancte Spíritus
    en: Come, Holy Ghost
    es: Ven, Espíritu Santo
    pt: Vinde, Espírito Santo
  - { id: sign-of-the-cross, use: prayers/sign-of-the-cross, style: priest }
  - { id: veni, text: veni-sancte-spiritus }
  - id: light
    style: heading
    la: Pro lúmine et contritióne
    en: For Light and Sorrow
    es: Para pedir luz y contrición
    pt: Para pedir luz e contrição
  - id: light-prayer
    la: null
    en:
      - Father, Thou knowest me through and through, and still Thou waitest for my return. Give me light to see my sins as they are, without excuses and without despair.
      - Give me true sorrow for them, the courage to confess them simply, and the will to begin again. Mary, refuge of sinners, stay beside me and bring me to thy Son. Amen.
    es:
      - Padre, Tú me conoces a fondo y aun así esperas mi regreso. Dame luz para ver mis pecados como son, sin excusas y sin desesperanza.
      - Dame verdadero dolor de ellos, valor para confesarlos con sencillez y voluntad de comenzar de nuevo. María, refugio de los pecadores, quédate a mi lado y llévame a tu Hijo. Amén.
    pt:
      - Pai, Vós me conheceis a fundo e ainda assim esperais a minha volta. Dai-me luz para ver os meus pecados como são, sem desculpas e sem desespero.
      - Dai-me verdadeira dor por eles, coragem para confessá-los com simplicidade e vontade de recomeçar. Maria, refúgio dos pecadores, ficai ao meu lado e levai-me ao vosso Filho. Amém.
  - { id: psalm, style: heading, la: Psalmus 50, en: Psalm 50, es: Salmo 50, pt: Salmo 50 }
  - { id: verse, text: psalm-50 }
  - { id: glory-be, use: prayers/glory-be, style: priest }
  - { id: confiteor, style: heading, la: Confíteor, en: I Confess, es: Yo confieso, pt: Eu confesso }
  - { id: confiteor-prayer, text: confiteor-deo-omnipotenti-michaeli }

confession/after:
  - id: thanksgiving
    style: heading
    la: Gratiárum áctio
    en: Thanksgiving
    es: Acción de gracias
    pt: Ação de graças
  - id: penance
    style: rubric
    la: Pæniténtia quam primum impleátur.
    en: Do your penance as soon as you can.
    es: Cumple la penitencia cuanto antes.
    pt: Cumpra a penitência assim que puder.
  - id: thanksgiving-prayer
    la: null
    en:
      - Lord Jesus, I thank Thee. Thou didst seek me when I had strayed, and through Thy priest Thou hast forgiven me. Let me never forget what this pardon cost Thee, nor doubt that it is mine.
      - I mean to sin no more, but Thou knowest my weakness. Keep me from what leadeth me astray, help me to mend the harm I have done, and make me as ready to forgive others as Thou hast been to forgive me. Amen.
    es:
      - Señor Jesús, te doy gracias. Me buscaste cuando me alejé y, por medio de tu sacerdote, me has perdonado. Que nunca olvide lo que te costó este perdón, ni dude de haberlo recibido.
      - Me propongo no pecar más, pero Tú conoces mi debilidad. Apártame de lo que me hace caer, ayúdame a reparar el daño que he causado y hazme tan pronto para perdonar a los demás como Tú lo has sido conmigo. Amén.
    pt:
      - Senhor Jesus, eu Vos agradeço. Vós me procurastes quando me afastei e, por meio do vosso sacerdote, me perdoastes. Que eu nunca esqueça quanto Vos custou este perdão, nem duvide de tê-lo recebido.
      - Proponho não mais pecar, mas Vós conheceis a minha fraqueza. Afastai-me do que me faz cair, ajudai-me a reparar o mal que causei e fazei que eu perdoe os outros com a mesma prontidão com que me perdoastes. Amém.
  - { id: psalm, style: heading, la: Psalmus 102, en: Psalm 102, es: Salmo 102, pt: Salmo 102 }
  - { id: benedic, text: psalm-102 }
  - { id: glory-be, use: prayers/glory-be, style: priest }
  - { id: memorare, style: heading, la: Memoráre, en: The Memorare, es: Acordaos, pt: Lembrai-vos }
  - id: memorare-prayer
    la: { from: 'mr:devocionario.html:#memorare .latin', join: true, splitAt: [Ego tali, Noli] }
    en: { from: 'mr:devocionario.html:#memorare .engl', join: true, splitAt: [Inspired, O Mother of] }
    es: { from: 'mr:devocionario.html:#memorare .cast', join: true, splitAt: [Animado, ¡Oh Madre de] }
    pt: { from: 'mr:devocionario.html:#memorare .port', join: true, splitAt: [Animado, Não rejeiteis] }
    checksum: glfvmotf
