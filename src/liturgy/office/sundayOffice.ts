import { dayOf } from '../calendar';
import type { LiturgicalDay, Season } from '../calendar/types';
import { addDays, FIRST_YEAR, partsOf, weekdayOf, type CivilDate } from '../dates';
import { properKey } from '../mass/propersKeys';
import { ordoOf } from '../ordo';
import { prayersCommemorating } from '../ordo/prayers';
import type { Step } from '../text';
import { commemorationAtLauds, commemorationAtVespers, type Commemoration, type GreatHour } from './commemorations';
import { sundayCompline } from './compline';
import {
  chapter,
  collect,
  conclusion,
  eachWithItsAntiphon,
  formula,
  hymn,
  opening,
  part,
  piecesOf,
  underOneAntiphon,
  versicle,
  withAntiphon,
  type Words,
} from './parts';
import { FESTAL_LAUDS, PENITENTIAL_LAUDS, psalmsOfFirstVespers, psalmsOfSecondVespers, type Psalm } from './psalms';
import { tideOf, type Tide } from './tide';

export const SUNDAY_HOURS = ['lauds', 'vespers', 'compline'] as const;
export type SundayHour = (typeof SUNDAY_HOURS)[number];

/** Today if it is a Sunday, or else the Sunday just past. The calendar's first days have none, and take the next. */
export function sundayOf(today: CivilDate): LiturgicalDay {
  const sunday = addDays(today, -weekdayOf(today));
  return dayOf(partsOf(sunday).year < FIRST_YEAR ? addDays(sunday, 7) : sunday);
}

/**
 * The feast whose first Vespers are said on this Sunday evening: one of the first class on Monday, unless Sunday is of
 * the first class too (nn. 104-105). Christmas Eve has no Vespers of its own, and All Souls no first Vespers.
 */
export function feastBegunOn({ celebration, date }: LiturgicalDay): LiturgicalDay | undefined {
  if (celebration.rank === 1 && celebration.kind !== 'vigil') return undefined;
  const monday = dayOf(addDays(date, 1));
  return monday.celebration.rank === 1 && monday.celebration.kind !== 'dead' ? monday : undefined;
}

const SEASONS_WITH_PROPERS: readonly Season[] = [
  'advent',
  'septuagesima',
  'lent',
  'passiontide',
  'easter',
  'ascension',
];

/** What the Sundays of a season share. A feast, and the Sunday after Christmas, have a whole office of their own. */
function seasonalOfficeOf({ celebration, season, date }: LiturgicalDay): string | undefined {
  if (celebration.kind !== 'sunday' || season === 'christmas') return undefined;
  if (SEASONS_WITH_PROPERS.includes(season)) return `sunday-in-${season}`;
  // From October until Lent, Lauds has the longer hymn.
  return season === 'after-epiphany' || partsOf(date).month >= 10 ? 'sunday-in-winter' : 'sunday';
}

function psalmsOf({ celebration }: LiturgicalDay, hour: GreatHour, tide: Tide): readonly Psalm[] {
  if (hour === 'first-vespers') return psalmsOfFirstVespers(celebration.id);
  if (hour === 'vespers') return psalmsOfSecondVespers(celebration.id);
  return tide === 'penitential' && celebration.kind === 'sunday' ? PENITENTIAL_LAUDS : FESTAL_LAUDS;
}

