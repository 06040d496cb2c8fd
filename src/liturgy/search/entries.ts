import takeWhile from 'lodash/takeWhile';

import type { CelebrationId } from '../calendar/ids';
import type { TextLanguage } from '../languages';
import { isSpoken, type Row, type Step } from '../text';
import type { TextRef } from '../textRef';

/** The index has an entry for each heading, each citation, and the words that are said between two headings. */
export type EntryKind = 'name' | 'citation' | 'words';

/** The terms of each kind and language are listed apart. */
export const listOf = (kind: EntryKind, language: TextLanguage): string =>
  kind === 'words' ? language : `${language} ${kind}`;

/** Rows that any number of texts share, with what it takes to find one of those texts. */
export interface Piece {
  /** Every `keyOfStep` that gives these rows. */
  keys: string[];
  /** A text that has them. */
  example: TextRef;
  /** What is kept on the example's date. */
  day?: CelebrationId;
  /** Whose Mass the example is. */
  feast?: CelebrationId;
}

export const keyOfStep = (step: Step): string => ('passage' in step ? step.passage : (step.rows[0]?.la ?? ''));

/** The formulary or office that a key belongs to. */
export const ownerOf = (key: string): string | undefined => /^(?:proper|hours)\/([^/]+)\//.exec(key)?.[1];

export const isHeading = ({ style }: Row): boolean => style === 'heading' || style === 'subheading';

/** The title of a reading is left out, since hundreds of readings have the same. */
export const isSearchedForWords = (row: Row): boolean => isSpoken(row) && row.id !== 'title';

/** What is said from that row until the next heading. */
export function saidFrom(rows: readonly Row[], start: number): Row[] {
  return takeWhile(rows.slice(start), (row) => !isHeading(row)).filter(isSearchedForWords);
}

/** A row of another language's edition has no words in this one. */
export function textIn(row: Row, language: TextLanguage): string {
  return (row.only ?? language) === language ? (row[language] ?? '') : '';
}
