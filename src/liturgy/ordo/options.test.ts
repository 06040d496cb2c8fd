import { ordoOf } from '.';

const openChoices = (ordo) => ordo.options.map(({ name, values }) => `${name}: ${values.map(({ value }) => value)}`);

// prettier-ignore
it.each([
  ['a plain Sunday', '2027-08-22', 'day', []],
  ['a funeral', '2027-10-29', 'funeral', ['deceased: man,woman']],
  ['an anniversary', '2027-10-29', 'anniversary', ['deceased: man,woman', 'sequence: omitted,said']],
  ['the daily Requiem, even in Advent', '2027-12-01', 'requiem', ['sequence: omitted,said']],
  ['the first Mass of All Souls', '2027-11-02', 'day', []],
  ['the second Mass of All Souls', '2027-11-02', 'second', ['sequence: said,omitted']],
  ['the Rogation Mass', '2027-05-03', 'rogation', ['procession: held,none']],
  ['Corpus Christi', '2027-05-27', 'day', ['procession: none,held', 'preface: usual,blessed-sacrament']],
  ['its external solemnity', '2027-05-30', 'corpus-christi', ['procession: none,held', 'sequence: omitted,said', 'preface: usual,blessed-sacrament']],
  ['All Saints', '2027-11-01', 'day', ['preface: usual,all-saints']],
  ['a church’s dedication', '2027-11-09', 'day', ['preface: usual,dedication']],
  ['a Sunday of Advent', '2027-11-28', 'day', ['preface: usual,advent']],
  ['a feast in Advent with a Preface of its own', '2027-12-08', 'day', []],
])('leaves its choices open at %s, the usual one first', (_, date, id, choices) => {
  expect(openChoices(ordoOf(date, id, 'low', { calendar: 'us' }))).toEqual(choices);
});

// prettier-ignore
it.each([
  ['seventh-day', { deceased: 'woman' }, { formulary: 'funeral', prayers: 'seventh-day-of-a-woman' }],
  ['requiem', { sequence: 'said' }, { sequence: true, options: [{ chosen: 'said', before: 'sequence' }] }],
  ['forty-hours', { procession: 'held' }, { dismissal: 'benedicamus', lastGospel: 'none' }],
  ['forty-hours', { preface: 'blessed-sacrament' }, { preface: 'blessed-sacrament' }],
  ['rogation', { procession: 'none' }, { rite: undefined }],
])('changes %s by %j', (id, answers, expected) => {
  expect(ordoOf('2027-05-03', id, 'low', answers)).toMatchObject(expected);
});

it('ignores answers left over from another Mass', () => {
  const leftOver = { deceased: 'woman', sequence: 'said', procession: 'held', preface: 'advent' };
  expect(ordoOf('2027-08-22', 'day', 'low', leftOver)).toEqual(ordoOf('2027-08-22', 'day', 'low'));
});