/** All that stands between the opening and the Gospel canticle. */
function psalmsAndChapter(day: LiturgicalDay, hour: GreatHour, tide: Tide): Step[] {
  const psalms = psalmsOf(day, hour, tide);
  const own = piecesOf(day.celebration.id, hour, tide, true);
  if (day.celebration.id === 'easter') {
    const haecDies = part('haec-dies', { rubric: formula('haec-dies-rubric'), antiphon: own('haec-dies') });
    return [...eachWithItsAntiphon(psalms, own), ...haecDies];
  }

  const seasonalOffice = seasonalOfficeOf(day);
  const seasonal = seasonalOffice ? piecesOf(seasonalOffice, hour, tide) : own;
  const hasOwnAntiphons = day.season === 'advent' || (tide === 'penitential' && hour === 'lauds');
  const hasOwnChapter = SEASONS_WITH_PROPERS.includes(day.season);
  return [
    ...(seasonalOffice && tide === 'paschal'
      ? underOneAntiphon(psalms, formula('threefold-alleluia'))
      : eachWithItsAntiphon(psalms, hasOwnAntiphons ? own : seasonal)),
    ...chapter((hasOwnChapter ? own : seasonal)('chapter')),
    ...hymn(seasonal('hymn')),
    ...versicle(seasonal('versicle')),
  ];
}

/** From 17 to 23 December the Magnificat has the day's O antiphon, and on two of those days the Benedictus its own. */
function officeOfCanticleAntiphon({ celebration, date }: LiturgicalDay, hour: GreatHour): string {
  const { month, day } = partsOf(date);
  const goesByDate = hour === 'lauds' ? day === 21 || day === 23 : day >= 17 && day <= 23;
  return month === 12 && goesByDate ? `december-${day}` : celebration.id;
}

function collectOfTheMass(date: CivilDate): Step[] {
  const ordo = ordoOf(date, 'day', 'low');
  const words = (piece: string): Words => ({ passage: properKey(ordo, ordo.formulary, piece), proper: true });
  return collect(words('collect'), words('collect-conclusion'));
}

/** The canticle's antiphon, the versicle and the collect (n. 251). St Paul adds only his collect to St Peter's. */
function commemoration(day: LiturgicalDay, { celebration, hour }: Commemoration, tide: Tide): Step[] {
  const { name, formulary, joined } = prayersCommemorating(celebration);
  const piece = (office: string, kind: string): Words =>
    piecesOf(office, hour, tide, true)(tide === 'paschal' ? `${kind}/with-alleluia` : kind);
  const ofMass = (key: string): Words => ({ passage: `proper/${key}`, proper: true });
  return part('commemoration', {
    heading: formula('commemoration-heading'),
    name: { rows: [{ id: 'name', style: 'subheading', ...name }] },
    antiphon: piece(celebration.id, 'canticle-antiphon'),
    versicle: piece(seasonalOfficeOf({ ...day, celebration }) ?? celebration.id, 'versicle'),
    oremus: { passage: 'common/oremus', proper: true },
    prayer: ofMass(`${formulary}/collect`),
    'joined-prayer': joined && ofMass(`${joined.formulary}/collect`),
    conclusion: ofMass(`${joined?.formulary ?? formulary}/collect-conclusion`),
  });
}

function greatHour(day: LiturgicalDay, hour: GreatHour, commemorated: Commemoration | undefined): Step[] {
  const tide = tideOf(day.date, 'lauds');
  const antiphon = piecesOf(officeOfCanticleAntiphon(day, hour), hour, tide, true)('canticle-antiphon');
  return [
    ...opening(tide),
    ...psalmsAndChapter(day, hour, tide),
    ...withAntiphon(hour === 'lauds' ? 'benedictus' : 'magnificat', antiphon),
    ...collectOfTheMass(day.date),
    ...(commemorated ? commemoration(day, commemorated, tide) : []),
    ...conclusion(day.celebration.id === 'easter' ? { dismissal: 'easter-benedicamus' } : {}),
  ];
}

/** An hour of the 1962 Breviary, as it is said on this week's Sunday. */
export function outlineOfSundayHour(today: CivilDate, hour: SundayHour): Step[] {
  const sunday = sundayOf(today);
  if (hour === 'compline') return sundayCompline(sunday, today);
  if (hour === 'lauds') return greatHour(sunday, hour, commemorationAtLauds(sunday));
  const feast = feastBegunOn(sunday);
  return greatHour(feast ?? sunday, feast ? 'first-vespers' : hour, commemorationAtVespers(sunday, feast));
}
