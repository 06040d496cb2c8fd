import { screen } from '@testing-library/react-native';

import { fakeStore } from '../../../../dev/fakeStore';
import { kill, launch, tap } from '../../../../test/app';
import { PRODUCT_IDS } from '../../../services/subscription/products';

const SUBSCRIBER = { subscription: { period: 'month' } };

async function openSettings(state, at = '2027-06-01T12:00') {
  const { store } = await launch({ at, store: fakeStore(state) });
  await tap('Settings', 'tab');
  return store;
}

it('shows a subscriber’s plan and its date', async () => {
  await openSettings(SUBSCRIBER);
  expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
  expect(screen.getByText('Active until 1 July 2027')).toBeOnTheScreen();
});

it('tells a new user where the plans are', async () => {
  await openSettings({});
  expect(screen.getByText('Open any prayer to see the plans.')).toBeOnTheScreen();
});

it('asks nobody to verify a subscription that they never had', async () => {
  await openSettings({ offline: true });
  expect(screen.getByText('No answer from the store yet')).toBeOnTheScreen();
  expect(screen.queryByText(/verif/)).toBeNull();
});

it('follows a purchase from its wait to its approval', async () => {
  const store = await openSettings({ purchase: 'pending' });
  await store.purchase(PRODUCT_IDS.year);
  await tap('Restore purchases');
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  expect(await screen.findByText('Yearly plan')).toBeOnTheScreen();
});

it.each([
  ['2027-07-04', /yet to confirm the renewal/],
  ['2027-07-09', 'Connect to verify your subscription.'],
])('offline on %s, says %s', async (day, words) => {
  await openSettings(SUBSCRIBER);
  await kill();
  await openSettings({ offline: true }, day);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

it('restores a subscription and shows it', async () => {
  const store = await openSettings({});
  store.set(SUBSCRIBER);
  await tap('Restore purchases');
  expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
  expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
});

it('opens the store’s own page to manage the plan', async () => {
  const openManage = jest.spyOn(await openSettings(SUBSCRIBER), 'openManage');
  await tap('Manage subscription');
  expect(openManage).toHaveBeenCalledTimes(1);
});

it('says so when that page will not open', async () => {
  await openSettings({ failing: ['openManage'] });
  await tap('Manage subscription');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
});
