import memoize from 'lodash/memoize';
import { join } from 'node:path';

import type { Corrections } from '../correct';
import { ContentError } from '../errors';
import { DivinumOfficium } from './divinum-officium';
import { ember } from './ember';
import type { ReadLines } from './line';
import { missaleRomanumPages } from './missale-romanum/pages';
import { missaleRomanumSlots } from './missale-romanum/slots';
import { plainReader } from './plain';
import { prosary } from './prosary';

export interface Upstreams {
  divinumOfficium: DivinumOfficium;
  /** Reads from whichever upstream the address begins with. */
  read: ReadLines;
}

export function openUpstreams(folder: string, corrections: Corrections): Upstreams {
  const divinumOfficium = new DivinumOfficium(join(folder, 'divinum-officium'), corrections);
  const readers: Record<string, ReadLines> = {
    do: (address, language) => divinumOfficium.lines(address, language).filter(({ kind }) => kind === 'speech'),
    em: plainReader(ember(join(folder, 'ember')), corrections),
    mr: plainReader(missaleRomanumPages(join(folder, 'missale-romanum')), corrections),
    of: missaleRomanumSlots(join(folder, 'missale-romanum'), corrections),
    pr: plainReader(prosary(join(folder, 'prosary')), corrections),
  };

  const read: ReadLines = (address, language) => {
    const reader = readers[address.slice(0, address.indexOf(':'))];
    if (!reader) throw new ContentError(`"${address}" must begin with one of: ${Object.keys(readers).join(', ')}`);
    return reader(address, language);
  };
  // A rite takes its lines from one long passage, a few at a time.
  return { divinumOfficium, read: memoize(read, (address, language) => `${language} ${address}`) };
}
