import type { TextLanguage, Wording } from '../../src/liturgy/languages';
import { withFullStop } from './lines';

const ALLELUIA: Wording = { la: 'allelúia', en: 'alleluia', es: 'aleluya', pt: 'aleluia' };

const ANY_SPELLING = /al+[eé]l+[uú][ijy]a/giu;
const AT_THE_END = new RegExp(`(?:¡?${ANY_SPELLING.source}[\\s.,;:!]*)+$`, 'iu');
const AT_THE_START = new RegExp(`^(?:¡?${ANY_SPELLING.source}[\\s.,;:!]*)+`, 'iu');

const WITHIN = new RegExp(`,? ${ANY_SPELLING.source}`, 'giu');

const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const closingAlleluias = (text: string): number => AT_THE_END.exec(text)?.[0].match(ANY_SPELLING)?.length ?? 0;

/** The words of a verse without the alleluias before and after them. It is empty if there are no other words. */
export function withoutOuterAlleluias(text: string): string {
  const words = text.replace(AT_THE_END, '').replace(AT_THE_START, '').trim();
  return /\p{L}/u.test(words) ? withFullStop(capitalise(words)) : '';
}

export const withoutAlleluias = (text: string): string => withoutOuterAlleluias(text).replace(WITHIN, '');

/** Ends a sentence with so many alleluias. After no words, or a question or a cry, they are a sentence of their own. */
export function withAlleluias(sentence: string, count: number, language: TextLanguage): string {
  if (count === 0) return sentence;
  const alleluias = `${Array<string>(count).fill(ALLELUIA[language]).join(', ')}.`;
  return sentence.endsWith('.')
    ? `${sentence.slice(0, -1)}, ${alleluias}`
    : `${sentence} ${capitalise(alleluias)}`.trim();
}
