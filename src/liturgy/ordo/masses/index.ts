import type { LiturgicalDay } from '../../calendar/types';
import type { Mass } from '../mass';
import { festiveMasses } from './festive';
import { fortyHoursMasses, rogationMasses, weddingMasses } from './occasions';
import { massOfAnotherDay } from './ofAnotherDay';
import { dayMasses } from './ofTheDay';
import { requiemMasses } from './requiems';
import { solemnityMasses } from './solemnities';
import { votiveMasses } from './votives';

/** Each fits its Masses to any day, and gives the reason `leave` to those that the rubrics do not allow there. */
const FAMILIES = [
  dayMasses,
  solemnityMasses,
  festiveMasses,
  rogationMasses,
  votiveMasses,
  fortyHoursMasses,
  weddingMasses,
  requiemMasses,
];

export const isAllowed = ({ reason }: Mass): boolean => reason !== 'leave';

/** Those that the rubrics allow without special leave, given their occasion. */
export const allowedMasses = (day: LiturgicalDay): Mass[] =>
  FAMILIES.flatMap((massesOf) => massesOf(day)).filter(isAllowed);

/** Any Mass by its id, allowed or not. It stops at the first family that has it, so the day's Mass costs little. */
export function massNamed(day: LiturgicalDay, id: string): Mass | undefined {
  for (const massesOf of FAMILIES) {
    const mass = massesOf(day).find(({ choice }) => choice.id === id);
    if (mass) return mass;
  }
  return massOfAnotherDay(day, id);
}
