import { stringInJson, type ReadFile } from '../sources/checkout';
import type { ReadPlainText } from './plain';

/** An address is `pr:rosary:prayers.rosaryCollect`: the devotion, then the path within its file. */
export function prosary(readFile: ReadFile): ReadPlainText {
  return (devotion, part, language) =>
    stringInJson(readFile(`Shared/content/${devotion}/content/${language}.json`), part)?.replaceAll('**', '');
}
