requiem-aeternam-dona:
  from: do:missa/Commune/C9:Introitus
  checksum: gzamlegu
  rows:
    requiem-aeternam:
      en: TODO
      es: TODO
      pt: TODO

te-decet-hymnus-reddetur:
  from: do:missa/Commune/C9:Introitus
  checksum: xnfkxurg
  rows:
    te-decet:
      en: TODO
      es: TODO
      pt: TODO

in-memoria-aeterna:
  from: do:missa/Commune/C9:Graduale
  checksum: rvyaptvs
  rows:
    in-memoria:
      en: TODO
      es: TODO
      pt: TODO

absolve-domine-animas:
  from: do:missa/Commune/C9:Graduale
  checksum: fipzzdvu
  rows:
    absolve-domine:
      en: TODO
      es: TODO
      pt: TODO

et-gratia-tua-illis:
  from: do:missa/Commune/C9:Graduale
  checksum: ldhnroef
  rows:
    et-gratia:
      en: TODO
      es: TODO
      pt: TODO

et-lucis-aeternae:
  from: do:missa/Commune/C9:Graduale
  checksum: xcgpmbqz
  rows:
    et-lucis:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe:
  from: do:missa/Commune/C9:Offertorium
  checksum: rwfivgll
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    libera-eas:
      en: TODO
      es: TODO
      pt: TODO
    sed-signifer:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

hostias-et-preces:
  from: do:missa/Commune/C9:Offertorium
  checksum: lhlnoxnh
  rows:
    hostias-et:
      en: TODO
      es: TODO
      pt: TODO
    fac-eas:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

lux-aeterna-luceat:
  from: do:missa/Commune/C9:Communio
  checksum: qaervdgn
  rows:
    lux-aeterna:
      ends: es
      en: TODO
      es: TODO
      pt: TODO

requiem-aeternam-dona-pius:
  from: do:missa/Commune/C9:Communio
  checksum: tlviwpgd
  rows:
    requiem-aeternam:
      ends: es
      en: TODO
      es: TODO
      pt: TODO

deus-misereatur-nostri-cognoscamus:
  from: do:missa/Commune/Propaganda:Introitus
  checksum: bkescqwr
  rows:
    deus-misereatur:
      en: TODO
      es: TODO
      pt: TODO

confiteantur-tibi-populi:
  from: do:missa/Commune/Propaganda:Introitus
  checksum: vtmfcmja
  rows:
    confiteantur-tibi:
      en: TODO
      es: TODO
      pt: TODO

confiteantur-tibi-populi-confiteantur:
  from: do:missa/Commune/Propaganda:Graduale
  checksum: dojfaxmf
  rows:
    confiteantur-tibi:
      en: TODO
      es: TODO
      pt: TODO

benedicat-nos-deus:
  from: do:missa/Commune/Propaganda:Graduale
  checksum: mbyuwptp
  rows:
    benedicat-nos:
      en: TODO
      es: TODO
      pt: TODO

iubilate-deo-omnis-introite:
  from: do:missa/Commune/Propaganda:Graduale
  checksum: hmndysyt
  rows:
    iubilate-deo:
      ends: exsultatione
      en: TODO
      es: TODO
      pt: TODO

scitote-quoniam-dominus:
  from: do:missa/Commune/Propaganda:GradualeP
  checksum: twaygzdp
  rows:
    scitote-quoniam:
      ends: ipsi nos
      en: TODO
      es: TODO
      pt: TODO

annuntiate-inter-gentes:
  from: do:missa/Commune/Propaganda:Tractus
  checksum: lkwpiyxz
  rows:
    annuntiate-inter:
      en: TODO
      es: TODO
      pt: TODO

quoniam-magnus-dominus:
  from: do:missa/Commune/Propaganda:Tractus
  checksum: zevmpfxa
  rows:
    quoniam-magnus:
      en: TODO
      es: TODO
      pt: TODO

quoniam-omnes-dii-gentium:
  from: do:missa/Commune/Propaganda:Tractus
  checksum: jcrvflqy
  rows:
    quoniam-omnes:
      en: TODO
      es: TODO
      pt: TODO

