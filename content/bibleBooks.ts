import { join } from 'node:path';
import * as v from 'valibot';

import { foldLetters } from '../src/liturgy/fold';
import { inEachLanguage } from '../src/liturgy/languages';
import { readYaml } from './files';
import { BOOK } from './paths';

const BookEntry = v.strictObject({
  ...inEachLanguage(() => v.string()),
  also: v.optional(v.array(v.string()), []),
  folder: v.optional(v.string()),
});
type BibleBook = v.InferOutput<typeof BookEntry>;

const keyOf = (name: string): string => foldLetters(name).replace(/[\s.]/g, '');

export const BIBLE_BOOKS = readYaml(join(BOOK, 'bible-books.yaml'), v.array(BookEntry));

const BOOKS = new Map(
  BIBLE_BOOKS.flatMap((book) => [book.la, book.en, ...book.also].map((name) => [keyOf(name), book] as const)),
);

export const bookNamed = (name: string): BibleBook | undefined => BOOKS.get(keyOf(name));
