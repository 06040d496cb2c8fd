import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { comeBackAt, kill, launch, restOnHome, tap, textOpens, topBlock } from '../../test/app';
import { echoContent } from '../../test/echoContent';
import { AT_REST_MS } from '../hooks/useIsAtRest';

const lookAtHome = () => act(() => jest.advanceTimersByTimeAsync(AT_REST_MS));

async function readsOnOpeningMass(read) {
  read.mockClear();
  await tap('Latin Mass');
  await textOpens();
  return read.mock.calls.length;
}

it('shows Home before it asks for the database', async () => {
  const read = jest.fn(echoContent.read);
  await launch({ content: { read } });
  expect(read).not.toHaveBeenCalled();
});

it('has today’s Mass read before the tap', async () => {
  const read = jest.fn(echoContent.read);
  await launch({ content: { read } });
  await restOnHome();
  expect(await readsOnOpeningMass(read)).toBe(0);
});

it('reads the new day’s Mass when the app is taken up on another day', async () => {
  const read = jest.fn(echoContent.read);
  const { clock } = await launch({ content: { read } });
  await restOnHome();
  await comeBackAt(clock, '2027-04-04T09:30');
  expect(await readsOnOpeningMass(read)).toBe(0);
});

it('still has it ready after a long wait on Home', async () => {
  const read = jest.fn(echoContent.read);
  await launch({ content: { read } });
  await restOnHome();
  await act(() => jest.advanceTimersByTimeAsync(30 * 60_000));
  expect(await readsOnOpeningMass(read)).toBe(0);
});

it('hides the Mass that it lays out from a screen reader', async () => {
  await launch();
  await screen.findByTestId('text', { includeHiddenElements: true });
  expect(screen.queryByTestId('text')).toBeNull();
});

it('takes that Mass away once it is laid out', async () => {
  await launch();
  await restOnHome();
  expect(screen.queryByTestId('text', { includeHiddenElements: true })).toBeNull();
});

it('begins no sitting', async () => {
  await launch();
  await restOnHome();
  await kill();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(':sitting:'))).toEqual([]);
});

it('draws the bookmarks ahead, out of sight', async () => {
  await launch();
  await restOnHome();
  await screen.findByText(/^No bookmarks yet/, { includeHiddenElements: true });
  expect(screen.queryByText(/^No bookmarks yet/)).toBeNull();
});

it('reads again at the tap if reading ahead failed', async () => {
  const read = jest.fn().mockRejectedValue(new Error('The disk is busy'));
  await launch({ content: { read } });
  await lookAtHome();
  expect(read).toHaveBeenCalled();

  read.mockImplementation(echoContent.read);
  await tap('Latin Mass');
  await textOpens();
  expect(topBlock()).toBeDefined();
});
