import compact from 'lodash/compact';
import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { filesIn, projectPath } from './files';
import { fingerprint, hashOfContents } from './fingerprint';
import { removeLeftovers } from './partial';
import { CONTENT, DATABASE, FETCHED_SOURCES, INCOMPLETE_DATABASE, LITURGY, manifestOf, MIRROR, PROJECT } from './paths';
import pins from './pins.json';
import { locateSources, type Sources } from './sources/locate';
import { noticeOf } from './sources/notice';

/** The hash names the phone's copy of the database. `inputs` is the fingerprint of everything that the build read. */
const manifestText = (database: string, inputs: string): string =>
  JSON.stringify({ hash: hashOfContents(database), inputs });

function isBuiltFrom(database: string, inputs: string): boolean {
  const manifest = manifestOf(database);
  return (
    existsSync(database) && existsSync(manifest) && readFileSync(manifest, 'utf8') === manifestText(database, inputs)
  );
}

export function findSources(report: (news: string) => void): Promise<Sources> {
  return locateSources(pins, { chosen: process.env.HODIE_SOURCES, mirror: MIRROR, cache: FETCHED_SOURCES }, report);
}

/** Brings the database up to date with the book and with those upstreams that can be had. Returns its file. */
export async function buildContent(report: (news: string) => void): Promise<string> {
  const sources = await findSources(report);
  const notice = noticeOf(sources);
  const database = notice ? INCOMPLETE_DATABASE : DATABASE;
  mkdirSync(dirname(database), { recursive: true });
  removeLeftovers(dirname(database));

  const folders = [...compact(Object.values(sources)).sort(), CONTENT, LITURGY];
  const inputs = fingerprint([...folders.flatMap(filesIn), join(PROJECT, 'package-lock.json')]);
  if (!isBuiltFrom(database, inputs)) {
    // Loaded only now, so that a build with nothing to do does not wait for the importers and their libraries.
    const { compile } = await import('./compile');
    const passageCount = compile(sources, database);
    writeFileSync(manifestOf(database), manifestText(database, inputs));
    report(
      `Built ${projectPath(database)}: ${passageCount} passages, ${(statSync(database).size / 1e6).toFixed(1)} MB.`,
    );
  }
  if (notice) report(notice.en);
  return database;
}
