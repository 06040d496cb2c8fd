// The Spanish dictionary lacks most verbs with pronouns joined to them, such as concédenos and respondiole.

/** Each ending with a pronoun, and the verb's own. A verb drops its last letter in alegrémonos and alegraos. */
const ENDINGS: readonly [RegExp, string][] = [
  [/(?:me|te|se|nos|l[aeo]s?|(?<=r|ndo)os)$/, ''],
  [/monos$/, 'mos'],
  [/(?<=[aeí])os$/, 'd'],
];

const withoutAccent = (word: string): string => word.normalize('NFD').replace('\u0301', '').normalize();

/** The vowels of each syllable. */
const syllablesOf = (word: string): string[] => word.match(/[iuü]?[aeoáéó][iu]?|[iuü]?[íú]|[iuü]+/g) ?? [];

/** Counted from the start of the word, where it stays when a pronoun is added. */
function stressedSyllable(word: string): number {
  const syllables = syllablesOf(word);
  const accented = syllables.findIndex((vowels) => vowels !== withoutAccent(vowels));
  return accented >= 0 ? accented : Math.max(0, syllables.length - (/[aeiouns]$/.test(word) ? 2 : 1));
}

function stemsOf(word: string): string[] {
  const stems = ENDINGS.filter(([joined]) => joined.test(word)).map(([joined, own]) => word.replace(joined, own));
  return stems.flatMap((stem) => [stem, ...stemsOf(stem)]);
}

/** The verbs, real or not, that would rightly be spelled as this word once pronouns were joined to them. */
export function verbsWithin(word: string): string[] {
  const small = word.toLowerCase();
  const hasNeedlessAccent = /[áéó]/.test(syllablesOf(small).at(-2) ?? '');
  if (hasNeedlessAccent) return [];
  return stemsOf(small)
    .flatMap((stem) => [stem, withoutAccent(stem), stem.replace(/o$/, 'ó')])
    .filter((verb) => verb.length > 1 && stressedSyllable(verb) === stressedSyllable(small));
}
