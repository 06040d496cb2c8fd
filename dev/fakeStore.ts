import dayjs from 'dayjs';

import type { Clock } from '../src/services/clock';
import { noEntitlement, onHold } from '../src/services/subscription/entitlement';
import { periodOf, PERIODS, PRODUCT_IDS } from '../src/services/subscription/products';
import { resultOf } from '../src/services/subscription/purchases';
import type { Entitlement, Period, SubscriptionService } from '../src/services/subscription/service';

const PRICES: Record<Period, string> = { month: '$2.99', year: '$24.99' };
const TRIAL_DAYS: Record<Period, number> = { month: 7, year: 14 };

export interface FakeSubscription {
  period: Period;
  /** The end of its first period. Without it, that period starts when the store is first asked. */
  expiresAt?: string;
  /** It ends at `expiresAt`, and does not renew. */
  cancelled?: boolean;
  /** It is paused, or on hold after a failed payment. */
  suspended?: boolean;
}

export interface FakeState {
  clock: Clock;
  /** What the user's store account holds. Taking it away is a refund. */
  subscription: FakeSubscription | null;
  /** For a free trial. */
  eligible: boolean;
  /** How the payment sheet ends. */
  purchase: 'success' | 'cancelled' | 'failed' | 'pending';
  /** How long after a pending purchase it is approved. */
  approvalMs: number;
  /** The calls that reject. */
  failing: readonly (keyof SubscriptionService)[];
  /** Every call rejects. */
  offline: boolean;
  latencyMs: number;
}

/** Keeps the store account outside the app's memory, so that it outlasts a reload. */
export interface Ledger {
  read(): Promise<FakeSubscription | null>;
  write(subscription: FakeSubscription): Promise<void>;
}

export interface FakeStore extends SubscriptionService {
  set(change: Partial<FakeState>): void;
  /** The product id of each sale. */
  sales: readonly string[];
}

const NEW_USER: FakeState = {
  clock: () => new Date(),
  subscription: null,
  eligible: true,
  purchase: 'success',
  approvalMs: 10_000,
  failing: [],
  offline: false,
  latencyMs: 0,
};

/** A store that takes no money, for the dev entry and for tests. */
export function fakeStore(start: Partial<FakeState> = {}, ledger?: Ledger): FakeStore {
  const state = { ...NEW_USER, ...start };
  const sales: string[] = [];
  const listeners = new Set<() => void>();
  let awaited: Period | undefined;

  async function sell(period: Period): Promise<void> {
    const now = dayjs(state.clock());
    const end = state.eligible ? now.add(TRIAL_DAYS[period], 'day') : now.add(1, period);
    state.subscription = { period, expiresAt: end.toISOString() };
    state.eligible = false;
    awaited = undefined;
    sales.push(PRODUCT_IDS[period]);
    await ledger?.write(state.subscription);
  }

  function awaitApproval(period: Period): void {
    awaited = period;
    setTimeout(() => sell(period).then(() => listeners.forEach((listener) => listener())), state.approvalMs);
  }

  async function reach(call: keyof SubscriptionService): Promise<void> {
    if (state.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, state.latencyMs));
    if (state.offline || state.failing.includes(call)) throw new Error(`The fake store did not answer ${call}.`);
    if (ledger) state.subscription ??= await ledger.read();
  }

  function entitlement(): Entitlement {
    const now = state.clock();
    if (awaited) return onHold('pending', PRODUCT_IDS[awaited], now);
    if (!state.subscription) return noEntitlement(now);
    const { period, cancelled, suspended, expiresAt = now } = state.subscription;
    if (suspended) return onHold('suspended', PRODUCT_IDS[period], now);
    let end = dayjs(expiresAt);
    if (cancelled && !end.isAfter(now)) return noEntitlement(now);
    while (!end.isAfter(now)) end = end.add(1, period);
    state.subscription = { period, cancelled, expiresAt: end.toISOString() };
    return { active: true, productId: PRODUCT_IDS[period], expiresAt: end.toISOString(), checkedAt: now.toISOString() };
  }

  return {
    sales,
    set: (change) => void Object.assign(state, change),

    async getPlans() {
      await reach('getPlans');
      return PERIODS.map((period) => ({
        productId: PRODUCT_IDS[period],
        period,
        trialDays: state.eligible ? TRIAL_DAYS[period] : null,
        price: PRICES[period],
      }));
    },

    async purchase(productId) {
      await reach('purchase');
      const period = periodOf(productId);
      if (!period) return { status: 'failed', entitlement: null };
      if (!entitlement().productId) {
        if (state.purchase === 'success') await sell(period);
        else if (state.purchase === 'pending') awaitApproval(period);
        else return { status: state.purchase, entitlement: null };
      }
      return resultOf(productId, entitlement());
    },

    async restore() {
      await reach('restore');
      return entitlement().productId ? entitlement() : null;
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getEntitlement: () => reach('getEntitlement').then(entitlement),
    openManage: () => reach('openManage'),
  };
}
