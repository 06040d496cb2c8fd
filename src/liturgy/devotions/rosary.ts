import type { MysterySet } from '../rosary';
import type { Step } from '../text';
import { passageStep } from './steps';

export const MYSTERIES = {
  joyful: ['annunciation', 'visitation', 'nativity', 'presentation', 'finding-in-the-temple'],
  luminous: ['baptism', 'cana', 'kingdom', 'transfiguration', 'eucharist'],
  sorrowful: ['agony', 'scourging', 'crowning-with-thorns', 'carrying-of-the-cross', 'crucifixion'],
  glorious: ['resurrection', 'ascension', 'pentecost', 'assumption', 'coronation'],
} as const satisfies Record<MysterySet, readonly string[]>;
type RosaryPage = 'opening' | (typeof MYSTERIES)[MysterySet][number] | 'closing';

export const pagesOfRosary = (set: MysterySet): RosaryPage[] => ['opening', ...MYSTERIES[set], 'closing'];

export function outlineOfRosaryPage(page: RosaryPage): Step[] {
  if (page === 'opening' || page === 'closing') return [passageStep(page, `rosary/${page}`)];
  return [passageStep('mystery', `rosary/mystery/${page}`), passageStep('decade', 'rosary/decade')];
}

export const isMeditation = (blockId: string): boolean => blockId.startsWith('mystery/meditation-');
