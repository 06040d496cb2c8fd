import * as v from 'valibot';

import { isSpoken, type Row } from '../../src/liturgy/text';
import { ContentError, gatherFaults, within } from '../errors';
import type { Passage } from '../passage';
import { fromEachEntry, readShelf } from '../shelf';
import type { TextOf } from '../texts';
import { placeRows } from '../texts/rows';
import type { ReadUpstream } from '../upstreams/line';
import { rewordRows } from './reword';
import { rowsOfEntry } from './rowsOfEntry';
import { PassageEntry, type Entry } from './schema';

function rowsOfText(entry: Entry, id: string, textOf: TextOf): Row[] {
  const { rows } = textOf(id);
  const chosen = entry.row ? rows.filter((row) => row.id === entry.row) : rows;
  if (chosen.length === 0) throw new ContentError(`"${id}" has no row "${entry.row}"`);
  const { style, mark, silent, consecration } = entry;
  return placeRows(entry.id, chosen, { style, mark: mark === 'none' ? undefined : mark, silent, consecration });
}

/** Makes the passages that the YAML files of a folder describe. */
export function composePassages(folder: string, textOf: TextOf, read: ReadUpstream): Passage[] {
  const passages = readShelf(folder, v.pipe(v.array(PassageEntry), v.nonEmpty()));

  function rowsOfPassage(key: string, usedBy: readonly string[]): Row[] {
    const entries = passages.get(key)?.entry;
    if (!entries) throw new ContentError(`there is no passage "${key}" to use`);
    if (usedBy.includes(key)) throw new ContentError(`"${key}" uses itself`);

    const rowsOf = (entry: Entry): Row[] => {
      if (entry.text) return rowsOfText(entry, entry.text, textOf);
      if (!entry.use) return rowsOfEntry(entry, read);
      return rowsOfPassage(entry.use, [...usedBy, key]).map((row) => ({
        ...row,
        id: `${entry.id}-${row.id}`,
        ...(isSpoken(row) && { style: entry.style ?? row.style, silent: entry.silent ?? row.silent }),
      }));
    };
    return gatherFaults(entries, (entry) => within(entry.id, () => rewordRows(rowsOf(entry), entry.reword))).flat();
  }

  return fromEachEntry(passages, (_, key) => ({ key, rows: rowsOfPassage(key, []) }));
}
