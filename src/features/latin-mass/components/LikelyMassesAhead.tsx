import { useBlocksOf } from '../../../hooks/useBlocks';
import { useIsAtRest } from '../../../hooks/useIsAtRest';
import { likelyMasses } from '../../../liturgy/mass/listings';
import type { TextRef } from '../../../liturgy/textRef';

function Words({ text }: { text: TextRef }) {
  useBlocksOf(text);
  return null;
}

/** Shows nothing. While the user chooses, it reads the likely Masses, so that the title and the words change together. */
export function LikelyMassesAhead({ open }: { open: TextRef<'latin-mass'> }) {
  if (!useIsAtRest()) return null;
  return likelyMasses(open.date, open.calendar).map(({ date, id }) => (
    <Words key={`${date} ${id}`} text={{ ...open, date, mass: id }} />
  ));
}
