import { daysFromEaster } from '../../calendar/movable';
import type { Precedence } from '../../calendar/precedence';
import { greaterLitaniesOf } from '../../calendar/saints/movable';
import type { LiturgicalDay } from '../../calendar/types';
import { SUNDAY } from '../../calendar/weekdays';
import { partsOf } from '../../dates';
import type { Mass, Subject } from '../mass';
import type { MassChoice } from '../types';
import { admits, instead, isGreatDayOfTheLord } from './instead';
import { massOfTheDay } from './ofTheDay';

// prettier-ignore
export const OCCASIONS = {
  nuptial: { id: 'nuptial', kind: 'need', colour: 'white', name: { la: 'Missa pro sponsis', en: 'Nuptial Mass', es: 'Misa de bodas', pt: 'Missa de casamento' } },
  rogation: { id: 'rogation', kind: 'litanies', colour: 'violet', name: { la: 'Missa Rogationum', en: 'Rogation Mass', es: 'Misa de Rogativas', pt: 'Missa das Rogações' } },
  'forty-hours': { id: 'votive-blessed-sacrament', kind: 'lord', colour: 'white', name: { la: 'In oratione Quadraginta Horarum', en: 'The Forty Hours', es: 'Las Cuarenta Horas', pt: 'Quarenta Horas' } },
} satisfies Record<string, Subject>;

// prettier-ignore
const WITH_THE_DAY = {
  wedding: { id: 'day-with-wedding', label: { la: 'Missa diei cum nuptiis', en: 'Mass of the day, with a wedding', es: 'Misa del día, con boda', pt: 'Missa do dia, com casamento' } },
  rogation: { id: 'day-with-rogation', label: { la: 'Missa diei cum Rogationibus', en: 'Mass of the day, with the Rogations', es: 'Misa del día, con las Rogativas', pt: 'Missa do dia, com as Rogações' } },
  fortyHours: { id: 'day-with-forty-hours', label: { la: 'Missa diei in oratione Quadraginta Horarum', en: 'Mass of the day, at the Forty Hours', es: 'Misa del día, en las Cuarenta Horas', pt: 'Missa do dia, nas Quarenta Horas' } },
} satisfies Record<string, MassChoice>;

/** Lines 1, 2, 3 and 8 of the table of precedence, which admit not even the prayers of a votive Mass (n. 343c). */
const CLOSED_TO_PRAYERS: readonly Precedence[] = ['greatest-feast', 'triduum', 'great-of-the-lord', 'all-souls'];
/** n. 381d. */
const CLOSED_TO_WEDDINGS: readonly Precedence[] = ['triduum', 'all-souls'];

/** The day's Mass takes over the rite of a Mass that the day forbids, and joins its prayers to its own (nn. 347, 380). */
function impeded(mass: Mass, choice: MassChoice, closed: readonly Precedence[]): Mass[] {
  const { day, of, rite, reason } = mass;
  const byLeave: Mass = { ...mass, reason: 'leave' };
  if (closed.includes(day.celebration.precedence)) return [byLeave];

  const joined = { formulary: of.id, name: of.name, votive: true };
  const commemorations = day.commemorations.filter(({ kind }) => kind !== of.kind);
  return [{ ...massOfTheDay(day), choice, rite, reason, joined, commemorations }, byLeave];
}

/** nn. 378-381. The Mass that a wedding has that day comes first. */
export function weddingMasses(day: LiturgicalDay): Mass[] {
  const mass: Mass = { ...instead(day, OCCASIONS.nuptial, 2), kind: 'nuptial', rite: 'wedding' };
  return admits(day, 2) && day.weekday !== SUNDAY ? [mass] : impeded(mass, WITH_THE_DAY.wedding, CLOSED_TO_WEDDINGS);
}

/** The three days before the Ascension, counted from Easter (n. 87). */
const LESSER_LITANIES = [36, 37, 38];

/** nn. 346-347. */
export function rogationMasses(day: LiturgicalDay): Mass[] {
  const { date } = day;
  const isItsDay = date === greaterLitaniesOf(partsOf(date).year) || LESSER_LITANIES.includes(daysFromEaster(date));
  const mass: Mass = { ...instead(day, OCCASIONS.rogation, 2, isItsDay ? 'litanies' : 'leave'), rite: 'rogation' };
  return isItsDay && !admits(day, 2) ? impeded(mass, WITH_THE_DAY.rogation, CLOSED_TO_PRAYERS) : [mass];
}

/** n. 348. */
export function fortyHoursMasses(day: LiturgicalDay): Mass[] {
  const of = OCCASIONS['forty-hours'];
  const mass: Mass = { ...instead(day, of, 2), choice: { id: 'forty-hours', label: of.name } };
  if (isGreatDayOfTheLord(day)) return [{ ...mass, reason: 'leave' }];
  return admits(day, 2) ? [mass] : impeded(mass, WITH_THE_DAY.fortyHours, CLOSED_TO_PRAYERS);
}
