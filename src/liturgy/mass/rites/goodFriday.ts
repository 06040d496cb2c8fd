import { stepsOfRite, type Weave } from './weave';

const step = stepsOfRite('good-friday');

const LESSONS = ['prostration', 'first-lesson', 'second-lesson', 'passion'];
export const SOLEMN_PRAYERS = [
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
];
const CROSS = ['unveiling', 'adoration', 'reproaches', 'crucem-tuam', 'hymn'];
const COMMUNION = ['procession', 'our-father', 'priest-communion', 'people-communion', 'psalm', 'thanksgiving'];

/** The afternoon Liturgy of the Passion, whose four parts take the place of the Mass. */
export const goodFriday: Weave = () =>
  [...LESSONS, ...SOLEMN_PRAYERS, ...CROSS, ...COMMUNION].map((name) => step(name));
