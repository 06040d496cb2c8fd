import type { Page } from 'playwright-core';

import { BAR_FONT_SCALE } from '../../src/constants/theme';

/** A browser has no system font scale, so this enlarges each text as a phone would: less in the bars, and no icon. */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    ({ scale, barScale }) => {
      const scaled = new WeakSet<Element>();
      new MutationObserver(() => {
        document.querySelectorAll<HTMLElement>('[dir=auto]').forEach((text) => {
          if (scaled.has(text)) return;
          scaled.add(text);
          const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
          if (/icons|awesome/i.test(fontFamily)) return;
          const times = text.closest('[data-testid=bar]') ? Math.min(scale, barScale) : scale;
          text.style.fontSize = `${parseFloat(fontSize) * times}px`;
          text.style.lineHeight = `${parseFloat(lineHeight) * times}px`;
        });
      }).observe(document.body, { childList: true, subtree: true });
      // Wakes the observer for the texts that are already there.
      document.body.append('');
    },
    { scale: fontScale, barScale: BAR_FONT_SCALE },
  );
}
