resurrexi-et-adhuc:
  from: do:missa/Tempora/Pasc0-0:Introitus
  checksum: sdxbjygs
  rows:
    resurrexi-et:
      ends: tua
      en: TODO
      es: TODO
      pt: TODO

domine-probasti-me-et-cognovisti:
  from: do:missa/Tempora/Pasc0-0:Introitus
  checksum: apatnsdo
  rows:
    domine-probasti:
      en: TODO
      es: TODO
      pt: TODO

haec-dies-quam:
  from: do:missa/Tempora/Pasc0-0:Graduale
  checksum: dqopowlc
  rows:
    haec-dies:
      en: TODO
      es: TODO
      pt: TODO

pascha-nostrum-immolatus:
  from: do:missa/Tempora/Pasc0-0:Graduale
  checksum: tnghudcl
  rows:
    pascha-nostrum:
      en: TODO
      es: TODO
      pt: TODO

terra-tremuit-et-quievit:
  from: do:missa/Tempora/Pasc0-0:Offertorium
  checksum: kgvwvzfn
  rows:
    terra-tremuit:
      ends: deus
      en: TODO
      es: TODO
      pt: TODO

pascha-nostrum-immolatus-azymis:
  from: do:missa/Tempora/Pasc0-0:Communio
  checksum: ffnttmnc
  rows:
    pascha-nostrum:
      ends: veritatis
      en: TODO
      es: TODO
      pt: TODO

introduxit-vos-dominus:
  from: do:missa/Tempora/Pasc0-1:Introitus
  checksum: fodmpddk
  rows:
    introduxit-vos:
      ends: vestro
      en: TODO
      es: TODO
      pt: TODO

dicat-nunc-israel-bonus:
  from: do:missa/Tempora/Pasc0-1:Graduale
  checksum: ktcjznvd
  rows:
    dicat-nunc:
      en: TODO
      es: TODO
      pt: TODO

angelus-domini-descendit:
  from: do:missa/Tempora/Pasc0-1:Graduale
  checksum: sgcnjrqr
  rows:
    angelus-domini:
      en: TODO
      es: TODO
      pt: TODO

angelus-domini-descendit-quaeritis:
  from: do:missa/Tempora/Pasc0-1:Offertorium
  checksum: vlzbdcxv
  rows:
    angelus-domini:
      ends: sicut dixit
      en: TODO
      es: TODO
      pt: TODO

surrexit-dominus-et-apparuit:
  from: do:missa/Tempora/Pasc0-1:Communio
  checksum: hvrqfbdq
  rows:
    surrexit-dominus:
      ends: petro
      en: TODO
      es: TODO
      pt: TODO

aqua-sapientiae-potavit:
  from: do:missa/Tempora/Pasc0-2:Introitus
  checksum: ixbqmack
  rows:
    aqua-sapientiae:
      ends: aeternum
      en: TODO
      es: TODO
      pt: TODO

dicant-nunc-qui-redempti:
  from: do:missa/Tempora/Pasc0-2:Graduale
  checksum: whenckwb
  rows:
    dicant-nunc:
      en: TODO
      es: TODO
      pt: TODO

surrexit-dominus-de-sepulcro:
  from: do:missa/Tempora/Pasc0-2:Graduale
  checksum: pigyosud
  rows:
    surrexit-dominus:
      en: TODO
      es: TODO
      pt: TODO

intonuit-de-caelo:
  from: do:missa/Tempora/Pasc0-2:Offertorium
  checksum: iuvoutwh
  rows:
    intonuit-de:
      ends: aquarum
      en: TODO
      es: TODO
      pt: TODO

si-consurrexistis-cum-christo:
  from: do:missa/Tempora/Pasc0-2:Communio
  checksum: gifhabff
  rows:
    si-consurrexistis:
      ends: sapite
      en: TODO
      es: TODO
      pt: TODO

venite-benedicti-patris:
  from: do:missa/Tempora/Pasc0-3:Introitus
  checksum: nmclyehp
  rows:
    venite-benedicti:
      ends: mundi
      en: TODO
      es: TODO
      pt: TODO

dextera-domini-fecit-exaltavit:
  from: do:missa/Tempora/Pasc0-3:Graduale
  checksum: szjbgwpp
  rows:
    dextera-domini:
      en: TODO
      es: TODO
      pt: TODO

surrexit-dominus-vere:
  from: do:missa/Tempora/Pasc0-3:Graduale
  checksum: nvhsytlh
  rows:
    surrexit-dominus:
      en: TODO
      es: TODO
      pt: TODO

