# The biddings and responses that go with the Propers of every Mass.

proper/gloria-patri:
  - { id: gloria-patri, text: gloria-patri, style: hymn, mark: versicle }

proper/oremus:
  - { id: bidding, use: common/oremus }

proper/oremus-flectamus:
  - { id: bidding, use: common/oremus }
  - { id: kneeling, use: common/flectamus-genua }

proper/deo-gratias:
  - { id: deo-gratias, text: deo-gratias, mark: response }

proper/alleluia:
  - { id: alleluia, style: hymn, la: Allelúia., en: Alleluia., es: Aleluya., pt: Aleluia. }

proper/laus-tibi:
  - { id: laus-tibi, text: laus-tibi-christe, mark: response }

proper/per-evangelica-dicta:
  - { id: per-evangelica-dicta, text: per-evangelica-dicta, silent: true }

# Only the last Secret ends aloud (n. 481).
proper/end-of-secret:
  - id: per-omnia
    mark: versicle
    la: Per ómnia sǽcula sæculórum.
    en: World without end.
    es: Por todos los siglos de los siglos.
    pt: Por todos os séculos dos séculos.
  - { id: amen, mark: response, la: Amen., en: Amen., es: Amén., pt: Amém. }

proper/silent-end-of-secret:
  - id: per-omnia
    silent: true
    la: Per ómnia sǽcula sæculórum. Amen.
    en: World without end. Amen.
    es: Por todos los siglos de los siglos. Amén.
    pt: Por todos os séculos dos séculos. Amém.

proper/humiliate:
  - id: heading
    style: heading
    la: Orátio super pópulum
    en: Prayer over the People
    es: Oración sobre el pueblo
    pt: Oração sobre o povo
  - { id: bidding, use: common/oremus }
  - { id: humiliate, text: humiliate-capita-vestra }

# n. 468.
proper/shorter-form:
  - id: rubric
    style: rubric
    la: In forma brevióre dicúntur nunc Dóminus vobíscum et orátio sequens, deínde statim Epístola.
    en: In the shorter form the priest now greets the people, says the next prayer, and goes straight to the Epistle.
    es: En la forma breve, el sacerdote saluda ahora al pueblo, dice la oración siguiente y pasa a la Epístola.
    pt: Na forma breve, o sacerdote saúda agora o povo, diz a oração seguinte e passa à Epístola.
