import { ordoOf } from '../ordo';
import { namedMasses } from '../ordo/catalogue';
import {
  allVotiveMasses,
  isListingOf,
  likelyMasses,
  likelyMassesWith,
  massesForAWedding,
  massesForTheDead,
  offeredOnHome,
} from './listings';

const idsOf = (listings) => listings.map(({ id }) => id);

// prettier-ignore
it.each([
  ['a II class feast', '2027-08-16', ['day']],
  ['a free First Friday', '2027-11-05', ['day', 'votive-sacred-heart', 'votive-cross', 'votive-passion', 'requiem']],
  ['a free day with a saint', '2027-10-26', ['day', 'evaristus', 'votive-angels', 'requiem']],
  ['a Rogation day', '2027-05-05', ['day', 'rogation']],
  ['a Rogation day of the I class', '2035-05-01', ['day', 'day-with-rogation']],
  ['Rosary Sunday', '2027-10-03', ['day', 'our-lady-of-the-rosary']],
  ['a saint’s day in Lent', '2027-03-17', ['day', 'patrick']],
  ['a First Saturday of Advent', '2027-12-04', ['day', 'votive-immaculate-heart', 'votive-high-priest', 'rorate']],
])('lists the likely Masses of %s in order', (_, date, ids) => {
  expect(idsOf(likelyMasses(date, 'universal'))).toEqual(ids);
});

it('tells a Mass by its title, colour, reason and Introit', () => {
  expect(likelyMasses('2027-05-07', 'universal')[1]).toMatchObject({
    title: { en: 'The Sacred Heart' },
    colour: 'white',
    reason: { en: 'First Friday', pt: 'Primeira sexta-feira' },
    allowed: true,
    introit: 'proper/sacred-heart/introit/paschal',
  });
});

it.each(['2027-03-26', '2027-03-27'])('names no Introit on %s', (date) => {
  expect(likelyMasses(date, 'universal')).toMatchObject([{ id: 'day', introit: undefined }]);
});

it.each([
  ['the First Friday Mass', '2027-11-05', 'universal', ['votive-sacred-heart']],
  ['the First Saturday Mass', '2027-11-06', 'universal', ['votive-immaculate-heart']],
  ['a nation’s external solemnity', '2027-05-30', 'us', ['corpus-christi']],
  ['nothing on a First Friday that forbids it', '2027-07-02', 'universal', []],
  ['nothing on another free day', '2027-10-29', 'universal', []],
])('offers on Home %s', (_, date, calendar, ids) => {
  expect(idsOf(offeredOnHome(date, calendar))).toEqual(ids);
});

it.each([
  ['2027-06-12', { id: 'nuptial', allowed: true }],
  ['2027-06-13', { id: 'day-with-wedding', allowed: true, colour: 'green' }],
  ['2027-11-02', { id: 'nuptial', allowed: false }],
])('puts first the Mass that a wedding has on %s', (date, first) => {
  expect(massesForAWedding(date, 'universal')[0]).toMatchObject(first);
});

it('lists a funeral that the day forbids, and says so', () => {
  expect(massesForTheDead('2027-12-25', 'universal')[0]).toMatchObject({
    id: 'funeral',
    allowed: false,
    reason: { en: 'By special leave' },
  });
});

it.each(['2027-12-25', '2027-07-01', '2027-04-25', '2030-04-25'])('lists every votive Mass on %s too', (date) => {
  const onAFreeDay = allVotiveMasses('2027-10-29', 'universal');
  const titles = (listings) => listings.map(({ title }) => title.la);
  expect(titles(allVotiveMasses(date, 'universal'))).toEqual(expect.arrayContaining(titles(onAFreeDay)));
});

it.each(['2027-03-17', '2027-03-28', '2027-11-02', '2027-11-06'])('lists once whichever Mass is open on %s', (date) => {
  const timesListed = (ordo) => likelyMassesWith(ordo).filter((mass) => isListingOf(ordo, mass)).length;
  expect(namedMasses('universal').filter(({ id }) => timesListed(ordoOf(date, id, 'low')) !== 1)).toEqual([]);
});

it('tells a Sunday’s Mass with a wedding from the one without', () => {
  const titles = likelyMassesWith(ordoOf('2027-06-13', 'day-with-wedding', 'low')).map(({ title }) => title.en);
  expect(titles).toEqual(['Mass of the day', 'Mass of the day, with a wedding']);
});
