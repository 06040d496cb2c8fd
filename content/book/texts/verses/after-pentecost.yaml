benedictus-es-domine:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: gpsskcfy
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

et-benedictum-nomen:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: fyavsqqe
  rows:
    et-benedictum:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-in-templo:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: ngezlcuz
  rows:
    benedictus-es-in:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-super:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: dscqounb
  rows:
    benedictus-es-super:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-super-sceptrum:
  from: do:missa/Tempora/093-6:LectioL5
  line: 7
  checksum: pgqmptdp
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-qui-sedes:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: hsodrkhy
  rows:
    benedictus-es-qui:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-qui-ambulas:
  from: do:missa/Tempora/093-6:LectioL5
  line: 9
  checksum: nbfdisgi
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

benedicant-te-omnes:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: lnpiqtuq
  rows:
    benedicant-te:
      en: TODO
      es: TODO
      pt: TODO

benedicant-te-caeli:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: jbbcablh
  rows:
    benedicant-te-caeli:
      en: TODO
      es: TODO
      pt: TODO

gloria-patri-et-filio:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: ccqcigcr
  rows:
    gloria-patri:
      en:
        - { from: 'em:practices/glory-be/manifest.json:flow.sections[0].inline', lines: 1 }
        - To Him who is worthy of praise and glorious for ever.
      es:
        - { from: pr:rosary:prayers.invitatoryBodyLent, lines: 3 }
        - Al que es digno de alabanza y glorioso por los siglos.
      pt:
        - { from: 'em:practices/glory-be/manifest.json:flow.sections[0].inline', lines: 1 }
        - Ao que é digno de louvor e glorioso pelos séculos.

sicut-erat-in-principio:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: jmurwlba
  rows:
    sicut-erat:
      en:
        - { from: 'em:practices/glory-be/manifest.json:flow.sections[0].inline', lines: 2-4 }
        - To Him who is worthy of praise and glorious for ever.
      es:
        - { from: pr:rosary:prayers.invitatoryBodyLent, lines: 4-5 }
        - Al que es digno de alabanza y glorioso por los siglos.
      pt:
        - { from: 'em:practices/glory-be/manifest.json:flow.sections[0].inline', lines: 2-3 }
        - Ao que é digno de louvor e glorioso pelos séculos.

perfice-gressus-meos:
  from: do:missa/Tempora/Pent06-0:Offertorium
  checksum: wyzluwkq
  rows:
    perfice-gressus:
      en: TODO
      es: TODO
      pt: TODO

qui-manducat-meam:
  from: do:missa/Tempora/Pent09-0:Communio
  checksum: tbeovgpw
  rows:
    qui-manducat:
      en: TODO
      es: TODO
      pt: TODO

iustitiae-domini-rectae:
  from: do:missa/Tempora/Pent09-0:Offertorium
  checksum: fkasqtgr
  rows:
    iustitiae-domini:
      en: TODO
      es: TODO
      pt: TODO

populum-humilem-salvum:
  from: do:missa/Tempora/Pent08-0:Offertorium
  checksum: wuyfqrsh
  rows:
    populum-humilem:
      en: TODO
      es: TODO
      pt: TODO

benedicta-sit-sancta:
  from: do:missa/Tempora/Pent01-0r:Introitus
  checksum: nffaqlgi
  rows:
    benedicta-sit:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-domine-intueris:
  from: do:missa/Tempora/Pent01-0r:Graduale
  checksum: pfxtwsmu
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-domine-firmamento:
  from: do:missa/Tempora/Pent01-0r:Graduale
  line: 2
  checksum: tilsuovl
  rows:
    benedictus-es:
      ends: saecula
      en: TODO
      es: TODO
      pt: TODO

benedictus-sit-deus:
  from: do:missa/Tempora/Pent01-0r:Offertorium
  checksum: aucnpnjd
  rows:
    benedictus-sit:
      en: TODO
      es: TODO
      pt: TODO

benedicimus-deum-caeli:
  from: do:missa/Tempora/Pent01-0r:Communio
  checksum: lcldjdhg
  rows:
    benedicimus-deum:
      en: TODO
      es: TODO
      pt: TODO

caro-mea-vere:
  from: do:missa/Tempora/Pent01-4:Graduale
  checksum: jesafblp
  rows:
    caro-mea:
      ends: eo
      en: TODO
      es: TODO
      pt: TODO

