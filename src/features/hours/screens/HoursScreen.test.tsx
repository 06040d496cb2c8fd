import { screen } from '@testing-library/react-native';

import { comeBackAt, kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';

async function openHours(at) {
  const { clock } = await launch({ at });
  await tap('Hours');
  return (later) => comeBackAt(clock, later);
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

it('turns "This hour" to the morning’s when it was left open at Compline', async () => {
  const { clock } = await launch({ at: '2027-07-06T21:30' });
  await tap(/^This hour, Compline/);
  await comeBackAt(clock, '2027-07-07T07:30');
  expect(await screen.findByRole('heading', { name: 'Prime' })).toBeOnTheScreen();
});

it('keeps an hour that was picked by name, and turns it to today', async () => {
  const returnAt = await openHours('2028-02-02T07:30');
  await tap(/^Lauds/);
  await returnAt('2028-02-03T07:30');
  expect(await screen.findByRole('heading', { name: 'Lauds' })).toBeOnTheScreen();
  expect(screen.getByText('Little Office · Through the year')).toBeOnTheScreen();
});

it('finds last night’s Compline again after a restart past midnight', async () => {
  await openHours('2028-02-02T23:55');
  await tap(/^Now, Compline/);
  await scrollTo('nunc-dimittis');
  await kill();
  await openHours('2028-02-03T00:05');
  await tap(/^Compline/);
  await textOpens();
  expect(screen.getByText('Little Office · Christmas to Candlemas')).toBeOnTheScreen();
  expect(topBlock().part).toBe('nunc-dimittis');
});

describe.each([
  ['Tuesday’s psalm at Matins', /^Matins/, 'hours/psalm/45'],
  ['the Marian antiphon of Compline', /^Compline/, 'marian/salve-regina'],
])('a bookmark in %s, on a Friday in Advent', (_, hour, passage) => {
  beforeEach(async () => {
    await openHours('2027-07-06T10:00');
    await tap(hour);
    await scrollTo(`${passage} (`);
    await tap('Bookmark');
    await kill();
    await launch({ at: '2027-12-10T10:00' });
    await tap('Bookmarks', 'tab');
    await tap(/6 July 2027/);
    await textOpens();
  });

  it('opens the words that were marked', () => {
    expect(topBlock().en).toBe(`${passage} (en)`);
  });

  it('does not take the place of today’s hour', async () => {
    await scrollTo('collect');
    await tap('Back');
    await tap('Home', 'tab');
    await tap('Hours');
    await tap(hour);
    expect(await screen.findByText('Little Office · Advent')).toBeOnTheScreen();
  });
});
