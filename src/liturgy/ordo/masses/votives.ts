import { daysFromEaster, missionSundayOf } from '../../calendar/movable';
import { ourLadyInSeason } from '../../calendar/saints/ourLadyOnSaturday';
import type { LiturgicalDay, Rank } from '../../calendar/types';
import { FRIDAY, MONDAY, SATURDAY, THURSDAY, TUESDAY, WEDNESDAY } from '../../calendar/weekdays';
import { partsOf, type Weekday } from '../../dates';
import type { Mass } from '../mass';
import type { Reason } from '../reasons';
import { admits, instead, isGreatDayOfTheLord } from './instead';
import { BORROWED, VOTIVES, type Votive, type VotiveId } from './votiveTable';

/** A day on which a votive Mass is at home, and the class that it has there. */
interface Privilege {
  votives: readonly VotiveId[];
  rank: Rank;
  reason: Reason;
  holdsOn: (day: LiturgicalDay) => boolean;
}

const every = (weekday: Weekday) => (day: LiturgicalDay) => day.weekday === weekday;

const first = (weekday: Weekday) => (day: LiturgicalDay) => day.weekday === weekday && partsOf(day.date).day <= 7;

const isMissionSunday = ({ date }: LiturgicalDay): boolean => date === missionSundayOf(partsOf(date).year);

const CORPUS_CHRISTI = 60;

/** Its former octave, in which a procession brings the Mass with it on a day that would forbid it. */
function isInWeekOfCorpusChristi(day: LiturgicalDay): boolean {
  const daysAfter = daysFromEaster(day.date) - CORPUS_CHRISTI;
  return daysAfter >= 1 && daysAfter <= 7 && !admits(day, 4) && !isGreatDayOfTheLord(day);
}

/** From the highest class to the lowest. */
// prettier-ignore
const PRIVILEGES: readonly Privilege[] = [
  { rank: 2, reason: 'mission-sunday', holdsOn: isMissionSunday, votives: ['for-the-missions'] }, // n. 369
  { rank: 2, reason: 'procession', holdsOn: isInWeekOfCorpusChristi, votives: ['votive-blessed-sacrament'] },

  { rank: 3, reason: 'first-thursday', holdsOn: first(THURSDAY), votives: ['votive-high-priest'] }, // n. 385
  { rank: 3, reason: 'first-friday', holdsOn: first(FRIDAY), votives: ['votive-sacred-heart'] },
  { rank: 3, reason: 'first-saturday', holdsOn: first(SATURDAY), votives: ['votive-immaculate-heart'] },
  { rank: 3, reason: 'priests-saturday', holdsOn: first(SATURDAY), votives: ['votive-high-priest'] },

  { rank: 4, reason: 'monday', holdsOn: every(MONDAY), votives: ['votive-trinity'] }, // n. 289c
  { rank: 4, reason: 'tuesday', holdsOn: every(TUESDAY), votives: ['votive-angels'] },
  { rank: 4, reason: 'wednesday', holdsOn: every(WEDNESDAY), votives: ['votive-joseph', 'votive-peter-and-paul', 'votive-apostles'] },
  { rank: 4, reason: 'thursday', holdsOn: every(THURSDAY), votives: ['votive-holy-ghost', 'votive-blessed-sacrament', 'votive-high-priest'] },
  { rank: 4, reason: 'friday', holdsOn: every(FRIDAY), votives: ['votive-cross', 'votive-passion'] },
];

const isEnjoyed = (day: LiturgicalDay, { rank, holdsOn }: Privilege): boolean => admits(day, rank) && holdsOn(day);

function massOf(day: LiturgicalDay, votive: Votive, rank: Rank, reason?: Reason): Mass {
  const { id, name } = votive;
  const formulary = id === 'votive-our-lady' ? ourLadyInSeason(day) : (BORROWED[id] ?? id);
  return {
    ...instead(day, { ...votive, id: formulary }, rank, reason),
    choice: { id, label: name },
    prayers: id === 'for-the-grace-of-the-holy-ghost' ? id : undefined,
    joined: id === 'in-thanksgiving' ? { formulary: id, name, votive: true } : undefined,
  };
}

/** Any votive Mass on any day: in its privileged class, else in the IV, else in the class that the day would ask. */
function votiveMass(day: LiturgicalDay, votive: Votive): Mass {
  const privilege = PRIVILEGES.find((each) => each.votives.includes(votive.id) && isEnjoyed(day, each));
  if (privilege) return massOf(day, votive, privilege.rank, privilege.reason);
  // The Rorate Mass belongs to Advent, which has no IV class day.
  const isFree = admits(day, 4) && votive.id !== 'rorate';
  return massOf(day, votive, day.celebration.rank, isFree ? undefined : 'leave');
}

export const votiveMasses = (day: LiturgicalDay): Mass[] => VOTIVES.map((votive) => votiveMass(day, votive));

/** Only those that the day allows for one of these reasons. */
export function votiveMassesFor(day: LiturgicalDay, reasons: readonly Reason[]): Mass[] {
  const held = PRIVILEGES.filter((privilege) => reasons.includes(privilege.reason) && isEnjoyed(day, privilege));
  const ids = held.flatMap(({ votives }) => votives);
  return VOTIVES.filter(({ id }) => ids.includes(id)).map((votive) => votiveMass(day, votive));
}
