import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { fakeStore } from '../../../../dev/fakeStore';
import { kill, launch, moveApp, tap, textOpens } from '../../../../test/app';
import { askForMass, home, paywall, prayer, SUBSCRIBE, wait } from '../../../../test/paywall';

const SUBSCRIBER = { subscription: { period: 'month' } };
const VERIFY = 'Connect to verify your subscription.';

/** Leaves the cache holding a subscription that expires at noon on 1 July. */
async function verifyInJune() {
  await launch({ at: '2027-06-01T12:00', store: fakeStore(SUBSCRIBER) });
  await kill();
}

async function refund(store) {
  await moveApp('background');
  store.set({ subscription: null });
  await moveApp('active');
}

it.each([
  ...['Mass', 'Latin Mass', 'Rosary', 'Confession', 'Stations', 'Hours', 'Marian'],
  ...['Open today’s Mass', /^Today’s Rosary/, /^This hour/, /^Marian antiphon/],
])('stands before %s', async (way) => {
  await launch({ store: fakeStore() });
  await tap(way);
  expect(paywall()).toBeOnTheScreen();
});

it('stands before a bookmark, and then opens that very text', async () => {
  await askForMass(SUBSCRIBER, '2027-03-28T09:30');
  await textOpens();
  await tap('Bookmark');
  await kill();

  await launch({ at: '2027-06-01T12:00', store: fakeStore() });
  await tap('Bookmarks', 'tab');
  await tap(/Easter Sunday/);
  await screen.findAllByRole('radio');
  await tap(SUBSCRIBE);
  await textOpens();
  expect(screen.getByText(/^28 March/)).toBeOnTheScreen();
});

it('reads only the paywall’s own rows for a user who is not entitled', async () => {
  const getAllAsync = jest.fn(async () => []);
  await launch({ content: { read: (query) => query({ getAllAsync }) }, store: fakeStore() });
  await tap('Latin Mass');
  expect(getAllAsync.mock.calls.flatMap(([, keys]) => keys)).toEqual(['mass/preface-dialogue']);
});

it('opens from the cache without waiting for the store', async () => {
  await verifyInJune();
  await askForMass({ ...SUBSCRIBER, latencyMs: 600_000 }, '2027-06-02T12:00');
  expect(screen.getByRole('button', { name: 'Choose a day' })).toBeOnTheScreen();
});

it('shows a subscriber on a new phone no paywall while the store answers', async () => {
  await askForMass({ ...SUBSCRIBER, latencyMs: 10_000 });
  await wait(9000);
  expect(screen.getByText('Checking with the store…')).toBeOnTheScreen();
  expect(paywall()).toBeNull();
  expect(await textOpens()).toBeOnTheScreen();
});

it('shows no paywall for a purchase that finished while the app was closed', async () => {
  await launch({ store: fakeStore() });
  await kill();
  await askForMass({ ...SUBSCRIBER, latencyMs: 3000 });
  expect(paywall()).toBeNull();
  expect(await textOpens()).toBeOnTheScreen();
});

it('asks the store when the cache is damaged', async () => {
  await AsyncStorage.setItem('hodie:2:entitlement:latest', '{"active":true,"expiresAt":"never"');
  await askForMass(SUBSCRIBER);
  expect(await textOpens()).toBeOnTheScreen();
});

it('opens offline until 7 days past the expiry', async () => {
  await verifyInJune();
  await askForMass({ offline: true }, '2027-07-08T11:00');
  expect(await textOpens()).toBeOnTheScreen();
});

it('asks for a connection after those 7 days', async () => {
  await verifyInJune();
  await askForMass({ offline: true }, '2027-07-08T13:00');
  expect(screen.getByText(VERIFY)).toBeOnTheScreen();
});

it('sees the 7 days run out in an app that was never closed', async () => {
  const { store, clock } = await launch({ at: '2027-06-01T12:00', store: fakeStore(SUBSCRIBER) });
  await wait(0);
  store.set({ offline: true });
  clock.set('2027-07-09');
  await tap('Latin Mass');
  expect(screen.getByText(VERIFY)).toBeOnTheScreen();
});

it('says so when another try at verifying fails', async () => {
  await verifyInJune();
  await askForMass({ offline: true }, '2027-07-09');
  await tap('Try again');
  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
});

it('opens by itself when the signal comes back', async () => {
  await verifyInJune();
  const { store } = await askForMass({ ...SUBSCRIBER, offline: true }, '2027-07-09');
  store.set({ offline: false });
  expect(await textOpens()).toBeOnTheScreen();
});

it('shows the plans once a cancelled subscription has run out', async () => {
  await verifyInJune();
  await askForMass({ subscription: { period: 'month', expiresAt: '2027-07-01', cancelled: true } }, '2027-07-02');
  expect(paywall()).toBeOnTheScreen();
});

it('never closes a prayer that is open', async () => {
  const { store } = await askForMass(SUBSCRIBER);
  await textOpens();
  await refund(store);
  expect(prayer()).toBeOnTheScreen();
});

it('stops the next prayer after a refund', async () => {
  const { store } = await askForMass(SUBSCRIBER);
  await textOpens();
  await refund(store);
  await tap('Back');
  await tap('Latin Mass');
  expect(paywall()).toBeOnTheScreen();
});

it('can be closed while it waits for the store', async () => {
  await askForMass({ latencyMs: 600_000 });
  await tap('Close');
  expect(home()).toBeOnTheScreen();
});
