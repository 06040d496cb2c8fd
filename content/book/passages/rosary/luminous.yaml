# The Luminous Mysteries. The meditations are our own, and model-written.

rosary/mystery/baptism:
  - id: heading
    style: heading
    la: Baptísma in Iordáne
    en: The Baptism in the Jordan
    es: El Bautismo en el Jordán
    pt: O Batismo no Jordão
  - { id: citation, style: citation, la: 'Matth 3:13-17' }
  - id: meditation-1
    la: null
    en: John calls the people to repent. Jesus, who has no sin, takes his place among sinners.
    es: Juan llama al pueblo a la conversión. Jesús, que no tiene pecado, se pone entre los pecadores.
    pt: João chama o povo à conversão. Jesus, que não tem pecado, coloca-se entre os pecadores.
  - id: meditation-2
    la: null
    en: John knows himself unworthy, yet does as Jesus asks. True humility obeys.
    es: Juan se sabe indigno, pero hace lo que Jesús le pide. La verdadera humildad obedece.
    pt: João sabe que é indigno, mas faz o que Jesus pede. A verdadeira humildade obedece.
  - id: meditation-3
    la: null
    en: Christ goes down into the river, and makes holy the waters in which we are born again.
    es: Cristo baja al río y santifica las aguas en las que nacemos de nuevo.
    pt: Cristo desce ao rio e santifica as águas em que nascemos de novo.
  - id: meditation-4
    la: null
    en: The heavens open and the Spirit comes down like a dove. The Anointed One is shown to Israel.
    es: Se abren los cielos y el Espíritu baja como una paloma. El Ungido se manifiesta a Israel.
    pt: Os céus se abrem e o Espírito desce como pomba. O Ungido se manifesta a Israel.
  - id: meditation-5
    la: null
    en: The Father declares him his beloved Son. By baptism we too are made children of that Father.
    es: El Padre lo proclama su Hijo amado. Por el bautismo, también nosotros somos hechos hijos de ese Padre.
    pt: O Pai o proclama seu Filho amado. Pelo batismo, também nós nos tornamos filhos desse Pai.

rosary/mystery/cana:
  - id: heading
    style: heading
    la: Núptiæ in Cana
    en: The Wedding at Cana
    es: Las bodas de Caná
    pt: As bodas de Caná
  - { id: citation, style: citation, la: 'Ioann 2:1-11' }
  - id: meditation-1
    la: null
    en: Jesus comes to a wedding with his disciples. By his presence he blesses the love of husband and wife.
    es: Jesús acude a una boda con sus discípulos. Con su presencia bendice el amor de los esposos.
    pt: Jesus vai a um casamento com os discípulos. Com sua presença, abençoa o amor dos esposos.
  - id: meditation-2
    la: null
    en: Mary sees that the wine has failed. She simply lays the need before her Son.
    es: María advierte que falta el vino. Con sencillez, presenta la necesidad a su Hijo.
    pt: Maria percebe que o vinho acabou. Com simplicidade, apresenta a necessidade ao Filho.
  - id: meditation-3
    la: null
    en: She tells the servants to do whatever he says. She has no other counsel for us.
    es: Dice a los sirvientes que hagan lo que él les diga. No tiene otro consejo para nosotros.
    pt: Ela diz aos serventes que façam tudo o que ele disser. Não tem outro conselho para nós.
  - id: meditation-4
    la: null
    en: The servants fill the jars to the brim. They bring only water; Christ makes it the best wine.
    es: Los sirvientes llenan las tinajas hasta el borde. Ellos solo traen agua; Cristo la convierte en el mejor vino.
    pt: Os serventes enchem as talhas até a borda. Trazem apenas água; Cristo faz dela o melhor vinho.
  - id: meditation-5
    la: null
    en: In this first sign he shows his glory, and his disciples believe. It points to the hour when he will give himself.
    es: En este primer signo muestra su gloria, y sus discípulos creen. Así anuncia la hora en que se entregará a sí mismo.
    pt: Neste primeiro sinal ele mostra sua glória, e os discípulos creem. Assim anuncia a hora em que entregará a si mesmo.

rosary/mystery/kingdom:
  - id: heading
    style: heading
    la: Prædicátio regni
    en: The Proclamation of the Kingdom
    es: El anuncio del Reino
    pt: O anúncio do Reino
  - { id: citation, style: citation, la: 'Marc 1:14-15' }
  - id: meditation-1
    la: null
    en: Jesus comes into Galilee to announce that God’s kingdom is near. The long waiting is over.
    es: Jesús llega a Galilea anunciando que el Reino de Dios está cerca. La larga espera ha terminado.
    pt: Jesus chega à Galileia anunciando que o Reino de Deus está próximo. A longa espera terminou.
  - id: meditation-2
    la: null
    en: He asks us to repent and believe the Gospel. Each day we may turn to him afresh.
    es: Nos pide convertirnos y creer en el Evangelio. Cada día podemos volver a él.
    pt: Ele nos pede conversão e fé no Evangelho. A cada dia podemos voltar para ele.
  - id: meditation-3
    la: null
    en: He calls fishermen at their nets, and they leave everything to follow. He calls us too by name.
    es: Llama a unos pescadores junto a sus redes, y ellos lo dejan todo por seguirlo. También a nosotros nos llama por nuestro nombre.
    pt: Ele chama pescadores junto às redes, e eles deixam tudo para segui-lo. Também a nós ele chama pelo nome.
  - id: meditation-4
    la: null
    en: He blesses the poor, the meek and the merciful. His kingdom grows quietly, like a seed.
    es: Llama dichosos a los pobres, a los mansos y a los misericordiosos. Su Reino crece en silencio, como una semilla.
    pt: Ele proclama felizes os pobres, os mansos e os misericordiosos. Seu Reino cresce em silêncio, como uma semente.
  - id: meditation-5
    la: null
    en: He heals the sick and forgives sinners. That same mercy waits for us in confession.
    es: Cura a los enfermos y perdona a los pecadores. Esa misma misericordia nos espera en la confesión.
    pt: Ele cura os doentes e perdoa os pecadores. Essa mesma misericórdia nos espera na confissão.