portas-caeli-aperuit:
  from: do:missa/Tempora/Pasc0-3:Offertorium
  checksum: cmacgdxr
  rows:
    portas-caeli:
      ends: homo
      en: TODO
      es: TODO
      pt: TODO

christus-resurgens-ex-mortuis:
  from: do:missa/Tempora/Pasc0-3:Communio
  checksum: qycztpkx
  rows:
    christus-resurgens:
      ends: dominabitur
      en: TODO
      es: TODO
      pt: TODO

victricem-manum-tuam:
  from: do:missa/Tempora/Pasc0-4:Introitus
  checksum: lrxtqvqg
  rows:
    victricem-manum:
      ends: disertas
      en: TODO
      es: TODO
      pt: TODO

lapidem-quem-reprobaverunt:
  from: do:missa/Tempora/Pasc0-4:Graduale
  checksum: lvttuhgb
  rows:
    lapidem-quem:
      en: TODO
      es: TODO
      pt: TODO

surrexit-christus-qui-creavit:
  from: do:missa/Tempora/Pasc0-4:Graduale
  checksum: aivqaylu
  rows:
    surrexit-christus:
      en: TODO
      es: TODO
      pt: TODO

in-die-sollemnitatis:
  from: do:missa/Tempora/Pasc0-4:Offertorium
  checksum: ndbaykyv
  rows:
    in-die:
      ends: mel
      en: TODO
      es: TODO
      pt: TODO

populus-acquisitionis-annuntiate:
  from: do:missa/Tempora/Pasc0-4:Communio
  checksum: nglrzrps
  rows:
    populus-acquisitionis:
      ends: suum
      en: TODO
      es: TODO
      pt: TODO

eduxit-eos-dominus:
  from: do:missa/Tempora/Pasc0-5:Introitus
  checksum: tbcabgmu
  rows:
    eduxit-eos:
      ends: mare
      en: TODO
      es: TODO
      pt: TODO

benedictus-qui-venit:
  from: do:missa/Tempora/Pasc0-5:Graduale
  checksum: jhbqjnze
  rows:
    benedictus-qui:
      en: TODO
      es: TODO
      pt: TODO

dicite-in-gentibus:
  from: do:missa/Tempora/Pasc0-5:Graduale
  checksum: epppbdyv
  rows:
    dicite-in:
      en: TODO
      es: TODO
      pt: TODO

erit-vobis-haec:
  from: do:missa/Tempora/Pasc0-5:Offertorium
  checksum: nkcnfeuu
  rows:
    erit-vobis:
      ends: sempiternum diem
      en: TODO
      es: TODO
      pt: TODO

data-est-mihi:
  from: do:missa/Tempora/Pasc0-5:Communio
  checksum: dbikquqe
  rows:
    data-est:
      ends: sancti
      en: TODO
      es: TODO
      pt: TODO

eduxit-dominus-populum:
  from: do:missa/Tempora/Pasc0-6:Introitus
  checksum: eivyzrsh
  rows:
    eduxit-dominus:
      ends: laetitia
      en: TODO
      es: TODO
      pt: TODO

laudate-pueri-dominum:
  from: do:missa/Tempora/Pasc0-6:Graduale
  checksum: jojrgcnp
  rows:
    laudate-pueri:
      en: TODO
      es: TODO
      pt: TODO

benedictus-qui-venit-benediximus:
  from: do:missa/Tempora/Pasc0-6:Offertorium
  checksum: kkwibgwl
  rows:
    benedictus-qui:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO

omnes-qui-in-christo:
  from: do:missa/Tempora/Pasc0-6:Communio
  checksum: lvrukxjq
  rows:
    omnes-qui:
      ends: induistis
      en: TODO
      es: TODO
      pt: TODO

quasi-modo-geniti:
  from: do:missa/Tempora/Pasc1-0:Introitus
  checksum: retdpaku
  rows:
    quasi-modo:
      ends: concupiscite
      en: TODO
      es: TODO
      pt: TODO

exsultate-deo-adiutori:
  from: do:missa/Tempora/Pasc1-0:Introitus
  checksum: fnewerje
  rows:
    exsultate-deo:
      en: TODO
      es: TODO
      pt: TODO

in-die-resurrectionis:
  from: do:missa/Tempora/Pasc1-0:Graduale
  checksum: swalmqyq
  rows:
    in-die:
      ends: galilaeam
      en: TODO
      es: TODO
      pt: TODO

