import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';

import { CALENDARS, type CalendarId } from './calendars';
import { DEFINITIONS } from './definitions';
import { layOutSeasons } from './seasons';
import type { Celebration } from './types';

/** With the earliest Easter and the latest, these two have every Sunday between them. */
const YEARS = [2008, 2038];

/** All that have a Mass of their own in any calendar. Where calendars rank one differently, the given one wins. */
export const everyCelebration = memoize((calendar: CalendarId): readonly Celebration[] => {
  const ofSeasons = YEARS.flatMap(layOutSeasons).map(({ ofSeason }) => ofSeason.repeats ?? ofSeason);
  const feasts = [calendar, ...CALENDARS]
    .flatMap((id) => [...DEFINITIONS[id].feasts, ...DEFINITIONS[id].unconfirmed])
    .map(({ feast }) => feast);
  // The Mass of the Greater Litanies is the Rogation Mass.
  return uniqBy([...ofSeasons, ...feasts], 'id').filter(({ kind }) => kind !== 'litanies');
});
