import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { SourcesUnreachable } from '../errors';
import { fetchPin, isFetched, type Pin } from './fetch';

interface Places {
  /** The value of HODIE_SOURCES. */
  chosen: string | undefined;
  mirror: string;
  cache: string;
}

/** Returns a folder that holds each pinned upstream under its name: the chosen one, the mirror, or a fetch. */
export function locateSources(pins: Record<string, Pin>, places: Places, report: (news: string) => void): string {
  const supplied = places.chosen?.trim() || (existsSync(places.mirror) ? places.mirror : undefined);
  if (supplied) {
    const missing = Object.keys(pins).filter((name) => !existsSync(join(supplied, name)));
    if (missing.length === 0) return resolve(supplied);
    throw new SourcesUnreachable(
      `${supplied} has no folder named ${missing.join(', ')}. Set HODIE_SOURCES to a folder that holds a checkout ` +
        'of each repository in content/pins.json, or unset it to have them fetched with git.',
    );
  }

  for (const [name, pin] of Object.entries(pins)) {
    const folder = join(places.cache, name);
    if (isFetched(pin, folder)) continue;
    report(`Fetching ${pin.repository}`);
    fetchPin(pin, folder);
  }
  return places.cache;
}
