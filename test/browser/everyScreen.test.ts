import { SMALL_PHONE } from '../../scripts/browser/preview';
import { SCENES, stage } from '../../scripts/screenshots/scenes';
import { preview } from './preview';

/** Runs in the page. Lists each text that spills out of its own box, or off either side of the screen. */
function clippedTexts() {
  return Array.from(document.querySelectorAll('[dir=auto]'))
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]') && !text.matches('input, textarea'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const spillsDown = text.scrollHeight - text.clientHeight > parseFloat(getComputedStyle(text).fontSize) / 2;
      return spillsDown || text.scrollWidth > text.clientWidth + 1 || left < -1 || right > window.innerWidth + 1;
    })
    .map((text) => text.textContent);
}

describe.each(Object.entries(SCENES))('%s, in Portuguese at 200 per cent on a small phone', (_, scene) => {
  const requests = [];
  let clipped;

  beforeAll(async () => {
    async function prepare(page) {
      page.context().on('request', (request) => requests.push(request.url()));
      await scene.prepare?.(page);
    }
    const look = { settings: { language: 'pt', fontStep: 3 }, viewport: SMALL_PHONE, fontScale: 2 };
    const page = await stage(preview, { ...scene, prepare }, look);
    clipped = await page.evaluate(clippedTexts);
  });

  it('clips no text', () => {
    expect(clipped).toEqual([]);
  });

  it('asks for nothing but the app’s own files', () => {
    expect([...new Set(requests.map((url) => new URL(url).origin))]).toEqual([preview.origin()]);
  });
});
