qui-vivis:
  from: do:missa/Ordo/Prayers:Qui vivis
  checksum: nfwgjomv
  rows:
    qui-vivis:
      en: Who livest and reignest with God the Father, in the unity of the Holy Ghost, God,
      es: Tú que vives y reinas con Dios Padre en la unidad del Espíritu Santo, y eres Dios,
      pt: Vós que viveis e reinais com Deus Pai na unidade do Espírito Santo, e sois Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.

per-dominum:
  from: do:missa/Ordo/Prayers:Per Dominum
  checksum: jgvnhchn
  rows:
    per-dominum:
      en: Through our Lord Jesus Christ, Thy Son,
      es: Por nuestro Señor Jesucristo, tu Hijo,
      pt: Por nosso Senhor Jesus Cristo, vosso Filho,
    qui-tecum:
      en: who liveth and reigneth with Thee in the unity of the Holy Ghost, God,
      es: que contigo vive y reina en la unidad del Espíritu Santo, y es Dios,
      pt: que convosco vive e reina na unidade do Espírito Santo, e é Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.

qui-tecum:
  from: do:missa/Ordo/Prayers:Qui tecum
  checksum: mczeolcq
  rows:
    qui-tecum:
      en: Who liveth and reigneth with Thee in the unity of the Holy Ghost, God,
      es: Él, que contigo vive y reina en la unidad del Espíritu Santo, y es Dios,
      pt: Ele, que convosco vive e reina na unidade do Espírito Santo, e é Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.

per-eundem:
  from: do:missa/Ordo/Prayers:Per eundem
  checksum: cdouwwdv
  rows:
    per-eundem:
      en: Through the same Jesus Christ, Thy Son, our Lord,
      es: Por el mismo Jesucristo, tu Hijo, nuestro Señor,
      pt: Pelo mesmo Jesus Cristo, vosso Filho, nosso Senhor,
    qui-tecum:
      en: who liveth and reigneth with Thee in the unity of the Holy Ghost, God,
      es: que contigo vive y reina en la unidad del Espíritu Santo, y es Dios,
      pt: que convosco vive e reina na unidade do Espírito Santo, e é Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.

per-dominum-eiusdem:
  from: do:missa/Ordo/Prayers:Per Dominum eiusdem
  checksum: qmehzltf
  rows:
    per-dominum:
      en: Through our Lord Jesus Christ, Thy Son,
      es: Por nuestro Señor Jesucristo, tu Hijo,
      pt: Por nosso Senhor Jesus Cristo, vosso Filho,
    qui-tecum:
      en: who liveth and reigneth with Thee in the unity of the same Holy Ghost, God,
      es: que contigo vive y reina en la unidad del mismo Espíritu Santo, y es Dios,
      pt: que convosco vive e reina na unidade do mesmo Espírito Santo, e é Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.

qui-tecum-eiusdem:
  from: do:missa/Ordo/Prayers:Qui tecum eiusdem
  checksum: rmudsduj
  rows:
    qui-tecum:
      en: Who liveth and reigneth with Thee in the unity of the same Holy Ghost, God,
      es: Él, que contigo vive y reina en la unidad del mismo Espíritu Santo, y es Dios,
      pt: Ele, que convosco vive e reina na unidade do mesmo Espírito Santo, e é Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.

qui-cum-eodem:
  from: do:missa/Ordo/Prayers:Qui cum Patre
  checksum: butonthq
  rows:
    qui-cum:
      en: Who with the same God the Father and the Holy Ghost livest and reignest, God,
      es: Tú que con el mismo Dios Padre y el Espíritu Santo vives y reinas, y eres Dios,
      pt: Vós que com o mesmo Deus Pai e o Espírito Santo viveis e reinais, e sois Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.

per-eundem-eiusdem:
  from: do:missa/Ordo/Prayers:Per eundem
  reword: { unitáte: unitáte eiúsdem }
  checksum: ruyynkec
  rows:
    per-eundem:
      en: Through the same Jesus Christ, Thy Son, our Lord,
      es: Por el mismo Jesucristo, tu Hijo, nuestro Señor,
      pt: Pelo mesmo Jesus Cristo, vosso Filho, nosso Senhor,
    qui-tecum:
      en: who liveth and reigneth with Thee in the unity of the same Holy Ghost, God,
      es: que contigo vive y reina en la unidad del mismo Espíritu Santo, y es Dios,
      pt: que convosco vive e reina na unidade do mesmo Espírito Santo, e é Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.
