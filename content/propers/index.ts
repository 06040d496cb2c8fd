import { join } from 'node:path';

import { TIDES, type Tide } from '../../src/liturgy/mass/propersKeys';
import type { Row } from '../../src/liturgy/text';
import { ContentError, within } from '../errors';
import type { Passage } from '../passage';
import { fromEachEntry, readShelf } from '../shelf';
import type { TextOf } from '../texts';
import { placeRows } from '../texts/rows';
import { asSentence } from '../texts/sentences';
import { alleluiaRows, antiphonRows, psalmodyRows } from './chants';
import { INFERRED, rowsNotHeld } from './doubts';
import { conclusionRows, prayerRows } from './prayers';
import { readingRows } from './readings';
import { ChantEntry, FormularyEntry, type Piece, type Saint, type Verse } from './schema';

const ANTIPHONS = ['introit', 'offertory', 'communion'];

/** Makes every piece of every formulary in the book, for each tide, as `proper/<formulary>/<piece>[/<tide>]`. */
export function composePropers(book: string, textOf: TextOf): Passage[] {
  const chants = readShelf(join(book, 'chants'), ChantEntry);

  function versesOf({ text: id }: Piece): Verse[] {
    const verses = chants.get(id)?.entry;
    if (!verses) throw new ContentError(`there is no chant "${id}"`);
    return verses;
  }

  /** A piece gives a passage of its own name. An Introit and a prayer each give a second. */
  function rowsByName(name: string, piece: Piece, saint: Saint, tide: Tide | undefined): Record<string, Row[]> {
    if (piece.text === 'not-held') return rowsNotHeld(name, textOf);
    switch (name.replace(/-\d/, '')) {
      case 'introit': {
        const rows = antiphonRows(versesOf(piece), tide, 2, textOf);
        return { introit: rows, 'introit-repeated': rows.filter(({ id }) => id.startsWith('antiphon')) };
      }
      case 'offertory':
      case 'communion':
        return { [name]: antiphonRows(versesOf(piece), tide, 1, textOf) };
      case 'gradual':
      case 'tract':
      case 'alleluia':
      case 'paschal-alleluia':
      case 'lesson-chant':
        return { [name]: (piece.text.startsWith('alleluia-') ? alleluiaRows : psalmodyRows)(versesOf(piece), textOf) };
      case 'sequence':
        return { [name]: placeRows('stanza-1', asSentence(textOf(piece.text).rows), { style: 'hymn' }) };
      case 'lesson':
      case 'epistle':
      case 'gospel':
        return { [name]: readingRows(piece.text, textOf) };
      case 'collect':
      case 'lesson-prayer':
      case 'secret':
      case 'postcommunion':
      case 'prayer-over-people':
        return {
          [name]: prayerRows(piece, saint, textOf),
          [`${name}-conclusion`]: conclusionRows(piece, name === 'secret', textOf),
        };
      default:
        throw new ContentError('a Mass has no piece of this name');
    }
  }

  function passagesOfPiece(name: string, piece: Piece, saint: Saint, tide: Tide | undefined): Passage[] {
    return Object.entries(rowsByName(name, piece, saint, tide)).map(([key, rows]) => ({
      key: tide ? `${key}/${tide}` : key,
      rows: piece.inferred && key === name ? [INFERRED, ...rows] : rows,
    }));
  }

  return fromEachEntry(readShelf(join(book, 'masses'), FormularyEntry), (formulary, id) =>
    [undefined, ...TIDES].flatMap((tide) =>
      Object.entries({ ...formulary.pieces, ...(tide === 'paschal' && formulary.paschal) })
        .filter(([name]) => tide !== 'lenten' || ANTIPHONS.includes(name))
        .flatMap(([name, piece]) => within(name, () => passagesOfPiece(name, piece, formulary, tide)))
        .map(({ key, rows }) => ({ key: `proper/${id}/${key}`, rows })),
    ),
  ).flat();
}
