o-sapientia-quae:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 17
  checksum: trcdkkmc
  rows:
    o-sapientia:
      en: 'O Wisdom, who camest forth from the mouth of the Most High, reaching from end to end, mightily and sweetly ordering all things: come to teach us the way of prudence.'
      es: 'Oh Sabiduría, que saliste de la boca del Altísimo, que abarcas de un confín al otro, y todo lo dispones con fuerza y suavidad: ven a enseñarnos el camino de la prudencia.'
      pt: 'Ó Sabedoria, que saístes da boca do Altíssimo, que alcançais de um extremo ao outro, e tudo dispondes com força e suavidade: vinde ensinar-nos o caminho da prudência.'

o-adonai-et-dux-domus:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 18
  checksum: ydstycql
  rows:
    o-adonai:
      en: 'O Adonai, and Leader of the house of Israel, who didst appear to Moses in the fire of the flaming bush, and didst give him the law on Sinai: come to redeem us with an outstretched arm.'
      es: 'Oh Adonai y Guía de la casa de Israel, que te apareciste a Moisés en el fuego de la zarza ardiente, y le diste la ley en el Sinaí: ven a redimirnos con brazo extendido.'
      pt: 'Ó Adonai e Guia da casa de Israel, que aparecestes a Moisés no fogo da sarça ardente, e lhe destes a lei no Sinai: vinde redimir-nos com braço estendido.'

o-radix-iesse:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 19
  checksum: kshyjpet
  rows:
    o-radix:
      en: 'O Root of Jesse, who standest for an ensign of the peoples, before whom kings shall shut their mouths, whom the Gentiles shall beseech: come to deliver us, tarry now no longer.'
      es: 'Oh Raíz de Jesé, que te alzas como estandarte de los pueblos, ante quien los reyes cerrarán su boca, a quien las naciones suplicarán: ven a librarnos, no tardes ya.'
      pt: 'Ó Raiz de Jessé, que Vos ergueis como estandarte dos povos, diante de quem os reis fecharão a boca, a quem as nações suplicarão: vinde libertar-nos, não tardeis mais.'

o-clavis-david:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 20
  checksum: jnkdwzoe
  rows:
    o-clavis:
      en: 'O Key of David, and Sceptre of the house of Israel, who openest, and no man shutteth; who shuttest, and no man openeth: come, and bring forth from the prison house the captive who sitteth in darkness and in the shadow of death.'
      es: 'Oh Llave de David y Cetro de la casa de Israel, que abres, y nadie cierra; cierras, y nadie abre: ven, y saca de la cárcel al cautivo, sentado en tinieblas y en sombra de muerte.'
      pt: 'Ó Chave de Davi e Cetro da casa de Israel, que abris, e ninguém fecha; fechais, e ninguém abre: vinde, e tirai do cárcere o cativo, sentado nas trevas e na sombra da morte.'

nolite-timere-quinta:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 21L
  checksum: tmoigzno
  rows:
    nolite-timere:
      en: Fear not; for on the fifth day our Lord shall come to you.
      es: No temáis, pues al quinto día vendrá a vosotros nuestro Señor.
      pt: Não temais, pois no quinto dia virá a vós o nosso Senhor.

o-oriens-splendor:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 21
  checksum: whcpbnnk
  rows:
    o-oriens:
      en: 'O Orient, splendour of eternal light, and Sun of justice: come, and enlighten them that sit in darkness and in the shadow of death.'
      es: 'Oh Oriente, esplendor de la luz eterna y Sol de justicia: ven, y alumbra a los que están sentados en tinieblas y en sombra de muerte.'
      pt: 'Ó Oriente, esplendor da luz eterna e Sol da justiça: vinde, e iluminai os que estão sentados nas trevas e na sombra da morte.'

o-rex-gentium:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 22
  checksum: vqflaggv
  rows:
    o-rex:
      en: 'O King of the nations, and their Desired One, and Cornerstone, who makest both one: come, and save man, whom Thou didst form out of clay.'
      es: 'Oh Rey de las naciones y Deseado de ellas, y Piedra angular, que de ambos pueblos haces uno: ven, y salva al hombre, que formaste del barro.'
      pt: 'Ó Rei das nações e por elas desejado, e Pedra angular, que de ambos os povos fazeis um só: vinde, e salvai o homem, que formastes do barro.'

