import { join } from 'node:path';

export const PROJECT = join(__dirname, '..');
export const CONTENT = join(PROJECT, 'content');
export const BOOK = join(CONTENT, 'book');
/** The search index follows the outlines, so the database depends on this code too. */
export const LITURGY = join(PROJECT, 'src/liturgy');
export const DATABASE = join(PROJECT, 'assets/content.db');
/** A build that lacks an upstream goes here, where the release entry cannot pick it up. */
export const INCOMPLETE_DATABASE = join(PROJECT, '.cache/incomplete/content.db');
export const MIRROR = join(PROJECT, '../shared/sources');
export const FETCHED_SOURCES = join(PROJECT, '.cache/sources');

/** Holds the database's hash, which the entry points hand to the app. */
export const manifestOf = (database: string): string => database.replace(/\.db$/, '.json');
