import { inEachLanguage, TEXT_LANGUAGES, type TextLanguage, type Wording } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import { parseMarkup, type Line } from '../upstreams/divinum-officium/markup';
import { tidy } from '../upstreams/line';
import type { Section } from './formulary';

const KNEELING_RUBRIC = /~?\([^)]*(genufle|kneel|rodill|joelh)[^)]*\)/gi;

/** An asterisk marks a pause for singers. An evangelist's aside is in round brackets, once. */
const inPlainSigns = (text: string): string =>
  text
    .replaceAll(' * ', ' ')
    .replace(/\[|\(\(/g, '(')
    .replace(/\]|\)\)/g, ')');

/** Stock prayers stay as slots and Paschal alleluias are left out, since the Latin alone decides both. */
export function linesOf(text: string): Line[] {
  const readPrayer = (name: string): Line[] => [{ kind: 'slot', text: name.replace(/\.$/, '') }];
  return parseMarkup(inPlainSigns(text), { paschal: false, readPrayer });
}

export const speechOf = (lines: readonly Line[]): string[] =>
  lines.filter(({ kind, text }) => kind === 'speech' && text !== '').map(({ text }) => text);

/** Among the Propers a rubric with a number in it is a citation, however it is punctuated. */
export const isCitation = ({ kind, text }: Line): boolean =>
  kind === 'citation' || (kind === 'rubric' && /\d/.test(text));

export const citationRows = (id: string, la: string | undefined): Row[] => (la ? [{ id, style: 'citation', la }] : []);

/** Where the direction to kneel stands in a line, or -1. */
export const kneelingRubricAt = (text: string): number => text.search(KNEELING_RUBRIC);
export const withoutKneelingRubric = (text: string): string => tidy(text.replace(KNEELING_RUBRIC, ' '));

export function withFullStop(text: string): string {
  return /[.!?][»”’"']?\.?$/.test(text) ? text.replace(/[.,]\.$/, '.') : `${text.replace(/[\s,;:–—-]+$/, '')}.`;
}

/** Divides a section in each language and pairs the pieces. A wrong pairing is worse than none, so counts must agree. */
export function pair(
  { address, text }: Section,
  divide: (text: string, language: TextLanguage) => string[],
): Wording[] {
  const pieces = inEachLanguage((language) => divide(text[language], language));
  if (pieces.la.length === 0 || TEXT_LANGUAGES.some((language) => pieces[language].length !== pieces.la.length)) {
    const counts = TEXT_LANGUAGES.map((language) => `${language} ${pieces[language].length}`);
    throw new ContentError(`${address} does not pair line for line: ${counts.join(', ')}`);
  }
  return pieces.la.map((_, index) => inEachLanguage((language) => pieces[language][index] ?? ''));
}
