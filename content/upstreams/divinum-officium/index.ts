import memoize from 'lodash/memoize';
import { posix } from 'node:path';

import type { TextLanguage } from '../../../src/liturgy/languages';
import type { Corrections } from '../../correct';
import { ContentError } from '../../errors';
import type { ReadFile } from '../../sources/checkout';
import type { ReadLines } from '../line';
import { formatAddress, parseAddress, type Address } from './address';
import { applyEdits } from './edits';
import { spokenLines } from './markup';
import { blockOf, parentOf, parseSourceFile, sectionOf, type SourceFile } from './sourceFile';

/** Of the English, only psalms and hymns are pinned. */
const FOLDERS: Partial<Record<TextLanguage, string>> = { la: 'Latin', en: 'English' };
const REFERENCE = /^[ \t]*@([^:\n]*)(?::([^:\n]*)(?::(.*))?)?$/gm;
/** No true chain of references is this long, so one that is has looped. */
const LONGEST_CHAIN = 20;

/** A reference that names no file, or no section, means that of the passage in which it stands. */
function targetOf(from: Address, file = '', section = ''): Address {
  return { book: from.book, file: posix.normalize(file.trim() || from.file), section: section.trim() || from.section };
}

function ownText(file: SourceFile, section: string): string | undefined {
  if (section === '') return blockOf(file, undefined);
  return /^\d+$/.test(section) ? blockOf(file, Number(section)) : sectionOf(file, section);
}

/** Reads the Divinum Officium files as the 1960 rubrics select them, with our corrections made. */
export function divinumOfficium(readFile: ReadFile, corrections: Corrections): ReadLines {
  const fileAt = memoize((path: string) => {
    const text = readFile(`web/www/${path}.txt`);
    return text === undefined ? undefined : parseSourceFile(text);
  });

  /** A section with its references resolved and its markup still in it. */
  function resolve(address: Address, language: TextLanguage, depth = 0): string {
    const name = formatAddress(address);
    if (depth > LONGEST_CHAIN) throw new ContentError(`${name} (${language}) refers back to itself`);

    // The Commons of the Mass are kept with the Office, so a file that the missal lacks is looked for there.
    const path = `${FOLDERS[language]}/${address.file}`;
    const file = fileAt(`${address.book}/${path}`) ?? fileAt(`horas/${path}`);
    const parent = file && parentOf(file);
    const written = (file && ownText(file, address.section)) ?? (parent && `@${parent}`);
    if (!written) throw new ContentError(`There is no ${name} (${language})`);

    const text = written.replace(REFERENCE, (_, other: string, section?: string, edits: string = '') =>
      applyEdits(resolve(targetOf(address, other, section), language, depth + 1), edits),
    );
    return corrections.apply(text, name, language);
  }

  return (written, language) => {
    const address = parseAddress(written);
    return spokenLines(resolve(address, language), address.file).map((text) => ({ text }));
  };
}
