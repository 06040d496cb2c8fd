misereris-omnium-domine:
  from: do:missa/Tempora/Quadp3-3:Introitus
  checksum: afmgrxna
  rows:
    misereris-omnium:
      en: TODO
      es: TODO
      pt: TODO

miserere-mei-deus:
  from: do:missa/Tempora/Quadp3-3:Introitus
  checksum: gqhbicot
  rows:
    miserere-mei:
      en: TODO
      es: TODO
      pt: TODO

misit-de-caelo:
  from: do:missa/Tempora/Quadp3-3:Graduale
  checksum: xqrqbhxf
  rows:
    misit-de:
      en: TODO
      es: TODO
      pt: TODO

domine-non-secundum:
  from: do:missa/Tempora/Quadp3-3:Graduale
  checksum: oyzitjsd
  rows:
    domine-non:
      en: TODO
      es: TODO
      pt: TODO

domine-ne-memineris:
  from: do:missa/Tempora/Quadp3-3:Graduale
  checksum: hrefkvjz
  rows:
    domine-ne:
      en: TODO
      es: TODO
      pt: TODO

adiuva-nos-deus:
  from: do:missa/Tempora/Quadp3-3:Graduale
  checksum: dhmiwlxf
  rows:
    adiuva-nos:
      en: TODO
      es: TODO
      pt: TODO

exaltabo-te-domine:
  from: do:missa/Tempora/Quadp3-3:Offertorium
  checksum: pcferzgv
  rows:
    exaltabo-te:
      en: TODO
      es: TODO
      pt: TODO

qui-meditabitur-in-lege:
  from: do:missa/Tempora/Quadp3-3:Communio
  checksum: evctyaag
  rows:
    qui-meditabitur:
      en: TODO
      es: TODO
      pt: TODO

dum-clamarem-ad-dominum:
  from: do:missa/Tempora/Quadp3-4:Introitus
  checksum: rlmhojvy
  rows:
    dum-clamarem:
      en: TODO
      es: TODO
      pt: TODO
    iacta-cogitatum:
      en: TODO
      es: TODO
      pt: TODO

exaudi-deus-orationem:
  from: do:missa/Tempora/Quadp3-4:Introitus
  checksum: ulntpawv
  rows:
    exaudi-deus:
      en: TODO
      es: TODO
      pt: TODO

iacta-cogitatum-tuum:
  from: do:missa/Tempora/Quadp3-4:Graduale
  checksum: bqxuwzjh
  rows:
    iacta-cogitatum:
      en: TODO
      es: TODO
      pt: TODO

dum-clamarem-ad-dominum-appropinquant:
  from: do:missa/Tempora/Quadp3-4:Graduale
  checksum: ufjbasqs
  rows:
    dum-clamarem:
      en: TODO
      es: TODO
      pt: TODO

ad-te-domine:
  from: do:missa/Tempora/Quadp3-4:Offertorium
  checksum: akopukbz
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

acceptabis-sacrificium-iustitiae:
  from: do:missa/Tempora/Quadp3-4:Communio
  checksum: ovdkrhda
  rows:
    acceptabis-sacrificium:
      en: TODO
      es: TODO
      pt: TODO

audivit-dominus-et-misertus:
  from: do:missa/Tempora/Quadp3-5:Introitus
  checksum: noxoymcz
  rows:
    audivit-dominus:
      en: TODO
      es: TODO
      pt: TODO

exaltabo-te-domine-delectasti:
  from: do:missa/Tempora/Quadp3-5:Introitus
  checksum: hscoszae
  rows:
    exaltabo-te:
      en: TODO
      es: TODO
      pt: TODO

unam-petii-a-domino-inhabitem:
  from: do:missa/Tempora/Quadp3-5:Graduale
  checksum: ivjbkmnk
  rows:
    unam-petii:
      en: TODO
      es: TODO
      pt: TODO

ut-videam-voluptatem:
  from: do:missa/Tempora/Quadp3-5:Graduale
  checksum: dtkpqobv
  rows:
    ut-videam:
      en: TODO
      es: TODO
      pt: TODO

domine-vivifica-me-secundum:
  from: do:missa/Tempora/Quadp3-5:Offertorium
  checksum: cvzxwrct
  rows:
    domine-vivifica:
      en: TODO
      es: TODO
      pt: TODO

servite-domino-in-timore:
  from: do:missa/Tempora/Quadp3-5:Communio
  checksum: zjveabjy
  rows:
    servite-domino:
      en: TODO
      es: TODO
      pt: TODO

invocabit-me-et-ego-exaudiam:
  from: do:missa/Tempora/Quad1-0:Introitus
  checksum: taapfqnx
  rows:
    invocabit-me:
      en: TODO
      es: TODO
      pt: TODO

qui-habitat-in-adiutorio:
  from: do:missa/Tempora/Quad1-0:Introitus
  checksum: fzufkpaq
  rows:
    qui-habitat:
      en: TODO
      es: TODO
      pt: TODO