afferte-domino-patriae:
  from: do:missa/Commune/Propaganda:Offertorium
  checksum: qvrysxwe
  rows:
    afferte-domino:
      en: TODO
      es: TODO
      pt: TODO

laudate-dominum-omnes-confirmata:
  from: do:missa/Commune/Propaganda:Communio
  checksum: yodroezo
  rows:
    laudate-dominum:
      en: TODO
      es: TODO
      pt: TODO

si-diligis-me-simon:
  from: do:missa/Commune/C4b:Introitus
  checksum: birludrv
  rows:
    si-diligis:
      en: TODO
      es: TODO
      pt: TODO

exaltent-eum-in-ecclesia:
  from: do:missa/Commune/Coronatio:Graduale
  checksum: ihzgorcy
  rows:
    exaltent-eum:
      en: TODO
      es: TODO
      pt: TODO

tu-es-petrus:
  from: do:missa/Commune/Coronatio:Graduale
  checksum: vbobnvrs
  rows:
    tu-es:
      ends: meam
      en: TODO
      es: TODO
      pt: TODO

constitues-eos-principes:
  from: do:missa/Commune/C4b:GradualeP
  checksum: xklkqwaz
  rows:
    constitues-eos:
      ends: domine
      en: TODO
      es: TODO
      pt: TODO

annuntiavi-iustitiam-tuam:
  from: do:missa/Commune/C4b:Tractus
  checksum: kolwlfiw
  rows:
    annuntiavi-iustitiam:
      en: TODO
      es: TODO
      pt: TODO

iustitiam-tuam-non-abscondi:
  from: do:missa/Commune/C4b:Tractus
  checksum: evuivaax
  rows:
    iustitiam-tuam-non:
      en: TODO
      es: TODO
      pt: TODO

non-abscondi-misericordiam:
  from: do:missa/Commune/C4b:Tractus
  checksum: gdghzvxy
  rows:
    non-abscondi-misericordiam:
      en: TODO
      es: TODO
      pt: TODO

ecce-dedi-verba:
  from: do:missa/Commune/C4b:Offertorium
  checksum: ianplvqb
  rows:
    ecce-dedi:
      en: TODO
      es: TODO
      pt: TODO

in-medio-ecclesiae:
  from: do:missa/Commune/C4a:Introitus
  checksum: patdjjvs
  rows:
    in-medio:
      en: TODO
      es: TODO
      pt: TODO

os-iusti-meditabitur:
  from: do:missa/Commune/C4a:Graduale
  checksum: rozzdpib
  rows:
    os-iusti:
      en: TODO
      es: TODO
      pt: TODO

lex-dei-eius:
  from: do:missa/Commune/C4a:Graduale
  checksum: ltxsmzja
  rows:
    lex-dei:
      en: TODO
      es: TODO
      pt: TODO

amavit-eum-dominus:
  from: do:missa/Commune/C4a:Graduale
  checksum: roxizpew
  rows:
    amavit-eum:
      ends: induit eum
      en: TODO
      es: TODO
      pt: TODO

iustus-germinabit-sicut:
  from: do:missa/Commune/C4a:GradualeP
  checksum: ihdpdjdh
  rows:
    iustus-germinabit:
      ends: dominum
      en: TODO
      es: TODO
      pt: TODO

beatus-vir-qui-timet:
  from: do:missa/Commune/C4a:Tractus
  checksum: bdhudflb
  rows:
    beatus-vir:
      en: TODO
      es: TODO
      pt: TODO

potens-in-terra:
  from: do:missa/Commune/C4a:Tractus
  checksum: rmvxtbda
  rows:
    potens-in:
      en: TODO
      es: TODO
      pt: TODO

gloria-et-divitiae:
  from: do:missa/Commune/C4a:Tractus
  checksum: gvppyzho
  rows:
    gloria-et:
      en: TODO
      es: TODO
      pt: TODO

iustus-ut-palma:
  from: do:missa/Commune/C4a:Offertorium
  checksum: avikmmih
  rows:
    iustus-ut:
      en: TODO
      es: TODO
      pt: TODO

fidelis-servus-et-prudens:
  from: do:missa/Commune/C4:Communio
  checksum: mqmltlhi
  rows:
    fidelis-servus:
      en: TODO
      es: TODO
      pt: TODO

