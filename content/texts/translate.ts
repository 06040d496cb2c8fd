import castArray from 'lodash/castArray';

import type { Language } from '../../src/liturgy/languages';
import { reword } from '../compose/reword';
import { select } from '../compose/select';
import { ContentError } from '../errors';
import { addressOfVerse } from '../upstreams/bibles';
import type { ReadUpstream } from '../upstreams/line';
import type { RowEntry, TextEntry } from './schema';

/** A row in one language: our own words, or an upstream's. It is undefined if that upstream could not be had. */
export function translate(
  row: RowEntry,
  { keep }: TextEntry,
  language: Language,
  read: ReadUpstream,
): string | undefined {
  const style = keep === 'lines' ? 'hymn' : undefined;
  const pieces = castArray(row[language] ?? {}).map((piece) => {
    if (typeof piece === 'string') return piece;
    const from = piece.from ?? (row.verse && addressOfVerse(row.verse, language));
    if (!from) throw new ContentError(`it has no translation in "${language}"`);
    const [line] = select({ ...piece, from, style, join: true }, language, read) ?? [];
    return line && reword([line.text], piece.reword)[0];
  });
  return pieces.includes(undefined) ? undefined : pieces.join(' ');
}

/** Whether a row takes upstream lines by their numbers, which nothing but the checksum would show to have moved. */
export function isPickedByNumber(row: RowEntry, language: Language): boolean {
  return castArray(row[language] ?? []).some((piece) => typeof piece !== 'string' && piece.lines);
}
