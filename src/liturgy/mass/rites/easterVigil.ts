import takeWhile from 'lodash/takeWhile';

import type { Step } from '../../text';
import type { MassPart } from '../parts';
import { changePart, changeStep, stepsOfRite, withoutParts, type Weave } from './weave';

const step = stepsOfRite('easter-vigil');

const BEFORE_MASS = [
  'fire',
  'candle',
  'procession',
  'exsultet',
  'first-lesson',
  'second-lesson',
  'third-lesson',
  'fourth-lesson',
  'litany-first-part',
  'baptismal-water',
  'font',
  'promises',
  'litany-second-part',
];

const OMITTED: MassPart[] = [
  'entrance',
  'foot-of-altar', // n. 424
  'ascent',
  'introit',
  'introit-read',
  'creed', // n. 476
  'peace',
  'communion',
  'communion-read',
  'last-gospel', // n. 510
  'leonine-prayers',
];
const CHANTS: MassPart[] = ['gradual', 'alleluia', 'tract', 'sequence'];
const OTHER_PROPERS: MassPart[] = ['collect', 'epistle', 'gospel', 'offertory', 'secret', 'postcommunion'];

const isOfFormulary = (each: Step): boolean => 'passage' in each && each.passage.startsWith('proper/');

/** Keeps the heading, posture and greeting that the Ordinary puts before a Proper, and gives the Vigil's own words. */
function withOwnProper(mass: readonly Step[], part: MassPart): Step[] {
  const words = { ...step(part, part), id: part };
  return changePart(mass, part, (steps) => [...takeWhile(steps, (each) => !isOfFormulary(each)), words]);
}

/** The Vigil, from the new fire through its Mass to Lauds and the blessing. */
export const easterVigil: Weave = (ordinaryMass) => {
  let mass = withoutParts(ordinaryMass, [...OMITTED, ...CHANTS]);
  for (const part of OTHER_PROPERS) mass = withOwnProper(mass, part);
  mass = changeStep(mass, 'gloria', (gloria) => [step('bells', 'gloria'), gloria]);
  mass = changeStep(mass, 'epistle', (epistle) => [epistle, step('alleluia', 'alleluia'), step('tract', 'tract')]);
  mass = changePart(mass, 'agnus-dei', () => [step('no-agnus-dei', 'fraction')]);
  mass = changePart(mass, 'ablutions', (ablutions) => [...ablutions, step('lauds'), step('benedictus')]);
  return [...BEFORE_MASS.map((name) => step(name)), step('mass'), ...mass];
};
