import { buildContent } from '../../content/build';
import { openDatabase } from '../../content/openDatabase';
import type { Passage } from '../../content/passage';
import { withoutSoftHyphens, type Row } from '../../src/liturgy/text';

/** Brings the database up to date, and reads every passage in it. */
export async function readBook(): Promise<Passage[]> {
  const database = openDatabase(await buildContent(console.error));
  const stored = await database.getAllAsync<{ key: string; rows: string }>(
    'SELECT key, rows FROM passages JOIN bodies ON bodies.id = body ORDER BY key',
    [],
  );
  database.close();
  return stored.map(({ key, rows }) => ({ key, rows: JSON.parse(withoutSoftHyphens(rows)) as Row[] }));
}
