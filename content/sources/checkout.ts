import ignore from 'ignore';
import get from 'lodash/get';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { readText } from '../files';
import type { Pin } from './fetch';

/** Reads a file of an upstream by its path there, if there is one. */
export type ReadFile = (path: string) => string | undefined;

/** Shows only the files that the pin names, so that a fuller checkout builds just what a fetch would. */
export function openCheckout(folder: string, { paths }: Pick<Pin, 'paths'>): ReadFile {
  // Sparse-checkout patterns are written like those of .gitignore.
  const pinned = ignore({ ignorecase: false }).add(paths);
  return (path) => (pinned.ignores(path) && existsSync(join(folder, path)) ? readText(join(folder, path)) : undefined);
}

/** The string at a path such as `sections[0].title`, if there is one. */
export function stringInJson(json: string | undefined, path: string): string | undefined {
  const found: unknown = get(JSON.parse(json ?? '{}'), path);
  return typeof found === 'string' ? found : undefined;
}
