// Gives the dev entry its database: the whole book, or as much of it as can be built here.
import { copyFileSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { buildContent } from '../content/build';
import { exitWithError } from '../content/errors';
import { manifestOf } from '../content/paths';

const DEV_DATABASE = join(__dirname, 'generated/content.db');

async function prepare(): Promise<void> {
  const database = await buildContent(console.log);
  mkdirSync(dirname(DEV_DATABASE), { recursive: true });
  copyFileSync(database, DEV_DATABASE);
  copyFileSync(manifestOf(database), manifestOf(DEV_DATABASE));
}

prepare().catch(exitWithError);
