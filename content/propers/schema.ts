import * as v from 'valibot';

import { Id, Words } from '../compose/schema';

/** An id alone stands for `{ text: id }`. */
const IdAlone = v.pipe(
  Id,
  v.transform((text) => ({ text })),
);

const VerseFields = v.strictObject({
  text: Id,
  citation: v.optional(Words),
  /**
   * How many close an antiphon all the year. With `none` it has them only in Paschaltide, even among its words.
   * An Alleluia that is not doubled before its first verse has 1.
   */
  alleluias: v.optional(v.union([v.number(), v.literal('none')])),
  /** All kneel for it. */
  kneel: v.optional(v.boolean()),
});
export type Verse = v.InferOutput<typeof VerseFields>;

/** An entry of content/book/chants: the verses of one chant. */
export const ChantEntry: v.GenericSchema<unknown, Verse[]> = v.pipe(
  v.array(v.union([IdAlone, VerseFields])),
  v.nonEmpty(),
);

const PieceFields = v.strictObject({
  /** `not-held` says that the Mass has its own, which no upstream holds. A rubric then stands in its place. */
  text: Id,
  /** A prayer of a Common is given the saint's Latin name, in the case that it needs there. */
  name: v.optional(Words),
  /** No source gives this piece to this Mass. It is the likeliest, and is printed under a rubric that says so. */
  inferred: v.optional(v.boolean()),
});
export type Piece = v.InferOutput<typeof PieceFields>;

const PieceEntry: v.GenericSchema<unknown, Piece> = v.union([IdAlone, PieceFields]);
const Pieces = v.record(v.string(), PieceEntry);

const SaintFields = v.strictObject({
  /** What stands for the "N." in a prayer of a Common. It stays "N." where the priest supplies the name. */
  name: v.optional(v.strictObject({ en: Words, es: Words, pt: Words })),
  feminine: v.optional(v.boolean()),
});
export type Saint = v.InferOutput<typeof SaintFields>;

/** An entry of content/book/masses: for each piece, the id of its chant or text. */
export const FormularyEntry = v.strictObject({
  ...SaintFields.entries,
  pieces: Pieces,
  /** The pieces that Paschaltide replaces. */
  paschal: v.optional(Pieces, {}),
});
