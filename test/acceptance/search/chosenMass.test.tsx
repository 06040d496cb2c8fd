import { screen } from '@testing-library/react-native';

import { launch, searchFor, tap, textOpens, topWords } from '../../app';
import { realContent } from '../realContent';

it('opens words of the Ordinary in the Mass that was chosen for today', async () => {
  await launch({ at: '2027-11-05T09:30', content: realContent });
  await tap('Propers');
  await tap(/^Which Mass/);
  await tap(/Daily Mass for the Dead/, 'radio');
  await tap('Back');
  await searchFor('lavabo inter');
  await tap(/^Lavabo, /);
  await textOpens();
  expect(screen.getByRole('heading', { name: 'Daily Mass for the Dead' })).toBeOnTheScreen();
  expect(topWords()).toMatch(/^Lavábo/);
});
