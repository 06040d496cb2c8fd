import { weekdayOf, type CivilDate, type Weekday } from './dates';
import type { Translations } from './languages';

export const MYSTERY_SETS = ['joyful', 'luminous', 'sorrowful', 'glorious'] as const;
export type MysterySet = (typeof MYSTERY_SETS)[number];

export const MYSTERY_SET_NAMES: Record<MysterySet, Translations> = {
  joyful: { en: 'Joyful Mysteries', es: 'Misterios gozosos', pt: 'Mistérios gozosos' },
  luminous: { en: 'Luminous Mysteries', es: 'Misterios luminosos', pt: 'Mistérios luminosos' },
  sorrowful: {
    en: 'Sorrowful Mysteries',
    es: 'Misterios dolorosos',
    pt: 'Mistérios dolorosos',
  },
  glorious: { en: 'Glorious Mysteries', es: 'Misterios gloriosos', pt: 'Mistérios gloriosos' },
};

const MYSTERIES_BY_WEEKDAY: Record<Weekday, MysterySet> = {
  0: 'glorious',
  1: 'joyful',
  2: 'sorrowful',
  3: 'glorious',
  4: 'luminous',
  5: 'sorrowful',
  6: 'joyful',
};

export function mysteriesOf(date: CivilDate): MysterySet {
  return MYSTERIES_BY_WEEKDAY[weekdayOf(date)];
}
