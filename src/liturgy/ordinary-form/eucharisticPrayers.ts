/** The settings store these ids. */
export const EUCHARISTIC_PRAYERS = [
  'roman-canon',
  'second',
  'third',
  'fourth',
  'reconciliation-1',
  'reconciliation-2',
  'various-needs-1',
  'various-needs-2',
  'various-needs-3',
  'various-needs-4',
] as const;
export type EucharisticPrayer = (typeof EUCHARISTIC_PRAYERS)[number];
