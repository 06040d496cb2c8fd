import type { Passage } from '../../content/passage';
import type { Language } from '../../src/liturgy/languages';
import { unknownAmong } from './dictionary';
import { verbsWithin } from './joinedPronouns';

export interface Misspelling {
  word: string;
  /** Of the passages in which it stands. */
  keys: string[];
}

const WORD = /[\p{L}\p{M}]+(?:[’-][\p{L}\p{M}]+)*/gu;
const SUPERLATIVE = /ísim[ao]s?$/;

/** The other forms under which a dictionary may hold a word. */
const OTHER_FORMS: Record<Language, (word: string) => string[]> = {
  en: (word) => [word.replace(/’s$/, '')],
  es: (word) => [...verbsWithin(word), word.replace(SUPERLATIVE, 'o'), word.replace(SUPERLATIVE, 'e')],
  // A verb drops its s in alegremo-nos and pedimo-lo.
  pt: (word) => [word.replace(/mo(?=-(?:nos|l[ao]s?)$)/, 'mos')],
};

function keysByWord(passages: readonly Passage[], language: Language): Map<string, string[]> {
  const keysOf = new Map<string, string[]>();
  for (const { key, rows } of passages) {
    const words = rows.flatMap((row) => (row.style === 'citation' ? [] : (row[language]?.match(WORD) ?? [])));
    for (const word of new Set(words)) {
      const keys = keysOf.get(word) ?? [];
      keys.push(key);
      keysOf.set(word, keys);
    }
  }
  return keysOf;
}

/** Every word that neither the language's dictionary nor our lists hold, in alphabetical order. */
export function findMisspellings(passages: readonly Passage[], language: Language): Misspelling[] {
  const keysOf = keysByWord(passages, language);
  const formsOf = (word: string): string[] => [...new Set([word, ...OTHER_FORMS[language](word)])];
  const unknown = unknownAmong([...keysOf.keys()].flatMap(formsOf), language);
  return [...keysOf]
    .filter(([word]) => formsOf(word).every((form) => unknown.has(form)))
    .map(([word, keys]) => ({ word, keys }))
    .sort((a, b) => a.word.localeCompare(b.word, language));
}
