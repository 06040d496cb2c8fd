import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { CivilDate } from '../liturgy/dates';
import { localTime } from '../services/clock';
import { useServices } from './ServicesContext';

export interface Now {
  today: CivilDate;
  /** Of the local clock, from 0 to 23. */
  hour: number;
}

const MINUTE_MS = 60_000;

export function nowAt(instant: Date): Now {
  const { date, hour } = localTime(instant);
  return { today: date, hour };
}

const NowContext = createContext<Now | undefined>(undefined);

/** Looks at the clock each minute and on return to the app, so a change of clock or time zone is caught as well. */
export function NowProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => nowAt(clock()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function look(): void {
      const instant = clock();
      const next = nowAt(instant);
      setNow((last) => (last.today === next.today && last.hour === next.hour ? last : next));
      clearTimeout(timer);
      timer = setTimeout(look, MINUTE_MS - (instant.getSeconds() * 1000 + instant.getMilliseconds()));
    }
    look();
    const appState = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [clock]);

  return <NowContext value={now}>{children}</NowContext>;
}

export function useNow(): Now {
  const now = use(NowContext);
  if (!now) throw new Error('useNow needs a NowProvider');
  return now;
}
