import type { Period } from './service';

/** In the paywall's order. */
export const PERIODS: readonly Period[] = ['year', 'month'];

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Period, string> = {
  year: 'app.hodie.missal.yearly',
  month: 'app.hodie.missal.monthly',
};

export function periodOf(productId: string | null): Period | undefined {
  return PERIODS.find((period) => PRODUCT_IDS[period] === productId);
}
