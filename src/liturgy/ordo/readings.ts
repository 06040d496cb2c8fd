import { FRIDAY, MONDAY, SATURDAY, WEDNESDAY } from '../calendar/weekdays';
import { featuresOf } from './formularies';
import type { Mass } from './mass';
import { isOfLentenFeria, isOnSunday, isPaschal, isRequiem, isWithoutAlleluia, octaveOf } from './occasion';
import type { Chants, MassOrdo } from './types';

export const lessonsOf = ({ of }: Mass): MassOrdo['lessons'] => featuresOf(of).lessons ?? 0;

/** n. 469 leaves these to the Missal's own pages, whose pattern this is. */
export function chantsOf(mass: Mass): Chants {
  const { weekday } = mass.day;
  if (isRequiem(mass)) return 'gradual-tract';
  if (mass.rite === 'easter-vigil' || mass.of.id === 'vigil-of-pentecost') return 'alleluia-tract';
  if (featuresOf(mass.of).tractAlone) return 'tract';
  if (octaveOf(mass) === 'easter' && weekday !== SATURDAY) return 'gradual-alleluia';
  if (isPaschal(mass)) return 'paschal-alleluia';
  if (isOfLentenFeria(mass)) return [MONDAY, WEDNESDAY, FRIDAY].includes(weekday) ? 'gradual-tract' : 'gradual';
  if (isWithoutAlleluia(mass)) return mass.of.kind === 'feria' ? 'gradual' : 'gradual-tract';
  return mass.of.colour === 'violet' && !isOnSunday(mass) ? 'gradual' : 'gradual-alleluia';
}

export function hasSequence(mass: Mass): boolean {
  // The Dies irae is required only in a I class Mass for the dead (n. 399).
  if (isRequiem(mass)) return mass.rank === 1;
  return featuresOf(mass.of).sequence === true;
}

export const hasPassion = ({ of }: Mass): boolean => featuresOf(of).passion === true;