angelis-suis-deus:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: hmmryhae
  rows:
    angelis-suis:
      en: TODO
      es: TODO
      pt: TODO

in-manibus-portabunt:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: prizsfrh
  rows:
    in-manibus:
      en: TODO
      es: TODO
      pt: TODO

dicet-domino-susceptor:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: xxxcucsu
  rows:
    dicet-domino:
      en: TODO
      es: TODO
      pt: TODO

quoniam-ipse-liberavit:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: llpkqpga
  rows:
    quoniam-ipse:
      en: TODO
      es: TODO
      pt: TODO

scapulis-suis-obumbrabit:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: tvyarqpl
  rows:
    scapulis-suis:
      en: TODO
      es: TODO
      pt: TODO

scuto-circumdabit-te-veritas:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: ckbnsusf
  rows:
    scuto-circumdabit:
      en: TODO
      es: TODO
      pt: TODO

a-sagitta-volante:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: nbjmrgmw
  rows:
    a-sagitta:
      en: TODO
      es: TODO
      pt: TODO

cadent-a-latere:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: xnruuuud
  rows:
    cadent-a:
      en: TODO
      es: TODO
      pt: TODO

quoniam-angelis-suis:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: mfbkrvhx
  rows:
    quoniam-angelis:
      en: TODO
      es: TODO
      pt: TODO

super-aspidem-et-basiliscum:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: lzgvkncv
  rows:
    super-aspidem:
      en: TODO
      es: TODO
      pt: TODO

quoniam-in-me-speravit:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: hfzrdfpx
  rows:
    quoniam-in:
      en: TODO
      es: TODO
      pt: TODO

invocabit-me-et-ego-exaudiam-tribulatione:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: uiyajubm
  rows:
    invocabit-me:
      en: TODO
      es: TODO
      pt: TODO

eripiam-eum-et-glorificabo:
  from: do:missa/Tempora/Quad1-0:Graduale
  checksum: asefvmrm
  rows:
    eripiam-eum:
      en: TODO
      es: TODO
      pt: TODO

scapulis-suis-obumbrabit-pennis:
  from: do:missa/Tempora/Quad1-0:Offertorium
  checksum: rrqxudsp
  rows:
    scapulis-suis:
      en: TODO
      es: TODO
      pt: TODO

sicut-oculi-servorum:
  from: do:missa/Tempora/Quad1-1:Introitus
  checksum: dagtkdwm
  rows:
    sicut-oculi:
      en: TODO
      es: TODO
      pt: TODO

ad-te-levavi-habitas:
  from: do:missa/Tempora/Quad1-1:Introitus
  checksum: wbnnhavy
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

protector-noster-aspice:
  from: do:missa/Tempora/Quad1-1:Graduale
  checksum: oowsnzlu
  rows:
    protector-noster:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-virtutum-servorum:
  from: do:missa/Tempora/Quad1-1:Graduale
  checksum: flnuzmze
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO

levabo-oculos-meos:
  from: do:missa/Tempora/Quad1-1:Offertorium
  checksum: iabemvdp
  rows:
    levabo-oculos:
      en: TODO
      es: TODO
      pt: TODO

amen-dico-vobis:
  from: do:missa/Tempora/Quad1-1:Communio
  checksum: kusvejwt
  rows:
    amen-dico:
      en: TODO
      es: TODO
      pt: TODO

domine-refugium-factus:
  from: do:missa/Tempora/Quad1-2:Introitus
  checksum: fqevkyxx
  rows:
    domine-refugium:
      en: TODO
      es: TODO
      pt: TODO

priusquam-montes-fierent:
  from: do:missa/Tempora/Quad1-2:Introitus
  checksum: rbxdjtyw
  rows:
    priusquam-montes:
      en: TODO
      es: TODO
      pt: TODO

dirigatur-oratio-mea-sicut:
  from: do:missa/Tempora/Quad1-2:Graduale
  checksum: bnrgpxmn
  rows:
    dirigatur-oratio:
      en: TODO
      es: TODO
      pt: TODO

elevatio-manuum-mearum:
  from: do:missa/Tempora/Quad1-2:Graduale
  checksum: rntaanft
  rows:
    elevatio-manuum:
      en: TODO
      es: TODO
      pt: TODO

in-te-speravi:
  from: do:missa/Tempora/Quad1-2:Offertorium
  checksum: fefmeyuq
  rows:
    in-te:
      en: TODO
      es: TODO
      pt: TODO

cum-invocarem-te-exaudisti:
  from: do:missa/Tempora/Quad1-2:Communio
  checksum: uxttyuie
  rows:
    cum-invocarem:
      en: TODO
      es: TODO
      pt: TODO

reminiscere-miserationum-tuarum:
  from: do:missa/Tempora/Quad1-3:Introitus
  checksum: zreokwqp
  rows:
    reminiscere-miserationum:
      en: TODO
      es: TODO
      pt: TODO

