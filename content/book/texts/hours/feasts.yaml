vidi-turbam-magnam:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: rpwtnjsf
  rows:
    vidi-turbam:
      en: TODO
      es: TODO
      pt: TODO

et-omnes-angeli:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: ebstklfw
  rows:
    et-omnes:
      en: TODO
      es: TODO
      pt: TODO

redemisti-nos-domine-natione:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: mnhagexn
  rows:
    redemisti-nos:
      en: TODO
      es: TODO
      pt: TODO

benedicite-dominum-omnes-agite:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: hpqixzgz
  rows:
    benedicite-dominum:
      en: TODO
      es: TODO
      pt: TODO

hymnus-omnibus-sanctis:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: aqtjrgga
  rows:
    hymnus-omnibus:
      en: TODO
      es: TODO
      pt: TODO

te-gloriosus-apostolorum-confitentur:
  from: do:horas/Sancti/11-01:Ant 2_
  checksum: zfyytcpu
  rows:
    te-gloriosus:
      en: TODO
      es: TODO
      pt: TODO

exsultabunt-sancti-in-gloria-2:
  from: do:horas/Commune/C3:Versum 2
  checksum: hmrnigir
  rows:
    exsultabunt-sancti:
      en: TODO
      es: TODO
      pt: TODO

laetabuntur-in-cubilibus:
  from: do:horas/Commune/C3:Versum 2
  checksum: yeonaqdf
  rows:
    laetabuntur-in:
      en: TODO
      es: TODO
      pt: TODO

o-quam-gloriosum:
  from: do:horas/Sancti/11-01:Ant 3
  checksum: tcoyhael
  rows:
    o-quam:
      en: TODO
      es: TODO
      pt: TODO

assumpta-est-maria-benedicunt:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: jjjldesb
  rows:
    assumpta-est:
      en: TODO
      es: TODO
      pt: TODO

maria-virgo-assumpta:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: ukfkdicm
  rows:
    maria-virgo:
      en: TODO
      es: TODO
      pt: TODO

in-odorem-unguentorum:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: ryrtsvep
  rows:
    in-odorem:
      en: TODO
      es: TODO
      pt: TODO

benedicta-filia-tu-a-domino:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: fpsuuufk
  rows:
    benedicta-filia:
      en: TODO
      es: TODO
      pt: TODO

pulchra-es-et-decora:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: zqtcrzsw
  rows:
    pulchra-es:
      en: TODO
      es: TODO
      pt: TODO

virgo-prudentissima-quo-progrederis:
  from: do:horas/Sancti/08-15t:Ant 1
  checksum: mhevaogh
  rows:
    virgo-prudentissima:
      en: TODO
      es: TODO
      pt: TODO

exaltata-est-sancta:
  from: do:horas/Sancti/08-15t:Versum 1
  checksum: sexuycig
  rows:
    exaltata-est:
      en: TODO
      es: TODO
      pt: TODO

super-choros-angelorum:
  from: do:horas/Sancti/08-15t:Versum 1
  checksum: xendzeyc
  rows:
    super-choros:
      en: TODO
      es: TODO
      pt: TODO

quae-est-ista:
  from: do:horas/Sancti/08-15t:Ant 2
  checksum: ctnzafoo
  rows:
    quae-est:
      en: TODO
      es: TODO
      pt: TODO

hodie-maria-virgo:
  from: do:horas/Sancti/08-15t:Ant 3_
  checksum: hpurovcl
  rows:
    hodie-maria:
      en: TODO
      es: TODO
      pt: TODO

suscitabit-deus-caeli:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: fhqitezk
  rows:
    suscitabit-deus:
      en: TODO
      es: TODO
      pt: TODO

dedit-ei-dominus:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: enbihmvi
  rows:
    dedit-ei:
      en: TODO
      es: TODO
      pt: TODO

exibunt-aquae-vivae:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: wblgrcey
  rows:
    exibunt-aquae:
      en: TODO
      es: TODO
      pt: TODO

magnificabitur-usque-ad-terminos:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: spmgznbb
  rows:
    magnificabitur-usque:
      en: TODO
      es: TODO
      pt: TODO

gens-et-regnum:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: eunwowxe
  rows:
    gens-et:
      en: TODO
      es: TODO
      pt: TODO

