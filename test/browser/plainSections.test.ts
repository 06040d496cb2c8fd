import { tap } from '../../scripts/browser/actions';
import { SMALL_PHONE } from '../../scripts/browser/preview';
import { SCENES, stage } from '../../scripts/screenshots/scenes';
import { preview } from './preview';

describe.each([1, 2])('on a small phone, with the type scaled by %d', (fontScale) => {
  const look = (settings) => ({ viewport: SMALL_PHONE, fontScale, settings });

  it.each(['roman-canon', 'reconciliation-2', 'various-needs-4'])('the picker opens at %s', async (epChoice) => {
    const page = await stage(preview, SCENES['ordinary-form-picker'], look({ epChoice }));
    const title = await page.getByRole('dialog').getByRole('heading').boundingBox();
    const chosen = await page.getByRole('radio', { checked: true }).boundingBox();
    expect(chosen.y).toBeGreaterThan(title.y + title.height);
    expect(chosen.y + chosen.height).toBeLessThanOrEqual(SMALL_PHONE.height);
  });

  it('"Bookmark saved" leaves the pager’s arrows clear', async () => {
    const page = await stage(preview, SCENES['stations-bookmarked'], look({}));
    const notice = await page.getByRole('alert').boundingBox();
    const arrow = await page.getByRole('button', { name: 'Next page' }).boundingBox();
    expect(notice.y + notice.height).toBeLessThanOrEqual(arrow.y);
  });
});

it.each([320, 360, 390])('Home’s Portuguese tiles have one width at %d px', async (width) => {
  const page = await preview.open({ viewport: { width, height: 740 }, settings: { language: 'pt' } });
  const tiles = page.getByRole('button', { name: /^(Missa|Missa em latim|Terço|Confissão|Horas|Marcadores)$/ });
  const widths = await tiles.evaluateAll((all) => all.map(({ offsetWidth }) => offsetWidth));
  expect(widths).toEqual(Array(6).fill(widths[0]));
});

it('a note’s box grows to show all its text', async () => {
  const page = await stage(preview, SCENES['confession-examination'], {});
  await tap(page, /^Add a note/);
  await page.keyboard.insertText('A long note. '.repeat(30));
  await page.waitForFunction(() => document.activeElement.clientHeight > 100);
  expect(await page.getByRole('textbox').evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
});
