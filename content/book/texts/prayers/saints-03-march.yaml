deus-qui-inter-casimirum:
  from: do:missa/Sancti/03-04:Oratio
  checksum: qxytepqp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

mysticis-domine-repleti:
  from: do:missa/Sancti/03-06:Postcommunio
  checksum: qifpjrlt
  conclusion: per-dominum
  rows:
    mysticis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercessionibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ecclesiam-conspicere:
  from: do:missa/Sancti/03-07:Oratio
  checksum: kpulrubq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-sancta:
      en: TODO
      es: TODO
      pt: TODO
    et-quae:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-incedere:
  from: do:missa/Sancti/03-08:Oratio
  checksum: prpqbyfz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    praesta-ipsius:
      en: TODO
      es: TODO
      pt: TODO
    ut-igne:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatam-famulam:
  from: do:missa/Sancti/03-09:Oratio
  checksum: xnmhepdh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercessionis:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-pios:
  from: do:missa/Sancti/03-10:Oratio
  checksum: sdljvihk
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-animae:
  from: do:missa/Sancti/03-12:Oratio
  checksum: gwugcvhr
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

annue-nobis-quaesumus:
  from: do:missa/Sancti/03-12:Secreta
  checksum: wdzcjcaj
  conclusion: per-dominum
  rows:
    annue-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercessione:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-coaequasti:
  from: do:missa/Sancti/03-12:Postcommunio
  checksum: pooatrlc
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-praedicandam:
  from: do:missa/Sancti/03-17:Oratio
  checksum: ajayzdmo
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-meritis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-connumerari:
  from: do:missa/Sancti/03-18:Oratio
  checksum: dlmqoyno
  conclusion: per-eundem
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    te-solum:
      en: TODO
      es: TODO
      pt: TODO
    ut-inter:
      en: TODO
      es: TODO
      pt: TODO

respice-domine-immaculatam:
  from: do:missa/Sancti/03-18:Secreta
  checksum: bhgueayk
  conclusion: per-dominum
  rows:
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-meritis:
      en: TODO
      es: TODO
      pt: TODO

sacramenta-corporis-et-sanguinis:
  from: do:missa/Sancti/03-18:Postcommunio
  checksum: qzfxsfkw
  conclusion: qui-vivis
  rows:
    sacramenta-corporis:
      en: TODO
      es: TODO
      pt: TODO
    beati-cyrilli:
      en: TODO
      es: TODO
      pt: TODO
    ut-divinae:
      en: TODO
      es: TODO
      pt: TODO

sanctissimae-genetricis-tuae:
  from: do:missa/Sancti/03-19:Oratio
  checksum: kzfftbdf
  conclusion: qui-vivis
  rows:
    sanctissimae-genetricis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

debitum-tibi-domine:
  from: do:missa/Sancti/03-19:Secreta
  checksum: skiefaix
  conclusion: per-eundem
  rows:
    debitum-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-suffragiis:
      en: TODO
      es: TODO
      pt: TODO
    in-nobis:
      en: TODO
      es: TODO
      pt: TODO

adesto-nobis-quaesumus:
  from: do:missa/Sancti/03-19:Postcommunio
  checksum: xyutvzvg
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-inter-patrocinium:
  from: do:missa/Sancti/03-24:Oratio
  dropAsides: true
  checksum: lvchnlqk
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

acceptum-fiat-in-conspectu:
  from: do:missa/Sancti/03-24:Secreta
  checksum: iwrkloux
  conclusion: per-dominum
  rows:
    acceptum-fiat:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

corporis-tui-et-sanguinis:
  from: do:missa/Sancti/03-24:Postcommunio
  checksum: jhgidasl
  conclusion: qui-vivis
  rows:
    corporis-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-ipso:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-de-beatae:
  from: do:missa/Sancti/03-25:Oratio
  checksum: ryblqlks
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

gratiam-tuam-quaesumus:
  from: do:missa/Sancti/03-25:Postcommunio
  checksum: htkmwabz
  conclusion: per-eundem
  rows:
    gratiam-tuam:
      en: Pour Thy grace into our souls, we beseech Thee, O Lord,
      es: Infunde, te rogamos, Señor, tu gracia en nuestras almas,
      pt: Infundi, Senhor, nós Vos pedimos, a vossa graça nas nossas almas,
    ut-qui:
      en: that we, who by the message of the Angel have known the Incarnation of Christ Thy Son,
      es: para que quienes, por el anuncio del ángel, hemos conocido la encarnación de Cristo, tu Hijo,
      pt: para que nós, que pelo anúncio do anjo conhecemos a encarnação de Cristo, vosso Filho,
    per-passionem:
      en: may through His Passion and Cross be brought to the glory of the resurrection.
      es: seamos conducidos por su pasión y su cruz a la gloria de la resurrección.
      pt: sejamos conduzidos pela sua paixão e cruz à glória da ressurreição.

omnipotens-sempiterne-deus-imaginum:
  from: do:missa/Sancti/03-27:Oratio
  checksum: kkcmbxen
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

ut-quae-tibi:
  from: do:missa/Sancti/03-27:Secreta
  checksum: jejghsyj
  conclusion: per-dominum
  rows:
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO
    beati-ioannis:
      en: TODO
      es: TODO
      pt: TODO

sumpta-nos-quaesumus:
  from: do:missa/Sancti/03-27:Postcommunio
  checksum: tdamrlmt
  conclusion: per-dominum
  rows:
    sumpta-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-beati:
      en: TODO
      es: TODO
      pt: TODO
    quorum-imagines:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-beatum-triumphare:
  from: do:missa/Sancti/03-28:Oratio
  checksum: fdguhsct
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-spiritualium:
      en: TODO
      es: TODO
      pt: TODO

sacrificium-domine-quod:
  from: do:missa/Sancti/03-28:Secreta
  checksum: mvroktvm
  conclusion: per-dominum
  rows:
    sacrificium-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

repleti-alimonia-caelesti:
  from: do:missa/Sancti/03-28:Postcommunio
  checksum: cuxvjlnu
  conclusion: per-dominum
  rows:
    repleti-alimonia:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO
