import type { CivilDate } from '../dates';
import type { Wording } from '../languages';

/** The class of a day: 1 is the highest. */
export type Rank = 1 | 2 | 3 | 4;

export type Colour = 'white' | 'red' | 'green' | 'violet' | 'rose' | 'black';

export type Season =
  | 'advent'
  | 'christmas'
  | 'epiphany'
  | 'after-epiphany'
  | 'septuagesima'
  | 'lent'
  | 'passiontide'
  | 'easter'
  | 'ascension'
  | 'pentecost'
  | 'after-pentecost';

export interface Celebration {
  /** Reads as words, such as `annunciation`. */
  id: string;
  name: Wording;
  rank: Rank;
  colour: Colour;
}

export interface LiturgicalDay {
  date: CivilDate;
  season: Season;
  celebration: Celebration;
  /** Those made at Low Mass, in order. */
  commemorations: readonly Celebration[];
}
