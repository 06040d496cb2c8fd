import { load, type CheerioAPI } from 'cheerio';

/** A page without its scripts and styles, whose code would be taken for words. In HTML a line end is only a space. */
export function parseHtml(page = ''): CheerioAPI {
  const $ = load(page.replace(/\s+/g, ' '));
  $('script, style').remove();
  return $;
}
