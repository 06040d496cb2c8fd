import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

const COMMAND = ['run', '-s', 'mass', '--'];

const run = (...args) => spawnSync('npm', [...COMMAND, ...args], { encoding: 'utf8' });

describe('npm run mass', () => {
  it('prints each row of Latin above its translation', () => {
    const { stdout } = run('2027-03-28', '--language', 'es');
    expect(stdout).toContain('la  ℣. Sursum corda.\nes  ℣. Arriba los corazones.');
  });

  it('prints a line of JSON for each date', () => {
    const lines = run('2027-03-28', '2027-08-22', '--json').stdout.trim().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { date: '2027-03-28', class: 1, colour: 'white', commemorations: [] },
      { date: '2027-08-22', class: 2, colour: 'green', commemorations: [expect.stringContaining('Immaculate Heart')] },
    ]);
  });

  it('prints no Mass when a later date is bad', () => {
    expect(run('2027-03-28', '2027-02-30')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'There is no such day as 2027-02-30.\n',
    });
  });

  it('stops quietly when its reader closes the pipe', async () => {
    const child = spawn('npm', [...COMMAND, ...Array(20).fill('2027-03-28')]);
    child.stdout.once('data', () => child.stdout.destroy());
    const [complaint, [status]] = await Promise.all([text(child.stderr), once(child, 'close')]);
    expect({ complaint, status }).toEqual({ complaint: '', status: 0 });
  });
});
