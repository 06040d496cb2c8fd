import takeWhile from 'lodash/takeWhile';

import { isSpoken, type Block, type Posture } from './text';

export interface Bearings {
  posture: Posture | undefined;
  silent: boolean;
}

/** The blocks from one to the next heading. */
export function restOfPart(blocks: readonly Block[], index: number): Block[] {
  return takeWhile(blocks.slice(index), ({ style }, distance) => distance === 0 || style !== 'heading');
}

/** What holds at a block. A heading or a rubric is judged by the words that it leads to. */
export function bearingsAt(blocks: readonly Block[], blockId: string): Bearings {
  const index = blocks.findIndex(({ id }) => id === blockId);
  const rest = restOfPart(blocks, index);
  const leadIn = takeWhile(rest, (block) => !isSpoken(block));
  return {
    posture: blocks.slice(0, index + leadIn.length).findLast(({ posture }) => posture)?.posture,
    silent: rest[leadIn.length]?.silent ?? false,
  };
}
