import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { scratchFolder } from '../test/scratchFolder';
import { partialOf, removeLeftovers } from './partial';

it('deletes what a build that has ended left behind', () => {
  const { pid } = spawnSync(process.execPath, ['--version']);
  const folder = scratchFolder({
    'content.db': '',
    [`content.db.${pid}.partial`]: '',
    [`content.db.${pid}.partial.lock/x`]: '',
  });
  removeLeftovers(folder);
  expect(readdirSync(folder)).toEqual(['content.db']);
});

it('leaves alone the file of a build that is still running', () => {
  const folder = scratchFolder({ [partialOf('content.db')]: '' });
  removeLeftovers(folder);
  expect(readdirSync(folder)).toHaveLength(1);
});
