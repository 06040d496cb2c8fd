import type { Step } from '../text';
import { passageStep } from './steps';

export const CONFESSION_PARTS = ['before', 'rite', 'after'] as const;
type ConfessionPart = (typeof CONFESSION_PARTS)[number];

export function outlineOfConfession(part: ConfessionPart): Step[] {
  return [passageStep(part, `confession/${part}`)];
}

/** The id of the block in the rite at which the penitent tells their sins. */
export const TELLING_OF_SINS = 'rite/sins';

const COMMANDMENTS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

/** Each part has a heading, and its spoken rows are the questions. */
export const EXAMINATION: readonly Step[] = [...COMMANDMENTS, 'precepts'].map((part) =>
  passageStep(part, `confession/examination/${part}`),
);
