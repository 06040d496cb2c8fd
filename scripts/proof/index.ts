// Writes the whole book as printable pages for a reviewer, Latin beside one language.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { findSources } from '../../content/build';
import { composeBook } from '../../content/compile';
import { exitWithError } from '../../content/errors';
import { projectPath } from '../../content/files';
import { PROJECT } from '../../content/paths';
import { noticeOf } from '../../content/sources/notice';
import { LANGUAGES, type Language } from '../../src/liturgy/languages';
import { oneOf, readOptions, UsageError } from '../arguments';
import { pagesOf } from './pages';

const USAGE = `Usage: npm run proof -- [--language ${LANGUAGES.join('|')}]`;

function readLanguage(args: readonly string[]): Language {
  const { values, positionals } = readOptions(args, { language: { type: 'string', default: 'en' } }, USAGE);
  if (positionals.length > 0) throw new UsageError(USAGE);
  return oneOf(values.language, LANGUAGES, '--language');
}

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const language = readLanguage(args);
  const sources = await findSources(console.error);
  const notice = noticeOf(sources);
  if (notice) console.error(notice.en);
  // The database does not keep the order of the passages.
  const pages = pagesOf(composeBook(sources), language);

  const folder = join(PROJECT, 'proof', language);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  copyFileSync(join(__dirname, 'proof.css'), join(folder, 'proof.css'));
  for (const [file, html] of pages) writeFileSync(join(folder, file), html);
  console.log(`Wrote ${pages.size} pages. Open ${projectPath(join(folder, 'index.html'))}.`);
}

main(process.argv.slice(2)).catch(exitWithError);
