import { tap, textOpens } from '../../scripts/browser/actions';
import { preview } from './preview';

const NOTE = 'a private matter';
const WAYS = [
  ['Latin Mass'],
  ['Mass', /^Order of Mass/],
  ['Rosary', /^Today, /],
  ['Confession', /^Rite of Penance/],
  ['Stations'],
  ['Hours', /^Now, /],
  ['Marian', /^Litany/],
];

describe('a walk through every section, after writing an examination note', () => {
  const origins = new Set();
  const logged = [];
  let stored;

  beforeAll(async () => {
    const page = await preview.open({
      async prepare(starting) {
        starting.context().on('request', (request) => origins.add(new URL(request.url()).origin));
        starting.on('console', (message) => logged.push(message.text()));
      },
    });
    await tap(page, 'Confession');
    await tap(page, /^Examination/);
    await tap(page, /^Add a note/);
    await page.getByRole('textbox').first().fill(NOTE);
    await tap(page, 'Back');
    await tap(page, 'Back');

    for (const way of WAYS) {
      for (const control of way) await tap(page, control);
      await textOpens(page);
      await tap(page, 'Bookmark');
      for (let screens = way.length; screens > 0; screens -= 1) await tap(page, 'Back');
    }
    stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage, history.state, location.href]));
  });

  it('makes no network request', () => {
    expect([...origins]).toEqual([preview.origin()]);
  });

  it('stores the bookmarks and not the note', () => {
    expect(stored.match(/hodie:2:bookmark:/g)).toHaveLength(WAYS.length);
    expect(stored).not.toContain(NOTE);
  });

  it('does not log the note', () => {
    expect(logged.join()).not.toContain(NOTE);
  });
});
