import type { Weekday } from '../../dates';
import type { Celebration, Colour } from '../types';
import { SUNDAY, THURSDAY } from '../weekdays';
import { emberDay, freeFeria, isEmberWeekday, octaveDay, sunday, violetFeria } from './days';
import { NAMED_DAYS } from './namedDays';
import { christmasOctaveTitle, namedWeekdayTitle, sundayTitle, weekdayTitle } from './names';

export function inAdvent(week: number, weekday: Weekday, monthAndDay: string): Celebration {
  // The vigil leaves no trace of the fourth Sunday (n. 30a).
  if (monthAndDay === '12-24') return NAMED_DAYS.christmasEve;
  if (week === 3 && isEmberWeekday(weekday)) return emberDay('advent', weekday);

  const itsSunday = sunday(sundayTitle('advent', week), 'sunday-1', week === 3 ? 'rose' : 'violet');
  if (weekday === SUNDAY) return itsSunday;
  const precedence = monthAndDay >= '12-17' ? 'feria-2' : 'feria-of-advent';
  return { ...violetFeria(weekdayTitle('advent', week, weekday), precedence), repeats: itsSunday };
}

/** From 25 to 31 December (nn. 67-69). */
export function inChristmasWeek(day: number, weekday: Weekday): Celebration {
  if (day === 25) return NAMED_DAYS.christmas;
  if (weekday === SUNDAY) return NAMED_DAYS.sundayAfterChristmas;
  return octaveDay(christmasOctaveTitle(day - 24), 'octave-2', 'white');
}

/** From 1 to 5 January. */
export function beforeEpiphany(day: number, weekday: Weekday): Celebration {
  if (day === 1) return NAMED_DAYS.octaveDayOfChristmas;
  // The Holy Name takes the Sunday, or 2 January if no Sunday comes by the 5th (n. 17a).
  if (weekday === SUNDAY || (day === 2 && weekday < THURSDAY)) return NAMED_DAYS.holyName;
  return freeFeria(namedWeekdayTitle('christmastide', weekday), NAMED_DAYS.octaveDayOfChristmas);
}

/** From 6 to 13 January. Week 0 is the days before the first Sunday. */
export function inEpiphanytide(week: number, weekday: Weekday, day: number): Celebration {
  if (day === 6) return NAMED_DAYS.epiphany;
  if (week === 0) return freeFeria(namedWeekdayTitle('after-epiphany', weekday), NAMED_DAYS.epiphany);
  // The Holy Family takes the first Sunday (n. 17b), whose own Mass is left to the weekdays.
  return weekday === SUNDAY ? NAMED_DAYS.holyFamily : afterEpiphany(week, weekday, 'white');
}

export function afterEpiphany(week: number, weekday: Weekday, colour: Colour = 'green'): Celebration {
  const itsSunday = sunday(sundayTitle('epiphany', week), 'sunday-2', colour);
  return weekday === SUNDAY ? itsSunday : freeFeria(weekdayTitle('epiphany', week, weekday), itsSunday);
}
