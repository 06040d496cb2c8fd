import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import type { TextOf } from '../texts';
import { placeRows } from '../texts/rows';
import { changeLast, changeWords, withFullStop } from '../texts/sentences';
import type { Piece, Saint } from './schema';

// Several saints share one blank: "N. et N."
const BLANK = /(?<!\p{L})N\.(?:,? et N\.)?/gu;

/** A prayer without its conclusion. A colon at its end leads into one such as "Qui vivis". */
export function prayerRows({ text, name }: Piece, saint: Saint, textOf: TextOf): Row[] {
  const names = { la: name, ...saint.name };
  const named = textOf(text).rows.map((row) =>
    changeWords(saint.feminine ? { ...row, ...row.feminine } : row, (words, language) =>
      words.replace(BLANK, () => {
        const filled = names[language];
        if (!filled) throw new ContentError(`"${text}" needs the saint's name in "${language}"`);
        return filled;
      }),
    ),
  );
  return placeRows(
    'prayer',
    changeLast(named, (words) => (words.endsWith(':') ? words : withFullStop(words))),
    {},
  );
}

export function withAmen(conclusion: string, textOf: TextOf): Row[] {
  const amen = placeRows('amen', textOf('amen').rows, { mark: 'response' });
  return [...placeRows('conclusion', textOf(conclusion).rows, {}), ...amen];
}

/** That of a Secret stops before its last row, "Per ómnia", which is said aloud. */
export function conclusionRows({ text }: Piece, isSecret: boolean, textOf: TextOf): Row[] {
  const { conclusion } = textOf(text);
  if (!conclusion) throw new ContentError(`"${text}" names no conclusion`);
  if (!isSecret) return withAmen(conclusion, textOf);
  const silent = changeLast(textOf(conclusion).rows.slice(0, -1), (words) => words.replace(/[,:]?$/, ':'));
  return placeRows('conclusion', silent, {});
}
