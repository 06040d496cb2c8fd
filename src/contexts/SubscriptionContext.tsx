import { createContext, use, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { entitlementCache } from '../services/subscription/cache';
import type { Standing } from '../services/subscription/entitlement';
import { entitlementKeeper, type EntitlementKeeper } from '../services/subscription/keeper';
import type { Entitlement, SubscriptionService } from '../services/subscription/service';
import { useServices } from './ServicesContext';

interface Billing {
  /** The store's other calls change the entitlement, so they go through the keeper. */
  store: Pick<SubscriptionService, 'getPlans' | 'openManage'>;
  keeper: EntitlementKeeper;
}

interface Subscription extends Billing {
  standing: Standing;
  entitlement: Entitlement | undefined;
}

const SubscriptionContext = createContext<Billing | undefined>(undefined);

interface SubscriptionProviderProps {
  store: SubscriptionService;
  children: ReactNode;
}

/** Refreshes the entitlement at launch, on each return to the app and at the store's word. No screen waits for it. */
export function SubscriptionProvider({ store, children }: SubscriptionProviderProps) {
  const { clock } = useServices();
  const [keeper] = useState(() => entitlementKeeper(store, entitlementCache(), clock));

  useEffect(() => {
    void keeper.refresh();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void keeper.refresh();
    });
    return () => appState.remove();
  }, [keeper]);

  useEffect(() => keeper.follow(), [keeper]);

  return <SubscriptionContext value={{ store, keeper }}>{children}</SubscriptionContext>;
}

export function useSubscription(): Subscription {
  const billing = use(SubscriptionContext);
  if (!billing) throw new Error('useSubscription needs a SubscriptionProvider');
  const { store, keeper } = billing;
  const standing = useSyncExternalStore(keeper.subscribe, keeper.standing);
  const entitlement = useSyncExternalStore(keeper.subscribe, keeper.entitlement);
  return { store, keeper, standing, entitlement };
}
