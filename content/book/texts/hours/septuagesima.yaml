secundum-multitudinem-miserationum:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: zgkrbnqm
  rows:
    secundum-multitudinem:
      en: TODO
      es: TODO
      pt: TODO

deus-meus-es-tu-et:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: rbehtymk
  rows:
    deus-meus:
      en: TODO
      es: TODO
      pt: TODO

ad-te-de-luce:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: mnmbzrdv
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

hymnum-dicite-et-superexaltate:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: zwvmhmgj
  rows:
    hymnum-dicite:
      en: TODO
      es: TODO
      pt: TODO

omnes-angeli-eius-laudate:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: okgvhegf
  rows:
    omnes-angeli:
      en: TODO
      es: TODO
      pt: TODO

ecce-ascendimus-ierosolymam:
  from: do:horas/Tempora/Quadp3-0:Ant 2
  checksum: hroqtskj
  rows:
    ecce-ascendimus:
      en: TODO
      es: TODO
      pt: TODO

stans-autem-iesus:
  from: do:horas/Tempora/Quadp3-0:Ant 3
  checksum: soswzkdd
  rows:
    stans-autem:
      en: TODO
      es: TODO
      pt: TODO
    et-confestim:
      en: TODO
      es: TODO
      pt: TODO

miserere-mei-deus-delicto:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: zclhfpjh
  rows:
    miserere-mei:
      en: TODO
      es: TODO
      pt: TODO

confitebor-tibi-quoniam:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: tfobhaeq
  rows:
    confitebor-tibi:
      en: TODO
      es: TODO
      pt: TODO

deus-deus-meus-luce:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: vcdjwegp
  rows:
    deus-deus:
      en: TODO
      es: TODO
      pt: TODO

benedictus-es-in-firmamento:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: ixthxpmw
  rows:
    benedictus-es:
      en: TODO
      es: TODO
      pt: TODO

laudate-dominum-de-caelis:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: ntrpllxb
  rows:
    laudate-dominum:
      en: TODO
      es: TODO
      pt: TODO

simile-est-regnum-conducere:
  from: do:horas/Tempora/Quadp1-0:Ant 2
  checksum: cukgejsq
  rows:
    simile-est:
      en: TODO
      es: TODO
      pt: TODO

dixit-paterfamilias-operariis:
  from: do:horas/Tempora/Quadp1-0:Ant 3
  checksum: qdjbzhpv
  rows:
    dixit-paterfamilias:
      en: TODO
      es: TODO
      pt: TODO

secundum-magnam-misericordiam:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: jwzoerle
  rows:
    secundum-magnam:
      en: TODO
      es: TODO
      pt: TODO

si-mihi-dominus:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: kkuwnrgc
  rows:
    si-mihi:
      en: TODO
      es: TODO
      pt: TODO

in-velamento-clamavi:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: enngarvb
  rows:
    in-velamento:
      en: TODO
      es: TODO
      pt: TODO

hymnum-dicamus-domino:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: ldamsfnm
  rows:
    hymnum-dicamus:
      en: TODO
      es: TODO
      pt: TODO

in-excelsis-laudate:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: kxeyphcy
  rows:
    in-excelsis:
      en: TODO
      es: TODO
      pt: TODO

cum-turba-plurima:
  from: do:horas/Tempora/Quadp2-0:Ant 2
  checksum: tbetchmf
  rows:
    cum-turba:
      en: TODO
      es: TODO
      pt: TODO

vobis-datum-est-nosse:
  from: do:horas/Tempora/Quadp2-0:Ant 3
  checksum: qcelejlj
  rows:
    vobis-datum:
      en: TODO
      es: TODO
      pt: TODO

domine-refugium-factus-nobis:
  from: do:horas/Tempora/Quadp1-0:Versum 2
  checksum: qsqkeykg
  rows:
    domine-refugium:
      en: TODO
      es: TODO
      pt: TODO

a-generatione-et-progenie:
  from: do:horas/Tempora/Quadp1-0:Versum 2
  checksum: uqleziad
  rows:
    a-generatione:
      en: TODO
      es: TODO
      pt: TODO
