import takeWhile from 'lodash/takeWhile';

import type { Step } from '../../text';
import type { MassPart } from '../parts';
import { changePart, withoutParts, type Weave } from './weave';

const step = (id: string, part = id): Step => ({ id, part, proper: true, passage: `rite/easter-vigil/${id}` });

const BEFORE_MASS = [
  step('fire', 'light'),
  step('candle', 'light'),
  step('procession', 'light'),
  step('exsultet'),
  step('first-lesson', 'readings'),
  step('second-lesson', 'readings'),
  step('third-lesson', 'readings'),
  step('fourth-lesson', 'readings'),
  step('litany-first-part'),
  step('water', 'baptism'),
  step('font', 'baptism'),
  step('promises', 'baptism'),
  step('litany-second-part'),
  step('mass', 'vigil-mass'),
];

const OMITTED: MassPart[] = [
  'entrance',
  'foot-of-altar', // n. 424
  'ascent',
  'introit',
  'gradual',
  'alleluia',
  'tract',
  'creed', // n. 476
  'peace',
  'last-gospel', // n. 510
  'leonine-prayers',
];

const isOfFormulary = (each: Step): boolean => 'passage' in each && each.passage.startsWith('proper/');

/** Keeps the heading, posture and greeting that the Ordinary puts before a Proper, and gives the Vigil's own words. */
const ownProper = (steps: Step[], part: MassPart): Step[] => [
  ...takeWhile(steps, (each) => !isOfFormulary(each)),
  step(part),
];

const CHANGES: [MassPart, (steps: Step[]) => Step[]][] = [
  ['gloria', (steps) => steps.flatMap((each) => (each.id === 'gloria' ? [step('bells', 'gloria'), each] : each))],
  ['collect', (steps) => ownProper(steps, 'collect')],
  ['epistle', (steps) => [...ownProper(steps, 'epistle'), step('alleluia'), step('tract')]],
  ['gospel', (steps) => ownProper(steps, 'gospel')],
  ['offertory', (steps) => ownProper(steps, 'offertory')],
  ['secret', (steps) => ownProper(steps, 'secret')],
  ['agnus-dei', () => [step('no-agnus-dei', 'fraction')]],
  ['communion', () => [step('lauds'), step('benedictus', 'lauds')]],
  ['postcommunion', (steps) => ownProper(steps, 'postcommunion')],
];

/** The Vigil, from the new fire through its Mass to Lauds and the blessing. */
export const easterVigil: Weave = (mass) => [
  ...BEFORE_MASS,
  ...CHANGES.reduce((steps, [part, change]) => changePart(steps, part, change), withoutParts(mass, OMITTED)),
];
