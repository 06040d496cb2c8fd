import { inEachLanguage, type TextLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';

/** Single quotes are left as they are, since a closing one cannot be told from an apostrophe. */
const QUOTE = /[«»“”]/g;

/** The marks of a quotation, and of one inside it. */
const STYLES: Record<TextLanguage, readonly string[]> = {
  la: ['«»', '“”'],
  en: ['“”', '‘’'],
  es: ['«»', '“”'],
  pt: ['“”', '‘’'],
};

/** What each of a text's quotation marks becomes. One that has no partner becomes nothing. */
function restyle(marks: readonly string[], language: TextLanguage): string[] {
  const unclosed: number[] = [];
  const pairs: [number, number][] = [];
  for (const [index, mark] of marks.entries()) {
    if ('«“'.includes(mark)) unclosed.push(index);
    else pairs.push(...unclosed.splice(-1).map((opening): [number, number] => [opening, index]));
  }

  const restyled = marks.map(() => '');
  for (const [opening, closing] of pairs) {
    const depth = pairs.filter(([start, end]) => start < opening && closing < end).length;
    const style = STYLES[language][depth % 2] ?? '';
    restyled[opening] = style.charAt(0);
    restyled[closing] = style.charAt(1);
  }
  return restyled;
}

/** Gives a passage its language's quotation marks, and drops stray ones. A quotation may run over several rows. */
export function balanceQuotes(rows: readonly Row[]): Row[] {
  const texts = inEachLanguage((language) => {
    const written = rows.flatMap((row) => row[language]?.match(QUOTE) ?? []);
    const marks = restyle(written, language);
    return rows.map((row) => row[language]?.replace(QUOTE, () => marks.shift() ?? ''));
  });
  return rows.map((row, index) => ({ ...row, ...inEachLanguage((language) => texts[language][index]) }));
}
