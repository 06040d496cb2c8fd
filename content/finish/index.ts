import { inEachLanguage, type TextLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import type { Passage } from '../passage';
import { learnAccents } from './accents';
import { findFaults } from './checks';
import { readCitation } from './citations';
import { hyphenate } from './hyphenate';
import { balanceQuotes } from './quotes';
import { remember } from './remember';
import { spell } from './spell';
import { splitRow } from './split';

type Stage = (rows: Row[]) => Row[];

/** Many Masses share a passage, which goes through the stages only once. */
function run(passages: readonly Passage[], stages: readonly Stage[]): Passage[] {
  const throughAll = remember((rows: Row[]) => stages.reduce((changed, stage) => stage(changed), rows), JSON.stringify);
  return passages.map(({ key, rows }) => ({ key, rows: throughAll(rows) }));
}

/** A stage that changes every text but the citations, which have a form of their own. */
function eachText(change: (text: string, language: TextLanguage) => string): Stage {
  const changeIn = inEachLanguage((language) => remember((text?: string) => text && change(text, language)));
  const changeRow = (row: Row): Row => ({
    ...row,
    ...inEachLanguage((language) => changeIn[language](row[language])),
  });
  return (rows) => rows.map((row) => (row.style === 'citation' ? row : changeRow(row)));
}

const nameCitations: Stage = (rows) =>
  rows.map((row) => (row.style === 'citation' ? { ...row, ...readCitation(row.la ?? '') } : row));

const splitLongRows: Stage = (rows) => rows.flatMap(splitRow);

/** Readies every passage for the page, or stops the build with a list of all that is wrong. */
export function finish(imported: readonly Passage[]): Passage[] {
  const spelt = run(imported, [nameCitations, eachText(spell), balanceQuotes]);

  const faults = findFaults(spelt);
  if (faults.length > 0) throw new ContentError(faults.join('\n'));

  const accent = learnAccents(spelt.flatMap(({ rows }) => rows.flatMap(({ la }) => la ?? [])));
  const accentLatin = eachText((text, language) => (language === 'la' ? accent(text) : text));
  return run(spelt, [accentLatin, splitLongRows, eachText(hyphenate)]);
}
