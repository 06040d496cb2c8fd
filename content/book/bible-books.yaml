# The books of the Bible, as a citation names them. A citation may be written with a book's Latin name, its English
# name or one listed under `also`, with or without accents, stops and capitals, and with i or j.
# `folder` is where the pinned Bibles keep the book.

- { la: Gen, en: Genesis, es: Génesis, pt: Gênesis, also: [Gn], folder: genesis }
- { la: Exod, en: Exodus, es: Éxodo, pt: Êxodo, also: [Ex, Exodi], folder: exodo }
- { la: Levit, en: Leviticus, es: Levítico, pt: Levítico, also: [Lev, Lv], folder: levitico }
- { la: Num, en: Numbers, es: Números, pt: Números, also: [Nm], folder: numeros }
- { la: Deut, en: Deuteronomy, es: Deuteronomio, pt: Deuteronômio, also: [Dt], folder: deuteronomio }
- { la: Ios, en: Joshua, es: Josué, pt: Josué, also: [Josh], folder: josue }
- { la: Iudic, en: Judges, es: Jueces, pt: Juízes, also: [Judg], folder: juizes }
- { la: Ruth, en: Ruth, es: Rut, pt: Rute, folder: rute }
# The Vulgate counts four books of Kings, where today's Bibles have two of Samuel and two of Kings.
- { la: 1 Reg, en: 1 Kings (1 Samuel), es: 1 Reyes (1 Samuel), pt: 1 Reis (1 Samuel), also: [1 Sam], folder: 1-samuel }
- { la: 2 Reg, en: 2 Kings (2 Samuel), es: 2 Reyes (2 Samuel), pt: 2 Reis (2 Samuel), also: [2 Sam], folder: 2-samuel }
- {
    la: 3 Reg,
    en: 3 Kings (1 Kings),
    es: 3 Reyes (1 Reyes),
    pt: 3 Reis (1 Reis),
    also: [3 Kgs, 3 Kings],
    folder: 1-reis,
  }
- {
    la: 4 Reg,
    en: 4 Kings (2 Kings),
    es: 4 Reyes (2 Reyes),
    pt: 4 Reis (2 Reis),
    also: [4 Kgs, 4 Kings],
    folder: 2-reis,
  }
- { la: 1 Par, en: 1 Chronicles, es: 1 Crónicas, pt: 1 Crônicas, also: [1 Chr], folder: 1-cronicas }
- { la: 2 Par, en: 2 Chronicles, es: 2 Crónicas, pt: 2 Crônicas, also: [2 Chr], folder: 2-cronicas }
- { la: 1 Esdr, en: Ezra, es: Esdras, pt: Esdras, folder: esdras }
- { la: 2 Esdr, en: Nehemiah, es: Nehemías, pt: Neemias, also: [Neh], folder: neemias }
- { la: 3 Esdr, en: 3 Esdras, es: 3 Esdras, pt: 3 Esdras }
- { la: 4 Esdr, en: 4 Esdras, es: 4 Esdras, pt: 4 Esdras }
- { la: Tob, en: Tobit, es: Tobías, pt: Tobias, folder: tobias }
- { la: Iudith, en: Judith, es: Judit, pt: Judite, also: [Jdt], folder: judite }
- { la: Esth, en: Esther, es: Ester, pt: Ester, folder: ester }
- { la: Iob, en: Job, es: Job, pt: Jó, folder: jo }
- { la: Ps, en: Ps, es: Sal, pt: Sl, also: [Psalm, Psalmus], folder: salmos }
- { la: Prov, en: Proverbs, es: Proverbios, pt: Provérbios, folder: proverbios }
- { la: Ecclesiastes, en: Ecclesiastes, es: Eclesiastés, pt: Eclesiastes, also: [Qoh], folder: eclesiastes }
- { la: Cant, en: Song of Songs, es: Cantares, pt: Cânticos, also: [Song], folder: cantico-dos-canticos }
- { la: Sap, en: Wisdom, es: Sabiduría, pt: Sabedoria, also: [Wis], folder: sabedoria }
# The Missal never reads Ecclesiastes: in the sources, "Eccl" and "Eccles" stand for this book.
- {
    la: Eccli,
    en: Ecclesiasticus,
    es: Eclesiástico,
    pt: Eclesiástico,
    also: [Eccl, Eccle, Eccles, Ecclus, Sir],
    folder: eclesiastico,
  }
