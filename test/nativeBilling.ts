import { PRODUCT_IDS } from '../src/services/subscription/products';

const paid = (price, period) => ({ price, isFree: false, period, cycles: 0 });
const free = (period) => ({ price: 'Free', isFree: true, period, cycles: 1 });

export const offersFor = (isEligible) => [
  { productId: PRODUCT_IDS.month, token: 'plain', isEligible: true, phases: [paid('£2.49', 'P1M')] },
  { productId: PRODUCT_IDS.month, token: 'trial', isEligible, phases: [free('P1W'), paid('£2.49', 'P1M')] },
  { productId: PRODUCT_IDS.year, token: 'plain', isEligible: true, phases: [paid('£19.99', 'P1Y')] },
  { productId: PRODUCT_IDS.year, token: 'trial', isEligible, phases: [free('P2W'), paid('£19.99', 'P1Y')] },
];

/**
 * Stands in for modules/store-billing. The account has `held`, and a payment sheet ends in `outcome` and adds `bought`
 * to it. A test changes these with `set`, or with `announce` where the store would raise its event.
 */
export function nativeBilling(start = {}) {
  const state = { held: [], online: true, eligible: true, outcome: 'completed', bought: [], ...start };
  const listeners = new Set();
  const set = (change) => Object.assign(state, change);

  return {
    set,
    announce(change) {
      set(change);
      listeners.forEach((listener) => listener());
    },

    isOnline: jest.fn(async () => state.online),
    getOffers: jest.fn(async () => offersFor(state.eligible)),
    getPurchases: jest.fn(async () => state.held),
    purchase: jest.fn(async () => {
      set({ held: [...state.held, ...state.bought] });
      return { outcome: state.outcome, purchases: state.bought };
    }),
    finish: jest.fn(async () => undefined),
    sync: jest.fn(async () => undefined),
    openManage: jest.fn(async () => undefined),
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