sacerdotes-domini-incensum:
  from: do:missa/Tempora/Pent01-4:Offertorium
  checksum: dwjdnfzv
  rows:
    sacerdotes-domini:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

quotiescumque-manducabitis-panem:
  from: do:missa/Tempora/Pent01-4:Communio
  checksum: swljaiyi
  rows:
    quotiescumque-manducabitis:
      ends: sanguinis domini
      en: TODO
      es: TODO
      pt: TODO

cogitationes-cordis-eius:
  from: do:missa/Tempora/Pent02-5:Introitus
  checksum: zndxlwcc
  rows:
    cogitationes-cordis:
      en: TODO
      es: TODO
      pt: TODO

dulcis-et-rectus:
  from: do:missa/Tempora/Pent02-5:Graduale
  checksum: wwkddemy
  rows:
    dulcis-et:
      en: TODO
      es: TODO
      pt: TODO

diriget-mansuetos-in-iudicio:
  from: do:missa/Tempora/Pent02-5:Graduale
  checksum: uplswlwj
  rows:
    diriget-mansuetos:
      ends: suas
      en: TODO
      es: TODO
      pt: TODO

tollite-iugum-meum:
  from: do:missa/Tempora/Pent02-5:Graduale
  checksum: fcaxuudj
  rows:
    tollite-iugum:
      ends: vestris
      en: TODO
      es: TODO
      pt: TODO

misericors-et-miserator:
  from: do:missa/Tempora/Pent02-5:Tractus
  checksum: rypjhxah
  rows:
    misericors-et:
      en: TODO
      es: TODO
      pt: TODO

non-in-perpetuum:
  from: do:missa/Tempora/Pent02-5:Tractus
  checksum: zfabxjwy
  rows:
    non-in:
      en: TODO
      es: TODO
      pt: TODO

non-secundum-peccata:
  from: do:missa/Tempora/Pent02-5:Tractus
  checksum: kgehnjxe
  rows:
    non-secundum:
      en: TODO
      es: TODO
      pt: TODO

improperium-exspectavit-cor-meum-miseriam:
  from: do:missa/Tempora/Pent02-5:Offertorium
  checksum: cepaimza
  rows:
    improperium-exspectavit:
      en: TODO
      es: TODO
      pt: TODO

holocaustum-et-pro-peccato-postulasti:
  from: do:missa/Tempora/Pent02-5:OffertoriumP
  checksum: exlansak
  rows:
    holocaustum-et:
      en: TODO
      es: TODO
      pt: TODO
    in-capite:
      en: TODO
      es: TODO
      pt: TODO
    deus-meus:
      ends: mei
      en: TODO
      es: TODO
      pt: TODO

unus-militum-lancea:
  from: do:missa/Tempora/Pent02-5:Communio
  checksum: aomwkyce
  rows:
    unus-militum:
      en: TODO
      es: TODO
      pt: TODO

si-quis-sitit:
  from: do:missa/Tempora/Pent02-5:CommunioP
  checksum: cmglvvvc
  rows:
    si-quis:
      ends: bibat
      en: TODO
      es: TODO
      pt: TODO

exsultate-deo-adiutori-sumite:
  from: do:missa/Tempora/093-3:Introitus
  checksum: caicitlr
  rows:
    exsultate-deo:
      en: TODO
      es: TODO
      pt: TODO

testimonium-in-ioseph:
  from: do:missa/Tempora/093-3:Introitus
  checksum: fkewtkpm
  rows:
    testimonium-in:
      en: TODO
      es: TODO
      pt: TODO

quis-sicut-dominus:
  from: do:missa/Tempora/093-3:GradualeL1
  checksum: uiuzduuz
  rows:
    quis-sicut:
      en: TODO
      es: TODO
      pt: TODO

suscitans-a-terra:
  from: do:missa/Tempora/093-3:GradualeL1
  checksum: jsxdrddc
  rows:
    suscitans-a:
      en: TODO
      es: TODO
      pt: TODO

comedite-pinguia-et-bibite:
  from: do:missa/Tempora/093-3:Communio
  checksum: qpkfpgoz
  rows:
    comedite-pinguia:
      en: TODO
      es: TODO
      pt: TODO

aufer-a-me-opprobrium:
  from: do:missa/Tempora/093-5:Communio
  checksum: brvbojkf
  rows:
    aufer-a:
      en: TODO
      es: TODO
      pt: TODO

venite-adoremus-deum:
  from: do:missa/Tempora/093-6:Introitus
  checksum: wnjyobba
  rows:
    venite-adoremus:
      en: TODO
      es: TODO
      pt: TODO

