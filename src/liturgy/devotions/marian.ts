import { marianAntiphonOf, type MarianAntiphon } from '../antiphons';
import { civilDate, partsOf, type CivilDate } from '../dates';
import type { Step } from '../text';
import { passageStep } from './steps';

function isFromChristmasToCandlemas(date: CivilDate): boolean {
  const { year } = partsOf(date);
  return date >= civilDate(year, 12, 25) || date <= civilDate(year, 2, 2);
}

export function antiphonSteps(antiphon: MarianAntiphon, collect = 'collect'): Step[] {
  return [
    passageStep('marian-title', `marian/${antiphon}/title`),
    passageStep('marian-antiphon', `marian/${antiphon}`),
    passageStep('marian-collect', `marian/${antiphon}/${collect}`),
  ];
}

/** An antiphon, by default the season's, with the versicle and collect that it has on this day. */
export function outlineOfAntiphon(date: CivilDate, antiphon: MarianAntiphon = marianAntiphonOf(date)): Step[] {
  const collect = antiphon === 'alma-redemptoris' && isFromChristmasToCandlemas(date) ? 'christmas-collect' : 'collect';
  return antiphonSteps(antiphon, collect);
}

export const LITANY: readonly Step[] = [passageStep('litany', 'marian/litany')];

export const FATIMA_PRAYERS: readonly Step[] = [
  'pardon',
  'angel',
  'eucharistic',
  'decade',
  'sacrifice',
  'reparation',
].map((prayer) => passageStep(prayer, `marian/fatima/${prayer}`));

export const CONSECRATION_FORMS = ['long', 'short'] as const;
export type ConsecrationForm = (typeof CONSECRATION_FORMS)[number];

export function outlineOfConsecration(form: ConsecrationForm): Step[] {
  return [passageStep('consecration', `marian/consecration/${form}`)];
}
