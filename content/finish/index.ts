import { inEachLanguage, TEXT_LANGUAGES, type TextLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import type { Passage } from '../passage';
import { changeWords } from '../texts/sentences';
import { learnAccents } from './accents';
import { readCitation } from './citations';
import { hyphenate } from './hyphenate';
import { balanceQuotes } from './quotes';
import { remember } from './remember';
import { typeset } from './typography';

type Stage = (rows: Row[]) => Row[];

/** A stage that changes every text but the citations, which have a form of their own. */
function eachText(change: (text: string, language: TextLanguage) => string): Stage {
  const changeIn = inEachLanguage((language) => remember((text: string) => change(text, language)));
  return (rows) =>
    rows.map((row) =>
      row.style === 'citation' ? row : changeWords(row, (text, language) => changeIn[language](text)),
    );
}

/** A row has no words where all of them come from upstreams that could not be had. */
const dropEmptyRows: Stage = (rows) =>
  rows.filter((row) => row.posture || TEXT_LANGUAGES.some((language) => row[language]));

const nameCitations: Stage = (rows) =>
  rows.map((row) => (row.style === 'citation' ? { ...row, ...readCitation(row.la ?? '') } : row));

/** Readies every passage for the page. */
export function finish(passages: readonly Passage[]): Passage[] {
  const accent = learnAccents(passages.flatMap(({ rows }) => rows.flatMap(({ la }) => la ?? [])));
  const accentLatin = eachText((text, language) => (language === 'la' ? accent(text) : text));
  const stages = [dropEmptyRows, nameCitations, eachText(typeset), balanceQuotes, accentLatin, eachText(hyphenate)];

  // Many Masses share a passage, which goes through the stages only once.
  const throughAll = remember((rows: Row[]) => stages.reduce((changed, stage) => stage(changed), rows), JSON.stringify);
  return passages.map(({ key, rows }) => ({ key, rows: throughAll(rows) }));
}
