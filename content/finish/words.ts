/** Matches each word of a text. Soft hyphens are added last of all, so no word has one yet. */
export const WORD = /[\p{L}\p{M}]+/gu;

export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** What is left of a text without its capitals, accents and ligatures, and with i for j. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replaceAll('æ', 'ae')
    .replaceAll('œ', 'oe')
    .replaceAll('j', 'i');
}
