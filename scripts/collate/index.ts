// Compares the Latin of the built Propers with three transcriptions of the printed Missal.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import difference from 'lodash/difference';
import * as v from 'valibot';

import { ContentError, exitWithError, within } from '../../content/errors';
import { projectPath, readYaml } from '../../content/files';
import { openDatabase } from '../../content/openDatabase';
import { PROJECT } from '../../content/paths';
import { differencesFrom, type Difference } from './compare';
import { readOurPieces } from './ours';
import { nameOf, weightyOf } from './weigh';
import { commonOf, readWitnesses } from './witnesses';

const USAGE = 'Usage: npm run collate [-- --all]';
const WITNESSES = join(PROJECT, '../shared/witnesses');
const WITNESS_ERRORS = join(__dirname, 'witness-errors.yaml');

async function findDifferences(): Promise<Difference[]> {
  if (!existsSync(WITNESSES)) throw new ContentError(`There are no transcriptions in ${projectPath(WITNESSES)}.`);
  const database = openDatabase();
  const pieces = await readOurPieces(database);
  database.close();
  return readWitnesses(WITNESSES).flatMap((testimony) =>
    within(`${testimony.witness} ${testimony.formulary}/${testimony.piece}`, () => differencesFrom(testimony, pieces)),
  );
}

function describe(found: Difference): string {
  const common = commonOf(found.locator);
  return `${nameOf(found)}\n  ours:   ${found.ours}\n  theirs: ${found.theirs}${common ? ` (from ${common})` : ''}`;
}

async function main(options: string[]): Promise<void> {
  if (options.some((option) => option !== '--all')) throw new ContentError(USAGE);
  const differences = await findDifferences();
  if (options.includes('--all')) console.log(differences.map(describe).join('\n'));

  const weighty = weightyOf(differences);
  const listed = Object.values(readYaml(WITNESS_ERRORS, v.record(v.string(), v.array(v.string())))).flat();
  const faults = [
    ...weighty.filter((found) => !listed.includes(nameOf(found))).map(describe),
    ...difference(listed, weighty.map(nameOf)).map((name) => `Listed, but no longer found: ${name}`),
  ];
  const list = projectPath(WITNESS_ERRORS);
  if (faults.length > 0) throw new ContentError(`${faults.join('\n')}\nMend the book, or else ${list}.`);
  console.log(`Of ${differences.length} differences, ${weighty.length} have weight, and ${list} answers each.`);
}

main(process.argv.slice(2)).catch(exitWithError);
