import { isFeast } from '../calendar/celebration';
import type { Season } from '../calendar/types';
import { SUNDAY } from '../calendar/weekdays';
import type { Mass } from './mass';

export const isOnSunday = ({ day }: Mass): boolean => day.weekday === SUNDAY;

export const isRequiem = ({ kind }: Mass): boolean => kind === 'requiem';

export const isVotive = ({ kind }: Mass): boolean => kind === 'votive' || kind === 'nuptial';

/** Holy Saturday is a day of Passiontide, but its Mass is the first of Easter (n. 76). */
export const seasonOf = ({ day, rite }: Mass): Season => (rite === 'easter-vigil' ? 'easter' : day.season);

export const isIn = (mass: Mass, ...seasons: Season[]): boolean => seasons.includes(seasonOf(mass));

/** The Mass of a Sunday, feria, vigil or octave, as against a feast's or a votive Mass. */
const isOfTheSeason = ({ kind, of }: Mass): boolean => kind === 'day' && !isFeast(of);

export const isOfTriduum = ({ kind, day }: Mass): boolean => kind === 'day' && day.celebration.precedence === 'triduum';

export const isPaschal = (mass: Mass): boolean => isIn(mass, 'easter', 'ascension', 'pentecost') && !isRequiem(mass);

/** Any other Mass in Passiontide keeps Psalm 42 and the Gloria Patri (nn. 425, 428). */
export const isOfPassiontide = (mass: Mass): boolean => isIn(mass, 'passiontide') && isOfTheSeason(mass);

export const isWithoutAlleluia = (mass: Mass): boolean => isIn(mass, 'septuagesima', 'lent', 'passiontide');

/** The weekday's own Mass, from Ash Wednesday to the Wednesday of Holy Week. */
export function isOfLentenFeria(mass: Mass): boolean {
  return isIn(mass, 'lent', 'passiontide') && mass.of.kind === 'feria' && !isOfTriduum(mass);
}

/** Masses for the dead, and of the violet ferias and vigils but for Septuagesima's and Christmas Eve (n. 521). */
export function isPenitential(mass: Mass): boolean {
  const { kind, colour } = mass.of;
  if (colour !== 'violet') return isRequiem(mass);
  return (kind === 'feria' && mass.rank < 4) || (kind === 'vigil' && mass.rank > 1);
}

/** Which of the three octaves the day is in, counted from the feast itself (n. 64). */
export function octaveOf({ day }: Mass): 'christmas' | 'easter' | 'pentecost' | undefined {
  const { date, season, celebration } = day;
  const monthAndDay = date.slice(5);
  if (monthAndDay >= '12-25' || monthAndDay === '01-01') return 'christmas';
  if (season !== 'easter' && season !== 'pentecost') return undefined;
  // Nothing displaces a day of these two.
  return celebration.kind === 'octave' || celebration.precedence === 'greatest-feast' ? season : undefined;
}
