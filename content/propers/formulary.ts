import { join } from 'node:path';
import * as v from 'valibot';

import { inEachLanguage, type TextLanguage, type Wording } from '../../src/liturgy/languages';
import type { Tide } from '../../src/liturgy/mass/propersKeys';
import { ContentError } from '../errors';
import { readYaml } from '../files';
import type { DivinumOfficium } from '../upstreams/divinum-officium';
import { fillName, hasBlank } from './names';

const Entry = v.strictObject({
  file: v.string(),
  /** Only its Collect, Secret and Postcommunion are ever said. */
  prayersOnly: v.optional(v.boolean()),
  /** How its sections are named in that file, with `%` for the usual name: `Commemoratio %`. */
  sections: v.optional(v.string()),
  /** The day's rite supplies all of its texts. */
  rite: v.optional(v.boolean()),
});
export type FormularyEntry = v.InferOutput<typeof Entry>;

const FileOnly = v.pipe(
  v.string(),
  v.transform((file): FormularyEntry => ({ file })),
);

export function loadFormularies(): Record<string, FormularyEntry> {
  return readYaml(join(__dirname, 'formularies.yaml'), v.record(v.string(), v.union([FileOnly, Entry])));
}

const BORROWED = readYaml(join(__dirname, 'borrowed.yaml'), v.record(v.string(), v.string()));

/** One upstream section in every language, still in the upstream's markup. */
export interface Section {
  name: string;
  /** Where its Latin is written. */
  address: string;
  text: Wording;
}

/** The texts of one Mass: those in the day's own file, and the rest from its Common. */
export class Formulary {
  private readonly files: string[];

  constructor(
    private readonly source: DivinumOfficium,
    private readonly entry: FormularyEntry,
    readonly tide?: Tide,
  ) {
    // A commemoration that is kept in another saint's file does not share that saint's Common.
    this.files = entry.sections ? [entry.file] : this.withCommons([entry.file]);
  }

  /** The first of these sections, in the nearest file, whose Latin is the one wanted. */
  read(names: readonly string[], isWanted: (latin: string, name: string) => boolean = () => true): Section {
    for (const file of this.files) {
      for (const name of names) {
        const own = `${file}:${this.entry.sections?.replace('%', name) ?? name}`;
        const address = `do:missa/${BORROWED[own] ?? own}`;
        const latin = this.source.section(address, 'la');
        if (!latin || !isWanted(latin, name)) continue;
        const places = this.placesOf(address, latin);
        return {
          name,
          address: places[0] ?? address,
          text: inEachLanguage((language) => this.textIn(language, places, name)),
        };
      }
    }
    throw new ContentError(`there is no such ${names.join(' or ')} in ${this.files.join(', ')}`);
  }

  /** A conclusion or response that the upstream keeps with the Ordinary. */
  readStock(name: string): Section {
    const address = `do:missa/Ordo/Prayers:${name}`;
    return { name, address, text: inEachLanguage((language) => this.textIn(language, [address], name)) };
  }

  private withCommons(files: string[]): string[] {
    const rank = this.source.section(`do:missa/${files.at(-1)}:Rank`, 'la') ?? '';
    const named = /;;(?:vide|ex) ([\w/-]+)/.exec(rank)?.[1];
    if (!named) return files;
    const file = named.includes('/') ? named : `${/^C\d/.test(named) ? 'Commune' : 'Tempora'}/${named}`;
    const common =
      this.tide === 'paschal' && this.source.section(`do:missa/${file}p:Introitus`, 'la') ? `${file}p` : file;
    return files.includes(common) ? files : this.withCommons([...files, common]);
  }

  /** Every address through which this Latin is borrowed, starting from where it is written. */
  private placesOf(address: string, latin: string): string[] {
    const lender = this.source.borrowedFrom(address);
    const isLent = lender !== undefined && this.source.section(lender, 'la') === latin;
    return isLent ? [...this.placesOf(lender, latin), address] : [address];
  }

  /**
   * The translation that stands beside the Latin is the surest to be of that Latin. Where a day only borrows a text,
   * its translator often typed in another from a different missal, so that one is the last resort.
   */
  private textIn(language: TextLanguage, places: readonly string[], name: string): string {
    const texts = places.flatMap((address) => this.translated(address, language) ?? []);
    const text = texts.map((each) => this.withName(each, language, name)).find((each) => !hasBlank(each));
    if (text) return text;
    const lacking = texts.length > 0 ? `do:missa/${this.entry.file}:Name` : places[0];
    throw new ContentError(`${lacking} (${language}) is missing`);
  }

  private withName(text: string, language: TextLanguage, section: string): string {
    if (!hasBlank(text)) return text;
    const namesIn = (book: string): string | undefined =>
      this.translated(`do:${book}/${this.entry.file}:Name`, language);
    const names = namesIn('missa') ?? namesIn('horas');
    return names ? fillName(text, names, section) : text;
  }

  private translated(address: string, language: TextLanguage): string | undefined {
    const text = this.source.section(address, language);
    return language !== 'la' && text === this.source.section(address, 'la') ? undefined : text;
  }
}
