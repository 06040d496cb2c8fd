import type { Tide } from '../../src/liturgy/mass/propersKeys';
import type { Row } from '../../src/liturgy/text';
import { citationRows } from '../passage';
import type { TextOf, TextRow } from '../texts';
import { alleluias, withAlleluias, withoutAlleluias } from '../texts/alleluia';
import { placeRows, postureRow } from '../texts/rows';
import { asSentence } from '../texts/sentences';
import type { Verse } from './schema';

/** Paschaltide adds alleluias only where there are none (n. 429). */
function inSeason(verse: Verse, tide: Tide | undefined, added: number, textOf: TextOf): TextRow[] {
  const { rows } = textOf(verse.text);
  const own = verse.alleluias === 'none' ? undefined : verse.alleluias;
  if (tide === 'paschal') return withAlleluias(rows, own ?? added);
  return tide === 'lenten' || verse.alleluias === 'none' ? withoutAlleluias(rows) : withAlleluias(rows, own);
}

function verseRows(id: string, verse: Verse, isMarked: boolean, textOf: TextOf): Row[] {
  const look = { style: 'hymn', mark: isMarked ? 'versicle' : undefined } as const;
  const rows = [
    ...citationRows(`${id}-citation`, verse.citation),
    ...placeRows(id, asSentence(textOf(verse.text).rows), look),
  ];
  return verse.kneel ? [postureRow('kneel'), ...rows, postureRow('sit')] : rows;
}

/** An Introit, Offertory or Communion: the antiphon, which takes `added` alleluias in Paschaltide, and any verse. */
export function antiphonRows(verses: readonly Verse[], tide: Tide | undefined, added: number, textOf: TextOf): Row[] {
  return verses.flatMap((verse, index) => {
    if (index > 0) return verseRows('verse', verse, true, textOf);
    const antiphon = placeRows('antiphon', inSeason(verse, tide, added, textOf), { style: 'hymn' });
    return [...citationRows('citation', verse.citation), ...antiphon];
  });
}

/** A Gradual or a Tract. */
export function psalmodyRows(verses: readonly Verse[], textOf: TextOf): Row[] {
  return verses.flatMap((verse, index) => verseRows(`verse-${index + 1}`, verse, index > 0, textOf));
}

/** Each verse follows an alleluia. The one that closes the chant is the outline's, since a Sequence may delay it. */
export function alleluiaRows(verses: readonly Verse[], textOf: TextOf): Row[] {
  return verses.flatMap((verse, index): Row[] => [
    { id: `alleluia-${index + 1}`, style: 'hymn', ...alleluias(index === 0 && verse.alleluias !== 1 ? 2 : 1) },
    ...verseRows(`verse-${index + 1}`, verse, true, textOf),
  ]);
}
