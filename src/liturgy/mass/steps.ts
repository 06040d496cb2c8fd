import compact from 'lodash/compact';

import type { MassOrdo } from '../ordo/types';
import { postureRow, type Posture, type Row, type Step } from '../text';
import type { MassPart } from './parts';

/** A step that has yet to be given its part. */
export type Piece = Omit<Step, 'part'> & ({ passage: string } | { rows: readonly Row[] });

/** A passage of content/book/passages/mass. Its variants share one id, so that a bookmark finds the place on any day. */
export function words(id: string, variant?: string): Piece {
  return { id, passage: variant ? `mass/${id}/${variant}` : `mass/${id}` };
}

export const heading = (name: string, variant?: string): Piece => words(`${name}-heading`, variant);

export const rubric = (name: string, variant?: string): Piece => words(`${name}-rubric`, variant);

export const greeting = (name: string): Piece => ({ id: `${name}-greeting`, passage: 'common/dominus-vobiscum' });

export function posture(name: string, held: Posture): Piece {
  return { id: `${name}-posture`, rows: [postureRow(held)] };
}

export const proper = (piece: Piece, isProper = true): Piece => ({ ...piece, proper: isProper });

export const silent = (piece: Piece, isSilent = true): Piece => ({ ...piece, silent: isSilent });

/** At Sung Mass the people sing it with the choir. */
export function sungByAll(piece: Piece, { form }: MassOrdo, how: Step['sungByAll'] = 'throughout'): Piece {
  return form === 'sung' ? { ...piece, sungByAll: how } : piece;
}

/** Places the pieces in a part. One that is not said today is written `condition && piece`. */
export function part(name: MassPart, pieces: readonly (Piece | false)[]): Step[] {
  return compact(pieces).map((piece) => ({ ...piece, part: name }));
}

/** A part that holds a Proper stands on the tint, with its heading, rubrics and greeting. */
export function properPart(name: MassPart, pieces: readonly (Piece | false)[]): Step[] {
  return part(name, pieces).map((step) => ({ ...step, tinted: true }));
}
