import { isSpoken, plainWords, type Row } from '../../src/liturgy/text';
import type { ContentDatabase } from '../../src/services/content/database';

export interface OurPiece {
  text: string;
  /** Of all its verses. It is empty where we cite none. */
  citation: string;
}

/** By `<formulary>/<piece>[/<tide>]`. */
export type OurPieces = ReadonlyMap<string, OurPiece>;

const ANNOUNCEMENT = ['title', 'gloria-tibi'];

function pieceOf(rows: readonly Row[]): OurPiece {
  const latinOf = (isWanted: (row: Row) => boolean): string[] =>
    rows.filter(isWanted).map(({ la = '' }) => plainWords(la));
  return {
    text: latinOf((row) => isSpoken(row) && !ANNOUNCEMENT.includes(row.id)).join(' '),
    citation: latinOf(({ style }) => style === 'citation').join('; '),
  };
}

export async function readOurPieces(database: ContentDatabase): Promise<OurPieces> {
  const passages = await database.getAllAsync<{ key: string; rows: string }>(
    "SELECT key, rows FROM passages JOIN bodies ON bodies.id = body WHERE key LIKE 'proper/%'",
    [],
  );
  return new Map(passages.map(({ key, rows }) => [key.replace('proper/', ''), pieceOf(JSON.parse(rows) as Row[])]));
}
