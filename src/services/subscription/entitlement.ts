import dayjs, { type Dayjs } from 'dayjs';

import { periodOf } from './products';
import type { Entitlement } from './service';

const OFFLINE_DAYS = 7;

/** `unknown` has never heard from the store. `unverified` was active, but has not heard for too long. */
export type Standing = 'unknown' | 'none' | 'active' | 'unverified';

export function noEntitlement(now: Date): Entitlement {
  return { active: false, productId: null, expiresAt: null, checkedAt: now.toISOString() };
}

function paidUntil({ productId, expiresAt, checkedAt }: Entitlement): Dayjs {
  if (expiresAt === null) return dayjs(checkedAt).add(1, periodOf(productId) ?? 'month');
  // A store may vouch for a subscription past its date, while it tries a failed payment again.
  return dayjs(expiresAt).isAfter(checkedAt) ? dayjs(expiresAt) : dayjs(checkedAt);
}

export function standingOf(entitlement: Entitlement | undefined, now: Date): Standing {
  if (!entitlement) return 'unknown';
  if (!entitlement.active) return 'none';
  return paidUntil(entitlement).add(OFFLINE_DAYS, 'day').isBefore(now) ? 'unverified' : 'active';
}

/**
 * Whether a "yes" is older than the one that is held, as one from a store's own cache may be. An answer dated this very
 * minute is never the older: if the held one seems later, the clock has been set back since.
 */
export function isOlderYes(answer: Entitlement, held: Entitlement, now: Date): boolean {
  const answeredAt = dayjs(answer.checkedAt);
  const isFresh = answeredAt.diff(now, 'minute') === 0;
  return answer.active && held.active && !isFresh && answeredAt.isBefore(held.checkedAt);
}
