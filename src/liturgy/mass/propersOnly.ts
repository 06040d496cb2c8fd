import { isSpoken, type Block } from '../text';

/** The day's own texts, each under the heading of its part. With no Ordinary around them they need no tint. */
export function propersAmong(mass: readonly Block[]): Block[] {
  const parts = new Set(mass.filter((block) => block.proper && isSpoken(block)).map(({ part }) => part));
  const isKept = ({ proper, style }: Block): boolean => proper || style === 'heading' || style === 'subheading';
  return mass.filter((block) => parts.has(block.part) && isKept(block)).map((block) => ({ ...block, tinted: false }));
}
