import type { Weekday } from '../../dates';
import type { Celebration } from '../types';
import { FRIDAY, SUNDAY, THURSDAY } from '../weekdays';
import { emberDay, freeFeria, isEmberWeekday, sunday } from './days';
import { NAMED_DAYS } from './namedDays';
import { resumedSundayTitle, sundayTitle, weekdayTitle } from './names';

/** The weeks after Pentecost whose number changes from year to year. */
export interface WeeksAfterPentecost {
  ember: number;
  last: number;
}

/** The 24th Sunday always comes last. Any gap after the 23rd is filled with the last Sundays after Epiphany (n. 18). */
function sundayOf(week: number, lastWeek: number): Celebration {
  if (week === lastWeek) return NAMED_DAYS.lastSunday;
  const title = week <= 23 ? sundayTitle('pentecost', week) : resumedSundayTitle(7 - (lastWeek - week));
  return sunday(title, 'sunday-2', 'green');
}

export function afterPentecost(week: number, weekday: Weekday, weeks: WeeksAfterPentecost): Celebration {
  // Trinity takes the first Sunday (n. 17c), whose own Mass is left to the weekdays.
  if (week === 1 && weekday === SUNDAY) return NAMED_DAYS.trinity;
  if (week === 1 && weekday === THURSDAY) return NAMED_DAYS.corpusChristi;
  if (week === 2 && weekday === FRIDAY) return NAMED_DAYS.sacredHeart;
  if (week === weeks.ember && isEmberWeekday(weekday)) return emberDay('september', weekday);

  const itsSunday = sundayOf(week, weeks.last);
  return weekday === SUNDAY ? itsSunday : freeFeria(weekdayTitle('pentecost', week, weekday), itsSunday);
}
