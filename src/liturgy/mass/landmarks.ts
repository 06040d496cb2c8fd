import { restOfPart } from '../bearings';
import { isSpoken, type Block } from '../text';
import { MASS_PARTS, type MassPart } from './parts';
import { isProperText } from './propersOnly';

export type Division = 'before' | 'catechumens' | 'faithful' | 'after';

const partsFrom = (first: MassPart, last: MassPart): readonly string[] =>
  MASS_PARTS.slice(MASS_PARTS.indexOf(first), MASS_PARTS.indexOf(last) + 1);

const OF_CATECHUMENS = partsFrom('foot-of-altar', 'creed');
const OF_FAITHFUL = partsFrom('offertory', 'last-gospel');
const WITHIN_CANON = partsFrom('hanc-igitur', 'after-consecration');

/** The heading is of one prayer of the Canon, and means little without the Canon's name. */
export const isWithinCanon = (heading: Block): boolean => WITHIN_CANON.includes(heading.part);

/** A rite that comes before Mass ends with the priest's going up to the altar, which begins it. */
const beginsMass = ({ part }: Block): boolean =>
  OF_CATECHUMENS.includes(part) || part.endsWith('-to-the-altar') || part === 'easter-vigil-mass';

function divisionAt(mass: readonly Block[], index: number): Division | undefined {
  const start = mass.findIndex(beginsMass);
  if (start < 0) return undefined;
  if (index < start) return 'before';
  if (index < mass.findIndex(({ part }) => OF_FAITHFUL.includes(part))) return 'catechumens';
  return index <= mass.findLastIndex(({ part }) => OF_FAITHFUL.includes(part)) ? 'faithful' : 'after';
}

/** Any other landmark is known by its part. */
const NAMES: Record<string, string> = {
  'note/rubric': 'entrance',
  'after-consecration/nobis-quoque-heading': 'nobis-quoque',
  'priest-communion/non-sum-dignus-heading': 'non-sum-dignus',
  'good-friday-reproaches/heading': 'chant-of-adoration',
  'good-friday-hymn/heading': 'chant-of-adoration',
  'good-friday-priest-communion/heading': 'priest-communion',
  'good-friday-people-communion/heading': 'people-communion',
  'palms-gospel/heading': 'gospel',
};

export interface Landmark {
  name: string;
  /** Good Friday, which has no Mass, has no divisions. */
  division: Division | undefined;
  /** One of the day's own texts is said there. */
  proper: boolean;
  /** The rubric with which it opens. */
  rubric: Block | undefined;
}

/** What begins at a heading of the Mass, or at its top. */
export function landmarkAt(mass: readonly Block[], { id, part }: Block): Landmark {
  const index = mass.findIndex((block) => block.id === id);
  const blocks = restOfPart(mass, index);
  const opening = blocks.find((block) => block.style === 'rubric' || isSpoken(block));
  return {
    name: NAMES[id] ?? (part.endsWith('-lesson') ? 'lesson-of-rite' : part),
    division: divisionAt(mass, index),
    proper: blocks.some(isProperText),
    rubric: opening?.style === 'rubric' ? opening : undefined,
  };
}
