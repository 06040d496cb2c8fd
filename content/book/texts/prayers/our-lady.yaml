haec-nos-communio-genetrice:
  from: do:missa/Commune/C10b:Postcommunio
  checksum: xvxcycbs
  conclusion: per-eundem
  rows:
    haec-nos:
      en: May this communion, O Lord, cleanse us from guilt
      es: Que esta comunión, Señor, nos limpie de culpa
      pt: Que esta comunhão, Senhor, nos purifique da culpa
    et-intercedente:
      en: and, through the intercession of the blessed Virgin Mary, Mother of God, make us sharers in the heavenly remedy.
      es: y, por intercesión de la bienaventurada Virgen María, Madre de Dios, nos haga partícipes del remedio celestial.
      pt: e, pela intercessão da bem-aventurada Virgem Maria, Mãe de Deus, nos torne participantes do remédio celeste.

tua-domine-propitiatione:
  from: do:missa/Commune/C11:Secreta
  checksum: zsonwqvm
  conclusion: per-dominum
  rows:
    tua-domine:
      en: By Thy mercy, O Lord, and by the intercession of blessed Mary ever Virgin,
      es: Por tu misericordia, Señor, y por la intercesión de la bienaventurada siempre Virgen María,
      pt: Pela vossa misericórdia, Senhor, e pela intercessão da bem-aventurada sempre Virgem Maria,
    ad-perpetuam:
      en: may this offering avail for our prosperity and peace, both now and for ever.
      es: sirva esta ofrenda para nuestra prosperidad y paz, ahora y para siempre.
      pt: sirva esta oferenda para a nossa prosperidade e paz, agora e para sempre.

concede-nos-famulos:
  from: do:missa/Commune/C11:Oratio
  checksum: ztixupnl
  conclusion: per-dominum
  rows:
    concede-nos:
      en: Grant, we beseech Thee, O Lord God, that we Thy servants may rejoice in lasting health of mind and body,
      es: Concede, te rogamos, Señor Dios, que nosotros, tus siervos, gocemos de perpetua salud de alma y cuerpo,
      pt: Concedei, nós Vos pedimos, Senhor Deus, que nós, vossos servos, nos alegremos com perpétua saúde de alma e corpo,
    et-gloriosa:
      en: and, by the glorious intercession of blessed Mary ever Virgin, may be freed from present sorrow and fully enjoy eternal gladness.
      es: y que, por la gloriosa intercesión de la bienaventurada siempre Virgen María, seamos librados de la tristeza presente y disfrutemos de la alegría eterna.
      pt: e que, pela gloriosa intercessão da bem-aventurada sempre Virgem Maria, sejamos libertados da tristeza presente e desfrutemos da alegria eterna.

sumptis-domine-salutis:
  from: do:missa/Commune/C11:Postcommunio
  checksum: wrmvrulu
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: Now that we have received, O Lord, these helps to our salvation,
      es: Recibidos, Señor, los auxilios de nuestra salvación,
      pt: Recebidos, Senhor, os auxílios da nossa salvação,
    da-quaesumus:
      en: grant, we beseech Thee, that we may everywhere be protected by the patronage of blessed Mary ever Virgin,
      es: concede, te rogamos, que nos proteja en todo lugar el patrocinio de la bienaventurada siempre Virgen María,
      pt: concedei, nós Vos pedimos, que nos proteja em toda parte o patrocínio da bem-aventurada sempre Virgem Maria,
    in-cuius:
      en: in whose honour we have offered them to Thy majesty.
      es: en cuyo honor los hemos ofrecido a tu majestad.
      pt: em cuja honra os oferecemos à vossa majestade.