fecit-nos-deo-et-patri:
  from: do:horas/Sancti/10-DU:Ant 2
  checksum: hsuqzvgs
  rows:
    fecit-nos:
      ends: terrae
      en: TODO
      es: TODO
      pt: TODO

multiplicabitur-eius-imperium:
  from: do:horas/Sancti/10-DU:Versum 2
  checksum: tlgkceen
  rows:
    multiplicabitur-eius:
      en: TODO
      es: TODO
      pt: TODO

et-pacis-non-erit:
  from: do:horas/Sancti/10-DU:Versum 2
  checksum: khrwuvcc
  rows:
    et-pacis:
      en: TODO
      es: TODO
      pt: TODO

pacificus-vocabitur-et-thronus:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: whwprkhb
  rows:
    pacificus-vocabitur:
      en: TODO
      es: TODO
      pt: TODO

regnum-eius-regnum:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: xvqdqumf
  rows:
    regnum-eius:
      en: TODO
      es: TODO
      pt: TODO

ecce-vir-oriens:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: jbkyivmm
  rows:
    ecce-vir:
      en: TODO
      es: TODO
      pt: TODO

dominus-iudex-noster:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: wlrkzayw
  rows:
    dominus-iudex:
      en: TODO
      es: TODO
      pt: TODO

ecce-dedi-te-in-lucem:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: zenwwqyl
  rows:
    ecce-dedi:
      en: TODO
      es: TODO
      pt: TODO

habet-in-vestimento-femore:
  from: do:horas/Sancti/10-DU:Ant 3
  checksum: iqdltaqo
  rows:
    habet-in:
      en: TODO
      es: TODO
      pt: TODO

domum-tuam-domine:
  from: do:horas/Commune/C8:Ant Laudes
  checksum: pjiogcxk
  rows:
    domum-tuam:
      en: TODO
      es: TODO
      pt: TODO

domus-mea-domus-orationis:
  from: do:horas/Commune/C8:Ant Laudes
  checksum: jjqvqhkk
  rows:
    domus-mea:
      en: TODO
      es: TODO
      pt: TODO

haec-est-domus:
  from: do:horas/Commune/C8:Ant Laudes
  checksum: tbmpsgsw
  rows:
    haec-est:
      en: TODO
      es: TODO
      pt: TODO

lapides-pretiosi-omnes:
  from: do:horas/Commune/C8:Ant Laudes
  checksum: soznnodo
  rows:
    lapides-pretiosi:
      en: TODO
      es: TODO
      pt: TODO

zachaee-festinans-descende:
  from: do:horas/Commune/C8:Ant 2
  checksum: ixnyhxpa
  rows:
    zachaee-festinans:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

haec-est-domus-aedificata:
  from: do:horas/Commune/C8:Versum 1
  checksum: xdpbttgv
  rows:
    haec-est:
      en: TODO
      es: TODO
      pt: TODO

bene-fundata-est-supra:
  from: do:horas/Commune/C8:Versum 1
  checksum: nujmhvrr
  rows:
    bene-fundata:
      en: TODO
      es: TODO
      pt: TODO

o-quam-metuendus:
  from: do:horas/Commune/C8:Ant 3
  checksum: xnliiafs
  rows:
    o-quam:
      en: TODO
      es: TODO
      pt: TODO

domum-tuam-domine-sanctitudo:
  from: do:horas/Commune/C8:Versum 3
  checksum: ogembzvu
  rows:
    domum-tuam:
      en: TODO
      es: TODO
      pt: TODO

in-longitudinem-dierum:
  from: do:horas/Commune/C8:Versum 3
  checksum: epmaxmco
  rows:
    in-longitudinem:
      en: TODO
      es: TODO
      pt: TODO

o-magnum-pietatis:
  from: do:horas/Sancti/05-03:Ant Vespera
  checksum: rpdxtqxa
  rows:
    o-magnum:
      en: TODO
      es: TODO
      pt: TODO

salva-nos-christe:
  from: do:horas/Sancti/05-03:Ant Vespera
  checksum: danzxaob
  rows:
    salva-nos:
      en: TODO
      es: TODO
      pt: TODO

