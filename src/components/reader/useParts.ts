import { useTranslate } from '../../contexts/MenusContext';
import type { Block } from '../../liturgy/text';
import { captionOf, type ShownBlock } from './present';

/** What Contents lists and the running head steps through: a heading, or the top of the text. */
export interface Part {
  name: string;
  block: Block;
  /** Of its block, among those shown. */
  index: number;
}

interface Parts {
  parts: Part[];
  current: Part | undefined;
  /** How much of the text has been read, from 0 to 1. */
  progress: number;
}

export function useParts(shown: readonly ShownBlock[], blockBeingRead: string): Parts {
  const t = useTranslate();
  const parts = shown.flatMap((item, index) => {
    const { block } = item;
    if (block.style === 'heading') return { name: captionOf(item), block, index };
    return index === 0 ? { name: t('reader.beginning'), block, index } : [];
  });
  const reached = Math.max(
    0,
    shown.findIndex(({ block }) => block.id === blockBeingRead),
  );
  return { parts, current: parts.findLast(({ index }) => index <= reached), progress: (reached + 1) / shown.length };
}
