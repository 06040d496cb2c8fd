sancte-paule-apostole:
  from: do:missa/Sancti/06-30:GradualeP
  checksum: bbjqnxtc
  rows:
    sancte-paule:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO

tu-es-vas-electionis:
  from: do:missa/Sancti/06-30:Tractus
  checksum: ikxwuriq
  rows:
    tu-es:
      en: TODO
      es: TODO
      pt: TODO

praedicator-veritatis-et-doctor:
  from: do:missa/Sancti/06-30:Tractus
  checksum: suzvzuvj
  rows:
    praedicator-veritatis:
      en: TODO
      es: TODO
      pt: TODO

per-te-omnes:
  from: do:missa/Sancti/06-30:Tractus
  checksum: kzogpipt
  rows:
    per-te:
      en: TODO
      es: TODO
      pt: TODO

intercede-pro-nobis:
  from: do:missa/Sancti/06-30:Tractus
  checksum: gmveyafm
  rows:
    intercede-pro:
      en: TODO
      es: TODO
      pt: TODO

factum-est-cor-meum:
  from: do:missa/Sancti/06-04:Introitus
  checksum: exgnmsbv
  rows:
    factum-est:
      en: TODO
      es: TODO
      pt: TODO

quemadmodum-desiderat-cervus:
  from: do:missa/Sancti/06-04:Graduale
  checksum: blfbignd
  rows:
    quemadmodum-desiderat:
      en: TODO
      es: TODO
      pt: TODO

sitivit-anima-mea-ad-deum:
  from: do:missa/Sancti/06-04:Graduale
  checksum: qdqbdwym
  rows:
    sitivit-anima:
      en: TODO
      es: TODO
      pt: TODO

defecit-caro-mea-et-cor:
  from: do:missa/Sancti/06-04:Graduale
  checksum: qglndwpm
  rows:
    defecit-caro:
      ends: aeternum
      en: TODO
      es: TODO
      pt: TODO

beatus-quem-elegisti:
  from: do:missa/Sancti/06-04:GradualeP
  checksum: vgpviyrd
  rows:
    beatus-quem:
      ends: tuis
      en: TODO
      es: TODO
      pt: TODO

dispersit-dedit-pauperibus:
  from: do:missa/Sancti/06-04:GradualeP
  checksum: zlngitye
  rows:
    dispersit-dedit:
      ends: saeculi
      en: TODO
      es: TODO
      pt: TODO

exsultabo-in-ierusalem:
  from: do:missa/Sancti/06-05:Introitus
  checksum: dogtslks
  rows:
    exsultabo-in:
      en: TODO
      es: TODO
      pt: TODO
    et-non:
      en: TODO
      es: TODO
      pt: TODO
    electi-mei:
      en: TODO
      es: TODO
      pt: TODO
    quia-semen:
      en: TODO
      es: TODO
      pt: TODO

deus-auribus-nostris-narraverunt:
  from: do:missa/Sancti/06-05:Introitus
  checksum: agzbuvcj
  rows:
    deus-auribus:
      en: TODO
      es: TODO
      pt: TODO

si-exprobramini-in-nomine:
  from: do:missa/Sancti/06-05:Graduale
  checksum: kmcclufx
  rows:
    si-exprobramini:
      ends: requiescet
      en: TODO
      es: TODO
      pt: TODO

declinabo-super-eum-quasi:
  from: do:missa/Sancti/06-05:Graduale
  checksum: fecynqig
  rows:
    declinabo-super:
      ends: gloriam
      en: TODO
      es: TODO
      pt: TODO

laetamini-cum-ierusalem:
  from: do:missa/Sancti/06-05:GradualeP
  checksum: vmhfdgdi
  rows:
    laetamini-cum:
      ends: dominum
      en: TODO
      es: TODO
      pt: TODO

videbitis-et-gaudebit:
  from: do:missa/Sancti/06-05:GradualeP
  checksum: wwlypesa
  rows:
    videbitis-et:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

qui-vicerit-dabo:
  from: do:missa/Sancti/06-05:Communio
  checksum: amafwxto
  rows:
    qui-vicerit:
      en: TODO
      es: TODO
      pt: TODO

