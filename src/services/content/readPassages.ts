import type { Row } from '../../liturgy/text';
import type { ContentDatabase } from './database';

/** The rows under each of these keys that the database has, in one query. */
export async function readPassages(database: ContentDatabase, keys: string[]): Promise<Map<string, Row[]>> {
  const found = await database.getAllAsync<{ key: string; rows: string }>(
    `SELECT key, rows FROM passages JOIN bodies ON bodies.id = body WHERE key IN (${keys.map(() => '?').join()})`,
    keys,
  );
  return new Map(found.map(({ key, rows }) => [key, JSON.parse(rows) as Row[]]));
}
