import { differencesFrom } from './compare';

const piece = (text, citation = '') => ({ text, citation });

function compare(ourPieces, testimony) {
  const pieces = new Map(Object.entries(ourPieces).map(([name, ours]) => [`agnes/${name}`, ours]));
  const blank = { witness: 'jgabc', formulary: 'agnes', text: null, incipit: null, citation: null, locator: '' };
  return differencesFrom({ ...blank, ...testimony }, pieces);
}

const compareTexts = (ours, text) => compare({ collect: piece(ours) }, { piece: 'collect', text });

it('finds a changed word and a missing one', () => {
  expect(compareTexts('Unus duo tres quinque.', 'Unus bini tres quattuor quinque.')).toMatchObject([
    { place: 'agnes/collect', ours: 'duo', theirs: 'bini' },
    { place: 'agnes/collect', ours: '', theirs: 'quattuor' },
  ]);
});

it.each([
  ['spelling', 'Eius sollémnia cæli exsúltent.', 'Ejus solemnia, coeli exultent.'],
  ['a word printed as two', 'Unus úsquequo tres duo.', 'Unus usque quo tres duo.'],
  ['a conclusion', 'Unus duo.', 'Unus duo. Per eundem Dominum nostrum.'],
  ['a stock opening', 'In illo témpore: Unus duo.', 'Unus duo.'],
  ['alleluias', 'Unus duo, allelúia.', 'Alleluia. V. Unus duo.'],
  ['the blank for a name', 'Beáta Agnes unus duo.', 'Beata N. unus duo.'],
  ['a repeated antiphon', 'Unus duo. Tres quinque.', 'Unus duo. Tres quinque. Unus duo.'],
])('passes over %s', (_, ours, theirs) => {
  expect(compareTexts(ours, theirs)).toEqual([]);
});

it('reports another text once, by its first words', () => {
  expect(compareTexts('Unus duo tres quattuor quinque.', 'Sex septem octo novem decem.')).toMatchObject([
    { ours: 'unus duo tres quattuor', theirs: 'sex septem octo novem', isOtherText: true },
  ]);
});

it('compares an incipit with our first words alone', () => {
  const found = compare({ secret: piece('Unus duo tres quattuor.') }, { piece: 'secret', incipit: 'Unus duo sex' });
  expect(found).toMatchObject([{ ours: 'tres', theirs: 'sex' }]);
});

it('finds a reading that ends at another verse', () => {
  const found = compare({ epistle: piece('', 'Sap 10:10-14') }, { piece: 'epistle', citation: 'Sapientia 10: 10-17' });
  expect(found).toMatchObject([{ ours: 'Sap 10:10-14', theirs: 'Sap 10:10-17' }]);
});

it('takes a chant for the same if one cited verse is', () => {
  expect(compare({ tract: piece('', 'Ps 91:13-14') }, { piece: 'tract', citation: 'Psalms 91:14' })).toEqual([]);
});

it('takes a chant for another if no cited verse is the same', () => {
  const found = compare({ tract: piece('', 'Ps 36:30') }, { piece: 'tract', citation: 'Psalms 91:14' });
  expect(found).toMatchObject([{ theirs: 'Ps 91:14', isOtherText: true }]);
});

it('refuses a citation that it cannot read', () => {
  const testimony = { piece: 'tract', citation: 'Odes 1:1' };
  expect(() => compare({ tract: piece('', 'Ps 36:30') }, testimony)).toThrow('"Odes 1:1"');
});

describe('a piece with a Paschal form', () => {
  const ours = { introit: piece('Unus duo.'), 'introit/paschal': piece('Tres quinque.') };

  it('may be given in that form without saying so', () => {
    expect(compare(ours, { piece: 'introit', text: 'Tres quinque.' })).toEqual([]);
  });

  it('is held to that form where the witness names it', () => {
    expect(compare(ours, { piece: 'introit/paschal', text: 'Unus duo.' })).toHaveLength(1);
  });
});
