import get from 'lodash/get';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { ContentError, within } from './errors';
import { PROJECT } from './paths';

export const projectPath = (file: string): string => relative(PROJECT, file);

/** Every file below a folder, in a fixed order. */
export function filesIn(folder: string, ending = ''): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(ending))
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** Accents are composed, so that a word matches itself however an editor saved it. */
export function readText(file: string): string {
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize('NFC');
  } catch {
    throw new ContentError(`${projectPath(file)} is not UTF-8. Save it again as UTF-8.`);
  }
}

export function readTextIfThere(file: string): string | undefined {
  return existsSync(file) ? readText(file) : undefined;
}

/** The string at a path such as `sections[0].title`, if the file is there and has one. */
export function readJsonText(file: string, path: string): string | undefined {
  const found: unknown = get(JSON.parse(readTextIfThere(file) ?? '{}'), path);
  return typeof found === 'string' ? found : undefined;
}

export function readYaml<Schema extends v.GenericSchema>(file: string, schema: Schema): v.InferOutput<Schema> {
  const yaml = parseDocument(readText(file));
  return within(projectPath(file), () => {
    if (yaml.errors[0]) throw new ContentError(yaml.errors[0].message);
    const result = v.safeParse(schema, yaml.toJS({ maxAliasCount: -1 }));
    if (!result.success) throw new ContentError(v.summarize(result.issues));
    return result.output;
  });
}
