requiem-aeternam-dona:
  from: do:missa/Commune/C9:Introitus
  checksum: gzamlegu
  rows:
    requiem-aeternam:
      en: Grant them eternal rest, O Lord, and let perpetual light shine upon them.
      es: Dales, Señor, el descanso eterno, y que la luz perpetua brille para ellos.
      pt: Dai-lhes, Senhor, o descanso eterno, e que a luz perpétua brilhe para eles.

te-decet-hymnus-reddetur:
  from: do:missa/Commune/C9:Introitus
  checksum: xnfkxurg
  rows:
    te-decet:
      en: 'A hymn befitteth Thee, O God, in Sion, and to Thee shall the vow be paid in Jerusalem: hear my prayer; to Thee shall all flesh come.'
      es: 'A Ti se debe el himno, oh Dios, en Sion, y a Ti se te cumplirá el voto en Jerusalén; escucha mi oración: a Ti vendrá toda carne.'
      pt: 'A Vós convém o hino, ó Deus, em Sião, e a Vós se cumprirá o voto em Jerusalém; ouvi a minha oração: a Vós virá toda a carne.'

in-memoria-aeterna:
  from: do:missa/Commune/C9:Graduale
  checksum: rvyaptvs
  rows:
    in-memoria:
      en: 'The just man shall be held in eternal memory: he shall not be afraid of evil tidings.'
      es: Eterna será la memoria del justo; no temerá las malas noticias.
      pt: Eterna será a memória do justo; ele não temerá as más notícias.

absolve-domine-animas:
  from: do:missa/Commune/C9:Graduale
  checksum: fipzzdvu
  rows:
    absolve-domine:
      en: Loose, O Lord, the souls of all the faithful departed from every bond of their sins.
      es: Absuelve, Señor, a las almas de todos los fieles difuntos de toda atadura de sus pecados.
      pt: Absolvei, Senhor, as almas de todos os fiéis defuntos de todo vínculo dos seus pecados.

et-gratia-tua-illis:
  from: do:missa/Commune/C9:Graduale
  checksum: ldhnroef
  rows:
    et-gratia:
      en: And, with Thy grace coming to their aid, may they be worthy to escape the judgement of vengeance.
      es: Y, socorridas por tu gracia, merezcan escapar de la sentencia de castigo.
      pt: E, socorridas pela vossa graça, mereçam escapar da sentença de castigo.

et-lucis-aeternae:
  from: do:missa/Commune/C9:Graduale
  checksum: xcgpmbqz
  rows:
    et-lucis:
      en: And to enjoy the blessedness of eternal light.
      es: Y gozar de la bienaventuranza de la luz eterna.
      pt: E desfrutar da bem-aventurança da luz eterna.

domine-iesu-christe:
  from: do:missa/Commune/C9:Offertorium
  checksum: rwfivgll
  rows:
    domine-iesu:
      en: 'O Lord Jesus Christ, King of glory, deliver the souls of all the faithful departed from the pains of hell and from the deep pit:'
      es: Señor Jesucristo, Rey de la gloria, libra a las almas de todos los fieles difuntos de las penas del infierno y de la fosa profunda;
      pt: Senhor Jesus Cristo, Rei da glória, livrai as almas de todos os fiéis defuntos das penas do inferno e da cova profunda;
    libera-eas:
      en: 'deliver them from the mouth of the lion, lest the abyss swallow them, lest they fall into darkness:'
      es: líbralas de la boca del león, para que no las trague el abismo ni caigan en la oscuridad;
      pt: livrai-as da boca do leão, para que o abismo não as trague, nem caiam na escuridão;
    sed-signifer:
      ends: eius
      en: but let Saint Michael, the standard-bearer, bring them into the holy light, which Thou didst promise of old to Abraham and to his seed.
      es: antes bien, que san Miguel, el abanderado, las conduzca a la luz santa, que en otro tiempo prometiste a Abrahán y a su descendencia.
      pt: mas que São Miguel, o porta-estandarte, as conduza à luz santa, que outrora prometestes a Abraão e à sua descendência.

hostias-et-preces:
  from: do:missa/Commune/C9:Offertorium
  checksum: lhlnoxnh
  rows:
    hostias-et:
      en: 'We offer Thee, O Lord, sacrifices and prayers of praise: do Thou receive them for those souls whose memory we keep today:'
      es: Te ofrecemos, Señor, sacrificios y súplicas de alabanza; recíbelos Tú por aquellas almas de las que hoy hacemos memoria;
      pt: Nós Vos oferecemos, Senhor, sacrifícios e preces de louvor; recebei-os Vós por aquelas almas de que hoje fazemos memória;
    fac-eas:
      ends: eius
      en: make them, O Lord, to pass from death to life, which Thou didst promise of old to Abraham and to his seed.
      es: hazlas pasar, Señor, de la muerte a la vida, que en otro tiempo prometiste a Abrahán y a su descendencia.
      pt: fazei-as passar, Senhor, da morte para a vida, que outrora prometestes a Abraão e à sua descendência.

lux-aeterna-luceat:
  from: do:missa/Commune/C9:Communio
  checksum: qaervdgn
  rows:
    lux-aeterna:
      ends: es
      en: Let eternal light shine upon them, O Lord, with Thy Saints for ever, because Thou art kind.
      es: Que la luz eterna brille para ellos, Señor, con tus santos para siempre, porque eres piadoso.
      pt: Que a luz eterna brilhe para eles, Senhor, com os vossos santos para sempre, porque sois bondoso.

requiem-aeternam-dona-pius:
  from: do:missa/Commune/C9:Communio
  checksum: tlviwpgd
  rows:
    requiem-aeternam:
      ends: es
      en: Grant them eternal rest, O Lord, and let perpetual light shine upon them. With Thy Saints for ever, because Thou art kind.
      es: Dales, Señor, el descanso eterno, y que la luz perpetua brille para ellos. Con tus santos para siempre, porque eres piadoso.
      pt: Dai-lhes, Senhor, o descanso eterno, e que a luz perpétua brilhe para eles. Com os vossos santos para sempre, porque sois bondoso.

deus-misereatur-nostri-cognoscamus:
  from: do:missa/Commune/Propaganda:Introitus
  checksum: bkescqwr
  rows:
    deus-misereatur:
      en: 'May God have mercy on us and bless us: may He make His countenance shine upon us, and have mercy on us: that we may know Thy way on earth, Thy salvation among all nations.'
      es: Que Dios tenga piedad de nosotros y nos bendiga; que haga brillar su rostro sobre nosotros y tenga piedad de nosotros, para que conozcamos en la tierra tu camino, en todas las naciones tu salvación.
      pt: Que Deus tenha piedade de nós e nos abençoe; que faça brilhar o seu rosto sobre nós e tenha piedade de nós, para que conheçamos na terra o vosso caminho, em todas as nações a vossa salvação.

confiteantur-tibi-populi:
  from: do:missa/Commune/Propaganda:Introitus
  checksum: vtmfcmja
  rows:
    confiteantur-tibi:
      en: 'Let the peoples give praise to Thee, O God: let all the peoples give praise to Thee.'
      es: Que te alaben los pueblos, oh Dios; que te alaben todos los pueblos.
      pt: Que os povos Vos louvem, ó Deus; que todos os povos Vos louvem.

confiteantur-tibi-populi-confiteantur:
  from: do:missa/Commune/Propaganda:Graduale
  checksum: dojfaxmf
  rows:
    confiteantur-tibi:
      en: 'Let the peoples give praise to Thee, O God: let all the peoples give praise to Thee: the earth hath given her fruit.'
      es: 'Que te alaben los pueblos, oh Dios; que te alaben todos los pueblos: la tierra ha dado su fruto.'
      pt: 'Que os povos Vos louvem, ó Deus; que todos os povos Vos louvem: a terra deu o seu fruto.'

benedicat-nos-deus:
  from: do:missa/Commune/Propaganda:Graduale
  checksum: mbyuwptp
  rows:
    benedicat-nos:
      en: May God, our God, bless us; may God bless us, and may all the ends of the earth fear Him.
      es: Que nos bendiga Dios, nuestro Dios; que Dios nos bendiga, y que lo teman todos los confines de la tierra.
      pt: Que nos abençoe Deus, o nosso Deus; que Deus nos abençoe, e que o temam todos os confins da terra.

iubilate-deo-omnis-introite:
  from: do:missa/Commune/Propaganda:Graduale
  checksum: hmndysyt
  rows:
    iubilate-deo:
      ends: exsultatione
      en: 'Shout for joy to God, all the earth: serve the Lord with gladness: enter into His presence with exultation.'
      es: Aclamad a Dios, tierra entera; servid al Señor con alegría; entrad en su presencia con regocijo.
      pt: Aclamai a Deus, terra inteira; servi ao Senhor com alegria; entrai na sua presença com exultação.

scitote-quoniam-dominus:
  from: do:missa/Commune/Propaganda:GradualeP
  checksum: twaygzdp
  rows:
    scitote-quoniam:
      ends: ipsi nos
      en: 'Know that the Lord Himself is God: it is He who made us, and not we ourselves.'
      es: 'Sabed que el Señor mismo es Dios: Él nos hizo, y no nosotros a nosotros mismos.'
      pt: 'Sabei que o Senhor mesmo é Deus: Ele nos fez, e não nós a nós mesmos.'

annuntiate-inter-gentes:
  from: do:missa/Commune/Propaganda:Tractus
  checksum: lkwpiyxz
  rows:
    annuntiate-inter:
      en: Proclaim among the nations the glory of the Lord, among all peoples His wonders.
      es: Anunciad entre las naciones la gloria del Señor, en todos los pueblos sus maravillas.
      pt: Anunciai entre as nações a glória do Senhor, em todos os povos as suas maravilhas.

