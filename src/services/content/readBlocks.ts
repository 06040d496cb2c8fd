import { isSpoken, type Block, type Posture, type Row, type Step } from '../../liturgy/text';
import type { ContentDatabase } from './database';

async function readPassages(database: ContentDatabase, keys: string[]): Promise<Map<string, Row[]>> {
  const found = await database.getAllAsync<{ key: string; rows: string }>(
    `SELECT key, rows FROM passages JOIN bodies ON bodies.id = body WHERE key IN (${keys.map(() => '?').join()})`,
    keys,
  );
  return new Map(found.map(({ key, rows }) => [key, JSON.parse(rows) as Row[]]));
}

function place(row: Row, step: Step): Block {
  const block: Block = { ...row, id: `${step.id}/${row.id}`, part: step.part, proper: step.proper ?? false };
  if (step.silent && isSpoken(row)) block.silent = true;
  return block;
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
  const passages = await readPassages(database, [...keys]);

  const blocks = outline.flatMap((step) => {
    if ('rows' in step) return step.rows.map((row) => place(row, step));
    const rows = passages.get(step.passage);
    if (!rows) throw new Error(`The content database has no passage "${step.passage}"`);
    return rows.map((row) => place(row, step));
  });
  return withoutRepeatedPostures(blocks);
}
