import { join } from 'node:path';

import { readJsonText } from '../files';
import type { ReadPlainText } from './plain';

/** An address is `pr:rosary:prayers.rosaryCollect`: the devotion, then the path within its file. */
export function prosary(folder: string): ReadPlainText {
  return (devotion, part, language) =>
    readJsonText(join(folder, 'Shared/content', devotion, 'content', `${language}.json`), part)?.replaceAll('**', '');
}
