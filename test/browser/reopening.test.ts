import { jumpThrough, tap, textOpens, wheel } from '../../scripts/browser/actions';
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
