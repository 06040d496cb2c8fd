import { gregorianEaster } from 'date-easter';

import { addDays, civilDate, weekdayOf, type CivilDate } from '../dates';

/** The first Sunday on or after that day. */
export function sundayFrom(year: number, month: number, day: number): CivilDate {
  const date = civilDate(year, month, day);
  return addDays(date, (7 - weekdayOf(date)) % 7);
}

export function easterOf(year: number): CivilDate {
  const { month, day } = gregorianEaster(year);
  return civilDate(year, month, day);
}

/** The first Sunday of Advent, which is the one nearest to 30 November (n. 20). */
export function adventOf(year: number): CivilDate {
  return sundayFrom(year, 11, 27);
}
