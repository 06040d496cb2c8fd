import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { kill, launch, tap, textOpens, topBlock } from '../../../../test/app';
import { contentOf, echoContent } from '../../../../test/echoContent';
import { store, withWritesCutAfter } from '../../../../test/storage';
import { addDays } from '../../../liturgy/dates';
import { parseTextRef } from '../../../liturgy/textRef';
import { bookmarkStore } from '../bookmarks';
import { settingsStore } from '../settings';

/** Just after midnight on Wednesday 7 July. */
const createdAt = new Date(2027, 6, 7, 0, 10).toISOString();

const storeOld = (textId, blockId, scrollOffset = 0, id = 'old') =>
  store({ [`hodie:1:bookmark:${id}`]: { id, textId, blockId, scrollOffset, label: 'As it was', createdAt } });

const open = (content = echoContent) => bookmarkStore(() => new Date(), content, settingsStore());

async function migrated(content) {
  const bookmarks = open(content);
  return bookmarks.recut((await bookmarks.list())[0]);
}

const rowsOf = (lengths) =>
  Object.entries(lengths).map(([id, letters]) => ({ id, style: 'priest', la: 'a'.repeat(letters), en: id }));
const LITANY = {
  'marian/litany': rowsOf({ kyrie: 9, prayer: 10, 'prayer:ut-ab': 70, 'prayer:per': 20, 'prayer-2': 9 }),
};

describe('the text of a format 1 bookmark', () => {
  beforeEach(() => store({ 'hodie:1:setting:massForm': 'sung', 'hodie:1:setting:epChoice': 'third' }));

  it.each([
    ['latin-mass/2027-12-25/dawn', 'kyrie', { date: '2027-12-25', mass: 'dawn', calendar: 'universal', form: 'sung' }],
    ['latin-mass/2027-11-05/requiem', 'leonine-prayers', { mass: 'requiem', form: 'low' }],
    ['mass/order', 'gloria', { kind: 'order-of-mass', prayer: 'third' }],
    ['mass/order', 'fourth', { kind: 'order-of-mass', prayer: 'fourth' }],
    ['mass/benediction', 'blessing', { kind: 'benediction' }],
    ['rosary/joyful/nativity', 'decade', { kind: 'mysteries', set: 'joyful', page: 'nativity' }],
    ['confession/after', 'after', { kind: 'confession-part', part: 'after' }],
    ['stations/simon', 'station', { kind: 'stations', station: 'simon' }],
    ['hours/little-office/matins', 'psalm-96-verses', { kind: 'little-office', hour: 'matins', date: '2027-07-07' }],
    ['hours/little-office/matins', 'psalm-45-verses', { kind: 'little-office', hour: 'matins', date: '2027-07-06' }],
    ['hours/sunday/compline', 'psalm-90-verses', { kind: 'sunday-office', hour: 'compline', date: '2027-07-07' }],
    ['marian/regina-caeli', 'marian-antiphon', { kind: 'marian-antiphon', antiphon: 'regina-caeli' }],
    ['marian/litany', 'litany', { kind: 'litany' }],
    ['marian/fatima', 'angel', { kind: 'fatima' }],
    ['marian/consecration/short', 'consecration', { kind: 'consecration', form: 'short' }],
  ])('in %s, at %s, is %j', async (textId, step, text) => {
    await storeOld(textId, `${step}/row`, 0.5);
    const bookmark = await migrated();
    expect(parseTextRef(bookmark.textId)).toMatchObject(text);
    expect(bookmark.place).toEqual({ blockId: `${step}/row`, part: expect.any(String), offset: 0.5 });
  });
});

