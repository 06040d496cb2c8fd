import { load } from 'cheerio';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';

import type { TextLanguage } from '../../src/liturgy/languages';
import { bookNamed } from '../bibleBooks';
import { ContentError } from '../errors';
import { spell } from '../finish/spell';
import type { ReadFile } from '../sources/checkout';
import type { ReadPlainText } from './plain';

// The Bibles are respelled before they are corrected, so that a correction quotes the words as the app prints them.

const EDITIONS: Partial<Record<TextLanguage, string>> = { la: 'vulgata', en: 'douay-rheims', pt: 'figueiredo' };
const GOSPELS = ['matthew', 'mark', 'luke', 'john'];

interface Chapter {
  versiculos?: { n?: number; texto: string }[];
}

function chapterNamed(name: string): { folder?: string; gospel?: string; number: number } {
  const [, written = '', number] = /^(.+) (\d+)$/.exec(name) ?? [];
  const book = bookNamed(written);
  if (!book) throw new ContentError(`"${name}" is not a book and chapter, like Rom 13`);
  return {
    folder: book.folder,
    gospel: GOSPELS.find((each) => each === book.en.toLowerCase()),
    number: Number(number),
  };
}

/** Where a language's Bible has a verse such as `Rom 13:11`. In Spanish there are only the Gospels. */
export function addressOfVerse(verse: string, language: TextLanguage): string | undefined {
  if (EDITIONS[language]) return `bible:${verse}`;
  return chapterNamed(verse.replace(/:.*/, '')).gospel && `gospel:${verse}`;
}

const $ = load('');

function withoutNotes(html: string): string {
  const verse = $('<div>').html(html);
  verse.find('sup').remove();
  verse.find('br').replaceWith(' ');
  return verse.text().replace(/\s+/g, ' ');
}

const CAPITAL_AFTER_COLON = /(?<=[:;] )\p{Lu}/gu;
const VERB_OF_SAYING = /\b(?:digo|dirá|diz|dizendo|dizer|disse|disser)(?:-\p{L}+)?: $/u;

/**
 * Figueiredo's printer set a capital after every colon. One is kept only where a speech begins: after a verb of saying,
 * or at the colon nearest to one that the Vulgate's verse follows with a capital.
 */
export function withCapitalsForSpeechOnly(verse: string, vulgate: string): string {
  const placesIn = (text: string): number[] => [...text.matchAll(CAPITAL_AFTER_COLON)].map(({ index }) => index);
  const speeches = placesIn(vulgate).map((latin) =>
    minBy(placesIn(verse), (place) => Math.abs(place / verse.length - latin / vulgate.length)),
  );
  return verse.replace(CAPITAL_AFTER_COLON, (capital, place: number) =>
    speeches.includes(place) || VERB_OF_SAYING.test(verse.slice(0, place)) ? capital : capital.toLowerCase(),
  );
}

/** The Vulgate, the Douay-Rheims and Figueiredo: `bible:Rom 13:11`, or several verses as `bible:Sap 10:10-17`. */
export function bibles(readFile: ReadFile): ReadPlainText {
  const chapterAt = memoize((path: string) => JSON.parse(readFile(path) ?? '{}') as Chapter);
  const read: ReadPlainText = (chapter, verses, language) => {
    const { folder, number } = chapterNamed(chapter);
    const { versiculos = [] } = chapterAt(`edicoes/${EDITIONS[language]}/${folder}/${number}.json`);
    const [first = NaN, last = first] = verses.split('-').map(Number);
    const found = versiculos.filter(({ n = NaN }) => first <= n && n <= last).map(({ texto }) => texto);
    return found.length > 0 ? spell(withoutNotes(found.join(' ')), language) : undefined;
  };
  return (chapter, verse, language) => {
    const text = read(chapter, verse, language);
    return text && language === 'pt' ? withCapitalsForSpeechOnly(text, read(chapter, verse, 'la') ?? '') : text;
  };
}

/** Torres Amat: `gospel:Luc 21:25`. A book's verses are in one list, and their numbers in another. */
export function spanishGospels(readFile: ReadFile): ReadPlainText {
  const listAt = memoize((path: string) => JSON.parse(readFile(`public/data/${path}`) ?? '[]') as unknown[]);
  return (chapter, verse) => {
    const { gospel, number } = chapterNamed(chapter);
    const numbers = listAt(`${gospel}/verses.json`) as [number, number][];
    const verses = listAt(`${gospel}/torres-amat.json`) as string[];
    const found = verses[numbers.findIndex((each) => each[0] === number && each[1] === Number(verse))];
    return found && spell(found, 'es');
  };
}
