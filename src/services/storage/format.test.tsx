import range from 'lodash/range';

import { echoContent } from '../../../test/echoContent';
import FORMAT_1 from '../../../test/fixtures/storage-format-1.json';
import FORMAT_2 from '../../../test/fixtures/storage-format-2.json';
import { store, stored, withWritesCutAfter } from '../../../test/storage';
import { entitlementCache } from '../subscription/cache';
import { bookmarkStore } from './bookmarks';
import { settingsStore } from './settings';
import { openSittingStore } from './sittings';

const clock = () => new Date('2027-03-28T13:30:00Z');
const noDatabase = { read: () => Promise.reject(new Error('not copied yet')) };

/** Reads everything, as one launch of the app would. */
async function readAll() {
  const settings = settingsStore();
  return {
    settings: await settings.read(),
    entitlement: await entitlementCache().read(),
    newestBookmark: (await bookmarkStore(clock, noDatabase, settings).list())[0],
    sittings: (await openSittingStore(clock, settings)).list(),
  };
}

const EVERYTHING = {
  settings: {
    language: 'pt',
    displayMode: 'native',
    appearance: 'dark',
    fontStep: 3,
    epChoice: 'reconciliation-2',
    massForm: 'sung',
  },
  entitlement: { active: true, productId: 'app.hodie.missal.yearly', expiresAt: '2028-03-01T10:00:00.000Z' },
  newestBookmark: {
    textId: 'latin-mass?calendar=universal&date=2027-03-28&form=sung&mass=day',
    place: { blockId: 'gospel-heading/heading', offset: 0.25 },
    createdAt: '2027-03-28T12:40:00.000Z',
  },
  sittings: [
    { text: { kind: 'mysteries', set: 'glorious', page: 'ascension' } },
    { text: { date: '2027-03-28', form: 'sung' }, place: { blockId: 'sanctus-heading/heading', offset: 0.5 } },
  ],
};

// Each fixture is what a release stored. It never changes: every later release must open it.
it.each([
  [1, FORMAT_1],
  [2, FORMAT_2],
])('opens all of format %d, with no database', async (_, fixture) => {
  await store(fixture);
  expect(await readAll()).toMatchObject(EVERYTHING);
});

describe('the migration from format 1', () => {
  beforeEach(() => store(FORMAT_1));

  // Each record is written once and deleted once.
  describe.each(range(2 * Object.keys(FORMAT_1).length))('cut short after %d writes', (writes) => {
    it('shows everything meanwhile', async () => {
      expect(await withWritesCutAfter(writes, readAll)).toMatchObject(EVERYTHING);
    });

    it('is finished by the next launch', async () => {
      await withWritesCutAfter(writes, readAll);
      await readAll();
      expect(Object.keys(await stored()).filter((key) => !key.startsWith('hodie:2:'))).toEqual([]);
      expect(await readAll()).toMatchObject(EVERYTHING);
    });
  });

  it('does not write over a setting that has been changed since', async () => {
    await store({ 'hodie:2:setting:language': 'es' });
    await readAll();
    expect((await readAll()).settings.language).toBe('es');
  });

  it('does not bring back a bookmark that was deleted before it could be moved', async () => {
    const bookmarks = bookmarkStore(clock, echoContent, settingsStore());
    const [{ id }] = await withWritesCutAfter(0, bookmarks.list);
    await bookmarks.remove(id);
    expect((await readAll()).newestBookmark).toBeUndefined();
  });

  it('carries a damaged bookmark over as it is', async () => {
    await store({ 'hodie:1:bookmark:torn': { label: 'Gospel' } });
    await readAll();
    expect((await stored())['hodie:2:bookmark:torn']).toBe('{"label":"Gospel"}');
  });
});

it('deletes the sittings that are over', async () => {
  await store(FORMAT_2);
  await openSittingStore(() => new Date('2027-03-28T15:30:00Z'), settingsStore());
  expect(Object.keys(await stored()).filter((key) => key.includes(':sitting:'))).toEqual([
    'hodie:2:sitting:latin-mass/2027-03-28',
  ]);
});
