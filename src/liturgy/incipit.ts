import { isSpoken, plainWords, type Row } from './text';

const SHORTEST = 'Nos autem'.length;
/** No name ends on a word as small as `et`, `cum` or `quæ`. */
const ENDS_WELL = /\S{4}$/;

/** The first Latin words of a chant, by which it is known. */
export function incipitOf(rows: readonly Row[]): string {
  const words = plainWords(rows.find(isSpoken)?.la ?? '').split(' ');
  const openings = words.map((_, index) => words.slice(0, index + 1).join(' '));
  const names = openings.map((opening) => opening.replace(/[,.:;!?]$/, ''));
  return names.find((name) => name.length >= SHORTEST && ENDS_WELL.test(name)) ?? words.join(' ');
}
