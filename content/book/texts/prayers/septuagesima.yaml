preces-populi-tui-quaesumus-affligimur:
  from: do:missa/Tempora/Quadp1-0:Oratio
  checksum: qjnatjum
  conclusion: per-dominum
  rows:
    preces-populi:
      en: Mercifully hear the prayers of Thy people, we beseech Thee, O Lord,
      es: Escucha con clemencia, te rogamos, Señor, las preces de tu pueblo,
      pt: Ouvi com clemência, nós Vos pedimos, Senhor, as preces do vosso povo,
    ut-qui:
      en: that we who are justly afflicted for our sins may, for the glory of Thy name, be delivered in Thy mercy.
      es: para que quienes somos justamente afligidos por nuestros pecados seamos misericordiosamente librados para gloria de tu nombre.
      pt: para que nós, justamente afligidos por causa dos nossos pecados, sejamos misericordiosamente libertados para glória do vosso nome.

fideles-tui-deus:
  from: do:missa/Tempora/Quadp1-0:Postcommunio
  checksum: wehwdasx
  conclusion: per-dominum
  rows:
    fideles-tui:
      en: May Thy faithful, O God, be strengthened by Thy gifts,
      es: Que tus fieles, oh Dios, se fortalezcan con tus dones,
      pt: Que os vossos fiéis, ó Deus, se fortaleçam com os vossos dons,
    ut-eadem:
      en: that in receiving these same gifts they may seek them anew, and in seeking may receive them without end.
      es: para que, al recibirlos, vuelvan a buscarlos y, al buscarlos, los reciban sin fin.
      pt: para que, recebendo-os, tornem a buscá-los e, buscando-os, os recebam sem fim.

deus-qui-conspicis-nulla:
  from: do:missa/Tempora/Quadp2-0:Oratio
  checksum: srodymxf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who seest that we trust in no deed of our own, graciously grant
      es: 'Oh Dios, que ves que no confiamos en ninguna obra nuestra: concede propicio'
      pt: 'Ó Deus, que vedes que não confiamos em nenhuma obra nossa: concedei propício'
    ut-contra:
      en: that we may be defended against all adversity by the protection of the Doctor of the Gentiles.
      es: que nos defienda contra toda adversidad la protección del Doctor de los gentiles.
      pt: que nos defenda contra toda adversidade a proteção do Doutor dos gentios.

preces-nostras-quaesumus-absolutos:
  from: do:missa/Tempora/Quadp3-0:Oratio
  checksum: juezsmzp
  conclusion: per-dominum
  rows:
    preces-nostras:
      en: Mercifully hear our prayers, we beseech Thee, O Lord,
      es: Escucha con clemencia, te rogamos, Señor, nuestras preces
      pt: Ouvi com clemência, nós Vos pedimos, Senhor, as nossas preces
    atque-a:
      en: and, having loosed us from the bonds of our sins, keep us from all adversity.
      es: y, después de soltarnos de las ataduras de los pecados, guárdanos de toda adversidad.
      pt: e, depois de nos soltar dos laços dos pecados, guardai-nos de toda adversidade.

quaesumus-omnipotens-deus-alimenta:
  from: do:missa/Tempora/Quadp3-0:Postcommunio
  checksum: gjjfbbcq
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that we who have received heavenly food may be fortified by it against all adversity.
      es: Te rogamos, Dios todopoderoso, que quienes hemos recibido los alimentos celestiales seamos fortalecidos con ellos contra toda adversidad.
      pt: Nós Vos pedimos, Deus onipotente, que, tendo recebido os alimentos celestes, sejamos fortalecidos por eles contra toda adversidade.
