import { execFileSync } from 'node:child_process';

import { PROJECT } from '../../content/paths';

/** Runs one of Expo's tools offline, and gives what it printed. If it fails, the error holds its complaint. */
export function runExpo(tool: 'cli' | 'autolinking', args: readonly string[], cwd = PROJECT): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
