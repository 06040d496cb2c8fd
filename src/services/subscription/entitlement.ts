import dayjs, { type Dayjs } from 'dayjs';

import { LONGEST_TRIAL_DAYS, periodOf } from './products';
import type { Entitlement, Hold } from './service';

export const OFFLINE_DAYS = 7;

/** `unknown` has never heard from the store. `unverified` was active, but has not heard for too long. */
export type Standing = 'unknown' | 'none' | Hold | 'active' | 'unverified';

export function noEntitlement(now: Date): Entitlement {
  return { active: false, productId: null, expiresAt: null, checkedAt: now.toISOString() };
}

export function onHold(hold: Hold, productId: string, now: Date): Entitlement {
  return { ...noEntitlement(now), productId, hold };
}

/** Where the store gives no date: the end of the trial, or of the paid period, in which it last vouched for the plan. */
function periodEnd({ productId, checkedAt, purchasedAt, trialDays = LONGEST_TRIAL_DAYS }: Entitlement): Dayjs {
  const period = periodOf(productId) ?? 'month';
  // Stored format 1 has no time of purchase.
  if (!purchasedAt) return dayjs(checkedAt).add(1, period);
  const firstBill = dayjs(purchasedAt).add(trialDays, 'day');
  if (trialDays > 0 && firstBill.isAfter(checkedAt)) return firstBill;
  return firstBill.add(dayjs(checkedAt).diff(firstBill, period) + 1, period);
}

function paidUntil(entitlement: Entitlement): Dayjs {
  const { expiresAt, checkedAt } = entitlement;
  if (expiresAt === null) return periodEnd(entitlement);
  // A store may vouch for a subscription past its date, while it tries a failed payment again.
  return dayjs(expiresAt).isAfter(checkedAt) ? dayjs(expiresAt) : dayjs(checkedAt);
}

export function standingOf(entitlement: Entitlement | undefined, now: Date): Standing {
  if (!entitlement) return 'unknown';
  const { active, hold, expiresAt } = entitlement;
  if (active) return paidUntil(entitlement).add(OFFLINE_DAYS, 'day').isBefore(now) ? 'unverified' : 'active';
  const hasLapsed = expiresAt !== null && dayjs(expiresAt).isBefore(now);
  return hold && !hasLapsed ? hold : 'none';
}

/**
 * Whether a "yes" is older than the one that is held, as one from a store's own cache may be. An answer dated this very
 * minute is never the older: if the held one seems later, the clock has been set back since.
 */
function isOlderYes(answer: Entitlement, held: Entitlement, now: Date): boolean {
  const answeredAt = dayjs(answer.checkedAt);
  const isFresh = answeredAt.diff(now, 'minute') === 0;
  return answer.active && held.active && !isFresh && answeredAt.isBefore(held.checkedAt);
}

/** What to keep once the store has answered. It is `held` itself where the answer tells nothing new. */
export function reconcile(answer: Entitlement, held: Entitlement, now: Date): Entitlement {
  if (isOlderYes(answer, held, now)) return held;
  if (answer.productId) return answer.productId === held.productId ? { trialDays: held.trialDays, ...answer } : answer;

  const standing = standingOf(held, now);
  // A request with a date to lapse on is one that the store does not list, so a "no" says nothing of it.
  const isUnlisted = standing === 'pending' && held.expiresAt !== null;
  return standing === 'none' || isUnlisted ? held : answer;
}