in-virtute-tua-domine:
  from: do:missa/Commune/C2a:Introitus
  checksum: ljaleiex
  rows:
    in-virtute:
      en: TODO
      es: TODO
      pt: TODO

quoniam-praevenisti-eum-in-benedictionibus:
  from: do:missa/Commune/C2a:Introitus
  checksum: khhmuzvk
  rows:
    quoniam-praevenisti:
      en: TODO
      es: TODO
      pt: TODO

protexisti-me-deus:
  from: do:missa/Commune/C2p:Introitus
  checksum: elcrrsal
  rows:
    protexisti-me:
      ends: iniquitatem
      en: TODO
      es: TODO
      pt: TODO

exaudi-deus-orationem-deprecor:
  from: do:missa/Commune/C2p:Introitus
  checksum: onvicjfy
  rows:
    exaudi-deus:
      en: TODO
      es: TODO
      pt: TODO

posuisti-domine-super:
  from: do:missa/Commune/C2a:Graduale
  checksum: zzhfblqi
  rows:
    posuisti-domine:
      ends: pretioso
      en: TODO
      es: TODO
      pt: TODO

confitebuntur-caeli-mirabilia:
  from: do:missa/Commune/C2p:Graduale
  checksum: pgshblqr
  rows:
    confitebuntur-caeli:
      ends: sanctorum
      en: TODO
      es: TODO
      pt: TODO

desiderium-animae-eius:
  from: do:missa/Commune/C2a:Tractus
  checksum: gwjbnwix
  rows:
    desiderium-animae:
      en: TODO
      es: TODO
      pt: TODO

quoniam-praevenisti-eum-in-benedictionibus-dulcedinis:
  from: do:missa/Commune/C2a:Tractus
  checksum: zowbyngc
  rows:
    quoniam-praevenisti:
      en: TODO
      es: TODO
      pt: TODO

posuisti-in-capite:
  from: do:missa/Commune/C2a:Tractus
  checksum: wquaslkl
  rows:
    posuisti-in:
      en: TODO
      es: TODO
      pt: TODO

gloria-et-honore:
  from: do:missa/Commune/C2a:Offertorium
  checksum: jhpzfmbx
  rows:
    gloria-et:
      en: TODO
      es: TODO
      pt: TODO

confitebuntur-caeli-mirabilia-veritatem:
  from: do:missa/Commune/C2p:Offertorium
  checksum: vmfncllw
  rows:
    confitebuntur-caeli:
      ends: sanctorum
      en: TODO
      es: TODO
      pt: TODO

qui-vult-venire:
  from: do:missa/Commune/C2a:Communio
  checksum: iklwktio
  rows:
    qui-vult:
      en: TODO
      es: TODO
      pt: TODO

laetabitur-iustus-in-domino:
  from: do:missa/Commune/C2p:Communio
  checksum: bhfcdftm
  rows:
    laetabitur-iustus:
      ends: corde
      en: TODO
      es: TODO
      pt: TODO

iustus-ut-palma-plantatus:
  from: do:missa/Commune/C5-1:Introitus
  checksum: jzjbppdj
  rows:
    iustus-ut:
      en: TODO
      es: TODO
      pt: TODO

beatus-vir-qui-suffert:
  from: do:missa/Commune/C5:GradualeP
  checksum: cdkftfuy
  rows:
    beatus-vir:
      ends: vitae
      en: TODO
      es: TODO
      pt: TODO

os-iusti-meditabitur-loquetur:
  from: do:missa/Commune/C5:Introitus
  checksum: gjrswstf
  rows:
    os-iusti:
      en: TODO
      es: TODO
      pt: TODO

noli-aemulari-in-malignantibus:
  from: do:missa/Commune/C5:Introitus
  checksum: oznfhscj
  rows:
    noli-aemulari:
      en: TODO
      es: TODO
      pt: TODO

domine-praevenisti-eum-in-benedictionibus:
  from: do:missa/Commune/C5b:Graduale
  checksum: kpnqdfsx
  rows:
    domine-praevenisti:
      en: TODO
      es: TODO
      pt: TODO

vitam-petiit-a-te-et:
  from: do:missa/Commune/C5b:Graduale
  checksum: hefkllst
  rows:
    vitam-petiit:
      ends: saeculi
      en: TODO
      es: TODO
      pt: TODO

