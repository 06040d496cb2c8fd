export type Period = 'month' | 'year';

export interface Plan {
  productId: string;
  period: Period;
  /** Null unless the store says that this user may take the trial. */
  trialDays: number | null;
  /** As the store writes it, in the user's currency. */
  price: string;
}

/** `pending` awaits a parent's approval or a slow payment. `suspended` is paused, or its renewal was not paid. */
export const HOLDS = ['pending', 'suspended'] as const;
export type Hold = (typeof HOLDS)[number];

export interface Entitlement {
  active: boolean;
  productId: string | null;
  /** When the paid period ends, or a hold lapses. Null where the store gives no date, as Google Play never does. */
  expiresAt: string | null;
  /** When the store last vouched for this answer. */
  checkedAt: string;
  /** Why a plan that the user has ordered opens nothing for now. */
  hold?: Hold;
  /** With the trial, it tells when a period ends that has no date. */
  purchasedAt?: string;
  /** 0 for none. No store reports it afterwards, so it is known only on the phone that made the purchase. */
  trialDays?: number;
}

export type PurchaseResult =
  // `hasOtherPlan` and `suspended` sold nothing, and give the plan that stood in the way.
  | { status: 'success' | 'hasOtherPlan' | Hold; entitlement: Entitlement }
  | { status: 'cancelled' | 'failed'; entitlement: null };

/** All that the app knows of billing. A call rejects if the store cannot be reached, which is never a "no". */
export interface SubscriptionService {
  getPlans(): Promise<Plan[]>;
  /** Stays open for as long as the store's payment sheet does. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Null if the account has no plan, not even one on hold. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
  /** Tells of an approval, renewal or refund that arrives unasked, until the function that it returns is called. */
  onChange(listener: () => void): () => void;
}