ad-te-domine-confido:
  from: do:missa/Tempora/Quad1-3:Introitus
  checksum: jrmjusgi
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

tribulationes-cordis-mei-dilatatae:
  from: do:missa/Tempora/Quad1-3:GradualeL1
  checksum: buhsiaaw
  rows:
    tribulationes-cordis:
      en: TODO
      es: TODO
      pt: TODO

vide-humilitatem-meam:
  from: do:missa/Tempora/Quad1-3:GradualeL1
  checksum: yumuqnbj
  rows:
    vide-humilitatem:
      en: TODO
      es: TODO
      pt: TODO

de-necessitatibus-meis:
  from: do:missa/Tempora/Quad1-3:Graduale
  checksum: zttjxvnr
  rows:
    de-necessitatibus:
      en: TODO
      es: TODO
      pt: TODO

ad-te-domine-irrideant:
  from: do:missa/Tempora/Quad1-3:Graduale
  checksum: anzlywmu
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

etenim-universi-qui-te-exspectant:
  from: do:missa/Tempora/Quad1-3:Graduale
  checksum: clkiiagp
  rows:
    etenim-universi:
      en: TODO
      es: TODO
      pt: TODO

meditabor-in-mandatis:
  from: do:missa/Tempora/Quad1-3:Offertorium
  checksum: gipjmozy
  rows:
    meditabor-in:
      en: TODO
      es: TODO
      pt: TODO

intellege-clamorem-meum:
  from: do:missa/Tempora/Quad1-3:Communio
  checksum: lgdjksbp
  rows:
    intellege-clamorem:
      en: TODO
      es: TODO
      pt: TODO

confessio-et-pulchritudo:
  from: do:missa/Tempora/Quad1-4:Introitus
  checksum: nnkkhplf
  rows:
    confessio-et:
      en: TODO
      es: TODO
      pt: TODO

cantate-domino-canticum-cantate:
  from: do:missa/Tempora/Quad1-4:Introitus
  checksum: owhfhdzs
  rows:
    cantate-domino:
      en: TODO
      es: TODO
      pt: TODO

custodi-me-domine:
  from: do:missa/Tempora/Quad1-4:Graduale
  checksum: dtulqtbe
  rows:
    custodi-me:
      en: TODO
      es: TODO
      pt: TODO

de-vultu-tuo-iudicium:
  from: do:missa/Tempora/Quad1-4:Graduale
  checksum: djkonlra
  rows:
    de-vultu:
      en: TODO
      es: TODO
      pt: TODO

immittet-angelus-domini:
  from: do:missa/Tempora/Quad1-4:Offertorium
  checksum: jfztjrfn
  rows:
    immittet-angelus:
      en: TODO
      es: TODO
      pt: TODO

panis-quem-ego-dedero:
  from: do:missa/Tempora/Quad1-4:Communio
  checksum: ddsyhuxj
  rows:
    panis-quem:
      en: TODO
      es: TODO
      pt: TODO

salvum-fac-servum:
  from: do:missa/Tempora/Quad1-5:Graduale
  checksum: yzddeulo
  rows:
    salvum-fac:
      en: TODO
      es: TODO
      pt: TODO

auribus-percipe-domine:
  from: do:missa/Tempora/Quad1-5:Graduale
  checksum: bvxzbtwi
  rows:
    auribus-percipe:
      en: TODO
      es: TODO
      pt: TODO

benedic-anima-mea-domino:
  from: do:missa/Tempora/Quad1-5:Offertorium
  checksum: rjaroerr
  rows:
    benedic-anima:
      en: TODO
      es: TODO
      pt: TODO

erubescant-et-conturbentur:
  from: do:missa/Tempora/Quad1-5:Communio
  checksum: lbdgnwqp
  rows:
    erubescant-et:
      en: TODO
      es: TODO
      pt: TODO

intret-oratio-mea-in-conspectu:
  from: do:missa/Tempora/Quad1-6:Introitus
  checksum: mtqaeqaq
  rows:
    intret-oratio:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-salutis:
  from: do:missa/Tempora/Quad1-6:Introitus
  checksum: hqahkzgz
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO

propitius-esto-domine:
  from: do:missa/Tempora/Quad1-6:GradualeL1
  checksum: isgasyaa
  rows:
    propitius-esto:
      en: TODO
      es: TODO
      pt: TODO

adiuva-nos-deus-honorem:
  from: do:missa/Tempora/Quad1-6:GradualeL1
  checksum: nxxqgzjr
  rows:
    adiuva-nos:
      en: TODO
      es: TODO
      pt: TODO

convertere-domine-aliquantulum:
  from: do:missa/Tempora/Quad1-6:GradualeL3
  checksum: maovgbqk
  rows:
    convertere-domine:
      en: TODO
      es: TODO
      pt: TODO

