import upperFirst from 'lodash/upperFirst';

/** Matches each word of a text. Soft hyphens are added last of all, so no word has one yet. */
export const WORD = /[\p{L}\p{M}]+/gu;

export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** Changes a word as if it were in small letters, and gives it its capitals back. */
export function keepingCase(word: string, change: (small: string) => string): string {
  const small = word.toLowerCase();
  const changed = change(small);
  if (changed === small) return word;
  if (word === small) return changed;
  return word.length > 1 && word === word.toUpperCase() ? changed.toUpperCase() : upperFirst(changed);
}
