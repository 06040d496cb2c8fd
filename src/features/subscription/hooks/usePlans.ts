import { useQuery } from '@tanstack/react-query';

import { useSubscription } from '../../../contexts/SubscriptionContext';
import type { Plan } from '../../../services/subscription/service';
import { StoreTimeout, withTimeout } from '../../../services/subscription/timeout';

export interface Catalogue {
  plans: readonly Plan[];
  isLoading: boolean;
  /** Why there are no plans to show. */
  fault: 'slow' | 'unreachable' | undefined;
  reload(): void;
}

/** Each paywall asks afresh, since a price or the right to a trial may have changed. */
export function usePlans(): Catalogue {
  const { store, standing } = useSubscription();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: () => withTimeout(store.getPlans()),
    enabled: standing !== 'unverified',
    gcTime: 0,
  });
  const plans = data ?? [];
  const cause = error instanceof StoreTimeout ? 'slow' : 'unreachable';
  const hasFailed = plans.length === 0 && !isFetching;
  return { plans, isLoading: isFetching, fault: hasFailed ? cause : undefined, reload: () => void refetch() };
}
