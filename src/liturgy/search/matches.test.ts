import { matchVerses, matchWords } from './matches';
import { positionOf } from './positions';

/** Matches some words among entries that are written out. */
function match(typed, ...entries) {
  const positionsOf = (word) =>
    entries.flatMap((text, entry) =>
      text.split(' ').flatMap((each, at) => (each === word ? positionOf(entry, at) : [])),
    );
  return matchWords(typed.split(' ').map(positionsOf));
}

describe('words', () => {
  it('are found as a phrase', () => {
    expect(match('b c', 'a b', 'a b c')).toEqual([{ entry: 1, offsets: [1, 2], astray: 0 }]);
  });

  it('are found astray when others stand between them', () => {
    expect(match('a d', 'a b c d')).toEqual([{ entry: 0, offsets: [0, 3], astray: 2 }]);
  });

  it('are not found far apart', () => {
    expect(match('a z', `a ${'x '.repeat(20)}z`)).toEqual([]);
  });

  it('are not found across two entries', () => {
    expect(match('b c', 'a b', 'c d')).toEqual([]);
  });

  it('must stand twice if they are typed twice', () => {
    expect(match('a a', 'a b', 'a a').map(({ entry }) => entry)).toEqual([1]);
  });
});

describe('verses', () => {
  const cited = [positionOf(0, 11), positionOf(0, 12), positionOf(1, 1), positionOf(1, 2), positionOf(2, 0)];

  it('come in the order of their chapter', () => {
    expect(matchVerses(cited, 0, Infinity)).toEqual([2, 1, 0]);
  });

  it('are found in what cites them, and in the whole chapter', () => {
    expect(matchVerses(cited, 12, 12)).toEqual([2, 0]);
  });
});
