import type { CalendarId } from '../calendar/calendars';
import type { Colour, Rank } from '../calendar/types';
import type { CivilDate } from '../dates';
import type { Wording } from '../languages';
import type { MassPart } from '../mass/parts';
import type { FormularyId } from './formularies';

export const MASS_FORMS = ['low', 'sung'] as const;
export type MassForm = (typeof MASS_FORMS)[number];

/** `day` is any Mass of a celebration on its own date, whether or not that one is kept (nn. 301-302). */
export type MassKind = 'day' | 'votive' | 'requiem' | 'nuptial';

const OPTIONAL_PREFACES = ['advent', 'blessed-sacrament', 'all-saints', 'dedication'] as const;
export type OptionalPreface = (typeof OPTIONAL_PREFACES)[number];

/** What can be chosen within a Mass. */
export const OPTION_VALUES = {
  deceased: ['man', 'woman'],
  procession: ['held', 'none'],
  sequence: ['said', 'omitted'],
  preface: ['usual', ...OPTIONAL_PREFACES],
} as const;
export type OptionName = keyof typeof OPTION_VALUES;
export type OptionValue<Name extends OptionName = OptionName> = (typeof OPTION_VALUES)[Name][number];

/** What a Mass depends on, besides its date, id and form. */
export type MassOptions = { calendar?: CalendarId } & { [Name in OptionName]?: OptionValue<Name> };

/** A choice that one Mass leaves open. */
export interface MassOption {
  name: OptionName;
  title: Wording;
  /** The usual one comes first. */
  values: readonly { value: OptionValue; label: Wording }[];
  chosen: OptionValue;
  /** The part before which it is met. Without one, it is made before the Mass begins. */
  before?: MassPart;
}

/** One of the Masses that may be said on a date. */
export interface MassChoice {
  /** `day` is the default. docs/calendar.md lists the others. Bookmarks store it, so it must not change. */
  id: string;
  label: Wording;
}

export type Preface =
  | 'common'
  | 'trinity'
  | 'nativity'
  | 'epiphany'
  | 'lent'
  | 'cross'
  | 'easter-night'
  | 'easter-day'
  | 'easter-season'
  | 'ascension'
  | 'holy-spirit'
  | 'holy-spirit-votive'
  | 'sacred-heart'
  | 'christ-the-king'
  | `mary-${MarianWord}`
  | 'joseph-feast'
  | 'joseph-solemnity'
  | 'joseph-veneration'
  | 'apostles'
  | 'dead'
  | OptionalPreface;

/** How the Preface of Our Lady names the day: "Et te in Annuntiatióne". */
export type MarianWord =
  | 'veneration'
  | 'feast'
  | 'annunciation'
  | 'visitation'
  | 'assumption'
  | 'nativity'
  | 'presentation'
  | 'immaculate-conception'
  | 'transfixion'
  | 'commemoration';

export type Communicantes =
  'common' | 'christmas-night' | 'christmas' | 'epiphany' | 'easter-night' | 'easter' | 'ascension' | 'pentecost';

/** What is sung between the Epistle and the Gospel. */
export type Chants = 'gradual-alleluia' | 'gradual' | 'gradual-tract' | 'tract' | 'alleluia-tract' | 'paschal-alleluia';

export type Rite =
  | 'candles'
  | 'ashes'
  | 'palms'
  | 'holy-thursday'
  | 'good-friday'
  | 'easter-vigil'
  | 'rogation'
  | 'procession'
  | 'funeral'
  | 'wedding';

/** A further Collect, Secret and Postcommunion. */
export interface AddedPrayers {
  name: Wording;
  formulary: FormularyId;
  /** It prays for a need, and commemorates no day or saint. */
  votive?: boolean;
  /** A prayer that is never parted from this one and counts as one with it: St Paul's after St Peter's (n. 110). */
  joined?: AddedPrayers;
}

/**
 * Everything that the rubrics decide about one Mass, as the sacristy's ordo would print it.
 * What is peculiar to a `rite`, such as the Canon of Holy Thursday, is left to that rite.
 */
export interface MassOrdo {
  calendar: CalendarId;
  /** The date and Mass asked for, unless that Mass cannot leave its own day: then they are those of the nearest. */
  date: CivilDate;
  choice: MassChoice;
  form: MassForm;
  title: Wording;
  kind: MassKind;
  /** The class of the Mass, which need not be the day's. */
  rank: Rank;
  colour: Colour;
  /** The colour in which the `rite` begins, where that is not the colour of the Mass. */
  firstColour?: Colour;
  /** One plain line that says why this Mass is said, where it may surprise. */
  note?: Wording;
  rite?: Rite;
  options: readonly MassOption[];

  /** Whose Propers are said. */
  formulary: FormularyId;
  /** Whose Collect, Secret and Postcommunion are said: usually the same. */
  prayers: FormularyId;
  /** Said under one conclusion with the day's own prayers, and not counted as a commemoration. */
  joined?: AddedPrayers;
  commemorations: readonly AddedPrayers[];
  /** Lessons before the Epistle. */
  lessons: 0 | 1 | 5;
  chants: Chants;
  sequence: boolean;
  /** The Gospel is a Passion, which has no greeting and no responses (n. 472). */
  passion: boolean;
  prayerOverPeople: boolean;

  /** Alleluias are added to the Introit, Offertory and Communion. */
  paschal: boolean;
  /** A Mass of the season in Passiontide: no Psalm 42 and no Gloria Patri. */
  passiontide: boolean;
  requiem: boolean;
  /** The choir kneels for the Collects and Postcommunions (n. 521). */
  penitential: boolean;

  sprinkling?: 'asperges' | 'vidi-aquam';
  gloria: boolean;
  creed: boolean;
  /** At Sung Mass all kneel while Et incarnatus est is sung (n. 518). */
  kneelAtIncarnatus: boolean;
  preface: Preface;
  communicantes: Communicantes;
  hancIgitur: 'common' | 'easter-pentecost';
  dismissal: 'ite' | 'ite-alleluia' | 'benedicamus' | 'requiescant';
  lastGospel: 'john' | 'proper' | 'none';
}
