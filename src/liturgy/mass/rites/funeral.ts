import { changePart, stepsOfRite, withoutParts, type Weave } from './weave';

const step = stepsOfRite('funeral');

/** The body is met at the door before Mass, and absolved and borne out after it (n. 401). */
export const funeral: Weave = (mass, { prayers }) => {
  const prayer = step('prayer');
  const whose = prayers === 'funeral-of-a-woman' ? 'woman' : 'man';
  return [
    ...changePart(withoutParts(mass, ['leonine-prayers', 'recession']), 'entrance', () => [step('subvenite')]),
    step('non-intres'),
    step('libera-me'),
    step('absolution'),
    // It keeps one id, so that the place is kept when the choice is changed.
    { ...step(`prayer-for-a-${whose}`), id: prayer.id, part: prayer.part },
    step('in-paradisum'),
  ];
};
