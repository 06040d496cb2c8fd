import uniq from 'lodash/uniq';
import { join } from 'node:path';
import * as v from 'valibot';

import { TEXT_LANGUAGES } from '../../src/liturgy/languages';
import { foldBookName, type BookNames } from '../../src/liturgy/search/citations';
import { BIBLE_BOOKS } from '../bibleBooks';
import { readYaml } from '../files';

export function bookNames(): BookNames {
  const latinName = v.picklist(BIBLE_BOOKS.map(({ la }) => la));
  const abbreviations = readYaml(join(__dirname, 'abbreviations.yaml'), v.record(latinName, v.array(v.string())));
  const names = { ...abbreviations } as BookNames;
  for (const book of BIBLE_BOOKS) {
    // "3 Kings (1 Kings)" is two names.
    const own = TEXT_LANGUAGES.flatMap((language) => book[language].split('('));
    names[book.la] = uniq([...own, ...book.also, ...(abbreviations[book.la] ?? [])].map(foldBookName));
  }
  return names;
}
