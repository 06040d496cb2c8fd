import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import clamp from 'lodash/clamp';
import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';

import { findPlace, placeIn, type Place } from '../../liturgy/place';
import type { Block } from '../../liturgy/text';
import type { ShownBlock } from './present';

/** The list has settled once it has needed no correction for this long. */
const SETTLED_MS = 250;
/** Layout is rounded to pixels, so a point this near is the same point. */
const TOLERANCE = 1;
/** A width that differs by more than this has been rotated or resized. */
const RESIZE = 24;
/** About one line. A block that is leaving the screen with less than this to show has been read. */
const LAST_LINE = 32;

type List = FlashListRef<ShownBlock>;

interface Options {
  listRef: RefObject<List | null>;
  blocks: readonly Block[];
  shown: readonly ShownBlock[];
  /** Changes whenever the same blocks would take other heights. */
  measure: string;
  /** Where to open, unless at the top. */
  start: Place | undefined;
  onMove(place: Place): void;
}

export type ListListeners = Pick<
  FlashListProps<ShownBlock>,
  'onScroll' | 'onScrollBeginDrag' | 'onCommitLayoutEffect' | 'onContentSizeChange' | 'onLoad'
>;

/** The row at which a text opens, and the share of it that lies above the screen. */
export interface StartRow {
  index: number;
  offset: number;
}

interface HeldPlace {
  startRow: StartRow;
  /** The list has come to rest there, or a finger has taken it. */
  hasSettled: boolean;
  /** The id of the first block that shows enough of itself to be read. */
  blockBeingRead: string;
  /** The place in that block. A text with no rows has none. */
  placeBeingRead(): Place | undefined;
  goTo(place: Place): void;
  listeners: ListListeners;
}

const blocksOf = (shown: readonly ShownBlock[]): Block[] => shown.map(({ block }) => block);

const indexOf = (place: Place | undefined, shown: readonly ShownBlock[]): number =>
  shown.findIndex(({ block }) => block.id === place?.blockId);

const isTopOf = (blocks: readonly Block[], place: Place | undefined): boolean =>
  place?.offset === 0 && place.blockId === blocks[0]?.id;

/** The place at the very top of the screen, and the one being read, which may be the start of the next block. */
function placesAt(list: List, shown: readonly ShownBlock[], y: number): { top: Place; read: Place } | undefined {
  for (const [index, { block }] of shown.entries()) {
    const row = list.getLayout(index);
    if (!row || row.y + row.height <= y + TOLERANCE) continue;
    const top = placeIn(block, clamp((y - row.y) / row.height, 0, 1));
    const isLeaving = row.y + row.height - y < Math.min(LAST_LINE, row.height / 2);
    const next = shown[index + 1];
    return { top, read: isLeaving && next ? placeIn(next.block) : top };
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
export function useHeldPlace({ listRef, blocks, shown, measure, start, onMove }: Options): HeldPlace {
  const [opened] = useState(() => {
    const found = findPlace(start, blocksOf(shown), blocks);
    const row = { index: indexOf(found, shown), offset: found?.offset ?? 0 };
    return { place: found, row, isAsAsked: found?.blockId === start?.blockId };
  });
  const [hasSettled, setSettled] = useState(false);
  const [blockBeingRead, setBlockBeingRead] = useState(opened.place?.blockId ?? '');
  const place = useRef(opened.place);
  const beingRead = useRef(opened.place);
  const earlier = useRef(blocks);
  /** A place that a change of the text took away. It is returned to if it comes back before the reader moves on. */
  const displaced = useRef(opened.isAsAsked ? undefined : start);
  const holding = useRef<ReturnType<typeof setTimeout>>(undefined);
  const scrolledTo = useRef(0);

  function move(top: Place, read = top): void {
    if (top.blockId !== place.current?.blockId) displaced.current = undefined;
    place.current = top;
    beingRead.current = read;
    setBlockBeingRead(read.blockId);
    onMove(top);
  }

  function heldOffset(): number | undefined {
    const row = listRef.current?.getLayout(indexOf(place.current, shown));
    if (!row || !place.current) return undefined;
    // Never the very foot of the block, where the next one would be the first visible.
    return row.y + Math.min(row.height * place.current.offset, row.height - 3 * TOLERANCE);
  }

  function release(): void {
    clearTimeout(holding.current);
    holding.current = undefined;
  }

  function settle(): void {
    release();
    setSettled(true);
  }

  function prolong(): void {
    clearTimeout(holding.current);
    holding.current = setTimeout(() => {
      const offset = heldOffset();
      // The list is yet to be drawn, and the place stays held for it.
      if (offset === undefined) return;
      settle();
      // When its rows change, the list may shift itself and report no scroll.
      listRef.current?.scrollToOffset({ offset, animated: false });
    }, SETTLED_MS);
  }

  function correct(): void {
    if (holding.current === undefined) return;
    const offset = heldOffset();
    if (offset === undefined || Math.abs(offset - scrolledTo.current) < TOLERANCE) return;
    prolong();
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function hold(): void {
    prolong();
    correct();
  }

  const holdThroughChange = useEffectEvent(() => {
    // The top stays the top, though another Mass may begin with a note of its own.
    const isAtTop = isTopOf(earlier.current, place.current);
    const stands = isAtTop
      ? indexOf(place.current, shown) === 0
      : [place.current, beingRead.current].every((each) => indexOf(each, shown) >= 0);
    const carried = !stands && findPlace(isAtTop ? undefined : beingRead.current, blocksOf(shown), earlier.current);
    const left = displaced.current ?? (isAtTop ? undefined : beingRead.current);
    if (displaced.current && indexOf(displaced.current, shown) >= 0) move(displaced.current);
    else if (carried) {
      move(carried);
      if (indexOf(left, shown) < 0) displaced.current = left;
    }
    earlier.current = blocks;
    hold();
  });
  useLayoutEffect(() => {
    holdThroughChange();
    return release;
  }, [shown, measure]);

  return {
    startRow: opened.row,
    hasSettled,
    blockBeingRead,
    placeBeingRead: () => beingRead.current,
    goTo(wanted) {
      move(wanted);
      hold();
    },
    listeners: {
      onLoad: hold,
      onCommitLayoutEffect: correct,
      // iOS stops a scroll at the end of what it has mounted so far.
      onContentSizeChange: correct,
      onScrollBeginDrag: settle,
      onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
        // A rotation can scroll the list before React hears of the new size.
        const laidOutWidth = listRef.current?.getWindowSize().width ?? 0;
        if (Math.abs(layoutMeasurement.width - laidOutWidth) > RESIZE) prolong();
        scrolledTo.current = contentOffset.y;
        if (holding.current !== undefined) return correct();

        const reached = listRef.current && placesAt(listRef.current, shown, contentOffset.y);
        if (reached) move(reached.top, reached.read);
      },
    },
  };
}