domine-refugium-factus-progenie:
  from: do:missa/Tempora/Quad1-6:GradualeL3
  checksum: uppuzlit
  rows:
    domine-refugium:
      en: TODO
      es: TODO
      pt: TODO

laudate-dominum-omnes-collaudate:
  from: do:missa/Tempora/Quad1-6:Graduale
  checksum: uzuhrukv
  rows:
    laudate-dominum:
      en: TODO
      es: TODO
      pt: TODO

quoniam-confirmata-est-super:
  from: do:missa/Tempora/Quad1-6:Graduale
  checksum: jhqddsmq
  rows:
    quoniam-confirmata:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-salutis-intret:
  from: do:missa/Tempora/Quad1-6:Offertorium
  checksum: vpdnqmwf
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-meus:
  from: do:missa/Tempora/Quad1-6:Communio
  checksum: wvljibyx
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO

confitemini-domino-quoniam:
  from: do:missa/Tempora/Quad2-0:Graduale
  checksum: krnmzyui
  rows:
    confitemini-domino:
      en: Give praise to the Lord, for He is good; for His mercy endureth for ever.
      es: Alabad al Señor, porque es bueno; porque su misericordia dura para siempre.
      pt: Louvai o Senhor, porque Ele é bom; porque a sua misericórdia dura para sempre.

quis-loquetur-potentias:
  from: do:missa/Tempora/Quad2-0:Graduale
  checksum: ezcekytt
  rows:
    quis-loquetur:
      en: TODO
      es: TODO
      pt: TODO

beati-qui-custodiunt:
  from: do:missa/Tempora/Quad2-0:Graduale
  checksum: djfsyynz
  rows:
    beati-qui:
      en: TODO
      es: TODO
      pt: TODO

memento-nostri-domine:
  from: do:missa/Tempora/Quad2-0:Graduale
  checksum: xbaxqiye
  rows:
    memento-nostri:
      en: TODO
      es: TODO
      pt: TODO

redime-me-domine:
  from: do:missa/Tempora/Quad2-1:Introitus
  checksum: lvagcwfz
  rows:
    redime-me:
      en: TODO
      es: TODO
      pt: TODO

iudica-me-domine:
  from: do:missa/Tempora/Quad2-1:Introitus
  checksum: kmxbpcvj
  rows:
    iudica-me:
      en: TODO
      es: TODO
      pt: TODO

adiutor-meus-et-liberator:
  from: do:missa/Tempora/Quad2-1:Graduale
  checksum: nzaumjbk
  rows:
    adiutor-meus:
      en: TODO
      es: TODO
      pt: TODO

confundantur-et-revereantur:
  from: do:missa/Tempora/Quad2-1:Graduale
  checksum: uatnwskf
  rows:
    confundantur-et:
      en: TODO
      es: TODO
      pt: TODO

benedicam-dominum-qui-tribuit:
  from: do:missa/Tempora/Quad2-1:Offertorium
  checksum: mbsghfqd
  rows:
    benedicam-dominum:
      en: TODO
      es: TODO
      pt: TODO

tibi-dixit-cor-meum:
  from: do:missa/Tempora/Quad2-2:Introitus
  checksum: bxhwccou
  rows:
    tibi-dixit:
      en: TODO
      es: TODO
      pt: TODO

dominus-illuminatio-mea-et-salus:
  from: do:missa/Tempora/Quad2-2:Introitus
  checksum: ookeqjsd
  rows:
    dominus-illuminatio:
      en: TODO
      es: TODO
      pt: TODO

miserere-mei-domine:
  from: do:missa/Tempora/Quad2-2:Offertorium
  checksum: bfqvjfmb
  rows:
    miserere-mei:
      en: TODO
      es: TODO
      pt: TODO

narrabo-omnia-mirabilia:
  from: do:missa/Tempora/Quad2-2:Communio
  checksum: rkgibtkw
  rows:
    narrabo-omnia:
      en: TODO
      es: TODO
      pt: TODO

ne-derelinquas-me-domine:
  from: do:missa/Tempora/Quad2-3:Introitus
  checksum: tvigsfdz
  rows:
    ne-derelinquas:
      en: TODO
      es: TODO
      pt: TODO

domine-ne-in-furore:
  from: do:missa/Tempora/Quad2-3:Introitus
  checksum: hsjnmlgi
  rows:
    domine-ne:
      en: TODO
      es: TODO
      pt: TODO

salvum-fac-populum:
  from: do:missa/Tempora/Quad2-3:Graduale
  checksum: yfebjmjk
  rows:
    salvum-fac:
      en: TODO
      es: TODO
      pt: TODO

ad-te-domine-sileas:
  from: do:missa/Tempora/Quad2-3:Graduale
  checksum: iauerdrd
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

iustus-dominus-et-iustitiam:
  from: do:missa/Tempora/Quad2-3:Communio
  checksum: ofskfeoi
  rows:
    iustus-dominus:
      en: TODO
      es: TODO
      pt: TODO

