vidi-turbam-magnam:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: rpwtnjsf
  rows:
    vidi-turbam:
      en: I saw a great multitude, which no man could number, of all nations, standing before the throne.
      es: Vi una gran multitud, que nadie podía contar, de todas las naciones, de pie ante el trono.
      pt: Vi uma grande multidão, que ninguém podia contar, de todas as nações, de pé diante do trono.

et-omnes-angeli:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: ebstklfw
  rows:
    et-omnes:
      en: And all the Angels stood round about the throne, and they fell down before the throne upon their faces, and adored God.
      es: Y todos los ángeles estaban de pie alrededor del trono, y se postraron ante el trono sobre sus rostros, y adoraron a Dios.
      pt: E todos os anjos estavam de pé ao redor do trono, e se prostraram diante do trono sobre os seus rostos, e adoraram a Deus.

redemisti-nos-domine-natione:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: mnhagexn
  rows:
    redemisti-nos:
      en: Thou hast redeemed us, O Lord God, in Thy blood, out of every tribe, and tongue, and people, and nation, and hast made us a kingdom to our God.
      es: Nos redimiste, Señor Dios, con tu sangre, de toda tribu, y lengua, y pueblo, y nación, e hiciste de nosotros un reino para nuestro Dios.
      pt: Vós nos redimistes, Senhor Deus, com o vosso sangue, de toda tribo, e língua, e povo, e nação, e fizestes de nós um reino para o nosso Deus.

benedicite-dominum-omnes-agite:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: hpqixzgz
  rows:
    benedicite-dominum:
      en: 'Bless the Lord, all ye His elect: keep days of joy, and give praise to Him.'
      es: 'Bendecid al Señor, todos sus elegidos: celebrad días de alegría, y alabadlo.'
      pt: 'Bendizei o Senhor, todos os seus eleitos: celebrai dias de alegria, e louvai-o.'

hymnus-omnibus-sanctis:
  from: do:horas/Sancti/11-01:Ant Vespera
  checksum: aqtjrgga
  rows:
    hymnus-omnibus:
      en: 'A hymn to all His Saints, to the children of Israel, a people approaching Him: this glory is to all His Saints.'
      es: 'Himno para todos sus santos, para los hijos de Israel, el pueblo que se acerca a Él: esta gloria es para todos sus santos.'
      pt: 'Hino para todos os seus santos, para os filhos de Israel, o povo que dele se aproxima: esta glória é para todos os seus santos.'

te-gloriosus-apostolorum-confitentur:
  from: do:horas/Sancti/11-01:Ant 2_
  checksum: zfyytcpu
  rows:
    te-gloriosus:
      en: Thee the glorious choir of the Apostles, Thee the praiseworthy company of the Prophets, Thee the white-robed army of the Martyrs doth praise; Thee all the Saints and the elect confess with one voice, O blessed Trinity, one God.
      es: A Ti te alaba el glorioso coro de los apóstoles, a Ti la loable multitud de los profetas, a Ti el ejército de los mártires, vestido de blanco; a Ti te confiesan con voz unánime todos los santos y elegidos, oh bienaventurada Trinidad, un solo Dios.
      pt: A Vós louva o glorioso coro dos apóstolos, a Vós a louvável multidão dos profetas, a Vós o exército dos mártires vestidos de branco; a Vós confessam com voz unânime todos os santos e eleitos, ó bem-aventurada Trindade, um só Deus.

exsultabunt-sancti-in-gloria-2:
  from: do:horas/Commune/C3:Versum 2
  checksum: hmrnigir
  rows:
    exsultabunt-sancti:
      en: The Saints shall rejoice in glory.
      es: Los santos se regocijarán en la gloria.
      pt: Os santos exultarão na glória.

laetabuntur-in-cubilibus:
  from: do:horas/Commune/C3:Versum 2
  checksum: yeonaqdf
  rows:
    laetabuntur-in:
      en: They shall be joyful in their beds.
      es: Se alegrarán en sus lechos.
      pt: Eles se alegrarão nos seus leitos.

o-quam-gloriosum:
  from: do:horas/Sancti/11-01:Ant 3
  checksum: tcoyhael
  rows:
    o-quam:
      en: O how glorious is the kingdom in which all the Saints rejoice with Christ, and, clothed in white robes, follow the Lamb whithersoever He goeth!
      es: ¡Oh, cuán glorioso es el reino en que se gozan con Cristo todos los santos, y, vestidos con túnicas blancas, siguen al Cordero adondequiera que va!
      pt: Oh, como é glorioso o reino em que todos os santos se alegram com Cristo, e, vestidos de túnicas brancas, seguem o Cordeiro aonde quer que Ele vá!

assumpta-est-maria-benedicunt:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: jjjldesb
  rows:
    assumpta-est:
      en: 'Mary is taken up into heaven: the Angels rejoice, and with praises they bless the Lord.'
      es: 'María ha sido asunta al cielo: se gozan los ángeles, y con alabanzas bendicen al Señor.'
      pt: 'Maria foi assunta ao céu: alegram-se os anjos, e com louvores bendizem o Senhor.'

maria-virgo-assumpta:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: ukfkdicm
  rows:
    maria-virgo:
      en: The Virgin Mary is taken up to the heavenly bride chamber, where the King of kings sitteth on a starry throne.
      es: La Virgen María ha sido asunta al tálamo celestial, donde el Rey de reyes está sentado en un trono de estrellas.
      pt: A Virgem Maria foi assunta ao tálamo celeste, onde o Rei dos reis está sentado num trono de estrelas.

in-odorem-unguentorum:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: ryrtsvep
  rows:
    in-odorem:
      en: 'We run after the fragrance of thine ointments: young maidens have loved thee exceedingly.'
      es: 'Corremos al olor de tus perfumes: las doncellas te han amado sobremanera.'
      pt: 'Corremos ao aroma dos teus perfumes: as donzelas te amaram sobremaneira.'

benedicta-filia-tu-a-domino:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: fpsuuufk
  rows:
    benedicta-filia:
      en: Blessed art thou, O daughter, by the Lord; for through thee we have partaken of the fruit of life.
      es: Bendita eres del Señor, oh hija, porque por ti hemos participado del fruto de la vida.
      pt: Bendita sois vós pelo Senhor, ó filha, porque por vós participamos do fruto da vida.

pulchra-es-et-decora:
  from: do:horas/Sancti/08-15t:Ant Vespera
  checksum: zqtcrzsw
  rows:
    pulchra-es:
      en: Thou art beautiful and comely, O daughter of Jerusalem, terrible as an army set in array.
      es: Hermosa eres y agraciada, hija de Jerusalén, terrible como un ejército en orden de batalla.
      pt: És bela e graciosa, filha de Jerusalém, terrível como um exército em ordem de batalha.

virgo-prudentissima-quo-progrederis:
  from: do:horas/Sancti/08-15t:Ant 1
  checksum: mhevaogh
  rows:
    virgo-prudentissima:
      en: O Virgin most prudent, whither goest thou, like the brightly glowing dawn? Daughter of Sion, thou art all fair and sweet, beautiful as the moon, choice as the sun.
      es: Virgen prudentísima, ¿adónde te encaminas, como aurora muy resplandeciente? Hija de Sion, eres toda hermosa y suave, bella como la luna, escogida como el sol.
      pt: Virgem prudentíssima, para onde avançais, como aurora muito resplandecente? Filha de Sião, sois toda formosa e suave, bela como a lua, eleita como o sol.

exaltata-est-sancta:
  from: do:horas/Sancti/08-15t:Versum 1
  checksum: sexuycig
  rows:
    exaltata-est:
      en: The holy Mother of God is exalted.
      es: La santa Madre de Dios ha sido exaltada.
      pt: A santa Mãe de Deus foi exaltada.

super-choros-angelorum:
  from: do:horas/Sancti/08-15t:Versum 1
  checksum: xendzeyc
  rows:
    super-choros:
      en: Above the choirs of Angels, to the heavenly kingdom.
      es: Sobre los coros de los ángeles, al reino celestial.
      pt: Acima dos coros dos anjos, ao reino celeste.

