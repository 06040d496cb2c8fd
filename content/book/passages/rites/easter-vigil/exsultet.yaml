# The Exsultet.

rite/easter-vigil/exsultet:
  - { id: heading, style: heading, la: Præcónium paschále, en: The Exsultet, es: Pregón pascual, pt: Precônio pascal }
  - id: asking
    style: rubric
    la: Diáconus benedictiónem petit.
    en: The deacon asks for a blessing.
    es: El diácono pide la bendición.
    pt: O diácono pede a bênção.
  - { id: iube-domne, text: iube-domne-benedicere }
  - { id: blessing, text: dominus-sit-in-corde-annunties }
  - { id: after-blessing, use: common/amen }
  - id: singing
    style: rubric
    la: Librum et céreum incénsat, et cantat. Omnes candélas accénsas tenent.
    en: He incenses the book and the candle, then sings. All hold their lighted candles.
    es: Inciensa el libro y el cirio, y canta. Todos sostienen las velas encendidas.
    pt: Incensa o livro e o círio, e canta. Todos seguram as velas acesas.
  - { id: exsultet, text: exsultet-iam-angelica }
  - { id: after-exsultet, use: common/amen }
  - { id: dialogue, use: mass/preface-dialogue }
  - { id: vere-dignum, text: vere-dignum-et-iustum-invisibilem }
  - { id: pillar, text: haec-igitur-nox-est-quae }
  - { id: this-night, text: haec-nox-est-quae }
  - { id: nihil-enim, text: nihil-enim-nobis }
  - { id: o-mira, text: o-mira-circa }
  - { id: offering, text: in-huius-igitur }
  - { id: blessed-night, text: o-vere-beata }
  - { id: oramus, text: oramus-ergo-te-domine }
  - { id: precamur, text: precamur-ergo-te-domine }
  - { id: rulers, text: respice-etiam-ad-eos-qui }
  - { id: conclusion, text: per-eundem }
  - { id: conclusion-2, text: amen, mark: response }
