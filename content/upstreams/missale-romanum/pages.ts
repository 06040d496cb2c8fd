import memoize from 'lodash/memoize';

import type { ReadFile } from '../../sources/checkout';
import type { ReadPlainText } from '../plain';
import { parseHtml } from './html';

/**
 * Reads the upstream's whole pages, one language to an address: `mr:devocionario.html:#rosario_port`, where the part is
 * a CSS selector. Headings and rubrics are left out, but for the red "V." and "R.".
 */
export function missaleRomanumPages(readFile: ReadFile): ReadPlainText {
  const page = memoize((file: string) => parseHtml(readFile(`misal_v2/${file}`)));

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
