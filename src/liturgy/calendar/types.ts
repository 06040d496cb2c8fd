import type { CivilDate, Weekday } from '../dates';
import type { Wording } from '../languages';
import type { CalendarId } from './calendars';
import type { CelebrationId } from './ids';
import type { Precedence } from './precedence';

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

/**
 * What a day keeps: the season, or a feast and whose it is. Evangelists count as apostles, and angels as saints.
 * Only a votive Mass is for a `need`.
 */
export type Kind =
  'sunday' | 'feria' | 'octave' | 'vigil' | 'litanies' | 'dead' | 'lord' | 'mary' | 'apostle' | 'saint' | 'need';

export interface Celebration<Id extends string = CelebrationId> {
  /** Reads as words, such as `annunciation`. */
  id: Id;
  name: Wording;
  rank: Rank;
  /** The colour of the Mass. */
  colour: Colour;
  /** The colour in which the day's rite begins, where that is not the colour of the Mass. */
  firstColour?: Colour;
  kind: Kind;
  precedence: Precedence;
  /** The day whose Mass is said, on a feria that has none of its own (n. 299). */
  repeats?: Celebration;
  ember?: boolean;
  /** A national calendar added it, or raised its class. */
  national?: boolean;
}

export interface LiturgicalDay {
  calendar: CalendarId;
  date: CivilDate;
  weekday: Weekday;
  season: Season;
  celebration: Celebration;
  /** Those made at Low Mass, in order. */
  commemorations: readonly Celebration[];
  /** What else falls on this date, but is neither kept, commemorated nor moved. */
  omitted: readonly Celebration[];
  /** The celebration's own date, where it was impeded. */
  movedFrom?: CivilDate;
  /** A feast of this date that is kept on another. */
  movedAway?: { feast: Celebration; to: CivilDate };
}

/** One year at some step of its making. A day is worked out only when it is asked for, since Home needs just one. */
export type DayOn<Day> = (date: CivilDate) => Day;
