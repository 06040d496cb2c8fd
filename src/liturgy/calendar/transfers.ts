import { addDays, type CivilDate } from '../dates';
import { byPrecedence } from './precedence';
import type { ContestedDay } from './saints';
import type { Celebration, DayOn } from './types';

/** Only a I class feast is moved. Any other is commemorated or left out for that year (n. 95). */
function mustMove(feast: Celebration, ofSeason: Celebration): boolean {
  if (feast.rank !== 1) return false;
  // All Souls gives way to a Sunday, though it stands higher in the table (nn. 16b, 96b).
  if (feast.kind === 'dead') return ofSeason.kind === 'sunday';
  // Of two feasts of the same divine Person, the lower is left out (n. 95).
  if (feast.kind === 'lord' && ofSeason.kind === 'lord') return false;
  return byPrecedence(ofSeason, feast) < 0;
}

const isFree = ({ ofSeason, saints }: ContestedDay): boolean => [ofSeason, ...saints].every(({ rank }) => rank > 2);

/** A feast goes to the next day that is not of the I or II class (n. 96). */
function move(
  dayOn: DayOn<ContestedDay>,
  { feast, from }: { feast: Celebration; from: CivilDate },
): DayOn<ContestedDay> {
  let to = addDays(from, 1);
  while (!isFree(dayOn(to))) to = addDays(to, 1);
  return (date) => {
    const day = dayOn(date);
    const { saints } = day;
    if (date === from) return { ...day, saints: saints.filter((each) => each !== feast), movedAway: { feast, to } };
    if (date === to) return { ...day, saints: [feast, ...saints], movedFrom: from };
    return day;
  };
}

/** @param dates Those on which a I class feast falls, in order. */
export function moveImpededFeasts(dayOn: DayOn<ContestedDay>, dates: readonly CivilDate[]): DayOn<ContestedDay> {
  const impeded = dates
    .map(dayOn)
    .flatMap(({ date, ofSeason, saints }) =>
      saints.filter((feast) => mustMove(feast, ofSeason)).map((feast) => ({ feast, from: date })),
    );
  // The first impeded is the first placed (n. 98), but the Monday after Low Sunday is the Annunciation's (n. 96a).
  const annunciation = impeded.filter(({ feast }) => feast.id === 'annunciation');
  const others = impeded.filter(({ feast }) => feast.id !== 'annunciation');
  return [...annunciation, ...others].reduce(move, dayOn);
}
