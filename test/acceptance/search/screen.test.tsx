import { screen } from '@testing-library/react-native';

import { SearchScreen } from '../../../src/features/search/screens/SearchScreen';
import { kill, launch, searchFor, tap, textOpens, topWords } from '../../app';
import { stored } from '../../storage';
import { realContent } from '../realContent';

const TYPED = 'CULPA quae tal';

beforeEach(async () => {
  await launch({ at: '2027-11-05T09:30', content: realContent });
  await searchFor(TYPED);
  await tap(/^The Exsultet, O felix culpa.*The Easter Vigil · 15 April 2028$/);
  await textOpens();
});

it('opens a hit at its row', () => {
  expect(topWords()).toMatch(/^O felix culpa/);
});

it('comes back to the same search', async () => {
  await tap('Back');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue(TYPED);
});

it('puts no query in the navigation state', () => {
  const { navigation } = screen.UNSAFE_getByType(SearchScreen).props;
  expect(JSON.stringify(navigation.getState())).not.toMatch(/culpa.quae/i);
});

it('stores no query', async () => {
  await kill();
  expect(JSON.stringify(await stored())).not.toMatch(/culpa.quae/i);
});
