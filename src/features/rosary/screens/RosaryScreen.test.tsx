import { screen } from '@testing-library/react-native';

import { launch, tap, textOpens, topBlock } from '../../../../test/app';

it('opens today’s set from Home, at its opening prayers', async () => {
  await launch({ at: '2027-01-08T09:00' });
  await tap(/^Today’s Rosary/);
  await textOpens();
  expect(screen.getByRole('heading', { name: 'Sorrowful Mysteries' })).toBeOnTheScreen();
  expect(topBlock().en).toBe('rosary/opening (en)');
});

it('goes through the five mysteries of the chosen set to the closing prayers', async () => {
  await launch({ at: '2027-01-08T09:00' });
  await tap('Rosary');
  await tap(/^Joyful/);

  const pages = [];
  for (let turns = 0; turns < 6; turns += 1) {
    await tap('Next page');
    await textOpens();
    pages.push(topBlock().en);
  }
  expect(pages).toEqual(
    ['annunciation', 'visitation', 'nativity', 'presentation', 'finding', 'closing'].map((name) =>
      expect.stringContaining(name),
    ),
  );
});