ecce-crucem-domini:
  from: do:horas/Sancti/05-03:Ant Vespera
  checksum: xkzbhalm
  rows:
    ecce-crucem:
      ends: david
      en: TODO
      es: TODO
      pt: TODO

nos-autem-gloriari-cruce:
  from: do:horas/Sancti/05-03:Ant Vespera
  checksum: kydcouos
  rows:
    nos-autem:
      en: TODO
      es: TODO
      pt: TODO

super-omnia-ligna:
  from: do:horas/Sancti/05-03:Ant 2
  checksum: zpynyudm
  rows:
    super-omnia:
      en: TODO
      es: TODO
      pt: TODO

adoramus-te-christe:
  from: do:horas/Sancti/05-03:Versum 2
  checksum: qatpqtnk
  rows:
    adoramus-te:
      en: TODO
      es: TODO
      pt: TODO

quia-per-crucem:
  from: do:horas/Sancti/05-03:Versum 2
  checksum: hjnlokda
  rows:
    quia-per:
      en: TODO
      es: TODO
      pt: TODO

o-crux-benedicta:
  from: do:horas/Sancti/09-14:Ant 3
  checksum: ocigqihj
  rows:
    o-crux:
      ends: dominum
      en: TODO
      es: TODO
      pt: TODO

hoc-signum-crucis:
  from: do:horas/Sancti/05-03:Versum 1
  checksum: sgfejfav
  rows:
    hoc-signum:
      en: TODO
      es: TODO
      pt: TODO

cum-dominus-ad-iudicandum:
  from: do:horas/Sancti/05-03:Versum 1
  checksum: skvhwqgs
  rows:
    cum-dominus:
      en: TODO
      es: TODO
      pt: TODO

vestimentum-tuum-candidum:
  from: do:horas/Sancti/12-08:Ant Laudes
  checksum: tuwdzbsb
  rows:
    vestimentum-tuum:
      en: TODO
      es: TODO
      pt: TODO

trahe-nos-virgo:
  from: do:horas/Sancti/12-08:Ant Laudes
  checksum: ggnyyitk
  rows:
    trahe-nos:
      en: TODO
      es: TODO
      pt: TODO

ait-dominus-deus:
  from: do:horas/Sancti/12-08:Ant 2
  checksum: hkhizraa
  rows:
    ait-dominus:
      ends: caput tuum
      en: TODO
      es: TODO
      pt: TODO

immaculata-conceptio-est-hodie:
  from: do:horas/Sancti/12-08:Versum 1
  checksum: dejowwmp
  rows:
    immaculata-conceptio:
      en: TODO
      es: TODO
      pt: TODO

quae-serpentis-caput:
  from: do:horas/Sancti/12-08:Versum 1
  checksum: tzbuegfb
  rows:
    quae-serpentis:
      en: TODO
      es: TODO
      pt: TODO

hodie-egressa-est-virga:
  from: do:horas/Sancti/12-08:Ant 3
  checksum: nuhncqbe
  rows:
    hodie-egressa:
      ends: antiqui
      en: TODO
      es: TODO
      pt: TODO

ipse-praeibit-ante:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: pokegbem
  rows:
    ipse-praeibit:
      en: TODO
      es: TODO
      pt: TODO

ioannes-est-nomen:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: fkgfcwce
  rows:
    ioannes-est:
      en: TODO
      es: TODO
      pt: TODO

ex-utero-senectutis:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: tfyodryk
  rows:
    ex-utero:
      en: TODO
      es: TODO
      pt: TODO

iste-puer-magnus:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: qocizwwj
  rows:
    iste-puer:
      en: TODO
      es: TODO
      pt: TODO

nazaraeus-vocabitur-puer:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: unxhfuwr
  rows:
    nazaraeus-vocabitur:
      en: TODO
      es: TODO
      pt: TODO

ingresso-zacharia-templum:
  from: do:horas/Sancti/06-24:Ant 1
  checksum: nbvpuvyt
  rows:
    ingresso-zacharia:
      en: TODO
      es: TODO
      pt: TODO

fuit-homo-missus-2:
  from: do:horas/Sancti/06-24:Versum 1
  checksum: fmvmeqzj
  rows:
    fuit-homo:
      en: TODO
      es: TODO
      pt: TODO

