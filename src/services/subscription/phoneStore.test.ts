import { nativeBilling, offersFor } from '../../../test/nativeBilling';
import { standingOf } from './entitlement';
import { phoneStore } from './phoneStore';
import { PRODUCT_IDS } from './products';

const NOW = new Date('2027-06-10T12:00Z');
const inDays = (days) => NOW.getTime() + days * 86_400_000;
const iso = (time) => new Date(time).toISOString();

const onPlay = (more) => ({
  id: 'first',
  productId: PRODUCT_IDS.month,
  state: 'active',
  isFinished: true,
  purchasedAt: inDays(-200),
  ...more,
});
const onAppStore = (more) => onPlay({ expiresAt: inDays(20), ...more });

function start(state) {
  const billing = nativeBilling(state);
  return { billing, store: phoneStore(billing, () => NOW) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the entitlement', () => {
  it('takes the App Store’s signed date with no network', async () => {
    const { store } = start({ held: [onAppStore()], online: false });
    expect(await store.getEntitlement()).toMatchObject({ active: true, expiresAt: iso(inDays(20)) });
  });

  it('runs to the end of billing grace', async () => {
    const { store } = start({ held: [onAppStore({ expiresAt: inDays(-10), graceEndsAt: inDays(6) })] });
    expect(await store.getEntitlement()).toMatchObject({ active: true, expiresAt: iso(inDays(6)) });
  });

  it('is checked now, with no expiry, when Play is in reach', async () => {
    const { store } = start({ held: [onPlay()] });
    expect(await store.getEntitlement()).toMatchObject({ active: true, expiresAt: null, checkedAt: iso(NOW) });
  });

  it('is not extended by Play’s offline cache', async () => {
    const { store } = start({ held: [onPlay()], online: false });
    expect(standingOf(await store.getEntitlement(), NOW)).toBe('unverified');
  });

  it('takes a recent purchase from Play’s offline cache', async () => {
    const { store } = start({ held: [onPlay({ purchasedAt: inDays(-1) })], online: false });
    expect(standingOf(await store.getEntitlement(), NOW)).toBe('active');
  });

  it('sees a renewal that comes in while the store is being reached', async () => {
    const { billing, store } = start({ held: [onAppStore()] });
    billing.getPurchases.mockResolvedValueOnce([]);
    expect(await store.getEntitlement()).toMatchObject({ active: true });
  });

  it('is a no when the store is in reach and holds nothing', async () => {
    expect(await start().store.getEntitlement()).toMatchObject({ active: false });
  });

  it('is not a no when an offline cache holds nothing', async () => {
    await expect(start({ online: false }).store.getEntitlement()).rejects.toThrow('offline');
  });

  it('is not a no when the network does not lead to the store', async () => {
    const { store, billing } = start();
    billing.getOffers.mockRejectedValue(new Error('NETWORK_ERROR'));
    await expect(store.getEntitlement()).rejects.toThrow('NETWORK_ERROR');
  });

  it('is not a no when the store lists no plans either', async () => {
    const { store, billing } = start();
    billing.getOffers.mockResolvedValue([]);
    await expect(store.getEntitlement()).rejects.toThrow('none of the plans');
  });

  it.each([
    { state: 'pending' },
    { state: 'suspended' },
    { state: 'ended' },
    { state: 'unverified' },
    { productId: 'another' },
  ])('is not given by a purchase with %j', async (flaw) => {
    expect(await start({ held: [onAppStore(flaw)] }).store.getEntitlement()).toMatchObject({ active: false });
  });
});