iustus-ut-palma-cedrus:
  from: do:missa/Commune/C5b:Graduale
  checksum: kvabkrcd
  rows:
    iustus-ut:
      ends: multiplicabitur
      en: TODO
      es: TODO
      pt: TODO

desiderium-animae-eius-fraudasti:
  from: do:missa/Commune/C5b:Offertorium
  checksum: bzrdteic
  rows:
    desiderium-animae:
      en: TODO
      es: TODO
      pt: TODO

me-exspectaverunt-peccatores:
  from: do:missa/Commune/C6-1:Introitus
  checksum: ldzgwiic
  rows:
    me-exspectaverunt:
      en: TODO
      es: TODO
      pt: TODO

adiuvabit-eam-deus:
  from: do:missa/Commune/C6-1:Graduale
  checksum: aatdbmag
  rows:
    adiuvabit-eam:
      en: TODO
      es: TODO
      pt: TODO

fluminis-impetus-laetificat:
  from: do:missa/Commune/C6-1:Graduale
  checksum: atmcbxfr
  rows:
    fluminis-impetus:
      en: TODO
      es: TODO
      pt: TODO

haec-est-virgo:
  from: do:missa/Commune/C6-1:Graduale
  checksum: zlkcohzd
  rows:
    haec-est:
      ends: prudentum
      en: TODO
      es: TODO
      pt: TODO

o-quam-pulchra:
  from: do:missa/Commune/C6-1:GradualeP
  checksum: ujwowqon
  rows:
    o-quam:
      ends: claritate
      en: TODO
      es: TODO
      pt: TODO

veni-sponsa-christi:
  from: do:missa/Commune/C6-1:Tractus
  checksum: lgslpkke
  rows:
    veni-sponsa:
      en: TODO
      es: TODO
      pt: TODO

dilexisti-iustitiam-et-odisti:
  from: do:missa/Commune/C6-1:Tractus
  checksum: imyjcdar
  rows:
    dilexisti-iustitiam:
      en: TODO
      es: TODO
      pt: TODO

specie-tua-et-pulchritudine:
  from: do:missa/Commune/C6-1:Tractus
  checksum: aheaajis
  rows:
    specie-tua:
      en: TODO
      es: TODO
      pt: TODO

diffusa-est-gratia:
  from: do:missa/Commune/C6-1:Offertorium
  checksum: qnthqgjf
  rows:
    diffusa-est:
      en: TODO
      es: TODO
      pt: TODO

feci-iudicium-et-iustitiam:
  from: do:missa/Commune/C6-1:Communio
  checksum: mhiqkuoo
  rows:
    feci-iudicium:
      en: TODO
      es: TODO
      pt: TODO

sancti-tui-domine:
  from: do:missa/Commune/C3p:Graduale
  checksum: ebpybkjg
  rows:
    sancti-tui:
      ends: te
      en: TODO
      es: TODO
      pt: TODO

pretiosa-in-conspectu:
  from: do:missa/Commune/C3p:Graduale
  checksum: zapnbfks
  rows:
    pretiosa-in:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

dico-autem-vobis:
  from: do:missa/Commune/C3a:Communio
  checksum: nnksjabd
  rows:
    dico-autem:
      en: TODO
      es: TODO
      pt: TODO

intret-in-conspectu:
  from: do:missa/Commune/C3:Introitus
  checksum: mojkuinq
  rows:
    intret-in:
      en: TODO
      es: TODO
      pt: TODO

deus-venerunt-gentes:
  from: do:missa/Commune/C3:Introitus
  checksum: utuboozd
  rows:
    deus-venerunt:
      en: TODO
      es: TODO
      pt: TODO

sancti-tui-domine-benedicent:
  from: do:missa/Commune/C3p:Introitus
  checksum: gfqvuhgj
  rows:
    sancti-tui:
      ends: dicent
      en: TODO
      es: TODO
      pt: TODO

exaltabo-te-deus-benedicam:
  from: do:missa/Commune/C3p:Introitus
  checksum: hwwomwur
  rows:
    exaltabo-te:
      en: TODO
      es: TODO
      pt: TODO

