import { slowDown } from '../../scripts/bench/timing';
import { jumpThrough, tap, textOpens, wheel } from '../../scripts/browser/actions';
import { PHONE } from '../../scripts/browser/preview';
import { preview } from './preview';
import { topBlock } from './topBlock';

/** The tallest stretch of the screen, in pixels, that no row of the open text covers. */
function tallestBlank(page) {
  return page
    .getByTestId('text')
    .last()
    .evaluate((list) => {
      const screen = list.getBoundingClientRect();
      const rows = Array.from(list.querySelectorAll('[data-testid^="block:"], [data-testid=end]'))
        // The list's cell holds the row with any control that stands by it.
        .map((row) => row.parentElement.getBoundingClientRect())
        .sort((a, b) => a.top - b.top);
      let covered = screen.top;
      let tallest = 0;
      for (const { top, bottom } of [...rows, { top: screen.bottom, bottom: screen.bottom }]) {
        tallest = Math.max(tallest, Math.min(top, screen.bottom) - covered);
        covered = Math.max(covered, bottom);
      }
      return tallest;
    });
}

/** The top of each row, by its id, in the first frame that shows any. */
function firstTops(page) {
  return page.evaluate(async () => {
    for (;;) {
      await new Promise(requestAnimationFrame);
      const rows = [...document.querySelectorAll('[data-testid^="block:"]')]
        .filter((row) => row.checkVisibility({ opacityProperty: true }))
        .map((row) => [row.dataset.testid, row.getBoundingClientRect().top]);
      if (rows.length > 0) return Object.fromEntries(rows);
    }
  });
}

describe('a Mass that was left in the middle of a row, on a slow phone', () => {
  let page;
  let left;
  let atFirst;
  beforeEach(async () => {
    page = await preview.open();
    await tap(page, 'Latin Mass');
    await textOpens(page);
    await jumpThrough(page, 0.5);
    await topBlock(page);
    await wheel(page, 170);
    left = await topBlock(page);
    await tap(page, 'Back');
    await slowDown(page);
    [atFirst] = await Promise.all([firstTops(page), tap(page, 'Latin Mass')]);
    await textOpens(page);
  });

  it('reopens at the same line of that row', async () => {
    expect(await topBlock(page)).toEqual({ id: left.id, above: expect.closeTo(left.above, 1) });
  });

  it('fills the screen from the first frame', () => {
    const lowest = Math.max(...Object.values(atFirst).filter((top) => top < PHONE.height));
    expect(lowest).toBeGreaterThan(PHONE.height * 0.75);
  });

  it('shows each row from the first frame where it stays', async () => {
    const atRest = await firstTops(page);
    const moved = Object.keys(atFirst)
      .filter((id) => atFirst[id] < PHONE.height || atRest[id] < PHONE.height)
      .filter((id) => !(Math.abs(atFirst[id] - atRest[id]) < 3));
    expect(moved).toEqual([]);
  });
});

it('reopens Sunday Vespers at the Magnificat, with its verses under the heading', async () => {
  const page = await preview.open({ options: { now: '2027-01-24T17:30' } });
  for (const control of ['Hours', 'Sunday Vespers', 'Contents', /Magnificat/, 'Back', 'Sunday Vespers']) {
    await tap(page, control);
  }
  expect((await topBlock(page)).id).toMatch(/magnificat-heading/);
  expect(await tallestBlank(page)).toBeLessThan(2);
});

it.each([
  ['a Sunday Mass', '2027-01-24T09:30', ['Latin Mass']],
  ['the Easter Vigil', '2027-03-27T19:00', ['Latin Mass']],
  ['Matins', '2027-01-24T05:00', ['Hours', /Matins/]],
  ['Sunday Lauds', '2027-01-24T06:30', ['Hours', 'Sunday Lauds']],
])('reopens %s whole, wherever it was left', async (_, now, way) => {
  const page = await preview.open({ options: { now } });
  for (const control of way) await tap(page, control);
  await textOpens(page);

  for (let ninth = 1; ninth < 9; ninth += 1) {
    await jumpThrough(page, ninth / 9);
    await topBlock(page);
    await wheel(page, (ninth % 3) * 170);
    const left = await topBlock(page);
    await tap(page, 'Back');
    await tap(page, way.at(-1));
    expect((await topBlock(page)).id).toBe(left.id);
    expect(await tallestBlank(page)).toBeLessThan(2);
  }
});
