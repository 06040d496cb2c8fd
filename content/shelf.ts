import * as v from 'valibot';

import { ContentError, gatherFaults, within } from './errors';
import { projectPath, readYaml, yamlFilesIn } from './files';

/** Entries of one kind, by id, each with the file in which it is written. */
export type Shelf<Entry> = Map<string, { file: string; entry: Entry }>;

/** Reads a folder of the book. How its entries are shared among the files is only for the convenience of editors. */
export function readShelf<Entry>(folder: string, schema: v.GenericSchema<unknown, Entry>): Shelf<Entry> {
  const shelf: Shelf<Entry> = new Map();
  for (const path of yamlFilesIn(folder)) {
    const file = projectPath(path);
    for (const [id, entry] of Object.entries(readYaml(path, v.nullable(v.record(v.string(), schema), {})))) {
      const earlier = shelf.get(id);
      if (earlier) throw new ContentError(`${file}: "${id}" is already in ${earlier.file}`);
      shelf.set(id, { file, entry });
    }
  }
  return shelf;
}

/** Makes something of each entry. If any are faulty, it names them all, each with its file. */
export function fromEachEntry<Entry, Made>(shelf: Shelf<Entry>, make: (entry: Entry, id: string) => Made): Made[] {
  return gatherFaults([...shelf], ([id, { file, entry }]) => within(`${file}: ${id}`, () => make(entry, id)));
}
