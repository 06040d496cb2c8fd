import { screen } from '@testing-library/react-native';

import { comeBackAt, kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';
import { contentOf } from '../../../../test/echoContent';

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

async function openRosary(at) {
  const { clock } = await launch({ at });
  await tap(/^Today’s Rosary/);
  await textOpens();
  return clock;
}

it('counts the sitting from the last scroll, and not from the last turn', async () => {
  const clock = await openRosary('2027-01-08T09:00');
  await tap('Next page');
  clock.set('2027-01-08T11:50');
  await scrollTo('rosary/decade');
  await kill();
  await openRosary('2027-01-08T12:30');
  expect(screen.getByText('Mystery 1 of 5')).toBeOnTheScreen();
  expect(topBlock().part).toBe('decade');
});

it('begins the next day’s mysteries when it was left open', async () => {
  const clock = await openRosary('2027-01-08T21:00');
  await tap('Next page');
  await comeBackAt(clock, '2027-01-09T21:00');
  expect(await screen.findByRole('heading', { name: 'Joyful Mysteries' })).toBeOnTheScreen();
  expect(await screen.findByText('Opening prayers')).toBeOnTheScreen();
});

it('sets each meditation apart', async () => {
  const rows = ['citation', 'meditation-1', 'meditation-2'].map((id) => ({ id, style: 'priest', en: id }));
  await launch({ content: contentOf({ 'rosary/mystery/resurrection': rows }) });
  await tap(/^Today’s Rosary/);
  await tap('Next page');
  expect(await screen.findAllByTestId('pause')).toHaveLength(2);
});