quoniam-magnus-dominus:
  from: do:missa/Commune/Propaganda:Tractus
  checksum: zevmpfxa
  rows:
    quoniam-magnus:
      en: 'For great is the Lord, and most worthy of praise: He is terrible above all gods.'
      es: Porque grande es el Señor y muy digno de alabanza; es temible sobre todos los dioses.
      pt: Porque grande é o Senhor e muito digno de louvor; é temível acima de todos os deuses.

quoniam-omnes-dii-gentium:
  from: do:missa/Commune/Propaganda:Tractus
  checksum: jcrvflqy
  rows:
    quoniam-omnes:
      en: 'For all the gods of the nations are demons: but the Lord made the heavens.'
      es: Porque todos los dioses de las naciones son demonios; pero el Señor hizo los cielos.
      pt: Porque todos os deuses das nações são demônios; mas o Senhor fez os céus.

afferte-domino-patriae:
  from: do:missa/Commune/Propaganda:Offertorium
  checksum: qvrysxwe
  rows:
    afferte-domino:
      en: 'Bring to the Lord, O ye families of the nations, bring to the Lord glory and honour, bring to the Lord glory for His name: take up offerings, and enter His courts: adore the Lord in His holy court.'
      es: Tributad al Señor, familias de las naciones, tributad al Señor gloria y honor, tributad al Señor la gloria debida a su nombre; tomad ofrendas y entrad en sus atrios; adorad al Señor en su atrio santo.
      pt: Tributai ao Senhor, famílias das nações, tributai ao Senhor glória e honra, tributai ao Senhor a glória devida ao seu nome; tomai oferendas e entrai nos seus átrios; adorai o Senhor no seu átrio santo.

laudate-dominum-omnes-confirmata:
  from: do:missa/Commune/Propaganda:Communio
  checksum: yodroezo
  rows:
    laudate-dominum:
      en: 'Praise the Lord, all ye nations: praise Him, all ye peoples: for His mercy is made firm over us, and the truth of the Lord abideth for ever.'
      es: Alabad al Señor, todas las naciones; alabadlo, todos los pueblos; porque se ha confirmado sobre nosotros su misericordia, y la verdad del Señor permanece para siempre.
      pt: Louvai o Senhor, todas as nações; louvai-o, todos os povos; porque se confirmou sobre nós a sua misericórdia, e a verdade do Senhor permanece para sempre.

si-diligis-me-simon:
  from: do:missa/Commune/C4b:Introitus
  checksum: birludrv
  rows:
    si-diligis:
      en: If thou lovest Me, Simon Peter, feed My lambs, feed My sheep.
      es: Si me amas, Simón Pedro, apacienta mis corderos, apacienta mis ovejas.
      pt: Se me amas, Simão Pedro, apascenta os meus cordeiros, apascenta as minhas ovelhas.

exaltent-eum-in-ecclesia:
  from: do:missa/Commune/Coronatio:Graduale
  checksum: ihzgorcy
  rows:
    exaltent-eum:
      en: Let them exalt him in the assembly of the people, and praise him in the seat of the elders.
      es: Que lo ensalcen en la asamblea del pueblo y lo alaben en la cátedra de los ancianos.
      pt: Que o exaltem na assembleia do povo e o louvem na cátedra dos anciãos.

tu-es-petrus:
  from: do:missa/Commune/Coronatio:Graduale
  checksum: vbobnvrs
  rows:
    tu-es:
      ends: meam
      en: Thou art Peter, and upon this rock I will build My Church.
      es: Tú eres Pedro, y sobre esta piedra edificaré mi Iglesia.
      pt: Tu és Pedro, e sobre esta pedra edificarei a minha Igreja.

constitues-eos-principes:
  from: do:missa/Commune/C4b:GradualeP
  checksum: xklkqwaz
  rows:
    constitues-eos:
      ends: domine
      en: 'Thou wilt set them as princes over all the earth: they shall be mindful of Thy name, O Lord.'
      es: Los constituirás príncipes sobre toda la tierra; se acordarán de tu nombre, Señor.
      pt: Vós os constituireis príncipes sobre toda a terra; eles se lembrarão do vosso nome, Senhor.

annuntiavi-iustitiam-tuam:
  from: do:missa/Commune/C4b:Tractus
  checksum: kolwlfiw
  rows:
    annuntiavi-iustitiam:
      en: 'I have proclaimed Thy justice in the great assembly; behold, I will not hold back my lips: O Lord, Thou knowest it.'
      es: 'He anunciado tu justicia en la gran asamblea; he aquí que no contendré mis labios: Señor, Tú lo sabes.'
      pt: 'Anunciei a vossa justiça na grande assembleia; eis que não conterei os meus lábios: Senhor, Vós o sabeis.'

iustitiam-tuam-non-abscondi:
  from: do:missa/Commune/C4b:Tractus
  checksum: evuivaax
  rows:
    iustitiam-tuam-non:
      en: 'Thy justice I have not hidden in my heart: I have told of Thy truth and Thy salvation.'
      es: No he escondido tu justicia en mi corazón; he proclamado tu verdad y tu salvación.
      pt: Não escondi a vossa justiça no meu coração; proclamei a vossa verdade e a vossa salvação.

non-abscondi-misericordiam:
  from: do:missa/Commune/C4b:Tractus
  checksum: gdghzvxy
  rows:
    non-abscondi-misericordiam:
      en: I have not hidden Thy mercy and Thy truth from the great gathering.
      es: No he escondido tu misericordia ni tu verdad a la numerosa asamblea.
      pt: Não escondi da numerosa assembleia a vossa misericórdia nem a vossa verdade.

ecce-dedi-verba:
  from: do:missa/Commune/C4b:Offertorium
  checksum: ianplvqb
  rows:
    ecce-dedi:
      en: 'Behold, I have put My words in thy mouth: behold, I have set thee over nations and over kingdoms, to uproot and to destroy, and to build and to plant.'
      es: He aquí que he puesto mis palabras en tu boca; he aquí que te he constituido sobre naciones y sobre reinos, para que arranques y destruyas, y edifiques y plantes.
      pt: Eis que pus as minhas palavras na tua boca; eis que te constituí sobre nações e sobre reinos, para que arranques e destruas, e edifiques e plantes.

in-medio-ecclesiae:
  from: do:missa/Commune/C4a:Introitus
  checksum: patdjjvs
  rows:
    in-medio:
      en: 'In the midst of the Church the Lord opened his mouth, and filled him with the spirit of wisdom and understanding: He clothed him in a robe of glory.'
      es: En medio de la Iglesia el Señor le abrió la boca, y lo llenó del espíritu de sabiduría y de entendimiento; lo vistió con un manto de gloria.
      pt: No meio da Igreja o Senhor lhe abriu a boca, e o encheu do espírito de sabedoria e de entendimento; revestiu-o de um manto de glória.

os-iusti-meditabitur:
  from: do:missa/Commune/C4a:Graduale
  checksum: rozzdpib
  rows:
    os-iusti:
      en: The mouth of the just man shall ponder wisdom, and his tongue shall speak what is right.
      es: La boca del justo meditará la sabiduría, y su lengua dirá lo que es recto.
      pt: A boca do justo meditará a sabedoria, e a sua língua dirá o que é reto.

lex-dei-eius:
  from: do:missa/Commune/C4a:Graduale
  checksum: ltxsmzja
  rows:
    lex-dei:
      en: The law of his God is in his heart, and his steps shall not be made to stumble.
      es: La ley de su Dios está en su corazón, y no tropezarán sus pasos.
      pt: A lei do seu Deus está no seu coração, e os seus passos não tropeçarão.

amavit-eum-dominus:
  from: do:missa/Commune/C4a:Graduale
  checksum: roxizpew
  rows:
    amavit-eum:
      ends: induit eum
      en: 'The Lord loved him and adorned him: He clothed him in a robe of glory.'
      es: El Señor lo amó y lo adornó; lo vistió con un manto de gloria.
      pt: O Senhor o amou e o adornou; revestiu-o de um manto de glória.

iustus-germinabit-sicut:
  from: do:missa/Commune/C4a:GradualeP
  checksum: ihdpdjdh
  rows:
    iustus-germinabit:
      ends: dominum
      en: The just man shall bud forth like the lily, and shall flower for ever before the Lord.
      es: El justo brotará como el lirio, y florecerá para siempre ante el Señor.
      pt: O justo brotará como o lírio, e florescerá para sempre diante do Senhor.

beatus-vir-qui-timet:
  from: do:missa/Commune/C4a:Tractus
  checksum: bdhudflb
  rows:
    beatus-vir:
      en: 'Blessed is the man who feareth the Lord: he delighteth greatly in His commandments.'
      es: 'Bienaventurado el hombre que teme al Señor: en sus mandamientos se complace sobremanera.'
      pt: 'Bem-aventurado o homem que teme o Senhor: nos seus mandamentos muito se compraz.'

potens-in-terra:
  from: do:missa/Commune/C4a:Tractus
  checksum: rmvxtbda
  rows:
    potens-in:
      en: 'Mighty on earth shall be his seed: the generation of the upright shall be blessed.'
      es: Poderosa en la tierra será su descendencia; la generación de los rectos será bendecida.
      pt: Poderosa na terra será a sua descendência; a geração dos retos será abençoada.

gloria-et-divitiae:
  from: do:missa/Commune/C4a:Tractus
  checksum: gvppyzho
  rows:
    gloria-et:
      en: Glory and riches are in his house, and his justice abideth for ever and ever.
      es: Gloria y riquezas hay en su casa, y su justicia permanece por los siglos de los siglos.
      pt: Há glória e riquezas na sua casa, e a sua justiça permanece pelos séculos dos séculos.

