import { tap, textOpens } from '../../scripts/browser/actions';
import { preview } from './preview';

/** Clicks with the time of the touch given, as a phone reports it, however busy this machine is. */
async function touch(page, { x, y, width, height }, timeMs) {
  const input = await page.context().newCDPSession(page);
  const click = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, timestamp: timeMs / 1000 };
  await input.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...click });
  await input.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...click });
}

it.each([
  ['stays in the calendar after a double tap on its icon', 200, true],
  ['goes to today on a later tap in the same spot', 700, false],
])('%s', async (_, gapMs, staysOpen) => {
  const page = await preview.open();
  await tap(page, 'Latin Mass');
  await textOpens(page);
  const icon = await page.getByRole('button', { name: 'Choose a day' }).boundingBox();
  const today = page.getByRole('button', { name: 'Today', exact: true });

  const start = Date.now();
  await touch(page, icon, start);
  await today.waitFor();
  await touch(page, icon, start + gapMs);
  expect(await today.isVisible()).toBe(staysOpen);
});