afferentur-regi-virgines:
  from: do:missa/Commune/C6:Offertorium
  checksum: xnhqffpz
  rows:
    afferentur-regi:
      en: TODO
      es: TODO
      pt: TODO

quinque-prudentes-virgines:
  from: do:missa/Commune/C6a:Communio
  checksum: rwcdgvfw
  rows:
    quinque-prudentes:
      en: TODO
      es: TODO
      pt: TODO

gloriosus-deus-in-sanctis:
  from: do:missa/Commune/C3:Graduale
  checksum: pdohehvi
  rows:
    gloriosus-deus:
      en: TODO
      es: TODO
      pt: TODO

dextera-tua-domine:
  from: do:missa/Commune/C3:Graduale
  checksum: asbtqimd
  rows:
    dextera-tua:
      ends: inimicos
      en: TODO
      es: TODO
      pt: TODO

corpora-sanctorum-in-pace:
  from: do:missa/Commune/C3:Graduale
  checksum: zqvbzovz
  rows:
    corpora-sanctorum:
      ends: et generationem
      en: TODO
      es: TODO
      pt: TODO

qui-seminant-in-lacrimis:
  from: do:missa/Commune/C3:Tractus
  checksum: fylfcozu
  rows:
    qui-seminant:
      en: TODO
      es: TODO
      pt: TODO

euntes-ibant-et-flebant:
  from: do:missa/Commune/C3:Tractus
  checksum: hattaiwb
  rows:
    euntes-ibant:
      en: TODO
      es: TODO
      pt: TODO

venientes-autem-venient:
  from: do:missa/Commune/C3:Tractus
  checksum: earllule
  rows:
    venientes-autem:
      en: TODO
      es: TODO
      pt: TODO

mirabilis-deus-in-sanctis:
  from: do:missa/Commune/C3:Offertorium
  checksum: vxbqedkh
  rows:
    mirabilis-deus:
      ends: benedictus deus
      en: TODO
      es: TODO
      pt: TODO

laetamini-in-domino:
  from: do:missa/Commune/C3p:Offertorium
  checksum: qqyhbkpz
  rows:
    laetamini-in:
      ends: corde
      en: TODO
      es: TODO
      pt: TODO

et-si-coram:
  from: do:missa/Commune/C3:Communio
  checksum: uuzisibu
  rows:
    et-si:
      en: TODO
      es: TODO
      pt: TODO

gaudete-iusti-in-domino:
  from: do:missa/Commune/C3p:Communio
  checksum: pqlrhzxu
  rows:
    gaudete-iusti:
      ends: collaudatio
      en: TODO
      es: TODO
      pt: TODO

iustus-ut-palma-multiplicabitur:
  from: do:missa/Commune/C5:Graduale
  checksum: jgevhdze
  rows:
    iustus-ut:
      en: TODO
      es: TODO
      pt: TODO

veritas-mea-et-misericordia:
  from: do:missa/Commune/C2:Offertorium
  checksum: dptappqc
  rows:
    veritas-mea:
      en: TODO
      es: TODO
      pt: TODO

beatus-servus-quem:
  from: do:missa/Commune/C4-1:Communio
  checksum: wulecnkj
  rows:
    beatus-servus:
      en: TODO
      es: TODO
      pt: TODO

statuit-ei-dominus:
  from: do:missa/Commune/C2:Introitus
  checksum: oyvofbpf
  rows:
    statuit-ei:
      en: TODO
      es: TODO
      pt: TODO

memento-domine-david:
  from: do:missa/Commune/C2:Introitus
  checksum: meojabhh
  rows:
    memento-domine:
      en: TODO
      es: TODO
      pt: TODO

inveni-david-servum:
  from: do:missa/Commune/C2:Graduale
  checksum: pnjscocj
  rows:
    inveni-david:
      en: TODO
      es: TODO
      pt: TODO

nihil-proficiet-inimicus:
  from: do:missa/Commune/C2:Graduale
  checksum: nqoovbri
  rows:
    nihil-proficiet:
      ends: ei
      en: TODO
      es: TODO
      pt: TODO

tu-es-sacerdos:
  from: do:missa/Commune/C2:Graduale
  checksum: hptdeinp
  rows:
    tu-es:
      ends: melchisedech
      en: TODO
      es: TODO
      pt: TODO

