import type { Mark } from '../../../src/liturgy/text';
import { tidy, type SpokenLine } from '../line';

export interface Line extends SpokenLine {
  /** A `slot` (`&Gloria`) is for the importer to fill, and a `break` parts stanzas or paragraphs. */
  kind: 'speech' | 'heading' | 'rubric' | 'citation' | 'slot' | 'break';
  /** The name of the stock prayer (`$Per Dominum`) that this line was written out from. */
  prayer?: string;
}

const MARKS: Record<string, Mark> = {
  V: 'versicle',
  S: 'versicle',
  P: 'versicle',
  D: 'versicle',
  R: 'response',
  M: 'response',
  O: 'response',
  'R.br': 'response',
  Ant: 'antiphon',
};
const PASSION_MARKS: Record<string, Mark> = { ...MARKS, J: 'christ', C: 'narrator', S: 'others' };

// `v.` and `r.` name no speaker: they only ask for a large initial.
const SPEAKER = /^(R\.br|Ant|[VRSPMDOJCvr])\.\s*/;
const CITATION = /^(\d\.? ?)?\p{L}{1,16}[.,]? ?\d[\d\s.,:;–-]*(\p{L}{1,8}\.? ?\d[\d\s.,:;–-]*)*[a-c]?\.?$/u;
const PASCHAL_ALLELUIA = /\((?:T\. ?P\.:? *)?(al+[eé]l[uú][ijy]a[^)]*)\)/giu;

// A few files keep Windows-1252's quotation marks as control characters.
const QUOTES: Record<string, string> = { '\x91': '‘', '\x92': '’', '\x93': '“', '\x94': '”' };

function clean(text: string): string {
  const quoted = text.replace(/[\x91-\x94]/g, (control) => QUOTES[control] ?? '');
  return tidy(quoted.replace(/wait\d+|\{:.*?:\}|\/:.*?:\//g, ' ').replace(/\++/g, ' ✠ '));
}

function parseLine(line: string, marks: Record<string, Mark>): Line {
  if (/^_?$/.test(line)) return { kind: 'break', text: '' };
  if (line.startsWith('&')) return { kind: 'slot', text: line.slice(1) };
  if (line.startsWith('!!!')) return { kind: 'speech', text: clean(line.slice(3)), consecration: true };
  if (/^(!!|#)/.test(line)) return { kind: 'heading', text: clean(line.replace(/^(!!|#)/, '')) };
  if (line.startsWith('!')) {
    const text = clean(line.slice(1));
    return { kind: CITATION.test(text) ? 'citation' : 'rubric', text };
  }

  const speech = clean(line);
  const mark = marks[SPEAKER.exec(speech)?.[1] ?? ''];
  return { kind: 'speech', text: speech.replace(SPEAKER, ''), ...(mark && { mark }) };
}

interface Options {
  paschal: boolean;
  /** Writes out a stock prayer. */
  readPrayer(name: string): Line[];
}

/** Turns a resolved section into lines. Parentheses stay, since in Scripture they hold words that are read. */
export function parseMarkup(section: string, { paschal, readPrayer }: Options): Line[] {
  const marks = /^J\. /m.test(section) ? PASSION_MARKS : MARKS;
  return section
    .replace(/~\s*\n\s*([vr]\. )?/g, ' ')
    .replace(PASCHAL_ALLELUIA, paschal ? '$1' : '')
    .split('\n')
    .map((line) => line.trim().replace(/^~|~$/g, ''))
    .flatMap((line) => (line.startsWith('$') ? readPrayer(line.slice(1).trim()) : parseLine(line, marks)));
}
