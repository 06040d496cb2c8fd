import escapeRegExp from 'lodash/escapeRegExp';
import type { Page } from 'playwright-core';

import type { Menus } from '../../../src/i18n/menus';
import { press, tap } from '../../browser/actions';
import type { Scene, Scenes } from '../scene';
import { inMass, jumpTo } from './core';

const FIRST_FRIDAY = '2027-11-05T09:30';
const IN_BRAZIL = { stored: { 'hodie:2:setting:calendar': 'br' } };

const openSheet = (page: Page, menus: Menus) => tap(page, new RegExp(escapeRegExp(menus.latinMass.choice)));

const inSheet = (then: NonNullable<Scene['reach']>): Scene =>
  inMass((page, menus) => openSheet(page, menus).then(() => then(page, menus)), FIRST_FRIDAY);

const seeking = (typed: string): Scene =>
  inSheet(async (page, menus) => {
    await tap(page, menus.latinMass.byName.title);
    await page.getByRole('searchbox').fill(typed);
  });

async function openFuneral(page: Page, menus: Menus): Promise<void> {
  await tap(page, menus.latinMass.others.funeral);
  await press(page.getByRole('radio').first());
}

export const massesScenes: Scenes = {
  'home-first-friday': { options: { now: FIRST_FRIDAY } },
  'home-brazil': { options: { now: '2027-10-12T09:30' }, ...IN_BRAZIL },
  'home-solemnity': { options: { now: '2027-10-10T09:30' }, ...IN_BRAZIL },
  'which-mass': inMass(openSheet, FIRST_FRIDAY),
  'which-mass-for-the-dead': inSheet((page, menus) => tap(page, menus.latinMass.others.funeral)),
  'which-mass-votives': inSheet((page, menus) => tap(page, menus.latinMass.others.votives)),
  'which-mass-by-name': seeking('jose'),
  'which-mass-not-found': seeking('Padre Pio'),
  'which-mass-at-a-funeral': inSheet((page, menus) => openFuneral(page, menus).then(() => openSheet(page, menus))),
  'choice-funeral': inSheet(openFuneral),
  'choice-preface': inMass(jumpTo(/^Pref[aá]c/), '2027-05-27T10:00'),
  'day-picker-brazil': {
    options: { now: '2027-10-08T09:30' },
    ...IN_BRAZIL,
    reach: (page, menus) => tap(page, menus.home.calendar),
  },
  'settings-calendar': {
    async reach(page, menus) {
      await tap(page, menus.tabs.settings, 'tab');
      await tap(page, new RegExp(`^${menus.settings.calendar}`));
    },
  },
};
