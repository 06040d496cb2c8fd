import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { ACTION_MS, showNotice } from '../components/ui/showNotice';
import { useTranslate } from '../contexts/MenusContext';
import { useServices } from '../contexts/ServicesContext';
import {
  MOST_BOOKMARKS,
  type Bookmark,
  type BookmarkOutcome,
  type DamagedBookmark,
  type Marked,
} from '../services/storage/bookmarks';

export const BOOKMARKS_KEY = ['bookmarks'];

export function useBookmarks(): UseQueryResult<(Bookmark | DamagedBookmark)[]> {
  const { bookmarks } = useServices();
  return useQuery({ queryKey: BOOKMARKS_KEY, queryFn: bookmarks.list, structuralSharing: false });
}

interface BookmarkActions {
  add(marked: Marked): void;
  remove(bookmark: Bookmark | DamagedBookmark): void;
}

/** Each action tells the user how it went. */
export function useBookmarkActions(): BookmarkActions {
  const t = useTranslate();
  const { bookmarks, clock } = useServices();
  const queryClient = useQueryClient();
  const undoable = useRef({ deleted: [] as Bookmark[], until: 0 });

  const tell = (outcome: BookmarkOutcome): void => showNotice(t(`bookmarks.${outcome}`, { most: MOST_BOOKMARKS }));

  function settle(edit: Promise<void>): void {
    void edit
      .catch(() => showNotice(t('storage.bookmarksNotChanged')))
      .then(() => queryClient.invalidateQueries({ queryKey: BOOKMARKS_KEY }));
  }

  async function undo(): Promise<void> {
    const outcomes = await Promise.all(undoable.current.deleted.splice(0).map(bookmarks.restore));
    const number = outcomes.length;
    if (outcomes.includes('full')) tell('full');
    else showNotice(number > 1 ? t('bookmarks.manyRestored', { number }) : t('bookmarks.restored'));
  }

  /** A deletion made while Undo is on offer joins the ones before it, and Undo brings them all back. */
  function offerUndo(bookmark: Bookmark | DamagedBookmark): void {
    const now = clock().getTime();
    const earlier = now < undoable.current.until ? undoable.current.deleted : [];
    const deleted = bookmark.textId === undefined ? earlier : [...earlier, bookmark];
    undoable.current = { deleted, until: now + ACTION_MS };
    const number = deleted.length;
    const action = number > 0 ? { label: t('bookmarks.undo'), onPress: () => settle(undo()) } : undefined;
    showNotice(number > 1 ? t('bookmarks.manyDeleted', { number }) : t('bookmarks.deleted'), action);
  }

  return {
    add: (marked) => settle(bookmarks.add(marked).then(tell)),
    remove: (bookmark) => settle(bookmarks.remove(bookmark.id).then(() => offerUndo(bookmark))),
  };
}
