import { join } from 'node:path';
import type * as v from 'valibot';

import { readYaml } from '../files';
import { CONTENT } from '../paths';

/** Reads one of the proofreader's lists in content/spelling. */
export function readList<Schema extends v.GenericSchema>(name: string, schema: Schema): v.InferOutput<Schema> {
  return readYaml(join(CONTENT, 'spelling', `${name}.yaml`), schema);
}
