import type { Wording } from '../languages';
import { RANKS, type Precedence } from './precedence';
import type { Celebration, Colour, Kind } from './types';

type Names = [la: string, en: string, es: string, pt: string];
export type Row = [id: string, precedence: Precedence, kind: Kind, colour: Colour, ...names: Names];
/** A row of the feast table, which starts with its month and day: `03-25`. */
export type DatedRow = [date: `${number}-${number}`, ...row: Row];

export function celebration(
  id: string,
  precedence: Precedence,
  kind: Kind,
  colour: Colour,
  name: Wording,
): Celebration {
  return { id, name, rank: RANKS[precedence], colour, kind, precedence };
}

export function fromRow([id, precedence, kind, colour, la, en, es, pt]: Row): Celebration {
  return celebration(id, precedence, kind, colour, { la, en, es, pt });
}

const FEAST_KINDS: readonly Kind[] = ['lord', 'mary', 'apostle', 'saint'];

/** Of the Lord, Our Lady or a saint, as against a Sunday, feria, vigil or octave (nn. 6, 35). */
export const isFeast = ({ kind }: Celebration): boolean => FEAST_KINDS.includes(kind);
