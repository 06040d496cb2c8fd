import { inEachLanguage, type TextLanguage, type Wording } from '../../src/liturgy/languages';

type Change = (words: string, language: TextLanguage) => string;

export const withCapital = (words: string): string => words.replace(/\p{L}/u, (letter) => letter.toUpperCase());

export function withFullStop(words: string): string {
  return /[.!?][»”’)]?$/.test(words) ? words : `${words.replace(/[\s,;:–—-]+$/, '')}.`;
}

/** Changes a row's words in each language that it has. */
export function changeWords<Row extends Partial<Wording>>(row: Row, change: Change): Row {
  const changed = inEachLanguage((language) => {
    const words = row[language];
    return words === undefined ? undefined : change(words, language);
  });
  return { ...row, ...changed };
}

export function changeFirst<Row extends Partial<Wording>>(rows: readonly Row[], change: Change): Row[] {
  return rows.map((row, index) => (index === 0 ? changeWords(row, change) : row));
}

export function changeLast<Row extends Partial<Wording>>(rows: readonly Row[], change: Change): Row[] {
  return rows.map((row, index) => (index === rows.length - 1 ? changeWords(row, change) : row));
}

/** A text may be cut from the middle of an upstream line, and still has to stand alone. */
export function asSentence<Row extends Partial<Wording>>(rows: readonly Row[]): Row[] {
  return changeLast(changeFirst(rows, withCapital), withFullStop);
}
