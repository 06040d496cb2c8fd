import { isSpoken, plainWords, type Row } from './text';

const FEWEST_LETTERS = 8;
/** No longer than `et`, `cum` or `quæ`, on which no name ends. */
const SMALL_WORD = 3;

const lettersOf = (text: string): string => text.replace(/[ ,.:;!?]/g, '');

/** The first Latin words of a chant, by which it is known: "Nos autem". */
export function incipitOf(rows: readonly Row[]): string {
  const words = plainWords(rows.find(isSpoken)?.la ?? '').split(' ');
  const upTo = (index: number): string => words.slice(0, index + 1).join(' ');
  const last = words.findIndex(
    (word, index) => lettersOf(word).length > SMALL_WORD && lettersOf(upTo(index)).length >= FEWEST_LETTERS,
  );
  return upTo(last < 0 ? words.length : last).replace(/[,.:;!?]$/, '');
}
