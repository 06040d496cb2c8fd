import memoize from 'lodash/memoize';

import { inEachLanguage, type TextLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import type { Passage } from '../passage';
import { findFaults } from './checks';
import { readCitation } from './citations';
import { hyphenate } from './hyphenate';

/** Makes a change of one text into a change of a row. Many Masses share a text, which is changed only once. */
function inEachText(change: (text: string, language: TextLanguage) => string): (row: Row) => Row {
  const changeIn = inEachLanguage((language) => memoize((text?: string) => text && change(text, language)));
  return (row) => ({ ...row, ...inEachLanguage((language) => changeIn[language](row[language])) });
}

function mapRows(passages: readonly Passage[], change: (row: Row) => Row | Row[]): Passage[] {
  return passages.map(({ key, rows }) => ({ key, rows: rows.flatMap((row) => change(row)) }));
}

const cite = (row: Row): Row => (row.style === 'citation' ? { ...row, ...readCitation(row.la ?? '') } : row);

/** Readies every passage for the page, or stops the build with a list of all that is wrong. */
export function finish(imported: readonly Passage[]): Passage[] {
  const passages = mapRows(imported, cite);

  const faults = findFaults(passages);
  if (faults.length > 0) throw new ContentError(faults.join('\n'));
  return mapRows(passages, inEachText(hyphenate));
}
