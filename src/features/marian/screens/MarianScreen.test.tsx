import { screen } from '@testing-library/react-native';

import { kill, launch, tap } from '../../../../test/app';

it.each([
  [/^Antiphon of the season, Regina Caeli/, 'marian/regina-caeli (en)'],
  [/^Litany of Loreto/, 'marian/litany (en)'],
  [/^Fatima Prayers/, 'marian/fatima/reparation (en)'],
  [/^Act of Consecration/, 'marian/consecration/long (en)'],
])('opens %s', async (row, words) => {
  await launch({ at: '2027-03-28T09:30' });
  await tap('Marian');
  await tap(row);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

it('switches the Consecration to its short form', async () => {
  await launch();
  await tap('Marian');
  await tap(/^Act of Consecration/);
  await tap('Short', 'radio');
  expect(await screen.findByText('marian/consecration/short (en)')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Short' })).toBeChecked();
});

it('opens a bookmarked antiphon after its season', async () => {
  await launch({ at: '2027-03-28T09:30' });
  await tap(/^Marian antiphon/);
  await tap('Bookmark');
  await screen.findByRole('button', { name: 'Bookmark', selected: true });
  await kill();

  await launch({ at: '2027-08-15T09:30' });
  await tap('Bookmarks', 'tab');
  await tap(/^Marian antiphon, marian/);
  expect(await screen.findByText('marian/regina-caeli (en)')).toBeOnTheScreen();
});

it.each([
  ['2027-08-15T12:00', /^Angelus/, 'marian/angelus (en)'],
  ['2027-04-15T12:00', /^Regina Caeli, In place of the Angelus/, 'marian/regina-caeli/collect (en)'],
])('offers the prayer of the Angelus bell on %s', async (at, row, words) => {
  await launch({ at });
  await tap('Marian');
  await tap(row);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
