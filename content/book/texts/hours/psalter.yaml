o-sapientia-quae:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 17
  checksum: trcdkkmc
  rows:
    o-sapientia:
      en: TODO
      es: TODO
      pt: TODO

o-adonai-et-dux-domus:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 18
  checksum: ydstycql
  rows:
    o-adonai:
      en: TODO
      es: TODO
      pt: TODO

o-radix-iesse:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 19
  checksum: kshyjpet
  rows:
    o-radix:
      en: TODO
      es: TODO
      pt: TODO

o-clavis-david:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 20
  checksum: jnkdwzoe
  rows:
    o-clavis:
      en: TODO
      es: TODO
      pt: TODO

nolite-timere-quinta:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 21L
  checksum: tmoigzno
  rows:
    nolite-timere:
      en: TODO
      es: TODO
      pt: TODO

o-oriens-splendor:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 21
  checksum: whcpbnnk
  rows:
    o-oriens:
      en: TODO
      es: TODO
      pt: TODO

o-rex-gentium:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 22
  checksum: vqflaggv
  rows:
    o-rex:
      en: TODO
      es: TODO
      pt: TODO

ecce-completa-sunt:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 23L
  checksum: mgxlftdv
  rows:
    ecce-completa:
      en: TODO
      es: TODO
      pt: TODO

o-emmanuel-rex-et-legifer:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 23
  checksum: rdvqljkc
  rows:
    o-emmanuel:
      en: TODO
      es: TODO
      pt: TODO

vox-clamantis-in-deserto:
  from: do:horas/Psalterium/Special/Major Special:Adv Versum 2_
  checksum: wvbuzzap
  rows:
    vox-clamantis:
      en: TODO
      es: TODO
      pt: TODO

rectas-facite-semitas:
  from: do:horas/Psalterium/Special/Major Special:Adv Versum 2_
  checksum: ptyojwyb
  rows:
    rectas-facite:
      en: TODO
      es: TODO
      pt: TODO

rorate-caeli-desuper-pluant:
  from: do:horas/Psalterium/Special/Major Special:Adv Versum 3
  checksum: vbbrrtbb
  rows:
    rorate-caeli:
      en: TODO
      es: TODO
      pt: TODO

aperiatur-terra-et-germinet:
  from: do:horas/Psalterium/Special/Major Special:Adv Versum 3
  checksum: wbqnfnfw
  rows:
    aperiatur-terra:
      en: TODO
      es: TODO
      pt: TODO

in-resurrectione-tua-christe:
  from: do:horas/Psalterium/Special/Major Special:Pasch Versum 2_
  checksum: pccfdsjb
  rows:
    in-resurrectione:
      ends: christe
      en: TODO
      es: TODO
      pt: TODO

caeli-et-terra:
  from: do:horas/Psalterium/Special/Major Special:Pasch Versum 2_
  checksum: bmslhkos
  rows:
    caeli-et:
      ends: laetentur
      en: TODO
      es: TODO
      pt: TODO

mane-nobiscum-domine:
  from: do:horas/Psalterium/Special/Major Special:Pasch Versum 3
  checksum: hspofjtf
  rows:
    mane-nobiscum:
      ends: domine
      en: TODO
      es: TODO
      pt: TODO

quoniam-advesperascit:
  from: do:horas/Psalterium/Special/Major Special:Pasch Versum 3
  checksum: ullijsuc
  rows:
    quoniam-advesperascit:
      ends: advesperascit
      en: TODO
      es: TODO
      pt: TODO

angelis-suis-deus-mandavit:
  from: do:horas/Psalterium/Special/Major Special:Quad Versum 3
  checksum: ubofgecu
  rows:
    angelis-suis:
      en: TODO
      es: TODO
      pt: TODO

ut-custodiant-te-in-omnibus:
  from: do:horas/Psalterium/Special/Major Special:Quad Versum 3
  checksum: osyfjkqb
  rows:
    ut-custodiant:
      en: TODO
      es: TODO
      pt: TODO

dixit-dominus-domino-sede:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: dzmoaxwp
  rows:
    dixit-dominus:
      en: TODO
      es: TODO
      pt: TODO

