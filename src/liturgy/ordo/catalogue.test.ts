import uniq from 'lodash/uniq';

import { massesOn, ordoOf } from '.';
import { dayOf } from '../calendar';
import { CALENDARS } from '../calendar/calendars';
import { outlineOfMass } from '../mass';
import { formularyIds, namedMasses, PRAYERS_ONLY } from './catalogue';

// A day of each season, the greatest days, and those that add prayers of their own.
const DATES = '01-01 01-08 01-18 02-03 03-04 03-21 03-26 03-27 03-28 04-20 04-25 05-16 10-24 10-29 11-02 12-01 12-29'
  .split(' ')
  .map((monthAndDay) => `2027-${monthAndDay}`);

const idsOf = (masses) => masses.map(({ id }) => id);
const ORDOS = DATES.flatMap((date) =>
  uniq(idsOf([...massesOn(date), ...namedMasses('universal')])).map((id) => ordoOf(date, id, 'low')),
);
const those = (isWrong) => ORDOS.filter(isWrong).map(({ date, choice }) => `${date} ${choice.id}`);

it.each(CALENDARS)('names each Mass once (%s)', (calendar) => {
  const ids = idsOf(namedMasses(calendar));
  expect(ids).toEqual(uniq(ids));
});

it('declares exactly the formularies that its Masses name', () => {
  const within = (added) => (added ? [added.formulary, ...within(added.joined)] : []);
  const forWomen = idsOf(massesOn('2027-10-29')).map((id) => ordoOf('2027-10-29', id, 'low', { deceased: 'woman' }));
  const named = [...ORDOS, ...forWomen].flatMap((ordo) => [
    ordo.prayers,
    ...[ordo, ...ordo.commemorations].flatMap(within),
  ]);
  expect(uniq(named).sort()).toEqual(formularyIds().sort());
});

it('says no whole Mass from a formulary that has only prayers', () => {
  expect(those(({ formulary }) => PRAYERS_ONLY.includes(formulary))).toEqual([]);
});

it('sings no Alleluia from Septuagesima until the Easter Vigil', () => {
  const isLenten = ({ date, rite }) =>
    /septuagesima|lent|passiontide/.test(dayOf(date).season) && rite !== 'easter-vigil';
  expect(those((ordo) => isLenten(ordo) && (ordo.paschal || ordo.chants.includes('alleluia')))).toEqual([]);
});

it('gives each step of each Mass an id of its own', () => {
  const hasTwins = (ids) => new Set(ids).size < ids.length;
  expect(those((ordo) => hasTwins(idsOf(outlineOfMass(ordo))))).toEqual([]);
});
