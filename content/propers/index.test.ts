import { stringify } from 'yaml';

import { scratchFolder } from '../../test/scratchFolder';
import { composePropers } from '.';

const text = (...latin) => ({ rows: latin.map((la, index) => ({ id: `row-${index}`, la })) });
const TEXTS = {
  unus: text('Unus,'),
  duo: text('Duo.'),
  joyful: text('Unus, allelúia: duo.'),
  amen: text('Amen.'),
  'per-omnia-saecula': text('Per ómnia.'),
  ending: text('Per eum,', 'per ómnia.'),
  common: {
    conclusion: 'ending',
    rows: [{ id: 'pro', la: 'Pro N. et N. ora', en: 'His N.', feminine: { en: 'Her N.' } }],
  },
};
const CHANTS = {
  plain: ['unus', 'duo'],
  other: ['duo'],
  festal: [{ text: 'joyful', alleluias: 3 }],
  'of-easter': [{ text: 'joyful', alleluias: 'none' }],
  'alleluia-of-two': ['unus', 'duo'],
  kneeling: [{ text: 'duo', kneel: true }],
};

function rowsOf(key, mass) {
  const book = scratchFolder({ 'chants/all.yaml': stringify(CHANTS), 'masses/all.yaml': stringify({ day: mass }) });
  return composePropers(book, (id) => TEXTS[id]).find((passage) => passage.key === `proper/day/${key}`).rows;
}
const latinOf = (key, mass) => rowsOf(key, mass).map((row) => row.la ?? row.posture);

it.each([
  ['gives an Introit two alleluias in Paschaltide', 'introit/paschal', 'plain', ['Unus, allelúia, allelúia.', 'Duo.']],
  ['gives a Communion one', 'communion/paschal', 'other', ['Duo, allelúia.']],
  [
    'adds none to an antiphon that has its own',
    'communion/paschal',
    'festal',
    ['Unus, allelúia: duo, allelúia, allelúia, allelúia.'],
  ],
  ['drops every alleluia in Lent', 'offertory/lenten', 'festal', ['Unus: duo.']],
  ['drops those of an Easter antiphon out of season', 'communion', 'of-easter', ['Unus: duo.']],
  [
    'doubles only the first alleluia of two verses',
    'alleluia',
    'alleluia-of-two',
    ['Allelúia, allelúia.', 'Unus.', 'Allelúia.', 'Duo.'],
  ],
  ['has all kneel for a verse, and sit again', 'tract', 'kneeling', ['kneel', 'Duo.', 'sit']],
])('%s', (_, key, chant, latin) => {
  expect(latinOf(key, { pieces: { [key.split('/')[0]]: chant } })).toEqual(latin);
});

it('repeats an Introit without its verse', () => {
  expect(latinOf('introit-repeated', { pieces: { introit: 'plain' } })).toEqual(['Unus.']);
});

it('takes the piece that Paschaltide puts in place of another', () => {
  expect(latinOf('offertory/paschal', { pieces: { offertory: 'plain' }, paschal: { offertory: 'other' } })).toEqual([
    'Duo, allelúia.',
  ]);
});

it('refuses a piece that no Mass has', () => {
  expect(() => rowsOf('introit', { pieces: { intriot: 'plain' } })).toThrow(/day: intriot: /);
});

describe('a piece that is inferred', () => {
  const mass = { pieces: { introit: { text: 'other', inferred: true } } };

  it('is printed under a rubric that says so', () => {
    expect(rowsOf('introit', mass)).toMatchObject([
      { style: 'rubric', en: expect.stringContaining('inferred') },
      { la: 'Duo.' },
    ]);
  });

  it('is repeated, as an Introit, without the rubric', () => {
    expect(latinOf('introit-repeated', mass)).toEqual(['Duo.']);
  });
});

describe('a piece that no source holds', () => {
  const mass = { pieces: { introit: 'not-held', tract: 'not-held', secret: 'not-held', postcommunion: 'not-held' } };

  it.each(['introit', 'introit-repeated/lenten', 'tract', 'secret/paschal'])('has only a rubric as its %s', (key) => {
    expect(rowsOf(key, mass)).toMatchObject([{ style: 'rubric', en: expect.stringContaining('has its own') }]);
  });

  it('keeps the words that end every prayer, and the Amen', () => {
    expect(latinOf('postcommunion-conclusion', mass).slice(1)).toEqual(['Per ómnia.', 'Amen.']);
  });

  it('leaves those words to the outline after a Secret', () => {
    expect(rowsOf('secret-conclusion', mass)).toMatchObject([{ style: 'rubric' }]);
  });
});

describe('a prayer of a Common', () => {
  const prayer = { text: 'common', name: 'Agnéte' };
  const agnes = { name: { en: 'Agnes', es: 'Inés', pt: 'Inês' }, pieces: { collect: prayer, secret: prayer } };

  it('takes the saint’s name', () => {
    expect(rowsOf('collect', agnes)).toMatchObject([{ la: 'Pro Agnéte ora.', en: 'His Agnes.' }]);
  });

  it('takes the feminine translation for a woman', () => {
    expect(rowsOf('collect', { ...agnes, feminine: true })).toMatchObject([{ en: 'Her Agnes.' }]);
  });

  it('is refused without a name', () => {
    expect(() => rowsOf('collect', { pieces: { collect: 'common' } })).toThrow("needs the saint's name");
  });

  it('ends with the people’s Amen', () => {
    expect(latinOf('collect-conclusion', agnes)).toEqual(['Per eum,', 'per ómnia.', 'Amen.']);
  });

  it('stops, as a Secret, before the words that are said aloud', () => {
    expect(latinOf('secret-conclusion', agnes)).toEqual(['Per eum:']);
  });
});
