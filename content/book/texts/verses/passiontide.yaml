iudica-me-deus:
  from: do:missa/Tempora/Quad5-0:Introitus
  checksum: flksrszn
  rows:
    iudica-me:
      en: TODO
      es: TODO
      pt: TODO

emitte-lucem-tuam:
  from: do:missa/Tempora/Quad5-0:Introitus
  checksum: kzfbxmau
  rows:
    emitte-lucem:
      en: 'Send forth Thy light and Thy truth:'
      es: 'Envía tu luz y tu verdad:'
      pt: 'Enviai a vossa luz e a vossa verdade:'
    ipsa-me:
      en: they have led me and brought me to Thy holy mountain, and into Thy tabernacles.
      es: ellas me guiaron y me condujeron a tu monte santo y a tus tabernáculos.
      pt: elas me guiaram e me conduziram ao vosso monte santo e aos vossos tabernáculos.

eripe-me-domine:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: zdxzylts
  rows:
    eripe-me:
      en: TODO
      es: TODO
      pt: TODO

liberator-meus-domine:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: vychagag
  rows:
    liberator-meus:
      en: TODO
      es: TODO
      pt: TODO

saepe-expugnaverunt-me-a-iuventute:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: tltjzlie
  rows:
    saepe-expugnaverunt:
      en: TODO
      es: TODO
      pt: TODO

dicat-nunc-israel:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: bieetbpt
  rows:
    dicat-nunc:
      en: TODO
      es: TODO
      pt: TODO

etenim-non-potuerunt:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: nrnnrlow
  rows:
    etenim-non:
      en: TODO
      es: TODO
      pt: TODO

prolongaverunt-iniquitates-suas:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: lnyuvdzk
  rows:
    prolongaverunt-iniquitates:
      en: TODO
      es: TODO
      pt: TODO

confitebor-tibi-domine-retribue:
  from: do:missa/Tempora/Quad5-0:Offertorium
  checksum: guertduh
  rows:
    confitebor-tibi:
      en: TODO
      es: TODO
      pt: TODO

hoc-corpus-quod:
  from: do:missa/Tempora/Quad5-0:Communio
  checksum: hlnekdhs
  rows:
    hoc-corpus:
      en: TODO
      es: TODO
      pt: TODO

miserere-mihi-domine:
  from: do:missa/Tempora/Quad5-1:Introitus
  checksum: qdypxfif
  rows:
    miserere-mihi:
      en: TODO
      es: TODO
      pt: TODO

conculcaverunt-me-inimici:
  from: do:missa/Tempora/Quad5-1:Introitus
  checksum: vcfvcmqd
  rows:
    conculcaverunt-me:
      en: TODO
      es: TODO
      pt: TODO

deus-exaudi-orationem:
  from: do:missa/Tempora/Quad5-1:Graduale
  checksum: mshvkdxk
  rows:
    deus-exaudi:
      en: TODO
      es: TODO
      pt: TODO

deus-in-nomine-salvum:
  from: do:missa/Tempora/Quad5-1:Graduale
  checksum: hlsetffd
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO

domine-convertere-et-eripe:
  from: do:missa/Tempora/Quad5-1:Offertorium
  checksum: zmcnfazm
  rows:
    domine-convertere:
      en: TODO
      es: TODO
      pt: TODO

dominus-virtutum-ipse:
  from: do:missa/Tempora/Quad5-1:Communio
  checksum: zscequkw
  rows:
    dominus-virtutum:
      en: TODO
      es: TODO
      pt: TODO

exspecta-dominum-viriliter:
  from: do:missa/Tempora/Quad5-2:Introitus
  checksum: dknezrmt
  rows:
    exspecta-dominum:
      en: TODO
      es: TODO
      pt: TODO

discerne-causam-meam:
  from: do:missa/Tempora/Quad5-2:Graduale
  checksum: jakvwgpl
  rows:
    discerne-causam:
      en: TODO
      es: TODO
      pt: TODO

emitte-lucem-tuam-deduxerunt:
  from: do:missa/Tempora/Quad5-2:Graduale
  checksum: ynwsbzki
  rows:
    emitte-lucem:
      en: TODO
      es: TODO
      pt: TODO

sperent-in-te-omnes:
  from: do:missa/Tempora/Quad5-2:Offertorium
  checksum: qqlvixea
  rows:
    sperent-in:
      en: TODO
      es: TODO
      pt: TODO

