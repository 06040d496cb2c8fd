import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync } from 'expo-sqlite';

import type { CopyFolder } from '../src/services/content/cacheFolder';

const LAST_COPY = 'browser-folder:copy';

/**
 * A browser has no file system for expo-file-system to reach. SQLite keeps the copy in the page's own storage, which
 * has room for only a few files and cannot be listed, so the name of the last copy is remembered.
 */
export const browserFolder: CopyFolder = {
  uri: () => '.',
  async clear(keep) {
    const last = await AsyncStorage.getItem(LAST_COPY);
    if (last && last !== keep) await deleteDatabaseAsync(last, '.');
    await AsyncStorage.setItem(LAST_COPY, keep ?? '');
  },
  freeBytes: () => Infinity,
};
