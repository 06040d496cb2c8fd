// Prints an upstream passage with its spoken lines numbered, or the built passages whose keys begin a certain way.
import { join } from 'node:path';

import { findSources } from '../content/build';
import { loadCorrections } from '../content/correct';
import { ContentError, exitWithError } from '../content/errors';
import { openDatabase } from '../content/openDatabase';
import { CONTENT } from '../content/paths';
import { openUpstreams } from '../content/upstreams';
import { TEXT_LANGUAGES, type TextLanguage } from '../src/liturgy/languages';
import { withoutSoftHyphens } from '../src/liturgy/text';
import { readBlocks } from '../src/services/content/readBlocks';

const USAGE = `Usage: npm run passage -- ADDRESS|KEY [${TEXT_LANGUAGES.join('|')}]...
  npm run passage -- do:missa/Sancti/03-25:Oratio pt
  npm run passage -- proper/annunciation/`;

async function printUpstream(address: string, languages: readonly TextLanguage[]): Promise<void> {
  const read = openUpstreams(await findSources(console.error), loadCorrections(join(CONTENT, 'corrections')));
  const faults: string[] = [];
  for (const language of languages) {
    try {
      read(address, language)?.forEach(({ text }, index) => console.log(`${language} ${index + 1}  ${text}`));
      console.log();
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      faults.push(error.message);
    }
  }

  // Most upstreams lack a language, and that must not hide the others.
  const message = [...new Set(faults)].join('\n');
  if (faults.length === languages.length) throw new ContentError(message);
  if (message) console.error(message);
}

async function printBuilt(start: string, languages: readonly TextLanguage[]): Promise<void> {
  const database = openDatabase();
  const keys = await database.getAllAsync<{ key: string }>('SELECT key FROM passages WHERE instr(key, ?) = 1', [start]);
  const blocks = await readBlocks(
    database,
    keys.map(({ key }) => ({ id: key, part: key, passage: key })),
  );
  database.close();
  if (blocks.length === 0) throw new ContentError(`No passage has a key that begins with "${start}".`);

  for (const block of blocks) {
    console.log([block.id, block.style, block.mark, block.posture, block.silent && 'silent'].filter(Boolean).join(' '));
    for (const language of languages) {
      if (block[language]) console.log(`  ${language}  ${withoutSoftHyphens(block[language])}`);
    }
  }
}

async function main([wanted, ...named]: string[]): Promise<void> {
  const chosen = TEXT_LANGUAGES.filter((language) => named.includes(language));
  if (!wanted || chosen.length < named.length) throw new ContentError(USAGE);
  const print = wanted.includes(':') ? printUpstream : printBuilt;
  await print(wanted, chosen.length > 0 ? chosen : TEXT_LANGUAGES);
}

// A closed pipe means only that its reader, such as `head`, has all that it wants.
process.stdout.on('error', () => process.exit());
main(process.argv.slice(2)).catch(exitWithError);