iustus-ut-palma:
  from: do:missa/Commune/C4a:Offertorium
  checksum: avikmmih
  rows:
    iustus-ut:
      en: 'The just man shall flourish like the palm: he shall increase like the cedar that is on Libanus.'
      es: El justo florecerá como la palmera; se multiplicará como el cedro que está en el Líbano.
      pt: O justo florescerá como a palmeira; há de multiplicar-se como o cedro que está no Líbano.

fidelis-servus-et-prudens:
  from: do:missa/Commune/C4:Communio
  checksum: mqmltlhi
  rows:
    fidelis-servus:
      en: A faithful and prudent servant, whom his lord hath set over his household, to give them their measure of wheat in due time.
      es: Siervo fiel y prudente, a quien el señor puso al frente de su familia, para que les dé a su tiempo la medida de trigo.
      pt: Servo fiel e prudente, que o senhor pôs à frente da sua família, para lhes dar a seu tempo a medida de trigo.

in-virtute-tua-domine:
  from: do:missa/Commune/C2a:Introitus
  checksum: ljaleiex
  rows:
    in-virtute:
      en: 'In Thy might, O Lord, the just man shall be glad, and in Thy salvation he shall greatly exult: Thou hast granted him his soul’s desire.'
      es: En tu poder, Señor, se alegrará el justo, y por tu salvación se regocijará en gran manera; le has concedido el deseo de su alma.
      pt: No vosso poder, Senhor, se alegrará o justo, e pela vossa salvação exultará grandemente; Vós lhe concedestes o desejo da sua alma.

quoniam-praevenisti-eum-in-benedictionibus:
  from: do:missa/Commune/C2a:Introitus
  checksum: khhmuzvk
  rows:
    quoniam-praevenisti:
      en: 'For Thou hast gone before him with blessings of sweetness: Thou hast placed on his head a crown of precious stone.'
      es: Porque le saliste al encuentro con bendiciones de dulzura; pusiste en su cabeza una corona de piedras preciosas.
      pt: Porque fostes ao seu encontro com bênçãos de doçura; pusestes na sua cabeça uma coroa de pedras preciosas.

protexisti-me-deus:
  from: do:missa/Commune/C2p:Introitus
  checksum: elcrrsal
  rows:
    protexisti-me:
      ends: iniquitatem
      en: Thou hast protected me, O God, from the gathering of evildoers, alleluia, from the multitude of those who work iniquity.
      es: Me has protegido, oh Dios, de la conjura de los malvados, aleluya, de la multitud de los que obran la iniquidad.
      pt: Vós me protegestes, ó Deus, da conspiração dos malvados, aleluia, da multidão dos que praticam a iniquidade.

exaudi-deus-orationem-deprecor:
  from: do:missa/Commune/C2p:Introitus
  checksum: onvicjfy
  rows:
    exaudi-deus:
      en: 'Hear my prayer, O God, when I entreat Thee: rescue my soul from fear of the enemy.'
      es: Escucha, oh Dios, mi oración cuando te suplico; libra mi alma del temor del enemigo.
      pt: Ouvi, ó Deus, a minha oração quando Vos suplico; livrai a minha alma do temor do inimigo.

posuisti-domine-super:
  from: do:missa/Commune/C2a:Graduale
  checksum: zzhfblqi
  rows:
    posuisti-domine:
      ends: pretioso
      en: Thou hast placed upon his head, O Lord, a crown of precious stone.
      es: Pusiste, Señor, sobre su cabeza una corona de piedras preciosas.
      pt: Pusestes, Senhor, sobre a sua cabeça uma coroa de pedras preciosas.

confitebuntur-caeli-mirabilia:
  from: do:missa/Commune/C2p:Graduale
  checksum: pgshblqr
  rows:
    confitebuntur-caeli:
      ends: sanctorum
      en: The heavens shall praise Thy wonders, O Lord, and Thy truth also in the assembly of the saints.
      es: Los cielos alabarán tus maravillas, Señor, y también tu verdad en la asamblea de los santos.
      pt: Os céus louvarão as vossas maravilhas, Senhor, e também a vossa verdade na assembleia dos santos.

desiderium-animae-eius:
  from: do:missa/Commune/C2a:Tractus
  checksum: gwjbnwix
  rows:
    desiderium-animae:
      en: Thou hast granted him his soul’s desire, and hast not denied him the wish of his lips.
      es: Le has concedido el deseo de su alma, y no le has negado lo que pedían sus labios.
      pt: Vós lhe concedestes o desejo da sua alma, e não lhe negastes o que pediam os seus lábios.

quoniam-praevenisti-eum-in-benedictionibus-dulcedinis:
  from: do:missa/Commune/C2a:Tractus
  checksum: zowbyngc
  rows:
    quoniam-praevenisti:
      en: For Thou hast gone before him with blessings of sweetness.
      es: Porque le saliste al encuentro con bendiciones de dulzura.
      pt: Porque fostes ao seu encontro com bênçãos de doçura.

posuisti-in-capite:
  from: do:missa/Commune/C2a:Tractus
  checksum: wquaslkl
  rows:
    posuisti-in:
      en: Thou hast placed on his head a crown of precious stone.
      es: Pusiste en su cabeza una corona de piedras preciosas.
      pt: Pusestes na sua cabeça uma coroa de pedras preciosas.

gloria-et-honore:
  from: do:missa/Commune/C2a:Offertorium
  checksum: jhpzfmbx
  rows:
    gloria-et:
      en: With glory and honour Thou hast crowned him, and hast set him over the works of Thy hands, O Lord.
      es: De gloria y honor lo coronaste, y lo constituiste sobre las obras de tus manos, Señor.
      pt: De glória e de honra o coroastes, e o constituístes sobre as obras das vossas mãos, Senhor.

confitebuntur-caeli-mirabilia-veritatem:
  from: do:missa/Commune/C2p:Offertorium
  checksum: vmfncllw
  rows:
    confitebuntur-caeli:
      ends: sanctorum
      en: The heavens shall praise Thy wonders, O Lord, and Thy truth in the assembly of the saints.
      es: Los cielos alabarán tus maravillas, Señor, y tu verdad en la asamblea de los santos.
      pt: Os céus louvarão as vossas maravilhas, Senhor, e a vossa verdade na assembleia dos santos.

qui-vult-venire:
  from: do:missa/Commune/C2a:Communio
  checksum: iklwktio
  rows:
    qui-vult:
      en: He who would come after Me, let him deny himself, and take up his cross, and follow Me.
      es: El que quiera venir en pos de mí, niéguese a sí mismo, tome su cruz y sígame.
      pt: Quem quiser vir após mim, negue-se a si mesmo, tome a sua cruz e siga-me.

laetabitur-iustus-in-domino:
  from: do:missa/Commune/C2p:Communio
  checksum: bhfcdftm
  rows:
    laetabitur-iustus:
      ends: corde
      en: 'The just man shall be glad in the Lord, and shall hope in Him: and all the upright of heart shall be praised.'
      es: El justo se alegrará en el Señor y esperará en Él, y serán alabados todos los rectos de corazón.
      pt: O justo se alegrará no Senhor e nele esperará, e serão louvados todos os retos de coração.

iustus-ut-palma-plantatus:
  from: do:missa/Commune/C5-1:Introitus
  checksum: jzjbppdj
  rows:
    iustus-ut:
      en: 'The just man shall flourish like the palm: he shall increase like the cedar of Libanus, planted in the house of the Lord, in the courts of the house of our God.'
      es: El justo florecerá como la palmera; se multiplicará como el cedro del Líbano, plantado en la casa del Señor, en los atrios de la casa de nuestro Dios.
      pt: O justo florescerá como a palmeira; há de multiplicar-se como o cedro do Líbano, plantado na casa do Senhor, nos átrios da casa do nosso Deus.

beatus-vir-qui-suffert:
  from: do:missa/Commune/C5:GradualeP
  checksum: cdkftfuy
  rows:
    beatus-vir:
      ends: vitae
      en: 'Blessed is the man who endureth temptation: for when he hath been tried, he shall receive the crown of life.'
      es: Bienaventurado el hombre que soporta la tentación, porque, una vez probado, recibirá la corona de la vida.
      pt: Bem-aventurado o homem que suporta a tentação, porque, depois de provado, receberá a coroa da vida.

os-iusti-meditabitur-loquetur:
  from: do:missa/Commune/C5:Introitus
  checksum: gjrswstf
  rows:
    os-iusti:
      en: 'The mouth of the just man shall ponder wisdom, and his tongue shall speak what is right: the law of his God is in his heart.'
      es: La boca del justo meditará la sabiduría, y su lengua dirá lo que es recto; la ley de su Dios está en su corazón.
      pt: A boca do justo meditará a sabedoria, e a sua língua dirá o que é reto; a lei do seu Deus está no seu coração.

noli-aemulari-in-malignantibus:
  from: do:missa/Commune/C5:Introitus
  checksum: oznfhscj
  rows:
    noli-aemulari:
      en: Vie not with evildoers, nor envy those who work iniquity.
      es: No emules a los malvados, ni envidies a los que obran la iniquidad.
      pt: Não rivalizes com os malvados, nem invejes os que praticam a iniquidade.

