import { addDays, civilDate, dayNumber, type CivilDate } from '../../dates';
import { fromRow } from '../celebration';
import { easterOf, sundayFrom } from '../movable';
import { byPrecedence } from '../precedence';
import type { SeasonalDay } from '../seasons';
import type { Celebration, LiturgicalDay } from '../types';
import { APRIL_TO_JUNE } from './aprilToJune';
import { JANUARY_TO_MARCH } from './januaryToMarch';
import { JULY_TO_SEPTEMBER } from './julyToSeptember';
import { OCTOBER_TO_DECEMBER } from './octoberToDecember';
import { ourLadyOnSaturday } from './ourLadyOnSaturday';

/** A day with everything that falls on it, before one is chosen. */
export interface ContestedDay extends SeasonalDay, Pick<LiturgicalDay, 'movedFrom' | 'movedAway'> {
  saints: readonly Celebration[];
}

const FIXED = [...JANUARY_TO_MARCH, ...APRIL_TO_JUNE, ...JULY_TO_SEPTEMBER, ...OCTOBER_TO_DECEMBER].map(
  ([monthAndDay, ...row]) => ({ monthAndDay, feast: fromRow(row) }),
);

// prettier-ignore
const MOVABLE = {
  sevenSorrows: fromRow(['seven-sorrows-in-passiontide', 'commemoration', 'mary', 'white', 'Septem Dolorum B. Mariæ Virginis', 'Our Lady of Sorrows', 'Nuestra Señora de los Dolores', 'Nossa Senhora das Dores']),
  greaterLitanies: fromRow(['greater-litanies', 'commemoration', 'litanies', 'violet', 'Litaniæ Maiores', 'Greater Litanies', 'Letanías Mayores', 'Ladainhas Maiores']),
  christTheKing: fromRow(['christ-the-king', 'great-of-the-lord', 'lord', 'white', 'D. N. Iesu Christi Regis', 'Christ the King', 'Cristo Rey', 'Cristo Rei']),
};

/** The Roman leap day is 24 February, so the feasts that follow it keep their distance from 1 March. */
function dateIn(year: number, monthAndDay: string): CivilDate {
  const date = `${year}-${monthAndDay}`;
  if (monthAndDay < '02-24' || monthAndDay > '02-28') return date;
  const isLeapYear = addDays(civilDate(year, 2, 28), 1) === civilDate(year, 2, 29);
  return isLeapYear ? addDays(date, 1) : date;
}

/** 25 April, or Easter Tuesday if that is Easter Sunday or Monday (n. 80). */
function greaterLitaniesOf(year: number): CivilDate {
  const usual = civilDate(year, 4, 25);
  const easter = easterOf(year);
  return [0, 1].includes(dayNumber(usual) - dayNumber(easter)) ? addDays(easter, 2) : usual;
}

/** On each date the movable come before the fixed, which settles a tie between them (n. 91). */
function saintsByDate(year: number): Map<CivilDate, Celebration[]> {
  const fridayInPassionWeek = addDays(easterOf(year), -9);
  const lastSundayOfOctober = sundayFrom(year, 10, 25);
  const saints = new Map([
    [fridayInPassionWeek, [MOVABLE.sevenSorrows]],
    [greaterLitaniesOf(year), [MOVABLE.greaterLitanies]],
    [lastSundayOfOctober, [MOVABLE.christTheKing]],
  ]);
  for (const { monthAndDay, feast } of FIXED) {
    const date = dateIn(year, monthAndDay);
    saints.set(date, [...(saints.get(date) ?? []), feast]);
  }
  return saints;
}

export function addSaints(year: number, days: readonly SeasonalDay[]): ContestedDay[] {
  const byDate = saintsByDate(year);
  const saintsOn = (date: CivilDate): Celebration[] => byDate.get(date) ?? [];
  const keepsItsFeast = (day?: SeasonalDay): boolean =>
    day !== undefined && saintsOn(day.date).some((feast) => byPrecedence(feast, day.ofSeason) < 0);

  return days.map((day, index) => {
    const { date, weekday, season, ofSeason } = day;
    // A vigil is left out when its feast is moved or only commemorated (n. 33).
    const saints = saintsOn(date).filter(({ kind }) => kind !== 'vigil' || keepsItsFeast(days[index + 1]));
    const ourLady = saints.every(({ rank }) => rank === 4) ? ourLadyOnSaturday(day) : undefined;
    return { date, weekday, season, ofSeason: ourLady ?? ofSeason, saints };
  });
}
