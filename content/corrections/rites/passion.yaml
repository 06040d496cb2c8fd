# The Passion according to St John, on Good Friday.

- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'íterum Pilátus foras, et dixit'
  replace: 'íterum Pilátus foras, et dicit'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'non loquéris'
  replace: 'non lóqueris'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'ergo - quóniam Parascéve erat - ut'
  replace: 'ergo (quóniam Parascéve erat), ut'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: '- erat enim magnus dies ille sábbati -'
  replace: '(erat enim magnus dies ille sábbati),'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Arimathǽa eo'
  replace: 'Arimathǽa, eo'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: ' J. '
  replace: "\nJ. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: ' C. '
  replace: "\nC. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: ' S. '
  replace: "\nS. "
  reason: Each voice of the Passion begins a line

- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'J. I am He; they'
  replace: 'I am He; they'
  reason: These words are the narrator’s
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'shall be: that the Scripture'
  replace: 'shall be. C. That the Scripture'
  reason: These words are the narrator’s
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'the Jews because it was'
  replace: 'the Jews, because it was'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'day for that was a great Sabbath day,'
  replace: 'day (for that was a great Sabbath day),'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'Arimathea because'
  replace: 'Arimathea, because'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'the Jews besought'
  replace: 'the Jews, besought'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'also came he who'
  replace: 'also came, he who'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'a part and also'
  replace: 'a part, and also'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: ' J. '
  replace: "\nJ. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: ' C. '
  replace: "\nC. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: ' S. '
  replace: "\nS. "
  reason: Each voice of the Passion begins a line

- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: 'soltarte y potestad para crucificarte'
  replace: 'crucificarte y potestad para soltarte'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: 'J. Yo soy, retrocedieron'
  replace: 'Yo soy, retrocedieron'
  reason: These words are the narrator’s
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: ' (Aquí todos se arrodillan y se detienen unos momentos.) '
  replace: "\n"
  reason: A rubric stands inside the reading
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: ' J. '
  replace: "\nJ. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: ' C. '
  replace: "\nC. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: ' S. '
  replace: "\nS. "
  reason: Each voice of the Passion begins a line

- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'corrente do Cédron'
  replace: 'torrente do Cédron'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'que deu meu Pai'
  replace: 'que meu Pai me deu'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Então a corte'
  replace: 'Então a coorte'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'satélites'
  replace: 'guardas'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Simão-Pedro'
  replace: 'Simão Pedro'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'do pontífice, saiu, falou'
  replace: 'do pontífice, entrou com Jesus no pátio do pontífice. Pedro, porém, ficou fora, à porta. Então o outro discípulo, conhecido do pontífice, saiu, falou'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'acutilou'
  replace: 'feriu'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'archotes'
  replace: 'tochas'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'deitemos sortes'
  replace: 'lancemos sortes'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'deitaram sortes'
  replace: 'lançaram sortes'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Jesus lhe não'
  replace: 'Jesus não lhe'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Lhe não quebraram'
  replace: 'não Lhe quebraram'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'te não vi'
  replace: 'não te vi'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'se não contaminassem'
  replace: 'não se contaminassem'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Porque me interrogas'
  replace: 'Por que me interrogas'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'porque me bates'
  replace: 'por que me bates'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'judeu? vosso'
  replace: 'judeu? Vosso'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'sois Rei»'
  replace: 'sois Rei?»'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'que procura a verdade'
  replace: 'que é da verdade'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'açoitar Jesus, Os'
  replace: 'açoitar Jesus. Os'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'teríeis em mim, se vos não fora dado pelo'
  replace: 'terias sobre mim, se não te fosse dado do'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'César», Ouvindo'
  replace: "César».\nC. Ouvindo"
  reason: These words are the narrator’s
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'tomaram-Lhe os vestidos e dividiram-nos'
  replace: 'os soldados tomaram-Lhe as vestes e dividiram-nas'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'os meus vestidos'
  replace: 'as minhas vestes'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Ele preferia'
  replace: 'Ele amava'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'o teu Filho!'
  replace: 'o teu filho!'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'dos meus ossos'
  replace: 'dos seus ossos'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'no princípio da noite viera procurar Jesus'
  replace: 'antes viera procurar Jesus de noite'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'libras de preço'
  replace: 'libras'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: ' J. '
  replace: "\nJ. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: ' C. '
  replace: "\nC. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: ' S. «'
  replace: "\nS. «"
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: Caiphas was high priest that year, not Annas.
  find: Caifás e pontífice
  replace: Caifás, o pontífice
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: The Hebrew is the name, not its meaning.
  find: em hebreu significa
  replace: em hebreu se diz
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: The words are not in the Latin.
  find: um lugar, fora da cidade, chamado
  replace: um lugar chamado
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: It mistakes the sense of the Latin.
  find: para que lhe deis crédito
  replace: para que também vós creiais
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: It mistakes the sense of the Latin.
  find: mais que morra um só homem, do que todo o povo
  replace: que um só homem morra pelo povo
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: It mistakes the sense of the Latin.
  find: porque se diz Filho
  replace: porque se fez Filho
