import sortBy from 'lodash/sortBy';

import { dayOf } from '../../src/liturgy/calendar';
import { outlineOf } from '../../src/liturgy/outline';
import { keyOfStep, type Piece } from '../../src/liturgy/search/entries';
import type { Row, Step } from '../../src/liturgy/text';
import type { Passage } from '../passage';
import { examples, type Example } from './examples';

export interface FilledPiece extends Piece {
  rows: readonly Row[];
}

/** Of the rows that an outline makes, only the name of a psalm is worth finding. */
const isIndexed = (step: Step): boolean =>
  'rows' in step ? step.rows[0]?.style === 'heading' : step.id !== 'introit-repeated';

const isCommemoration = ({ id, part }: Step): boolean => part === 'commemoration' || id.startsWith(`${part}-of-`);

/** Where each key is first met, and if possible not as a commemoration on another's day. */
function firstSightings(): Map<string, Example & { step: Step }> {
  const sightings = new Map<string, Example & { step: Step }>();
  for (const example of examples()) {
    for (const step of outlineOf(example.example).filter(isIndexed)) {
      const key = keyOfStep(step);
      const earlier = sightings.get(key)?.step;
      if (earlier && isCommemoration(earlier) && !isCommemoration(step)) sightings.delete(key);
      if (!sightings.has(key)) sightings.set(key, { ...example, step });
    }
  }
  return sightings;
}

/** Each distinct passage that some text shows. Equal hits keep this order: everyday prayers, Introits, the rest. */
export function piecesOf(passages: readonly Passage[]): FilledPiece[] {
  const stored = new Map(passages.map(({ key, rows }) => [key, rows]));
  const pieces = new Map<string, FilledPiece>();
  for (const [key, { example, feast, step }] of firstSightings()) {
    const rows = 'rows' in step ? step.rows : (stored.get(key) ?? []);
    const body = JSON.stringify(rows);
    const day = 'date' in example ? dayOf(example.date).celebration.id : undefined;
    if (!pieces.has(body)) pieces.set(body, { keys: [], example, feast, day, rows });
    pieces.get(body)?.keys.push(key);
  }
  return sortBy(
    [...pieces.values()],
    ({ keys }) => keys.every((key) => /^(proper|rite|hours)\//.test(key)),
    ({ keys }) => !keys[0]?.includes('/introit'),
  );
}
