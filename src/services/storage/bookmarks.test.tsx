import AsyncStorage from '@react-native-async-storage/async-storage';

import { settableClock } from '../../../dev/settableClock';
import { sampleBookmarks } from '../../../scripts/browser/sampleBookmarks';
import { echoContent } from '../../../test/echoContent';
import { store } from '../../../test/storage';
import { inEachLanguage } from '../../liturgy/languages';
import { bookmarkStore } from './bookmarks';
import { settingsStore } from './settings';

const EASTER = { kind: 'latin-mass', date: '2027-03-28', mass: 'day', calendar: 'universal', form: 'low' };
const excerpt = { heading: inEachLanguage(() => 'Heading'), words: inEachLanguage(() => 'Words') };

const open = (clock = () => new Date()) => bookmarkStore(clock, echoContent, settingsStore());
const at = (blockId, offset = 0, text = EASTER) => ({ text, place: { blockId, offset }, excerpt });

it('lists the newest first', async () => {
  const clock = settableClock('2027-01-01');
  const bookmarks = open(clock.now);
  await bookmarks.add(at('older'));
  clock.set('2027-01-02');
  await bookmarks.add(at('newer'));
  expect((await open().list()).map(({ place }) => place.blockId)).toEqual(['newer', 'older']);
});

it('updates the bookmark that is already on the block', async () => {
  const bookmarks = open();
  expect(await Promise.all([bookmarks.add(at('a')), bookmarks.add(at('a', 0.5))])).toEqual(['added', 'updated']);
  expect(await open().list()).toMatchObject([{ place: { offset: 0.5 } }]);
});

it.each([
  ['the same Mass when it is sung', { form: 'sung' }, 'updated'],
  ['another day’s Mass', { date: '2027-03-29' }, 'added'],
  ['another calendar’s Mass', { calendar: 'br' }, 'added'],
])('knows whether a block is the same in %s', async (_, other, outcome) => {
  const bookmarks = open();
  await bookmarks.add(at('a'));
  expect(await bookmarks.add(at('a', 0, { ...EASTER, ...other }))).toBe(outcome);
});

it('takes the 500th bookmark and refuses the next', async () => {
  await store(sampleBookmarks(499));
  const bookmarks = open();
  expect([await bookmarks.add(at('a')), await bookmarks.add(at('b'))]).toEqual(['added', 'full']);
  expect(await open().list()).toHaveLength(500);
});

it('still updates a bookmark at the limit', async () => {
  await store(sampleBookmarks(500));
  expect(await open().add(at('gospel-heading/heading'))).toBe('updated');
});

it('lists a damaged bookmark after the sound ones', async () => {
  await AsyncStorage.setItem('hodie:2:bookmark:torn', '{"id":"to');
  await store(sampleBookmarks(1));
  expect((await open().list()).map(({ id }) => id)).toEqual(['2027-03-28', 'torn']);
});
