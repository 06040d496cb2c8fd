import { civilDate, FIRST_YEAR, LAST_YEAR, type CivilDate } from '../../liturgy/dates';

export interface Month {
  year: number;
  /** From 1. */
  month: number;
}

export const firstDayOf = ({ year, month }: Month): CivilDate => civilDate(year, month, 1);

/** Undefined past either end of the calendar. */
export function addMonths({ year, month }: Month, months: number): Month | undefined {
  const count = year * 12 + month - 1 + months;
  const moved = { year: Math.floor(count / 12), month: (count % 12) + 1 };
  return moved.year >= FIRST_YEAR && moved.year <= LAST_YEAR ? moved : undefined;
}
