import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { kill, launch, scrollTo, swipeBookmarkAway, tap, textOpens, topWords } from '../../app';
import { realContent as content } from '../realContent';

it('1. Rosary highlight: on a Thursday, the Luminous set is highlighted', async () => {
  await launch({ at: '2027-01-07T09:00', content });
  await tap('Rosary');
  expect(await screen.findByRole('button', { name: /Mysteries/, selected: true })).toHaveAccessibleName(
    /^Today, Luminous/,
  );
});

it('5. Scroll position: the same invocation of the Litany stays at the top in Spanish', async () => {
  await launch({ content });
  await tap('Marian');
  await tap(/^Litany of Loreto/);
  await scrollTo('Mystical rose');

  await tap(/^Language/);
  await tap('Español', 'radio');
  expect(topWords()).toBe('Rosa mýstica, ora pro nobis. | Rosa mística, ruega por nosotros.');
});

it('7. Examination privacy: a note is gone after a kill, and is nowhere in storage', async () => {
  async function openNotes() {
    await launch({ content });
    await tap('Confession');
    await tap(/^Examination/);
    return screen.findAllByRole('button', { name: /^Add a note/ });
  }
  fireEvent.press((await openNotes())[0]);
  fireEvent.changeText(screen.getByPlaceholderText('Note'), 'a private matter');
  await tap(/^Have I let prayer/, 'checkbox');
  expect(screen.getByDisplayValue('a private matter')).toBeOnTheScreen();
  await kill();

  await openNotes();
  expect(screen.queryByDisplayValue(/./)).toBeNull();
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toMatch(/a private matter|first\/prayer/);
});

it('9. Seasonal antiphon: on 10 December, Home shows Alma Redemptoris Mater', async () => {
  await launch({ at: '2027-12-10T09:00', content });
  await tap('Marian antiphon, Alma Redemptoris Mater');
  expect(await screen.findByLabelText(/^Alma Redemptóris Mater, quæ/)).toBeOnTheScreen();
});

it('12. Bookmarks: the 5th station is saved, opens from its bookmark, and is swiped away', async () => {
  const empty = 'No bookmarks yet. Tap the ribbon in any prayer.';
  await launch({ content });
  await tap('Bookmarks', 'tab');
  expect(await screen.findByText(empty)).toBeOnTheScreen();

  await tap('Home', 'tab');
  await tap('Stations');
  for (let turns = 0; turns < 4; turns += 1) await tap('Next page');
  await tap('Bookmark');
  await tap('Back');

  await tap('Bookmarks', 'tab');
  await tap(/^Simon of Cyrene/);
  await textOpens();
  expect(screen.getByText('5 of 14')).toBeOnTheScreen();
  expect(topWords()).toBe('Simon of Cyrene Helps Jesus');

  await tap('Back');
  await swipeBookmarkAway();
  expect(await screen.findByText(empty)).toBeOnTheScreen();
});
