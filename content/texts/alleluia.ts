import { inEachLanguage, type TextLanguage, type Wording } from '../../src/liturgy/languages';
import type { TextRow } from '.';
import { asSentence, changeLast, changeWords, withCapital } from './sentences';

const ALLELUIA: Wording = { la: 'allelúia', en: 'alleluia', es: 'aleluya', pt: 'aleluia' };

const repeated = (count: number, language: TextLanguage): string =>
  `${Array<string>(count).fill(ALLELUIA[language]).join(', ')}.`;

/** So many alleluias, as a sentence of their own. */
export const alleluias = (count: number): Wording =>
  inEachLanguage((language) => withCapital(repeated(count, language)));

/** Ends a text with so many alleluias. After a question or a cry, they are a sentence of their own. */
export function withAlleluias(rows: readonly TextRow[], count = 0): TextRow[] {
  if (count === 0) return asSentence(rows);
  return changeLast(asSentence(rows), (words, language) =>
    words.endsWith('.')
      ? `${words.slice(0, -1)}, ${repeated(count, language)}`
      : `${words} ${alleluias(count)[language]}`,
  );
}

/** A text holds no closing alleluia. This drops those that stand before or among its words. */
export function withoutAlleluias(rows: readonly TextRow[]): TextRow[] {
  const drop = (words: string, language: TextLanguage): string =>
    words
      .replace(new RegExp(`^(${ALLELUIA[language]}[,:.] )+|,? ${ALLELUIA[language]}`, 'gi'), '')
      .replace(/(?<=[?!]):/, '');
  return asSentence(rows.map((row) => changeWords(row, drop)));
}
