import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect, useId } from 'react';

const FULL_BLUR = 1;

/**
 * Keeps the screen out of the app switcher: Android blanks a window that forbids capture, and iOS blurs it. A platform
 * refuses the calls that it lacks, and the screen works without them.
 */
export function usePrivateScreen(): void {
  const key = useId();
  useEffect(() => {
    void Promise.allSettled([preventScreenCaptureAsync(key), enableAppSwitcherProtectionAsync(FULL_BLUR)]);
    return () => void Promise.allSettled([allowScreenCaptureAsync(key), disableAppSwitcherProtectionAsync()]);
  }, [key]);
}
