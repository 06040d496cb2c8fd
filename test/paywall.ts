import { act, screen } from '@testing-library/react-native';

import { fakeStore } from '../dev/fakeStore';
import { launch, tap } from './app';

/** Starts the app with the fake store in a state, a new user's by default, and asks for the Latin Mass. */
export async function askForMass(state = {}, at = undefined) {
  const app = await launch({ store: fakeStore(state), at });
  await tap('Latin Mass');
  return app;
}

/** Lets time go by, under Jest's fake timers. */
export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The name of the button that buys, with a trial or without. */
export const SUBSCRIBE = /^Subscribe/;

export const paywall = () => screen.queryByText('One plan opens everything');
export const prayer = () => screen.queryByTestId('text');
export const home = () => screen.queryByRole('tab', { name: 'Home', selected: true });
