import { join } from 'node:path';
import * as v from 'valibot';

import { inEachLanguage, type Wording } from '../../src/liturgy/languages';
import { readYaml } from '../files';
import { fold } from '../finish/words';

const Titles = v.record(v.string(), v.strictObject(inEachLanguage(() => v.string())));
const TITLES = Object.entries(readYaml(join(__dirname, 'titles.yaml'), Titles));

/** The translations often abbreviate a reading's title, leave it out or name the wrong book, so it is our own. */
export function titleOf(announced: string): Wording | undefined {
  const latin = fold(announced);
  return TITLES.find(([stems]) => stems.split(' ').every((stem) => latin.includes(stem)))?.[1];
}
