import { useTranslate } from '../../contexts/MenusContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useBlocks } from '../../hooks/useBlocks';
import { useNameText } from '../../hooks/useNameText';
import { outlineOf } from '../../liturgy/outline';
import { headingOver, type Place } from '../../liturgy/place';
import type { Block } from '../../liturgy/text';
import { formatTextRef, type TextKind, type TextRef } from '../../liturgy/textRef';
import { Card } from '../ui/Card';
import { ContentFault } from '../ui/ContentFault';
import { Sheet } from '../ui/Sheet';
import { PartRow } from './PartRow';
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
  const t = useTranslate();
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

  return (
    <Sheet title={t('reader.contents')} onClose={onClose}>
      <Card>
        {whole.isError && <ContentFault error={whole.error} onRetry={whole.refetch} />}
        {entries.map(({ page, block, title, detail }) => (
          <PartRow
            key={`${block.part} ${block.id}`}
            name={title}
            detail={detail?.toLowerCase() === title.toLowerCase() ? undefined : detail}
            isHere={block === current}
            onPress={() => onChoose(page, { blockId: block.id, offset: 0 })}
          />
        ))}
      </Card>
    </Sheet>
  );
}