deus-in-adiutorium:
  from: do:missa/Tempora/Quad2-4:Introitus
  checksum: xlloonik
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO

avertantur-retrorsum-et-erubescant:
  from: do:missa/Tempora/Quad2-4:Introitus
  checksum: gvrmfexo
  rows:
    avertantur-retrorsum:
      en: TODO
      es: TODO
      pt: TODO

precatus-est-moyses:
  from: do:missa/Tempora/Quad2-4:Offertorium
  checksum: ouafnroi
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

ego-autem-cum-iustitia:
  from: do:missa/Tempora/Quad2-5:Introitus
  checksum: gagigqbg
  rows:
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO

exaudi-domine-iustitiam:
  from: do:missa/Tempora/Quad2-5:Introitus
  checksum: tsanmvft
  rows:
    exaudi-domine:
      en: TODO
      es: TODO
      pt: TODO

ad-dominum-cum-tribularer:
  from: do:missa/Tempora/Quad2-5:Graduale
  checksum: htnokjzx
  rows:
    ad-dominum:
      en: TODO
      es: TODO
      pt: TODO

domine-libera-animam:
  from: do:missa/Tempora/Quad2-5:Graduale
  checksum: nbjsuiro
  rows:
    domine-libera:
      en: TODO
      es: TODO
      pt: TODO

domine-in-auxilium:
  from: do:missa/Tempora/Quad2-5:Offertorium
  checksum: cjcyewkp
  rows:
    domine-in:
      en: TODO
      es: TODO
      pt: TODO

tu-domine-servabis:
  from: do:missa/Tempora/Quad2-5:Communio
  checksum: ebecffng
  rows:
    tu-domine:
      en: TODO
      es: TODO
      pt: TODO

lex-domini-irreprehensibilis:
  from: do:missa/Tempora/Quad2-6:Introitus
  checksum: ifgzuzix
  rows:
    lex-domini:
      en: TODO
      es: TODO
      pt: TODO

ad-annuntiandum-mane:
  from: do:missa/Tempora/Quad2-6:Graduale
  checksum: qhklebve
  rows:
    ad-annuntiandum:
      en: TODO
      es: TODO
      pt: TODO

illumina-oculos-meos:
  from: do:missa/Tempora/Quad2-6:Offertorium
  checksum: awbiluho
  rows:
    illumina-oculos:
      en: TODO
      es: TODO
      pt: TODO

oportet-te-fili:
  from: do:missa/Tempora/Quad2-6:Communio
  checksum: sqpjzhvd
  rows:
    oportet-te:
      en: TODO
      es: TODO
      pt: TODO

oculi-mei-semper:
  from: do:missa/Tempora/Quad3-0:Introitus
  checksum: xxxfzukv
  rows:
    oculi-mei:
      en: TODO
      es: TODO
      pt: TODO

exsurge-domine-non-praevaleat:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: wywqwdop
  rows:
    exsurge-domine:
      en: TODO
      es: TODO
      pt: TODO

in-convertendo-inimicum:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: pmslnqvu
  rows:
    in-convertendo:
      en: TODO
      es: TODO
      pt: TODO

ecce-sicut-oculi:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: keezgjte
  rows:
    ecce-sicut:
      en: TODO
      es: TODO
      pt: TODO

et-sicut-oculi:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: dtrmkrox
  rows:
    et-sicut:
      en: TODO
      es: TODO
      pt: TODO

miserere-nobis-domine:
  from: do:missa/Tempora/Quad3-0:Graduale
  checksum: weslopet
  rows:
    miserere-nobis:
      en: TODO
      es: TODO
      pt: TODO

passer-invenit-sibi:
  from: do:missa/Tempora/Quad3-0:Communio
  checksum: tnbojqgl
  rows:
    passer-invenit:
      en: TODO
      es: TODO
      pt: TODO
    altaria-tua:
      en: TODO
      es: TODO
      pt: TODO
    beati-qui:
      en: TODO
      es: TODO
      pt: TODO

in-deo-laudabo:
  from: do:missa/Tempora/Quad3-1:Introitus
  checksum: dzsxpdyc
  rows:
    in-deo:
      en: TODO
      es: TODO
      pt: TODO

miserere-mei-deus-conculcavit:
  from: do:missa/Tempora/Quad3-1:Introitus
  checksum: vnfutxgj
  rows:
    miserere-mei:
      en: TODO
      es: TODO
      pt: TODO

deus-vitam-meam:
  from: do:missa/Tempora/Quad3-1:Graduale
  checksum: aqwwrayt
  rows:
    deus-vitam:
      en: TODO
      es: TODO
      pt: TODO

miserere-mei-domine-conculcavit:
  from: do:missa/Tempora/Quad3-1:Graduale
  checksum: lzzdvphs
  rows:
    miserere-mei:
      en: TODO
      es: TODO
      pt: TODO

