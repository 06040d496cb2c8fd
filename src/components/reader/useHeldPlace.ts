import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import clamp from 'lodash/clamp';
import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';

import type { Block } from '../../liturgy/text';
import type { Place } from '../../services/storage/places';
import { carryPlace, indexOfPlace } from './places';
import type { ShownBlock } from './present';

/** The list has settled once it has needed no correction for this long. */
const SETTLED_MS = 250;
/** Layout is rounded to pixels, so a point this near is the same point. */
const TOLERANCE = 1;
/** A width that differs by more than this has been rotated or resized. */
const RESIZE = 24;

type List = FlashListRef<ShownBlock>;

interface Options {
  list: RefObject<List | null>;
  blocks: readonly Block[];
  shown: readonly ShownBlock[];
  /** Changes whenever the same blocks would take other heights. */
  measure: string;
  start: Place;
  onMove(place: Place, showsEnd: boolean): void;
}

interface HeldPlace {
  currentPlace(): Place;
  goTo(place: Place): void;
  listeners: Pick<
    FlashListProps<ShownBlock>,
    'onScroll' | 'onScrollBeginDrag' | 'onCommitLayoutEffect' | 'onContentSizeChange' | 'onLoad'
  >;
}

function placeAt(list: List, shown: readonly ShownBlock[], y: number): Place | undefined {
  for (const [index, { block }] of shown.entries()) {
    const row = list.getLayout(index);
    if (row && row.y + row.height > y + TOLERANCE) {
      return { blockId: block.id, offset: clamp((y - row.y) / row.height, 0, 1) };
    }
  }
  return undefined;
}

/**
 * Keeps the first visible block at the top while the list is laid out anew.
 *
 * The list knows the heights only of the rows that it has drawn, so one scroll cannot reach a place. While a place is
 * held, every layout and scroll is answered by scrolling back to it, and none of them moves it. Once the list is still,
 * or a finger drags it, the place follows the scroll again.
 */
export function useHeldPlace({ list, blocks, shown, measure, start, onMove }: Options): HeldPlace {
  const place = useRef(start);
  const earlier = useRef(blocks);
  const holding = useRef<ReturnType<typeof setTimeout>>(undefined);
  const scrolledTo = useRef(0);

  function heldOffset(): number | undefined {
    const row = list.current?.getLayout(indexOfPlace(shown, place.current));
    // Never the very foot of the block, where the next one would be the first visible.
    return row && row.y + Math.min(row.height * place.current.offset, row.height - 3 * TOLERANCE);
  }

  function release(): void {
    clearTimeout(holding.current);
    holding.current = undefined;
  }

  function prolong(): void {
    clearTimeout(holding.current);
    holding.current = setTimeout(() => {
      release();
      // When its rows change, the list may shift itself and report no scroll.
      const offset = heldOffset();
      if (offset !== undefined) list.current?.scrollToOffset({ offset, animated: false });
    }, SETTLED_MS);
  }

  function correct(): void {
    if (holding.current === undefined) return;
    const offset = heldOffset();
    if (offset === undefined || Math.abs(offset - scrolledTo.current) < TOLERANCE) return;
    prolong();
    list.current?.scrollToOffset({ offset, animated: false });
  }

  function hold(): void {
    prolong();
    correct();
  }

  const holdThroughChange = useEffectEvent(() => {
    const carried = carryPlace(place.current, earlier.current, shown);
    if (carried !== place.current) onMove(carried, false);
    place.current = carried;
    earlier.current = blocks;
    hold();
  });
  useLayoutEffect(() => {
    holdThroughChange();
    return release;
  }, [shown, measure]);

  return {
    currentPlace: () => place.current,
    goTo(wanted) {
      place.current = wanted;
      onMove(wanted, false);
      hold();
    },
    listeners: {
      onLoad: hold,
      onCommitLayoutEffect: correct,
      // iOS stops a scroll at the end of what it has mounted so far.
      onContentSizeChange: correct,
      onScrollBeginDrag: release,
      onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
        // A rotation can scroll the list before React hears of the new size.
        const laidOutWidth = list.current?.getWindowSize().width ?? 0;
        if (Math.abs(layoutMeasurement.width - laidOutWidth) > RESIZE) prolong();
        scrolledTo.current = contentOffset.y;
        if (holding.current !== undefined) return correct();

        const reached = list.current && placeAt(list.current, shown, contentOffset.y);
        if (!reached) return;
        place.current = reached;
        const lastRow = list.current?.getLayout(shown.length - 1);
        onMove(reached, Boolean(lastRow && lastRow.y < contentOffset.y + layoutMeasurement.height));
      },
    },
  };
}
