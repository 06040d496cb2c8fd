import { tap } from '../../scripts/browser/actions';
import { SMALL_PHONE } from '../../scripts/browser/preview';
import { MENUS } from '../../src/i18n/menus';
import { preview } from './preview';
import { topBlock } from './topBlock';

/** A weekday after Pentecost has one of the longest titles. */
const WEEKDAY = '2027-11-05T07:00';

/** Runs in the page. Lists each text of the bars that has lost some of its words. */
function shortenedTexts() {
  return Array.from(document.querySelectorAll('[data-testid=bar] [dir=auto]'))
    .filter((text) => text.checkVisibility())
    .filter((text) => text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight * 1.3)
    .map((text) => text.textContent);
}

describe.each([
  ['en', 1, 1],
  ['es', 1, 1],
  ['pt', 1, 1],
  ['en', 2, 1],
  ['es', 2, 3],
  ['pt', 2, 3],
])('the Canon on a small phone, in %s at %i times font step %i', (language, fontScale, fontStep) => {
  let height;
  let shortened;

  beforeAll(async () => {
    const settings = { language, fontStep };
    const page = await preview.open({ options: { now: WEEKDAY }, settings, viewport: SMALL_PHONE, fontScale });
    const { sections, reader } = MENUS[language];
    for (const control of [sections['latin-mass'], reader.contents, /^Hanc igitur/]) await tap(page, control);
    await topBlock(page);
    ({ height } = await page.getByTestId('text').boundingBox());
    shortened = await page.evaluate(shortenedTexts);
  });

  it('has at least 55 per cent of the screen', () => {
    expect(height / SMALL_PHONE.height).toBeGreaterThanOrEqual(0.55);
  });

  it('stands between bars that lose no word', () => {
    expect(shortened).toEqual([]);
  });
});
