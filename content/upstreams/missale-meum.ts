import type { ReadFile } from '../sources/checkout';
import { spokenLines } from './divinum-officium/markup';
import { parseSourceFile, sectionOf } from './divinum-officium/sourceFile';
import type { ReadPlainText } from './plain';

const VOTIVES = 'backend/resources/divinum-officium-local/web/www/missa/Latin/Votive';

/** An address is `mm:Angels:Lectio`. The files have Divinum Officium's markup. */
export function missaleMeum(readFile: ReadFile): ReadPlainText {
  return (mass, section) => {
    const file = parseSourceFile(readFile(`${VOTIVES}/${mass}.txt`) ?? '');
    return spokenLines(sectionOf(file, section) ?? '', mass).join('\n');
  };
}