- { la: Isai, en: Isaiah, es: Isaías, pt: Isaías, also: [Is, Isa], folder: isaias }
- { la: Ier, en: Jeremiah, es: Jeremías, pt: Jeremias, also: [Jerem], folder: jeremias }
- { la: Thren, en: Lamentations, es: Lamentaciones, pt: Lamentações, also: [Lam], folder: lamentacoes }
- { la: Bar, en: Baruch, es: Baruc, pt: Baruc, folder: baruc }
- { la: Ezech, en: Ezekiel, es: Ezequiel, pt: Ezequiel, also: [Ez, Ezec, Ezek], folder: ezequiel }
- { la: Dan, en: Daniel, es: Daniel, pt: Daniel, folder: daniel }
- { la: Osee, en: Hosea, es: Oseas, pt: Oseias, also: [Os, Hos], folder: oseias }
- { la: Ioël, en: Joel, es: Joel, pt: Joel, folder: joel }
- { la: Amos, en: Amos, es: Amós, pt: Amós, folder: amos }
- { la: Abd, en: Obadiah, es: Abdías, pt: Abdias, folder: abdias }
- { la: Ion, en: Jonah, es: Jonás, pt: Jonas, also: [Jonæ], folder: jonas }
- { la: Mich, en: Micah, es: Miqueas, pt: Miqueias, also: [Mic], folder: miqueias }
- { la: Nah, en: Nahum, es: Nahúm, pt: Naum, folder: naum }
- { la: Habac, en: Habakkuk, es: Habacuc, pt: Habacuc, also: [Hab, Habacuc], folder: habacuc }
- { la: Soph, en: Zephaniah, es: Sofonías, pt: Sofonias, folder: sofonias }
- { la: Agg, en: Haggai, es: Ageo, pt: Ageu, folder: ageu }
- { la: Zach, en: Zechariah, es: Zacarías, pt: Zacarias, also: [Zech], folder: zacarias }
- { la: Malach, en: Malachi, es: Malaquías, pt: Malaquias, also: [Mal], folder: malaquias }
- { la: 1 Mach, en: 1 Maccabees, es: 1 Macabeos, pt: 1 Macabeus, also: [1 Mac, 1 Macc], folder: 1-macabeus }
- { la: 2 Mach, en: 2 Maccabees, es: 2 Macabeos, pt: 2 Macabeus, also: [2 Mac, 2 Macc], folder: 2-macabeus }
- { la: Matth, en: Matthew, es: Mateo, pt: Mateus, also: [Mt, Mat, Matt], folder: mateus }
- { la: Marc, en: Mark, es: Marcos, pt: Marcos, also: [Mc, Mk], folder: marcos }
- { la: Luc, en: Luke, es: Lucas, pt: Lucas, also: [Lc, Lk], folder: lucas }
- { la: Ioann, en: John, es: Juan, pt: João, also: [Io, Jn, Joh, Joan, Joannes], folder: joao }
- { la: Act, en: Acts, es: Hechos, pt: Atos, also: [Acta], folder: atos-dos-apostolos }
- { la: Rom, en: Romans, es: Romanos, pt: Romanos, folder: romanos }
- { la: 1 Cor, en: 1 Corinthians, es: 1 Corintios, pt: 1 Coríntios, folder: 1-corintios }
- { la: 2 Cor, en: 2 Corinthians, es: 2 Corintios, pt: 2 Coríntios, folder: 2-corintios }
- { la: Gal, en: Galatians, es: Gálatas, pt: Gálatas, folder: galatas }
- { la: Ephes, en: Ephesians, es: Efesios, pt: Efésios, also: [Eph], folder: efesios }
- { la: Philipp, en: Philippians, es: Filipenses, pt: Filipenses, also: [Phil, Philip], folder: filipenses }
- { la: Col, en: Colossians, es: Colosenses, pt: Colossenses, also: [Coloss], folder: colossenses }
- { la: 1 Thess, en: 1 Thessalonians, es: 1 Tesalonicenses, pt: 1 Tessalonicenses, folder: 1-tessalonicenses }
- { la: 2 Thess, en: 2 Thessalonians, es: 2 Tesalonicenses, pt: 2 Tessalonicenses, folder: 2-tessalonicenses }
- { la: 1 Tim, en: 1 Timothy, es: 1 Timoteo, pt: 1 Timóteo, folder: 1-timoteo }
- { la: 2 Tim, en: 2 Timothy, es: 2 Timoteo, pt: 2 Timóteo, folder: 2-timoteo }
- { la: Tit, en: Titus, es: Tito, pt: Tito, folder: tito }
- { la: Philem, en: Philemon, es: Filemón, pt: Filêmon, folder: filemon }
- { la: Hebr, en: Hebrews, es: Hebreos, pt: Hebreus, also: [Heb], folder: hebreus }
- { la: Iac, en: James, es: Santiago, pt: Tiago, also: [Ja, Jc, Jas], folder: tiago }
- { la: 1 Petr, en: 1 Peter, es: 1 Pedro, pt: 1 Pedro, also: [1 Pet, 1 Petri], folder: 1-pedro }
- { la: 2 Petr, en: 2 Peter, es: 2 Pedro, pt: 2 Pedro, also: [2 Pet, 2 Petri], folder: 2-pedro }
- { la: 1 Ioann, en: 1 John, es: 1 Juan, pt: 1 João, also: [1 Jn, 1 Joan, 1 Joannes, 1 Joannnes], folder: 1-joao }
- { la: 2 Ioann, en: 2 John, es: 2 Juan, pt: 2 João, folder: 2-joao }
- { la: 3 Ioann, en: 3 John, es: 3 Juan, pt: 3 João, folder: 3-joao }
- { la: Iud, en: Jude, es: Judas, pt: Judas, also: [Judæ], folder: judas }
- { la: Apoc, en: Apocalypse, es: Apocalipsis, pt: Apocalipse, also: [Ap, Apo, Rev], folder: apocalipse }
