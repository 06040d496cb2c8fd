import type { Locator, Page } from 'playwright-core';

import { DOUBLE_TAP_MS, isDoubleTap, type Tap } from '../../src/components/ui/doubleTap';

type Role = Parameters<Page['getByRole']>[0];

const lastTaps = new WeakMap<Page, Tap>();

/** A script is quicker than a thumb, so it pauses where the app would take two presses for one double tap. */
export async function press(control: Locator): Promise<void> {
  const page = control.page();
  await control.scrollIntoViewIfNeeded();
  const spot = await control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { pageX: x + width / 2, pageY: y + height / 2 };
  });
  const last = lastTaps.get(page);
  if (last && isDoubleTap(last, { ...spot, timestamp: Date.now() })) await page.waitForTimeout(DOUBLE_TAP_MS);
  await control.click();
  lastTaps.set(page, { ...spot, timestamp: Date.now() });
}

/** Presses the control that a screen reader would call `name`. A string must be the whole name. */
export async function tap(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  await press(page.getByRole(role, { name, exact: true }).last());
}

export const blocksOf = (page: Page): Locator => page.locator('[data-testid^="block:"]:visible');

export async function textOpens(page: Page): Promise<void> {
  await page.getByTestId('text').locator(blocksOf(page)).first().waitFor();
  await page.getByTestId('first-rows').last().waitFor({ state: 'hidden' });
}

/** Opens Contents and jumps to the part that lies this far through it, from 0 to 1. */
export async function jumpThrough(page: Page, share: number): Promise<void> {
  await press(page.getByRole('toolbar').getByRole('button').first());
  const parts = page.getByRole('dialog').locator('[aria-selected]');
  await parts.first().waitFor();
  await press(parts.nth(Math.max(0, Math.round((await parts.count()) * share) - 1)));
}

/** Scrolls the open text down. */
export async function wheel(page: Page, pixels: number): Promise<void> {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, pixels);
}
