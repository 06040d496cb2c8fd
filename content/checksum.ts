import { createHash } from 'node:crypto';

import { foldLetters } from '../src/liturgy/fold';
import { ContentError } from './errors';
import { wordsOf } from './finish/words';

/** Stops, capitals and accents are of no account. It is in letters, since YAML would take some digits for a number. */
export function checksumOf(rows: readonly string[]): string {
  const words = rows.map((row) => wordsOf(foldLetters(row)).join(' ')).join('\n');
  const bytes = createHash('sha256').update(words).digest().subarray(0, 8);
  return String.fromCharCode(...bytes.map((byte) => 'a'.charCodeAt(0) + (byte % 26)));
}

/** Enough of an imported translation to tell that the right line was picked. The rest can be corrected freely. */
export const firstWordsOf = (text: string): string => wordsOf(text).slice(0, 3).join(' ');

export function assertChecksum(committed: string | undefined, rows: readonly string[]): void {
  const found = checksumOf(rows);
  if (found === committed) return;
  throw new ContentError(
    `the upstream words do not match its checksum. Read them, and if they are right and the translations still fit, write "checksum: ${found}".`,
  );
}