ecce-completa-sunt:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 23L
  checksum: mgxlftdv
  rows:
    ecce-completa:
      en: Behold, all things are fulfilled that were spoken by the Angel concerning the Virgin Mary.
      es: He aquí que se ha cumplido todo lo que fue dicho por el ángel acerca de la Virgen María.
      pt: Eis que se cumpriu tudo o que foi dito pelo anjo a respeito da Virgem Maria.

o-emmanuel-rex-et-legifer:
  from: do:horas/Psalterium/Special/Major Special:Adv Ant 23
  checksum: rdvqljkc
  rows:
    o-emmanuel:
      en: 'O Emmanuel, our King and Lawgiver, the expectation of the nations, and their Saviour: come to save us, O Lord our God.'
      es: 'Oh Emmanuel, Rey y Legislador nuestro, esperanza de las naciones y Salvador de ellas: ven a salvarnos, Señor, Dios nuestro.'
      pt: 'Ó Emanuel, nosso Rei e Legislador, esperança das nações e seu Salvador: vinde salvar-nos, Senhor, nosso Deus.'

vox-clamantis-in-deserto:
  from: do:horas/Psalterium/Special/Major Special:Adv Versum 2_
  checksum: wvbuzzap
  rows:
    vox-clamantis:
      en: 'A voice of one crying in the desert: Prepare the way of the Lord.'
      es: 'Voz del que clama en el desierto: Preparad el camino del Señor.'
      pt: 'Voz do que clama no deserto: Preparai o caminho do Senhor.'

rectas-facite-semitas:
  from: do:horas/Psalterium/Special/Major Special:Adv Versum 2_
  checksum: ptyojwyb
  rows:
    rectas-facite:
      en: Make straight His paths.
      es: Enderezad sus sendas.
      pt: Endireitai as suas veredas.

rorate-caeli-desuper-pluant:
  from: do:horas/Psalterium/Special/Major Special:Adv Versum 3
  checksum: vbbrrtbb
  rows:
    rorate-caeli:
      en: Drop down dew, ye heavens, from above, and let the clouds rain the Just One.
      es: Destilad, cielos, el rocío de lo alto, y lluevan las nubes al Justo.
      pt: Derramai, ó céus, o orvalho do alto, e as nuvens chovam o Justo.

aperiatur-terra-et-germinet:
  from: do:horas/Psalterium/Special/Major Special:Adv Versum 3
  checksum: wbqnfnfw
  rows:
    aperiatur-terra:
      en: Let the earth be opened, and bud forth the Saviour.
      es: Ábrase la tierra, y haga brotar al Salvador.
      pt: Abra-se a terra, e faça brotar o Salvador.

in-resurrectione-tua-christe:
  from: do:horas/Psalterium/Special/Major Special:Pasch Versum 2_
  checksum: pccfdsjb
  rows:
    in-resurrectione:
      ends: christe
      en: In Thy resurrection, O Christ.
      es: En tu resurrección, oh Cristo.
      pt: Na vossa ressurreição, ó Cristo.

caeli-et-terra:
  from: do:horas/Psalterium/Special/Major Special:Pasch Versum 2_
  checksum: bmslhkos
  rows:
    caeli-et:
      ends: laetentur
      en: Let the heavens and the earth rejoice.
      es: Alégrense los cielos y la tierra.
      pt: Alegrem-se os céus e a terra.

mane-nobiscum-domine:
  from: do:horas/Psalterium/Special/Major Special:Pasch Versum 3
  checksum: hspofjtf
  rows:
    mane-nobiscum:
      ends: domine
      en: Stay with us, O Lord.
      es: Quédate con nosotros, Señor.
      pt: Ficai conosco, Senhor.

quoniam-advesperascit:
  from: do:horas/Psalterium/Special/Major Special:Pasch Versum 3
  checksum: ullijsuc
  rows:
    quoniam-advesperascit:
      ends: advesperascit
      en: For it is towards evening.
      es: Porque atardece.
      pt: Porque entardece.

