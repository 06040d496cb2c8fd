import { tap, textOpens } from '../../scripts/browser/actions';
import { preview } from './preview';
import { topBlock } from './topBlock';

it('finds words as they are typed, and opens the Easter Vigil at their row', async () => {
  const page = await preview.open({ options: { now: '2027-11-05T09:30' } });
  await tap(page, 'A feast, a prayer, some words');
  await page.getByRole('searchbox').pressSequentially('o felix cul');
  await tap(page, /^The Exsultet, O felix culpa/);
  await textOpens(page);
  expect((await topBlock(page)).id).toMatch(/exsultet\/.*o-felix$/);
});
