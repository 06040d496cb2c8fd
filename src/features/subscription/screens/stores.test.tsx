// The whole app over the release's billing service. Only the Swift and the Kotlin are stood in for.
import { act, screen } from '@testing-library/react-native';

import { UNREACHABLE } from '../../../../modules/store-billing/types';
import { kill, launch, moveApp, tap, textOpens } from '../../../../test/app';
import { nativeBilling } from '../../../../test/nativeBilling';
import { prayer, SUBSCRIBE } from '../../../../test/paywall';
import { phoneStore } from '../../../services/subscription/phoneStore';
import { PRODUCT_IDS } from '../../../services/subscription/products';

const BOUGHT_AT = '2027-06-01T12:00';
const WAITING = /is waiting for approval/;

const plan = (period, state = 'active') => ({
  id: period,
  productId: PRODUCT_IDS[period],
  state,
  isFinished: false,
  purchasedAt: new Date(BOUGHT_AT).getTime(),
});

async function askForMass(billing, at = BOUGHT_AT) {
  jest.setSystemTime(new Date(at));
  await launch({ at, store: phoneStore(billing, () => new Date()) });
  await tap('Latin Mass');
  return billing;
}

async function subscribe(sheet) {
  const billing = await askForMass(nativeBilling(sheet));
  await tap(SUBSCRIBE);
  return billing;
}

async function openSettings() {
  await tap('Close');
  await tap('Settings', 'tab');
}

describe('a subscription that Play has suspended', () => {
  const suspended = { held: [plan('month', 'suspended')] };

  it('opens nothing, and no plan is offered beside it', async () => {
    await askForMass(nativeBilling(suspended));
    expect(screen.getByText(/is paused, or its last payment failed/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('is mended on the store’s own page', async () => {
    const billing = await askForMass(nativeBilling(suspended));
    billing.openManage.mockImplementation(async () => billing.set({ held: [plan('month')] }));
    await tap('Manage subscription');
    await moveApp('active');
    expect(await textOpens()).toBeOnTheScreen();
  });

  it('stops a sale even if the plans were already showing', async () => {
    const billing = await askForMass(nativeBilling());
    billing.set(suspended);
    await tap(SUBSCRIBE);
    expect(billing.purchase).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });

  it('shows in Settings', async () => {
    await askForMass(nativeBilling(suspended));
    await openSettings();
    expect(screen.getByText('On hold')).toBeOnTheScreen();
  });
});

it('tells the holder of the other plan that nothing was bought', async () => {
  const billing = await askForMass(nativeBilling());
  billing.set({ held: [plan('month')] });
  await tap(SUBSCRIBE);
  expect(screen.getByText(/nothing new was bought/)).toBeOnTheScreen();
  expect(await textOpens()).toBeOnTheScreen();
});

describe('a yearly plan on Play, taken on 1 June and then kept offline', () => {
  async function opensOffline(billing, at) {
    await kill();
    billing.set({ online: false });
    await askForMass(billing, at);
    await screen.findByRole('button', { name: /^(Bookmark|Try again)$/ });
    return prayer() !== null;
  }

  it('is open for its 14 days of trial and 7 more', async () => {
    const billing = await subscribe({ bought: [plan('year')] });
    await moveApp('active');
    expect(await opensOffline(billing, '2027-06-22T11:00')).toBe(true);
    expect(await opensOffline(billing, '2027-06-22T13:00')).toBe(false);
  });

  it('is open for the year if it had no trial', async () => {
    const billing = await subscribe({ bought: [plan('year')], eligible: false });
    expect(await opensOffline(billing, '2028-06-08T11:00')).toBe(true);
  });

  it('is open for the year once Play has vouched for it after the trial', async () => {
    const billing = await subscribe({ bought: [plan('year')] });
    await kill();
    await askForMass(billing, '2027-06-16T12:00');
    expect(await opensOffline(billing, '2028-06-22T11:00')).toBe(true);
    expect(await opensOffline(billing, '2028-06-22T13:00')).toBe(false);
  });
});

const SLOW_PAYMENT = { bought: [plan('year', 'pending')] };
const ASK_TO_BUY = { outcome: 'pending' };

describe.each([
  ['a slow payment on Play', SLOW_PAYMENT],
  ['a request to a parent on the App Store', ASK_TO_BUY],
])('%s', (_, sheet) => {
  it('is still waiting after Restore', async () => {
    await subscribe(sheet);
    await tap('Restore purchases');
    expect(screen.getByRole('alert')).toHaveTextContent(WAITING);
  });

  it('is still waiting at the next launch', async () => {
    const billing = await subscribe(sheet);
    await kill();
    await askForMass(billing, '2027-06-02T11:00');
    expect(screen.getByRole('alert')).toHaveTextContent(WAITING);
  });

  it('shows in Settings until it is approved', async () => {
    const billing = await subscribe(sheet);
    await openSettings();
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    await act(async () => billing.announce({ held: [plan('year')] }));
    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  it('is finished on approval, though no screen is asking', async () => {
    const billing = await subscribe(sheet);
    await tap('Close');
    await act(async () => billing.announce({ held: [plan('year')] }));
    expect(billing.finish).toHaveBeenCalledWith('year');
  });
});

it('stops waiting when Play drops the payment', async () => {
  const billing = await subscribe(SLOW_PAYMENT);
  await act(async () => billing.announce({ held: [] }));
  expect(screen.queryByText(WAITING)).toBeNull();
});

it('stops waiting for a parent after a day', async () => {
  const billing = await subscribe(ASK_TO_BUY);
  await kill();
  await askForMass(billing, '2027-06-02T13:00');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByText(WAITING)).toBeNull();
});

it('blames the connection when it drops in the payment sheet', async () => {
  const billing = await askForMass(nativeBilling());
  billing.purchase.mockRejectedValue(Object.assign(new Error('NETWORK_ERROR'), { code: UNREACHABLE }));
  await tap(SUBSCRIBE);
  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
});