misericordias-tuas-domine:
  from: do:missa/Sancti/06-09:Graduale
  checksum: jajnzwbs
  rows:
    misericordias-tuas:
      ends: progenie
      en: TODO
      es: TODO
      pt: TODO

in-omnem-terram:
  from: do:missa/Sancti/06-11:Graduale
  checksum: evkpyigo
  rows:
    in-omnem:
      en: TODO
      es: TODO
      pt: TODO

vindica-domine-sanguinem:
  from: do:missa/Sancti/06-12o:Graduale
  checksum: hfztampi
  rows:
    vindica-domine:
      en: TODO
      es: TODO
      pt: TODO

posuerunt-mortalia-servorum:
  from: do:missa/Sancti/06-12o:Graduale
  checksum: ecmwfcns
  rows:
    posuerunt-mortalia:
      en: TODO
      es: TODO
      pt: TODO

posuerunt-mortalia-servorum-brachii:
  from: do:missa/Sancti/06-12o:Communio
  checksum: ptbjlfkh
  rows:
    posuerunt-mortalia:
      en: TODO
      es: TODO
      pt: TODO

inveni-david-servum-unxi:
  from: do:missa/Sancti/06-14:Graduale
  checksum: huqkgbgk
  rows:
    inveni-david:
      ends: eum
      en: TODO
      es: TODO
      pt: TODO

multae-tribulationes-iustorum:
  from: do:missa/Sancti/06-15:Introitus
  checksum: tfrxlpjf
  rows:
    multae-tribulationes:
      en: TODO
      es: TODO
      pt: TODO

exsultabunt-sancti-in-gloria-laetabuntur:
  from: do:missa/Sancti/06-15:Graduale
  checksum: bhhuyoqg
  rows:
    exsultabunt-sancti:
      en: TODO
      es: TODO
      pt: TODO

cantate-domino-canticum-laus:
  from: do:missa/Sancti/06-15:Graduale
  checksum: qxbruvqk
  rows:
    cantate-domino:
      en: TODO
      es: TODO
      pt: TODO

haec-est-vera-violari:
  from: do:missa/Sancti/06-18t:Graduale
  checksum: gqnrwldq
  rows:
    haec-est:
      ends: dominum
      en: TODO
      es: TODO
      pt: TODO

loquetur-dominus-pacem:
  from: do:missa/Sancti/06-19o:Introitus
  checksum: cjqcqjzl
  rows:
    loquetur-dominus:
      en: TODO
      es: TODO
      pt: TODO

minuisti-eum-paulo:
  from: do:missa/Sancti/06-21:Introitus
  checksum: njkpvncm
  rows:
    minuisti-eum:
      en: TODO
      es: TODO
      pt: TODO

domine-spes-mea-a-iuventute:
  from: do:missa/Sancti/06-21:Graduale
  checksum: glcihhrh
  rows:
    domine-spes:
      en: TODO
      es: TODO
      pt: TODO

me-autem-propter:
  from: do:missa/Sancti/06-21:Graduale
  checksum: jzcrrpjv
  rows:
    me-autem:
      en: TODO
      es: TODO
      pt: TODO

deus-docuisti-me-a-iuventute:
  from: do:missa/Sancti/06-21:GradualeP
  checksum: mwkxaqff
  rows:
    deus-docuisti:
      ends: tua
      en: TODO
      es: TODO
      pt: TODO

panem-caeli-dedit:
  from: do:missa/Sancti/06-21:Communio
  checksum: naicrddj
  rows:
    panem-caeli:
      en: TODO
      es: TODO
      pt: TODO

ne-timeas-zacharia:
  from: do:missa/Sancti/06-23:Introitus
  checksum: gykrclyt
  rows:
    ne-timeas:
      en: TODO
      es: TODO
      pt: TODO
    et-spiritu:
      en: TODO
      es: TODO
      pt: TODO

fuit-homo-missus:
  from: do:missa/Sancti/06-23:Graduale
  checksum: czssesdi
  rows:
    fuit-homo:
      en: TODO
      es: TODO
      pt: TODO