angelis-suis-deus-mandavit:
  from: do:horas/Psalterium/Special/Major Special:Quad Versum 3
  checksum: ubofgecu
  rows:
    angelis-suis:
      en: God hath given His Angels charge over thee.
      es: Dios ha dado a sus ángeles orden acerca de ti.
      pt: Deus deu aos seus anjos ordem a teu respeito.

ut-custodiant-te-in-omnibus:
  from: do:horas/Psalterium/Special/Major Special:Quad Versum 3
  checksum: osyfjkqb
  rows:
    ut-custodiant:
      en: To keep thee in all thy ways.
      es: Para que te guarden en todos tus caminos.
      pt: Para que te guardem em todos os teus caminhos.

dixit-dominus-domino-sede:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: dzmoaxwp
  rows:
    dixit-dominus:
      en: 'The Lord said to my Lord: Sit Thou at My right hand.'
      es: 'Dijo el Señor a mi Señor: Siéntate a mi derecha.'
      pt: 'Disse o Senhor ao meu Senhor: Senta-te à minha direita.'

magna-opera-domini:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: oclreuhg
  rows:
    magna-opera:
      en: Great are the works of the Lord, sought out according to all His wills.
      es: Grandes son las obras del Señor, escogidas según todos sus designios.
      pt: Grandes são as obras do Senhor, escolhidas segundo todos os seus desígnios.

qui-timet-dominum:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: gotogyoh
  rows:
    qui-timet:
      en: He that feareth the Lord delighteth exceedingly in His commandments.
      es: El que teme al Señor se complace sobremanera en sus mandamientos.
      pt: Quem teme o Senhor tem grande prazer nos seus mandamentos.

sit-nomen-domini-saecula:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: jslgunze
  rows:
    sit-nomen:
      en: Blessed be the name of the Lord for ever.
      es: Bendito sea el nombre del Señor por los siglos.
      pt: Bendito seja o nome do Senhor pelos séculos.

deus-autem-noster:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  checksum: lvdernwv
  rows:
    deus-autem:
      en: 'But our God is in heaven: He hath done all things whatsoever He would.'
      es: Mas nuestro Dios está en el cielo; todo cuanto quiso, lo hizo.
      pt: Mas o nosso Deus está no céu; tudo quanto quis, Ele o fez.

eripe-me-de-inimicis-meis:
  from: do:horas/Psalterium/Special/Major Special:Quad5 Versum 2_
  checksum: tcsoqoqg
  rows:
    eripe-me:
      en: Rescue me from mine enemies, O my God.
      es: Líbrame de mis enemigos, Dios mío.
      pt: Livrai-me dos meus inimigos, meu Deus.

et-ab-insurgentibus:
  from: do:horas/Psalterium/Special/Major Special:Quad5 Versum 2_
  checksum: mncjniip
  rows:
    et-ab:
      en: And deliver me from them that rise up against me.
      es: Y líbrame de los que se levantan contra mí.
      pt: E libertai-me dos que se levantam contra mim.

eripe-me-domine-homine:
  from: do:horas/Psalterium/Special/Major Special:Quad5 Versum 3_
  checksum: wjviuiwe
  rows:
    eripe-me:
      en: Rescue me, O Lord, from the evil man.
      es: Líbrame, Señor, del hombre malo.
      pt: Livrai-me, Senhor, do homem mau.

a-viro-iniquo:
  from: do:horas/Psalterium/Special/Major Special:Quad5 Versum 3_
  checksum: itfyalah
  rows:
    a-viro:
      en: Rescue me from the unjust man.
      es: Del varón inicuo líbrame.
      pt: Do homem iníquo livrai-me.

dirigatur-domine-oratio:
  from: do:horas/Psalterium/Special/Major Special:Dominica Versum 3
  checksum: rofsbpre
  rows:
    dirigatur-domine:
      en: Let my prayer be directed, O Lord.
      es: Suba, Señor, mi oración.
      pt: Suba, Senhor, a minha oração.

