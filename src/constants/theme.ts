import type { Colour } from '../liturgy/calendar/types';

const LIGHT = {
  page: '#FAF6EC',
  card: '#FFFDF8',
  tint: '#F3EBD6',
  line: '#E6DCC3',
  ink: '#1F1B14',
  muted: '#6A6150',
  primary: '#1C2B4A',
  onPrimary: '#FFFDF8',
  label: '#7A5C18',
  rubric: '#9A2A2F',
  chant: '#1C2B4A',
  hushed: '#544C3D',
  /** For ornament, never for text. */
  gold: '#B8923F',
  hero: '#1C2B4A',
  onHero: '#FAF6EC',
  accent: '#D8B968',
  scrim: '#14120E99',
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

const DARK: Palette = {
  ...LIGHT,
  page: '#14120E',
  card: '#1F1C16',
  tint: '#262114',
  line: '#37311F',
  ink: '#EAE3D2',
  muted: '#A69C87',
  primary: '#D8B968',
  onPrimary: '#14120E',
  label: '#D8B968',
  rubric: '#E58F88',
  chant: '#EBDBAE',
  hushed: '#BDB39E',
  scrim: '#000000B3',
};

export const PALETTES = { light: LIGHT, dark: DARK };

export const VESTMENTS: Record<Colour, string> = {
  white: '#FFFFFF',
  red: '#B3262D',
  green: '#2F7D4B',
  violet: '#6B429C',
  rose: '#E39AB3',
  black: '#111111',
};

export const FONTS = {
  serif: 'EBGaramond-Regular',
  serifItalic: 'EBGaramond-Italic',
  serifBold: 'EBGaramond-SemiBold',
  symbols: 'NotoSansSymbols-Regular',
};

/** The size of prayer text at each font step, before the system's scale. */
export const PRAYER_SIZES = [16, 18, 21, 24] as const;

/** Text in the fixed bars stops growing here, so that large type leaves room for the prayer. */
const BAR_FONT_SCALE = 1.3;
/** What a header needs for its two lines in the usual type. It grows only as far as the screen is wider. */
const HEADER_WIDTH = 300;
/** How much lists, sheets and Home grow at each font step. */
const CONTROL_SCALES = [1, 1, 1.15, 1.3] as const;
/** The font step adds nothing to a control that the system has already made this large. */
const CONTROL_FONT_SCALE = 2;

export type FontScales = Record<'prayers' | 'controls' | 'bars' | 'header', number>;

/** What each kind of text is multiplied by, given the system's scale, the user's font step and the screen's width. */
export function fontScalesOf(system: number, step: 0 | 1 | 2 | 3, width: number): FontScales {
  const controls = Math.max(system, Math.min(system * CONTROL_SCALES[step], CONTROL_FONT_SCALE));
  const bars = Math.min(controls, BAR_FONT_SCALE);
  return { prayers: system, controls, bars, header: Math.min(bars, Math.max(1, width / HEADER_WIDTH)) };
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { sm: 9, md: 12, lg: 16, xl: 20, pill: 999 };
export const TOUCH_TARGET = 44;
/** Lists and cards grow no wider than this in landscape. */
export const COLUMN_WIDTH = 640;
