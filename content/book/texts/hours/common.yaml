domine-labia-mea:
  from: do:horas/Psalterium/Common/Prayers:Domine labia
  checksum: nktsoffc
  rows:
    domine-labia:
      en: O Lord, Thou wilt open ✠ my lips.
      es: Señor, Tú abrirás ✠ mis labios.
      pt: Senhor, Vós abrireis ✠ os meus lábios.
    et-os:
      mark: response
      en: And my mouth shall declare Thy praise.
      es: Y mi boca anunciará tu alabanza.
      pt: E a minha boca anunciará o vosso louvor.

deus-in-adiutorium-adiuvandum:
  from: do:horas/Psalterium/Common/Prayers:Deus in adjutorium
  checksum: dmntzieo
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO
    domine-ad:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

alleluia:
  from: do:horas/Psalterium/Common/Prayers:Alleluia
  checksum: pdkduuaj
  rows:
    alleluia:
      en: TODO
      es: TODO
      pt: TODO

laus-tibi-domine:
  from: do:horas/Psalterium/Common/Prayers:Alleluia
  checksum: bajdrjjy
  rows:
    laus-tibi:
      en: TODO
      es: TODO
      pt: TODO

gloria-patri-et-filio-spiritui:
  from: do:horas/Psalterium/Common/Prayers:Gloria
  keep: pauses
  checksum: wwkmvfpi
  rows:
    gloria-patri:
      en: TODO
      es: TODO
      pt: TODO
    sicut-erat:
      en: TODO
      es: TODO
      pt: TODO

tu-autem-domine:
  from: do:horas/Psalterium/Common/Prayers:Tu autem_
  checksum: fedwjymf
  rows:
    tu-autem:
      en: TODO
      es: TODO
      pt: TODO

fidelium-animae-per-misericordiam:
  from: do:horas/Psalterium/Common/Prayers:Fidelium animae
  checksum: kmttyajl
  rows:
    fidelium-animae:
      en: TODO
      es: TODO
      pt: TODO

noctem-quietam-et-finem:
  from: do:horas/Psalterium/Common/Prayers:benedictio Completorium
  checksum: ykwzwmct
  rows:
    noctem-quietam:
      en: TODO
      es: TODO
      pt: TODO

pater-noster-qui-es-in-inducas:
  from: do:horas/Psalterium/Common/Prayers:Pater noster
  checksum: lsqpvvzb
  rows:
    pater-noster:
      en: TODO
      es: TODO
      pt: TODO
    fiat-voluntas:
      en: TODO
      es: TODO
      pt: TODO
    panem-nostrum:
      en: TODO
      es: TODO
      pt: TODO
    et-dimitte:
      en: TODO
      es: TODO
      pt: TODO
    et-ne:
      en: TODO
      es: TODO
      pt: TODO
    sed-libera:
      en: TODO
      es: TODO
      pt: TODO

confiteor-deo-omnipotenti-michaeli:
  from: do:horas/Psalterium/Common/Prayers:Confiteor_
  checksum: ydhwbivz
  rows:
    confiteor-deo:
      en: TODO
      es: TODO
      pt: TODO
    et-omnibus:
      en: TODO
      es: TODO
      pt: TODO
    mea-culpa:
      en: TODO
      es: TODO
      pt: TODO
    ideo-precor:
      en: TODO
      es: TODO
      pt: TODO
    et-omnes:
      en: TODO
      es: TODO
      pt: TODO

misereatur-nostri-omnipotens:
  from: do:horas/Psalterium/Common/Prayers:Misereatur
  checksum: cbeuywok
  rows:
    misereatur-nostri:
      en: TODO
      es: TODO
      pt: TODO

indulgentiam-absolutionem-et-remissionem-tribuat:
  from: do:horas/Psalterium/Common/Prayers:Indulgentiam
  checksum: nhctbshx
  rows:
    indulgentiam-absolutionem:
      en: TODO
      es: TODO
      pt: TODO

converte-nos-deus:
  from: do:horas/Psalterium/Common/Prayers:Converte nos
  checksum: ppsgrubd
  rows:
    converte-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-averte:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

in-manus-tuas:
  from: do:horas/Psalterium/Special/Minor Special:Responsory Completorium
  keep: pauses
  checksum: bhtuksbu
  rows:
    in-manus:
      en: TODO
      es: TODO
      pt: TODO

redemisti-nos-domine-veritatis:
  from: do:horas/Psalterium/Special/Minor Special:Responsory Completorium
  checksum: ofnfpfvj
  rows:
    redemisti-nos:
      en: TODO
      es: TODO
      pt: TODO

commendo-spiritum-meum:
  from: do:horas/Psalterium/Special/Minor Special:Responsory Completorium
  line: 4
  checksum: tybdmker
  rows:
    commendo-spiritum:
      en: TODO
      es: TODO
      pt: TODO

visita-quaesumus-domine:
  from: do:horas/Psalterium/Common/Prayers:Oratio Visita_
  checksum: akjnrets
  rows:
    visita-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    angeli-tui:
      en: TODO
      es: TODO
      pt: TODO
    et-benedictio:
      en: TODO
      es: TODO
      pt: TODO

