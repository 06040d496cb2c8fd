import { useEffect, useState } from 'react';

import { useSubscription } from '../../../contexts/SubscriptionContext';

export const ASK_EVERY_MS = 5000;

/**
 * Keeps asking the store while the paywall stands, since an approval or a signal can come at any time. `isChecking`
 * lasts until the first answer, failure or timeout, for until then the user may well be a subscriber.
 */
export function useStoreWatch(): { isChecking: boolean } {
  const { keeper } = useSubscription();
  const [isChecking, setChecking] = useState(true);

  useEffect(() => {
    void keeper.refresh().then(() => setChecking(false));
    const timer = setInterval(keeper.refresh, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [keeper]);

  return { isChecking };
}
