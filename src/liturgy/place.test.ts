import { findPlace } from './place';

const blocksOf = (parts) => Object.entries(parts).flatMap(([part, ids]) => ids.map((id) => ({ id, part })));
const KYRIE = ['kyrie/words'];
const SUNG = blocksOf({
  kyrie: KYRIE,
  incense: ['incense/words'],
  gospel: ['gospel-heading/heading', 'censing/rubric', 'gospel/verse-1', 'gospel/verse-2', 'gospel/verse-3'],
  recession: ['hymn/words'],
});
const LOW = blocksOf({ kyrie: KYRIE, gospel: ['gospel-heading/heading', 'gospel/verse-1', 'gospel/verse-3'] });

it('keeps a place whose block is shown', () => {
  const place = { blockId: 'gospel/verse-3', part: 'gospel', offset: 0.5 };
  expect(findPlace(place, LOW, SUNG)).toBe(place);
});

it.each([
  ['the next row of its step, for a row that is left out', 'gospel/verse-2', 'gospel', 'gospel/verse-3'],
  ['the start of its step, for a row that is unknown', 'gospel/verse-9', 'gospel', 'gospel/verse-1'],
  ['the start of its part, for a step that is gone', 'censing/rubric', 'gospel', 'gospel-heading/heading'],
  ['what followed, for a part that is left out', 'incense/words', 'incense', 'gospel-heading/heading'],
  ['the last block, when nothing followed', 'hymn/words', 'recession', 'gospel/verse-3'],
  ['the top, for a part that is unknown', 'withdrawn/words', 'withdrawn', 'kyrie/words'],
])('takes %s', (_, blockId, part, found) => {
  expect(findPlace({ blockId, part, offset: 0.5 }, LOW, SUNG)).toMatchObject({ blockId: found, offset: 0 });
});

it('finds no place in a text with no rows', () => {
  expect(findPlace({ blockId: 'kyrie/words', offset: 0 }, [], SUNG)).toBeUndefined();
});
