import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import type { Passage } from '../../content/passage';

/** What goes on one page of the proof. */
export interface Chapter {
  /** How the keys of its passages begin: `mass`, `proper/agnes`. */
  id: string;
  passages: Passage[];
}

/** These are too long for one page, so each formulary, rite and office has its own. */
const SUBDIVISION = /^(?:proper|rite|hours)\/[^/]+(?=\/)/;

export const sectionOf = (key: string): string => key.replace(/\/.*/, '');

/** A seasonal form, such as `proper/agnes/collect/paschal`, is left out where it is the same as the usual one. */
export function chaptersOf(book: readonly Passage[]): Chapter[] {
  const rowsOf = new Map(book.map(({ key, rows }) => [key, rows]));
  const distinct = book.filter(({ key, rows }) => !isEqual(rows, rowsOf.get(key.replace(/\/[^/]+$/, ''))));
  const byChapter = groupBy(distinct, ({ key }) => SUBDIVISION.exec(key)?.[0] ?? sectionOf(key));
  return Object.entries(byChapter).map(([id, passages]) => ({ id, passages }));
}
