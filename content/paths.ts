import { join } from 'node:path';

export const PROJECT = join(__dirname, '..');
export const CONTENT = join(PROJECT, 'content');
export const DATABASE = join(PROJECT, 'assets/content.db');
/** Holds the database's hash, which the entry points hand to the app. */
export const MANIFEST = join(PROJECT, 'assets/content.json');
export const MIRROR = join(PROJECT, '../shared/sources');
export const FETCHED_SOURCES = join(PROJECT, '.cache/sources');
