import { join } from 'node:path';

import { loadCredits } from './credit';
import pins from './pins.json';

const load = (passages) => loadCredits(join(__dirname, 'credits'), passages);

it('refuses a passage that has no source', () => {
  expect(() => load([{ key: 'novena/first-day', rows: [] }])).toThrow(/source of "novena\/first-day"/);
});

it.each(Object.entries(pins))('credits %s, with its pinned commit', (_, { commit }) => {
  expect(load([]).sources.map(({ edition }) => edition)).toContainEqual(expect.stringContaining(commit.slice(0, 7)));
});
