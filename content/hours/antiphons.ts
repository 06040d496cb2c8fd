import { inEachLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import type { TextOf, TextRow } from '../texts';
import { placeRows } from '../texts/rows';
import { asSentence } from '../texts/sentences';

export const antiphonRows = (id: string, rows: readonly TextRow[]): Row[] =>
  placeRows(id, rows, { style: 'people', mark: 'antiphon' });

function asOneRow(rows: readonly TextRow[]): TextRow[] {
  const joined = inEachLanguage((language) => rows.flatMap((row) => row[language] ?? []).join(' ') || undefined);
  return asSentence([{ id: 'whole', ...joined }]);
}

/** Psalm 94 with its antiphon between the verses: in turn the whole of it, and its second row. */
export function invitatoryRows(antiphon: readonly TextRow[], textOf: TextOf): Row[] {
  const [whole, half] = [asOneRow(antiphon), asOneRow(antiphon.slice(1))];
  const verses = [...textOf('venite-exsultemus').rows, ...asOneRow(textOf('gloria-patri').rows)];
  return [
    ...antiphonRows('antiphon', whole),
    ...antiphonRows('antiphon-repeated', whole),
    ...verses.flatMap((verse, index) => [
      ...placeRows(`verse-${index + 1}`, [verse], { style: 'hymn' }),
      ...antiphonRows(`after-verse-${index + 1}`, index % 2 === 0 ? whole : half),
    ]),
    ...antiphonRows('last-antiphon', whole),
  ];
}
