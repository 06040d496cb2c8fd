import type { Weave } from './weave';

/** The passages of each part, in order. No part is named after a Proper, since there is no Mass. */
const PARTS = {
  prostration: ['prostration'],
  readings: ['first-lesson', 'second-lesson'],
  passion: ['passion'],
  'solemn-prayers': [
    'solemn-prayers',
    'for-the-church',
    'for-the-pope',
    'for-the-faithful',
    'for-rulers',
    'for-catechumens',
    'for-those-in-need',
    'for-unity',
    'for-the-jews',
    'for-unbelievers',
  ],
  cross: ['unveiling', 'adoration', 'reproaches', 'crucem-tuam', 'hymn'],
  'holy-communion': ['procession', 'our-father', 'priest-communion', 'people-communion', 'psalm', 'thanksgiving'],
};

/** The afternoon Liturgy of the Passion, which takes the place of the Mass. */
export const goodFriday: Weave = () =>
  Object.entries(PARTS).flatMap(([part, ids]) =>
    ids.map((id) => ({ id, part, proper: true, passage: `rite/good-friday/${id}` })),
  );
