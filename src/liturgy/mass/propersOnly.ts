import { restOfPart } from '../bearings';
import { isSpoken, type Block } from '../text';

export const isProperText = (block: Block): boolean => block.proper && isSpoken(block);

/** The day's own texts, each under its headings. With no Ordinary around them they need no tint. */
export function propersAmong(mass: readonly Block[]): Block[] {
  const parts = new Set(mass.filter(isProperText).map(({ part }) => part));
  function isKept({ style, part, proper }: Block, index: number): boolean {
    if (style === 'heading') return restOfPart(mass, index).some(isProperText);
    return parts.has(part) && (proper || style === 'subheading');
  }
  return mass.filter(isKept).map((block) => ({ ...block, tinted: false }));
}
