import { act, fireEvent, screen } from '@testing-library/react-native';

import { sampleBookmarks } from '../../../../scripts/browser/sampleBookmarks';
import { kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';
import { contentOf } from '../../../../test/echoContent';
import { wait } from '../../../../test/paywall';
import { failNextRead, failNextWrite, store } from '../../../../test/storage';

const EMPTY = 'No bookmarks yet. Tap the ribbon in any prayer.';

async function bookmarkSanctus() {
  await scrollTo('mass/sanctus');
  await tap('Bookmark');
}

async function openList(options) {
  await launch(options);
  await tap('Bookmarks', 'tab');
}

async function deleteRow(name) {
  const row = await screen.findByRole('button', { name });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));
}

async function deleteByScreenReader() {
  await store(sampleBookmarks(1));
  await openList();
  await deleteRow(/Easter Sunday/);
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
  expect(screen.getByLabelText(/^Which Mass .*Midnight/)).toBeOnTheScreen();
  expect(topBlock().part).toBe('sanctus');
});

it('says that a bookmark opens the Propers alone', async () => {
  await launch();
  await tap('Propers');
  await textOpens();
  await tap('Bookmark');
  await kill();
  await openList();
  expect(await screen.findByText(/Low Mass · Propers only$/)).toBeOnTheScreen();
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

it('opens the Prayers after Low Mass once Sung Mass has been chosen', async () => {
  await launch();
  await tap('Latin Mass');
  await scrollTo('mass/leonine-prayers (');
  await tap('Bookmark');
  await tap(/^Which Mass/);
  await tap(/^Sung Mass/, 'radio');
  await kill();
  await openList();
  await tap(/Easter Sunday · 28 March 2027 · Low Mass$/);
  await textOpens();
  expect(topBlock().en).toBe('mass/leonine-prayers (en)');
});

it('marks the part whose heading stands just below the top', async () => {
  await launch();
  await tap('Latin Mass');
  await scrollTo('mass/gospel-heading', 5);
  await tap('Bookmark');
  await kill();
  await openList();
  expect(await screen.findByRole('button', { name: /^mass\/gospel-heading/ })).toBeOnTheScreen();
});

it('names a bookmark in the language that is chosen later', async () => {
  await launch();
  await tap('Latin Mass');
  await bookmarkSanctus();
  await tap('Language: English');
  await tap('Português', 'radio');
  await tap('Voltar');
  await tap('Marcadores', 'tab');
  const name = /^mass\/sanctus-heading \(pt\), .* \(pt\), Domingo de Páscoa · 28 de março/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('tells two places under one title apart by their opening words', async () => {
  const titles = ['Tower of David', 'Morning star'];
  const content = contentOf({ 'marian/litany': titles.map((en) => ({ id: en, style: 'priest', en })) });
  await launch({ content });
  await tap('Marian');
  await tap(/^Litany/);
  for (const title of titles) {
    await scrollTo(title);
    await tap('Bookmark');
  }
  await kill();
  await openList();
  for (const title of titles) expect(await screen.findByLabelText(`Litany of Loreto, ${title}`)).toBeOnTheScreen();
});

it('lists 500 bookmarks without reading a text', async () => {
  await store(sampleBookmarks(500));
  const content = { read: jest.fn() };
  await openList({ content });
  await screen.findAllByRole('button', { name: /^Gospel/ });
  expect(content.read).not.toHaveBeenCalled();
});

it.each([
  ['undoes two quick deletions together', 1000, 2],
  ['does not undo a deletion whose notice has gone', 20_000, 1],
])('%s', async (_, pause, restored) => {
  await store(sampleBookmarks(2));
  await openList();
  await deleteRow(/28 March/);
  await wait(pause);
  await deleteRow(/29 March/);
  await screen.findByText(EMPTY);
  await tap('Undo');
  expect(await screen.findAllByRole('button', { name: /^Gospel/ })).toHaveLength(restored);
});

describe.each([
  ['is damaged', { place: null }],
  ['has an impossible date', { textId: 'latin-mass?calendar=universal&date=2027-02-30&form=low&mass=day' }],
  ['names no known text', { textId: 'novena?day=1' }],
])('a bookmark that %s', (_, fault) => {
  beforeEach(async () => {
    const [[key, sound]] = Object.entries(sampleBookmarks(1));
    await store({ [key]: { ...sound, ...fault } });
    await openList();
  });

  it('says that it cannot be read', async () => {
    expect(await screen.findByText(/^This bookmark cannot be read/)).toBeOnTheScreen();
  });

  it('can be deleted for good', async () => {
    await tap('Delete');
    await kill();
    await openList();
    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  });
});
