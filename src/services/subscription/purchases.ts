import maxBy from 'lodash/maxBy';

import type { StorePurchase } from '../../../modules/store-billing/types';
import { onHold } from './entitlement';
import { periodOf } from './products';
import { HOLDS, type Entitlement, type PurchaseResult } from './service';

export type Purchased = Entitlement & { purchasedAt: string };

const timestamp = (time: number) => new Date(time).toISOString();

/** What these purchases come to: the newest plan that is active, or else the newest on hold. */
export function entitlementIn(purchases: readonly StorePurchase[], now: Date): Purchased | undefined {
  for (const state of ['active', ...HOLDS] as const) {
    const ours = purchases.filter((purchase) => purchase.state === state && periodOf(purchase.productId));
    const newest = maxBy(ours, 'purchasedAt');
    if (!newest) continue;

    const { productId } = newest;
    const purchasedAt = timestamp(newest.purchasedAt);
    if (state !== 'active') return { ...onHold(state, productId, now), purchasedAt };
    const end = newest.graceEndsAt ?? newest.expiresAt;
    return {
      active: true,
      productId,
      expiresAt: end ? timestamp(end) : null,
      checkedAt: now.toISOString(),
      purchasedAt,
    };
  }
  return undefined;
}

/** What has come of an order for a product, given what the account now holds. */
export function resultOf(productId: string, entitlement: Entitlement): PurchaseResult {
  if (entitlement.hold) return { status: entitlement.hold, entitlement };
  return { status: entitlement.productId === productId ? 'success' : 'hasOtherPlan', entitlement };
}
