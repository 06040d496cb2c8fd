import type { TextLanguage } from '../../src/liturgy/languages';
import type { Mark } from '../../src/liturgy/text';
import type { Corrections } from '../correct';
import { ContentError } from '../errors';
import { tidy, type ReadLines, type SpokenLine } from './line';

/** Gives a part of an upstream file as plain text, a spoken line to a line. */
export type ReadPlainText = (file: string, part: string, language: TextLanguage) => string | undefined;

const MARKS: Record<string, Mark> = { V: 'versicle', '℣': 'versicle', R: 'response', '℟': 'response' };
const SPEAKER = /^([VR℣℟])[/)]?\.\s*/;

function toSpokenLine(line: string): SpokenLine {
  const mark = MARKS[SPEAKER.exec(line)?.[1] ?? ''];
  return { text: line.replace(SPEAKER, ''), ...(mark && { mark }) };
}

/** Reads addresses of the form `upstream:file:part`, with our corrections made. */
export function plainReader(readPlainText: ReadPlainText, corrections: Corrections): ReadLines {
  return (address, language) => {
    const [, file = '', ...part] = address.split(':');
    const found = readPlainText(file, part.join(':'), language);
    if (!found) throw new ContentError(`There is no ${address} (${language})`);
    const text = corrections.apply(found.split('\n').map(tidy).join('\n'), address, language);
    return text.split('\n').filter(Boolean).map(toSpokenLine);
  };
}
