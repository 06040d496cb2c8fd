// Checks what a release would hold, with no network and no platform SDK. docs/release.md lists the checks.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import app from '../app.json';
import { hashOfContents } from '../content/fingerprint';
import { DATABASE } from '../content/paths';
import { androidSettingFaults } from './release/androidSettings';
import { exportBundles } from './release/bundles';
import { generateNativeProjects } from './release/nativeProjects';
import { androidFaults, bundleFaults, iosFaults, numberingFaults } from './release/rules';

function findFaults(scratch: string): string[] {
  const { android, ios } = generateNativeProjects(join(scratch, 'native'));
  const bundles = exportBundles(join(scratch, 'bundles'));
  for (const { platform, bytes, isBytecode, sources } of bundles) {
    const kind = isBytecode ? 'Hermes bytecode' : 'JavaScript';
    console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of ${kind}, from ${sources.length} modules`);
  }
  return [
    ...bundles.flatMap((bundle) => bundleFaults(bundle, hashOfContents(DATABASE))),
    ...androidFaults(android),
    ...androidSettingFaults(android),
    ...iosFaults(ios),
    ...numberingFaults(app.expo),
  ];
}

const scratch = mkdtempSync(join(tmpdir(), 'hodie-release-'));
try {
  const faults = findFaults(scratch);
  for (const fault of faults) console.error(fault);
  if (faults.length > 0) process.exitCode = 1;
  else console.log('The release passes every check.');
} finally {
  rmSync(scratch, { recursive: true });
}
