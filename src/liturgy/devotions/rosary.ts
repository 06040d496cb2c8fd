import type { MysterySet } from '../rosary';
import type { Step } from '../text';
import { passageStep } from './steps';

export const MYSTERIES = {
  joyful: ['annunciation', 'visitation', 'nativity', 'presentation', 'finding-in-the-temple'],
  luminous: ['baptism', 'cana', 'kingdom', 'transfiguration', 'eucharist'],
  sorrowful: ['agony', 'scourging', 'crowning-with-thorns', 'carrying-of-the-cross', 'crucifixion'],
  glorious: ['resurrection', 'ascension', 'pentecost', 'assumption', 'coronation'],
} as const satisfies Record<MysterySet, readonly string[]>;
type Mystery = (typeof MYSTERIES)[MysterySet][number];

export const OPENING_PRAYERS: readonly Step[] = [passageStep('opening', 'rosary/opening')];
export const CLOSING_PRAYERS: readonly Step[] = [passageStep('closing', 'rosary/closing')];

export function outlineOfMystery(mystery: Mystery): Step[] {
  return [passageStep('mystery', `rosary/mystery/${mystery}`), passageStep('decade', 'rosary/decade')];
}
