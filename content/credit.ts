import { join, parse } from 'node:path';
import * as v from 'valibot';

import type { Credits, Source } from '../src/services/content/readCredits';
import { ContentError } from './errors';
import { readYaml, yamlFilesIn } from './files';
import type { Passage } from './passage';
import pins from './pins.json';

/** One string stands for a name that is the same in every language. */
const Translated = v.union([
  v.strictObject({ en: v.string(), es: v.string(), pt: v.string() }),
  v.pipe(
    v.string(),
    v.transform((name) => ({ en: name, es: name, pt: name })),
  ),
]);

const SourceFile = v.strictObject({
  title: Translated,
  /** Its name in pins.json, which then gives the edition. */
  pin: v.optional(v.picklist(Object.keys(pins) as (keyof typeof pins)[])),
  edition: v.optional(v.string()),
  year: v.optional(v.number()),
  licence: Translated,
  rights: Translated,
});

const TextFile = v.strictObject({
  order: v.number(),
  title: Translated,
  /** How the keys of its passages begin. */
  passages: v.array(v.string()),
  sources: v.pipe(v.array(v.strictObject({ id: v.string(), gives: Translated })), v.nonEmpty()),
});

const idOf = (file: string): string => parse(file).name;

function readSource(file: string): Source {
  const { pin, ...source } = readYaml(file, SourceFile);
  if (!pin) return { id: idOf(file), ...source };
  const { repository, commit } = pins[pin];
  return { id: idOf(file), ...source, edition: `${repository.replace('https://', '')} @ ${commit.slice(0, 7)}` };
}

/** Reads what Settings shows as Content Sources, and refuses a passage that has no source. */
export function loadCredits(folder: string, passages: readonly Passage[]): Credits {
  const sources = yamlFilesIn(join(folder, 'sources')).map(readSource);
  const texts = yamlFilesIn(join(folder, 'texts'))
    .map((file) => ({ id: idOf(file), ...readYaml(file, TextFile) }))
    .sort((a, b) => a.order - b.order);

  for (const text of texts) {
    const unknown = text.sources.find(({ id }) => !sources.some((source) => source.id === id));
    if (unknown) throw new ContentError(`credits/texts/${text.id}.yaml names an unknown source, "${unknown.id}"`);
  }
  const credited = texts.flatMap((text) => text.passages);
  const orphan = passages.find(({ key }) => !credited.some((start) => key.startsWith(start)));
  if (orphan) throw new ContentError(`No file in content/credits/texts gives the source of "${orphan.key}"`);

  return { sources, texts: texts.map(({ id, title, sources }) => ({ id, title, sources })) };
}
