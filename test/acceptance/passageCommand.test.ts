import { spawnSync } from 'node:child_process';

const passage = (address) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/passage.ts', address], { encoding: 'utf8' });

it('prints the Portuguese of an upstream that has no Spanish', () => {
  expect(passage('em:practices/hail-mary/manifest.json:flow.sections[0].inline')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('pt 1  Ave Maria'),
    stderr: expect.stringContaining('(es)'),
  });
});

it('fails for an address that no language has', () => {
  expect(passage('pr:rosary:nothing')).toMatchObject({ status: 1, stderr: expect.stringContaining('There is no') });
});