quae-est-ista:
  from: do:horas/Sancti/08-15t:Ant 2
  checksum: ctnzafoo
  rows:
    quae-est:
      en: Who is she that goeth up as the rising dawn, beautiful as the moon, choice as the sun, terrible as an army set in array?
      es: ¿Quién es esta que sube como la aurora naciente, bella como la luna, escogida como el sol, terrible como un ejército en orden de batalla?
      pt: Quem é esta que sobe como a aurora que desponta, bela como a lua, eleita como o sol, terrível como um exército em ordem de batalha?

hodie-maria-virgo:
  from: do:horas/Sancti/08-15t:Ant 3_
  checksum: hpurovcl
  rows:
    hodie-maria:
      en: 'This day the Virgin Mary hath gone up to heaven: rejoice, for she reigneth with Christ for ever.'
      es: 'Hoy la Virgen María ha subido a los cielos: alegraos, porque reina con Cristo para siempre.'
      pt: 'Hoje a Virgem Maria subiu aos céus: alegrai-vos, porque ela reina com Cristo para sempre.'

suscitabit-deus-caeli:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: fhqitezk
  rows:
    suscitabit-deus:
      en: The God of heaven will set up a kingdom that shall break in pieces and consume all kingdoms, and itself shall stand for ever.
      es: El Dios del cielo suscitará un reino que desmenuzará y consumirá todos los reinos, y que subsistirá para siempre.
      pt: O Deus do céu suscitará um reino que despedaçará e consumirá todos os reinos, e que subsistirá para sempre.

dedit-ei-dominus:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: enbihmvi
  rows:
    dedit-ei:
      en: The Lord gave Him power, and honour, and a kingdom; and all peoples, tribes and tongues shall serve Him.
      es: El Señor le dio el poder, el honor y el reino; y todos los pueblos, tribus y lenguas le servirán.
      pt: O Senhor lhe deu o poder, a honra e o reino; e todos os povos, tribos e línguas o servirão.

exibunt-aquae-vivae:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: wblgrcey
  rows:
    exibunt-aquae:
      en: Living waters shall go out from Jerusalem; and the Lord shall be King over all the earth.
      es: Saldrán de Jerusalén aguas vivas; y el Señor será Rey sobre toda la tierra.
      pt: De Jerusalém sairão águas vivas; e o Senhor será Rei sobre toda a terra.

magnificabitur-usque-ad-terminos:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: spmgznbb
  rows:
    magnificabitur-usque:
      en: He shall be magnified even to the ends of the earth, and He shall be peace.
      es: Será engrandecido hasta los confines de la tierra, y Él será la paz.
      pt: Será engrandecido até os confins da terra, e Ele será a paz.

gens-et-regnum:
  from: do:horas/Sancti/10-DU:Ant Laudes
  checksum: eunwowxe
  rows:
    gens-et:
      en: The nation and the kingdom that will not serve Thee shall perish, and the Gentiles shall be wasted with desolation.
      es: La nación y el reino que no te sirvan perecerán, y las naciones serán devastadas hasta quedar desiertas.
      pt: A nação e o reino que não Vos servirem perecerão, e as nações serão devastadas até ficarem desertas.

fecit-nos-deo-et-patri:
  from: do:horas/Sancti/10-DU:Ant 2
  checksum: hsuqzvgs
  rows:
    fecit-nos:
      ends: terrae
      en: 'He hath made us a kingdom to His God and Father: He, the firstborn of the dead, and the Prince of the kings of the earth.'
      es: El primogénito de los muertos y Príncipe de los reyes de la tierra hizo de nosotros un reino para su Dios y Padre.
      pt: O primogênito dos mortos e Príncipe dos reis da terra fez de nós um reino para o seu Deus e Pai.

multiplicabitur-eius-imperium:
  from: do:horas/Sancti/10-DU:Versum 2
  checksum: tlgkceen
  rows:
    multiplicabitur-eius:
      en: His empire shall be multiplied.
      es: Su imperio se acrecentará.
      pt: O seu império crescerá.

et-pacis-non-erit:
  from: do:horas/Sancti/10-DU:Versum 2
  checksum: khrwuvcc
  rows:
    et-pacis:
      en: And there shall be no end of peace.
      es: Y la paz no tendrá fin.
      pt: E a paz não terá fim.

pacificus-vocabitur-et-thronus:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: whwprkhb
  rows:
    pacificus-vocabitur:
      en: He shall be called the Peaceable, and His throne shall be most firm for ever.
      es: Será llamado Pacífico, y su trono será firmísimo para siempre.
      pt: Será chamado Pacífico, e o seu trono será firmíssimo para sempre.

regnum-eius-regnum:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: xvqdqumf
  rows:
    regnum-eius:
      en: His kingdom is an everlasting kingdom, and all kings shall serve Him and obey Him.
      es: Su reino es un reino sempiterno, y todos los reyes le servirán y obedecerán.
      pt: O seu reino é um reino sempiterno, e todos os reis o servirão e lhe obedecerão.

ecce-vir-oriens:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: jbkyivmm
  rows:
    ecce-vir:
      en: 'Behold a Man, the Orient is His name: He shall sit and rule, and shall speak peace to the nations.'
      es: 'He aquí el Varón cuyo nombre es Oriente: se sentará y dominará, y hablará de paz a las naciones.'
      pt: 'Eis o Homem cujo nome é Oriente: Ele se sentará e dominará, e falará de paz às nações.'

dominus-iudex-noster:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: wlrkzayw
  rows:
    dominus-iudex:
      en: 'The Lord is our judge, the Lord is our lawgiver, the Lord is our King: He will save us.'
      es: 'El Señor es nuestro juez, el Señor es nuestro legislador, el Señor es nuestro Rey: Él nos salvará.'
      pt: 'O Senhor é o nosso juiz, o Senhor é o nosso legislador, o Senhor é o nosso Rei: Ele nos salvará.'

ecce-dedi-te-in-lucem:
  from: do:horas/Sancti/10-DU:Ant Vespera
  checksum: zenwwqyl
  rows:
    ecce-dedi:
      en: Behold, I have given Thee to be the light of the Gentiles, that Thou mayest be My salvation even to the farthest part of the earth.
      es: He aquí que te he puesto por luz de las naciones, para que seas mi salvación hasta el extremo de la tierra.
      pt: Eis que te constituí luz das nações, para que sejas a minha salvação até a extremidade da terra.

habet-in-vestimento-femore:
  from: do:horas/Sancti/10-DU:Ant 3
  checksum: iqdltaqo
  rows:
    habet-in:
      en: 'He hath on His garment and on His thigh written: King of kings, and Lord of lords. To Him be glory and empire for ever and ever.'
      es: 'Lleva escrito en su vestido y en su muslo: Rey de reyes y Señor de señores. A Él la gloria y el imperio por los siglos de los siglos.'
      pt: 'Ele traz escrito na sua veste e na sua coxa: Rei dos reis e Senhor dos senhores. A Ele a glória e o império pelos séculos dos séculos.'

domum-tuam-domine:
  from: do:horas/Commune/C8:Ant Laudes
  checksum: pjiogcxk
  rows:
    domum-tuam:
      en: Holiness becometh Thy house, O Lord, unto length of days.
      es: A tu casa conviene la santidad, Señor, por largos días.
      pt: À vossa casa convém a santidade, Senhor, por longos dias.

domus-mea-domus-orationis:
  from: do:horas/Commune/C8:Ant Laudes
  checksum: jjqvqhkk
  rows:
    domus-mea:
      en: My house shall be called a house of prayer.
      es: Mi casa será llamada casa de oración.
      pt: A minha casa será chamada casa de oração.

haec-est-domus:
  from: do:horas/Commune/C8:Ant Laudes
  checksum: tbmpsgsw
  rows:
    haec-est:
      en: 'This is the house of the Lord, firmly built: it is well founded upon a firm rock.'
      es: 'Esta es la casa del Señor, firmemente edificada: bien fundada está sobre roca firme.'
      pt: 'Esta é a casa do Senhor, firmemente edificada: está bem fundada sobre rocha firme.'

lapides-pretiosi-omnes:
  from: do:horas/Commune/C8:Ant Laudes
  checksum: soznnodo
  rows:
    lapides-pretiosi:
      en: All thy walls are precious stones, and the towers of Jerusalem shall be built of gems.
      es: Piedras preciosas son todos tus muros, y las torres de Jerusalén serán edificadas con gemas.
      pt: Pedras preciosas são todos os teus muros, e as torres de Jerusalém serão edificadas com gemas.

