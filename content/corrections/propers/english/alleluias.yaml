# Alleluias that are missing, doubled or out of season.

- in: do:missa/Commune/C3p:Communio
  language: en
  reason: An alleluia within the antiphon is missing.
  find: 'ye just:'
  replace: 'ye just, alleluia:'
- in: do:missa/Tempora/Pasc0-3:Communio
  language: en
  reason: An alleluia within the antiphon is missing.
  find: no more, death
  replace: 'no more, alleluia: death'
- in: do:missa/Tempora/Pasc0-4:Communio
  language: en
  reason: It is the whole verse of the Bible, not the antiphon.
  find: But you are a chosen
  modelTranslation: |
    O purchased people, declare His virtues, alleluia: Who has called you out of darkness into His marvellous light.
- in: do:missa/Tempora/Pasc0-5:Communio
  language: en
  reason: An alleluia within the antiphon is missing.
  find: in earth. Going therefore,
  replace: 'in earth, alleluia: going,'
- in: do:missa/Tempora/Pasc0-5:Introitus
  language: en
  reason: An alleluia within the antiphon is missing.
  find: 'hope, and they feared not:'
  replace: 'hope, alleluia:'
- in: do:missa/Tempora/Pasc0-5:Introitus
  language: en
  reason: The antiphon names its subject.
  find: And he brought
  replace: The Lord brought
- in: do:missa/Tempora/Pasc0-5:Offertorium
  language: en
  reason: An alleluia within the antiphon is missing.
  find: 'to you:'
  replace: 'to you, alleluia:'
- in: do:missa/Tempora/Pasc0-6:Introitus
  language: en
  reason: An alleluia within the antiphon is missing.
  find: with joy,
  replace: 'with joy, alleluia:'
- in: do:missa/Tempora/Pasc0-6:Introitus
  language: en
  reason: The antiphon names its subject.
  find: He brought
  replace: The Lord brought
- in: do:missa/Tempora/Pasc3-0:Introitus
  language: en
  reason: An alleluia within the antiphon is missing.
  find: earth, sing ye a psalm to his name;
  replace: 'earth, alleluia: sing ye a psalm to his name, alleluia:'
- in: do:missa/Tempora/Pasc3-0r:Communio
  language: en
  reason: An alleluia within the antiphon is missing.
  find: not see me;
  replace: 'not see me, alleluia:'
- in: do:missa/Tempora/Pasc5-0:Communio
  language: en
  reason: An alleluia within the antiphon is missing.
  find: Sing ye to the Lord and
  replace: 'Sing ye to the Lord, alleluia: sing ye to the Lord and'
- in: do:missa/Tempora/Pasc5-4:Introitus
  language: en
  reason: It has an alleluia too many.
  find: allleuia
  replace: alleluia
