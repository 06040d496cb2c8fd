import type { Weekday } from '../../dates';
import type { Celebration } from '../types';
import { FRIDAY, SATURDAY, SUNDAY, THURSDAY, WEDNESDAY } from '../weekdays';
import { emberDay, freeFeria, isEmberWeekday, octaveDay, sunday, violetFeria } from './days';
import { NAMED_DAYS } from './namedDays';
import { namedWeekdayTitle, sundayTitle, weekdayTitle } from './names';

// In each season week 1 begins on its first Sunday, and week 0 is the days before that.

export function inSeptuagesima(week: number, weekday: Weekday): Celebration {
  const name = week === 1 ? 'septuagesima' : week === 2 ? 'sexagesima' : 'quinquagesima';
  return weekday === SUNDAY ? NAMED_DAYS[name] : freeFeria(namedWeekdayTitle(name, weekday), NAMED_DAYS[name]);
}

export function inLent(week: number, weekday: Weekday): Celebration {
  if (week === 0 && weekday === WEDNESDAY) return NAMED_DAYS.ashWednesday;
  if (week === 0) return violetFeria(namedWeekdayTitle('after-ashes', weekday), 'feria-of-lent');
  if (week === 1 && isEmberWeekday(weekday)) return emberDay('lent', weekday);
  if (weekday === SUNDAY) return sunday(sundayTitle('lent', week), 'sunday-1', week === 4 ? 'rose' : 'violet');
  return violetFeria(weekdayTitle('lent', week, weekday), 'feria-of-lent');
}

export function inPassionWeek(weekday: Weekday): Celebration {
  if (weekday === SUNDAY) return NAMED_DAYS.passionSunday;
  return violetFeria(namedWeekdayTitle('passion-week', weekday), 'feria-of-lent');
}

export function inHolyWeek(weekday: Weekday): Celebration {
  if (weekday === SUNDAY) return NAMED_DAYS.palmSunday;
  if (weekday === THURSDAY) return NAMED_DAYS.holyThursday;
  if (weekday === FRIDAY) return NAMED_DAYS.goodFriday;
  if (weekday === SATURDAY) return NAMED_DAYS.holySaturday;
  return violetFeria(namedWeekdayTitle('holy-week', weekday), 'feria-1');
}

export function inEasterWeek(weekday: Weekday): Celebration {
  if (weekday === SUNDAY) return NAMED_DAYS.easter;
  return octaveDay(namedWeekdayTitle('easter', weekday), 'octave-1', 'white');
}

const ROGATION_WEEK = 5;

/** From Low Sunday to the vigil of the Ascension. */
export function afterEaster(week: number, weekday: Weekday): Celebration {
  const itsSunday = week === 1 ? NAMED_DAYS.lowSunday : sunday(sundayTitle('easter', week), 'sunday-2', 'white');
  if (weekday === SUNDAY) return itsSunday;
  if (week < ROGATION_WEEK) return freeFeria(weekdayTitle('easter', week, weekday), itsSunday);
  if (weekday === WEDNESDAY) return NAMED_DAYS.vigilOfAscension;
  // The Rogations change only the Mass that is joined to their procession (n. 88).
  return freeFeria(namedWeekdayTitle('rogation', weekday), itsSunday);
}

export function inAscensiontide(week: number, weekday: Weekday): Celebration {
  if (week === 0 && weekday === THURSDAY) return NAMED_DAYS.ascension;
  if (weekday === SUNDAY) return NAMED_DAYS.sundayAfterAscension;
  return freeFeria(namedWeekdayTitle('ascensiontide', weekday), NAMED_DAYS.ascension);
}

export function inWhitsuntide(week: number, weekday: Weekday): Celebration {
  if (week === 0) return NAMED_DAYS.vigilOfPentecost;
  if (weekday === SUNDAY) return NAMED_DAYS.pentecost;
  if (isEmberWeekday(weekday)) return emberDay('pentecost', weekday);
  return octaveDay(namedWeekdayTitle('pentecost', weekday), 'octave-1', 'red');
}
