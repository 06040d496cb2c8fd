import type { Translations } from './languages';

export const CANONICAL_HOURS = ['matins', 'lauds', 'prime', 'terce', 'sext', 'none', 'vespers', 'compline'] as const;
export type CanonicalHour = (typeof CANONICAL_HOURS)[number];

export const HOUR_NAMES: Record<CanonicalHour, Translations> = {
  matins: { en: 'Matins', es: 'Maitines', pt: 'Matinas' },
  lauds: { en: 'Lauds', es: 'Laudes', pt: 'Laudes' },
  prime: { en: 'Prime', es: 'Prima', pt: 'Prima' },
  terce: { en: 'Terce', es: 'Tercia', pt: 'Terça' },
  sext: { en: 'Sext', es: 'Sexta', pt: 'Sexta' },
  none: { en: 'None', es: 'Nona', pt: 'Noa' },
  vespers: { en: 'Vespers', es: 'Vísperas', pt: 'Vésperas' },
  compline: { en: 'Compline', es: 'Completas', pt: 'Completas' },
};

/** The hour of the local clock at which each begins. It lasts until the next. */
export const HOUR_STARTS: Record<CanonicalHour, number> = {
  matins: 0,
  lauds: 6,
  prime: 7,
  terce: 9,
  sext: 12,
  none: 15,
  vespers: 17,
  compline: 20,
};

export function canonicalHourAt(clockHour: number): CanonicalHour {
  return CANONICAL_HOURS.findLast((hour) => HOUR_STARTS[hour] <= clockHour) ?? 'matins';
}
