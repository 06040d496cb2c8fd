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
