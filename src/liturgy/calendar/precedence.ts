/**
 * The table of precedence, which alone settles a clash (nn. 7, 91), from the highest day to the lowest.
 * Each row ends with its line in n. 91. The lines left out are of local feasts that no calendar here has.
 */
const TABLE = [
  ['greatest-feast', 1], // 1: Christmas, Easter and Pentecost
  ['triduum', 1], // 2
  ['great-of-the-lord', 1], // 3: Epiphany, Ascension, Trinity, Corpus Christi, Sacred Heart, Christ the King
  ['great-of-mary', 1], // 4: Immaculate Conception and Assumption
  ['around-christmas', 1], // 5: its vigil and its octave day
  ['sunday-1', 1], // 6: of Advent, Lent and Passiontide, and Low Sunday
  ['feria-1', 1], // 7: Ash Wednesday, and Monday to Wednesday in Holy Week
  ['all-souls', 1], // 8
  ['vigil-of-pentecost', 1], // 9
  ['octave-1', 1], // 10: Easter week and Pentecost week
  ['feast-1', 1], // 11
  ['proper-feast-1', 1], // 12: a nation's own
  ['lord-2', 2], // 14: II class feasts of the Lord
  ['sunday-2', 2], // 15
  ['feast-2', 2], // 16
  ['octave-2', 2], // 17: days within the octave of Christmas
  ['feria-2', 2], // 18: 17 to 23 December, and the Ember days of Advent, Lent and September
  ['vigil-2', 2], // 21
  ['feria-of-lent', 3], // 22: Passiontide included
  ['proper-feast-3', 3], // 23: a nation's own
  ['feast-3', 3], // 24
  ['feria-of-advent', 3], // 25: to 16 December
  ['vigil-3', 3], // 26
  ['saturday-of-mary', 4], // 27
  ['feria-4', 4], // 28
  ['commemoration', 4], // Not in the table, since it is never the celebration of a day (n. 5).
] as const;

type TableRow = (typeof TABLE)[number];
export type Precedence = TableRow[0];

const ORDER = TABLE.map(([precedence]) => precedence);

export const RANKS = Object.fromEntries(TABLE) as Record<Precedence, TableRow[1]>;

/** Sorts the higher day first. */
export function byPrecedence(one: { precedence: Precedence }, other: { precedence: Precedence }): number {
  return ORDER.indexOf(one.precedence) - ORDER.indexOf(other.precedence);
}
