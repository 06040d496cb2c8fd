import * as v from 'valibot';

import { isSameSitting, type Clock } from '../clock';
import { recordStore, Timestamp } from './recordStore';

/** A point in a text that means the same at any size and in any language. */
export interface Place {
  blockId: string;
  /** How much of the block lies above the top of the screen, from 0 to 1. */
  offset: number;
}

export const Offset = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

const StoredPlace = v.object({ blockId: v.string(), offset: Offset, readToEnd: v.boolean(), savedAt: Timestamp });

/** Each day brings a new Mass, so only the latest of the texts with a date in their id are kept. The others are few. */
export const MOST_DATED_PLACES = 14;
const DATED = /\d{4}-\d\d-\d\d/;

export interface PlaceStore {
  read(textId: string): Promise<Place | undefined>;
  save(textId: string, place: Place, readToEnd: boolean): Promise<void>;
}

export function placeStore(clock: Clock): PlaceStore {
  const store = recordStore('place', (stored) => v.parse(StoredPlace, stored));
  return {
    async read(textId) {
      const place = (await store.read()).get(textId);
      // A prayer that was finished at an earlier sitting is being prayed anew, and opens at its top.
      const isSpent = place?.readToEnd && !isSameSitting(new Date(place.savedAt), clock());
      return isSpent ? undefined : place;
    },
    save: (textId, { blockId, offset }, readToEnd) =>
      store.edit(async ({ records, put, remove }) => {
        await put(textId, { blockId, offset, readToEnd, savedAt: clock().toISOString() });
        if (!DATED.test(textId)) return;
        const earlier = [...records]
          .filter(([id]) => id !== textId && DATED.test(id))
          .sort(([, a], [, b]) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
        for (const [id] of earlier.slice(MOST_DATED_PLACES - 1)) await remove(id);
      }),
  };
}
