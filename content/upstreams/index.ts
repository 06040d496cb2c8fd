import mapValues from 'lodash/mapValues';

import type { Corrections } from '../correct';
import { ContentError } from '../errors';
import { remember } from '../finish/remember';
import pins from '../pins.json';
import { openCheckout, type ReadFile } from '../sources/checkout';
import type { Sources } from '../sources/locate';
import { bibles, spanishGospels } from './bibles';
import { divinumOfficium } from './divinum-officium';
import { ember } from './ember';
import type { ReadLines, ReadUpstream } from './line';
import { missaleRomanumPages } from './missale-romanum/pages';
import { missaleRomanumSlots } from './missale-romanum/slots';
import { plainReader } from './plain';
import { prosary } from './prosary';

interface Upstream {
  pin: keyof typeof pins;
  open(readFile: ReadFile, corrections: Corrections): ReadLines;
}

/** By the prefix of their addresses. */
const UPSTREAMS: Record<string, Upstream> = {
  bible: { pin: 'biblia-traduzida', open: (files, corrections) => plainReader(bibles(files), corrections) },
  do: { pin: 'divinum-officium', open: divinumOfficium },
  em: { pin: 'ember', open: (files, corrections) => plainReader(ember(files), corrections) },
  gospel: { pin: 'euangelia', open: (files, corrections) => plainReader(spanishGospels(files), corrections) },
  mr: { pin: 'missale-romanum', open: (files, corrections) => plainReader(missaleRomanumPages(files), corrections) },
  of: { pin: 'missale-romanum', open: missaleRomanumSlots },
  pr: { pin: 'prosary', open: (files, corrections) => plainReader(prosary(files), corrections) },
};

export function openUpstreams(sources: Sources, corrections: Corrections): ReadUpstream {
  const readers = mapValues(UPSTREAMS, ({ pin, open }) => {
    const folder = sources[pin];
    return folder ? open(openCheckout(folder, pins[pin]), corrections) : undefined;
  });

  const read: ReadUpstream = (address, language) => {
    const [prefix = ''] = address.split(':');
    if (!(prefix in readers))
      throw new ContentError(`"${address}" must begin with one of: ${Object.keys(readers).join(', ')}`);
    return readers[prefix]?.(address, language);
  };
  // A rite takes its lines from one long passage, a few at a time.
  return remember(read, (address, language) => `${language} ${address}`);
}
