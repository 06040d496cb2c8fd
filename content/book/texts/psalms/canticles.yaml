canticle-benedicite:
  from: do:horas/Psalterium/Psalmorum/Psalm210
  keep: pauses
  checksum: vgpeohwj
  rows:
    benedicite-omnia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 1 }
      es: Obras todas del Señor, bendecid al Señor; * alabadlo y ensalzadlo sobremanera por los siglos.
      pt: Obras todas do Senhor, bendizei o Senhor; * louvai-o e exaltai-o acima de tudo pelos séculos.
    benedicite-angeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 2 }
      es: Ángeles del Señor, bendecid al Señor; * cielos, bendecid al Señor.
      pt: Anjos do Senhor, bendizei o Senhor; * céus, bendizei o Senhor.
    benedicite-aquae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 3 }
      es: Aguas todas que estáis sobre los cielos, bendecid al Señor; * ejércitos todos del Señor, bendecid al Señor.
      pt: Águas todas que estais acima dos céus, bendizei o Senhor; * exércitos todos do Senhor, bendizei o Senhor.
    benedicite-sol:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 4 }
      es: Sol y luna, bendecid al Señor; * estrellas del cielo, bendecid al Señor.
      pt: Sol e lua, bendizei o Senhor; * estrelas do céu, bendizei o Senhor.
    benedicite-omnis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 5 }
      es: Lluvias todas y rocío, bendecid al Señor; * vientos todos de Dios, bendecid al Señor.
      pt: Chuvas todas e orvalho, bendizei o Senhor; * ventos todos de Deus, bendizei o Senhor.
    benedicite-ignis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 6 }
      es: Fuego y calor, bendecid al Señor; * frío y calor, bendecid al Señor.
      pt: Fogo e calor, bendizei o Senhor; * frio e calor, bendizei o Senhor.
    benedicite-rores:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 7 }
      es: Rocíos y escarcha, bendecid al Señor; * helada y frío, bendecid al Señor.
      pt: Orvalhos e geada, bendizei o Senhor; * gelo e frio, bendizei o Senhor.
    benedicite-glacies:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 8 }
      es: Hielos y nieves, bendecid al Señor; * noches y días, bendecid al Señor.
      pt: Gelos e neves, bendizei o Senhor; * noites e dias, bendizei o Senhor.
    benedicite-lux:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 9 }
      es: Luz y tinieblas, bendecid al Señor; * relámpagos y nubes, bendecid al Señor.
      pt: Luz e trevas, bendizei o Senhor; * relâmpagos e nuvens, bendizei o Senhor.
    benedicat-terra:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 10 }
      es: Bendiga la tierra al Señor; * alábelo y ensálcelo sobremanera por los siglos.
      pt: Que a terra bendiga o Senhor; * louve-o e exalte-o acima de tudo pelos séculos.
    benedicite-montes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 11 }
      es: Montes y collados, bendecid al Señor; * plantas todas que brotáis en la tierra, bendecid al Señor.
      pt: Montes e colinas, bendizei o Senhor; * plantas todas que brotais na terra, bendizei o Senhor.
    benedicite-fontes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 12 }
      es: Fuentes, bendecid al Señor; * mares y ríos, bendecid al Señor.
      pt: Fontes, bendizei o Senhor; * mares e rios, bendizei o Senhor.
    benedicite-cete:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 13 }
      es: Ballenas y todo lo que se mueve en las aguas, bendecid al Señor; * aves todas del cielo, bendecid al Señor.
      pt: Baleias e tudo o que se move nas águas, bendizei o Senhor; * aves todas do céu, bendizei o Senhor.
    benedicite-omnes-bestiae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 14 }
      es: Fieras todas y ganados, bendecid al Señor; * hijos de los hombres, bendecid al Señor.
      pt: Feras todas e rebanhos, bendizei o Senhor; * filhos dos homens, bendizei o Senhor.
    benedicat-israel:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 15 }
      es: Bendiga Israel al Señor; * alábelo y ensálcelo sobremanera por los siglos.
      pt: Que Israel bendiga o Senhor; * louve-o e exalte-o acima de tudo pelos séculos.
    benedicite-sacerdotes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 16 }
      es: Sacerdotes del Señor, bendecid al Señor; * siervos del Señor, bendecid al Señor.
      pt: Sacerdotes do Senhor, bendizei o Senhor; * servos do Senhor, bendizei o Senhor.
    benedicite-spiritus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 17 }
      es: Espíritus y almas de los justos, bendecid al Señor; * santos y humildes de corazón, bendecid al Señor.
      pt: Espíritos e almas dos justos, bendizei o Senhor; * santos e humildes de coração, bendizei o Senhor.
    benedicite-anania:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 18 }
      es: Ananías, Azarías y Misael, bendecid al Señor; * alabadlo y ensalzadlo sobremanera por los siglos.
      pt: Ananias, Azarias e Misael, bendizei o Senhor; * louvai-o e exaltai-o acima de tudo pelos séculos.
    benedicamus-patrem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 19 }
      es: Bendigamos al Padre y al Hijo con el Espíritu Santo; * alabémoslo y ensalcémoslo sobremanera por los siglos.
      pt: Bendigamos o Pai e o Filho com o Espírito Santo; * louvemo-lo e exaltemo-lo acima de tudo pelos séculos.
    benedictus-es:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 20 }
      es: Bendito eres, Señor, en el firmamento del cielo, * y digno de alabanza, glorioso y ensalzado sobremanera por los siglos.
      pt: Bendito sois, Senhor, no firmamento do céu, * e digno de louvor, glorioso e exaltado acima de tudo pelos séculos.

