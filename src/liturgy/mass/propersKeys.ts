import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import type { MassPart } from './parts';

/** The same formulary is said with added alleluias in Paschaltide, and often with other chants and readings. */
export function properKey(formulary: string, piece: string, paschal: boolean): string {
  return `proper/${formulary}/${piece}${paschal ? '/paschal' : ''}`;
}

/** A piece of the day's own formulary. */
export function ownStep({ formulary, paschal }: MassOrdo, part: MassPart, piece: string, id = piece): Step {
  return { id, part, proper: true, passage: properKey(formulary, piece, paschal) };
}

/** A heading, greeting or response from content/texts/propers, which is the same in every formulary. */
export function formulaStep(part: MassPart, id: string, formula: string): Step {
  return { id, part, proper: true, passage: `proper/${formula}` };
}
