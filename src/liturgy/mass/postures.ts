import type { MassForm, MassOrdo } from '../ordo/types';
import type { Posture } from '../text';
import type { MassPart } from './parts';
import { posture, type Piece } from './steps';

/** Custom, not law: the rubrics direct only the clergy in choir. These are what most guides advise. */
const CUSTOM = {
  entrance: { low: 'stand', sung: 'stand' },
  sprinkling: { low: 'stand', sung: 'stand' },
  'foot-of-altar': { low: 'kneel', sung: 'kneel' },
  introit: { low: 'kneel', sung: 'stand' },
  kyrie: { low: 'kneel', sung: 'stand' },
  gloria: { low: 'kneel', sung: 'stand' },
  collect: { low: 'kneel', sung: 'stand' },
  epistle: { low: 'sit', sung: 'sit' },
  gospel: { low: 'stand', sung: 'stand' },
  sermon: { low: 'sit', sung: 'sit' },
  creed: { low: 'stand', sung: 'stand' },
  offertory: { low: 'stand', sung: 'stand' },
  offering: { low: 'sit', sung: 'sit' },
  lavabo: { low: 'sit', sung: 'sit' },
  preface: { low: 'sit', sung: 'stand' },
  sanctus: { low: 'kneel', sung: 'kneel' },
  'pater-noster': { low: 'kneel', sung: 'stand' },
  'agnus-dei': { low: 'kneel', sung: 'kneel' },
  'priest-communion': { low: 'kneel', sung: 'kneel' },
  ablutions: { low: 'sit', sung: 'sit' },
  postcommunion: { low: 'kneel', sung: 'stand' },
  dismissal: { low: 'kneel', sung: 'stand' },
  blessing: { low: 'kneel', sung: 'kneel' },
  'last-gospel': { low: 'stand', sung: 'stand' },
  'leonine-prayers': { low: 'kneel', sung: 'kneel' },
  recession: { low: 'stand', sung: 'stand' },
} satisfies Partial<Record<MassPart, Record<MassForm, Posture>>>;

/** The people's posture as a part begins. It is stated even where it is held already, since a rite may come between. */
export function postureAt(part: keyof typeof CUSTOM, ordo: MassOrdo): Piece {
  const isPrayer = part === 'collect' || part === 'postcommunion';
  const kneels = isPrayer && (ordo.requiem || ordo.penitential); // n. 521
  return posture(part, kneels ? 'kneel' : CUSTOM[part][ordo.form]);
}