venite-exsultemus-domino:
  from: do:missa/Tempora/093-6:Introitus
  checksum: tbhiawmk
  rows:
    venite-exsultemus:
      en: TODO
      es: TODO
      pt: TODO

mense-septimo-festa:
  from: do:missa/Tempora/093-6:Communio
  checksum: gpqmlidr
  rows:
    mense-septimo:
      en: TODO
      es: TODO
      pt: TODO

domine-in-tua-misericordia:
  from: do:missa/Tempora/Pent01-0a:Introitus
  checksum: lmcqokci
  rows:
    domine-in:
      en: TODO
      es: TODO
      pt: TODO

usquequo-domine-oblivisceris:
  from: do:missa/Tempora/Pent01-0a:Introitus
  checksum: nzhgwtjl
  rows:
    usquequo-domine:
      en: TODO
      es: TODO
      pt: TODO

ego-dixi-domine:
  from: do:missa/Tempora/Pent01-0a:Graduale
  checksum: ynazjfta
  rows:
    ego-dixi:
      en: TODO
      es: TODO
      pt: TODO

beatus-qui-intellegit:
  from: do:missa/Tempora/Pent01-0a:Graduale
  checksum: ssdsecwu
  rows:
    beatus-qui:
      ends: dominus
      en: TODO
      es: TODO
      pt: TODO

verba-mea-auribus-intellege:
  from: do:missa/Tempora/Pent01-0a:Graduale
  checksum: ukiiluuv
  rows:
    verba-mea:
      ends: meum
      en: TODO
      es: TODO
      pt: TODO

factus-est-dominus-latitudinem:
  from: do:missa/Tempora/Pent02-0:Introitus
  checksum: kesepevu
  rows:
    factus-est:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-meus-persequentibus:
  from: do:missa/Tempora/Pent02-0:Graduale
  checksum: yphhothk
  rows:
    domine-deus:
      ends: libera me
      en: TODO
      es: TODO
      pt: TODO

cantabo-domino-qui-bona:
  from: do:missa/Tempora/Pent02-0:Communio
  checksum: upmxzdil
  rows:
    cantabo-domino:
      en: TODO
      es: TODO
      pt: TODO

respice-in-me-et-miserere:
  from: do:missa/Tempora/Pent03-0r:Introitus
  checksum: wukonizv
  rows:
    respice-in:
      en: TODO
      es: TODO
      pt: TODO

deus-iudex-iustus:
  from: do:missa/Tempora/Pent03-0r:Graduale
  checksum: qikjfmth
  rows:
    deus-iudex:
      ends: dies
      en: TODO
      es: TODO
      pt: TODO

sperent-in-te-omnes-derelinquis:
  from: do:missa/Tempora/Pent03-0r:Offertorium
  checksum: mecosrxj
  rows:
    sperent-in:
      en: TODO
      es: TODO
      pt: TODO

dico-vobis-gaudium:
  from: do:missa/Tempora/Pent03-0r:Communio
  checksum: cffzprsk
  rows:
    dico-vobis:
      en: TODO
      es: TODO
      pt: TODO

dominus-illuminatio-mea-et-salus-trepidabo:
  from: do:missa/Tempora/Pent04-0:Introitus
  checksum: ozewkzpt
  rows:
    dominus-illuminatio:
      en: TODO
      es: TODO
      pt: TODO

si-consistant-adversum:
  from: do:missa/Tempora/Pent04-0:Introitus
  checksum: hslezuvz
  rows:
    si-consistant:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-sedes:
  from: do:missa/Tempora/Pent04-0:Graduale
  checksum: ijfttcnj
  rows:
    deus-qui:
      ends: tribulatione
      en: TODO
      es: TODO
      pt: TODO

dominus-firmamentum-meum:
  from: do:missa/Tempora/Pent04-0:Communio
  checksum: girsapaa
  rows:
    dominus-firmamentum:
      en: TODO
      es: TODO
      pt: TODO

exaudi-domine-vocem-derelinquas:
  from: do:missa/Tempora/Pent05-0:Introitus
  checksum: qjvtozzk
  rows:
    exaudi-domine:
      en: TODO
      es: TODO
      pt: TODO

domine-in-virtute:
  from: do:missa/Tempora/Pent05-0:Graduale
  checksum: xjseegrm
  rows:
    domine-in:
      ends: vehementer
      en: TODO
      es: TODO
      pt: TODO

