memento-rerum-conditor:
  from: do:horas/Commune/C12:Hymnus minor_
  keep: lines
  checksum: jlevrukg
  rows:
    memento-rerum:
      en: { from: do:horas/Commune/C12:Hymnus minor_, lines: 1-4 }
      es: |-
        Acuérdate, Creador de todas las cosas,
        de que un día tomaste
        la forma de nuestro cuerpo,
        naciendo del seno sagrado de la Virgen.
      pt: |-
        Lembrai-Vos, Criador de todas as coisas,
        de que outrora tomastes
        a forma do nosso corpo,
        nascendo do seio sagrado da Virgem.
    maria-mater:
      en: { from: do:horas/Commune/C12:Hymnus minor_, lines: 5-8 }
      es: |-
        María, Madre de gracia,
        dulce Madre de clemencia,
        protégenos tú del enemigo
        y recíbenos en la hora de la muerte.
      pt: |-
        Maria, Mãe da graça,
        doce Mãe de clemência,
        protegei-nos do inimigo
        e recebei-nos na hora da morte.
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Commune/C12:Hymnus minor_, lines: 9-13 }
      es: |-
        Gloria a Ti, oh Jesús,
        que naciste de la Virgen,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que nascestes da Virgem,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.

quem-terra-pontus:
  from: do:horas/Commune/C11:Hymnus Matutinum
  keep: lines
  checksum: qmwxmflg
  rows:
    quem-terra:
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 1-4 }
      es: |-
        Al que la tierra, el mar y los astros
        veneran, adoran y proclaman,
        al que rige el triple orden del universo,
        lo lleva el claustro de María.
      pt: |-
        Aquele que a terra, o mar e os astros
        veneram, adoram e proclamam,
        que rege a tríplice ordem do universo,
        o claustro de Maria o carrega.
    cui-luna:
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 5-8 }
      es: |-
        A Aquel a quien la luna, el sol y todas las cosas
        sirven a lo largo de los tiempos,
        lo llevan las entrañas de una doncella,
        inundadas de la gracia del cielo.
      pt: |-
        Aquele a quem a lua, o sol e todas as coisas
        servem ao longo dos tempos,
        trazem-no as entranhas de uma donzela,
        inundadas da graça do céu.
    beata-mater:
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 9-12 }
      es: |-
        Bienaventurada por tal don la Madre
        en el arca de cuyo vientre
        se encerró el Artífice supremo,
        que contiene el mundo en su puño.
      pt: |-
        Bem-aventurada por tal dom a Mãe
        na arca de cujo ventre
        se encerrou o Artífice supremo,
        que contém o mundo na sua mão.
    beata-caeli:
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 13-16 }
      es: |-
        Bienaventurada por el anuncio del cielo,
        fecunda por el Espíritu Santo,
        aquella de cuyo seno salió
        el Deseado de las naciones.
      pt: |-
        Bem-aventurada pelo anúncio do céu,
        fecunda pelo Espírito Santo,
        aquela de cujo seio saiu
        o Desejado das nações.
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Commune/C11:Hymnus Matutinum, lines: 17-21 }
      es: |-
        Gloria a Ti, oh Jesús,
        que naciste de la Virgen,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que nascestes da Virgem,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.
