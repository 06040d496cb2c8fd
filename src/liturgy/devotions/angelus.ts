import type { CivilDate } from '../dates';
import { canonicalHourAt } from '../hours';
import { tideOf } from '../office/tide';
import type { Step } from '../text';
import { antiphonSteps } from './marian';
import { passageStep } from './steps';

export const ANGELUS_FORMS = ['angelus', 'regina-caeli'] as const;
type AngelusForm = (typeof ANGELUS_FORMS)[number];

/** The Regina Caeli takes the place of the Angelus in Paschaltide, which ends before the evening of its last day. */
export function angelusAt(date: CivilDate, hour: number): AngelusForm {
  return tideOf(date, canonicalHourAt(hour)) === 'paschal' ? 'regina-caeli' : 'angelus';
}

export function outlineOfAngelus(form: AngelusForm): Step[] {
  return form === 'angelus' ? [passageStep('angelus', 'marian/angelus')] : antiphonSteps(form);
}
