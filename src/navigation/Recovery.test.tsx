import { screen, waitFor } from '@testing-library/react-native';

import { launch, restOnHome, tap } from '../../test/app';
import { BookmarksScreen } from '../features/bookmarks/screens/BookmarksScreen';
import { MassReader } from '../features/latin-mass/components/MassReader';

jest.mock('../features/bookmarks/screens/BookmarksScreen', () => ({ BookmarksScreen: jest.fn() }));
jest.mock('../features/latin-mass/components/MassReader', () => ({ MassReader: jest.fn() }));

function breakOnly(broken) {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  for (const component of [BookmarksScreen, MassReader]) component.mockReset();
  broken.mockImplementation(() => {
    throw new Error('A fault in the screen');
  });
}

it('leads back to Home from a screen that throws', async () => {
  breakOnly(MassReader);
  await launch();
  await tap('Latin Mass');
  await tap('Back to Home');
  expect(await screen.findByText('Open today’s Mass')).toBeOnTheScreen();
});

it('keeps Home when the Mass that is drawn ahead throws', async () => {
  breakOnly(MassReader);
  await launch();
  await waitFor(() => expect(MassReader).toHaveBeenCalled());
  expect(screen.getByText('Open today’s Mass')).toBeOnTheScreen();
});

it('keeps Home when the bookmarks that are drawn ahead throw', async () => {
  breakOnly(BookmarksScreen);
  await launch();
  await restOnHome();
  expect(BookmarksScreen).toHaveBeenCalled();
  expect(screen.getByText('Open today’s Mass')).toBeOnTheScreen();
});

it('leads back to Home from bookmarks that throw', async () => {
  breakOnly(BookmarksScreen);
  await launch();
  await tap('Bookmarks', 'tab');
  await tap('Back to Home');
  expect(screen.getByText('Open today’s Mass')).toBeOnTheScreen();
});
