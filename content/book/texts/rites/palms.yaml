occurrunt-turbae-cum-floribus:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: zepxfvpq
  rows:
    occurrunt-turbae:
      en: TODO
      es: TODO
      pt: TODO

coeperunt-omnes-turbae:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: zccqhlfe
  rows:
    coeperunt-omnes:
      en: TODO
      es: TODO
      pt: TODO

gloria-laus-et-honor:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: oieihpxv
  rows:
    gloria-laus:
      en: TODO
      es: TODO
      pt: TODO

israel-es-tu-rex-davidis:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: fisjbqyf
  rows:
    israel-es:
      en: TODO
      es: TODO
      pt: TODO

coetus-in-excelsis:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: enocdguj
  rows:
    coetus-in:
      en: TODO
      es: TODO
      pt: TODO

plebs-hebraea-tibi:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: ezghkxkv
  rows:
    plebs-hebraea:
      en: TODO
      es: TODO
      pt: TODO

hi-tibi-passuro:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: tpuqkgek
  rows:
    hi-tibi:
      en: TODO
      es: TODO
      pt: TODO

hi-placuere-tibi:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: bisyjpjn
  rows:
    hi-placuere:
      en: TODO
      es: TODO
      pt: TODO

fulgentibus-palmis-prosternimur:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: cbcgkrfw
  rows:
    fulgentibus-palmis:
      en: TODO
      es: TODO
      pt: TODO

ave-rex-noster:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: gynphacb
  rows:
    ave-rex:
      ends: venturum
      en: TODO
      es: TODO
      pt: TODO

te-enim-ad-salutarem:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: ldlipgvd
  rows:
    te-enim:
      en: TODO
      es: TODO
      pt: TODO

ingrediente-domino-in-sanctam:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: unfxuddx
  rows:
    ingrediente-domino:
      en: TODO
      es: TODO
      pt: TODO

cum-audisset-populus:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: vufceiju
  rows:
    cum-audisset:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-decantavimus:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: koheszdx
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    concede-propitius:
      en: TODO
      es: TODO
      pt: TODO
    et-quavis:
      en: TODO
      es: TODO
      pt: TODO
    qui-vivis:
      en: TODO
      es: TODO
      pt: TODO

omnes-collaudant-nomen:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: snkxgosa
  rows:
    omnes-collaudant:
      en: TODO
      es: TODO
      pt: TODO

cum-ramis-palmarum:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: xuihjhes
  rows:
    cum-ramis:
      en: TODO
      es: TODO
      pt: TODO

hosanna-filio-david:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: dtbugwno
  rows:
    hosanna-filio:
      en: TODO
      es: TODO
      pt: TODO

bene-dic-quaesumus:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: nfmmafrv
  rows:
    bene-dic:
      en: TODO
      es: TODO
      pt: TODO
    et-praesta:
      en: TODO
      es: TODO
      pt: TODO
    hoc-spiritualiter:
      ends: diligendo
      en: TODO
      es: TODO
      pt: TODO

pueri-hebraeorum-portantes:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: yihhbcib
  rows:
    pueri-hebraeorum:
      en: TODO
      es: TODO
      pt: TODO

pueri-hebraeorum-vestimenta:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: cbobgzro
  rows:
    pueri-hebraeorum-vestimenta:
      en: TODO
      es: TODO
      pt: TODO
