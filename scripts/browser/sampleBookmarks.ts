import { addDays } from '../../src/liturgy/dates';
import type { Excerpt } from '../../src/liturgy/excerpt';
import { formatTextRef } from '../../src/liturgy/textRef';
import type { Bookmark } from '../../src/services/storage/bookmarks';

const GOSPEL: Excerpt = {
  heading: { la: 'Evangélium', en: 'Gospel', es: 'Evangelio', pt: 'Evangelho' },
  words: { la: 'In illo témpore…', en: 'At that time…', es: 'En aquel tiempo…', pt: 'Naquele tempo…' },
};

/** Stored bookmarks of the Gospels from Easter 2027 on, by their storage keys. */
export function sampleBookmarks(count: number): Record<string, Bookmark> {
  const entries = Array.from({ length: count }, (_, index): [string, Bookmark] => {
    const date = addDays('2027-03-28', index);
    const bookmark = {
      id: date,
      textId: formatTextRef({ kind: 'latin-mass', date, mass: 'day', calendar: 'universal', form: 'low' }),
      place: { blockId: 'gospel-heading/heading', part: 'gospel', offset: 0 },
      excerpt: GOSPEL,
      createdAt: `${date}T10:00:00.000Z`,
    };
    return [`hodie:2:bookmark:${date}`, bookmark];
  });
  return Object.fromEntries(entries);
}
