import { join } from 'node:path';
import * as v from 'valibot';

import { inEachLanguage, type TextLanguage, type Wording } from '../../src/liturgy/languages';
import type { Posture, Row } from '../../src/liturgy/text';
import { ContentError, within } from '../errors';
import { filesIn, readYaml } from '../files';
import { tidy } from '../upstreams/line';
import { kneelingRubricAt, withoutKneelingRubric } from './lines';

const VOICES = ['christ', 'narrator', 'others'] as const;
/** At a `pause` all kneel in silence at our Lord's death, and then the narrator goes on. */
const CUES = [...VOICES, 'pause', 'genuflect', 'stand', 'sit'] as const;
type Cue = (typeof CUES)[number];

/** What happens at a place in a reading, and the next words in each language. With no words, the place is the end. */
const CutEntry = v.pipe(
  v.tupleWithRest([v.picklist(CUES)], v.string()),
  v.check((cut) => cut.length === 1 || cut.length === 5, 'Give the words in Latin, English, Spanish and Portuguese'),
  v.transform(([cue, la, en, es, pt]) => ({ cue, words: { la, en, es, pt } })),
);
export type Cut = v.InferOutput<typeof CutEntry>;

const CUTS = new Map(
  filesIn(join(__dirname, 'cuts'), '.yaml').flatMap((file) =>
    Object.entries(readYaml(file, v.record(v.string(), v.array(CutEntry)))),
  ),
);

// The upstream's own signs for the voices. Few translations have them, and none has them all in the right places.
const VOICE_SIGN = /(?<!\p{L})[JCS]\.|✠/gu;

const PAUSE: Wording = {
  la: 'Omnes genufléctunt et paulísper silent.',
  en: 'All kneel for a short silence.',
  es: 'Todos se arrodillan y guardan un breve silencio.',
  pt: 'Todos se ajoelham e guardam um breve silêncio.',
};

const isVoice = (cue: Cue): cue is (typeof VOICES)[number] => VOICES.some((voice) => voice === cue);
const postureRow = (posture: Posture): Row => ({ id: posture, style: 'posture', posture });

function piecesOf(text: string, cuts: readonly Cut[], language: TextLanguage): string[] {
  const starts = [0];
  for (const { words } of cuts) {
    const opening = words[language];
    const at = opening === undefined ? text.length : text.indexOf(opening, (starts.at(-1) ?? 0) + 1);
    if (at < 0) throw new ContentError(`(${language}) does not go on to "${opening}"`);
    starts.push(at);
  }
  return starts.map((start, index) => text.slice(start, starts[index + 1]).trim());
}

function rowsBefore(cue: Cue | undefined): Row[] {
  if (cue === undefined || isVoice(cue)) return [];
  if (cue !== 'pause') return [postureRow(cue)];
  return [postureRow('kneel'), { id: 'pause', style: 'rubric', ...PAUSE }, postureRow('stand')];
}

export function applyCuts(reading: Wording, cuts: readonly Cut[]): Row[] {
  const isPassion = cuts.some(({ cue }) => isVoice(cue));
  const pieces = inEachLanguage((language) => {
    const text = withoutKneelingRubric(reading[language]);
    return piecesOf(isPassion ? tidy(text.replace(VOICE_SIGN, ' ')) : text, cuts, language);
  });
  return [undefined, ...cuts.map(({ cue }) => cue)].flatMap((cue, index): Row[] => {
    const wording = inEachLanguage((language) => pieces[language][index] ?? '');
    const voice = cue && isVoice(cue) ? cue : 'narrator';
    const id = index === 0 ? 'reading' : `reading-${index + 1}`;
    const row: Row = { id, style: 'scripture', mark: isPassion ? voice : undefined, ...wording };
    return wording.la ? [...rowsBefore(cue), row] : rowsBefore(cue);
  });
}

/** Breaks a reading into rows where the voice changes or all kneel, as the files in content/propers/cuts say. */
export function cutReading(address: string, reading: Wording): Row[] {
  const cuts = CUTS.get(address) ?? [];
  if (cuts.length === 0 && kneelingRubricAt(reading.la) >= 0) {
    throw new ContentError(`${address} has a genuflection that is not in content/propers/cuts`);
  }
  return within(address, () => applyCuts(reading, cuts));
}
