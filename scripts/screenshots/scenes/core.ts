import type { Page } from 'playwright-core';

import type { Menus } from '../../../src/i18n/menus';
import { jumpThrough, tap, textOpens } from '../../browser/actions';
import { sampleBookmarks } from '../../browser/sampleBookmarks';
import type { Scene, Scenes } from '../scene';

async function openMass(page: Page, menus: Menus): Promise<void> {
  await tap(page, menus.sections['latin-mass']);
  await textOpens(page);
}

/** A scene that begins in the Latin Mass. */
export function inMass(then: NonNullable<Scene['reach']>, now = '2027-03-28T09:30'): Scene {
  return { options: { now }, reach: (page, menus) => openMass(page, menus).then(() => then(page, menus)) };
}

export const jumpTo = (part: RegExp) => async (page: Page, menus: Menus) => {
  await tap(page, menus.reader.contents);
  await tap(page, part);
};

export const coreScenes: Scenes = {
  home: {},
  'home-out-of-range': { options: { now: '2201-01-01T09:30' } },
  'home-christmas-eve': { options: { now: '2027-12-24T22:00' } },
  'home-chosen-day': inMass(async (page, menus) => {
    await tap(page, menus.dayPicker.title);
    await tap(page, /\b19\b/);
    await textOpens(page);
    await tap(page, menus.common.back);
  }),
  'latin-mass': { reach: openMass },
  'latin-mass-introit': inMass(jumpTo(/^Introit/)),
  'latin-mass-gospel': inMass(jumpTo(/^(Gospel|Evangel)/), '2027-12-25T10:00'),
  'latin-mass-moved-feast': { options: { now: '2027-04-05T08:00' }, reach: openMass },
  'easter-vigil': inMass((page) => jumpThrough(page, 0.2), '2027-03-27T22:00'),
  'bookmark-saved': inMass((page, menus) => tap(page, menus.reader.bookmark)),
  'day-picker': inMass((page, menus) => tap(page, menus.dayPicker.title)),
  'month-picker': inMass(async (page, menus) => {
    await tap(page, menus.dayPicker.title);
    await tap(page, new RegExp(menus.dayPicker.jump));
  }),
  'reader-loading': {
    prepare: (page) => page.context().route('**/*.db*', () => undefined),
    reach: (page, menus) => tap(page, menus.sections['latin-mass']),
  },
  'reader-error': {
    prepare: (page) => page.context().route('**/*.db*', (route) => route.abort()),
    async reach(page, menus) {
      await tap(page, menus.sections['latin-mass']);
      await page.getByText(menus.faults.content).waitFor();
    },
  },
  'bookmarks-empty': { reach: (page, menus) => tap(page, menus.tabs.bookmarks, 'tab') },
  bookmarks: {
    stored: { ...sampleBookmarks(1), 'hodie:2:bookmark:damaged': {} },
    options: { now: '2027-04-02T15:00' },
    async reach(page, menus) {
      const ways = [
        [menus.sections.marian, new RegExp(`^${menus.devotions.marian.litany}`)],
        [menus.sections.stations, menus.devotions.pager.next],
        [new RegExp(`^${menus.home.hour}`), menus.reader.contents, /126/],
      ];
      for (const way of ways) {
        for (const control of way) await tap(page, control);
        await tap(page, menus.reader.bookmark);
        while (!(await page.getByRole('tablist').isVisible())) await tap(page, menus.common.back);
      }
      await tap(page, menus.tabs.bookmarks, 'tab');
      await page.getByRole('alert').waitFor({ state: 'hidden' });
    },
  },
  settings: { reach: (page, menus) => tap(page, menus.tabs.settings, 'tab') },
  sources: {
    async reach(page, menus) {
      await tap(page, menus.tabs.settings, 'tab');
      await tap(page, menus.sources.title);
      await page.getByText(menus.sources.sources).waitFor();
    },
  },
};
