import { join } from 'node:path';
import * as v from 'valibot';

import type { TextLanguage } from '../../src/liturgy/languages';
import { filesIn, readYaml } from '../files';
import { CONTENT } from '../paths';

const FOLDER = join(CONTENT, 'spelling');

const Words = v.pipe(v.string('Write an entry as "wrong: right"'), v.trim(), v.nonEmpty());

/** Reads one of the proofreader's lists in content/spelling. */
export function readList<Schema extends v.GenericSchema>(name: string, schema: Schema): v.InferOutput<Schema> {
  return readYaml(join(FOLDER, `${name}.yaml`), schema);
}

/** Every wrong spelling that a language's folder lists, with its right one. */
export function readSpellings(language: TextLanguage): Record<string, string> {
  const lists = filesIn(join(FOLDER, language), '.yaml').map((file) => readYaml(file, v.record(Words, Words)));
  return Object.fromEntries(lists.flatMap((list) => Object.entries(list)));
}
