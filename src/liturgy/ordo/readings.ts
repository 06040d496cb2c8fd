import { FRIDAY, MONDAY, SATURDAY, WEDNESDAY } from '../calendar/weekdays';
import type { Mass } from './masses';
import { isOfLentenFeria, isOnSunday, isPaschal, isRequiem, isWithoutAlleluia, octaveOf } from './occasion';
import type { Chants, MassOrdo } from './types';

/** nn. 467-468. */
export function lessonsOf({ day: { weekday }, of }: Mass): MassOrdo['lessons'] {
  if (of.ember && weekday === SATURDAY) return 5;
  if (of.ember && weekday === WEDNESDAY) return 1;
  return of.id === 'lent-4-wednesday' || of.id === 'holy-week-wednesday' ? 1 : 0;
}

/** The Graduals of these days have followed their earlier lessons. */
function hasTractAlone(mass: Mass): boolean {
  return lessonsOf(mass) === 5 || ['lent-ember-wednesday', 'holy-week-wednesday'].includes(mass.of.id);
}

/** n. 469 leaves these to the Missal's own pages, whose pattern this is. */
export function chantsOf(mass: Mass): Chants {
  const { weekday } = mass.day;
  if (isRequiem(mass)) return 'gradual-tract';
  if (mass.rite === 'easter-vigil' || mass.of.id === 'vigil-of-pentecost') return 'alleluia-tract';
  if (hasTractAlone(mass)) return 'tract';
  if (octaveOf(mass) === 'easter' && weekday !== SATURDAY) return 'gradual-alleluia';
  if (isPaschal(mass)) return 'paschal-alleluia';
  if (isOfLentenFeria(mass)) return [MONDAY, WEDNESDAY, FRIDAY].includes(weekday) ? 'gradual-tract' : 'gradual';
  if (isWithoutAlleluia(mass)) return mass.of.kind === 'feria' ? 'gradual' : 'gradual-tract';
  return mass.of.colour === 'violet' && !isOnSunday(mass) ? 'gradual' : 'gradual-alleluia';
}

export function hasSequence(mass: Mass): boolean {
  // The Dies irae is required only in a I class Mass for the dead (n. 399).
  if (isRequiem(mass)) return mass.of.rank === 1;
  const octave = octaveOf(mass);
  return octave === 'easter' || octave === 'pentecost' || ['corpus-christi', 'seven-sorrows'].includes(mass.of.id);
}

export function hasPassion({ of }: Mass): boolean {
  return ['palm-sunday', 'holy-week-tuesday', 'holy-week-wednesday', 'good-friday'].includes(of.id);
}