zachaee-festinans-descende:
  from: do:horas/Commune/C8:Ant 2
  checksum: ixnyhxpa
  rows:
    zachaee-festinans:
      ends: est
      en: Zacheus, make haste and come down, for this day I must abide in thy house. And he made haste and came down, and received Him with joy into his house. This day salvation hath been wrought by God for this house.
      es: Zaqueo, baja deprisa, porque hoy debo quedarme en tu casa. Y él bajó deprisa, y lo recibió gozoso en su casa. Hoy Dios ha obrado la salvación para esta casa.
      pt: Zaqueu, desce depressa, porque hoje devo ficar na tua casa. E ele desceu depressa, e o recebeu com alegria na sua casa. Hoje Deus realizou a salvação para esta casa.

haec-est-domus-aedificata:
  from: do:horas/Commune/C8:Versum 1
  checksum: xdpbttgv
  rows:
    haec-est:
      en: This is the house of the Lord, firmly built.
      es: Esta es la casa del Señor, firmemente edificada.
      pt: Esta é a casa do Senhor, firmemente edificada.

bene-fundata-est-supra:
  from: do:horas/Commune/C8:Versum 1
  checksum: nujmhvrr
  rows:
    bene-fundata:
      en: It is well founded upon a firm rock.
      es: Bien fundada está sobre roca firme.
      pt: Está bem fundada sobre rocha firme.

o-quam-metuendus:
  from: do:horas/Commune/C8:Ant 3
  checksum: xnliiafs
  rows:
    o-quam:
      en: O how greatly to be feared is this place! Truly this is no other but the house of God, and the gate of heaven.
      es: ¡Oh, cuán temible es este lugar! Verdaderamente no hay aquí otra cosa sino la casa de Dios y la puerta del cielo.
      pt: Oh, como é temível este lugar! Verdadeiramente não há aqui outra coisa senão a casa de Deus e a porta do céu.

domum-tuam-domine-sanctitudo:
  from: do:horas/Commune/C8:Versum 3
  checksum: ogembzvu
  rows:
    domum-tuam:
      en: Holiness becometh Thy house, O Lord.
      es: A tu casa conviene la santidad, Señor.
      pt: À vossa casa convém a santidade, Senhor.

in-longitudinem-dierum:
  from: do:horas/Commune/C8:Versum 3
  checksum: epmaxmco
  rows:
    in-longitudinem:
      en: Unto length of days.
      es: Por largos días.
      pt: Por longos dias.

o-magnum-pietatis:
  from: do:horas/Sancti/05-03:Ant Vespera
  checksum: rpdxtqxa
  rows:
    o-magnum:
      en: O great work of loving-kindness! Death then died, when Life died upon the tree.
      es: ¡Oh gran obra de piedad! La muerte murió entonces, cuando en el madero murió la Vida.
      pt: Ó grande obra de bondade! A morte morreu então, quando no madeiro morreu a Vida.

salva-nos-christe:
  from: do:horas/Sancti/05-03:Ant Vespera
  checksum: danzxaob
  rows:
    salva-nos:
      en: 'Save us, O Christ our Saviour, by the power of the Cross: Thou who didst save Peter in the sea, have mercy on us.'
      es: 'Sálvanos, Cristo Salvador, por el poder de la Cruz: Tú que salvaste a Pedro en el mar, ten piedad de nosotros.'
      pt: 'Salvai-nos, Cristo Salvador, pelo poder da Cruz: Vós que salvastes Pedro no mar, tende misericórdia de nós.'

ecce-crucem-domini:
  from: do:horas/Sancti/05-03:Ant Vespera
  checksum: xkzbhalm
  rows:
    ecce-crucem:
      ends: david
      en: 'Behold the Cross of the Lord: flee, ye hostile powers; the Lion of the tribe of Juda, the Root of David, hath conquered.'
      es: 'He aquí la Cruz del Señor: huid, fuerzas enemigas; ha vencido el León de la tribu de Judá, la raíz de David.'
      pt: 'Eis a Cruz do Senhor: fugi, forças inimigas; venceu o Leão da tribo de Judá, a raiz de Davi.'

nos-autem-gloriari-cruce:
  from: do:horas/Sancti/05-03:Ant Vespera
  checksum: kydcouos
  rows:
    nos-autem:
      en: But it behoveth us to glory in the Cross of our Lord Jesus Christ.
      es: Mas nosotros debemos gloriarnos en la Cruz de nuestro Señor Jesucristo.
      pt: Nós, porém, devemos gloriar-nos na Cruz de nosso Senhor Jesus Cristo.

super-omnia-ligna:
  from: do:horas/Sancti/05-03:Ant 2
  checksum: zpynyudm
  rows:
    super-omnia:
      en: Thou alone art higher than all the cedar trees, thou on which hung the Life of the world, on which Christ triumphed, and death overcame death for ever.
      es: Tú sola eres más excelsa que todos los cedros, tú, de quien pendió la Vida del mundo, en quien Cristo triunfó, y la muerte venció a la muerte para siempre.
      pt: Só tu és mais excelsa que todos os cedros, tu, da qual pendeu a Vida do mundo, na qual Cristo triunfou, e a morte venceu a morte para sempre.

adoramus-te-christe:
  from: do:horas/Sancti/05-03:Versum 2
  checksum: qatpqtnk
  rows:
    adoramus-te:
      en: We adore Thee, O Christ, and we bless Thee.
      es: Te adoramos, oh Cristo, y te bendecimos.
      pt: Nós Vos adoramos, ó Cristo, e Vos bendizemos.

quia-per-crucem:
  from: do:horas/Sancti/05-03:Versum 2
  checksum: hjnlokda
  rows:
    quia-per:
      en: Because by Thy Cross Thou hast redeemed the world.
      es: Porque por tu Cruz redimiste al mundo.
      pt: Porque pela vossa Cruz remistes o mundo.

o-crux-benedicta:
  from: do:horas/Sancti/09-14:Ant 3
  checksum: ocigqihj
  rows:
    o-crux:
      ends: dominum
      en: O blessed Cross, which alone wast worthy to bear the King and Lord of the heavens.
      es: Oh Cruz bendita, solo tú fuiste digna de llevar al Rey y Señor de los cielos.
      pt: Ó Cruz bendita, só tu foste digna de carregar o Rei e Senhor dos céus.

hoc-signum-crucis:
  from: do:horas/Sancti/05-03:Versum 1
  checksum: sgfejfav
  rows:
    hoc-signum:
      en: This sign of the Cross shall be in heaven.
      es: Esta señal de la Cruz estará en el cielo.
      pt: Este sinal da Cruz estará no céu.

cum-dominus-ad-iudicandum:
  from: do:horas/Sancti/05-03:Versum 1
  checksum: skvhwqgs
  rows:
    cum-dominus:
      en: When the Lord shall come to judge.
      es: Cuando el Señor venga a juzgar.
      pt: Quando o Senhor vier para julgar.

vestimentum-tuum-candidum:
  from: do:horas/Sancti/12-08:Ant Laudes
  checksum: tuwdzbsb
  rows:
    vestimentum-tuum:
      en: Thy raiment is white as snow, and thy face is as the sun.
      es: Tu vestido es blanco como la nieve, y tu rostro como el sol.
      pt: A vossa veste é branca como a neve, e a vossa face como o sol.

trahe-nos-virgo:
  from: do:horas/Sancti/12-08:Ant Laudes
  checksum: ggnyyitk
  rows:
    trahe-nos:
      en: 'Draw us, O immaculate Virgin: we will run after thee to the fragrance of thine ointments.'
      es: 'Atráenos, Virgen inmaculada: correremos tras de ti al olor de tus perfumes.'
      pt: 'Atraí-nos, Virgem imaculada: correremos atrás de vós ao aroma dos vossos perfumes.'

ait-dominus-deus:
  from: do:horas/Sancti/12-08:Ant 2
  checksum: hkhizraa
  rows:
    ait-dominus:
      ends: caput tuum
      en: 'The Lord God said to the serpent: I will put enmities between thee and the woman, and thy seed and her seed: she shall crush thy head.'
      es: 'Dijo el Señor Dios a la serpiente: Pondré enemistades entre ti y la mujer, y entre tu descendencia y la suya: ella quebrantará tu cabeza.'
      pt: 'Disse o Senhor Deus à serpente: Porei inimizades entre ti e a mulher, e entre a tua descendência e a dela: ela te esmagará a cabeça.'

