import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { compareChants, compareReadings, inOurForm } from './citations';
import type { OurPiece, OurPieces } from './ours';
import type { Testimony } from './witnesses';
import { compareWords, wordsToCompare, type Variant } from './words';

export interface Difference extends Variant, Pick<Testimony, 'witness' | 'locator'> {
  /** `<formulary>/<piece>[/<tide>]` */
  place: string;
}

const READING = /^(epistle|gospel|lesson-\d)$/;

function compareTexts(ours: OurPiece, { text, incipit }: Testimony): Variant[] {
  const words = wordsToCompare(ours.text);
  if (text) return compareWords(words, wordsToCompare(text));
  const first = wordsToCompare(incipit ?? '');
  return compareWords(words.slice(0, first.length), first);
}

function compareCitations(ours: OurPiece, { piece, text, citation }: Testimony): Variant[] {
  if (text || !citation || !ours.citation) return [];
  return (READING.test(piece) ? compareReadings : compareChants)(ours.citation, inOurForm(citation));
}

function comparePiece(ours: OurPiece, testimony: Testimony): Variant[] {
  return [...compareTexts(ours, testimony), ...compareCitations(ours, testimony)];
}

const distance = (variants: readonly Variant[]): number =>
  sumBy(variants, ({ isOtherText }) => (isOtherText ? 100 : 1));

/** A witness may give a feast of Paschaltide in its Paschal form without saying so. Our nearer form is compared. */
export function differencesFrom(testimony: Testimony, pieces: OurPieces): Difference[] {
  const { witness, locator, formulary, piece } = testimony;
  const place = `${formulary}/${piece}`;
  const paschal = piece === 'alleluia' ? `${formulary}/paschal-alleluia` : `${place}/paschal`;
  const forms = [pieces.get(place), pieces.get(paschal)].filter((form) => form !== undefined);
  const variants = minBy(
    forms.map((form) => comparePiece(form, testimony)),
    distance,
  );
  return (variants ?? []).map((variant) => ({ ...variant, place, witness, locator }));
}
