import { fakeStore } from '../../../dev/fakeStore';
import { settableClock } from '../../../dev/settableClock';
import { noEntitlement } from './entitlement';
import { entitlementKeeper } from './keeper';
import { PRODUCT_IDS } from './products';

const SUBSCRIBER = { subscription: { period: 'month' } };
const yesOn = (day) => ({
  active: true,
  productId: PRODUCT_IDS.month,
  expiresAt: null,
  checkedAt: `${day}T00:00:00.000Z`,
});

function start(state, cached) {
  const clock = settableClock('2027-06-10');
  const store = fakeStore({ ...state, clock: clock.now });
  const cache = { read: jest.fn(async () => cached), save: jest.fn(async () => undefined) };
  return { clock, store, cache, keeper: entitlementKeeper(store, cache, clock.now) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('leaves the cache alone when the store cannot be reached', async () => {
  const { keeper, cache } = start({ offline: true }, yesOn('2027-06-01'));
  await keeper.refresh();
  await keeper.restore();
  expect(keeper.standing()).toBe('active');
  expect(cache.save).not.toHaveBeenCalled();
});

it('saves the later date of a renewal', async () => {
  const { keeper, cache, clock } = start({ subscription: { period: 'month', expiresAt: '2027-06-15T12:00:00.000Z' } });
  await keeper.refresh();
  clock.set('2027-06-17');
  await keeper.refresh();
  expect(cache.save).toHaveBeenLastCalledWith(expect.objectContaining({ expiresAt: '2027-07-15T12:00:00.000Z' }));
});

it('takes a refund even from a clock that has been set back', async () => {
  const { keeper } = start({}, yesOn('2037-01-01'));
  await keeper.refresh();
  expect(keeper.standing()).toBe('none');
});

it('replaces a check dated by a clock that ran years ahead', async () => {
  const { keeper, clock } = start(SUBSCRIBER, yesOn('2037-01-01'));
  await keeper.refresh();
  expect(keeper.entitlement().checkedAt).toBe(clock.now().toISOString());
});

it('does not let an older yes shorten a newer one', async () => {
  const { keeper, store } = start({}, yesOn('2027-06-01'));
  store.getEntitlement = async () => yesOn('2026-01-01');
  await keeper.refresh();
  expect(keeper.entitlement()).toEqual(yesOn('2027-06-01'));
});

it('keeps the newer yes when the clock is set back with no signal', async () => {
  const { keeper, store, clock } = start({}, yesOn('2027-06-01'));
  store.getEntitlement = async () => yesOn('2026-01-01');
  clock.set('2027-05-30');
  await keeper.refresh();
  expect(keeper.standing()).toBe('active');
});

it('does not call a subscription restored if it is too old to open anything', async () => {
  const { keeper, store } = start({});
  store.restore = async () => yesOn('2026-01-01');
  expect(await keeper.restore()).toBe('unreachable');
});

it('does not let a slow no undo a purchase', async () => {
  const { keeper, store, clock } = start({});
  store.getEntitlement = () => new Promise((resolve) => setTimeout(resolve, 5000, noEntitlement(clock.now())));
  void keeper.refresh();
  await keeper.purchase(PRODUCT_IDS.year);
  await jest.advanceTimersByTimeAsync(5000);
  expect(keeper.standing()).toBe('active');
});

it('takes an answer that comes after the timeout', async () => {
  const { keeper } = start({ ...SUBSCRIBER, latencyMs: 20_000 });
  void keeper.refresh();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(keeper.standing()).toBe('active');
});

it('asks the store once for two refreshes at a time', async () => {
  const { keeper, store } = start({});
  const asked = jest.spyOn(store, 'getEntitlement');
  await Promise.all([keeper.refresh(), keeper.refresh()]);
  expect(asked).toHaveBeenCalledTimes(1);
});

it.each(['read', 'save'])('lets a subscriber in when the cache fails to %s', async (call) => {
  const { keeper, cache } = start(SUBSCRIBER);
  cache[call].mockRejectedValue(new Error('The disk is full'));
  await keeper.refresh();
  expect(keeper.standing()).toBe('active');
});