immaculata-conceptio-est-hodie:
  from: do:horas/Sancti/12-08:Versum 1
  checksum: dejowwmp
  rows:
    immaculata-conceptio:
      en: This day is the Immaculate Conception of the holy Virgin Mary.
      es: Hoy es la Inmaculada Concepción de la santa Virgen María.
      pt: Hoje é a Imaculada Conceição da santa Virgem Maria.

quae-serpentis-caput:
  from: do:horas/Sancti/12-08:Versum 1
  checksum: tzbuegfb
  rows:
    quae-serpentis:
      en: Who with her virginal foot hath crushed the serpent’s head.
      es: Que con su pie virginal quebrantó la cabeza de la serpiente.
      pt: Que com o seu pé virginal esmagou a cabeça da serpente.

hodie-egressa-est-virga:
  from: do:horas/Sancti/12-08:Ant 3
  checksum: nuhncqbe
  rows:
    hodie-egressa:
      ends: antiqui
      en: This day a rod hath come forth out of the root of Jesse; this day Mary was conceived without any stain of sin; this day the head of the old serpent was crushed by her.
      es: Hoy ha brotado una vara de la raíz de Jesé; hoy ha sido concebida María sin mancha alguna de pecado; hoy ha sido quebrantada por ella la cabeza de la antigua serpiente.
      pt: Hoje brotou um ramo da raiz de Jessé; hoje Maria foi concebida sem mancha alguma de pecado; hoje foi esmagada por ela a cabeça da antiga serpente.

ipse-praeibit-ante:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: pokegbem
  rows:
    ipse-praeibit:
      en: He shall go before Him in the spirit and power of Elias, to prepare unto the Lord a perfect people.
      es: Irá delante de Él con el espíritu y el poder de Elías, para preparar al Señor un pueblo perfecto.
      pt: Irá adiante dele com o espírito e o poder de Elias, para preparar ao Senhor um povo perfeito.

ioannes-est-nomen:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: fkgfcwce
  rows:
    ioannes-est:
      en: 'John is his name: he shall drink no wine nor strong drink, and many shall rejoice in his nativity.'
      es: 'Juan es su nombre: no beberá vino ni licor, y muchos se alegrarán en su nacimiento.'
      pt: 'João é o seu nome: não beberá vinho nem bebida forte, e muitos se alegrarão com o seu nascimento.'

ex-utero-senectutis:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: tfyodryk
  rows:
    ex-utero:
      en: From an aged and barren womb was born John, the forerunner of the Lord.
      es: De un vientre anciano y estéril nació Juan, el precursor del Señor.
      pt: De um ventre idoso e estéril nasceu João, o precursor do Senhor.

iste-puer-magnus:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: qocizwwj
  rows:
    iste-puer:
      en: This child is great before the Lord, for His hand also is with him.
      es: Este niño es grande ante el Señor, pues también su mano está con él.
      pt: Este menino é grande diante do Senhor, pois também a sua mão está com ele.

nazaraeus-vocabitur-puer:
  from: do:horas/Sancti/06-24:Ant Vespera
  checksum: unxhfuwr
  rows:
    nazaraeus-vocabitur:
      en: 'This child shall be called a Nazarite: he shall drink no wine nor strong drink, and shall eat nothing unclean, from his mother’s womb.'
      es: 'Este niño será llamado nazareo: no beberá vino ni licor, ni comerá nada inmundo, desde el seno de su madre.'
      pt: 'Este menino será chamado nazireu: não beberá vinho nem bebida forte, nem comerá nada impuro, desde o seio de sua mãe.'

ingresso-zacharia-templum:
  from: do:horas/Sancti/06-24:Ant 1
  checksum: nbvpuvyt
  rows:
    ingresso-zacharia:
      en: When Zachary had gone into the temple of the Lord, there appeared to him the Angel Gabriel, standing on the right side of the altar of incense.
      es: Habiendo entrado Zacarías en el templo del Señor, se le apareció el ángel Gabriel, de pie a la derecha del altar del incienso.
      pt: Tendo Zacarias entrado no templo do Senhor, apareceu-lhe o anjo Gabriel, de pé à direita do altar do incenso.

fuit-homo-missus-2:
  from: do:horas/Sancti/06-24:Versum 1
  checksum: fmvmeqzj
  rows:
    fuit-homo:
      en: There was a man sent from God.
      es: Hubo un hombre enviado por Dios.
      pt: Houve um homem enviado por Deus.

cui-nomen-erat:
  from: do:horas/Sancti/06-24:Versum 1
  checksum: zcrpuzfz
  rows:
    cui-nomen:
      en: Whose name was John.
      es: Cuyo nombre era Juan.
      pt: Cujo nome era João.

elisabeth-zachariae-magnum:
  from: do:horas/Sancti/06-24:Ant Laudes
  checksum: ytdadiet
  rows:
    elisabeth-zachariae:
      en: Elizabeth, the wife of Zachary, brought forth a great man, John the Baptist, the forerunner of the Lord.
      es: Isabel, esposa de Zacarías, dio a luz a un gran varón, Juan el Bautista, precursor del Señor.
      pt: Isabel, esposa de Zacarias, deu à luz um grande homem, João Batista, precursor do Senhor.

innuebant-patri-eius:
  from: do:horas/Sancti/06-24:Ant Laudes
  checksum: ynefbfxf
  rows:
    innuebant-patri:
      en: 'They made signs to his father, how he would have him called; and he wrote, saying: John is his name.'
      es: 'Preguntaban por señas a su padre cómo quería que se llamara; y él escribió, diciendo: Juan es su nombre.'
      pt: 'Perguntavam por sinais ao seu pai como queria que ele se chamasse; e ele escreveu, dizendo: João é o seu nome.'

ioannes-vocabitur-nomen:
  from: do:horas/Sancti/06-24:Ant Laudes
  checksum: yhcwmxem
  rows:
    ioannes-vocabitur:
      en: His name shall be called John, and many shall rejoice in his nativity.
      es: Juan será su nombre, y muchos se alegrarán en su nacimiento.
      pt: João será o seu nome, e muitos se alegrarão com o seu nascimento.

inter-natos-mulierum:
  from: do:horas/Sancti/06-24:Ant Laudes
  checksum: mcverzoe
  rows:
    inter-natos:
      en: Among them that are born of women there hath not risen a greater than John the Baptist.
      es: Entre los nacidos de mujer no ha surgido uno mayor que Juan el Bautista.
      pt: Entre os nascidos de mulher não surgiu ninguém maior que João Batista.

apertum-est-os-zachariae:
  from: do:horas/Sancti/06-24:Ant 2
  checksum: yltcrweo
  rows:
    apertum-est:
      en: 'The mouth of Zachary was opened, and he prophesied, saying: Blessed be the God of Israel.'
      es: 'Se abrió la boca de Zacarías, y profetizó, diciendo: Bendito sea el Dios de Israel.'
      pt: 'Abriu-se a boca de Zacarias, e ele profetizou, dizendo: Bendito seja o Deus de Israel.'

iste-puer-magnus-coram:
  from: do:horas/Sancti/06-24:Versum 2
  checksum: jhxebhhj
  rows:
    iste-puer:
      en: This child is great before the Lord.
      es: Este niño es grande ante el Señor.
      pt: Este menino é grande diante do Senhor.

nam-et-manus:
  from: do:horas/Sancti/06-24:Versum 2
  checksum: geidvyus
  rows:
    nam-et:
      en: For His hand also is with him.
      es: Pues también su mano está con él.
      pt: Pois também a sua mão está com ele.

puer-qui-natus:
  from: do:horas/Sancti/06-24:Ant 3
  checksum: wbvmszqe
  rows:
    puer-qui:
      en: 'The child that is born to us is more than a prophet; for this is he of whom the Saviour said: Among them that are born of women there hath not risen a greater than John the Baptist.'
      es: 'El niño que nos ha nacido es más que profeta; pues este es aquel de quien dijo el Salvador: Entre los nacidos de mujer no ha surgido uno mayor que Juan el Bautista.'
      pt: 'O menino que nos nasceu é mais que profeta; pois este é aquele de quem o Salvador disse: Entre os nascidos de mulher não surgiu ninguém maior que João Batista.'

