import { act, fireEvent, screen } from '@testing-library/react-native';

import { sampleBookmarks } from '../../../../scripts/browser/sampleBookmarks';
import { kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';
import { failNextRead, failNextWrite, store } from '../../../../test/storage';

const EMPTY = 'No bookmarks yet. Tap the ribbon in any prayer.';

async function bookmarkSanctus() {
  await scrollTo('mass/sanctus');
  await tap('Bookmark');
}

async function deleteByScreenReader() {
  await store(sampleBookmarks(1));
  await launch();
  await tap('Bookmarks', 'tab');
  const row = await screen.findByRole('button', { name: /^Gospel.*Easter Sunday/ });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));
}

it('opens a bookmark on its own date, Mass and block', async () => {
  await launch({ at: '2027-12-24T23:50' });
  await tap(/^Tonight/);
  await bookmarkSanctus();
  await scrollTo('mass/kyrie');
  await kill();

  await launch({ at: '2028-02-01T09:00' });
  await tap('Bookmarks', 'tab');
  await tap(/25 December 2027/);
  await textOpens();
  expect(screen.getByLabelText(/being said: .*Midnight/)).toBeOnTheScreen();
  expect(topBlock().part).toBe('sanctus');
});

it('opens at its part a bookmark whose row is gone', async () => {
  await store(sampleBookmarks(1));
  await launch();
  await tap('Bookmarks', 'tab');
  await tap(/^Gospel.*Easter Sunday/);
  await textOpens();
  expect(topBlock().part).toBe('gospel');
});

it('fills the ribbon on a bookmarked block', async () => {
  await launch();
  await tap('Latin Mass');
  await bookmarkSanctus();
  expect(await screen.findByRole('button', { name: 'Bookmark', selected: true })).toBeOnTheScreen();
});

it('deletes by screen reader', async () => {
  await deleteByScreenReader();
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});

it('undoes a deletion', async () => {
  await deleteByScreenReader();
  await screen.findByText(EMPTY);
  await tap('Undo');
  expect(await screen.findByRole('button', { name: /^Gospel.*Easter Sunday/ })).toBeOnTheScreen();
});

it('says what to do at the limit', async () => {
  await store(sampleBookmarks(500));
  await launch();
  await tap('Latin Mass');
  await bookmarkSanctus();
  expect(await screen.findByText(/500 bookmarks, which is the limit/)).toBeOnTheScreen();
});

it('tells of a bookmark that could not be saved', async () => {
  await launch();
  await tap('Latin Mass');
  await textOpens();
  failNextWrite();
  await tap('Bookmark');
  expect(await screen.findByText(/could not be saved. Your bookmarks are as they were/)).toBeOnTheScreen();
});

it('does not call the list empty when it could not be read', async () => {
  await store(sampleBookmarks(1));
  await launch();
  failNextRead();
  await tap('Bookmarks', 'tab');
  expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
  await tap('Try again');
  expect(await screen.findByRole('button', { name: /^Gospel.*Easter Sunday/ })).toBeOnTheScreen();
});
