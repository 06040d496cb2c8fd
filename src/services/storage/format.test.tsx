import FORMAT_1 from '../../../test/fixtures/storage-format-1.json';
import { store } from '../../../test/storage';
import { entitlementCache } from '../subscription/cache';
import { bookmarkStore } from './bookmarks';
import { pageStore } from './pages';
import { placeStore } from './places';
import { settingsStore } from './settings';

// The fixture is what the first release stores. It never changes: every later release must open it.
describe('format 1', () => {
  const clock = () => new Date('2027-03-28T13:30:00Z');
  beforeEach(() => store(FORMAT_1));

  it('opens its settings', async () => {
    expect(await settingsStore().read()).toEqual({
      language: 'pt',
      displayMode: 'native',
      appearance: 'dark',
      fontStep: 3,
      epChoice: 'reconciliation-2',
      massForm: 'sung',
    });
  });

  it('opens its bookmarks', async () => {
    expect(await bookmarkStore(clock).list()).toMatchObject([
      { textId: 'latin-mass/2027-03-28/day', scrollOffset: 0.25 },
    ]);
  });

  it('opens its pages', async () => {
    expect(await pageStore(clock).read('rosary/glorious')).toBe('ascension');
  });

  it('opens its entitlement', async () => {
    expect(await entitlementCache().read()).toMatchObject({ active: true, productId: 'app.hodie.missal.yearly' });
  });

  it('opens its places', async () => {
    expect(await placeStore(clock).read('latin-mass/2027-03-28/day')).toMatchObject({ offset: 0.5 });
  });
});
