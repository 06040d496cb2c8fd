import { join } from 'node:path';

import { composePassages } from './compose/composePassages';
import { loadCorrections } from './correct';
import { loadCredits } from './credit';
import { writeDatabase } from './database';
import { ContentError } from './errors';
import { finish } from './finish';
import { findFaults } from './finish/checks';
import { findLostRows, loadFormat1Rows } from './format1Rows';
import { composeHours } from './hours';
import type { Passage } from './passage';
import { BOOK, CONTENT } from './paths';
import { composePropers } from './propers';
import { piecesOf } from './search/pieces';
import type { Sources } from './sources/locate';
import { noticeOf } from './sources/notice';
import { openTexts } from './texts';
import { openUpstreams } from './upstreams';

/** Fills the book in from the upstreams, and checks it. The passages are in the book's own order. */
export function composeBook(sources: Sources, format1Rows = loadFormat1Rows()): Passage[] {
  const corrections = loadCorrections(join(CONTENT, 'corrections'));
  const read = openUpstreams(sources, corrections);
  const textOf = openTexts(join(BOOK, 'texts'), read);
  const composed = [
    ...composePassages(join(BOOK, 'passages'), textOf, read),
    ...composePropers(BOOK, textOf),
    ...composeHours(join(BOOK, 'offices'), textOf),
  ];

  // Where an upstream is lacking, so are its words, and these checks would find a fault in every row.
  if (!noticeOf(sources)) {
    corrections.assertAllApplied();
    const faults = [...findFaults(composed), ...findLostRows(format1Rows, composed)];
    if (faults.length > 0) throw new ContentError(faults.join('\n'));
  }
  return finish(composed);
}

/** Writes the book's database. Returns the number of passages. */
export function compile(sources: Sources, databaseFile: string): number {
  const format1Rows = loadFormat1Rows();
  const passages = composeBook(sources, format1Rows);
  writeDatabase(databaseFile, {
    passages,
    format1Rows,
    searched: piecesOf(passages),
    notice: noticeOf(sources),
    credits: loadCredits(join(CONTENT, 'credits'), passages),
  });
  return passages.length;
}
