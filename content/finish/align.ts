import type { Token } from './tokens';

/** What it is worth to set two tokens against each other. Any two words score a little, which weighs length. */
const SCORE = { anchor: 10, word: 2, sameStop: 9, stop: 7, pause: 3 };
/** How far the best pairing of a stop must lead every other. */
const CLEAR_LEAD = 5;

const isAnchor = (a: Token, b: Token): boolean => (a.sense > 0 && a.sense === b.sense) || a.stem === b.stem;

function scoreOf(a: Token, b: Token): number {
  if (a.kind === 'word' && b.kind === 'word') return isAnchor(a, b) ? SCORE.anchor : SCORE.word;
  if (a.kind === 'word' || b.kind === 'word') return 0;
  if (a.kind === 'comma' || b.kind === 'comma') return SCORE.pause;
  return a.stem === b.stem ? SCORE.sameStop : SCORE.stop;
}

/** Needleman-Wunsch: `[i][j]` is the best score for the first i Latin tokens against the first j of the translation. */
function bestScores(latin: readonly Token[], translation: readonly Token[]): Int32Array[] {
  let above = new Int32Array(translation.length + 1);
  const table = [above];
  for (const a of latin) {
    const row = new Int32Array(above.length);
    let j = 0;
    for (const b of translation) {
      row[j + 1] = Math.max((above[j] ?? 0) + scoreOf(a, b), above[j + 1] ?? 0, row[j] ?? 0);
      j += 1;
    }
    table.push(row);
    above = row;
  }
  return table;
}

const marksOf = (tokens: readonly Token[]): [number, Token][] =>
  [...tokens.entries()].filter(([, { kind }]) => kind !== 'word');

/** Finds the Latin stops that surely answer to one stop of the translation. Maps each one's end to the other's end. */
export function pairStops(latin: readonly Token[], translation: readonly Token[]): Map<number, number> {
  const before = bestScores(latin, translation);
  const after = bestScores(latin.toReversed(), translation.toReversed());
  const bestThrough = ([i, a]: [number, Token], [j, b]: [number, Token]): number =>
    (before[i]?.[j] ?? 0) + scoreOf(a, b) + (after[latin.length - 1 - i]?.[translation.length - 1 - j] ?? 0);
  const best = before.at(-1)?.at(-1);

  const [latinMarks, marks] = [marksOf(latin), marksOf(translation)];
  const pairs = new Map<number, number>();
  for (const stop of latinMarks.filter(([, { kind }]) => kind === 'stop')) {
    const match = marks.find((mark) => bestThrough(stop, mark) === best);
    if (match?.[1].kind !== 'stop') continue;
    const rivals = [
      ...marks.filter((other) => other !== match).map((other) => bestThrough(stop, other)),
      ...latinMarks.filter((other) => other !== stop).map((other) => bestThrough(other, match)),
    ];
    if (bestThrough(stop, match) - Math.max(...rivals) >= CLEAR_LEAD) pairs.set(stop[1].end, match[1].end);
  }
  return pairs;
}