benedicat-et-custodiat:
  from: do:horas/Psalterium/Common/Prayers:Benedictio Completorium2
  checksum: yiscjvmy
  rows:
    benedicat-et:
      en: TODO
      es: TODO
      pt: TODO

divinum-auxilium-maneat:
  from: do:horas/Psalterium/Common/Prayers:Divinum auxilium
  checksum: mtbipdzt
  rows:
    divinum-auxilium:
      en: TODO
      es: TODO
      pt: TODO

precibus-et-meritis:
  from: do:horas/Commune/C10:Benedictio
  checksum: pvqfhrep
  rows:
    precibus-et:
      en: TODO
      es: TODO
      pt: TODO

nos-cum-prole:
  from: do:horas/Commune/C10:Benedictio
  checksum: zuyjilqn
  rows:
    nos-cum:
      en: TODO
      es: TODO
      pt: TODO

ipsa-virgo-virginum:
  from: do:horas/Commune/C10:Benedictio
  checksum: ybxbmksu
  rows:
    ipsa-virgo:
      en: TODO
      es: TODO
      pt: TODO

per-virginem-matrem:
  from: do:horas/Commune/C10:Benedictio
  checksum: fjbsphrx
  rows:
    per-virginem:
      en: TODO
      es: TODO
      pt: TODO

te-deum-laudamus:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: jylpmnqh
  rows:
    te-deum:
      en: TODO
      es: TODO
      pt: TODO
    te-aeternum:
      en: TODO
      es: TODO
      pt: TODO
    tibi-omnes:
      en: TODO
      es: TODO
      pt: TODO
    tibi-cherubim:
      en: TODO
      es: TODO
      pt: TODO

sanctus-sanctus-sanctus-sabaoth:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: thypdcij
  rows:
    sanctus-sanctus:
      en: TODO
      es: TODO
      pt: TODO

pleni-sunt-caeli-venerandum:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: hymioznf
  rows:
    pleni-sunt:
      en: TODO
      es: TODO
      pt: TODO
    te-gloriosus:
      en: TODO
      es: TODO
      pt: TODO
    te-prophetarum:
      en: TODO
      es: TODO
      pt: TODO
    te-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    te-per:
      en: TODO
      es: TODO
      pt: TODO
    patrem-immensae:
      en: TODO
      es: TODO
      pt: TODO
    venerandum-tuum:
      en: TODO
      es: TODO
      pt: TODO
    sanctum-quoque:
      en: TODO
      es: TODO
      pt: TODO
    tu-rex:
      en: TODO
      es: TODO
      pt: TODO
    tu-patris:
      en: TODO
      es: TODO
      pt: TODO
    tu-ad:
      en: TODO
      es: TODO
      pt: TODO
    tu-devicto:
      en: TODO
      es: TODO
      pt: TODO
    tu-ad-dexteram:
      en: TODO
      es: TODO
      pt: TODO
    iudex-crederis:
      en: TODO
      es: TODO
      pt: TODO

te-ergo-quaesumus-subveni:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: baaihpcx
  rows:
    te-ergo:
      en: TODO
      es: TODO
      pt: TODO
    aeterna-fac:
      en: TODO
      es: TODO
      pt: TODO

salvum-fac-populum-hereditati:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: yfebjmjk
  rows:
    salvum-fac:
      en: TODO
      es: TODO
      pt: TODO

et-rege-eos-et-extolle:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: lhnzdibl
  rows:
    et-rege:
      en: TODO
      es: TODO
      pt: TODO
    per-singulos:
      en: TODO
      es: TODO
      pt: TODO
    et-laudamus:
      en: TODO
      es: TODO
      pt: TODO
    dignare-domine:
      en: TODO
      es: TODO
      pt: TODO
    miserere-nostri:
      en: TODO
      es: TODO
      pt: TODO
    fiat-misericordia:
      en: TODO
      es: TODO
      pt: TODO
    in-te-domine:
      en: TODO
      es: TODO
      pt: TODO

benedicamus-domino-alleluia:
  from: do:horas/Psalterium/Common/Prayers:Benedicamus Domino1
  checksum: firncoqf
  rows:
    benedicamus-domino:
      en: TODO
      es: TODO
      pt: TODO

alleluia-alleluia:
  from: do:horas/Psalterium/Common/Prayers:Alleluia Duplex
  checksum: jfifxhmw
  rows:
    alleluia-alleluia:
      en: TODO
      es: TODO
      pt: TODO

custodi-nos-domine-pupillam:
  from: do:horas/Psalterium/Special/Minor Special:Versum 4
  reword: { .: ', allelúia.' }
  checksum: sbvpdjcj
  rows:
    custodi-nos:
      en: TODO
      es: TODO
      pt: TODO

sub-umbra-alarum-protege:
  from: do:horas/Psalterium/Special/Minor Special:Versum 4
  reword: { .: ', allelúia.' }
  checksum: ouvttudx
  rows:
    sub-umbra:
      en: TODO
      es: TODO
      pt: TODO
