# The Sorrowful Mysteries. The meditations are our own, and model-written.

rosary/mystery/agony:
  - id: heading
    style: heading
    la: Agonía in horto
    en: The Agony in the Garden
    es: La oración en el huerto
    pt: A agonia no horto
  - { id: citation, style: citation, la: 'Luc 22:39-48' }
  - id: meditation-1
    la: null
    en: Jesus enters Gethsemane, sorrowful to the point of death. No fear of ours is strange to him.
    es: Jesús entra en Getsemaní con una tristeza de muerte. Ningún temor nuestro le es ajeno.
    pt: Jesus entra no Getsêmani numa tristeza mortal. Nenhum medo nosso lhe é estranho.
  - id: meditation-2
    la: null
    en: He asks that the cup may pass, and yet chooses his Father’s will. His obedience heals Adam’s refusal.
    es: Pide que pase el cáliz, pero elige la voluntad del Padre. Su obediencia sana la rebeldía de Adán.
    pt: Ele pede que o cálice se afaste, mas escolhe a vontade do Pai. Sua obediência cura a recusa de Adão.
  - id: meditation-3
    la: null
    en: His sweat falls like drops of blood. An angel strengthens him, and he prays the more earnestly.
    es: Su sudor cae como gotas de sangre. Un ángel lo conforta, y él ora con más insistencia.
    pt: Seu suor cai como gotas de sangue. Um anjo o conforta, e ele reza com mais insistência.
  - id: meditation-4
    la: null
    en: He finds his friends asleep. He still asks us to watch and pray with him for an hour.
    es: Encuentra dormidos a sus amigos. Aún nos pide velar y orar una hora con él.
    pt: Ele encontra os amigos dormindo. Ainda hoje nos pede que vigiemos e rezemos uma hora com ele.
  - id: meditation-5
    la: null
    en: Judas comes with a kiss. Jesus could escape, but he gives himself up freely for us.
    es: Judas llega con un beso. Jesús podría escapar, pero se entrega libremente por nosotros.
    pt: Judas chega com um beijo. Jesus poderia escapar, mas se entrega livremente por nós.

rosary/mystery/scourging:
  - id: heading
    style: heading
    la: Flagellátio
    en: The Scourging at the Pillar
    es: La flagelación
    pt: A flagelação
  - { id: citation, style: citation, la: 'Marc 15:1-15' }
  - id: meditation-1
    la: null
    en: Accused before Pilate, Jesus keeps silence. He leaves his cause in his Father’s hands.
    es: Acusado ante Pilato, Jesús calla. Deja su causa en manos del Padre.
    pt: Acusado diante de Pilatos, Jesus se cala. Deixa sua causa nas mãos do Pai.
  - id: meditation-2
    la: null
    en: Barabbas goes free and Jesus is bound. The innocent takes the place of the guilty, and so takes ours.
    es: Barrabás queda libre y Jesús, atado. El inocente ocupa el lugar del culpable, que es también el nuestro.
    pt: Barrabás sai livre e Jesus fica preso. O inocente toma o lugar do culpado, que é também o nosso.
  - id: meditation-3
    la: null
    en: Pilate finds no crime in him, yet has him scourged. The wish to please others can silence a conscience.
    es: Pilato no halla delito en él, y aun así lo manda azotar. El afán de agradar puede acallar una conciencia.
    pt: Pilatos não encontra nele crime algum, e mesmo assim manda açoitá-lo. O desejo de agradar pode calar uma consciência.
  - id: meditation-4
    la: null
    en: The lashes tear the body that Mary once cradled. By these wounds we are healed.
    es: Los azotes desgarran el cuerpo que María acunó. Por estas llagas somos curados.
    pt: Os açoites rasgam o corpo que Maria embalou. Por estas chagas somos curados.
  - id: meditation-5
    la: null
    en: He bears each blow without hatred. He is close to all who are beaten and abused.
    es: Soporta cada golpe sin odio. Está cerca de todos los golpeados y maltratados.
    pt: Ele suporta cada golpe sem ódio. Está perto de todos os que são agredidos e maltratados.

rosary/mystery/crowning-with-thorns:
  - id: heading
    style: heading
    la: Coronátio spinis
    en: The Crowning with Thorns
    es: La coronación de espinas
    pt: A coroação de espinhos
  - { id: citation, style: citation, la: 'Matth 27:27-31' }
  - id: meditation-1
    la: null
    en: The soldiers gather round and dress him in a scarlet cloak. He who clothes the lilies is clothed in scorn.
    es: Los soldados lo rodean y le ponen un manto escarlata. El que viste a los lirios es vestido de burla.
    pt: Os soldados o cercam e lhe põem um manto vermelho. Aquele que veste os lírios é vestido de escárnio.
  - id: meditation-2
    la: null
    en: They press thorns upon his head. He wears the curse of our fallen earth as his crown.
    es: Le clavan espinas en la cabeza. Lleva por corona la maldición de nuestra tierra caída.
    pt: Cravam-lhe espinhos na cabeça. Ele traz como coroa a maldição da nossa terra decaída.
  - id: meditation-3
    la: null
    en: They kneel and hail him as king, not knowing that it is true. We kneel, and mean it.
    es: Se arrodillan y lo saludan como rey, sin saber que lo es. Nosotros nos arrodillamos de corazón.
    pt: Ajoelham-se e o saúdam como rei, sem saber que é verdade. Nós nos ajoelhamos de coração.
  - id: meditation-4
    la: null
    en: They spit on him and strike him with the reed. His meekness is the cure for our pride.
    es: Le escupen y lo golpean con la caña. Su mansedumbre es el remedio de nuestra soberbia.
    pt: Cospem nele e o ferem com a vara. Sua mansidão é o remédio para o nosso orgulho.
  - id: meditation-5
    la: null
    en: 'Pilate shows him to the crowd: behold the man. In that bruised face we see how God loves us.'
    es: 'Pilato lo muestra a la multitud: aquí está el hombre. En ese rostro herido vemos cómo nos ama Dios.'
    pt: 'Pilatos o mostra à multidão: eis o homem. Nesse rosto ferido vemos como Deus nos ama.'

