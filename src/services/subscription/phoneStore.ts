import maxBy from 'lodash/maxBy';

import type { StoreBilling, StoreOffer, StorePurchase } from '../../../modules/store-billing/types';
import type { Clock } from '../clock';
import { noEntitlement } from './entitlement';
import { bestOffer, plansOf } from './offers';
import { periodOf, PRODUCT_IDS } from './products';
import type { Entitlement, PurchaseResult, SubscriptionService } from './service';
import { withTimeout } from './timeout';

const FAILED: PurchaseResult = { status: 'failed', entitlement: null };

const endOf = ({ graceEndsAt, expiresAt }: StorePurchase) => graceEndsAt ?? expiresAt;

function newestIn(state: StorePurchase['state'], purchases: readonly StorePurchase[]): StorePurchase | undefined {
  const ours = purchases.filter((purchase) => purchase.state === state && periodOf(purchase.productId));
  return maxBy(ours, ({ purchasedAt }) => purchasedAt);
}

function entitlementOf(purchase: StorePurchase, checkedAt: Date): Entitlement {
  const end = endOf(purchase);
  return {
    active: true,
    productId: purchase.productId,
    expiresAt: end ? new Date(end).toISOString() : null,
    checkedAt: checkedAt.toISOString(),
  };
}

/** Sells through the App Store or Google Play. The native module reports, and every decision is made here. */
export function phoneStore(billing: StoreBilling, clock: Clock): SubscriptionService {
  let openSheet: Promise<PurchaseResult> | undefined;

  /** Play refunds what is not acknowledged in three days. A failure stays unfinished, so every later read retries. */
  function finishPaid(purchases: readonly StorePurchase[]): void {
    for (const { id, state, isFinished } of purchases) {
      if (!isFinished && (state === 'active' || state === 'ended')) billing.finish(id).catch(() => undefined);
    }
  }

  async function readPurchases(): Promise<StorePurchase[]> {
    const purchases = await billing.getPurchases();
    finishPaid(purchases);
    return purchases;
  }

  /** Offline, both stores answer from their own caches and do not say so. This rejects unless the store is in reach. */
  async function reachStore(): Promise<StoreOffer[]> {
    if (!(await billing.isOnline())) throw new Error('The phone is offline.');
    const offers = await billing.getOffers(Object.values(PRODUCT_IDS));
    if (offers.length === 0) throw new Error('The store lists none of the plans.');
    return offers;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const readOwned = async () => newestIn('active', await readPurchases());
    // A "no" counts only if it is read after the store was reached, by when a renewal may have come in.
    const owned = (await readOwned()) ?? (await reachStore().then(readOwned));
    if (!owned) return noEntitlement(clock());
    // An end date that the store has signed is as good offline as online.
    if ((endOf(owned) ?? 0) > clock().getTime()) return entitlementOf(owned, clock());
    // Play's cache may say "owned" for ever. Out of reach, that vouches only for the day of the purchase.
    const checkedAt = await reachStore().then(clock, () => new Date(owned.purchasedAt));
    return entitlementOf(owned, checkedAt);
  }

  function resultOf(purchases: readonly StorePurchase[]): PurchaseResult | undefined {
    const owned = newestIn('active', purchases);
    if (owned) return { status: 'success', entitlement: entitlementOf(owned, clock()) };
    return newestIn('pending', purchases) && { status: 'pending', entitlement: null };
  }

  async function pay({ productId, token }: StoreOffer): Promise<PurchaseResult> {
    const { outcome, purchases } = await billing.purchase(productId, token);
    if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome, entitlement: null };
    finishPaid(purchases);
    return resultOf(purchases) ?? resultOf(await readPurchases()) ?? FAILED;
  }

  // A renewal or an approval can arrive at any time, and must be finished even if no screen is asking.
  billing.addListener('onPurchasesChanged', () => void readPurchases().catch(() => undefined));

  return {
    getEntitlement,
    getPlans: async () => plansOf(await reachStore()),
    openManage: () => billing.openManage(),

    async purchase(productId) {
      // The timeout keeps a payment sheet from rising long after the user has given up.
      const [offers, purchases] = await withTimeout(Promise.all([reachStore(), readPurchases()]));
      // Play would sell the second plan to someone who holds the first.
      const earlier = resultOf(purchases);
      if (earlier) return earlier;
      const offer = bestOffer(offers, productId);
      if (!offer) return FAILED;
      openSheet ??= pay(offer)
        .catch(() => FAILED)
        .finally(() => (openSheet = undefined));
      return openSheet;
    },

    async restore() {
      await billing.sync();
      const entitlement = await getEntitlement();
      return entitlement.active ? entitlement : null;
    },
  };
}
