/** What the app needs of SQLite. expo-sqlite gives it on the phone, and a Node driver to the scripts and tests. */
export interface ContentDatabase {
  getAllAsync<T>(sql: string, params: string[]): Promise<T[]>;
}
