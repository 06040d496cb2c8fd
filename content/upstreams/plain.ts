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
  function corrected(address: string, language: TextLanguage): string {
    const [, file = '', ...part] = address.split(':');
    const found = readPlainText(file, part.join(':'), language);
    const text = corrections.apply({
      address,
      language,
      text: found?.split('\n').map(tidy).join('\n'),
      isGap: () => !found,
      read: (other) => corrected(other, language),
    });
    if (!text) throw new ContentError(`There is no ${address} (${language})`);
    return text;
  }
  return (address, language) => corrected(address, language).split('\n').filter(Boolean).map(toSpokenLine);
}
