import type { CivilDate } from '../dates';
import { byPrecedence } from './precedence';
import type { ContestedDay } from './saints';
import type { Celebration } from './types';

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
function move(days: readonly ContestedDay[], { feast, from }: { feast: Celebration; from: CivilDate }): ContestedDay[] {
  const to = days.find((day) => day.date > from && isFree(day))?.date;
  if (!to) throw new Error(`No day is free for ${feast.id} after ${from}`);

  return days.map((day) => {
    const { date, saints } = day;
    if (date === from) return { ...day, saints: saints.filter((each) => each !== feast), movedAway: { feast, to } };
    if (date === to) return { ...day, saints: [feast, ...saints], movedFrom: from };
    return day;
  });
}

export function moveImpededFeasts(days: readonly ContestedDay[]): readonly ContestedDay[] {
  const impeded = days.flatMap(({ date, ofSeason, saints }) =>
    saints.filter((feast) => mustMove(feast, ofSeason)).map((feast) => ({ feast, from: date })),
  );
  // The first impeded is the first placed (n. 98), but the Monday after Low Sunday is the Annunciation's (n. 96a).
  const annunciation = impeded.filter(({ feast }) => feast.id === 'annunciation');
  const others = impeded.filter(({ feast }) => feast.id !== 'annunciation');
  return [...annunciation, ...others].reduce(move, days);
}