domine-praevenisti-eum-in-benedictionibus:
  from: do:missa/Commune/C5b:Graduale
  checksum: kpnqdfsx
  rows:
    domine-praevenisti:
      en: 'O Lord, Thou hast gone before him with blessings of sweetness: Thou hast placed on his head a crown of precious stone.'
      es: Señor, le saliste al encuentro con bendiciones de dulzura; pusiste en su cabeza una corona de piedras preciosas.
      pt: Senhor, fostes ao seu encontro com bênçãos de doçura; pusestes na sua cabeça uma coroa de pedras preciosas.

vitam-petiit-a-te-et:
  from: do:missa/Commune/C5b:Graduale
  checksum: hefkllst
  rows:
    vitam-petiit:
      ends: saeculi
      en: He asked Thee for life, and Thou hast granted him length of days for ever and ever.
      es: Te pidió vida, y le concediste largos días por los siglos de los siglos.
      pt: Ele Vos pediu a vida, e lhe concedestes longos dias pelos séculos dos séculos.

iustus-ut-palma-cedrus:
  from: do:missa/Commune/C5b:Graduale
  checksum: kvabkrcd
  rows:
    iustus-ut:
      ends: multiplicabitur
      en: 'The just man shall flourish like the palm: he shall increase like the cedar of Libanus.'
      es: El justo florecerá como la palmera; se multiplicará como el cedro del Líbano.
      pt: O justo florescerá como a palmeira; há de multiplicar-se como o cedro do Líbano.

desiderium-animae-eius-fraudasti:
  from: do:missa/Commune/C5b:Offertorium
  checksum: bzrdteic
  rows:
    desiderium-animae:
      en: 'Thou hast granted him his soul’s desire, O Lord, and hast not denied him the wish of his lips: Thou hast placed on his head a crown of precious stone.'
      es: Le has concedido, Señor, el deseo de su alma, y no le has negado lo que pedían sus labios; pusiste en su cabeza una corona de piedras preciosas.
      pt: Vós lhe concedestes, Senhor, o desejo da sua alma, e não lhe negastes o que pediam os seus lábios; pusestes na sua cabeça uma coroa de pedras preciosas.

me-exspectaverunt-peccatores:
  from: do:missa/Commune/C6-1:Introitus
  checksum: ldzgwiic
  rows:
    me-exspectaverunt:
      en: 'Sinners have lain in wait for me, to destroy me: Thy testimonies, O Lord, I have understood: I have seen the end of all perfection: exceedingly broad is Thy commandment.'
      es: 'Los pecadores me acecharon para perderme; yo comprendí, Señor, tus testimonios; he visto el límite de toda perfección: amplio sobremanera es tu mandamiento.'
      pt: 'Os pecadores me espreitaram para me perder; eu compreendi, Senhor, os vossos testemunhos; vi o limite de toda perfeição: imensamente amplo é o vosso mandamento.'

adiuvabit-eam-deus:
  from: do:missa/Commune/C6-1:Graduale
  checksum: aatdbmag
  rows:
    adiuvabit-eam:
      en: 'God will help her with His countenance: God is in the midst of her; she shall not be shaken.'
      es: 'Dios la ayudará con su mirada; Dios está en medio de ella: no vacilará.'
      pt: 'Deus a ajudará com o seu olhar; Deus está no meio dela: ela não será abalada.'

fluminis-impetus-laetificat:
  from: do:missa/Commune/C6-1:Graduale
  checksum: atmcbxfr
  rows:
    fluminis-impetus:
      en: 'The rush of the river gladdeneth the city of God: the Most High hath hallowed His tabernacle.'
      es: El ímpetu del río alegra la ciudad de Dios; el Altísimo ha santificado su tabernáculo.
      pt: O ímpeto do rio alegra a cidade de Deus; o Altíssimo santificou o seu tabernáculo.

haec-est-virgo:
  from: do:missa/Commune/C6-1:Graduale
  checksum: zlkcohzd
  rows:
    haec-est:
      ends: prudentum
      en: This is a wise Virgin, and one of the number of the prudent.
      es: Esta es la virgen sabia, y una del número de las prudentes.
      pt: Esta é a virgem sábia, e uma do número das prudentes.

o-quam-pulchra:
  from: do:missa/Commune/C6-1:GradualeP
  checksum: ujwowqon
  rows:
    o-quam:
      ends: claritate
      en: O how fair is the chaste generation in its splendour!
      es: ¡Oh, qué hermosa es la generación casta con su esplendor!
      pt: Oh, como é bela a geração casta com o seu esplendor!

veni-sponsa-christi:
  from: do:missa/Commune/C6-1:Tractus
  checksum: lgslpkke
  rows:
    veni-sponsa:
      en: Come, bride of Christ, receive the crown prepared for thee for ever by the Lord, for love of whom thou didst shed thy blood.
      es: Ven, esposa de Cristo, recibe la corona que te ha preparado para siempre el Señor, por cuyo amor derramaste tu sangre.
      pt: Vem, esposa de Cristo, recebe a coroa que te preparou para sempre o Senhor, por cujo amor derramaste o teu sangue.

dilexisti-iustitiam-et-odisti:
  from: do:missa/Commune/C6-1:Tractus
  checksum: imyjcdar
  rows:
    dilexisti-iustitiam:
      en: 'Thou hast loved justice and hated iniquity: therefore God, thy God, hath anointed thee with the oil of gladness above thy companions.'
      es: Amaste la justicia y aborreciste la iniquidad; por eso te ungió Dios, tu Dios, con óleo de alegría, más que a tus compañeras.
      pt: Amaste a justiça e odiaste a iniquidade; por isso Deus, o teu Deus, te ungiu com o óleo da alegria, mais que às tuas companheiras.

specie-tua-et-pulchritudine:
  from: do:missa/Commune/C6-1:Tractus
  checksum: aheaajis
  rows:
    specie-tua:
      en: In thy fairness and thy beauty set forth, advance in prosperity, and reign.
      es: Con tu hermosura y tu belleza ponte en marcha, avanza prósperamente y reina.
      pt: Com a tua formosura e a tua beleza põe-te a caminho, avança prosperamente e reina.

diffusa-est-gratia:
  from: do:missa/Commune/C6-1:Offertorium
  checksum: qnthqgjf
  rows:
    diffusa-est:
      en: 'Grace is poured out upon thy lips: therefore God hath blessed thee for ever, and unto ages of ages.'
      es: La gracia se ha derramado en tus labios; por eso Dios te ha bendecido para siempre, y por los siglos de los siglos.
      pt: A graça se derramou nos teus lábios; por isso Deus te abençoou para sempre, e pelos séculos dos séculos.

feci-iudicium-et-iustitiam:
  from: do:missa/Commune/C6-1:Communio
  checksum: mhiqkuoo
  rows:
    feci-iudicium:
      en: 'I have done what is right and just, O Lord; let not the proud slander me: I was guided by all Thy commandments; every way of iniquity I have hated.'
      es: He practicado el derecho y la justicia, Señor; que no me calumnien los soberbios; me guiaba por todos tus mandamientos, aborrecí todo camino de iniquidad.
      pt: Pratiquei o direito e a justiça, Senhor; que não me caluniem os soberbos; eu me guiava por todos os vossos mandamentos, odiei todo caminho de iniquidade.

sancti-tui-domine:
  from: do:missa/Commune/C3p:Graduale
  checksum: ebpybkjg
  rows:
    sancti-tui:
      ends: te
      en: Thy Saints, O Lord, shall flower like the lily, and shall be before Thee like the fragrance of balsam.
      es: Tus santos, Señor, florecerán como el lirio, y serán ante Ti como el aroma del bálsamo.
      pt: Os vossos santos, Senhor, florescerão como o lírio, e serão diante de Vós como o perfume do bálsamo.

pretiosa-in-conspectu:
  from: do:missa/Commune/C3p:Graduale
  checksum: zapnbfks
  rows:
    pretiosa-in:
      ends: eius
      en: Precious in the Lord’s sight is the death of His Saints.
      es: Preciosa es a los ojos del Señor la muerte de sus santos.
      pt: Preciosa é aos olhos do Senhor a morte dos seus santos.

dico-autem-vobis:
  from: do:missa/Commune/C3a:Communio
  checksum: nnksjabd
  rows:
    dico-autem:
      en: 'But I say to you, My friends: Be not frightened by those who persecute you.'
      es: 'Pero a vosotros, mis amigos, os digo: No os dejéis atemorizar por los que os persiguen.'
      pt: 'Mas a vós, meus amigos, eu digo: Não vos deixeis amedrontar pelos que vos perseguem.'

intret-in-conspectu:
  from: do:missa/Commune/C3:Introitus
  checksum: mojkuinq
  rows:
    intret-in:
      en: 'Let the groaning of those in fetters come before Thee, O Lord: repay our neighbours sevenfold into their bosom: avenge the blood of Thy Saints, which hath been shed.'
      es: Llegue a tu presencia, Señor, el gemido de los encadenados; devuelve a nuestros vecinos siete veces más en su seno; toma venganza por la sangre de tus santos, que ha sido derramada.
      pt: Chegue à vossa presença, Senhor, o gemido dos acorrentados; retribuí aos nossos vizinhos sete vezes mais no seu seio; vingai o sangue dos vossos santos, que foi derramado.

deus-venerunt-gentes:
  from: do:missa/Commune/C3:Introitus
  checksum: utuboozd
  rows:
    deus-venerunt:
      en: 'O God, the nations have come into Thine inheritance: they have defiled Thy holy temple: they have turned Jerusalem into an orchard-keeper’s hut.'
      es: Oh Dios, los gentiles han entrado en tu heredad; han profanado tu santo templo; han convertido a Jerusalén en una choza de hortelano.
      pt: Ó Deus, os gentios entraram na vossa herança; profanaram o vosso santo templo; fizeram de Jerusalém uma cabana de guarda de pomar.

