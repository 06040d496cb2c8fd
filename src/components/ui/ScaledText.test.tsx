import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launch, tap } from '../../../test/app';

/** Opens Settings, which shows a prayer and a bar, and then doubles the system's font size. */
async function doubleTheType() {
  await launch();
  await tap('Settings', 'tab');
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));
}

it('grows a prayer’s lines as much as its letters', async () => {
  await doubleTheType();
  expect(screen.getByLabelText('Response: Thanks be to God.')).toHaveStyle({ fontSize: 2 * 18, lineHeight: 2 * 24 });
});

it('stops the lines of a bar where its letters stop', async () => {
  await doubleTheType();
  expect(screen.getByText('Home')).toHaveStyle({ fontSize: 1.3 * 11, lineHeight: 1.3 * 15 });
});

it('keeps the system from scaling a second time', async () => {
  await doubleTheType();
  expect(screen.getByText('Home')).toHaveProp('allowFontScaling', false);
});

it('grows a list with the font size that is chosen', async () => {
  await launch();
  await tap('Settings', 'tab');
  await tap('Largest', 'radio');
  expect(screen.getByText('Content Sources')).toHaveStyle({ fontSize: 19 * 1.3 });
});

it('adds nothing to a list that the system has doubled', async () => {
  await doubleTheType();
  await tap('Largest', 'radio');
  expect(screen.getByText('Content Sources')).toHaveStyle({ fontSize: 19 * 2 });
});
