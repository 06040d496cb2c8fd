import { join } from 'node:path';
import * as v from 'valibot';

import type { TextLanguage } from '../../src/liturgy/languages';
import { readYaml, yamlFilesIn } from '../files';
import { CONTENT } from '../paths';

const FOLDER = join(CONTENT, 'spelling');

const Words = v.pipe(v.string('Write an entry as "wrong: right"'), v.trim(), v.nonEmpty());
const Spellings = v.nullable(v.record(Words, Words), {});

/** Reads one of the proofreader's lists in content/spelling. */
export function readList<Schema extends v.GenericSchema>(name: string, schema: Schema): v.InferOutput<Schema> {
  return readYaml(join(FOLDER, `${name}.yaml`), schema);
}

/** Every wrong spelling that a language's folder lists, with its right one. */
export function readSpellings(language: TextLanguage): Record<string, string> {
  const lists = yamlFilesIn(join(FOLDER, language)).map((file) => readYaml(file, Spellings));
  return Object.fromEntries(lists.flatMap((list) => Object.entries(list)));
}
