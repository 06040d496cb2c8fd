import { addDays } from '../../src/liturgy/dates';
import { ordoOf } from '../../src/liturgy/ordo';
import type { Bookmark } from '../../src/services/storage/bookmarks';

/** Stored bookmarks of the Masses from Easter 2027 on, by their storage keys. */
export function sampleBookmarks(count: number): Record<string, Bookmark> {
  const entries = Array.from({ length: count }, (_, index): [string, Bookmark] => {
    const date = addDays('2027-03-28', index);
    const bookmark = {
      id: date,
      textId: `latin-mass/${date}/day`,
      blockId: '',
      scrollOffset: 0,
      label: ordoOf(date, 'day', 'low').title.en,
      createdAt: `${date}T10:00:00.000Z`,
    };
    return [`hodie:1:bookmark:${date}`, bookmark];
  });
  return Object.fromEntries(entries);
}