describe.each(['hours/sunday/compline', 'hours/little-office/compline'])('a bookmark in %s', (textId) => {
  async function markedOn(date, blockId) {
    const old = { textId, blockId, scrollOffset: 0, label: '', createdAt: new Date(`${date}T21:00`).toISOString() };
    await store({ 'hodie:1:bookmark:old': old });
    return migrated();
  }

  it.each([
    ['2027-02-02', 'alma-redemptoris'],
    ['2027-03-25', 'salve-regina'],
    ['2027-05-22', 'regina-caeli'],
    ['2027-11-27', 'salve-regina'],
  ])('made on %s still opens the %s, which that night no longer has', async (date, antiphon) => {
    const bookmark = await markedOn(date, 'marian-antiphon/row');
    expect(parseTextRef(bookmark.textId)).toMatchObject({ kind: 'marian-antiphon', antiphon });
    expect(bookmark.place).toMatchObject({ blockId: 'marian-antiphon/row', part: 'marian-antiphon' });
  });

  it.each([
    ['2027-11-26', 'marian-antiphon/row'],
    ['2027-11-27', 'collect-prayer/row'],
  ])('made on %s at %s stays in Compline', async (date, blockId) => {
    expect(parseTextRef((await markedOn(date, blockId)).textId)).toMatchObject({ hour: 'compline', date });
  });
});

describe('the place of a format 1 bookmark', () => {
  it.each([
    [0, 'prayer', 0],
    [0.45, 'prayer:ut-ab', 0.5],
    [0.85, 'prayer:per', 0.25],
    [1, 'prayer:per', 1],
  ])('goes from %d through a row that was cut to %s, by the length of the Latin', async (share, row, offset) => {
    await storeOld('marian/litany', 'litany/prayer', share);
    expect((await migrated(contentOf(LITANY))).place).toMatchObject({ blockId: `litany/${row}`, offset });
  });

  it('goes to the rows that the content lists for it', async () => {
    await storeOld('marian/litany', 'litany/prayer', 0.9);
    const content = contentOf(LITANY, { 'marian/litany': { prayer: ['prayer:per', 'prayer-2'] } });
    expect((await migrated(content)).place.blockId).toBe('litany/prayer-2');
  });

  it.each([
    ['no Latin', [{ id: 'prayer', style: 'priest' }]],
    ['no rows', []],
  ])('stays as it was in a passage with %s', async (_, rows) => {
    await storeOld('marian/litany', 'litany/prayer', 0.5);
    const content = contentOf({ 'marian/litany': rows }, { 'marian/litany': { prayer: ['prayer', 'absent'] } });
    expect((await migrated(content)).place).toMatchObject({ blockId: 'litany/prayer', offset: 0.5 });
  });

  it('is recut only once', async () => {
    await storeOld('marian/litany', 'litany/prayer', 0.09);
    const first = await migrated(contentOf(LITANY));
    expect(await migrated(contentOf(LITANY))).toEqual(first);
  });

  it('is found though nothing can be written', async () => {
    await storeOld('marian/litany', 'litany/prayer', 0.5);
    const { place } = await withWritesCutAfter(0, () => migrated(contentOf(LITANY)));
    expect(place.blockId).toBe('litany/prayer:ut-ab');
  });
});

it('does not bring back a bookmark that is deleted while it is recut', async () => {
  await storeOld('marian/litany', 'litany/row');
  const bookmarks = open();
  const [old] = await bookmarks.list();
  await Promise.all([bookmarks.recut(old), bookmarks.remove(old.id)]);
  expect(await open().list()).toEqual([]);
});

it('keeps a bookmark through a launch at which the database cannot be read', async () => {
  await storeOld('marian/litany', 'litany/prayer', 0.5);
  await launch({ content: { read: () => Promise.reject(new Error('I/O error')) } });
  await tap('Bookmarks', 'tab');
  await tap(/^As it was/);
  await screen.findByText(/could not be opened/);
  await kill();

  await launch({ content: contentOf(LITANY) });
  await tap('Bookmarks', 'tab');
  await tap('Litany of Loreto, prayer:ut-ab');
  await textOpens();
  expect(topBlock().id).toBe('litany/prayer:ut-ab');
});

it('reads the texts only of the bookmarks that the list shows', async () => {
  for (const day of range(500))
    await storeOld(`latin-mass/${addDays('2027-01-01', day)}/day`, 'kyrie/row', 0, `${day}`);
  const content = { read: jest.fn(echoContent.read) };
  await launch({ content });
  await tap('Bookmarks', 'tab');
  await screen.findAllByText('mass/kyrie (en)');
  expect(content.read.mock.calls.length).toBeLessThanOrEqual(20);
});
