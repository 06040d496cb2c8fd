import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { STORE_TIMEOUT_MS } from '../services/subscription/timeout';

interface StoreCall<Outcome> {
  isBusy: boolean;
  /** Does nothing while busy, so that a double tap asks once. */
  run(call: () => Promise<Outcome>): void;
}

/** The store's own sheet takes the app out of the foreground. That time is the user's, so it is not counted. */
function watchForDelay(onSlow: () => void): () => void {
  let timer = setTimeout(onSlow, STORE_TIMEOUT_MS);
  const appState = AppState.addEventListener('change', (state) => {
    clearTimeout(timer);
    if (state === 'active') timer = setTimeout(onSlow, STORE_TIMEOUT_MS);
  });
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/**
 * Runs a purchase or a restore for a button. After the timeout it reports `slow` and frees the button. The true outcome
 * still follows, unless the user has tried again or left the screen.
 */
export function useStoreCall<Outcome>(report: (outcome: Outcome | 'slow') => void): StoreCall<Outcome> {
  const [isBusy, setBusy] = useState(false);
  const latest = useRef<Promise<Outcome>>(undefined);
  const stopWatching = useRef<() => void>(undefined);

  useEffect(
    () => () => {
      latest.current = undefined;
      stopWatching.current?.();
    },
    [],
  );

  function end(outcome: Outcome | 'slow'): void {
    stopWatching.current?.();
    stopWatching.current = undefined;
    setBusy(false);
    report(outcome);
  }

  function run(call: () => Promise<Outcome>): void {
    if (stopWatching.current) return;
    stopWatching.current = watchForDelay(() => end('slow'));
    setBusy(true);
    const answer = call();
    latest.current = answer;
    void answer.then((outcome) => {
      if (latest.current === answer) end(outcome);
    });
  }

  return { isBusy, run };
}
