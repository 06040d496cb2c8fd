import groupBy from 'lodash/groupBy';

import { remember } from './remember';
import { keepingCase } from './words';

/** A sign of the cross may stand inside a word (bene ✠ dícas), so what is on its two sides is taken together. */
const LATIN_WORD = /[\p{L}\p{M}]+(?: ✠ [\p{Ll}\p{M}]+)*/gu;

const VOWEL = '[aeiouyæœëáéíóúýǽ]';
const CONSONANT_U = `(?<=q|ng)u(?=${VOWEL})`;
const DIPHTHONG = '(?<=[aá]|^e(?=uge$))u(?![sm]$)';
/** The i that older books print as j. That of iísdem and iérunt is a vowel. */
const CONSONANT_I = `(?<=^|^(?:ad|con|in)(?=i[uú])|${VOWEL}(?<!qu|ngu))i(?=${VOWEL})(?![ií]s?dem|[eé]runt)`;
const NO_SYLLABLE = new RegExp([CONSONANT_U, DIPHTHONG, CONSONANT_I].join('|'), 'g');
const VOWELS = new RegExp(VOWEL, 'g');
/** A short word needs its accent only where it is stressed against the rule, as the Greek Theós is. */
const STRESSED_AT_THE_END = /([aeo]|.i).*[áéíóú]/;

const withoutAccent = (word: string): string => word.normalize('NFD').replaceAll('\u0301', '').normalize('NFC');
const hasAccent = (word: string): boolean => word !== withoutAccent(word);

/** The books accent words of three syllables or more. */
const takesAccent = (word: string): boolean => (word.replace(NO_SYLLABLE, '').match(VOWELS)?.length ?? 0) > 2;

/** The words of consecration are in capitals, and have no accents. */
const isLeftAlone = (word: string): boolean => word === word.toUpperCase() || word.includes('✠');

function plainWordsOf(latin: string): string[] {
  return (latin.match(LATIN_WORD) ?? []).filter((word) => !isLeftAlone(word)).map((word) => word.toLowerCase());
}

export function wordsLackingAccent(latin: string): string[] {
  return plainWordsOf(latin).filter((word) => takesAccent(word) && !hasAccent(word));
}

/**
 * Learns accents from the texts, and returns a function that accents a text. A word that they show with two accents
 * (María and mária), or with none, is left as it is.
 */
export function learnAccents(texts: readonly string[]): (latin: string) => string {
  const vocabulary = new Set([...new Set(texts)].flatMap(plainWordsOf));
  const formsOf = new Map(Object.entries(groupBy([...vocabulary].filter(hasAccent), withoutAccent)));

  const accent = (word: string): string => {
    if (!takesAccent(word)) return STRESSED_AT_THE_END.test(word) ? word : withoutAccent(word);
    const [form = word, ...others] = formsOf.get(word) ?? [];
    return others.length === 0 ? form : word;
  };
  const accentWord = remember((word: string) => (isLeftAlone(word) ? word : keepingCase(word, accent)));
  return (latin) => latin.replace(LATIN_WORD, accentWord);
}
