import type { Step } from '../text';
import { passageStep } from './steps';

/** When the people have prayers of their own to say. */
export const TIMES_AROUND_MASS = ['before', 'communion', 'after'] as const;
export type TimeAroundMass = (typeof TIMES_AROUND_MASS)[number];

export const outlineAroundMass = (time: TimeAroundMass): Step[] => [passageStep(time, `around-mass/${time}`)];
