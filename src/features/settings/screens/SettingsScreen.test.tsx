import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { kill, launch, tap } from '../../../../test/app';
import { failNextWrite, store } from '../../../../test/storage';
import { PALETTES } from '../../../constants/theme';

async function openSettings() {
  await launch();
  await tap('Settings', 'tab');
}

async function choose(setting, option) {
  await tap(setting);
  await tap(option, 'radio');
}

it('changes the menus and the sample with the language', async () => {
  await openSettings();
  await choose(/^Language/, 'Português');
  expect(screen.getByRole('tab', { name: 'Início' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Resposta: Graças a Deus.')).toBeOnTheScreen();
});

it('keeps the language for the next launch', async () => {
  await openSettings();
  await choose(/^Language/, 'Español');
  await kill();
  await launch();
  expect(screen.getByText('Abrir la Misa de hoy')).toBeOnTheScreen();
});

it.each([
  ['Small', 16],
  ['Medium', 18],
  ['Large', 21],
  ['Largest', 24],
])('sets %s prayers at %i pt', async (step, fontSize) => {
  await openSettings();
  await tap(step, 'radio');
  expect(screen.getByLabelText('Response: Thanks be to God.')).toHaveStyle({ fontSize });
});

it('turns dark at once', async () => {
  await openSettings();
  await choose(/^Appearance/, 'Dark');
  expect(screen.getByText('Privacy Policy')).toHaveStyle({ color: PALETTES.dark.ink });
});

it('applies a setting that could not be saved, and says so', async () => {
  await openSettings();
  failNextWrite();
  await tap('Largest', 'radio');
  expect(await screen.findByText(/That setting could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Largest' })).toBeChecked();
});

it('keeps the other settings when one is damaged', async () => {
  await store({ 'hodie:2:setting:fontStep': 3 });
  await AsyncStorage.setItem('hodie:2:setting:language', '"klingon"');
  await openSettings();
  expect(screen.getByRole('radio', { name: 'Largest' })).toBeChecked();
});
