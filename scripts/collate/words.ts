import diffSequences from 'diff-sequences';

import { foldLetters } from '../../src/liturgy/fold';
import { wordsOf } from '../../content/finish/words';

/** What we have in one place, and what a witness has there. Either may be empty. */
export interface Variant {
  ours: string;
  theirs: string;
  /** The witness has another text altogether. */
  isOtherText?: boolean;
}

const OPENING = /^(in illo tempore|in diebus illis|fratres|carissim[ie]|haec dicit dominus( deus)?)\b/;
const CONCLUSION = /[.:;,] (Per (e[uú][mn]dem|D[oó]minum)|Qui (vivis|tecum)).*/;
const RUBRICS = /\bV\.( Gloria Patri)?|\bT\. ?P\./g;

/** Printers differ over cælum and cœlum, solémnis and sollémnis, exsúlto and exúlto. */
function foldSpelling(word: string): string {
  return word
    .replace(/[ao]e/g, 'e')
    .replace(/h/g, '')
    .replace(/y/g, 'i')
    .replace(/xs/g, 'x')
    .replace(/^ads/, 'as')
    .replace(/^quotid/, 'cotid')
    .replace(/^intellig/, 'intelleg')
    .replace(/^genitri/, 'genetri')
    .replace(/ti(?=[aeiou])/g, 'ci')
    .replace(/m(?=[dqt])/g, 'n')
    .replace(/(.)\1/g, '$1');
}

/** The words of a piece, without its stock opening, its conclusion, its rubrics and its alleluias. */
export function wordsToCompare(text: string): string[] {
  const body = foldLetters(text.replace(CONCLUSION, '').replace(RUBRICS, '')).replace(OPENING, '');
  return wordsOf(body).filter((word) => word !== 'alleluia' && word !== 'amen');
}

const incipitOf = (words: readonly string[]): string => words.slice(0, 4).join(' ');

/** A Common leaves a blank for the saint's name. */
const isBlank = ({ theirs }: Variant): boolean => /^n( et n)?$/.test(theirs);

/** A witness may print the antiphon again after an Introit's verse, or sing an Offertory's first words twice. */
function isRepeat(variant: Variant, ours: readonly string[]): boolean {
  const added = variant.theirs.split(' ').map(foldSpelling);
  return variant.ours === '' && added.length > 1 && added.every((word, i) => word === foldSpelling(ours[i] ?? ''));
}

export function compareWords(ours: readonly string[], theirs: readonly string[]): Variant[] {
  const [a, b] = [ours.map(foldSpelling), theirs.map(foldSpelling)];
  const variants: Variant[] = [];
  let [ourEnd, theirEnd, shared] = [0, 0, 0];

  function reachSharedRun(length: number, ourStart: number, theirStart: number): void {
    // Joined, since "usquequo" is also printed as two words.
    if (a.slice(ourEnd, ourStart).join('') !== b.slice(theirEnd, theirStart).join('')) {
      variants.push({
        ours: ours.slice(ourEnd, ourStart).join(' '),
        theirs: theirs.slice(theirEnd, theirStart).join(' '),
      });
    }
    [ourEnd, theirEnd, shared] = [ourStart + length, theirStart + length, shared + length];
  }
  diffSequences(a.length, b.length, (i, j) => a[i] === b[j], reachSharedRun);
  reachSharedRun(0, a.length, b.length);

  const isOtherText = shared < Math.min(a.length, b.length) / 2;
  if (isOtherText) return [{ ours: incipitOf(ours), theirs: incipitOf(theirs), isOtherText }];
  return variants.filter((variant) => !isBlank(variant) && !isRepeat(variant, ours));
}
