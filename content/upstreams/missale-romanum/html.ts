import { load, type CheerioAPI } from 'cheerio';

import { readTextIfThere } from '../../files';

/** A page without its scripts and styles, whose code would be taken for words. In HTML a line end is only a space. */
export function readHtml(file: string): CheerioAPI {
  const $ = load((readTextIfThere(file) ?? '').replace(/\s+/g, ' '));
  $('script, style').remove();
  return $;
}
