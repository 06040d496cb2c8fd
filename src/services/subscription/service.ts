export type Period = 'month' | 'year';

export interface Plan {
  productId: string;
  period: Period;
  /** Null unless the store says that this user may take the trial. */
  trialDays: number | null;
  /** As the store writes it, in the user's currency. */
  price: string;
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
  /** Null where the store gives no date, as Google Play never does. */
  expiresAt: string | null;
  /** When the store last vouched for this answer. */
  checkedAt: string;
}

export type PurchaseResult =
  | { status: 'success'; entitlement: Entitlement }
  // `pending` waits for a parent's approval or a slow payment. `getEntitlement` reports it once it is paid.
  | { status: 'cancelled' | 'failed' | 'pending'; entitlement: null };

/** All that the app knows of billing. A call rejects if the store cannot be reached, which is never a "no". */
export interface SubscriptionService {
  getPlans(): Promise<Plan[]>;
  /** Stays open for as long as the store's payment sheet does. */
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
}
