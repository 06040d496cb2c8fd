import type { TextLanguage } from '../../src/liturgy/languages';
import { ContentError, within } from '../errors';
import { spell } from '../finish/spell';
import { withoutAsides, type ReadUpstream, type SpokenLine } from '../upstreams/line';
import type { Entry, Selection } from './schema';

function byNumber(lines: readonly SpokenLine[], numbers: string): SpokenLine[] {
  return numbers.split(',').flatMap((range) => {
    const [first = 1, last = first] = range.split('-').map(Number);
    if (first < 1 || last < first || last > lines.length) {
      throw new ContentError(`lines ${range} are not among its ${lines.length} spoken lines`);
    }
    return lines.slice(first - 1, last);
  });
}

/** Parts the lines where the words first stand, past the first `skip` characters: those before, and those from there. */
function cutAt(lines: readonly SpokenLine[], words: string, skip = 0): [SpokenLine[], SpokenLine[]] {
  for (const [index, line] of lines.entries()) {
    const at = line.text.indexOf(words, index === 0 ? skip : 0);
    if (at < 0) continue;
    if (at === 0) return [lines.slice(0, index), lines.slice(index)];
    return [
      [...lines.slice(0, index), { ...line, text: line.text.slice(0, at).trim() }],
      [{ ...line, mark: undefined, text: line.text.slice(at) }, ...lines.slice(index + 1)],
    ];
  }
  throw new ContentError(`it does not contain "${words}"`);
}

function splitAtEach(lines: SpokenLine[], [words, ...others]: readonly string[]): SpokenLine[] {
  if (words === undefined) return lines;
  const [head, rest] = cutAt(lines, words, 1);
  return [...head, ...splitAtEach(rest, others)];
}

/** The upstream words that a selection points at, in our spelling, or nothing if that upstream could not be had. */
export function select(
  selection: Selection & Pick<Entry, 'style'>,
  language: TextLanguage,
  read: ReadUpstream,
): SpokenLine[] | undefined {
  const { from, lines: numbers, dropAsides, starts, before, join, splitAt = [] } = selection;
  if (!from)
    throw new ContentError(`${language} has no words and no "from". Write "${language}: null" if it has none.`);
  const lineEnd = selection.style === 'hymn' ? '\n' : ' ';
  const passage = read(from, language);
  if (!passage) return undefined;

  return within(`${from} (${language})`, () => {
    let lines = passage;
    if (numbers) lines = byNumber(lines, numbers);
    if (dropAsides) lines = lines.map((line) => ({ ...line, text: withoutAsides(line.text) }));
    if (starts) lines = cutAt(lines, starts)[1];
    if (before) lines = cutAt(lines, before, 1)[0];
    if (lines.length === 0) throw new ContentError('it has no spoken lines');
    if (join) lines = [{ ...lines[0], text: lines.map(({ text }) => text).join(lineEnd) }];
    return splitAtEach(lines, splitAt).map((line) => ({ ...line, text: spell(line.text, language) }));
  });
}
