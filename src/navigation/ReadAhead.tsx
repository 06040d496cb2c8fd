import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';

import { useNow } from '../contexts/NowContext';
import { Rehearsal } from '../features/latin-mass/components/Rehearsal';
import { useIsAtRest } from '../hooks/useIsAtRest';
import { isCalendarDate } from '../liturgy/dates';
import type { TabRoutes } from '../routes';

/**
 * Shows nothing. While the user looks at Home, it gets today's Mass and then the bookmarks ready to open at once. A
 * failure is left for the screen itself to meet.
 */
export function ReadAhead() {
  const tabs = useNavigation<NavigationProp<TabRoutes>>();
  const { today } = useNow();
  if (!useIsAtRest() || !isCalendarDate(today)) return null;
  return (
    <ErrorBoundary fallback={null}>
      <Rehearsal today={today} onDone={() => tabs.preload('bookmarks')} />
    </ErrorBoundary>
  );
}
