import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { canon } from './canon';
import { communion } from './communion';
import { conclusion } from './conclusion';
import { instruction } from './instruction';
import { offertory } from './offertory';
import { preparation } from './preparation';
import { RITES } from './rites';

/** Says why this Mass is said, where it may surprise. */
function explanation({ note }: MassOrdo): Step[] {
  return note ? [{ id: 'note', part: 'note', rows: [{ id: 'rubric', style: 'rubric', ...note }] }] : [];
}

/** Everything that is said at one Mass, in order: the Ordinary, the day's Propers, and any rite that goes with them. */
export function outlineOfMass(ordo: MassOrdo): Step[] {
  const mass = [preparation, instruction, offertory, canon, communion, conclusion].flatMap((stepsOf) => stepsOf(ordo));
  const service = ordo.rite ? RITES[ordo.rite](mass, ordo) : mass;
  return [...explanation(ordo), ...service];
}
