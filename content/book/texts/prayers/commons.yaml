fidelium-deus-omnium:
  from: do:missa/Commune/C9:Oratio
  checksum: qrvlszhw
  conclusion: qui-vivis
  rows:
    fidelium-deus:
      en: TODO
      es: TODO
      pt: TODO
    animabus-famulorum:
      en: TODO
      es: TODO
      pt: TODO
    ut-indulgentiam:
      en: TODO
      es: TODO
      pt: TODO

hostias-quaesumus-domine-christianae:
  from: do:missa/Commune/C9:Secreta
  checksum: rcffxxzd
  conclusion: per-dominum
  rows:
    hostias-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quibus:
      en: TODO
      es: TODO
      pt: TODO

animabus-quaesumus-domine:
  from: do:missa/Commune/C9:Postcommunio
  checksum: kmjuoyoa
  conclusion: qui-vivis
  rows:
    animabus-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-eas:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-omnes:
  from: do:missa/Commune/Propaganda:Oratio
  checksum: qxmxeudf
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    mitte-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sermo:
      en: TODO
      es: TODO
      pt: TODO
    et-quem:
      en: TODO
      es: TODO
      pt: TODO

protector-noster-aspice-magnificetur:
  from: do:missa/Commune/Propaganda:Secreta
  checksum: wfenhbmg
  conclusion: per-eundem
  rows:
    protector-noster:
      en: TODO
      es: TODO
      pt: TODO
    et-fac:
      en: TODO
      es: TODO
      pt: TODO
    ac-in:
      en: TODO
      es: TODO
      pt: TODO

gregem-tuum-pastor-martyrem:
  from: do:missa/Commune/C2b:Oratio
  checksum: rjfsftwg
  conclusion: per-dominum
  rows:
    gregem-tuum:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    quem-totius:
      en: TODO
      es: TODO
      pt: TODO

oblatis-muneribus-quaesumus:
  from: do:missa/Commune/C4b:Secreta
  checksum: hlprxlsm
  conclusion: per-dominum
  rows:
    oblatis-muneribus:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

refectione-sancta-enutritam:
  from: do:missa/Commune/C4b:Postcommunio
  checksum: qkfnzwvk
  conclusion: per-dominum
  rows:
    refectione-sancta:
      en: TODO
      es: TODO
      pt: TODO
    ut-potenti:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-populo-intercessorem:
  from: do:missa/Commune/C4a:Oratio
  checksum: nkqprcwp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quem:
      en: TODO
      es: TODO
      pt: TODO

sancti-pontificis-tui-atque:
  from: do:missa/Commune/C4a:Secreta
  checksum: vllnvosb
  conclusion: per-dominum
  rows:
    sancti-n:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO
    et-tuam:
      en: TODO
      es: TODO
      pt: TODO

ut-nobis-domine-egregius:
  from: do:missa/Commune/C4a:Postcommunio
  checksum: qpkhvsuq
  conclusion: per-dominum
  rows:
    ut-nobis:
      en: TODO
      es: TODO
      pt: TODO
    beatus-n:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-beati-actiones:
  from: do:missa/Commune/C5:Oratio
  checksum: eixtgerq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

laudis-tibi-domine:
  from: do:missa/Commune/C5:Secreta
  checksum: hkbjxyrk
  conclusion: per-dominum
  rows:
    laudis-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quibus-nos:
      en: TODO
      es: TODO
      pt: TODO

refecti-cibo-potuque:
  from: do:missa/Commune/C5:Postcommunio
  checksum: becyeyeu
  conclusion: per-dominum
  rows:
    refecti-cibo:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

intercessio-nos-quaesumus-valemus:
  from: do:missa/Commune/C5b:Oratio
  checksum: ihsqszpt
  conclusion: per-dominum
  rows:
    intercessio-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

sacris-altaribus-domine-superpositas:
  from: do:missa/Commune/C5b:Secreta
  checksum: hltdeguq
  conclusion: per-dominum
  rows:
    sacris-altaribus:
      en: TODO
      es: TODO
      pt: TODO

protegat-nos-domine-intercedendo:
  from: do:missa/Commune/C5b:Postcommunio
  checksum: atdwcnoj
  conclusion: per-dominum
  rows:
    protegat-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-domine-gratulamur:
  from: do:missa/Commune/C2a:Postcommunio
  checksum: ooekclkf
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-perpetuo:
      en: TODO
      es: TODO
      pt: TODO

munera-tibi-domine-reddantur:
  from: do:missa/Commune/C3a:Secreta
  checksum: jyzmjcja
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

indulgentiam-nobis-quaesumus-castitatis:
  from: do:missa/Commune/C6-1:Oratio
  checksum: zqwynhwn
  conclusion: per-dominum
  rows:
    indulgentiam-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quae-tibi:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-dicatas:
  from: do:missa/Commune/C6-1:Secreta
  checksum: shfjnktw
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

