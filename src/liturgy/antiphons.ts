import { adventOf, daysFromEaster, easterOf } from './calendar/movable';
import { addDays, civilDate, partsOf, type CivilDate } from './dates';

export const MARIAN_ANTIPHONS = ['alma-redemptoris', 'ave-regina', 'regina-caeli', 'salve-regina'] as const;
export type MarianAntiphon = (typeof MARIAN_ANTIPHONS)[number];

/** They go by their Latin names in every language. */
export const ANTIPHON_NAMES: Record<MarianAntiphon, string> = {
  'alma-redemptoris': 'Alma Redemptoris Mater',
  'ave-regina': 'Ave Regina Caelorum',
  'regina-caeli': 'Regina Caeli',
  'salve-regina': 'Salve Regina',
};

export function marianAntiphonOf(date: CivilDate): MarianAntiphon {
  const { year } = partsOf(date);
  const easter = easterOf(year);
  const holyWednesday = addDays(easter, -4);
  const saturdayAfterPentecost = addDays(easter, 55);

  if (date >= adventOf(year) || date <= civilDate(year, 2, 2)) return 'alma-redemptoris';
  if (date <= holyWednesday) return 'ave-regina';
  if (date >= easter && date <= saturdayAfterPentecost) return 'regina-caeli';
  return 'salve-regina';
}

/** A season's antiphon begins at Compline on the night before. The Triduum has none (n. 181). */
export function antiphonAtCompline(date: CivilDate): MarianAntiphon | undefined {
  const daysToEaster = -daysFromEaster(date);
  if (daysToEaster >= 1 && daysToEaster <= 3) return undefined;
  const isHolyWednesday = daysToEaster === 4;
  return marianAntiphonOf(isHolyWednesday ? date : addDays(date, 1));
}
