import type { Block } from '../../liturgy/text';
import type { Place } from '../../services/storage/places';
import { captionOf, type ShownBlock } from './present';

export function indexOfPlace(shown: readonly ShownBlock[], place: Place): number {
  return shown.findIndex(({ block }) => block.id === place.blockId);
}

/**
 * Where a place is found once the text has changed. If its block is no longer shown, as the incense is not at Low Mass,
 * it moves to the next block of the `earlier` text that is. A place that was never in that text moves to the top.
 */
export function carryPlace(place: Place | undefined, earlier: readonly Block[], shown: readonly ShownBlock[]): Place {
  const shownIds = new Set(shown.map(({ block }) => block.id));
  if (place && shownIds.has(place.blockId)) return place;

  const isShown = ({ id }: Block): boolean => shownIds.has(id);
  const index = earlier.findIndex(({ id }) => id === place?.blockId);
  const nearest = index < 0 ? undefined : (earlier.slice(index).find(isShown) ?? earlier.findLast(isShown));
  return { blockId: (nearest ?? shown[0]?.block)?.id ?? '', offset: 0 };
}

/** The heading of the part that a place is in. */
export function headingOver(shown: readonly ShownBlock[], place: Place): ShownBlock | undefined {
  return shown.slice(0, indexOfPlace(shown, place) + 1).findLast(({ block }) => block.style === 'heading');
}

/** "Gospel · Easter Sunday". The part comes first, since a long label loses its end. */
export function labelOfPlace(shown: readonly ShownBlock[], place: Place, title: string): string {
  const heading = headingOver(shown, place);
  const part = heading && captionOf(heading);
  return part && part !== title ? `${part} · ${title}` : title;
}
