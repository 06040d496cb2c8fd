import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { fakeStore } from '../../../../dev/fakeStore';
import { kill, launch, moveApp, tap, textOpens } from '../../../../test/app';
import { echoContent } from '../../../../test/echoContent';
import { askForMass, home, paywall, SUBSCRIBE, wait } from '../../../../test/paywall';
import { PRODUCT_IDS } from '../../../services/subscription/products';

const SLOW = /slow to answer/;

/** Shows a new user the plans, and then puts the store in a state. */
async function seePlans(state = {}) {
  const { store } = await askForMass();
  await screen.findAllByRole('radio');
  store.set(state);
  return store;
}

describe('the plans', () => {
  it('state the terms of the one that is chosen', async () => {
    await seePlans();
    await tap(/^Monthly/, 'radio');
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Subscribe, 7 days free, then $2.99 a month' })).toBeOnTheScreen();
    expect(screen.getByText(/renews automatically/)).toBeOnTheScreen();
  });

  it('speak of no trial to a user who is not eligible', async () => {
    await askForMass({ eligible: false });
    expect(await screen.findByText('$24.99 a year, starting today')).toBeOnTheScreen();
    expect(screen.queryByText(/free|trial/)).toBeNull();
  });

  it.each([
    ['es', 'Rosario', 'Anual, $24.99 al año, 14 días gratis'],
    ['pt', 'Terço', 'Anual, $24.99 por ano, 14 dias grátis'],
  ])('are given in %s', async (languageCode, tile, name) => {
    jest.mocked(getLocales).mockReturnValueOnce([{ languageCode }]);
    await launch({ store: fakeStore() });
    await tap(tile);
    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  });

  it('are given up on after 15 s in all', async () => {
    await askForMass({ latencyMs: 600_000 });
    await wait(15_100);
    expect(screen.getByRole('alert')).toHaveTextContent(SLOW);
  });

  it('speak of no payment while there has been no price', async () => {
    await askForMass({ latencyMs: 600_000 });
    await wait(15_100);
    expect(screen.getByRole('alert')).not.toHaveTextContent(/pay/);
  });

  it('show when they come after the timeout', async () => {
    await askForMass({ latencyMs: 20_000 });
    await wait(20_000);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('load by themselves when the signal comes back', async () => {
    const { store } = await askForMass({ offline: true });
    await wait(60_000);
    store.set({ offline: false });
    await wait(5000);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('load on another try after the store could not be reached', async () => {
    const { store } = await askForMass({ offline: true });
    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be reached/);
    store.set({ offline: false });
    await tap('Try again');
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('the rows of the Mass', () => {
  const holding = (row) => ({
    read: (query) => query({ getAllAsync: async (_, [key]) => [{ key, rows: JSON.stringify([row]) }] }),
  });

  async function seePaywall(content) {
    const { store } = await launch({ content, store: fakeStore() });
    await tap('Rosary');
    await wait(0);
    return store;
  }

  it('come from the database, with the Latin beside the user’s language', async () => {
    await seePaywall(echoContent);
    expect(screen.getByText('mass/preface-dialogue (la)')).toBeOnTheScreen();
    expect(screen.getByText('mass/preface-dialogue (en)')).toBeOnTheScreen();
  });

  it('show in the user’s language alone if they lack their Latin', async () => {
    await seePaywall(holding({ id: 'row', style: 'priest', en: 'Only English' }));
    expect(screen.getByText('Only English')).toBeOnTheScreen();
  });

  it('stop no sale if they cannot be read', async () => {
    const store = await seePaywall({ read: () => Promise.reject(new Error('The disk is full')) });
    await tap(SUBSCRIBE);
    expect(store.sales).toEqual([PRODUCT_IDS.year]);
  });
});

describe('a purchase', () => {
  it('buys the chosen plan and opens what was asked for', async () => {
    const store = await seePlans();
    await tap(/^Monthly/, 'radio');
    await tap(SUBSCRIBE);
    expect(await textOpens()).toBeOnTheScreen();
    expect(store.sales).toEqual([PRODUCT_IDS.month]);
  });

  it('holds at the next launch with no signal', async () => {
    await seePlans();
    await tap(SUBSCRIBE);
    await kill();
    await askForMass({ offline: true });
    expect(await textOpens()).toBeOnTheScreen();
  });

  it('is made once by a double tap', async () => {
    const purchase = jest.spyOn(await seePlans({ latencyMs: 1000 }), 'purchase');
    const button = screen.getByRole('button', { name: SUBSCRIBE });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['is refused', { purchase: 'failed' }, /did not go through/],
    ['cannot reach the store', { offline: true }, /could not be reached/],
  ])('shows an error and stays when it %s', async (_, state, words) => {
    await seePlans(state);
    await tap(SUBSCRIBE);
    expect(screen.getByRole('alert')).toHaveTextContent(words);
    expect(paywall()).toBeOnTheScreen();
  });

  it('waits for approval, and opens when it comes', async () => {
    await seePlans({ purchase: 'pending', approvalMs: 60_000 });
    await tap(SUBSCRIBE);
    expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);
    await wait(60_000);
    expect(await textOpens()).toBeOnTheScreen();
  });

  it('spins for 15 s, and then offers another try', async () => {
    const store = await seePlans({ latencyMs: 600_000 });
    await tap(SUBSCRIBE);
    await wait(14_900);
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeBusy();
    await wait(100);
    expect(screen.getByRole('alert')).toHaveTextContent(SLOW);
    store.set({ latencyMs: 0 });
    await tap('Try again');
    expect(await textOpens()).toBeOnTheScreen();
  });

  it('opens the prayer when it completes after the timeout', async () => {
    await seePlans({ latencyMs: 40_000, failing: ['getEntitlement'] });
    await tap(SUBSCRIBE);
    await wait(40_000);
    expect(await textOpens()).toBeOnTheScreen();
  });

  it('counts when it completes after the paywall was closed', async () => {
    await seePlans({ latencyMs: 5000, failing: ['getEntitlement'] });
    await tap(SUBSCRIBE);
    await tap('Close');
    await wait(5000);
    await tap('Latin Mass');
    expect(await textOpens()).toBeOnTheScreen();
  });

  it('does not time out while the store’s own sheet is open', async () => {
    await seePlans({ latencyMs: 120_000 });
    await tap(SUBSCRIBE);
    await moveApp('inactive');
    await wait(100_000);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeBusy();
  });

  it('returns to Home when it is cancelled after the timeout', async () => {
    await seePlans({ latencyMs: 40_000, purchase: 'cancelled' });
    await tap(SUBSCRIBE);
    await wait(40_000);
    expect(home()).toBeOnTheScreen();
  });

  it('moves nobody who has left the paywall when it is cancelled', async () => {
    await seePlans({ latencyMs: 5000, purchase: 'cancelled' });
    await tap(SUBSCRIBE);
    await tap('Close');
    await tap('Settings', 'tab');
    await wait(5000);
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });
});

describe('Restore', () => {
  it('opens what was asked for', async () => {
    await seePlans({ subscription: { period: 'year' }, failing: ['getEntitlement'] });
    await tap('Restore purchases');
    expect(await textOpens()).toBeOnTheScreen();
  });

  it.each([
    ['there is nothing to restore', {}, /No subscription was found/],
    ['the store cannot be reached', { offline: true }, /could not be reached/],
    ['the store is slow', { latencyMs: 600_000 }, SLOW],
  ])('says that %s', async (_, state, words) => {
    await seePlans(state);
    await tap('Restore purchases');
    await wait(15_000);
    expect(screen.getByRole('alert')).toHaveTextContent(words);
  });
});
