import { act } from '@testing-library/react-native';

import { comeBackAt, launch, tap, textOpens, topBlock } from '../../test/app';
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
  await lookAtHome();
  expect(await readsOnOpeningMass(read)).toBe(0);
});

it('reads the new day’s Mass when the app is taken up on another day', async () => {
  const read = jest.fn(echoContent.read);
  const { clock } = await launch({ content: { read } });
  await lookAtHome();
  await comeBackAt(clock, '2027-04-04T09:30');
  expect(await readsOnOpeningMass(read)).toBe(0);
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
