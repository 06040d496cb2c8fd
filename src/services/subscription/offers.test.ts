import { plansOf } from './offers';
import { PRODUCT_IDS } from './products';

const paid = (price) => ({ price, isFree: false, period: 'P1M', cycles: 0 });
const free = (period, cycles = 1) => ({ price: 'Free', isFree: true, period, cycles });
const offer = (phases, more) => ({ productId: PRODUCT_IDS.month, token: '', isEligible: true, phases, ...more });
const PLAIN = offer([paid('R$ 14,90')]);

it('lists the yearly plan first, each at the store’s own price', () => {
  expect(plansOf([PLAIN, offer([paid('R$ 99,90')], { productId: PRODUCT_IDS.year })])).toEqual([
    { productId: PRODUCT_IDS.year, period: 'year', trialDays: null, price: 'R$ 99,90' },
    { productId: PRODUCT_IDS.month, period: 'month', trialDays: null, price: 'R$ 14,90' },
  ]);
});

it.each([
  ['P3D', 1, 3],
  ['P1W', 1, 7],
  ['P1W', 2, 14],
  ['P4W2D', 1, 30],
  ['P1M', 1, 30],
])('counts a trial of %s, %i times, as %i days', (period, cycles, trialDays) => {
  const [plan] = plansOf([PLAIN, offer([free(period, cycles), paid('R$ 14,90')])]);
  expect(plan).toMatchObject({ trialDays, price: 'R$ 14,90' });
});

it('offers no trial to a user who is not eligible', () => {
  const [plan] = plansOf([offer([free('P1W'), paid('R$ 14,90')], { isEligible: false }), PLAIN]);
  expect(plan.trialDays).toBeNull();
});

it('passes over an offer whose terms the paywall cannot state', () => {
  const [plan] = plansOf([offer([free('P1W'), paid('R$ 4,90'), paid('R$ 14,90')]), PLAIN]);
  expect(plan.trialDays).toBeNull();
});
