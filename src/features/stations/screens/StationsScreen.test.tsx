import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';

async function swipe(translationX, state = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('turn'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state, translationX },
    ]),
  );
  await textOpens();
}

beforeEach(async () => {
  await launch();
  await tap('Stations');
  await textOpens();
});

it('has no page before the first station', () => {
  expect(screen.getByText('1 of 14')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous page' })).toBeDisabled();
});

it('has no page after the fourteenth', async () => {
  for (let turns = 0; turns < 13; turns += 1) await tap('Next page');
  expect(await screen.findByText('14 of 14')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

it('turns on with a swipe to the left, and back with one to the right', async () => {
  await swipe(-120);
  await swipe(-120);
  await swipe(120);
  expect(screen.getByText('2 of 14')).toBeOnTheScreen();
});

it('stays put when the thumb only slips', async () => {
  await swipe(-30);
  expect(screen.getByText('1 of 14')).toBeOnTheScreen();
});

it('stays put when the system takes the swipe over', async () => {
  await swipe(-120, State.CANCELLED);
  expect(screen.getByText('1 of 14')).toBeOnTheScreen();
});

it('opens a page at its top, though it was left at its end', async () => {
  await scrollTo('stabat-mater');
  await tap('Next page');
  await tap('Previous page');
  await textOpens();
  expect(topBlock().part).toBe('opening');
});

it('opens a bookmark at its place within the station', async () => {
  await tap('Next page');
  await scrollTo('stabat-mater');
  await tap('Bookmark');
  await tap('Back');
  await tap('Bookmarks', 'tab');
  await tap(/2 of 14$/);
  await textOpens();
  expect(topBlock().en).toBe('stations/cross/stabat-mater (en)');
});

it.each([
  ['goes on at the same station after the app was killed', '2027-03-28T09:45', '2 of 14'],
  ['begins anew on another day', '2027-04-02T15:00', '1 of 14'],
])('%s', async (_, at, position) => {
  await tap('Next page');
  await kill();
  await launch({ at });
  await tap('Stations');
  expect(await screen.findByText(position)).toBeOnTheScreen();
});

it('goes on at the fourteenth station', async () => {
  for (let turns = 0; turns < 13; turns += 1) await tap('Next page');
  await tap('Back');
  await tap('Stations');
  expect(await screen.findByText('14 of 14')).toBeOnTheScreen();
});

it('begins anew at the top of the first page, though that was left at its foot', async () => {
  await scrollTo('stabat-mater');
  await tap('Next page');
  await kill();
  await launch({ at: '2027-04-02T15:00' });
  await tap('Stations');
  await textOpens();
  expect(topBlock().part).toBe('opening');
});
