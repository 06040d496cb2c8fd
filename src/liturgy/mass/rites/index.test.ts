import { outlineOfMass } from '..';
import { ordoOf } from '../../ordo';

const outline = (date, id, answers) => outlineOfMass(ordoOf(date, id, 'low', answers));
const partsOf = (steps) => [...new Set(steps.map(({ part }) => part))].join(' ');

describe('a funeral', () => {
  it('begins at the door', () => {
    expect(partsOf(outline('2027-12-29', 'funeral'))).toMatch(/^funeral-subvenite foot-of-altar /);
  });

  it('ends with the absolution, in place of the Last Gospel', () => {
    expect(partsOf(outline('2027-12-29', 'funeral'))).toMatch(
      / placeat funeral-non-intres funeral-libera-me funeral-absolution funeral-prayer funeral-in-paradisum$/,
    );
  });

  it('changes its prayers for a woman, and none of its places', () => {
    const man = outline('2027-12-29', 'funeral');
    const woman = outline('2027-12-29', 'funeral', { deceased: 'woman' });
    expect(woman.map(({ id }) => id)).toEqual(man.map(({ id }) => id));
    expect(partsOf(woman.filter(({ passage }) => passage?.includes('woman')))).toBe(
      'collect secret postcommunion funeral-prayer',
    );
  });
});

describe.each([
  ['2027-06-12', 'nuptial'],
  ['2027-06-13', 'day-with-wedding'],
])('a wedding on %s (%s)', (date, id) => {
  it.each([
    ['the marriage', 'entrance wedding-consent wedding-ring wedding-prayers foot-of-altar'],
    ['the blessing', 'pater-noster wedding-blessing wedding-libera-nos fraction'],
    ['its last prayer', 'dismissal wedding-last-blessing placeat blessing'],
  ])('has %s in its place', (_, parts) => {
    expect(partsOf(outline(date, id))).toContain(parts);
  });
});

it.each([
  ['2027-05-03', 'rogation'],
  ['2035-05-01', 'day-with-rogation'],
])('on %s puts the litany in place of the prayers at the foot of the altar (%s)', (date, id) => {
  expect(partsOf(outline(date, id))).toContain(
    'entrance rogation-exsurge rogation-litany rogation-psalm rogation-prayers rogation-to-the-altar introit',
  );
});

it('goes from the Placeat straight to a procession', () => {
  expect(partsOf(outline('2027-05-27', 'day', { procession: 'held' }))).toMatch(/ dismissal placeat procession-hymn$/);
});