deus-mundi-opifex:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: lkhxbacn
  rows:
    deus-mundi:
      ends: terram
      en: God, the Maker of the world, appointed man to work the earth and to keep it.
      es: Dios, artífice del mundo, puso al hombre para que trabajara y guardara la tierra.
      pt: Deus, artífice do mundo, estabeleceu o homem para que trabalhasse e guardasse a terra.

christus-dei-filius:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: geiucoxb
  rows:
    christus-dei:
      ends: est
      en: Christ, the Son of God, vouchsafed to work with His own hands.
      es: Cristo, el Hijo de Dios, se dignó trabajar con sus manos.
      pt: Cristo, o Filho de Deus, dignou-se trabalhar com as suas mãos.

artem-fabri-fideliter:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: loqduote
  rows:
    artem-fabri:
      ends: exemplar
      en: Faithfully plying the carpenter’s trade, Saint Joseph shineth as a wonderful model of labour.
      es: Ejerciendo fielmente el oficio de carpintero, san José resplandece como admirable modelo de trabajo.
      pt: Exercendo fielmente o ofício de carpinteiro, São José resplandece como admirável modelo de trabalho.

fidelis-servus-et-prudens-constituit:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: tlbgncji
  rows:
    fidelis-servus:
      ends: suam
      en: A faithful and wise servant, whom the Lord hath set over His household.
      es: Siervo fiel y prudente, a quien el Señor puso al frente de su familia.
      pt: Servo fiel e prudente, que o Senhor pôs à frente da sua família.

ioseph-opifex-sancte:
  from: do:horas/Sancti/05-01r:Ant Vespera
  checksum: ggqucfoo
  rows:
    ioseph-opifex:
      ends: tuere
      en: O Joseph, holy workman, protect our labours.
      es: José, santo obrero, protege nuestros trabajos.
      pt: José, santo operário, protegei os nossos trabalhos.

christus-dominus-fabri:
  from: do:horas/Sancti/05-01r:Ant 1
  checksum: qjxnttlt
  rows:
    christus-dominus:
      ends: est
      en: Christ the Lord vouchsafed to be thought the son of a carpenter.
      es: Cristo, el Señor, se dignó ser tenido por hijo de un carpintero.
      pt: Cristo, o Senhor, dignou-se ser tido por filho de um carpinteiro.

sollemnitas-est-hodie:
  from: do:horas/Sancti/05-01r:Versum 1
  checksum: cuohityf
  rows:
    sollemnitas-est:
      ends: ioseph
      en: This day is the solemnity of Saint Joseph.
      es: Hoy es la solemnidad de san José.
      pt: Hoje é a solenidade de São José.

qui-manibus-suis:
  from: do:horas/Sancti/05-01r:Versum 1
  checksum: acostgwo
  rows:
    qui-manibus:
      ends: ministravit
      en: Who with his own hands ministered to the Son of God.
      es: Que con sus manos sirvió al Hijo de Dios.
      pt: Que com as suas mãos serviu ao Filho de Deus.

descendit-iesus-cum-maria:
  from: do:horas/Sancti/05-01r:Ant 2
  checksum: nkcjoxjc
  rows:
    descendit-iesus:
      ends: illis
      en: Jesus went down with Mary and Joseph, and came to Nazareth, and was subject to them.
      es: Bajó Jesús con María y José, y vino a Nazaret, y les estaba sujeto.
      pt: Jesus desceu com Maria e José, e veio para Nazaré, e lhes era submisso.

ora-pro-nobis:
  from: do:horas/Sancti/05-01r:Versum 2
  checksum: fnghaffu
  rows:
    ora-pro:
      ends: ioseph
      en: Pray for us, Saint Joseph.
      es: Ruega por nosotros, san José.
      pt: Rogai por nós, São José.

laborum-nostrorum-protector:
  from: do:horas/Sancti/05-01r:Versum 2
  checksum: avndpcil
  rows:
    laborum-nostrorum:
      ends: fidelis
      en: Faithful protector of our labours.
      es: Fiel protector de nuestros trabajos.
      pt: Fiel protetor dos nossos trabalhos.

et-ipse-iesus:
  from: do:horas/Sancti/05-01r:Ant 3
  checksum: ejpnydug
  rows:
    et-ipse:
      ends: ioseph
      en: And Jesus Himself, when He began, was about thirty years of age, being, as it was supposed, the son of Joseph.
      es: Y Jesús mismo, al comenzar, tenía unos treinta años, y era, según se creía, hijo de José.
      pt: E o próprio Jesus, ao começar, tinha cerca de trinta anos, e era, como se pensava, filho de José.

stetit-angelus-iuxta-aureum:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: ujwzuhwi
  rows:
    stetit-angelus:
      en: An Angel stood beside the altar of the temple, having a golden censer in his hand.
      es: Un ángel se puso junto al altar del templo, teniendo en su mano un incensario de oro.
      pt: Um anjo se pôs junto ao altar do templo, tendo na mão um turíbulo de ouro.

dum-praeliaretur-michael:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: agufkxir
  rows:
    dum-praeliaretur:
      ends: nostro
      en: 'While Michael the Archangel fought with the dragon, there was heard the voice of them that said: Salvation to our God.'
      es: 'Mientras el arcángel Miguel luchaba con el dragón, se oyó la voz de los que decían: La salvación es de nuestro Dios.'
      pt: 'Enquanto o arcanjo Miguel lutava com o dragão, ouviu-se a voz dos que diziam: A salvação pertence ao nosso Deus.'

archangele-michael-constitui:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: oqvpkmhh
  rows:
    archangele-michael:
      en: Archangel Michael, I have appointed thee prince over all the souls that are to be received.
      es: Arcángel Miguel, te he constituido príncipe sobre todas las almas que han de ser recibidas.
      pt: Arcanjo Miguel, eu te constituí príncipe sobre todas as almas que hão de ser recebidas.

angeli-domini-dominum:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: izcezntt
  rows:
    angeli-domini:
      en: O ye Angels of the Lord, bless the Lord for ever.
      es: Ángeles del Señor, bendecid al Señor eternamente.
      pt: Anjos do Senhor, bendizei o Senhor eternamente.

angeli-archangeli-throni:
  from: do:horas/Sancti/05-08:Ant Vespera
  checksum: veuizavk
  rows:
    angeli-archangeli:
      ends: caelis
      en: Angels, Archangels, Thrones and Dominations, Principalities and Powers, Virtues of the heavens, praise the Lord from the heavens.
      es: Ángeles, arcángeles, tronos y dominaciones, principados y potestades, virtudes de los cielos, alabad al Señor desde los cielos.
      pt: Anjos, arcanjos, tronos e dominações, principados e potestades, virtudes dos céus, louvai o Senhor desde os céus.

dum-sacrum-mysterium:
  from: do:horas/Sancti/05-08:Ant 1
  checksum: heraliql
  rows:
    dum-sacrum:
      ends: eius
      en: 'While John beheld the sacred mystery, the Archangel Michael sounded the trumpet: Forgive, O Lord our God, Thou who openest the book and loosest the seals thereof.'
      es: 'Mientras Juan contemplaba el sagrado misterio, el arcángel Miguel tocó la trompeta: Perdona, Señor, Dios nuestro, Tú que abres el libro y desatas sus sellos.'
      pt: 'Enquanto João contemplava o sagrado mistério, o arcanjo Miguel tocou a trombeta: Perdoai, Senhor, nosso Deus, Vós que abris o livro e desatais os seus selos.'

stetit-angelus-iuxta-aram:
  from: do:horas/Sancti/05-08:Versum 1
  checksum: hknzagmi
  rows:
    stetit-angelus:
      en: An Angel stood beside the altar of the temple.
      es: Un ángel se puso junto al altar del templo.
      pt: Um anjo se pôs junto ao altar do templo.

habens-thuribulum-aureum:
  from: do:horas/Sancti/05-08:Versum 1
  checksum: rfyjkond
  rows:
    habens-thuribulum:
      en: Having a golden censer in his hand.
      es: Teniendo en su mano un incensario de oro.
      pt: Tendo na mão um turíbulo de ouro.

