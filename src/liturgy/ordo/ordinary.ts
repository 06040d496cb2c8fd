import { isFeast } from '../calendar/celebration';
import type { Mass } from './masses';
import { isOnSunday, isPaschal, isRequiem, octaveOf, seasonOf } from './occasion';
import type { Communicantes, MassForm, MassOrdo } from './types';

/** Before a Sung Mass on Sunday. The Missal leaves it out only before the blessing of palms. */
export function sprinklingOf(mass: Mass, form: MassForm): MassOrdo['sprinkling'] {
  if (form === 'low' || !isOnSunday(mass) || mass.rite === 'palms') return undefined;
  return isPaschal(mass) ? 'vidi-aquam' : 'asperges';
}

/** It follows the Te Deum (nn. 237-238, 431-432), which comes to every Mass in white or red, and the green Sundays. */
export function hasGloria({ of: { colour, kind } }: Mass): boolean {
  return colour === 'white' || colour === 'red' || (colour === 'green' && kind === 'sunday');
}

/** nn. 475-476. */
export function hasCreed(mass: Mass): boolean {
  const { id, kind, rank } = mass.of;
  if (isOnSunday(mass) || octaveOf(mass)) return true;
  if (rank === 1) return isFeast(mass.of);
  if (rank === 2) return kind === 'lord' || kind === 'mary' || kind === 'apostle';
  return id === 'barnabas';
}

/** On the two feasts of the Incarnation, with all three Masses of Christmas (n. 518). */
export const kneelsAtIncarnatus = ({ day }: Mass): boolean =>
  ['christmas', 'annunciation'].includes(day.celebration.id);

/** Said on the day alone, and not by a feria that repeats its Mass. */
const OWN_COMMUNICANTES: Record<string, Communicantes> = {
  'christmas-midnight': 'christmas-night',
  epiphany: 'epiphany',
  'holy-saturday': 'easter-night',
  ascension: 'ascension',
  'vigil-of-pentecost': 'pentecost',
};

/** Within an octave, every Mass has the form of its feast (n. 501). */
export function communicantesOf(mass: Mass): Communicantes {
  return OWN_COMMUNICANTES[mass.of.id] ?? octaveOf(mass) ?? 'common';
}

const isOfEaster = (mass: Mass): boolean => mass.rite === 'easter-vigil' || octaveOf(mass) === 'easter';

/** It prays for the newly baptised from each of the two vigils to the end of its octave (n. 501). */
export function hancIgiturOf(mass: Mass): MassOrdo['hancIgitur'] {
  return isOfEaster(mass) || seasonOf(mass) === 'pentecost' ? 'easter-pentecost' : 'common';
}

/** n. 507. */
export function dismissalOf(mass: Mass): MassOrdo['dismissal'] {
  if (isRequiem(mass)) return 'requiescant';
  if (mass.rite === 'holy-thursday') return 'benedicamus';
  return isOfEaster(mass) ? 'ite-alleluia' : 'ite';
}

/** nn. 509-510. */
export function lastGospelOf({ of, rite }: Mass): MassOrdo['lastGospel'] {
  if (of.id === 'palm-sunday') return rite ? 'none' : 'proper';
  // The third Mass of Christmas has just had it as its Gospel.
  return of.id === 'christmas' || of.precedence === 'triduum' ? 'none' : 'john';
}
