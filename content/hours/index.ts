import castArray from 'lodash/castArray';
import * as v from 'valibot';

import type { Row } from '../../src/liturgy/text';
import { Id } from '../compose/schema';
import { ContentError, within } from '../errors';
import type { Passage } from '../passage';
import { conclusionRows, prayerRows } from '../propers/prayers';
import { scriptureRows } from '../propers/readings';
import { fromEachEntry, readShelf } from '../shelf';
import type { TextOf, TextRow } from '../texts';
import { alleluias, withAlleluias, withoutAlleluias } from '../texts/alleluia';
import { placeRows } from '../texts/rows';
import { antiphonRows, invitatoryRows } from './antiphons';

/** A text and the alleluias that close it. An antiphon may be alleluias alone. */
const LineFields = v.strictObject({ text: v.optional(Id), alleluias: v.optional(v.number()) });
type Line = v.InferOutput<typeof LineFields>;
const LineEntry = v.union([
  LineFields,
  v.pipe(
    Id,
    v.transform((text): Line => ({ text })),
  ),
]);

/** An entry of content/book/offices: the line or lines of each piece, such as `lauds/antiphon-2`. */
const OfficeEntry = v.record(v.string(), v.union([v.array(LineEntry), LineEntry]));

/** The pieces that are said in turns: the id of each line, and whose it is. */
const DIALOGUES: Record<string, Pick<Row, 'id' | 'mark'>[]> = {
  versicle: [
    { id: 'versicle', mark: 'versicle' },
    { id: 'response', mark: 'response' },
  ],
  responsory: [
    { id: 'respond', mark: 'response' },
    { id: 'verse', mark: 'versicle' },
    { id: 'repeated', mark: 'response' },
  ],
  refrain: [{ id: 'refrain', mark: 'response' }],
};

/** The rows of a piece, by the ending of their key. Only antiphons and versicles have more than one form. */
function formsOf(kind: string, lines: readonly Line[], textOf: TextOf): Record<string, Row[]> {
  const said = ({ text, alleluias: count = 0 }: Line = {}): TextRow[] =>
    text || count === 0 ? withAlleluias(textOf(text ?? '').rows, count) : [{ id: 'alleluia', ...alleluias(count) }];
  const text = lines[0]?.text ?? '';
  const paschal = lines.map((line) => ({ alleluias: 1, ...line }));
  const inTurns = (spoken: readonly Line[]): Row[] =>
    (DIALOGUES[kind] ?? []).flatMap(({ id, mark }, index) => placeRows(id, said(spoken[index]), { mark }));

  switch (kind) {
    case 'versicle':
      return { '': inTurns(lines), '/with-alleluia': inTurns(paschal) };
    case 'responsory':
    case 'refrain':
      return { '': inTurns(lines) };
    case 'antiphon':
    case 'canticle-antiphon':
    case 'haec-dies':
      return {
        '': antiphonRows('antiphon', said(lines[0])),
        ...(text && {
          '/with-alleluia': antiphonRows('antiphon', said(paschal[0])),
          '/without-alleluia': antiphonRows('antiphon', withoutAlleluias(textOf(text).rows)),
        }),
      };
    case 'invitatory':
      return { '': invitatoryRows(textOf(text).rows, textOf) };
    case 'chapter':
    case 'lesson':
      return { '': scriptureRows(textOf(text)) };
    case 'hymn':
      return { '': placeRows('stanza-1', said(lines[0]), { style: 'hymn' }) };
    case 'collect':
      return { '': [...prayerRows({ text }, {}, textOf), ...conclusionRows({ text }, false, textOf)] };
    default:
      throw new ContentError('an hour has no piece of this name');
  }
}

/** Makes every piece of every office in the book, as `hours/<office>/<hour>/<piece>`. */
export function composeHours(folder: string, textOf: TextOf): Passage[] {
  return fromEachEntry(readShelf(folder, OfficeEntry), (office, id) =>
    Object.entries(office).flatMap(([piece, lines]) => {
      const kind = piece.replace(/^.*\/|-\d+$/g, '');
      const forms = within(piece, () => formsOf(kind, castArray(lines), textOf));
      return Object.entries(forms).map(([ending, rows]) => ({ key: `hours/${id}/${piece}${ending}`, rows }));
    }),
  ).flat();
}
