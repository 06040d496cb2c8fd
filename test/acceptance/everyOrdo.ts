import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { daysOfYear } from '../../src/liturgy/calendar';
import { CALENDARS } from '../../src/liturgy/calendar/calendars';
import { ordoOfMass } from '../../src/liturgy/ordo';
import { namedMasses } from '../../src/liturgy/ordo/catalogue';
import { allowedMasses, massNamed } from '../../src/liturgy/ordo/masses';
import { MASS_FORMS } from '../../src/liturgy/ordo/types';

// These years hold an Easter on 23 March (2008) and one on 25 April (2038), and every date on every weekday.
const YEARS = range(2008, 2039);
const DAYS = CALENDARS.flatMap((calendar) => YEARS.flatMap((year) => daysOfYear(year, calendar)));

/** Keeps each item that has a trait which none before it had. */
function firstOfEachKind(items, traitsOf) {
  const seen = new Set();
  return items.filter((item) => {
    const before = seen.size;
    for (const trait of traitsOf(item)) seen.add(trait.join());
    return seen.size > before;
  });
}

const seasonTraits = ({ season, celebration, calendar }) => [
  [season, calendar],
  [season, celebration.kind === 'octave'],
];

const dayTraits = ({ season, weekday, celebration, commemorations, calendar }) => [
  [season, calendar, celebration.id],
  [season, weekday, celebration.precedence],
  ...commemorations.map(({ id }) => [season, 'commemorated', id]),
];

export const listedMasses = () => firstOfEachKind(DAYS, dayTraits).flatMap(allowedMasses);

export const massesOpenedByName = () =>
  firstOfEachKind(DAYS, seasonTraits).flatMap((day) => namedMasses(day.calendar).map(({ id }) => massNamed(day, id)));

function withEachAnswer(mass) {
  const { options } = ordoOfMass(mass, 'low');
  const others = options.flatMap(({ name, values }) => values.slice(1).map(({ value }) => ({ [name]: value })));
  return [{}, ...others].flatMap((answer) => MASS_FORMS.map((form) => ordoOfMass(mass, form, answer)));
}

const whatIsSaid = (ordo) => JSON.stringify({ ...ordo, calendar: null, date: null, note: null, options: null });

/** Each Mass low and sung, with each answer to its choices, but none that only repeats another. */
export const ordosOf = (masses) => uniqBy(masses.flatMap(withEachAnswer), whatIsSaid);
