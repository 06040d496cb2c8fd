import compact from 'lodash/compact';

import type { Kind, Season } from '../calendar/types';
import { featuresOf } from './formularies';
import type { Mass } from './mass';
import { isOnSunday, isVotive, octaveOf, seasonOf } from './occasion';
import type { OptionalPreface, Preface } from './types';

const OF_KIND: Partial<Record<Kind, Preface>> = {
  mary: 'mary-feast', // n. 495
  apostle: 'apostles', // n. 497
  dead: 'dead', // n. 499
};

const OF_SEASON: Partial<Record<Season, Preface>> = {
  christmas: 'nativity', // n. 484
  epiphany: 'epiphany', // n. 485
  lent: 'lent', // n. 486
  passiontide: 'cross', // n. 487
  easter: 'easter-season', // n. 489
  ascension: 'ascension', // n. 490
  pentecost: 'holy-spirit', // n. 493
};

/** A votive Mass has no feast to name, and says "in Veneratióne". */
const IN_VENERATION: Partial<Record<Preface, Preface>> = {
  'mary-feast': 'mary-veneration',
  'joseph-feast': 'joseph-veneration',
  'joseph-solemnity': 'joseph-veneration',
};

function ownPreface(mass: Mass): Preface | undefined {
  const own = featuresOf(mass.of).preface ?? OF_KIND[mass.of.kind];
  // On a Sunday it is the feast's external solemnity.
  return own && isVotive(mass) && !isOnSunday(mass) ? (IN_VENERATION[own] ?? own) : own;
}

function seasonalPreface(mass: Mass): Preface | undefined {
  if (octaveOf(mass) === 'easter') return 'easter-day';
  // The Trinity is the Preface of the other Sundays, even under a feast that has none of its own (n. 494b).
  return OF_SEASON[seasonOf(mass)] ?? (isOnSunday(mass) ? 'trinity' : undefined);
}

/** The Mass's own, else the season's, else the common one (n. 482). A commemoration brings none (n. 483). */
export function prefaceOf(mass: Mass): Preface {
  if (mass.preface) return mass.preface;
  // The octave of Christmas overrides those of Our Lady and the saints, even St John's own (n. 484b).
  if (octaveOf(mass) === 'christmas' && ['mary', 'apostle', 'saint'].includes(mass.of.kind)) return 'nativity';
  return ownPreface(mass) ?? seasonalPreface(mass) ?? 'common';
}

/** Those that the priest may take instead. Advent's is by local grant, for Masses with none of their own. */
export function optionalPrefacesOf(mass: Mass): OptionalPreface[] {
  return compact([featuresOf(mass.of).optionalPreface, seasonOf(mass) === 'advent' && !ownPreface(mass) && 'advent']);
}
