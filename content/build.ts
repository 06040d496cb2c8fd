import { existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { filesIn, readText } from './files';
import { fingerprint, hashOfContents } from './fingerprint';
import { CONTENT, DATABASE, FETCHED_SOURCES, MANIFEST, MIRROR, PROJECT } from './paths';
import pins from './pins.json';
import { locateSources } from './sources/locate';

interface Manifest {
  /** Names the phone's copy of the database, so that new content replaces it. */
  hash: string;
  /** The fingerprint of everything that the build read. */
  inputs: string;
}

function isBuiltFrom(inputs: string): boolean {
  if (!existsSync(DATABASE) || !existsSync(MANIFEST)) return false;
  const manifest = JSON.parse(readText(MANIFEST)) as Manifest;
  return manifest.inputs === inputs && manifest.hash === hashOfContents(DATABASE);
}

export function sourcesFolder(report: (news: string) => void): string {
  return locateSources(pins, { chosen: process.env.HODIE_SOURCES, mirror: MIRROR, cache: FETCHED_SOURCES }, report);
}

/** Brings assets/content.db up to date with the pinned sources, our corrections and our own texts. */
export async function buildContent(report: (news: string) => void): Promise<void> {
  const sources = sourcesFolder(report);
  const folders = [...Object.keys(pins).map((name) => join(sources, name)), CONTENT, join(PROJECT, 'src/liturgy')];
  const inputs = fingerprint([...folders.flatMap((folder) => filesIn(folder)), join(PROJECT, 'package-lock.json')]);
  if (isBuiltFrom(inputs)) return report('The content is up to date.');

  // Loaded only now, so that a build with nothing to do does not wait for the importers and their libraries.
  const { compile } = await import('./compile');
  mkdirSync(dirname(DATABASE), { recursive: true });
  const passageCount = compile(sources, DATABASE);
  const manifest: Manifest = { hash: hashOfContents(DATABASE), inputs };
  writeFileSync(MANIFEST, JSON.stringify(manifest));
  report(`Built assets/content.db: ${passageCount} passages, ${(statSync(DATABASE).size / 1e6).toFixed(1)} MB.`);
}
