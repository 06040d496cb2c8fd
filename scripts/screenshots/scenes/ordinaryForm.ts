import type { Page } from 'playwright-core';

import type { Menus } from '../../../src/i18n/menus';
import { tap, textOpens } from '../../browser/actions';
import type { Scenes } from '../scene';

const EUCHARISTIC_PRAYER = /^(Eucharistic Prayer|Plegaria eucarística|Oração Eucarística)$/;

async function open(page: Page, menus: Menus, text: 'order' | 'benediction'): Promise<void> {
  await tap(page, menus.sections['ordinary-form']);
  await tap(page, new RegExp(`^${menus.ordinaryForm[text]}`));
  await textOpens(page);
}

async function openMassAt(page: Page, menus: Menus, heading: RegExp): Promise<void> {
  await open(page, menus, 'order');
  await tap(page, menus.reader.contents);
  await tap(page, heading);
}

async function openPicker(page: Page, menus: Menus): Promise<void> {
  await openMassAt(page, menus, EUCHARISTIC_PRAYER);
  await tap(page, new RegExp(`^${menus.ordinaryForm.choosePrayer}`));
}

export const ordinaryFormScenes: Scenes = {
  'ordinary-form-list': { reach: (page, menus) => tap(page, menus.sections['ordinary-form']) },
  'ordinary-form-order': { reach: (page, menus) => open(page, menus, 'order') },
  'ordinary-form-picker': { reach: openPicker },
  'ordinary-form-prayer-chosen': {
    async reach(page, menus) {
      await openPicker(page, menus);
      await tap(page, new RegExp(`^${menus.ordinaryForm.prayers['reconciliation-2']}`), 'radio');
      await page.locator('[data-testid^="block:reconciliation-2/"]').first().waitFor();
    },
  },
  'ordinary-form-consecration': { reach: (page, menus) => openMassAt(page, menus, /^Cons[ae][cg]ra/) },
  'ordinary-form-benediction': { reach: (page, menus) => open(page, menus, 'benediction') },
};
