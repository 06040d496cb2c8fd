import { selectionAsync } from 'expo-haptics';

import { useBookmarkActions, useBookmarks } from '../../hooks/useBookmarks';
import { excerptAt } from '../../liturgy/excerpt';
import type { Place } from '../../liturgy/place';
import type { Block } from '../../liturgy/text';
import { formatTextRef, type TextRef } from '../../liturgy/textRef';
import { isBookmarkAt } from '../../services/storage/bookmarks';

interface Ribbon {
  isBookmarked: boolean;
  onBookmark(): void;
}

/** The toolbar's bookmark, for the block that is being read. */
export function useRibbon(
  text: TextRef,
  blocks: readonly Block[],
  blockId: string,
  placeBeingRead: () => Place | undefined,
): Ribbon {
  const textId = formatTextRef(text);
  const bookmarks = useBookmarks().data ?? [];
  const { add } = useBookmarkActions();
  return {
    isBookmarked: bookmarks.some((saved) => isBookmarkAt(saved, textId, blockId)),
    onBookmark() {
      const place = placeBeingRead();
      if (!place) return;
      void selectionAsync();
      add({ text, place, excerpt: excerptAt(blocks, place.blockId) });
    },
  };
}