sicut-incensum-in-conspectu:
  from: do:horas/Psalterium/Special/Major Special:Dominica Versum 3
  checksum: jkkrljis
  rows:
    sicut-incensum:
      en: As incense in Thy sight.
      es: Como el incienso en tu presencia.
      pt: Como o incenso na vossa presença.

alleluia-dominus-regnavit:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: gjxlmijx
  rows:
    alleluia-dominus:
      ends: induit
      en: Alleluia, the Lord hath reigned, He is clothed with beauty.
      es: Aleluya, el Señor ha reinado, se ha vestido de hermosura.
      pt: Aleluia, o Senhor reinou, vestiu-se de beleza.

iubilate-deo-omnis-terra:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: slvnckxg
  rows:
    iubilate-deo:
      ends: terra
      en: Sing joyfully to God, all the earth.
      es: Aclamad a Dios, tierra entera.
      pt: Aclamai a Deus, terra inteira.

benedicam-te-in-vita:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: bfzepvij
  rows:
    benedicam-te:
      ends: meas
      en: I will bless Thee all my life long, O Lord, and in Thy name I will lift up my hands.
      es: Te bendeciré durante mi vida, Señor, y en tu nombre levantaré mis manos.
      pt: Eu Vos bendirei durante a minha vida, Senhor, e em vosso nome levantarei as minhas mãos.

tres-pueri-iussu:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: wxzajaur
  rows:
    tres-pueri:
      ends: deus
      en: 'The three children were cast into the furnace at the king’s command, not fearing the flame of the fire, and saying: Blessed be God.'
      es: 'Los tres jóvenes fueron arrojados al horno por orden del rey, sin temer la llama del fuego, y diciendo: Bendito sea Dios.'
      pt: 'Os três jovens foram lançados na fornalha por ordem do rei, sem temer a chama do fogo, e dizendo: Bendito seja Deus.'

alleluia-laudate-dominum:
  from: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Laudes1
  checksum: vziumoad
  rows:
    alleluia-laudate:
      ends: caelis
      en: Alleluia, praise ye the Lord from the heavens.
      es: Aleluya, alabad al Señor desde los cielos.
      pt: Aleluia, louvai o Senhor desde os céus.

dominus-regnavit-decorem-induit:
  from: do:horas/Psalterium/Special/Major Special:Dominica Versum 2_
  checksum: ddgdbqmg
  rows:
    dominus-regnavit:
      en: The Lord hath reigned, He is clothed with beauty.
      es: El Señor ha reinado, se ha vestido de hermosura.
      pt: O Senhor reinou, vestiu-se de beleza.

induit-dominus-fortitudinem:
  from: do:horas/Psalterium/Special/Major Special:Dominica Versum 2_
  checksum: ruvawjrs
  rows:
    induit-dominus:
      en: The Lord is clothed with strength, and hath girded Himself with power.
      es: El Señor se ha vestido de fortaleza y se ha ceñido de poder.
      pt: O Senhor vestiu-se de fortaleza e cingiu-se de poder.

salva-nos-domine:
  from: do:horas/Psalterium/Special/Minor Special:Ant 4
  checksum: iibjubbk
  rows:
    salva-nos:
      en: Save us, O Lord, while we wake, guard us while we sleep, that we may watch with Christ, and rest in peace.
      es: Sálvanos, Señor, cuando velamos, guárdanos cuando dormimos, para que velemos con Cristo y descansemos en paz.
      pt: Salvai-nos, Senhor, quando vigiamos, guardai-nos quando dormimos, para que vigiemos com Cristo e descansemos em paz.

custodi-nos-domine:
  from: do:horas/Psalterium/Special/Minor Special:Versum 4
  checksum: uuyfrutp
  rows:
    custodi-nos:
      en: Keep us, O Lord, as the apple of Thine eye.
      es: Guárdanos, Señor, como a la niña de tus ojos.
      pt: Guardai-nos, Senhor, como a pupila dos olhos.

sub-umbra-alarum:
  from: do:horas/Psalterium/Special/Minor Special:Versum 4
  checksum: hyhtqgvl
  rows:
    sub-umbra:
      en: Protect us under the shadow of Thy wings.
      es: Protégenos bajo la sombra de tus alas.
      pt: Protegei-nos à sombra das vossas asas.
