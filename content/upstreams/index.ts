import { join } from 'node:path';

import type { Corrections } from '../correct';
import { ContentError } from '../errors';
import { DivinumOfficium } from './divinum-officium';
import type { ReadLines } from './line';

export interface Upstreams {
  /** The folder that holds every upstream. */
  folder: string;
  corrections: Corrections;
  divinumOfficium: DivinumOfficium;
  /** Reads from whichever upstream the address begins with. */
  read: ReadLines;
}

export function openUpstreams(folder: string, corrections: Corrections): Upstreams {
  const divinumOfficium = new DivinumOfficium(join(folder, 'divinum-officium'), corrections);
  const readers: Record<string, ReadLines> = {
    do: (address, language) => divinumOfficium.lines(address, language).filter(({ kind }) => kind === 'speech'),
  };

  const read: ReadLines = (address, language) => {
    const reader = readers[address.slice(0, address.indexOf(':'))];
    if (!reader) throw new ContentError(`"${address}" must begin with one of: ${Object.keys(readers).join(', ')}`);
    return reader(address, language);
  };
  return { folder, corrections, divinumOfficium, read };
}
