import type { Wording } from './languages';

export const CANONICAL_HOURS = ['matins', 'lauds', 'prime', 'terce', 'sext', 'none', 'vespers', 'compline'] as const;
export type CanonicalHour = (typeof CANONICAL_HOURS)[number];

export const HOUR_NAMES: Record<CanonicalHour, Wording> = {
  matins: { la: 'Matutinum', en: 'Matins', es: 'Maitines', pt: 'Matinas' },
  lauds: { la: 'Laudes', en: 'Lauds', es: 'Laudes', pt: 'Laudes' },
  prime: { la: 'Prima', en: 'Prime', es: 'Prima', pt: 'Prima' },
  terce: { la: 'Tertia', en: 'Terce', es: 'Tercia', pt: 'Terça' },
  sext: { la: 'Sexta', en: 'Sext', es: 'Sexta', pt: 'Sexta' },
  none: { la: 'Nona', en: 'None', es: 'Nona', pt: 'Noa' },
  vespers: { la: 'Vesperæ', en: 'Vespers', es: 'Vísperas', pt: 'Vésperas' },
  compline: { la: 'Completorium', en: 'Compline', es: 'Completas', pt: 'Completas' },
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
