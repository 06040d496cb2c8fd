import { load } from 'cheerio';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { realContent } from './realContent';

const proof = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/proof/index.ts', ...args], { encoding: 'utf8' });

const page = (file) => readFileSync(`proof/pt/${file}`, 'utf8');

it('leads from the index to every passage, or to the usual form that it repeats', async () => {
  expect(proof('--language', 'PT')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('proof/pt/index.html'),
  });

  const files = [...load(page('index.html'))('h2 a, li a')].map(({ attribs }) => attribs.href);
  const shown = new Set(files.flatMap((file) => page(file).match(/(?<=class="key">)[^<]+/g)));
  const stored = await realContent.read((database) => database.getAllAsync('SELECT key FROM passages', []));
  expect(stored.filter(({ key }) => !shown.has(key) && !shown.has(key.replace(/\/[^/]+$/, '')))).toEqual([]);
});

it.each([
  [['--language', 'fr'], '--language cannot be "fr". Choose from: en, es, pt.'],
  [['--language'], 'Usage:'],
  [['pt'], 'Usage:'],
])('refuses %j', (args, message) => {
  expect(proof(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});
