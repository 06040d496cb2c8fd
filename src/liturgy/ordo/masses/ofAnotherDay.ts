import { isFeast } from '../../calendar/celebration';
import { everyCelebration } from '../../calendar/everyCelebration';
import { nearestDayOf } from '../../calendar/find';
import type { Celebration, LiturgicalDay } from '../../calendar/types';
import { lacks } from '../formularies';
import type { Mass } from '../mass';
import { isPaschal } from '../occasion';
import { admits, instead } from './instead';
import { dayMasses, SIBLINGS } from './ofTheDay';

const dayMass = (day: LiturgicalDay, id = 'day'): Mass | undefined =>
  dayMasses(day).find(({ choice }) => choice.id === id);

/** A feast's Mass can be said on another day. Christmas, Easter and Pentecost are their seasons, and cannot. */
function asVotive(day: LiturgicalDay, celebration: Celebration): Mass | undefined {
  if (!isFeast(celebration) || celebration.precedence === 'greatest-feast') return undefined;
  const mass = instead(day, celebration, day.celebration.rank, admits(day, 4) ? undefined : 'leave');
  return lacks(celebration, 'gradual') && !isPaschal(mass) ? undefined : mass;
}

/** The Mass of a celebration, by its id. One that cannot leave its own day is given as it is said on the nearest. */
export function massOfAnotherDay(day: LiturgicalDay, id: string): Mass | undefined {
  if (id === day.celebration.id || id === day.celebration.repeats?.id) return dayMass(day);

  const sibling = SIBLINGS.find((each) => each.id === id);
  if (sibling) return dayMass(nearestDayOf(sibling.of, day), id);

  const celebration = everyCelebration(day.calendar).find((each) => each.id === id);
  return celebration && (asVotive(day, celebration) ?? dayMass(nearestDayOf(celebration.id, day)));
}
