/** What the app needs of SQLite. expo-sqlite gives it on the phone, and a Node driver to the scripts and tests. */
export interface ContentDatabase {
  getAllAsync<T>(sql: string, params: string[]): Promise<T[]>;
}

/** The way to the app's texts. Nothing is opened until the first read. */
export interface Content {
  read<T>(query: (database: ContentDatabase) => Promise<T>): Promise<T>;
}

/** The phone has no room for its copy of the texts. */
export class DiskFullError extends Error {}
