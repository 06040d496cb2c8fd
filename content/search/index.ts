import groupBy from 'lodash/groupBy';
import type { Database } from 'node-sqlite3-wasm';

import { fold } from '../../src/liturgy/fold';
import { TEXT_LANGUAGES } from '../../src/liturgy/languages';
import { chaptersCitedBy, PSALMS } from '../../src/liturgy/search/citations';
import { isHeading, listOf, ownerOf, saidFrom, textIn, type EntryKind } from '../../src/liturgy/search/entries';
import { pack, positionOf } from '../../src/liturgy/search/positions';
import { termsOf } from '../../src/liturgy/search/query';
import { plainWords, type Row } from '../../src/liturgy/text';
import { bookNames } from './bookNames';
import type { FilledPiece } from './pieces';

const SCHEMA = `
  CREATE TABLE search_terms (list TEXT, term TEXT, positions BLOB NOT NULL, PRIMARY KEY (list, term)) WITHOUT ROWID;
  CREATE TABLE search_entries (id INTEGER PRIMARY KEY, piece INTEGER, start INTEGER, kin INTEGER, shared INTEGER);
  CREATE TABLE search_pieces (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE search_books (book TEXT NOT NULL, names TEXT NOT NULL);
`;

interface Entry {
  kind: EntryKind;
  start: number;
  rows: readonly Row[];
}

function entriesOf(rows: readonly Row[]): Entry[] {
  const wordsFrom = (start: number): Entry => ({ kind: 'words', start, rows: saidFrom(rows, start) });
  const entries = [wordsFrom(0)];
  for (const [start, row] of rows.entries()) {
    if (row.style === 'citation') entries.push({ kind: 'citation', start, rows: [row] });
    if (!isHeading(row)) continue;
    // A psalm's heading is its citation.
    const psalm = /^Psalmus (\d+)$/.exec(plainWords(row.la ?? ''))?.[1];
    if (psalm) entries.push({ kind: 'citation', start, rows: [{ ...row, la: `${PSALMS} ${psalm}` }] });
    else entries.push({ kind: 'name', start, rows: [row] });
    entries.push(wordsFrom(start + 1));
  }
  return entries.filter((entry) => entry.rows.length > 0);
}

/** What is left of an entry when saints' names and alleluias are set aside. */
function gistOf({ kind, start, rows }: Entry, piece: FilledPiece): string {
  const latinOf = (some: readonly Row[]): string => plainWords(some.map(({ la, en }) => la ?? en).join(' '));
  const said = latinOf(saidFrom(piece.rows, start)).replace(/(?<=[\p{L},] )\p{Lu}\p{L}*/gu, '');
  return [
    piece.example.kind,
    kind,
    kind === 'words' ? '' : latinOf(rows),
    fold(said).replaceAll(' alleluia', ''),
  ].join();
}

function* termsOfEntry({ kind, rows }: Entry): Generator<[list: string, term: string, offset: number]> {
  if (kind === 'citation') {
    for (const { chapter, verses } of chaptersCitedBy(plainWords(rows[0]?.la ?? ''))) {
      for (const verse of verses) yield [listOf(kind, 'la'), chapter, verse];
    }
    return;
  }
  for (const language of TEXT_LANGUAGES) {
    const terms = termsOf(rows.map((row) => textIn(row, language)).join(' '), language);
    for (const [offset, term] of terms.entries()) yield [listOf(kind, language), term, offset];
  }
}

function insertAll(database: Database, table: string, rows: (string | number | Uint8Array)[][]): void {
  if (!rows[0]) return;
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => '?').join()})`);
  for (const row of rows) statement.run(row);
  statement.finalize();
}

export function writeSearchIndex(database: Database, pieces: readonly FilledPiece[]): void {
  const entries = pieces
    .flatMap((piece, pieceId) => entriesOf(piece.rows).map((entry) => ({ ...entry, piece, pieceId })))
    .map((entry, id) => ({ ...entry, id }));
  const families = Object.values(groupBy(entries, (entry) => gistOf(entry, entry.piece)));
  const entryRows = families.flatMap((family, kin) => {
    const owners = new Set(family.flatMap(({ piece }) => piece.keys.map(ownerOf)));
    return family.map(({ id, pieceId, start }) => [id, pieceId, start, kin, Number(owners.size > 1)]);
  });

  const positions = new Map<string, number[]>();
  for (const entry of entries) {
    for (const [list, term, offset] of termsOfEntry(entry)) {
      const key = `${list}/${term}`;
      if (!positions.has(key)) positions.set(key, []);
      positions.get(key)?.push(positionOf(entry.id, offset));
    }
  }
  const termRows = [...positions].map(([key, found]) => [...key.split('/'), pack(found.sort((a, b) => a - b))]);
  const pieceRows = pieces.map(({ rows, ...piece }, id) => [id, JSON.stringify(piece)]);
  const bookRows = Object.entries(bookNames()).map(([book, names]) => [book, names.join(' ')]);

  database.exec(SCHEMA);
  insertAll(database, 'search_terms', termRows);
  insertAll(database, 'search_entries', entryRows);
  insertAll(database, 'search_pieces', pieceRows);
  insertAll(database, 'search_books', bookRows);
}
