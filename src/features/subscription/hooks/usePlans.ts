import { useEffect, useState } from 'react';

import { useSubscription } from '../../../contexts/SubscriptionContext';
import type { Plan } from '../../../services/subscription/service';
import { StoreTimeout, withTimeout } from '../../../services/subscription/timeout';
import { ASK_EVERY_MS } from './useStoreWatch';

export interface Catalogue {
  plans: readonly Plan[];
  isLoading: boolean;
  /** Why there are no plans to show. */
  fault: 'slow' | 'unreachable' | undefined;
  reload(): void;
}

/**
 * Each paywall asks afresh, since a price or the right to a trial may have changed. It asks again after each failure,
 * and takes the answer to any of its questions, however late.
 */
export function usePlans(): Catalogue {
  const { store } = useSubscription();
  const [plans, setPlans] = useState<Plan[]>();
  const [failure, setFailure] = useState<{ fault: Catalogue['fault'] }>();

  useEffect(() => {
    if (plans) return;
    const ask = () =>
      withTimeout(store.getPlans().then(setPlans)).catch((error: unknown) =>
        setFailure({ fault: error instanceof StoreTimeout ? 'slow' : 'unreachable' }),
      );
    if (!failure) return void ask();
    const timer = setTimeout(ask, ASK_EVERY_MS);
    return () => clearTimeout(timer);
  }, [store, plans, failure]);

  return {
    plans: plans ?? [],
    isLoading: !plans && !failure,
    fault: plans ? undefined : failure?.fault,
    reload: () => setFailure(undefined),
  };
}
