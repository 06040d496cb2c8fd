import { antiphonAtCompline } from '../antiphons';
import type { LiturgicalDay } from '../calendar/types';
import { addDays, type CivilDate } from '../dates';
import { outlineOfAntiphon } from '../devotions/marian';
import type { Step } from '../text';
import {
  chapter,
  collect,
  conclusion,
  formula,
  hymn,
  opening,
  part,
  piecesOf,
  psalm,
  underOneAntiphon,
  versicle,
  withAntiphon,
} from './parts';
import { tideOf, type Tide } from './tide';

const PSALMS = [4, 90, 133];

/** The blessing, and the Marian antiphon of the night on which Compline is said. */
export function endOfCompline(today: CivilDate): Step[] {
  const blessing = conclusion({ lastWords: 'night-blessing' });
  const antiphon = antiphonAtCompline(today);
  if (!antiphon) return blessing;
  return [
    ...blessing,
    // Its versicle and collect are tomorrow's too, so those of Christmas begin on Christmas Eve.
    ...outlineOfAntiphon(addDays(today, 1), antiphon),
    ...part('divinum-auxilium', { words: formula('divinum-auxilium') }),
  ];
}

/** Easter has no hymn, chapter or responsory, and its two antiphons only follow their psalms. */
const ON_EASTER_DAY = [
  ...underOneAntiphon(PSALMS, undefined, formula('fourfold-alleluia')),
  ...psalm('nunc-dimittis', undefined, piecesOf('easter', 'compline', 'paschal', true)('haec-dies')),
];

function onOtherSundays({ season }: LiturgicalDay, tide: Tide): Step[] {
  const isPaschal = tide === 'paschal';
  const pieces = piecesOf('sunday', 'compline', tide);
  return [
    ...underOneAntiphon(PSALMS, isPaschal ? formula('threefold-alleluia') : formula('miserere-mihi')),
    ...hymn(pieces('hymn')),
    ...chapter(pieces('chapter')),
    ...part('responsory', {
      words: formula(isPaschal ? 'paschal-in-manus-tuas' : 'in-manus-tuas'),
      'gloria-patri': season !== 'passiontide' && formula('gloria-patri-versicle'),
      refrain: formula(isPaschal ? 'paschal-in-manus-tuas-refrain' : 'in-manus-tuas-refrain'),
    }),
    ...versicle(isPaschal ? formula('paschal-custodi-nos') : pieces('versicle')),
    ...withAntiphon('nunc-dimittis', pieces(isPaschal ? 'canticle-antiphon/with-alleluia' : 'canticle-antiphon')),
  ];
}

export function sundayCompline(sunday: LiturgicalDay, today: CivilDate): Step[] {
  const tide = tideOf(sunday.date, 'compline');
  return [
    ...part('short-lesson', { words: formula('short-lesson') }),
    ...part('confession', { words: formula('confession') }),
    ...opening(tide, 'converte-nos'),
    ...(sunday.celebration.id === 'easter' ? ON_EASTER_DAY : onOtherSundays(sunday, tide)),
    ...collect(formula('visita')),
    ...endOfCompline(today),
  ];
}