divini-muneris-largitate-vivamus:
  from: do:missa/Commune/C6-1:Postcommunio
  checksum: awlnuose
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

infirmitatem-nostram-respice-gravat:
  from: do:missa/Commune/C2:Oratio
  checksum: qktqqbmq
  conclusion: per-dominum
  rows:
    infirmitatem-nostram:
      en: TODO
      es: TODO
      pt: TODO
    et-quia:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-assume:
  from: do:missa/Commune/C2:Secreta
  checksum: nqdlunze
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

refecti-participatione-muneris-exsequimur:
  from: do:missa/Commune/C2:Postcommunio
  checksum: mlkvknlj
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-beati-gaudeamus:
  from: do:missa/Commune/C2-1:Oratio
  checksum: lbernytn
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

munera-tibi-domine-dicata:
  from: do:missa/Commune/C2-1:Secreta
  checksum: uerntlyq
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-inter-fragili:
  from: do:missa/Commune/C6:Oratio
  checksum: mucvccnk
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

suscipe-domine-munera-liberari:
  from: do:missa/Commune/C6:Secreta
  checksum: vbiuajtl
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    cuius-nos:
      en: TODO
      es: TODO
      pt: TODO

auxilientur-nobis-domine-sumpta:
  from: do:missa/Commune/C6:Postcommunio
  checksum: jrfbgkne
  conclusion: per-dominum
  rows:
    auxilientur-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

haec-nos-communio-purget:
  from: do:missa/Commune/C2-1:Postcommunio
  checksum: ybfobtra
  conclusion: per-dominum
  rows:
    haec-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

sancti-tui-quaesumus:
  from: do:missa/Commune/C4:Secreta
  checksum: ijmrnbjc
  conclusion: per-dominum
  rows:
    sancti-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-dum:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-exhibentes:
  from: do:missa/Commune/C4:Postcommunio
  checksum: efuyivxv
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-de:
      en: TODO
      es: TODO
      pt: TODO

accepta-tibi-sit-domine:
  from: do:missa/Commune/C6a:Secreta
  checksum: kcnvgxol
  conclusion: per-dominum
  rows:
    accepta-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quorum-se:
      en: TODO
      es: TODO
      pt: TODO

satiasti-domine-familiam:
  from: do:missa/Commune/C6a:Postcommunio
  checksum: oubzebbq
  conclusion: per-dominum
  rows:
    satiasti-domine:
      en: TODO
      es: TODO
      pt: TODO
    eius-quaesumus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-annua-accendamur:
  from: do:missa/Commune/C3a-1:Oratio
  checksum: eeeupwiw
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-supplicationibus-placuerunt:
  from: do:missa/Commune/C3:Secreta
  checksum: ehewabbg
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-salutaribus-orationibus:
  from: do:missa/Commune/C3:Postcommunio
  checksum: nqpadqzl
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-frequentemus:
  from: do:missa/Commune/C7b:Oratio
  checksum: ihlctzgg
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quas:
      en: TODO
      es: TODO
      pt: TODO

intende-quaesumus-domine:
  from: do:missa/Commune/C7b:Secreta
  checksum: ceinekzn
  conclusion: per-dominum
  rows:
    intende-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-nobis:
      en: TODO
      es: TODO
      pt: TODO

sancti-confessoris-tui-atque:
  from: do:missa/Commune/C5a:Secreta
  checksum: kjfteghs
  conclusion: per-dominum
  rows:
    sancti-n:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO
    et-tuam:
      en: TODO
      es: TODO
      pt: TODO

ut-nobis-domine-confessor:
  from: do:missa/Commune/C5a:Postcommunio
  checksum: qgencmgu
  conclusion: per-dominum
  rows:
    ut-nobis:
      en: TODO
      es: TODO
      pt: TODO
    beatus-n:
      en: TODO
      es: TODO
      pt: TODO

gregem-tuum-pastor-pastorem:
  from: do:missa/Commune/C4b:Oratio
  checksum: afmtiwgr
  conclusion: per-dominum
  rows:
    gregem-tuum:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    quem-totius:
      en: TODO
      es: TODO
      pt: TODO

gregem-tuum-pastor-summos:
  from: do:missa/Commune/C3b:Oratio
  checksum: cepbfspo
  conclusion: per-dominum
  rows:
    gregem-tuum:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    quos-totius:
      en: TODO
      es: TODO
      pt: TODO

exaudi-quaesumus-domine-famulari:
  from: do:missa/Commune/C4-1:Oratio
  checksum: ausdvdeh
  conclusion: per-dominum
  rows:
    exaudi-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-qui:
      en: TODO
      es: TODO
      pt: TODO

