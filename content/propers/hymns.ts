import type { Row } from '../../src/liturgy/text';
import type { Line } from '../upstreams/divinum-officium/markup';
import { withoutOuterAlleluias } from './alleluia';
import type { Formulary } from './formulary';
import { citationRows, isCitation, linesOf, pair, speechOf } from './lines';

/** Stanzas are parted by `_`. Where there is none, each line is a stanza. */
function stanzasOf(text: string): string[] {
  const stanzas = text.split(/^_$/m).map((stanza) => speechOf(linesOf(stanza)));
  return (stanzas.length > 1 ? stanzas.map((lines) => lines.join('\n')) : stanzas.flat()).filter(Boolean);
}

/** A row for each stanza. The alleluia after the last is the outline's, since it is not sung in every season. */
export function sequence(formulary: Formulary): Row[] {
  const divide = (text: string): string[] =>
    stanzasOf(text).map((stanza, index, all) => (index === all.length - 1 ? withoutOuterAlleluias(stanza) : stanza));
  return pair(formulary.read(['Sequentia']), divide).map((wording, index) => ({
    id: `stanza-${index + 1}`,
    style: 'hymn',
    ...wording,
  }));
}

const afterTheLesson = (text: string): Line[] => linesOf(text.split(/^_$/m)[1] ?? '');

/** The hymn of the three young men, which the upstream keeps with the fifth lesson of an Ember Saturday. */
export function hymnInTheFurnace(formulary: Formulary): Row[] {
  const section = formulary.read(['LectioL5']);
  const verses = pair(section, (text) => speechOf(afterTheLesson(text)));
  return [
    ...citationRows('citation', afterTheLesson(section.text.la).find(isCitation)?.text),
    ...verses.map((wording, index): Row => ({ id: `verse-${index + 1}`, style: 'hymn', ...wording })),
  ];
}
