import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showNotice } from '../components/ui/showNotice';
import { useServices } from '../contexts/ServicesContext';
import { MOST_BOOKMARKS, type Bookmark, type BookmarkOutcome } from '../services/storage/bookmarks';
import type { Place } from '../services/storage/places';

const queryKey = ['bookmarks'];

export function useBookmarks(): UseQueryResult<Bookmark[]> {
  const { bookmarks } = useServices();
  return useQuery({ queryKey, queryFn: bookmarks.list });
}

interface BookmarkActions {
  add(textId: string, place: Place, label: string): void;
  remove(bookmark: Bookmark): void;
}

/** Each action tells the user how it went. */
export function useBookmarkActions(): BookmarkActions {
  const { t } = useTranslation();
  const { bookmarks } = useServices();
  const queryClient = useQueryClient();

  const tell = (outcome: BookmarkOutcome): void => showNotice(t(`bookmarks.${outcome}`, { most: MOST_BOOKMARKS }));

  function settle(edit: Promise<void>): void {
    edit.then(
      () => queryClient.invalidateQueries({ queryKey }),
      () => showNotice(t('storage.bookmarksNotChanged')),
    );
  }

  return {
    add: (textId, place, label) => settle(bookmarks.add(textId, place, label).then(tell)),
    remove(bookmark) {
      const undo = { label: t('bookmarks.undo'), onPress: () => settle(bookmarks.restore(bookmark).then(tell)) };
      settle(bookmarks.remove(bookmark.id).then(() => showNotice(t('bookmarks.deleted'), undo)));
    },
  };
}
