import groupBy from 'lodash/groupBy';
import * as v from 'valibot';

import { TEXT_LANGUAGES, type TextLanguage } from '../src/liturgy/languages';
import { ContentError } from './errors';
import { filesIn, projectPath, readYaml } from './files';

const Words = v.pipe(v.string(), v.nonEmpty());
const Trimmed = v.pipe(v.string(), v.trim(), v.nonEmpty());

const CorrectionEntry = v.pipe(
  v.strictObject({
    /** The address of the upstream passage. */
    in: Trimmed,
    language: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.picklist(TEXT_LANGUAGES)),
    reason: Trimmed,
    /** A few of the faulty words. Without them, the correction fills a gap and applies only while there is one. */
    find: v.optional(Words),
    /** Takes the place of the words found. */
    replace: v.optional(v.string()),
    /** The address of a passage that takes the place of this whole one. */
    use: v.optional(Trimmed),
    /** Our own text in place of the whole passage, in the upstream's markup. */
    modelTranslation: v.optional(Trimmed),
  }),
  v.check(
    ({ replace, use, modelTranslation }) =>
      [replace, use, modelTranslation].filter((is) => is !== undefined).length === 1,
    'Give exactly one of "replace", "use" and "modelTranslation"',
  ),
  v.check(({ find, replace }) => replace === undefined || find !== undefined, '"replace" needs "find"'),
);

export type Correction = v.InferOutput<typeof CorrectionEntry> & { file: string };

interface Reading {
  address: string;
  language: TextLanguage;
  text: string | undefined;
  /** Whether the upstream has no text of this language's own here. */
  isGap(): boolean;
  /** Reads the passage that a `use` names. */
  read(address: string): string;
}

export interface Corrections {
  /** Returns the reading's text with every correction of its passage made, in the order of the files. */
  apply(reading: Reading): string | undefined;
  /** A correction that no longer finds its fault may hide a change upstream, so it stops the build. */
  assertAllApplied(): void;
}

export function createCorrections(all: readonly Correction[]): Corrections {
  const byPassage = groupBy(all, (correction) => `${correction.language} ${correction.in}`);
  const unapplied = new Set(all);

  return {
    apply(reading) {
      let { text } = reading;
      for (const correction of byPassage[`${reading.language} ${reading.address}`] ?? []) {
        const { find, replace, use, modelTranslation } = correction;
        if (!(find ? text?.includes(find) : reading.isGap())) continue;
        unapplied.delete(correction);
        if (find && replace !== undefined) text = text?.replaceAll(find, () => replace);
        else text = use ? reading.read(use) : modelTranslation;
      }
      return text;
    },

    assertAllApplied() {
      const complaints = [...unapplied].map(({ file, language, find, in: address }) => {
        const why = find ? `does not contain "${find}"` : 'is not a gap';
        return `${file}: ${address} (${language}) ${why}, or no text reads it. Mend the correction or remove it.`;
      });
      if (complaints.length > 0) throw new ContentError(complaints.join('\n'));
    },
  };
}

export function loadCorrections(folder: string): Corrections {
  const read = (file: string): Correction[] =>
    readYaml(file, v.array(CorrectionEntry)).map((entry) => ({ ...entry, file: projectPath(file) }));
  return createCorrections(filesIn(folder, '.yaml').flatMap(read));
}
