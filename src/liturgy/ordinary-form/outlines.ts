import type { Step } from '../text';
import type { EucharisticPrayer } from './eucharisticPrayers';

/** The heading that stands over whichever prayer is chosen. */
export const PRAYER_HEADING = 'eucharistic-prayer';

const BEFORE_THE_PRAYER = [
  'greeting',
  'penitential-act',
  'kyrie',
  'gloria',
  'collect',
  'readings',
  'gospel',
  'homily',
  'nicene-creed',
  'apostles-creed',
  'universal-prayer',
  'offertory',
  'prayer-over-the-offerings',
  PRAYER_HEADING,
];

const AFTER_THE_PRAYER = [
  'our-father',
  'peace',
  'agnus-dei',
  'communion',
  'prayer-after-communion',
  'blessing',
  'dismissal',
];

function stepsOf(text: string, parts: readonly string[]): Step[] {
  return parts.map((part) => ({ id: part, part, passage: `${text}/${part}` }));
}

export function orderOfMass(prayer: EucharisticPrayer): Step[] {
  return [
    ...stepsOf('ordinary-form', BEFORE_THE_PRAYER),
    ...stepsOf('ordinary-form/prayer', [prayer]),
    ...stepsOf('ordinary-form', AFTER_THE_PRAYER),
  ];
}

export const BENEDICTION = stepsOf('benediction', [
  'exposition',
  'tantum-ergo',
  'blessing',
  'divine-praises',
  'reposition',
]);