cui-nomen-erat:
  from: do:horas/Sancti/06-24:Versum 1
  checksum: zcrpuzfz
  rows:
    cui-nomen:
      en: TODO
      es: TODO
      pt: TODO

elisabeth-zachariae-magnum:
  from: do:horas/Sancti/06-24:Ant Laudes
  checksum: ytdadiet
  rows:
    elisabeth-zachariae:
      en: TODO
      es: TODO
      pt: TODO

innuebant-patri-eius:
  from: do:horas/Sancti/06-24:Ant Laudes
  checksum: ynefbfxf
  rows:
    innuebant-patri:
      en: TODO
      es: TODO
      pt: TODO

ioannes-vocabitur-nomen:
  from: do:horas/Sancti/06-24:Ant Laudes
  checksum: yhcwmxem
  rows:
    ioannes-vocabitur:
      en: TODO
      es: TODO
      pt: TODO

inter-natos-mulierum:
  from: do:horas/Sancti/06-24:Ant Laudes
  checksum: mcverzoe
  rows:
    inter-natos:
      en: TODO
      es: TODO
      pt: TODO

apertum-est-os-zachariae:
  from: do:horas/Sancti/06-24:Ant 2
  checksum: yltcrweo
  rows:
    apertum-est:
      en: TODO
      es: TODO
      pt: TODO

iste-puer-magnus-coram:
  from: do:horas/Sancti/06-24:Versum 2
  checksum: jhxebhhj
  rows:
    iste-puer:
      en: TODO
      es: TODO
      pt: TODO

nam-et-manus:
  from: do:horas/Sancti/06-24:Versum 2
  checksum: geidvyus
  rows:
    nam-et:
      en: TODO
      es: TODO
      pt: TODO

puer-qui-natus:
  from: do:horas/Sancti/06-24:Ant 3
  checksum: wbvmszqe
  rows:
    puer-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-mundi-opifex:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: lkhxbacn
  rows:
    deus-mundi:
      ends: terram
      en: TODO
      es: TODO
      pt: TODO

christus-dei-filius:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: geiucoxb
  rows:
    christus-dei:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

artem-fabri-fideliter:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: loqduote
  rows:
    artem-fabri:
      ends: exemplar
      en: TODO
      es: TODO
      pt: TODO

fidelis-servus-et-prudens-constituit:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: tlbgncji
  rows:
    fidelis-servus:
      ends: suam
      en: TODO
      es: TODO
      pt: TODO

ioseph-opifex-sancte:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: ggqucfoo
  rows:
    ioseph-opifex:
      ends: tuere
      en: TODO
      es: TODO
      pt: TODO

christus-dominus-fabri:
  from: do:horas/Sancti/05-01r:Ant 1
  checksum: qjxnttlt
  rows:
    christus-dominus:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

sollemnitas-est-hodie:
  from: do:horas/Sancti/05-01r:Versum 1
  checksum: cuohityf
  rows:
    sollemnitas-est:
      ends: ioseph
      en: TODO
      es: TODO
      pt: TODO

qui-manibus-suis:
  from: do:horas/Sancti/05-01r:Versum 1
  checksum: acostgwo
  rows:
    qui-manibus:
      ends: ministravit
      en: TODO
      es: TODO
      pt: TODO

descendit-iesus-cum-maria:
  from: do:horas/Sancti/05-01r:Ant 2
  checksum: nkcjoxjc
  rows:
    descendit-iesus:
      ends: illis
      en: TODO
      es: TODO
      pt: TODO

ora-pro-nobis:
  from: do:horas/Sancti/05-01r:Versum 2
  checksum: fnghaffu
  rows:
    ora-pro:
      ends: ioseph
      en: TODO
      es: TODO
      pt: TODO

laborum-nostrorum-protector:
  from: do:horas/Sancti/05-01r:Versum 2
  checksum: avndpcil
  rows:
    laborum-nostrorum:
      ends: fidelis
      en: TODO
      es: TODO
      pt: TODO

et-ipse-iesus:
  from: do:horas/Sancti/05-01r:Ant 3
  checksum: ejpnydug
  rows:
    et-ipse:
      ends: ioseph
      en: TODO
      es: TODO
      pt: TODO

