import type { Page } from 'playwright-core';

import type { Menus } from '../../src/i18n/menus';
import type { Visit } from '../browser/preview';

/** One state of one screen. */
export interface Scene extends Pick<Visit, 'options' | 'stored' | 'prepare'> {
  /** Goes there from Home, given the menus of the language in use. */
  reach?(page: Page, menus: Menus): Promise<void>;
}

export type Scenes = Record<string, Scene>;
