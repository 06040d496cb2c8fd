import { isFeast } from '../calendar/celebration';
import type { Season } from '../calendar/types';
import { SUNDAY } from '../calendar/weekdays';
import type { Mass } from './masses';

export const isOnSunday = ({ day }: Mass): boolean => day.weekday === SUNDAY;

export const isRequiem = ({ of }: Mass): boolean => of.kind === 'dead';

/** Holy Saturday is a day of Passiontide, but its Mass is the first of Easter (n. 76). */
export const seasonOf = ({ day, rite }: Mass): Season => (rite === 'easter-vigil' ? 'easter' : day.season);

const isIn = (mass: Mass, ...seasons: Season[]): boolean => seasons.includes(seasonOf(mass));

export const isPaschal = (mass: Mass): boolean => isIn(mass, 'easter', 'ascension', 'pentecost') && !isRequiem(mass);

/** A feast in Passiontide keeps Psalm 42 and the Gloria Patri (nn. 425, 428). */
export const isOfPassiontide = (mass: Mass): boolean => isIn(mass, 'passiontide') && !isFeast(mass.of);

export const isWithoutAlleluia = (mass: Mass): boolean => isIn(mass, 'septuagesima', 'lent', 'passiontide');

/** The weekday's own Mass, from Ash Wednesday to the Wednesday of Holy Week. */
export function isOfLentenFeria(mass: Mass): boolean {
  return isIn(mass, 'lent', 'passiontide') && mass.of.kind === 'feria' && mass.of.precedence !== 'triduum';
}

/** Masses for the dead, and of the violet ferias and vigils but for Septuagesima's and Christmas Eve (n. 521). */
export function isPenitential(mass: Mass): boolean {
  const { kind, colour, rank } = mass.of;
  if (colour !== 'violet') return isRequiem(mass);
  return (kind === 'feria' && rank < 4) || (kind === 'vigil' && rank > 1);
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