rosary/mystery/carrying-of-the-cross:
  - id: heading
    style: heading
    la: Baiulátio crucis
    en: The Carrying of the Cross
    es: Jesús con la cruz a cuestas
    pt: Jesus carrega a cruz
  - { id: citation, style: citation, la: 'Luc 23:26-32' }
  - id: meditation-1
    la: null
    en: Jesus takes the wood upon his shoulders, as Isaac once did. He is the Lamb that God provides.
    es: Jesús carga el leño sobre sus hombros, como un día Isaac. Él es el Cordero que Dios provee.
    pt: Jesus toma o lenho sobre os ombros, como outrora Isaac. Ele é o Cordeiro que Deus providencia.
  - id: meditation-2
    la: null
    en: Our sins weigh more than the beam. Worn out, he goes on step by step for love of us.
    es: Nuestros pecados pesan más que el madero. Agotado, sigue paso a paso por amor a nosotros.
    pt: Nossos pecados pesam mais que o madeiro. Exausto, ele segue passo a passo por amor de nós.
  - id: meditation-3
    la: null
    en: Simon of Cyrene is made to help. A burden he did not choose brings him close to Christ.
    es: Obligan a Simón de Cirene a ayudarlo. Una carga que no eligió lo acerca a Cristo.
    pt: Simão de Cirene é obrigado a ajudar. Um fardo que não escolheu o aproxima de Cristo.
  - id: meditation-4
    la: null
    en: The women of Jerusalem weep for him. Even now he thinks of them and of their children.
    es: Las mujeres de Jerusalén lloran por él. Aun ahora, él piensa en ellas y en sus hijos.
    pt: As mulheres de Jerusalém choram por ele. Mesmo agora, ele pensa nelas e em seus filhos.
  - id: meditation-5
    la: null
    en: Mary follows him all the way to Calvary. With her we learn to take up our cross each day.
    es: María lo sigue hasta el Calvario. Con ella aprendemos a tomar la cruz de cada día.
    pt: Maria o segue até o Calvário. Com ela aprendemos a tomar a cruz de cada dia.

rosary/mystery/crucifixion:
  - { id: heading, style: heading, la: Crucifíxio, en: The Crucifixion, es: La crucifixión, pt: A crucifixão }
  - { id: citation, style: citation, la: 'Luc 23:33-46' }
  - id: meditation-1
    la: null
    en: They nail him to the Cross, and he asks his Father to forgive them. He leaves no one out of that prayer.
    es: Lo clavan en la cruz, y él pide al Padre que los perdone. A nadie deja fuera de esa oración.
    pt: Pregam-no na cruz, e ele pede ao Pai que os perdoe. Não deixa ninguém fora dessa oração.
  - id: meditation-2
    la: null
    en: A dying thief asks to be remembered, and is promised paradise. While life lasts, it is not too late.
    es: Un ladrón moribundo le pide que se acuerde de él, y recibe la promesa del paraíso. Mientras hay vida, no es tarde.
    pt: Um ladrão agonizante pede para ser lembrado e recebe a promessa do paraíso. Enquanto há vida, não é tarde.
  - id: meditation-3
    la: null
    en: Mary stands by the Cross. In giving her to the beloved disciple, Jesus makes her our Mother.
    es: María está de pie junto a la cruz. Al confiarla al discípulo amado, Jesús nos la da por Madre.
    pt: Maria está de pé junto à cruz. Ao confiá-la ao discípulo amado, Jesus faz dela a nossa Mãe.
  - id: meditation-4
    la: null
    en: All is accomplished. He commends his spirit to the Father, and dies for the life of the world.
    es: Todo está cumplido. Encomienda su espíritu al Padre y muere por la vida del mundo.
    pt: Tudo está consumado. Ele entrega o espírito ao Pai e morre pela vida do mundo.
  - id: meditation-5
    la: null
    en: A lance opens his side, and blood and water flow. From his pierced Heart the Church is born.
    es: Una lanza le abre el costado, y brotan sangre y agua. De su Corazón traspasado nace la Iglesia.
    pt: Uma lança lhe abre o lado, e jorram sangue e água. Do seu Coração transpassado nasce a Igreja.
