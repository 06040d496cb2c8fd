import type { CivilDate } from '../dates';
import type { Wording } from '../languages';
import type { CelebrationId } from './ids';
import { RANKS, type Precedence } from './precedence';
import type { Celebration, Colour, Kind } from './types';

type Names = [la: string, en: string, es: string, pt: string];
type CelebrationRow<Id extends string> = readonly [
  id: Id,
  precedence: Precedence,
  kind: Kind,
  colour: Colour,
  ...names: Names,
];

/** A month and day such as `03-25`, or the rule that finds a movable feast. */
export type FeastDate = `${number}-${number}` | ((year: number) => CivilDate);
/** A row of a feast table. */
export type DatedRow<Id extends string = string> = readonly [date: FeastDate, ...row: CelebrationRow<Id>];

export function celebration<Id extends string>(
  id: Id,
  precedence: Precedence,
  kind: Kind,
  colour: Colour,
  name: Wording,
): Celebration<Id> {
  return { id, name, rank: RANKS[precedence], colour, kind, precedence };
}

export function fromRow<Id extends string>([
  id,
  precedence,
  kind,
  colour,
  la,
  en,
  es,
  pt,
]: CelebrationRow<Id>): Celebration<Id> {
  return celebration(id, precedence, kind, colour, { la, en, es, pt });
}

const FEAST_KINDS: readonly Kind[] = ['lord', 'mary', 'apostle', 'saint'];

/** Of the Lord, Our Lady or a saint, as against a Sunday, feria, vigil or octave (nn. 6, 35). */
export const isFeast = ({ kind }: Pick<Celebration, 'kind'>): boolean => FEAST_KINDS.includes(kind);

const VIGILS_AND_OCTAVES: Partial<Record<CelebrationId, Kind>> = {
  'christmas-eve': 'lord',
  'christmas-octave': 'lord',
  'octave-day-of-christmas': 'lord',
  'vigil-of-ascension': 'lord',
  'vigil-of-assumption': 'mary',
};

/** Whose day it is. The vigil or octave of a feast of the Lord or Our Lady is theirs too (nn. 112, 317). */
export const honoured = ({ id, kind }: Celebration): Kind => VIGILS_AND_OCTAVES[id] ?? kind;
