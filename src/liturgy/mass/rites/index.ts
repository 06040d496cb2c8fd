import type { Rite } from '../../ordo/types';
import { ashes } from './ashes';
import { candles } from './candles';
import { easterVigil } from './easterVigil';
import { funeral } from './funeral';
import { goodFriday } from './goodFriday';
import { holyThursday } from './holyThursday';
import { palms } from './palms';
import { procession } from './procession';
import { rogation } from './rogation';
import type { Weave } from './weave';
import { wedding } from './wedding';

export const RITES: Record<Rite, Weave> = {
  candles,
  ashes,
  palms,
  'holy-thursday': holyThursday,
  'good-friday': goodFriday,
  'easter-vigil': easterVigil,
  rogation,
  procession,
  funeral,
  wedding,
};
