import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

/** Where this process writes a file until it is whole. Two builds may run at once, so the name says whose it is. */
export const partialOf = (file: string): string => `${file}.${process.pid}.partial`;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Deletes what builds that were killed left in a folder. */
export function removeLeftovers(folder: string): void {
  for (const name of readdirSync(folder)) {
    const pid = /\.(\d+)\.partial/.exec(name)?.[1];
    if (pid && !isRunning(Number(pid))) rmSync(join(folder, name), { recursive: true, force: true });
  }
}
