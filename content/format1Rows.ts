import { join } from 'node:path';
import * as v from 'valibot';

import { readYaml } from './files';
import type { Passage } from './passage';
import { CONTENT } from './paths';

const RowIds = v.pipe(
  v.string(),
  v.transform((ids) => ids.split(' ')),
);
const RecutEntry = v.strictObject({ passages: v.array(v.string()), rows: v.record(v.string(), RowIds) });

/** Passages whose rows were cut otherwise in storage format 1, with the rows that now hold each old row's Latin. */
export type Recut = v.InferOutput<typeof RecutEntry>;

export const loadFormat1Rows = (): Recut[] => readYaml(join(CONTENT, 'format-1-rows.yaml'), v.array(RecutEntry));

/** An old bookmark must not be sent to a row that has since gone. */
export function findLostRows(recuts: readonly Recut[], passages: readonly Passage[]): string[] {
  const rowsOf = new Map(passages.map(({ key, rows }) => [key, rows]));
  return recuts.flatMap((recut) =>
    recut.passages.flatMap((key) =>
      Object.values(recut.rows)
        .flat()
        .filter((id) => !rowsOf.get(key)?.some((row) => row.id === id))
        .map((id) => `content/format-1-rows.yaml: ${key} has no row "${id}". Name the row that now holds its words.`),
    ),
  );
}