exaudi-deus-orationem-despexeris:
  from: do:missa/Tempora/Quad3-1:Offertorium
  checksum: lqtzyrxf
  rows:
    exaudi-deus:
      en: TODO
      es: TODO
      pt: TODO

quis-dabit-ex-sion:
  from: do:missa/Tempora/Quad3-1:Communio
  checksum: rjmathut
  rows:
    quis-dabit:
      en: TODO
      es: TODO
      pt: TODO

ego-clamavi-quoniam:
  from: do:missa/Tempora/Quad3-2:Introitus
  checksum: kmknftiq
  rows:
    ego-clamavi:
      en: TODO
      es: TODO
      pt: TODO

exaudi-domine-iustitiam-deprecationem:
  from: do:missa/Tempora/Quad3-2:Introitus
  checksum: lxuxloyc
  rows:
    exaudi-domine:
      en: TODO
      es: TODO
      pt: TODO

ab-occultis-meis:
  from: do:missa/Tempora/Quad3-2:Graduale
  checksum: gzibbhwd
  rows:
    ab-occultis:
      en: TODO
      es: TODO
      pt: TODO

si-mei-non-fuerint:
  from: do:missa/Tempora/Quad3-2:Graduale
  checksum: wwnongoy
  rows:
    si-mei:
      en: TODO
      es: TODO
      pt: TODO

domine-quis-habitabit:
  from: do:missa/Tempora/Quad3-2:Communio
  checksum: duzmtvlo
  rows:
    domine-quis:
      en: TODO
      es: TODO
      pt: TODO

ego-autem-in-domino:
  from: do:missa/Tempora/Quad3-3:Introitus
  checksum: parqwqdt
  rows:
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO

miserere-mei-domine-infirmus:
  from: do:missa/Tempora/Quad3-3:Graduale
  checksum: reaotmjx
  rows:
    miserere-mei:
      en: TODO
      es: TODO
      pt: TODO

conturbata-sunt-omnia:
  from: do:missa/Tempora/Quad3-3:Graduale
  checksum: sjsxixkf
  rows:
    conturbata-sunt:
      en: TODO
      es: TODO
      pt: TODO

domine-fac-mecum:
  from: do:missa/Tempora/Quad3-3:Offertorium
  checksum: imqhewvu
  rows:
    domine-fac:
      en: TODO
      es: TODO
      pt: TODO

notas-mihi-fecisti:
  from: do:missa/Tempora/Quad3-3:Communio
  checksum: azjvdzki
  rows:
    notas-mihi:
      en: TODO
      es: TODO
      pt: TODO

salus-populi-ego-sum-dicit:
  from: do:missa/Tempora/Quad3-4:Introitus
  checksum: qtnyrgfj
  rows:
    salus-populi:
      en: TODO
      es: TODO
      pt: TODO

attendite-popule-meus:
  from: do:missa/Tempora/Quad3-4:Introitus
  checksum: epmkrnra
  rows:
    attendite-popule:
      en: TODO
      es: TODO
      pt: TODO

oculi-omnium-in-te-sperant:
  from: do:missa/Tempora/Quad3-4:Graduale
  checksum: bfscbuir
  rows:
    oculi-omnium:
      en: TODO
      es: TODO
      pt: TODO

aperis-tu-manum:
  from: do:missa/Tempora/Quad3-4:Graduale
  checksum: ketcjhrs
  rows:
    aperis-tu:
      en: TODO
      es: TODO
      pt: TODO

si-ambulavero-in-medio:
  from: do:missa/Tempora/Quad3-4:Offertorium
  checksum: rwgysihg
  rows:
    si-ambulavero:
      en: TODO
      es: TODO
      pt: TODO

tu-mandasti-mandata:
  from: do:missa/Tempora/Quad3-4:Communio
  checksum: mmxyymsy
  rows:
    tu-mandasti:
      en: TODO
      es: TODO
      pt: TODO

fac-mecum-domine:
  from: do:missa/Tempora/Quad3-5:Introitus
  checksum: ceqezzoj
  rows:
    fac-mecum:
      en: TODO
      es: TODO
      pt: TODO

inclina-domine-aurem:
  from: do:missa/Tempora/Quad3-5:Introitus
  checksum: rwfztxqe
  rows:
    inclina-domine:
      en: TODO
      es: TODO
      pt: TODO

in-deo-speravit:
  from: do:missa/Tempora/Quad3-5:Graduale
  checksum: xxoiankt
  rows:
    in-deo:
      en: TODO
      es: TODO
      pt: TODO

ad-te-domine-discedas:
  from: do:missa/Tempora/Quad3-5:Graduale
  checksum: nqyvynix
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

intende-voci-orationis:
  from: do:missa/Tempora/Quad3-5:Offertorium
  checksum: stgnogns
  rows:
    intende-voci:
      en: TODO
      es: TODO
      pt: TODO

