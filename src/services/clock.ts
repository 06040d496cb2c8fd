import { civilDate, type CivilDate } from '../liturgy/dates';

/** Tells the time. The entry point hands one in, so nothing else asks the device. */
export type Clock = () => Date;

export interface LocalTime {
  date: CivilDate;
  /** From 0 to 23. */
  hour: number;
}

const IN_FIGURES = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric' } as const;

/**
 * What the phone's own clock shows at an instant. In Hermes, `getHours` and its kin keep the time zone of launch
 * (facebook/hermes#1751), but a date that is written out takes the system's present one.
 */
export function localTime(instant: Date): LocalTime {
  const written = instant.toLocaleString('en-US', IN_FIGURES); // 3/28/2027, 5 PM
  const [month = 1, day = 1, year = 0, hour = 0] = written.split(/\D+/).map(Number);
  const date = civilDate(year, month, day);
  if (written.includes('PM')) return { date, hour: (hour % 12) + 12 };
  // A phone that is set to 24 hours may write neither.
  return { date, hour: written.includes('AM') ? hour % 12 : hour };
}