benedicam-dominum-qui-tribuit-providebam:
  from: do:missa/Tempora/Pent05-0:Offertorium
  checksum: sfwyocew
  rows:
    benedicam-dominum:
      en: TODO
      es: TODO
      pt: TODO

dominus-fortitudo-plebis:
  from: do:missa/Tempora/Pent06-0:Introitus
  checksum: mejpkbnt
  rows:
    dominus-fortitudo:
      en: TODO
      es: TODO
      pt: TODO

ad-te-domine-taceas:
  from: do:missa/Tempora/Pent06-0:Introitus
  checksum: ukedjdgs
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

in-te-domine-accelera:
  from: do:missa/Tempora/Pent06-0:Graduale
  checksum: nuanaeae
  rows:
    in-te:
      ends: eripias me
      en: TODO
      es: TODO
      pt: TODO

circuibo-et-immolabo:
  from: do:missa/Tempora/Pent06-0:Communio
  checksum: wfkhtcou
  rows:
    circuibo-et:
      en: TODO
      es: TODO
      pt: TODO

quoniam-dominus-excelsus:
  from: do:missa/Tempora/Pent07-0:Introitus
  checksum: cznpdjhh
  rows:
    quoniam-dominus:
      en: TODO
      es: TODO
      pt: TODO

sicut-in-holocaustis:
  from: do:missa/Tempora/Pent07-0:Offertorium
  checksum: kvevruhv
  rows:
    sicut-in:
      en: TODO
      es: TODO
      pt: TODO
    sic-fiat:
      en: TODO
      es: TODO
      pt: TODO
    quia-non:
      en: TODO
      es: TODO
      pt: TODO

inclina-aurem-tuam:
  from: do:missa/Tempora/Pent07-0:Communio
  checksum: srdoxfwd
  rows:
    inclina-aurem:
      en: TODO
      es: TODO
      pt: TODO

suscepimus-deus-misericordiam:
  from: do:missa/Tempora/Pent08-0:Introitus
  checksum: sxnzxctb
  rows:
    suscepimus-deus:
      en: TODO
      es: TODO
      pt: TODO

magnus-dominus-et-laudabilis:
  from: do:missa/Tempora/Pent08-0:Introitus
  checksum: vmklhvld
  rows:
    magnus-dominus:
      en: TODO
      es: TODO
      pt: TODO

magnus-dominus-et-laudabilis-monte:
  from: do:missa/Tempora/Pent08-0:Graduale
  checksum: fcllfpvl
  rows:
    magnus-dominus:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

gustate-et-videte:
  from: do:missa/Tempora/Pent08-0:Communio
  checksum: tykfjwke
  rows:
    gustate-et:
      en: TODO
      es: TODO
      pt: TODO

ecce-deus-adiuvat:
  from: do:missa/Tempora/Pent09-0:Introitus
  checksum: wlxkusjx
  rows:
    ecce-deus:
      en: TODO
      es: TODO
      pt: TODO

quoniam-elevata-est-magnificentia:
  from: do:missa/Tempora/Pent09-0:Graduale
  checksum: ercbgqyd
  rows:
    quoniam-elevata:
      en: TODO
      es: TODO
      pt: TODO

eripe-me-de-inimicis-insurgentibus:
  from: do:missa/Tempora/Pent09-0:Graduale
  checksum: tuzzcmga
  rows:
    eripe-me:
      ends: libera me
      en: TODO
      es: TODO
      pt: TODO

te-decet-hymnus:
  from: do:missa/Tempora/Pent10-0:Graduale
  checksum: usruxgmd
  rows:
    te-decet:
      ends: ierusalem
      en: TODO
      es: TODO
      pt: TODO

deus-in-loco:
  from: do:missa/Tempora/Pent11-0:Introitus
  checksum: ivuhadxl
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO

exsultate-deo-adiutori-iucundum:
  from: do:missa/Tempora/Pent11-0:Graduale
  checksum: sybomdho
  rows:
    exsultate-deo:
      ends: cithara
      en: TODO
      es: TODO
      pt: TODO

honora-dominum-de-tua-substantia:
  from: do:missa/Tempora/Pent11-0:Communio
  checksum: xkdvojun
  rows:
    honora-dominum:
      en: TODO
      es: TODO
      pt: TODO

in-domino-laudabitur:
  from: do:missa/Tempora/Pent12-0:Graduale
  checksum: qoryupbx
  rows:
    in-domino:
      ends: laetentur
      en: TODO
      es: TODO
      pt: TODO

