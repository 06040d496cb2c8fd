import { ordoOf } from '../ordo';
import { properSteps } from './propers';

const name = { la: 'S. Gaii', en: 'St Gaius', es: 'San Gayo', pt: 'São Gaio' };
const plain = { ...ordoOf('2027-07-11', 'day', 'low'), formulary: 'day', prayers: 'day', commemorations: [] };

const stepsOf = (part, changes) => properSteps({ ...plain, ...changes }, part);
const outline = (part, changes) =>
  stepsOf(part, changes).map((step) => step.passage?.replace('proper/', '') ?? step.rows[0].posture ?? step.rows[0].en);

it('has the Gloria Patri between the verse and the repeat of the Introit', () => {
  expect(outline('introit')).toEqual(['day/introit', 'gloria-patri', 'day/introit-repeated']);
});

it.each(['passiontide', 'requiem'])('leaves out the Gloria Patri when the Mass is marked %s', (kind) => {
  expect(outline('introit', { [kind]: true })).not.toContain('gloria-patri');
});

it('heads the prayer of Mission Sunday by its name alone', () => {
  const { joined } = ordoOf('2027-10-24', 'day', 'low');
  expect(outline('collect', { joined })).toContain('For the spread of the Faith');
});

it('says all the commemorations under the conclusion of the last', () => {
  const commemorations = ['a', 'b'].map((formulary) => ({ name, formulary }));
  expect(outline('collect', { commemorations })).toEqual([
    ...['oremus', 'day/collect', 'day/collect-conclusion'],
    ...[
      'oremus',
      'Commemoration: St Gaius',
      'a/collect',
      'Commemoration: St Gaius',
      'b/collect',
      'b/collect-conclusion',
    ],
  ]);
});

it("joins a prayer to the day's own under one conclusion", () => {
  const conclusions = outline('collect', { joined: { name, formulary: 'a' } }).filter((key) => /conclusion/.test(key));
  expect(conclusions).toEqual(['a/collect-conclusion']);
});

it('ends only the last Secret aloud', () => {
  const keys = outline('secret', { commemorations: [{ name, formulary: 'a' }] });
  expect(keys.filter((key) => key.endsWith('end-of-secret'))).toEqual(['silent-end-of-secret', 'end-of-secret']);
});

it('puts a Sequence before the last Alleluia', () => {
  expect(outline('chants', { sequence: true }).slice(-4)).toEqual([
    'day/alleluia',
    'sequence-heading',
    'day/sequence',
    'alleluia',
  ]);
});

it('has no Alleluia after a Sequence that follows a Tract', () => {
  expect(outline('chants', { chants: 'gradual-tract', sequence: true }).at(-1)).toBe('day/sequence');
});

it('has no response after a Passion', () => {
  expect(outline('gospel', { passion: true })).toEqual(['day/gospel']);
});

it('does not kiss the Gospel at a Requiem', () => {
  expect(outline('gospel', { requiem: true })).toEqual(['day/gospel', 'laus-tibi']);
});

it('keeps the commemorations of an Ember day for the prayer after its last lesson', () => {
  const emberDay = { lessons: 5, commemorations: [{ name, formulary: 'a' }] };
  expect(outline('lessons', emberDay)).not.toContain('a/collect');
  expect(outline('collect', emberDay)).toEqual(expect.arrayContaining(['day/lesson-5-prayer', 'a/collect']));
});

it('kneels before each lesson, but not in Whitsun week', () => {
  const kneelings = (paschal) => outline('lessons', { lessons: 5, paschal }).filter((key) => /flectamus/.test(key));
  expect([kneelings(false).length, kneelings(true).length]).toEqual([5, 0]);
});

it.each(['lessons', 'prayer-over-people', 'last-gospel'])('has no %s on a plain Sunday', (part) => {
  expect(stepsOf(part)).toEqual([]);
});