factum-est-silentium:
  from: do:horas/Sancti/05-08:Ant 2
  checksum: rfvoylka
  rows:
    factum-est:
      ends: victoriam
      en: There was silence in heaven while the dragon waged war; and Michael fought with him, and won the victory.
      es: Se hizo silencio en el cielo mientras el dragón trababa combate; y Miguel luchó con él, y alcanzó la victoria.
      pt: Fez-se silêncio no céu enquanto o dragão travava combate; e Miguel lutou com ele, e alcançou a vitória.

princeps-gloriosissime-michael:
  from: do:horas/Sancti/05-08:Ant 3
  checksum: kktcoafx
  rows:
    princeps-gloriosissime:
      ends: dei
      en: 'Most glorious prince, Michael the Archangel, be mindful of us: here and everywhere, always entreat the Son of God for us.'
      es: 'Príncipe gloriosísimo, arcángel Miguel, acuérdate de nosotros: aquí y en todas partes, ruega siempre por nosotros al Hijo de Dios.'
      pt: 'Príncipe gloriosíssimo, arcanjo Miguel, lembrai-vos de nós: aqui e em toda parte, rogai sempre por nós ao Filho de Deus.'

in-conspectu-angelorum-psallam:
  from: do:horas/Sancti/05-08:Versum 3
  checksum: uoqruvyr
  rows:
    in-conspectu:
      en: I will sing praise to Thee in the sight of the Angels, O my God.
      es: En presencia de los ángeles te cantaré salmos, Dios mío.
      pt: Na presença dos anjos Vos cantarei salmos, meu Deus.

petrus-et-ioannes:
  from: do:horas/Sancti/06-29:Ant Vespera
  checksum: ebtekmot
  rows:
    petrus-et:
      en: Peter and John were going up into the temple at the ninth hour, the hour of prayer.
      es: Pedro y Juan subían al templo a la hora nona, la de la oración.
      pt: Pedro e João subiam ao templo à hora nona, a da oração.

argentum-et-aurum:
  from: do:horas/Sancti/06-29:Ant Vespera
  checksum: zysvgjxz
  rows:
    argentum-et:
      en: Silver and gold I have none; but what I have, that I give thee.
      es: No tengo plata ni oro; pero lo que tengo, eso te doy.
      pt: Não tenho prata nem ouro; mas o que tenho, isso te dou.

dixit-angelus-ad-petrum:
  from: do:horas/Sancti/06-29:Ant Vespera
  checksum: untomdgh
  rows:
    dixit-angelus:
      en: 'The Angel said to Peter: Cast thy garment about thee, and follow me.'
      es: 'Dijo el ángel a Pedro: Envuélvete en tu manto y sígueme.'
      pt: 'Disse o anjo a Pedro: Envolve-te no teu manto e segue-me.'

misit-dominus-angelum:
  from: do:horas/Sancti/06-29:Ant Vespera
  checksum: dufwwpdr
  rows:
    misit-dominus:
      ends: herodis
      en: The Lord hath sent His Angel, and hath delivered me out of the hand of Herod.
      es: El Señor envió a su ángel, y me libró de la mano de Herodes.
      pt: O Senhor enviou o seu anjo, e me livrou da mão de Herodes.

tu-es-pastor:
  from: do:horas/Sancti/02-22:Ant 1
  checksum: uiuxixmu
  rows:
    tu-es:
      en: 'Thou art the shepherd of the sheep, O Prince of the Apostles: to thee were delivered the keys of the kingdom of heaven.'
      es: 'Tú eres el pastor de las ovejas, príncipe de los apóstoles: a ti fueron entregadas las llaves del reino de los cielos.'
      pt: 'Vós sois o pastor das ovelhas, príncipe dos apóstolos: a vós foram entregues as chaves do reino dos céus.'

in-omnem-terram-sonus:
  from: do:horas/Commune/C1:Versum 1
  checksum: cwosvakz
  rows:
    in-omnem:
      en: Their sound hath gone forth into all the earth.
      es: Por toda la tierra se ha extendido su voz.
      pt: Por toda a terra se espalhou a sua voz.

et-in-fines:
  from: do:horas/Commune/C1:Versum 1
  checksum: chwrtzji
  rows:
    et-in:
      en: And their words unto the ends of the world.
      es: Y hasta los confines del orbe sus palabras.
      pt: E até os confins do mundo as suas palavras.

quodcumque-ligaveris-super-solveris:
  from: do:horas/Sancti/02-22:Ant 2
  checksum: sbmljayi
  rows:
    quodcumque-ligaveris:
      en: Whatsoever thou shalt bind upon earth shall be bound also in heaven; and whatsoever thou shalt loose upon earth shall be loosed also in heaven, saith the Lord to Simon Peter.
      es: Todo lo que ates sobre la tierra será atado también en los cielos; y todo lo que desates sobre la tierra será desatado también en los cielos, dice el Señor a Simón Pedro.
      pt: Tudo o que ligares sobre a terra será ligado também nos céus; e tudo o que desligares sobre a terra será desligado também nos céus, diz o Senhor a Simão Pedro.

annuntiaverunt-opera-dei:
  from: do:horas/Commune/C1:Versum 2
  checksum: karjfxzd
  rows:
    annuntiaverunt-opera:
      en: They declared the works of God.
      es: Anunciaron las obras de Dios.
      pt: Anunciaram as obras de Deus.

et-facta-eius:
  from: do:horas/Commune/C1:Versum 2
  checksum: qrjhizdv
  rows:
    et-facta:
      en: And understood His doings.
      es: Y comprendieron sus hechos.
      pt: E compreenderam os seus feitos.

iuravit-dominus-et-non-paenitebit-sacerdos:
  from: do:horas/Commune/C1:Ant Vespera 3
  checksum: ngjrkqqh
  rows:
    iuravit-dominus:
      en: 'The Lord hath sworn, and He will not repent: Thou art a priest for ever.'
      es: 'El Señor ha jurado, y no se arrepentirá: Tú eres sacerdote para siempre.'
      pt: 'O Senhor jurou, e não se arrependerá: Tu és sacerdote para sempre.'

collocet-eum-dominus:
  from: do:horas/Commune/C1:Ant Vespera 3
  checksum: uthxzbcb
  rows:
    collocet-eum:
      en: May the Lord place him with the princes of His people.
      es: Que el Señor lo coloque con los príncipes de su pueblo.
      pt: Que o Senhor o coloque com os príncipes do seu povo.

dirupisti-domine-vincula:
  from: do:horas/Commune/C1:Ant Vespera 3
  checksum: iqjgvpuy
  rows:
    dirupisti-domine:
      en: 'Thou hast broken my bonds, O Lord: I will sacrifice to Thee the sacrifice of praise.'
      es: Rompiste, Señor, mis cadenas; te ofreceré un sacrificio de alabanza.
      pt: Rompestes, Senhor, as minhas cadeias; eu Vos oferecerei um sacrifício de louvor.

confortatus-est-principatus:
  from: do:horas/Commune/C1:Ant Vespera 3
  checksum: zuusafiv
  rows:
    confortatus-est:
      en: Their principality is strengthened, and Thy friends, O God, are made honourable.
      es: Se ha fortalecido su principado, y tus amigos han sido honrados, oh Dios.
      pt: Fortaleceu-se o seu principado, e os vossos amigos foram honrados, ó Deus.

hodie-simon-petrus:
  from: do:horas/Sancti/06-29:Ant 3
  checksum: tuzbexmh
  rows:
    hodie-simon:
      ends: est
      en: This day Simon Peter went up on the gibbet of the cross, alleluia; this day the keeper of the keys of the kingdom departed with joy to Christ; this day Paul the Apostle, the light of the world, bowing his head, was crowned with martyrdom for the name of Christ.
      es: Hoy Simón Pedro subió al patíbulo de la cruz, aleluya; hoy el que guarda las llaves del reino partió gozoso hacia Cristo; hoy el apóstol Pablo, luz del orbe, inclinando la cabeza, fue coronado con el martirio por el nombre de Cristo.
      pt: Hoje Simão Pedro subiu ao patíbulo da cruz, aleluia; hoje aquele que guarda as chaves do reino partiu alegre para Cristo; hoje o apóstolo Paulo, luz do mundo, inclinando a cabeça, foi coroado com o martírio pelo nome de Cristo.

