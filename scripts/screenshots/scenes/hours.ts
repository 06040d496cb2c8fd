import type { Page } from 'playwright-core';

import type { Menus } from '../../../src/i18n/menus';
import type { SundayHour } from '../../../src/liturgy/office/sundayOffice';
import { jumpThrough, tap, textOpens } from '../../browser/actions';
import type { Scene, Scenes } from '../scene';

const openList = (page: Page, menus: Menus): Promise<void> => tap(page, menus.sections.hours);

/** The hour of the Little Office that Home offers at that time, this far through its parts. */
function inLittleOffice(now: string, share: number): Scene {
  return {
    options: { now },
    async reach(page, menus) {
      await tap(page, new RegExp(`^${menus.home.hour}`));
      await textOpens(page);
      await jumpThrough(page, share);
    },
  };
}

function inSundayHour(hour: SundayHour, now: string, share: number): Scene {
  return {
    options: { now },
    async reach(page, menus) {
      await openList(page, menus);
      await tap(page, menus.hours.sundayHours[hour]);
      await textOpens(page);
      await jumpThrough(page, share);
    },
  };
}

export const hoursScenes: Scenes = {
  hours: { options: { now: '2027-07-06T17:30' }, reach: openList },
  'hours-eve-of-a-feast': {
    options: { now: '2028-12-24T20:30' },
    async reach(page, menus) {
      await openList(page, menus);
      await page.getByRole('button', { name: menus.hours.sundayHours.compline }).scrollIntoViewIfNeeded();
    },
  },
  'hours-terce': inLittleOffice('2027-12-29T09:30', 0),
  'hours-matins-lesson': inLittleOffice('2027-12-01T05:00', 0.67),
  'hours-sunday-vespers': inSundayHour('vespers', '2027-07-04T17:30', 0.2),
  'hours-commemoration': inSundayHour('lauds', '2027-07-25T06:30', 0.92),
  'hours-out-of-range': { options: { now: '1961-07-04T09:30' }, reach: openList },
  'hours-sunday-compline': inSundayHour('compline', '2027-04-11T21:00', 0.6),
};
