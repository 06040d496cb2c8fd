import { inEachLanguage } from '../../src/liturgy/languages';
import { isSpoken, type Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import type { Entry } from './schema';

/** Puts other words in place of some, wherever they stand in the lines. They must stand in one at least. */
export function reword(lines: readonly string[], changes: Record<string, string> = {}): string[] {
  let changed = [...lines];
  for (const [words, others] of Object.entries(changes)) {
    if (!changed.some((line) => line.includes(words))) throw new ContentError(`it does not contain "${words}"`);
    changed = changed.map((line) => line.replaceAll(words, () => others));
  }
  return changed;
}

/** Makes one form of a prayer from another, as "this night" from "this day". */
export function rewordRows(rows: Row[], changes: Entry['reword']): Row[] {
  if (!changes) return rows;
  const columns = inEachLanguage((language) => {
    const column = rows.map((row) => row[language] ?? '');
    const isAtHand = rows.every((row) => row[language] || !isSpoken(row));
    return rows.length > 0 && isAtHand ? reword(column, changes[language]) : column;
  });
  return rows.map((row, index) => ({ ...row, ...inEachLanguage((language) => columns[language][index] || undefined) }));
}
