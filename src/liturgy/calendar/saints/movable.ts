import { addDays, civilDate, dayNumber, type CivilDate } from '../../dates';
import type { DatedRow } from '../celebration';
import { easterOf, sundayFrom } from '../movable';

const fridayInPassionWeek = (year: number): CivilDate => addDays(easterOf(year), -9);

const lastSundayOfOctober = (year: number): CivilDate => sundayFrom(year, 10, 25);

/** 25 April, or Easter Tuesday if that is Easter Sunday or Monday (n. 80). */
export function greaterLitaniesOf(year: number): CivilDate {
  const usual = civilDate(year, 4, 25);
  const easter = easterOf(year);
  return [0, 1].includes(dayNumber(usual) - dayNumber(easter)) ? addDays(easter, 2) : usual;
}

// prettier-ignore
export const MOVABLE = [
  [fridayInPassionWeek, 'seven-sorrows-in-passiontide', 'commemoration', 'mary', 'white', 'Septem Dolorum B. Mariæ Virginis', 'Our Lady of Sorrows', 'Nuestra Señora de los Dolores', 'Nossa Senhora das Dores'],
  [greaterLitaniesOf, 'greater-litanies', 'commemoration', 'litanies', 'violet', 'Litaniæ Maiores', 'Greater Litanies', 'Letanías Mayores', 'Ladainhas Maiores'],
  [lastSundayOfOctober, 'christ-the-king', 'great-of-the-lord', 'lord', 'white', 'D. N. Iesu Christi Regis', 'Christ the King', 'Cristo Rey', 'Cristo Rei'],
] as const satisfies readonly DatedRow[];
