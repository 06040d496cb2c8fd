import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

import type { Clock } from '../src/services/clock';

dayjs.extend(customParseFormat);

export interface SettableClock {
  now: Clock;
  /** Takes a local time, as `2027-03-28` or `2027-03-28T09:30`. The clock runs on from there. */
  set(time: string): void;
}

export function settableClock(start?: string): SettableClock {
  let aheadMs = 0;
  function set(time: string): void {
    const instant = dayjs(time, ['YYYY-MM-DD', 'YYYY-MM-DD[T]HH:mm', 'YYYY-MM-DD HH:mm'], true);
    if (!instant.isValid()) throw new Error(`"${time}" is not a time like 2027-03-28 or 2027-03-28T09:30.`);
    aheadMs = instant.valueOf() - Date.now();
  }
  if (start) set(start);
  return { now: () => new Date(Date.now() + aheadMs), set };
}
