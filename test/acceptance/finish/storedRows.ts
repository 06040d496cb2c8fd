import { openDatabase } from '../../../content/openDatabase';
import type { TextLanguage } from '../../../src/liturgy/languages';
import { withoutSoftHyphens, type Row } from '../../../src/liturgy/text';

/** The rows of every distinct passage whose key begins so, as stored. */
export async function storedPassages(start = ''): Promise<string[]> {
  const database = openDatabase();
  const bodies = await database.getAllAsync<{ rows: string }>(
    'SELECT rows FROM bodies WHERE id IN (SELECT body FROM passages WHERE key LIKE ?)',
    [`${start}%`],
  );
  database.close();
  return bodies.map(({ rows }) => rows);
}

export async function storedRows(start = ''): Promise<Row[]> {
  return (await storedPassages(start)).flatMap((rows) => JSON.parse(withoutSoftHyphens(rows)) as Row[]);
}

/** Each distinct piece of a language's text that the pattern finds, with the rest of the words that it touches. */
export function found(rows: readonly Row[], language: TextLanguage, pattern: RegExp): string[] {
  const wholeWords = new RegExp(`\\S*(?:${pattern.source})\\S*`, `g${pattern.flags}`);
  const texts = rows.map((row) => row[language] ?? '').filter((text) => pattern.test(text));
  return [...new Set(texts.flatMap((text) => text.match(wholeWords) ?? []))];
}
