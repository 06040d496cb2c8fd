import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import type { Excerpt } from '../../liturgy/excerpt';
import { inEachLanguage } from '../../liturgy/languages';
import type { Place } from '../../liturgy/place';
import { formatTextRef, parseTextRef, withoutVariant, type TextRef } from '../../liturgy/textRef';
import type { Clock } from '../clock';
import type { Content } from '../content/database';
import { StoredPlace, Timestamp } from './fields';
import { bookmarksOfFormat1 } from './format1/records';
import { recutBookmark } from './format1/recut';
import { recordStore, type Editor } from './recordStore';
import type { SettingsStore } from './settings';

export const MOST_BOOKMARKS = 500;

const StoredWording = v.object(inEachLanguage(() => v.string()));

const StoredBookmark = v.object({
  id: v.string(),
  textId: v.string(),
  place: StoredPlace,
  excerpt: v.optional(v.object({ heading: StoredWording, words: StoredWording })),
  /** Stands in for the excerpt while the place still names a row of format 1. */
  format1Label: v.optional(v.string()),
  createdAt: Timestamp,
});
export type Bookmark = v.InferOutput<typeof StoredBookmark>;

/** A record that is too damaged to say what it marked. */
export interface DamagedBookmark {
  id: string;
  textId?: undefined;
}

/** What a bookmark is made of. */
export interface Marked {
  text: TextRef;
  place: Place;
  excerpt: Excerpt;
}

export type BookmarkOutcome = 'added' | 'updated' | 'full';

export interface BookmarkStore {
  /** The newest first, and the damaged last. It reads no text. */
  list(): Promise<(Bookmark | DamagedBookmark)[]>;
  add(marked: Marked): Promise<BookmarkOutcome>;
  remove(id: string): Promise<void>;
  /** Undoes a removal. */
  restore(bookmark: Bookmark): Promise<BookmarkOutcome>;
  /** Gives one of format 1 its place in today's rows, and its excerpt. It rejects if the text cannot be read. */
  recut(bookmark: Bookmark): Promise<Bookmark>;
}

export function isBookmarkAt(bookmark: Bookmark | DamagedBookmark, textId: string, blockId: string): boolean {
  if (bookmark.textId === undefined || bookmark.place.blockId !== blockId) return false;
  return withoutVariant(bookmark.textId) === withoutVariant(textId);
}

async function keep(bookmark: Bookmark, { records, put }: Editor<Bookmark>): Promise<BookmarkOutcome> {
  const twin = [...records.values()].find((other) => isBookmarkAt(other, bookmark.textId, bookmark.place.blockId));
  if (!twin && records.size >= MOST_BOOKMARKS) return 'full';
  const { id } = twin ?? bookmark;
  await put(id, { ...bookmark, id });
  return twin ? 'updated' : 'added';
}

function bookmarkOf({ text, place, excerpt }: Marked, id: string, createdAt: string): Bookmark {
  return { id, textId: formatTextRef(text), place, excerpt, createdAt };
}

export function bookmarkStore(clock: Clock, content: Content, settings: SettingsStore): BookmarkStore {
  const store = recordStore('bookmark', (stored) => v.parse(StoredBookmark, stored), bookmarksOfFormat1(settings));
  return {
    list: () =>
      store.edit(async ({ records, damaged }) => [
        ...[...records.values()].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
        ...damaged.map((id) => ({ id })),
      ]),
    add: (marked) => store.edit((editor) => keep(bookmarkOf(marked, randomUUID(), clock().toISOString()), editor)),
    remove: (id) => store.edit(({ remove }) => remove(id)),
    restore: (bookmark) => store.edit((editor) => keep(bookmark, editor)),
    async recut(old) {
      const text = parseTextRef(old.textId);
      if (!text || old.format1Label === undefined) return old;
      const marked = await content.read((database) => recutBookmark(text, old.place, database));
      const bookmark = bookmarkOf(marked, old.id, old.createdAt);
      await store
        .edit(async ({ records, put }) => {
          // It may have been deleted while its text was read.
          if (records.get(old.id)?.format1Label !== undefined) await put(old.id, bookmark);
        })
        // On a full disk it still opens, and is recut again at the next launch.
        .catch(() => undefined);
      return bookmark;
    },
  };
}
