- in: bible:Cant 2:10
  language: pt
  reason: Misprint.
  find: 'minha: pomba'
  replace: minha, pomba
- in: bible:Cant 2:13
  language: pt
  reason: Misses the Latin.
  find: começou a dar
  replace: deu
- in: bible:Cant 2:14
  language: pt
  reason: Old spelling.
  find: dentro nos
  replace: dentro dos
- { in: bible:Cant 2:14, language: pt, reason: A gloss., find: tu nas, replace: nas }
- { in: bible:Cant 2:14, language: pt, reason: A gloss., find: muro cerrado, replace: muro }
- { in: bible:Cant 3:3, language: pt, reason: Misses the Latin., find: rondam, replace: vigiam }
- in: bible:Cant 3:4
  language: pt
  reason: As in the Lisbon printing.
  find: e agarrar-me-ei a ele
  replace: aferrei dele
- in: bible:Cant 3:5
  language: pt
  reason: As in the Lisbon printing.
  find: o descanso
  replace: o seu descanso
- { in: bible:Cant 3:5, language: pt, reason: A gloss., find: se queira erguer, replace: queira }
- in: bible:Cant 6:8
  language: pt
  reason: A gloss.
  find: lhe deram muitos louvores
  replace: a louvaram
- in: bible:Cant 8:6
  language: pt
  reason: As in the Lisbon printing.
  find: como selo
  replace: como um selo
- in: bible:Cant 8:6
  language: pt
  reason: Old usage that now misleads.
  find: valente
  replace: forte
- { in: bible:Cant 8:6, language: pt, reason: A gloss., find: zelo do amor, replace: zelo }
- in: bible:Cant 8:7
  language: pt
  reason: A gloss.
  find: terão força para a afogar
  replace: a afogarão
- in: bible:Cant 8:7
  language: pt
  reason: Misses the Latin.
  find: como se não tivera dado nada
  replace: como se nada fossem
- in: bible:Eccli 15:1
  language: pt
  reason: Misses the Latin.
  find: lançará mão da sabedoria
  replace: a alcançará
- in: bible:Eccli 15:3
  language: pt
  reason: Misses the Latin.
  find: ficará incontrastável
  replace: não se dobrará
- in: bible:Eccli 15:4
  language: pt
  reason: Old usage that now misleads.
  find: tê-lo-á da sua mão
  replace: sustentá-lo-á
- in: bible:Eccli 15:5
  language: pt
  reason: As in the Lisbon printing.
  find: da sabedoria
  replace: de sabedoria
- in: bible:Eccli 15:5
  language: pt
  reason: Old usage that now misleads.
  find: dum hábito
  replace: duma veste
- in: bible:Eccli 24:5
  language: pt
  reason: Misprint.
  find: Altíssimo a
  replace: Altíssimo, a
- in: bible:Eccli 24:16
  language: pt
  reason: Misses the Latin.
  find: nesta porção
  replace: na porção
- { in: bible:Eccli 24:17, language: pt, reason: A gloss., find: Crescendo me, replace: Eu me }
- in: bible:Eccli 24:18
  language: pt
  reason: Misses the Latin.
  find: lancei em alto os meus ramos,
  replace: me elevei
- in: bible:Eccli 24:30
  language: pt
  reason: Misses the Latin.
  find: obram por mim
  replace: agem em mim
- in: bible:Eccli 24:31
  language: pt
  reason: Old usage that now misleads.
  find: esclarecem
  replace: dão a conhecer
- in: bible:Eccli 31:10
  language: pt
  reason: A gloss.
  find: a lei de Deus, e não a
  replace: e não
- in: bible:Eccli 36:2
  language: pt
  reason: As in the Lisbon printing.
  find: tuas grandes
  replace: grandezas das tuas
- in: bible:Eccli 36:2
  language: pt
  reason: Old usage that now misleads.
  find: se desenganem
  replace: conheçam
- in: bible:Eccli 36:3
  language: pt
  reason: Misses the Latin.
  find: experimentem
  replace: vejam
- { in: bible:Eccli 36:4, language: pt, reason: Misprint., find: nele., replace: 'neles,' }
- { in: bible:Eccli 36:5, language: pt, reason: Misprint., find: Para que, replace: para que }
- in: bible:Eccli 36:5
  language: pt
  reason: A gloss.
  find: tenham de ti o devido conhecimento
  replace: te conheçam
- in: bible:Eccli 36:10
  language: pt
  reason: As in the Lisbon printing.
  find: lembra-te
  replace: e lembra-te
