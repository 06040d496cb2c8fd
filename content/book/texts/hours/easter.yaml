ego-sum-pastor-ovium:
  from: do:horas/Tempora/Pasc2-0:Ant 1
  checksum: aeoyeqrh
  rows:
    ego-sum:
      ends: meae
      en: TODO
      es: TODO
      pt: TODO

ego-sum-pastor-pasco:
  from: do:horas/Tempora/Pasc2-0:Ant 3
  checksum: rhkulsgq
  rows:
    ego-sum:
      ends: meam
      en: TODO
      es: TODO
      pt: TODO

modicum-et-non-videbitis-videbitis:
  from: do:horas/Tempora/Pasc3-0:Ant 1
  checksum: hfbrqoty
  rows:
    modicum-et:
      ends: patrem
      en: TODO
      es: TODO
      pt: TODO

amen-dico-vobis-plorabitis:
  from: do:horas/Tempora/Pasc3-0:Ant 3
  checksum: tdjojvkf
  rows:
    amen-dico:
      ends: gaudium
      en: TODO
      es: TODO
      pt: TODO

vado-ad-eum-qui-misit:
  from: do:horas/Tempora/Pasc4-0:Ant 1
  checksum: rysqlkdg
  rows:
    vado-ad:
      ends: vadis
      en: TODO
      es: TODO
      pt: TODO

vado-ad-eum-qui-misit-tristitia:
  from: do:horas/Tempora/Pasc4-0:Ant 3
  checksum: avujpbhv
  rows:
    vado-ad:
      ends: vestrum
      en: TODO
      es: TODO
      pt: TODO

usque-modo-non-petistis:
  from: do:horas/Tempora/Pasc5-0:Ant 1
  checksum: awurmgxv
  rows:
    usque-modo:
      ends: accipietis
      en: TODO
      es: TODO
      pt: TODO

petite-et-accipietis:
  from: do:horas/Tempora/Pasc5-0:Ant 3
  checksum: ubtlpmmz
  rows:
    petite-et:
      ends: credidistis
      en: TODO
      es: TODO
      pt: TODO

angelus-autem-domini:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: wtgzxygp
  rows:
    angelus-autem:
      ends: eum
      en: TODO
      es: TODO
      pt: TODO

et-ecce-terraemotus:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: qrncicdg
  rows:
    et-ecce:
      ends: caelo
      en: TODO
      es: TODO
      pt: TODO

erat-autem-aspectus:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: zxifjjgw
  rows:
    erat-autem:
      ends: nix
      en: TODO
      es: TODO
      pt: TODO

prae-timore-autem:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: lqonavco
  rows:
    prae-timore:
      ends: mortui
      en: TODO
      es: TODO
      pt: TODO

respondens-autem-angelus:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: zlngpefs
  rows:
    respondens-autem:
      ends: quaeritis
      en: TODO
      es: TODO
      pt: TODO

et-valde-mane:
  from: do:horas/Tempora/Pasc0-0:Ant 2
  checksum: nazgqpkp
  rows:
    et-valde:
      ends: sole
      en: TODO
      es: TODO
      pt: TODO

et-respicientes-viderunt:
  from: do:horas/Tempora/Pasc0-0:Ant 3
  checksum: feflmpvq
  rows:
    et-respicientes:
      ends: valde
      en: TODO
      es: TODO
      pt: TODO

cum-esset-sero:
  from: do:horas/Tempora/Pasc1-0:Ant 1
  checksum: adyjsaus
  rows:
    cum-esset:
      ends: vobis
      en: TODO
      es: TODO
      pt: TODO

post-dies-octo-clausis:
  from: do:horas/Tempora/Pasc1-0:Ant 3
  checksum: nrjcegqu
  rows:
    post-dies:
      ends: vobis
      en: TODO
      es: TODO
      pt: TODO

