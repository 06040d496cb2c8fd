import type { Row } from '../../src/liturgy/text';
import type { TextOf } from '../texts';
import { withAmen } from './prayers';

export const INFERRED: Row = {
  id: 'inferred',
  style: 'rubric',
  la: 'Hæc pars ex coniectúra pónitur: sacérdos fortásse áliam dicet.',
  en: 'This part is inferred, since our sources do not settle it. The priest may say another.',
  es: 'Esta parte se ha deducido, pues nuestras fuentes no la confirman. Puede que el sacerdote diga otra.',
  pt: 'Esta parte foi deduzida, pois nossas fontes não a confirmam. Pode ser que o sacerdote diga outra.',
};

const NOT_HELD: Row = {
  id: 'not-held',
  style: 'rubric',
  la: 'Missa huius festi hic textum próprium habet, qui in fóntibus nostris deest.',
  en: 'The Mass of this feast has its own text here, which our sources lack.',
  es: 'La Misa de esta fiesta tiene aquí un texto propio, que falta en nuestras fuentes.',
  pt: 'A Missa desta festa tem aqui um texto próprio, que falta em nossas fontes.',
};

const PRAYER_ENDS: Row = {
  id: 'ends',
  style: 'rubric',
  la: 'Orátio sic désinit:',
  en: 'The prayer ends:',
  es: 'La oración termina así:',
  pt: 'A oração termina assim:',
};

/** Of a prayer that is not held, only the last words are known. Those of a Secret are the outline's. */
export function rowsNotHeld(name: string, textOf: TextOf): Record<string, Row[]> {
  if (name === 'introit') return { introit: [NOT_HELD], 'introit-repeated': [NOT_HELD] };
  if (name === 'secret') return { secret: [NOT_HELD], 'secret-conclusion': [PRAYER_ENDS] };
  if (name !== 'collect' && name !== 'postcommunion') return { [name]: [NOT_HELD] };
  return { [name]: [NOT_HELD], [`${name}-conclusion`]: [PRAYER_ENDS, ...withAmen('per-omnia-saecula', textOf)] };
}
