import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { launch, tap } from '../../test/app';

it('lightens the buttons of Android’s navigation bar in the dark theme', async () => {
  await launch();
  await tap('Settings', 'tab');
  await tap(/^Appearance/);
  await tap('Dark', 'radio');
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
});
