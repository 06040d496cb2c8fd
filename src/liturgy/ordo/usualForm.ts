import { easterOf } from '../calendar/movable';
import { addDays, partsOf, type CivilDate } from '../dates';
import type { MassForm } from './types';

export function isInTriduum(date: CivilDate): boolean {
  const easter = easterOf(partsOf(date).year);
  return date >= addDays(easter, -3) && date < easter;
}

/** The form in which a day's Mass opens. The Triduum is sung nearly everywhere, whatever one hears on other days. */
export function usualFormOn(date: CivilDate, habit: MassForm): MassForm {
  return isInTriduum(date) ? 'sung' : habit;
}
