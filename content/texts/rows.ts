import type { Mark, Posture, Row, Style } from '../../src/liturgy/text';
import type { TextRow } from '.';
import type { Cue } from './schema';

export const postureRow = (posture: Posture): Row => ({ id: posture, style: 'posture', posture });

const SILENCE: Row = {
  id: 'pause',
  style: 'rubric',
  la: 'Omnes genufléctunt et paulísper silent.',
  en: 'All kneel for a short silence.',
  es: 'Todos se arrodillan y guardan un breve silencio.',
  pt: 'Todos se ajoelham e guardam um breve silêncio.',
};

const KNEELING_STANZA: Row = {
  id: 'kneel',
  style: 'rubric',
  la: 'Hæc stropha dícitur flexis génibus.',
  en: 'This stanza is said kneeling.',
  es: 'Esta estrofa se dice de rodillas.',
  pt: 'Esta estrofe é dita de joelhos.',
};

function rowsOfBow({ id, bowAt }: TextRow): Row[] {
  if (!bowAt) return [];
  const rubric = {
    la: `Ad «${bowAt}» caput inclinátur.`,
    en: `Bow at “${bowAt}”.`,
    es: `Se inclina la cabeza en «${bowAt}».`,
    pt: `Inclina-se a cabeça em “${bowAt}”.`,
  };
  return [{ id: `bow-in-${id}`, style: 'rubric', ...rubric }];
}

function rowsOfCue(cue: Cue | undefined): Row[] {
  if (cue === 'pause') return [postureRow('kneel'), SILENCE, postureRow('stand')];
  if (cue === 'kneeling-stanza') return [KNEELING_STANZA];
  return cue ? [postureRow(cue)] : [];
}

/** Unless a style is given, a response is the people's and any other line the priest's. */
export const styleOf = (mark: Mark | undefined): Style => (mark === 'response' ? 'people' : 'priest');

type Look = Partial<Pick<Row, 'style' | 'mark' | 'silent' | 'consecration'>>;

/** Sets a text's rows in a passage. The first takes `id` and the mark; the others are `id:<their own id>`. */
export function placeRows(id: string, rows: readonly TextRow[], look: Look): Row[] {
  let speaker: Mark | undefined;
  return rows.flatMap(({ la, en, es, pt, ...row }, index) => {
    const mark = index === 0 ? (look.mark ?? row.mark) : row.mark;
    speaker = mark ?? speaker;
    const placed = { id: index === 0 ? id : `${id}:${row.id}`, ...look, style: look.style ?? styleOf(speaker), mark };
    return [...rowsOfCue(row.cue), ...rowsOfBow(row), { ...placed, la, en, es, pt }, ...rowsOfCue(row.cueAfter)];
  });
}
