import deburr from 'lodash/deburr';

import { withoutSoftHyphens } from './text';

/** Words as they are compared with what was typed: `Iesu` and `JÉSU` fold alike, as do `sǽcula` and `saecula`. */
export function fold(text: string): string {
  return deburr(withoutSoftHyphens(text).normalize('NFKD'))
    .toLowerCase()
    .replaceAll('j', 'i')
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export const wordsOf = (text: string): string[] => fold(text).split(' ').filter(Boolean);
