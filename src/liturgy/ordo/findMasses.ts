import memoize from 'lodash/memoize';

import type { CalendarId } from '../calendar/calendars';
import type { CelebrationId } from '../calendar/ids';
import { finderByName } from '../findByName';
import { namedMasses, type NamedMass } from './catalogue';

const ALSO_CALLED: Partial<Record<string, string>> = {
  nuptial: 'wedding marriage matrimony matrimonio nupcial',
  'advent-3': 'gaudete',
  'lent-4': 'lætare',
  'holy-thursday': 'maundy',
  'holy-saturday': 'easter vigilia paschalis pascual pascal',
  'last-sunday-after-pentecost': '24th 24º xxiv',
  'all-souls': 'finados',
} satisfies Partial<Record<CelebrationId | 'nuptial', string>>;

const finderOf = memoize((calendar: CalendarId) =>
  finderByName(
    namedMasses(calendar).map((mass) => ({
      item: mass,
      names: [mass.id, ...Object.values(mass.title)],
      alsoCalled: ALSO_CALLED[mass.id],
    })),
  ),
);

/** Does now what the first search would have to: it indexes every name in four languages. */
export const indexMasses = (calendar: CalendarId): void => void finderOf(calendar);

/** The Masses that have such a name in any of the four languages. */
export const findMasses = (typed: string, calendar: CalendarId): NamedMass[] => finderOf(calendar)(typed);
