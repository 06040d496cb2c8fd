import { importDatabaseFromAssetAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { CopyFolder } from './cacheFolder';
import { DiskFullError, type Content } from './database';

/** Android unpacks the asset before copying it, so a first read needs room for the database twice over. */
const BYTES_NEEDED = 40_000_000;

interface Bundle {
  asset: number;
  hash: string;
  folder: CopyFolder;
}

/** Reads the database that ships in the app, through a copy that is made at the first read. */
export function bundledContent({ asset, hash, folder }: Bundle): Content {
  // An asset is not imported over a file of the same name, so new content needs a new name.
  const name = `content-${hash}.db`;
  let opening: Promise<SQLiteDatabase> | undefined;

  async function open(): Promise<SQLiteDatabase> {
    await folder.clear(name);
    await importDatabaseFromAssetAsync(name, { assetId: asset }, folder.uri());
    return openDatabaseAsync(name, {}, folder.uri());
  }

  async function copyAgain(failed: Promise<SQLiteDatabase>): Promise<SQLiteDatabase> {
    // It may never have opened. Either way, its file is about to go.
    await failed.then((database) => database.closeAsync()).catch(() => undefined);
    await folder.clear();
    return open();
  }

  return {
    async read(query) {
      const attempt = (opening ??= open());
      try {
        return await query(await attempt);
      } catch {
        // A copy that was cut short or damaged shows itself by a failed read. Reads that fail together share one copy.
        if (opening === attempt) opening = copyAgain(attempt);
      }
      try {
        return await query(await opening);
      } catch (error) {
        throw folder.freeBytes() < BYTES_NEEDED ? new DiskFullError() : error;
      }
    },
  };
}
