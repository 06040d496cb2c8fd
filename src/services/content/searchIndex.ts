import flatten from 'lodash/flatten';

import type { BookNames } from '../../liturgy/search/citations';
import type { Piece } from '../../liturgy/search/entries';
import { unpack } from '../../liturgy/search/positions';
import type { ContentDatabase } from './database';

interface Entry {
  id: number;
  piece: number;
  start: number;
  /** The same for entries that differ only in a saint's name or an alleluia. */
  kin: number;
  /** 1 if several Masses have it or its kin. */
  shared: number;
}

const blanksFor = (values: readonly unknown[]): string => values.map(() => '?').join();

/** Blobs are read as text, because expo-sqlite in the preview lets each row's blob overwrite the one before. */
function unpackHex(hex: string): number[] {
  return unpack(new Uint8Array(hex.length / 2).map((_, index) => parseInt(hex.slice(2 * index, 2 * index + 2), 16)));
}

/** The rising positions of each term, in one list of the index. */
export async function readTerms(database: ContentDatabase, list: string, terms: string[]): Promise<number[][]> {
  const found = await database.getAllAsync<{ term: string; hex: string }>(
    `SELECT term, hex(positions) AS hex FROM search_terms WHERE list = ? AND term IN (${blanksFor(terms)})`,
    [list, ...terms],
  );
  const byTerm = new Map(found.map(({ term, hex }) => [term, unpackHex(hex)]));
  return terms.map((term) => byTerm.get(term) ?? []);
}

/** The rising positions of all the terms that begin so and go on. In a folded word every sign sorts before `~`. */
export async function readLongerTerms(database: ContentDatabase, list: string, start: string): Promise<number[]> {
  const found = await database.getAllAsync<{ hex: string }>(
    'SELECT hex(positions) AS hex FROM search_terms WHERE list = ? AND term > ? AND term < ?',
    [list, start, `${start}~`],
  );
  return flatten(found.map(({ hex }) => unpackHex(hex))).sort((one, other) => one - other);
}

export async function readEntries(database: ContentDatabase, ids: number[]): Promise<Map<number, Entry>> {
  const sql = `SELECT * FROM search_entries WHERE id IN (${blanksFor(ids)})`;
  const found = await database.getAllAsync<Entry>(sql, ids.map(String));
  return new Map(found.map((entry) => [entry.id, entry]));
}

export async function readPieces(database: ContentDatabase, ids: number[]): Promise<Map<number, Piece>> {
  const sql = `SELECT * FROM search_pieces WHERE id IN (${blanksFor(ids)})`;
  const found = await database.getAllAsync<{ id: number; json: string }>(sql, ids.map(String));
  return new Map(found.map(({ id, json }) => [id, JSON.parse(json) as Piece]));
}

export async function readBookNames(database: ContentDatabase): Promise<BookNames> {
  const found = await database.getAllAsync<{ book: string; names: string }>('SELECT * FROM search_books', []);
  return Object.fromEntries(found.map(({ book, names }) => [book, names.split(' ')]));
}
