# Parts of the Little Office that the source leaves in Latin.

- in: do:horas/Commune/C11:Hymnus Matutinum
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Aquele a quem terra, mar e astros
    Veneram, adoram e proclamam,
    O que rege a tríplice ordem do mundo,
    O seio de Maria O traz.
    _
    Aquele a quem a lua, o sol e tudo
    Servem ao longo dos tempos,
    Levam-No as entranhas de uma donzela,
    Banhadas da graça do céu.
    _
    Ditosa Mãe por tal dom:
    O seu supremo Artífice,
    Que tem o mundo na palma da mão,
    Encerrou-Se na arca do seu ventre.
    _
    Ditosa pelo anúncio do céu,
    Fecunda pelo Espírito Santo:
    Do seu seio veio à luz
    O Desejado das nações.
    _
    @Psalterium/Doxologies:Nat
- in: do:horas/Commune/C12A:Lectio1
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Deus enviou o Anjo Gabriel a Nazaré, cidade da Galileia, a uma virgem prometida em casamento a um homem de nome José, da casa de Davi; e a virgem chamava-se Maria. Entrando o Anjo onde ela estava, disse: Ave, cheia de graça, o Senhor está contigo; bendita és tu entre as mulheres.
- in: do:horas/Commune/C12A:Lectio2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Ao ouvi-lo, ela perturbou-se com a sua palavra, e refletia sobre o que seria aquela saudação. Disse-lhe então o Anjo: Não temas, Maria, pois encontraste graça junto de Deus. Eis que conceberás em teu seio e darás à luz um filho, e lhe darás o nome de Jesus. Ele será grande, e chamado Filho do Altíssimo; e o Senhor Deus lhe dará o trono de seu pai Davi. Reinará para sempre na casa de Jacó, e o seu reino não terá fim.
- in: do:horas/Commune/C12A:Lectio3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Maria disse então ao Anjo: Como se fará isto, se não conheço homem? E o Anjo lhe respondeu: O Espírito Santo virá sobre ti, e o poder do Altíssimo te cobrirá com a sua sombra. Por isso também o Santo que nascerá de ti será chamado Filho de Deus. E eis que Isabel, tua parenta, concebeu ela também um filho na velhice; e este é o sexto mês daquela que chamam estéril, porque nenhuma coisa será impossível para Deus. Disse então Maria: Eis a serva do Senhor; faça-se em mim conforme a tua palavra.
