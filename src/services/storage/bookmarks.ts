import { randomUUID } from 'expo-crypto';
import truncate from 'lodash/truncate';
import * as v from 'valibot';

import type { Clock } from '../clock';
import { Offset, type Place } from './places';
import { recordStore, Timestamp, type Editor } from './recordStore';

export const MOST_BOOKMARKS = 500;
const LONGEST_LABEL = 60;

const StoredBookmark = v.object({
  id: v.string(),
  textId: v.string(),
  blockId: v.string(),
  scrollOffset: Offset,
  label: v.string(),
  createdAt: Timestamp,
});
export type Bookmark = v.InferOutput<typeof StoredBookmark>;

export type BookmarkOutcome = 'added' | 'updated' | 'full';

export interface BookmarkStore {
  /** The newest first. */
  list(): Promise<Bookmark[]>;
  add(textId: string, place: Place, label: string): Promise<BookmarkOutcome>;
  remove(id: string): Promise<void>;
  /** Undoes a removal. */
  restore(bookmark: Bookmark): Promise<BookmarkOutcome>;
}

async function keep(bookmark: Bookmark, { records, put }: Editor<Bookmark>): Promise<BookmarkOutcome> {
  const twin = [...records.values()].find(
    ({ textId, blockId }) => textId === bookmark.textId && blockId === bookmark.blockId,
  );
  if (!twin && records.size >= MOST_BOOKMARKS) return 'full';
  const { id } = twin ?? bookmark;
  await put(id, { ...bookmark, id });
  return twin ? 'updated' : 'added';
}

export function bookmarkStore(clock: Clock): BookmarkStore {
  const store = recordStore('bookmark', (stored) => v.parse(StoredBookmark, stored));
  return {
    async list() {
      return [...(await store.read()).values()].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    },
    add(textId, place, label) {
      const bookmark = {
        id: randomUUID(),
        textId,
        blockId: place.blockId,
        scrollOffset: place.offset,
        label: truncate(label, { length: LONGEST_LABEL, omission: '…' }),
        createdAt: clock().toISOString(),
      };
      return store.edit((editor) => keep(bookmark, editor));
    },
    remove: (id) => store.edit(({ remove }) => remove(id)),
    restore: (bookmark) => store.edit((editor) => keep(bookmark, editor)),
  };
}
