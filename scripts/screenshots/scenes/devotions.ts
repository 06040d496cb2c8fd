import type { Page } from 'playwright-core';

import type { Menus } from '../../../src/i18n/menus';
import { jumpThrough, tap, textOpens, wheel } from '../../browser/actions';
import type { Scene, Scenes } from '../scene';

type Action = NonNullable<Scene['reach']>;

function scene(...actions: Action[]): Scene {
  return {
    async reach(page, menus) {
      for (const action of actions) await action(page, menus);
    },
  };
}

function tile(section: keyof Menus['sections']): Action {
  return (page, menus) => tap(page, menus.sections[section]);
}

/** Presses the control whose name begins so. */
function press(start: (words: Menus['devotions']) => string): Action {
  return (page, menus) => tap(page, new RegExp(`^${start(menus.devotions)}`));
}

function turn(pages: number): Action {
  return async (page, menus) => {
    for (let turns = 0; turns < pages; turns += 1) await tap(page, menus.devotions.pager.next);
    await textOpens(page);
  };
}

async function answer(page: Page, menus: Menus): Promise<void> {
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(20).click();
  const [addNote = ''] = menus.devotions.examination.addNote.split(':');
  await page.getByRole('button', { name: addNote }).nth(1).click();
  await page.getByRole('textbox').fill(menus.devotions.examination.counsel);
}

const back: Action = (page, menus) => tap(page, menus.common.back);

const rosary = [tile('rosary'), press((words) => `${words.rosary.today},`), textOpens];
const examination = [
  tile('confession'),
  press(({ confession }) => confession.examination.title),
  (page: Page) => page.getByRole('checkbox').first().waitFor(),
];
const rite = [tile('confession'), press(({ confession }) => confession.rite.title), textOpens];
const sins = [...rite, (page: Page) => jumpThrough(page, 0.43)];
/** In large type the button lies below the rows that the list has drawn. */
async function scrollToSummary(page: Page, menus: Menus): Promise<void> {
  const button = page.getByRole('button', { name: menus.devotions.confession.seeExamination });
  do {
    await wheel(page, 100);
    await page.waitForTimeout(300);
  } while (!(await button.isVisible()));
}
const summary = [...sins, scrollToSummary, press(({ confession }) => confession.seeExamination)];
const consecration = [tile('marian'), press(({ marian }) => marian.consecration), textOpens];

export const devotionsScenes: Scenes = {
  rosary: scene(tile('rosary')),
  'rosary-opening': scene(...rosary),
  'rosary-mystery': scene(...rosary, turn(3)),
  'rosary-contents': scene(...rosary, turn(3), (page, menus) => tap(page, menus.reader.contents)),
  'rosary-closing': scene(...rosary, turn(6)),
  stations: scene(tile('stations'), textOpens),
  'stations-fifth': scene(tile('stations'), turn(4)),
  'stations-contents': scene(tile('stations'), turn(4), (page, menus) => tap(page, menus.reader.contents)),
  'stations-bookmarked': scene(tile('stations'), turn(4), (page, menus) => tap(page, menus.reader.bookmark)),
  'stations-closing': scene(tile('stations'), turn(13), (page) => jumpThrough(page, 1)),
  confession: scene(tile('confession')),
  'confession-before': scene(
    tile('confession'),
    press(({ confession }) => confession.before.title),
    textOpens,
  ),
  'confession-examination': scene(...examination),
  'confession-answered': scene(...examination, answer),
  'confession-clear': scene(
    ...examination,
    answer,
    press((words) => words.examination.clear),
  ),
  'confession-rite': scene(...rite),
  'confession-sins': scene(...sins),
  'confession-summary': scene(...examination, answer, back, back, ...summary),
  'confession-summary-empty': scene(...summary),
  'confession-after': scene(
    tile('confession'),
    press(({ confession }) => confession.after.title),
    textOpens,
  ),
  marian: scene(tile('marian')),
  'marian-antiphon': {
    options: { now: '2027-12-10T09:30' },
    ...scene(
      tile('marian'),
      press(({ marian }) => marian.antiphon),
      textOpens,
    ),
  },
  'marian-angelus': {
    options: { now: '2027-12-10T12:00' },
    ...scene(
      tile('marian'),
      press(({ marian }) => marian.angelus.title),
      textOpens,
    ),
  },
  'marian-litany': scene(
    tile('marian'),
    press(({ marian }) => marian.litany),
    textOpens,
  ),
  'marian-fatima': scene(
    tile('marian'),
    press(({ marian }) => marian.fatima),
    textOpens,
  ),
  'marian-consecration': scene(...consecration),
  'marian-consecration-short': scene(...consecration, (page, menus) =>
    tap(page, menus.devotions.marian.short, 'radio'),
  ),
};
