import escapeRegExp from 'lodash/escapeRegExp';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import * as v from 'valibot';

import { TEXT_LANGUAGES, type TextLanguage } from '../src/liturgy/languages';
import { ContentError } from './errors';
import { projectPath, readYaml, yamlFilesIn } from './files';

const Trimmed = v.pipe(v.string(), v.trim(), v.nonEmpty());

const CorrectionEntry = v.strictObject({
  /** The address of the upstream passage. */
  in: Trimmed,
  language: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.picklist(TEXT_LANGUAGES)),
  reason: Trimmed,
  /** A few of the faulty words. Every place where they stand in the passage is mended. */
  find: v.pipe(v.string(), v.nonEmpty()),
  replace: v.string(),
});

export type Correction = v.InferOutput<typeof CorrectionEntry> & { file: string };

export interface Corrections {
  /** Makes every correction of a passage. Each is looked for in the uncorrected text, so their order is of no account. */
  apply(text: string, address: string, language: TextLanguage): string;
  /** A correction that no longer finds its fault may hide a change upstream, so it stops the build. */
  assertAllApplied(): void;
}

function placesOf(correction: Correction, text: string): { at: number; correction: Correction }[] {
  return [...text.matchAll(new RegExp(escapeRegExp(correction.find), 'g'))].map(({ index }) => ({
    at: index,
    correction,
  }));
}

const nameOf = ({ file, in: address, language }: Correction): string => `${file}: ${address} (${language})`;

export function createCorrections(all: readonly Correction[]): Corrections {
  const byPassage = groupBy(all, (correction) => `${correction.language} ${correction.in}`);
  const unapplied = new Set(all);

  return {
    apply(text, address, language) {
      const places = (byPassage[`${language} ${address}`] ?? []).flatMap((correction) => placesOf(correction, text));
      let mended = '';
      let end = 0;
      let previous: Correction | undefined;
      for (const { at, correction } of sortBy(places, 'at')) {
        if (previous && at < end) {
          const other = `"${previous.find}" in ${previous.file}`;
          throw new ContentError(`${nameOf(correction)}: "${correction.find}" overlaps ${other}. Make them one.`);
        }
        mended += text.slice(end, at) + correction.replace;
        end = at + correction.find.length;
        previous = correction;
        unapplied.delete(correction);
      }
      return mended + text.slice(end);
    },

    assertAllApplied() {
      const complaints = [...unapplied].map(
        (each) =>
          `${nameOf(each)} does not contain "${each.find}", or no text reads it. Mend the correction or remove it.`,
      );
      if (complaints.length > 0) throw new ContentError(complaints.join('\n'));
    },
  };
}

export function loadCorrections(folder: string): Corrections {
  const read = (file: string): Correction[] =>
    readYaml(file, v.nullable(v.array(CorrectionEntry), [])).map((entry) => ({ ...entry, file: projectPath(file) }));
  return createCorrections(yamlFilesIn(folder).flatMap(read));
}