in-mentibus-nostris:
  from: do:missa/Commune/C10a:Secreta
  checksum: hdyapngr
  conclusion: per-eundem
  rows:
    in-mentibus:
      en: Confirm in our minds, we beseech Thee, O Lord, the mysteries of the true faith,
      es: Confirma en nuestras almas, te rogamos, Señor, los misterios de la verdadera fe,
      pt: Confirmai nas nossas almas, nós Vos pedimos, Senhor, os mistérios da verdadeira fé,
    ut-qui:
      en: that we who confess Him who was conceived of the Virgin to be true God and man
      es: para que quienes confesamos como verdadero Dios y hombre al que fue concebido de la Virgen
      pt: para que nós, que confessamos como verdadeiro Deus e homem Aquele que foi concebido da Virgem,
    per-eius:
      en: may be worthy, by the power of His saving resurrection, to come to eternal gladness.
      es: merezcamos, por el poder de su resurrección salvadora, llegar a la alegría eterna.
      pt: mereçamos, pelo poder da sua ressurreição salvadora, chegar à alegria eterna.

beatae-et-gloriosae:
  from: do:horas/Commune/C12:Oratio Completorium
  checksum: xjwdvpey
  conclusion: per-dominum
  rows:
    beatae-et:
      en: May the glorious intercession of the blessed and glorious Mary ever Virgin protect us, we beseech Thee, O Lord, and lead us to eternal life.
      es: Te rogamos, Señor, que la gloriosa intercesión de la bienaventurada y gloriosa siempre Virgen María nos proteja y nos conduzca a la vida eterna.
      pt: Nós Vos pedimos, Senhor, que a gloriosa intercessão da bem-aventurada e gloriosa sempre Virgem Maria nos proteja e nos conduza à vida eterna.

famulorum-tuorum-quaesumus:
  from: do:horas/Commune/C12:Oratio Nona
  checksum: xqlnxuhy
  conclusion: qui-tecum
  rows:
    famulorum-tuorum:
      en: Forgive, we beseech Thee, O Lord, the offences of Thy servants,
      es: Perdona, te rogamos, Señor, las faltas de tus siervos,
      pt: Perdoai, nós Vos pedimos, Senhor, as faltas dos vossos servos,
    ut-qui:
      en: that we who cannot please Thee by our own deeds
      es: para que quienes no podemos agradarte con nuestras obras
      pt: para que nós, que não podemos agradar-Vos com as nossas obras,
    genetricis-filii:
      en: 'may be saved by the intercession of the Mother of Thy Son, our Lord:'
      es: 'seamos salvados por la intercesión de la Madre de tu Hijo, nuestro Señor:'
      pt: 'sejamos salvos pela intercessão da Mãe do vosso Filho, nosso Senhor:'

deus-qui-virginalem-commemorationi:
  from: do:horas/Commune/C12:Oratio Prima
  checksum: exzxgsdl
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to choose the virginal womb of blessed Mary as the palace in which to dwell: grant, we beseech Thee,'
      es: 'Oh Dios, que te dignaste elegir el seno virginal de la bienaventurada María como palacio en que habitar: concede, te rogamos,'
      pt: 'Ó Deus, que Vos dignastes escolher o seio virginal da bem-aventurada Maria como palácio onde habitar: concedei, nós Vos pedimos,'
    ut-sua:
      en: 'that, guarded by her protection, we may by Thy gift take part with joy in her commemoration:'
      es: 'que, amparados por su defensa, participemos gozosos, por don tuyo, en su conmemoración:'
      pt: 'que, amparados pela sua defesa, participemos jubilosos, por dom vosso, da sua comemoração:'

concede-misericors-deus-resurgamus:
  from: do:horas/Commune/C12:Oratio Sexta
  checksum: lmezyfxm
  conclusion: per-eundem
  rows:
    concede-misericors:
      en: Grant, O merciful God, protection to our frailty,
      es: Concede, Dios misericordioso, amparo a nuestra fragilidad,
      pt: Concedei, Deus misericordioso, amparo à nossa fragilidade,
    ut-qui:
      en: that we who keep the memory of the holy Mother of God
      es: para que quienes celebramos la memoria de la santa Madre de Dios
      pt: para que nós, que celebramos a memória da santa Mãe de Deus,
    intercessionis-eius:
      en: may, by the help of her intercession, rise again from our iniquities.
      es: nos levantemos de nuestras iniquidades con el auxilio de su intercesión.
      pt: nos levantemos das nossas iniquidades com o auxílio da sua intercessão.
