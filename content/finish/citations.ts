import { inEachLanguage, type Wording } from '../../src/liturgy/languages';
import { bookNamed } from '../bibleBooks';

interface Chapter {
  number: string;
  /** Such as `18`, `5-6` or `1-2:2`. A whole chapter has none. */
  verses: string[];
}

const BEFORE_ANOTHER_BOOK = /[;,.]\s*(?=(?:[1-4]\.?\s*)?\p{Lu})(?<=\p{L}.*\d.*)/u;
const BOOK_AND_NUMBERS = /^((?:[1-4]\.?\s*)?\p{L}[\p{L} ]*)[.,:\s]*(\d.*)$/u;
const BEFORE_ANOTHER_CHAPTER = /;|[,\s](?=\d+:)/;
const CHAPTER_AND_VERSES = /^(\d+)[:,.](.+)$/;
const VERSES = /^\d+[a-d]*(-(\d+:)?\d+[a-d]*)?$/;

const listOf = (text: string): string[] => text.split(/[,.&\s]+|et/).filter(Boolean);

function readChapters(numbers: string): Chapter[] | undefined {
  const chapters: Chapter[] = [];
  for (const written of numbers.replace(/\s*[-–]\s*/g, '-').split(BEFORE_ANOTHER_CHAPTER)) {
    const group = written.replace(/^\s+|[,.\s]+$/g, '');
    const [, number, verses = ''] = CHAPTER_AND_VERSES.exec(group) ?? [];
    const last = chapters.at(-1);
    if (last && number === last.number) last.verses.push(...listOf(verses));
    else if (number) chapters.push({ number, verses: listOf(verses) });
    // Bare numbers go on with the verses before them ("26:1-3; 7-11"), or else are whole chapters ("2; 3; 4").
    else if (last && (last.verses.length > 0 || group.includes('-'))) last.verses.push(...listOf(group));
    else if (group) chapters.push({ number: group, verses: [] });
  }
  const isSound = chapters.every(({ number, verses }) => [number, ...verses].every((part) => VERSES.test(part)));
  return isSound ? chapters : undefined;
}

/** Runs verses that follow one another together: 2, 3, 4-5 is 2-5. */
function joinRuns(verses: readonly string[]): string[] {
  const runs: string[][] = [];
  for (const ends of verses.map((range) => range.split('-'))) {
    const run = runs.at(-1);
    if (run && Number(run.at(-1)) + 1 === Number(ends[0])) run.push(...ends);
    else runs.push(ends);
  }
  return runs.map((run) => (run.length > 1 ? `${run[0]}-${run.at(-1)}` : run.join()));
}

function writeChapter({ number, verses }: Chapter): string {
  return verses.length > 0 ? `${number}:${joinRuns(verses).join(', ')}` : number;
}

function readReference(text: string): Wording | undefined {
  const [, name = '', numbers = ''] = BOOK_AND_NUMBERS.exec(text.trim()) ?? [];
  const book = bookNamed(name);
  const place = readChapters(numbers)?.map(writeChapter).join('; ');
  return book && place ? inEachLanguage((language) => `${book[language]} ${place}`) : undefined;
}

/** Gives a citation, however its source wrote it, one form in each language. It is undefined if it cannot be read. */
export function readCitation(text: string): Wording | undefined {
  const references = text.split(BEFORE_ANOTHER_BOOK).map(readReference);
  if (!references.every((reference) => reference !== undefined)) return undefined;
  return inEachLanguage((language) => references.map((reference) => reference[language]).join('; '));
}
