import { isFeast } from '../../calendar/celebration';
import { DEFINITIONS } from '../../calendar/definitions';
import { dateIn } from '../../calendar/saints';
import type { Celebration, LiturgicalDay } from '../../calendar/types';
import { partsOf } from '../../dates';
import type { Mass } from '../mass';
import { admits, instead } from './instead';

function mayHaveItsMass(feast: Celebration, { celebration }: LiturgicalDay): boolean {
  // The Seven Sorrows may take the place of their Friday in Passion Week.
  if (feast.id === 'seven-sorrows-in-passiontide') return celebration.rank === 3;
  // A III class feast must be impeded by another such, and a commemoration needs a IV class day (n. 303).
  return celebration.rank === feast.rank && (feast.rank === 4 || (feast.rank === 3 && isFeast(celebration)));
}

function ofImpededFeast(day: LiturgicalDay, feast: Celebration): Mass {
  const { rank } = day.celebration;
  if (!mayHaveItsMass(feast, day)) return instead(day, feast, rank, 'leave');
  return { ...instead(day, feast, rank, 'feast'), kind: 'day' };
}

function ofUnconfirmedFeasts(day: LiturgicalDay): Mass[] {
  const { year } = partsOf(day.date);
  return DEFINITIONS[day.calendar].unconfirmed
    .filter(({ date, feast }) => dateIn(year, date) === day.date && admits(day, feast.rank))
    .map(({ feast }) => ({ ...instead(day, feast, feast.rank, 'local-feast'), kind: 'day' }));
}

/** The Masses of the feasts that fall on the day but are not kept (n. 302). */
export function festiveMasses(day: LiturgicalDay): Mass[] {
  const impeded = [...day.commemorations, ...day.omitted].filter(isFeast);
  return [...ofUnconfirmedFeasts(day), ...impeded.map((feast) => ofImpededFeast(day, feast))];
}
