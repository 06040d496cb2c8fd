import { renameSync, rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

import type { Translations } from '../src/liturgy/languages';
import type { Credits } from '../src/services/content/readCredits';
import type { Recut } from './format1Rows';
import { partialOf } from './partial';
import type { Passage } from './passage';
import { writeSearchIndex } from './search';
import type { FilledPiece } from './search/pieces';

// Many Masses share a passage, so its rows are stored once, as a body that each of their keys points to.
const SCHEMA = `
  CREATE TABLE bodies (id INTEGER PRIMARY KEY, rows TEXT NOT NULL);
  CREATE TABLE passages (key TEXT PRIMARY KEY, body INTEGER NOT NULL REFERENCES bodies) WITHOUT ROWID;
  CREATE TABLE format1_rows (passage TEXT PRIMARY KEY, rows TEXT NOT NULL);
  CREATE TABLE credits (json TEXT NOT NULL);
  CREATE TABLE notice (json TEXT NOT NULL);
`;

interface Contents {
  passages: readonly Passage[];
  format1Rows: readonly Recut[];
  credits: Credits;
  searched: readonly FilledPiece[];
  /** What the build lacks, if it is not whole. */
  notice?: Translations;
}

function insertPassages(database: Database, passages: readonly Passage[]): void {
  const bodyIds = new Map<string, number>();
  for (const { key, rows } of passages) {
    const body = JSON.stringify(rows);
    let bodyId = bodyIds.get(body);
    if (bodyId === undefined) {
      bodyId = bodyIds.size + 1;
      bodyIds.set(body, bodyId);
      database.run('INSERT INTO bodies VALUES (?, ?)', [bodyId, body]);
    }
    database.run('INSERT INTO passages VALUES (?, ?)', [key, bodyId]);
  }
}

function fill(database: Database, { passages, format1Rows, credits, searched, notice }: Contents): void {
  // A reading in four languages is longer than the default page, and would be chained across several.
  database.exec(`PRAGMA page_size = 32768; BEGIN; ${SCHEMA}`);
  insertPassages(database, passages);
  for (const recut of format1Rows) {
    const rows = JSON.stringify(recut.rows);
    for (const key of recut.passages) database.run('INSERT INTO format1_rows VALUES (?, ?)', [key, rows]);
  }
  database.run('INSERT INTO credits VALUES (?)', [JSON.stringify(credits)]);
  if (notice) database.run('INSERT INTO notice VALUES (?)', [JSON.stringify(notice)]);
  writeSearchIndex(database, searched);
  database.exec('COMMIT; VACUUM');
}

/** Writes beside `file` and renames last, so that a failure leaves the previous database as it was. */
export function writeDatabase(file: string, contents: Contents): void {
  const partial = partialOf(file);
  const database = new Database(partial);
  try {
    fill(database, contents);
    database.close();
    renameSync(partial, file);
  } finally {
    if (database.isOpen) database.close();
    rmSync(partial, { force: true });
  }
}
