import { LANGUAGES, type Wording } from '../../src/liturgy/languages';
import { assertChecksum, firstWordsOf } from '../checksum';
import { ContentError, within } from '../errors';
import { fromEachEntry, readShelf } from '../shelf';
import type { ReadUpstream } from '../upstreams/line';
import { cutLatin } from './cutLatin';
import { asRead } from './reading';
import { TextFields, type RowEntry, type TextEntry } from './schema';
import { isPickedByNumber, translate } from './translate';
import { checkOurWords } from './voice';

export interface TextRow extends Partial<Wording>, Pick<RowEntry, 'mark' | 'cue' | 'cueAfter' | 'bowAt' | 'feminine'> {
  id: string;
}

/** A text of the book with its upstream words filled in. Those of an upstream that could not be had are absent. */
export interface Text extends Pick<TextEntry, 'title' | 'citation' | 'conclusion'> {
  rows: TextRow[];
}

export type TextOf = (id: string) => Text;

function fillIn(entry: TextEntry, read: ReadUpstream): TextRow[] {
  const lines = read(entry.from, 'la');
  const latin = lines && cutLatin(entry, lines);
  const picked: (string | undefined)[] = [];

  const rows = Object.entries(entry.rows).map(([id, row], index) =>
    within(id, () => {
      checkOurWords(row, entry);
      const { mark, cue, cueAfter, bowAt, feminine } = row;
      const filled: TextRow = { id, mark, cue, cueAfter, bowAt, feminine, la: latin?.[index] };
      for (const language of LANGUAGES) {
        filled[language] = translate(row, entry, language, read);
        if (isPickedByNumber(row, language)) picked.push(filled[language]);
      }
      return filled;
    }),
  );
  if (latin && picked.every((words) => words !== undefined))
    assertChecksum(entry.checksum, [...latin, ...picked.map(firstWordsOf)]);
  return rows;
}

/** Reads every text of a folder. It stops on Latin that has changed upstream, or that the book holds twice. */
export function openTexts(folder: string, read: ReadUpstream): TextOf {
  const shelf = readShelf(folder, TextFields);
  const idsByLatin = new Map<string, string>();

  const rowsById = new Map(
    fromEachEntry(shelf, (entry, id) => {
      const rows = fillIn(entry, read);
      const latin = [entry.checksum, entry.keep, entry.citation, entry.opening, entry.ending, entry.conclusion].join();
      if (idsByLatin.has(latin))
        throw new ContentError(`it has the same Latin as "${idsByLatin.get(latin)}". Use that.`);
      idsByLatin.set(latin, id);
      return [id, rows];
    }),
  );

  return function textOf(id): Text {
    const [entry, rows] = [shelf.get(id)?.entry, rowsById.get(id)];
    if (!entry || !rows) throw new ContentError(`there is no text "${id}"`);
    const { title, citation, conclusion, opening, ending } = entry;
    const formula = (name?: string): TextRow | undefined => (name ? textOf(name).rows[0] : undefined);
    return { title, citation, conclusion, rows: citation ? asRead(rows, formula(opening), formula(ending)) : rows };
  };
}
