import mapValues from 'lodash/mapValues';

import type { Corrections } from '../correct';
import { ContentError } from '../errors';
import { remember } from '../finish/remember';
import pins from '../pins.json';
import { openCheckout, type ReadFile } from '../sources/checkout';
import type { Sources } from '../sources/locate';
import { adOrientem } from './ad-orientem';
import { bibles, spanishGospels } from './bibles';
import { divinumOfficium } from './divinum-officium';
import { ember } from './ember';
import type { ReadLines, ReadUpstream } from './line';
import { missaleMeum } from './missale-meum';
import { missaleRomanumPages } from './missale-romanum/pages';
import { missaleRomanumSlots } from './missale-romanum/slots';
import { plainReader, type ReadPlainText } from './plain';
import { prosary } from './prosary';
import { tesouro } from './tesouro';

interface Upstream {
  pin: keyof typeof pins;
  open(readFile: ReadFile, corrections: Corrections): ReadLines;
}

function plain(importer: (readFile: ReadFile) => ReadPlainText): Upstream['open'] {
  return (readFile, corrections) => plainReader(importer(readFile), corrections);
}

/** By the prefix of their addresses. */
const UPSTREAMS: Record<string, Upstream> = {
  ao: { pin: 'ad-orientem', open: plain(adOrientem) },
  bible: { pin: 'biblia-traduzida', open: plain(bibles) },
  do: { pin: 'divinum-officium', open: divinumOfficium },
  em: { pin: 'ember', open: plain(ember) },
  gospel: { pin: 'euangelia', open: plain(spanishGospels) },
  mm: { pin: 'missale-meum', open: plain(missaleMeum) },
  mr: { pin: 'missale-romanum', open: plain(missaleRomanumPages) },
  of: { pin: 'missale-romanum', open: missaleRomanumSlots },
  pr: { pin: 'prosary', open: plain(prosary) },
  tf: { pin: 'tesouro', open: plain(tesouro) },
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
