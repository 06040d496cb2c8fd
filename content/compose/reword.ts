import { TEXT_LANGUAGES } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import type { Entry } from './schema';

/** Makes one form of a prayer from another, as "this night" from "this day". */
export function reword(rows: readonly Row[], changes: Entry['reword'] = {}): Row[] {
  let changed = [...rows];
  for (const language of TEXT_LANGUAGES) {
    for (const [words, others] of Object.entries(changes[language] ?? {})) {
      if (!changed.some((row) => row[language]?.includes(words))) {
        throw new ContentError(`${language} does not contain "${words}"`);
      }
      changed = changed.map((row) => ({ ...row, [language]: row[language]?.replaceAll(words, () => others) }));
    }
  }
  return changed;
}