post-dies-octo:
  from: do:missa/Tempora/Pasc1-0:Graduale
  checksum: znxsnkvf
  rows:
    post-dies:
      ends: vobis
      en: TODO
      es: TODO
      pt: TODO

mitte-manum-tuam:
  from: do:missa/Tempora/Pasc1-0:Communio
  checksum: hljvclfo
  rows:
    mitte-manum:
      ends: fidelis
      en: TODO
      es: TODO
      pt: TODO

misericordia-domini-plena:
  from: do:missa/Tempora/Pasc2-0:Introitus
  checksum: gvmmoirg
  rows:
    misericordia-domini:
      ends: sunt
      en: TODO
      es: TODO
      pt: TODO

exsultate-iusti-in-domino:
  from: do:missa/Tempora/Pasc2-0:Introitus
  checksum: pkyjqwna
  rows:
    exsultate-iusti:
      en: TODO
      es: TODO
      pt: TODO

cognoverunt-discipuli-dominum:
  from: do:missa/Tempora/Pasc2-0:Graduale
  checksum: dydtdrfx
  rows:
    cognoverunt-discipuli:
      ends: panis
      en: TODO
      es: TODO
      pt: TODO

ego-sum-pastor:
  from: do:missa/Tempora/Pasc2-0:Graduale
  checksum: fgxuqunu
  rows:
    ego-sum:
      ends: meae
      en: TODO
      es: TODO
      pt: TODO

deus-deus-meus-vigilo:
  from: do:missa/Tempora/Pasc2-0:Offertorium
  checksum: dmycvrrk
  rows:
    deus-deus:
      ends: meas
      en: TODO
      es: TODO
      pt: TODO

ego-sum-pastor-cognoscunt:
  from: do:missa/Tempora/Pasc2-0:Communio
  checksum: kwnnkkoc
  rows:
    ego-sum:
      ends: meae
      en: TODO
      es: TODO
      pt: TODO

iubilate-deo-omnis-psalmum:
  from: do:missa/Tempora/Pasc3-0:Introitus
  checksum: vxfkvcch
  rows:
    iubilate-deo:
      ends: laudi eius
      en: TODO
      es: TODO
      pt: TODO

dicite-deo-quam:
  from: do:missa/Tempora/Pasc3-0:Introitus
  checksum: dndznzen
  rows:
    dicite-deo:
      en: TODO
      es: TODO
      pt: TODO

redemptionem-misit-dominus:
  from: do:missa/Tempora/Pasc3-0r:Graduale
  checksum: vooxsieu
  rows:
    redemptionem-misit:
      ends: suo
      en: TODO
      es: TODO
      pt: TODO

oportebat-pati-christum:
  from: do:missa/Tempora/Pasc3-0r:Graduale
  checksum: finmpgug
  rows:
    oportebat-pati:
      ends: suam
      en: TODO
      es: TODO
      pt: TODO

lauda-anima-mea-dominum:
  from: do:missa/Tempora/Pasc3-0r:Offertorium
  checksum: kbgracqr
  rows:
    lauda-anima:
      ends: ero
      en: TODO
      es: TODO
      pt: TODO

modicum-et-non-videbitis:
  from: do:missa/Tempora/Pasc3-0r:Communio
  checksum: jugmnjoj
  rows:
    modicum-et:
      ends: patrem
      en: TODO
      es: TODO
      pt: TODO

cantate-domino-canticum-revelavit:
  from: do:missa/Tempora/Pasc4-0:Introitus
  checksum: pfvbdtie
  rows:
    cantate-domino:
      ends: suam
      en: TODO
      es: TODO
      pt: TODO

salvavit-sibi-dextera:
  from: do:missa/Tempora/Pasc4-0:Introitus
  checksum: wsnuhrnb
  rows:
    salvavit-sibi:
      en: TODO
      es: TODO
      pt: TODO

christus-resurgens-ex-mortuis-dominabitur:
  from: do:missa/Tempora/Pasc4-0:Graduale
  checksum: qgaqbbqx
  rows:
    christus-resurgens:
      ends: dominabitur
      en: TODO
      es: TODO
      pt: TODO

cum-venerit-paraclitus:
  from: do:missa/Tempora/Pasc4-0:Communio
  checksum: kfavcteh
  rows:
    cum-venerit:
      ends: iudicio
      en: TODO
      es: TODO
      pt: TODO

