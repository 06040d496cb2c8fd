# From the Offertory antiphon to the Secret.

mass/offertory-heading:
  - { id: heading, style: heading, la: Offertórium, en: Offertory, es: Ofertorio, pt: Ofertório }

mass/offering-heading:
  - id: heading
    style: subheading
    la: Oblátio panis et vini
    en: Offering of the Bread and Wine
    es: Ofrenda del pan y del vino
    pt: Oferta do pão e do vinho

mass/host-offering:
  - id: rubric
    style: rubric
    bell: once
    la: Sacérdos cálicem détegit, et, ubi mos est, campánula pulsátur. Hóstiam super paténam offert.
    en: A bell may ring as the priest unveils the chalice. He offers the host on the paten.
    es: Puede sonar la campanilla cuando el sacerdote descubre el cáliz. Ofrece la hostia sobre la patena.
    pt: A campainha pode tocar quando o sacerdote descobre o cálice. Ele oferece a hóstia sobre a patena.
  - { id: suscipe, text: suscipe-sancte-pater, silent: true }

mass/water-rubric:
  - id: rubric
    style: rubric
    la: In látere Epístolæ vinum et páululum aquæ in cálicem infúndit.
    en: At the right of the altar he pours wine and a little water into the chalice.
    es: A la derecha del altar, vierte vino y un poco de agua en el cáliz.
    pt: À direita do altar, põe vinho e um pouco de água no cálice.

mass/water/blessed:
  - { id: deus-qui-humanae, text: deus-qui-humanae, silent: true }

# At a Requiem the prayer is said without the sign of the cross.
mass/water/unblessed:
  - id: requiem
    use: mass/water/blessed
    reword:
      la: { ✠ qui: qui }
      en: { ✠ who: who }
      es: { ✠ que: que }
      pt: { ✠ que: que }

mass/chalice-offering:
  - id: rubric
    style: rubric
    la: In médio cálicem offert, deínde inclinátus orat.
    en: At the middle he offers the chalice, then bows in prayer.
    es: En el centro ofrece el cáliz, y luego ora inclinado.
    pt: No meio do altar oferece o cálice, e depois reza inclinado.
  - { id: offerimus, text: offerimus-tibi-domine, silent: true }
  - { id: in-spiritu, text: in-spiritu-humilitatis-suscipiamur, silent: true }
  - { id: veni-sanctificator, text: veni-sanctificator-omnipotens, silent: true }

mass/offering-incense-heading:
  - id: heading
    style: subheading
    la: Incensátio oblatórum
    en: Incensing of the Offerings
    es: Incensación de las ofrendas
    pt: Incensação das oferendas

mass/offering-incense:
  - id: rubric
    style: rubric
    la: Ubi thus adhibétur, sacérdos illud benedícit et obláta incénsat.
    en: Where incense is used, the priest blesses it and incenses the bread and wine.
    es: Donde se usa incienso, el sacerdote lo bendice e inciensa el pan y el vino.
    pt: Onde se usa incenso, o sacerdote o abençoa e incensa o pão e o vinho.
  - { id: per-intercessionem, text: per-intercessionem-beati, silent: true }
  - { id: incensum-istud, text: incensum-istud-a-te-benedictum, silent: true }
  - id: altar-rubric
    style: rubric
    la: Crucem et altáre incénsat.
    en: He incenses the cross and the altar.
    es: Inciensa la cruz y el altar.
    pt: Incensa a cruz e o altar.
  - { id: citation, style: citation, la: 'Ps 140:2-4' }
  - { id: dirigatur, text: dirigatur-domine-oratio-circumstantiae, silent: true }
  - id: priest-rubric
    style: rubric
    la: Thuríbulum reddit, et ipse incensátur.
    en: He hands back the thurible and is incensed himself.
    es: Devuelve el incensario y es incensado.
    pt: Devolve o turíbulo e é incensado.
  - { id: accendat, text: accendat-in-nobis, silent: true }

mass/people-incense-rubric:
  - id: rubric
    style: rubric
    la: Thuriferárius pópulum incénsat.
    en: The server bows to the people and incenses them.
    es: El acólito se inclina ante el pueblo y lo inciensa.
    pt: O acólito inclina-se diante do povo e o incensa.

mass/lavabo-heading:
  - { id: heading, style: heading, la: Lavábo, en: Lavabo, es: Lavabo, pt: Lavabo }

mass/lavabo:
  - id: rubric
    style: rubric
    la: Sacérdos in látere Epístolæ manus lavat.
    en: The priest washes his hands at the right of the altar.
    es: El sacerdote se lava las manos a la derecha del altar.
    pt: O sacerdote lava as mãos à direita do altar.
  - { id: citation, style: citation, la: 'Ps 25:6-12' }
  - { id: psalm, text: lavabo-inter-innocentes-circumdabo, silent: true }

mass/lavabo-doxology:
  - { id: gloria-patri, text: gloria-patri, style: priest, silent: true }

mass/suscipe-sancta-trinitas:
  - id: rubric
    style: rubric
    la: In médio inclinátus, oblatiónem sanctæ Trinitáti comméndat.
    en: Bowing at the middle, he commends the offering to the Holy Trinity.
    es: Inclinado en el centro, encomienda la ofrenda a la Santísima Trinidad.
    pt: Inclinado no meio do altar, confia a oferenda à Santíssima Trindade.
  - { id: suscipe, text: suscipe-sancta-trinitas, silent: true }

mass/orate-fratres-heading:
  - id: heading
    style: heading
    la: Oráte, fratres
    en: Orate, fratres
    es: Orate, fratres
    pt: Orate, fratres

mass/orate-fratres:
  - id: rubric
    style: rubric
    la: Sacérdos ad pópulum convérsus oratiónem petit.
    en: The priest turns to the people and asks for their prayers.
    es: El sacerdote se vuelve al pueblo y pide sus oraciones.
    pt: O sacerdote volta-se para o povo e pede as suas orações.
  - { id: orate, text: orate-fratres, mark: versicle }
  - { id: ut-meum, text: ut-meum-ac-vestrum, silent: true }
  - { id: suscipiat, text: suscipiat-dominus-sacrificium, mark: response }
  - { id: amen, text: amen, silent: true, mark: versicle }

mass/secret-heading:
  - { id: heading, style: heading, la: Secréta, en: Secret, es: Secreta, pt: Secreta }

mass/secret-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos super obláta secréto orat, et in fine vocem élevat.
    en: The priest prays silently over the offerings, and raises his voice at the end.
    es: El sacerdote ora en secreto sobre las ofrendas, y alza la voz al final.
    pt: O sacerdote reza em silêncio sobre as oferendas, e eleva a voz no fim.
