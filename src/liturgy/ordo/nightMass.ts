import { easterOf } from '../calendar/movable';
import { addDays, civilDate, partsOf, type CivilDate } from '../dates';
import type { Wording } from '../languages';
import { LABELS } from './masses/ofTheDay';

export interface NightMass {
  date: CivilDate;
  choice: string;
  title: Wording;
}

const NIGHT_BEGINS = 20;
const NIGHT_ENDS = 4;

/** The Mass being said at this hour of the night (0-23), where it is not the one that the date opens to. */
export function nightMassAt(date: CivilDate, hour: number): NightMass | undefined {
  const { year } = partsOf(date);
  const christmas = civilDate(year, 12, 25);
  const midnightMass = { date: christmas, choice: 'midnight', title: LABELS.midnight };

  if (date === addDays(christmas, -1) && hour >= NIGHT_BEGINS) return midnightMass;
  if (hour >= NIGHT_ENDS) return undefined;
  if (date === christmas) return midnightMass;
  return date === easterOf(year) ? { date: addDays(date, -1), choice: 'day', title: LABELS.easterVigil } : undefined;
}
