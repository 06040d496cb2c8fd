import { FIRST_YEAR, LAST_YEAR, dateOfDayNumber, datesOfYear, dayNumber, partsOf, type CivilDate } from '../dates';
import type { CalendarId } from './calendars';
import { commemorationsAt } from './commemorations';
import { DEFINITIONS } from './definitions';
import { byPrecedence } from './precedence';
import { addSaints, dateIn, type ContestedDay } from './saints';
import { seasonsOf } from './seasons';
import { moveImpededFeasts } from './transfers';
import type { DayOn, LiturgicalDay } from './types';
import { SUNDAY } from './weekdays';

function settle(day: ContestedDay, calendar: CalendarId): LiturgicalDay {
  const { date, weekday, season, ofSeason, saints, movedFrom, movedAway } = day;
  // The sort is stable, so the season wins a tie.
  const [celebration = ofSeason, ...others] = [ofSeason, ...saints].sort(byPrecedence);
  const commemorations = commemorationsAt(celebration, others, weekday === SUNDAY);
  const omitted = others.filter((each) => !commemorations.includes(each));
  return { calendar, date, weekday, season, celebration, commemorations, omitted, movedFrom, movedAway };
}

/** Works out the days of a civil year afresh: lays out the seasons, adds the saints, and settles their clashes. */
function workOutYear(year: number, calendar: CalendarId): DayOn<LiturgicalDay> {
  if (!Number.isInteger(year) || year < FIRST_YEAR || year > LAST_YEAR) {
    throw new RangeError(`The calendar covers the years ${FIRST_YEAR} to ${LAST_YEAR}, not ${year}`);
  }
  const { feasts } = DEFINITIONS[calendar];
  const ofFirstClass = feasts.filter(({ feast }) => feast.rank === 1).map(({ date }) => dateIn(year, date));
  const contestedOn = moveImpededFeasts(addSaints(year, seasonsOf(year), feasts), [...new Set(ofFirstClass)].sort());
  return (date) => settle(contestedOn(date), calendar);
}

/** As `daysOfYear`, but with nothing remembered. */
export function layOutYear(year: number, calendar: CalendarId = 'universal'): readonly LiturgicalDay[] {
  return datesOfYear(year).map(workOutYear(year, calendar));
}

function remembered<Value>(known: Map<string, Value>, key: string, workOut: () => Value): Value {
  const value = known.get(key) ?? workOut();
  known.set(key, value);
  return value;
}

const years = new Map<string, DayOn<LiturgicalDay>>();
const wholeYears = new Map<string, readonly LiturgicalDay[]>();

function yearOf(year: number, calendar: CalendarId): DayOn<LiturgicalDay> {
  return remembered(years, `${calendar} ${year}`, () => {
    const dayOn = workOutYear(year, calendar);
    const days = new Map<CivilDate, LiturgicalDay>();
    return (date) => remembered(days, date, () => dayOn(date));
  });
}

/** Every day from 1 January to 31 December. */
export function daysOfYear(year: number, calendar: CalendarId = 'universal'): readonly LiturgicalDay[] {
  return remembered(wholeYears, `${calendar} ${year}`, () => datesOfYear(year).map(yearOf(year, calendar)));
}

export function dayOf(date: CivilDate, calendar: CalendarId = 'universal'): LiturgicalDay {
  const exists = dateOfDayNumber(dayNumber(date)) === date;
  if (!exists) throw new RangeError(`"${date}" is not a real date in the form YYYY-MM-DD`);
  return yearOf(partsOf(date).year, calendar)(date);
}

/** Whether the day's national calendar keeps or commemorates something else than the universal one does. */
export function isChangedByNation({ celebration, commemorations }: LiturgicalDay): boolean {
  return [celebration, ...commemorations].some(({ national }) => national);
}
