import { honoured, isFeast } from './celebration';
import type { Celebration, Kind } from './types';

type Kept = Pick<Celebration, 'kind' | 'rank'>;

const PRIVILEGED: readonly Kind[] = ['sunday', 'octave', 'feria', 'litanies'];

/** n. 109. Every feria that is commemorated at all is on its list. */
export const isPrivileged = ({ kind, rank }: Celebration): boolean => rank === 1 || PRIVILEGED.includes(kind);

/** What a celebration of each kind shuts out (n. 112). */
const EXCLUDES: Partial<Record<Kind, readonly Kind[]>> = {
  lord: ['lord', 'sunday'],
  sunday: ['lord'],
  mary: ['mary'],
};

/** n. 111. A feast of the Lord that takes the place of a Sunday has that Sunday's limit (n. 16a). */
function withinLimit(kept: Kept, due: readonly Celebration[], onSunday: boolean): Celebration[] {
  if (kept.rank === 1) return due.filter(isPrivileged).slice(0, 1);
  if (onSunday) return due.filter((each) => isPrivileged(each) || (isFeast(each) && each.rank === 2)).slice(0, 1);
  return due.slice(0, kept.rank === 2 ? 1 : 2);
}

/** Which of the others, given in order of precedence, are commemorated at a Low Mass of the one that is kept. */
export function commemorationsAt(kept: Kept, others: readonly Celebration[], onSunday: boolean): Celebration[] {
  // A IV class feria is never commemorated (n. 26).
  const due = others.filter((each) => each.precedence !== 'feria-4' && !EXCLUDES[kept.kind]?.includes(honoured(each)));
  // The season comes first, and what exceeds the limit is dropped (nn. 113-114).
  const inOrder = [...due.filter(isPrivileged), ...due.filter((each) => !isPrivileged(each))];
  return withinLimit(kept, inOrder, onSunday);
}
