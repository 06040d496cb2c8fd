import { dayOf } from '../calendar';
import { adventOf } from '../calendar/movable';
import { addDays, civilDate, partsOf, type CivilDate } from '../dates';
import type { CanonicalHour } from '../hours';
import type { Step } from '../text';
import { endOfCompline } from './compline';
import { matins } from './matins';
import {
  chapter,
  collect,
  conclusion,
  eachWithItsAntiphon,
  hymn,
  opening,
  piecesOf,
  underOneAntiphon,
  versicle,
  withAntiphon,
  type Pieces,
} from './parts';
import { FESTAL_LAUDS, VESPERS_OF_OUR_LADY, type Canticle, type Psalm } from './psalms';
import { hasReached, tideOf } from './tide';

export type LittleOfficeForm = 'advent' | 'christmas' | 'paschaltide' | 'year' | 'annunciation';

/** Advent and Christmas begin with the Vespers of their eves. The Annunciation has the texts of Advent. */
export function littleOfficeFormOf(date: CivilDate, hour: CanonicalHour): LittleOfficeForm {
  const { year } = partsOf(date);
  if (date <= civilDate(year, 2, 2) || hasReached(date, hour, civilDate(year, 12, 24), 'vespers')) return 'christmas';
  if (hasReached(date, hour, addDays(adventOf(year), -1), 'vespers')) return 'advent';
  if (dayOf(date).celebration.id === 'annunciation') return 'annunciation';
  return tideOf(date, hour) === 'paschal' ? 'paschaltide' : 'year';
}

/** Each takes an antiphon of Lauds, in order, leaving out the fourth. */
const LITTLE_HOURS = {
  prime: { psalms: [53, 84, 116], antiphon: 'antiphon-1' },
  terce: { psalms: [119, 120, 121], antiphon: 'antiphon-2' },
  sext: { psalms: [122, 123, 124], antiphon: 'antiphon-3' },
  none: { psalms: [125, 126, 127], antiphon: 'antiphon-5' },
};

function littleHour(hour: keyof typeof LITTLE_HOURS, pieces: Pieces, ofLauds: Pieces): Step[] {
  const { psalms, antiphon } = LITTLE_HOURS[hour];
  return [
    ...hymn(pieces('hymn')),
    ...underOneAntiphon(psalms, ofLauds(antiphon)),
    ...chapter(pieces('chapter')),
    ...versicle(pieces('versicle')),
  ];
}

function greatHour(psalms: readonly Psalm[], canticle: Canticle, pieces: Pieces): Step[] {
  return [
    ...eachWithItsAntiphon(psalms, pieces),
    ...chapter(pieces('chapter')),
    ...hymn(pieces('hymn')),
    ...versicle(pieces('versicle')),
    ...withAntiphon(canticle, pieces('canticle-antiphon')),
  ];
}

function compline(pieces: Pieces): Step[] {
  return [
    ...underOneAntiphon([128, 129, 130]),
    ...hymn(pieces('hymn')),
    ...chapter(pieces('chapter')),
    ...versicle(pieces('versicle')),
    ...withAntiphon('nunc-dimittis', pieces('canticle-antiphon')),
  ];
}

const FIRST_VERSICLES: Partial<Record<CanonicalHour, string>> = { matins: 'domine-labia', compline: 'converte-nos' };

/** An hour of the Little Office of Our Lady, under the rubrics of 1960. */
export function outlineOfLittleOffice(date: CivilDate, hour: CanonicalHour): Step[] {
  const form = littleOfficeFormOf(date, hour);
  const tide = tideOf(date, hour);
  const piecesAt = (at: CanonicalHour): Pieces => piecesOf(`little-office-${form}`, at, tide);
  const pieces = piecesAt(hour);

  function body(): Step[] {
    if (hour === 'matins') return matins(dayOf(date), tide, pieces);
    if (hour === 'lauds') return greatHour(FESTAL_LAUDS, 'benedictus', pieces);
    if (hour === 'vespers') return greatHour(VESPERS_OF_OUR_LADY, 'magnificat', pieces);
    return hour === 'compline' ? compline(pieces) : littleHour(hour, pieces, piecesAt('lauds'));
  }

  return [
    ...opening(tide, FIRST_VERSICLES[hour]),
    ...body(),
    ...collect(pieces('collect')),
    ...(hour === 'compline' ? endOfCompline(date) : conclusion()),
  ];
}