magna-opera-domini:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: oclreuhg
  rows:
    magna-opera:
      en: TODO
      es: TODO
      pt: TODO

qui-timet-dominum:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: gotogyoh
  rows:
    qui-timet:
      en: TODO
      es: TODO
      pt: TODO

sit-nomen-domini-saecula:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: jslgunze
  rows:
    sit-nomen:
      en: TODO
      es: TODO
      pt: TODO

deus-autem-noster:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: lvdernwv
  rows:
    deus-autem:
      en: TODO
      es: TODO
      pt: TODO

eripe-me-de-inimicis-meis:
  from: do:horas/Psalterium/Special/Major Special:Quad5 Versum 2_
  checksum: tcsoqoqg
  rows:
    eripe-me:
      en: TODO
      es: TODO
      pt: TODO

et-ab-insurgentibus:
  from: do:horas/Psalterium/Special/Major Special:Quad5 Versum 2_
  checksum: mncjniip
  rows:
    et-ab:
      en: TODO
      es: TODO
      pt: TODO

eripe-me-domine-homine:
  from: do:horas/Psalterium/Special/Major Special:Quad5 Versum 3_
  checksum: wjviuiwe
  rows:
    eripe-me:
      en: TODO
      es: TODO
      pt: TODO

a-viro-iniquo:
  from: do:horas/Psalterium/Special/Major Special:Quad5 Versum 3_
  checksum: itfyalah
  rows:
    a-viro:
      en: TODO
      es: TODO
      pt: TODO

dirigatur-domine-oratio:
  from: do:horas/Psalterium/Special/Major Special:Dominica Versum 3
  checksum: rofsbpre
  rows:
    dirigatur-domine:
      en: TODO
      es: TODO
      pt: TODO

sicut-incensum-in-conspectu:
  from: do:horas/Psalterium/Special/Major Special:Dominica Versum 3
  checksum: jkkrljis
  rows:
    sicut-incensum:
      en: TODO
      es: TODO
      pt: TODO

alleluia-dominus-regnavit:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: gjxlmijx
  rows:
    alleluia-dominus:
      ends: induit
      en: TODO
      es: TODO
      pt: TODO

iubilate-deo-omnis-terra:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: slvnckxg
  rows:
    iubilate-deo:
      ends: terra
      en: TODO
      es: TODO
      pt: TODO

benedicam-te-in-vita:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: bfzepvij
  rows:
    benedicam-te:
      ends: meas
      en: TODO
      es: TODO
      pt: TODO

tres-pueri-iussu:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: wxzajaur
  rows:
    tres-pueri:
      ends: deus
      en: TODO
      es: TODO
      pt: TODO

alleluia-laudate-dominum:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: vziumoad
  rows:
    alleluia-laudate:
      ends: caelis
      en: TODO
      es: TODO
      pt: TODO

dominus-regnavit-decorem-induit:
  from: do:horas/Psalterium/Special/Major Special:Dominica Versum 2_
  checksum: ddgdbqmg
  rows:
    dominus-regnavit:
      en: TODO
      es: TODO
      pt: TODO

induit-dominus-fortitudinem:
  from: do:horas/Psalterium/Special/Major Special:Dominica Versum 2_
  checksum: ruvawjrs
  rows:
    induit-dominus:
      en: TODO
      es: TODO
      pt: TODO

salva-nos-domine:
  from: do:horas/Psalterium/Special/Minor Special:Ant 4
  checksum: iibjubbk
  rows:
    salva-nos:
      en: TODO
      es: TODO
      pt: TODO

custodi-nos-domine:
  from: do:horas/Psalterium/Special/Minor Special:Versum 4
  checksum: uuyfrutp
  rows:
    custodi-nos:
      en: TODO
      es: TODO
      pt: TODO

sub-umbra-alarum:
  from: do:horas/Psalterium/Special/Minor Special:Versum 4
  checksum: hyhtqgvl
  rows:
    sub-umbra:
      en: TODO
      es: TODO
      pt: TODO