- in: bible:Eccli 36:18
  language: pt
  reason: A gloss.
  find: merecido galardão
  replace: galardão
- in: bible:Eccli 39:11
  language: pt
  reason: Misses the Latin.
  find: doutrina que aprendeu
  replace: disciplina da sua doutrina
- in: bible:Eccli 39:12
  language: pt
  reason: Old usage that now misleads.
  find: Uniformemente louvarão
  replace: Louvarão
- in: bible:Eccli 39:12
  language: pt
  reason: Misses the Latin.
  find: ficará no esquecimento
  replace: será apagada
- in: bible:Eccli 39:13
  language: pt
  reason: Misses the Latin.
  find: se repetirá
  replace: será procurado
- in: bible:Eccli 44:2
  language: pt
  reason: A gloss.
  find: magnificência do seu poder
  replace: sua magnificência
- in: bible:Eccli 44:4
  language: pt
  reason: Old usage that now misleads.
  find: avisos mui santos
  replace: conselhos santíssimos
- in: bible:Eccli 44:5
  language: pt
  reason: Misses the Latin.
  find: acharam a arte das consonâncias
  replace: buscaram as melodias
- in: bible:Eccli 44:6
  language: pt
  reason: Old usage that now misleads.
  find: solícitos do decoro
  replace: zelosos da beleza
- in: bible:Eccli 44:7
  language: pt
  reason: Misprint.
  find: das gerações
  replace: nas gerações
- in: bible:Eccli 44:7
  language: pt
  reason: Misses the Latin.
  find: ainda hoje são louvados pelo que fizeram em sua vida
  replace: nos seus dias são louvados
- in: bible:Eccli 44:8
  language: pt
  reason: A gloss.
  find: depois da sua morte um grande nome, que renova
  replace: um nome, para se narrarem
- in: bible:Eccli 44:14
  language: pt
  reason: Misses the Latin.
  find: na sucessão de todos os séculos
  replace: de geração em geração
- in: bible:Eccli 51:1
  language: pt
  reason: As in the Lisbon printing.
  find: louvar-te-ei Deus
  replace: e louvar-te-ei, Deus
- in: bible:Eccli 51:3
  language: pt
  reason: Misses the Latin.
  find: te declaraste
  replace: te fizeste
- in: bible:Eccli 51:4
  language: pt
  reason: Misprint.
  find: devorarem.
  replace: devorarem,
- { in: bible:Eccli 51:5, language: pt, reason: Misprint., find: Das mãos, replace: das mãos }
- in: bible:Eccli 51:14
  language: pt
  reason: As in the Lisbon printing.
  find: ao Senhor pai
  replace: o Senhor, pai
- in: bible:Eccli 51:14
  language: pt
  reason: Misses the Latin.
  find: durante o reino
  replace: no tempo
- in: bible:Eccli 51:15
  language: pt
  reason: Misses the Latin.
  find: pois foi
  replace: e foi
- in: bible:Eccli 51:16
  language: pt
  reason: Misses the Latin.
  find: de aperto
  replace: iníquo
- in: bible:Prov 8:26
  language: pt
  reason: A gloss.
  find: tinha firmado o mundo sobre os seus polos
  replace: os polos do mundo
- { in: bible:Prov 8:29, language: pt, reason: Misprint., find: terra., replace: 'terra,' }
- { in: bible:Prov 8:30, language: pt, reason: Misprint., find: Estava, replace: estava }
- in: bible:Prov 8:32
  language: pt
  reason: A speech begins after this colon.
  find: bem-aventurados
  replace: Bem-aventurados
- { in: bible:Prov 8:34, language: pt, reason: Misprint., find: umbreiras, replace: ombreiras }
- in: bible:Prov 8:34
  language: pt
  reason: Old usage that now misleads.
  find: está feito espia
  replace: fica de guarda
- in: bible:Prov 8:35
  language: pt
  reason: Old usage that now misleads.
  find: haverá
  replace: alcançará
- in: bible:Prov 31:10
  language: pt
  reason: As in the Lisbon printing.
  find: últimos
  replace: mais remotos
- in: bible:Prov 31:10
  language: pt
  reason: A gloss.
  find: excede a tudo o que vem de remontadas distâncias
  replace: vem de longe
- in: bible:Prov 31:11
  language: pt
  reason: As in the Lisbon printing.
  find: nela a sua confiança
  replace: a sua confiança nela
- in: bible:Prov 31:13
  language: pt
  reason: Old usage that now misleads.
  find: indústria
  replace: habilidade
- in: bible:Prov 31:15
  language: pt
  reason: As in the Lisbon printing.
  find: levantou-se
  replace: se levantou