canticle-benedictus:
  from: do:horas/Psalterium/Psalmorum/Psalm231
  keep: pauses
  checksum: ezvjidmk
  rows:
    benedictus-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 1 }
      es: Bendito ✠ sea el Señor, Dios de Israel, * porque ha visitado a su pueblo y ha obrado su redención,
      pt: Bendito ✠ seja o Senhor, Deus de Israel, * porque visitou o seu povo e realizou a sua redenção,
    et-erexit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 2 }
      es: y nos ha levantado un poder de salvación * en la casa de David, su siervo,
      pt: e ergueu para nós uma força de salvação * na casa de Davi, seu servo,
    sicut-locutus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 3 }
      es: 'como lo había dicho por boca de sus santos * profetas, desde tiempos antiguos:'
      pt: 'como havia dito pela boca dos seus santos * profetas, desde os tempos antigos:'
    salutem-ex:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 4 }
      es: salvación que nos libra de nuestros enemigos * y de la mano de todos los que nos aborrecen;
      pt: salvação que nos livra dos nossos inimigos * e da mão de todos os que nos odeiam;
    ad-faciendam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 5 }
      es: para usar de misericordia con nuestros padres * y acordarse de su santa alianza,
      pt: para usar de misericórdia com os nossos pais * e lembrar-se da sua santa aliança,
    iusiurandum-quod:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 6 }
      es: del juramento que hizo a Abrahán, nuestro padre, * de concedernos
      pt: do juramento que fez a Abraão, nosso pai, * de nos conceder
    ut-sine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 7 }
      es: que, sin temor, librados de la mano de nuestros enemigos, * le sirvamos
      pt: que, sem temor, libertados da mão dos nossos inimigos, * o sirvamos
    in-sanctitate:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 8 }
      es: en santidad y justicia delante de Él * todos nuestros días.
      pt: em santidade e justiça diante dele, * todos os nossos dias.
    et-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 9 }
      es: Y tú, niño, serás llamado profeta del Altísimo, * pues irás delante del Señor para preparar sus caminos,
      pt: E tu, menino, serás chamado profeta do Altíssimo, * pois irás adiante do Senhor para preparar os seus caminhos,
    ad-dandam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 10 }
      es: para dar a su pueblo el conocimiento de la salvación, * para el perdón de sus pecados,
      pt: para dar ao seu povo o conhecimento da salvação, * para a remissão dos seus pecados,
    per-viscera:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 11 }
      es: por las entrañas de misericordia de nuestro Dios, * con las que nos ha visitado el Sol naciente desde lo alto,
      pt: pelas entranhas de misericórdia do nosso Deus, * com as quais nos visitou do alto o Sol nascente,
    illuminare-his:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 12 }
      es: para alumbrar a los que están sentados en tinieblas y en sombra de muerte, * para dirigir nuestros pies al camino de la paz.
      pt: para iluminar os que estão sentados nas trevas e na sombra da morte, * para dirigir os nossos pés ao caminho da paz.

