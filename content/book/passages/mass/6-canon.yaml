# The Canon, with its proper forms.

mass/canon-heading:
  - { id: heading, style: heading, la: Canon Missæ, en: Canon of the Mass, es: Canon de la Misa, pt: Cânon da Missa }

mass/canon:
  - id: rubric
    style: rubric
    la: Canon secréto dícitur. Sacérdos primum pro Ecclésia orat.
    en: The Canon is said in silence. The priest prays first for the Church.
    es: El Canon se dice en silencio. El sacerdote ora primero por la Iglesia.
    pt: O Cânon é rezado em silêncio. O sacerdote reza primeiro pela Igreja.
  - { id: te-igitur, text: te-igitur-clementissime, silent: true }
  - id: living-heading
    style: subheading
    la: Commemorátio pro vivis
    en: Remembrance of the Living
    es: Memento de los vivos
    pt: Memento dos vivos
  - { id: memento, text: memento-domine-famulorum, silent: true }

mass/communicantes-heading:
  - id: heading
    style: subheading
    la: Communicántes
    en: Remembrance of the Saints
    es: Conmemoración de los santos
    pt: Comemoração dos santos

mass/communicantes/common:
  - { id: communicantes, text: communicantes-et-memoriam, silent: true }

mass/communicantes/christmas:
  - { id: communicantes, text: communicantes-et-diem, silent: true }

mass/communicantes/christmas-night:
  - id: night
    use: mass/communicantes/christmas
    reword:
      la: { 'diem sacratíssimum celebrántes, quo': 'noctem sacratíssimam celebrántes, qua' }
      en: { sacred day: sacred night }
      es: { el día sacratísimo: la noche sacratísima }
      pt: { o dia sacratíssimo: a noite sacratíssima }

mass/communicantes/epiphany:
  - { id: communicantes, text: communicantes-et-diem-coaeternus, silent: true }
  - { id: communicantes-2, text: sed-et-memoriam, silent: true }

mass/communicantes/easter:
  - { id: communicantes, text: communicantes-et-diem-sacratissimum, silent: true }
  - { id: communicantes-2, text: sed-et-memoriam, silent: true }

mass/communicantes/easter-night:
  - id: night
    use: mass/communicantes/easter
    reword:
      la: { diem sacratíssimum: noctem sacratíssimam }
      en: { sacred day: sacred night }
      es: { el día sacratísimo: la noche sacratísima }
      pt: { o dia sacratíssimo: a noite sacratíssima }

mass/communicantes/ascension:
  - { id: communicantes, text: communicantes-et-diem-unitam, silent: true }
  - { id: communicantes-2, text: sed-et-memoriam, silent: true }

mass/communicantes/pentecost:
  - { id: communicantes, text: communicantes-et-diem-innumeris, silent: true }

mass/communicantes-saints:
  - { id: joseph, text: sed-et-beati, silent: true }
  - { id: apostles-and-martyrs, text: et-beatorum-apostolorum, silent: true }

mass/hanc-igitur-heading:
  - { id: heading, style: heading, la: Hanc ígitur, en: Hanc igitur, es: Hanc igitur, pt: Hanc igitur }

mass/hanc-igitur-rubric:
  - id: rubric
    style: rubric
    bell: once
    la: Campánula semel pulsátur. Sacérdos manus super hóstiam et cálicem expándit.
    en: A bell rings once. The priest spreads his hands over the host and chalice.
    es: La campanilla suena una vez. El sacerdote extiende las manos sobre la hostia y el cáliz.
    pt: A campainha toca uma vez. O sacerdote estende as mãos sobre a hóstia e o cálice.

mass/hanc-igitur/common:
  - { id: hanc-igitur, text: hanc-igitur-oblationem, silent: true }

mass/hanc-igitur/easter-pentecost:
  - { id: hanc-igitur, text: hanc-igitur-oblationem, silent: true }
  - { id: for-the-baptised, text: quam-tibi-offerimus, silent: true }

mass/hanc-igitur-petition:
  - { id: quaesumus, text: quaesumus-domine-ut-placatus, silent: true }

