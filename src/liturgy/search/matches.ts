import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import sortedIndex from 'lodash/sortedIndex';

import { entryAt, offsetAt } from './positions';

/** A word may stand this many places from where the typed order would put it. */
const MOST_ASTRAY = 8;

export interface Match {
  entry: number;
  /** Where the entry has each word that was typed. */
  offsets: number[];
  /** How far the words are from their typed order, in all. A phrase has 0. */
  astray: number;
}

function nearestTo(wanted: number, positions: readonly number[]): number {
  const index = sortedIndex(positions, wanted);
  const before = positions[index - 1] ?? -Infinity;
  const after = positions[index] ?? Infinity;
  return wanted - before < after - wanted ? before : after;
}

/** Where some words stand closest together in each entry, given the rising positions of each. */
export function matchWords(words: readonly (readonly number[])[]): Match[] {
  const rarest = minBy(words, 'length') ?? [];
  const placeOfRarest = words.indexOf(rarest);

  function matchAround(anchor: number): Match | undefined {
    const match: Match = { entry: entryAt(anchor), offsets: [], astray: 0 };
    for (const positions of words) {
      const wanted = anchor - placeOfRarest + match.offsets.length;
      const found = nearestTo(wanted, positions);
      const astray = Math.abs(found - wanted);
      if (astray > MOST_ASTRAY || match.offsets.includes(offsetAt(found))) return undefined;
      match.offsets.push(offsetAt(found));
      match.astray += astray;
    }
    return match;
  }

  const best = new Map<number, Match>();
  for (const anchor of rarest) {
    const leastAstray = best.get(entryAt(anchor))?.astray ?? Infinity;
    const match = leastAstray > 0 && matchAround(anchor);
    if (match && match.astray < leastAstray) best.set(match.entry, match);
  }
  return [...best.values()];
}

/** The entries that cite any of these verses of a chapter, or all of it, in the order of the chapter. */
export function matchVerses(cited: readonly number[], first: number, last: number): number[] {
  const isSought = (verse: number): boolean => verse === 0 || (verse >= first && verse <= last);
  return Object.values(groupBy(cited, entryAt))
    .filter((positions) => positions.map(offsetAt).some(isSought))
    .map((positions) => Math.min(...positions))
    .sort((one, other) => offsetAt(one) - offsetAt(other))
    .map(entryAt);
}
