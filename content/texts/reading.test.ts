import { asRead } from './reading';

const secondVerse = (first, la, en) =>
  asRead([
    { id: 'unus', la: 'Unus,', en: first },
    { id: 'duo', la, en },
  ])[1].en;

describe('an English verse', () => {
  it('loses its capital where the sentence runs on', () => {
    expect(secondVerse('One,', 'et duo.', 'And two.')).toBe('and two.');
  });

  it('keeps its capital after a full stop', () => {
    expect(secondVerse('One.', 'et duo.', 'And two.')).toBe('And two.');
  });

  it('keeps the capital of a name that the Latin has too', () => {
    expect(secondVerse('One,', 'dixit Ísraël.', 'Israel said.')).toBe('Israel said.');
  });

  it('keeps a capital that the word has in mid-sentence', () => {
    expect(secondVerse('He came to Peter,', 'dixit Petrus.', 'Peter said.')).toBe('Peter said.');
  });

  it('keeps the capital of "I"', () => {
    expect(secondVerse('One,', 'dico.', 'I say.')).toBe('I say.');
  });
});

describe('a closing formula', () => {
  it('follows a colon in Latin and a comma in a translation', () => {
    const ending = { id: 'dicit', la: 'dicit Dóminus.', es: 'dice el Señor.' };
    expect(asRead([{ id: 'unus', la: 'Unus.', es: 'Uno.' }], undefined, ending)).toEqual([
      { id: 'unus', la: 'Unus: dicit Dóminus.', es: 'Uno, dice el Señor.' },
    ]);
  });
});