sancti-tui-domine-benedicent:
  from: do:missa/Commune/C3p:Introitus
  checksum: gfqvuhgj
  rows:
    sancti-tui:
      ends: dicent
      en: 'Thy Saints, O Lord, shall bless Thee: they shall tell of the glory of Thy kingdom.'
      es: Tus santos, Señor, te bendecirán; proclamarán la gloria de tu reino.
      pt: Os vossos santos, Senhor, Vos bendirão; proclamarão a glória do vosso reino.

exaltabo-te-deus-benedicam:
  from: do:missa/Commune/C3p:Introitus
  checksum: hwwomwur
  rows:
    exaltabo-te:
      en: I will exalt Thee, O my God and King, and I will bless Thy name for ever, and unto ages of ages.
      es: Te ensalzaré, Dios mío y Rey, y bendeciré tu nombre para siempre, y por los siglos de los siglos.
      pt: Eu Vos exaltarei, meu Deus e Rei, e bendirei o vosso nome para sempre, e pelos séculos dos séculos.

afferentur-regi-virgines:
  from: do:missa/Commune/C6:Offertorium
  checksum: xnhqffpz
  rows:
    afferentur-regi:
      en: 'Virgins shall be brought to the King after her: her companions shall be brought to Thee with gladness and exultation: they shall be led into the temple, to the Lord the King.'
      es: Tras ella serán llevadas vírgenes al Rey; sus compañeras serán llevadas a Ti con alegría y regocijo; serán conducidas al templo, ante el Rey y Señor.
      pt: Após ela serão levadas virgens ao Rei; as suas companheiras serão levadas a Vós com alegria e exultação; serão conduzidas ao templo, diante do Rei e Senhor.

quinque-prudentes-virgines:
  from: do:missa/Commune/C6a:Communio
  checksum: rwcdgvfw
  rows:
    quinque-prudentes:
      en: 'The five prudent virgins took oil in their vessels with their lamps: and at midnight a cry arose: Behold, the bridegroom cometh: go out to meet Christ the Lord.'
      es: 'Las cinco vírgenes prudentes tomaron aceite en sus vasijas junto con las lámparas; y a medianoche se alzó un clamor: He aquí que viene el esposo; salid al encuentro de Cristo, el Señor.'
      pt: 'As cinco virgens prudentes levaram azeite nas suas vasilhas junto com as lâmpadas; e à meia-noite ergueu-se um clamor: Eis que vem o esposo; saí ao encontro de Cristo, o Senhor.'

gloriosus-deus-in-sanctis:
  from: do:missa/Commune/C3:Graduale
  checksum: pdohehvi
  rows:
    gloriosus-deus:
      en: Glorious is God in His Saints, wonderful in majesty, working marvels.
      es: Glorioso es Dios en sus santos, admirable en su majestad, obrador de prodigios.
      pt: Glorioso é Deus nos seus santos, admirável na sua majestade, autor de prodígios.

dextera-tua-domine:
  from: do:missa/Commune/C3:Graduale
  checksum: asbtqimd
  rows:
    dextera-tua:
      ends: inimicos
      en: 'Thy right hand, O Lord, hath been glorified in might: Thy right hand hath shattered the enemies.'
      es: Tu diestra, Señor, se ha glorificado en su poder; tu mano derecha ha quebrantado a los enemigos.
      pt: A vossa destra, Senhor, foi glorificada no seu poder; a vossa mão direita destroçou os inimigos.

corpora-sanctorum-in-pace:
  from: do:missa/Commune/C3:Graduale
  checksum: zqvbzovz
  rows:
    corpora-sanctorum:
      ends: et generationem
      en: The bodies of the Saints have been buried in peace, and their names shall live from generation to generation.
      es: Los cuerpos de los santos fueron sepultados en paz, y sus nombres vivirán de generación en generación.
      pt: Os corpos dos santos foram sepultados em paz, e os seus nomes viverão de geração em geração.

qui-seminant-in-lacrimis:
  from: do:missa/Commune/C3:Tractus
  checksum: fylfcozu
  rows:
    qui-seminant:
      en: They who sow in tears shall reap in joy.
      es: Los que siembran con lágrimas segarán con gozo.
      pt: Os que semeiam com lágrimas ceifarão com alegria.

euntes-ibant-et-flebant:
  from: do:missa/Commune/C3:Tractus
  checksum: hattaiwb
  rows:
    euntes-ibant:
      en: They went on their way and wept, scattering their seed.
      es: Al ir, iban llorando, esparciendo sus semillas.
      pt: Ao partir, iam chorando, lançando as suas sementes.

venientes-autem-venient:
  from: do:missa/Commune/C3:Tractus
  checksum: earllule
  rows:
    venientes-autem:
      en: But when they come, they shall come with exultation, bearing their sheaves.
      es: Pero, al volver, vendrán con regocijo, trayendo sus gavillas.
      pt: Mas, ao voltar, virão com exultação, trazendo os seus feixes.

mirabilis-deus-in-sanctis:
  from: do:missa/Commune/C3:Offertorium
  checksum: vxbqedkh
  rows:
    mirabilis-deus:
      ends: benedictus deus
      en: 'Wonderful is God in His Saints: the God of Israel will Himself give might and strength to His people: blessed be God.'
      es: 'Admirable es Dios en sus santos; el Dios de Israel, Él mismo dará poder y fortaleza a su pueblo: bendito sea Dios.'
      pt: 'Admirável é Deus nos seus santos; o Deus de Israel, Ele mesmo dará poder e fortaleza ao seu povo: bendito seja Deus.'

laetamini-in-domino:
  from: do:missa/Commune/C3p:Offertorium
  checksum: qqyhbkpz
  rows:
    laetamini-in:
      ends: corde
      en: 'Be glad in the Lord and exult, ye just: and glory, all ye upright of heart.'
      es: Alegraos en el Señor y regocijaos, justos; y gloriaos, todos los rectos de corazón.
      pt: Alegrai-vos no Senhor e exultai, justos; e gloriai-vos, todos os retos de coração.

et-si-coram:
  from: do:missa/Commune/C3:Communio
  checksum: uuzisibu
  rows:
    et-si:
      en: 'And though in the sight of men they suffered torments, God put them to the test: He tried them like gold in the furnace, and received them as holocausts.'
      es: Y si ante los hombres padecieron tormentos, fue Dios quien los puso a prueba; los probó como oro en el crisol y los aceptó como holocaustos.
      pt: E, se diante dos homens padeceram tormentos, foi Deus quem os pôs à prova; provou-os como ouro na fornalha e aceitou-os como holocaustos.

gaudete-iusti-in-domino:
  from: do:missa/Commune/C3p:Communio
  checksum: pqlrhzxu
  rows:
    gaudete-iusti:
      ends: collaudatio
      en: 'Rejoice in the Lord, ye just, alleluia: praise befitteth the upright.'
      es: 'Alegraos, justos, en el Señor, aleluya: a los rectos conviene la alabanza.'
      pt: 'Alegrai-vos, justos, no Senhor, aleluia: aos retos convém o louvor.'

iustus-ut-palma-multiplicabitur:
  from: do:missa/Commune/C5:Graduale
  checksum: jgevhdze
  rows:
    iustus-ut:
      en: 'The just man shall flourish like the palm: he shall increase like the cedar of Libanus in the house of the Lord.'
      es: El justo florecerá como la palmera; se multiplicará como el cedro del Líbano en la casa del Señor.
      pt: O justo florescerá como a palmeira; há de multiplicar-se como o cedro do Líbano na casa do Senhor.

veritas-mea-et-misericordia:
  from: do:missa/Commune/C2:Offertorium
  checksum: dptappqc
  rows:
    veritas-mea:
      en: My truth and My mercy are with him, and in My name his horn shall be exalted.
      es: Mi verdad y mi misericordia están con él, y en mi nombre será exaltado su poder.
      pt: A minha verdade e a minha misericórdia estão com ele, e em meu nome será exaltado o seu poder.

beatus-servus-quem:
  from: do:missa/Commune/C4-1:Communio
  checksum: wulecnkj
  rows:
    beatus-servus:
      en: 'Blessed is the servant whom the lord, when he cometh, shall find watching: amen, I say to you, he will set him over all his goods.'
      es: Bienaventurado el siervo a quien el señor, cuando venga, encuentre velando; en verdad os digo que lo pondrá al frente de todos sus bienes.
      pt: Bem-aventurado o servo que o senhor, quando vier, encontrar vigiando; em verdade vos digo que o porá à frente de todos os seus bens.

statuit-ei-dominus:
  from: do:missa/Commune/C2:Introitus
  checksum: oyvofbpf
  rows:
    statuit-ei:
      en: The Lord established a covenant of peace with him, and made him a prince, that the dignity of the priesthood might be his for ever.
      es: El Señor estableció con él una alianza de paz y lo hizo príncipe, para que tenga la dignidad del sacerdocio para siempre.
      pt: O Senhor estabeleceu com ele uma aliança de paz e o fez príncipe, para que tenha a dignidade do sacerdócio para sempre.

memento-domine-david:
  from: do:missa/Commune/C2:Introitus
  checksum: meojabhh
  rows:
    memento-domine:
      en: Be mindful, O Lord, of David, and of all his meekness.
      es: Acuérdate, Señor, de David y de toda su mansedumbre.
      pt: Lembrai-Vos, Senhor, de Davi e de toda a sua mansidão.

