import isEmpty from 'lodash/isEmpty';
import * as v from 'valibot';

import { LANGUAGES, TEXT_LANGUAGES } from '../../src/liturgy/languages';
import { BELLS, MARKS, POSTURES, STYLES } from '../../src/liturgy/text';

export const Words = v.pipe(v.string(), v.trim(), v.nonEmpty());
export const Id = v.pipe(Words, v.regex(/^[a-z0-9-]+$/, 'An id has only small letters, digits and hyphens'));
/** Words, and what takes their place. A fault wants a correction instead. */
export const Rewording = v.record(v.string(), v.string());

const LineNumbers = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform((numbers) => String(numbers).replace(/\s/g, '')),
  v.regex(/^\d+(-\d+)?(,\d+(-\d+)?)*$/, 'Write line numbers like 3, 2-5 or "1, 4-6"'),
);

/** Points at upstream words. Its parts act in the order in which they stand here. */
export const selection = {
  /** The address of the upstream passage. */
  from: v.optional(Words),
  /** Which of its spoken lines, counted from 1. Rubrics, headings and citations are not counted. */
  lines: v.optional(LineNumbers),
  /** Drops what stands in parentheses. */
  dropAsides: v.optional(v.boolean()),
  /** Begins at these words. */
  starts: v.optional(Words),
  /** Ends just before these words. */
  before: v.optional(Words),
  /** Runs the lines together as one row. A hymn keeps its line ends. */
  join: v.optional(v.boolean()),
  /** Begins a new row at each of these words, in order. */
  splitAt: v.optional(v.array(Words)),
};

const SelectionEntry = v.strictObject(selection);
export type Selection = v.InferOutput<typeof SelectionEntry>;

/** A string is one row of our own words, which are model-translated. A selection adds to that of the entry. */
const Piece = v.union([Words, SelectionEntry]);
const Pieces = v.optional(v.union([v.array(Piece), Piece, v.null()]));

/** Makes a row for each line that it selects. A language set to null has no such row. */
const EntryFields = v.strictObject({
  /** The id of the first row; those after it are `id:<the text's own id for it>`, or are numbered `id-2`, `id-3`. */
  id: Id,
  /** Without it, a response is the people's and any other line the priest's. */
  style: v.optional(v.picklist(STYLES)),
  /** Without it, each row has the mark of its text or of its upstream line. */
  mark: v.optional(v.picklist([...MARKS, 'none'])),
  silent: v.optional(v.boolean()),
  /** Of a rubric that tells of a bell. */
  bell: v.optional(v.picklist(BELLS)),
  only: v.optional(v.picklist(TEXT_LANGUAGES)),
  /** A posture, in place of words. */
  posture: v.optional(v.picklist(POSTURES)),
  /** The id of a text in content/book/texts, in place of words, and of the one row of it that is wanted. */
  text: v.optional(Id),
  row: v.optional(Id),
  consecration: v.optional(v.boolean()),
  /** The key of another passage, in place of words. */
  use: v.optional(Words),
  reword: v.optional(v.record(v.picklist(TEXT_LANGUAGES), Rewording)),
  ...selection,
  /** Of the upstream words that it selects. The build says what it should be. */
  checksum: v.optional(Words),
  la: Pieces,
  en: Pieces,
  es: Pieces,
  pt: Pieces,
});
export type Entry = v.InferOutput<typeof EntryFields>;

function rewordsTranslationsWithLatin({ use, reword }: Entry): boolean {
  return !use || isEmpty(reword?.la) || LANGUAGES.every((language) => !isEmpty(reword?.[language]));
}

export const PassageEntry = v.pipe(
  EntryFields,
  v.check(
    rewordsTranslationsWithLatin,
    ({ input }) => `"${input.id}" rewords the Latin of the passage that it uses, so it must reword en, es and pt too`,
  ),
);
