import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { dayOf, daysOfYear } from '../../src/liturgy/calendar';
import { fallingOn, nextDateOf } from '../../src/liturgy/calendar/find';
import { SUNDAY } from '../../src/liturgy/calendar/weekdays';
import type { CivilDate } from '../../src/liturgy/dates';
import { everyPrayerOn } from '../../src/liturgy/everyPrayer';
import { SUNDAY_HOURS } from '../../src/liturgy/office/sundayOffice';
import { namedMasses } from '../../src/liturgy/ordo/catalogue';
import { dayMasses } from '../../src/liturgy/ordo/masses/ofTheDay';
import type { MassForm } from '../../src/liturgy/ordo/types';
import type { Piece } from '../../src/liturgy/search/entries';
import { ordoOfText, type TextRef } from '../../src/liturgy/textRef';

export type Example = Pick<Piece, 'example' | 'feast'>;

/** Its late Easter leaves room for every Sunday after the Epiphany. */
const YEAR = 2038;
/** A day after Pentecost, and one each of Septuagesima, Paschaltide, Advent and Christmastide. */
const SEASONS = ['2038-07-06', '2038-03-02', '2038-05-06', '2038-12-01', '2038-01-04'] as const;
/** In these years every feast falls on a Sunday. */
const CYCLE = range(2027, 2061);

/** The Mass as it usually is, and with each other choice that it leaves open. */
function waysOf(mass: string, date: CivilDate, form: MassForm): TextRef[] {
  const text = { kind: 'latin-mass', date, mass, calendar: 'universal', form } as const;
  const { options } = ordoOfText(text);
  return [
    text,
    ...options.flatMap(({ name, values }) => values.slice(1).map(({ value }) => ({ ...text, [name]: value }))),
  ];
}

/** Each on its own day, Sundays and great feasts first, and then in every season unless it is a season's own. */
function everyMass(): Example[] {
  const masses = namedMasses('universal').map(({ id, celebration: feast }) => {
    const date = feast && nextDateOf(feast, `${YEAR}-01-01`, 'universal');
    const { kind, rank = 3 } = (date && fallingOn(dayOf(date), feast)) || {};
    return { id, feast, kind, rank: kind === 'sunday' ? 0 : rank, date: date ?? SEASONS[0] };
  });
  const ordered = sortBy(masses, 'rank', 'date');
  const movable = ordered.filter(({ kind }) => kind !== 'sunday' && kind !== 'feria');
  return [...ordered, ...SEASONS.flatMap((date) => movable.map((mass) => ({ ...mass, date })))].flatMap(
    ({ id, date, feast }) => waysOf(id, date, 'sung').map((example) => ({ example, feast })),
  );
}

/** Texts that between them have all that the app can show. Search opens a passage in the first that has it. */
export function examples(): Example[] {
  const days = daysOfYear(YEAR);
  const sundays = CYCLE.flatMap((year) => daysOfYear(year)).filter(({ weekday }) => weekday === SUNDAY);
  const others = [
    ...days.flatMap((day) => dayMasses(day).flatMap(({ choice }) => waysOf(choice.id, day.date, 'low'))),
    ...everyPrayerOn(SEASONS[0]),
    ...sundays.flatMap(({ date }) => SUNDAY_HOURS.map((hour): TextRef => ({ kind: 'sunday-office', date, hour }))),
    ...days.flatMap(({ date }) => everyPrayerOn(date)).filter((text) => 'date' in text),
  ];
  return [...everyMass(), ...others.map((example) => ({ example }))];
}
