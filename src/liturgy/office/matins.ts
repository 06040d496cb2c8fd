import type { LiturgicalDay } from '../calendar/types';
import type { Weekday } from '../dates';
import type { Step } from '../text';
import { eachWithItsAntiphon, formula, hymn, part, versicle, type Pieces } from './parts';
import type { Tide } from './tide';

const FIRST = { psalms: [8, 18, 23], firstAntiphon: 1 };
const SECOND = { psalms: [44, 45, 86], firstAntiphon: 4 };
const THIRD = { psalms: [95, 96, 97], firstAntiphon: 7 };
const NOCTURNS: Record<Weekday, typeof FIRST> = {
  0: FIRST,
  1: FIRST,
  2: SECOND,
  3: THIRD,
  4: FIRST,
  5: SECOND,
  6: THIRD,
};

/** In Advent and from Septuagesima to Easter, only a feast of Our Lady has the Te Deum. */
function hasTeDeum({ season, celebration }: LiturgicalDay, tide: Tide): boolean {
  const isHerFeast = (celebration.kind === 'mary' && celebration.rank < 4) || celebration.id === 'purification';
  return isHerFeast || (season !== 'advent' && tide !== 'penitential');
}

/** The last responsory that is said has the Gloria Patri. */
function lesson(number: number, lastResponsory: number, pieces: Pieces): Step[] {
  return part(`lesson-${number}`, {
    blessing: formula(`blessing-${number}`),
    reading: pieces(`lesson-${number}`),
    'tu-autem': formula('tu-autem'),
    responsory: number <= lastResponsory && pieces(`responsory-${number}`),
    'gloria-patri': number === lastResponsory && formula('gloria-patri-versicle'),
    refrain: number === lastResponsory && pieces(`refrain-${number}`),
  });
}

/** Matins of the Little Office, between its opening and its collect. The Te Deum replaces the third responsory. */
export function matins(day: LiturgicalDay, tide: Tide, pieces: Pieces): Step[] {
  const { psalms, firstAntiphon } = NOCTURNS[day.weekday];
  const teDeum = hasTeDeum(day, tide);
  return [
    ...part('invitatory', { heading: formula('invitatory-heading'), psalm: pieces('invitatory') }),
    ...hymn(pieces('hymn')),
    ...eachWithItsAntiphon(psalms, pieces, firstAntiphon),
    ...versicle(pieces('versicle')),
    ...part('absolution', { words: formula('absolution') }),
    ...[1, 2, 3].flatMap((number) => lesson(number, teDeum ? 2 : 3, pieces)),
    ...part('te-deum', { hymn: teDeum && formula('te-deum') }),
  ];
}
