import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { localDate, type CivilDate } from '../liturgy/dates';
import { isSameSitting } from '../services/clock';

/**
 * The day for a text that is open. It holds across midnight, so that no Mass changes under the reader's eyes. But a
 * phone that was pocketed after last Sunday's Mass must not show that Mass this Sunday.
 */
export function useDayOfOpening(): CivilDate {
  const { clock } = useServices();
  const [day, setDay] = useState(() => localDate(clock()));

  useEffect(() => {
    let leftAt: Date | undefined;
    const appState = AppState.addEventListener('change', (state) => {
      const now = clock();
      if (leftAt && !isSameSitting(leftAt, now)) setDay(localDate(now));
      leftAt = state === 'active' ? undefined : (leftAt ?? now);
    });
    return () => appState.remove();
  }, [clock]);

  return day;
}
