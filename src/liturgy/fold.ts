import deburr from 'lodash/deburr';

import { withoutSoftHyphens } from './text';

/** A text without its capitals, accents and ligatures, and with i for j. */
export const foldLetters = (text: string): string => deburr(text.normalize('NFKD')).toLowerCase().replaceAll('j', 'i');

/** Words as they are compared with what was typed: `Iesu` and `JÉSU` fold alike, as do `sǽcula` and `saecula`. */
export function fold(text: string): string {
  return foldLetters(withoutSoftHyphens(text))
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export const wordsOf = (text: string): string[] => fold(text).split(' ').filter(Boolean);
