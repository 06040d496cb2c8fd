import { wordsOf } from '../fold';
import type { TextLanguage } from '../languages';
import { plainWords, type Row } from '../text';
import { textIn } from './entries';

const WORDS_BEFORE = 6;
const WORDS_IN_ALL = 16;

/** Some words as they are printed, with their stops. */
export interface Run {
  text: string;
  found: boolean;
}

/** From the row that has the first word found to a little past the last. "Only-begotten" takes two offsets. */
function printedWords(rows: readonly Row[], language: TextLanguage, offsets: readonly number[]) {
  const [first, last] = offsets.length > 0 ? [Math.min(...offsets), Math.max(...offsets)] : [0, 0];
  const printed: (Run & { row: Row })[] = [];
  let offset = 0;
  for (const row of rows) {
    if (offset > last + 2 * WORDS_IN_ALL) break;
    const line = textIn(row, language);
    const { length } = wordsOf(line);
    if (offset + length <= first) {
      offset += length;
      continue;
    }
    for (const text of plainWords(line).split(' ').filter(Boolean)) {
      const start = offset;
      offset += wordsOf(text).length;
      printed.push({ row, text, found: offsets.some((found) => found >= start && found < offset) });
    }
  }
  return printed;
}

/** The space between two found words is found too, so that a phrase is one run. */
function runsOf(words: readonly Run[]): Run[] {
  const runs: Run[] = [];
  function append(text: string, found: boolean): void {
    const last = runs.at(-1);
    if (last?.found === found) last.text += text;
    else runs.push({ text, found });
  }
  for (const { text, found } of words) {
    if (runs.length > 0) append(' ', found && runs.at(-1)?.found === true);
    append(text, found);
  }
  return runs;
}

/**
 * The words around those at these offsets, which are counted through the rows, and the row that has the first of them.
 * With no offsets it gives the opening words.
 */
export function quoteOf(
  rows: readonly Row[],
  language: TextLanguage,
  offsets: readonly number[],
): { row?: Row; runs: Run[] } {
  const printed = printedWords(rows, language, offsets);
  const start = Math.max(0, printed.findIndex(({ found }) => found) - WORDS_BEFORE);
  const end = Math.max(start + WORDS_IN_ALL, printed.findLastIndex(({ found }) => found) + 1);
  const cut = (isCut: boolean): Run[] => (isCut ? [{ text: '…', found: false }] : []);
  return {
    row: printed[0]?.row,
    runs: runsOf([...cut(start > 0), ...printed.slice(start, end), ...cut(end < printed.length)]),
  };
}
