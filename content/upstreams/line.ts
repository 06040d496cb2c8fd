import type { TextLanguage } from '../../src/liturgy/languages';
import type { Mark } from '../../src/liturgy/text';

/** A line that someone says, free of its upstream's markup. */
export interface SpokenLine {
  text: string;
  mark?: Mark;
  consecration?: boolean;
}

/** Reads the spoken lines at an address such as `do:missa/Ordo/Prayers:Gloria`. Rubrics and headings are left out. */
export type ReadLines = (address: string, language: TextLanguage) => SpokenLine[];

/** Reads from whichever upstream the address begins with. It gives nothing if that upstream could not be had. */
export type ReadUpstream = (address: string, language: TextLanguage) => SpokenLine[] | undefined;

export function tidy(text: string): string {
  return text
    .replace(/\s\s+|[^\S ]/g, ' ')
    .replace(/ ([,.;:?!])/g, '$1')
    .trim();
}

/** Drops what stands in parentheses, which in a prayer is a direction to the celebrant. */
export function withoutAsides(text: string): string {
  return tidy(text.replace(/\([^)]*\)/g, ' '));
}
