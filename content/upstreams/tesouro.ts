import { load } from 'cheerio';

import type { ReadFile } from '../sources/checkout';
import type { ReadPlainText } from './plain';

/**
 * An address is `tf:ritual/requiem:4`: a page, and which of its texts, counted from 1.
 * A text has Latin and Portuguese paragraphs in turn, with its citations and rubrics in italics.
 */
export function tesouro(readFile: ReadFile): ReadPlainText {
  return (page, number) => {
    const $ = load(readFile(`apps/astro/src/content/docs/${page}.mdx`) ?? '');
    $('em').remove();
    const text = $('.side-by-side')
      .eq(Number(number) - 1)
      .text();
    const latin = text
      .trim()
      .split(/\n\s*\n/)
      .filter((_, index) => index % 2 === 0);
    return latin.join('\n').replaceAll(' ℣', '\n℣');
  };
}
