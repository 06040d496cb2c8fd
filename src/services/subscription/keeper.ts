import type { Clock } from '../clock';
import type { EntitlementCache } from './cache';
import { isOlderYes, noEntitlement, standingOf, type Standing } from './entitlement';
import type { Entitlement, PurchaseResult, SubscriptionService } from './service';
import { withTimeout } from './timeout';

export type PurchaseOutcome = PurchaseResult['status'] | 'unreachable';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unreachable';

/** Holds the store's latest answer, in memory and in the cache. None of its calls rejects. */
export interface EntitlementKeeper {
  subscribe(listener: () => void): () => void;
  entitlement(): Entitlement | undefined;
  standing(): Standing;
  /** Resolves once the store has answered, failed or timed out. An answer that comes later is still taken. */
  refresh(): Promise<void>;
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

  function hold(entitlement: Entitlement): void {
    held = entitlement;
    listeners.forEach((listener) => listener());
  }

  function accept(answer: Entitlement, turn = ++lastTurn): void {
    if (turn < heldTurn || (held && isOlderYes(answer, held, clock()))) return;
    const isStillNo = !answer.active && held?.active === false;
    heldTurn = turn;
    if (isStillNo) return;
    hold(answer);
    // If this fails, the answer still serves this launch, and the next one asks the store again.
    cache.save(answer).catch(() => undefined);
  }

  async function askCacheThenStore(): Promise<void> {
    const turn = ++lastTurn;
    const cached = await cache.read().catch(() => undefined);
    if (cached && !held) hold(cached);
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
        const entitlement = await store.restore();
        accept(entitlement ?? noEntitlement(clock()));
        if (!entitlement) return 'nothingToRestore';
        return standing() === 'active' ? 'restored' : 'unreachable';
      } catch {
        return 'unreachable';
      }
    },
  };
}
