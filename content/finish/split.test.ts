import * as fc from 'fast-check';

import { TEXT_LANGUAGES } from '../../src/liturgy/languages';
import { splitRow } from './split';

const SENTENCES = [
  {
    la: 'Petrus mane ad mare venit, et duos panes in navi sua fratribus dedit.',
    en: 'Peter came early to the sea, and gave two loaves to the brothers in his boat.',
    es: 'Pedro vino temprano al mar, y dio dos panes a los hermanos en su barca.',
    pt: 'Pedro veio cedo ao mar, e deu dois pães aos irmãos na sua barca.',
  },
  {
    la: 'Quis autem regem in civitate magna vidit, cum nox super terram descenderet?',
    en: 'But who saw the king in the great city, when night descended upon the earth?',
    es: 'Pero ¿quién vio al rey en la gran ciudad, cuando la noche descendía sobre la tierra?',
    pt: 'Mas quem viu o rei na grande cidade, quando a noite descia sobre a terra?',
  },
  {
    la: 'Martha vero septem oves in agro invenit, quas pater eius multis annis quæsierat.',
    en: 'Martha found seven sheep in the field, which her father had sought for many years.',
    es: 'Marta encontró siete ovejas en el campo, que su padre había buscado muchos años.',
    pt: 'Marta encontrou sete ovelhas no campo, que seu pai havia procurado por muitos anos.',
  },
  {
    la: 'Tunc sacerdotes templum intraverunt, ut verba legis coram omni populo scriberent.',
    en: 'Then the priests entered the temple, to write the words of the law before all the people.',
    es: 'Entonces los sacerdotes entraron en el templo, para escribir las palabras de la ley ante todo el pueblo.',
    pt: 'Então os sacerdotes entraram no templo, para escrever as palavras da lei diante de todo o povo.',
  },
  {
    la: 'Thomas aquam de fonte bibit, sed amicus eius sub arbore sedebat.',
    en: 'Thomas drank water from the fountain, but his friend sat under a tree.',
    es: 'Tomás bebió agua de la fuente, pero su amigo estaba sentado bajo un árbol.',
    pt: 'Tomé bebeu água da fonte, mas seu amigo estava sentado sob uma árvore.',
  },
  {
    la: 'Post quadraginta dies mater filium vocavit, et pax in domo eorum mansit.',
    en: 'After forty days the mother called her son, and peace remained in their house.',
    es: 'Después de cuarenta días la madre llamó al hijo, y la paz permaneció en su casa.',
    pt: 'Depois de quarenta dias a mãe chamou o filho, e a paz permaneceu em sua casa.',
  },
];

const wording = (sentences) =>
  Object.fromEntries(TEXT_LANGUAGES.map((language) => [language, sentences.map((each) => each[language]).join(' ')]));
const reading = { id: 'reading', style: 'scripture', mark: 'narrator', ...wording(SENTENCES) };

it('breaks a long reading at the same sentence in every language', () => {
  expect(splitRow(reading)).toMatchObject([wording(SENTENCES.slice(0, 3)), wording(SENTENCES.slice(3))]);
});

it("gives the first piece the row's id and mark, and numbers the others", () => {
  expect(splitRow(reading)).toMatchObject([
    { id: 'reading', mark: 'narrator' },
    { id: 'reading.2', mark: undefined },
  ]);
});

it('leaves whole a prayer of the same length', () => {
  expect(splitRow({ ...reading, style: 'priest' })).toHaveLength(1);
});

it('leaves a row whole when one translation has no stop to break at', () => {
  expect(splitRow({ ...reading, es: reading.es.replace(/[.?]/g, ',') })).toHaveLength(1);
});

it('is not misled by a translation with more sentences than the Latin', () => {
  const [, second] = splitRow({ ...reading, en: reading.en.replaceAll(',', '.') });
  expect(second.en).toMatch(/^Then the priests/);
});

it('is not misled by a translation that leaves a sentence out', () => {
  const [, second] = splitRow({ ...reading, pt: wording(SENTENCES.slice(1)).pt });
  expect(second.pt).toMatch(/^Então os sacerdotes/);
});

it('opens no piece with a dash', () => {
  const pieces = splitRow({ ...reading, en: reading.en.replace(/Martha.*years\./, '– $& –') });
  expect(pieces.map(({ en }) => en[0])).not.toContain('–');
});

it('loses and moves no word, and leaves no piece empty, whatever the translations say', () => {
  const anySentences = fc.array(fc.constantFrom(...SENTENCES), { minLength: 1, maxLength: 20, size: 'max' });
  fc.assert(
    fc.property(anySentences, anySentences, fc.boolean(), (sentences, others, isFaithful) => {
      const row = { ...reading, ...wording(sentences), es: wording(isFaithful ? sentences : others).es };
      const pieces = splitRow(row);
      expect(row).toMatchObject(wording(pieces));
      expect(pieces.flatMap((piece) => TEXT_LANGUAGES.map((language) => piece[language]))).not.toContain('');
    }),
  );
});
