import { existsSync } from 'node:fs';
import { join, posix } from 'node:path';

import type { TextLanguage } from '../../../src/liturgy/languages';
import type { Corrections } from '../../correct';
import { ContentError } from '../../errors';
import { readText } from '../../files';
import { withoutAsides } from '../line';
import { formatAddress, parseAddress, type Address } from './address';
import { AFTER_PENTECOST, isPaschal, type Occasion } from './conditions';
import { applyEdits } from './edits';
import { parseMarkup, type Line } from './markup';
import { blockOf, parentOf, parseSourceFile, sectionOf, type SourceFile } from './sourceFile';

const FOLDERS: Record<TextLanguage, string> = { la: 'Latin', en: 'English', es: 'Espanol', pt: 'Portugues' };
const STOCK_PRAYERS = { missa: 'Ordo/Prayers', horas: 'Psalterium/Common/Prayers' };
const MISSPELT_PRAYERS: Record<string, string> = {
  'Per Dominums': 'Per Dominum',
  'Per Dominium': 'Per Dominum',
  'Per Dominum ejusdem': 'Per Dominum eiusdem',
};
const REFERENCE = /^[ \t]*@([^:\n]*)(?::([^:\n]*)(?::(.*))?)?$/gm;
const PSALTER = 'Psalterium/Psalmorum/';
const VERSE_NUMBER = /^\d+:\d+[a-z]? |\(\d+[a-z]?\)/gm;
/** No true chain of references is this long, so one that is has looped. */
const LONGEST_CHAIN = 20;

/** A reference that names no file, or no section, means that of the passage in which it stands. */
function targetOf(from: Address, file = '', section = ''): Address {
  return { book: from.book, file: posix.normalize(file.trim() || from.file), section: section.trim() || from.section };
}

/** Reads the Divinum Officium files as the 1960 rubrics select them, with our corrections made. */
export class DivinumOfficium {
  private readonly files = new Map<string, SourceFile | undefined>();
  private readonly sections = new Map<string, string | undefined>();

  constructor(
    private readonly folder: string,
    private readonly corrections: Corrections,
  ) {}

  /** A section with its references resolved and its markup still in it. What is not translated comes back in Latin. */
  section(address: string, language: TextLanguage, occasion = AFTER_PENTECOST): string | undefined {
    return this.resolve(parseAddress(address), language, occasion, 0);
  }

  /** A section as lines, with its stock prayers written out. It is an error if there is no such section. */
  lines(address: string, language: TextLanguage, occasion = AFTER_PENTECOST): Line[] {
    const { book, file } = parseAddress(address);
    const section = this.section(address, language, occasion);
    if (section === undefined) throw new ContentError(`There is no ${address} (${language})`);

    const readPrayer = (name: string): Line[] => this.stockPrayer(book, name, language, occasion);
    const unnumbered = file.startsWith(PSALTER) ? section.replace(VERSE_NUMBER, '') : section;
    const lines = parseMarkup(unnumbered, { paschal: isPaschal(occasion), readPrayer });
    // In the Ordinary every parenthesis is a direction to the celebrant.
    const said = file.startsWith('Ordo/') ? lines.map((line) => ({ ...line, text: withoutAsides(line.text) })) : lines;
    return said.filter(({ kind, text }) => kind === 'break' || text !== '');
  }

  /** The address from which the Latin takes this section whole and unedited, if it has no words of its own. */
  borrowedFrom(address: string, occasion = AFTER_PENTECOST): string | undefined {
    const borrower = parseAddress(address);
    const { own = '', parent } = this.lookUp(borrower, 'la', occasion);
    if (parent) return formatAddress(parent);
    const [reference, file, section, edits] = [...own.matchAll(REFERENCE)][0] ?? [];
    return reference === own && !edits ? formatAddress(targetOf(borrower, file, section)) : undefined;
  }

