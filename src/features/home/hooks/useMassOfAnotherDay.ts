import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useSittings } from '../../../contexts/SittingsContext';
import type { CivilDate } from '../../../liturgy/dates';
import type { TextRef } from '../../../liturgy/textRef';

/** The Mass of the day that was last chosen, while its sitting lasts, other than the days that Home already offers. */
export function useMassOfAnotherDay(offered: readonly (CivilDate | undefined)[]): TextRef<'latin-mass'> | undefined {
  const navigation = useNavigation();
  const sittings = useSittings();

  const onReturn = useCallback(
    (look: () => void) => {
      const stopListening = navigation.addListener('focus', look);
      const appState = AppState.addEventListener('change', look);
      return () => {
        stopListening();
        appState.remove();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(onReturn, () =>
    sittings
      .list()
      .map(({ text }) => text)
      .filter((text) => text.kind === 'latin-mass')
      .findLast(({ date }) => !offered.includes(date)),
  );
}
