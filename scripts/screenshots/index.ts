// Draws every scene in every look into screenshots/. `npm run screenshots -- home settings --look dark` draws fewer.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { LANDSCAPE, SMALL_PHONE, startPreview, type Visit } from '../browser/preview';
import { SCENES, stage } from './scenes';

const LOOKS: Record<string, Visit> = {
  light: {},
  dark: { settings: { appearance: 'dark' } },
  'es-smallest': { settings: { language: 'es', fontStep: 0 } },
  'pt-dark': { settings: { language: 'pt', appearance: 'dark' } },
  'pt-largest': { settings: { language: 'pt', fontStep: 3 }, viewport: SMALL_PHONE, fontScale: 2 },
  landscape: { viewport: LANDSCAPE },
};

/** Those whose names begin with any of `wanted`, or all if none is wanted. */
function pick<T>(all: Record<string, T>, wanted: readonly string[]): [string, T][] {
  const names = Object.keys(all);
  const unknown = wanted.find((start) => !names.some((name) => name.startsWith(start)));
  if (unknown) throw new Error(`"${unknown}" is none of: ${names.join(', ')}`);
  return Object.entries(all).filter(([name]) => wanted.length === 0 || wanted.some((start) => name.startsWith(start)));
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { look: { type: 'string', multiple: true } },
  });
  const scenes = pick(SCENES, positionals);
  const looks = pick(LOOKS, values.look ?? []);
  const preview = await startPreview();
  try {
    for (const [sceneName, scene] of scenes) {
      for (const [lookName, look] of looks) {
        const path = join('screenshots', `${sceneName}.${lookName}.png`);
        const page = await stage(preview, scene, look);
        await page.screenshot({ path });
        await page.close();
        console.log(path);
      }
    }
  } finally {
    await preview.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
