import castArray from 'lodash/castArray';

import { inEachLanguage, TEXT_LANGUAGES, type TextLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import type { ReadLines, SpokenLine } from '../upstreams/line';
import type { Entry } from './schema';
import { select } from './select';

function linesOf(entry: Entry, language: TextLanguage, read: ReadLines): SpokenLine[] {
  const pieces = entry[language];
  if (pieces === null || (entry.only && entry.only !== language)) return [];
  return castArray(pieces ?? {}).flatMap((piece) => {
    if (typeof piece === 'string') return { text: piece };
    // Line numbers and cuts that were counted in one passage mean nothing in another.
    return select(piece.from ? { ...piece, style: entry.style } : { ...entry, ...piece }, language, read);
  });
}

/** Pairs the languages line for line. Unequal counts are an error, since a wrong pairing is worse than none. */
export function rowsOfEntry(entry: Entry, read: ReadLines): Row[] {
  if (entry.posture) return [{ id: entry.id, style: 'posture', posture: entry.posture }];
  // A citation is written once, in Latin. Finishing names its book in the other languages.
  if (entry.style === 'citation' && typeof entry.la === 'string')
    return [{ id: entry.id, style: 'citation', la: entry.la }];

  const lines = inEachLanguage((language) => linesOf(entry, language, read));
  const present = TEXT_LANGUAGES.filter((language) => lines[language].length > 0);
  const leading = lines[present[0] ?? 'la'];
  if (present.some((language) => lines[language].length !== leading.length)) {
    const counts = present.map((language) => `${language} ${lines[language].length}`);
    throw new ContentError(`the languages have different numbers of lines: ${counts.join(', ')}`);
  }

  return leading.map((line, index) => {
    const mark = entry.mark ?? line.mark;
    return {
      id: index === 0 ? entry.id : `${entry.id}-${index + 1}`,
      style: entry.style ?? (mark === 'response' ? 'people' : 'priest'),
      mark: mark === 'none' ? undefined : mark,
      silent: entry.silent,
      consecration: line.consecration,
      only: entry.only,
      ...inEachLanguage((language) => lines[language][index]?.text),
    };
  });
}