  private stockPrayer(book: Address['book'], written: string, language: TextLanguage, occasion: Occasion): Line[] {
    if (written.startsWith('rubrica ')) return [];
    const file = STOCK_PRAYERS[book];
    const undotted = written.replace(/\s*\.$/, '');
    const wanted = MISSPELT_PRAYERS[undotted] ?? undotted;
    const names = this.file(book, file, 'la')?.sections.map(({ name }) => name) ?? [];
    const sameButForCase = names.find((name) => name.toLowerCase() === wanted.toLowerCase());
    const prayer = names.includes(wanted) ? wanted : (sameButForCase ?? wanted);
    const address = formatAddress({ book, file, section: prayer });
    return this.lines(address, language, occasion).map((line) => ({ ...line, prayer }));
  }

  /** Hundreds of Masses share the Commons, so each section is worked out only once. */
  private resolve(address: Address, language: TextLanguage, occasion: Occasion, depth: number): string | undefined {
    const key = `${formatAddress(address)} ${language} ${JSON.stringify(occasion)}`;
    if (!this.sections.has(key)) this.sections.set(key, this.workOut(address, language, occasion, depth));
    return this.sections.get(key);
  }

  private workOut(address: Address, language: TextLanguage, occasion: Occasion, depth: number): string | undefined {
    const origin = `${formatAddress(address)} (${language})`;
    if (depth > LONGEST_CHAIN) throw new ContentError(`${origin} refers back to itself`);

    const follow = (target: Address): string => {
      const found = this.resolve(target, language, occasion, depth + 1);
      if (found === undefined) throw new ContentError(`${origin} refers to ${formatAddress(target)}, which is missing`);
      return found;
    };
    const include = (_: string, file: string, section = '', edits = ''): string =>
      applyEdits(follow(targetOf(address, file, section)), edits);

    const { own, parent } = this.lookUp(address, language, occasion);
    const latin = (): string | undefined => this.resolve(address, 'la', occasion, depth);
    const found = parent ? this.resolve(parent, language, occasion, depth + 1) : own?.replace(REFERENCE, include);
    // Latin that stands in for a translation has the Latin's corrections, so that it is still known for a gap.
    const isLatin = language !== 'la' && found !== undefined && found === this.lookUp(address, 'la', occasion).own;
    const text = isLatin ? latin() : found;
    const corrected = this.corrections.apply({
      address: formatAddress(address),
      language,
      text,
      isGap: () => !text || (language !== 'la' && text === latin()),
      read: (other) => follow(parseAddress(other)),
    });
    // A correction is written in the upstream's markup, so it may refer to other passages too.
    return corrected?.replace(REFERENCE, include);
  }

  /** A translation holds only the sections that have words of its own: the Latin file gives the structure. */
  private lookUp(address: Address, language: TextLanguage, occasion: Occasion): { own?: string; parent?: Address } {
    const files = [language, 'la' as const].flatMap((each) => this.file(address.book, address.file, each) ?? []);
    const own = files.map((file) => this.ownText(file, address.section, occasion)).find(Boolean);
    if (own) return { own };
    const parent = files.map((file) => parentOf(file, occasion)).find(Boolean);
    return parent ? { parent: targetOf(address, parent) } : {};
  }

  private ownText(file: SourceFile, section: string, occasion: Occasion): string | undefined {
    if (section === '') return blockOf(file, undefined);
    return /^\d+$/.test(section) ? blockOf(file, Number(section)) : sectionOf(file, section, occasion);
  }

  /** The Commons of the Mass are kept with the Office, so a file that the missal lacks is looked for there. */
  private file(book: Address['book'], name: string, language: TextLanguage): SourceFile | undefined {
    const key = `${book}/${FOLDERS[language]}/${name}.txt`;
    if (!this.files.has(key)) {
      const path = join(this.folder, 'web/www', key);
      this.files.set(key, existsSync(path) ? parseSourceFile(readText(path)) : undefined);
    }
    return this.files.get(key) ?? (book === 'missa' ? this.file('horas', name, language) : undefined);
  }
}