redime-me-deus:
  from: do:missa/Tempora/Quad5-2:Communio
  checksum: rgqaatnf
  rows:
    redime-me:
      en: TODO
      es: TODO
      pt: TODO

liberator-meus-de-gentibus:
  from: do:missa/Tempora/Quad5-3:Introitus
  checksum: tpnmolpk
  rows:
    liberator-meus:
      en: TODO
      es: TODO
      pt: TODO

diligam-te-domine-liberator:
  from: do:missa/Tempora/Quad5-3:Introitus
  checksum: xhpzpzkg
  rows:
    diligam-te:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-meus-abstraxisti:
  from: do:missa/Tempora/Quad5-3:Graduale
  checksum: kqcoatwn
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO

eripe-me-de-inimicis:
  from: do:missa/Tempora/Quad5-3:Offertorium
  checksum: xptcvpbn
  rows:
    eripe-me:
      en: TODO
      es: TODO
      pt: TODO

lavabo-inter-innocentes:
  from: do:missa/Tempora/Quad5-3:Communio
  checksum: inkvhbhc
  rows:
    lavabo-inter:
      en: TODO
      es: TODO
      pt: TODO

omnia-quae-fecisti:
  from: do:missa/Tempora/Quad5-4:Introitus
  checksum: efjuukiy
  rows:
    omnia-quae:
      en: TODO
      es: TODO
      pt: TODO

tollite-hostias-et-introite:
  from: do:missa/Tempora/Quad5-4:Graduale
  checksum: zieaqupj
  rows:
    tollite-hostias:
      en: TODO
      es: TODO
      pt: TODO

revelabit-dominus-condensa:
  from: do:missa/Tempora/Quad5-4:Graduale
  checksum: vobpirnc
  rows:
    revelabit-dominus:
      en: TODO
      es: TODO
      pt: TODO

super-flumina-babylonis:
  from: do:missa/Tempora/Quad5-4:Offertorium
  checksum: xoyrodrt
  rows:
    super-flumina:
      en: TODO
      es: TODO
      pt: TODO

memento-verbi-tui-servo:
  from: do:missa/Tempora/Quad5-4:Communio
  checksum: txpzssuf
  rows:
    memento-verbi:
      en: TODO
      es: TODO
      pt: TODO

miserere-mihi-domine-tribulor:
  from: do:missa/Tempora/Quad5-5Feria:Introitus
  checksum: oetklxve
  rows:
    miserere-mihi:
      en: TODO
      es: TODO
      pt: TODO

in-te-domine-speravi:
  from: do:missa/Tempora/Quad5-5Feria:Introitus
  checksum: hsiurwvq
  rows:
    in-te:
      en: TODO
      es: TODO
      pt: TODO

pacifice-loquebantur-mihi:
  from: do:missa/Tempora/Quad5-5Feria:Graduale
  checksum: oepfgyha
  rows:
    pacifice-loquebantur:
      en: TODO
      es: TODO
      pt: TODO

vidisti-domine-ne-sileas:
  from: do:missa/Tempora/Quad5-5Feria:Graduale
  checksum: hmwqpsde
  rows:
    vidisti-domine:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-domine-respondebo:
  from: do:missa/Tempora/Quad5-5Feria:Offertorium
  checksum: fagrcgqk
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

ne-tradideris-me-domine:
  from: do:missa/Tempora/Quad5-5Feria:Communio
  checksum: bcvfdzfl
  rows:
    ne-tradideris:
      en: TODO
      es: TODO
      pt: TODO

domine-ne-longe:
  from: do:missa/Tempora/Quad6-0r:Introitus
  checksum: nkwmynkj
  rows:
    domine-ne:
      en: TODO
      es: TODO
      pt: TODO

deus-deus-meus:
  from: do:missa/Tempora/Quad6-0r:Introitus
  checksum: mvesvcoc
  rows:
    deus-deus:
      en: TODO
      es: TODO
      pt: TODO

tenuisti-manum-dexteram:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: iftvvhwp
  rows:
    tenuisti-manum:
      en: TODO
      es: TODO
      pt: TODO

quam-bonus-israel:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: yncybsea
  rows:
    quam-bonus:
      en: TODO
      es: TODO
      pt: TODO

