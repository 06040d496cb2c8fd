import { jumpThrough, tap, textOpens, wheel } from '../../scripts/browser/actions';
import { LANDSCAPE, PHONE, SMALL_PHONE } from '../../scripts/browser/preview';
import { sampleBookmarks } from '../../scripts/browser/sampleBookmarks';
import { preview } from './preview';
import { topBlock } from './topBlock';

async function choose(page, control, option) {
  await tap(page, control);
  await tap(page, option, 'radio');
}

it('walks from Home to the Introit of today’s Mass, Latin beside English', async () => {
  const page = await preview.open();
  await tap(page, 'Open today’s Mass');
  await textOpens(page);
  await tap(page, 'Contents');
  await tap(page, /^Introit/);
  expect((await topBlock(page)).id).toMatch(/introit/);

  const latin = await page.getByLabel(/Dómine, probásti me/).boundingBox();
  const english = await page.getByLabel(/Lord, Thou hast tried/i).boundingBox();
  expect(english.y).toBe(latin.y);
  expect(english.x).toBe(PHONE.width / 2);
});

describe('deep inside the Easter Vigil', () => {
  let page;
  let before;

  beforeEach(async () => {
    page = await preview.open({ options: { now: '2027-03-27T22:00' } });
    await tap(page, 'Latin Mass');
    await textOpens(page);
    await jumpThrough(page, 0.7);
    const heading = await topBlock(page);
    await wheel(page, 530);
    before = await topBlock(page);
    expect(before.id).not.toBe(heading.id);
  });

  async function expectSamePlace() {
    expect(await topBlock(page)).toEqual({ id: before.id, above: expect.closeTo(before.above, 1) });
  }

  it('holds the top block when the language changes', async () => {
    await choose(page, /^Language/, 'Português');
    await expectSamePlace();
  });

  it('holds the top block through the three display modes', async () => {
    for (let presses = 0; presses < 3; presses += 1) {
      await tap(page, /^Display mode/);
      await expectSamePlace();
    }
  });

  it('holds the top block when the phone turns, and turns back', async () => {
    for (const viewport of [LANDSCAPE, PHONE]) {
      await page.setViewportSize(viewport);
      await expectSamePlace();
    }
  });

  it('holds the top block when Sung Mass becomes Low', async () => {
    await choose(page, /^Which Mass/, /^Low Mass/);
    await tap(page, 'Close');
    await expectSamePlace();
  });

  it('holds the top block when the type and theme change from the toolbar', async () => {
    await choose(page, 'Type and theme', 'Largest');
    await tap(page, 'Dark', 'radio');
    await tap(page, 'Close');
    await expectSamePlace();
  });

  it('finds the top block again at another font size', async () => {
    await tap(page, 'Back');
    await tap(page, 'Settings', 'tab');
    await tap(page, 'Largest', 'radio');
    await tap(page, 'Home', 'tab');
    await tap(page, 'Latin Mass');
    await expectSamePlace();
  });

  it('finds the top block again after a restart', async () => {
    await page.reload();
    await tap(page, 'Latin Mass');
    await expectSamePlace();
  });

  it('opens Contents at the part being read', async () => {
    await tap(page, 'Contents');
    await page.waitForTimeout(500);
    const { y } = await page.getByRole('dialog').locator('[aria-selected=true]').boundingBox();
    expect(y).toBeGreaterThan(0);
    expect(y).toBeLessThan(PHONE.height);
  });

  it('returns to the top block from its bookmark', async () => {
    await jumpThrough(page, 0.6);
    await topBlock(page);
    await wheel(page, 10);
    before = await topBlock(page);
    await tap(page, 'Bookmark');
    await jumpThrough(page, 0.1);
    await tap(page, 'Back');
    await tap(page, 'Bookmarks', 'tab');
    await tap(page, /27 March 2027/);
    await expectSamePlace();
  });
});

it('returns from the Propers to the place in the Canon that it left', async () => {
  const page = await preview.open();
  for (const control of ['Latin Mass', 'Contents', /^Nobis quoque/]) await tap(page, control);
  const inCanon = await topBlock(page);
  await choose(page, 'Contents', 'Propers only');
  expect((await topBlock(page)).id).toMatch(/communion-heading/);
  await tap(page, 'Whole Mass', 'radio');
  expect((await topBlock(page)).id).toBe(inCanon.id);
});

it('indents what runs over from a line of verse', async () => {
  const page = await preview.open({ viewport: SMALL_PHONE, options: { now: '2027-05-27T10:00' } });
  for (const control of ['Latin Mass', 'Contents', /^Sequence/]) await tap(page, control);
  await topBlock(page);
  const words = page
    .getByLabel(/^Lauda, Sion/)
    .locator('div')
    .first()
    .locator('div');
  const boxes = await Promise.all((await words.all()).map((word) => word.boundingBox()));
  expect(boxes.find(({ y }) => y > boxes[0].y).x).toBeGreaterThan(boxes[0].x);
});

it('bookmarks the Gospel when its heading is just below the top', async () => {
  const page = await preview.open();
  for (const control of ['Latin Mass', 'Contents', /^Gospel/]) await tap(page, control);
  await topBlock(page);
  await wheel(page, -5);
  expect((await topBlock(page)).id).not.toMatch(/gospel/);
  await tap(page, 'Bookmark');
  await tap(page, 'Back');
  await tap(page, 'Bookmarks', 'tab');
  await tap(page, /^Gospel, /);
  expect((await topBlock(page)).id).toMatch(/gospel-heading/);
});

it('deletes a bookmark that is swiped to the left', async () => {
  const page = await preview.open({ stored: sampleBookmarks(1) });
  await tap(page, 'Bookmarks', 'tab');
  const row = await page.getByRole('button', { name: /^Gospel/ }).boundingBox();
  await page.mouse.move(330, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(80, row.y + 20, { steps: 10 });
  await page.mouse.up();
  expect(await page.getByRole('alert').textContent()).toContain('Bookmark deleted');
});

it('draws only the bookmarks near the screen', async () => {
  const page = await preview.open({ stored: sampleBookmarks(500) });
  await tap(page, 'Bookmarks', 'tab');
  const rows = page.getByRole('button', { name: /^Gospel/ });
  await rows.first().waitFor();
  await page.waitForTimeout(2000);
  expect(await rows.count()).toBeLessThan(30);
});
