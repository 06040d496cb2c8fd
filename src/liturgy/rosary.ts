import { weekdayOf, type CivilDate, type Weekday } from './dates';
import type { Wording } from './languages';

export const MYSTERY_SETS = ['joyful', 'luminous', 'sorrowful', 'glorious'] as const;
export type MysterySet = (typeof MYSTERY_SETS)[number];

export const MYSTERY_SET_NAMES: Record<MysterySet, Wording> = {
  joyful: { la: 'Mysteria gaudiosa', en: 'Joyful Mysteries', es: 'Misterios gozosos', pt: 'Mistérios gozosos' },
  luminous: { la: 'Mysteria luminosa', en: 'Luminous Mysteries', es: 'Misterios luminosos', pt: 'Mistérios luminosos' },
  sorrowful: {
    la: 'Mysteria dolorosa',
    en: 'Sorrowful Mysteries',
    es: 'Misterios dolorosos',
    pt: 'Mistérios dolorosos',
  },
  glorious: { la: 'Mysteria gloriosa', en: 'Glorious Mysteries', es: 'Misterios gloriosos', pt: 'Mistérios gloriosos' },
};

export const MYSTERIES_BY_WEEKDAY: Record<Weekday, MysterySet> = {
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
