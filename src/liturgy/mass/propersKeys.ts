import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import type { MassPart } from './parts';

/** A formulary gains alleluias in Paschaltide, and often other texts. Where a Tract is sung it loses those it has. */
export const TIDES = ['paschal', 'lenten'] as const;
export type Tide = (typeof TIDES)[number];

function losesAlleluias({ kind, chants, formulary }: MassOrdo, piece: string): boolean {
  const isVotive = kind === 'votive' || kind === 'nuptial';
  const isLenten = chants === 'gradual-tract' || (isVotive && chants === 'gradual');
  if (piece === 'offertory' || piece === 'communion') return isLenten; // nn. 478, 504
  // A votive Introit has none outside Paschaltide, but for that of Corpus Christi (n. 429).
  return piece.startsWith('introit') && isVotive && (isLenten || formulary !== 'corpus-christi');
}

export function properKey(ordo: MassOrdo, formulary: string, piece: string): string {
  const key = `proper/${formulary}/${piece}`;
  if (ordo.paschal) return `${key}/paschal`;
  return losesAlleluias(ordo, piece) ? `${key}/lenten` : key;
}

/** A piece of the day's own formulary. */
export function ownStep(ordo: MassOrdo, part: MassPart, piece: string, id = piece): Step {
  return { id, part, proper: true, passage: properKey(ordo, ordo.formulary, piece) };
}

/** A heading, greeting or response which is the same in every formulary. */
export function formulaStep(part: MassPart, id: string, formula: string): Step {
  return { id, part, tinted: true, passage: `proper/${formula}` };
}

/** A formula without which the day's own text would be unfinished. */
export function properFormulaStep(part: MassPart, id: string, formula: string): Step {
  return { ...formulaStep(part, id, formula), proper: true };
}