precatus-est-moyses-malignitate:
  from: do:missa/Tempora/Pent12-0:Offertorium
  checksum: gweiwttv
  rows:
    precatus-est:
      en: TODO
      es: TODO
      pt: TODO
    memento-abraham:
      en: TODO
      es: TODO
      pt: TODO
    et-placatus:
      en: TODO
      es: TODO
      pt: TODO

de-fructu-operum:
  from: do:missa/Tempora/Pent12-0:Communio
  checksum: qvvhazwi
  rows:
    de-fructu:
      en: TODO
      es: TODO
      pt: TODO

respice-domine-in-testamentum-obliviscaris:
  from: do:missa/Tempora/Pent13-0:Introitus
  checksum: pvftrsrj
  rows:
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO

ut-quid-deus:
  from: do:missa/Tempora/Pent13-0:Introitus
  checksum: ickalovc
  rows:
    ut-quid:
      en: TODO
      es: TODO
      pt: TODO

exsurge-domine-et-iudica:
  from: do:missa/Tempora/Pent13-0:Graduale
  checksum: ofwodlve
  rows:
    exsurge-domine:
      ends: tuorum
      en: TODO
      es: TODO
      pt: TODO

panem-de-caelo:
  from: do:missa/Tempora/Pent13-0:Communio
  checksum: nuubmzpd
  rows:
    panem-de:
      en: TODO
      es: TODO
      pt: TODO

protector-noster-aspice-melior:
  from: do:missa/Tempora/Pent14-0:Introitus
  checksum: mklmdhws
  rows:
    protector-noster:
      en: TODO
      es: TODO
      pt: TODO

primum-quaerite-regnum:
  from: do:missa/Tempora/Pent14-0:Communio
  checksum: ltgjikvh
  rows:
    primum-quaerite:
      en: TODO
      es: TODO
      pt: TODO

inclina-domine-aurem-sperantem:
  from: do:missa/Tempora/Pent15-0:Introitus
  checksum: incdktux
  rows:
    inclina-domine:
      en: TODO
      es: TODO
      pt: TODO

laetifica-animam-servi:
  from: do:missa/Tempora/Pent15-0:Introitus
  checksum: lhbqsemp
  rows:
    laetifica-animam:
      en: TODO
      es: TODO
      pt: TODO

quoniam-deus-magnus:
  from: do:missa/Tempora/Pent15-0:Graduale
  checksum: jezzuldt
  rows:
    quoniam-deus:
      ends: terram
      en: TODO
      es: TODO
      pt: TODO

miserere-mihi-domine-copiosus:
  from: do:missa/Tempora/Pent16-0:Introitus
  checksum: leaxmcmk
  rows:
    miserere-mihi:
      en: TODO
      es: TODO
      pt: TODO

inclina-domine-aurem-inops:
  from: do:missa/Tempora/Pent16-0:Introitus
  checksum: ptqtqjpv
  rows:
    inclina-domine:
      en: TODO
      es: TODO
      pt: TODO

cantate-domino-canticum-mirabilia:
  from: do:missa/Tempora/Pent16-0:Graduale
  checksum: uutqukkh
  rows:
    cantate-domino:
      ends: dominus
      en: TODO
      es: TODO
      pt: TODO

iustus-es-domine:
  from: do:missa/Tempora/Pent17-0:Introitus
  checksum: wecutszq
  rows:
    iustus-es:
      en: TODO
      es: TODO
      pt: TODO

domine-exaudi-orationem-clamor:
  from: do:missa/Tempora/Pent17-0:Graduale
  checksum: purifvnb
  rows:
    domine-exaudi:
      ends: perveniat
      en: TODO
      es: TODO
      pt: TODO

oravi-deum-meum:
  from: do:missa/Tempora/Pent17-0:Offertorium
  checksum: dakqtxpw
  rows:
    oravi-deum:
      en: TODO
      es: TODO
      pt: TODO

vovete-et-reddite:
  from: do:missa/Tempora/Pent17-0:Communio
  checksum: takbwsni
  rows:
    vovete-et:
      en: TODO
      es: TODO
      pt: TODO

da-pacem-domine:
  from: do:missa/Tempora/Pent18-0:Introitus
  checksum: nsnmeyiu
  rows:
    da-pacem:
      en: TODO
      es: TODO
      pt: TODO

