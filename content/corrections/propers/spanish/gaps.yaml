# Passages that the source lacks, or leaves in another language.

- in: do:missa/Commune/C2b:Postcommunio pro commemoratio
  language: es
  reason: It is not translated.
  modelTranslation: |
    Te rogamos, Señor, que multipliques en tu Iglesia el espíritu de gracia que le diste, para que, por la súplica del bienaventurado N., tu mártir y sumo pontífice, no le falte al pastor la obediencia del rebaño, ni al rebaño el cuidado del pastor.
- in: do:missa/Commune/C4b:GradualeP
  language: es
  reason: It is not translated.
  modelTranslation: |
    Tú eres Pedro, y sobre esta piedra edificaré mi Iglesia.
    Los constituirás príncipes sobre toda la tierra; se acordarán de tu nombre, Señor.
- in: do:missa/Commune/C7a:Tractus
  language: es
  reason: The Tract is in Latin.
  find: Veni, Sponsa Christi, áccipe coronam, quam tibi Dóminus præparávit in ætérnum.
  replace: Ven, esposa de Cristo, recibe la corona que el Señor te preparó para siempre.
- in: do:missa/Commune/C7a:Tractus
  language: es
  reason: The Tract is in Latin.
  find: 'Dilexísti justítiam, et odísti iniquitátem: proptérea unxit te'
  replace: Amaste la justicia y aborreciste la iniquidad; por eso te ungió
- in: do:missa/Commune/C7a:Tractus
  language: es
  reason: The Tract is in Latin.
  find: Deus, Deus tuus, oleo lætítiæ præ consórtibus tuis.
  replace: Dios, tu Dios, con óleo de alegría más que a tus compañeras.
- in: do:missa/Commune/C7a:Tractus
  language: es
  reason: The Tract is in Latin.
  find: Spécie tua et pulchritúdine tua inténde, próspere procéde et regna.
  replace: Con tu gracia y tu hermosura camina, avanza prósperamente y reina.
- in: do:missa/Sancti/05-31:GradualeP
  language: es
  reason: It is in English.
  find: Blessed are you
  modelTranslation: |
    Dichosa eres, Virgen María, que permaneciste firme al pie de la cruz del Señor.
    Ahora reinas con él para siempre.