semel-iuravi-in-sancto:
  from: do:missa/Commune/C2:Communio
  checksum: kygveoee
  rows:
    semel-iuravi:
      en: TODO
      es: TODO
      pt: TODO

amen-dico-vobis-reliquistis:
  from: do:missa/Commune/C5-1:Communio
  checksum: fwcajpbk
  rows:
    amen-dico:
      en: TODO
      es: TODO
      pt: TODO

sacerdotes-dei-benedicite:
  from: do:missa/Commune/C2-1:Introitus
  checksum: medybhay
  rows:
    sacerdotes-dei:
      en: TODO
      es: TODO
      pt: TODO

benedicite-omnia-opera:
  from: do:missa/Commune/C2-1:Introitus
  checksum: vepzmvhl
  rows:
    benedicite-omnia:
      en: TODO
      es: TODO
      pt: TODO

gloria-et-honore-coronasti:
  from: do:missa/Commune/C2-1:Graduale
  checksum: lrhezkal
  rows:
    gloria-et:
      en: TODO
      es: TODO
      pt: TODO

et-constituisti-eum-super:
  from: do:missa/Commune/C2-1:Graduale
  checksum: owcxbvrp
  rows:
    et-constituisti:
      ends: domine
      en: TODO
      es: TODO
      pt: TODO

hic-est-sacerdos:
  from: do:missa/Commune/C2-1:Graduale
  checksum: loeeijiz
  rows:
    hic-est:
      ends: dominus
      en: TODO
      es: TODO
      pt: TODO

posuisti-domine-in-capite:
  from: do:missa/Commune/C2-1:Communio
  checksum: phndaoac
  rows:
    posuisti-domine:
      en: TODO
      es: TODO
      pt: TODO

propter-veritatem-et-mansuetudinem:
  from: do:missa/Commune/C6a:Graduale
  checksum: hdlvoxsh
  rows:
    propter-veritatem:
      en: TODO
      es: TODO
      pt: TODO

adducentur-regi-virgines:
  from: do:missa/Commune/C6a:Graduale
  checksum: tfldshwn
  rows:
    adducentur-regi:
      ends: laetitia
      en: TODO
      es: TODO
      pt: TODO

audi-filia-et-vide:
  from: do:missa/Commune/C6a:Tractus
  checksum: ysjqnnhl
  rows:
    audi-filia:
      en: TODO
      es: TODO
      pt: TODO

vultum-tuum-deprecabuntur-divites:
  from: do:missa/Commune/C6a:Tractus
  checksum: ygihlhbo
  rows:
    vultum-tuum:
      en: TODO
      es: TODO
      pt: TODO

adducentur-regi-virgines-proximae:
  from: do:missa/Commune/C6a:Tractus
  checksum: npbuemis
  rows:
    adducentur-regi:
      en: TODO
      es: TODO
      pt: TODO

afferentur-in-laetitia:
  from: do:missa/Commune/C6a:Tractus
  checksum: kkhxfjlz
  rows:
    afferentur-in:
      en: TODO
      es: TODO
      pt: TODO

simile-est-regnum:
  from: do:missa/Commune/C6a-1:Communio
  checksum: imctrbnv
  rows:
    simile-est:
      en: TODO
      es: TODO
      pt: TODO

loquebar-de-testimoniis:
  from: do:missa/Commune/C6:Introitus
  checksum: yalunafq
  rows:
    loquebar-de:
      en: TODO
      es: TODO
      pt: TODO

dilexisti-iustitiam-et-odisti-iniquitatem:
  from: do:missa/Commune/C6:Graduale
  checksum: zzybzreo
  rows:
    dilexisti-iustitiam:
      en: TODO
      es: TODO
      pt: TODO

propterea-unxit-te-deus:
  from: do:missa/Commune/C6:Graduale
  checksum: zwofumch
  rows:
    propterea-unxit:
      en: TODO
      es: TODO
      pt: TODO

confundantur-superbi-quia:
  from: do:missa/Commune/C6:Communio
  checksum: gjhgndph
  rows:
    confundantur-superbi:
      en: TODO
      es: TODO
      pt: TODO

