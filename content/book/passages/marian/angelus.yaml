marian/angelus:
  - { id: heading, style: heading, la: Ángelus Dómini, en: The Angelus, es: Ángelus, pt: O Anjo do Senhor }
  - { id: angelus, text: angelus-domini-nuntiavit, mark: versicle }
  - { id: angelus-2, text: et-concepit-de-spiritu, mark: response }
  - { id: first-ave, use: prayers/hail-mary }
  - id: ecce
    mark: versicle
    from: 'em:practices/angelus/flow.json:sections[0].options[0].sections[6].verses[0].v'
    es: He aquí la esclava del Señor.
    reword: &with-full-stop { la: { ',': . }, en: { ',': . }, pt: { ',': . } }
    checksum: xglbynro
  - id: fiat
    mark: response
    from: 'em:practices/angelus/flow.json:sections[0].options[0].sections[6].verses[0].r'
    es: Hágase en mí según tu palabra.
    # She is answering the angel.
    reword: { en: { Thy: thy }, pt: { Vossa: vossa } }
    checksum: tedstual
  - { id: second-ave, use: prayers/hail-mary }
  - id: bow
    style: rubric
    la: Hic genufléctitur, vel fit inclinátio.
    en: Here genuflect or bow.
    es: Aquí se hace una genuflexión o una inclinación.
    pt: Aqui se faz uma genuflexão ou uma inclinação.
  - id: verbum
    mark: versicle
    from: 'em:practices/angelus/flow.json:sections[0].options[0].sections[10].verses[0].v'
    es: Y el Verbo se hizo carne.
    reword: *with-full-stop
    checksum: elsznbst
  - id: habitavit
    mark: response
    from: 'em:practices/angelus/flow.json:sections[0].options[0].sections[10].verses[0].r'
    es: Y habitó entre nosotros.
    checksum: xnhneddr
  - { id: third-ave, use: prayers/hail-mary }
  - { id: ora, use: prayers/ora-pro-nobis }
  - { id: oremus, text: oremus }
  - { id: collect, text: gratiam-tuam-quaesumus-incarnationem }
