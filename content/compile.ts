import { join } from 'node:path';

import { loadCorrections } from './correct';
import { loadCredits } from './credit';
import { writeDatabase } from './database';
import { finish } from './finish';
import { importHours } from './hours';
import { CONTENT } from './paths';
import { importPropers } from './propers';
import { composeTexts } from './compose/composeTexts';
import { openUpstreams } from './upstreams';

/** Reads every text, checks it, and writes the database. Returns the number of passages. */
export function compile(sources: string, databaseFile: string): number {
  const corrections = loadCorrections(join(CONTENT, 'corrections'));
  const upstreams = openUpstreams(sources, corrections);
  const imported = [
    ...composeTexts(join(CONTENT, 'texts'), upstreams.read),
    ...importPropers(upstreams),
    ...importHours(upstreams),
  ];
  corrections.assertAllApplied();

  const passages = finish(imported);
  writeDatabase(databaseFile, passages, loadCredits(join(CONTENT, 'credits'), passages));
  return passages.length;
}
