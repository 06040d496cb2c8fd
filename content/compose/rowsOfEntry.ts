import castArray from 'lodash/castArray';

import { inEachLanguage, TEXT_LANGUAGES, type TextLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { assertChecksum, firstWordsOf } from '../checksum';
import { ContentError } from '../errors';
import { citationRows } from '../passage';
import { styleOf } from '../texts/rows';
import type { ReadUpstream, SpokenLine } from '../upstreams/line';
import type { Entry } from './schema';
import { select } from './select';

type Column = (SpokenLine & { isOurs?: boolean })[];

/** It is undefined if an upstream that it needs could not be had. */
function columnOf(entry: Entry, language: TextLanguage, read: ReadUpstream): Column | undefined {
  const pieces = entry[language];
  if (pieces === null || (entry.only && entry.only !== language)) return [];
  const parts = castArray(pieces ?? {}).map((piece): Column | undefined => {
    if (typeof piece === 'string') return [{ text: piece, isOurs: true }];
    // Line numbers and cuts that were counted in one passage mean nothing in another.
    return select(piece.from ? { ...piece, style: entry.style } : { ...entry, ...piece }, language, read);
  });
  return parts.every((part) => part !== undefined) ? parts.flat() : undefined;
}

function checkImported({ checksum }: Entry, columns: Record<TextLanguage, Column | undefined>): void {
  if (Object.values(columns).includes(undefined)) return;
  const imported = TEXT_LANGUAGES.flatMap((language) =>
    (columns[language] ?? []).flatMap(({ text, isOurs }) =>
      isOurs ? [] : language === 'la' ? text : firstWordsOf(text),
    ),
  );
  if (imported.length > 0) assertChecksum(checksum, imported);
}

/** Pairs the languages line for line. Unequal counts are an error, since a wrong pairing is worse than none. */
export function rowsOfEntry(entry: Entry, read: ReadUpstream): Row[] {
  if (entry.posture) return [{ id: entry.id, style: 'posture', posture: entry.posture }];
  if (entry.style === 'citation' && typeof entry.la === 'string') return citationRows(entry.id, entry.la);

  const columns = inEachLanguage((language) => columnOf(entry, language, read));
  const present = TEXT_LANGUAGES.filter((language) => columns[language]?.length);
  const leading = columns[present[0] ?? 'la'] ?? [];
  if (present.some((language) => columns[language]?.length !== leading.length)) {
    const counts = present.map((language) => `${language} ${columns[language]?.length}`);
    throw new ContentError(`the languages have different numbers of lines: ${counts.join(', ')}`);
  }
  checkImported(entry, columns);

  return leading.map((line, index) => {
    const mark = entry.mark === 'none' ? undefined : (entry.mark ?? line.mark);
    return {
      id: index === 0 ? entry.id : `${entry.id}-${index + 1}`,
      style: entry.style ?? styleOf(mark),
      mark,
      silent: entry.silent,
      consecration: line.consecration,
      bell: entry.bell,
      only: entry.only,
      ...inEachLanguage((language) => columns[language]?.[index]?.text),
    };
  });
}