deus-deus-meus-dereliquisti:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: riwnmloq
  rows:
    deus-deus:
      en: TODO
      es: TODO
      pt: TODO

longe-a-salute:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: gznivqkg
  rows:
    longe-a:
      en: TODO
      es: TODO
      pt: TODO

deus-meus-clamabo:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: eafisfer
  rows:
    deus-meus-clamabo:
      en: TODO
      es: TODO
      pt: TODO

tu-autem-in-sancto:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: nmguqbjb
  rows:
    tu-autem:
      en: TODO
      es: TODO
      pt: TODO

in-te-speraverunt:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: mgjdnhag
  rows:
    in-te:
      en: TODO
      es: TODO
      pt: TODO

ad-te-clamaverunt:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: mubpepgq
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

ego-autem-sum-vermis:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: rzdjmbsw
  rows:
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO

omnes-qui-videbant:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: nqtipzwo
  rows:
    omnes-qui:
      en: TODO
      es: TODO
      pt: TODO

speravit-in-domino:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: jfkahasf
  rows:
    speravit-in:
      en: TODO
      es: TODO
      pt: TODO

ipsi-vero-consideraverunt:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: rduyqboa
  rows:
    ipsi-vero:
      en: TODO
      es: TODO
      pt: TODO

libera-me-de-ore-leonis:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: frntzbdn
  rows:
    libera-me:
      en: TODO
      es: TODO
      pt: TODO

qui-timetis-dominum:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: knnyzjpn
  rows:
    qui-timetis:
      en: TODO
      es: TODO
      pt: TODO

annuntiabitur-domino-generatio:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: enxydfrm
  rows:
    annuntiabitur-domino:
      en: TODO
      es: TODO
      pt: TODO

populo-qui-nascetur:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: ejbdpjxw
  rows:
    populo-qui:
      en: TODO
      es: TODO
      pt: TODO

improperium-exspectavit-cor-meum:
  from: do:missa/Tempora/Quad6-0r:Offertorium
  checksum: mnlgfoby
  rows:
    improperium-exspectavit:
      en: TODO
      es: TODO
      pt: TODO
    et-dederunt:
      en: TODO
      es: TODO
      pt: TODO

pater-si-non-potest:
  from: do:missa/Tempora/Quad6-0r:Communio
  checksum: guawafap
  rows:
    pater-si:
      en: TODO
      es: TODO
      pt: TODO

iudica-domine-nocentes:
  from: do:missa/Tempora/Quad6-1:Introitus
  checksum: uyucwkmh
  rows:
    iudica-domine:
      en: TODO
      es: TODO
      pt: TODO

effunde-frameam-et-conclude:
  from: do:missa/Tempora/Quad6-1:Introitus
  checksum: sriebvcd
  rows:
    effunde-frameam:
      en: TODO
      es: TODO
      pt: TODO

exsurge-domine-et-intende:
  from: do:missa/Tempora/Quad6-1:Graduale
  checksum: uuaabmnm
  rows:
    exsurge-domine:
      en: TODO
      es: TODO
      pt: TODO

effunde-frameam-et-conclude-persequuntur:
  from: do:missa/Tempora/Quad6-1:Graduale
  checksum: kkbshwth
  rows:
    effunde-frameam:
      en: TODO
      es: TODO
      pt: TODO

eripe-me-de-inimicis-confugi:
  from: do:missa/Tempora/Quad6-1:Offertorium
  checksum: jwhnygsp
  rows:
    eripe-me:
      en: TODO
      es: TODO
      pt: TODO

erubescant-et-revereantur:
  from: do:missa/Tempora/Quad6-1:Communio
  checksum: ukbpugum
  rows:
    erubescant-et:
      en: TODO
      es: TODO
      pt: TODO

nos-autem-gloriari:
  from: do:missa/Tempora/Quad6-2:Introitus
  checksum: zpczqery
  rows:
    nos-autem:
      en: TODO
      es: TODO
      pt: TODO

deus-misereatur-nostri:
  from: do:missa/Tempora/Quad6-2:Introitus
  checksum: blffyxpc
  rows:
    deus-misereatur:
      en: TODO
      es: TODO
      pt: TODO

ego-autem-dum-mihi:
  from: do:missa/Tempora/Quad6-2:Graduale
  checksum: qxjahzmu
  rows:
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO

