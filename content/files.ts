import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { ContentError } from './errors';
import { PROJECT } from './paths';

export const projectPath = (file: string): string => relative(PROJECT, file);

/** Every file below a folder, in a fixed order. */
export function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** A file under any other name is refused, since whoever saved it there meant it to be read. */
export function yamlFilesIn(folder: string): string[] {
  const files = filesIn(folder).filter((file) => !basename(file).startsWith('.'));
  const stray = files.find((file) => !/\.ya?ml$/i.test(file));
  if (stray) throw new ContentError(`${projectPath(stray)} would not be read. End its name in .yaml, or move it.`);
  return files;
}

/** Accents are composed and spaces plain, so that a word matches itself however an editor saved it. */
export function readText(file: string): string {
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize('NFC').replaceAll('\u00a0', ' ');
  } catch {
    throw new ContentError(`${projectPath(file)} is not UTF-8. Save it again as UTF-8.`);
  }
}

/** An empty file reads as null. */
export function readYaml<Schema extends v.GenericSchema>(file: string, schema: Schema): v.InferOutput<Schema> {
  const yaml = parseDocument(readText(file));
  if (yaml.errors[0]) throw new ContentError(`${projectPath(file)}: ${yaml.errors[0].message}`);
  const result = v.safeParse(schema, yaml.toJS({ maxAliasCount: -1 }));
  if (!result.success) throw new ContentError(`${projectPath(file)}: ${v.summarize(result.issues)}`);
  return result.output;
}