quis-est-iste:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: bpgbtcfr
  rows:
    quis-est:
      en: Who is this that cometh from Edom, with dyed garments from Bosra, this beautiful one in His robe?
      es: ¿Quién es este que viene de Edom, de Bosra, con los vestidos teñidos, este que es hermoso en su vestidura?
      pt: Quem é este que vem de Edom, de Bosra, com as vestes tingidas, este que é formoso no seu traje?

ego-qui-loquor:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: uudzrxih
  rows:
    ego-qui:
      en: It is I, that speak justice, and am a defender to save.
      es: Soy yo, que proclamo la justicia y soy defensor para salvar.
      pt: Sou eu, que proclamo a justiça e sou defensor para salvar.

vestitus-erat-veste:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: ufkveidb
  rows:
    vestitus-erat:
      en: He was clothed with a garment sprinkled with blood, and His name is called the Word of God.
      es: Estaba vestido con un manto salpicado de sangre, y su nombre es Verbo de Dios.
      pt: Estava vestido com um manto salpicado de sangue, e o seu nome é Verbo de Deus.

quare-ergo-rubrum:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: wfsfmsht
  rows:
    quare-ergo:
      en: Why then is Thine apparel red, and Thy garments like theirs that tread in the winepress?
      es: ¿Por qué, pues, está roja tu ropa, y tus vestidos como los de quienes pisan en el lagar?
      pt: Por que, pois, está vermelho o vosso traje, e as vossas vestes como as dos que pisam no lagar?

torcular-calcavi-solus:
  from: do:horas/Sancti/07-01:Ant Vespera
  checksum: yhbmwjmg
  rows:
    torcular-calcavi:
      en: I have trodden the winepress alone, and of the Gentiles there is not a man with Me.
      es: He pisado el lagar yo solo, y de las naciones no hay hombre alguno conmigo.
      pt: Pisei sozinho o lagar, e das nações não há homem algum comigo.

accessistis-ad-sion:
  from: do:horas/Sancti/07-01:Ant 1
  checksum: ieangrfu
  rows:
    accessistis-ad:
      en: You are come to mount Sion, and to the city of the living God, the heavenly Jerusalem, and to Jesus, the mediator of the new Testament, and to the sprinkling of blood which speaketh better than Abel.
      es: Os habéis acercado al monte Sion, y a la ciudad del Dios vivo, la Jerusalén celestial, y a Jesús, mediador de la nueva Alianza, y a la aspersión de la sangre que habla mejor que Abel.
      pt: Vós vos aproximastes do monte Sião, e da cidade do Deus vivo, a Jerusalém celeste, e de Jesus, mediador da nova Aliança, e da aspersão do sangue que fala melhor que Abel.

redemisti-nos-domine-sanguine:
  from: do:horas/Sancti/07-01:Versum 1
  checksum: nnzcihxu
  rows:
    redemisti-nos:
      en: Thou hast redeemed us, O Lord, in Thy blood.
      es: Nos redimiste, Señor, con tu sangre.
      pt: Vós nos redimistes, Senhor, com o vosso sangue.

et-fecisti-nos-deo-nostro:
  from: do:horas/Sancti/07-01:Versum 1
  checksum: mawtrzpf
  rows:
    et-fecisti:
      en: And hast made us a kingdom to our God.
      es: E hiciste de nosotros un reino para nuestro Dios.
      pt: E fizestes de nós um reino para o nosso Deus.

hi-qui-amicti:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: ecvjpiet
  rows:
    hi-qui:
      en: These that are clothed in white robes, who are they, and whence came they?
      es: Estos que están vestidos con túnicas blancas, ¿quiénes son, y de dónde han venido?
      pt: Estes que estão vestidos de túnicas brancas, quem são, e de onde vieram?

hi-sunt-qui-venerunt:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: pioxedvl
  rows:
    hi-sunt:
      en: These are they who are come out of great tribulation, and have washed their robes in the blood of the Lamb.
      es: Estos son los que han venido de la gran tribulación, y han lavado sus túnicas en la sangre del Cordero.
      pt: Estes são os que vieram da grande tribulação, e lavaram as suas túnicas no sangue do Cordeiro.

ideo-sunt-ante:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: vdaxqcxq
  rows:
    ideo-sunt:
      en: Therefore they are before the throne of God, and they serve Him day and night.
      es: Por eso están ante el trono de Dios, y le sirven día y noche.
      pt: Por isso estão diante do trono de Deus, e o servem dia e noite.

et-ipsi-vicerunt:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: omjpzhsd
  rows:
    et-ipsi:
      en: And they overcame the dragon by the blood of the Lamb, and by the testament of His Word.
      es: Y ellos vencieron al dragón por la sangre del Cordero y por el testamento de su Palabra.
      pt: E eles venceram o dragão pelo sangue do Cordeiro e pelo testamento da sua Palavra.

beati-qui-lavant:
  from: do:horas/Sancti/07-01:Ant Laudes
  checksum: tjwmxzrz
  rows:
    beati-qui:
      en: Blessed are they that wash their robes in the blood of the Lamb.
      es: Bienaventurados los que lavan sus túnicas en la sangre del Cordero.
      pt: Bem-aventurados os que lavam as suas túnicas no sangue do Cordeiro.

erit-sanguis-agni:
  from: do:horas/Sancti/07-01:Ant 2
  checksum: bekbtvem
  rows:
    erit-sanguis:
      en: The blood of the Lamb shall be unto you for a sign, saith the Lord; and I shall see the blood, and shall pass over you, and the destroying plague shall not be upon you.
      es: La sangre del Cordero os servirá de señal, dice el Señor; y veré la sangre, y pasaré de largo ante vosotros, y no habrá entre vosotros plaga exterminadora.
      pt: O sangue do Cordeiro vos servirá de sinal, diz o Senhor; e verei o sangue, e passarei adiante de vós, e não haverá entre vós praga exterminadora.

iustificati-in-sanguine:
  from: do:horas/Sancti/07-01:Versum 2
  checksum: bniclahz
  rows:
    iustificati-in:
      en: Being justified in the blood of Christ.
      es: Justificados en la sangre de Cristo.
      pt: Justificados no sangue de Cristo.

salvi-erimus-ab-ira-per:
  from: do:horas/Sancti/07-01:Versum 2
  checksum: yjeshoeq
  rows:
    salvi-erimus:
      en: We shall be saved from wrath through Him.
      es: Seremos salvados de la ira por Él.
      pt: Por Ele seremos salvos da ira.

habebitis-autem-hunc:
  from: do:horas/Sancti/07-01:Ant 3
  checksum: fdosonet
  rows:
    habebitis-autem:
      en: And you shall have this day for a memorial, and you shall keep it a solemn feast to the Lord in your generations, with an everlasting observance.
      es: Y tendréis este día por memorial, y lo celebraréis como solemnidad para el Señor en vuestras generaciones, con culto sempiterno.
      pt: E tereis este dia por memorial, e o celebrareis como solenidade para o Senhor nas vossas gerações, com culto sempiterno.

te-ergo-quaesumus:
  from: do:horas/Sancti/07-01:Versum 3
  checksum: fvozpqdq
  rows:
    te-ergo:
      en: We therefore beseech Thee, help Thy servants.
      es: Te rogamos, pues, que socorras a tus siervos.
      pt: 'Nós Vos pedimos, pois: socorrei os vossos servos.'

quos-pretioso-sanguine:
  from: do:horas/Sancti/07-01:Versum 3
  checksum: hnsgbopb
  rows:
    quos-pretioso:
      en: Whom Thou hast redeemed with Thy precious Blood.
      es: A quienes redimiste con tu preciosa Sangre.
      pt: Que remistes com o vosso precioso Sangue.

simeon-iustus-et-timoratus:
  from: do:horas/Sancti/02-02:Ant Laudes
  checksum: gkqjwsqt
  rows:
    simeon-iustus:
      en: Simeon, just and God-fearing, waited for the redemption of Israel, and the Holy Ghost was in him.
      es: Simeón, justo y temeroso de Dios, esperaba la redención de Israel, y el Espíritu Santo estaba en él.
      pt: Simeão, justo e temente a Deus, esperava a redenção de Israel, e o Espírito Santo estava nele.

