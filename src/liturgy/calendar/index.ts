import { FIRST_YEAR, LAST_YEAR, civilDate, dateOfDayNumber, dayNumber, partsOf, type CivilDate } from '../dates';
import type { CalendarId } from './calendars';
import { commemorationsAt } from './commemorations';
import { DEFINITIONS } from './definitions';
import { byPrecedence } from './precedence';
import { addSaints, type ContestedDay } from './saints';
import { layOutSeasons } from './seasons';
import { moveImpededFeasts } from './transfers';
import type { LiturgicalDay } from './types';
import { SUNDAY } from './weekdays';

function settle(day: ContestedDay, calendar: CalendarId): LiturgicalDay {
  const { date, weekday, season, ofSeason, saints, movedFrom, movedAway } = day;
  // The sort is stable, so the season wins a tie.
  const [celebration = ofSeason, ...others] = [ofSeason, ...saints].sort(byPrecedence);
  const commemorations = commemorationsAt(celebration, others, weekday === SUNDAY);
  const omitted = others.filter((each) => !commemorations.includes(each));
  return { calendar, date, weekday, season, celebration, commemorations, omitted, movedFrom, movedAway };
}

/** Works out a civil year afresh: lays out the seasons, adds the saints, and settles their clashes. */
export function layOutYear(year: number, calendar: CalendarId = 'universal'): readonly LiturgicalDay[] {
  if (!Number.isInteger(year) || year < FIRST_YEAR || year > LAST_YEAR) {
    throw new RangeError(`The calendar covers the years ${FIRST_YEAR} to ${LAST_YEAR}, not ${year}`);
  }
  const days = addSaints(year, layOutSeasons(year), DEFINITIONS[calendar].feasts);
  return moveImpededFeasts(days).map((day) => settle(day, calendar));
}

const years = new Map<string, readonly LiturgicalDay[]>();

/** Every day from 1 January to 31 December. */
export function daysOfYear(year: number, calendar: CalendarId = 'universal'): readonly LiturgicalDay[] {
  const key = `${calendar} ${year}`;
  const days = years.get(key) ?? layOutYear(year, calendar);
  years.set(key, days);
  return days;
}

export function dayOf(date: CivilDate, calendar: CalendarId = 'universal'): LiturgicalDay {
  const { year } = partsOf(date);
  const exists = dateOfDayNumber(dayNumber(date)) === date;
  const day = exists && daysOfYear(year, calendar)[dayNumber(date) - dayNumber(civilDate(year, 1, 1))];
  if (!day) throw new RangeError(`"${date}" is not a real date in the form YYYY-MM-DD`);
  return day;
}

/** Whether the day's national calendar keeps or commemorates something else than the universal one does. */
export function isChangedByNation({ celebration, commemorations }: LiturgicalDay): boolean {
  return [celebration, ...commemorations].some(({ national }) => national);
}
