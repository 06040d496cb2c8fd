import compact from 'lodash/compact';

import { foldLetters } from '../../src/liturgy/fold';
import { wordsOf } from '../finish/words';
import type { TextRow } from '.';
import { asSentence, changeFirst, changeLast, changeWords, withCapital } from './sentences';

const withColon = (words: string): string => words.replace(/\.$/, ':');
const withComma = (words: string): string => words.replace(/\.$/, ',');

/** The Douay gives every verse a capital. It goes where the Latin and the English both run on, unless it is a name's. */
function runOn(row: TextRow, index: number, verses: readonly TextRow[]): TextRow {
  const runsOn = /^\(?\p{Ll}/u.test(row.la ?? '') && /[,;\p{L}]$/u.test(verses[index - 1]?.en ?? '');
  if (!runsOn || !row.en) return row;
  const latinNames = wordsOf(row.la ?? '')
    .filter((word) => word === withCapital(word))
    .map(foldLetters);
  const isName = (word: string): boolean =>
    /^[IO]$/.test(word) ||
    latinNames.includes(foldLetters(word)) ||
    verses.some(({ en }) => en?.match(new RegExp(`[a-z] ${word}\\b`)));
  return { ...row, en: row.en.replace(/\p{L}+/u, (word) => (isName(word) ? word : word.toLowerCase())) };
}

/** Makes verses of the Bibles read as the Missal has them: between its formulas, and each voice with its capital. */
export function asRead(verses: readonly TextRow[], opening?: TextRow, ending?: TextRow): TextRow[] {
  const isNewSpeech = ({ mark }: TextRow): boolean => mark === 'christ' || mark === 'others';
  let rows = asSentence(verses.map(runOn).map((row) => (isNewSpeech(row) ? changeWords(row, withCapital) : row)));
  if (opening) rows = changeFirst(rows, (words, language) => compact([opening[language], words]).join(' '));
  if (ending) {
    return changeLast(rows, (words, language) =>
      compact([language === 'la' ? withColon(words) : withComma(words), ending[language]]).join(' '),
    );
  }
  // A lesson that stops at "saying" runs on into the chant, which is what they said.
  return rows.at(-1)?.la?.match(/(dicéntes|dixérunt)\.$/) ? changeLast(rows, withColon) : rows;
}
