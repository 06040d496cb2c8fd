import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { TextLanguage } from '../languages';
import type { Place } from '../place';
import type { Row, Step } from '../text';
import type { TextRef } from '../textRef';
import { PSALMS } from './citations';
import { isHeading, isSearchedForWords, saidFrom, type EntryKind } from './entries';
import type { Location } from './locate';
import { quoteOf, type Run } from './quote';

/** An entry of the index that answers what was typed. */
export interface Finding {
  kind: EntryKind;
  /** The entry begins at this row of its piece. */
  start: number;
  language: TextLanguage;
  offsets: readonly number[];
  isShared: boolean;
}

export interface Hit {
  text: TextRef;
  place: Place;
  /** What it stands under, from the greater to the less. A name or a citation that was found is the last. */
  headings: Row[];
  runs: Run[];
  /** Other Masses or days have it too. */
  isShared: boolean;
}

export const citesPsalm = ({ headings }: Hit): boolean => headings.at(-1)?.la?.startsWith(PSALMS) ?? false;

/** Words open at the row that has the first of them. A name or citation opens at itself, and quotes what follows. */
export function hitOf(finding: Finding, { text, step, part }: Location, rowsOf: (step: Step) => readonly Row[]): Hit {
  const { kind, start, language, offsets, isShared } = finding;
  const own = rowsOf(step);
  const above = [...part.slice(0, part.indexOf(step)).flatMap(rowsOf), ...own.slice(0, start + 1)];
  const below = part.flatMap(rowsOf).slice(above.length);
  const itself = kind === 'words' ? undefined : own[start];
  const { row, runs } = itself
    ? quoteOf(below.filter(isSearchedForWords), language, [])
    : quoteOf(saidFrom(own, start), language, offsets);
  const headings = uniq(
    compact([above.findLast(({ style }) => style === 'heading'), above.findLast(isHeading), itself]),
  );
  const place = { blockId: `${step.id}/${(itself ?? row)?.id}`, part: step.part, offset: 0 };
  return { text, place, headings, runs, isShared };
}
