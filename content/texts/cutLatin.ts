import { foldLetters } from '../../src/liturgy/fold';
import { reword } from '../compose/reword';
import { ContentError } from '../errors';
import { remember } from '../finish/remember';
import { spell } from '../finish/spell';
import { WORD, wordsOf } from '../finish/words';
import { withoutAsides, type SpokenLine } from '../upstreams/line';
import type { TextEntry } from './schema';

interface Span {
  start: number;
  end: number;
}

/** A word, with the signs that cling to it on either side. */
const WORD_WITH_SIGNS = new RegExp(`(?:✠ )?[(«]*(${WORD.source})[.,;:?!)»]*`, 'gu');

const spellLine = remember((line: string) => spell(line, 'la'));

const spansOf = remember((passage: string) =>
  [...passage.matchAll(WORD_WITH_SIGNS)].map(({ 0: written, 1: word = '', index }) => ({
    word: foldLetters(word),
    start: index,
    end: index + written.length,
  })),
);

/** Where some words next stand in a passage, whatever their accents, capitals and stops. */
function find(words: string, passage: string, from: number): Span {
  const wanted = wordsOf(foldLetters(words));
  const spans = spansOf(passage);
  const at = spans.findIndex(
    ({ start }, index) => start >= from && wanted.every((word, i) => spans[index + i]?.word === word),
  );
  const [first, last] = [spans[at], spans[at + wanted.length - 1]];
  if (!first || !last) throw new ContentError(`the upstream Latin does not go on to "${wanted.join(' ')}"`);
  return { start: first.start, end: last.end };
}

/** The Latin of each row of a text, out of the lines of its upstream passage. */
export function cutLatin(entry: TextEntry, lines: readonly SpokenLine[]): string[] {
  const said = lines.slice(entry.line - 1).map(({ text }) => spellLine(entry.dropAsides ? withoutAsides(text) : text));
  const passage = `${said.join('\n')}\n`;

  let from = 0;
  const spans = Object.entries(entry.rows).map(([id, { starts = id, ends }]) => {
    const { start } = find(starts, passage, from);
    const end = ends === undefined ? undefined : find(ends, passage, start).end;
    from = end ?? start + 1;
    return { start, end };
  });

  const rows = spans.map(({ start, end }, index) => {
    let row = passage.slice(start, end ?? spans[index + 1]?.start ?? passage.indexOf('\n', start));
    if (entry.keep !== 'pauses') row = row.replaceAll('*', '');
    if (entry.keep !== 'lines') row = row.replaceAll('\n', ' ');
    return row.replace(/ +/g, ' ').trim();
  });
  return reword(rows, entry.reword);
}
