import { join } from 'node:path';
import * as v from 'valibot';

import { inEachLanguage, LANGUAGES } from '../../src/liturgy/languages';
import { ContentError } from '../errors';
import { readYaml } from '../files';
import { loadFormularies, type Section } from '../propers/formulary';
import type { DivinumOfficium } from '../upstreams/divinum-officium';
import { AFTER_PENTECOST } from '../upstreams/divinum-officium/conditions';

const OfficeEntry = v.strictObject({
  like: v.optional(v.string()),
  pieces: v.optional(v.record(v.string(), v.string())),
  files: v.optional(v.array(v.string())),
  season: v.optional(v.string()),
});
type Office = v.InferOutput<typeof OfficeEntry>;

/** What a day's file calls each piece. Vespers repeat what they lack from Lauds or from the other Vespers. */
const SECTION_NAMES: Record<string, string[]> = {
  'first-vespers/antiphon': ['Ant Vespera'],
  'first-vespers/chapter': ['Capitulum Vespera 1', 'Capitulum Laudes'],
  'first-vespers/hymn': ['Hymnus Vespera'],
  'first-vespers/versicle': ['Versum 1'],
  'first-vespers/canticle-antiphon': ['Ant 1'],
  'lauds/antiphon': ['Ant Laudes'],
  'lauds/chapter': ['Capitulum Laudes'],
  'lauds/hymn': ['Hymnus Laudes'],
  'lauds/versicle': ['Versum 2'],
  'lauds/canticle-antiphon': ['Ant 2'],
  'vespers/antiphon': ['Ant Vespera 3', 'Ant Vespera', 'Ant Laudes'],
  'vespers/chapter': ['Capitulum Vespera 3', 'Capitulum Laudes'],
  'vespers/hymn': ['Hymnus Vespera 3', 'Hymnus Vespera'],
  'vespers/versicle': ['Versum 3', 'Versum 1'],
  'vespers/canticle-antiphon': ['Ant 3'],
};

const readOffices = (file: string): Record<string, Office> =>
  readYaml(join(__dirname, file), v.record(v.string(), OfficeEntry));

/** Finds the upstream section that holds each piece of each office. */
export class Offices {
  private readonly listed = { ...readOffices('little-office.yaml'), ...readOffices('sundays.yaml') };
  private readonly masses = loadFormularies();

  constructor(private readonly source: DivinumOfficium) {}

  /** A piece of a numbered set, such as `antiphon-2`, is looked for under its own name and then under the set's. */
  find(id: string, hour: string, piece: string): Section {
    const { like, pieces = {}, files = [], season } = this.officeOf(id);
    const set = `${hour}/${piece.replace(/-\d$/, '')}`;
    const inFiles = files.flatMap((file) => SECTION_NAMES[set]?.map((name) => `${file}:${name}`) ?? []);
    const named = pieces[`${hour}/${piece}`] ?? pieces[set] ?? pieces[piece];
    const place = named ?? inFiles.find((each) => this.source.section(`do:horas/${each}`, 'la'));
    if (place) return this.read(place, season);
    if (like) return this.find(like, hour, piece);
    throw new ContentError(`content/hours does not say where to find ${hour}/${piece} of "${id}"`);
  }

  read(place: string, season = AFTER_PENTECOST.season): Section {
    const address = `do:horas/${place}`;
    const text = inEachLanguage((language) => this.source.section(address, language, { season }) ?? '');
    const lacking = LANGUAGES.filter((language) => text[language] === text.la);
    if (lacking.length > 0) throw new ContentError(`${address} (${lacking.join(', ')}) is missing`);
    return { name: place, address, text };
  }

  private officeOf(id: string): Office {
    const mass = this.masses[id];
    return this.listed[id] ?? { files: mass && [mass.file] };
  }
}
