import { screen } from '@testing-library/react-native';

import { fakeStore } from '../../../dev/fakeStore';
import { kill, launch, tap, textOpens, topWords } from '../../app';
import { home, paywall, SUBSCRIBE } from '../../paywall';
import { realContent } from '../realContent';

/** Each section's tile, and the row that leads on to a prayer where it opens as a list. */
const WAYS_IN = [
  ['Mass', /^Order of Mass/],
  ['Latin Mass'],
  ['Rosary', /Joyful/],
  ['Confession', /Rite of Penance/],
  ['Stations'],
  ['Hours', /Matins/],
  ['Marian', /Litany/],
];

describe('10. Offline use: in airplane mode with a subscription verified within the last 7 days', () => {
  it.each(WAYS_IN)('%s opens', async (...controls) => {
    // It was due to renew the day after it was verified, so only the offline allowance holds it open.
    const store = fakeStore({ subscription: { period: 'month', expiresAt: '2027-06-02T12:00' } });
    await launch({ at: '2027-06-01T12:00', store });
    await kill();

    store.set({ offline: true });
    await launch({ at: '2027-06-08T11:00', store, content: realContent });
    for (const control of controls) await tap(control);
    await textOpens();
    expect(topWords()).toMatch(/\p{L}/u);
  });
});

it('11. Paywall: with no entitlement, Rosary shows both plans, and cancelling returns to Home', async () => {
  await launch({ store: fakeStore({ purchase: 'cancelled' }), content: realContent });

  for (const wayOut of [SUBSCRIBE, 'Close']) {
    await tap('Rosary');
    expect(await screen.findByRole('radio', { name: 'Monthly, $2.99 a month, 7 days free' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Yearly, $24.99 a year, 14 days free' })).toBeOnTheScreen();
    expect(home()).toBeNull();

    await tap(wayOut);
    expect(paywall()).toBeNull();
    expect(home()).toBeOnTheScreen();
  }
});

it('shows rows of the Mass on the paywall', async () => {
  await launch({ store: fakeStore(), content: realContent });
  await tap('Rosary');
  expect(await screen.findByLabelText(/Sursum corda/)).toBeOnTheScreen();
});
