import { entitlementCache } from '../src/services/subscription/cache';
import { standingOf } from '../src/services/subscription/entitlement';
import { PRODUCT_IDS } from '../src/services/subscription/products';
import { storeInState } from './storeStates';

const clock = () => new Date('2027-06-01T12:00Z');

it('starts as a new user who may take a trial', async () => {
  const store = storeInState(undefined, clock);
  expect(await store.getEntitlement()).toMatchObject({ active: false });
  expect(await store.getPlans()).toMatchObject([{ trialDays: 14 }, { trialDays: 7 }]);
});

it('keeps a trial across a reload', async () => {
  await storeInState(undefined, clock).purchase(PRODUCT_IDS.month);
  expect(await storeInState(undefined, clock).getEntitlement()).toMatchObject({
    expiresAt: '2027-06-08T12:00:00.000Z',
  });
});

it('takes a state’s name in any case', async () => {
  expect(await storeInState('Subscribed', clock).getEntitlement()).toMatchObject({ active: true });
});

it('gives the app a cache that is too old in the unverified state', async () => {
  storeInState('unverified', clock);
  expect(standingOf(await entitlementCache().read(), clock())).toBe('unverified');
});

it('lists the states when given one that does not exist', () => {
  expect(() => storeInState('paid', clock)).toThrow(/^"paid" is not a state .* new, subscribed, /);
});
