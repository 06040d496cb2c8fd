import type { Difference } from './compare';
import { citesOwnPage } from './witnesses';

function agree(a: Difference, b: Difference): boolean {
  if (a.place !== b.place || a.witness === b.witness) return false;
  // One may give the other text's words, and the other only its citation.
  return Boolean(a.isOtherText && b.isOtherText) || (a.ours === b.ours && a.theirs === b.theirs);
}

/** Each witness has its own errors. It counts against us where it cites the day's own page, or another agrees. */
export function weightyOf(differences: readonly Difference[]): Difference[] {
  return differences.filter((one) => citesOwnPage(one.locator) || differences.some((other) => agree(one, other)));
}

const firstWords = (words: string): string => words.split(' ').slice(0, 4).join(' ');

/** How witness-errors.yaml names a difference. */
export function nameOf({ witness, place, ours, theirs }: Difference): string {
  return `${witness} ${place} ${theirs ? `has ${firstWords(theirs)}` : `lacks ${firstWords(ours)}`}`;
}
