import type { CalendarId } from '../calendar/calendars';
import type { Colour, Rank } from '../calendar/types';
import type { CivilDate } from '../dates';
import type { Wording } from '../languages';
import type { FormularyId } from './formularies';

export const MASS_FORMS = ['low', 'sung'] as const;
export type MassForm = (typeof MASS_FORMS)[number];

/** `day` is any Mass of a celebration on its own date, whether or not that one is kept (nn. 301-302). */
export type MassKind = 'day' | 'votive' | 'requiem' | 'nuptial';

/** What a Mass depends on, besides its date, id and form. */
export interface MassOptions {
  calendar?: CalendarId;
}

/** One of the Masses that may be said on a date. */
export interface MassChoice {
  /** `day` (the default), `midnight`, `dawn`, `second`, `third`, `without-procession`, `requiem` or a saint's id. */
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
  | 'sacred-heart'
  | 'christ-the-king'
  | `mary-${MarianWord}`
  | 'joseph-feast'
  | 'joseph-solemnity'
  | 'apostles'
  | 'dead';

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

export type Rite = 'candles' | 'ashes' | 'palms' | 'holy-thursday' | 'good-friday' | 'easter-vigil';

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

  /** Whose Propers are said. content/propers/formularies.yaml lists them. */
  formulary: FormularyId;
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