describe('finishing', () => {
  const unfinished = onPlay({ isFinished: false });

  it('follows a purchase at once', async () => {
    const { store, billing } = start({ bought: [unfinished] });
    await store.purchase(PRODUCT_IDS.month);
    expect(billing.finish).toHaveBeenCalledWith('first');
  });

  it('does not spoil a purchase when it fails', async () => {
    const { store, billing } = start({ bought: [unfinished] });
    billing.finish.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
    expect(await store.purchase(PRODUCT_IDS.month)).toMatchObject({ status: 'success' });
  });

  it('is tried again at the next launch', async () => {
    const { store, billing } = start({ held: [unfinished] });
    billing.finish.mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));
    await store.getEntitlement();
    await phoneStore(billing, () => NOW).getEntitlement();
    expect(billing.finish.mock.calls).toEqual([['first'], ['first']]);
  });

  it('leaves out what is pending, unverified or already finished', async () => {
    const others = ['pending', 'unverified', 'ended'].map((state) => ({ ...unfinished, id: state, state }));
    const { store, billing } = start({ held: [onPlay(), ...others] });
    await store.getEntitlement();
    expect(billing.finish.mock.calls).toEqual([['ended']]);
  });
});

describe('a purchase', () => {
  it('buys the offer that has the trial', async () => {
    const { store, billing } = start();
    await store.purchase(PRODUCT_IDS.month);
    expect(billing.purchase).toHaveBeenCalledWith(PRODUCT_IDS.month, 'trial');
  });

  it.each([
    ['cancelled', 'the sheet is closed', { outcome: 'cancelled' }],
    ['pending', 'a parent must approve it', { outcome: 'pending' }],
    ['pending', 'Play awaits the money', { bought: [onPlay({ state: 'pending' })] }],
    ['failed', 'its signature is bad', { bought: [onAppStore({ state: 'unverified' })] }],
  ])('is %s when %s', async (status, _, sheet) => {
    const result = await start(sheet).store.purchase(PRODUCT_IDS.month);
    expect(result.status).toBe(status);
    expect(result.entitlement?.active).toBeFalsy();
  });

  it('fails when the store refuses it', async () => {
    const { store, billing } = start();
    billing.purchase.mockRejectedValue(new Error('BILLING_UNAVAILABLE'));
    expect(await store.purchase(PRODUCT_IDS.month)).toMatchObject({ status: 'failed' });
  });

  it('succeeds when the sheet says that the product is already owned', async () => {
    const { store, billing } = start({ outcome: 'alreadyOwned', held: [onPlay()] });
    billing.getPurchases.mockResolvedValueOnce([]);
    expect(await store.purchase(PRODUCT_IDS.month)).toMatchObject({ status: 'success' });
  });

  it.each([
    ['active', 'hasOtherPlan'],
    ['suspended', 'suspended'],
    ['pending', 'pending'],
  ])('sells no second plan beside one that is %s', async (state, status) => {
    const { store, billing } = start({ held: [onPlay({ state })] });
    expect(await store.purchase(PRODUCT_IDS.year)).toMatchObject({ status });
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('is no success when the sheet hands back the other plan', async () => {
    const { store } = start({ bought: [onAppStore()] });
    expect(await store.purchase(PRODUCT_IDS.year)).toMatchObject({ status: 'hasOtherPlan' });
  });

  it('joins a sheet that is still open, however long it stays', async () => {
    const { store, billing } = start();
    const sold = { outcome: 'completed', purchases: [onPlay()] };
    billing.purchase.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 120_000, sold)));
    const results = Promise.all([store.purchase(PRODUCT_IDS.month), store.purchase(PRODUCT_IDS.year)]);
    await jest.runAllTimersAsync();
    expect(await results).toMatchObject([{ status: 'success' }, { status: 'success' }]);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('raises no sheet once the wait for the store has timed out', async () => {
    const { store, billing } = start();
    billing.getOffers.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 20_000, offersFor(true))));
    const timesOut = expect(store.purchase(PRODUCT_IDS.month)).rejects.toThrow('in time');
    await jest.runAllTimersAsync();
    await timesOut;
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});

describe('a restore', () => {
  it('finds what the store sends again', async () => {
    const { store, billing } = start();
    billing.sync.mockImplementation(async () => billing.getPurchases.mockResolvedValue([onAppStore()]));
    expect(await store.restore()).toMatchObject({ active: true });
  });

  it('gives nothing where there is no subscription', async () => {
    expect(await start().store.restore()).toBeNull();
  });
});