canticle-benedictus-es:
  from: do:horas/Psalterium/Psalmorum/Psalm220
  keep: pauses
  checksum: rewmbbom
  rows:
    benedictus-es:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 1 }
      es: Bendito eres, Señor, Dios de nuestros padres, * y digno de alabanza, glorioso y ensalzado sobremanera por los siglos.
      pt: Bendito sois, Senhor, Deus dos nossos pais, * e digno de louvor, glorioso e exaltado acima de tudo pelos séculos.
    et-benedictum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 2 }
      es: Y bendito es el santo nombre de tu gloria, * y digno de alabanza y ensalzado sobremanera por todos los siglos.
      pt: E bendito é o santo nome da vossa glória, * e digno de louvor e exaltado acima de tudo por todos os séculos.
    benedictus-es-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 3 }
      es: Bendito eres en el templo santo de tu gloria, * y digno de suma alabanza y sumamente glorioso por los siglos.
      pt: Bendito sois no templo santo da vossa glória, * e digno de sumo louvor e sumamente glorioso pelos séculos.
    benedictus-es-in-throno:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 4 }
      es: Bendito eres en el trono de tu reino, * y digno de suma alabanza y ensalzado sobremanera por los siglos.
      pt: Bendito sois no trono do vosso reino, * e digno de sumo louvor e exaltado acima de tudo pelos séculos.
    benedictus-es-qui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 5 }
      es: Bendito eres Tú, que contemplas los abismos y te sientas sobre los querubines, * y digno de alabanza y ensalzado sobremanera por los siglos.
      pt: Bendito sois Vós, que contemplais os abismos e estais sentado sobre os querubins, * e digno de louvor e exaltado acima de tudo pelos séculos.
    benedictus-es-in-firmamento:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 6 }
      es: Bendito eres en el firmamento del cielo, * y digno de alabanza y glorioso por los siglos.
      pt: Bendito sois no firmamento do céu, * e digno de louvor e glorioso pelos séculos.
    benedicite-omnia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 7 }
      es: Obras todas del Señor, bendecid al Señor; * alabadlo y ensalzadlo sobremanera por los siglos.
      pt: Obras todas do Senhor, bendizei o Senhor; * louvai-o e exaltai-o acima de tudo pelos séculos.

canticle-magnificat:
  from: do:horas/Psalterium/Psalmorum/Psalm232
  keep: pauses
  checksum: txeasqpb
  rows:
    magnificat-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 1 }
      es: Engrandece ✠ * mi alma al Señor,
      pt: A minha alma ✠ * engrandece o Senhor,
    et-exsultavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 2 }
      es: y mi espíritu se ha regocijado * en Dios, mi Salvador.
      pt: e o meu espírito exultou * em Deus, meu Salvador.
    quia-respexit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 3 }
      es: Porque ha mirado la humildad de su sierva; * pues he aquí que desde ahora me llamarán bienaventurada todas las generaciones.
      pt: Porque olhou para a humildade da sua serva; * pois eis que desde agora todas as gerações me chamarão bem-aventurada.
    quia-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 4 }
      es: Porque ha hecho en mí grandes cosas el que es poderoso, * y santo es su nombre.
      pt: Porque fez em mim grandes coisas aquele que é poderoso, * e santo é o seu nome.
    et-misericordia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 5 }
      es: Y su misericordia va de generación en generación * sobre los que lo temen.
      pt: E a sua misericórdia vai de geração em geração * sobre os que o temem.
    fecit-potentiam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 6 }
      es: Mostró poder con su brazo; * dispersó a los soberbios en los pensamientos de su corazón.
      pt: Mostrou poder com o seu braço; * dispersou os soberbos nos pensamentos do seu coração.
    deposuit-potentes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 7 }
      es: Derribó del trono a los poderosos * y ensalzó a los humildes.
      pt: Depôs do trono os poderosos * e exaltou os humildes.
    esurientes-implevit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 8 }
      es: A los hambrientos los llenó de bienes, * y a los ricos los despidió vacíos.
      pt: Encheu de bens os famintos * e despediu os ricos de mãos vazias.
    suscepit-israel:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 9 }
      es: Acogió a Israel, su siervo, * acordándose de su misericordia,
      pt: Acolheu Israel, seu servo, * lembrado da sua misericórdia,
    sicut-locutus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 10 }
      es: como lo había dicho a nuestros padres, * a Abrahán y a su descendencia por los siglos.
      pt: como havia dito aos nossos pais, * a Abraão e à sua descendência pelos séculos.

canticle-nunc-dimittis:
  from: do:horas/Psalterium/Psalmorum/Psalm233
  keep: pauses
  checksum: lgtolqfo
  rows:
    nunc-dimittis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm233, lines: 1 }
      es: Ahora, Señor, dejas ir ✠ a tu siervo * en paz, según tu palabra,
      pt: Agora, Senhor, deixais ir ✠ o vosso servo * em paz, segundo a vossa palavra,
    quia-viderunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm233, lines: 2 }
      es: porque mis ojos han visto * tu salvación,
      pt: porque os meus olhos viram * a vossa salvação,
    quod-parasti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm233, lines: 3 }
      es: 'que has preparado * ante la faz de todos los pueblos:'
      pt: 'que preparastes * diante da face de todos os povos:'
    lumen-ad:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm233, lines: 4 }
      es: luz para revelación a los gentiles * y gloria de tu pueblo Israel.
      pt: luz para revelação aos gentios * e glória do vosso povo Israel.
