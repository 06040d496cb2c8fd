import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import maxBy from 'lodash/maxBy';

import type { StoreOffer } from '../../../modules/store-billing/types';
import { PERIODS, PRODUCT_IDS } from './products';
import type { Plan } from './service';

dayjs.extend(duration);

export function trialDaysOf({ phases: [first] }: StoreOffer): number {
  return first?.isFree ? Math.round(dayjs.duration(first.period).asDays() * first.cycles) : 0;
}

/** The paywall states a free trial and one price, so an offer with any other terms is not sold. */
const hasPlainTerms = ({ phases }: StoreOffer) => phases.slice(0, -1).every(({ isFree }) => isFree);

/** The longest trial that this user may take, or else the plain price. */
export function bestOffer(offers: readonly StoreOffer[], productId: string): StoreOffer | undefined {
  const open = offers.filter((offer) => offer.productId === productId && offer.isEligible && hasPlainTerms(offer));
  return maxBy(open, trialDaysOf);
}

export function plansOf(offers: readonly StoreOffer[]): Plan[] {
  return PERIODS.flatMap((period) => {
    const offer = bestOffer(offers, PRODUCT_IDS[period]);
    const price = offer?.phases.at(-1)?.price;
    return offer && price ? [{ productId: offer.productId, period, trialDays: trialDaysOf(offer) || null, price }] : [];
  });
}
