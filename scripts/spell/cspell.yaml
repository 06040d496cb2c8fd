version: '0.2'
# The default dictionaries hold American spellings and the jargon of software.
loadDefaultConfiguration: false
import:
  - '@cspell/dict-en-gb/cspell-ext.json'
  - '@cspell/dict-es-es/cspell-ext.json'
  - '@cspell/dict-pt-br/cspell-ext.json'

# This makes accents matter too.
caseSensitive: true
minWordLength: 1
ignoreRandomStrings: false
maxNumberOfProblems: 1000000
maxDuplicateProblems: 1000000

dictionaryDefinitions:
  - { name: book-latin, path: ./words/latin.txt }
  - { name: book-en, path: ./words/en.txt }
  - { name: book-es, path: ./words/es.txt }
  - { name: book-pt, path: ./words/pt.txt }
dictionaries: [book-latin]

# `flagWords` are wrong accents that a dictionary lets pass, as old spellings or as forms of some rare word.
languageSettings:
  - locale: en-GB
    dictionaries: [book-en]
  - locale: es
    dictionaries: [book-es]
    flagWords: [á, é, ó, ú, ademas, dí, dió, fué, jamas, mio, pié, salia, servia, tenia, tí, vió]
  - locale: pt-BR
    dictionaries: [book-pt]
    flagWords: [espirito, ha]
