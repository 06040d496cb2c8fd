import { parseMarkup, type Line } from '../upstreams/divinum-officium/markup';

/** Unlike the Propers, the Hours keep their asterisks, which mark the pause in a verse. Stock prayers stay as slots. */
export function linesOf(text: string): Line[] {
  return parseMarkup(text, { paschal: false, readPrayer: (name) => [{ kind: 'slot', text: name }] });
}