vocem-iucunditatis-annuntiate:
  from: do:missa/Tempora/Pasc5-0:Introitus
  checksum: dglxvmui
  rows:
    vocem-iucunditatis:
      ends: suum
      en: TODO
      es: TODO
      pt: TODO

surrexit-christus-et-illuxit:
  from: do:missa/Tempora/Pasc5-0:Graduale
  checksum: wsuvngel
  rows:
    surrexit-christus:
      ends: suo
      en: TODO
      es: TODO
      pt: TODO

exivi-a-patre:
  from: do:missa/Tempora/Pasc5-0:Graduale
  checksum: axutdnps
  rows:
    exivi-a:
      ends: patrem
      en: TODO
      es: TODO
      pt: TODO

cantate-domino-alleluia:
  from: do:missa/Tempora/Pasc5-0:Communio
  checksum: esgqfsom
  rows:
    cantate-domino:
      ends: salutare eius
      en: TODO
      es: TODO
      pt: TODO

viri-galilaei-quid:
  from: do:missa/Tempora/Pasc5-4:Introitus
  checksum: rwdbgjld
  rows:
    viri-galilaei:
      ends: veniet
      en: TODO
      es: TODO
      pt: TODO

omnes-gentes-plaudite:
  from: do:missa/Tempora/Pasc5-4:Introitus
  checksum: zjnlqvsj
  rows:
    omnes-gentes:
      en: TODO
      es: TODO
      pt: TODO

ascendit-deus-in-iubilatione:
  from: do:missa/Tempora/Pasc5-4:Graduale
  checksum: ccskwair
  rows:
    ascendit-deus:
      ends: tubae
      en: TODO
      es: TODO
      pt: TODO

dominus-in-sina:
  from: do:missa/Tempora/Pasc5-4:Graduale
  checksum: bjxlxvow
  rows:
    dominus-in-sina:
      ends: captivitatem
      en: TODO
      es: TODO
      pt: TODO

psallite-domino-qui-ascendit:
  from: do:missa/Tempora/Pasc5-4:Communio
  checksum: uegmuoos
  rows:
    psallite-domino:
      ends: orientem
      en: TODO
      es: TODO
      pt: TODO

exaudi-domine-vocem:
  from: do:missa/Tempora/Pasc6-0:Introitus
  checksum: pvuswxda
  rows:
    exaudi-domine:
      ends: me
      en: TODO
      es: TODO
      pt: TODO

regnavit-dominus-super:
  from: do:missa/Tempora/Pasc6-0:Graduale
  checksum: hujwsdjz
  rows:
    regnavit-dominus:
      ends: suam
      en: TODO
      es: TODO
      pt: TODO

non-vos-relinquam:
  from: do:missa/Tempora/Pasc6-0:Graduale
  checksum: rdqelgcg
  rows:
    non-vos:
      ends: vestrum
      en: TODO
      es: TODO
      pt: TODO

pater-cum-essem:
  from: do:missa/Tempora/Pasc6-0:Communio
  checksum: twoxsbwx
  rows:
    pater-cum:
      ends: malo
      en: TODO
      es: TODO
      pt: TODO

emitte-spiritum-tuum:
  from: do:missa/Tempora/Pasc6-6r:Offertorium
  checksum: godkpkrl
  rows:
    emitte-spiritum:
      ends: saecula
      en: TODO
      es: TODO
      pt: TODO

ultimo-festivitatis-die-dicebat:
  from: do:missa/Tempora/Pasc6-6r:Communio
  checksum: xnjvulrj
  rows:
    ultimo-festivitatis:
      ends: eum
      en: TODO
      es: TODO
      pt: TODO

spiritus-domini-replevit:
  from: do:missa/Tempora/Pasc7-0:Introitus
  checksum: twlmbbys
  rows:
    spiritus-domini:
      ends: vocis
      en: TODO
      es: TODO
      pt: TODO

exsurgat-deus-et-dissipentur:
  from: do:missa/Tempora/Pasc7-0:Introitus
  checksum: ycoumrgi
  rows:
    exsurgat-deus:
      en: TODO
      es: TODO
      pt: TODO

emitte-spiritum-tuum-creabuntur:
  from: do:missa/Tempora/Pasc7-0:Graduale
  checksum: dtaukeoy
  rows:
    emitte-spiritum:
      ends: terrae
      en: TODO
      es: TODO
      pt: TODO

veni-sancte-spiritus:
  from: do:missa/Tempora/Pasc7-0:Graduale
  checksum: jegqtvmz
  rows:
    veni-sancte:
      en: TODO
      es: TODO
      pt: TODO

