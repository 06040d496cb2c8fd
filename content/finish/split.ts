import minBy from 'lodash/minBy';

import { inEachLanguage, LANGUAGES, TEXT_LANGUAGES, type TextLanguage } from '../../src/liturgy/languages';
import { isSpoken, type Row } from '../../src/liturgy/text';
import { pairStops } from './align';
import { tokensOf } from './tokens';
import { wordsOf } from './words';

/** Lengths are in Latin words. */
const LONGEST_READING = 50;
const LONGEST_PRAYER = 80;
const IDEAL_LENGTH = 33;

/** Where a piece begins, in each language. */
type Cut = Record<TextLanguage, number>;

function isLong(row: Row): boolean {
  const longest = row.style === 'scripture' ? LONGEST_READING : LONGEST_PRAYER;
  return isSpoken(row) && wordsOf(row.la ?? '').length > longest;
}

/** A dash after a stop may close an aside, and would be a stray at the head of a row. */
const isBeforeDash = (row: Row, cut: Cut): boolean =>
  TEXT_LANGUAGES.some((language) => /[–—]/.test(row[language]?.charAt(cut[language]) ?? ''));

function safeCuts(row: Row, latin: string): Cut[] {
  const tokens = tokensOf(latin, 'la');
  const translated = LANGUAGES.filter((language) => row[language]);
  const pairs = new Map<TextLanguage, Map<number, number>>(
    translated.map((language) => [language, pairStops(tokens, tokensOf(row[language] ?? '', language))]),
  );
  return tokens
    .filter(({ kind, end }) => kind === 'stop' && [...pairs.values()].every((paired) => paired.has(end)))
    .map(({ end }) => inEachLanguage((language) => pairs.get(language)?.get(end) ?? end))
    .filter((cut) => !isBeforeDash(row, cut));
}

/** A speech of which no more than three words have been said. */
const SPEECH_JUST_BEGUN = /: \p{Lu}\S*( \S+){0,2}\s*$/u;

/** A row best ends with its sentence, and worst between "he said:" and what he said, or after his first words. */
function awkwardness(piece: string, rest: string): number {
  if (!/[:;]\s*$/.test(piece)) return 0;
  return /^\p{Lu}/u.test(rest) || SPEECH_JUST_BEGUN.test(piece) ? 600 : 150;
}

/** Chooses, of the safe cuts, those that give the most even pieces. The first is the start of the row. */
function bestCuts(latin: string, safe: readonly Cut[]): Cut[] {
  const plans = [{ cuts: [inEachLanguage(() => 0)], at: 0, cost: 0 }];
  for (const cut of [...safe, inEachLanguage(() => Infinity)]) {
    const ways = plans.map(({ cuts, at, cost }) => {
      const piece = latin.slice(at, cut.la);
      const unevenness = (piece.trim().split(' ').length - IDEAL_LENGTH) ** 2;
      return { cuts: [...cuts, cut], at: cut.la, cost: cost + unevenness + awkwardness(piece, latin.slice(cut.la)) };
    });
    const cheapest = minBy(ways, 'cost');
    if (cheapest) plans.push(cheapest);
  }
  return plans.at(-1)?.cuts.slice(0, -1) ?? [];
}

/** Breaks a long row so that two columns stay level, but only where every translation surely breaks too. */
export function splitRow(row: Row): Row[] {
  if (!row.la || !isLong(row)) return [row];
  const cuts = bestCuts(row.la, safeCuts(row, row.la));
  return cuts.map((cut, index) => ({
    ...row,
    ...(index > 0 && { id: `${row.id}.${index + 1}`, mark: undefined }),
    ...inEachLanguage((language) => row[language]?.slice(cut[language], cuts[index + 1]?.[language]).trim()),
  }));
}
