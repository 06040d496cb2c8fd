import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';

import type { ContentDatabase } from '../src/services/content/database';
import { ContentError } from './errors';
import { DATABASE } from './paths';

export interface OpenDatabase extends ContentDatabase {
  close(): void;
}

/** Opens the built database on Node. It opens a private copy, because this driver's readers lock each other out. */
export function openDatabase(file = DATABASE): OpenDatabase {
  if (!existsSync(file)) throw new ContentError('There is no content database yet. Run `npm run content` first.');
  const folder = mkdtempSync(join(tmpdir(), 'hodie-'));
  const copy = join(folder, 'content.db');
  copyFileSync(file, copy);
  const database = new Database(copy, { readOnly: true });
  // The copy is ours alone, so the lock is taken once and not at every query.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  return {
    getAllAsync: async <T>(sql: string, params: string[]) => database.all(sql, params) as T[],
    close() {
      database.close();
      rmSync(folder, { recursive: true });
    },
  };
}