stetit-angelus-iuxta-aureum:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: ujwzuhwi
  rows:
    stetit-angelus:
      en: TODO
      es: TODO
      pt: TODO

dum-praeliaretur-michael:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: agufkxir
  rows:
    dum-praeliaretur:
      ends: nostro
      en: TODO
      es: TODO
      pt: TODO

archangele-michael-constitui:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: oqvpkmhh
  rows:
    archangele-michael:
      en: TODO
      es: TODO
      pt: TODO

angeli-domini-dominum:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: izcezntt
  rows:
    angeli-domini:
      en: TODO
      es: TODO
      pt: TODO

angeli-archangeli-throni:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: veuizavk
  rows:
    angeli-archangeli:
      ends: caelis
      en: TODO
      es: TODO
      pt: TODO

dum-sacrum-mysterium:
  from: do:horas/Sancti/05-08:Ant 1
  checksum: heraliql
  rows:
    dum-sacrum:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

stetit-angelus-iuxta-aram:
  from: do:horas/Sancti/05-08:Versum 1
  checksum: hknzagmi
  rows:
    stetit-angelus:
      en: TODO
      es: TODO
      pt: TODO

habens-thuribulum-aureum:
  from: do:horas/Sancti/05-08:Versum 1
  checksum: rfyjkond
  rows:
    habens-thuribulum:
      en: TODO
      es: TODO
      pt: TODO

factum-est-silentium:
  from: do:horas/Sancti/05-08:Ant 2
  checksum: rfvoylka
  rows:
    factum-est:
      ends: victoriam
      en: TODO
      es: TODO
      pt: TODO

princeps-gloriosissime-michael:
  from: do:horas/Sancti/05-08:Ant 3
  checksum: kktcoafx
  rows:
    princeps-gloriosissime:
      ends: dei
      en: TODO
      es: TODO
      pt: TODO

in-conspectu-angelorum-psallam:
  from: do:horas/Sancti/05-08:Versum 3
  checksum: uoqruvyr
  rows:
    in-conspectu:
      en: TODO
      es: TODO
      pt: TODO

petrus-et-ioannes:
  from: do:horas/Sancti/06-29:Ant Vespera
  checksum: ebtekmot
  rows:
    petrus-et:
      en: TODO
      es: TODO
      pt: TODO

argentum-et-aurum:
  from: do:horas/Sancti/06-29:Ant Vespera
  checksum: zysvgjxz
  rows:
    argentum-et:
      en: TODO
      es: TODO
      pt: TODO

dixit-angelus-ad-petrum:
  from: do:horas/Sancti/06-29:Ant Vespera
  checksum: untomdgh
  rows:
    dixit-angelus:
      en: TODO
      es: TODO
      pt: TODO

misit-dominus-angelum:
  from: do:horas/Sancti/06-29:Ant Vespera
  checksum: dufwwpdr
  rows:
    misit-dominus:
      ends: herodis
      en: TODO
      es: TODO
      pt: TODO

tu-es-pastor:
  from: do:horas/Sancti/02-22:Ant 1
  checksum: uiuxixmu
  rows:
    tu-es:
      en: TODO
      es: TODO
      pt: TODO

in-omnem-terram-sonus:
  from: do:horas/Commune/C1:Versum 1
  checksum: cwosvakz
  rows:
    in-omnem:
      en: TODO
      es: TODO
      pt: TODO

et-in-fines:
  from: do:horas/Commune/C1:Versum 1
  checksum: chwrtzji
  rows:
    et-in:
      en: TODO
      es: TODO
      pt: TODO

quodcumque-ligaveris-super-solveris:
  from: do:horas/Sancti/02-22:Ant 2
  checksum: sbmljayi
  rows:
    quodcumque-ligaveris:
      en: TODO
      es: TODO
      pt: TODO

annuntiaverunt-opera-dei:
  from: do:horas/Commune/C1:Versum 2
  checksum: karjfxzd
  rows:
    annuntiaverunt-opera:
      en: TODO
      es: TODO
      pt: TODO

et-facta-eius:
  from: do:horas/Commune/C1:Versum 2
  checksum: qrjhizdv
  rows:
    et-facta:
      en: TODO
      es: TODO
      pt: TODO

