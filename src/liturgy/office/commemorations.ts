import { dayOf } from '../calendar';
import { honoured, isFeast } from '../calendar/celebration';
import { commemorationsAt, isPrivileged } from '../calendar/commemorations';
import type { Celebration, LiturgicalDay } from '../calendar/types';
import { addDays } from '../dates';

export type GreatHour = 'lauds' | 'first-vespers' | 'vespers';

export interface Commemoration {
  celebration: Celebration;
  /** The hour of its own office that gives its antiphon and versicle. */
  hour: GreatHour;
}

/** A Sunday, or a feast kept in its place or begun on its evening, admits one at most (nn. 111-112). */
function admittedAt(kept: Celebration, others: readonly Celebration[], hour: GreatHour): Commemoration | undefined {
  const [celebration] = commemorationsAt({ rank: kept.rank, kind: honoured(kept) }, others, true);
  return celebration && { celebration, hour };
}

/** The Greater Litanies belong to the Mass alone (n. 109f), so they do not crowd St Mark out of the Office. */
function impededOn({ commemorations, omitted }: LiturgicalDay): Celebration[] {
  return [...commemorations, ...omitted].filter(({ kind }) => kind !== 'litanies');
}

export function commemorationAtLauds(sunday: LiturgicalDay): Commemoration | undefined {
  return admittedAt(sunday.celebration, impededOn(sunday), 'lauds');
}

/**
 * Vespers have only a privileged commemoration (n. 108): of a Sunday that has yielded to a feast, or else of whichever
 * Vespers lost when Sunday's met those of a I class feast on Monday (nn. 104-105).
 */
export function commemorationAtVespers(sunday: LiturgicalDay, feastBegun?: LiturgicalDay): Commemoration | undefined {
  if (feastBegun) return admittedAt(feastBegun.celebration, [sunday.celebration], 'vespers');
  const monday = dayOf(addDays(sunday.date, 1)).celebration;
  return (
    admittedAt(sunday.celebration, impededOn(sunday).filter(isPrivileged), 'vespers') ??
    admittedAt(sunday.celebration, isFeast(monday) && monday.rank === 1 ? [monday] : [], 'first-vespers')
  );
}
