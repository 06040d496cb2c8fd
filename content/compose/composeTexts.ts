import { isSpoken, type Row } from '../../src/liturgy/text';
import { ContentError, within } from '../errors';
import { filesIn, projectPath, readYaml } from '../files';
import type { Passage } from '../passage';
import type { ReadLines } from '../upstreams/line';
import { reword } from './reword';
import { rowsOfEntry } from './rowsOfEntry';
import { TextFile, type Entry } from './schema';

interface Written {
  file: string;
  entries: Entry[];
}

function readFolder(folder: string): Map<string, Written> {
  const written = new Map<string, Written>();
  for (const path of filesIn(folder, '.yaml')) {
    const file = projectPath(path);
    for (const [key, entries] of Object.entries(readYaml(path, TextFile))) {
      const earlier = written.get(key);
      if (earlier) throw new ContentError(`${file}: "${key}" is already in ${earlier.file}`);
      written.set(key, { file, entries });
    }
  }
  return written;
}

/** Makes the passages that the YAML files of a folder describe. */
export function composeTexts(folder: string, read: ReadLines): Passage[] {
  const written = readFolder(folder);

  function rowsOfPassage(key: string, usedBy: readonly string[]): Row[] {
    const passage = written.get(key);
    if (!passage) throw new ContentError(`there is no passage "${key}" to use`);
    if (usedBy.includes(key)) throw new ContentError(`"${key}" uses itself`);

    const rowsOf = (entry: Entry): Row[] => {
      if (!entry.use) return rowsOfEntry(entry, read);
      return rowsOfPassage(entry.use, [...usedBy, key]).map((row) => ({
        ...row,
        id: `${entry.id}-${row.id}`,
        ...(isSpoken(row) && { style: entry.style ?? row.style, silent: entry.silent ?? row.silent }),
      }));
    };
    return passage.entries.flatMap((entry) =>
      within(`${passage.file}: ${key}: ${entry.id}`, () => reword(rowsOf(entry), entry.reword)),
    );
  }

  return [...written.keys()].map((key) => ({ key, rows: rowsOfPassage(key, []) }));
}
