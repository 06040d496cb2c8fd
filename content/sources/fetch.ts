import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SourcesUnreachable } from '../errors';

export interface Pin {
  repository: string;
  commit: string;
  /** Sparse-checkout patterns. */
  paths: string[];
}

const STAMP = '.pin.json';
const remove = (path: string): void => rmSync(path, { recursive: true, force: true });

function git(folder: string, pin: Pin, args: string[], input?: string): void {
  const env = { ...process.env, GIT_TERMINAL_PROMPT: '0' };
  const { status, stderr, error } = spawnSync('git', args, { cwd: folder, env, input, encoding: 'utf8' });
  if (status === 0) return;
  throw new SourcesUnreachable(
    `Could not fetch ${pin.repository} at ${pin.commit}: ${error?.message ?? stderr.trim()}\n` +
      'Connect to the internet and try again, or set HODIE_SOURCES to a folder that holds a checkout of each ' +
      'repository in content/pins.json, under its name there.',
  );
}

export function isFetched(pin: Pin, folder: string): boolean {
  const stamp = join(folder, STAMP);
  return existsSync(stamp) && readFileSync(stamp, 'utf8') === JSON.stringify(pin);
}

/** Fetches into a folder beside `folder` and renames it last, so that a fetch cut short is never taken for whole. */
export function fetchPin(pin: Pin, folder: string): void {
  const partial = `${folder}.partial`;
  remove(partial);
  mkdirSync(partial, { recursive: true });

  git(partial, pin, ['init', '--quiet']);
  git(partial, pin, ['config', 'core.autocrlf', 'false']);
  git(partial, pin, ['remote', 'add', 'origin', pin.repository]);
  git(partial, pin, ['sparse-checkout', 'set', '--no-cone', '--stdin'], pin.paths.join('\n'));
  git(partial, pin, ['fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', pin.commit]);
  git(partial, pin, ['checkout', '--quiet', pin.commit]);

  remove(join(partial, '.git'));
  writeFileSync(join(partial, STAMP), JSON.stringify(pin));
  remove(folder);
  renameSync(partial, folder);
}
