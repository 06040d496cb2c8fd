import { isSpoken, type Block, type Posture, type Row, type Step } from '../../liturgy/text';
import type { ContentDatabase } from './database';
import { readPassages } from './readPassages';

type Passages = Map<string, Row[] | undefined>;

/** The passages of the text that was read last. One Mass shares nearly all of them with the next. */
const lastRead = new WeakMap<ContentDatabase, Passages>();

async function passagesOfText(database: ContentDatabase, keys: string[]): Promise<Passages> {
  const last = lastRead.get(database);
  const passages: Passages = new Map(keys.map((key) => [key, last?.get(key)]));
  const wanted = keys.filter((key) => !passages.get(key));
  for (const [key, rows] of await readPassages(database, wanted)) passages.set(key, rows);
  lastRead.set(database, passages);
  return passages;
}

function place(row: Row, step: Step): Block {
  const block: Block = Object.assign({ part: step.part, proper: step.proper ?? false }, row);
  block.id = `${step.id}/${row.id}`;
  if (step.tinted ?? step.proper) block.tinted = true;
  if (step.silent && isSpoken(row)) block.silent = true;
  return block;
}

function placeAll(rows: readonly Row[], step: Step): Block[] {
  const blocks = rows.map((row) => place(row, step));
  if (!step.sungByAll) return blocks;
  for (const block of blocks.filter(isSpoken).slice(step.sungByAll === 'once-intoned' ? 1 : 0)) block.style = 'people';
  return blocks;
}

/** Each part of a text may state its posture, whatever comes before it. The people are told only of a change. */
function withoutRepeatedPostures(blocks: readonly Block[]): Block[] {
  let held: Posture | undefined;
  return blocks.filter(({ posture }) => {
    if (!posture) return true;
    const isChange = posture !== held || posture === 'genuflect';
    held = posture;
    return isChange;
  });
}

/** Fills an outline with its words, in one query. A missing passage is an error: no text is shown with a hole in it. */
export async function readBlocks(database: ContentDatabase, outline: readonly Step[]): Promise<Block[]> {
  const keys = new Set(outline.flatMap((step) => ('passage' in step ? step.passage : [])));
  const passages = await passagesOfText(database, [...keys]);

  const blocks = outline.flatMap((step) => {
    if ('rows' in step) return placeAll(step.rows, step);
    const rows = passages.get(step.passage);
    if (!rows) throw new Error(`The content database has no passage "${step.passage}"`);
    return placeAll(rows, step);
  });
  return withoutRepeatedPostures(blocks);
}
