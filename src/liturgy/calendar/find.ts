import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { daysOfYear } from '.';
import { dayNumber, FIRST_YEAR, LAST_YEAR, partsOf, type CivilDate } from '../dates';
import type { CalendarId } from './calendars';
import type { CelebrationId } from './ids';
import type { Celebration, LiturgicalDay } from './types';

/** The celebration of that id, if it falls on the day: kept, commemorated or passed over. */
export function fallingOn(day: LiturgicalDay, id: CelebrationId): Celebration | undefined {
  const isIt = (each: Celebration): boolean => each.id === id;
  return isIt(day.celebration) ? day.celebration : (day.commemorations.find(isIt) ?? day.omitted.find(isIt));
}

function daysOfYears(first: number, last: number, calendar: CalendarId): LiturgicalDay[] {
  const years = range(Math.max(first, FIRST_YEAR), Math.min(last, LAST_YEAR) + 1);
  return years.flatMap((year) => daysOfYear(year, calendar));
}

/** Where it next falls, from that date to the end of next year. Another nation's feast falls nowhere. */
export function nextDateOf(id: CelebrationId, from: CivilDate, calendar: CalendarId): CivilDate | undefined {
  const { year } = partsOf(from);
  const firstIn = (each: number) =>
    daysOfYear(each, calendar).find((day) => day.date >= from && fallingOn(day, id))?.date;
  return firstIn(year) ?? firstIn(Math.min(year + 1, LAST_YEAR));
}

/** The nearest day that says its Mass. Some Sundays come decades apart, and two are only ever said on weekdays. */
export function nearestDayOf(id: CelebrationId, { date, calendar }: LiturgicalDay): LiturgicalDay {
  const { year } = partsOf(date);
  const distance = (day: LiturgicalDay): number => Math.abs(dayNumber(day.date) - dayNumber(date));
  for (let reach = 1; reach <= LAST_YEAR - FIRST_YEAR; reach += 1) {
    const days = daysOfYears(year - reach, year + reach, calendar);
    const kept = days.filter(({ celebration }) => celebration.id === id);
    const said = kept.length > 0 ? kept : days.filter(({ celebration }) => celebration.repeats?.id === id);
    const nearest = minBy(said, distance);
    if (nearest) return nearest;
  }
  throw new RangeError(`No day of the ${calendar} calendar keeps "${id}"`);
}
