import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

import { hashOfContents } from '../../content/fingerprint';
import { runExpo } from './expo';

const PLATFORMS = ['ios', 'android'] as const;

const Files = v.object({ bundle: v.string(), assets: v.array(v.object({ path: v.string() })) });
const Metadata = v.object({ fileMetadata: v.object({ ios: Files, android: Files }) });
const SourceMap = v.object({ sources: v.array(v.string()) });

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  bytes: number;
  isBytecode: boolean;
  /** Each module's path from the project's root, such as `/src/App.tsx`. */
  sources: string[];
  assetHashes: string[];
}

/** Exports the release entry into `folder`, as a build for the stores would. */
export function exportBundles(folder: string): Bundle[] {
  // The Hermes compiler has no build for Linux on Arm.
  const isBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'));
  runExpo('cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(isBytecode ? [] : ['--no-bytecode']),
    '--output-dir',
    folder,
    '--source-maps',
  ]);

  const readJson = (file: string): unknown => JSON.parse(readFileSync(join(folder, file), 'utf8'));
  const { fileMetadata } = v.parse(Metadata, readJson('metadata.json'));
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      isBytecode,
      bytes: statSync(join(folder, bundle)).size,
      sources: v.parse(SourceMap, readJson(`${bundle}.map`)).sources,
      assetHashes: assets.map(({ path }) => hashOfContents(join(folder, path))),
    };
  });
}
