import { dayOf } from '../../calendar';
import { DEFINITIONS, type ExternalSolemnity } from '../../calendar/definitions';
import { fallingOn } from '../../calendar/find';
import { sundayFrom } from '../../calendar/movable';
import type { Celebration, LiturgicalDay } from '../../calendar/types';
import { SUNDAY } from '../../calendar/weekdays';
import { addDays, isCalendarDate, partsOf, type CivilDate } from '../../dates';
import type { Mass } from '../mass';
import { admits, instead } from './instead';

/** It is the feast itself when that falls on a Sunday. */
export function sundayOf({ sunday }: ExternalSolemnity, { date, weekday }: LiturgicalDay): CivilDate {
  if (sunday === 'before') return addDays(date, -weekday);
  const { year, month, day } = partsOf(date);
  return sundayFrom(year, month, sunday === 'first' ? 1 : day);
}

/** No feast is more than six days from the Sunday of its solemnity. */
function weeksAround({ date, calendar }: LiturgicalDay): LiturgicalDay[] {
  const dates = Array.from({ length: 13 }, (_, index) => addDays(date, index - 6));
  return dates.filter(isCalendarDate).map((each) => dayOf(each, calendar));
}

/** The feast, if its external solemnity may be held on that day. A I class day forbids it (nn. 341, 361). */
export function solemnisedOn(day: LiturgicalDay, solemnity: ExternalSolemnity): Celebration | undefined {
  if (day.weekday !== SUNDAY || !admits(day, 2)) return undefined;
  const itsDay = weeksAround(day).find((each) => fallingOn(each, solemnity.feast));
  return itsDay && sundayOf(solemnity, itsDay) === day.date ? fallingOn(itsDay, solemnity.feast) : undefined;
}

/** Each is a II class votive Mass (n. 360). */
export function solemnityMasses(day: LiturgicalDay): Mass[] {
  const feasts = DEFINITIONS[day.calendar].solemnities.flatMap((solemnity) => solemnisedOn(day, solemnity) ?? []);
  return feasts.map((feast) => instead(day, feast, 2, 'solemnity'));
}
