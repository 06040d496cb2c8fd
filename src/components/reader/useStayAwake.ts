import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** A phone may refuse, and then its screen only dims as it always does. */
const ignoreRefusal = (): void => undefined;

/** Keeps the screen lit while this screen is the one in view. */
export function useStayAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      activateKeepAwakeAsync(tag).catch(ignoreRefusal);
      return () => void deactivateKeepAwake(tag).catch(ignoreRefusal);
    }, [tag]),
  );
}
