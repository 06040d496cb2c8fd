import * as v from 'valibot';

import { MARKS } from '../../src/liturgy/text';
import { Id, Rewording, selection, Words } from '../compose/schema';

/** At a `pause` all kneel in silence at our Lord's death, and rise again. */
const CUES = ['pause', 'genuflect', 'stand', 'sit', 'kneeling-stanza'] as const;
export type Cue = (typeof CUES)[number];

const { from, lines, starts, before } = selection;

/** Words of an upstream. With no `from`, they are of the row's verse in that language's Bible. */
const Imported = v.strictObject({ from, lines, starts, before, reword: v.optional(Rewording) });

/** A string is our own translation. The pieces of a list run on as one row. */
const Piece = v.union([Words, Imported]);
const Translation = v.optional(v.union([v.array(Piece), Piece]));

const RowFields = v.strictObject({
  /** Its first Latin words, where a correction has made them other than its id. */
  starts: v.optional(Words),
  /** Its last Latin words. Without them it runs to the next row, and the last row to the end of its upstream line. */
  ends: v.optional(Words),
  /** Such as `Rom 13:11`. The Bibles then give the languages that are not written here. */
  verse: v.optional(Words),
  mark: v.optional(v.picklist(MARKS)),
  cue: v.optional(v.picklist(CUES)),
  cueAfter: v.optional(v.picklist(CUES)),
  /** The Latin words at which all bow the head. */
  bowAt: v.optional(Words),
  en: Translation,
  es: Translation,
  pt: Translation,
  /** For a woman, where the Latin is the same. */
  feminine: v.optional(v.partial(v.strictObject({ en: Words, es: Words, pt: Words }))),
});
export type RowEntry = v.InferOutput<typeof RowFields>;

/** One Latin text, with its one translation in each language. */
export const TextFields = v.strictObject({
  /** The address of the upstream passage that holds the Latin. */
  from: Words,
  /** The spoken line from which to look, where the same first words stand earlier too. */
  line: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1)), 1),
  /** A psalm keeps the asterisks of its pauses, and a hymn its lines. */
  keep: v.optional(v.picklist(['pauses', 'lines'])),
  dropAsides: selection.dropAsides,
  /** Makes this text from a near twin, which is right where it stands. */
  reword: v.optional(Rewording),
  /** Of the Latin of its rows. The build says what it should be. */
  checksum: v.optional(Words),
  /** Of a reading: how it is announced, from titles.yaml, and where it is from. */
  title: v.optional(Id),
  citation: v.optional(Words),
  /** The texts with which the Missal opens and ends a reading, such as "In illo témpore". */
  opening: v.optional(Id),
  ending: v.optional(Id),
  /** The text that concludes a prayer. */
  conclusion: v.optional(Id),
  /** A row's id is its first Latin words, by which it is found upstream. Bookmarks store it, so it must not change. */
  rows: v.pipe(v.record(Id, RowFields), v.minEntries(1)),
});
export type TextEntry = v.InferOutput<typeof TextFields>;
