import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Pin {
  repository: string;
  commit: string;
  /** Sparse-checkout patterns. */
  paths: string[];
}

const STAMP = '.pin.json';
const LONGEST_WAIT_MS = 120_000;

const remove = (path: string): void => rmSync(path, { recursive: true, force: true });

function git(cwd: string, ...args: string[]): Promise<void> {
  const options = { cwd, env: { ...process.env, GIT_TERMINAL_PROMPT: '0' }, timeout: LONGEST_WAIT_MS };
  return new Promise((resolve, reject) => {
    execFile('git', args, options, (error, _, stderr) =>
      error ? reject(new Error(stderr.split('\n')[0] || error.message)) : resolve(),
    );
  });
}

export function isFetched(pin: Pin, folder: string): boolean {
  const stamp = join(folder, STAMP);
  return existsSync(stamp) && readFileSync(stamp, 'utf8') === JSON.stringify(pin);
}

/** Fetches into a folder beside `folder` and renames it last, so that a fetch cut short is never taken for whole. */
export async function fetchPin(pin: Pin, folder: string): Promise<void> {
  const partial = `${folder}.partial`;
  remove(partial);
  mkdirSync(partial, { recursive: true });
  try {
    await git(partial, 'init', '--quiet');
    await git(partial, 'config', 'core.autocrlf', 'false');
    await git(partial, 'remote', 'add', 'origin', pin.repository);
    await git(partial, 'sparse-checkout', 'set', '--no-cone', ...pin.paths);
    await git(partial, 'fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', pin.commit);
    await git(partial, 'checkout', '--quiet', pin.commit);

    remove(join(partial, '.git'));
    writeFileSync(join(partial, STAMP), JSON.stringify(pin));
    remove(folder);
    renameSync(partial, folder);
  } finally {
    remove(partial);
  }
}
