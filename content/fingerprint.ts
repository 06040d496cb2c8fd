import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';

/** Changes when any of the files is added, removed or written to. It reads no contents, so it is quick. */
export function fingerprint(files: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of files) {
    const { size, mtimeMs } = statSync(file);
    hash.update(`${file} ${size} ${mtimeMs}\n`);
  }
  return hash.digest('hex');
}

export function hashOfContents(file: string): string {
  return createHash('sha256').update(readFileSync(file)).digest('hex').slice(0, 16);
}
