import escapeRegExp from 'lodash/escapeRegExp';
import partition from 'lodash/partition';
import upperFirst from 'lodash/upperFirst';

export interface Respeller {
  /** Mends the listed phrases of a text. */
  phrases(text: string): string;
  /** Mends one word, which is in small letters. */
  word(word: string): string;
}

/** In small letters, `cousa` is a word, and `cousa-`, `-ámos` and `-j-` are parts of words. All else is a phrase. */
const WORD_OR_PART = /^-?[\p{Ll}\p{M}]+-?$/u;

function wordMender(entries: [string, string][]): Respeller['word'] {
  const [parts, wholeWords] = partition(entries, ([wrong]) => wrong.includes('-'));
  const rightOf = new Map(wholeWords);
  const rules = parts.map(([wrong, right]) => ({
    pattern: new RegExp(`^${wrong}$`.replace('^-', '').replace('-$', ''), 'g'),
    right: right.replace(/^-|-$/g, ''),
  }));

  return (word) => {
    const mended = rules.reduce((letters, { pattern, right }) => letters.replace(pattern, right), word);
    // A word's own entry comes first, so that it can be an exception to the entry for a part.
    return rightOf.get(word) ?? rightOf.get(mended) ?? mended;
  };
}

function phraseMender(entries: [string, string][]): Respeller['phrases'] {
  const capitalised = entries.map(([wrong, right]) => [upperFirst(wrong), upperFirst(right)] as const);
  const rightOf = new Map([...capitalised, ...entries]);
  const longestFirst = [...rightOf.keys()].sort((a, b) => b.length - a.length).map(escapeRegExp);
  const anyPhrase = new RegExp(`(?<!\\p{L})(?:${longestFirst.join('|')})(?!\\p{L})`, 'gu');
  return (text) => text.replace(anyPhrase, (phrase) => rightOf.get(phrase) ?? phrase);
}

/** Takes wrong spellings with their right ones. */
export function createRespeller(spellings: Record<string, string>): Respeller {
  const [words, phrases] = partition(Object.entries(spellings), ([wrong]) => WORD_OR_PART.test(wrong));
  return { word: wordMender(words), phrases: phraseMender(phrases) };
}
