import dayjs from 'dayjs';

import {
  UNREACHABLE,
  type StoreBilling,
  type StoreOffer,
  type StorePurchase,
} from '../../../modules/store-billing/types';
import type { Clock } from '../clock';
import { noEntitlement, onHold } from './entitlement';
import { bestOffer, plansOf, trialDaysOf } from './offers';
import { PRODUCT_IDS } from './products';
import { entitlementIn, resultOf, type Purchased } from './purchases';
import type { Entitlement, PurchaseResult, SubscriptionService } from './service';
import { withTimeout } from './timeout';

const FAILED: PurchaseResult = { status: 'failed', entitlement: null };

/** The App Store lists no request that awaits a parent, and tells of no refusal. It drops a request after this long. */
const ASK_TO_BUY_HOURS = 24;

/** Sells through the App Store or Google Play. The native module reports, and every decision is made here. */
export function phoneStore(billing: StoreBilling, clock: Clock): SubscriptionService {
  let openSheet: Promise<PurchaseResult> | undefined;

  /** Play refunds what is not acknowledged in three days. A failure stays unfinished, so every later read retries. */
  function finishPaid(purchases: readonly StorePurchase[]): void {
    for (const { id, state, isFinished } of purchases) {
      if (!isFinished && (state === 'active' || state === 'ended')) billing.finish(id).catch(() => undefined);
    }
  }

  async function readEntitlement(): Promise<Purchased | undefined> {
    const purchases = await billing.getPurchases();
    finishPaid(purchases);
    return entitlementIn(purchases, clock());
  }

  /** Offline, both stores answer from their own caches and do not say so. This rejects unless the store is in reach. */
  async function reachStore(): Promise<StoreOffer[]> {
    if (!(await billing.isOnline())) throw new Error('The phone is offline.');
    const offers = await billing.getOffers(Object.values(PRODUCT_IDS));
    if (plansOf(offers).length === 0) throw new Error('The store lists none of the plans.');
    return offers;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const found = await readEntitlement();
    if (!found?.active) {
      // A "no" counts only if it is read after the store was reached, by when a renewal may have come in.
      return (await reachStore().then(readEntitlement)) ?? noEntitlement(clock());
    }
    // An end date that the store has signed is as good offline as online.
    if (found.expiresAt && dayjs(found.expiresAt).isAfter(clock())) return found;
    // Play's cache may say "owned" for ever. Out of reach, that vouches only for the day of the purchase.
    return reachStore().then(
      () => found,
      () => ({ ...found, checkedAt: found.purchasedAt }),
    );
  }

  async function pay(offer: StoreOffer): Promise<PurchaseResult> {
    const { productId, token } = offer;
    const { outcome, purchases } = await billing.purchase(productId, token);
    if (outcome === 'cancelled') return { status: outcome, entitlement: null };
    if (outcome === 'pending') {
      const expiresAt = dayjs(clock()).add(ASK_TO_BUY_HOURS, 'hour').toISOString();
      return resultOf(productId, { ...onHold('pending', productId, clock()), expiresAt });
    }
    finishPaid(purchases);
    const sold = entitlementIn(purchases, clock());
    if (sold) return resultOf(productId, { ...sold, trialDays: trialDaysOf(offer) });
    const owned = await readEntitlement();
    return owned ? resultOf(productId, owned) : FAILED;
  }

  return {
    getEntitlement,
    getPlans: async () => plansOf(await reachStore()),
    openManage: () => billing.openManage(),

    onChange(listener) {
      const subscription = billing.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },

    async purchase(productId) {
      // The timeout keeps a payment sheet from rising long after the user has given up.
      const [offers, earlier] = await withTimeout(Promise.all([reachStore(), readEntitlement()]));
      // Play would sell the second plan to someone who holds the first, and bill for both.
      if (earlier) return resultOf(productId, earlier);
      const offer = bestOffer(offers, productId);
      if (!offer) return FAILED;
      openSheet ??= pay(offer)
        .catch((error: { code?: string }) => (error.code === UNREACHABLE ? Promise.reject(error) : FAILED))
        .finally(() => (openSheet = undefined));
      return openSheet;
    },

    async restore() {
      await billing.sync();
      const entitlement = await getEntitlement();
      return entitlement.productId ? entitlement : null;
    },
  };
}