sancti-confessoris-tui-atque-pietati:
  from: do:missa/Commune/C4-1:Secreta
  checksum: sgwyqxap
  conclusion: per-dominum
  rows:
    sancti-n:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

deus-fidelium-remunerator-venerandam:
  from: do:missa/Commune/C4-1:Postcommunio
  checksum: zkgwszfn
  conclusion: per-dominum
  rows:
    deus-fidelium:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

refecti-participatione-muneris-cultum:
  from: do:missa/Commune/C2a-1:Postcommunio
  checksum: tsqelbtp
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

exaudi-nos-deus-erudiamur:
  from: do:missa/Commune/C6a:Oratio
  checksum: qzognqsy
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-piae:
      en: TODO
      es: TODO
      pt: TODO

munera-quae-tibi:
  from: do:missa/Commune/C4b:Secreta pro commemoratio
  checksum: rzoohwpv
  conclusion: per-dominum
  rows:
    munera-quae:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

multiplica-quaesumus-domine:
  from: do:missa/Commune/C2b:Postcommunio pro commemoratio
  checksum: jekownyo
  conclusion: per-dominum
  rows:
    multiplica-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

oblatis-quaesumus-domine-defende:
  from: do:missa/Commune/C3a-1:Secreta
  checksum: okjprxcx
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

haec-nos-communio-crimine:
  from: do:missa/Commune/C3a-1:Postcommunio
  checksum: zcssscdi
  conclusion: per-dominum
  rows:
    haec-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-concedis-colere:
  from: do:missa/Commune/C3a:Oratio
  checksum: uakizsia
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-quaesumus-contingimus:
  from: do:missa/Commune/C3a:Postcommunio
  checksum: ixjdichn
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    intercedentibus-sanctis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-quaesumus-purificet:
  from: do:missa/Commune/C5-1:Secreta
  checksum: uihfempm
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-nostrae:
      en: TODO
      es: TODO
      pt: TODO
    et-nos:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-percepimus:
  from: do:missa/Commune/C5-1:Postcommunio
  checksum: zmcypmud
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    per-haec:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-augeat:
  from: do:missa/Commune/C4:Oratio
  checksum: sqslhawz
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-roboremur:
  from: do:missa/Commune/C2a:Oratio
  checksum: rnekpsfy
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

praesta-quaesumus-omnipotens-pravis:
  from: do:missa/Commune/C2a-1:Oratio
  checksum: opogjjle
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO
    et-a-pravis:
      en: TODO
      es: TODO
      pt: TODO

accepta-sit-in-conspectu:
  from: do:missa/Commune/C2a-1:Secreta
  checksum: akcgpyjb
  conclusion: per-dominum
  rows:
    accepta-sit:
      en: TODO
      es: TODO
      pt: TODO
    et-eius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-inter-cetera:
  from: do:missa/Commune/C7:Oratio
  checksum: ftzoatum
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

adesto-domine-supplicationibus-placuit:
  from: do:missa/Commune/C5-1:Oratio
  checksum: rwsdecmn
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

beatorum-martyrum-pariterque:
  from: do:missa/Commune/C3:Oratio
  checksum: khwswvle
  conclusion: per-dominum
  rows:
    beatorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    et-eorum:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-incessabili:
  from: do:missa/Commune/C6b:Oratio
  checksum: crchgwvt
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quas:
      en: TODO
      es: TODO
      pt: TODO

intende-quaesumus-domine-proposita:
  from: do:missa/Commune/C6b:Secreta
  checksum: xrjwgaju
  conclusion: per-dominum
  rows:
    intende-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-nobis:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-quaesumus-virginibus:
  from: do:missa/Commune/C6b:Postcommunio
  checksum: xqrpndmw
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nobis-consecrationis:
  from: do:missa/Commune/C8:Oratio
  checksum: uzmszcqq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-sacris:
      en: TODO
      es: TODO
      pt: TODO
    exaudi-preces:
      en: TODO
      es: TODO
      pt: TODO
    ut-quisquis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-de-vivis:
  from: do:missa/Commune/C8:Postcommunio
  checksum: pzmfbzil
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    auxiliare-populo:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

annue-quaesumus-domine:
  from: do:missa/Commune/C8:Secreta
  checksum: vxqlnxqb
  conclusion: per-dominum
  rows:
    annue-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-dum:
      en: TODO
      es: TODO
      pt: TODO

exaudi-nos-deus-martyris:
  from: do:missa/Commune/C7a:Oratio
  reword: { N.: N. Vírginis et Mártyris tuæ }
  checksum: lxbzpvrt
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-piae:
      en: TODO
      es: TODO
      pt: TODO
