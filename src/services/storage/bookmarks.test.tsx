import { settableClock } from '../../../dev/settableClock';
import { sampleBookmarks } from '../../../scripts/browser/sampleBookmarks';
import { store } from '../../../test/storage';
import { bookmarkStore } from './bookmarks';

const open = () => bookmarkStore(() => new Date());
const at = (blockId, offset = 0) => ({ blockId, offset });

it('lists the newest first', async () => {
  const clock = settableClock('2027-01-01');
  const bookmarks = bookmarkStore(clock.now);
  await bookmarks.add('text', at('a'), 'Older');
  clock.set('2027-01-02');
  await bookmarks.add('text', at('b'), 'Newer');
  expect((await open().list()).map(({ label }) => label)).toEqual(['Newer', 'Older']);
});

it('updates the bookmark that is already on the block', async () => {
  const bookmarks = open();
  const outcomes = await Promise.all([
    bookmarks.add('text', at('a'), 'Gospel'),
    bookmarks.add('text', at('a', 0.5), 'Evangelho'),
  ]);
  expect(outcomes).toEqual(['added', 'updated']);
  expect(await open().list()).toMatchObject([{ label: 'Evangelho', scrollOffset: 0.5 }]);
});

it('cuts a label to 60 characters', async () => {
  await open().add('text', at('a'), 'á'.repeat(61));
  expect(await open().list()).toMatchObject([{ label: `${'á'.repeat(59)}…` }]);
});

it('takes the 500th bookmark and refuses the next', async () => {
  await store(sampleBookmarks(499));
  const bookmarks = open();
  expect([await bookmarks.add('text', at('a'), 'A'), await bookmarks.add('text', at('b'), 'B')]).toEqual([
    'added',
    'full',
  ]);
  expect(await open().list()).toHaveLength(500);
});

it('still updates a bookmark at the limit', async () => {
  await store(sampleBookmarks(500));
  const [{ textId, blockId }] = await open().list();
  expect(await open().add(textId, at(blockId), 'Again')).toBe('updated');
});
