import { Directory, Paths } from 'expo-file-system';

/** Where the phone keeps its copy of the content database. */
export interface CopyFolder {
  uri(): string;
  /** Deletes every file in the folder but the one named. */
  clear(keep?: string): Promise<void>;
  freeBytes(): number;
}

// The cache is left out of backups, which suits a copy that can be made again from the app itself.
const directory = (): Directory => new Directory(Paths.cache, 'content');

export const cacheFolder: CopyFolder = {
  uri: () => directory().uri,
  async clear(keep) {
    const folder = directory();
    if (!folder.exists) return;
    for (const file of folder.list()) if (file.name !== keep) file.delete();
  },
  freeBytes: () => Paths.availableDiskSpace,
};
