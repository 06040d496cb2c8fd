import { addDays, civilDate, type CivilDate } from '../../dates';
import type { FeastDate } from '../celebration';
import type { DatedFeast } from '../definitions';
import { byPrecedence } from '../precedence';
import type { SeasonalDay } from '../seasons';
import type { Celebration, DayOn, LiturgicalDay } from '../types';
import { ourLadyOnSaturday } from './ourLadyOnSaturday';

/** A day with everything that falls on it, before one is chosen. */
export interface ContestedDay extends SeasonalDay, Pick<LiturgicalDay, 'movedFrom' | 'movedAway'> {
  saints: readonly Celebration[];
}

/** Where a feast falls in that year, before any transfer. */
export function dateIn(year: number, feastDate: FeastDate): CivilDate {
  if (typeof feastDate === 'function') return feastDate(year);
  const date = `${year}-${feastDate}`;
  if (feastDate < '02-24' || feastDate > '02-28') return date;
  // The Roman leap day is 24 February, so the feasts that follow it keep their distance from 1 March.
  const isLeapYear = addDays(civilDate(year, 2, 28), 1) === civilDate(year, 2, 29);
  return isLeapYear ? addDays(date, 1) : date;
}

function saintsByDate(year: number, feasts: readonly DatedFeast[]): Map<CivilDate, Celebration[]> {
  const saints = new Map<CivilDate, Celebration[]>();
  for (const { date: feastDate, feast } of feasts) {
    const date = dateIn(year, feastDate);
    saints.set(date, [...(saints.get(date) ?? []), feast]);
  }
  return saints;
}

export function addSaints(
  year: number,
  seasonOn: DayOn<SeasonalDay>,
  feasts: readonly DatedFeast[],
): DayOn<ContestedDay> {
  const byDate = saintsByDate(year, feasts);
  const saintsOn = (date: CivilDate): Celebration[] => byDate.get(date) ?? [];
  const keepsItsFeast = (date: CivilDate): boolean =>
    saintsOn(date).some((feast) => byPrecedence(feast, seasonOn(date).ofSeason) < 0);

  return (date) => {
    const day = seasonOn(date);
    const { weekday, season, ofSeason } = day;
    // A vigil is left out when its feast is moved or only commemorated (n. 33).
    const saints = saintsOn(date).filter(({ kind }) => kind !== 'vigil' || keepsItsFeast(addDays(date, 1)));
    const ourLady = saints.every(({ rank }) => rank === 4) ? ourLadyOnSaturday(day) : undefined;
    return { date, weekday, season, ofSeason: ourLady ?? ofSeason, saints };
  };
}
