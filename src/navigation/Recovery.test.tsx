import { screen } from '@testing-library/react-native';

import { launch, tap } from '../../test/app';

jest.mock('../features/latin-mass/screens/LatinMassScreen', () => ({
  LatinMassScreen() {
    throw new Error('A fault in the screen');
  },
}));

it('leads back to Home from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch();
  await tap('Latin Mass');
  await tap('Back to Home');
  expect(await screen.findByText('Open today’s Mass')).toBeOnTheScreen();
});
