import { load } from 'cheerio';
import memoize from 'lodash/memoize';
import { join } from 'node:path';

import { readTextIfThere } from '../../files';
import type { ReadPlainText } from '../plain';

/**
 * Reads the upstream's whole pages, one language to an address: `mr:devocionario.html:#rosario_port`, where the part is
 * a CSS selector. Headings and rubrics are left out, but for the red "V." and "R.".
 */
export function missaleRomanumPages(folder: string): ReadPlainText {
  // In HTML a line end is only a space: the lines are those that the tags make.
  const page = memoize((file: string) =>
    load((readTextIfThere(join(folder, 'misal_v2', file)) ?? '').replace(/\s+/g, ' ')),
  );

  return (file, selector) => {
    const $ = page(file);
    const part = $(selector).clone();
    part
      .find('.red, h1, h2, h3')
      .filter((_, element) => !/^\s*([VR℣℟]\/?\.|[+✠])\s*$/.test($(element).text()))
      .remove();
    part.find('br, p, div').before('\n').after('\n');
    return part.append('\n').text();
  };
}