responsum-accepit-simeon-visurum:
  from: do:horas/Sancti/02-02:Ant Laudes
  checksum: eookokcf
  rows:
    responsum-accepit:
      en: Simeon received an answer from the Holy Ghost, that he would not see death until he had seen the Lord.
      es: Simeón recibió del Espíritu Santo la respuesta de que no vería la muerte sin haber visto al Señor.
      pt: Simeão recebeu do Espírito Santo a resposta de que não veria a morte sem ter visto o Senhor.

accipiens-simeon-puerum:
  from: do:horas/Sancti/02-02:Ant Laudes
  checksum: kochncdl
  rows:
    accipiens-simeon:
      en: Simeon, taking the Child in his hands, gave thanks and blessed the Lord.
      es: Simeón, tomando al Niño en sus manos, bendijo al Señor dando gracias.
      pt: Simeão, tomando o Menino nas mãos, bendisse o Senhor, dando graças.

obtulerunt-pro-eo-domino:
  from: do:horas/Sancti/02-02:Ant Laudes
  checksum: kuqpclor
  rows:
    obtulerunt-pro:
      en: They offered for Him to the Lord a pair of turtle doves, or two young pigeons.
      es: Ofrecieron por Él al Señor un par de tórtolas o dos pichones.
      pt: Ofereceram por Ele ao Senhor um par de rolinhas ou dois pombinhos.

cum-inducerent-puerum:
  from: do:horas/Sancti/02-02:Ant 2
  checksum: fkzxkrbk
  rows:
    cum-inducerent:
      en: 'When His parents brought in the Child Jesus, Simeon took Him into his arms, and blessed God, saying: Now Thou dost dismiss Thy servant in peace.'
      es: 'Cuando sus padres entraban con el niño Jesús, Simeón lo tomó en sus brazos y bendijo a Dios, diciendo: Ahora dejas ir a tu siervo en paz.'
      pt: 'Quando os pais entravam com o menino Jesus, Simeão o tomou nos braços e bendisse a Deus, dizendo: Agora deixais ir o vosso servo em paz.'

hodie-beata-virgo:
  from: do:horas/Sancti/02-02:Ant 3
  checksum: llmnhawv
  rows:
    hodie-beata:
      en: This day the blessed Virgin Mary presented the Child Jesus in the temple, and Simeon, filled with the Holy Ghost, took Him into his arms, and blessed God for ever.
      es: Hoy la bienaventurada Virgen María presentó al niño Jesús en el templo, y Simeón, lleno del Espíritu Santo, lo tomó en sus brazos y bendijo a Dios para siempre.
      pt: Hoje a bem-aventurada Virgem Maria apresentou o menino Jesus no templo, e Simeão, cheio do Espírito Santo, tomou-o nos braços e bendisse a Deus para sempre.

responsum-accepit-simeon-sancto:
  from: do:horas/Sancti/02-02:Versum 1
  checksum: geqeeawu
  rows:
    responsum-accepit:
      en: Simeon received an answer from the Holy Ghost.
      es: Simeón recibió del Espíritu Santo una respuesta.
      pt: Simeão recebeu do Espírito Santo uma resposta.

non-visurum-se-mortem:
  from: do:horas/Sancti/02-02:Versum 1
  checksum: sjmdguyx
  rows:
    non-visurum:
      en: That he would not see death until he had seen the Christ of the Lord.
      es: Que no vería la muerte sin haber visto al Cristo del Señor.
      pt: Que não veria a morte sem ter visto o Cristo do Senhor.

assumpsit-iesus-petrum:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: spshhhrn
  rows:
    assumpsit-iesus:
      en: Jesus took Peter, and James, and John his brother, and led them up into a high mountain apart, and was transfigured before them.
      es: Tomó Jesús a Pedro, a Santiago y a Juan, su hermano, y los llevó aparte a un monte alto, y se transfiguró ante ellos.
      pt: Jesus tomou consigo Pedro, Tiago e João, seu irmão, e os levou à parte a um alto monte, e transfigurou-se diante deles.

resplenduit-facies-eius:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: eohdirzu
  rows:
    resplenduit-facies:
      ends: nix
      en: His face did shine as the sun, and His garments became white as snow.
      es: Su rostro resplandeció como el sol, y sus vestidos se volvieron blancos como la nieve.
      pt: A sua face resplandeceu como o sol, e as suas vestes se tornaram brancas como a neve.

et-ecce-apparuerunt:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: nmkgkvnz
  rows:
    et-ecce:
      en: And behold, there appeared to them Moses and Elias, talking with Jesus.
      es: Y he aquí que se les aparecieron Moisés y Elías, hablando con Jesús.
      pt: E eis que lhes apareceram Moisés e Elias, falando com Jesus.

respondens-autem-petrus:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: jkuplvyv
  rows:
    respondens-autem:
      en: 'And Peter, answering, said to Jesus: Lord, it is good for us to be here.'
      es: 'Y Pedro, tomando la palabra, dijo a Jesús: Señor, bueno es que estemos aquí.'
      pt: 'E Pedro, tomando a palavra, disse a Jesus: Senhor, é bom estarmos aqui.'

adhuc-eo-loquente:
  from: do:horas/Sancti/08-06:Ant Vespera
  checksum: yychikrg
  rows:
    adhuc-eo:
      en: As he was yet speaking, behold, a bright cloud overshadowed them.
      es: Mientras él aún hablaba, he aquí que una nube luminosa los cubrió con su sombra.
      pt: Enquanto ele ainda falava, eis que uma nuvem luminosa os cobriu com a sua sombra.

et-ecce-vox-de-nube:
  from: do:horas/Sancti/08-06:Ant 2
  checksum: hwitfxdp
  rows:
    et-ecce:
      ends: audite
      en: 'And behold, a voice out of the cloud, saying: This is My beloved Son, in whom I am well pleased; hear ye Him.'
      es: 'Y he aquí una voz desde la nube, que decía: Este es mi Hijo amado, en quien me he complacido; escuchadlo.'
      pt: 'E eis uma voz da nuvem, que dizia: Este é o meu Filho amado, em quem pus o meu agrado; ouvi-o.'

corona-aurea-super:
  from: do:horas/Sancti/08-06:Versum 2
  checksum: bhhvkppz
  rows:
    corona-aurea:
      en: A crown of gold upon His head.
      es: Una corona de oro sobre su cabeza.
      pt: Uma coroa de ouro sobre a sua cabeça.

expressa-signo-sanctitatis:
  from: do:horas/Sancti/08-06:Versum 2
  checksum: mtcujuty
  rows:
    expressa-signo:
      en: Engraved with the sign of holiness, of glory, and of honour.
      es: Marcada con el sello de la santidad, de la gloria y del honor.
      pt: Marcada com o selo da santidade, da glória e da honra.

et-audientes-discipuli:
  from: do:horas/Sancti/08-06:Ant 3
  checksum: svjvhszh
  rows:
    et-audientes:
      ends: timere
      en: 'And the disciples, hearing it, fell upon their face, and were very much afraid; and Jesus came and touched them, and said to them: Arise, and fear not.'
      es: 'Y al oírlo, los discípulos cayeron sobre su rostro y tuvieron gran temor; y Jesús se acercó, y los tocó, y les dijo: Levantaos y no temáis.'
      pt: 'E, ao ouvir isso, os discípulos caíram com o rosto em terra e tiveram muito medo; e Jesus se aproximou, tocou-os e lhes disse: Levantai-vos e não temais.'

gloriosus-apparuisti-in-conspectu:
  from: do:horas/Sancti/08-06:Versum 1
  checksum: mczwwhjt
  rows:
    gloriosus-apparuisti:
      en: Thou hast appeared glorious in the sight of the Lord.
      es: Apareciste glorioso en presencia del Señor.
      pt: Aparecestes glorioso na presença do Senhor.

propterea-decorem-induit:
  from: do:horas/Sancti/08-06:Versum 1
  checksum: ueqtrlyg
  rows:
    propterea-decorem:
      en: Therefore the Lord hath clothed Thee with beauty.
      es: Por eso el Señor te vistió de hermosura.
      pt: Por isso o Senhor Vos revestiu de beleza.
