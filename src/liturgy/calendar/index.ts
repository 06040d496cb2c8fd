import { FIRST_YEAR, LAST_YEAR, civilDate, dateOfDayNumber, dayNumber, partsOf, type CivilDate } from '../dates';
import { commemorationsAt } from './commemorations';
import { byPrecedence } from './precedence';
import { addSaints, type ContestedDay } from './saints';
import { layOutSeasons } from './seasons';
import { moveImpededFeasts } from './transfers';
import type { LiturgicalDay } from './types';
import { SUNDAY } from './weekdays';

function settle({ date, weekday, season, ofSeason, saints, movedFrom, movedAway }: ContestedDay): LiturgicalDay {
  // The sort is stable, so the season wins a tie.
  const [celebration = ofSeason, ...others] = [ofSeason, ...saints].sort(byPrecedence);
  const commemorations = commemorationsAt(celebration, others, weekday === SUNDAY);
  const omitted = others.filter((each) => !commemorations.includes(each));
  return { date, weekday, season, celebration, commemorations, omitted, movedFrom, movedAway };
}

/** Works out a civil year afresh: lays out the seasons, adds the saints, and settles their clashes. */
export function layOutYear(year: number): readonly LiturgicalDay[] {
  if (!Number.isInteger(year) || year < FIRST_YEAR || year > LAST_YEAR) {
    throw new RangeError(`The calendar covers the years ${FIRST_YEAR} to ${LAST_YEAR}, not ${year}`);
  }
  return moveImpededFeasts(addSaints(year, layOutSeasons(year))).map(settle);
}

const years = new Map<number, readonly LiturgicalDay[]>();

/** Every day from 1 January to 31 December. */
export function daysOfYear(year: number): readonly LiturgicalDay[] {
  const days = years.get(year) ?? layOutYear(year);
  years.set(year, days);
  return days;
}

export function dayOf(date: CivilDate): LiturgicalDay {
  const { year } = partsOf(date);
  const exists = dateOfDayNumber(dayNumber(date)) === date;
  const day = exists && daysOfYear(year)[dayNumber(date) - dayNumber(civilDate(year, 1, 1))];
  if (!day) throw new RangeError(`"${date}" is not a real date in the form YYYY-MM-DD`);
  return day;
}
