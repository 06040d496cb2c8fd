import type { Clock } from '../clock';
import type { EntitlementCache } from './cache';
import { noEntitlement, reconcile, standingOf, type Standing } from './entitlement';
import type { Entitlement, Hold, PurchaseResult, SubscriptionService } from './service';
import { withTimeout } from './timeout';

export type PurchaseOutcome = PurchaseResult['status'] | 'unreachable';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | Hold | 'unreachable';

const RESTORE_OUTCOMES: Record<Standing, RestoreOutcome> = {
  active: 'restored',
  none: 'nothingToRestore',
  pending: 'pending',
  suspended: 'suspended',
  unverified: 'unreachable',
  unknown: 'unreachable',
};

/** Holds the store's latest answer, in memory and in the cache. None of its calls rejects. */
export interface EntitlementKeeper {
  subscribe(listener: () => void): () => void;
  entitlement(): Entitlement | undefined;
  standing(): Standing;
  /** Resolves once the store has answered, failed or timed out. An answer that comes later is still taken. */
  refresh(): Promise<void>;
  /** Takes each change that the store announces, until the function that it returns is called. */
  follow(): () => void;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
}

export function entitlementKeeper(
  store: SubscriptionService,
  cache: EntitlementCache,
  clock: Clock,
): EntitlementKeeper {
  const listeners = new Set<() => void>();
  let held: Entitlement | undefined;
  let refreshing: Promise<void> | undefined;
  // Answers are ordered by turn, so that a slow "no" cannot undo a purchase made while it was on its way.
  let lastTurn = 0;
  let heldTurn = 0;

  const standing = () => standingOf(held, clock());

  function keep(entitlement: Entitlement): void {
    held = entitlement;
    listeners.forEach((listener) => listener());
  }

  function accept(answer: Entitlement, turn = ++lastTurn): void {
    if (turn < heldTurn) return;
    heldTurn = turn;
    const next = held ? reconcile(answer, held, clock()) : answer;
    if (next === held) return;
    keep(next);
    // If this fails, the answer still serves this launch, and the next one asks the store again.
    cache.save(next).catch(() => undefined);
  }

  async function askCacheThenStore(): Promise<void> {
    const turn = ++lastTurn;
    const cached = await cache.read().catch(() => undefined);
    if (cached && !held) keep(cached);
    accept(await store.getEntitlement(), turn);
  }

  return {
    standing,
    entitlement: () => held,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    refresh() {
      refreshing ??= withTimeout(askCacheThenStore())
        // A store that cannot be reached has not said no, so what is held stands.
        .catch(() => undefined)
        .finally(() => (refreshing = undefined));
      return refreshing;
    },

    // It joins no refresh that is under way, since that may have been answered before the change.
    follow: () => store.onChange(() => void askCacheThenStore().catch(() => undefined)),

    async purchase(productId) {
      try {
        const { status, entitlement } = await store.purchase(productId);
        if (entitlement) accept(entitlement);
        return status;
      } catch {
        return 'unreachable';
      }
    },

    async restore() {
      try {
        accept((await store.restore()) ?? noEntitlement(clock()));
        return RESTORE_OUTCOMES[standing()];
      } catch {
        return 'unreachable';
      }
    },
  };
}
