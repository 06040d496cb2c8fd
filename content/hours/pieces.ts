import takeWhile from 'lodash/takeWhile';

import type { Wording } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import type { Section } from '../propers/formulary';
import { citationRows, isCitation, pair, speechOf, withFullStop } from '../propers/lines';
import { endingLikeTheLatin } from './antiphons';
import { linesOf } from './lines';

const KNEEL: Row = {
  id: 'kneel',
  style: 'rubric',
  la: 'Hæc stropha dícitur flexis génibus.',
  en: 'This stanza is said kneeling.',
  es: 'Esta estrofa se dice de rodillas.',
  pt: 'Esta estrofe é dita de joelhos.',
};

const VERSE_NUMBER = /^\d+ /gm;
/** Marks a doxology that older rubrics changed with the season. */
const DOXOLOGY_MARK = /^\* ?/gm;
const UNSTOPPED_AMEN = /Am[eé][nm]$/;

const asVersicle = (id: string, wording?: Wording): Row => ({ id, style: 'priest', mark: 'versicle', ...wording });
const asResponse = (id: string, wording?: Wording): Row => ({ id, style: 'people', mark: 'response', ...wording });

/** A chapter or a lesson, without the response that follows it. */
export function reading(section: Section): Row[] {
  const wordsOf = (text: string): string[] => {
    const lines = takeWhile(linesOf(text.replace(VERSE_NUMBER, '')), ({ kind, mark }) => kind !== 'slot' && !mark);
    return [withFullStop(speechOf(lines).join(' '))];
  };
  return [
    ...citationRows('citation', linesOf(section.text.la).find(isCitation)?.text),
    ...pair(section, wordsOf).map((wording): Row => ({ id: 'reading', style: 'scripture', ...wording })),
  ];
}

function stanzasOf(text: string): string[] {
  const stanzas = text.replace(DOXOLOGY_MARK, '').split(/^_$/m);
  return stanzas.map((stanza) => speechOf(linesOf(stanza)).join('\n').replace(UNSTOPPED_AMEN, '$&.')).filter(Boolean);
}

export function hymn(section: Section): Row[] {
  const rows = pair(section, stanzasOf).map((wording, index): Row => ({
    id: `stanza-${index + 1}`,
    style: 'hymn',
    ...wording,
  }));
  const [before = '', after] = section.text.la.split(/^.*flexis genibus.*$/m);
  return after === undefined ? rows : rows.toSpliced(stanzasOf(before).length, 0, KNEEL);
}

export function versicle(section: Section): Row[] {
  const marked = (text: string): string[] => speechOf(linesOf(text).filter(({ mark }) => mark)).map(withFullStop);
  const [first, second] = pair(section, marked).map(endingLikeTheLatin);
  return [asVersicle('versicle', first), asResponse('response', second)];
}

/** The upstream sets the second half of the respond on a line of its own, after an asterisk. */
function linesOfResponsory(section: Section): Wording[] {
  return pair(section, (text) => speechOf(linesOf(text.replaceAll('\n* ', ' * ')))).map(endingLikeTheLatin);
}

export function responsory(section: Section): Row[] {
  const [respond, verse, repeated] = linesOfResponsory(section);
  return [asResponse('respond', respond), asVersicle('verse', verse), asResponse('repeated', repeated)];
}

/** What is said again after the Gloria Patri of a responsory. */
export const refrain = (section: Section): Row[] => [asResponse('refrain', linesOfResponsory(section).at(-1))];
