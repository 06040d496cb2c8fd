// Draws the icons and the splash emblem from assets/images/emblem.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PALETTES } from '../src/constants/theme';
import { launchChromium } from './browser/chromium';

const IMAGES = join(__dirname, '../assets/images');

// The emblem keeps the margin that Android's icon masks need. An iOS icon can fill more of its square.
const PICTURES = [
  { file: 'emblem.png', background: 'transparent', scale: 1 },
  { file: 'icon.png', background: PALETTES.light.hero, scale: 1.45 },
  { file: 'icon-dark.png', background: PALETTES.dark.page, scale: 1.45 },
];

async function main(): Promise<void> {
  const emblem = readFileSync(join(IMAGES, 'emblem.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { file, background, scale } of PICTURES) {
    const style = `body { margin: 0; overflow: hidden; background: ${background} } svg { display: block; scale: ${scale} }`;
    await page.setContent(`<style>${style}</style>${emblem}`);
    await page.screenshot({ path: join(IMAGES, file), omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void main();
