// Prints the Mass of each date given, through the same code as the app.
import { pipeline } from 'node:stream/promises';

import { buildContent } from '../content/build';
import { exitWithError } from '../content/errors';
import { openDatabase } from '../content/openDatabase';
import { outlineOfMass } from '../src/liturgy/mass';
import { withoutSoftHyphens } from '../src/liturgy/text';
import { readBlocks } from '../src/services/content/readBlocks';
import { readRequest, USAGE, type MassRequest } from './massArguments';
import { massAsJson, massAsText } from './massPrint';

async function* printedMasses({ ordos, language, json }: MassRequest, file: string): AsyncGenerator<string> {
  const print = json ? massAsJson : massAsText;
  const database = openDatabase(file);
  try {
    for (const ordo of ordos) {
      const blocks = await readBlocks(database, outlineOfMass(ordo));
      yield withoutSoftHyphens(print(ordo, blocks, language));
    }
  } finally {
    database.close();
  }
}

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const request = readRequest(args);
  for (const warning of request.warnings) console.error(warning);
  const file = await buildContent(console.error);
  await pipeline(printedMasses(request, file), process.stdout);
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  // A closed pipe means only that its reader, such as `head`, has all that it wants.
  if (error.code !== 'EPIPE') exitWithError(error);
});
