amen:
  from: do:missa/Ordo/Prayers:Per Dominum
  checksum: dolejzop
  rows:
    amen:
      en: Amen.
      es: Amén.
      pt: Amém.

gloria-tibi-domine:
  from: do:missa/Ordo/Prayers:Gloria tibi
  checksum: guitplgq
  rows:
    gloria-tibi:
      en: Glory be to Thee, O Lord.
      es: Gloria a Ti, Señor.
      pt: Glória a Vós, Senhor.

gloria-patri:
  from: do:missa/Ordo/Prayers:Gloria
  checksum: eogxcing
  rows:
    gloria-patri:
      en:
        from: em:practices/glory-be/manifest.json:flow.sections[0].inline
        lines: 1
        reword: { Holy Spirit: Holy Ghost }
      es: { from: pr:rosary:prayers.invitatoryBodyLent, lines: 3 }
      pt: { from: 'em:practices/glory-be/manifest.json:flow.sections[0].inline', lines: 1 }
    sicut-erat:
      en: { from: 'em:practices/glory-be/manifest.json:flow.sections[0].inline', lines: 2-4 }
      es: { from: pr:rosary:prayers.invitatoryBodyLent, lines: 4-5 }
      pt:
        from: em:practices/glory-be/manifest.json:flow.sections[0].inline
        lines: 2-3
        reword: { sempre.: 'sempre, e pelos séculos dos séculos.' }

dominus-vobiscum:
  from: do:missa/Ordo/Prayers:Dominus vobiscum
  checksum: uftbacjd
  rows:
    dominus-vobiscum:
      en: The Lord be with you.
      es: El Señor esté con vosotros.
      pt: O Senhor esteja convosco.

et-cum-spiritu:
  from: do:missa/Ordo/Prayers:Dominus vobiscum
  checksum: nocmvcmx
  rows:
    et-cum:
      en: And with thy spirit.
      es: Y con tu espíritu.
      pt: E com o teu espírito.

oremus:
  from: do:missa/Ordo/Prayers:Oremus
  checksum: iqzopkie
  rows:
    oremus:
      en: Let us pray.
      es: Oremos.
      pt: Oremos.

per-omnia-saecula:
  from: do:missa/Ordo/Ordo:44
  checksum: gjmvnrnf
  rows:
    per-omnia:
      en: World without end.
      es: Por todos los siglos de los siglos.
      pt: Por todos os séculos dos séculos.

flectamus-genua:
  from: do:missa/Ordo/Prayers:Flectamus
  checksum: fkwvevmh
  rows:
    flectamus-genua:
      en: Let us kneel.
      es: Doblemos las rodillas.
      pt: Dobremos os joelhos.

levate:
  from: do:missa/Ordo/Prayers:Flectamus
  checksum: isznuvdi
  rows:
    levate:
      en: Arise.
      es: Levantaos.
      pt: Levantai-vos.

deo-gratias:
  from: do:missa/Ordo/Prayers:Deo gratias
  checksum: xzpnbcoj
  rows:
    deo-gratias:
      en: Thanks be to God.
      es: Demos gracias a Dios.
      pt: Graças a Deus.

laus-tibi-christe:
  from: do:missa/Ordo/Prayers:Laus tibi
  checksum: viskqosf
  rows:
    laus-tibi:
      en: Praise be to Thee, O Christ.
      es: Alabanza a Ti, oh Cristo.
      pt: Louvor a Vós, ó Cristo.

per-evangelica-dicta:
  from: do:missa/Ordo/Prayers:Laus tibi
  checksum: robgwokx
  rows:
    per-evangelica:
      en: By the words of the Gospel may our sins be blotted out.
      es: Por las palabras del Evangelio sean borrados nuestros pecados.
      pt: Pelas palavras do Evangelho sejam apagados os nossos pecados.

humiliate-capita-vestra:
  from: do:missa/Tempora/Quad1-1:Super populum
  checksum: oyjqneaa
  rows:
    humiliate-capita:
      en: Bow down your heads to God.
      es: Inclinad vuestras cabezas ante Dios.
      pt: Inclinai as vossas cabeças diante de Deus.

sequentia-sancti-evangelii:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: oiilkagc
  rows:
    sequentia-sancti:
      en: The continuation ✠ of the holy Gospel according to Matthew.
      es: Continuación ✠ del santo Evangelio según san Mateo.
      pt: Continuação ✠ do santo Evangelho segundo São Mateus.
