import { present } from '../../../src/components/reader/present';
import { TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { EUCHARISTIC_PRAYERS } from '../../../src/liturgy/ordinary-form/eucharisticPrayers';
import { inPart, readMass, said } from './read';

/** The dialogue, the preface, the Sanctus, the two consecrations and the doxology. */
const LANDMARKS = {
  la: [
    'Sursum corda',
    'Vere dignum',
    'Sanctus, Sanctus,',
    'Hoc est enim Corpus meum',
    'Hic est enim calix Sánguinis mei',
    'Per ipsum, et cum ipso',
  ],
  en: [
    'Lift up your hearts',
    'It is truly right',
    'Holy, Holy,',
    'for this is my Body',
    'for this is the chalice of my Blood',
    'Through him, and with him',
  ],
  es: [
    'Levantemos el corazón',
    'En verdad es justo',
    'Santo, Santo,',
    'porque esto es mi Cuerpo',
    'porque este es el cáliz de mi Sangre',
    'Por Cristo, con él',
  ],
  pt: [
    'Corações ao alto',
    'Na verdade, (é digno|ó Pai, é nosso)',
    'Santo, Santo,',
    'Isto é o meu Corpo',
    'Este é o cálice do meu Sangue',
    'Por Cristo, com Cristo',
  ],
};

/** Words that no other prayer has, and the number of Brazil's acclamations. */
const PARTICULARS = {
  'roman-canon': ['Te ígitur, clementíssime', 7],
  second: ['fons omnis sanctitátis', 5],
  third: ['a solis ortu', 5],
  fourth: ['Confitémur tibi', 7],
  'reconciliation-1': ['ab orígine mundi', 3],
  'reconciliation-2': ['Verbum salútis', 4],
  'various-needs-1': ['lúmine rénova Evangélii', 6],
  'various-needs-2': ['Ad mensam ergo tuam', 6],
  'various-needs-3': ['témporum signa', 7],
  'various-needs-4': ['óculos nostros', 7],
};

describe.each(EUCHARISTIC_PRAYERS)('%s', (prayer) => {
  const [ownWords, acclamations] = PARTICULARS[prayer];
  let mass;
  beforeAll(async () => {
    mass = await readMass(prayer);
  });

  it.each(TEXT_LANGUAGES)('has one preface and Sanctus, both consecrations and the doxology in %s', (language) => {
    const found = said(mass, language).match(new RegExp(LANDMARKS[language].join('|'), 'g'));
    expect(found).toEqual(LANDMARKS[language].map((landmark) => expect.stringMatching(landmark)));
  });

  it('has its own words and no other prayer’s', () => {
    const everyPrayersWords = Object.values(PARTICULARS).map(([words]) => words);
    expect(everyPrayersWords.filter((words) => said(mass, 'la').includes(words))).toEqual([ownWords]);
  });

  it('sets the Lord’s words apart', () => {
    const apart = mass.filter((block) => block.consecration);
    expect(said(apart, 'la')).toMatch(/^Accípite et manducáte .* tradétur\. Accípite et bíbite .* commemoratiónem\.$/);
  });

  it('ends with the people’s Amen', () => {
    expect(inPart(mass, prayer).at(-1)).toMatchObject({ style: 'people', la: 'Amen.' });
  });

  it('gives Brazil’s acclamations to the people in Portuguese', () => {
    const shown = present(inPart(mass, prayer), 'pt', 'side');
    expect(shown.filter(({ block }) => block.style === 'people' && !block.la)).toHaveLength(acclamations);
  });
});
