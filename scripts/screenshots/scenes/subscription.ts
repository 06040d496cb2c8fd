import type { Page } from 'playwright-core';

import type { Menus } from '../../../src/i18n/menus';
import { tap } from '../../browser/actions';
import type { Scene, Scenes } from '../scene';

type Words = (menus: Menus['subscription']) => string;

const show = (page: Page, words: string) => page.getByText(words).last().scrollIntoViewIfNeeded();

/** Opens the Rosary with the fake store in a state, presses a button if one is named, and waits for some words. */
function atPaywall(store: string, awaited: Words, button?: Words): Scene {
  return {
    options: { store },
    async reach(page, menus) {
      await tap(page, menus.sections.rosary);
      if (button) {
        await page.getByRole('radio').first().waitFor();
        await tap(page, new RegExp(`^${button(menus.subscription)}`));
      }
      await show(page, awaited(menus.subscription));
    },
  };
}

function inSettings(store: string): Scene {
  return {
    options: { store },
    async reach(page, menus) {
      await tap(page, menus.tabs.settings, 'tab');
      await show(page, menus.subscription.manage);
    },
  };
}

function legalPage(name: keyof Menus['legal']): Scene {
  return {
    async reach(page, menus) {
      await tap(page, menus.tabs.settings, 'tab');
      await tap(page, menus.legal[name].title);
      await show(page, menus.legal[name].summary);
    },
  };
}

const subscribe: Words = (words) => words.subscribe;
const restore: Words = (words) => words.restore;

export const subscriptionScenes: Scenes = {
  paywall: atPaywall('new', ({ headline }) => headline),
  'paywall-plans': atPaywall('new', ({ plans }) => plans.month),
  'paywall-no-trial': atPaywall('lapsed', ({ terms }) => terms),
  'paywall-checking': atPaywall('stalled', ({ checking }) => checking),
  'paywall-buying': atPaywall('slow', subscribe, subscribe),
  'paywall-timed-out': atPaywall('stalled', ({ outcomes }) => outcomes.slow),
  'paywall-declined': atPaywall('declines', ({ outcomes }) => outcomes.failed, subscribe),
  'paywall-pending': atPaywall('pending', ({ outcomes }) => outcomes.pending, subscribe),
  'paywall-nothing-to-restore': atPaywall('new', ({ outcomes }) => outcomes.nothingToRestore, restore),
  'paywall-offline': atPaywall('offline', ({ outcomes }) => outcomes.unreachable),
  'paywall-unverified': atPaywall('unverified', ({ verify }) => verify),
  'paywall-suspended': atPaywall('suspended', ({ outcomes }) => outcomes.suspended),
  'subscription-active': inSettings('subscribed'),
  'subscription-none': inSettings('new'),
  'subscription-unverified': inSettings('unverified'),
  'subscription-unknown': inSettings('offline'),
  'subscription-suspended': inSettings('suspended'),
  'legal-privacy': legalPage('privacy'),
  'legal-terms': legalPage('terms'),
};
