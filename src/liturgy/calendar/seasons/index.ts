import { datesOfYear, dayNumber, weekdayOfDayNumber, type CivilDate, type Weekday } from '../../dates';
import { adventOf, easterOf, sundayFrom } from '../movable';
import type { Celebration, DayOn, Season } from '../types';
import { afterPentecost } from './afterPentecost';
import { afterEpiphany, beforeEpiphany, inAdvent, inChristmasWeek, inEpiphanytide } from './christmasCycle';
import {
  afterEaster,
  inAscensiontide,
  inEasterWeek,
  inHolyWeek,
  inLent,
  inPassionWeek,
  inSeptuagesima,
  inWhitsuntide,
} from './easterCycle';

/** A day as it would be if there were no saints. */
export interface SeasonalDay {
  date: CivilDate;
  weekday: Weekday;
  season: Season;
  ofSeason: Celebration;
}

// In days from Easter Sunday.
const SEPTUAGESIMA = -63;
const ASH_WEDNESDAY = -46;
const FIRST_SUNDAY_OF_LENT = -42;
const PASSION_SUNDAY = -14;
const PALM_SUNDAY = -7;
const EASTER = 0;
const LOW_SUNDAY = 7;
const ASCENSION = 39;
const SUNDAY_AFTER_ASCENSION = 42;
const VIGIL_OF_PENTECOST = 48;
const PENTECOST = 49;
const TRINITY = 56;

const weekOf = (day: number, firstSunday: number): number => Math.floor((day - firstSunday) / 7) + 1;

/** Places any day of a civil year in the seasons of nn. 71-77. */
export function seasonsOf(year: number): DayOn<SeasonalDay> {
  const easter = dayNumber(easterOf(year));
  const fromEaster = (date: CivilDate): number => dayNumber(date) - easter;
  const sundayAfterEpiphany = fromEaster(sundayFrom(year, 1, 7));
  const thirdSundayOfSeptember = fromEaster(sundayFrom(year, 9, 15));
  const advent = fromEaster(adventOf(year));
  const weeks = { ember: weekOf(thirdSundayOfSeptember, TRINITY), last: weekOf(advent - 1, TRINITY) };

  function place(today: number, weekday: Weekday, monthAndDay: string): [Season, Celebration] {
    const day = Number(monthAndDay.slice(3));
    const weekFrom = (firstSunday: number): number => weekOf(today, firstSunday);

    if (monthAndDay < '01-06') return ['christmas', beforeEpiphany(day, weekday)];
    if (monthAndDay < '01-14') return ['epiphany', inEpiphanytide(weekFrom(sundayAfterEpiphany), weekday, day)];
    if (today < SEPTUAGESIMA) return ['after-epiphany', afterEpiphany(weekFrom(sundayAfterEpiphany), weekday)];
    if (today < ASH_WEDNESDAY) return ['septuagesima', inSeptuagesima(weekFrom(SEPTUAGESIMA), weekday)];
    if (today < PASSION_SUNDAY) return ['lent', inLent(weekFrom(FIRST_SUNDAY_OF_LENT), weekday)];
    if (today < PALM_SUNDAY) return ['passiontide', inPassionWeek(weekday)];
    if (today < EASTER) return ['passiontide', inHolyWeek(weekday)];
    if (today < LOW_SUNDAY) return ['easter', inEasterWeek(weekday)];
    if (today < ASCENSION) return ['easter', afterEaster(weekFrom(LOW_SUNDAY), weekday)];
    if (today < VIGIL_OF_PENTECOST) return ['ascension', inAscensiontide(weekFrom(SUNDAY_AFTER_ASCENSION), weekday)];
    if (today < TRINITY) return ['pentecost', inWhitsuntide(weekFrom(PENTECOST), weekday)];
    if (today < advent) return ['after-pentecost', afterPentecost(weekFrom(TRINITY), weekday, weeks)];
    if (monthAndDay < '12-25') return ['advent', inAdvent(weekFrom(advent), weekday, monthAndDay)];
    return ['christmas', inChristmasWeek(day, weekday)];
  }

  return (date) => {
    const number = dayNumber(date);
    const weekday = weekdayOfDayNumber(number);
    const [season, ofSeason] = place(number - easter, weekday, date.slice(5));
    return { date, weekday, season, ofSeason };
  };
}

export const layOutSeasons = (year: number): SeasonalDay[] => datesOfYear(year).map(seasonsOf(year));
