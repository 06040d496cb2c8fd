import { findMisspellings } from './misspellings';

const passage = (key, words, style = 'priest') => ({ key, rows: [{ id: 'row', style, ...words }] });

const unknownIn = (text, language) =>
  findMisspellings([passage('mass/test', { [language]: text })], language).map(({ word }) => word);

it('names every passage in which an unknown word stands', () => {
  const passages = [
    passage('mass/first', { en: 'Have mercey, have mercey.' }),
    passage('mass/second', { en: 'Have mercy.' }),
    passage('mass/third', { en: 'Thy mercey.' }),
  ];
  expect(findMisspellings(passages, 'en')).toEqual([{ word: 'mercey', keys: ['mass/first', 'mass/third'] }]);
});

it('passes over the abbreviations of a citation', () => {
  expect(findMisspellings([passage('mass/test', { en: 'Ecclus 24:5' }, 'citation')], 'en')).toEqual([]);
});

it.each([
  ['the listed names and archaic forms', 'en', 'Isaias knoweth Pharao’s honour'],
  ['Spanish verbs with their pronouns', 'es', 'Concédenos, respondiole, díjoles, dáselo, alegraos, postrémonos, oírle'],
  ['Portuguese verbs with their pronouns', 'pt', 'Alegremo-nos, concedei-nos, amá-lo, dar-vos-ei'],
])('accepts %s', (_, language, text) => {
  expect(unknownIn(text, language)).toEqual([]);
});

it.each([
  ['American spellings', 'en', ['honor', 'Savior']],
  ['misprints in short words', 'en', ['hte', 'nad']],
  ['wrong accents in Spanish', 'es', ['á', 'corazon', 'fué', 'Jesus', 'ó']],
  ['wrong accents on a Spanish verb with a pronoun', 'es', ['concedenos', 'dijoles', 'libranos', 'respondióle']],
  ['old and European spellings in Portuguese', 'pt', ['baptismo', 'connosco', 'êle', 'misericordia', 'Unigénito']],
  ['the words of another language', 'pt', ['knoweth', 'Señor']],
])('refuses %s', (_, language, words) => {
  expect(unknownIn(words.join(' '), language)).toEqual(words);
});
