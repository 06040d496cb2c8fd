// Checks the spelling of every translation, as the app prints it.
import { ContentError, exitWithError } from '../../content/errors';
import { LANGUAGES } from '../../src/liturgy/languages';
import { findMisspellings } from './misspellings';
import { readBook } from './readBook';

const KEYS_SHOWN = 2;

function placesOf(keys: readonly string[]): string {
  const others = keys.length - KEYS_SHOWN;
  return keys.slice(0, KEYS_SHOWN).join(', ') + (others > 0 ? ` and ${others} more` : '');
}

async function main(): Promise<void> {
  const passages = await readBook();
  const lines = LANGUAGES.flatMap((language) =>
    findMisspellings(passages, language).map(({ word, keys }) => `${language}  ${word}  ${placesOf(keys)}`),
  );
  if (lines.length === 0) return console.log('Every word is known.');
  console.log(lines.join('\n'));
  throw new ContentError(
    `Unknown words: ${lines.length}. Mend each misprint, and add each true word to scripts/spell/words/.`,
  );
}

main().catch(exitWithError);
