import { openDatabase } from '../../../content/openDatabase';
import type { TextLanguage } from '../../../src/liturgy/languages';
import { withoutSoftHyphens, type Row } from '../../../src/liturgy/text';

/** The rows of every distinct passage in the database, as stored. */
export async function storedPassages(): Promise<string[]> {
  const database = openDatabase();
  const bodies = await database.getAllAsync<{ rows: string }>('SELECT rows FROM bodies', []);
  database.close();
  return bodies.map(({ rows }) => rows);
}

export async function storedRows(): Promise<Row[]> {
  return (await storedPassages()).flatMap((rows) => JSON.parse(withoutSoftHyphens(rows)) as Row[]);
}

/** Each distinct piece of a language's text that the pattern finds, with the rest of the words that it touches. */
export function found(rows: readonly Row[], language: TextLanguage, pattern: RegExp): string[] {
  const wholeWords = new RegExp(`\\S*(?:${pattern.source})\\S*`, `g${pattern.flags}`);
  const texts = rows.map((row) => row[language] ?? '').filter((text) => pattern.test(text));
  return [...new Set(texts.flatMap((text) => text.match(wholeWords) ?? []))];
}