- in: bible:Prov 31:17
  language: pt
  reason: Old usage that now misleads.
  find: corroborou
  replace: fortaleceu
- in: bible:Prov 31:18
  language: pt
  reason: Old usage that now misleads.
  find: a sua negociação é boa
  replace: o seu negócio é bom
- in: bible:Prov 31:20
  language: pt
  reason: Misses the Latin.
  find: os seus braços
  replace: as suas palmas
- in: bible:Prov 31:21
  language: pt
  reason: Old usage that now misleads.
  find: vestidos forrados
  replace: vestes forradas
- in: bible:Prov 31:23
  language: pt
  reason: Misses the Latin.
  find: será ilustre na assembleia dos juízes
  replace: é ilustre às portas da cidade
- in: bible:Prov 31:23
  language: pt
  reason: Agrees with "é ilustre".
  find: estiver
  replace: está
- in: bible:Prov 31:25
  language: pt
  reason: Misses the Latin.
  find: é o de que ela se reveste
  replace: são a sua veste
- in: bible:Prov 31:31
  language: pt
  reason: Misses the Latin.
  find: na assembleia dos juízes
  replace: às portas da cidade
- { in: bible:Sap 3:1, language: pt, reason: Misprint., find: Deus. e, replace: 'Deus, e' }
- in: bible:Sap 3:5
  language: pt
  reason: Old usage that now misleads.
  find: Vexados
  replace: Afligidos
- in: bible:Sap 3:8
  language: pt
  reason: As in the Lisbon printing.
  find: dominarão
  replace: e dominarão
- in: bible:Sap 4:7
  language: pt
  reason: As in the Lisbon printing.
  find: seja acometido pela morte repentina
  replace: for colhido de uma apressada morte
- in: bible:Sap 4:7
  language: pt
  reason: As in the Lisbon printing.
  find: descanso
  replace: refrigério
- in: bible:Sap 4:11
  language: pt
  reason: Misses the Latin.
  find: não seduzisse a sua alma o aparente
  replace: o fingimento não seduzisse a sua alma
- in: bible:Sap 4:12
  language: pt
  reason: Old usage that now misleads.
  find: inépcias
  replace: frivolidades
- in: bible:Sap 4:13
  language: pt
  reason: Misses the Latin.
  find: Tendo vivido pouco
  replace: Consumado em pouco tempo
- in: bible:Sap 4:13
  language: pt
  reason: Old usage that now misleads.
  find: larga
  replace: longa
- in: bible:Sap 5:1
  language: pt
  reason: Old usage that now misleads.
  find: afoiteza
  replace: constância
- in: bible:Sap 5:18
  language: pt
  reason: Misses the Latin.
  find: se vestirá de todas as suas armas
  replace: tomará a armadura
- in: bible:Sap 5:19
  language: pt
  reason: Misses the Latin.
  find: a inteireza do seu juízo
  replace: o juízo certo
- in: bible:Sap 7:7
  language: pt
  reason: As in the Lisbon printing.
  find: invoquei
  replace: e invoquei
- in: bible:Sap 7:9
  language: pt
  reason: Old usage that now misleads.
  find: uma pouca
  replace: um pouco
- in: bible:Sap 10:10
  language: pt
  reason: Misses the Latin.
  find: recompensou
  replace: levou a bom termo
- in: bible:Sap 10:11
  language: pt
  reason: Misses the Latin.
  find: violentavam
  replace: cercavam
- in: bible:Sap 10:12
  language: pt
  reason: Old usage that now misleads.
  find: assegurou
  replace: defendeu
- in: bible:Sap 10:14
  language: pt
  reason: Old usage that now misleads.
  find: convenceu de mentirosos aos
  replace: mostrou serem mentirosos os
- in: bible:Sap 10:19
  language: pt
  reason: Misses the Latin.
  find: sepultou
  replace: afundou
- in: bible:Sap 10:19
  language: pt
  reason: Misses the Latin.
  find: e tirou-os
  replace: e a eles tirou
- in: bible:Sap 10:20
  language: pt
  reason: Misprint.
  find: Santo Nome
  replace: santo nome
- { in: bible:Sap 10:20, language: pt, reason: Misprint., find: Mão, replace: mão }
- in: bible:Sap 10:20
  language: pt
  reason: A gloss.
  find: com os seus cânticos engrandeceram
  replace: cantaram
- in: bible:Sap 10:20
  language: pt
  reason: Old usage that now misleads.
  find: todos uniformemente
  replace: juntos
