import range from 'lodash/range';

import { ContentError } from '../../content/errors';
import { readCitation } from '../../content/finish/citations';
import type { Variant } from './words';

/** The witnesses' names for the books that bible-books.yaml knows by others. */
const BOOKS: Record<string, string> = {
  '1 Kings': '3 Reg',
  '2 Kings': '4 Reg',
  'Actus Apostolorum': 'Act',
  'Ad Colossenses': 'Col',
  'Ad Corinthios': 'Cor',
  'Ad Ephesios': 'Ephes',
  'Ad Galatas': 'Gal',
  'Ad Hebræos': 'Hebr',
  'Ad Philippenses': 'Philipp',
  'Ad Romanos': 'Rom',
  'Ad Thessalonicenses': 'Thess',
  'Ad Timotheum': 'Tim',
  'Ad Titum': 'Tit',
  Apocalypsis: 'Apoc',
  'Canticum Canticorum': 'Cant',
  Deuteronomium: 'Deut',
  Esdrae: 'Esdr',
  Ezechiel: 'Ezech',
  Isaias: 'Isai',
  Jacobi: 'Iac',
  Jeremias: 'Ier',
  Joannis: 'Ioann',
  Jonas: 'Ion',
  Lucas: 'Luc',
  Machabæorum: 'Mach',
  Malachias: 'Malach',
  Marcus: 'Marc',
  Matthæus: 'Matth',
  Michæa: 'Mich',
  Nehemiæ: '2 Esdr',
  Numeri: 'Num',
  Paral: 'Par',
  Proverbia: 'Prov',
  Psalms: 'Ps',
  Regum: 'Reg',
  Revelation: 'Apoc',
  Sapientia: 'Sap',
  Sirach: 'Eccli',
  Tobiæ: 'Tob',
  Zacharias: 'Zach',
};
const BOOK = new RegExp(Object.keys(BOOKS).join('|'), 'g');

export function inOurForm(citation: string): string {
  const read = readCitation(citation.replace(BOOK, (name) => BOOKS[name] ?? name));
  if (!read) throw new ContentError(`cannot read the citation "${citation}"`);
  return read.la;
}

/** "Ps 24:1-2; 25:4" is Ps 24:1, Ps 24:2 and Ps 25:4. */
function versesOf(citation: string): string[] {
  let book = '';
  return citation.split('; ').flatMap((reference) => {
    const [, named, chapter, verses = ''] = /^(?:(.*\p{L}) )?(\d+):?(.*)$/u.exec(reference) ?? [];
    book = named ?? book;
    return verses.split(', ').flatMap((run) => {
      const [first = 0, last = first] = run.split('-').map((number) => parseInt(number));
      return range(first, last + 1).map((verse) => `${book} ${chapter}:${verse}`);
    });
  });
}

/** A reading must have the very same verses. */
export function compareReadings(ours: string, theirs: string): Variant[] {
  if (versesOf(ours).join() === versesOf(theirs).join()) return [];
  return [{ ours, theirs, isOtherText: !sharesAVerse(ours, theirs) }];
}

/** Chants are cited loosely, so a citation shows only whether the chant is another. */
export function compareChants(ours: string, theirs: string): Variant[] {
  return sharesAVerse(ours, theirs) ? [] : [{ ours, theirs, isOtherText: true }];
}

function sharesAVerse(ours: string, theirs: string): boolean {
  const verses = versesOf(ours);
  return versesOf(theirs).some((verse) => verses.includes(verse));
}
