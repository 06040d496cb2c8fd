import type { APRIL_TO_JUNE } from './saints/aprilToJune';
import type { JANUARY_TO_MARCH } from './saints/januaryToMarch';
import type { JULY_TO_SEPTEMBER } from './saints/julyToSeptember';
import type { MOVABLE } from './saints/movable';
import type * as NATIONAL from './saints/national';
import type { OCTOBER_TO_DECEMBER } from './saints/octoberToDecember';
import type { OurLadyId } from './saints/ourLadyOnSaturday';
import type { NAMED_DAYS } from './seasons/namedDays';
import type { Title } from './seasons/names';

type FeastTable =
  | typeof JANUARY_TO_MARCH
  | typeof APRIL_TO_JUNE
  | typeof JULY_TO_SEPTEMBER
  | typeof OCTOBER_TO_DECEMBER
  | typeof MOVABLE
  | (typeof NATIONAL)[keyof typeof NATIONAL];

type NamedDay = (typeof NAMED_DAYS)[keyof typeof NAMED_DAYS];

/** Read from the tables themselves, so that a rule which mistypes an id does not compile. */
export type CelebrationId = FeastTable[number][1] | NamedDay['id'] | Title['id'] | OurLadyId;
