import type { Period } from './service';

/** In the paywall's order. */
export const PERIODS: readonly Period[] = ['year', 'month'];

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Period, string> = {
  year: 'app.hodie.missal.yearly',
  month: 'app.hodie.missal.monthly',
};

/** Stands for a trial whose length is not known, as on a second phone. No trial set in the stores may be longer. */
export const LONGEST_TRIAL_DAYS = 31;

export function periodOf(productId: string | null): Period | undefined {
  return PERIODS.find((period) => PRODUCT_IDS[period] === productId);
}
