/** A day on the local calendar, as YYYY-MM-DD. It names no instant, so no time zone can shift it. */
export type CivilDate = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The years that the calendar covers. */
export const FIRST_YEAR = 1962;
export const LAST_YEAR = 2200;

const DAY_MS = 86_400_000;
export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function civilDate(year: number, month: number, day: number): CivilDate {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export function partsOf(date: CivilDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** The day that the device's own calendar shows at this instant. */
export function localDate(instant: Date): CivilDate {
  return civilDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Days since 1 January 1970. UTC serves only as a calendar in which every day has 24 hours. */
export function dayNumber(date: CivilDate): number {
  const { year, month, day } = partsOf(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function dateOfDayNumber(days: number): CivilDate {
  const midnight = new Date(days * DAY_MS);
  return civilDate(midnight.getUTCFullYear(), midnight.getUTCMonth() + 1, midnight.getUTCDate());
}

/** Whether this is a real day, written as YYYY-MM-DD, in the years that the calendar covers. */
export function isCalendarDate(text: string): boolean {
  const { year } = partsOf(text);
  return year >= FIRST_YEAR && year <= LAST_YEAR && dateOfDayNumber(dayNumber(text)) === text;
}

export function addDays(date: CivilDate, days: number): CivilDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

/** Day 0 was a Thursday, and the days before it leave a negative remainder. */
export const weekdayOfDayNumber = (days: number): Weekday => (((days % 7) + 11) % 7) as Weekday;

export const weekdayOf = (date: CivilDate): Weekday => weekdayOfDayNumber(dayNumber(date));

export function datesOfYear(year: number): CivilDate[] {
  const newYear = dayNumber(civilDate(year, 1, 1));
  const length = dayNumber(civilDate(year + 1, 1, 1)) - newYear;
  return Array.from({ length }, (_, index) => dateOfDayNumber(newYear + index));
}
