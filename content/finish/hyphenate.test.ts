import { hyphenate } from './hyphenate';

const shown = (text, language) => hyphenate(text, language).replaceAll('\u00ad', '-');

it.each([
  ['la', 'sæculórum', 'sæ-cu-ló-rum'],
  ['en', 'everlasting', 'ever-last-ing'],
  ['es', 'misericordia', 'mi-se-ri-cor-dia'],
  ['pt', 'ressurreição', 'res-sur-rei-ção'],
])('breaks a long word by the rules of %s', (language, word, broken) => {
  expect(shown(word, language)).toBe(broken);
});

it('breaks a long word that British patterns leave whole', () => {
  expect(shown('Almighty apostles', 'en')).toBe('Al-mighty apos-tles');
});

it('leaves short words and punctuation alone', () => {
  expect(shown('Pater, ✠ (amen).', 'la')).toBe('Pater, ✠ (amen).');
});

it('leaves no letter alone on a line', () => {
  expect(shown('orátio', 'la')).toBe('orá-tio');
});

it.each([
  ['pt', 'convosco', 'con-vosco'],
  ['en', 'spirit', 'spirit'],
])('carries three letters or more to the next line in %s', (language, word, broken) => {
  expect(shown(word, language)).toBe(broken);
});

it('never parts a letter from its accent', () => {
  expect(shown('fœ\u0301deris', 'la')).toBe('fœ\u0301-de-ris');
});
