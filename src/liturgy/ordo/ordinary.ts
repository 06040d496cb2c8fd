import { isFeast } from '../calendar/celebration';
import { featuresOf } from './formularies';
import type { Mass } from './mass';
import { isOfTriduum, isOnSunday, isPaschal, isRequiem, octaveOf, seasonOf } from './occasion';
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
  const { rank, of } = mass;
  if (isRequiem(mass)) return false;
  if (isOnSunday(mass) || octaveOf(mass)) return true;
  if (rank === 1) return isFeast(of);
  if (rank === 2) return of.kind === 'lord' || of.kind === 'mary' || of.kind === 'apostle';
  return of.id === 'barnabas';
}

/** On the two feasts of the Incarnation, with all three Masses of Christmas (n. 518). */
export const kneelsAtIncarnatus = ({ of }: Mass): boolean => featuresOf(of).incarnation === true;

/** Within an octave, every Mass has the form of its feast (n. 501). */
export function communicantesOf(mass: Mass): Communicantes {
  const own = mass.kind === 'day' ? featuresOf(mass.of).communicantes : undefined;
  return own ?? octaveOf(mass) ?? 'common';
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
export function lastGospelOf(mass: Mass): MassOrdo['lastGospel'] {
  const { of, rite } = mass;
  if (of.id === 'palm-sunday') return rite ? 'none' : 'proper';
  // The third Mass of Christmas has just had it as its Gospel.
  return of.id === 'christmas' || isOfTriduum(mass) ? 'none' : 'john';
}
