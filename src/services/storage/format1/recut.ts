import sum from 'lodash/sum';

import { addDays, isCalendarDate } from '../../../liturgy/dates';
import { excerptAt } from '../../../liturgy/excerpt';
import { MASS_FORMS } from '../../../liturgy/ordo/types';
import { outlineOf } from '../../../liturgy/outline';
import { findPlace, placeIn, stepIdOf, type Place } from '../../../liturgy/place';
import { withoutSoftHyphens, type Block, type Step } from '../../../liturgy/text';
import type { TextRef } from '../../../liturgy/textRef';
import type { ContentDatabase } from '../../content/database';
import { readBlocks } from '../../content/readBlocks';
import type { Marked } from '../bookmarks';

/** Format 1 kept neither the form of a Mass nor the day of an hour, which may have been opened before midnight. */
function otherGuesses(text: TextRef): TextRef[] {
  if (text.kind === 'latin-mass') return MASS_FORMS.map((form) => ({ ...text, form }));
  if (!('date' in text)) return [];
  const neighbours = [addDays(text.date, -1), addDays(text.date, 1)];
  return neighbours.filter(isCalendarDate).map((date) => ({ ...text, date }));
}

/** The blocks that now hold the Latin of an old one. Unless the content says otherwise, `x` became `x` and `x:…`. */
async function heirsOf(blockId: string, step: Step, blocks: Block[], database: ContentDatabase): Promise<Block[]> {
  const [listed] =
    'passage' in step
      ? await database.getAllAsync<{ rows: string }>('SELECT rows FROM format1_rows WHERE passage = ?', [step.passage])
      : [];
  const rowIds = listed && (JSON.parse(listed.rows) as Record<string, string[]>)[blockId.slice(step.id.length + 1)];
  return rowIds
    ? rowIds.flatMap((rowId) => blocks.filter(({ id }) => id === `${step.id}/${rowId}`))
    : blocks.filter(({ id }) => id === blockId || id.startsWith(`${blockId}:`));
}

/** The place that lies a share of the way through the Latin of these blocks. */
function placeThrough(blocks: readonly Block[], share: number): Place | undefined {
  const lengthOf = ({ la, en }: Block): number => withoutSoftHyphens(la ?? en ?? '').length || 1;
  let letters = share * sum(blocks.map(lengthOf));
  for (const block of blocks) {
    if (letters < lengthOf(block) || block === blocks.at(-1)) return placeIn(block, letters / lengthOf(block));
    letters -= lengthOf(block);
  }
  return undefined;
}

/** Finds, in the rows as they are cut today, the words at which a bookmark of format 1 was made. */
export async function recutBookmark(guess: TextRef, old: Place, database: ContentDatabase): Promise<Marked> {
  const stepIn = (text: TextRef): Step | undefined => outlineOf(text).find(({ id }) => id === stepIdOf(old.blockId));
  const text = [guess, ...otherGuesses(guess)].find(stepIn) ?? guess;
  const step = stepIn(text);
  const blocks = await readBlocks(database, outlineOf(text));
  const heirs = step ? await heirsOf(old.blockId, step, blocks, database) : [];
  const place = placeThrough(heirs, old.offset) ?? { ...old, part: step?.part };
  return { text, place, excerpt: excerptAt(blocks, (findPlace(place, blocks) ?? place).blockId) };
}
