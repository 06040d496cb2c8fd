// Builds the database that a release ships, which must be whole.
import { buildContent } from './build';
import { ContentError, exitWithError } from './errors';
import { DATABASE } from './paths';

async function main(): Promise<void> {
  const database = await buildContent(console.log);
  if (database !== DATABASE)
    throw new ContentError('A release needs every upstream. `npm run dev` works without them.');
  console.log('The content is up to date.');
}

main().catch(exitWithError);