sanctificavit-moyses-altare:
  from: do:missa/Tempora/Pent18-0:Offertorium
  checksum: uqabwqju
  rows:
    sanctificavit-moyses:
      en: TODO
      es: TODO
      pt: TODO

paratum-cor-meum:
  from: do:missa/Tempora/Pent20-0:Graduale
  checksum: kviauaha
  rows:
    paratum-cor:
      ends: mea
      en: TODO
      es: TODO
      pt: TODO

in-voluntate-tua-domine:
  from: do:missa/Tempora/Pent21-0:Introitus
  checksum: jkmzysmw
  rows:
    in-voluntate:
      en: TODO
      es: TODO
      pt: TODO
    tu-enim:
      en: TODO
      es: TODO
      pt: TODO

in-exitu-israel:
  from: do:missa/Tempora/Pent21-0:Graduale
  checksum: tgiigbqy
  rows:
    in-exitu:
      ends: barbaro
      en: TODO
      es: TODO
      pt: TODO

vir-erat-in-terra:
  from: do:missa/Tempora/Pent21-0:Offertorium
  checksum: rokmkifc
  rows:
    vir-erat:
      en: TODO
      es: TODO
      pt: TODO
    et-data:
      en: TODO
      es: TODO
      pt: TODO

in-salutari-tuo-anima:
  from: do:missa/Tempora/Pent21-0:Communio
  checksum: bwcrctvj
  rows:
    in-salutari:
      en: TODO
      es: TODO
      pt: TODO

si-iniquitates-observaveris-sustinebit:
  from: do:missa/Tempora/Pent22-0:Introitus
  checksum: epbahufi
  rows:
    si-iniquitates:
      en: TODO
      es: TODO
      pt: TODO

ecce-quam-bonum:
  from: do:missa/Tempora/Pent22-0:Graduale
  checksum: qzcahgtq
  rows:
    ecce-quam:
      en: TODO
      es: TODO
      pt: TODO

sicut-unguentum-in-capite:
  from: do:missa/Tempora/Pent22-0:Graduale
  checksum: fbwqqodm
  rows:
    sicut-unguentum:
      en: TODO
      es: TODO
      pt: TODO

qui-timent-dominum:
  from: do:missa/Tempora/Pent22-0:Graduale
  checksum: wzlehwer
  rows:
    qui-timent:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

recordare-mei-domine:
  from: do:missa/Tempora/Pent22-0:Offertorium
  checksum: zcxsppkb
  rows:
    recordare-mei:
      en: TODO
      es: TODO
      pt: TODO

ego-clamavi-quoniam-exaudisti:
  from: do:missa/Tempora/Pent22-0:Communio
  checksum: ppqijaes
  rows:
    ego-clamavi:
      en: TODO
      es: TODO
      pt: TODO

dicit-dominus-ego-cogito:
  from: do:missa/Tempora/Pent23-0:Introitus
  checksum: dnmotuda
  rows:
    dicit-dominus:
      en: TODO
      es: TODO
      pt: TODO

liberasti-nos-domine:
  from: do:missa/Tempora/Pent23-0:Graduale
  checksum: qkprjzed
  rows:
    liberasti-nos:
      en: TODO
      es: TODO
      pt: TODO

in-deo-laudabimur:
  from: do:missa/Tempora/Pent23-0:Graduale
  checksum: fnkmxqcj
  rows:
    in-deo:
      ends: saecula
      en: TODO
      es: TODO
      pt: TODO

de-profundis-clamavi-orationem:
  from: do:missa/Tempora/Pent23-0:Graduale
  checksum: jrubrfwd
  rows:
    de-profundis:
      ends: meam
      en: TODO
      es: TODO
      pt: TODO

de-profundis-clamavi-profundis:
  from: do:missa/Tempora/Pent23-0:Offertorium
  checksum: ehmnglnx
  rows:
    de-profundis:
      en: TODO
      es: TODO
      pt: TODO

amen-dico-vobis-petitis:
  from: do:missa/Tempora/Pent23-0:Communio
  checksum: ufjndjrl
  rows:
    amen-dico:
      en: TODO
      es: TODO
      pt: TODO

cum-clamarem-ad-dominum:
  from: do:missa/Tempora/Quadp3-4:Introitus
  reword: { Dum clamárem: Cum clamárem }
  checksum: mhlqibjt
  rows:
    dum-clamarem:
      en: TODO
      es: TODO
      pt: TODO
    iacta-cogitatum:
      en: TODO
      es: TODO
      pt: TODO
