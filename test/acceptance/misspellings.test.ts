import { findMisspellings } from '../../scripts/spell/misspellings';

const passage = (key, words, style = 'priest') => ({ key, rows: [{ id: 'row', style, ...words }] });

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

const ACCEPTED = {
  en: { 'the listed names and archaic forms': 'Isaias knoweth Pharao’s honour' },
  es: { 'verbs with their pronouns': 'Concédenos, respondiole, díjoles, dáselo, alegraos, postrémonos, oírle' },
  pt: { 'verbs with their pronouns': 'Alegremo-nos, concedei-nos, amá-lo, dar-vos-ei' },
};

const REFUSED = {
  en: { 'American spellings': 'honor Savior', 'misprints in short words': 'hte nad' },
  es: {
    'wrong accents': 'á corazon fué Jesus ó',
    'wrong accents on a verb with a pronoun': 'concedenos dijoles libranos respondióle',
  },
  pt: {
    'old and European spellings': 'baptismo connosco êle misericordia Unigénito',
    'the words of another language': 'knoweth Señor',
  },
};

describe.each(['en', 'es', 'pt'])('in %s', (language) => {
  // A dictionary takes seconds to load, so all its cases are read at once, each as a passage.
  let found;
  beforeAll(() => {
    const cases = Object.entries({ ...ACCEPTED[language], ...REFUSED[language] });
    found = findMisspellings(
      cases.map(([name, text]) => passage(name, { [language]: text })),
      language,
    );
  });
  const unknownIn = (name) => found.filter(({ keys }) => keys.includes(name)).map(({ word }) => word);

  it.each(Object.keys(ACCEPTED[language]))('accepts %s', (name) => {
    expect(unknownIn(name)).toEqual([]);
  });

  it.each(Object.entries(REFUSED[language]))('refuses %s', (name, text) => {
    expect(unknownIn(name)).toEqual(text.split(' '));
  });
});
