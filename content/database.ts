import { renameSync, rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

import type { Credits } from '../src/services/content/readCredits';
import type { Passage } from './passage';

// Many Masses share a passage, so its rows are stored once, as a body that each of their keys points to.
const SCHEMA = `
  CREATE TABLE bodies (id INTEGER PRIMARY KEY, rows TEXT NOT NULL);
  CREATE TABLE passages (key TEXT PRIMARY KEY, body INTEGER NOT NULL REFERENCES bodies) WITHOUT ROWID;
  CREATE TABLE credits (json TEXT NOT NULL);
  CREATE TABLE format1_rows (passage TEXT PRIMARY KEY, rows TEXT NOT NULL);
`;

function fill(database: Database, passages: readonly Passage[], credits: Credits): void {
  const bodyIds = new Map<string, number>();
  // A reading in four languages is longer than the default page, and would be chained across several.
  database.exec(`PRAGMA page_size = 32768; BEGIN; ${SCHEMA}`);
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
  database.run('INSERT INTO credits VALUES (?)', [JSON.stringify(credits)]);
  database.exec('COMMIT; VACUUM');
}

/** Writes beside `file` and renames last, so that a failure leaves the previous database as it was. */
export function writeDatabase(file: string, passages: readonly Passage[], credits: Credits): void {
  const partial = `${file}.${process.pid}.partial`;
  const database = new Database(partial);
  try {
    fill(database, passages, credits);
    database.close();
    renameSync(partial, file);
  } finally {
    if (database.isOpen) database.close();
    rmSync(partial, { force: true });
  }
}
