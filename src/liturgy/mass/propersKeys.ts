import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import type { MassPart } from './parts';

/** A formulary gains alleluias in Paschaltide, and often other texts. Where a Tract is sung it loses those it has. */
export const TIDES = ['paschal', 'lenten'] as const;
export type Tide = (typeof TIDES)[number];

export function properKey(ordo: MassOrdo, formulary: string, piece: string): string {
  const key = `proper/${formulary}/${piece}`;
  if (ordo.paschal) return `${key}/paschal`;
  const mayHaveAlleluia = piece === 'offertory' || piece === 'communion';
  return mayHaveAlleluia && ordo.chants === 'gradual-tract' ? `${key}/lenten` : key;
}

/** A piece of the day's own formulary. */
export function ownStep(ordo: MassOrdo, part: MassPart, piece: string, id = piece): Step {
  return { id, part, proper: true, passage: properKey(ordo, ordo.formulary, piece) };
}

/** A heading, greeting or response from content/texts/propers, which is the same in every formulary. */
export function formulaStep(part: MassPart, id: string, formula: string): Step {
  return { id, part, proper: true, passage: `proper/${formula}` };
}
