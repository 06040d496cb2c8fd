import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../contexts/ServicesContext';
import { BOOKMARKS_KEY } from '../../../hooks/useBookmarks';
import type { Bookmark } from '../../../services/storage/bookmarks';

interface Recut {
  /** As far as it is known yet. */
  bookmark: Bookmark;
  /** Waits for the end. If the text cannot be read, it gives the bookmark as it was, and the reader says why. */
  whenRecut(): Promise<Bookmark>;
}

/** Finishes the migration of a format 1 bookmark once it is shown, so that a long list waits for no text. */
export function useRecut(stored: Bookmark): Recut {
  const { bookmarks } = useServices();
  const queryClient = useQueryClient();
  const query = queryOptions({
    queryKey: ['recut', stored],
    async queryFn() {
      const bookmark = await bookmarks.recut(stored);
      if (bookmark !== stored) void queryClient.invalidateQueries({ queryKey: BOOKMARKS_KEY });
      return bookmark;
    },
  });
  const { data = stored } = useQuery({ ...query, enabled: stored.format1Label !== undefined });
  return { bookmark: data, whenRecut: () => queryClient.fetchQuery(query).catch(() => stored) };
}
