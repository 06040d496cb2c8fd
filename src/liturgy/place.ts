import type { Block } from './text';

/** A point in a text that means the same at any size and in any language. */
export interface Place {
  blockId: string;
  /** The part that the block is in, which stands in for it once it is gone. */
  part?: string;
  /** How much of the block lies above the top of the screen, from 0 to 1. */
  offset: number;
}

export const placeIn = ({ id, part }: Block, offset = 0): Place => ({ blockId: id, part, offset });

export const stepIdOf = (blockId: string): string => blockId.slice(0, blockId.lastIndexOf('/'));

/**
 * Finds a place among the blocks that are `shown`. They may be fewer or other than the `earlier` ones in which it was
 * taken: Low Mass has no incense, and a Requiem has another Epistle. Failing its block, it takes the next one of its
 * step, then the start of its step, then of its part, then whatever followed. A place that is not found is the top.
 */
export function findPlace(place: Place | undefined, shown: readonly Block[], earlier = shown): Place | undefined {
  const top = shown[0] && placeIn(shown[0]);
  if (!place) return top;
  const byId = new Map(shown.map((block) => [block.id, block]));
  if (byId.has(place.blockId)) return place;

  const index = earlier.findIndex(({ id }) => id === place.blockId);
  const following = index < 0 ? [] : earlier.slice(index).flatMap(({ id }) => byId.get(id) ?? []);
  const isOfStep = ({ id }: Block): boolean => stepIdOf(id) === stepIdOf(place.blockId);
  const nearest =
    following.find(isOfStep) ??
    shown.find(isOfStep) ??
    shown.find(({ part }) => part === place.part) ??
    following[0] ??
    (index < 0 ? undefined : shown.at(-1));
  return nearest ? placeIn(nearest) : top;
}

/** The heading of the part that a block is in. */
export function headingOver(blocks: readonly Block[], blockId: string): Block | undefined {
  const index = blocks.findIndex(({ id }) => id === blockId);
  return blocks.slice(0, index + 1).findLast(({ style }) => style === 'heading');
}