iudica-domine-nocentes-expugna:
  from: do:missa/Tempora/Quad6-2:Graduale
  checksum: teyupsca
  rows:
    iudica-domine:
      en: TODO
      es: TODO
      pt: TODO

custodi-me-domine-peccatoris:
  from: do:missa/Tempora/Quad6-2:Offertorium
  checksum: gjzkcpoh
  rows:
    custodi-me:
      en: TODO
      es: TODO
      pt: TODO

adversum-me-exercebantur:
  from: do:missa/Tempora/Quad6-2:Communio
  checksum: zfkbnayj
  rows:
    adversum-me:
      en: TODO
      es: TODO
      pt: TODO

in-nomine-iesu-infernorum:
  from: do:missa/Tempora/Quad6-3:Introitus
  checksum: tlwklsxu
  rows:
    in-nomine:
      en: TODO
      es: TODO
      pt: TODO

domine-exaudi-orationem:
  from: do:missa/Tempora/Quad6-3:Introitus
  checksum: hwilaktg
  rows:
    domine-exaudi:
      en: TODO
      es: TODO
      pt: TODO

ne-avertas-faciem:
  from: do:missa/Tempora/Quad6-3:GradualeL1
  checksum: ayyfggjc
  rows:
    ne-avertas:
      en: TODO
      es: TODO
      pt: TODO

salvum-me-fac-deus:
  from: do:missa/Tempora/Quad6-3:GradualeL1
  checksum: rzdhfryk
  rows:
    salvum-me:
      en: TODO
      es: TODO
      pt: TODO

ne-avertas-faciem-tribulor:
  from: do:missa/Tempora/Quad6-3:Graduale
  checksum: vrmhuhzp
  rows:
    ne-avertas:
      en: TODO
      es: TODO
      pt: TODO

in-quacumque-die-invocavero:
  from: do:missa/Tempora/Quad6-3:Graduale
  line: 3
  checksum: godgdblt
  rows:
    in-quacumque:
      en: TODO
      es: TODO
      pt: TODO

quia-defecerunt-sicut:
  from: do:missa/Tempora/Quad6-3:Graduale
  checksum: obspeysw
  rows:
    quia-defecerunt:
      en: TODO
      es: TODO
      pt: TODO

percussus-sum-sicut:
  from: do:missa/Tempora/Quad6-3:Graduale
  checksum: gftqkxhv
  rows:
    percussus-sum:
      en: TODO
      es: TODO
      pt: TODO

tu-exsurgens-domine:
  from: do:missa/Tempora/Quad6-3:Graduale
  checksum: yazilnbr
  rows:
    tu-exsurgens:
      en: TODO
      es: TODO
      pt: TODO

domine-exaudi-orationem-perveniat:
  from: do:missa/Tempora/Quad6-3:Offertorium
  checksum: ioyafaoh
  rows:
    domine-exaudi:
      en: TODO
      es: TODO
      pt: TODO

potum-meum-cum-fletu:
  from: do:missa/Tempora/Quad6-3:Communio
  checksum: moxucwnw
  rows:
    potum-meum:
      en: TODO
      es: TODO
      pt: TODO

christus-factus-est-pro-nobis:
  from: do:missa/Tempora/Quad6-4:Graduale
  checksum: vxhktsfp
  rows:
    christus-factus:
      en: TODO
      es: TODO
      pt: TODO

propter-quod-et-deus:
  from: do:missa/Tempora/Quad6-4:Graduale
  checksum: dkkaeonn
  rows:
    propter-quod:
      en: TODO
      es: TODO
      pt: TODO

dominus-iesus-postquam:
  from: do:missa/Tempora/Quad6-4:Communio
  checksum: ndaxhieh
  rows:
    dominus-iesus:
      en: TODO
      es: TODO
      pt: TODO

stabant-iuxta-crucem:
  from: do:missa/Tempora/Quad5-5:Introitus
  checksum: dqzumgvn
  rows:
    stabant-iuxta:
      en: TODO
      es: TODO
      pt: TODO

mulier-ecce-filius:
  from: do:missa/Tempora/Quad5-5:Introitus
  checksum: pmggqgmd
  rows:
    mulier-ecce:
      en: TODO
      es: TODO
      pt: TODO

felices-sensus-beatae:
  from: do:missa/Tempora/Quad5-5:Communio
  checksum: amdcufwr
  rows:
    felices-sensus:
      en: TODO
      es: TODO
      pt: TODO
