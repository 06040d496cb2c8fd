import { isSpoken, type Block, type Posture } from './text';

export interface Bearings {
  posture: Posture | undefined;
  silent: boolean;
}

/** The blocks from one to the next heading. */
export function restOfPart(blocks: readonly Block[], index: number): Block[] {
  const end = blocks.findIndex(({ style }, at) => at > index && style === 'heading');
  return blocks.slice(index, end < 0 ? undefined : end);
}

/** What holds at a block. A heading or a rubric is judged by the words that it leads to. */
export function bearingsAt(blocks: readonly Block[], blockId: string): Bearings {
  const index = blocks.findIndex(({ id }) => id === blockId);
  const rest = restOfPart(blocks, index);
  const words = rest.find(isSpoken);
  const leadIn = words ? rest.indexOf(words) : rest.length;
  return {
    posture: blocks.slice(0, index + leadIn).findLast(({ posture }) => posture)?.posture,
    silent: words?.silent ?? false,
  };
}
