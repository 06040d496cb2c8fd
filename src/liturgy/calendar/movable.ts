import { gregorianEaster } from 'date-easter';

import { addDays, civilDate, dayNumber, partsOf, weekdayOf, type CivilDate } from '../dates';

/** The first Sunday on or after that day. */
export function sundayFrom(year: number, month: number, day: number): CivilDate {
  const date = civilDate(year, month, day);
  return addDays(date, (7 - weekdayOf(date)) % 7);
}

export function easterOf(year: number): CivilDate {
  const { month, day } = gregorianEaster(year);
  return civilDate(year, month, day);
}

export const daysFromEaster = (date: CivilDate): number => dayNumber(date) - dayNumber(easterOf(partsOf(date).year));

/** The last Sunday but one of October (n. 453). */
export const missionSundayOf = (year: number): CivilDate => sundayFrom(year, 10, 18);

/** The first Sunday of Advent, which is the one nearest to 30 November (n. 20). */
export function adventOf(year: number): CivilDate {
  return sundayFrom(year, 11, 27);
}
