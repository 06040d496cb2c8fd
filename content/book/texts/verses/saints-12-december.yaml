principes-persecuti-sunt-formidavit:
  from: do:missa/Sancti/12-13:Communio
  checksum: wevfyyiu
  rows:
    principes-persecuti:
      en: TODO
      es: TODO
      pt: TODO

gaudens-gaudebo-in-domino:
  from: do:missa/Sancti/12-08:Introitus
  checksum: ufbsqfmw
  rows:
    gaudens-gaudebo:
      en: TODO
      es: TODO
      pt: TODO

benedicta-es-tu-virgo:
  from: do:missa/Sancti/12-08:Graduale
  checksum: yenulgdk
  rows:
    benedicta-es:
      en: TODO
      es: TODO
      pt: TODO

fundamenta-eius-in-montibus:
  from: do:missa/Sancti/12-08:Tractus
  checksum: jdpcvawy
  rows:
    fundamenta-eius:
      en: TODO
      es: TODO
      pt: TODO

gloriosa-dicta-sunt:
  from: do:missa/Sancti/12-08:Tractus
  checksum: vuoqvmdv
  rows:
    gloriosa-dicta:
      en: TODO
      es: TODO
      pt: TODO

homo-natus-est-in-ea:
  from: do:missa/Sancti/12-08:Tractus
  checksum: prgnxdsa
  rows:
    homo-natus:
      en: TODO
      es: TODO
      pt: TODO

gloriosa-dicta-sunt-potens:
  from: do:missa/Sancti/12-08:Communio
  checksum: phqzvnlm
  rows:
    gloriosa-dicta:
      en: TODO
      es: TODO
      pt: TODO

gaudete-iusti-in-domino-rectos:
  from: do:missa/Sancti/12-21:Graduale
  checksum: fjvmpgnm
  rows:
    gaudete-iusti:
      ends: collaudatio
      en: TODO
      es: TODO
      pt: TODO

sederunt-principes-et-adversum-iniqui:
  from: do:missa/Sancti/12-26:Graduale
  checksum: kzslxbfd
  rows:
    sederunt-principes:
      en: TODO
      es: TODO
      pt: TODO

adiuva-me-domine:
  from: do:missa/Sancti/12-26:Graduale
  checksum: wfkmgume
  rows:
    adiuva-me:
      en: TODO
      es: TODO
      pt: TODO

video-caelos-apertos:
  from: do:missa/Sancti/12-26:Graduale
  checksum: giynkwpn
  rows:
    video-caelos:
      ends: dei
      en: TODO
      es: TODO
      pt: TODO

exiit-sermo-inter:
  from: do:missa/Sancti/12-27:Graduale
  checksum: hnaouzgx
  rows:
    exiit-sermo:
      en: TODO
      es: TODO
      pt: TODO

sed-sic-eum-volo:
  from: do:missa/Sancti/12-27:Graduale
  checksum: ttlmguyo
  rows:
    sed-sic:
      en: TODO
      es: TODO
      pt: TODO

hic-est-discipulus:
  from: do:missa/Sancti/12-27:Graduale
  checksum: jwjyvfkh
  rows:
    hic-est:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

exiit-sermo-inter-manere:
  from: do:missa/Sancti/12-27:Communio
  checksum: baqvmacv
  rows:
    exiit-sermo:
      en: TODO
      es: TODO
      pt: TODO

ex-ore-infantium:
  from: do:missa/Sancti/12-28:Introitus
  checksum: wdayvgpg
  rows:
    ex-ore:
      en: TODO
      es: TODO
      pt: TODO

effuderunt-sanguinem-sanctorum:
  from: do:missa/Sancti/12-28:Tractus
  checksum: bchcjjgx
  rows:
    effuderunt-sanguinem:
      en: TODO
      es: TODO
      pt: TODO

et-non-erat:
  from: do:missa/Sancti/12-28:Tractus
  checksum: kcgfgbsq
  rows:
    et-non:
      en: TODO
      es: TODO
      pt: TODO

vindica-domine-sanguinem-terram:
  from: do:missa/Sancti/12-28:Tractus
  checksum: cupcwmwd
  rows:
    vindica-domine:
      ends: terram
      en: TODO
      es: TODO
      pt: TODO

vox-in-rama:
  from: do:missa/Sancti/12-28:Communio
  checksum: yilxlpvk
  rows:
    vox-in:
      en: TODO
      es: TODO
      pt: TODO

gaudeamus-omnes-in-domino-thomae:
  from: do:missa/Sancti/12-29:Introitus
  checksum: mszyakgi
  rows:
    gaudeamus-omnes:
      en: TODO
      es: TODO
      pt: TODO
