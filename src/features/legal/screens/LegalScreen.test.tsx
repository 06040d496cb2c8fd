import { screen } from '@testing-library/react-native';

import { fakeStore } from '../../../../dev/fakeStore';
import { launch, tap } from '../../../../test/app';
import { askForMass } from '../../../../test/paywall';

it.each([
  ['Privacy Policy', /collects nothing about you/],
  ['Terms of Use', /for 7 days more/],
])('opens the %s from Settings with no subscription', async (page, words) => {
  await launch({ store: fakeStore() });
  await tap('Settings', 'tab');
  await tap(page);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

it.each([
  ['shows the plans', {}],
  ['waits for the store', { latencyMs: 600_000 }],
  ['cannot reach the store', { offline: true }],
])('opens both pages from a paywall that %s', async (_, state) => {
  await askForMass(state);
  expect(screen.getAllByRole('link')).toHaveLength(2);
  await tap('Privacy Policy', 'link');
  expect(screen.getByRole('heading', { name: 'Keeping and deleting' })).toBeOnTheScreen();
  await tap('Back');
  await tap('Terms of Use', 'link');
  expect(screen.getByRole('heading', { name: 'Cancelling and refunds' })).toBeOnTheScreen();
});
