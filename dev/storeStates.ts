import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';

import type { Clock } from '../src/services/clock';
import { PRODUCT_IDS } from '../src/services/subscription/products';
import type { Entitlement } from '../src/services/subscription/service';
import { fakeStore, type FakeState, type FakeStore, type FakeSubscription, type Ledger } from './fakeStore';

const LEDGER_KEY = 'fake-store:subscription';
const APP_CACHE_KEY = 'hodie:2:entitlement:latest';

const STATES = new Map<string, Partial<FakeState>>([
  ['new', {}],
  ['subscribed', { subscription: { period: 'year' }, eligible: false }],
  ['lapsed', { eligible: false }],
  ['suspended', { subscription: { period: 'month', suspended: true }, eligible: false }],
  ['cancels', { purchase: 'cancelled' }],
  ['declines', { purchase: 'failed' }],
  ['pending', { purchase: 'pending' }],
  ['slow', { latencyMs: 3000 }],
  ['stalled', { latencyMs: 20_000 }],
  ['offline', { offline: true }],
  ['unverified', { offline: true }],
]);

const ledger: Ledger = {
  read: async () => JSON.parse((await AsyncStorage.getItem(LEDGER_KEY)) ?? 'null') as FakeSubscription | null,
  write: (subscription) => AsyncStorage.setItem(LEDGER_KEY, JSON.stringify(subscription)),
};

/** Storage keeps its calls in order, so this one write lands before the app's first read. */
function plantStaleCache(now: Date): void {
  const expiry = dayjs(now).subtract(8, 'day');
  const stale: Entitlement = {
    active: true,
    productId: PRODUCT_IDS.month,
    expiresAt: expiry.toISOString(),
    checkedAt: expiry.subtract(1, 'month').toISOString(),
  };
  void AsyncStorage.setItem(APP_CACHE_KEY, JSON.stringify(stale));
}

/** The fake store in a named state. Only `new` remembers a purchase, so that a reload starts any other afresh. */
export function storeInState(typed: string | undefined, clock: Clock): FakeStore {
  const name = typed?.toLowerCase() ?? 'new';
  const state = STATES.get(name);
  if (!state)
    throw new Error(`"${typed}" is not a state of the fake store. Use one of: ${[...STATES.keys()].join(', ')}.`);
  if (name === 'unverified') plantStaleCache(clock());
  return fakeStore({ ...state, clock }, name === 'new' ? ledger : undefined);
}
