import range from 'lodash/range';

import { fold } from '../fold';

/** The folded names and abbreviations of each book of the Bible, under the name that a Latin citation gives it. */
export type BookNames = Record<string, string[]>;

export const PSALMS = 'Ps';

export interface TypedCitation {
  book: string;
  chapter: number;
  firstVerse: number;
  lastVerse: number;
}

/** How people begin the name of a first, second, third or fourth book. */
const ORDINALS = [
  /^(?:i|first|primer[ao]|primeir[ao]|1(?:st|[ao])) /,
  /^(?:ii|second|segund[ao]|2(?:nd|[ao])) /,
  /^(?:iii|third|tercer[ao]|terceir[ao]|3(?:rd|[ao])) /,
  /^(?:iv|fourth|cuart[ao]|quart[ao]|4(?:th|[ao])) /,
];

/** `I St John`, `1Jn` and `1ª de São João` become `1iohn`, `1in` and `1ioao`. */
export function foldBookName(name: string): string {
  const numbered = ORDINALS.reduce((text, ordinal, index) => text.replace(ordinal, `${index + 1} `), fold(name));
  return numbered.replace(/\b(?:de|s|st|saint|san|sao) | /g, '');
}

/** Reads "Luke 15", "1 Cor 13:4-7" or "Jo 3,16". Whether there is such a book is for `booksCalled` to say. */
export function readTypedCitation(typed: string): TypedCitation | undefined {
  const [, book, chapter, verses = ''] = /^(\d? ?[a-z][a-z ]*)(\d+)((?: \d+[a-d]?)*)$/.exec(fold(typed)) ?? [];
  if (!book) return undefined;
  const [first, last = 0] = (verses.match(/\d+/g) ?? []).map(Number);
  const lastVerse = first === undefined ? Infinity : Math.max(first, last);
  return { book: foldBookName(book), chapter: Number(chapter), firstVerse: first ?? 0, lastVerse };
}

/** Those of just that name, or else those whose name begins so, or else the numbered books of that name. */
export function booksCalled(typed: string, books: BookNames): string[] {
  const tests = [
    (name: string) => name === typed,
    (name: string) => name.startsWith(typed),
    (name: string) => name.replace(/^\d/, '').startsWith(typed),
  ];
  const passing = tests.map((test) => Object.keys(books).filter((book) => books[book]?.some(test)));
  return passing.find(({ length }) => length > 0) ?? [];
}

/** What a citation of the book, such as `Iob 1:1, 12; 2:6-7`, cites of each chapter. Verse 0 stands for them all. */
export function chaptersCitedBy(latin: string): { chapter: string; verses: number[] }[] {
  let book = '';
  return latin.split('; ').map((reference) => {
    const [, named, chapter, runs = '0'] = /^(?:([^:]+) )?(\d+)(?::(.+))?/.exec(reference) ?? [];
    book = named ?? book;
    const verses = runs.split(', ').flatMap((run) => {
      const [first = 0, last = first] = run.split('-').map((verse) => parseInt(verse, 10));
      return range(first, Math.max(first, last) + 1);
    });
    return { chapter: `${book} ${chapter}`, verses };
  });
}
