// Gives the dev entry its database: the real one, or an empty one where no source can be reached.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildContent } from '../content/build';
import { writeDatabase } from '../content/database';
import { exitWithError, SourcesUnreachable } from '../content/errors';
import { hashOfContents } from '../content/fingerprint';
import { DATABASE } from '../content/paths';

const FOLDER = join(__dirname, 'generated');
const DEV_DATABASE = join(FOLDER, 'content.db');

async function prepare(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  try {
    await buildContent(console.log);
    copyFileSync(DATABASE, DEV_DATABASE);
  } catch (error) {
    if (!(error instanceof SourcesUnreachable)) throw error;
    console.warn(
      `\n${error.message}\n\nStarting with no texts: Home and the calendar work, but no prayer will open.\n`,
    );
    writeDatabase(DEV_DATABASE, [], { texts: [], sources: [] });
  }
  writeFileSync(join(FOLDER, 'content.json'), JSON.stringify({ hash: hashOfContents(DEV_DATABASE) }));
}

prepare().catch(exitWithError);
