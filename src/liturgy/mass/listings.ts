import { dayOf } from '../calendar';
import type { CalendarId } from '../calendar/calendars';
import type { CelebrationId } from '../calendar/ids';
import type { Colour, LiturgicalDay } from '../calendar/types';
import type { CivilDate } from '../dates';
import type { Wording } from '../languages';
import { ordoOfMass } from '../ordo';
import type { Mass } from '../ordo/mass';
import { allowedMasses, isAllowed, massNamed } from '../ordo/masses';
import { fortyHoursMasses, rogationMasses, weddingMasses } from '../ordo/masses/occasions';
import { dayMasses } from '../ordo/masses/ofTheDay';
import { requiemMasses } from '../ordo/masses/requiems';
import { solemnityMasses } from '../ordo/masses/solemnities';
import { votiveMasses, votiveMassesFor } from '../ordo/masses/votives';
import { REASONS } from '../ordo/reasons';
import type { MassOrdo } from '../ordo/types';
import { properKey } from './propersKeys';

/** What lets someone in the pew tell one Mass from another. */
export interface MassListing {
  /** The date asked for, unless the Mass cannot leave its own day. */
  date: CivilDate;
  id: string;
  title: Wording;
  colour: Colour;
  /** That of a rite with which it begins in other vestments. */
  firstColour?: Colour;
  /** Why it may be said today. The day's own Mass needs no reason, nor does one whose name gives its occasion. */
  reason?: Wording;
  /** The rubrics allow it today without special leave. */
  allowed: boolean;
  /** The passage that holds its Introit. Good Friday and the Easter Vigil have none. */
  introit?: string;
}

function listingOf(mass: Mass): MassListing {
  const ordo = ordoOfMass(mass, 'low');
  const hasIntroit = ordo.rite !== 'good-friday' && ordo.rite !== 'easter-vigil';
  return {
    date: mass.day.date,
    id: mass.choice.id,
    title: mass.choice.label,
    colour: ordo.colour,
    firstColour: ordo.firstColour,
    reason: mass.reason && REASONS[mass.reason],
    allowed: isAllowed(mass),
    introit: hasIntroit ? properKey(ordo, ordo.formulary, 'introit') : undefined,
  };
}

/** Each goes by its own name, also on the day when it is the Mass of the day. */
function named(day: LiturgicalDay, ids: readonly string[]): Mass[] {
  const masses = ids.flatMap((id) => massNamed(day, id) ?? []);
  return masses.map((mass) => ({ ...mass, choice: { ...mass.choice, label: mass.of.name } }));
}

const listed =
  (massesOf: (day: LiturgicalDay) => Mass[]) =>
  (date: CivilDate, calendar: CalendarId): MassListing[] =>
    massesOf(dayOf(date, calendar)).map(listingOf);

/** Any Mass that `ordoOf` opens. */
export function listingNamed(id: string, date: CivilDate, calendar: CalendarId): MassListing {
  const mass = massNamed(dayOf(date, calendar), id);
  if (!mass) throw new RangeError(`There is no Mass "${id}" on ${date}`);
  return listingOf(mass);
}

export const isListingOf = (ordo: MassOrdo, { date, id }: MassListing): boolean =>
  date === ordo.date && id === ordo.choice.id;

/** Leave for these is so common that they are worth a glance: a saint's feast in Lent, and the Rorate Mass. */
function oftenGranted(day: LiturgicalDay): Mass[] {
  const { season, celebration, commemorations } = day;
  if (season === 'advent') return celebration.rank === 3 || celebration.kind === 'feria' ? named(day, ['rorate']) : [];
  if (celebration.precedence !== 'feria-of-lent') return [];
  const feasts = commemorations.filter(({ rank }) => rank === 3).map(({ id }) => id);
  return named(day, feasts);
}

/** The Masses that a church is likely to have, the likeliest first. */
export const likelyMasses = listed((day) => {
  const withReason = allowedMasses(day).filter(({ reason }) => reason);
  const likelihood = ({ reason }: Mass): number => Object.keys(REASONS).findIndex((each) => each === reason);
  withReason.sort((one, other) => likelihood(one) - likelihood(other));
  return [...dayMasses(day), ...withReason, ...oftenGranted(day)];
});

/** The likely Masses of its day, and after them this one if it is not among them. */
export function likelyMassesWith(ordo: MassOrdo): MassListing[] {
  const { date, calendar, choice } = ordo;
  const likely = likelyMasses(date, calendar);
  return likely.some((mass) => isListingOf(ordo, mass)) ? likely : [...likely, listingNamed(choice.id, date, calendar)];
}

/** What Home offers beside the day's Mass. Most days have nothing, and then nothing is worked out. */
export const offeredOnHome = listed((day) => [
  ...solemnityMasses(day),
  ...votiveMassesFor(day, ['first-friday', 'first-saturday']),
]);

/** The funeral first, then the other Requiems. */
export const massesForTheDead = listed(requiemMasses);

/** The Nuptial Mass. Where the day forbids it, the day's Mass with the wedding comes before it. */
export const massesForAWedding = listed(weddingMasses);

/** The feasts of the Lord that n. 308 makes votive Masses, and the two of Our Lady most often said so. */
const FEASTS_AS_VOTIVES: readonly CelebrationId[] = [
  'holy-name',
  'holy-family',
  'precious-blood',
  'christ-the-king',
  'immaculate-conception',
  'seven-sorrows',
];

export const allVotiveMasses = listed((day) => [
  ...votiveMasses(day),
  ...named(day, FEASTS_AS_VOTIVES),
  ...fortyHoursMasses(day),
  ...rogationMasses(day),
]);
