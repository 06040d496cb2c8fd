import { isFeast } from '../calendar/celebration';
import { SATURDAY } from '../calendar/weekdays';
import { featuresOf } from './formularies';
import type { Mass } from './mass';
import {
  isIn,
  isOfTriduum,
  isOnSunday,
  isPaschal,
  isRequiem,
  isVotive,
  isWithoutAlleluia,
  octaveOf,
  seasonOf,
} from './occasion';
import type { Communicantes, MassForm, MassOrdo } from './types';

/** Before the parish's Sung Mass on Sunday, which a funeral or wedding is not. The blessing of palms replaces it. */
export function sprinklingOf(mass: Mass, form: MassForm): MassOrdo['sprinkling'] {
  if (form === 'low' || !isOnSunday(mass)) return undefined;
  if (isRequiem(mass) || mass.rite === 'wedding' || mass.rite === 'palms') return undefined;
  return isPaschal(mass) ? 'vidi-aquam' : 'asperges';
}

/** The days whose Matins end with it (nn. 237-238). */
function hasTeDeum(mass: Mass): boolean {
  if (isFeast(mass.of)) return true;
  if (mass.of.kind === 'sunday') return !isIn(mass, 'advent') && !isWithoutAlleluia(mass);
  return isIn(mass, 'christmas', 'epiphany') || isPaschal(mass);
}

/** nn. 431-432. */
export function hasGloria(mass: Mass): boolean {
  const { day, rank, of, rite } = mass;
  if (isRequiem(mass)) return false;
  if (!isVotive(mass)) return hasTeDeum(mass) || rite === 'holy-thursday';
  if (rank < 4) return of.colour !== 'violet';
  return featuresOf(of).ofAngels ?? (of.kind === 'mary' && day.weekday === SATURDAY);
}

/** nn. 475-476. */
export function hasCreed(mass: Mass): boolean {
  const { rank, of } = mass;
  if (isRequiem(mass)) return false;
  if (isOnSunday(mass) || octaveOf(mass)) return true;
  if (isVotive(mass)) return rank === 1;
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
  if (mass.rite === 'holy-thursday' || mass.rite === 'procession') return 'benedicamus';
  return isOfEaster(mass) && !isVotive(mass) ? 'ite-alleluia' : 'ite';
}

/** nn. 509-510. */
export function lastGospelOf(mass: Mass): MassOrdo['lastGospel'] {
  const { of, rite } = mass;
  if (rite === 'palms' || rite === 'procession' || rite === 'funeral') return 'none';
  if (of.id === 'palm-sunday') return 'proper';
  // The third Mass of Christmas has just had it as its Gospel.
  return of.id === 'christmas' || isOfTriduum(mass) ? 'none' : 'john';
}