qui-biberit-aquam:
  from: do:missa/Tempora/Quad3-5:Communio
  checksum: gskwrjck
  rows:
    qui-biberit:
      en: TODO
      es: TODO
      pt: TODO

verba-mea-auribus:
  from: do:missa/Tempora/Quad3-6:Introitus
  checksum: puayvcbm
  rows:
    verba-mea:
      en: TODO
      es: TODO
      pt: TODO

quoniam-ad-te-orabo:
  from: do:missa/Tempora/Quad3-6:Introitus
  checksum: fcrbdczg
  rows:
    quoniam-ad:
      en: TODO
      es: TODO
      pt: TODO

si-ambulem-in-medio:
  from: do:missa/Tempora/Quad3-6:Graduale
  checksum: jaotwfew
  rows:
    si-ambulem:
      en: TODO
      es: TODO
      pt: TODO

virga-tua-et-baculus:
  from: do:missa/Tempora/Quad3-6:Graduale
  checksum: fdepkmzv
  rows:
    virga-tua:
      en: TODO
      es: TODO
      pt: TODO

gressus-meos-dirige:
  from: do:missa/Tempora/Quad3-6:Offertorium
  checksum: itzkorpp
  rows:
    gressus-meos:
      en: TODO
      es: TODO
      pt: TODO

nemo-te-condemnavit:
  from: do:missa/Tempora/Quad3-6:Communio
  checksum: oboaskci
  rows:
    nemo-te:
      en: TODO
      es: TODO
      pt: TODO

laetare-ierusalem-et-conventum:
  from: do:missa/Tempora/Quad4-0:Introitus
  checksum: obblomcb
  rows:
    laetare-ierusalem:
      en: TODO
      es: TODO
      pt: TODO

fiat-pax-in-virtute:
  from: do:missa/Tempora/Quad4-0:Graduale
  checksum: tvajfajz
  rows:
    fiat-pax:
      en: TODO
      es: TODO
      pt: TODO

qui-confidunt-in-domino:
  from: do:missa/Tempora/Quad4-0:Graduale
  checksum: lpwfgink
  rows:
    qui-confidunt:
      en: TODO
      es: TODO
      pt: TODO

montes-in-circuitu:
  from: do:missa/Tempora/Quad4-0:Graduale
  checksum: anlluuhs
  rows:
    montes-in:
      en: TODO
      es: TODO
      pt: TODO

laudate-dominum-quia:
  from: do:missa/Tempora/Quad4-0:Offertorium
  checksum: dfsxkjzp
  rows:
    laudate-dominum:
      en: TODO
      es: TODO
      pt: TODO

ierusalem-quae-aedificatur:
  from: do:missa/Tempora/Quad4-0:Communio
  checksum: bpcxiccg
  rows:
    ierusalem-quae:
      en: TODO
      es: TODO
      pt: TODO

deus-in-nomine:
  from: do:missa/Tempora/Quad4-1:Introitus
  checksum: jwhmmmem
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO

quoniam-alieni-insurrexerunt:
  from: do:missa/Tempora/Quad4-1:Introitus
  checksum: qqnmxnef
  rows:
    quoniam-alieni:
      en: TODO
      es: TODO
      pt: TODO

esto-mihi-in-deum-protectorem:
  from: do:missa/Tempora/Quad4-1:Graduale
  checksum: vswformb
  rows:
    esto-mihi:
      en: TODO
      es: TODO
      pt: TODO

deus-in-te-speravi:
  from: do:missa/Tempora/Quad4-1:Graduale
  checksum: zeappsei
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO

contristatus-sum-in-exercitatione:
  from: do:missa/Tempora/Quad4-2:Introitus
  checksum: lojlqsge
  rows:
    contristatus-sum:
      en: TODO
      es: TODO
      pt: TODO

exsurge-domine-fer-opem:
  from: do:missa/Tempora/Quad4-2:Graduale
  checksum: oltxztfw
  rows:
    exsurge-domine:
      en: TODO
      es: TODO
      pt: TODO

deus-auribus-nostris-annuntiaverunt:
  from: do:missa/Tempora/Quad4-2:Graduale
  checksum: tyjzsvls
  rows:
    deus-auribus:
      en: TODO
      es: TODO
      pt: TODO

exspectans-exspectavi-dominum:
  from: do:missa/Tempora/Quad4-2:Offertorium
  checksum: fiylaeab
  rows:
    exspectans-exspectavi:
      en: TODO
      es: TODO
      pt: TODO

laetabimur-in-salutari:
  from: do:missa/Tempora/Quad4-2:Communio
  checksum: wrnzpcqy
  rows:
    laetabimur-in:
      en: TODO
      es: TODO
      pt: TODO

cum-sanctificatus-fuero:
  from: do:missa/Tempora/Quad4-3:Introitus
  checksum: virvnhbm
  rows:
    cum-sanctificatus:
      en: TODO
      es: TODO
      pt: TODO