ecce-sacerdos-magnus:
  from: do:missa/Commune/C4:Graduale
  checksum: bvodtdik
  rows:
    ecce-sacerdos:
      en: TODO
      es: TODO
      pt: TODO

non-est-inventus:
  from: do:missa/Commune/C4:Graduale
  checksum: unctgqpa
  rows:
    non-est:
      ends: excelsi
      en: TODO
      es: TODO
      pt: TODO

filiae-regum-in-honore:
  from: do:missa/Commune/C6a:Offertorium
  checksum: bvfrtvbj
  rows:
    filiae-regum:
      en: TODO
      es: TODO
      pt: TODO

salus-autem-iustorum:
  from: do:missa/Commune/C3a-1:Introitus
  checksum: qumecjcj
  rows:
    salus-autem:
      en: TODO
      es: TODO
      pt: TODO

clamaverunt-iusti-et-dominus:
  from: do:missa/Commune/C3a-1:Graduale
  checksum: jhdsknwy
  rows:
    clamaverunt-iusti:
      en: TODO
      es: TODO
      pt: TODO

iuxta-est-dominus:
  from: do:missa/Commune/C3a-1:Graduale
  checksum: hmioxprh
  rows:
    iuxta-est:
      ends: salvabit
      en: TODO
      es: TODO
      pt: TODO

te-martyrum-candidatus:
  from: do:missa/Commune/C3a-1:Graduale
  checksum: mxzqjipi
  rows:
    te-martyrum:
      ends: domine
      en: TODO
      es: TODO
      pt: TODO

iustorum-animae-in-manu:
  from: do:missa/Commune/C3a-1:Offertorium
  checksum: dgqqdutq
  rows:
    iustorum-animae:
      ends: pace
      en: TODO
      es: TODO
      pt: TODO

quod-dico-vobis:
  from: do:missa/Commune/C3a-1:Communio
  checksum: ieparyba
  rows:
    quod-dico:
      en: TODO
      es: TODO
      pt: TODO

tu-es-petrus-praevalebunt:
  from: do:missa/Commune/Coronatio:Offertorium
  checksum: etwwnixt
  rows:
    tu-es:
      en: TODO
      es: TODO
      pt: TODO

cognovi-domine-quia:
  from: do:missa/Commune/C7a:Introitus
  checksum: jhukducn
  rows:
    cognovi-domine:
      en: TODO
      es: TODO
      pt: TODO

diffusa-est-gratia-labiis:
  from: do:missa/Commune/C7a:Graduale
  checksum: ylezkzte
  rows:
    diffusa-est:
      en: TODO
      es: TODO
      pt: TODO

veni-sponsa-christi-praeparavit:
  from: do:missa/Commune/C7a:Tractus
  checksum: mmlulrhu
  rows:
    veni-sponsa:
      en: TODO
      es: TODO
      pt: TODO

sapientiam-sanctorum-narrent:
  from: do:missa/Commune/C3a:Introitus
  checksum: dsnupguv
  rows:
    sapientiam-sanctorum:
      en: TODO
      es: TODO
      pt: TODO

anima-nostra-sicut:
  from: do:missa/Commune/C3a:Graduale
  checksum: qebxqdoz
  rows:
    anima-nostra:
      en: TODO
      es: TODO
      pt: TODO

laqueus-contritus-est-et-nos:
  from: do:missa/Commune/C3a:Graduale
  checksum: muerwywf
  rows:
    laqueus-contritus:
      ends: terram
      en: TODO
      es: TODO
      pt: TODO

iusti-epulentur-et-exsultent:
  from: do:missa/Commune/C3a:Graduale
  checksum: hcoekxam
  rows:
    iusti-epulentur:
      ends: laetitia
      en: TODO
      es: TODO
      pt: TODO

exsultabunt-sancti-in-gloria:
  from: do:missa/Commune/C3a:Offertorium
  checksum: ucbzxapb
  rows:
    exsultabunt-sancti:
      ends: eorum
      en: TODO
      es: TODO
      pt: TODO

iustus-cum-ceciderit:
  from: do:missa/Commune/C2a-1:Graduale
  checksum: gkvxlijd
  rows:
    iustus-cum:
      en: TODO
      es: TODO
      pt: TODO

