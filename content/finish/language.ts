import maxBy from 'lodash/maxBy';
import * as v from 'valibot';

import { foldLetters } from '../../src/liturgy/fold';
import { inEachLanguage, TEXT_LANGUAGES, type TextLanguage } from '../../src/liturgy/languages';
import { readList } from './lists';
import { wordsOf } from './words';

const WordSet = v.pipe(
  v.array(v.string()),
  v.transform((words) => new Set(words)),
);
const TELL_TALES = readList('tell-tales', v.strictObject(inEachLanguage(() => WordSet)));

/** A rubric may quote a few words of Latin, so a language must lead every other by this many words. */
const CLEAR_LEAD = 3;
/** "Kýrie, eléison" and "Ágios o Theós" are rightly the same in every column. Longer texts are not. */
const FEWEST_WORDS_TO_TRANSLATE = 7;

/** The language that a text is plainly written in. A short text may show none. */
export function languageOf(text: string): TextLanguage | undefined {
  // A pronoun that Portuguese joins to its verb (ouvi-lo) would pass for a Spanish word.
  const words = wordsOf(text.toLowerCase().replaceAll('-', ''));
  const counts = inEachLanguage((language) => words.filter((word) => TELL_TALES[language].has(word)).length);
  const leader = maxBy(TEXT_LANGUAGES, (language) => counts[language]) ?? 'la';
  const isClear = TEXT_LANGUAGES.every((other) => other === leader || counts[leader] - counts[other] >= CLEAR_LEAD);
  return isClear ? leader : undefined;
}

/** Whether a supposed translation only repeats the other text, whatever its accents and stops. */
export function repeats(translation: string, other: string): boolean {
  const words = wordsOf(translation);
  const otherWords = wordsOf(other);
  if (words.length !== otherWords.length || new Set(words).size < FEWEST_WORDS_TO_TRANSLATE) return false;
  return foldLetters(words.join(' ')) === foldLetters(otherWords.join(' '));
}
