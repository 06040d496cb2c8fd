import compact from 'lodash/compact';

import type { TextRow } from '.';
import { asSentence, changeFirst, changeLast, changeWords, withCapital } from './sentences';

const withColon = (words: string): string => words.replace(/\.$/, ':');

/** Makes verses of the Bibles read as the Missal has them: between its formulas, and each voice with its capital. */
export function asRead(verses: readonly TextRow[], opening?: TextRow, ending?: TextRow): TextRow[] {
  const isNewSpeech = ({ mark }: TextRow): boolean => mark === 'christ' || mark === 'others';
  let rows = asSentence(verses.map((row) => (isNewSpeech(row) ? changeWords(row, withCapital) : row)));
  if (opening) rows = changeFirst(rows, (words, language) => compact([opening[language], words]).join(' '));
  if (ending) return changeLast(rows, (words, language) => compact([withColon(words), ending[language]]).join(' '));
  // A lesson that stops at "saying" runs on into the chant, which is what they said.
  return rows.at(-1)?.la?.match(/(dicéntes|dixérunt)\.$/) ? changeLast(rows, withColon) : rows;
}
