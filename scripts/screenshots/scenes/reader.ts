import type { Page } from 'playwright-core';

import type { Menus } from '../../../src/i18n/menus';
import { tap, wheel } from '../../browser/actions';
import type { Scenes } from '../scene';
import { inMass, jumpTo } from './core';

const WEEKDAY = '2027-11-05T07:00';
const SUNG = { stored: { 'hodie:2:setting:massForm': 'sung' } };

const toCanon = jumpTo(/^Hanc igitur/);
const openContents = (page: Page, menus: Menus) => tap(page, menus.reader.contents);

export const readerScenes: Scenes = {
  'latin-mass-canon': inMass(toCanon, WEEKDAY),
  'latin-mass-sung-gloria': { ...inMass(jumpTo(/^Gl[oó]ria/)), ...SUNG },
  'latin-mass-sequence': inMass(jumpTo(/^Se[qc]u/), '2027-05-27T10:00'),
  'latin-mass-communion': inMass(async (page, menus) => {
    await jumpTo(/^Ablu/)(page, menus);
    await page.waitForTimeout(1000);
    await wheel(page, -400);
  }),
  'latin-mass-propers': inMass(async (page, menus) => {
    await openContents(page, menus);
    await tap(page, menus.guide.propersOnly, 'radio');
    await tap(page, menus.common.close);
  }),
  contents: inMass((page, menus) => toCanon(page, menus).then(() => openContents(page, menus))),
  'contents-sung': { ...inMass(openContents), ...SUNG },
  'contents-good-friday': inMass(openContents, '2027-03-26T15:00'),
  'reader-key': inMass((page, menus) => tap(page, menus.guide.key.offer)),
  'reader-type': inMass((page, menus) => tap(page, menus.reader.typeAndTheme)),
  'around-mass': inMass((page, menus) => tap(page, menus.guide.prayers.before)),
};