iuravit-dominus-et-non-paenitebit-sacerdos:
  from: do:horas/Commune/C1:Ant Vespera 3
  checksum: ngjrkqqh
  rows:
    iuravit-dominus:
      en: TODO
      es: TODO
      pt: TODO

collocet-eum-dominus:
  from: do:horas/Commune/C1:Ant Vespera 3
  checksum: uthxzbcb
  rows:
    collocet-eum:
      en: TODO
      es: TODO
      pt: TODO

dirupisti-domine-vincula:
  from: do:horas/Commune/C1:Ant Vespera 3
  checksum: iqjgvpuy
  rows:
    dirupisti-domine:
      en: TODO
      es: TODO
      pt: TODO

confortatus-est-principatus:
  from: do:horas/Commune/C1:Ant Vespera 3
  checksum: zuusafiv
  rows:
    confortatus-est:
      en: TODO
      es: TODO
      pt: TODO

hodie-simon-petrus:
  from: do:horas/Sancti/06-29:Ant 3
  checksum: tuzbexmh
  rows:
    hodie-simon:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

quis-est-iste:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: bpgbtcfr
  rows:
    quis-est:
      en: TODO
      es: TODO
      pt: TODO

ego-qui-loquor:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: uudzrxih
  rows:
    ego-qui:
      en: TODO
      es: TODO
      pt: TODO

vestitus-erat-veste:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: ufkveidb
  rows:
    vestitus-erat:
      en: TODO
      es: TODO
      pt: TODO

quare-ergo-rubrum:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: wfsfmsht
  rows:
    quare-ergo:
      en: TODO
      es: TODO
      pt: TODO

torcular-calcavi-solus:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: yhbmwjmg
  rows:
    torcular-calcavi:
      en: TODO
      es: TODO
      pt: TODO

accessistis-ad-sion:
  from: do:horas/Sancti/07-01:Ant 1
  checksum: ieangrfu
  rows:
    accessistis-ad:
      en: TODO
      es: TODO
      pt: TODO

redemisti-nos-domine-sanguine:
  from: do:horas/Sancti/07-01:Versum 1
  checksum: nnzcihxu
  rows:
    redemisti-nos:
      en: TODO
      es: TODO
      pt: TODO

et-fecisti-nos-deo-nostro:
  from: do:horas/Sancti/07-01:Versum 1
  checksum: mawtrzpf
  rows:
    et-fecisti:
      en: TODO
      es: TODO
      pt: TODO

hi-qui-amicti:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: ecvjpiet
  rows:
    hi-qui:
      en: TODO
      es: TODO
      pt: TODO

hi-sunt-qui-venerunt:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: pioxedvl
  rows:
    hi-sunt:
      en: TODO
      es: TODO
      pt: TODO

ideo-sunt-ante:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: vdaxqcxq
  rows:
    ideo-sunt:
      en: TODO
      es: TODO
      pt: TODO

et-ipsi-vicerunt:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: omjpzhsd
  rows:
    et-ipsi:
      en: TODO
      es: TODO
      pt: TODO

beati-qui-lavant:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: tjwmxzrz
  rows:
    beati-qui:
      en: TODO
      es: TODO
      pt: TODO

erit-sanguis-agni:
  from: do:horas/Sancti/07-01:Ant 2
  checksum: bekbtvem
  rows:
    erit-sanguis:
      en: TODO
      es: TODO
      pt: TODO

iustificati-in-sanguine:
  from: do:horas/Sancti/07-01:Versum 2
  checksum: bniclahz
  rows:
    iustificati-in:
      en: TODO
      es: TODO
      pt: TODO

salvi-erimus-ab-ira-per:
  from: do:horas/Sancti/07-01:Versum 2
  checksum: yjeshoeq
  rows:
    salvi-erimus:
      en: TODO
      es: TODO
      pt: TODO

habebitis-autem-hunc:
  from: do:horas/Sancti/07-01:Ant 3
  checksum: fdosonet
  rows:
    habebitis-autem:
      en: TODO
      es: TODO
      pt: TODO

