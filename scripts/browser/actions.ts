import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Presses the control that a screen reader would call `name`. A string must be the whole name. */
export async function tap(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export const blocksOf = (page: Page): Locator => page.locator('[data-testid^="block:"]:visible');

export async function textOpens(page: Page): Promise<void> {
  await blocksOf(page).first().waitFor();
}

/** Opens Contents and jumps to the part that lies this far through it, from 0 to 1. */
export async function jumpThrough(page: Page, share: number): Promise<void> {
  await page.getByRole('toolbar').getByRole('button').first().click();
  const parts = page.getByRole('dialog').getByRole('button');
  await parts.first().waitFor();
  await parts.nth(Math.max(1, Math.round(((await parts.count()) - 1) * share))).click();
}

/** Scrolls the open text down. */
export async function wheel(page: Page, pixels: number): Promise<void> {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, pixels);
}