cum-complerentur-dies-pentecostes:
  from: do:horas/Tempora/Pasc7-0:Ant Laudes
  checksum: rcypkxpf
  rows:
    cum-complerentur:
      ends: loco
      en: TODO
      es: TODO
      pt: TODO

spiritus-domini-replevit-orbem:
  from: do:horas/Tempora/Pasc7-0:Ant Laudes
  checksum: ikmajrkh
  rows:
    spiritus-domini:
      ends: terrarum
      en: TODO
      es: TODO
      pt: TODO

repleti-sunt-omnes:
  from: do:horas/Tempora/Pasc7-0:Ant Laudes
  checksum: ehrguufx
  rows:
    repleti-sunt:
      ends: loqui
      en: TODO
      es: TODO
      pt: TODO

fontes-et-omnia:
  from: do:horas/Tempora/Pasc7-0:Ant Laudes
  checksum: edbgsbmw
  rows:
    fontes-et:
      ends: deo
      en: TODO
      es: TODO
      pt: TODO

accipite-spiritum-sanctum:
  from: do:horas/Tempora/Pasc7-0:Ant 2
  checksum: ffuetyfq
  rows:
    accipite-spiritum:
      ends: eis
      en: TODO
      es: TODO
      pt: TODO

repleti-sunt-omnes-sancto:
  from: do:horas/Tempora/Pasc7-0:Versum 1
  checksum: iekggzyo
  rows:
    repleti-sunt:
      ends: sancto
      en: TODO
      es: TODO
      pt: TODO

et-coeperunt-loqui:
  from: do:horas/Tempora/Pasc7-0:Versum 1
  checksum: fyfrfsik
  rows:
    et-coeperunt:
      ends: loqui
      en: TODO
      es: TODO
      pt: TODO

hodie-completi-sunt:
  from: do:horas/Tempora/Pasc7-0:Ant 3
  checksum: ehdtmgfp
  rows:
    hodie-completi:
      en: TODO
      es: TODO
      pt: TODO
    misit-eos:
      ends: erit
      en: TODO
      es: TODO
      pt: TODO

loquebantur-variis-linguis-apostoli:
  from: do:horas/Tempora/Pasc7-0:Versum 3
  checksum: mqkiyryy
  rows:
    loquebantur-variis:
      ends: apostoli
      en: TODO
      es: TODO
      pt: TODO

magnalia-dei:
  from: do:horas/Tempora/Pasc7-0:Versum 3
  checksum: wodigtmh
  rows:
    magnalia-dei:
      ends: dei
      en: TODO
      es: TODO
      pt: TODO

cum-venerit-paraclitus-perhibebit:
  from: do:horas/Tempora/Pasc6-0:Ant 1
  checksum: fptsudyu
  rows:
    cum-venerit:
      ends: me
      en: TODO
      es: TODO
      pt: TODO

haec-locutus-sum-vobis:
  from: do:horas/Tempora/Pasc6-0:Ant 3
  checksum: khtjlntq
  rows:
    haec-locutus:
      ends: dixi vobis
      en: TODO
      es: TODO
      pt: TODO

ascendit-deus-in-iubilatione-2:
  from: do:horas/Tempora/Pasc5-4:Versum 1_
  checksum: smdpuhlg
  rows:
    ascendit-deus:
      ends: iubilatione
      en: TODO
      es: TODO
      pt: TODO

et-dominus-in-voce:
  from: do:horas/Tempora/Pasc5-4:Versum 1_
  checksum: prdpluxt
  rows:
    et-dominus:
      ends: tubae
      en: TODO
      es: TODO
      pt: TODO

dominus-in-caelo:
  from: do:horas/Tempora/Pasc5-4:Versum 2
  checksum: kjxcvczm
  rows:
    dominus-in:
      ends: caelo
      en: TODO
      es: TODO
      pt: TODO

paravit-sedem-suam:
  from: do:horas/Tempora/Pasc5-4:Versum 2
  checksum: laxfmdog
  rows:
    paravit-sedem:
      ends: suam
      en: TODO
      es: TODO
      pt: TODO