hic-venit-ut-testimonium:
  from: do:missa/Sancti/06-23:Graduale
  checksum: xqttxouo
  rows:
    hic-venit:
      en: TODO
      es: TODO
      pt: TODO

de-ventre-matris:
  from: do:missa/Sancti/06-24:Introitus
  checksum: xukcmusd
  rows:
    de-ventre:
      en: TODO
      es: TODO
      pt: TODO

priusquam-te-formarem:
  from: do:missa/Sancti/06-24:Graduale
  checksum: xpxctsyk
  rows:
    priusquam-te:
      en: TODO
      es: TODO
      pt: TODO

misit-dominus-manum:
  from: do:missa/Sancti/06-24:Graduale
  checksum: pwhgwqce
  rows:
    misit-dominus:
      en: TODO
      es: TODO
      pt: TODO

tu-puer-propheta:
  from: do:missa/Sancti/06-24:Graduale
  checksum: fmbzykkj
  rows:
    tu-puer:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

tu-puer-propheta-praeibis:
  from: do:missa/Sancti/06-24:Communio
  checksum: ogvvnujb
  rows:
    tu-puer:
      en: TODO
      es: TODO
      pt: TODO

gloriabuntur-in-te-omnes:
  from: do:missa/Sancti/06-26:Offertorium
  checksum: gabrtwmr
  rows:
    gloriabuntur-in:
      en: TODO
      es: TODO
      pt: TODO

dicit-dominus-petro:
  from: do:missa/Sancti/06-28r:Introitus
  checksum: vzirskqu
  rows:
    dicit-dominus:
      en: TODO
      es: TODO
      pt: TODO
    cum-autem:
      en: TODO
      es: TODO
      pt: TODO
    hoc-autem:
      en: TODO
      es: TODO
      pt: TODO

simon-ioannis-diligis:
  from: do:missa/Sancti/06-28r:Communio
  checksum: qpwxgxuk
  rows:
    simon-ioannis:
      en: TODO
      es: TODO
      pt: TODO

nunc-scio-vere:
  from: do:missa/Sancti/06-29:Introitus
  checksum: kbqjhfhy
  rows:
    nunc-scio:
      en: TODO
      es: TODO
      pt: TODO

pro-patribus-tuis:
  from: do:missa/Sancti/06-29:Graduale
  checksum: bzenrbea
  rows:
    pro-patribus:
      ends: confitebuntur tibi
      en: TODO
      es: TODO
      pt: TODO

lex-veritatis-fuit:
  from: do:missa/Sancti/06-28:Introitus
  checksum: iwesgcjq
  rows:
    lex-veritatis:
      en: TODO
      es: TODO
      pt: TODO

propter-fratres-meos:
  from: do:missa/Sancti/06-28:Graduale
  checksum: ddjiules
  rows:
    propter-fratres:
      en: TODO
      es: TODO
      pt: TODO

custodi-innocentiam-et-vide:
  from: do:missa/Sancti/06-28:Graduale
  checksum: itqvvdqm
  rows:
    custodi-innocentiam:
      en: TODO
      es: TODO
      pt: TODO

in-multitudine-presbyterorum:
  from: do:missa/Sancti/06-28:Graduale
  checksum: noejzwcr
  rows:
    in-multitudine:
      ends: audire
      en: TODO
      es: TODO
      pt: TODO

apud-dominum-gressus:
  from: do:missa/Sancti/06-28:Tractus
  checksum: vdtvgpvq
  rows:
    apud-dominum:
      en: TODO
      es: TODO
      pt: TODO

doctrinam-quasi-ante:
  from: do:missa/Sancti/06-28:Offertorium
  checksum: apouidzz
  rows:
    doctrinam-quasi:
      en: TODO
      es: TODO
      pt: TODO

videte-quoniam-non-soli:
  from: do:missa/Sancti/06-28:Communio
  checksum: mrcfbvtc
  rows:
    videte-quoniam:
      en: TODO
      es: TODO
      pt: TODO
