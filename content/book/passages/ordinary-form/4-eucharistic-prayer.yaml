# What the ten Eucharistic Prayers have in common. Each prayer is in prayers/.

ordinary-form/eucharistic-prayer:
  - id: heading
    style: heading
    la: Prex eucharística
    en: Eucharistic Prayer
    es: Plegaria eucarística
    pt: Oração Eucarística

ordinary-form/shared/preface-dialogue:
  - { id: heading, style: subheading, la: Præfátio, en: Preface, es: Prefacio, pt: Prefácio }
  - { id: line, from: 'of:ordinario:196-206', checksum: nlfydsob }

# For the Roman Canon and Prayer III, which have no preface of their own.
ordinary-form/shared/common-preface:
  - id: of-the-day
    style: rubric
    la: Præfátio pro die vel témpore variátur. Hæc est præfátio commúnis prima.
    en: The preface changes with the day or season. This is the first common preface.
    es: El prefacio cambia según el día o el tiempo. Este es el primer prefacio común.
    pt: O prefácio muda conforme o dia ou o tempo. Este é o primeiro prefácio comum.
  - id: vere-dignum
    from: 'of:prefacios:115'
    la: { splitAt: [In quo, Cum enim, unde, Et ídeo] }
    en: { splitAt: [In him, For though, Therefore, And so] }
    es: { splitAt: [A quien, Siendo, y así, Por eso] }
    pt: { splitAt: [Nele, Sendo, exaltado, Por isso] }
    checksum: wzghbogd

ordinary-form/shared/other-preface:
  - id: rubric
    style: rubric
    la: Loco huius præfatiónis ália dici potest.
    en: A preface of the day or season may take the place of this one.
    es: Un prefacio del día o del tiempo puede sustituir a este.
    pt: Um prefácio do dia ou do tempo pode substituir este.

ordinary-form/shared/sanctus:
  - { id: heading, style: heading, la: Sanctus, en: Sanctus, es: Santo, pt: Santo }
  - id: hymn
    style: people
    from: 'of:ordinario:211'
    la: { splitAt: [Benedíctus] }
    en: { splitAt: [Blessed] }
    es: { splitAt: [Bendito] }
    pt: { splitAt: [Bendito] }
    checksum: vbkjwuyg
  - id: kneeling
    style: rubric
    la: Ubi mos est, omnes hinc usque ad finem Precis genufléctunt.
    en: Where it is the custom, all kneel from here to the end of the Eucharistic Prayer.
    es: Donde es costumbre, todos se arrodillan desde aquí hasta el final de la plegaria.
    pt: Onde é costume, todos ficam de joelhos daqui até o fim da Oração Eucarística.

ordinary-form/shared/consecration:
  - { id: heading, style: heading, la: Consecrátio, en: Consecration, es: Consagración, pt: Consagração }
  - { id: kneel, posture: kneel }

# The Lord's words are the same in every prayer, so all ten read one copy.
ordinary-form/shared/body:
  - { id: words, from: 'of:plegaria_euc_2:18', checksum: cpwuakbo }
  - id: elevation
    style: rubric
    la: Sacérdos Hóstiam osténdit et adórat.
    en: The priest shows the Host, and genuflects.
    es: El sacerdote muestra la Hostia y hace genuflexión.
    pt: O sacerdote mostra a Hóstia e faz genuflexão.

ordinary-form/shared/blood:
  - { id: words, from: 'of:plegaria_euc_2:25', checksum: gnaufqat }
  - id: elevation
    style: rubric
    la: Sacérdos cálicem osténdit et adórat.
    en: The priest shows the chalice, and genuflects.
    es: El sacerdote muestra el cáliz y hace genuflexión.
    pt: O sacerdote mostra o cálice e faz genuflexão.

# In Spanish and Portuguese, the priest's words tell the people which acclamation to make.
ordinary-form/shared/mystery-of-faith:
  - id: heading
    style: heading
    la: Mystérium fídei
    en: Memorial Acclamation
    es: Aclamación
    pt: Aclamação memorial
  - id: standing
    style: rubric
    la: Ubi ad solam consecratiónem genufléctitur, omnes surgunt.
    en: Where people kneel only for the consecration, they now stand.
    es: Quienes se arrodillan solo para la consagración se ponen ahora de pie.
    pt: Quem se ajoelha só para a consagração fica agora de pé.
  - { id: first-form, use: ordinary-form/shared/first-form }
  - { id: first, from: 'of:plegaria_euc_2:28', lines: 1, checksum: fkndvord }
  - { id: or-sacramento, style: rubric, only: es, es: 'O bien:' }
  - { id: sacramento, only: es, from: 'of:plegaria_euc_2:28', lines: 2, checksum: qdjwiiub }
  - { id: mortem-tuam, from: 'of:plegaria_euc_2:29', checksum: ssqqhfbj }
  - { id: second-form, use: ordinary-form/shared/second-form }
  - { id: second, from: 'of:plegaria_euc_2:30-31', checksum: uyxrikrg }
  - { id: third-form, use: ordinary-form/shared/third-form }
  - { id: third, from: 'of:plegaria_euc_2:32-33', checksum: eqmltjzw }

ordinary-form/shared/offering:
  - id: heading
    style: heading
    la: Oblátio et intercessiónes
    en: Offering and Intercessions
    es: Ofrenda e intercesiones
    pt: Oblação e intercessões

ordinary-form/shared/for-the-dead:
  - id: rubric
    style: rubric
    la: In Missis pro defúnctis, defúnctus hic nominári potest.
    en: In Masses for the dead, a prayer naming the departed may come here.
    es: En las misas de difuntos puede pedirse aquí por el difunto.
    pt: Nas Missas pelos falecidos, pode-se rezar aqui pelo falecido.

ordinary-form/shared/doxology:
  - { id: heading, style: heading, la: Doxológia, en: Doxology, es: Doxología, pt: Doxologia }
  - id: elevation
    style: rubric
    la: Sacérdos Hóstiam et cálicem élevat.
    en: The priest raises the Host and the chalice.
    es: El sacerdote eleva la Hostia y el cáliz.
    pt: O sacerdote eleva a Hóstia e o cálice.
  - { id: per-ipsum, from: 'of:plegaria_euc_2:42', checksum: xenyetcg }
  - { id: amen, from: 'of:plegaria_euc_2:44', checksum: bnxwohtd }