te-ergo-quaesumus:
  from: do:horas/Sancti/07-01:Versum 3
  checksum: fvozpqdq
  rows:
    te-ergo:
      en: TODO
      es: TODO
      pt: TODO

quos-pretioso-sanguine:
  from: do:horas/Sancti/07-01:Versum 3
  checksum: hnsgbopb
  rows:
    quos-pretioso:
      en: TODO
      es: TODO
      pt: TODO

simeon-iustus-et-timoratus:
  from: do:horas/Sancti/02-02:Ant Laudes
  checksum: gkqjwsqt
  rows:
    simeon-iustus:
      en: TODO
      es: TODO
      pt: TODO

responsum-accepit-simeon-visurum:
  from: do:horas/Sancti/02-02:Ant Laudes
  checksum: eookokcf
  rows:
    responsum-accepit:
      en: TODO
      es: TODO
      pt: TODO

accipiens-simeon-puerum:
  from: do:horas/Sancti/02-02:Ant Laudes
  checksum: kochncdl
  rows:
    accipiens-simeon:
      en: TODO
      es: TODO
      pt: TODO

obtulerunt-pro-eo-domino:
  from: do:horas/Sancti/02-02:Ant Laudes
  checksum: kuqpclor
  rows:
    obtulerunt-pro:
      en: TODO
      es: TODO
      pt: TODO

cum-inducerent-puerum:
  from: do:horas/Sancti/02-02:Ant 2
  checksum: fkzxkrbk
  rows:
    cum-inducerent:
      en: TODO
      es: TODO
      pt: TODO

hodie-beata-virgo:
  from: do:horas/Sancti/02-02:Ant 3
  checksum: llmnhawv
  rows:
    hodie-beata:
      en: TODO
      es: TODO
      pt: TODO

responsum-accepit-simeon-sancto:
  from: do:horas/Sancti/02-02:Versum 1
  checksum: geqeeawu
  rows:
    responsum-accepit:
      en: TODO
      es: TODO
      pt: TODO

non-visurum-se-mortem:
  from: do:horas/Sancti/02-02:Versum 1
  checksum: sjmdguyx
  rows:
    non-visurum:
      en: TODO
      es: TODO
      pt: TODO

assumpsit-iesus-petrum:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: spshhhrn
  rows:
    assumpsit-iesus:
      en: TODO
      es: TODO
      pt: TODO

resplenduit-facies-eius:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: eohdirzu
  rows:
    resplenduit-facies:
      ends: nix
      en: TODO
      es: TODO
      pt: TODO

et-ecce-apparuerunt:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: nmkgkvnz
  rows:
    et-ecce:
      en: TODO
      es: TODO
      pt: TODO

respondens-autem-petrus:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: jkuplvyv
  rows:
    respondens-autem:
      en: TODO
      es: TODO
      pt: TODO

adhuc-eo-loquente:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: yychikrg
  rows:
    adhuc-eo:
      en: TODO
      es: TODO
      pt: TODO

et-ecce-vox-de-nube:
  from: do:horas/Sancti/08-06:Ant 2
  checksum: hwitfxdp
  rows:
    et-ecce:
      ends: audite
      en: TODO
      es: TODO
      pt: TODO

corona-aurea-super:
  from: do:horas/Sancti/08-06:Versum 2
  checksum: bhhvkppz
  rows:
    corona-aurea:
      en: TODO
      es: TODO
      pt: TODO

expressa-signo-sanctitatis:
  from: do:horas/Sancti/08-06:Versum 2
  checksum: mtcujuty
  rows:
    expressa-signo:
      en: TODO
      es: TODO
      pt: TODO

et-audientes-discipuli:
  from: do:horas/Sancti/08-06:Ant 3
  checksum: svjvhszh
  rows:
    et-audientes:
      ends: timere
      en: TODO
      es: TODO
      pt: TODO

gloriosus-apparuisti-in-conspectu:
  from: do:horas/Sancti/08-06:Versum 1
  checksum: mczwwhjt
  rows:
    gloriosus-apparuisti:
      en: TODO
      es: TODO
      pt: TODO

propterea-decorem-induit:
  from: do:horas/Sancti/08-06:Versum 1
  checksum: ueqtrlyg
  rows:
    propterea-decorem:
      en: TODO
      es: TODO
      pt: TODO
