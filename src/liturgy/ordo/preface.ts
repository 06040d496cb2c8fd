import type { Kind, Season } from '../calendar/types';
import { featuresOf } from './formularies';
import type { Mass } from './mass';
import { isOnSunday, octaveOf, seasonOf } from './occasion';
import type { Preface } from './types';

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

function ownPreface({ of }: Mass): Preface | undefined {
  return featuresOf(of).preface ?? OF_KIND[of.kind];
}

function seasonalPreface(mass: Mass): Preface | undefined {
  if (octaveOf(mass) === 'easter') return 'easter-day';
  // The Trinity is the Preface of the other Sundays, even under a feast that has none of its own (n. 494b).
  return OF_SEASON[seasonOf(mass)] ?? (isOnSunday(mass) ? 'trinity' : undefined);
}

/** The Mass's own, else the season's, else the common one (n. 482). A commemoration brings none (n. 483). */
export function prefaceOf(mass: Mass): Preface {
  // The octave of Christmas overrides even St John's own (n. 484b).
  if (octaveOf(mass) === 'christmas') return 'nativity';
  return ownPreface(mass) ?? seasonalPreface(mass) ?? 'common';
}
