import { useTranslation } from 'react-i18next';

import type { Block } from '../../liturgy/text';
import { captionOf, type ShownBlock } from './present';

/** What Contents lists and the running head steps through: a heading, or the top of the text. */
export interface Part {
  name: string;
  block: Block;
  /** Of its block, among those shown. */
  index: number;
}

export function useParts(shown: readonly ShownBlock[]): Part[] {
  const { t } = useTranslation();
  return shown.flatMap((item, index) => {
    const { block } = item;
    if (block.style === 'heading') return { name: captionOf(item), block, index };
    return index === 0 ? { name: t('reader.beginning'), block, index } : [];
  });
}
