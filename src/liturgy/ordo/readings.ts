import { FRIDAY, MONDAY, SATURDAY, WEDNESDAY } from '../calendar/weekdays';
import { featuresOf, lacks } from './formularies';
import type { Mass } from './mass';
import { isOfLentenFeria, isOnSunday, isPaschal, isRequiem, isVotive, isWithoutAlleluia, octaveOf } from './occasion';
import type { Chants, MassOrdo } from './types';

export const lessonsOf = ({ of, lessons }: Mass): MassOrdo['lessons'] => lessons ?? featuresOf(of).lessons ?? 0;

/** Those of the season, whatever the weekday, as far as the formulary has them. */
function votiveChants(mass: Mass): Chants {
  if (isWithoutAlleluia(mass)) return lacks(mass.of, 'tract') ? 'gradual' : 'gradual-tract';
  return isPaschal(mass) && !lacks(mass.of, 'paschal-alleluia') ? 'paschal-alleluia' : 'gradual-alleluia';
}

/** n. 469 leaves these to the Missal's own pages, whose pattern this is. */
export function chantsOf(mass: Mass): Chants {
  const { weekday } = mass.day;
  if (isRequiem(mass)) return 'gradual-tract';
  if (isVotive(mass)) return votiveChants(mass);
  if (mass.rite === 'easter-vigil' || mass.of.id === 'vigil-of-pentecost') return 'alleluia-tract';
  if (featuresOf(mass.of).tractAlone) return 'tract';
  if (octaveOf(mass) === 'easter' && weekday !== SATURDAY) return 'gradual-alleluia';
  if (isPaschal(mass)) return 'paschal-alleluia';
  if (isOfLentenFeria(mass)) return [MONDAY, WEDNESDAY, FRIDAY].includes(weekday) ? 'gradual-tract' : 'gradual';
  if (isWithoutAlleluia(mass)) return mass.of.kind === 'feria' ? 'gradual' : 'gradual-tract';
  return mass.of.colour === 'violet' && !isOnSunday(mass) ? 'gradual' : 'gradual-alleluia';
}

export function hasSequence(mass: Mass): boolean {
  if (mass.sequence !== undefined) return mass.sequence;
  // The Dies irae is required only in a I class Mass for the dead (n. 399).
  if (isRequiem(mass)) return mass.rank === 1;
  return !isVotive(mass) && featuresOf(mass.of).sequence === true; // n. 321
}

export const hasPassion = ({ of }: Mass): boolean => featuresOf(of).passion === true;
