import { fold, wordsOf } from '../fold';
import type { TextLanguage } from '../languages';

export const LONGEST_QUERY = 200;

/** One letter begins too many words to tell anything. */
export function judgeQuery(typed: string): 'too-short' | 'too-long' | 'sound' {
  if (typed.length > LONGEST_QUERY) return 'too-long';
  return fold(typed).length < 2 ? 'too-short' : 'sound';
}

/** People know "Regina cœli" and "panem nostrum quotidianum" from older books. */
const OLDER_LATIN: Record<string, string> = {
  coel: 'cael',
  poenit: 'paenit',
  quotid: 'cotid',
  genitri: 'genetri',
  solemn: 'sollemn',
};
const OLDER_START = new RegExp(`^(?:${Object.keys(OLDER_LATIN).join('|')})`);

const RESPELLINGS: Partial<Record<TextLanguage, (word: string, isLast: boolean) => string>> = {
  la: (word) => word.replace(OLDER_START, (older) => OLDER_LATIN[older] ?? older),
  // At the end it may be half of "star".
  en: (word, isLast) => (word === 'st' && !isLast ? 'saint' : word),
};

/** The words under which a text is indexed, and by which a query is looked up. */
export function termsOf(text: string, language: TextLanguage): string[] {
  return wordsOf(text).map((word, index, { length }) => RESPELLINGS[language]?.(word, index === length - 1) ?? word);
}
