import { fireEvent, screen } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';

import { launch, moveApp, tap } from '../../../../test/app';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const NOTE = 'a private matter';
const firstField = async () => (await screen.findAllByPlaceholderText('Note'))[0];
const note = () => screen.queryByDisplayValue(NOTE, { includeHiddenElements: true });
const tick = () => screen.queryByRole('checkbox', { checked: true });

async function examineAt(at = '2027-03-27T16:00') {
  const app = await launch({ at });
  await tap('Confession');
  await tap(/^Examination/);
  await tap(/^Add a note: .*first/);
  fireEvent.changeText(await firstField(), NOTE);
  await tap(/first/, 'checkbox');
  return app;
}

async function leaveFromFourUntil(time) {
  const { clock } = await examineAt('2027-03-27T16:00');
  await moveApp('inactive');
  await moveApp('background');
  clock.set(`2027-03-27T${time}`);
  await moveApp('inactive');
  await moveApp('active');
}

it.each([
  [/^Prayers before/, 'confession/before (en)'],
  [/^Rite of Penance/, 'confession/rite (en)'],
  [/^Prayers after/, 'confession/after (en)'],
])('opens %s', async (row, words) => {
  await launch();
  await tap('Confession');
  await tap(row);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

it('opens a note’s box only where it is asked for, ready to type in', async () => {
  await examineAt();
  expect(screen.getByPlaceholderText('Note')).toHaveProp('autoFocus', true);
});

it('keeps the answers while the penitent visits other screens', async () => {
  await examineAt();
  for (const name of ['Back', /^Rite of Penance/, 'Back', 'Back', 'Confession', /^Examination/]) await tap(name);
  expect(await firstField()).toHaveDisplayValue(NOTE);
  expect(tick()).toBeOnTheScreen();
});

it('keeps the answers through 30 minutes in the background', async () => {
  await leaveFromFourUntil('16:30');
  expect(note()).toBeVisible();
});

it('wipes the answers after longer in the background', async () => {
  await leaveFromFourUntil('16:32');
  expect([note(), tick()]).toEqual([null, null]);
});

it.each(['15:59', '15:31'])('keeps the answers when the clock steps back to %s', async (time) => {
  await leaveFromFourUntil(time);
  expect(note()).toBeVisible();
});

it('wipes the answers if the clock has gone back by more than 30 minutes', async () => {
  await leaveFromFourUntil('15:28');
  expect([note(), tick()]).toEqual([null, null]);
});

it('counts no time that the app spends on the screen', async () => {
  const { clock } = await examineAt('2027-03-27T16:00');
  await moveApp('background');
  await moveApp('active');
  clock.set('2027-03-27T17:00');
  await moveApp('background');
  await moveApp('active');
  expect(note()).toBeVisible();
});

it('hides the notes while away, so that the first frame on return has none', async () => {
  await examineAt();
  await moveApp('background');
  expect(note()).not.toBeVisible();
});

it('wipes nothing if Clear is not confirmed', async () => {
  await examineAt();
  await tap('Clear');
  await tap('Keep my notes');
  expect(note()).toBeVisible();
});

it('wipes every answer once Clear is confirmed', async () => {
  await examineAt();
  await tap('Clear');
  await tap('Clear everything');
  expect([note(), tick()]).toEqual([null, null]);
});

it('keeps the notes from autocorrect, spell-check and autofill', async () => {
  await examineAt();
  expect(note().props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    autoComplete: 'off',
    importantForAutofill: 'no',
  });
});

describe('the app switcher', () => {
  beforeEach(() => jest.clearAllMocks());

  it('is blanked while the examination is open', async () => {
    await examineAt();
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
    expect(ScreenCapture.allowScreenCaptureAsync).not.toHaveBeenCalled();
  });

  it('shows the app again once the examination is closed', async () => {
    await examineAt();
    await tap('Back');
    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
  });

  it('may refuse, and the examination still works', async () => {
    jest.mocked(ScreenCapture.preventScreenCaptureAsync).mockRejectedValueOnce(new Error('Unavailable'));
    await examineAt();
    expect(note()).toBeVisible();
  });
});