inveni-david-servum:
  from: do:missa/Commune/C2:Graduale
  checksum: pnjscocj
  rows:
    inveni-david:
      en: 'I have found David My servant; I have anointed him with My holy oil: for My hand shall aid him, and My arm shall make him strong.'
      es: He hallado a David, mi siervo; lo he ungido con mi óleo santo; porque mi mano lo auxiliará y mi brazo lo fortalecerá.
      pt: Encontrei Davi, meu servo; ungi-o com o meu óleo santo; porque a minha mão o auxiliará e o meu braço o fortalecerá.

nihil-proficiet-inimicus:
  from: do:missa/Commune/C2:Graduale
  checksum: nqoovbri
  rows:
    nihil-proficiet:
      ends: ei
      en: The enemy shall gain nothing against him, and the son of iniquity shall not harm him.
      es: Nada logrará contra él el enemigo, y el hijo de la iniquidad no le hará daño.
      pt: Nada conseguirá contra ele o inimigo, e o filho da iniquidade não lhe fará mal.

tu-es-sacerdos:
  from: do:missa/Commune/C2:Graduale
  checksum: hptdeinp
  rows:
    tu-es:
      ends: melchisedech
      en: Thou art a priest for ever, according to the order of Melchisedech.
      es: Tú eres sacerdote para siempre, según el orden de Melquisedec.
      pt: Tu és sacerdote para sempre, segundo a ordem de Melquisedeque.

semel-iuravi-in-sancto:
  from: do:missa/Commune/C2:Communio
  checksum: kygveoee
  rows:
    semel-iuravi:
      en: 'I have sworn once by My holiness: His seed shall abide for ever, and his throne shall be like the sun in My sight, and like the moon, perfect for ever, and a faithful witness in heaven.'
      es: 'Una vez juré por mi santidad: Su descendencia permanecerá para siempre, y su trono será como el sol en mi presencia, y como la luna, perfecta para siempre, y testigo fiel en el cielo.'
      pt: 'Uma vez jurei pela minha santidade: A sua descendência permanecerá para sempre, e o seu trono será como o sol na minha presença, e como a lua, perfeita para sempre, e testemunha fiel no céu.'

amen-dico-vobis-reliquistis:
  from: do:missa/Commune/C5-1:Communio
  checksum: fwcajpbk
  rows:
    amen-dico:
      en: Amen, I say to you, that you who have left all things and followed Me shall receive a hundredfold, and shall possess eternal life.
      es: En verdad os digo que vosotros, que lo habéis dejado todo y me habéis seguido, recibiréis el ciento por uno y poseeréis la vida eterna.
      pt: Em verdade vos digo que vós, que deixastes tudo e me seguistes, recebereis o cêntuplo e possuireis a vida eterna.

sacerdotes-dei-benedicite:
  from: do:missa/Commune/C2-1:Introitus
  checksum: medybhay
  rows:
    sacerdotes-dei:
      en: 'Ye priests of God, bless the Lord: ye holy and humble of heart, praise God.'
      es: Sacerdotes de Dios, bendecid al Señor; santos y humildes de corazón, alabad a Dios.
      pt: Sacerdotes de Deus, bendizei o Senhor; santos e humildes de coração, louvai a Deus.

benedicite-omnia-opera:
  from: do:missa/Commune/C2-1:Introitus
  checksum: vepzmvhl
  rows:
    benedicite-omnia:
      en: 'Bless the Lord, all ye works of the Lord: praise Him and highly exalt Him for ever.'
      es: Obras todas del Señor, bendecid al Señor; alabadlo y ensalzadlo sobremanera por los siglos.
      pt: Obras todas do Senhor, bendizei o Senhor; louvai-o e exaltai-o acima de tudo pelos séculos.

gloria-et-honore-coronasti:
  from: do:missa/Commune/C2-1:Graduale
  checksum: lrhezkal
  rows:
    gloria-et:
      en: With glory and honour Thou hast crowned him.
      es: De gloria y honor lo coronaste.
      pt: De glória e de honra o coroastes.

et-constituisti-eum-super:
  from: do:missa/Commune/C2-1:Graduale
  checksum: owcxbvrp
  rows:
    et-constituisti:
      ends: domine
      en: And Thou hast set him over the works of Thy hands, O Lord.
      es: Y lo constituiste sobre las obras de tus manos, Señor.
      pt: E o constituístes sobre as obras das vossas mãos, Senhor.

hic-est-sacerdos:
  from: do:missa/Commune/C2-1:Graduale
  checksum: loeeijiz
  rows:
    hic-est:
      ends: dominus
      en: This is the priest whom the Lord hath crowned.
      es: Este es el sacerdote a quien coronó el Señor.
      pt: Este é o sacerdote que o Senhor coroou.

posuisti-domine-in-capite:
  from: do:missa/Commune/C2-1:Communio
  checksum: phndaoac
  rows:
    posuisti-domine:
      en: Thou hast placed on his head, O Lord, a crown of precious stone.
      es: Pusiste, Señor, en su cabeza una corona de piedras preciosas.
      pt: Pusestes, Senhor, na sua cabeça uma coroa de pedras preciosas.

propter-veritatem-et-mansuetudinem:
  from: do:missa/Commune/C6a:Graduale
  checksum: hdlvoxsh
  rows:
    propter-veritatem:
      en: 'For the sake of truth and meekness and justice: and thy right hand shall lead thee wondrously.'
      es: Por la verdad, la mansedumbre y la justicia; y tu diestra te conducirá admirablemente.
      pt: Pela verdade, pela mansidão e pela justiça; e a tua destra te conduzirá admiravelmente.

adducentur-regi-virgines:
  from: do:missa/Commune/C6a:Graduale
  checksum: tfldshwn
  rows:
    adducentur-regi:
      ends: laetitia
      en: 'Virgins shall be led to the King after her: her companions shall be brought to Thee with gladness.'
      es: Tras ella serán conducidas vírgenes al Rey; sus compañeras serán llevadas a Ti con alegría.
      pt: Após ela serão conduzidas virgens ao Rei; as suas companheiras serão levadas a Vós com alegria.

audi-filia-et-vide:
  from: do:missa/Commune/C6a:Tractus
  checksum: ysjqnnhl
  rows:
    audi-filia:
      en: 'Hear, O daughter, and see, and incline thine ear: for the King hath desired thy fairness.'
      es: Escucha, hija, y mira, e inclina tu oído, porque el Rey se ha prendado de tu hermosura.
      pt: Ouve, filha, e vê, e inclina o teu ouvido, porque o Rei se enamorou da tua formosura.

vultum-tuum-deprecabuntur-divites:
  from: do:missa/Commune/C6a:Tractus
  checksum: ygihlhbo
  rows:
    vultum-tuum:
      en: 'All the rich of the people shall plead before thy face: the daughters of kings attend in thine honour.'
      es: Todos los ricos del pueblo suplicarán ante tu rostro; hijas de reyes forman tu corte de honor.
      pt: Todos os ricos do povo suplicarão diante do teu rosto; filhas de reis formam a tua corte de honra.

adducentur-regi-virgines-proximae:
  from: do:missa/Commune/C6a:Tractus
  checksum: npbuemis
  rows:
    adducentur-regi:
      en: 'Virgins shall be led to the King after her: her companions shall be brought to Thee.'
      es: Tras ella serán conducidas vírgenes al Rey; sus compañeras serán llevadas a Ti.
      pt: Após ela serão conduzidas virgens ao Rei; as suas companheiras serão levadas a Vós.

afferentur-in-laetitia:
  from: do:missa/Commune/C6a:Tractus
  checksum: kkhxfjlz
  rows:
    afferentur-in:
      en: 'They shall be brought with gladness and exultation: they shall be led into the temple of the King.'
      es: Serán llevadas con alegría y regocijo; serán conducidas al templo del Rey.
      pt: Serão levadas com alegria e exultação; serão conduzidas ao templo do Rei.

simile-est-regnum:
  from: do:missa/Commune/C6a-1:Communio
  checksum: imctrbnv
  rows:
    simile-est:
      en: 'The kingdom of heaven is like a merchant in search of good pearls: and having found one precious pearl, he gave all that he had, and bought it.'
      es: El reino de los cielos es semejante a un mercader que busca perlas finas; y, habiendo hallado una perla preciosa, dio todo lo suyo y la compró.
      pt: O reino dos céus é semelhante a um negociante que procura boas pérolas; e, tendo encontrado uma pérola preciosa, deu tudo o que tinha e a comprou.

loquebar-de-testimoniis:
  from: do:missa/Commune/C6:Introitus
  checksum: yalunafq
  rows:
    loquebar-de:
      en: 'I spoke of Thy testimonies in the presence of kings, and was not put to shame: and I meditated on Thy commandments, which I have greatly loved.'
      es: Hablaba de tus testimonios en presencia de los reyes, y no me avergonzaba; y meditaba en tus mandamientos, que amé sobremanera.
      pt: Eu falava dos vossos testemunhos na presença dos reis, e não me envergonhava; e meditava nos vossos mandamentos, que muito amei.

dilexisti-iustitiam-et-odisti-iniquitatem:
  from: do:missa/Commune/C6:Graduale
  checksum: zzybzreo
  rows:
    dilexisti-iustitiam:
      en: Thou hast loved justice and hated iniquity.
      es: Amaste la justicia y aborreciste la iniquidad.
      pt: Amaste a justiça e odiaste a iniquidade.

propterea-unxit-te-deus:
  from: do:missa/Commune/C6:Graduale
  checksum: zwofumch
  rows:
    propterea-unxit:
      en: Therefore God, thy God, hath anointed thee with the oil of gladness.
      es: Por eso te ungió Dios, tu Dios, con óleo de alegría.
      pt: Por isso Deus, o teu Deus, te ungiu com o óleo da alegria.