rosary/mystery/transfiguration:
  - id: heading
    style: heading
    la: Transfigurátio
    en: The Transfiguration
    es: La Transfiguración
    pt: A Transfiguração
  - { id: citation, style: citation, la: 'Luc 9:28-36' }
  - id: meditation-1
    la: null
    en: Jesus leads Peter, James and John up a mountain to pray. He draws us too away from the noise.
    es: Jesús lleva a Pedro, a Santiago y a Juan a un monte para orar. También a nosotros nos aparta del ruido.
    pt: Jesus leva Pedro, Tiago e João a um monte para rezar. Também a nós ele afasta do barulho.
  - id: meditation-2
    la: null
    en: His face shines and his clothes grow dazzling white. They glimpse the glory that was always his.
    es: Su rostro brilla y sus vestidos resplandecen de blancura. Ellos vislumbran la gloria que siempre fue suya.
    pt: Seu rosto brilha e suas vestes resplandecem de brancura. Eles vislumbram a glória que sempre foi dele.
  - id: meditation-3
    la: null
    en: Moses and Elijah speak with him of his coming death. The Law and the prophets lead to the Cross.
    es: Moisés y Elías hablan con él de su muerte cercana. La Ley y los profetas conducen a la cruz.
    pt: Moisés e Elias falam com ele de sua morte próxima. A Lei e os profetas conduzem à cruz.
  - id: meditation-4
    la: null
    en: 'Peter would build three tents and stay. From the cloud the Father asks one thing: listen to his Son.'
    es: 'Pedro querría hacer tres tiendas y quedarse. Desde la nube, el Padre pide una sola cosa: escuchar a su Hijo.'
    pt: 'Pedro quer armar três tendas e ficar. Da nuvem, o Pai pede uma só coisa: que escutem o seu Filho.'
  - id: meditation-5
    la: null
    en: The vision passes, and they see Jesus alone. He goes down the mountain with them, towards Jerusalem.
    es: Pasa la visión y ven a Jesús solo. Él baja del monte con ellos, camino de Jerusalén.
    pt: A visão passa, e eles veem somente Jesus. Ele desce o monte com eles, a caminho de Jerusalém.

rosary/mystery/eucharist:
  - id: heading
    style: heading
    la: Institútio Eucharístiæ
    en: The Institution of the Eucharist
    es: La institución de la Eucaristía
    pt: A instituição da Eucaristia
  - { id: citation, style: citation, la: 'Luc 22:14-20' }
  - id: meditation-1
    la: null
    en: Jesus has longed to eat this Passover with his friends. On the night of his betrayal, he loves them to the end.
    es: Jesús ha deseado comer esta Pascua con sus amigos. En la noche de la traición, los ama hasta el extremo.
    pt: Jesus desejou comer esta Páscoa com seus amigos. Na noite da traição, ama-os até o fim.
  - id: meditation-2
    la: null
    en: The Master kneels to wash their feet. Those who share his table must serve one another.
    es: El Maestro se arrodilla para lavarles los pies. Quienes comparten su mesa han de servirse unos a otros.
    pt: O Mestre se ajoelha para lhes lavar os pés. Quem partilha de sua mesa deve servir os irmãos.
  - id: meditation-3
    la: null
    en: He takes bread, and by his word it becomes his Body. He has nothing greater to give than himself.
    es: Toma el pan, que por su palabra se convierte en su Cuerpo. No tiene don más grande que darse a sí mismo.
    pt: Ele toma o pão, que por sua palavra se torna o seu Corpo. Não tem dom maior a oferecer do que a si mesmo.
  - id: meditation-4
    la: null
    en: He gives the chalice of his Blood, poured out to forgive sins. The sacrifice of Calvary is already on the table.
    es: Entrega el cáliz de su Sangre, derramada para perdonar los pecados. El sacrificio del Calvario está ya sobre la mesa.
    pt: Ele entrega o cálice do seu Sangue, derramado para perdoar os pecados. O sacrifício do Calvário já está sobre a mesa.
  - id: meditation-5
    la: null
    en: He bids the apostles do this in his memory. Through his priests he remains with us at every Mass.
    es: Manda a los apóstoles hacer esto en memoria suya. Por sus sacerdotes, permanece con nosotros en cada Misa.
    pt: Ele manda os apóstolos fazerem isto em sua memória. Por seus sacerdotes, permanece conosco em cada Missa.
