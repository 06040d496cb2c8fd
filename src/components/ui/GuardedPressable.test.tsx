import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeStore } from '../../../dev/fakeStore';
import { launch, tap } from '../../../test/app';
import { SUBSCRIBE, wait } from '../../../test/paywall';

let timestamp = 0;

/** A tap by a finger, this long after the last. */
async function touch(name, afterMs = 5000, pageY = 600) {
  timestamp += afterMs;
  const control = await screen.findByRole('button', { name });
  fireEvent(control, 'pressIn', { nativeEvent: { pageX: 100, pageY, timestamp } });
  await act(async () => fireEvent.press(control));
}

it.each([
  ['nothing with a double tap on a tile', 200, 605, 0],
  ['with a later tap on the same spot', 600, 605, 1],
  ['with a quick tap elsewhere', 200, 700, 1],
])('buys %s', async (_, delay, pageY, sales) => {
  const { store } = await launch({ store: fakeStore() });
  await touch('Rosary');
  await wait(delay);
  await touch(SUBSCRIBE, delay, pageY);
  expect(store.sales).toHaveLength(sales);
});

it('stays in the calendar after a double tap on its icon', async () => {
  await launch();
  await tap('Latin Mass');
  await touch('Choose a day');
  await touch('Today', 200);
  expect(screen.getByRole('button', { name: 'Today' })).toBeOnTheScreen();
});

it('turns two pages for two quick taps on the arrow', async () => {
  await launch();
  await tap('Stations');
  await touch('Next page');
  await touch('Next page', 200);
  expect(await screen.findByText('3 of 14')).toBeOnTheScreen();
});
