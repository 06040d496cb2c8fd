import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import sirv from 'sirv';

import type { Settings } from '../../src/services/storage/settings';
import { launchChromium } from './chromium';
import { scaleFonts } from './scaleFonts';

const BUILD = join(__dirname, '../../dev/dist');

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const LANDSCAPE = { width: 844, height: 390 };

export interface Visit {
  /** The dev entry's options, such as `{ now: '2027-03-28T09:30' }`. */
  options?: Record<string, string>;
  settings?: Partial<Settings>;
  /** Further records, by their storage keys. */
  stored?: Record<string, unknown>;
  viewport?: { width: number; height: number };
  /** Stands in for the system's font scale. */
  fontScale?: number;
  /** Runs before the app loads. */
  prepare?(page: Page): Promise<unknown>;
}

export interface Preview {
  origin: string;
  /** Starts the app on a new phone, and waits for Home. */
  open(visit?: Visit): Promise<Page>;
  close(): Promise<void>;
}

/** Serves the production build of the browser preview to Chromium. */
export async function startPreview(build = BUILD): Promise<Preview> {
  if (!existsSync(build)) throw new Error('There is no preview build. Run `npm run build:preview` first.');
  const browser = await launchChromium();
  const server = createServer(sirv(build, { etag: true, dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  async function open({ options, settings = {}, stored = {}, viewport = PHONE, fontScale, prepare }: Visit = {}) {
    const records = [
      ...Object.entries(settings).map(([name, value]) => [`hodie:2:setting:${name}`, value] as const),
      ...Object.entries(stored),
    ];
    const localStorage = records.map(([name, value]) => ({ name, value: JSON.stringify(value) }));
    const page = await browser.newPage({
      viewport,
      deviceScaleFactor: 2,
      locale: 'en-GB',
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
    });
    await prepare?.(page);
    await page.goto(`${origin}/?${new URLSearchParams({ now: '2027-03-28T09:30', store: 'subscribed', ...options })}`);
    await page.getByRole('tablist').waitFor();
    if (fontScale) await scaleFonts(page, fontScale, settings.fontStep);
    return page;
  }

  return {
    origin,
    open,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
