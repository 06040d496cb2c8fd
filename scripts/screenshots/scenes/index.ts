import type { Page } from 'playwright-core';

import { MENUS } from '../../../src/i18n/menus';
import type { Preview, Visit } from '../../browser/preview';
import type { Scene, Scenes } from '../scene';
import { coreScenes } from './core';
import { devotionsScenes } from './devotions';
import { hoursScenes } from './hours';
import { massesScenes } from './masses';
import { ordinaryFormScenes } from './ordinaryForm';
import { readerScenes } from './reader';
import { searchScenes } from './search';
import { subscriptionScenes } from './subscription';

export const SCENES: Scenes = {
  ...coreScenes,
  ...readerScenes,
  ...massesScenes,
  ...subscriptionScenes,
  ...ordinaryFormScenes,
  ...devotionsScenes,
  ...hoursScenes,
  ...searchScenes,
};

/** Long enough for a sheet to fade in and a list to settle. */
const STILL_MS = 500;

export async function stage(preview: Preview, { reach, ...scene }: Scene, look: Visit): Promise<Page> {
  const page = await preview.open({ ...look, ...scene });
  await reach?.(page, MENUS[look.settings?.language ?? 'en']);
  await page.waitForTimeout(STILL_MS);
  return page;
}