confundantur-superbi-quia:
  from: do:missa/Commune/C6:Communio
  checksum: gjhgndph
  rows:
    confundantur-superbi:
      en: 'Let the proud be put to shame, for they have unjustly done me wrong: but I will exercise myself in Thy commandments, in Thine ordinances, that I may not be put to shame.'
      es: Queden confundidos los soberbios, porque injustamente obraron la iniquidad contra mí; pero yo me ejercitaré en tus mandamientos, en tus preceptos, para no cubrirme de vergüenza.
      pt: Sejam confundidos os soberbos, porque injustamente praticaram a iniquidade contra mim; mas eu me exercitarei nos vossos mandamentos, nos vossos preceitos, para não me cobrir de vergonha.

ecce-sacerdos-magnus:
  from: do:missa/Commune/C4:Graduale
  checksum: bvodtdik
  rows:
    ecce-sacerdos:
      en: Behold a great priest, who in his days pleased God.
      es: He aquí un gran sacerdote, que en sus días agradó a Dios.
      pt: Eis um grande sacerdote, que nos seus dias agradou a Deus.

non-est-inventus:
  from: do:missa/Commune/C4:Graduale
  checksum: unctgqpa
  rows:
    non-est:
      ends: excelsi
      en: None was found like him in keeping the law of the Most High.
      es: No se halló otro semejante a él que guardara la ley del Altísimo.
      pt: Não se achou outro semelhante a ele que guardasse a lei do Altíssimo.

filiae-regum-in-honore:
  from: do:missa/Commune/C6a:Offertorium
  checksum: bvfrtvbj
  rows:
    filiae-regum:
      en: The daughters of kings attend in Thine honour; the queen hath stood at Thy right hand in gilded raiment, arrayed in many colours.
      es: Hijas de reyes forman tu corte de honor; a tu derecha se ha puesto la reina, con vestido dorado, engalanada de variados colores.
      pt: Filhas de reis formam a vossa corte de honra; à vossa direita se pôs a rainha, com veste dourada, adornada de variadas cores.

salus-autem-iustorum:
  from: do:missa/Commune/C3a-1:Introitus
  checksum: qumecjcj
  rows:
    salus-autem:
      en: But the salvation of the just is from the Lord, and He is their protector in the time of tribulation.
      es: Pero la salvación de los justos viene del Señor, y Él es su protector en el tiempo de la tribulación.
      pt: Mas a salvação dos justos vem do Senhor, e Ele é o seu protetor no tempo da tribulação.

clamaverunt-iusti-et-dominus:
  from: do:missa/Commune/C3a-1:Graduale
  checksum: jhdsknwy
  rows:
    clamaverunt-iusti:
      en: The just cried out, and the Lord heard them, and delivered them from all their tribulations.
      es: Clamaron los justos, y el Señor los escuchó, y los libró de todas sus tribulaciones.
      pt: Clamaram os justos, e o Senhor os ouviu, e os livrou de todas as suas tribulações.

iuxta-est-dominus:
  from: do:missa/Commune/C3a-1:Graduale
  checksum: hmioxprh
  rows:
    iuxta-est:
      ends: salvabit
      en: The Lord is near to those who are troubled in heart, and the humble in spirit He will save.
      es: Cerca está el Señor de los que tienen el corazón atribulado, y salvará a los humildes de espíritu.
      pt: O Senhor está perto dos que têm o coração atribulado, e salvará os humildes de espírito.

te-martyrum-candidatus:
  from: do:missa/Commune/C3a-1:Graduale
  checksum: mxzqjipi
  rows:
    te-martyrum:
      ends: domine
      en: The white-robed army of Martyrs praiseth Thee, O Lord.
      es: A Ti te alaba, Señor, el ejército de los mártires, vestido de blanco.
      pt: A Vós louva, Senhor, o exército dos mártires, vestido de branco.

iustorum-animae-in-manu:
  from: do:missa/Commune/C3a-1:Offertorium
  checksum: dgqqdutq
  rows:
    iustorum-animae:
      ends: pace
      en: 'The souls of the just are in the hand of God, and the torment of malice shall not touch them: in the eyes of the foolish they seemed to die, but they are in peace.'
      es: Las almas de los justos están en la mano de Dios, y no los tocará el tormento de la maldad; a los ojos de los insensatos pareció que morían, pero ellos están en paz.
      pt: As almas dos justos estão na mão de Deus, e não os tocará o tormento da maldade; aos olhos dos insensatos pareceram morrer, mas eles estão em paz.

quod-dico-vobis:
  from: do:missa/Commune/C3a-1:Communio
  checksum: ieparyba
  rows:
    quod-dico:
      en: 'What I say to you in the dark, say in the light, saith the Lord: and what you hear in the ear, preach upon the rooftops.'
      es: Lo que os digo en las tinieblas, decidlo a la luz, dice el Señor; y lo que escucháis al oído, predicadlo sobre los tejados.
      pt: O que vos digo nas trevas, dizei-o à luz, diz o Senhor; e o que escutais ao ouvido, pregai-o sobre os telhados.

tu-es-petrus-praevalebunt:
  from: do:missa/Commune/Coronatio:Offertorium
  checksum: etwwnixt
  rows:
    tu-es:
      en: 'Thou art Peter, and upon this rock I will build My Church: and the gates of hell shall not prevail against her: and to thee I will give the keys of the kingdom of heaven.'
      es: Tú eres Pedro, y sobre esta piedra edificaré mi Iglesia, y las puertas del infierno no prevalecerán contra ella; y a ti te daré las llaves del reino de los cielos.
      pt: Tu és Pedro, e sobre esta pedra edificarei a minha Igreja, e as portas do inferno não prevalecerão contra ela; e a ti darei as chaves do reino dos céus.

cognovi-domine-quia:
  from: do:missa/Commune/C7a:Introitus
  checksum: jhukducn
  rows:
    cognovi-domine:
      en: 'I have known, O Lord, that Thy judgements are equity, and in Thy truth Thou hast humbled me: pierce my flesh with the fear of Thee; I have stood in awe of Thy commandments.'
      es: 'He conocido, Señor, que tus juicios son equidad, y que en tu verdad me has humillado; traspasa mi carne con tu temor: he temido tus mandamientos.'
      pt: 'Reconheci, Senhor, que os vossos juízos são equidade, e que na vossa verdade me humilhastes; transpassai a minha carne com o vosso temor: temi os vossos mandamentos.'

diffusa-est-gratia-labiis:
  from: do:missa/Commune/C7a:Graduale
  checksum: ylezkzte
  rows:
    diffusa-est:
      en: 'Grace is poured out upon thy lips: therefore God hath blessed thee for ever.'
      es: La gracia se ha derramado en tus labios; por eso Dios te ha bendecido para siempre.
      pt: A graça se derramou nos teus lábios; por isso Deus te abençoou para sempre.

veni-sponsa-christi-praeparavit:
  from: do:missa/Commune/C7a:Tractus
  checksum: mmlulrhu
  rows:
    veni-sponsa:
      en: Come, bride of Christ, receive the crown which the Lord hath prepared for thee for ever.
      es: Ven, esposa de Cristo, recibe la corona que el Señor te ha preparado para siempre.
      pt: Vem, esposa de Cristo, recebe a coroa que o Senhor te preparou para sempre.

sapientiam-sanctorum-narrent:
  from: do:missa/Commune/C3a:Introitus
  checksum: dsnupguv
  rows:
    sapientiam-sanctorum:
      en: 'Let the peoples tell of the wisdom of the Saints, and the Church proclaim their praises: and their names shall live for ever and ever.'
      es: Narren los pueblos la sabiduría de los santos, y anuncie la Iglesia sus alabanzas; y sus nombres vivirán por los siglos de los siglos.
      pt: Narrem os povos a sabedoria dos santos, e anuncie a Igreja os seus louvores; e os seus nomes viverão pelos séculos dos séculos.

anima-nostra-sicut:
  from: do:missa/Commune/C3a:Graduale
  checksum: qebxqdoz
  rows:
    anima-nostra:
      en: Our soul, like a sparrow, hath been rescued from the hunters’ snare.
      es: Nuestra alma, como un gorrión, fue librada del lazo de los cazadores.
      pt: A nossa alma, como um pardal, foi arrancada do laço dos caçadores.

laqueus-contritus-est-et-nos:
  from: do:missa/Commune/C3a:Graduale
  checksum: muerwywf
  rows:
    laqueus-contritus:
      ends: terram
      en: 'The snare is broken, and we are set free: our help is in the name of the Lord, who made heaven and earth.'
      es: El lazo se rompió, y nosotros quedamos libres; nuestro auxilio está en el nombre del Señor, que hizo el cielo y la tierra.
      pt: O laço se rompeu, e nós ficamos livres; o nosso auxílio está no nome do Senhor, que fez o céu e a terra.

iusti-epulentur-et-exsultent:
  from: do:missa/Commune/C3a:Graduale
  checksum: hcoekxam
  rows:
    iusti-epulentur:
      ends: laetitia
      en: 'Let the just feast, and exult in the sight of God: and let them delight in gladness.'
      es: Celebren banquete los justos y regocíjense en la presencia de Dios, y deléitense en la alegría.
      pt: Banqueteiem-se os justos e exultem na presença de Deus, e deleitem-se na alegria.

exsultabunt-sancti-in-gloria:
  from: do:missa/Commune/C3a:Offertorium
  checksum: ucbzxapb
  rows:
    exsultabunt-sancti:
      ends: eorum
      en: 'The Saints shall exult in glory, they shall be glad upon their couches: the high praises of God are in their throats.'
      es: Los santos se regocijarán en la gloria, se alegrarán en sus lechos; las alabanzas de Dios están en sus gargantas.
      pt: Os santos exultarão na glória e se alegrarão nos seus leitos; os louvores de Deus estão nas suas gargantas.

