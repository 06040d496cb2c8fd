import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { fakeStore } from '../dev/fakeStore';
import { settableClock } from '../dev/settableClock';
import { App } from '../src/App';
import { plainWords } from '../src/liturgy/text';
import { echoContent } from './echoContent';
import { dragTo, topItem } from './MeasuredList';

/**
 * Starts the whole app at a local time, and waits for Home. What an earlier launch stored is still there. The user is a
 * subscriber unless another `store` is given.
 */
export async function launch({
  at = '2027-03-28T09:30',
  content = echoContent,
  store = fakeStore({ subscription: { period: 'year' } }),
} = {}) {
  jest.mocked(AppState.addEventListener).mockClear();
  const clock = settableClock(at);
  store.set?.({ clock: clock.now });
  render(<App clock={clock.now} content={content} store={store} />);
  await screen.findAllByRole('tab');
  return { clock, store };
}

/** Ends the app, as swiping it away does. */
export async function kill() {
  await moveApp('background');
  await act(async () => screen.unmount());
}

/** Sends the app to the `background`, or makes it `inactive` or `active`. */
export async function moveApp(state) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const isListening = (index) => results[index].value.remove.mock.calls.length === 0;
  const listeners = calls.filter(([event], index) => event === 'change' && isListening(index));
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

/** Pockets the phone with the app as it is, and takes it out at a later local time. */
export async function comeBackAt(clock, time) {
  await moveApp('background');
  clock.set(time);
  await moveApp('active');
}

/** Presses the control that a screen reader would call `name`. */
export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Stays on Home until it has got today's Mass and the bookmarks ready. Jest lays nothing out, so this says when. */
export async function restOnHome() {
  const rehearsal = await screen.findByTestId('rehearsal', { includeHiddenElements: true });
  await act(async () => fireEvent(rehearsal, 'layout'));
}

/** Opens Search from Home, and types into it. */
export async function searchFor(typed) {
  await tap('A feast, a prayer, some words');
  const field = await screen.findByRole('searchbox');
  await act(async () => fireEvent.changeText(field, typed));
}

/** Waits for the reader to show its text. */
export const textOpens = () => screen.findByTestId('text');

/** Scrolls the open text to the first block that shows these words, or to some pixels above it. */
export async function scrollTo(words, above = 0) {
  await textOpens();
  await act(async () => dragTo(({ columns }) => columns.some(({ text }) => plainWords(text).includes(words)), above));
}

export const topBlock = () => topItem().block;

/** What the top block shows, with its columns parted by a bar. */
export const topWords = () =>
  topItem()
    .columns.map(({ text }) => plainWords(text))
    .join(' | ');

/** Ends a swipe on the one bookmark in the list. Jest has no touch system, so test/browser makes the gesture itself. */
export async function swipeBookmarkAway() {
  const { instance, props } = screen.UNSAFE_getByType(Swipeable);
  await act(async () => props.onSwipeableOpen('right', instance));
}
