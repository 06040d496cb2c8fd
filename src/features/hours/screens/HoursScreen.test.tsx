import { screen } from '@testing-library/react-native';

import { launch, moveApp, scrollTo, tap, topBlock } from '../../../../test/app';

async function openHours(at) {
  const { clock } = await launch({ at });
  await tap('Hours');
  return async (later) => {
    await moveApp('background');
    clock.set(later);
    await moveApp('active');
  };
}

it('moves the highlight when the next hour begins', async () => {
  const returnAt = await openHours('2027-07-06T19:59');
  await returnAt('2027-07-06T20:00');
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Now, Compline, 20:00 to 23:59');
});

it('names the Sunday just past on a weekday', async () => {
  await openHours('2027-03-31T10:00');
  expect(await screen.findByText('Easter Sunday')).toBeOnTheScreen();
  expect(screen.getByText('28 March')).toBeOnTheScreen();
});

it('names the feast that takes Sunday’s Vespers', async () => {
  await openHours('2033-08-14T17:00');
  await tap(/^Sunday Vespers, First Vespers: .*Assumption/);
  expect(await screen.findByText(/^First Vespers: .*Assumption/)).toBeOnTheScreen();
});

it('opens Home’s hour in the form of the season', async () => {
  await launch({ at: '2027-12-10T09:30' });
  await tap(/^This hour/);
  expect(await screen.findByRole('heading', { name: 'Terce' })).toBeOnTheScreen();
  expect(screen.getByText('Little Office · Advent')).toBeOnTheScreen();
});

it('keeps an open hour as it is across midnight', async () => {
  const returnAt = await openHours('2028-02-02T23:55');
  await tap(/^Now, Compline/);
  await returnAt('2028-02-03T00:05');
  expect(screen.getByText('Little Office · Christmas to Candlemas')).toBeOnTheScreen();
});

it('returns to a bookmarked psalm', async () => {
  await openHours('2027-07-04T17:00');
  await tap('Sunday Vespers');
  await scrollTo('hours/psalm/111');
  await tap(/^Bookmark/);
  await tap('Back');
  await tap('Back');
  await tap('Bookmarks');
  await tap(/^(?!Delete).*Psalm 111/);
  await screen.findByTestId('text');
  expect(topBlock().part).toBe('psalm-111');
});
