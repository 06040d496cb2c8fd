import { excerptAt } from './excerpt';

const BLOCKS = [
  { id: 'heading', style: 'heading', en: 'Of\u00adfer\u00adtory', pt: 'Ofertório' },
  { id: 'rubric', style: 'rubric', en: 'All sit.' },
  { id: 'acclamation', style: 'people', only: 'pt', pt: 'Só no Brasil' },
  { id: 'verse', style: 'priest', la: 'Verba ✠ prima', en: 'First words', pt: 'Primeiras palavras' },
  { id: 'long', style: 'priest', en: 'Many words, '.repeat(9) },
  { id: 'end', style: 'rubric', en: 'All leave.' },
];

it('gives the heading in each language, without soft hyphens', () => {
  expect(excerptAt(BLOCKS, 'verse').heading).toMatchObject({ en: 'Offertory', pt: 'Ofertório' });
});

it('gives the first words that are said in each language’s own edition', () => {
  expect(excerptAt(BLOCKS, 'heading').words).toMatchObject({
    la: 'Verba prima',
    en: 'First words',
    pt: 'Só no Brasil',
  });
});

it('gives English for a language that the row lacks', () => {
  expect(excerptAt(BLOCKS, 'verse').words.es).toBe('First words');
});

it('stops at the end of a word, within 60 characters', () => {
  expect(excerptAt(BLOCKS, 'long').words.en).toBe(`${'Many words, '.repeat(4)}Many words…`);
});

it('gives the rubric itself where nothing more is said', () => {
  expect(excerptAt(BLOCKS, 'end').words.en).toBe('All leave.');
});

describe('in a part that opens with a greeting', () => {
  const opening = [
    { id: 'heading', style: 'heading', en: 'A part' },
    { id: 'greeting', style: 'priest', en: 'A greeting' },
    { id: 'proper', style: 'priest', proper: true, en: 'Its own words' },
  ];

  it('quotes the Proper for the heading', () => {
    expect(excerptAt(opening, 'heading').words.en).toBe('Its own words');
  });

  it('quotes a reading rather than its title', () => {
    const blocks = [...opening, { id: 'verse', style: 'scripture', proper: true, en: 'A verse' }];
    expect(excerptAt(blocks, 'heading').words.en).toBe('A verse');
  });

  it('quotes the greeting where that is what was marked', () => {
    expect(excerptAt(opening, 'greeting').words.en).toBe('A greeting');
  });
});
