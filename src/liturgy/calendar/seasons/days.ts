import type { Weekday } from '../../dates';
import { celebration } from '../celebration';
import type { Precedence } from '../precedence';
import type { Celebration, Colour } from '../types';
import { FRIDAY, SATURDAY, WEDNESDAY } from '../weekdays';
import { emberTitle, type EmberWeek, type Title } from './names';

export function sunday({ id, name }: Title, precedence: 'sunday-1' | 'sunday-2', colour: Colour): Celebration {
  return celebration(id, precedence, 'sunday', colour, name);
}

export function octaveDay({ id, name }: Title, precedence: 'octave-1' | 'octave-2', colour: Colour): Celebration {
  return celebration(id, precedence, 'octave', colour, name);
}

/** Outside the Triduum, every feria above the IV class is a day of penance (nn. 23-25, 128). */
export function violetFeria({ id, name }: Title, precedence: Precedence): Celebration {
  return celebration(id, precedence, 'feria', 'violet', name);
}

/** A IV class feria, which has no Mass of its own (nn. 26, 299). */
export function freeFeria({ id, name }: Title, repeats: Celebration): Celebration {
  return { id, name, rank: 4, colour: repeats.colour, kind: 'feria', precedence: 'feria-4', repeats };
}

export const isEmberWeekday = (weekday: Weekday): boolean => [WEDNESDAY, FRIDAY, SATURDAY].includes(weekday);

export function emberDay(week: EmberWeek, weekday: Weekday): Celebration {
  const title = emberTitle(week, weekday);
  const day = week === 'pentecost' ? octaveDay(title, 'octave-1', 'red') : violetFeria(title, 'feria-2');
  return { ...day, ember: true };
}