benedicam-dominum-in-omni:
  from: do:missa/Tempora/Quad4-3:Introitus
  checksum: meqgdffd
  rows:
    benedicam-dominum:
      en: TODO
      es: TODO
      pt: TODO

venite-filii-audite:
  from: do:missa/Tempora/Quad4-3:GradualeL1
  checksum: silyqxkh
  rows:
    venite-filii:
      en: TODO
      es: TODO
      pt: TODO

accedite-ad-eum-et-illuminamini:
  from: do:missa/Tempora/Quad4-3:GradualeL1
  checksum: lgsewdke
  rows:
    accedite-ad:
      en: TODO
      es: TODO
      pt: TODO

beata-gens-cuius:
  from: do:missa/Tempora/Quad4-3:Graduale
  checksum: nrqonjvq
  rows:
    beata-gens:
      en: TODO
      es: TODO
      pt: TODO

verbo-domini-caeli:
  from: do:missa/Tempora/Quad4-3:Graduale
  checksum: jterzajj
  rows:
    verbo-domini:
      en: TODO
      es: TODO
      pt: TODO

benedicite-gentes-dominum:
  from: do:missa/Tempora/Quad4-3:Offertorium
  checksum: ffotyfof
  rows:
    benedicite-gentes:
      en: TODO
      es: TODO
      pt: TODO
    qui-posuit:
      en: TODO
      es: TODO
      pt: TODO
    benedictus-dominus:
      en: TODO
      es: TODO
      pt: TODO

lutum-fecit-ex-sputo:
  from: do:missa/Tempora/Quad4-3:Communio
  checksum: zhetveki
  rows:
    lutum-fecit:
      en: TODO
      es: TODO
      pt: TODO

laetetur-cor-quaerentium:
  from: do:missa/Tempora/Quad4-4:Introitus
  checksum: mzwjlgcy
  rows:
    laetetur-cor:
      en: TODO
      es: TODO
      pt: TODO

confitemini-domino-et-invocate:
  from: do:missa/Tempora/Quad4-4:Introitus
  checksum: kpjxuuyx
  rows:
    confitemini-domino:
      en: TODO
      es: TODO
      pt: TODO

respice-domine-in-testamentum:
  from: do:missa/Tempora/Quad4-4:Graduale
  checksum: xbqymgip
  rows:
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO

exsurge-domine-iudica:
  from: do:missa/Tempora/Quad4-4:Graduale
  checksum: ctprexuh
  rows:
    exsurge-domine:
      en: TODO
      es: TODO
      pt: TODO

domine-ad-adiuvandum:
  from: do:missa/Tempora/Quad4-4:Offertorium
  checksum: wdmyuajq
  rows:
    domine-ad:
      en: TODO
      es: TODO
      pt: TODO

domine-memorabor-iustitiae:
  from: do:missa/Tempora/Quad4-4:Communio
  checksum: qjrppnof
  rows:
    domine-memorabor:
      en: TODO
      es: TODO
      pt: TODO

meditatio-cordis-mei-in-conspectu:
  from: do:missa/Tempora/Quad4-5:Introitus
  checksum: qgmzzlah
  rows:
    meditatio-cordis:
      en: TODO
      es: TODO
      pt: TODO

bonum-est-confidere:
  from: do:missa/Tempora/Quad4-5:Graduale
  checksum: hngnnufa
  rows:
    bonum-est:
      en: TODO
      es: TODO
      pt: TODO

bonum-est-sperare:
  from: do:missa/Tempora/Quad4-5:Graduale
  checksum: rtrfopot
  rows:
    bonum-est-sperare:
      en: TODO
      es: TODO
      pt: TODO

videns-dominus-flentes:
  from: do:missa/Tempora/Quad4-5:Communio
  checksum: klfxfdjb
  rows:
    videns-dominus:
      en: TODO
      es: TODO
      pt: TODO

sitientes-venite-ad-aquas:
  from: do:missa/Tempora/Quad4-6:Introitus
  checksum: npblinnb
  rows:
    sitientes-venite:
      en: TODO
      es: TODO
      pt: TODO

tibi-domine-derelictus:
  from: do:missa/Tempora/Quad4-6:Graduale
  checksum: lgsynfkm
  rows:
    tibi-domine:
      en: TODO
      es: TODO
      pt: TODO

ut-quid-domine:
  from: do:missa/Tempora/Quad4-6:Graduale
  checksum: rbkgbdrs
  rows:
    ut-quid:
      en: TODO
      es: TODO
      pt: TODO

factus-est-dominus:
  from: do:missa/Tempora/Quad4-6:Offertorium
  checksum: glehqoum
  rows:
    factus-est:
      en: TODO
      es: TODO
      pt: TODO

dominus-regit-me-et-nihil:
  from: do:missa/Tempora/Quad4-6:Communio
  checksum: hunquaok
  rows:
    dominus-regit:
      en: TODO
      es: TODO
      pt: TODO