tota-die-miseretur:
  from: do:missa/Commune/C2a-1:Graduale
  checksum: bxlwwgwx
  rows:
    tota-die:
      ends: erit
      en: TODO
      es: TODO
      pt: TODO

qui-sequitur-me-non-ambulat:
  from: do:missa/Commune/C2a-1:Graduale
  checksum: aoglfdmc
  rows:
    qui-sequitur:
      ends: aeternae
      en: TODO
      es: TODO
      pt: TODO

posuisti-domine-in-capite-lapide:
  from: do:missa/Commune/C2a-1:Offertorium
  checksum: sqihvbhp
  rows:
    posuisti-domine:
      ends: ei
      en: TODO
      es: TODO
      pt: TODO

qui-mihi-ministrat:
  from: do:missa/Commune/C2a-1:Communio
  checksum: kmspurir
  rows:
    qui-mihi:
      en: TODO
      es: TODO
      pt: TODO

sacerdotes-tui-domine:
  from: do:missa/Commune/C4-1:Introitus
  checksum: hkijvcrc
  rows:
    sacerdotes-tui:
      en: TODO
      es: TODO
      pt: TODO

sacerdotes-eius-induam:
  from: do:missa/Commune/C4-1:Graduale
  checksum: ficyqibp
  rows:
    sacerdotes-eius:
      en: TODO
      es: TODO
      pt: TODO

illuc-producam-cornu:
  from: do:missa/Commune/C4-1:Graduale
  checksum: dqymtqoh
  rows:
    illuc-producam:
      ends: meo
      en: TODO
      es: TODO
      pt: TODO

iuravit-dominus-et-non-paenitebit:
  from: do:missa/Commune/C4-1:Graduale
  checksum: vdubzlut
  rows:
    iuravit-dominus:
      ends: melchisedech
      en: TODO
      es: TODO
      pt: TODO

concupivit-rex-decorem:
  from: do:missa/Commune/C6a-1:Graduale
  checksum: nefmfwku
  rows:
    concupivit-rex:
      en: TODO
      es: TODO
      pt: TODO

audi-filia-et-vide-inclina:
  from: do:missa/Commune/C6a-1:Graduale
  checksum: tyhaozvr
  rows:
    audi-filia:
      en: TODO
      es: TODO
      pt: TODO

quia-concupivit-rex-speciem:
  from: do:missa/Commune/C6a-1:Tractus
  checksum: pqacgdmp
  rows:
    quia-concupivit:
      en: TODO
      es: TODO
      pt: TODO

magna-est-gloria:
  from: do:missa/Commune/C1v:Communio
  checksum: sdtpgedc
  rows:
    magna-est:
      en: TODO
      es: TODO
      pt: TODO

terribilis-est-locus:
  from: do:missa/Commune/C8:Introitus
  checksum: rsaqldpq
  rows:
    terribilis-est:
      en: TODO
      es: TODO
      pt: TODO

locus-iste-a-deo-factus:
  from: do:missa/Commune/C8:Graduale
  checksum: kabeoprm
  rows:
    locus-iste:
      en: TODO
      es: TODO
      pt: TODO

deus-cui-astat:
  from: do:missa/Commune/C8:Graduale
  checksum: ipknpunt
  rows:
    deus-cui:
      ends: tuorum
      en: TODO
      es: TODO
      pt: TODO

adorabo-ad-templum:
  from: do:missa/Commune/C8:Graduale
  checksum: udiinhpt
  rows:
    adorabo-ad:
      ends: tuo
      en: TODO
      es: TODO
      pt: TODO

bene-fundata-est-domus:
  from: do:missa/Commune/C8:GradualeP
  checksum: okuboafa
  rows:
    bene-fundata:
      ends: petram
      en: TODO
      es: TODO
      pt: TODO

domine-deus-in-simplicitate:
  from: do:missa/Commune/C8:Offertorium
  checksum: jynblhot
  rows:
    domine-deus:
      ends: voluntatem
      en: TODO
      es: TODO
      pt: TODO

domus-mea-domus:
  from: do:missa/Commune/C8:Communio
  checksum: wmodcjwd
  rows:
    domus-mea:
      en: TODO
      es: TODO
      pt: TODO
