import { tap, textOpens } from '../../browser/actions';
import type { Scene, Scenes } from '../scene';

/** Types into Search, and opens the result that is called `chosen`, if any. */
function searching(typed: string, chosen?: RegExp): Scene {
  return {
    options: { now: '2027-11-05T09:30' },
    async reach(page, menus) {
      await tap(page, menus.search.field);
      await page.getByRole('searchbox').fill(typed);
      await page.getByText(menus.search.hint).waitFor({ state: typed ? 'detached' : 'attached' });
      await page.getByLabel(menus.common.loading).waitFor({ state: 'detached' });
      if (!chosen) return;
      await tap(page, chosen);
      await textOpens(page);
    },
  };
}

export const searchScenes: Scenes = {
  'search-empty': searching(''),
  'search-name': searching('Assumptio'),
  'search-prayer': searching('salve regina'),
  'search-citation': searching('Lc 15'),
  'search-words': searching('potentiam tuam et ve'),
  'search-none': searching('xylophone'),
  'search-too-long': searching('amen '.repeat(41)),
  'search-opened': searching('o felix culpa', /felix/),
};