mass/quam-oblationem:
  - { id: quam-oblationem, text: quam-oblationem-tu-deus, silent: true }

mass/qui-pridie-heading:
  - { id: heading, style: heading, la: Consecrátio, en: Consecration, es: Consagración, pt: Consagração }

mass/qui-pridie-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos hóstiam áccipit et super altáre inclinátur.
    en: The priest takes the host, and bends low over the altar.
    es: El sacerdote toma la hostia y se inclina sobre el altar.
    pt: O sacerdote toma a hóstia e inclina-se sobre o altar.

mass/qui-pridie:
  - { id: qui-pridie, text: qui-pridie-quam, silent: true }

mass/consecration:
  - { id: body, text: hoc-est-enim, silent: true, consecration: true }
  - id: host-rubric
    style: rubric
    bell: thrice
    la: Sacérdos genufléctit et Hóstiam adorándam élevat. Campánula pulsátur.
    en: The bell is rung as the priest genuflects and lifts up the Host for all to adore.
    es: 'Suena la campanilla: el sacerdote hace genuflexión y eleva la Hostia para que todos la adoren.'
    pt: 'A campainha toca: o sacerdote faz genuflexão e eleva a Hóstia para que todos a adorem.'
  - { id: simili-modo, text: simili-modo-postquam, silent: true }
  - { id: blood, text: hic-est-enim, silent: true, consecration: true }
  - { id: haec-quotiescumque, text: haec-quotiescumque-feceritis, silent: true }
  - id: chalice-rubric
    style: rubric
    bell: thrice
    la: Genufléctit et Cálicem élevat. Campánula íterum pulsátur.
    en: The bell is rung again as he genuflects and lifts up the Chalice.
    es: 'Suena de nuevo la campanilla: hace genuflexión y eleva el Cáliz.'
    pt: 'A campainha toca de novo: ele faz genuflexão e eleva o Cálice.'

mass/after-consecration-heading:
  - id: heading
    style: subheading
    la: Oblátio Víctimæ
    en: Offering of the Victim
    es: Ofrenda de la Víctima
    pt: Oferta da Vítima

mass/after-consecration:
  - { id: unde-et-memores, text: unde-et-memores, silent: true }
  - { id: supra-quae, text: supra-quae-propitio, silent: true }
  - id: supplices-rubric
    style: rubric
    la: Profúnde inclinátur et altáre osculátur.
    en: He bows low and kisses the altar.
    es: Se inclina profundamente y besa el altar.
    pt: Inclina-se profundamente e beija o altar.
  - { id: supplices, text: supplices-te-rogamus, silent: true }
  - id: dead-heading
    style: subheading
    la: Commemorátio pro defúnctis
    en: Remembrance of the Dead
    es: Memento de los difuntos
    pt: Memento dos defuntos
  - { id: memento, text: memento-etiam-domine, silent: true }
  - id: nobis-quoque-heading
    style: heading
    la: Nobis quoque
    en: Nobis quoque
    es: Nobis quoque
    pt: Nobis quoque
  - id: nobis-quoque-rubric
    style: rubric
    la: Pectus pércutit, voce paulum eláta.
    en: He strikes his breast and raises his voice a little.
    es: Se golpea el pecho y alza un poco la voz.
    pt: Bate no peito e eleva um pouco a voz.
  - { id: nobis-quoque, text: nobis-quoque-peccatoribus }
  - { id: famulis-tuis, text: famulis-tuis-de-multitudine, silent: true }
  - { id: per-quem, text: per-quem-haec, silent: true }
  - id: per-ipsum-rubric
    style: rubric
    la: Hóstia super Cálicem signat, et utrúmque parum élevat.
    en: He makes crosses with the Host over the Chalice, and lifts both a little.
    es: Traza cruces con la Hostia sobre el Cáliz, y eleva un poco ambos.
    pt: Traça cruzes com a Hóstia sobre o Cálice, e eleva um pouco os dois.
  - { id: per-ipsum, text: per-ip-sum-et-cum, silent: true }
  - { id: end, use: common/per-omnia-saecula }
