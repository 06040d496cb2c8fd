import { useEffect, useState } from 'react';

/** By then a screen is drawn, and a thumb has yet to find its button. */
export const AT_REST_MS = 250;

/** Turns true a moment after mounting, when work that the next tap needs can be done with nobody waiting for it. */
export function useIsAtRest(): boolean {
  const [isAtRest, setAtRest] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAtRest(true), AT_REST_MS);
    return () => clearTimeout(timer);
  }, []);
  return isAtRest;
}
