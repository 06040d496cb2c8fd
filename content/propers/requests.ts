import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { easterOf } from '../../src/liturgy/calendar/movable';
import { civilDate, dateOfDayNumber, dayNumber, FIRST_YEAR, LAST_YEAR, type CivilDate } from '../../src/liturgy/dates';
import { PROPER_PARTS, properSteps } from '../../src/liturgy/mass/propers';
import { massesOn, ordoOf } from '../../src/liturgy/ordo';
import type { MassOrdo } from '../../src/liturgy/ordo/types';

const daysOf = (year: number): number[] =>
  range(dayNumber(civilDate(year, 1, 1)), dayNumber(civilDate(year + 1, 1, 1)));

/** Two years of one length whose Easters fall on one date have the same calendar, so one of each kind shows all. */
export function datesOfEveryKindOfYear(): CivilDate[] {
  const kindOf = (year: number): string => `${easterOf(year).slice(5)} ${daysOf(year).length}`;
  return uniqBy(range(FIRST_YEAR, LAST_YEAR + 1), kindOf)
    .flatMap(daysOf)
    .map(dateOfDayNumber);
}

/** Every Mass that can be offered, as a Low Mass: a Sung Mass has the same Propers and fewer commemorations. */
export function everyOrdo(): MassOrdo[] {
  return datesOfEveryKindOfYear().flatMap((date) => massesOn(date).map(({ id }) => ordoOf(date, id, 'low')));
}

/** The key of every passage that the Propers of some day ask for. */
export function requestedKeys(): string[] {
  const keys = new Set<string>();
  for (const ordo of everyOrdo()) {
    for (const part of PROPER_PARTS) {
      for (const step of properSteps(ordo, part)) if ('passage' in step) keys.add(step.passage);
    }
  }
  return [...keys];
}
