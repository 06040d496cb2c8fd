import { screen } from '@testing-library/react-native';

import { launch, tap } from '../../app';
import { realContent } from '../realContent';

it('8. Current hour: at 17:30, Vespers is highlighted', async () => {
  await launch({ at: '2027-07-06T17:30', content: realContent });
  await tap('Hours');
  expect(await screen.findByRole('button', { selected: true })).toHaveAccessibleName('Now, Vespers, 17:00 to 19:59');
});
