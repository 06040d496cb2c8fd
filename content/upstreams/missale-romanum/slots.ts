import memoize from 'lodash/memoize';
import range from 'lodash/range';

import type { TextLanguage } from '../../../src/liturgy/languages';
import type { Corrections } from '../../correct';
import type { ReadFile } from '../../sources/checkout';
import type { ReadLines } from '../line';
import { plainReader } from '../plain';
import { parseHtml } from './html';
import { speechOf } from './speech';

const EDITIONS: Record<TextLanguage, string> = { la: 'latin', en: 'engl', es: 'cast', pt: 'port' };
/** The edition with no words, whose classes say who speaks each slot. */
const SKELETON = 'estructura';

interface Slot {
  classes: string[];
  html: string;
}

/** A slot is `hijo_N` in a language's file, and `padre_N` in the skeleton. */
function slotsOf(page: string | undefined): Slot[] {
  const $ = parseHtml(page);
  return $('.hijo, .padre')
    .toArray()
    .map((slot) => ({ classes: $(slot).attr('class')?.split(/\s+/) ?? [], html: $(slot).html() ?? '' }));
}

function numbersIn(part: string): number[] {
  const [first = 0, last = first] = part.split('-').map(Number);
  return range(first, last + 1, 1);
}

/**
 * Reads the modern Missal, whose files hold the same numbered slots in every language: `of:ordinario:58`,
 * `of:prefacios:115`, `of:plegaria_euc_2:9-12`. The slots of a range run on as one line until another voice speaks.
 */
export function missaleRomanumSlots(readFile: ReadFile, corrections: Corrections): ReadLines {
  const slotsAt = memoize((path: string) => slotsOf(readFile(path)));

  function find(file: string, edition: string, name: string): Slot | undefined {
    const book = file.startsWith('plegaria') ? 'plegarias_euc' : file;
    const path = `misal_v2/m_${edition}/${book}/m_${edition}_${file}.html`;
    return slotsAt(path).find(({ classes }) => classes.includes(name));
  }

  const isMarked = (file: string, slot: number | string, mark: string): boolean =>
    find(file, SKELETON, `padre_${slot}`)?.classes.includes(mark) ?? false;

  function wordsOf(file: string, slot: number, language: TextLanguage): string {
    const speech = speechOf(find(file, EDITIONS[language], `hijo_${slot}`)?.html ?? '');
    return isMarked(file, slot, 'pueblo') ? `\nR. ${speech}\n` : speech;
  }

  const read = plainReader(
    (file, part, language) =>
      numbersIn(part)
        .map((slot) => wordsOf(file, slot, language))
        .join(' '),
    corrections,
  );

  return (address, language) => {
    const [, file = '', part = ''] = address.split(':');
    const lines = read(address, language);
    return isMarked(file, part, 'consagracion') ? lines.map((line) => ({ ...line, consecration: true })) : lines;
  };
}
