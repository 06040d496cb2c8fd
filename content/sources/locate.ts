import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { fetchPin, isFetched, type Pin } from './fetch';

interface Places {
  /** The value of HODIE_SOURCES. */
  chosen: string | undefined;
  mirror: string;
  cache: string;
}

/** The folder of each upstream that could be had, by its name in pins.json. */
export type Sources = Partial<Record<string, string>>;

/** Looks in the chosen folder or the mirror, or else fetches them all side by side. It reports why any is lacking. */
export async function locateSources(
  pins: Record<string, Pin>,
  places: Places,
  report: (news: string) => void,
): Promise<Sources> {
  const supplied = places.chosen?.trim() || (existsSync(places.mirror) ? places.mirror : undefined);

  async function folderOf(name: string, pin: Pin): Promise<string> {
    if (supplied) {
      if (!existsSync(join(supplied, name))) throw new Error(`${supplied} has no folder of that name`);
      return resolve(supplied, name);
    }
    const folder = join(places.cache, name);
    if (isFetched(pin, folder)) return folder;
    report(`Fetching ${pin.repository}`);
    await fetchPin(pin, folder);
    report(`Fetched ${name}`);
    return folder;
  }

  const sources: Sources = {};
  await Promise.all(
    Object.entries(pins).map(([name, pin]) =>
      folderOf(name, pin).then(
        (folder) => (sources[name] = folder),
        (error: Error) => report(`Could not get ${name}: ${error.message}`),
      ),
    ),
  );
  return sources;
}
