import type { Page } from 'playwright-core';

import { fontScalesOf } from '../../src/constants/theme';
import { DEFAULT_SETTINGS } from '../../src/services/storage/settings';

/** A browser has no system font scale, so this enlarges each text as a phone would: less in the bars, and no icon. */
export async function scaleFonts(page: Page, fontScale: number, fontStep = DEFAULT_SETTINGS.fontStep): Promise<void> {
  const width = await page.evaluate(() => window.innerWidth);
  await page.evaluate(
    ({ drawn, wanted }) => {
      const scaled = new WeakSet<Element>();
      new MutationObserver(() => {
        document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] [style*=font-size]').forEach((text) => {
          if (scaled.has(text)) return;
          scaled.add(text);
          const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
          if (/icons|awesome/i.test(fontFamily)) return;
          const bar = text.closest('[data-testid=header]') ? 'header' : 'bars';
          const control = text.closest('[data-testid=bar]') ? bar : 'controls';
          const among = text.closest('[data-testid^="block:"]') && /garamond/i.test(fontFamily) ? 'prayers' : control;
          const times = wanted[among] / drawn[among];
          text.style.fontSize = `${parseFloat(fontSize) * times}px`;
          text.style.lineHeight = `${parseFloat(lineHeight) * times}px`;
        });
      }).observe(document.body, { childList: true, subtree: true });
      // Wakes the observer for the texts that are already there.
      document.body.append('');
    },
    { drawn: fontScalesOf(1, fontStep, width), wanted: fontScalesOf(fontScale, fontStep, width) },
  );
}
