import { stringInJson, type ReadFile } from '../sources/checkout';
import type { ReadPlainText } from './plain';

/** An address is `ao:requiem-absolution:nonIntres.latin`: the rite, then the path within its file. */
export function adOrientem(readFile: ReadFile): ReadPlainText {
  return (rite, part) => stringInJson(readFile(`data/presentation/reader-${rite}.v1.json`), part);
}