confirma-hoc-deus:
  from: do:missa/Tempora/Pasc7-0:Offertorium
  checksum: xgtamefm
  rows:
    confirma-hoc:
      ends: munera
      en: TODO
      es: TODO
      pt: TODO

factus-est-repente:
  from: do:missa/Tempora/Pasc7-0:Communio
  checksum: jzflavlm
  rows:
    factus-est:
      ends: dei
      en: TODO
      es: TODO
      pt: TODO

cibavit-eos-ex-adipe:
  from: do:missa/Tempora/Pasc7-1:Introitus
  checksum: voccvtod
  rows:
    cibavit-eos:
      ends: saturavit eos
      en: TODO
      es: TODO
      pt: TODO

loquebantur-variis-linguis:
  from: do:missa/Tempora/Pasc7-1:Graduale
  checksum: eyxxvtso
  rows:
    loquebantur-variis:
      ends: dei
      en: TODO
      es: TODO
      pt: TODO

spiritus-sanctus-docebit:
  from: do:missa/Tempora/Pasc7-1:Communio
  checksum: esztstiz
  rows:
    spiritus-sanctus:
      ends: vobis
      en: TODO
      es: TODO
      pt: TODO

accipite-iucunditatem-gloriae:
  from: do:missa/Tempora/Pasc7-2:Introitus
  checksum: nzedbeae
  rows:
    accipite-iucunditatem:
      ends: vocavit
      en: TODO
      es: TODO
      pt: TODO

spiritus-sanctus-docebit-dixero:
  from: do:missa/Tempora/Pasc7-2:Graduale
  checksum: byxmpgje
  rows:
    spiritus-sanctus:
      ends: vobis
      en: TODO
      es: TODO
      pt: TODO

spiritus-qui-a-patre:
  from: do:missa/Tempora/Pasc7-2:Communio
  checksum: axljlgtf
  rows:
    spiritus-qui:
      ends: clarificabit
      en: TODO
      es: TODO
      pt: TODO

deus-dum-egredereris:
  from: do:missa/Tempora/Pasc7-3:Introitus
  checksum: jchehqkc
  rows:
    deus-dum:
      ends: distillaverunt
      en: TODO
      es: TODO
      pt: TODO

pacem-relinquo-vobis:
  from: do:missa/Tempora/Pasc7-3:Communio
  checksum: shlsscmh
  rows:
    pacem-relinquo:
      ends: do vobis
      en: TODO
      es: TODO
      pt: TODO

repleatur-os-meum:
  from: do:missa/Tempora/Pasc7-5:Introitus
  checksum: kbbckkyf
  rows:
    repleatur-os:
      ends: tibi
      en: TODO
      es: TODO
      pt: TODO

o-quam-bonus:
  from: do:missa/Tempora/Pasc7-5:Graduale
  checksum: nmitocts
  rows:
    o-quam:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO

non-vos-relinquam-orphanos:
  from: do:missa/Tempora/Pasc7-5:Communio
  checksum: abfaxund
  rows:
    non-vos:
      ends: vestrum
      en: TODO
      es: TODO
      pt: TODO

caritas-dei-diffusa:
  from: do:missa/Tempora/Pasc7-6:Introitus
  checksum: tsettjgh
  rows:
    caritas-dei:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO

benedic-anima-mea-domino-intra:
  from: do:missa/Tempora/Pasc7-6:Introitus
  checksum: ujqgkues
  rows:
    benedic-anima:
      en: TODO
      es: TODO
      pt: TODO

spiritus-est-qui-vivificat:
  from: do:missa/Tempora/Pasc7-6:GradualeL1
  checksum: riydtblj
  rows:
    spiritus-est:
      en: TODO
      es: TODO
      pt: TODO

spiritus-eius-ornavit:
  from: do:missa/Tempora/Pasc7-6:GradualeL2
  checksum: jxqmblwf
  rows:
    spiritus-eius:
      en: TODO
      es: TODO
      pt: TODO

cum-complerentur-dies:
  from: do:missa/Tempora/Pasc7-6:GradualeL3
  checksum: abmzymud
  rows:
    cum-complerentur:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-domine-patrum:
  from: do:missa/Tempora/Pasc7-6:GradualeL5
  checksum: jnxtemsy
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

spiritus-ubi-vult:
  from: do:missa/Tempora/Pasc7-6:Communio
  checksum: tfugzjju
  rows:
    spiritus-ubi:
      ends: vadat
      en: TODO
      es: TODO
      pt: TODO