iustus-cum-ceciderit:
  from: do:missa/Commune/C2a-1:Graduale
  checksum: gkvxlijd
  rows:
    iustus-cum:
      en: 'When the just man falleth, he shall not be broken: for the Lord putteth His hand beneath him.'
      es: Cuando el justo caiga, no se lastimará, porque el Señor pone debajo su mano.
      pt: Quando o justo cair, não se ferirá, porque o Senhor o ampara com a sua mão.

tota-die-miseretur:
  from: do:missa/Commune/C2a-1:Graduale
  checksum: bxlwwgwx
  rows:
    tota-die:
      ends: erit
      en: All the day he showeth mercy and lendeth, and his seed shall be blessed.
      es: Todo el día se compadece y presta, y su descendencia será bendecida.
      pt: O dia todo ele se compadece e empresta, e a sua descendência será abençoada.

qui-sequitur-me-non-ambulat:
  from: do:missa/Commune/C2a-1:Graduale
  checksum: aoglfdmc
  rows:
    qui-sequitur:
      ends: aeternae
      en: He who followeth Me walketh not in darkness, but shall have the light of eternal life.
      es: El que me sigue no camina en tinieblas, sino que tendrá la luz de la vida eterna.
      pt: Quem me segue não anda nas trevas, mas terá a luz da vida eterna.

posuisti-domine-in-capite-lapide:
  from: do:missa/Commune/C2a-1:Offertorium
  checksum: sqihvbhp
  rows:
    posuisti-domine:
      ends: ei
      en: 'Thou hast placed on his head, O Lord, a crown of precious stone: he asked Thee for life, and Thou hast granted it to him.'
      es: Pusiste, Señor, en su cabeza una corona de piedras preciosas; te pidió vida, y se la concediste.
      pt: Pusestes, Senhor, na sua cabeça uma coroa de pedras preciosas; ele Vos pediu a vida, e Vós a concedestes a ele.

qui-mihi-ministrat:
  from: do:missa/Commune/C2a-1:Communio
  checksum: kmspurir
  rows:
    qui-mihi:
      en: 'He who serveth Me, let him follow Me: and where I am, there shall My servant be also.'
      es: El que me sirve, que me siga; y donde yo estoy, allí estará también mi servidor.
      pt: Quem me serve, siga-me; e onde eu estou, ali estará também o meu servidor.

sacerdotes-tui-domine:
  from: do:missa/Commune/C4-1:Introitus
  checksum: hkijvcrc
  rows:
    sacerdotes-tui:
      en: 'Let Thy priests, O Lord, put on justice, and let Thy saints exult: for the sake of David Thy servant, turn not away the face of Thine anointed.'
      es: Que tus sacerdotes, Señor, se revistan de justicia, y tus santos se regocijen; por amor de David, tu siervo, no rechaces el rostro de tu ungido.
      pt: Que os vossos sacerdotes, Senhor, se revistam de justiça, e os vossos santos exultem; por amor de Davi, vosso servo, não rejeiteis a face do vosso ungido.

sacerdotes-eius-induam:
  from: do:missa/Commune/C4-1:Graduale
  checksum: ficyqibp
  rows:
    sacerdotes-eius:
      en: Her priests I will clothe with salvation, and her saints shall exult with great joy.
      es: A sus sacerdotes los revestiré de salvación, y sus santos se regocijarán con gran júbilo.
      pt: Revestirei de salvação os seus sacerdotes, e os seus santos exultarão com grande júbilo.

illuc-producam-cornu:
  from: do:missa/Commune/C4-1:Graduale
  checksum: dqymtqoh
  rows:
    illuc-producam:
      ends: meo
      en: 'There will I make a horn spring up for David: I have made ready a lamp for My anointed.'
      es: Allí haré brotar el poder de David; he preparado una lámpara para mi ungido.
      pt: Ali farei brotar o poder de Davi; preparei uma lâmpada para o meu ungido.

iuravit-dominus-et-non-paenitebit:
  from: do:missa/Commune/C4-1:Graduale
  checksum: vdubzlut
  rows:
    iuravit-dominus:
      ends: melchisedech
      en: 'The Lord hath sworn, and will not repent: Thou art a priest for ever, according to the order of Melchisedech.'
      es: 'El Señor ha jurado, y no se arrepentirá: Tú eres sacerdote para siempre, según el orden de Melquisedec.'
      pt: 'O Senhor jurou, e não se arrependerá: Tu és sacerdote para sempre, segundo a ordem de Melquisedeque.'

concupivit-rex-decorem:
  from: do:missa/Commune/C6a-1:Graduale
  checksum: nefmfwku
  rows:
    concupivit-rex:
      en: The King hath desired thy beauty, for He is the Lord thy God.
      es: El Rey se ha prendado de tu belleza, porque Él es el Señor, tu Dios.
      pt: O Rei se enamorou da tua beleza, porque Ele é o Senhor, teu Deus.

audi-filia-et-vide-inclina:
  from: do:missa/Commune/C6a-1:Graduale
  checksum: tyhaozvr
  rows:
    audi-filia:
      en: Hear, O daughter, and see, and incline thine ear.
      es: Escucha, hija, y mira, e inclina tu oído.
      pt: Ouve, filha, e vê, e inclina o teu ouvido.

quia-concupivit-rex-speciem:
  from: do:missa/Commune/C6a-1:Tractus
  checksum: pqacgdmp
  rows:
    quia-concupivit:
      en: For the King hath desired thy fairness.
      es: Porque el Rey se ha prendado de tu hermosura.
      pt: Porque o Rei se enamorou da tua formosura.

magna-est-gloria:
  from: do:missa/Commune/C1v:Communio
  checksum: sdtpgedc
  rows:
    magna-est:
      en: 'Great is his glory in Thy salvation: glory and great beauty wilt Thou lay upon him, O Lord.'
      es: Grande es su gloria por tu salvación; gloria y gran esplendor pondrás sobre él, Señor.
      pt: Grande é a sua glória pela vossa salvação; glória e grande esplendor poreis sobre ele, Senhor.

terribilis-est-locus:
  from: do:missa/Commune/C8:Introitus
  checksum: rsaqldpq
  rows:
    terribilis-est:
      en: 'Terrible is this place: here is the house of God and the gate of heaven: and it shall be called the court of God.'
      es: 'Terrible es este lugar: aquí está la casa de Dios y la puerta del cielo, y será llamado palacio de Dios.'
      pt: 'Terrível é este lugar: aqui é a casa de Deus e a porta do céu, e será chamado palácio de Deus.'

locus-iste-a-deo-factus:
  from: do:missa/Commune/C8:Graduale
  checksum: kabeoprm
  rows:
    locus-iste:
      en: This place was made by God, a mystery beyond all price; it is without reproach.
      es: Este lugar ha sido hecho por Dios, misterio inestimable; es irreprensible.
      pt: Este lugar foi feito por Deus, mistério inestimável; é irrepreensível.

deus-cui-astat:
  from: do:missa/Commune/C8:Graduale
  checksum: ipknpunt
  rows:
    deus-cui:
      ends: tuorum
      en: O God, before whom standeth the choir of Angels, hear the prayers of Thy servants.
      es: Oh Dios, ante quien está el coro de los ángeles, escucha las súplicas de tus siervos.
      pt: Ó Deus, diante de quem está o coro dos anjos, ouvi as preces dos vossos servos.

adorabo-ad-templum:
  from: do:missa/Commune/C8:Graduale
  checksum: udiinhpt
  rows:
    adorabo-ad:
      ends: tuo
      en: I will adore towards Thy holy temple, and will give praise to Thy name.
      es: Me postraré hacia tu santo templo, y alabaré tu nombre.
      pt: Eu me prostrarei em direção ao vosso santo templo, e louvarei o vosso nome.

bene-fundata-est-domus:
  from: do:missa/Commune/C8:GradualeP
  checksum: okuboafa
  rows:
    bene-fundata:
      ends: petram
      en: The house of the Lord is well founded upon a firm rock.
      es: Bien cimentada está la casa del Señor sobre roca firme.
      pt: Bem alicerçada está a casa do Senhor sobre rocha firme.

domine-deus-in-simplicitate:
  from: do:missa/Commune/C8:Offertorium
  checksum: jynblhot
  rows:
    domine-deus:
      ends: voluntatem
      en: 'O Lord God, in the simplicity of my heart I have gladly offered all things; and with very great joy I have seen Thy people who are found here: O God of Israel, preserve this good will.'
      es: Señor Dios, con sencillez de corazón lo he ofrecido todo alegremente, y con inmenso gozo he visto a tu pueblo que aquí se halla; Dios de Israel, conserva esta voluntad.
      pt: Senhor Deus, na simplicidade do meu coração ofereci tudo alegremente, e com imensa alegria vi o vosso povo que aqui se encontra; Deus de Israel, conservai esta vontade.

domus-mea-domus:
  from: do:missa/Commune/C8:Communio
  checksum: wmodcjwd
  rows:
    domus-mea:
      en: 'My house shall be called a house of prayer, saith the Lord: in it everyone who asketh receiveth; and he who seeketh findeth; and to him who knocketh it shall be opened.'
      es: Mi casa será llamada casa de oración, dice el Señor; en ella todo el que pide recibe, y el que busca encuentra, y al que llama se le abrirá.
      pt: A minha casa será chamada casa de oração, diz o Senhor; nela todo o que pede recebe, e quem procura encontra, e a quem bate se abrirá.
