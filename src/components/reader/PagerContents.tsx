import { useTranslation } from 'react-i18next';

import { useSettings } from '../../contexts/SettingsContext';
import { useBlocks } from '../../hooks/useBlocks';
import { useNameText } from '../../hooks/useNameText';
import { outlineOf } from '../../liturgy/outline';
import { headingOver, type Place } from '../../liturgy/place';
import type { Block } from '../../liturgy/text';
import { formatTextRef, type TextKind, type TextRef } from '../../liturgy/textRef';
import { Card } from '../ui/Card';
import { ContentFault } from '../ui/ContentFault';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { captionOf, present } from './present';

interface PagerContentsProps<Kind extends TextKind> {
  pages: readonly TextRef<Kind>[];
  /** The page and the block that are being read. */
  text: TextRef<Kind>;
  blockId: string;
  onChoose(page: TextRef<Kind>, place: Place): void;
  onClose(): void;
}

/** The headings of every page of a devotion. */
export function PagerContents<Kind extends TextKind>(props: PagerContentsProps<Kind>) {
  const { pages, text, blockId, onChoose, onClose } = props;
  const { t } = useTranslation();
  const { language, displayMode } = useSettings();
  const nameText = useNameText();

  // The pages are read as one text, of which each is a part.
  const whole = useBlocks(
    pages.flatMap((page) => outlineOf(page).map((step) => ({ ...step, part: formatTextRef(page) }))),
  );
  if (whole.isPending) return null;
  const blocksOf = (page: TextRef): Block[] => whole.data?.filter(({ part }) => part === formatTextRef(page)) ?? [];

  const entries = pages.flatMap((page) =>
    present(blocksOf(page), language, displayMode)
      .filter(({ block }) => block.style === 'heading')
      .map((heading) => ({ page, block: heading.block, title: captionOf(heading), detail: nameText(page).detail })),
  );
  const current = headingOver(blocksOf(text), blockId);
  const entryAbove = Math.max(0, entries.findIndex(({ block }) => block === current) - 1);

  return (
    <Sheet title={t('reader.contents')} onClose={onClose} opensAt={entryAbove / Math.max(1, entries.length)}>
      <Card>
        {whole.isError && <ContentFault error={whole.error} onRetry={whole.refetch} />}
        {entries.map(({ page, block, title, detail }) => (
          <ListRow
            key={`${block.part} ${block.id}`}
            title={title}
            detail={detail?.toLowerCase() === title.toLowerCase() ? undefined : detail}
            highlighted={block === current}
            endIcon={block === current ? 'book-outline' : null}
            onPress={() => onChoose(page, { blockId: block.id, offset: 0 })}
          />
        ))}
      </Card>
    </Sheet>
  );
}
