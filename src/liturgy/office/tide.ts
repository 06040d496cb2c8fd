import { easterOf } from '../calendar/movable';
import { addDays, partsOf, type CivilDate } from '../dates';
import { CANONICAL_HOURS, type CanonicalHour } from '../hours';

/** Alleluia is never said in the `penitential` weeks, from Septuagesima to Easter, and is added in the `paschal`. */
export type Tide = 'ordinary' | 'penitential' | 'paschal';

/** Whether this hour of this day is at or after the first hour of a season. */
export function hasReached(
  date: CivilDate,
  hour: CanonicalHour,
  firstDay: CivilDate,
  firstHour: CanonicalHour,
): boolean {
  return date === firstDay ? CANONICAL_HOURS.indexOf(hour) >= CANONICAL_HOURS.indexOf(firstHour) : date > firstDay;
}

/** The last alleluia is at Vespers on the eve of Septuagesima. Paschaltide ends with None on the eve of Trinity. */
export function tideOf(date: CivilDate, hour: CanonicalHour): Tide {
  const easter = easterOf(partsOf(date).year);
  if (hasReached(date, hour, addDays(easter, 55), 'vespers')) return 'ordinary';
  if (hasReached(date, hour, easter, 'matins')) return 'paschal';
  return hasReached(date, hour, addDays(easter, -64), 'compline') ? 'penitential' : 'ordinary';
}
