import type { Rite } from '../../ordo/types';
import { ashes } from './ashes';
import { candles } from './candles';
import { easterVigil } from './easterVigil';
import { goodFriday } from './goodFriday';
import { holyThursday } from './holyThursday';
import { palms } from './palms';
import type { Weave } from './weave';

export const RITES: Record<Rite, Weave> = {
  candles,
  ashes,
  palms,
  'holy-thursday': holyThursday,
  'good-friday': goodFriday,
  'easter-vigil': easterVigil,
};
