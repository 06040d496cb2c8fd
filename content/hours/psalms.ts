import type { Canticle } from '../../src/liturgy/office/psalms';
import type { Row } from '../../src/liturgy/text';
import { citationRows, pair, speechOf } from '../propers/lines';
import { withoutAsides } from '../upstreams/line';
import { linesOf } from './lines';
import type { Offices } from './offices';

/** The upstream numbers the canticles as further psalms. */
const CANTICLE_NUMBERS: Record<string, number> = {
  benedicite: 210,
  'benedictus-es': 220,
  benedictus: 231,
  magnificat: 232,
  'nunc-dimittis': 233,
} satisfies Record<Canticle, number>;

const VERSE_NUMBER = /^\d+:\d+[a-z]? /gm;
/** A canticle opens with its title and citation: `(Canticum Simeonis * Luc. 2:29-32)`. */
const CITATION_IN_TITLE = /^\(.*\* (.*)\)/;

/** Where a verse has both signs, the Breviary pauses at the ‡, and the * is only for chant. */
const TWO_PAUSES = /‡(.*)\* /g;

/** Parentheses hold a title, a rubric or the number of a verse that begins in mid-line. The † is only for chant. */
const versesOf = (text: string): string[] =>
  speechOf(linesOf(text.replace(VERSE_NUMBER, '').replace(TWO_PAUSES, '*$1').replaceAll('†', '')))
    .map(withoutAsides)
    .filter(Boolean);

/** A row for each verse of a psalm or canticle. */
export function psalm(offices: Offices, name: string): Row[] {
  const section = offices.read(`Psalterium/Psalmorum/Psalm${CANTICLE_NUMBERS[name] ?? name}`);
  return [
    ...citationRows('citation', CITATION_IN_TITLE.exec(section.text.la)?.[1]),
    ...pair(section, versesOf).map((wording, index): Row => ({ id: `verse-${index + 1}`, style: 'hymn', ...wording })),
  ];
}
