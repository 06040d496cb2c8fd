import { celebration } from '../celebration';
import type { SeasonalDay } from '../seasons';
import type { Celebration } from '../types';
import { SATURDAY } from '../weekdays';

const NAME = {
  la: 'Sanctæ Mariæ in Sabbato',
  en: 'Our Lady on Saturday',
  es: 'Santa María en sábado',
  pt: 'Nossa Senhora no sábado',
};

export const OUR_LADY_IDS = [
  'our-lady-in-advent',
  'our-lady-after-christmas',
  'our-lady-after-candlemas',
  'our-lady-in-paschaltide',
  'our-lady-after-trinity',
] as const;
export type OurLadyId = (typeof OUR_LADY_IDS)[number];

/** Her Mass changes with the time of year (n. 309a). Advent has no free Saturday, so its Mass is only ever votive. */
export function ourLadyInSeason({ date, season }: Pick<SeasonalDay, 'date' | 'season'>): OurLadyId {
  if (season === 'advent') return 'our-lady-in-advent';
  if (season === 'after-pentecost') return 'our-lady-after-trinity';
  if (season === 'easter' || season === 'ascension' || season === 'pentecost') return 'our-lady-in-paschaltide';
  return season === 'christmas' || date.slice(5) < '02-02' ? 'our-lady-after-christmas' : 'our-lady-after-candlemas';
}

/** A Saturday that would be a IV class feria is Our Lady's (n. 78). */
export function ourLadyOnSaturday(day: SeasonalDay): Celebration | undefined {
  if (day.ofSeason.rank !== 4 || day.weekday !== SATURDAY) return undefined;
  return celebration(ourLadyInSeason(day), 'saturday-of-mary', 'mary', 'white', NAME);
}
