import type { TextKind } from '../liturgy/textRef';

/** Each is a tile of Home, and the route that the tile opens. */
export const SECTIONS = ['ordinary-form', 'latin-mass', 'rosary', 'confession', 'stations', 'hours', 'marian'] as const;
export type Section = (typeof SECTIONS)[number];

export const SECTION_OF_TEXT: Record<TextKind, Section> = {
  'latin-mass': 'latin-mass',
  'around-mass': 'latin-mass',
  'order-of-mass': 'ordinary-form',
  benediction: 'ordinary-form',
  mysteries: 'rosary',
  'confession-part': 'confession',
  stations: 'stations',
  'little-office': 'hours',
  'sunday-office': 'hours',
  'marian-antiphon': 'marian',
  angelus: 'marian',
  litany: 'marian',
  fatima: 'marian',
  consecration: 'marian',
};
